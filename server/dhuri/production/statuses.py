from datetime import datetime
from uuid import UUID

from dhuri.core.context import ReadContext
from dhuri.core.dates import resolve_entry_time
from dhuri.core.transitions import TransitionTable
from dhuri.production.models import OperationStatus, WorkOrder, WorkOrderStatus

ACTIVE_STATUSES = (WorkOrderStatus.RELEASED, WorkOrderStatus.IN_PROGRESS, WorkOrderStatus.QC)
OPEN_STATUSES = (WorkOrderStatus.PLANNED, *ACTIVE_STATUSES)

ORDER_TRANSITIONS = TransitionTable(
    "work order",
    {
        WorkOrderStatus.PLANNED: {WorkOrderStatus.RELEASED, WorkOrderStatus.CANCELLED},
        WorkOrderStatus.RELEASED: {WorkOrderStatus.IN_PROGRESS, WorkOrderStatus.CANCELLED},
        WorkOrderStatus.IN_PROGRESS: {WorkOrderStatus.QC, WorkOrderStatus.CANCELLED},
        WorkOrderStatus.QC: {
            WorkOrderStatus.IN_PROGRESS,
            WorkOrderStatus.COMPLETED,
            WorkOrderStatus.CANCELLED,
        },
        # By the reversal of an inspection.
        WorkOrderStatus.COMPLETED: {WorkOrderStatus.QC},
    },
)

OPERATION_TRANSITIONS = TransitionTable(
    "operation",
    {
        OperationStatus.PENDING: {OperationStatus.RUNNING, OperationStatus.FINISHED},
        OperationStatus.RUNNING: {OperationStatus.PAUSED, OperationStatus.FINISHED},
        OperationStatus.PAUSED: {OperationStatus.RUNNING, OperationStatus.FINISHED},
        OperationStatus.FINISHED: {OperationStatus.RUNNING},
    },
)


def get_active_order(context: ReadContext, work_order_id: UUID) -> WorkOrder:
    """Return an order that has been released and is not closed."""
    order = context.get_row(WorkOrder, work_order_id)
    ORDER_TRANSITIONS.require_status(order, *ACTIVE_STATUSES)
    return order


def mark_order_started(order: WorkOrder) -> None:
    if order.status == WorkOrderStatus.RELEASED:
        ORDER_TRANSITIONS.change_status(order, WorkOrderStatus.IN_PROGRESS)


def end_production(order: WorkOrder, at: datetime | None) -> None:
    ORDER_TRANSITIONS.change_status(order, WorkOrderStatus.QC)
    order.production_ended_at = resolve_entry_time(at)


def resume_production(order: WorkOrder) -> None:
    """Let an order that was waiting only for QC take more output."""
    if order.status == WorkOrderStatus.QC:
        ORDER_TRANSITIONS.change_status(order, WorkOrderStatus.IN_PROGRESS)
        order.production_ended_at = None
        order.closing_reason = ""
