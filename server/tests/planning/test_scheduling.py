import pytest

from tests.job_work.factories import create_outward_card, send_material
from tests.planning.factories import (
    build_operation,
    build_operation_path,
    create_routed_order,
    get_intervals,
    send_move,
)
from tests.production.factories import get_order, run_order_action
from tests.support.clients import add_user, read_success
from tests.support.factories import add_other_branch_user, create_item, create_stocked_item
from tests.support.responses import read_error, read_fields


def run_schedule(client, **body):
    return client.post_json("/schedule/run", body or None)


def test_earliest_due_date_runs_first_and_late_order_is_counted(owner, lathe):
    later_order = create_routed_order(owner, build_operation(lathe, 60), due_date="2030-01-08")
    earlier_order = create_routed_order(owner, build_operation(lathe, 42), due_date="2030-01-07")

    result = run_schedule(owner)

    assert result == {"order_count": 2, "late_order_count": 1}
    assert get_intervals(owner, earlier_order) == [("07 09:00", "07 16:00")]
    assert get_intervals(owner, later_order) == [("07 16:00", "09 10:00")]


@pytest.mark.parametrize(("has_earlier_work", "expected_end"), [(False, "09"), (True, "12")])
def test_days_at_a_job_worker_count_once_everything_has_gone_out(
    owner, lathe, has_earlier_work, expected_end
):
    casting = create_stocked_item(owner, 10)
    plating = {"process": "Plating", "is_subcontracted": True, "lead_time_days": 5}
    operations = [build_operation(lathe, 12), plating] if has_earlier_work else [plating]
    order = run_order_action(
        owner, create_routed_order(owner, *operations, component=casting), "release"
    )
    link = {"work_order_id": order["id"], "operation_id": order["operations"][-1]["id"]}
    send_material(owner, create_outward_card(owner, **link), casting, 10, date="2030-01-04")

    run_schedule(owner)

    assert get_order(owner, order)["planned_end"] == f"2030-01-{expected_end}"


def test_operations_follow_each_other_and_set_planned_dates(owner, lathe):
    plating = {"process": "Plating", "is_subcontracted": True, "lead_time_days": 2}
    packing = {"process": "Packing", "run_minutes": 3}
    order = create_routed_order(
        owner, build_operation(lathe, 12), plating, packing, planned_start="2030-02-01"
    )

    run_schedule(owner)

    assert get_intervals(owner, order) == [
        ("07 09:00", "07 11:00"),
        ("07 11:00", "09 11:00"),
        ("09 11:00", "09 11:30"),
    ]
    planned_dates = read_fields(get_order(owner, order), "planned_start", "planned_end")
    assert planned_dates == ("2030-01-07", "2030-01-09")


def test_holiday_and_maintenance_delay_work(owner, lathe):
    owner.post_json("/holidays", {"date": "2030-01-07", "name": "Founders' day"})
    task = {"title": "Oil", "interval_days": 30, "duration_minutes": 90, "next_due": "2030-01-08"}
    owner.post_json("/maintenance-tasks", task | {"machine_id": lathe["id"]})
    order = create_routed_order(owner, build_operation(lathe, 6))

    run_schedule(owner)

    assert get_intervals(owner, order) == [("08 10:30", "08 11:30")]


def test_broken_machine_gets_no_work_today(owner, lathe):
    owner.post_json("/breakdowns", {"machine_id": lathe["id"], "description": "Belt"})
    order = create_routed_order(owner, build_operation(lathe, 6))

    run_schedule(owner)

    assert get_intervals(owner, order) == [("08 09:00", "08 10:00")]


def test_running_operation_keeps_machine_for_remaining_pieces(owner, lathe):
    running = run_order_action(
        owner, create_routed_order(owner, build_operation(lathe, 30)), "release"
    )
    owner.post_json(build_operation_path(running, 0, "start"))
    owner.post_json(build_operation_path(running, 0, "record-count"), {"good_qty": 6})
    urgent_order = create_routed_order(owner, build_operation(lathe, 6), due_date="2030-01-07")

    run_schedule(owner)

    assert get_intervals(owner, running) == [("07 09:00", "07 11:00")]
    assert get_intervals(owner, urgent_order) == [("07 11:00", "07 12:00")]


def test_order_waits_for_its_sub_assembly(owner, lathe, grinder):
    hub = create_item(owner)
    parent = create_routed_order(owner, build_operation(grinder, 6), component=hub)
    create_routed_order(owner, build_operation(lathe, 18), item=hub)

    run_schedule(owner)

    assert get_intervals(owner, parent) == [("07 12:00", "07 13:00")]


def test_order_does_not_wait_for_sub_assembly_in_stock(owner, lathe, grinder):
    hub = create_stocked_item(owner, 10)
    create_routed_order(owner, build_operation(lathe, 18), item=hub)
    parent = create_routed_order(owner, build_operation(grinder, 6), component=hub)

    run_schedule(owner)

    assert get_intervals(owner, parent) == [("07 09:00", "07 10:00")]


def test_current_sequence_resolves_overlap_in_favour_of_moved_operation(owner, lathe):
    first = create_routed_order(owner, build_operation(lathe, 12), due_date="2030-01-08")
    moved = create_routed_order(owner, build_operation(lathe, 6), due_date="2030-01-20")
    run_schedule(owner)
    read_success(send_move(owner, moved, 0, "2030-01-07 09:00"))

    run_schedule(owner, priority="current_sequence")

    assert get_intervals(owner, moved) == [("07 09:00", "07 10:00")]
    assert get_intervals(owner, first) == [("07 10:00", "07 12:00")]


def test_work_beyond_horizon_is_refused_with_machine_name(owner, lathe):
    create_routed_order(owner, build_operation(lathe, 600), qty=1000)

    response = owner.post("/schedule/run")

    assert read_error(response) == (409, "horizon_exceeded")
    assert "Lathe" in response.json()["message"]


def test_branch_without_orders_schedules_nothing(owner):
    assert run_schedule(owner) == {"order_count": 0, "late_order_count": 0}


def test_scheduling_needs_its_permission(owner):
    assert add_user(owner, "store_keeper").post("/schedule/run").status_code == 403


def test_branch_outside_the_callers_scope_is_not_found(owner):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert supervisor.post("/schedule/run", {"branch_id": owner.branch_id}).status_code == 404
