"""Schedules random plants through the API, and checks them without the scheduler's calendar."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from itertools import pairwise
from random import Random

import pytest

from tests.planning.factories import build_operation, create_routed_order, parse_time, send_move
from tests.production.factories import create_machine
from tests.support.clients import read_success
from tests.support.factories import create_item

DATES = [date(2030, 1, 6) + timedelta(days=offset) for offset in range(365)]


def choose_date(random):
    return str(random.choice(DATES[1:15]))


def create_random_machine(client, random, name):
    machine = create_machine(
        client,
        name=name,
        start_time=random.choice(["06:00", "09:30", "22:00"]),
        working_hours=random.choice([6, 8, 16, 24]),
        working_weekdays=sorted(random.sample(range(1, 8), random.randint(4, 7))),
    )
    task = {
        "machine_id": machine["id"],
        "title": "Service",
        "interval_days": random.randint(7, 30),
        "duration_minutes": random.randint(10, 400),
        "next_due": choose_date(random),
    }
    client.post_json("/maintenance-tasks", task)
    return machine


def build_random_operation(random, machines):
    if random.random() < 0.15:
        return {"process": "Plating", "is_subcontracted": True, "lead_time_days": 2}
    return build_operation(random.choice(machines), random.randint(1, 70))


def count_shift_minutes(machine, holidays, start, end):
    shift_length = timedelta(hours=float(machine["working_hours"]))
    shift_starts = [
        parse_time(f"{day} {machine['start_time']}")
        for day in DATES
        if day.isoweekday() in machine["working_weekdays"] and str(day) not in holidays
    ]
    overlaps = (min(end, shift + shift_length) - max(start, shift) for shift in shift_starts)
    return sum(max(overlap.total_seconds(), 0) for overlap in overlaps) / 60


def assert_sequential(intervals):
    assert all(first[1] <= second[0] for first, second in pairwise(intervals))


def assert_feasible_schedule(client, machines, holidays):
    machines_by_id = {machine["id"]: machine for machine in machines}
    intervals_by_machine_id = defaultdict(list)
    for order in client.list_records("/work-orders"):
        order_intervals = []
        for operation in order["operations"]:
            start = datetime.fromisoformat(operation["scheduled_start"])
            end = datetime.fromisoformat(operation["scheduled_end"])
            assert parse_time("2030-01-07 08:00") <= start < end
            order_intervals.append((start, end))
            if machine := machines_by_id.get(operation["machine_id"]):
                intervals_by_machine_id[machine["id"]].append((start, end))
                shift_minutes = count_shift_minutes(machine, holidays, start, end)
                assert shift_minutes >= float(operation["planned_minutes"])
        assert_sequential(order_intervals)
    assert intervals_by_machine_id
    for intervals in intervals_by_machine_id.values():
        assert_sequential(sorted(intervals))


@pytest.mark.parametrize("seed", range(10))
def test_no_schedule_overlaps_on_a_machine_or_breaks_operation_order(owner, seed):
    random = Random(seed)
    machines = [create_random_machine(owner, random, f"Machine {index}") for index in range(3)]
    holidays = {choose_date(random) for _ in range(3)}
    for holiday in holidays:
        owner.post_json("/holidays", {"date": holiday, "name": "Holiday"})
    items = [create_item(owner) for _ in range(9)]
    orders = [
        create_routed_order(
            owner,
            *(build_random_operation(random, machines) for _ in range(random.randint(1, 5))),
            item=items[index],
            component=random.choice(items[:index]),
            due_date=choose_date(random),
        )
        for index in range(1, len(items))
    ]

    owner.post_json("/schedule/run")
    assert_feasible_schedule(owner, machines, holidays)

    for order in random.sample(orders, 3):
        read_success(send_move(owner, order, 0, f"{choose_date(random)} 10:00"))
    owner.post_json("/schedule/run", {"priority": "current_sequence"})
    assert_feasible_schedule(owner, machines, holidays)
