from decimal import Decimal

import pytest

from tests.production.factories import (
    build_action_path,
    build_item_line,
    create_bom,
    create_released_order,
    create_shaft_bom,
    create_steel,
    get_order,
    get_stock_by_location_type,
    inspect_output,
    issue_material,
    produce_lot,
    run_order_action,
    send_inspection,
)
from tests.support.factories import create_item, get_account_balances

PIECE_OPERATION = {"process": "Deburring", "rate_basis": "piece", "rate": 5}


@pytest.mark.parametrize("issued_qty", [0, 12, 22, 30])
def test_order_for_10_units_consumes_22_kg_whatever_was_issued(owner, order, steel, issued_qty):
    if issued_qty:
        issue_material(owner, order, steel, issued_qty)

    order = produce_lot(owner, order, 10)

    assert (order["status"], order["produced_qty"]) == ("completed", "10.000")
    assert order["materials"][0]["issued_qty"] == "22.000"
    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (78, 3900)}
    assert get_stock_by_location_type(owner, order["item_id"]) == {"warehouse": (10, 1100)}
    assert "work_in_progress" not in get_account_balances(owner)


def test_short_component_is_named_and_nothing_is_posted(owner):
    steel = create_steel(owner, qty=20)
    order = create_released_order(owner, create_shaft_bom(owner, steel))
    issue_material(owner, order, steel, 12)
    run_order_action(owner, order, "record-output", qty=10)
    move_count = len(owner.list_records("/stock-moves"))

    response = send_inspection(owner, order, 10)

    assert response.json()["message"] == "Not enough stock. Main store has 8 kg of Steel bar."
    assert len(owner.list_records("/stock-moves")) == move_count
    assert get_order(owner, order)["status"] == "qc"


def test_accepted_plus_rejected_cannot_exceed_the_output(owner, order):
    run_order_action(owner, order, "record-output", qty=6)

    response = send_inspection(owner, order, accepted_qty=5, rejected_qty=2)

    assert response.json()["message"].endswith("waiting for QC, which is 6 pcs.")


def test_output_cannot_exceed_the_order(owner, order):
    run_order_action(owner, order, "record-output", qty=6)

    response = owner.post(build_action_path(order, "record-output"), {"qty": 5})

    assert response.json()["message"].startswith("This order has 4 pcs left to make.")


def test_order_stays_open_until_its_last_lot(owner, order, steel):
    statuses = [produce_lot(owner, order, qty)["status"] for qty in (4, 6)]

    assert statuses == ["in_progress", "completed"]
    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (78, 3900)}


def test_lots_do_not_accumulate_rounding(owner, steel):
    bom = create_bom(owner, create_item(owner), build_item_line(steel, 1), output_qty=3)
    order = create_released_order(owner, bom, qty=3)

    for _ in range(3):
        order = produce_lot(owner, order, 1)

    assert order["materials"][0]["consumed_qty"] == "1.000"


def test_accepted_units_carry_the_material_and_process_cost_of_rejects(owner, steel):
    bom = create_shaft_bom(owner, steel, operations=[PIECE_OPERATION])

    order = produce_lot(owner, create_released_order(owner, bom), accepted_qty=8, rejected_qty=2)

    assert get_stock_by_location_type(owner, order["item_id"]) == {
        "warehouse": (8, 1150),
        "rejection": (2, 0),
    }
    assert get_account_balances(owner)["process_cost_absorbed"] == -50


def test_cost_is_written_off_when_every_unit_is_rejected(owner, order):
    order = produce_lot(owner, order, accepted_qty=0, rejected_qty=10)

    assert order["written_off_value"] == "1100.00"
    assert get_account_balances(owner)["production_loss"] == 1100


def test_actual_consumption_replaces_the_formula(owner, order, steel):
    run_order_action(
        owner, order, "record-output", qty=10, consumption=[build_item_line(steel, 25)]
    )

    consumed_quantities = [
        inspect_output(owner, order, qty)["materials"][0]["consumed_qty"] for qty in (4, 6)
    ]

    assert consumed_quantities == ["10.000", "25.000"]


@pytest.mark.parametrize(
    ("rate", "expected_scrap_value", "expected_output_value"), [(20, 30, 1070), (9000, 1100, 0)]
)
def test_by_product_takes_its_value_up_to_the_cost(
    owner, steel, rate, expected_scrap_value, expected_output_value
):
    scrap = create_item(owner, name="Turnings", uom="KGS")
    bom = create_shaft_bom(owner, steel, by_products=[build_item_line(scrap, "0.15", rate=rate)])

    order = produce_lot(owner, create_released_order(owner, bom), 10)

    assert Decimal(order["output_value"]) == expected_output_value
    assert get_stock_by_location_type(owner, scrap["id"]) == {
        "warehouse": (Decimal("1.5"), expected_scrap_value)
    }


def test_output_of_a_batch_item_takes_the_order_number(owner, steel):
    item = create_item(owner, is_batch_tracked=True)
    order = create_released_order(owner, create_bom(owner, item, build_item_line(steel)))

    produce_lot(owner, order, 10)

    [layer] = owner.list_records("/stock-layers", item_id=item["id"])
    assert layer["batch_number"] == order["number"]


def test_undone_output_consumes_nothing(owner, order):
    run_order_action(owner, order, "record-output", qty=10)
    run_order_action(owner, order, "undo-output")

    order = produce_lot(owner, order, 1)

    assert (order["status"], order["materials"][0]["consumed_qty"]) == ("in_progress", "2.200")
