import pytest

from tests.production.factories import (
    build_action_path,
    create_shaft_bom,
    inspect_output,
    produce_lot,
    run_order_action,
)
from tests.support.clients import add_user, read_success
from tests.support.factories import get_account_balances

TURNING = {"process": "Turning", "setup_minutes": 30, "run_minutes": 3, "rate": 600}


@pytest.fixture
def bom(owner, steel):
    return create_shaft_bom(owner, steel, operations=[TURNING])


def send_entry(client, order, action, time=None, **body):
    path = build_action_path(order, f"operations/{order['operations'][0]['id']}/{action}")
    return client.post(path, body | {"at": time and f"2026-10-01T{time}:00Z"})


def test_run_time_is_the_time_recorded_on_the_device_without_pauses(owner, order):
    read_success(send_entry(owner, order, "start", "04:00"))
    read_success(send_entry(owner, order, "pause", "04:50", reason="Tool change"))
    read_success(send_entry(owner, order, "start", "05:10"))

    [operation] = send_entry(owner, order, "finish", "05:50").json()["operations"]

    assert (operation["actual_minutes"], operation["cost"]) == ("90.000", "900.00")
    time_logs = owner.list_records("/operation-time-logs")
    assert [(log["minutes"], log["pause_reason"]) for log in time_logs] == [
        ("40.000", ""),
        ("50.000", "Tool change"),
    ]


def test_end_before_start_logs_no_negative_time(owner, order):
    read_success(send_entry(owner, order, "start", "04:00"))

    [operation] = send_entry(owner, order, "finish", "03:58").json()["operations"]

    assert operation["actual_minutes"] == "0.000"


def test_time_belongs_to_the_starter_and_counts_to_their_author(owner, order):
    operator = add_user(owner, "supervisor")
    read_success(send_entry(operator, order, "start"))

    read_success(send_entry(owner, order, "finish", good_qty=9, rejected_qty=1))

    assert owner.list_records("/operation-time-logs")[0]["user_id"] == operator.user_id
    assert owner.list_records("/operation-counts")[0]["user_id"] == owner.user_id


def test_pause_needs_a_reason(owner, order):
    read_success(send_entry(owner, order, "start"))

    assert list(send_entry(owner, order, "pause").json()["field_errors"]) == ["reason"]


def test_running_operation_cannot_start_again(owner, order):
    read_success(send_entry(owner, order, "start"))

    assert send_entry(owner, order, "start").json()["code"] == "invalid_status"


def test_store_keeper_cannot_start_an_operation(owner, order):
    assert send_entry(add_user(owner, "store_keeper"), order, "start").status_code == 403


@pytest.mark.parametrize(
    ("good_qty", "expected_status_code"), [(4, 200), (5, 409), (-6, 200), (-7, 409), (0, 422)]
)
def test_counts_stay_between_zero_and_the_order_quantity(
    owner, order, good_qty, expected_status_code
):
    read_success(send_entry(owner, order, "record-count", good_qty=6))

    response = send_entry(owner, order, "record-count", good_qty=good_qty)

    assert response.status_code == expected_status_code


def test_operation_without_logged_time_costs_its_standard_time(owner, order):
    assert produce_lot(owner, order, 10)["output_value"] == "1700.00"


@pytest.mark.parametrize("good_qty", [10, 0])
def test_logged_time_is_shared_between_lots(owner, order, good_qty):
    read_success(send_entry(owner, order, "start", "04:00"))
    read_success(send_entry(owner, order, "finish", "05:30", good_qty=good_qty))

    output_values = [produce_lot(owner, order, qty)["output_value"] for qty in (4, 6)]

    assert output_values == ["800.00", "2000.00"]


def test_cancellation_stops_a_running_operation_and_writes_off_its_cost(owner, order):
    read_success(send_entry(owner, order, "start", "04:00"))

    order = run_order_action(owner, order, "cancel", at="2026-10-01T04:30:00Z")

    assert order["operations"][0]["status"] == "finished"
    assert get_account_balances(owner)["production_loss"] == 300


def test_operation_left_running_is_not_charged_for_the_wait_for_qc(owner, order):
    read_success(send_entry(owner, order, "start", "04:00"))
    run_order_action(owner, order, "record-output", qty=10, at="2026-10-01T04:45:00Z")

    [operation] = inspect_output(owner, order, 10)["operations"]

    assert operation["actual_minutes"] == "45.000"


@pytest.fixture
def completed_order(owner, order):
    return produce_lot(owner, order, 10)


def test_entries_synced_after_completion_keep_their_time_and_counts(owner, completed_order):
    read_success(send_entry(owner, completed_order, "start", "04:00"))
    read_success(send_entry(owner, completed_order, "pause", "04:50", reason="Tool change"))
    read_success(send_entry(owner, completed_order, "record-count", "04:55", good_qty=4))
    read_success(send_entry(owner, completed_order, "start", "05:10"))

    response = send_entry(owner, completed_order, "finish", "05:50", good_qty=6)

    [operation] = response.json()["operations"]
    assert (operation["actual_minutes"], operation["good_qty"]) == ("90.000", "10.000")
    assert len(owner.list_records("/operation-time-logs")) == 2


def test_entries_synced_after_completion_leave_the_cost_unchanged(owner, completed_order):
    read_success(send_entry(owner, completed_order, "start", "04:00"))

    order = send_entry(owner, completed_order, "finish", "05:30", good_qty=10).json()

    assert (order["output_value"], order["operations"][0]["cost"]) == ("1700.00", "600.00")


def test_start_synced_after_completion_leaves_nothing_running(owner, completed_order):
    order = send_entry(owner, completed_order, "start", "04:00").json()

    assert (order["status"], order["operations"][0]["status"]) == ("completed", "pending")


def test_finish_of_a_run_that_completion_stopped_adds_only_its_counts(owner, order):
    read_success(send_entry(owner, order, "start", "04:00"))
    run_order_action(owner, order, "record-output", qty=10, at="2026-10-01T04:45:00Z")
    inspect_output(owner, order, 10)

    [operation] = send_entry(owner, order, "finish", "04:50", good_qty=10).json()["operations"]

    assert (operation["actual_minutes"], operation["good_qty"]) == ("45.000", "10.000")


def test_entry_without_a_device_time_is_refused_after_completion(owner, completed_order):
    assert send_entry(owner, completed_order, "start").json()["code"] == "invalid_status"
