"""Builds and uploads GSTR-2B statements, and enters the bill that the default invoice reports."""

import json

from tests.gst_returns.mixed_month import GUJARAT_GSTIN, VALID_GSTIN
from tests.support.clients import read_success
from tests.support.documents import build_charge, create_draft, create_supplier
from tests.support.responses import read_fields
from tests.support.trade_month import run_report
from tests.support.vouchers import create_expense

MATCHED = ("Matched", "")
ONLY_IN_BOOKS = ("Not in GSTR-2B", "")
ONLY_IN_GSTR2B = ("Not in your books", "")


def upload_file(client, content):
    files = {"file": ("GSTR2B.json", content)}
    return client.http.post("/gstr2b-imports", files=files, headers=client.headers)


def build_invoice(**overrides):
    return {"inum": "A-17", "dt": "15-06-2026", "pos": "24", "txval": 1000, "igst": 180} | overrides


def build_statement(*invoices, section="b2b", ctin=VALID_GSTIN, **overrides):
    data = {"gstin": GUJARAT_GSTIN, "rtnprd": "062026", "gendt": "14-07-2026"}
    docdata = {section: [{"ctin": ctin, "trdnm": "OM STEEL", "inv": invoices}]}
    return json.dumps({"data": data | {"docdata": docdata} | overrides}).encode()


def import_invoices(client, *invoices, **overrides):
    return read_success(upload_file(client, build_statement(*invoices, **overrides)))


def enter_bill(client, *further_lines, **overrides):
    supplier = create_supplier(client, gstin=VALID_GSTIN, state_code="27")
    fields = {"supplier_bill_number": "A-17", "supplier_bill_date": "2026-06-15", "submit": True}
    return create_draft(
        client,
        "PURCHASE_BILL",
        supplier,
        [build_charge(1000), *further_lines],
        **fields | overrides,
    )


def enter_expense(client, amount=1000, **overrides):
    fields = {"supplier_gstin": VALID_GSTIN, "supplier_bill_number": "A-17", "date": "2026-06-15"}
    return create_expense(client, amount, gst_rate=18, is_tax_inclusive=False, **fields | overrides)


def list_results(client, **filters):
    return [
        read_fields(row, "status", "remark")
        for row in run_report(client, "gstr2b-comparison", **filters)["rows"]
    ]
