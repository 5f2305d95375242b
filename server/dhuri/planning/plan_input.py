"""Reads the stock, open orders and BOMs that a plan nets, as plain rows."""

from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal
from itertools import chain
from uuid import UUID

from sqlalchemy import case, func, select, union

from dhuri.companies.models import STORE_LOCATION_TYPES, Location
from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO
from dhuri.core.tables import Record
from dhuri.documents.models import Document, DocumentKind, DocumentLine, DocumentStatus
from dhuri.documents.statuses import ISSUED_STATUSES, UNISSUED_STATUSES
from dhuri.inventory.models import Item, StockBalance
from dhuri.planning.job_card_flows import load_job_card_flows
from dhuri.planning.netting import Component, PlanBom, PlanInput, PlanItem
from dhuri.planning.schemas import OrderReference, PlanQuantity, StockFlow
from dhuri.production.models import (
    Bom,
    BomLine,
    BomOperation,
    WorkOrder,
    WorkOrderByProduct,
    WorkOrderMaterial,
    WorkOrderStatus,
)
from dhuri.production.statuses import OPEN_STATUSES

PLANNED_KINDS = (DocumentKind.SO, DocumentKind.PO, DocumentKind.REQUISITION, DocumentKind.TRANSFER)
UNFINISHED_STATUSES = frozenset(DocumentStatus) - {DocumentStatus.DONE, DocumentStatus.CANCELLED}


def load_plan_input(context: ReadContext, branch_id: UUID) -> PlanInput:
    inputs = PlanInput(
        items=load_items(context),
        boms=load_current_boms(context),
        demands=defaultdict(list),
        supplies=defaultdict(list),
        external_qty=defaultdict(Decimal),
    )
    external_balances: dict[tuple[UUID, UUID], Decimal] = defaultdict(Decimal)
    for flow in chain(
        load_stock(context),
        load_document_flows(context),
        load_work_order_flows(context),
        load_job_card_flows(context),
    ):
        if flow.branch_id == branch_id:
            quantities = inputs.supplies if flow.qty > 0 else inputs.demands
            quantities[flow.item_id].append(PlanQuantity(abs(flow.qty), flow.due_date, flow.order))
        else:
            external_balances[flow.branch_id, flow.item_id] += flow.qty
    for (_, item_id), qty in external_balances.items():
        inputs.external_qty[item_id] += max(qty, ZERO)
    return inputs


def load_items(context: ReadContext) -> dict[UUID, PlanItem]:
    items = Item.__table__.c
    statement = select(*(items[name] for name in PlanItem._fields)).where(
        items.company_id == context.company.id, ~items.is_service
    )
    return {item.id: item for item in map(PlanItem._make, context.execute_query(statement).all())}


def load_current_boms(context: ReadContext) -> dict[UUID, PlanBom]:
    """Return each item's default BOM, or else its oldest active one."""
    boms, lines, operations = Bom.__table__.c, BomLine.__table__.c, BomOperation.__table__.c
    is_active = (boms.company_id == context.company.id) & ~boms.archived
    bom_statement = select(boms.id, boms.item_id, boms.output_qty).where(is_active)
    boms_by_id = {}
    current_boms: dict[UUID, PlanBom] = {}
    for row in context.fetch_rows(bom_statement.order_by(boms.is_default.desc(), boms.id)):
        boms_by_id[row["id"]] = PlanBom(row["id"], row["output_qty"])
        current_boms.setdefault(row["item_id"], boms_by_id[row["id"]])

    line_statement = select(lines.bom_id, *lines[Component._fields])
    for bom_id, *component in context.execute_query(
        line_statement.join(Bom).where(is_active)
    ).all():
        boms_by_id[bom_id].components.append(Component._make(component))

    operation_statement = select(
        *operations["bom_id", "is_subcontracted", "lead_time_days", "setup_minutes", "run_minutes"]
    )
    for row in context.fetch_rows(operation_statement.join(Bom).where(is_active)):
        bom = boms_by_id[row["bom_id"]]
        if row["is_subcontracted"]:
            bom.subcontract_days += row["lead_time_days"]
        else:
            bom.setup_minutes += row["setup_minutes"]
            bom.run_minutes += row["run_minutes"]
    return current_boms


def load_stock(context: ReadContext) -> list[StockFlow]:
    """Return the stock in the stores of the caller's branches."""
    balances = StockBalance.__table__.c
    statement = select(*balances["branch_id", "item_id", "qty"]).where(
        balances.company_id == context.company.id,
        context.caller.build_branch_filter(balances.branch_id),
        Location.__table__.c.type.in_(STORE_LOCATION_TYPES),
        balances.qty != 0,
    )
    return [StockFlow(*row) for row in context.execute_query(statement.join(Location)).all()]


def load_document_flows(context: ReadContext) -> Iterator[StockFlow]:
    """Drafts count as supply, so that a proposal disappears once it has been acted on."""
    documents, lines = Document.__table__.c, DocumentLine.__table__.c
    # The converted part of a requisition is counted on its purchase order or transfer.
    open_qty = lines.base_qty - case(
        (documents.kind == DocumentKind.REQUISITION, lines.converted_qty), else_=lines.delivered_qty
    )
    # A draft challan or receipt gives its order status DONE before any stock moves.
    draft_source_ids = (
        select(lines.source_document_id)
        .join(Document)
        .where(documents.company_id == context.company.id, documents.status.in_(UNISSUED_STATUSES))
    )
    unfinished_ids = select(documents.id).where(
        documents.company_id == context.company.id,
        documents.status.in_(UNFINISHED_STATUSES),
        documents.kind.in_(PLANNED_KINDS),
    )
    # Joined with OR, the two conditions make MySQL scan all of the company's documents.
    open_ids = union(unfinished_ids, draft_source_ids).subquery()
    statement = select(
        *documents["id", "kind", "status", "number", "promised_date", "branch_id", "to_branch_id"],
        lines.item_id,
        open_qty.label("qty"),
    ).where(
        documents.company_id == context.company.id,
        documents.kind.in_(PLANNED_KINDS),
        documents.id == open_ids.c.id,
        ~documents.is_closed_short,
        lines.item_id.is_not(None),
        open_qty > 0,
    )
    for row in context.fetch_rows(statement.join_from(Document, DocumentLine)):
        is_issued = row["status"] in ISSUED_STATUSES
        qty_by_branch_id: dict[UUID, Decimal] = defaultdict(Decimal)
        if row["kind"] != DocumentKind.SO:
            qty_by_branch_id[row["to_branch_id"] or row["branch_id"]] += row["qty"]
        # An issued transfer has already left the stock of its origin.
        if row["kind"] == (DocumentKind.SO if is_issued else DocumentKind.TRANSFER):
            qty_by_branch_id[row["branch_id"]] -= row["qty"]
        order = OrderReference("document", row["id"], row["number"])
        for branch_id, qty in qty_by_branch_id.items():
            if qty and context.caller.has_branch(branch_id):
                yield StockFlow(branch_id, row["item_id"], qty, row["promised_date"], order)


def load_work_order_flows(context: ReadContext) -> Iterator[StockFlow]:
    """Yield the output and by-products still to come, and the material still to be issued."""
    orders, by_products = WorkOrder.__table__.c, WorkOrderByProduct.__table__.c
    open_orders = select(
        *orders["id", "number", "branch_id", "planned_start", "planned_end"]
    ).where(
        orders.company_id == context.company.id,
        context.caller.build_branch_filter(orders.branch_id),
        orders.status.in_(OPEN_STATUSES),
    )
    final_qty = case((orders.status == WorkOrderStatus.QC, orders.recorded_qty), else_=orders.qty)
    output_qty = final_qty - orders.produced_qty - orders.rejected_qty
    by_product_qty = func.round(by_products.expected_qty * output_qty / orders.qty, 3)
    for statement in (
        open_orders.add_columns(orders.item_id, output_qty.label("qty")),
        open_orders.join(WorkOrderByProduct).add_columns(
            by_products.item_id, by_product_qty.label("qty")
        ),
    ):
        for row in context.fetch_rows(statement.where(output_qty > 0)):
            order = OrderReference("work_order", row["id"], row["number"])
            yield StockFlow(row["branch_id"], row["item_id"], row["qty"], row["planned_end"], order)

    for row in load_unissued_materials(context):
        order = OrderReference("work_order", row["id"], row["number"])
        if row["sales_order_id"]:
            order = OrderReference("document", row["sales_order_id"], row["sales_order_number"])
        yield StockFlow(row["branch_id"], row["item_id"], -row["qty"], row["planned_start"], order)


def load_unissued_materials(context: ReadContext) -> list[Record]:
    """Return `item_id` and `qty` of what open work orders still need, with the order's fields."""
    orders, materials = WorkOrder.__table__.c, WorkOrderMaterial.__table__.c
    # Material that was lost or used above the formula does not reduce what the rest needs.
    recorded_formula_qty = func.round(
        orders.recorded_qty
        * materials.bom_qty
        * (100 + materials.scrap_pct)
        / (orders.bom_output_qty * 100),
        3,
    )
    remaining_qty = case(
        (orders.status == WorkOrderStatus.QC, 0),
        else_=materials.required_qty - recorded_formula_qty,
    )
    needed_qty = materials.pending_qty + materials.consumed_qty + remaining_qty
    statement = select(
        *orders["id", "number", "branch_id", "planned_start"],
        *orders["sales_order_id", "sales_order_number"],
        materials.item_id,
        (needed_qty - materials.issued_qty).label("qty"),
    ).where(
        orders.company_id == context.company.id,
        context.caller.build_branch_filter(orders.branch_id),
        orders.status.in_(OPEN_STATUSES),
        needed_qty > materials.issued_qty,
    )
    return context.fetch_rows(statement.join_from(WorkOrder, WorkOrderMaterial))
