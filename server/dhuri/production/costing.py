"""The quantities and process costs of a work order. No database access."""

from decimal import Decimal

from dhuri.core.dates import MINUTES_PER_HOUR
from dhuri.core.money import HUNDRED, ZERO, round_money, round_quantity
from dhuri.inventory.valuation import calculate_share
from dhuri.production.models import (
    OperationDefinition,
    OperationStatus,
    RateBasis,
    WorkOrder,
    WorkOrderOperation,
    WorkOrderStatus,
)


def scale_bom_qty(
    output_qty: Decimal, line_qty: Decimal, bom_output_qty: Decimal, scrap_pct: Decimal = ZERO
) -> Decimal:
    """Return the quantity of a BOM line for `output_qty` units."""
    return round_quantity(
        output_qty * line_qty * (HUNDRED + scrap_pct) / (bom_output_qty * HUNDRED)
    )


def calculate_standard_minutes(operation: OperationDefinition, qty: Decimal) -> Decimal:
    return round_quantity(operation.setup_minutes + operation.run_minutes * qty) if qty else ZERO


def apply_rate(operation: OperationDefinition, qty: Decimal, minutes: Decimal) -> Decimal:
    if operation.rate_basis == RateBasis.PIECE:
        return round_money(operation.rate * qty)
    return round_money(operation.rate * minutes / MINUTES_PER_HOUR)


def count_processed_units(order: WorkOrder, operation: WorkOrderOperation) -> Decimal:
    """All recorded output has passed the operation, whether or not anyone counted it there."""
    return max(operation.good_qty + operation.rejected_qty, order.recorded_qty)


def calculate_accrued_cost(order: WorkOrder, operation: WorkOrderOperation) -> Decimal:
    """Return the operation's cost so far. Standard time applies when no time is logged."""
    cost = operation.job_card_cost
    if cost is None:
        qty = count_processed_units(order, operation)
        minutes = operation.actual_minutes or calculate_standard_minutes(operation, qty)
        cost = apply_rate(operation, qty, minutes)
    # Stock that has been received is never revalued.
    return max(cost, operation.absorbed_cost)


def calculate_lot_cost(order: WorkOrder, operation: WorkOrderOperation, qty: Decimal) -> Decimal:
    """Return the share of the operation's unabsorbed cost that the next `qty` units carry."""
    if operation.open_job_card_count:
        # The cards have charged only for the units that are back.
        sharing_qty = operation.good_qty + operation.rejected_qty
    elif order.status == WorkOrderStatus.QC:
        sharing_qty = order.recorded_qty
    elif has_timed_whole_order(operation):
        sharing_qty = order.qty
    else:
        sharing_qty = count_processed_units(order, operation)
    unabsorbed_cost = operation.cost - operation.absorbed_cost
    return calculate_share(unabsorbed_cost, qty, sharing_qty - order.inspected_qty)


def has_timed_whole_order(operation: WorkOrderOperation) -> bool:
    """An operation that finished with logged time and no count is taken to cover every unit."""
    return (
        operation.status == OperationStatus.FINISHED
        and operation.rate_basis == RateBasis.HOURLY
        and operation.actual_minutes > 0
        and not operation.good_qty + operation.rejected_qty
    )
