import pytest

from tests.hr.factories import (
    add_linked_user,
    build_mark,
    build_timestamp,
    create_employee,
    grant_leave,
    import_punches,
    list_attendance,
    mark_day,
)

CORRECTION = {
    "date": "2026-12-01",
    "in_time": build_timestamp("2026-12-01 09:00"),
    "out_time": build_timestamp("2026-12-01 18:00"),
    "reason": "Forgot to punch out",
}


def test_phone_punches_keep_the_times_at_which_they_were_made(owner):
    worker, linked_employee = add_linked_user(owner)

    for local_time in ("2027-01-07 08:54", "2027-01-07 18:04"):
        worker.post_json("/punches", {"at": build_timestamp(local_time)})

    assert list_attendance(worker, linked_employee, "date", "source", "worked_minutes") == [
        ("2027-01-07", "phone", 550)
    ]


def test_phone_punch_older_than_a_week_is_refused(owner):
    worker, _ = add_linked_user(owner)

    assert worker.post("/punches", {"at": build_timestamp("2026-12-30 09:00")}).status_code == 409


def test_punch_without_a_linked_employee_is_refused(owner, employee):
    assert "not linked" in owner.post("/punches", {}).json()["message"]


def test_bulk_marking_keeps_days_that_are_already_marked(owner, employee):
    absent_employee = create_employee(owner)
    mark_day(owner, absent_employee, "2026-12-01", "absent")
    body = {"employee_ids": [employee["id"], absent_employee["id"]], "date": "2026-12-01"}

    owner.post_json("/attendance/bulk", body | {"status": "present"})

    assert list_attendance(owner, employee, "status") == [("present",)]
    assert list_attendance(owner, absent_employee, "status") == [("absent",)]


def test_punches_supply_the_times_of_a_day_marked_present(owner, employee):
    mark_day(owner, employee, "2026-12-01")

    import_punches(owner, "7", "2026-12-01 09:00", "2026-12-01 19:00")

    assert list_attendance(owner, employee, "source", "overtime_minutes") == [("manual", 60)]


def test_clearing_a_manual_entry_restores_the_punches(owner, employee):
    import_punches(owner, "7", "2026-12-01 09:00", "2026-12-01 18:00")
    mark_day(owner, employee, "2026-12-01", "absent")

    mark_day(owner, employee, "2026-12-01", status=None)

    assert list_attendance(owner, employee, "status", "source") == [("present", "biometric")]


def test_clearing_a_day_without_punches_removes_its_row(owner, employee):
    mark_day(owner, employee, "2026-12-01")

    mark_day(owner, employee, "2026-12-01", status=None)

    assert list_attendance(owner, employee) == []


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"date": "2027-01-09"}, "date"),
        ({"date": "2025-03-31"}, "date"),
        ({"status": "leave"}, "status"),
        ({"status": "absent", "overtime_minutes": 60}, "status"),
        ({"out_time": CORRECTION["out_time"]}, "in_time"),
        ({"in_time": CORRECTION["out_time"], "out_time": CORRECTION["in_time"]}, "out_time"),
    ],
)
def test_invalid_mark_is_refused(owner, employee, overrides, field):
    response = owner.post("/attendance", build_mark(employee, "2026-12-01") | overrides)

    assert list(response.json()["field_errors"]) == [field]


def test_day_of_approved_leave_cannot_be_marked(owner, employee):
    grant_leave(owner, employee, "2026-12-01")

    assert owner.post("/attendance", build_mark(employee, "2026-12-01")).status_code == 409


def test_supervisor_cannot_mark_their_own_attendance(owner):
    supervisor, linked_employee = add_linked_user(owner, "supervisor")

    assert (
        supervisor.post("/attendance", build_mark(linked_employee, "2026-12-01")).status_code == 403
    )


@pytest.mark.parametrize(
    ("action", "expected_minutes"), [("approve", 540), ("reject", None), ("cancel", None)]
)
def test_only_an_approved_correction_sets_the_times(owner, action, expected_minutes):
    worker, linked_employee = add_linked_user(owner, device_user_id="7")
    import_punches(owner, "7", "2026-12-01 09:00")
    correction = worker.post_json("/attendance-corrections", CORRECTION)

    owner.post_json(f"/attendance-corrections/{correction['id']}/{action}", {})

    assert list_attendance(owner, linked_employee, "worked_minutes") == [(expected_minutes,)]


def test_supervisor_cannot_approve_their_own_correction(owner):
    supervisor, _ = add_linked_user(owner, "supervisor")
    correction = supervisor.post_json("/attendance-corrections", CORRECTION)

    assert supervisor.post(f"/attendance-corrections/{correction['id']}/approve").status_code == 403
