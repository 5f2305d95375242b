"""Converts work order operations into jobs, and their times into the order's planned dates."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from math import ceil
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, ONE_MINUTE, get_business_date
from dhuri.holidays.calendar import load_holiday_calendar
from dhuri.maintenance.models import Machine, MaintenanceTask
from dhuri.planning.sequencing import Job
from dhuri.planning.work_calendar import WorkCalendar, build_work_calendar
from dhuri.production.models import WorkOrder, WorkOrderOperation, WorkOrderStatus

SCHEDULED_STATUSES = (
    WorkOrderStatus.IN_PROGRESS,
    WorkOrderStatus.RELEASED,
    WorkOrderStatus.PLANNED,
)
"""In order of priority among orders with the same due date."""

MIN_JOB_MINUTES = 5
UNTIMED_JOB_MINUTES = 60

Calendars = dict[UUID | None, WorkCalendar]
"""By machine id. None has the default hours, for in-house work that needs no machine."""


def load_calendars(
    context: ReadContext, branch_id: UUID, machine_ids: set[UUID | None]
) -> Calendars:
    today = get_business_date()
    holidays = load_holiday_calendar(context, today - ONE_DAY)
    task_statement = context.select_company_rows(MaintenanceTask).filter_by(
        branch_id=branch_id, archived=False
    )
    tasks = defaultdict(list)
    for task in context.session.exec(task_statement):
        tasks[task.machine_id].append(task)

    machines: dict[UUID | None, Machine] = {None: Machine(name="this branch", branch_id=branch_id)}
    machine_statement = context.select_company_rows(Machine).where(col(Machine.id).in_(machine_ids))
    machines.update((machine.id, machine) for machine in context.session.exec(machine_statement))
    return {
        machine_id: build_work_calendar(machine, tasks[machine.id], holidays, today)
        for machine_id, machine in machines.items()
    }


def calculate_remaining_minutes(order: WorkOrder, operation: WorkOrderOperation) -> int:
    """Use the pieces left once any are counted, and otherwise the time left."""
    if not operation.planned_minutes:
        return UNTIMED_JOB_MINUTES
    minutes = operation.planned_minutes - operation.actual_minutes
    if counted_qty := operation.good_qty + operation.rejected_qty:
        minutes = operation.run_minutes * (order.qty - counted_qty)
    return max(ceil(minutes), MIN_JOB_MINUTES)


def build_job(
    order: WorkOrder,
    operation: WorkOrderOperation,
    calendars: Calendars,
    now: datetime,
    sent_on: date | None = None,
) -> Job:
    """`sent_on` is when the last material of a subcontracted operation went out."""
    if not operation.is_subcontracted:
        minutes = calculate_remaining_minutes(order, operation)
        return Job(
            operation.id, minutes, now, calendars[operation.machine_id], operation.machine_id
        )
    elapsed_time = get_business_date(now) - sent_on if sent_on else timedelta(0)
    remaining_time = timedelta(days=operation.lead_time_days) - elapsed_time
    return Job(operation.id, max(ceil(remaining_time / ONE_MINUTE), MIN_JOB_MINUTES), now)


def update_planned_dates(order: WorkOrder, operations: Sequence[WorkOrderOperation]) -> None:
    """`operations` are the unfinished ones, of which at least one is scheduled."""
    start = get_business_date(min(filter(None, (row.scheduled_start for row in operations))))
    end = max(filter(None, (row.scheduled_end for row in operations)))
    is_started = order.status == WorkOrderStatus.IN_PROGRESS
    has_earlier_work = is_started or not operations[0].scheduled_start
    order.planned_start = min(order.planned_start, start) if has_earlier_work else start
    # Work that ends at midnight belongs to the day before.
    order.planned_end = get_business_date(end - ONE_MINUTE)
