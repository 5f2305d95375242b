"""Receives an inspected lot: consumes its material, and puts it into stock at cost."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from dhuri.companies.locations import ensure_virtual_location
from dhuri.companies.models import LocationType
from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import ZERO, round_money, round_quantity, sum_decimals
from dhuri.inventory.models import Item
from dhuri.inventory.movements import Inflow, StockKey
from dhuri.inventory.posting import post_stock_moves
from dhuri.ledger.chart import AccountCode
from dhuri.production.closing import complete_if_inspected, stop_operations
from dhuri.production.costing import calculate_lot_cost, scale_bom_qty
from dhuri.production.materials import consume_materials
from dhuri.production.models import (
    WorkOrder,
    WorkOrderByProduct,
    WorkOrderOperation,
    WorkOrderStatus,
)
from dhuri.production.order_posting import OrderPosting, start_posting
from dhuri.production.subcontracting import require_returned_units


def receive_output(
    context: WriteContext,
    order: WorkOrder,
    accepted_qty: Decimal,
    rejected_qty: Decimal,
    at: datetime,
) -> dict[UUID, Decimal]:
    """Receive a lot of recorded output. The last lot completes the order.

    The lot's cost passes through the work in progress account, where it nets to zero.
    Returns the process cost that the lot absorbed, by operation id.
    """
    lot_qty = accepted_qty + rejected_qty
    require_uninspected_output(order, lot_qty)
    posting = start_posting(context, order, at)
    operations = context.list_children(WorkOrderOperation, order.id)
    require_returned_units(order, operations, lot_qty)
    if order.status == WorkOrderStatus.QC:
        stop_operations(posting, operations)

    cost = consume_lot_materials(posting, lot_qty)
    operation_costs = absorb_process_cost(posting, operations, lot_qty)
    post_lot(posting, accepted_qty, rejected_qty, cost + sum_decimals(operation_costs.values()))
    order.produced_qty += accepted_qty
    order.rejected_qty += rejected_qty
    complete_if_inspected(posting, operations)
    return operation_costs


def require_uninspected_output(order: WorkOrder, lot_qty: Decimal) -> None:
    if lot_qty <= 0:
        raise InvalidInputError("Enter an accepted or a rejected quantity.", field="accepted_qty")
    if lot_qty > order.uninspected_qty:
        raise ConflictError(
            "Accepted plus rejected cannot exceed the output waiting for QC, which is "
            f"{format_quantity(order.uninspected_qty, order.uom)}.",
            field="accepted_qty",
        )


def consume_lot_materials(posting: OrderPosting, lot_qty: Decimal) -> Decimal:
    """Consume the lot's share of what the uninspected output used, and return its value."""
    quantities = {
        item_id: round_quantity(material.pending_qty * lot_qty / posting.order.uninspected_qty)
        for item_id, material in posting.materials.items()
    }
    value = consume_materials(
        posting, quantities, AccountCode.WORK_IN_PROGRESS, "Used in production"
    )
    for item_id, qty in quantities.items():
        posting.materials[item_id].pending_qty -= qty
    return value


def absorb_process_cost(
    posting: OrderPosting, operations: list[WorkOrderOperation], lot_qty: Decimal
) -> dict[UUID, Decimal]:
    costs = {}
    for operation in operations:
        costs[operation.id] = calculate_lot_cost(posting.order, operation, lot_qty)
        operation.absorbed_cost += costs[operation.id]
    total_cost = sum_decimals(costs.values())
    posting.post_cost(
        total_cost, AccountCode.WORK_IN_PROGRESS, AccountCode.PROCESS_COST_ABSORBED, "Process cost"
    )
    return costs


def post_lot(
    posting: OrderPosting, accepted_qty: Decimal, rejected_qty: Decimal, cost: Decimal
) -> None:
    """By-products take their value first. The rest goes to the accepted units, or is lost."""
    context, order = posting.context, posting.order
    by_products = context.list_children(WorkOrderByProduct, order.id)
    items = context.get_rows(Item, [order.item_id, *(line.item_id for line in by_products)])
    store_id = order.output_location_id or order.location_id

    inflows = []
    inspected_qty = order.inspected_qty + accepted_qty + rejected_qty
    for line in by_products:
        total_qty = scale_bom_qty(inspected_qty, line.bom_qty, order.bom_output_qty)
        # A reversed lot can leave `received_qty` one rounding step above `total_qty`.
        qty = max(total_qty - line.received_qty, ZERO)
        value = min(round_money(qty * line.rate), cost)
        line.received_qty += qty
        line.value += value
        cost -= value
        if qty:
            inflows.append(build_inflow(posting, items[line.item_id], store_id, qty, value))

    item = items[order.item_id]
    if accepted_qty:
        inflows.append(build_inflow(posting, item, store_id, accepted_qty, cost))
    else:
        posting.write_off_cost(cost, AccountCode.WORK_IN_PROGRESS)
    if rejected_qty:
        location = ensure_virtual_location(context, order.branch_id, LocationType.REJECTION)
        inflows.append(build_inflow(posting, item, location.id, rejected_qty, ZERO))
    post_stock_moves(context, posting.build_source("Made in production"), inflows)
    if accepted_qty:
        order.output_value += cost


def build_inflow(
    posting: OrderPosting, item: Item, location_id: UUID, qty: Decimal, value: Decimal
) -> Inflow:
    order = posting.order
    return Inflow(
        key=StockKey(item.id, location_id),
        qty=qty,
        value=value,
        credit_account=AccountCode.WORK_IN_PROGRESS,
        batch_number=(order.batch_number or order.number) if item.is_batch_tracked else "",
        expiry_date=order.expiry_date if item.is_batch_tracked else None,
        entered_at=posting.entered_at,
    )
