import pytest

from tests.attachments.factories import attach_file
from tests.hr.factories import add_linked_user, create_employee
from tests.payroll.factories import (
    create_advance,
    create_finalised_run,
    create_paid_employee,
    create_run,
    get_payslip,
    send_run_action,
)
from tests.support.clients import add_user, create_company, read_success
from tests.support.factories import create_branch


def test_employee_receives_their_payslip_only_when_it_is_finalised(owner):
    worker, _ = add_linked_user(owner)
    run = create_run(owner)
    draft_pull = worker.get_json("/sync")

    read_success(send_run_action(owner, run, "finalise"))

    assert not draft_pull["changes"].get("payslips")
    assert len(worker.get_json("/sync", since=draft_pull["cursor"])["changes"]["payslips"]) == 1


@pytest.mark.parametrize(
    "role", [{"role_key": "employee"}, {"role_key": "supervisor"}, {"permissions": ["audit.view"]}]
)
def test_no_route_shows_a_colleagues_pay(owner, role):
    member = add_user(owner, **role)
    create_employee(owner, user_id=member.user_id)
    colleague = create_paid_employee(owner, 43210)
    create_advance(owner, colleague, 7654)
    run = create_finalised_run(owner)
    owner.post_json("/salary-payments", {"run_id": run["id"]})
    [payslip] = owner.list_records("/payslips", employee_id=colleague["id"])
    paths = [
        *("/sync", "/payslips", f"/payslips/{payslip['id']}", "/payroll-runs", "/salary-payments"),
        *("/employee-advances", "/ledger-entries", "/audit-logs", "/reports/salary-register"),
    ]

    text = "".join(member.get(path).text for path in paths)

    assert "15000.00" in text
    assert [amount for amount in ("43210.00", "7654.00", run["net"]) if amount in text] == []


def test_employee_sees_no_file_of_a_run_or_of_a_colleagues_advance(owner):
    worker, employee = add_linked_user(owner)
    own_file = attach_file(owner, "employee_advance", create_advance(owner, employee, 500))
    attach_file(owner, "employee_advance", create_advance(owner, create_employee(owner), 500))
    attach_file(owner, "payroll_run", create_finalised_run(owner))

    assert [file["id"] for file in worker.list_records("/document-files")] == [own_file["id"]]


def test_ledger_holds_totals_and_no_name(owner):
    create_paid_employee(owner, 20000)
    employee = create_paid_employee(owner, 30000, name="Meena Joshi")
    create_advance(owner, employee, 500, narration="For Meena")
    run = create_finalised_run(owner)
    owner.post_json("/salary-payments", {"run_id": run["id"], "narration": "Meena by cheque"})

    response = owner.get("/ledger-entries")

    entries = response.json()["items"]
    assert [entry["debit"] for entry in entries if entry["account"] == "salaries"] == ["50000.00"]
    assert "Meena" not in response.text


def add_bookkeeper(owner):
    return add_user(owner, permissions=["ledger.view", "stock.view_cost"])


@pytest.mark.parametrize("account", ["salaries", "employee_advances", "inter_branch"])
def test_payroll_account_ledger_needs_the_pay_permission(owner, account):
    bookkeeper = add_bookkeeper(owner)

    assert bookkeeper.get("/reports/account-ledger", account=account).status_code == 422
    assert bookkeeper.get("/recent-ledger-rows", account=account).status_code == 403


@pytest.mark.parametrize("report_name", ["trial-balance", "day-book"])
def test_statement_needs_the_pay_permission(owner, report_name):
    assert add_bookkeeper(owner).get(f"/reports/{report_name}").status_code == 403


def test_branch_accountant_sees_only_the_payslips_of_their_branch(owner):
    create_employee(owner, branch_id=create_branch(owner)["id"])
    employee = create_employee(owner)
    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])
    run = create_run(owner)

    assert get_payslip(accountant, run)["employee_id"] == employee["id"]
    assert len(accountant.get_json("/reports/salary-register")["rows"]) == 1


def test_branch_accountant_has_no_access_to_runs(owner):
    create_branch(owner)
    create_employee(owner)
    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])
    run = create_run(owner)

    assert accountant.list_records("/payroll-runs") == []
    assert send_run_action(accountant, run, "finalise").status_code == 404
    assert accountant.post("/payroll-runs", {"month": "2026-11"}).status_code == 403


def test_accountant_of_the_only_branch_runs_payroll(owner):
    create_employee(owner)
    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])

    assert create_finalised_run(accountant)["status"] == "finalised"


def test_preparing_without_the_permission_to_see_pay_is_refused(owner):
    create_employee(owner)
    clerk = add_user(owner, permissions=["payroll.prepare"])

    assert clerk.post("/payroll-runs", {"month": "2026-11"}).status_code == 403
    assert send_run_action(clerk, create_run(owner), "recalculate").status_code == 404


def test_run_of_another_company_is_not_found(http, owner):
    create_employee(owner)

    assert send_run_action(create_company(http), create_run(owner), "finalise").status_code == 404
