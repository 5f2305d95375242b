from decimal import Decimal

import pytest

from tests.hr.factories import (
    add_linked_user,
    build_leave,
    create_employee,
    grant_leave,
    list_attendance,
    mark_day,
    request_leave,
)


def get_balance(client, employee, leave_type, year):
    """Return (allowed_days, taken_days)."""
    balances = client.list_records("/leave-balances", employee_id=employee["id"], year=year)
    [balance] = [row for row in balances if row["type"] == leave_type]
    return Decimal(balance["allowed_days"]), Decimal(balance["taken_days"])


def test_approved_leave_marks_only_working_days(owner, employee):
    owner.post_json("/holidays", {"date": "2026-12-25", "name": "Christmas"})

    request = grant_leave(owner, employee, "2026-12-25", "2026-12-28")

    assert (request["from"], request["to"]) == ("2026-12-25", "2026-12-28")
    assert list_attendance(owner, employee, "date", "status") == [
        ("2026-12-26", "leave"),
        ("2026-12-28", "leave"),
    ]


def test_overlapping_leave_is_refused(owner, employee):
    request_leave(owner, employee, "2027-01-11", "2027-01-13")

    response = owner.post("/leave-requests", build_leave(employee, "2027-01-13", type="sick"))

    assert (response.status_code, response.json()["code"]) == (409, "leave_overlap")


def test_rejected_leave_frees_its_dates(owner, employee):
    request = request_leave(owner, employee, "2027-01-11")
    owner.post_json(f"/leave-requests/{request['id']}/reject", {"reason": "Audit week"})

    assert request_leave(owner, employee, "2027-01-11")["status"] == "pending"


def test_approver_cannot_approve_their_own_leave(owner):
    supervisor, linked_employee = add_linked_user(owner, "supervisor")
    request = request_leave(supervisor, linked_employee, "2027-01-11")

    assert supervisor.post(f"/leave-requests/{request['id']}/approve").status_code == 403


def test_owner_approves_their_own_leave(owner):
    linked_employee = create_employee(owner, user_id=owner.user_id)

    assert grant_leave(owner, linked_employee, "2027-01-11")["status"] == "approved"


def test_leave_cannot_be_approved_twice(owner, employee):
    request = grant_leave(owner, employee, "2027-01-11")

    assert owner.post(f"/leave-requests/{request['id']}/approve").status_code == 409


def test_cancelling_leave_restores_attendance_and_balance(owner, employee):
    mark_day(owner, employee, "2027-01-04", "absent")
    request = grant_leave(owner, employee, "2027-01-04", "2027-01-05")

    owner.post_json(f"/leave-requests/{request['id']}/cancel")

    assert list_attendance(owner, employee, "date", "status") == [("2027-01-04", "absent")]
    assert get_balance(owner, employee, "casual", 2027) == (7, 0)


@pytest.mark.parametrize(("date", "expected_status"), [("2027-01-11", 200), ("2027-01-08", 403)])
def test_employee_cancels_approved_leave_only_before_it_starts(owner, date, expected_status):
    worker, linked_employee = add_linked_user(owner)
    request = grant_leave(owner, linked_employee, date)

    assert worker.post(f"/leave-requests/{request['id']}/cancel").status_code == expected_status


def test_pending_leave_counts_against_a_new_request(owner, employee):
    request_leave(owner, employee, "2027-01-11", "2027-01-16")

    response = owner.post("/leave-requests", build_leave(employee, "2027-01-18", "2027-01-20"))

    assert response.json()["message"] == "Casual leave for 2027 is short by 2 days."


def test_leave_over_the_year_end_uses_each_years_balance(owner, employee):
    grant_leave(owner, employee, "2026-12-31", "2027-01-02")

    assert get_balance(owner, employee, "casual", 2026) == (7, 1)
    assert get_balance(owner, employee, "casual", 2027) == (7, 2)


def test_entitlement_is_prorated_in_the_year_of_joining(owner):
    employee = create_employee(owner, doj="2026-07-01")

    assert get_balance(owner, employee, "earned", 2026) == (Decimal("7.5"), 0)


@pytest.mark.parametrize(("year", "expected_days"), [(2027, 15), (2028, 28), (2030, 45)])
def test_unused_days_carry_forward_up_to_the_limit(owner, employee, year, expected_days):
    grant_leave(owner, employee, "2027-01-11", "2027-01-12", type="earned")

    assert get_balance(owner, employee, "earned", year)[0] == expected_days


def test_adjustment_changes_the_balance(owner, employee):
    body = {"employee_id": employee["id"], "type": "earned", "days": "4.5", "reason": "Opening"}

    owner.post_json("/leave-adjustments", body)

    assert get_balance(owner, employee, "earned", 2027) == (Decimal("19.5"), 0)


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"to": "2027-01-10"}, "to"),
        ({"to": "2029-01-10"}, "to"),
        ({"from": "2027-01-10", "to": "2027-01-10"}, "from"),
        ({"to": "2027-01-12", "day_part": "first_half"}, "day_part"),
        ({"type": "sabbatical"}, "type"),
    ],
)
def test_invalid_request_is_refused(owner, employee, overrides, field):
    response = owner.post("/leave-requests", build_leave(employee, "2027-01-11") | overrides)

    assert list(response.json()["field_errors"]) == [field]
