"""Moves one operation by hand, or all of an order's when its start date is edited."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time, get_day_start
from dhuri.core.errors import ConflictError, InvalidInputError, NotFoundError
from dhuri.maintenance.models import Machine
from dhuri.planning.jobs import SCHEDULED_STATUSES, build_job, load_calendars, update_planned_dates
from dhuri.planning.schemas import OperationMove
from dhuri.planning.sequencing import book_job
from dhuri.planning.work_calendar import HORIZON_DAYS
from dhuri.production.models import OperationStatus, WorkOrder, WorkOrderOperation
from dhuri.production.schemas import WorkOrderUpdate
from dhuri.production.statuses import OPERATION_TRANSITIONS, ORDER_TRANSITIONS
from dhuri.production.work_orders import update_work_order


def move_operation(
    context: WriteContext, work_order_id: UUID, operation_id: UUID, body: OperationMove
) -> WorkOrder:
    """Start after the order's earlier operations, and delay its later ones as far as needed.

    Other orders neither move nor block it, so an offline move has the result that the device
    showed. The app marks any overlap as an overload.
    """
    if body.scheduled_start > get_current_time() + timedelta(days=HORIZON_DAYS):
        raise InvalidInputError("Choose a date within two years.", field="scheduled_start")
    order = context.get_row(WorkOrder, work_order_id)
    ORDER_TRANSITIONS.require_status(order, *SCHEDULED_STATUSES)
    operations = context.list_children(WorkOrderOperation, order.id)
    moved = next((operation for operation in operations if operation.id == operation_id), None)
    if not moved:
        raise NotFoundError("This operation was not found.")
    OPERATION_TRANSITIONS.require_status(moved, OperationStatus.PENDING, OperationStatus.PAUSED)
    if body.machine_id and body.machine_id != moved.machine_id:
        assign_machine(order, moved, context.get_row(Machine, body.machine_id, "machine_id"))

    routing = [row for row in operations if row.status != OperationStatus.FINISHED]
    book_operations(context, order, routing, moved, body.scheduled_start)
    return order


def update_and_move_order(
    context: WriteContext, work_order_id: UUID, body: WorkOrderUpdate
) -> WorkOrder:
    previous_start = context.get_row(WorkOrder, work_order_id).planned_start
    order = update_work_order(context, work_order_id, body)
    if order.planned_start != previous_start:
        move_order_operations(context, order)
    return order


def move_order_operations(context: WriteContext, order: WorkOrder) -> None:
    """Book the waiting operations of a scheduled order one after another from `planned_start`."""
    operations = context.list_children(WorkOrderOperation, order.id)
    routing = [row for row in operations if row.status != OperationStatus.FINISHED]
    waiting_operations = [row for row in routing if row.status != OperationStatus.RUNNING]
    is_scheduled = any(operation.scheduled_start for operation in waiting_operations)
    if is_scheduled and order.status in SCHEDULED_STATUSES:
        for operation in waiting_operations:
            operation.scheduled_start = None
        start = get_day_start(order.planned_start)
        book_operations(context, order, routing, waiting_operations[0], start)


def book_operations(
    context: WriteContext,
    order: WorkOrder,
    routing: Sequence[WorkOrderOperation],
    moved: WorkOrderOperation,
    requested_start: datetime,
) -> None:
    """Book `moved`, and each later operation of `routing` that is unscheduled or too early."""
    now = get_current_time()
    calendars = load_calendars(context, order.branch_id, {row.machine_id for row in routing})
    earliest_start = max(requested_start, now)
    moved.scheduled_start = None
    for operation in routing:
        is_movable = (
            operation.position >= moved.position and operation.status != OperationStatus.RUNNING
        )
        start = operation.scheduled_start
        if is_movable and (not start or start < earliest_start):
            job = build_job(order, operation, calendars, now)
            operation.scheduled_start, operation.scheduled_end = book_job(job, earliest_start, [])
        earliest_start = max(earliest_start, operation.scheduled_end or now)
    update_planned_dates(order, routing)


def assign_machine(order: WorkOrder, operation: WorkOrderOperation, machine: Machine) -> None:
    if operation.is_subcontracted:
        raise InvalidInputError("A subcontractor does this operation.", field="machine_id")
    if machine.branch_id != order.branch_id:
        raise InvalidInputError("Choose a machine in the same branch.", field="machine_id")
    if machine.archived:
        raise ConflictError(f"{machine.name} is archived.", field="machine_id")
    operation.machine_id = machine.id
