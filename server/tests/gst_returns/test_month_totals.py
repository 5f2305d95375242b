from importlib import import_module
from uuid import UUID

import pytest
from sqlalchemy import delete, select, text

from dhuri.documents.derived_models import TAX_TOTAL_KEY, TaxMonthTotal
from dhuri.documents.tax_totals import TAX_AMOUNT_FIELDS
from tests.support.clients import create_company
from tests.support.documents import build_charge, run_action, submit_document
from tests.support.factories import create_party
from tests.support.invariants import add_to_column
from tests.support.reports import fetch_report_pages, read_cells
from tests.support.trade_month import TRADE_MONTH, run_report


def issue_invoice(client, rate, name="Machining", **overrides):
    lines = [build_charge(rate, name=name, hsn="9988")]
    return submit_document(client, "INVOICE", create_party(client), lines, **overrides)


def test_hsn_register_adds_whole_months_to_the_dates_around_them(owner):
    for index, day in enumerate(["05-19", "05-20", "06-01", "06-30", "07-10", "07-11"]):
        issue_invoice(owner, 10**index, date=f"2026-{day}")

    report = run_report(owner, "gst-hsn-register", **{"from": "2026-05-20", "to": "2026-07-10"})

    assert read_cells(report, "hsn", "taxable") == [("9988", "11110.00")]


@pytest.mark.parametrize(
    ("cancelled_names", "expected_cells"),
    [
        (["Boring"], [("Turning", "200.00")]),
        (["Turning"], [("Boring", "100.00")]),
        (["Turning", "Boring"], []),
    ],
)
def test_cancellation_removes_its_amount_and_its_name(owner, cancelled_names, expected_cells):
    rates = {"Boring": 100, "Turning": 200}
    invoices = {name: issue_invoice(owner, rate, name) for name, rate in rates.items()}

    for name in cancelled_names:
        run_action(owner, invoices[name], "cancel")

    assert read_cells(run_report(owner, "gst-hsn-register"), "name", "taxable") == expected_cells


def test_invariant_finds_an_altered_total(http):
    owner = create_company(http)
    issue_invoice(owner, 100)

    add_to_column(owner, TaxMonthTotal.cgst, 1)

    assert owner.find_invariant_violations() == [
        "the tax totals of 2026-06 differ from the document lines"
    ]


def test_backfill_equals_the_posted_totals(trader):
    migration = import_module("dhuri.migrations.versions.0036_create_tax_month_totals")
    columns = TaxMonthTotal.__table__.c[*TAX_TOTAL_KEY, "name", *TAX_AMOUNT_FIELDS]
    statement = select(*columns).filter_by(company_id=UUID(trader.company_id))

    with trader.engine.connect() as connection:
        posted_rows = set(connection.execute(statement))
        connection.execute(delete(TaxMonthTotal))
        connection.execute(text(migration.BACKFILL))

        assert set(connection.execute(statement)) == posted_rows != set()


@pytest.mark.parametrize("name", ["gst-sales-register", "gst-purchase-register", "gst-problems"])
def test_pages_continue_within_a_date(trader, name):
    pages = fetch_report_pages(trader, name, limit=3, **TRADE_MONTH)

    assert len(pages) > 1
    assert [row for page in pages for row in page["rows"]] == run_report(trader, name)["rows"]
