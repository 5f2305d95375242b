from datetime import date
from uuid import UUID

import pytest
from sqlalchemy import select

from dhuri.gst_returns.gstr2b_near_pairs import near_pairs
from dhuri.gst_returns.gstr2b_reconciliation import reconcile_period
from dhuri.gst_returns.periods import ReturnPeriod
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
from tests.gst_returns.mixed_month import GUJARAT_GSTIN, PUNE_GSTIN, VALID_GSTIN
from tests.support.clients import add_user, create_company, read_success
from tests.support.documents import (
    build_charge,
    build_line,
    convert_document,
    create_draft,
    create_supplier,
    run_action,
    submit_document,
)
from tests.support.factories import create_branch, create_location, create_stocked_item
from tests.support.reports import fetch_report_pages
from tests.support.responses import read_fields
from tests.support.trade_month import TRADE_MONTH, run_report
from tests.support.vouchers import request_reversal

TAX_MISMATCH = ("Details differ", "GSTR-2B has IGST ₹120.00")
LIKELY_MATCH = ("Likely match", "GSTR-2B has number INV/17")


def count_computed_matches(client, gstin=GUJARAT_GSTIN):
    period = ReturnPeriod(gstin, date(2026, 6, 1), date(2026, 6, 30))
    with client.open_read_context() as context:
        return len(reconcile_period(context, period).matches)


def import_transfer(client, **overrides):
    """Import Pune's statement, which reports a transfer of `send_transfer`."""
    invoice = build_invoice(pos="27", **overrides)
    import_invoices(client, invoice, ctin=GUJARAT_GSTIN, gstin=PUNE_GSTIN)


@pytest.fixture
def send_transfer(owner):
    """Return a function that sends goods worth 1,000, with IGST of 180, to the Pune branch."""
    lines = [build_line(create_stocked_item(owner, qty=20, date="2026-06-01"))]
    store = create_location(owner, branch_id=create_branch(owner)["id"])
    locations = {"from_location_id": owner.location_id, "to_location_id": store["id"]}
    return lambda: submit_document(owner, "TRANSFER", None, lines, **locations)


@pytest.fixture(scope="module")
def buyer(http):
    """Bills 1, 3 and 5 have stored near pairs, and 2 and 4 came after the import."""
    client = create_company(http)

    def enter_bills(*days):
        for day in days:
            enter_bill(client, supplier_bill_number=str(day), supplier_bill_date=f"2026-06-0{day}")

    enter_bills(1, 3, 5)
    invoices = (build_invoice(inum=day, dt=f"0{day}-06-2026", igst=120) for day in range(1, 6))
    import_invoices(client, *invoices)
    enter_bills(2, 4)
    return client


def test_import_stores_the_pair_of_a_bill_with_another_amount(owner):
    bill = enter_bill(owner)

    import_invoices(owner, build_invoice(igst=120))

    statement = select(near_pairs.id).filter_by(company_id=UUID(owner.company_id))
    with owner.engine.connect() as connection:
        assert connection.scalars(statement).all() == [UUID(bill["id"])]
    assert list_results(owner) == [TAX_MISMATCH]


def test_import_pairs_a_serial_number_with_a_distant_date_in_another_month(owner):
    enter_bill(owner)
    import_invoices(owner)

    import_invoices(owner, build_invoice(inum="INV/17", dt="20-07-2026"), rtnprd="072026")

    assert list_results(owner) == [LIKELY_MATCH]


def test_view_pairs_a_serial_number_with_a_distant_date_in_another_month(owner):
    import_invoices(owner, build_invoice(inum="INV/17"))

    enter_bill(owner, date="2026-08-20", supplier_bill_date="2026-08-20")

    assert list_results(owner) == [LIKELY_MATCH]


def test_view_matches_only_the_bills_entered_after_the_import(buyer):
    assert count_computed_matches(buyer) == 2


def test_pair_holds_after_its_bill_is_edited(owner):
    bill = enter_bill(owner)
    import_invoices(owner, build_invoice(inum="INV/17"))

    owner.patch_json(f"/documents/{bill['id']}/references", {"eway_bill_number": "123456789012"})

    assert count_computed_matches(owner) == 0
    assert list_results(owner) == [LIKELY_MATCH]


def test_pair_that_differs_only_in_its_date_is_listed_with_identical_pairs(owner):
    enter_bill(owner)
    enter_bill(owner, supplier_bill_number="A-18")

    import_invoices(owner, build_invoice(dt="16-06-2026"), build_invoice(inum="A-18"))

    assert count_computed_matches(owner) == 0
    assert list_results(owner) == [MATCHED, MATCHED]


def test_cancelled_bill_leaves_its_pair(owner):
    bill = enter_bill(owner)
    import_invoices(owner, build_invoice(igst=120))

    run_action(owner, bill, "cancel", reason="Entered twice")

    assert list_results(owner) == [ONLY_IN_GSTR2B]
    assert run_report(owner, "gst-problems")["row_count"] == 0


def test_reversed_expense_leaves_its_pair(owner):
    expense = enter_expense(owner)
    import_invoices(owner, build_invoice(igst=120))

    read_success(request_reversal(owner, "/expenses", expense))

    assert list_results(owner) == [ONLY_IN_GSTR2B]


@pytest.mark.parametrize("enter_supply", [enter_bill, enter_expense])
def test_later_bill_with_the_exact_number_takes_the_row(owner, enter_supply):
    enter_bill(owner)
    import_invoices(owner, build_invoice(inum="INV/17"))

    enter_supply(owner, supplier_bill_number="INV/17")

    assert list_results(owner) == [ONLY_IN_BOOKS, MATCHED]


def test_row_of_a_cancelled_identical_bill_takes_the_bill_of_a_weaker_pair(owner):
    identical_bill = enter_bill(owner)
    enter_bill(owner, supplier_bill_date="2026-06-14")
    import_invoices(owner, build_invoice(), build_invoice(inum="INV/17"))
    assert list_results(owner) == [LIKELY_MATCH, MATCHED]

    run_action(owner, identical_bill, "cancel", reason="Entered twice")

    assert list_results(owner) == [ONLY_IN_GSTR2B, MATCHED]


def test_pair_of_a_transfer_holds_after_its_receipt(owner, send_transfer):
    transfer = send_transfer()
    import_transfer(owner, inum=transfer["number"], igst=120)

    run_action(owner, transfer, "receive")

    assert count_computed_matches(owner, PUNE_GSTIN) == 0
    assert list_results(owner, gstin=PUNE_GSTIN) == [TAX_MISMATCH]


def test_cancelled_transfer_leaves_its_pair(owner, send_transfer):
    transfer = send_transfer()
    import_transfer(owner, inum=transfer["number"], igst=120)

    run_action(owner, transfer, "cancel", reason="Not sent")

    assert list_results(owner, gstin=PUNE_GSTIN) == [ONLY_IN_GSTR2B]


@pytest.mark.parametrize("igst", [120, 180])
def test_pair_of_a_transfer_shows_the_current_name_of_its_sender(owner, send_transfer, igst):
    import_transfer(owner, inum=send_transfer()["number"], igst=igst)

    owner.patch_json(f"/branches/{owner.branch_id}", {"name": "Rajkot works"})

    [row] = run_report(owner, "gstr2b-comparison", gstin=PUNE_GSTIN)["rows"]
    assert row["supplier_name"] == "Rajkot works"


def test_later_debit_note_matches_its_row_and_keeps_the_pair_of_its_bill(owner):
    bill = enter_bill(owner)
    import_invoices(owner, build_invoice(igst=120))
    import_invoices(owner, build_invoice(inum="CN-17", typ="C"), section="cdnr")

    convert_document(owner, bill, "DEBIT_NOTE")

    assert count_computed_matches(owner) == 1
    assert list_results(owner) == [TAX_MISMATCH, ("Likely match", "GSTR-2B has number CN-17")]


def test_draft_submitted_after_the_import_takes_the_row(owner):
    enter_bill(owner)
    supplier = create_supplier(owner, gstin=VALID_GSTIN, state_code="27")
    draft = create_draft(
        owner, "PURCHASE_BILL", supplier, [build_charge(1000)], supplier_bill_number="INV/17"
    )
    import_invoices(owner, build_invoice(inum="INV/17"))

    run_action(owner, draft, "submit")

    assert list_results(owner) == [ONLY_IN_BOOKS, MATCHED]


def test_view_and_import_both_pair_the_first_entered_of_two_equally_close_bills(owner):
    import_invoices(owner, build_invoice(inum="INV/17"))
    july_bill = enter_bill(owner, date="2026-07-01")
    enter_bill(owner)
    computed_rows = run_report(owner, "gstr2b-comparison")["rows"]

    import_invoices(owner, rtnprd="072026")

    assert run_report(owner, "gstr2b-comparison")["rows"] == computed_rows
    assert computed_rows[-1]["link"]["id"] == july_bill["id"]


def test_amendment_replaces_the_row_of_a_pair(owner):
    enter_bill(owner)
    import_invoices(owner, build_invoice(igst=120))
    amendment = build_invoice(oinum="A-17", oidt="15-06-2026")

    import_invoices(owner, amendment, section="b2ba", rtnprd="072026")

    assert list_results(owner) == [MATCHED]


@pytest.mark.parametrize("igst", [120, 180])
def test_deleted_import_leaves_its_bill_unreported(owner, igst):
    enter_bill(owner)
    import_invoices(owner)
    later_import = import_invoices(owner, build_invoice(igst=igst), rtnprd="072026")

    read_success(owner.request("DELETE", f"/gstr2b-imports/{later_import['id']}"))

    assert list_results(owner) == [ONLY_IN_BOOKS]


def test_pair_is_hidden_from_a_user_outside_the_branch_of_its_bill(owner):
    branch = create_branch(owner, state_code="24", gstin=GUJARAT_GSTIN)
    create_location(owner, branch_id=branch["id"], type="warehouse")
    enter_bill(owner, branch_id=branch["id"])
    import_invoices(owner, build_invoice(igst=120))
    owner.patch_json(f"/branches/{branch['id']}", {"gstin": "24AAACT2727Q2Z1"})

    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])

    assert list_results(accountant) == [ONLY_IN_GSTR2B]


@pytest.mark.parametrize("limit", [1, 2, 100])
def test_pages_merge_stored_pairs_with_computed_ones(buyer, limit):
    pages = fetch_report_pages(buyer, "gstr2b-comparison", limit=limit, **TRADE_MONTH)

    assert [row["bill_number"] for page in pages for row in page["rows"]] == list("12345")
    assert pages[-1]["totals"] == {"portal_tax": "600.00", "book_tax": "900.00"}


def test_each_mismatch_is_one_problem(buyer):
    rows = run_report(buyer, "gst-problems")["rows"]

    assert [read_fields(row, "number", "message") for row in rows] == [
        (f"PB/26-27/000{number}", "GSTR-2B has IGST ₹120.00.") for number in range(1, 6)
    ]


def test_pair_stores_the_longest_name_and_number_with_their_braces(owner):
    name, number = "{remark}".ljust(120, "न"), "{0}/17".ljust(40, "}")
    enter_expense(owner, supplier_name=name, supplier_bill_number=number)

    import_invoices(owner, build_invoice(inum=number, igst=120))

    [problem] = run_report(owner, "gst-problems")["rows"]
    assert count_computed_matches(owner) == 0
    assert read_fields(problem, "party_name", "message") == (name, "GSTR-2B has IGST ₹120.00.")
