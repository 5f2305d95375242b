"""What a user without `employee.view_pay` sees of an account that pays staff."""

import pytest

from tests.banking.factories import STATEMENT, import_statement
from tests.payroll.factories import create_advance, create_finalised_run, create_paid_employee
from tests.support.clients import add_user
from tests.support.reports import read_cells
from tests.support.vouchers import create_journal


@pytest.fixture
def bookkeeper(owner):
    """The bank account has received ₹90,000 in cash, and has paid an advance and a salary."""
    create_journal(owner, "bank", "cash", 90000, kind="transfer")
    create_advance(owner, create_paid_employee(owner, 20000), 500, account="bank")
    owner.post_json("/salary-payments", {"run_id": create_finalised_run(owner)["id"]})
    return add_user(owner, permissions=["ledger.view", "stock.view_cost", "bank.reconcile"])


def test_entries_of_salaries_and_advances_are_hidden(bookkeeper):
    entries = bookkeeper.list_records("/ledger-entries")

    assert {entry["ref_type"] for entry in entries} == {"journal"}


def test_only_the_paying_account_has_its_balance_withheld(bookkeeper):
    assert bookkeeper.get_json("/account-balances") == {
        "balances": {"cash": "-90000.00"},
        "withheld_accounts": ["bank"],
    }


def test_ledger_lists_the_other_entries_without_a_balance(bookkeeper):
    ledger = bookkeeper.get_json("/reports/account-ledger", account="bank")
    [recent_row] = bookkeeper.list_records("/recent-ledger-rows", account="bank")

    assert read_cells(ledger, "debit", "balance") == [("90000.00", None)]
    assert (ledger["totals"], ledger["headline"]) == ({"debit": "90000.00", "credit": "0.00"}, None)
    assert (recent_row["amount"], recent_row["balance"]) == ("90000.00", None)


def test_statements_of_the_paying_account_are_hidden_and_refused(owner, bookkeeper):
    import_statement(owner)

    response = bookkeeper.post("/bank-imports", {"account": "bank", "rows": STATEMENT})

    assert response.status_code == 403
    assert bookkeeper.get("/bank-reconciliation", account="bank").status_code == 403
    assert bookkeeper.list_records("/bank-txns") == []


def test_statements_of_another_account_can_be_reconciled(owner, bookkeeper):
    code = owner.post_json("/accounts", {"name": "Collections", "group": "bank"})["code"]

    import_statement(bookkeeper, account=code)

    assert bookkeeper.get_json("/bank-reconciliation", account=code)["summary"]["row_count"] == 8
