import re
from importlib import import_module
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import select, text, update

from dhuri.gst_returns import gstr2b_imports
from dhuri.gst_returns.gstr2b_open_entries import portal_rows
from dhuri.gst_returns.gstr2b_pairs import BOOK_FIELDS, check_pair_flags, store_pairs
from dhuri.gst_returns.models import Gstr2bRow
from dhuri.main import create_app
from tests.gst_returns.gstr2b_files import (
    MATCHED,
    ONLY_IN_BOOKS,
    ONLY_IN_GSTR2B,
    build_invoice,
    enter_bill,
    enter_expense,
    import_invoices,
    list_results,
)
from tests.gst_returns.mixed_month import GUJARAT_GSTIN, VALID_GSTIN
from tests.support.clients import add_user, create_company, read_success, register_company
from tests.support.database import count_row_reads, create_temporary_database
from tests.support.documents import convert_document, run_action
from tests.support.factories import create_branch, create_location
from tests.support.reports import fetch_report_pages
from tests.support.responses import read_fields
from tests.support.trade_month import TRADE_MONTH, run_report
from tests.support.vouchers import request_reversal


def list_paired_ids(client):
    statement = select(portal_rows.book_id).filter_by(company_id=UUID(client.company_id))
    with client.engine.connect() as connection:
        return [str(book_id) for book_id in connection.scalars(statement) if book_id]


@pytest.fixture(scope="module")
def buyer(http):
    """Bills 1, 3 and 5 have stored pairs, 2 and 4 came after the import, 6 and 7 have no row."""
    client = create_company(http)

    def enter_bills(*days):
        for day in days:
            enter_bill(client, supplier_bill_number=str(day), supplier_bill_date=f"2026-06-0{day}")

    enter_bills(1, 3, 5, 6, 7)
    invoices = (build_invoice(inum=day, dt=f"0{day}-06-2026") for day in range(1, 6))
    import_invoices(client, *invoices, build_invoice(inum=8, txval=50, igst=9))
    enter_bills(2, 4)
    return client


def test_import_stores_the_pair_of_an_identical_bill(owner):
    bill = enter_bill(owner)

    import_invoices(owner, build_invoice())

    assert list_paired_ids(owner) == [bill["id"]]
    assert list_results(owner) == [MATCHED]


def test_debit_note_matches_the_suppliers_credit_note(owner):
    convert_document(owner, enter_bill(owner), "DEBIT_NOTE")
    note = {"ntnum": "CN-4", "typ": "C", "dt": "20-06-2026", "txval": 1000, "igst": 180}
    supplier = {"ctin": VALID_GSTIN, "trdnm": "OM STEEL"}
    sections = {"b2b": [supplier | {"inv": [build_invoice()]}], "cdnr": [supplier | {"nt": [note]}]}

    import_invoices(owner, docdata=sections)

    assert list_results(owner) == [("Likely match", "GSTR-2B has number CN-4"), MATCHED]


def test_debit_note_is_unreported_when_its_supplier_has_only_open_invoices(owner):
    convert_document(owner, enter_bill(owner), "DEBIT_NOTE")

    import_invoices(owner, build_invoice(), build_invoice(inum="A-18", txval=50, igst=9))

    assert list_results(owner) == [ONLY_IN_BOOKS, ONLY_IN_GSTR2B, MATCHED]


def test_cancelled_bill_leaves_its_pair(owner):
    bill = enter_bill(owner)
    import_invoices(owner, build_invoice())

    run_action(owner, bill, "cancel", reason="Entered twice")

    assert list_results(owner) == [ONLY_IN_GSTR2B]


def test_reversed_expense_leaves_its_pair(owner):
    expense = enter_expense(owner)
    import_invoices(owner, build_invoice())

    read_success(request_reversal(owner, "/expenses", expense))

    assert list_paired_ids(owner) == [expense["id"]]
    assert list_results(owner) == [ONLY_IN_GSTR2B]


def test_replacement_of_a_cancelled_bill_matches_at_once(owner):
    bill = enter_bill(owner)
    import_invoices(owner, build_invoice())
    run_action(owner, bill, "cancel", reason="Wrong item")

    replacement = enter_bill(owner)

    [row] = run_report(owner, "gstr2b-comparison")["rows"]
    assert (row["status"], row["link"]["id"]) == ("Matched", replacement["id"])
    assert run_report(owner, "gst-problems")["row_count"] == 0


def test_next_import_stores_the_pair_of_a_replacement(owner):
    bill = enter_bill(owner)
    import_invoices(owner, build_invoice())
    run_action(owner, bill, "cancel", reason="Wrong item")
    replacement = enter_bill(owner)

    import_invoices(owner, rtnprd="072026")

    assert list_paired_ids(owner) == [replacement["id"]]


def test_amendment_takes_the_bill_of_a_stored_pair(owner):
    enter_bill(owner)
    import_invoices(owner, build_invoice())
    amendment = build_invoice(oinum="A-17", oidt="15-06-2026", igst=120)

    import_invoices(owner, amendment, section="b2ba", rtnprd="072026")

    assert list_results(owner) == [("Details differ", "GSTR-2B has IGST ₹120.00")]


def test_original_imported_after_its_amendment_is_not_paired(owner):
    enter_bill(owner)
    amendment = build_invoice(oinum="A-17", oidt="15-06-2026", igst=120)
    import_invoices(owner, amendment, section="b2ba", rtnprd="072026")

    import_invoices(owner, build_invoice())

    assert list_results(owner) == [("Details differ", "GSTR-2B has IGST ₹120.00")]


def test_row_repeated_in_a_later_month_counts_once(owner):
    enter_bill(owner)
    import_invoices(owner, build_invoice())

    import_invoices(owner, build_invoice(), rtnprd="072026")

    assert list_results(owner) == [MATCHED]


def test_newer_statement_without_the_row_leaves_the_bill_unreported(owner):
    enter_bill(owner)
    import_invoices(owner, build_invoice())

    import_invoices(owner, gendt="18-07-2026")

    assert list_results(owner) == [ONLY_IN_BOOKS]


def test_row_pairs_with_only_one_of_two_identical_bills(owner):
    enter_bill(owner)
    enter_bill(owner)

    import_invoices(owner, build_invoice())

    assert list_results(owner) == [ONLY_IN_BOOKS, MATCHED]


def test_older_duplicate_in_another_letter_case_takes_the_row(owner):
    bill = enter_bill(owner, supplier_bill_number="a-17")
    enter_bill(owner)

    import_invoices(owner, build_invoice())

    [row] = run_report(owner, "gstr2b-comparison", status="matched")["rows"]
    assert row["link"]["id"] == bill["id"]


def test_older_duplicate_submitted_after_the_import_takes_the_row(owner):
    draft = enter_bill(owner, submit=False)
    duplicate = enter_bill(owner)
    import_invoices(owner, build_invoice())

    run_action(owner, draft, "submit")

    rows = run_report(owner, "gstr2b-comparison")["rows"]
    assert [(row["status"], row["link"]["id"]) for row in rows] == [
        ("Not in GSTR-2B", duplicate["id"]),
        ("Matched", draft["id"]),
    ]


def test_pair_is_hidden_from_a_user_outside_the_branch_of_its_bill(owner):
    branch = create_branch(owner, state_code="24", gstin=GUJARAT_GSTIN)
    create_location(owner, branch_id=branch["id"], type="warehouse")
    enter_bill(owner, branch_id=branch["id"])
    import_invoices(owner, build_invoice())
    owner.patch_json(f"/branches/{branch['id']}", {"gstin": "24AAACT2727Q2Z1"})

    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])

    assert list_results(accountant) == [ONLY_IN_GSTR2B]


def test_paired_expense_without_credit_does_not_reduce_the_problem_count(owner):
    enter_expense(owner, has_input_credit=False)
    enter_bill(owner, supplier_bill_number="B-9", supplier_bill_date="2026-06-01")

    import_invoices(owner, build_invoice())

    report = run_report(owner, "gst-problems")
    assert report["row_count"] == len(report["rows"]) == 1


@pytest.mark.parametrize("limit", [1, 2, 3, 100])
def test_pages_merge_stored_pairs_with_computed_ones(buyer, limit):
    pages = fetch_report_pages(buyer, "gstr2b-comparison", limit=limit, **TRADE_MONTH)

    assert [row["bill_number"] for page in pages for row in page["rows"]] == list("67812345")
    assert pages[-1]["totals"] == {"portal_tax": "909.00", "book_tax": "1260.00"}


def test_summary_counts_stored_and_computed_pairs(buyer):
    totals = buyer.get_json("/gst/gstr2b-summary", month="2026-06")["totals"]

    assert [read_fields(total, "status", "document_count", "tax") for total in totals] == [
        ("mismatched", 0, "0.00"),
        ("only_in_books", 2, "360.00"),
        ("only_in_gstr2b", 1, "9.00"),
        ("suggested", 0, "0.00"),
        ("matched", 5, "900.00"),
    ]


def test_only_unreported_bills_are_problems(buyer):
    report = run_report(buyer, "gst-problems")

    assert report["row_count"] == 2
    assert [row["number"] for row in report["rows"]] == ["PB/26-27/0004", "PB/26-27/0005"]


def test_backfill_equals_the_pairs_of_an_import(owner):
    for number in ("A-17", "A-18"):
        enter_bill(owner, supplier_bill_number=number)
    import_invoices(owner, build_invoice(), build_invoice(inum="A-18", igst=181))
    migration = import_module("dhuri.migrations.versions.0042_add_tax_values_and_gstr2b_pairs")
    names = tuple(f"book_{name}" for name in BOOK_FIELDS)
    is_own_row = portal_rows.company_id == UUID(owner.company_id)
    statement = select(portal_rows.id, *portal_rows[names]).where(is_own_row)

    with owner.engine.connect() as connection:
        imported_rows = set(connection.execute(statement))
        connection.execute(update(Gstr2bRow).where(is_own_row).values(dict.fromkeys(names)))
        # The current schema lacks this column.
        backfill = re.sub(r",\s+portal.book_has_input_credit = TRUE", "", migration.PAIR_BACKFILL)
        connection.execute(text(backfill))

        assert set(connection.execute(statement)) == imported_rows


def test_pair_flag_is_not_sent(owner):
    assert "has_gstr2b_pair" not in enter_bill(owner) | enter_expense(
        owner, supplier_bill_number="B-9"
    )


def test_invariant_check_finds_a_flag_without_a_pair(http):
    client = create_company(http)
    bill = enter_bill(client)
    import_invoices(client, build_invoice())
    with client.engine.begin() as connection:
        connection.execute(
            update(Gstr2bRow).filter_by(book_id=UUID(bill["id"])).values(book_id=None)
        )

    with client.open_read_context() as context:
        [violation] = check_pair_flags(context)

    assert bill["id"] in violation


@pytest.fixture
def new_server_owner(settings):
    """In a new database, the statistics describe empty tables."""
    with create_temporary_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": SecretStr(database_url)}))
        yield register_company(TestClient(app))
        app.state.runtime.engine.dispose()


def test_first_import_pairs_with_a_bounded_read_count_per_row(new_server_owner, monkeypatch):
    read_counts = []

    def store_pairs_and_count(context, stored_import):
        earlier_count = count_row_reads(context)
        store_pairs(context, stored_import)
        read_counts.append(count_row_reads(context) - earlier_count)

    monkeypatch.setattr(gstr2b_imports, "store_pairs", store_pairs_and_count)

    import_invoices(new_server_owner, *(build_invoice(inum=f"B-{index}") for index in range(5000)))

    # From about this size MySQL would choose a quadratic join order, which reads 25 million rows.
    assert read_counts[0] < 100_000
