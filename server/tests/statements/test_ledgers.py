import pytest

from tests.support.clients import add_user
from tests.support.documents import create_supplier
from tests.support.factories import create_branch, create_item, create_party, move_stock
from tests.support.reports import fetch_report_pages
from tests.support.responses import read_fields
from tests.support.trade_month import TRADE_MONTH
from tests.support.vouchers import create_journal, create_payment, issue_untaxed_document


@pytest.fixture
def customer(owner):
    party = create_party(owner)
    create_journal(owner, ("receivable", party), "opening_balance", 200, date="2026-04-01")
    issue_untaxed_document(owner, party, 1000)
    create_payment(
        owner, party, 1500, allocate_oldest_first=True, branch_id=create_branch(owner)["id"]
    )
    return party


@pytest.mark.parametrize("page_size", [1, 2, 100])
def test_running_balance_continues_across_pages(owner, customer, page_size):
    query = {"party_id": customer["id"], "limit": page_size, **TRADE_MONTH}

    pages = fetch_report_pages(owner, "party-ledger", **query)

    assert [row["balance"] for page in pages for row in page["rows"]] == [
        "200.00",
        "1200.00",
        "-300.00",
    ]
    assert pages[-1]["totals"] == {
        "opening": "200.00",
        "debit": "1000.00",
        "credit": "1500.00",
        "balance": "-300.00",
    }


def test_recent_rows_are_newest_first(owner, customer):
    rows = add_user(owner, "sales").list_records(
        "/recent-ledger-rows", party_id=customer["id"], limit=2
    )

    assert [read_fields(row, "amount", "balance") for row in rows] == [
        ("-1500.00", "-300.00"),
        ("1000.00", "1200.00"),
    ]


def test_bank_ledger_names_the_party_of_a_payment(owner, customer):
    [row] = owner.list_records("/recent-ledger-rows", account="bank")

    assert read_fields(row, "name", "narration") == ("Payment received", "Sagar Tractors")


def test_sales_role_cannot_read_an_account_ledger(owner):
    assert add_user(owner, "sales").get("/recent-ledger-rows", account="bank").status_code == 403


def test_stock_ledger_is_refused_without_the_cost_permission(owner):
    bookkeeper = add_user(owner, permissions=["ledger.view"])

    assert bookkeeper.get("/reports/account-ledger", account="inventory").status_code == 422
    assert bookkeeper.get("/recent-ledger-rows", account="inventory").status_code == 403


def test_opening_stock_is_left_out_without_the_cost_permission(owner):
    move_stock(owner, create_item(owner), 5, unit_cost=10, is_opening_stock=True)
    bookkeeper = add_user(owner, permissions=["ledger.view"])

    report = bookkeeper.get_json("/reports/account-ledger", account="opening_balance")

    assert set(report["totals"].values()) == {"0.00"}


def test_supplier_ledger_is_refused_without_the_cost_permission(owner):
    supplier = create_supplier(owner)
    issue_untaxed_document(owner, supplier, 500, "PURCHASE_BILL", supplier_bill_number="7")
    balance_viewer = add_user(owner, permissions=["party.view_balance"])

    assert balance_viewer.get("/reports/party-ledger", party_id=supplier["id"]).status_code == 403
