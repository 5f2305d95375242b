from tests.production.factories import (
    build_action_path,
    build_item_line,
    create_order,
    get_stock_by_location_type,
    inspect_output,
    issue_material,
    produce_lot,
    run_order_action,
)
from tests.support.factories import get_account_balances


def test_planned_order_can_be_cancelled(owner, bom):
    assert run_order_action(owner, create_order(owner, bom), "cancel")["status"] == "cancelled"


def test_cancellation_empties_work_in_progress(owner, order, steel):
    issue_material(owner, order, steel, 22)

    run_order_action(owner, order, "cancel", reason="Customer withdrew")

    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (100, 5000)}
    assert "work_in_progress" not in get_account_balances(owner)


def test_first_pull_limits_the_empty_balances_of_closed_orders(owner, order, steel, monkeypatch):
    monkeypatch.setattr("dhuri.sync.history.CLOSED_RECORD_LIMIT", 0)
    issue_material(owner, order, steel, 22)
    assert len(owner.get_json("/sync")["changes"]["stock_balances"]) == 2

    run_order_action(owner, order, "cancel")

    balances = owner.get_json("/sync")["changes"]["stock_balances"]
    assert [balance["holder_id"] for balance in balances] == [None]


def test_spoiled_material_is_written_off_instead_of_returned(owner, order, steel):
    issue_material(owner, order, steel, 22)

    run_order_action(owner, order, "cancel", losses=[build_item_line(steel, 4)])

    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (96, 4800)}
    assert get_account_balances(owner)["production_loss"] == 200


def test_order_with_received_output_cannot_be_cancelled(owner, order):
    produce_lot(owner, order, 1)

    assert owner.post(build_action_path(order, "cancel")).status_code == 409


def test_short_completion_returns_the_surplus(owner, order, steel):
    issue_material(owner, order, steel, 22)
    produce_lot(owner, order, 5)

    order = run_order_action(owner, order, "complete-short")

    assert (order["status"], order["produced_qty"]) == ("completed", "5.000")
    assert get_stock_by_location_type(owner, steel["id"]) == {"warehouse": (89, 4450)}


def test_short_completion_waits_for_qc_of_recorded_output(owner, order):
    run_order_action(owner, order, "record-output", qty=5)

    status_before_qc = run_order_action(owner, order, "complete-short")["status"]

    assert (status_before_qc, inspect_output(owner, order, 5)["status"]) == ("qc", "completed")


def test_short_completion_needs_some_output(owner, order):
    assert owner.post(build_action_path(order, "complete-short")).status_code == 409


def test_closed_order_takes_no_material(owner, order, steel):
    run_order_action(owner, order, "cancel")

    body = {"lines": [build_item_line(steel)]}
    response = owner.post(build_action_path(order, "issue-material"), body)

    assert response.json()["code"] == "invalid_status"
