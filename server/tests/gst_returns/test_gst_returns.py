import pytest

from tests.gst_returns.mixed_month import (
    GUJARAT_GSTIN,
    PUNE_GSTIN,
    VALID_GSTIN,
    get_return,
    get_summary,
)
from tests.job_work.factories import (
    create_inward_card,
    create_outward_card,
    reverse_challan,
    send_material,
)
from tests.support.clients import add_user
from tests.support.database import record_queries
from tests.support.documents import (
    build_charge,
    build_line,
    convert_document,
    create_draft,
    create_supplier,
    submit_document,
)
from tests.support.factories import (
    create_branch,
    create_location,
    create_party,
    create_stocked_item,
)
from tests.support.reports import fetch_report_pages
from tests.support.responses import read_error, read_fields
from tests.support.trade_month import TRADE_MONTH, run_report
from tests.support.vouchers import create_expense, reverse_voucher


def issue_service_invoice(client, party, amount, **overrides):
    return submit_document(
        client, "INVOICE", party, [build_charge(amount, hsn="9988")], **overrides
    )


def save_settings(client, **overrides):
    body = {
        "effective_from": "2026-06-01",
        "large_invoice_limit": 100_000,
        "eway_bill_limit": 50_000,
    }
    return client.post_json("/gst-settings", body | overrides)


def list_problems(client):
    return [
        (row["message"], row["link"]["id"]) for row in run_report(client, "gst-problems")["rows"]
    ]


def test_month_without_trade_gives_a_nil_return(owner):
    assert get_return(owner, "gstr1") == {"gstin": GUJARAT_GSTIN, "fp": "062026"}
    assert get_summary(owner)["cash_payable"] == "0.00"


def test_quarter_covers_three_months_and_takes_the_name_of_the_last(owner):
    customer = create_party(owner)
    for date in ("2026-04-01", "2026-06-30", "2026-07-01"):
        issue_service_invoice(owner, customer, 1000, date=date)

    gstr1 = get_return(owner, "gstr1", "2026-05", is_quarterly=True)

    assert (gstr1["fp"], gstr1["b2cs"][0]["txval"]) == ("062026", 2000)
    assert get_summary(owner, "2026-05", is_quarterly=True)["cash_payable"] == "360.00"


def test_invoice_has_one_item_for_each_rate(owner):
    lines = [build_charge(100), build_charge(200, gst_rate=5), build_charge(300)]
    submit_document(
        owner, "INVOICE", create_party(owner, gstin=VALID_GSTIN, state_code="27"), lines
    )

    items = get_return(owner, "gstr1")["b2b"][0]["inv"][0]["itms"]

    assert [read_fields(item["itm_det"], "rt", "txval") for item in items] == [(5, 200), (18, 400)]


def test_large_invoice_limit_applies_from_its_date_and_only_above_it(owner):
    save_settings(owner, effective_from="2026-06-10", large_invoice_limit=1180)
    customer = create_party(owner, state_code="08")
    for amount, date in ((2000, "2026-06-09"), (1000, "2026-06-10"), (1001, "2026-06-10")):
        issue_service_invoice(owner, customer, amount, date=date)

    gstr1 = get_return(owner, "gstr1")

    assert [invoice["val"] for invoice in gstr1["b2cl"][0]["inv"]] == [1181]
    assert gstr1["b2cs"][0]["txval"] == 3000


def test_saving_settings_for_the_same_date_replaces_them(owner):
    first = save_settings(owner)

    second = save_settings(owner, state_eway_bill_limits={"24": 75_000})

    assert read_fields(second, "id", "state_eway_bill_limits") == (first["id"], {"24": "75000.00"})


def test_credit_note_beyond_the_month_lowers_the_next_liability(owner):
    customer = create_party(owner, state_code="08")
    invoice = issue_service_invoice(owner, customer, 1000, date="2026-05-10")
    convert_document(owner, invoice, "CREDIT_NOTE", date="2026-06-10")
    issue_service_invoice(owner, customer, 3000, date="2026-07-10")

    cash = [get_summary(owner, f"2026-0{month}")["cash_payable"] for month in (5, 6, 7)]

    assert cash == ["180.00", "0.00", "360.00"]


def test_export_credit_note_has_no_place_of_supply(owner):
    customer = create_party(owner, state_code="96", gst_category="overseas")
    convert_document(owner, issue_service_invoice(owner, customer, 1000), "CREDIT_NOTE")

    [note] = get_return(owner, "gstr1")["cdnur"]

    assert (note["typ"], note.get("pos")) == ("EXPWP", None)


def test_imported_service_counts_only_its_taxed_lines(owner):
    supplier = create_supplier(owner, state_code="96", gst_category="overseas")
    lines = [build_charge(1000), build_charge(500, gst_rate=0)]
    submit_document(owner, "PURCHASE_BILL", supplier, lines, is_reverse_charge=True)

    gstr3b = get_return(owner, "gstr3b")

    assert read_fields(gstr3b["sup_details"]["isup_rev"], "txval", "iamt") == (1000, 180)
    assert read_fields(gstr3b["itc_elg"]["itc_avl"][1], "ty", "iamt") == ("IMPS", 180)


def test_reversed_expense_is_left_out(owner):
    expense = create_expense(owner, 1180, gst_rate=18, supplier_gstin=VALID_GSTIN)
    reverse_voucher(owner, "/expenses", expense)

    assert run_report(owner, "gst-purchase-register")["rows"] == []


def test_transfer_within_a_gstin_is_only_a_challan(owner):
    lines = [build_line(create_stocked_item(owner, 10))]
    submit_document(owner, "TRANSFER", None, lines, to_location_id=create_location(owner)["id"])

    gstr1 = get_return(owner, "gstr1")

    assert list(gstr1) == ["gstin", "fp", "doc_issue"]
    assert gstr1["doc_issue"]["doc_det"][0]["doc_num"] == 12


def test_only_job_work_challans_that_the_company_issues_are_counted(owner):
    item = create_stocked_item(owner, 10)
    for card in (create_outward_card(owner), create_inward_card(owner)):
        send_material(owner, card, item, 5, date="2026-06-15")

    [nature] = get_return(owner, "gstr1")["doc_issue"]["doc_det"]

    assert nature["doc_num"] == 9
    assert [read_fields(row, "from", "totnum") for row in nature["docs"]] == [("JW/26-27/0001", 1)]


def test_reversed_job_work_challan_is_counted_as_cancelled(owner):
    item, card = create_stocked_item(owner, 10), create_outward_card(owner)
    reverse_challan(owner, send_material(owner, card, item, 5, date="2026-06-15"))

    [nature] = get_return(owner, "gstr1")["doc_issue"]["doc_det"]

    assert [read_fields(row, "totnum", "cancel") for row in nature["docs"]] == [(1, 1)]


def test_number_of_another_month_splits_the_range(owner):
    customer = create_party(owner)
    for date in ("2026-06-29", "2026-07-01", "2026-06-30"):
        issue_service_invoice(owner, customer, 100, date=date)

    rows = run_report(owner, "gst-documents-issued")["rows"]

    assert [row["first_number"] for row in rows] == ["INV/26-27/0001", "INV/26-27/0003"]


def test_cancelled_number_does_not_split_the_range(owner):
    customer = create_party(owner)
    invoices = [issue_service_invoice(owner, customer, 100) for _ in range(3)]
    owner.post_json(f"/documents/{invoices[1]['id']}/cancel", {"reason": "Wrong buyer"})

    [row] = run_report(owner, "gst-documents-issued")["rows"]

    assert read_fields(row, "last_number", "total_count", "cancelled_count") == (
        "INV/26-27/0003",
        3,
        1,
    )


def test_freight_without_a_code_takes_that_of_the_goods(owner):
    lines = [
        build_line(create_stocked_item(owner, 10)),
        build_charge(50),
        build_charge(9, hsn="9988"),
    ]
    submit_document(owner, "INVOICE", create_party(owner), lines)

    rows = get_return(owner, "gstr1")["hsn"]["hsn_b2c"]

    assert [read_fields(row, "hsn_sc", "uqc", "qty", "txval") for row in rows] == [
        ("8482", "NOS", 10, 1000),
        ("8482", "OTH", 0, 50),
        ("9988", "NA", 0, 9),
    ]


def test_missing_hsn_problem_clears_when_the_item_gets_a_code(owner):
    item = create_stocked_item(owner, 10, hsn="")
    submit_document(owner, "INVOICE", create_party(owner), [build_line(item)])
    problems = list_problems(owner)

    owner.patch_json(f"/items/{item['id']}", {"hsn": "8482"})

    assert problems == [("Bearing needs an HSN code of 4 digits or more.", item["id"])]
    assert list_problems(owner) == []


def test_problems_link_to_their_records_with_errors_first(owner):
    customer = create_party(owner, gstin="27AAPFU0939F1ZA", state_code="27")
    draft = create_draft(owner, "INVOICE", customer, [build_charge(100)])
    invoice = issue_service_invoice(owner, customer, 100)
    bill = submit_document(owner, "PURCHASE_BILL", create_supplier(owner), [build_charge(100)])

    assert list_problems(owner) == [
        ("The buyer's GSTIN has a typing mistake.", invoice["id"]),
        ("Credit needs the supplier's GSTIN.", bill["id"]),
        ("Not approved yet, so it is left out of the return.", draft["id"]),
        ("The supplier's bill number is missing.", bill["id"]),
    ]


def test_problem_pages_continue_across_checks_and_dates(owner):
    customer = create_party(owner, gstin="27AAPFU0939F1ZA", state_code="27")
    supplier = create_supplier(owner)
    for day in (1, 3, 3, 5):
        issue_service_invoice(owner, customer, 100, date=f"2026-06-0{day}")
    for day in (2, 4):
        lines = [build_charge(100)]
        submit_document(owner, "PURCHASE_BILL", supplier, lines, date=f"2026-06-0{day}")

    pages = fetch_report_pages(owner, "gst-problems", limit=1, **TRADE_MONTH)

    rows = [row for page in pages for row in page["rows"]]
    assert [page["row_count"] for page in pages] == [8] * 8
    assert [int(row["date"][-2:]) for row in rows] == [1, 2, 3, 3, 4, 5, 2, 4]
    assert rows == run_report(owner, "gst-problems")["rows"]


def test_stored_references_clear_their_problems(owner):
    save_settings(owner, is_e_invoice_required=True)
    customer = create_party(owner, state_code="96", gst_category="overseas")
    lines = [build_line(create_stocked_item(owner, 10), rate=5000)]
    invoice = submit_document(owner, "INVOICE", customer, lines)
    problems = list_problems(owner)

    references = {"irn": "a" * 64, "eway_bill_number": "1" * 12, "shipping_bill": {"number": "7"}}
    owner.patch_json(f"/documents/{invoice['id']}/references", references)

    assert [message for message, _ in problems] == [
        "The e-invoice has no IRN yet.",
        "The export has no shipping bill.",
        "The goods are above the limit and have no e-way bill.",
    ]
    assert list_problems(owner) == []


@pytest.mark.parametrize("path", ["/gst/summary", "/gst/gstr1", "/reports/gst-purchase-register"])
@pytest.mark.parametrize("permission", ["gst.view", "stock.view_cost"])
def test_return_needs_both_permissions(owner, path, permission):
    assert add_user(owner, permissions=[permission]).get(path, month="2026-06").status_code == 403


def test_accountant_sees_only_gstins_whose_branches_are_all_theirs(owner):
    create_branch(owner, name="Morbi shop", state_code="24", gstin=GUJARAT_GSTIN)
    branch_ids = [owner.branch_id, create_branch(owner)["id"]]
    accountant = add_user(owner, "accountant", branch_ids=branch_ids)

    response = accountant.get("/gst/gstr1", month="2026-06", gstin=GUJARAT_GSTIN)

    assert read_error(response) == (404, "not_found", "gstin")
    assert list(get_summary(accountant)["registrations"]) == [PUNE_GSTIN]
    assert accountant.get("/reports/gst-sales-register", gstin=GUJARAT_GSTIN).status_code == 422


def test_invalid_month_is_refused(owner):
    assert owner.get("/gst/summary", month="2026-13").status_code == 422


def test_gstr1_query_count_does_not_grow_with_documents(owner, trader):
    def count_queries(client):
        with record_queries(client.engine) as statements:
            get_return(client, "gstr1")
        return len(statements)

    assert count_queries(trader) == count_queries(owner)
