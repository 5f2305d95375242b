"""Completes and cancels work orders. Either leaves nothing in work in progress."""

from collections.abc import Sequence
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.money import ZERO
from dhuri.ledger.chart import AccountCode
from dhuri.production.materials import (
    consume_materials,
    require_components,
    return_surplus,
    sum_by_item,
)
from dhuri.production.models import OperationStatus, WorkOrder, WorkOrderOperation, WorkOrderStatus
from dhuri.production.order_posting import OrderPosting, start_posting
from dhuri.production.output import undo_output
from dhuri.production.schemas import WorkOrderClosure
from dhuri.production.shop_floor import change_operation_status, require_closed_job_cards
from dhuri.production.statuses import (
    OPEN_STATUSES,
    ORDER_TRANSITIONS,
    end_production,
    get_active_order,
)


def complete_short(context: WriteContext, work_order_id: UUID, body: WorkOrderClosure) -> WorkOrder:
    """End production below the order's quantity. Uninspected output still goes through QC."""
    order = get_active_order(context, work_order_id)
    if not order.recorded_qty:
        raise ConflictError("Nothing has been made, so cancel this work order instead.")
    operations = context.list_children(WorkOrderOperation, order.id)
    require_closed_job_cards(operations)
    end_production(order, body.at)
    complete_if_inspected(record_closure(context, order, body), operations)
    return order


def cancel_work_order(
    context: WriteContext, work_order_id: UUID, body: WorkOrderClosure
) -> WorkOrder:
    order = context.get_row(WorkOrder, work_order_id)
    ORDER_TRANSITIONS.require_status(order, *OPEN_STATUSES)
    if order.inspected_qty:
        raise ConflictError("Some output is already in stock, so complete this order short.")
    if order.uninspected_qty:
        undo_output(context, order.id)
    posting = record_closure(context, order, body)
    operations = context.list_children(WorkOrderOperation, order.id)
    close_order(posting, operations, WorkOrderStatus.CANCELLED)
    return order


def record_closure(context: WriteContext, order: WorkOrder, body: WorkOrderClosure) -> OrderPosting:
    """Store the reason, and write off the spoiled material."""
    posting = start_posting(context, order, body.at)
    order.closing_reason = body.reason
    if body.losses:
        require_components(context, posting.materials, body.losses, "losses")
        order.written_off_value += consume_materials(
            posting, sum_by_item(body.losses), AccountCode.PRODUCTION_LOSS, "Spoiled in production"
        )
    return posting


def complete_if_inspected(posting: OrderPosting, operations: Sequence[WorkOrderOperation]) -> None:
    if posting.order.status == WorkOrderStatus.QC and not posting.order.uninspected_qty:
        close_order(posting, operations, WorkOrderStatus.COMPLETED)


def close_order(
    posting: OrderPosting, operations: Sequence[WorkOrderOperation], status: WorkOrderStatus
) -> None:
    require_closed_job_cards(operations)
    order = posting.order
    ORDER_TRANSITIONS.change_status(order, status)
    stop_operations(posting, operations)
    # Set after the last run is logged, because `closed_at` fixes the operations' costs.
    order.closed_at = posting.entered_at
    unabsorbed_cost = ZERO
    for operation in operations:
        unabsorbed_cost += operation.cost - operation.absorbed_cost
        operation.absorbed_cost = operation.cost
    posting.write_off_cost(unabsorbed_cost, AccountCode.PROCESS_COST_ABSORBED)
    return_surplus(posting)


def stop_operations(posting: OrderPosting, operations: Sequence[WorkOrderOperation]) -> None:
    """Finish the operations that were left unfinished. The wait for QC is not machine time."""
    for operation in operations:
        if operation.status in (OperationStatus.RUNNING, OperationStatus.PAUSED):
            change_operation_status(
                posting.context,
                posting.order,
                operation,
                OperationStatus.FINISHED,
                posting.order.production_ended_at or posting.entered_at,
            )
