"""Every expected figure is calculated from the tables in the two month modules' docstrings."""

import pytest

from dhuri.documents.models import Document, DocumentLine
from dhuri.payments.models import Expense
from tests.gst_returns.mixed_month import GUJARAT_GSTIN, PUNE_GSTIN, get_return, get_summary
from tests.support.invariants import add_to_column, run_verify_command
from tests.support.responses import read_fields
from tests.support.trade_month import run_report


@pytest.fixture(scope="module")
def gstr1(trader):
    return get_return(trader, "gstr1")


@pytest.fixture(scope="module")
def gstr3b(trader):
    return get_return(trader, "gstr3b")


def build_igst_item(rate, taxable, igst):
    return {"rt": rate, "txval": taxable, "iamt": igst, "csamt": 0}


def build_split_item(taxable, half_tax):
    return {"rt": 18, "txval": taxable, "camt": half_tax, "samt": half_tax, "csamt": 0}


def build_tax(igst, half_tax):
    return {"iamt": igst, "camt": half_tax, "samt": half_tax, "csamt": 0}


def test_trial_balance_lists_every_closing_balance(trader):
    report = run_report(trader, "trial-balance")

    balances = {
        row["name"]: float(row.get("debit") or 0) - float(row.get("credit") or 0)
        for row in report["rows"]
        if row.get("debit") or row.get("credit")
    }
    assert report["totals"] == {"debit": "1000830.00", "credit": "1000830.00"}
    assert balances == {
        "Cash in hand": 20_440,
        "Bank account": 509_000,
        "Sundry debtors": 270_540,
        "Stock in hand": 21_500,
        "Stock in transit": 5000,
        "Input CGST": 11_600,
        "Input SGST": 10_600,
        "Input IGST": 8100,
        "TDS receivable": 300,
        "Cost of goods sold": 72_500,
        "Freight and services bought": 50_000,
        "Rent": 20_000,
        "Discount allowed": 200,
        "Other expenses": 1050,
        "Sundry creditors": -154_100,
        "Output CGST": -2925,
        "Output SGST": -2925,
        "Output IGST": -37_080,
        "Reverse charge CGST": -250,
        "Reverse charge SGST": -250,
        "TDS payable": -2800,
        "Opening balances": -528_000,
        "Sales": -272_500,
    }


def test_profit_and_loss_totals_income_and_expenses(trader):
    assert run_report(trader, "profit-loss")["totals"] == {
        "income": "272500.00",
        "expenses": "143750.00",
        "gross_profit": "150000.00",
        "net_profit": "128750.00",
    }


def test_assets_equal_liabilities_plus_equity(trader):
    assert run_report(trader, "balance-sheet")["totals"] == {
        "assets": "857080.00",
        "liabilities": "200330.00",
        "equity": "656750.00",
    }


def test_gstr1_lists_registered_sez_and_branch_invoices(gstr1):
    invoices = [
        (buyer["ctin"], *read_fields(invoice, "inum", "val", "pos", "inv_typ"), item["itm_det"])
        for buyer in gstr1["b2b"]
        for invoice in buyer["inv"]
        for item in invoice["itms"]
    ]

    sagar, deccan, kandla = "24AAAFS3333C1Z5", "27AAAFD4444D1Z5", "24AAAFK7777G1Z5"
    assert read_fields(gstr1, "gstin", "fp") == (GUJARAT_GSTIN, "062026")
    assert invoices == [
        (sagar, "INV/26-27/0001", 35_400, "24", "R", build_split_item(30_000, 2700)),
        (sagar, "INV/26-27/0010", 5360, "24", "R", build_split_item(2000, 180)),
        (deccan, "INV/26-27/0002", 94_400, "27", "R", build_igst_item(18, 80_000, 14_400)),
        (kandla, "INV/26-27/0007", 17_700, "24", "SEWP", build_igst_item(18, 15_000, 2700)),
        (kandla, "INV/26-27/0008", 6000, "24", "SEWOP", build_igst_item(0, 6000, 0)),
        (PUNE_GSTIN, "TR/26-27/0001", 5900, "27", "R", build_igst_item(18, 5000, 900)),
    ]


def test_gstr1_splits_unregistered_sales_at_the_limit(gstr1):
    items = [{"num": 1, "itm_det": build_igst_item(18, 100_000, 18_000)}]
    invoice = {"inum": "INV/26-27/0009", "idt": "23-06-2026", "val": 118_000, "itms": items}

    assert gstr1["b2cl"] == [{"pos": "08", "inv": [invoice]}]
    assert gstr1["b2cs"] == [
        {"sply_ty": "INTRA", "typ": "OE", "pos": "24", **build_split_item(5500, 495)}
    ]


def test_gstr1_lists_exports_with_their_shipping_bill(gstr1):
    under_lut, with_tax = gstr1["exp"]

    assert (under_lut["exp_typ"], with_tax["exp_typ"]) == ("WOPAY", "WPAY")
    assert under_lut["inv"] == [
        {
            "inum": "INV/26-27/0005",
            "idt": "19-06-2026",
            "val": 30_000,
            "sbpcode": "INMUN1",
            "sbnum": "7654321",
            "sbdt": "20-06-2026",
            "itms": [build_igst_item(0, 30_000, 0)],
        }
    ]
    assert with_tax["inv"][0]["itms"] == [build_igst_item(18, 10_000, 1800)]


def test_gstr1_lists_credit_notes_without_a_sign(gstr1):
    assert gstr1["cdnr"][0]["nt"] == [
        {
            "ntty": "C",
            "nt_num": "CN/26-27/0001",
            "nt_dt": "12-06-2026",
            "val": 5900,
            "pos": "24",
            "rchrg": "N",
            "inv_typ": "R",
            "itms": [{"num": 1, "itm_det": build_split_item(5000, 450)}],
        }
    ]
    assert gstr1["cdnur"] == [
        {
            "typ": "B2CL",
            "ntty": "C",
            "nt_num": "CN/26-27/0002",
            "nt_dt": "24-06-2026",
            "val": 4720,
            "pos": "08",
            "itms": [{"num": 1, "itm_det": build_igst_item(18, 4000, 720)}],
        }
    ]


def test_gstr1_reports_an_exempt_line_apart_from_its_invoice(gstr1):
    assert gstr1["nil"]["inv"] == [
        {"sply_ty": "INTRAB2B", "nil_amt": 0, "expt_amt": 3000, "ngsup_amt": 0}
    ]


def test_gstr1_hsn_tables_are_net_of_notes(gstr1):
    names = ("hsn_sc", "uqc", "rt", "qty", "txval", "iamt", "camt")

    tables = {key: [read_fields(row, *names) for row in rows] for key, rows in gstr1["hsn"].items()}

    assert tables == {
        "hsn_b2b": [
            ("1209", "KGS", 0, 50, 3000, 0, 0),
            ("8482", "NOS", 0, 4, 6000, 0, 0),
            ("8482", "NOS", 18, 87, 127_000, 18_000, 2430),
        ],
        "hsn_b2c": [
            ("8482", "NOS", 0, 10, 30_000, 0, 0),
            ("8482", "NOS", 18, 50, 111_500, 19_080, 495),
        ],
    }


def test_gstr1_counts_the_cancelled_invoice_among_documents_issued(gstr1):
    ranges = [
        (nature["doc_num"], *read_fields(row, "from", "to", "totnum", "cancel", "net_issue"))
        for nature in gstr1["doc_issue"]["doc_det"]
        for row in nature["docs"]
    ]

    assert ranges == [
        (1, "INV/26-27/0001", "INV/26-27/0010", 10, 1, 9),
        (1, "TR/26-27/0001", "TR/26-27/0001", 1, 0, 1),
        (2, "SI/26-27/0001", "SI/26-27/0001", 1, 0, 1),
        (5, "CN/26-27/0001", "CN/26-27/0002", 2, 0, 2),
    ]


def test_gstr1_workbook_has_the_same_values(trader):
    sheets = trader.get_json("/gst/gstr1-workbook", month="2026-06")["sheets"]

    totals = {
        sheet["name"]: sum(float(row.get("taxable", 0)) for row in sheet["rows"])
        for sheet in sheets
    }
    assert totals == {
        "b2b": 138_000,
        "b2cl": 100_000,
        "b2cs": 5500,
        "cdnr": 5000,
        "cdnur": 4000,
        "exp": 40_000,
        "nil": 0,
        "hsn(b2b)": 136_000,
        "hsn(b2c)": 141_500,
        "docs": 0,
    }


def test_gstr3b_totals_each_kind_of_supply(gstr3b):
    assert gstr3b["sup_details"] == {
        "osup_det": {"txval": 213_500, **build_tax(32_580, 2925)},
        "osup_zero": {"txval": 61_000, "iamt": 4500, "csamt": 0},
        "osup_nil_exmp": {"txval": 3000},
        "isup_rev": {"txval": 10_000, **build_tax(0, 250)},
        "osup_nongst": {"txval": 0},
    }
    assert gstr3b["inter_sup"]["unreg_details"] == [{"pos": "08", "txval": 96_000, "iamt": 17_280}]
    assert gstr3b["inward_sup"]["isup_details"][0] == {"ty": "GST", "inter": 0, "intra": 4000}


def test_gstr3b_nets_reversed_credit_from_available_credit(gstr3b):
    credit = gstr3b["itc_elg"]

    assert credit["itc_avl"][2] == {"ty": "ISRC", **build_tax(0, 250)}
    assert credit["itc_avl"][4] == {"ty": "OTH", **build_tax(7200, 10_375)}
    assert credit["itc_rev"][0] == {"ty": "RUL", **build_tax(0, 25)}
    assert credit["itc_net"] == build_tax(7200, 10_600)


def test_set_off_uses_opening_credit_and_leaves_reverse_charge_in_cash(trader):
    summary = get_summary(trader)

    names = ("tax", "liability", "paid_by_igst", "paid_by_cgst", "paid_by_sgst", "cash")
    assert [read_fields(row, *names) for row in summary["set_off_rows"]] == [
        ("igst", "37080.00", "7200.00", "8675.00", "7675.00", "13530.00"),
        ("cgst", "2925.00", "0.00", "2925.00", "0.00", "250.00"),
        ("sgst", "2925.00", "0.00", "0.00", "2925.00", "250.00"),
    ]
    assert summary["cash_payable"] == "14030.00"


def test_gstr3b_workbook_ends_with_the_payment(trader):
    sheets = trader.get_json("/gst/gstr3b-workbook", month="2026-06")["sheets"]

    assert read_fields(sheets[-1]["rows"][0], "tax", "cash") == ("IGST", "13530.00")


def test_receiving_gstin_carries_the_transfer_credit_forward(trader):
    june = get_summary(trader, gstin=PUNE_GSTIN)
    july = get_summary(trader, "2026-07", gstin=PUNE_GSTIN)

    assert june["gstr1_rows"] == []
    assert june["set_off_rows"][0]["new_credit"] == "900.00"
    assert july["set_off_rows"][0]["opening_credit"] == "900.00"


@pytest.mark.parametrize(
    ("name", "filters", "expected"),
    [
        ("gst-sales-register", {}, ("277500.00", "37080.00", "2925.00")),
        ("gst-hsn-register", {}, ("277500.00", "37080.00", "2925.00")),
        ("gst-purchase-register", {}, ("170000.00", "7200.00", "10625.00")),
        ("gst-purchase-register", {"gstin": PUNE_GSTIN}, ("5000.00", "900.00", "0.00")),
        ("gst-hsn-register", {"side": "purchases"}, ("139000.00", "7200.00", "8550.00")),
    ],
)
def test_register_totals_the_taxable_value_and_each_tax(trader, name, filters, expected):
    totals = run_report(trader, name, **filters)["totals"]

    assert read_fields(totals, "taxable", "igst", "cgst") == expected


def test_each_gstr1_total_equals_the_register_that_it_opens(trader):
    sections = {row["key"]: row["taxable"] for row in get_summary(trader)["gstr1_rows"]}

    registers = {
        key: run_report(trader, "gst-sales-register", section=key)["totals"]["taxable"]
        for key in sections
    }

    assert len(sections) == 7
    assert registers == sections


def test_verify_invariants_passes(settings, trader):
    assert run_verify_command(settings, trader).exit_code == 0


@pytest.mark.parametrize(
    ("column", "expected"),
    [
        (DocumentLine.igst, "output_igst has postings of 37080.00 in 2026-06, GSTR-1 has"),
        (Document.cgst, "output_cgst has postings of 2925.00 in 2026-06, the sales register has"),
        (Document.igst, "input_igst has postings of 8100.00 in 2026-06, the purchase register"),
        (Expense.sgst, "reverse_charge_sgst has postings of 250.00 in 2026-06"),
    ],
)
def test_verify_invariants_fails_on_altered_tax(settings, trader, column, expected):
    add_to_column(trader, column, 1)
    result = run_verify_command(settings, trader)
    add_to_column(trader, column, -1)

    assert result.exit_code == 1
    assert expected in result.output
