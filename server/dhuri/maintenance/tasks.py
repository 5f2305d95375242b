from datetime import date, timedelta
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import InvalidInputError
from dhuri.maintenance.models import Machine, MaintenanceLog, MaintenanceTask
from dhuri.maintenance.schemas import (
    MaintenanceCompletion,
    MaintenanceTaskCreate,
    MaintenanceTaskUpdate,
)


def create_task(context: WriteContext, body: MaintenanceTaskCreate) -> MaintenanceTask:
    machine = context.get_row(Machine, body.machine_id, "machine_id")
    interval_start = resolve_done_date(body.last_done, "last_done")
    task = MaintenanceTask(**body.model_dump(), branch_id=machine.branch_id)
    task.next_due = body.next_due or interval_start + timedelta(days=body.interval_days)
    return context.add_row(task)


def update_task(
    context: WriteContext, task_id: UUID, body: MaintenanceTaskUpdate
) -> MaintenanceTask:
    return context.get_row(MaintenanceTask, task_id).sqlmodel_update(body.get_changes())


def complete_task(
    context: WriteContext, task_id: UUID, body: MaintenanceCompletion
) -> MaintenanceTask:
    """Log a completion. Only the latest one moves `next_due`, whatever the order of arrival."""
    task = context.get_row(MaintenanceTask, task_id)
    done_date = resolve_done_date(body.date, "date")
    context.add_row(
        MaintenanceLog(
            id=body.id,
            task_id=task.id,
            machine_id=task.machine_id,
            branch_id=task.branch_id,
            title=task.title,
            due_date=task.next_due,
            date=done_date,
            notes=body.notes,
            user_id=context.caller.user_id,
        )
    )
    if task.last_done is None or done_date >= task.last_done:
        task.last_done = done_date
        task.next_due = done_date + timedelta(days=task.interval_days)
    return task


def resolve_done_date(done_date: date | None, field: str) -> date:
    today = get_business_date()
    if done_date and done_date > today:
        raise InvalidInputError("Choose today or an earlier date.", field=field)
    return done_date or today
