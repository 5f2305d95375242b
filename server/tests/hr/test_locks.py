import pytest

from tests.hr.factories import (
    add_linked_user,
    build_leave,
    build_mark,
    build_roster,
    build_timestamp,
    create_employee,
    create_night_shift,
    grant_leave,
    import_punches,
    list_attendance,
    lock_december,
    request_leave,
)
from tests.support.clients import add_user

DAY = "2026-12-15"
CORRECTION = {"date": DAY, "in_time": build_timestamp(f"{DAY} 09:00"), "reason": "Missed"}
BODY_BUILDERS = {
    "/attendance": lambda employee: build_mark(employee, DAY),
    "/attendance/bulk": lambda employee: build_mark(employee, DAY, employee_ids=[employee["id"]]),
    "/attendance-corrections": lambda _: CORRECTION,
    "/leave-requests": lambda employee: build_leave(employee, "2026-12-31", "2027-01-02"),
    "/roster-entries": lambda employee: build_roster(
        employee, {"id": employee["shift_id"]}, DAY, DAY
    ),
}


def assert_locked(response):
    assert (response.status_code, response.json()["code"]) == (409, "month_locked")


@pytest.mark.parametrize("path", BODY_BUILDERS)
def test_new_entry_in_a_locked_month_is_refused(owner, path):
    employee = create_employee(owner, user_id=owner.user_id)
    lock_december(owner)

    assert_locked(owner.post(path, BODY_BUILDERS[path](employee)))


@pytest.mark.parametrize(
    ("create_request", "action"), [(request_leave, "approve"), (grant_leave, "cancel")]
)
def test_leave_decision_in_a_locked_month_is_refused(owner, employee, create_request, action):
    request = create_request(owner, employee, DAY)
    lock_december(owner)

    assert_locked(owner.post(f"/leave-requests/{request['id']}/{action}"))


def test_correction_of_a_locked_month_cannot_be_approved(owner):
    worker, _ = add_linked_user(owner)
    correction = worker.post_json("/attendance-corrections", CORRECTION)
    lock_december(owner)

    assert_locked(owner.post(f"/attendance-corrections/{correction['id']}/approve"))


@pytest.mark.parametrize("changes", [{"doj": "2026-12-02"}, {"exit_date": "2026-12-30"}])
def test_employment_dates_cannot_remove_locked_days(owner, employee, changes):
    lock_december(owner)

    assert_locked(owner.patch(f"/employees/{employee['id']}", changes))


def test_exit_on_the_last_locked_day_is_accepted(owner, employee):
    lock_december(owner)

    assert owner.patch(f"/employees/{employee['id']}", {"exit_date": "2026-12-31"}).is_success


def test_phone_punch_that_ends_a_locked_night_shift_is_refused(owner, time_machine):
    shift = create_night_shift(owner)
    employee = create_employee(owner, shift_id=shift["id"])
    lock_december(owner)
    time_machine.move_to("2027-01-01T06:05:00+05:30")
    second_owner = add_user(owner, "owner")
    second_owner.patch_json(f"/employees/{employee['id']}", {"user_id": second_owner.user_id})

    assert_locked(second_owner.post("/punches", {}))


def test_import_skips_and_counts_the_punches_of_a_locked_month(owner, employee):
    lock_december(owner)

    result = import_punches(owner, "7", "2026-12-31 09:00", "2027-01-01 09:00")

    assert (result["applied_count"], result["locked_count"]) == (1, 1)
    assert list_attendance(owner, employee, "date") == [("2027-01-01",)]


def test_mapping_applies_no_punch_of_a_locked_month(owner):
    import_punches(owner, "31", "2026-12-31 09:00", "2027-01-01 09:00")
    lock_december(owner)

    employee = create_employee(owner, device_user_id="31")

    assert list_attendance(owner, employee, "date") == [("2027-01-01",)]
