import pytest

from tests.support.clients import read_success
from tests.support.documents import convert_document
from tests.support.responses import read_error, read_fields
from tests.support.vouchers import (
    build_allocation,
    create_payment,
    get_settlement,
    issue_untaxed_document,
)


def request_set_off(client, source, target, amount):
    return client.post(
        "/set-offs", {"source_id": source["id"], "allocations": [build_allocation(target, amount)]}
    )


@pytest.fixture
def credit_note(owner, customer):
    paid_invoice = issue_untaxed_document(owner, customer, 300)
    create_payment(owner, customer, 300, build_allocation(paid_invoice, 300))
    return convert_document(owner, paid_invoice, "CREDIT_NOTE")


def test_credit_note_is_applied_to_a_later_invoice(owner, credit_note, invoice):
    read_success(request_set_off(owner, credit_note, invoice, 300))

    assert get_settlement(owner, credit_note) == ("done", "300.00")
    assert get_settlement(owner, invoice) == ("partially_done", "300.00")


def test_set_off_cannot_exceed_the_credit_note(owner, credit_note, invoice):
    response = request_set_off(owner, credit_note, invoice, 301)

    assert read_error(response) == (409, "exceeds_unallocated", "allocations")


def test_deleted_set_off_reopens_both_documents(owner, credit_note, invoice):
    [set_off] = request_set_off(owner, credit_note, invoice, 300).json()["items"]

    owner.delete_json(f"/set-offs/{set_off['id']}")

    assert (
        get_settlement(owner, credit_note) == get_settlement(owner, invoice) == ("approved", "0.00")
    )


def test_bill_from_a_customer_is_set_against_their_invoice(owner, customer, invoice):
    bill = issue_untaxed_document(owner, customer, 400, "PURCHASE_BILL", supplier_bill_number="7")

    read_success(request_set_off(owner, bill, invoice, 400))

    [balance] = owner.list_records("/party-balances")
    assert read_fields(balance, "receivable", "payable") == ("600.00", "0.00")


def test_invoice_cannot_settle_itself(owner, invoice):
    assert request_set_off(owner, invoice, invoice, 100).status_code == 422
