import pytest

from tests.job_work.factories import (
    create_job_worker,
    record_return,
    request_challan_reversal,
    request_return,
    reverse_challan,
    run_card_action,
    send_material,
    send_onward,
)
from tests.production.factories import (
    build_action_path,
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
from tests.support.clients import read_success
from tests.support.factories import get_account_balances
from tests.support.responses import read_error, read_fields


@pytest.fixture
def steel(owner):
    return create_steel(owner)


@pytest.fixture
def order(owner, steel):
    """10 shafts from 22 kg of steel at ₹50, hardened at ₹4 and plated at ₹3."""
    operations = [
        {"process": process, "subcontractor_id": create_job_worker(owner)["id"], "rate": rate}
        for process, rate in (("Hardening", 4), ("Plating", 3))
    ]
    return create_released_order(owner, create_shaft_bom(owner, steel, operations=operations))


@pytest.fixture
def shaft(order):
    return {"id": order["item_id"]}


@pytest.fixture
def order_card(owner, order, steel):
    return send_material(owner, create_order_card(owner, order), steel, 22)


def build_order_card(order, index=0):
    return {"work_order_id": order["id"], "operation_id": order["operations"][index]["id"]}


def create_order_card(client, order, index=0, **overrides):
    return client.post_json("/job-cards", build_order_card(order, index) | overrides)


def build_usage(steel, consumed_qty):
    return {"source_item_id": steel["id"], "consumed_qty": consumed_qty}


def request_operation_action(client, order, action, **body):
    path = build_action_path(order, f"operations/{order['operations'][0]['id']}/{action}")
    return client.post(path, body)


def test_card_takes_its_terms_from_the_operation(owner, order):
    card = create_order_card(owner, order)

    assert read_fields(card, "process", "rate_per_unit") == ("Hardening", "4.0000")
    assert card["subcontractor_id"] == order["operations"][0]["subcontractor_id"]


def test_cost_of_each_card_reaches_the_output_once(owner, order, steel, shaft):
    issue_material(owner, order, steel, 12)
    hardening = send_material(owner, create_order_card(owner, order, rate_per_unit=5), steel, 22)
    plating = create_order_card(owner, order, index=1)
    send_onward(owner, hardening, plating, shaft, 10, **build_usage(steel, 22))
    record_return(owner, plating, shaft, 10, **build_usage(steel, 22))

    order = produce_lot(owner, order, 10)

    assert read_fields(order, "status", "output_value") == ("completed", "1180.00")
    assert [operation["status"] for operation in order["operations"]] == ["finished", "finished"]
    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (78, 3900)}
    assert get_account_balances(owner) == {
        "inventory": 5080,
        "job_work_not_billed": -80,
        "stock_adjustment": -5000,
    }


def test_loss_is_written_off_on_the_order(owner, order, order_card, steel, shaft):
    record_return(owner, order_card, shaft, 9, loss_qty="2.2", **build_usage(steel, "19.8"))
    produce_lot(owner, order, 9)

    order = run_order_action(owner, order, "complete-short")

    assert read_fields(order, "output_value", "written_off_value") == ("1053.00", "110.00")
    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (78, 3900)}


def test_order_cannot_be_cancelled_until_its_card_closes(owner, order, order_card, steel):
    error_response = owner.post(build_action_path(order, "cancel"))
    run_card_action(owner, order_card, "cancel")
    run_order_action(owner, order, "cancel")

    assert read_error(error_response) == (409, "has_job_card")
    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (100, 5000)}


def test_order_cannot_complete_short_with_an_open_card(owner, order, order_card, steel, shaft):
    record_return(owner, order_card, shaft, 5, **build_usage(steel, 11))
    produce_lot(owner, order, 5)

    response = owner.post(build_action_path(order, "complete-short"))

    assert read_error(response) == (409, "has_job_card")


def test_last_lot_waits_for_material_left_on_a_card(owner, order, order_card, steel, shaft):
    record_return(owner, order_card, shaft, 10, **build_usage(steel, 20))
    run_order_action(owner, order, "record-output", qty=10)

    assert read_error(send_inspection(owner, order, 10)) == (409, "has_job_card")


def test_qc_takes_only_units_that_are_back(owner, order, order_card, steel, shaft):
    record_return(owner, order_card, shaft, 5, **build_usage(steel, 11))
    run_order_action(owner, order, "record-output", qty=6)

    assert read_error(send_inspection(owner, order, 6)) == (409, "has_job_card", "accepted_qty")


def test_lot_carries_the_whole_charge_for_its_units(owner, order, order_card, steel, shaft):
    record_return(owner, order_card, shaft, 5, **build_usage(steel, 11))
    run_order_action(owner, order, "record-output", qty=10)

    assert inspect_output(owner, order, 5)["output_value"] == "585.00"


def test_returns_cannot_exceed_the_order_quantity(owner, order_card, steel, shaft):
    response = request_return(owner, order_card, shaft, 11, **build_usage(steel, 22))

    assert read_error(response) == (409, "conflict", "lines")


@pytest.mark.usefixtures("order_card")
@pytest.mark.parametrize("action", ["record-count", "finish"])
def test_operation_with_a_card_takes_no_shop_floor_count(owner, order, action):
    response = request_operation_action(owner, order, action, good_qty=4)

    assert response.json()["code"] == "has_job_card"


def test_operation_with_a_shop_floor_count_takes_no_card(owner, order):
    read_success(request_operation_action(owner, order, "record-count", good_qty=4))

    response = owner.post("/job-cards", build_order_card(order))

    assert read_error(response) == (409, "already_counted", "operation_id")


def test_card_cancelled_without_work_returns_the_operation_to_the_shop_floor(
    owner, order, order_card
):
    run_card_action(owner, order_card, "cancel")

    read_success(request_operation_action(owner, order, "record-count", good_qty=4))

    assert get_order(owner, order)["operations"][0]["cost"] == "16.00"


def test_reversed_return_leaves_the_operation_and_accounts_as_before(
    owner, order, order_card, shaft, steel
):
    expected_balances = get_account_balances(owner)
    material_fields = {"source_item_id": steel["id"], "consumed_qty": 20, "loss_qty": 2}

    reverse_challan(owner, record_return(owner, order_card, shaft, 10, **material_fields))

    operation = get_order(owner, order)["operations"][0]
    fields = read_fields(operation, "good_qty", "job_card_cost", "open_job_card_count")
    assert fields == ("0.000", None, 1)
    assert get_account_balances(owner) == expected_balances


def test_inspected_return_is_not_reversed(owner, order, order_card, shaft, steel):
    card = record_return(owner, order_card, shaft, 10, source_item_id=steel["id"], consumed_qty=22)
    produce_lot(owner, order, 4)

    assert request_challan_reversal(owner, card).status_code == 409
