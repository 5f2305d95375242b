from decimal import Decimal
from uuid import UUID

import pytest

from dhuri.documents.models import Document
from dhuri.documents.settlement import settle_document
from tests.support.documents import (
    build_line,
    build_source_line,
    convert_document,
    reload_document,
    request_action,
    run_action,
    submit_document,
)
from tests.support.factories import (
    create_party,
    create_stocked_item,
    get_account_balances,
    set_valuation,
)
from tests.support.responses import read_error, read_fields
from tests.support.vouchers import build_allocation, create_payment, lock_books


def settle_amount(owner, document, amount):
    with owner.open_write_context() as context:
        settle_document(context.get_row(Document, UUID(document["id"])), Decimal(amount))
    return reload_document(owner, document)


@pytest.mark.parametrize("valuation", ["FIFO", "LIFO", "WAVG"])
@pytest.mark.parametrize("kind", ["DELIVERY_CHALLAN", "INVOICE", "GOODS_RECEIPT", "PURCHASE_BILL"])
def test_cancelling_restores_the_stock_and_every_account(owner, valuation, kind):
    set_valuation(owner, valuation)
    item = create_stocked_item(owner, qty=100, unit_cost=10)
    document = submit_document(
        owner, kind, create_party(owner, tds_section="194C"), [build_line(item)]
    )

    cancelled = run_action(owner, document, "cancel", reason="Wrong rate")

    assert read_fields(cancelled, "status", "number") == ("cancelled", document["number"])
    assert get_account_balances(owner) == {"inventory": 1000, "stock_adjustment": -1000}
    assert owner.list_records("/last-rates") == []
    assert owner.get_json(f"/items/{item['id']}")["latest_cost"] == "10.000000"


@pytest.mark.parametrize(
    "kinds",
    [
        ["SO", "DELIVERY_CHALLAN", "INVOICE", "CREDIT_NOTE"],
        ["PO", "GOODS_RECEIPT", "PURCHASE_BILL", "DEBIT_NOTE"],
    ],
)
def test_cancelling_a_chain_backward_releases_the_order(owner, customer, item, kinds):
    chain = [submit_document(owner, kinds[0], customer, [build_line(item)])]
    for kind in kinds[1:]:
        chain.append(convert_document(owner, chain[-1], kind, is_stock_return=True))

    for document in reversed(chain[1:]):
        run_action(owner, document, "cancel")

    order = reload_document(owner, chain[0])
    assert (order["status"], order["lines"]) == ("approved", chain[0]["lines"])
    assert get_account_balances(owner) == {"inventory": 1000, "stock_adjustment": -1000}


def test_a_converted_order_cannot_be_cancelled(owner, customer, item):
    order = submit_document(owner, "SO", customer, [build_line(item)])
    convert_document(owner, order, "INVOICE", submit=False)

    assert read_error(request_action(owner, order, "cancel")) == (409, "has_later_documents")


def test_a_document_is_cancelled_only_once(owner, customer, item):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    run_action(owner, invoice, "cancel")

    assert read_error(request_action(owner, invoice, "cancel")) == (409, "invalid_status")


def test_settlement_moves_the_status_in_both_directions(owner, customer, item):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])

    statuses = [settle_amount(owner, invoice, amount)["status"] for amount in (180, 1000, -1180)]

    assert statuses == ["partially_done", "done", "approved"]


@pytest.fixture
def paid_invoice(owner, customer, item):
    """₹1,000 of ₹1,180 is paid."""
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    create_payment(owner, customer, 1000, build_allocation(invoice, 1000))
    return invoice


def test_a_paid_invoice_cannot_be_cancelled(owner, paid_invoice):
    assert read_error(request_action(owner, paid_invoice, "cancel")) == (409, "needs_note")


def test_a_credit_note_stays_open_for_the_paid_amount(owner, paid_invoice):
    note = convert_document(owner, paid_invoice, "CREDIT_NOTE", is_stock_return=True)

    assert read_fields(note, "status", "settled_amount") == ("partially_done", "180.00")


def test_an_invoice_in_a_locked_period_needs_a_credit_note(owner, customer, item):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    lock_books(owner, "2026-06-30")

    assert read_error(request_action(owner, invoice, "cancel")) == (409, "needs_note")


def test_an_order_closed_short_converts_no_further(owner, customer, item):
    order = submit_document(owner, "SO", customer, [build_line(item)])
    convert_document(owner, order, "INVOICE", lines=[build_source_line(order, 4)])

    closed = run_action(owner, order, "close")

    assert read_fields(closed, "status", "is_closed_short") == ("done", True)
    assert read_error(request_action(owner, order, "convert", kind="INVOICE")) == (
        409,
        "invalid_status",
    )
