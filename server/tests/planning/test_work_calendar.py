import json
from datetime import date, time
from decimal import Decimal
from pathlib import Path

import pytest

from dhuri.holidays.calendar import HolidayCalendar
from dhuri.maintenance.models import Machine, MaintenanceTask
from dhuri.planning.work_calendar import build_work_calendar
from tests.planning.factories import parse_time

VECTORS = json.loads((Path(__file__).parents[1] / "fixtures/work_calendar.json").read_text())


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_interval_matches_shared_vector(case):
    fields = VECTORS["default_machine"] | case.get("machine", {})
    machine = Machine(
        start_time=time.fromisoformat(fields["start_time"]),
        working_hours=Decimal(fields["working_hours"]),
        working_weekdays=fields["working_weekdays"],
    )
    tasks = [
        MaintenanceTask(**task | {"next_due": date.fromisoformat(task["next_due"])})
        for task in case.get("tasks", [])
    ]
    holidays = frozenset((date.fromisoformat(day), None) for day in case.get("holidays", []))
    today = date.fromisoformat(VECTORS["today"])
    calendar = build_work_calendar(machine, tasks, HolidayCalendar(holidays), today)

    interval = calendar.get_interval(
        calendar.get_offset(parse_time(case["start"])), case["minutes"]
    )

    assert interval == tuple(map(parse_time, case["expected"]))
