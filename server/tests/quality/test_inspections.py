import pytest

from tests.job_work.factories import create_outward_card, send_material
from tests.production.factories import (
    create_released_order,
    create_shaft_bom,
    get_order,
    get_stock_by_location_type,
    run_order_action,
)
from tests.support.clients import add_user, read_success
from tests.support.factories import add_other_branch_user, get_stock, move_stock

DIAMETER = {"name": "Diameter", "unit": "mm", "min_value": "31.95", "max_value": "32.05"}


@pytest.fixture
def order(owner, steel):
    """An order for 10 shafts, all recorded and waiting for QC."""
    released_order = create_released_order(owner, create_shaft_bom(owner, steel))
    return run_order_action(owner, released_order, "record-output", qty=10)


def send_inspection(client, order, **overrides):
    body = {
        "ref_type": "work_order",
        "ref_id": order["id"],
        "params": [{"name": "Finish", "pass": True}],
        "accepted_qty": 10,
        "rejected_qty": 0,
    }
    return client.post("/qc-inspections", body | overrides)


def test_inspection_of_all_output_completes_the_order(owner, order, steel):
    read_success(send_inspection(owner, order))

    assert get_order(owner, order)["status"] == "completed"
    assert get_stock(owner, steel) == (78, 3900)


def test_rejects_go_to_the_rejection_location_at_no_value(owner, order):
    read_success(send_inspection(owner, order, accepted_qty=8, rejected_qty=2))

    stock = get_stock_by_location_type(owner, order["item_id"])
    assert stock == {"warehouse": (8, 1100), "rejection": (2, 0)}


def test_accepted_plus_rejected_cannot_exceed_the_output(owner, order):
    response = send_inspection(owner, order, accepted_qty=9, rejected_qty=2)

    assert response.status_code == 409
    assert owner.list_records("/qc-inspections") == []


def test_short_component_is_named_and_no_inspection_is_kept(owner, order, steel):
    move_stock(owner, steel, -90)

    response = send_inspection(owner, order)

    assert "Steel bar" in response.json()["message"]
    assert owner.list_records("/qc-inspections") == []


@pytest.mark.parametrize(
    ("measured_value", "expected_result"),
    [("31.9499", False), ("31.95", True), ("32.05", True), ("32.0501", False), ("0", False)],
)
def test_measured_value_decides_the_result(owner, order, measured_value, expected_result):
    response = send_inspection(owner, order, params=[DIAMETER | {"measured_value": measured_value}])

    expected_parameter = DIAMETER | {"measured_value": measured_value, "pass": expected_result}
    assert response.json()["params"] == [expected_parameter]


@pytest.mark.parametrize(
    ("parameter", "expected_message"),
    [
        (
            DIAMETER | {"measured_value": 33, "pass": True},
            "Diameter is outside its limits, so it cannot pass.",
        ),
        (DIAMETER, "Mark Diameter as pass or fail."),
        ({"name": "Weight", "measured_value": 4}, "Mark Weight as pass or fail."),
    ],
)
def test_parameter_without_a_consistent_result_is_refused(
    owner, order, parameter, expected_message
):
    response = send_inspection(owner, order, params=[parameter])

    assert response.json()["field_errors"] == {"params.0": expected_message}


def test_store_keeper_cannot_inspect(owner, order):
    assert send_inspection(add_user(owner, "store_keeper"), order).status_code == 403


def test_order_of_another_branch_is_not_found(owner, order):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert send_inspection(supervisor, order).status_code == 404


def test_job_card_inspection_moves_no_stock(owner, steel):
    card = send_material(owner, create_outward_card(owner), steel, 40)

    response = send_inspection(owner, card, ref_type="job_card")

    assert response.json()["ref_number"] == card["number"]
    assert get_stock(owner, steel) == (60, 3000)
