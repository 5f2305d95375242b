"""Journals and expenses on a payroll account, for a user without `employee.view_pay`."""

import pytest

from tests.report_builder.factories import fetch_result
from tests.support.clients import add_user
from tests.support.factories import create_party
from tests.support.vouchers import build_expense, build_journal, create_expense, create_journal

PERMISSIONS = ["ledger.view", "stock.view_cost", "journal.create", "expense.create"]


@pytest.fixture
def bookkeeper(owner):
    return add_user(owner, permissions=[*PERMISSIONS, "audit.view", "report.build"])


@pytest.fixture(params=["journals", "expenses"])
def entity(request):
    return request.param


def pay_from_bank(client, entity, account):
    if entity == "journals":
        return create_journal(client, account, "bank", 9000)
    return create_expense(client, 9000, account=account, payment_account="bank")


def test_voucher_is_neither_listed_nor_synced(owner, bookkeeper, entity):
    rent = pay_from_bank(owner, entity, "rent")
    pay_from_bank(owner, entity, "salaries")

    synced_records = bookkeeper.get_json("/sync")["changes"][entity]

    assert [record["id"] for record in bookkeeper.list_records(f"/{entity}")] == [rent["id"]]
    assert [record["id"] for record in synced_records] == [rent["id"]]


def test_entries_and_history_of_the_voucher_are_hidden(owner, bookkeeper, entity):
    voucher = pay_from_bank(owner, entity, "salaries")

    assert bookkeeper.list_records("/ledger-entries") == []
    assert bookkeeper.list_records("/audit-logs", entity_id=voucher["id"]) == []


def test_paying_account_has_its_balance_withheld(owner, bookkeeper, entity):
    pay_from_bank(owner, entity, "salaries")

    assert bookkeeper.get_json("/account-balances")["withheld_accounts"] == ["bank"]


def test_report_builder_leaves_out_every_line_of_the_journal(owner, bookkeeper):
    pay_from_bank(owner, "journals", "salaries")

    assert fetch_result(bookkeeper, "journal_lines", ["debit", "credit"])["rows"] == []


def test_amount_owed_to_a_party_stays_in_its_ledger(owner, bookkeeper):
    contractor = create_party(owner, type="supplier")
    create_journal(owner, "salaries", ("payable", contractor), 9000)

    rows = bookkeeper.list_records("/recent-ledger-rows", party_id=contractor["id"])

    assert [(row["amount"], row["balance"]) for row in rows] == [("-9000.00", "-9000.00")]


def test_user_who_may_see_pay_sees_the_voucher(owner, entity):
    accountant = add_user(owner, "accountant")

    voucher = pay_from_bank(accountant, entity, "salaries")

    assert accountant.list_records(f"/{entity}") == [voucher]


@pytest.mark.parametrize(
    ("path", "body", "expected_field"),
    [
        ("/journals", build_journal("bank", "pf_payable"), "lines.1.account"),
        ("/expenses", build_expense(100, account="salaries", payment_account="cash"), "account"),
    ],
)
def test_posting_to_a_payroll_account_is_refused(bookkeeper, path, body, expected_field):
    response = bookkeeper.post(path, body)

    assert (response.status_code, list(response.json()["field_errors"])) == (403, [expected_field])
