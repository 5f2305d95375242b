import pytest

from tests.production.factories import get_stock_by_location_type, send_inspection_reversal
from tests.support.clients import read_success
from tests.support.documents import build_source_line, convert_document, run_action
from tests.support.factories import (
    add_other_branch_user,
    create_item,
    create_party,
    get_stock,
    move_stock,
)


def build_receipt_line(item, **overrides):
    return {"item_id": item["id"], "qty": 100, "rate": 60} | overrides


def create_receipt(client, *lines, **overrides):
    supplier = create_party(client, type="supplier")
    body = {"kind": "GOODS_RECEIPT", "party_id": supplier["id"], "lines": lines, "submit": True}
    return client.post_json("/documents", body | overrides)


def send_receipt_inspection(client, receipt, accepted_qty=95, rejected_qty=5, **overrides):
    quantities = {"accepted_qty": accepted_qty, "rejected_qty": rejected_qty}
    reference = {"ref_type": "document", "ref_id": receipt["id"]}
    return client.post("/qc-inspections", reference | quantities | overrides)


@pytest.fixture
def item(owner):
    return create_item(owner)


@pytest.fixture
def receipt(owner, item):
    return create_receipt(owner, build_receipt_line(item))


def test_rejects_move_to_the_rejection_location_with_their_cost(owner, item, receipt):
    read_success(send_receipt_inspection(owner, receipt, accepted_qty=95, rejected_qty=5))

    stock = get_stock_by_location_type(owner, item["id"])
    assert stock == {"warehouse": (95, 5700), "rejection": (5, 300)}


def test_lots_together_cannot_exceed_the_received_quantity(owner, receipt):
    read_success(send_receipt_inspection(owner, receipt, accepted_qty=55, rejected_qty=5))

    response = send_receipt_inspection(owner, receipt, accepted_qty=40, rejected_qty=1)

    assert response.status_code == 409
    assert response.json()["message"].endswith("which is 40 pcs.")


def test_quantities_are_in_the_unit_of_the_item(owner):
    item = create_item(owner, alternate_units=[{"uom": "BOX", "ratio": 9}])
    receipt = create_receipt(owner, build_receipt_line(item, uom="BOX", qty=2, rate=90))

    read_success(send_receipt_inspection(owner, receipt, accepted_qty=17, rejected_qty=1))

    assert get_stock_by_location_type(owner, item["id"])["rejection"] == (1, 10)


def test_rejects_leave_the_received_batch(owner):
    item = create_item(owner, is_batch_tracked=True)
    move_stock(owner, item, 10, unit_cost=1, batch_number="OLD")
    receipt = create_receipt(owner, build_receipt_line(item, batch_number="NEW"))

    read_success(send_receipt_inspection(owner, receipt))

    assert get_stock_by_location_type(owner, item["id"])["rejection"] == (5, 300)


def test_rejects_of_a_line_without_a_batch_take_no_batch(owner, item, receipt):
    create_receipt(
        owner, build_receipt_line(item, rate=1, batch_number="B", expiry_date="2090-01-01")
    )

    read_success(send_receipt_inspection(owner, receipt))

    assert get_stock_by_location_type(owner, item["id"])["rejection"] == (5, 300)


def test_receipt_of_several_items_needs_a_line(owner, item):
    receipt = create_receipt(
        owner, build_receipt_line(create_item(owner)), build_receipt_line(item)
    )

    ambiguous_response = send_receipt_inspection(owner, receipt)
    response = send_receipt_inspection(owner, receipt, ref_line_id=receipt["lines"][1]["id"])

    assert ambiguous_response.status_code == 422
    assert response.json()["item_id"] == item["id"]


def test_rejects_that_have_left_the_store_are_refused(owner, item, receipt):
    move_stock(owner, item, -98)

    assert send_receipt_inspection(owner, receipt).json()["code"] == "not_enough_stock"


def test_empty_lot_is_refused(owner, receipt):
    assert (
        send_receipt_inspection(owner, receipt, accepted_qty=0, rejected_qty=0).status_code == 422
    )


@pytest.mark.parametrize(
    ("overrides", "expected_status"), [({"submit": False}, 409), ({"kind": "PO"}, 422)]
)
def test_only_an_issued_goods_receipt_is_inspected(owner, item, overrides, expected_status):
    document = create_receipt(owner, build_receipt_line(item), **overrides)

    assert send_receipt_inspection(owner, document).status_code == expected_status


def test_receipt_of_another_branch_is_not_found(owner, receipt):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert send_receipt_inspection(supervisor, receipt).status_code == 404


def test_cancelling_the_receipt_also_removes_its_rejects(owner, item, receipt):
    read_success(send_receipt_inspection(owner, receipt))

    run_action(owner, receipt, "cancel")

    assert get_stock_by_location_type(owner, item["id"]) == {}


def test_cancelling_a_receipt_leaves_the_rejects_of_another_batch(owner, item, receipt):
    read_success(send_receipt_inspection(owner, receipt))
    batch_line = build_receipt_line(item, batch_number="B", expiry_date="2090-01-01")
    read_success(send_receipt_inspection(owner, create_receipt(owner, batch_line)))

    run_action(owner, receipt, "cancel")

    layers = owner.list_records("/stock-layers", item_id=item["id"])
    assert {layer["batch_number"] for layer in layers} == {"B"}


def test_cancelling_a_partly_used_receipt_does_not_take_another_batch(owner, item, receipt):
    move_stock(owner, item, -1)
    create_receipt(owner, build_receipt_line(item, batch_number="B", expiry_date="2090-01-01"))

    response = owner.post(f"/documents/{receipt['id']}/cancel")

    assert response.json()["message"].endswith("has 99 pcs of Bearing without a batch.")


def test_a_debit_note_returns_rejects_from_the_rejection_location(owner, item, receipt):
    read_success(send_receipt_inspection(owner, receipt))
    bill = convert_document(owner, receipt, "PURCHASE_BILL")
    [location] = [row for row in owner.list_records("/locations") if row["type"] == "rejection"]

    note = convert_document(
        owner,
        bill,
        "DEBIT_NOTE",
        is_stock_return=True,
        from_location_id=location["id"],
        lines=[build_source_line(bill, 5)],
    )

    assert note["total"] == "354.00"
    assert (get_stock(owner, item), get_stock(owner, item, location["id"])) == ((95, 5700), (0, 0))


def test_reversed_inspection_is_entered_again(owner, item, receipt):
    read_success(
        send_inspection_reversal(owner, send_receipt_inspection(owner, receipt, 50, 50).json())
    )

    read_success(send_receipt_inspection(owner, receipt, accepted_qty=95, rejected_qty=5))

    stock = get_stock_by_location_type(owner, item["id"])
    assert stock == {"warehouse": (95, 5700), "rejection": (5, 300)}


def test_receipt_is_cancelled_after_its_inspection_is_reversed(owner, item, receipt):
    read_success(send_inspection_reversal(owner, send_receipt_inspection(owner, receipt).json()))

    run_action(owner, receipt, "cancel")

    assert get_stock_by_location_type(owner, item["id"]) == {}


def test_inspection_of_a_cancelled_receipt_is_not_reversed(owner, receipt):
    inspection = send_receipt_inspection(owner, receipt).json()
    run_action(owner, receipt, "cancel")

    assert send_inspection_reversal(owner, inspection).json()["code"] == "invalid_status"
