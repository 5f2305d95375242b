import pytest

from tests.support.clients import add_user
from tests.support.factories import create_stocked_item
from tests.support.responses import read_error
from tests.support.vouchers import build_journal, create_journal


@pytest.fixture
def savings_account(owner):
    return owner.post_json("/accounts", {"name": "Savings", "group": "bank"})


def test_added_bank_account_takes_a_transfer(owner, savings_account):
    create_journal(owner, savings_account["code"], "cash", kind="transfer")

    assert owner.get_json("/account-balances")["balances"] == {
        savings_account["code"]: "100.00",
        "cash": "-100.00",
    }


def test_account_name_is_unique_in_any_case(owner):
    response = owner.post("/accounts", {"name": "RENT", "group": "indirect_expenses"})

    assert read_error(response) == (409, "duplicate", "name")


def test_control_group_takes_no_new_account(owner):
    response = owner.post("/accounts", {"name": "Scrap", "group": "stock_in_hand"})

    assert read_error(response) == (422, "invalid_input", "group")


def test_account_with_a_balance_cannot_be_archived(owner, savings_account):
    create_journal(owner, savings_account["code"], "cash")

    assert owner.patch(f"/accounts/{savings_account['id']}", {"archived": True}).status_code == 409


def test_archived_account_takes_no_entry(owner, savings_account):
    owner.patch_json(f"/accounts/{savings_account['id']}", {"archived": True})

    response = owner.post("/journals", build_journal(savings_account["code"], "cash"))

    assert read_error(response) == (409, "conflict", "lines.0.account")


def test_cashier_sees_only_cash_and_bank_accounts(owner):
    cashier = add_user(owner, permissions=["payment.create"])

    assert [account["code"] for account in cashier.list_records("/accounts")] == ["bank", "cash"]


def test_balances_omit_stock_without_the_cost_permission(owner):
    create_stocked_item(owner, qty=5)
    create_journal(owner, "rent", "cash")
    bookkeeper = add_user(owner, permissions=["ledger.view"])

    assert bookkeeper.get_json("/account-balances")["balances"] == {
        "rent": "100.00",
        "cash": "-100.00",
    }
