from functools import partial

from dev.server.demo.company import DemoCompany, get_relative_date, get_relative_time
from dhuri.core.permissions import RoleKey
from dhuri.maintenance.breakdowns import report_breakdown, resolve_breakdown
from dhuri.maintenance.machines import create_machine
from dhuri.maintenance.schemas import (
    BreakdownCreate,
    BreakdownResolution,
    MachineCreate,
    MaintenanceCompletion,
    MaintenanceTaskCreate,
)
from dhuri.maintenance.tasks import complete_task, create_task

HOURLY_RATES = {
    "CNC Lathe 1": 450,
    "CNC Lathe 2": 450,
    "VMC 1": 600,
    "Bandsaw": 150,
    "Cylindrical Grinder": 380,
    "Assembly Bench": 120,
    "Air Compressor": 90,
}

# (machine, title, interval_days, duration_minutes, due_day_offset, notes)
TASKS = [
    ("CNC Lathe 2", "Change the coolant", 30, 90, -2, "Tank cleaned, 40 litres refilled."),
    ("Bandsaw", "Check the blade tension", 7, 15, 0, ""),
    ("CNC Lathe 1", "Grease the chuck", 14, 30, 3, "Jaw 2 is starting to wear."),
    ("VMC 1", "Check the spindle runout", 60, 120, 12, "Runout 4 microns."),
    ("Cylindrical Grinder", "Balance the wheel", 45, 60, 25, ""),
]


def load_maintenance(demo: DemoCompany) -> None:
    run_service = partial(demo.run_service, role=RoleKey.SUPERVISOR)
    machine_ids = {}
    for name, hourly_rate in HOURLY_RATES.items():
        machine = MachineCreate(
            name=name, location_id=demo.location_ids["Shop floor"], hourly_rate=hourly_rate
        )
        machine_ids[name] = run_service(create_machine, machine).id

    for name, title, interval_days, duration_minutes, due_day_offset, notes in TASKS:
        first_date = get_relative_date(due_day_offset - 2 * interval_days - 1)
        last_date = get_relative_date(due_day_offset - interval_days)
        task = MaintenanceTaskCreate(
            machine_id=machine_ids[name],
            title=title,
            interval_days=interval_days,
            duration_minutes=duration_minutes,
            next_due=first_date,
        )
        run_service(create_task, task)
        run_service(complete_task, task.id, MaintenanceCompletion(date=first_date))
        run_service(complete_task, task.id, MaintenanceCompletion(date=last_date, notes=notes))

    turret_fault = BreakdownCreate(
        machine_id=machine_ids["CNC Lathe 2"],
        description="Turret does not index",
        started_at=get_relative_time(-12, 10),
    )
    repair = BreakdownResolution(
        ended_at=get_relative_time(-12, 14.5), repair_notes="Replaced the proximity switch."
    )
    belt_fault = BreakdownCreate(
        machine_id=machine_ids["Air Compressor"],
        description="Drive belt snapped",
        started_at=get_relative_time(-1, 16),
    )
    run_service(report_breakdown, turret_fault)
    run_service(resolve_breakdown, turret_fault.id, repair)
    run_service(report_breakdown, belt_fault)
