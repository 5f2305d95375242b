"""Creates, edits and releases work orders."""

from collections.abc import Sequence
from uuid import UUID

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.locations import get_default_location, get_store
from dhuri.companies.numbering import SeriesKind, allocate_numbers
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.custom_fields.values import CustomFieldSet
from dhuri.inventory.models import Item
from dhuri.maintenance.models import Machine
from dhuri.production.bom_copy import copy_boms, rescale_order
from dhuri.production.materials import get_order_store
from dhuri.production.models import Bom, WorkOrder, WorkOrderStatus
from dhuri.production.sales_orders import link_sales_orders
from dhuri.production.schemas import WorkOrderCreate, WorkOrderUpdate
from dhuri.production.statuses import OPEN_STATUSES, ORDER_TRANSITIONS, resume_production

WORK_ORDER_SERIES = SeriesKind("work_order", "WO")


def create_work_order(context: WriteContext, body: WorkOrderCreate) -> WorkOrder:
    """Create an order that a user entered, which unlike a planned one has custom values."""
    custom = CustomFieldSet(context, WorkOrder).build_values(body.custom)
    return create_work_orders(context, [body.model_copy(update={"custom": custom})])[0]


def create_work_orders(context: WriteContext, bodies: Sequence[WorkOrderCreate]) -> list[WorkOrder]:
    """The query count grows with the distinct locations in `bodies`, not with their number."""
    boms = context.get_rows(Bom, (body.bom_id for body in bodies), "bom_id")
    items = context.get_rows(Item, (bom.item_id for bom in boms.values()))
    stores = {
        location_id: get_store(context, location_id or get_default_store_id(context))
        for location_id in {body.location_id for body in bodies}
    }
    today = get_business_date()
    # One series serves every GSTIN, because a work order is not a tax document.
    numbers = allocate_numbers(context, WORK_ORDER_SERIES, None, today, len(bodies))

    orders = []
    for body, number in zip(bodies, numbers, strict=True):
        bom, store = boms[body.bom_id], stores[body.location_id]
        item = items[bom.item_id]
        if bom.archived:
            raise ConflictError(f"This BOM of {item.name} is archived.", field="bom_id")
        planned_start = body.planned_start or min(today, body.planned_end or today)
        order = WorkOrder(
            **body.model_dump(exclude={"location_id", "planned_start", "planned_end"}),
            number=number,
            branch_id=store.branch_id,
            location_id=store.id,
            bom_output_qty=bom.output_qty,
            item_id=item.id,
            item_name=item.name,
            uom=item.uom,
            planned_start=planned_start,
            planned_end=body.planned_end or planned_start,
        )
        orders.append(order)
    validate_orders(context, orders)
    link_sales_orders(context, orders)
    context.add_rows(orders)
    copy_boms(context, orders, is_new=True)
    return orders


def update_work_order(
    context: WriteContext, work_order_id: UUID, body: WorkOrderUpdate
) -> WorkOrder:
    order = context.get_row(WorkOrder, work_order_id)
    ORDER_TRANSITIONS.require_status(order, *OPEN_STATUSES)
    if body.location_id:
        get_order_store(context, body.location_id, order.branch_id)
    # A detached copy is validated, so that autoflush cannot write an unchecked id.
    changed_order = WorkOrder(**order.model_dump() | body.get_changes())
    validate_orders(context, [changed_order])
    is_resized = changed_order.qty != order.qty
    if is_resized and changed_order.qty <= order.recorded_qty:
        recorded_qty = format_quantity(order.recorded_qty, order.uom)
        message = f"Enter more than the {recorded_qty} already made, or complete the order short."
        raise ConflictError(message, field="qty")

    order.custom = CustomFieldSet(context, WorkOrder).merge_values(order.custom, body.custom)
    order.sqlmodel_update(body.get_changes(exclude={"custom"}))
    if order.status == WorkOrderStatus.PLANNED:
        copy_boms(context, [order])
    elif is_resized:
        rescale_order(context, order)
        resume_production(order)
    return order


def release_work_order(context: WriteContext, work_order_id: UUID) -> WorkOrder:
    """Fix the order's copy of the BOM, and its planned cost."""
    order = context.get_row(WorkOrder, work_order_id)
    rescale_order(context, order)
    ORDER_TRANSITIONS.change_status(order, WorkOrderStatus.RELEASED)
    return order


def get_default_store_id(context: ReadContext) -> UUID:
    return get_default_location(context, get_branch_or_default(context, None).id).id


def validate_orders(context: ReadContext, orders: Sequence[WorkOrder]) -> None:
    if any(order.planned_end < order.planned_start for order in orders):
        raise InvalidInputError("The end cannot be before the start.", field="planned_end")
    machine_ids = filter(None, (order.machine_id for order in orders))
    machines = context.get_rows(Machine, machine_ids, "machine_id")
    for order in orders:
        if order.machine_id and machines[order.machine_id].branch_id != order.branch_id:
            raise InvalidInputError("Choose a machine in the same branch.", field="machine_id")
    for location_id, branch_id in {(order.output_location_id, order.branch_id) for order in orders}:
        if location_id:
            get_order_store(context, location_id, branch_id, "output_location_id")
