from uuid import UUID

import pytest

from dhuri.documents.models import DocumentLine
from tests.support.documents import build_line, run_action, submit_document
from tests.support.factories import create_item, move_stock


@pytest.fixture
def transfer(owner, depot_store):
    """Line 0 names batch A, which expires first. Line 1 names none, and took B and C."""
    item = create_item(owner)
    for batch_number, qty, year in [("A", 5, 2090), ("B", 3, 2091), ("C", 2, 2092)]:
        move_stock(
            owner, item, qty, unit_cost=10, batch_number=batch_number, expiry_date=f"{year}-01-01"
        )
    lines = [build_line(item, qty=5, batch_number="A"), build_line(item, qty=5)]
    locations = {"from_location_id": owner.location_id, "to_location_id": depot_store["id"]}
    return submit_document(owner, "TRANSFER", None, lines, **locations)


def receive_line(client, transfer, line_index, qty):
    lines = [{"line_id": transfer["lines"][line_index]["id"], "qty": qty}]
    return run_action(client, transfer, "receive", lines=lines)


def list_received_batches(client, transfer):
    layers = client.list_records("/stock-layers", location_id=transfer["to_location_id"])
    return [(layer["batch_number"], layer["qty_remaining"]) for layer in layers]


def test_a_line_without_a_batch_does_not_receive_the_batch_of_another_line(owner, transfer):
    receive_line(owner, transfer, line_index=1, qty=4)

    assert list_received_batches(owner, transfer) == [("B", "3.000"), ("C", "1.000")]


def test_a_line_with_a_batch_can_be_received_last(owner, transfer):
    receive_line(owner, transfer, line_index=1, qty=5)

    assert receive_line(owner, transfer, line_index=0, qty=5)["status"] == "done"


def test_a_line_whose_batch_is_not_in_transit_receives_the_remaining_stock(owner, transfer):
    receive_line(owner, transfer, line_index=0, qty=5)
    with owner.open_write_context() as context:
        context.session.get_one(DocumentLine, UUID(transfer["lines"][1]["id"])).batch_number = "A"

    assert run_action(owner, transfer, "receive")["status"] == "done"
