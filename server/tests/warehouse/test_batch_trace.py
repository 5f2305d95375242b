import pytest

from tests.production import factories as production
from tests.support.documents import build_line, create_supplier, submit_document
from tests.support.factories import (
    add_other_branch_user,
    create_item,
    create_location,
    create_party,
    transfer_stock,
)


@pytest.fixture
def steel(owner):
    item = create_item(owner, name="Steel bar", is_batch_tracked=True)
    lines = [build_line(item, 10, batch_number=number) for number in ("H1", "H2")]
    submit_document(owner, "GOODS_RECEIPT", create_supplier(owner), lines)
    return item


def trace_batch(client, item, batch_number):
    return client.get_json("/batch-trace", item_id=item["id"], batch_number=batch_number)


def test_trace_names_the_supplier_and_the_customer(owner, steel):
    lines = [build_line(steel, 4, batch_number="H2")]
    submit_document(owner, "INVOICE", create_party(owner), lines)

    trace = trace_batch(owner, steel, "H2")

    assert [(move["narration"], move["qty"]) for move in trace["moves"]] == [
        ("Goods receipt · Om Steel", "10.000"),
        ("Invoice · Sagar Tractors", "-4.000"),
    ]
    assert (trace["received_qty"], trace["issued_qty"]) == ("10.000", "4.000")


def test_transfer_is_listed_once_and_changes_no_total(owner, steel):
    transfer_stock(owner, steel, 3, create_location(owner))

    trace = trace_batch(owner, steel, "H1")

    assert [move["qty"] for move in trace["moves"]] == ["10.000", "-3.000"]
    assert (trace["received_qty"], trace["issued_qty"]) == ("10.000", "0.000")


def test_trace_links_batches_through_a_work_order(owner, steel):
    shaft = create_item(owner, name="Shaft", is_batch_tracked=True)
    bom = production.create_bom(owner, shaft, production.build_item_line(steel))
    order = production.create_released_order(owner, bom, batch_number="S1")
    production.issue_material(owner, order, steel, 10)
    production.produce_lot(owner, order, 10)

    steel_trace, shaft_trace = trace_batch(owner, steel, "H1"), trace_batch(owner, shaft, "S1")

    assert steel_trace["output_batches"] == [{"item_id": shaft["id"], "batch_number": "S1"}]
    assert shaft_trace["input_batches"] == [{"item_id": steel["id"], "batch_number": "H1"}]


def test_trace_is_limited_to_the_branches_of_the_user(owner, steel):
    other_branch_user = add_other_branch_user(owner, "store_keeper")

    assert trace_batch(other_branch_user, steel, "H1")["moves"] == []
