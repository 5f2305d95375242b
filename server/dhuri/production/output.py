"""Records lots of output. They post nothing until QC receives them."""

from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import ZERO
from dhuri.production.costing import calculate_accrued_cost, scale_bom_qty
from dhuri.production.materials import require_components, sum_by_item
from dhuri.production.models import WorkOrder, WorkOrderOperation, WorkOrderStatus
from dhuri.production.order_posting import load_materials
from dhuri.production.schemas import OutputEntry
from dhuri.production.statuses import (
    end_production,
    get_active_order,
    mark_order_started,
    resume_production,
)


def record_output(context: WriteContext, work_order_id: UUID, body: OutputEntry) -> WorkOrder:
    order = get_active_order(context, work_order_id)
    remaining_qty = ZERO if order.status == WorkOrderStatus.QC else order.qty - order.recorded_qty
    if body.qty > remaining_qty:
        raise ConflictError(
            f"This order has {format_quantity(remaining_qty, order.uom)} left to make. "
            "Raise its quantity to record more.",
            field="qty",
        )
    materials = load_materials(context, order)
    require_components(context, materials, body.consumption, "consumption")

    actual_quantities = sum_by_item(body.consumption)
    for item_id, material in materials.items():
        # A difference of running totals, so that rounding does not accumulate over lots.
        qty_before, qty_after = (
            scale_bom_qty(output_qty, material.bom_qty, order.bom_output_qty, material.scrap_pct)
            for output_qty in (order.recorded_qty, order.recorded_qty + body.qty)
        )
        material.pending_qty += actual_quantities.get(item_id, qty_after - qty_before)
    order.recorded_qty += body.qty
    mark_order_started(order)
    if order.recorded_qty == order.qty:
        end_production(order, body.at)
    update_operation_costs(context, order)
    return order


def undo_output(context: WriteContext, work_order_id: UUID) -> WorkOrder:
    """Remove all output that QC has not inspected."""
    order = get_active_order(context, work_order_id)
    if not order.uninspected_qty:
        raise ConflictError("No output is waiting for QC.")
    for material in load_materials(context, order).values():
        material.pending_qty = ZERO
    order.recorded_qty = order.inspected_qty
    resume_production(order)
    update_operation_costs(context, order)
    return order


def update_operation_costs(context: WriteContext, order: WorkOrder) -> None:
    for operation in context.list_children(WorkOrderOperation, order.id):
        operation.cost = calculate_accrued_cost(order, operation)
