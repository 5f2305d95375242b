import pytest

from dhuri.hr.models import CONFIDENTIAL_FIELDS
from tests.attachments.factories import attach_file
from tests.hr.factories import (
    add_linked_user,
    build_leave,
    build_mark,
    create_employee,
    grant_leave,
    mark_day,
)
from tests.support.clients import add_user
from tests.support.factories import add_other_branch_user, create_branch


def test_employee_syncs_only_their_own_rows(owner, employee):
    worker, linked_employee = add_linked_user(owner)
    for record in (employee, linked_employee):
        grant_leave(owner, record, "2026-12-01")

    response = worker.get("/sync")

    changes = response.json()["changes"]
    assert [len(changes[name]) for name in ("employees", "attendance", "leave_requests")] == [1] * 3
    assert employee["id"] not in response.text
    assert "pay_revisions" not in changes


@pytest.mark.parametrize("path", ["/employees/{id}", "/leave-balances?employee_id={id}"])
def test_employee_cannot_read_a_colleague(owner, employee, path):
    worker, _ = add_linked_user(owner)

    assert worker.request("GET", path.format(id=employee["id"])).status_code == 404


def test_employee_cannot_request_leave_for_a_colleague(owner, employee):
    worker, _ = add_linked_user(owner)

    assert worker.post("/leave-requests", build_leave(employee, "2027-01-11")).status_code == 404


def test_unlinked_user_sees_no_employee(owner, employee):
    assert add_user(owner, "store_keeper").list_records("/employees") == []


def test_supervisor_syncs_no_pay_bank_or_statutory_field(owner, employee):
    changes = add_user(owner, "supervisor").get_json("/sync")["changes"]

    assert changes["employees"][0].keys().isdisjoint(CONFIDENTIAL_FIELDS)
    assert "pay_revisions" not in changes


def test_audit_log_holds_no_pay_without_the_pay_permission(owner):
    employee = create_employee(owner, basic="23456.78")
    auditor = add_user(owner, permissions=["audit.view", "employee.view"])

    response = auditor.get("/audit-logs")

    assert employee["id"] in response.text
    assert "23456.78" not in response.text


def test_linking_a_user_needs_the_pay_permission(owner, employee):
    clerk = add_user(owner, permissions=["employee.manage"])

    response = clerk.patch(f"/employees/{employee['id']}", {"user_id": clerk.user_id})

    assert response.status_code == 403


def test_manager_cannot_unlink_their_own_user(owner):
    accountant, linked_employee = add_linked_user(owner, "accountant")

    assert (
        accountant.patch(f"/employees/{linked_employee['id']}", {"user_id": None}).status_code
        == 403
    )


@pytest.mark.parametrize(
    ("role_key", "expected_status"), [("employee", 404), ("supervisor", 404), ("accountant", 200)]
)
def test_document_of_another_employee_needs_the_pay_permission(
    owner, employee, role_key, expected_status
):
    document_file = attach_file(owner, "employee", employee)

    assert add_user(owner, role_key).get(document_file["file_uri"]).status_code == expected_status


def test_employee_opens_their_own_document(owner):
    worker, linked_employee = add_linked_user(owner)

    assert (
        worker.get(attach_file(owner, "employee", linked_employee)["file_uri"]).status_code == 200
    )


def test_supervisor_cannot_mark_another_branch(owner, employee):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert supervisor.post("/attendance", build_mark(employee, "2026-12-01")).status_code == 404


def test_newly_linked_user_receives_earlier_attendance(owner, employee):
    mark_day(owner, employee, "2026-12-01")
    worker = add_user(owner, "employee")
    cursor = worker.get_json("/sync")["cursor"]

    owner.patch_json(f"/employees/{employee['id']}", {"user_id": worker.user_id})

    assert len(worker.get_json("/sync", since=cursor)["changes"]["attendance"]) == 1


def test_unlinking_a_user_resets_their_cache(owner):
    worker, linked_employee = add_linked_user(owner)
    cursor = worker.get_json("/sync")["cursor"]

    owner.patch_json(f"/employees/{linked_employee['id']}", {"user_id": None})

    page = worker.get_json("/sync", since=cursor)
    assert (page["is_reset"], "employees" in page["changes"]) == (True, False)


def test_transfer_delivers_earlier_attendance_to_the_new_branch(owner, employee):
    mark_day(owner, employee, "2026-12-01")
    branch = create_branch(owner)
    supervisor = add_user(owner, "supervisor", branch_ids=[branch["id"]])
    cursor = supervisor.get_json("/sync")["cursor"]

    owner.patch_json(f"/employees/{employee['id']}", {"branch_id": branch["id"]})

    assert len(supervisor.get_json("/sync", since=cursor)["changes"]["attendance"]) == 1
