import pytest

from tests.banking.factories import get_reconciliation, import_statement, list_txns
from tests.hr.factories import create_employee
from tests.payroll.factories import create_finalised_run, create_run
from tests.support.factories import create_branch, get_account_balances
from tests.support.vouchers import reverse_voucher


@pytest.fixture
def employees(owner):
    return [create_employee(owner), create_employee(owner, branch_id=create_branch(owner)["id"])]


def test_payment_for_two_branches_matches_one_bank_row(owner, employees):
    owner.post_json("/salary-payments", {"run_id": create_finalised_run(owner)["id"]})
    import_statement(
        owner, [{"date": "2027-01-08", "amount": "-29600", "narration": "BULK SALARY"}]
    )

    owner.post_json("/bank-matches", {"matches": get_reconciliation(owner)["suggestions"]})

    assert [match["ref_type"] for match in list_txns(owner)[0]["matches"]] == ["salary_payment"]
    assert "salary_payable" not in get_account_balances(owner)


def test_employee_is_never_paid_twice(owner, employees):
    full_payment = {"run_id": create_finalised_run(owner)["id"]}
    first_employee = full_payment | {"employee_ids": [employees[0]["id"]]}
    owner.post_json("/salary-payments", first_employee)

    assert owner.post("/salary-payments", first_employee).json()["code"] == "already_paid"
    assert owner.post_json("/salary-payments", full_payment)["amount"] == "14800.00"
    assert owner.post("/salary-payments", full_payment).json()["code"] == "already_paid"


def test_reversed_payment_can_be_made_again(owner, employees):
    body = {"run_id": create_finalised_run(owner)["id"]}
    reverse_voucher(owner, "/salary-payments", owner.post_json("/salary-payments", body))

    owner.post_json("/salary-payments", body)

    assert owner.list_records("/payroll-runs")[0]["paid_amount"] == "29600.00"


def test_draft_cannot_be_paid(owner, employees):
    assert owner.post("/salary-payments", {"run_id": create_run(owner)["id"]}).status_code == 409
