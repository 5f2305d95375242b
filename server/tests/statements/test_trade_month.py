import pytest

from dhuri.documents.models import Document
from dhuri.ledger.models import OpenItem
from dhuri.payments.models import PaymentAllocation
from tests.support.clients import create_company
from tests.support.invariants import add_to_column
from tests.support.responses import read_fields
from tests.support.trade_month import record_trade_month, run_report


def read_column(report, key):
    return {row["name"]: float(row[key]) for row in report["rows"] if row.get(key)}


def test_trial_balance_lists_every_closing_balance(trade_month_owner):
    report = run_report(trade_month_owner, "trial-balance")

    assert report["totals"] == {"debit": "750690.00", "credit": "750690.00"}
    assert read_column(report, "debit") == {
        "Cash in hand": 21_490,
        "Bank account": 509_000,
        "Sundry debtors": 79_400,
        "Stock in hand": 15_000,
        "Input CGST": 6550,
        "Input SGST": 6550,
        "Input IGST": 7200,
        "TDS receivable": 300,
        "Cost of goods sold": 35_000,
        "Freight and services bought": 50_000,
        "Rent": 20_000,
        "Discount allowed": 200,
    }
    assert read_column(report, "credit") == {
        "Sundry creditors": 97_000,
        "Output CGST": 2745,
        "Output SGST": 2745,
        "Output IGST": 14_400,
        "Reverse charge CGST": 250,
        "Reverse charge SGST": 250,
        "TDS payable": 2800,
        "Opening balances": 520_000,
        "Sales": 110_500,
    }


def test_profit_and_loss_totals_income_and_expenses(trade_month_owner):
    report = run_report(trade_month_owner, "profit-loss")

    assert report["totals"] == {
        "income": "110500.00",
        "expenses": "105200.00",
        "gross_profit": "25500.00",
        "net_profit": "5300.00",
    }
    assert report["chart"]["points"][0]["values"] == ["110500.00", "105200.00"]


def test_next_month_is_compared_with_this_one(trade_month_owner):
    report = run_report(
        trade_month_owner, "profit-loss", **{"from": "2026-07-01", "to": "2026-07-31"}
    )

    assert read_fields(report["headline"], "value", "previous_value") == ("0.00", "5300.00")


def test_assets_equal_liabilities_plus_equity(trade_month_owner):
    report = run_report(trade_month_owner, "balance-sheet")

    assert report["totals"] == {
        "assets": "645490.00",
        "liabilities": "120190.00",
        "equity": "525300.00",
    }


@pytest.mark.parametrize("start_date", ["2026-06-01", "2026-04-01"])
def test_cash_flow_does_not_count_opening_balances_as_flows(trade_month_owner, start_date):
    report = run_report(trade_month_owner, "cash-flow", **{"from": start_date})

    assert report["totals"] == {
        "opening": "520000.00",
        "operating": "10490.00",
        "investing": "0.00",
        "financing": "0.00",
        "net_change": "10490.00",
        "closing": "530490.00",
    }


def test_ageing_equals_the_party_balances(trade_month_owner):
    receivables = read_column(run_report(trade_month_owner, "receivables-ageing"), "total")
    payables = read_column(run_report(trade_month_owner, "payables-ageing"), "total")

    assert receivables == {"Deccan Pumps": 94_400, "Kaveri Farm": -15_000}
    assert payables == {"Pune Machining": 46_400, "Om Steel": 29_000, "Aji Estates": 21_600}


def test_tds_register_covers_bills_and_expenses(trade_month_owner):
    rows = run_report(trade_month_owner, "tds-register")["rows"]

    assert [read_fields(row, "quarter", "section", "name", "taxed", "tds") for row in rows] == [
        ("Q1 2026-27", "194C", "Pune Machining", "40000.00", "800.00"),
        ("Q1 2026-27", "194I", "Aji Estates", "20000.00", "2000.00"),
    ]


def test_bank_ledger_has_a_running_balance(trade_month_owner):
    rows = run_report(trade_month_owner, "account-ledger", account="bank")["rows"]

    assert [float(row["balance"]) for row in rows] == [
        500_000,
        490_000,
        519_000,
        534_000,
        504_000,
        509_000,
    ]


def test_day_book_lists_the_postings_of_one_day(trade_month_owner):
    rows = run_report(trade_month_owner, "day-book", to="2026-06-10")["rows"]

    assert [read_fields(row, "name", "number", "amount", "money_in") for row in rows] == [
        ("Counter sales", "INV/26-27/0003", "6490.00", None),
        ("Counter sales", "RC/26-27/0001", "6490.00", "6490.00"),
    ]


def test_figure_links_to_its_entries_and_their_document(trade_month_owner):
    sales_link = run_report(trade_month_owner, "profit-loss")["rows"][0]["link"]

    entry = run_report(trade_month_owner, sales_link["report"], **sales_link["filters"])["rows"][1]

    assert (
        trade_month_owner.get_json(f"/documents/{entry['link']['id']}")["number"]
        == "INV/26-27/0001"
    )


def test_invariants_hold(trade_month_owner):
    assert trade_month_owner.find_invariant_violations() == []


@pytest.mark.parametrize(
    ("column", "expected"),
    [
        (Document.settled_amount, "balance minus open items"),
        (OpenItem.open_amount, "balance minus open items"),
        (PaymentAllocation.amount, "neither allocated nor open"),
    ],
)
def test_altered_row_breaks_an_invariant(http, column, expected):
    client = create_company(http)
    record_trade_month(client)

    add_to_column(client, column, 1)

    assert any(expected in violation for violation in client.find_invariant_violations())
