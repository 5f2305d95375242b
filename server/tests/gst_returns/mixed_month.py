"""The month of tests/support/trade_month.py, and every further kind of supply.

Date    Entry                                          Taxable  CGST=SGST    IGST
1 Apr   Opening CGST credit of 1,000
1 Jun   Opening invoice of 7,000, Deccan Pumps
4 Jun   Bill, unregistered, 100 kg of exempt seed        4,000
17 Jun  Bill, Om Steel, 100 at 500                      50,000      4,500
18 Jun  Debit note, 10 go back to Om Steel               5,000        450
19 Jun  Invoice 5, export under LUT, 10 at 3,000        30,000
19 Jun  Invoice 6, export, 5 at 2,000                   10,000              1,800
21 Jun  Invoice 7, SEZ in Gujarat, 10 at 1,500          15,000              2,700
21 Jun  Invoice 8, SEZ under LUT, 4 at 1,500             6,000
23 Jun  Invoice 9, unregistered (08), 40 at 2,500     1,00,000             18,000
24 Jun  Credit note on invoice 9, 100 off each           4,000                720
26 Jun  Invoice 10, Sagar, 2 at 1,000                    2,000        180
        and 50 kg of seed at 60                          3,000
27 Jun  Transfer to Pune (27), 10 at 500, in transit     5,000                900
29 Jun  Meals in cash, credit not claimed                1,000         25
"""

import json

from tests.support.documents import (
    build_line,
    build_source_line,
    convert_document,
    create_supplier,
    submit_document,
)
from tests.support.factories import create_branch, create_item, create_location, create_party
from tests.support.trade_month import record_trade_month
from tests.support.vouchers import create_expense, create_journal

GUJARAT_GSTIN = "24AAACT2727Q1Z2"
PUNE_GSTIN = "27AAACT2727Q1ZW"
VALID_GSTIN = "27AAPFU0939F1ZV"


def get_summary(client, month="2026-06", **params):
    return client.get_json("/gst/summary", month=month, **params)


def get_return(client, name, month="2026-06", **params):
    return json.loads(client.get_json(f"/gst/{name}", month=month, **params)["content"])


def record_mixed_month(owner):
    record_trade_month(owner)
    [bearing] = owner.list_records("/items")
    parties = {party["name"]: party for party in owner.list_records("/parties")}
    seed = create_item(
        owner, name="Seed", uom="KGS", hsn="1209", gst_rate=0, gst_treatment="exempt"
    )

    record_opening_entries(owner, parties["Deccan Pumps"])
    unregistered_supplier = create_supplier(owner, name="Kisan Agro", gst_category="unregistered")
    submit_document(
        owner,
        "PURCHASE_BILL",
        unregistered_supplier,
        [build_line(seed, 100, 40)],
        date="2026-06-04",
    )
    bill = submit_document(
        owner,
        "PURCHASE_BILL",
        parties["Om Steel"],
        [build_line(bearing, 100, 500)],
        date="2026-06-17",
        supplier_bill_number="OS-2",
    )
    returned_lines = [build_source_line(bill, 10)]
    convert_document(
        owner, bill, "DEBIT_NOTE", lines=returned_lines, is_stock_return=True, date="2026-06-18"
    )

    record_special_sales(owner, bearing)
    mixed_lines = [build_line(bearing, 2, 1000), build_line(seed, 50, 60)]
    submit_document(owner, "INVOICE", parties["Sagar Tractors"], mixed_lines, date="2026-06-26")
    branch_store = create_location(owner, branch_id=create_branch(owner)["id"])
    submit_document(
        owner,
        "TRANSFER",
        None,
        [build_line(bearing, 10, 500)],
        from_location_id=owner.location_id,
        to_location_id=branch_store["id"],
        date="2026-06-27",
    )
    create_expense(
        owner,
        1050,
        account="other_expenses",
        payment_account="cash",
        gst_rate=5,
        has_input_credit=False,
        supplier_name="Annapurna Caterers",
        supplier_gstin="24AAAFC6666F1Z5",
        supplier_bill_number="88",
        date="2026-06-29",
    )


def record_opening_entries(owner, customer):
    create_journal(
        owner, "input_cgst", "opening_balance", 1000, kind="opening_balance", date="2026-04-01"
    )
    lines = [{"name": "Balance", "qty": 1, "rate": 7000}]
    submit_document(
        owner, "INVOICE", customer, lines, is_opening=True, number="OLD-9", date="2026-06-01"
    )


def record_special_sales(owner, item):
    overseas = create_party(owner, name="Gulf Spares", state_code="96", gst_category="overseas")
    sez_unit = create_party(owner, name="Kandla Gears", gst_category="sez", gstin="24AAAFK7777G1Z5")
    consumer = create_party(owner, name="Thar Farm", state_code="08", gst_category="unregistered")

    def issue_invoice(party, qty, rate, day, **fields):
        lines = [build_line(item, qty, rate)]
        return submit_document(owner, "INVOICE", party, lines, date=f"2026-06-{day}", **fields)

    export = issue_invoice(overseas, 10, 3000, 19, is_under_lut=True)
    shipping_bill = {"number": "7654321", "date": "2026-06-20", "port_code": "INMUN1"}
    owner.patch_json(f"/documents/{export['id']}/references", {"shipping_bill": shipping_bill})
    issue_invoice(overseas, 5, 2000, 19)
    issue_invoice(sez_unit, 10, 1500, 21)
    issue_invoice(sez_unit, 4, 1500, 21, is_under_lut=True)
    large_invoice = issue_invoice(consumer, 40, 2500, 23)
    discount_lines = [build_source_line(large_invoice, 40, rate=100)]
    convert_document(owner, large_invoice, "CREDIT_NOTE", lines=discount_lines, date="2026-06-24")
