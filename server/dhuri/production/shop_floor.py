"""Starts, pauses, counts and finishes operations, at the times that the device recorded."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date, resolve_entry_time
from dhuri.core.errors import ConflictError, InvalidInputError, NotFoundError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import ZERO, round_quantity
from dhuri.core.tables import Record
from dhuri.production.costing import calculate_accrued_cost
from dhuri.production.models import (
    OperationCount,
    OperationStatus,
    OperationTimeLog,
    WorkOrder,
    WorkOrderOperation,
)
from dhuri.production.schemas import OperationCountEntry, OperationPause, ProductionEntry
from dhuri.production.statuses import OPERATION_TRANSITIONS, get_active_order, mark_order_started


def start_operation(
    context: WriteContext, work_order_id: UUID, operation_id: UUID, body: ProductionEntry
) -> WorkOrder:
    order = get_entry_order(context, work_order_id, body.at)
    operation = get_operation(context, order, operation_id)
    if operation.is_subcontracted:
        raise ConflictError(f"{operation.process} is done by a subcontractor, so it is not timed.")
    if order.closed_at:
        operation.late_run_started_at = resolve_change_time(operation, body.at)
    else:
        change_operation_status(context, order, operation, OperationStatus.RUNNING, body.at)
    operation.operator_id = context.caller.user_id
    return order


def pause_operation(
    context: WriteContext, work_order_id: UUID, operation_id: UUID, body: OperationPause
) -> WorkOrder:
    order = get_entry_order(context, work_order_id, body.at)
    operation = get_operation(context, order, operation_id)
    end_run(context, order, operation, OperationStatus.PAUSED, body.at, body.reason)
    return order


def record_count(
    context: WriteContext, work_order_id: UUID, operation_id: UUID, body: OperationCountEntry
) -> WorkOrder:
    if not (body.good_qty or body.rejected_qty):
        raise InvalidInputError("Enter a good or a rejected count.", field="good_qty")
    order = get_entry_order(context, work_order_id, body.at)
    add_count(context, order, get_operation(context, order, operation_id), body)
    return order


def finish_operation(
    context: WriteContext, work_order_id: UUID, operation_id: UUID, body: OperationCountEntry
) -> WorkOrder:
    order = get_entry_order(context, work_order_id, body.at)
    operation = get_operation(context, order, operation_id)
    require_closed_job_cards([operation])
    end_run(context, order, operation, OperationStatus.FINISHED, body.at)
    if body.good_qty or body.rejected_qty:
        add_count(context, order, operation, body)
    return order


def get_entry_order(context: ReadContext, work_order_id: UUID, at: datetime | None) -> WorkOrder:
    """An entry with `at` was recorded on a device, and may sync after its order has closed."""
    order = context.get_row(WorkOrder, work_order_id)
    return order if at and order.closed_at else get_active_order(context, work_order_id)


def get_operation(context: ReadContext, order: WorkOrder, operation_id: UUID) -> WorkOrderOperation:
    for operation in context.list_children(WorkOrderOperation, order.id):
        if operation.id == operation_id:
            return operation
    raise NotFoundError("This operation was not found.")


def require_closed_job_cards(operations: Iterable[WorkOrderOperation]) -> None:
    for operation in operations:
        if operation.open_job_card_count:
            message = f"Complete or cancel the job card for {operation.process} first."
            raise ConflictError(message, code="has_job_card")


def end_run(
    context: WriteContext,
    order: WorkOrder,
    operation: WorkOrderOperation,
    status: OperationStatus,
    at: datetime | None,
    pause_reason: str = "",
) -> None:
    """Apply a pause or a finish. QC or another device may have finished the operation first."""
    if started_at := operation.late_run_started_at:
        ended_at = max(resolve_entry_time(at), started_at)
        log_run(context, order, operation, started_at, ended_at, pause_reason)
        operation.late_run_started_at = None
        operation.status, operation.status_changed_at = OperationStatus.FINISHED, ended_at
    elif not (order.closed_at or (at and operation.status == OperationStatus.FINISHED)):
        change_operation_status(context, order, operation, status, at, pause_reason)


def change_operation_status(
    context: WriteContext,
    order: WorkOrder,
    operation: WorkOrderOperation,
    status: OperationStatus,
    at: datetime | None,
    pause_reason: str = "",
) -> None:
    """Change the status, and log the run that the change ends."""
    changed_at = resolve_change_time(operation, at)
    previous_change_at = operation.status_changed_at or changed_at
    was_running = operation.status == OperationStatus.RUNNING
    OPERATION_TRANSITIONS.change_status(operation, status)
    operation.status_changed_at = changed_at
    operation.pause_reason = pause_reason
    mark_order_started(order)
    if was_running:
        log_run(context, order, operation, previous_change_at, changed_at, pause_reason)


def resolve_change_time(operation: WorkOrderOperation, at: datetime | None) -> datetime:
    """Two devices' clocks can disagree, and runs must neither overlap nor be negative."""
    entered_at = resolve_entry_time(at)
    return max(entered_at, operation.status_changed_at or entered_at)


def log_run(
    context: WriteContext,
    order: WorkOrder,
    operation: WorkOrderOperation,
    started_at: datetime,
    ended_at: datetime,
    pause_reason: str,
) -> None:
    time_log = OperationTimeLog(
        **build_entry_record(order, operation, started_at),
        user_id=operation.operator_id,
        started_at=started_at,
        ended_at=ended_at,
        minutes=count_minutes(ended_at - started_at),
        pause_reason=pause_reason,
    )
    operation.actual_minutes += time_log.minutes
    update_operation_cost(order, operation)
    context.add_row(time_log)


def update_operation_cost(order: WorkOrder, operation: WorkOrderOperation) -> None:
    """The cost of a closed order is posted, so a late entry leaves it unchanged."""
    if not order.closed_at:
        operation.cost = calculate_accrued_cost(order, operation)


def add_count(
    context: WriteContext,
    order: WorkOrder,
    operation: WorkOrderOperation,
    body: OperationCountEntry,
) -> None:
    if operation.has_job_card:
        message = f"{operation.process} is counted by its job card. Record the return there."
        raise ConflictError(message, code="has_job_card", field="good_qty")
    uncounted_qty = order.qty - operation.good_qty - operation.rejected_qty
    if body.good_qty + body.rejected_qty > max(uncounted_qty, ZERO):
        order_qty = format_quantity(order.qty, order.uom)
        message = f"The counts of an operation cannot exceed the order's {order_qty}."
        raise ConflictError(message, field="good_qty")
    operation.good_qty += body.good_qty
    operation.rejected_qty += body.rejected_qty
    if operation.good_qty < 0 or operation.rejected_qty < 0:
        raise ConflictError("That takes off more than was counted.", field="good_qty")
    update_operation_cost(order, operation)
    mark_order_started(order)

    counted_at = resolve_entry_time(body.at)
    count = OperationCount(
        **build_entry_record(order, operation, counted_at),
        user_id=context.caller.user_id,
        good_qty=body.good_qty,
        rejected_qty=body.rejected_qty,
        at=counted_at,
    )
    context.add_row(count)


def build_entry_record(order: WorkOrder, operation: WorkOrderOperation, at: datetime) -> Record:
    return {
        "branch_id": order.branch_id,
        "work_order_id": order.id,
        "operation_id": operation.id,
        "machine_id": operation.machine_id,
        "date": get_business_date(at),
    }


def count_minutes(duration: timedelta) -> Decimal:
    return round_quantity(Decimal(duration / timedelta(minutes=1)))
