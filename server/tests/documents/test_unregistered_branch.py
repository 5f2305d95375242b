import pytest

from tests.support.documents import (
    build_charge,
    build_line,
    build_source_line,
    convert_document,
    submit_document,
)
from tests.support.factories import create_item, get_account_balances
from tests.support.responses import read_fields


@pytest.fixture
def owner(owner):
    owner.patch_json("/company", {"gstin": None})
    return owner


def test_an_invoice_charges_no_gst(owner, customer):
    submit_document(owner, "INVOICE", customer, [build_charge(1000)])

    assert get_account_balances(owner) == {"receivable": 1000, "sales": -1000}


def test_a_note_made_after_registration_reverses_no_gst(owner, customer, item):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    owner.patch_json("/company", {"gstin": "24AAACT2727Q1Z2"})

    note = convert_document(owner, invoice, "CREDIT_NOTE", is_stock_return=True)

    assert read_fields(note, "cgst", "total") == ("0.00", "1000.00")


def test_gst_on_a_bill_is_part_of_the_cost(owner, supplier):
    lines = [build_line(create_item(owner)), build_charge(100)]

    submit_document(owner, "PURCHASE_BILL", supplier, lines)

    assert get_account_balances(owner) == {
        "inventory": 1180,
        "purchased_services": 118,
        "payable": -1298,
    }


def test_receipt_bill_and_return_leave_no_price_difference(owner, supplier):
    receipt = submit_document(owner, "GOODS_RECEIPT", supplier, [build_line(create_item(owner))])
    bill = convert_document(owner, receipt, "PURCHASE_BILL")

    convert_document(
        owner, bill, "DEBIT_NOTE", is_stock_return=True, lines=[build_source_line(bill, 5)]
    )

    assert get_account_balances(owner) == {"inventory": 590, "payable": -590}
