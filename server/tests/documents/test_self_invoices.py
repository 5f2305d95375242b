import json

import pytest

from tests.support.documents import (
    build_charge,
    convert_document,
    create_supplier,
    run_action,
    submit_document,
)
from tests.support.vouchers import create_expense


def submit_freight_bill(owner, is_reverse_charge=True, **supplier_fields):
    supplier = create_supplier(owner, **supplier_fields)
    lines = [build_charge(4000, name="Freight", gst_rate=5)]
    return submit_document(
        owner, "PURCHASE_BILL", supplier, lines, is_reverse_charge=is_reverse_charge
    )


@pytest.mark.parametrize(
    ("gstin", "is_reverse_charge", "expected"),
    [(None, True, "SI/26-27/0001"), ("24AAAFZ1234D1Z5", True, ""), (None, False, "")],
)
def test_only_reverse_charge_from_an_unregistered_supplier_is_numbered(
    owner, gstin, is_reverse_charge, expected
):
    bill = submit_freight_bill(owner, is_reverse_charge, gstin=gstin)

    assert bill["self_invoice_number"] == expected


def test_debit_note_takes_no_self_invoice_number(owner):
    note = convert_document(owner, submit_freight_bill(owner), "DEBIT_NOTE")

    assert note["self_invoice_number"] == ""


def test_gstr1_counts_bills_and_expenses_as_one_series(owner):
    run_action(owner, submit_freight_bill(owner), "cancel")
    create_expense(owner, 2000, gst_rate=18, is_reverse_charge=True)

    file = owner.get_json("/gst/gstr1", month="2026-06")

    numbers = {"from": "SI/26-27/0001", "to": "SI/26-27/0002"}
    counts = {"totnum": 2, "cancel": 1, "net_issue": 1}
    assert json.loads(file["content"])["doc_issue"]["doc_det"] == [
        {"doc_num": 2, "docs": [{"num": 1, **numbers, **counts}]}
    ]
