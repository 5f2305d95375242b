import pytest

from tests.support.documents import (
    build_document,
    build_line,
    build_source_line,
    convert_document,
    create_supplier,
    reload_document,
    request_action,
    submit_document,
)
from tests.support.factories import (
    create_item,
    create_stocked_item,
    get_account_balances,
    get_stock,
    move_stock,
    set_valuation,
)
from tests.support.responses import read_error, read_fields


def test_a_rate_difference_leaves_the_whole_quantity_returnable(owner, customer, item):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    convert_document(owner, invoice, "CREDIT_NOTE", lines=[build_source_line(invoice, 10, rate=10)])
    assert get_stock(owner, item) == (90, 900)

    lines = [build_source_line(invoice, 10, rate=90)]
    convert_document(owner, invoice, "CREDIT_NOTE", lines=lines, is_stock_return=True)

    assert get_account_balances(owner) == {"inventory": 1000, "stock_adjustment": -1000}
    assert reload_document(owner, invoice)["status"] == "done"


@pytest.mark.parametrize(
    ("is_stock_return", "field"), [(True, "lines.0.qty"), (False, "lines.0.rate")]
)
def test_notes_cannot_exceed_what_was_sold(owner, customer, item, is_stock_return, field):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    body = {
        "kind": "CREDIT_NOTE",
        "lines": [build_source_line(invoice, 6)],
        "is_stock_return": is_stock_return,
    }
    convert_document(owner, invoice, **body)

    response = request_action(owner, invoice, "convert", **body)

    assert read_error(response) == (409, "exceeds_source", field)


def test_a_stock_return_needs_its_invoice(owner, customer, item):
    body = build_document("CREDIT_NOTE", customer, [build_line(item)], is_stock_return=True)

    assert read_error(owner.post("/documents", body)) == (422, "invalid_input", "lines.0.item_id")


def test_a_sales_return_restores_the_cost_and_batches_that_left(owner, customer):
    item = create_item(owner, is_batch_tracked=True)
    move_stock(owner, item, 5, unit_cost=10, batch_number="A", expiry_date="2090-01-01")
    move_stock(owner, item, 5, unit_cost=12, batch_number="B", expiry_date="2091-01-01")
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item, qty=7)])
    move_stock(owner, item, 5, unit_cost=50, batch_number="C")

    note = convert_document(owner, invoice, "CREDIT_NOTE", is_stock_return=True)

    moves = owner.list_records("/stock-moves", ref_id=note["id"])
    assert sorted(
        read_fields(move, "batch_number", "expiry_date", "qty", "value") for move in moves
    ) == [
        ("A", "2090-01-01", "5.000", "50.00"),
        ("B", "2091-01-01", "2.000", "24.00"),
    ]


def test_a_purchase_return_leaves_at_the_current_valuation(owner):
    set_valuation(owner, "WAVG")
    item = create_stocked_item(owner, qty=10, unit_cost=10)
    bill = submit_document(
        owner, "PURCHASE_BILL", create_supplier(owner), [build_line(item, 10, 100)]
    )
    move_stock(owner, item, -9)

    convert_document(owner, bill, "DEBIT_NOTE", is_stock_return=True)

    assert get_stock(owner, item) == (1, 55)
    assert get_account_balances(owner)["price_difference"] == -450


def test_a_note_reverses_the_tax_of_its_invoice_after_the_party_moves(owner, customer, item):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    owner.patch_json(f"/parties/{customer['id']}", {"state_code": "27"})
    owner.patch_json(f"/items/{item['id']}", {"gst_rate": 5})

    note = convert_document(owner, invoice, "CREDIT_NOTE")

    assert read_fields(note, "cgst", "igst") == ("90.00", "0.00")
