import pytest

from tests.hr.factories import (
    build_timestamp,
    create_employee,
    create_night_shift,
    import_punches,
    list_attendance,
    mark_day,
    summarize_december,
)
from tests.support.factories import create_branch


def test_night_shift_over_the_year_end_is_one_december_row(owner):
    employee = create_employee(owner, device_user_id="7", shift_id=create_night_shift(owner)["id"])

    import_punches(owner, "7", "2026-12-31 21:55")
    import_punches(owner, "7", "2027-01-01 06:05")

    assert list_attendance(owner, employee, "date", "worked_minutes") == [("2026-12-31", 490)]
    assert summarize_december(owner)[0].present_days == 1


@pytest.mark.parametrize(
    ("in_time", "out_time", "expected"),
    [
        ("09:10", "18:00", ("present", 530, 0, 0)),
        ("09:11", "18:00", ("present", 529, 11, 0)),
        ("08:00", "18:29", ("present", 629, 0, 0)),
        ("08:55", "18:30", ("present", 575, 0, 30)),
        ("10:00", "20:00", ("present", 600, 60, 60)),
        ("09:00", "14:59", ("half", 359, 0, 0)),
        ("08:58", "09:01", ("present", None, 0, 0)),
    ],
)
def test_punches_give_status_lateness_and_overtime(owner, employee, in_time, out_time, expected):
    import_punches(owner, "7", f"2026-12-01 {out_time}", f"2026-12-01 {in_time}")

    fields = ("status", "worked_minutes", "late_minutes", "overtime_minutes")
    assert list_attendance(owner, employee, *fields) == [expected]


def test_repeated_import_changes_nothing(owner, employee):
    import_punches(owner, "7", "2026-12-01 09:00", "2026-12-01 18:00")
    rows = owner.list_records("/attendance")

    result = import_punches(owner, "0007", "2026-12-01 09:00", "2026-12-01 18:00")

    assert (result["applied_count"], result["duplicate_count"]) == (0, 2)
    assert owner.list_records("/attendance") == rows


def test_import_keeps_manually_corrected_times(owner, employee):
    import_punches(owner, "7", "2026-12-01 09:10")
    in_time, out_time = build_timestamp("2026-12-01 09:00"), build_timestamp("2026-12-01 18:00")
    mark_day(owner, employee, "2026-12-01", in_time=in_time, out_time=out_time)

    import_punches(owner, "7", "2026-12-01 09:10", "2026-12-01 13:00")

    assert list_attendance(owner, employee, "source", "worked_minutes") == [("manual", 540)]


def test_unknown_device_id_is_listed_with_its_punch_count(owner):
    import_punches(owner, "31", "2026-12-01 09:00", "2026-12-01 18:00")

    [unmatched] = owner.list_records("/punches/unmatched")

    assert (unmatched["device_user_id"], unmatched["punch_count"]) == ("31", 2)


def test_mapping_a_device_id_applies_its_stored_punches(owner):
    employee = create_employee(owner)
    import_punches(owner, "31", "2026-12-01 09:00", "2026-12-01 18:00")

    owner.post_json(f"/employees/{employee['id']}/map-device", {"device_user_id": "31"})

    assert list_attendance(owner, employee, "worked_minutes") == [(540,)]
    assert owner.list_records("/punches/unmatched") == []


def test_unmapping_returns_the_punches_to_the_unmatched_list(owner, employee):
    import_punches(owner, "7", "2026-12-01 09:00", "2026-12-01 18:00")

    owner.post_json(f"/employees/{employee['id']}/unmap-device")

    assert list_attendance(owner, employee) == []
    assert owner.list_records("/punches/unmatched")[0]["punch_count"] == 2


def test_discarding_removes_only_that_device_id(owner):
    for device_user_id in ("31", "32"):
        import_punches(owner, device_user_id, "2026-12-01 09:00")

    body = {"branch_id": owner.branch_id, "device_user_id": "31"}
    result = owner.post_json("/punches/unmatched/discard", body)

    assert [row["device_user_id"] for row in result["items"]] == ["32"]


def test_reused_device_id_matches_by_employment_dates(owner):
    former_employee = create_employee(owner, device_user_id="7", exit_date="2026-12-01")
    new_employee = create_employee(owner, device_user_id="7", doj="2026-12-02")

    import_punches(owner, "7", "2026-12-01 09:00", "2026-12-02 09:00")

    assert list_attendance(owner, former_employee, "date") == [("2026-12-01",)]
    assert list_attendance(owner, new_employee, "date") == [("2026-12-02",)]


def test_device_of_another_branch_does_not_match(owner, employee):
    result = import_punches(owner, "7", "2026-12-01 09:00", branch_id=create_branch(owner)["id"])

    assert (result["applied_count"], result["unmatched_count"]) == (0, 1)


def test_future_punch_is_refused(owner):
    punch = {"device_user_id": "7", "at": build_timestamp("2027-08-01 09:00")}

    assert "1 Aug 2027" in owner.post("/punches/import", {"punches": [punch]}).json()["message"]
