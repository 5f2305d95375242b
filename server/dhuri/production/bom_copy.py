"""Copies BOMs into work orders, in a number of queries that does not depend on the orders."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID, uuid5

from sqlmodel import select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.money import ZERO, round_money
from dhuri.core.tables import Record
from dhuri.inventory.models import Item
from dhuri.maintenance.models import Machine
from dhuri.production.costing import apply_rate, calculate_standard_minutes, scale_bom_qty
from dhuri.production.models import (
    Bom,
    BomByProduct,
    BomChild,
    BomLine,
    BomOperation,
    OperationDefinition,
    WorkOrder,
    WorkOrderByProduct,
    WorkOrderChild,
    WorkOrderMaterial,
    WorkOrderOperation,
)

BomChildT = TypeVar("BomChildT", bound=BomChild)
OrderChildT = TypeVar("OrderChildT", bound=WorkOrderChild)

DEFAULT_PROCESS = "Production"
COPIED_OPERATION_FIELDS = set(OperationDefinition.model_fields) - {"id", "position"}


@dataclass(frozen=True)
class OrderLines:
    materials: list[WorkOrderMaterial]
    by_products: list[WorkOrderByProduct]
    operations: list[WorkOrderOperation]


NO_LINES = OrderLines([], [], [])


def load_order_lines(context: ReadContext, *order_ids: UUID) -> OrderLines:
    return OrderLines(
        context.list_children(WorkOrderMaterial, *order_ids),
        context.list_children(WorkOrderByProduct, *order_ids),
        context.list_children(WorkOrderOperation, *order_ids),
    )


def copy_boms(context: WriteContext, orders: Sequence[WorkOrder], *, is_new: bool = False) -> None:
    """Make the lines of planned `orders` match their BOMs. `is_new` skips the stored lines."""
    boms = context.get_rows(Bom, (order.bom_id for order in orders))
    lines = group_bom_children(context, BomLine, boms)
    by_products = group_bom_children(context, BomByProduct, boms)
    operations = group_bom_children(context, BomOperation, boms)
    item_ids = [line.item_id for bom_id in boms for line in lines[bom_id]]
    item_ids += [line.item_id for bom_id in boms for line in by_products[bom_id]]
    items = context.get_rows(Item, item_ids)
    stored = NO_LINES if is_new else load_order_lines(context, *(order.id for order in orders))
    branch_ids_by_machine_id = load_machine_branches(context) if operations else {}
    scheduled_machine_ids = {
        operation.id: operation.machine_id
        for operation in stored.operations
        if operation.scheduled_start
    }

    material_records, by_product_records, operation_records = [], [], []
    for order in orders:
        order.bom_output_qty = boms[order.bom_id].output_qty
        for line in lines[order.bom_id]:
            record = build_item_record(order, "material", line, items[line.item_id])
            material_records.append(record | {"scrap_pct": line.scrap_pct})
        for by_product in by_products[order.bom_id]:
            record = build_item_record(order, "by_product", by_product, items[by_product.item_id])
            by_product_records.append(record | {"rate": by_product.rate})
        for record in build_operation_records(order, operations[order.bom_id]):
            if not record.get("is_subcontracted"):
                if branch_ids_by_machine_id.get(record.get("machine_id")) != order.branch_id:
                    record["machine_id"] = order.machine_id
                record["machine_id"] = (
                    scheduled_machine_ids.get(record["id"]) or record["machine_id"]
                )
            operation_records.append(record)

    current = OrderLines(
        merge_rows(context, WorkOrderMaterial, stored.materials, material_records),
        merge_rows(context, WorkOrderByProduct, stored.by_products, by_product_records),
        merge_rows(context, WorkOrderOperation, stored.operations, operation_records),
    )
    set_planned_figures({order.id: order for order in orders}, current, items)


def rescale_order(context: WriteContext, order: WorkOrder) -> None:
    """Recalculate the planned figures from the order's own copy, at current item costs."""
    lines = load_order_lines(context, order.id)
    items = context.get_rows(Item, (material.item_id for material in lines.materials))
    set_planned_figures({order.id: order}, lines, items)


def set_planned_figures(
    orders: Mapping[UUID, WorkOrder], lines: OrderLines, items: Mapping[UUID, Item]
) -> None:
    for material in lines.materials:
        order, item = orders[material.work_order_id], items[material.item_id]
        material.required_qty = scale_bom_qty(
            order.qty, material.bom_qty, order.bom_output_qty, material.scrap_pct
        )
        unit_cost = item.latest_cost or item.purchase_rate or ZERO
        material.planned_cost = round_money(material.required_qty * unit_cost)
    for by_product in lines.by_products:
        order = orders[by_product.work_order_id]
        by_product.expected_qty = scale_bom_qty(order.qty, by_product.bom_qty, order.bom_output_qty)
    for operation in lines.operations:
        qty = orders[operation.work_order_id].qty
        operation.planned_minutes = calculate_standard_minutes(operation, qty)
        operation.planned_cost = apply_rate(operation, qty, operation.planned_minutes)


def load_machine_branches(context: ReadContext) -> dict[UUID | None, UUID]:
    statement = select(Machine.id, Machine.branch_id).where(
        Machine.company_id == context.company.id
    )
    return dict(context.session.exec(statement).all())


def group_bom_children(
    context: ReadContext, model: type[BomChildT], bom_ids: Iterable[UUID]
) -> dict[UUID, list[BomChildT]]:
    children_by_bom_id = defaultdict(list)
    for child in context.list_children(model, *bom_ids):
        children_by_bom_id[child.bom_id].append(child)
    return children_by_bom_id


def build_key_record(order: WorkOrder, key: str, position: int) -> Record:
    # The app derives the same id, so that an operation can start before its order has synced.
    return {"id": uuid5(order.id, key), "work_order_id": order.id, "position": position}


def build_item_record(
    order: WorkOrder, kind: str, line: BomLine | BomByProduct, item: Item
) -> Record:
    values = {"item_id": item.id, "item_name": item.name, "uom": item.uom, "bom_qty": line.qty}
    return build_key_record(order, f"{kind}:{item.id}", line.position) | values


def build_operation_records(order: WorkOrder, operations: Sequence[BomOperation]) -> list[Record]:
    """An order with a machine has at least one operation, which puts it on the shop floor."""
    if order.machine_id and not operations:
        return [build_key_record(order, "operation:default", 0) | {"process": DEFAULT_PROCESS}]
    return [
        build_key_record(order, f"operation:{operation.id}", operation.position)
        | operation.model_dump(include=COPIED_OPERATION_FIELDS)
        for operation in operations
    ]


def merge_rows(
    context: WriteContext,
    model: type[OrderChildT],
    stored_rows: Sequence[OrderChildT],
    records: Sequence[Record],
) -> list[OrderChildT]:
    """Apply `records` by id. Unlike `replace_children`, this keeps the fields that they omit."""
    unmatched_rows = {row.id: row for row in stored_rows}
    rows = []
    for record in records:
        stored_row = unmatched_rows.pop(record["id"], None)
        rows.append(stored_row.sqlmodel_update(record) if stored_row else model(**record))
    for removed_row in unmatched_rows.values():
        context.session.delete(removed_row)
    context.session.add_all(rows)
    return rows
