"""What job work reports about a subcontracted operation."""

from decimal import Decimal
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import ZERO
from dhuri.production.costing import calculate_accrued_cost
from dhuri.production.models import OperationStatus, WorkOrder
from dhuri.production.shop_floor import change_operation_status, get_operation
from dhuri.production.statuses import ACTIVE_STATUSES, ORDER_TRANSITIONS, mark_order_started


def report_subcontracted_work(
    context: WriteContext,
    work_order_id: UUID,
    operation_id: UUID,
    *,
    cost: Decimal,
    good_qty: Decimal,
    rejected_qty: Decimal,
    is_finished: bool,
) -> None:
    """Add one return from the subcontractor to the operation.

    The caller debits `cost` to PROCESS_COST_ABSORBED, and the order's later lots move it into
    stock. A closed order is not changed, so its late cost remains an expense.
    """
    order = context.get_row(WorkOrder, work_order_id)
    operation = get_operation(context, order, operation_id)
    if not operation.is_subcontracted:
        raise InvalidInputError(f"{operation.process} is done in-house.")
    if order.closed_at:
        return
    ORDER_TRANSITIONS.require_status(order, *ACTIVE_STATUSES)
    operation.job_card_cost = (operation.job_card_cost or ZERO) + cost
    operation.good_qty += good_qty
    operation.rejected_qty += rejected_qty
    operation.cost = calculate_accrued_cost(order, operation)
    mark_order_started(order)
    if is_finished and operation.status != OperationStatus.FINISHED:
        change_operation_status(context, order, operation, OperationStatus.FINISHED, at=None)
