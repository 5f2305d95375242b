import pytest

from tests.planning.factories import (
    build_operation,
    build_operation_path,
    create_routed_order,
    get_intervals,
    send_move,
)
from tests.production.factories import create_machine, run_order_action
from tests.support.clients import add_user, read_success
from tests.support.factories import add_other_branch_user, create_branch, create_location
from tests.support.responses import read_error, read_fields


@pytest.fixture
def order(owner, lathe, grinder):
    """Scheduled on the lathe from 9:00 to 11:00, and then on the grinder until 12:00."""
    order = create_routed_order(owner, build_operation(lathe, 12), build_operation(grinder, 6))
    owner.post_json("/schedule/run")
    return order


def test_move_changes_machine_and_delays_later_operations(owner, order, grinder):
    moved = read_success(send_move(owner, order, 0, "2030-01-08 16:00", machine_id=grinder["id"]))

    assert moved["operations"][0]["machine_id"] == grinder["id"]
    assert get_intervals(owner, order) == [("08 16:00", "09 10:00"), ("09 10:00", "09 11:00")]
    assert read_fields(moved, "planned_start", "planned_end") == ("2030-01-08", "2030-01-09")


def test_operation_cannot_start_before_its_predecessor_ends(owner, order):
    read_success(send_move(owner, order, 1, "2030-01-07 09:00"))

    assert get_intervals(owner, order)[1] == ("07 11:00", "07 12:00")


def test_move_into_the_past_starts_now_and_keeps_later_operations(owner, order):
    read_success(send_move(owner, order, 0, "2030-01-10 09:00"))

    read_success(send_move(owner, order, 0, "2030-01-02 09:00"))

    assert get_intervals(owner, order) == [("07 09:00", "07 11:00"), ("10 11:00", "10 12:00")]


def test_running_operation_cannot_move(owner, order):
    run_order_action(owner, order, "release")
    owner.post_json(build_operation_path(order, 0, "start"))

    assert read_error(send_move(owner, order, 0, "2030-01-09 09:00")) == (409, "invalid_status")


def test_machine_of_another_branch_is_refused(owner, order):
    location = create_location(owner, branch_id=create_branch(owner)["id"])
    machine = create_machine(owner, location_id=location["id"])

    response = send_move(owner, order, 0, "2030-01-09 09:00", machine_id=machine["id"])

    assert read_error(response) == (422, "invalid_input", "machine_id")


def test_start_beyond_horizon_is_refused(owner, order):
    response = send_move(owner, order, 0, "2040-01-09 09:00")

    assert read_error(response) == (422, "invalid_input", "scheduled_start")


def test_move_needs_its_permission(owner, order):
    store_keeper = add_user(owner, "store_keeper")

    assert send_move(store_keeper, order, 0, "2030-01-09 09:00").status_code == 403


def test_operation_of_another_branch_is_not_found(owner, order):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert send_move(supervisor, order, 0, "2030-01-09 09:00").status_code == 404


def set_start_date(client, order, start_date):
    body = {"planned_start": start_date, "planned_end": start_date}
    return client.patch_json(f"/work-orders/{order['id']}", body)


def test_edited_start_date_moves_the_operations_to_the_next_working_day(owner, order):
    edited = set_start_date(owner, order, "2030-01-13")

    assert get_intervals(owner, order) == [("14 09:00", "14 11:00"), ("14 11:00", "14 12:00")]
    assert read_fields(edited, "planned_start", "planned_end") == ("2030-01-14", "2030-01-14")


def test_earlier_start_date_advances_every_operation(owner, order):
    set_start_date(owner, order, "2030-01-10")

    set_start_date(owner, order, "2030-01-08")

    assert get_intervals(owner, order) == [("08 09:00", "08 11:00"), ("08 11:00", "08 12:00")]


def test_edited_start_date_leaves_an_unscheduled_order_unscheduled(owner, lathe):
    order = create_routed_order(owner, build_operation(lathe, 12))

    assert set_start_date(owner, order, "2030-01-10")["operations"][0]["scheduled_start"] is None
