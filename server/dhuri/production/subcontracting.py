"""What job work reports about a subcontracted operation.

An operation is counted and costed either on the shop floor or by job cards, never by both.
"""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import ZERO
from dhuri.production.costing import calculate_accrued_cost
from dhuri.production.models import OperationStatus, WorkOrder, WorkOrderOperation
from dhuri.production.shop_floor import change_operation_status, get_operation
from dhuri.production.statuses import get_active_order


def attach_job_card(
    context: WriteContext, work_order_id: UUID, operation_id: UUID
) -> tuple[WorkOrder, WorkOrderOperation]:
    """Record a new card. The order cannot close until `detach_job_card` is called for it."""
    order = get_active_order(context, work_order_id)
    operation = get_operation(context, order, operation_id)
    if not operation.is_subcontracted:
        raise InvalidInputError(f"{operation.process} is done in-house.", field="operation_id")
    is_counted = operation.good_qty or operation.rejected_qty or order.inspected_qty
    if is_counted and not operation.has_job_card:
        raise ConflictError(
            f"{operation.process} is already counted on {order.number}, so a job card would "
            "count it twice.",
            code="already_counted",
            field="operation_id",
        )
    operation.has_job_card = True
    operation.open_job_card_count += 1
    operation.status = OperationStatus.PENDING
    return order, operation


def detach_job_card(context: WriteContext, work_order_id: UUID, operation_id: UUID) -> None:
    """Record that a card closed. The last one finishes the operation, if any work came back."""
    order = get_active_order(context, work_order_id)
    operation = get_operation(context, order, operation_id)
    operation.open_job_card_count -= 1
    if operation.open_job_card_count:
        return
    if operation.job_card_cost is None:
        operation.has_job_card = False
    else:
        change_operation_status(context, order, operation, OperationStatus.FINISHED, at=None)


def report_subcontracted_work(
    context: WriteContext,
    work_order_id: UUID,
    operation_id: UUID,
    *,
    cost: Decimal,
    good_qty: Decimal,
    rejected_qty: Decimal,
) -> None:
    """Add one return from the subcontractor to the operation.

    The caller debits `cost` to PROCESS_COST_ABSORBED, and the order's lots move it into stock.
    """
    order = get_active_order(context, work_order_id)
    operation = get_operation(context, order, operation_id)
    uncounted_qty = max(order.qty - operation.good_qty - operation.rejected_qty, ZERO)
    if good_qty + rejected_qty > uncounted_qty:
        raise ConflictError(
            f"{order.number} has only {format_quantity(uncounted_qty, order.uom)} left for "
            f"{operation.process}.",
            field="lines",
        )
    operation.job_card_cost = (operation.job_card_cost or ZERO) + cost
    operation.good_qty += good_qty
    operation.rejected_qty += rejected_qty
    operation.cost = calculate_accrued_cost(order, operation)


def withdraw_subcontracted_work(
    context: WriteContext,
    work_order_id: UUID,
    operation_id: UUID,
    *,
    cost: Decimal,
    good_qty: Decimal,
    rejected_qty: Decimal,
) -> None:
    """Undo one call of `report_subcontracted_work`, unless QC has received its units."""
    order = get_active_order(context, work_order_id)
    operation = get_operation(context, order, operation_id)
    operation.good_qty -= good_qty
    operation.rejected_qty -= rejected_qty
    remaining_qty = operation.good_qty + operation.rejected_qty
    remaining_cost = (operation.job_card_cost or ZERO) - cost
    if order.inspected_qty > remaining_qty or operation.absorbed_cost > remaining_cost:
        message = f"These pieces have been through QC on {order.number}."
        raise ConflictError(message, code="already_inspected")
    operation.job_card_cost = remaining_cost if remaining_qty else None
    operation.cost = calculate_accrued_cost(order, operation)


def require_returned_units(
    order: WorkOrder, operations: Iterable[WorkOrderOperation], lot_qty: Decimal
) -> None:
    """Units still at a subcontractor would take their material from the store a second time."""
    for operation in operations:
        returned_qty = operation.good_qty + operation.rejected_qty
        if operation.open_job_card_count and order.inspected_qty + lot_qty > returned_qty:
            raise ConflictError(
                f"Only {format_quantity(returned_qty, order.uom)} are back from "
                f"{operation.process}. Record the return on its job card first.",
                code="has_job_card",
                field="accepted_qty",
            )
