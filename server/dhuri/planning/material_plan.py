"""Calculates a branch's material plan, and creates the orders that it proposes."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col

from dhuri.companies.branches import get_branch, get_branch_or_default
from dhuri.companies.locations import get_default_location
from dhuri.companies.models import Location
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import InvalidInputError
from dhuri.core.limits import MAX_LINE_COUNT
from dhuri.core.name_lists import summarize_names
from dhuri.documents.drafts import create_document
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.schemas import DocumentCreate, DocumentLineInput
from dhuri.parties.models import Party
from dhuri.planning.netting import calculate_plan
from dhuri.planning.plan_input import load_plan_input
from dhuri.planning.schemas import (
    AppliedPlan,
    MaterialPlan,
    PlanProposal,
    PlanSelection,
    ProposalAction,
)
from dhuri.production.materials import get_order_store
from dhuri.production.permissions import WORK_ORDER_CREATE
from dhuri.production.schemas import WorkOrderCreate
from dhuri.production.work_orders import create_work_orders

MAX_APPLIED_PROPOSAL_COUNT = 2000
MAX_LISTED_ORDER_COUNT = 5
MAX_ORDER_QTY = Decimal("999999999.999")


def calculate_material_plan(context: ReadContext, branch_id: UUID | None) -> MaterialPlan:
    branch = get_branch_or_default(context, branch_id)
    return calculate_plan(load_plan_input(context, branch.id), get_business_date())


def encode_material_plan(context: ReadContext, branch_id: UUID | None) -> bytes:
    """A plan has tens of thousands of objects, which encode faster with a schema."""
    return TypeAdapter(MaterialPlan).dump_json(calculate_material_plan(context, branch_id))


def apply_material_plan(context: WriteContext, body: PlanSelection) -> AppliedPlan:
    """Plan again under the company lock, so that a stale or repeated request duplicates nothing."""
    if body.location_id:
        branch_id = body.branch_id and get_branch(context, body.branch_id).id
        store = get_order_store(context, body.location_id, branch_id)
    else:
        store = get_default_location(context, get_branch_or_default(context, body.branch_id).id)
    proposals = [
        proposal
        for proposal in calculate_material_plan(context, store.branch_id).proposals
        if body.proposal_ids is None or proposal.id in body.proposal_ids
    ]
    require_within_limits(proposals)
    productions = [proposal for proposal in proposals if proposal.bom_id]
    purchases = [proposal for proposal in proposals if proposal.action == ProposalAction.BUY]
    return AppliedPlan(
        work_order_ids=create_proposed_orders(context, productions, store) if productions else [],
        requisition_ids=create_requisitions(context, purchases, store),
    )


def require_within_limits(proposals: Sequence[PlanProposal]) -> None:
    if len(proposals) > MAX_APPLIED_PROPOSAL_COUNT:
        message = f"Choose at most {MAX_APPLIED_PROPOSAL_COUNT:,} lines of the plan at a time."
        raise InvalidInputError(message, field="proposal_ids")
    for proposal in proposals:
        if proposal.qty > MAX_ORDER_QTY:
            message = f"The quantity of {proposal.item_name} is too large for one order."
            raise InvalidInputError(message, field="proposal_ids")


def create_proposed_orders(
    context: WriteContext, proposals: Sequence[PlanProposal], store: Location
) -> list[UUID]:
    context.caller.require_permission(WORK_ORDER_CREATE)
    source_ids = {
        proposal.id: order.ref_id for proposal in proposals if (order := proposal.demands[0].order)
    }
    statement = context.select_rows(Document).where(
        col(Document.id).in_(source_ids.values()), Document.kind == DocumentKind.SO
    )
    sales_order_ids = set(context.session.scalars(statement.with_only_columns(col(Document.id))))
    bodies = []
    for proposal in proposals:
        source_id = source_ids.get(proposal.id)
        body = WorkOrderCreate(
            bom_id=proposal.bom_id,
            qty=proposal.qty,
            location_id=store.id,
            planned_start=proposal.start_date,
            planned_end=proposal.end_date,
            due_date=proposal.due_date,
            sales_order_id=source_id if source_id in sales_order_ids else None,
            notes=describe_demands(proposal),
        )
        bodies.append(body)
    return [order.id for order in create_work_orders(context, bodies)]


def create_requisitions(
    context: WriteContext, proposals: Sequence[PlanProposal], store: Location
) -> list[UUID]:
    """Submit one requisition for each preferred supplier, so that each converts to one order."""
    proposals_by_supplier_id = defaultdict(list)
    for proposal in proposals:
        proposals_by_supplier_id[proposal.supplier_id].append(proposal)
    statement = context.select_rows(Party).where(col(Party.id).in_(proposals_by_supplier_id))
    notes_by_supplier_id: dict[UUID | None, str] = {
        party.id: f"Preferred supplier: {party.name}" for party in context.session.exec(statement)
    }

    requisition_ids = []
    for supplier_id, group in proposals_by_supplier_id.items():
        for offset in range(0, len(group), MAX_LINE_COUNT):
            batch = group[offset : offset + MAX_LINE_COUNT]
            body = DocumentCreate(
                kind=DocumentKind.REQUISITION,
                branch_id=store.branch_id,
                to_location_id=store.id,
                promised_date=min(proposal.end_date for proposal in batch),
                notes=notes_by_supplier_id.get(supplier_id, ""),
                lines=[build_requisition_line(proposal) for proposal in batch],
                submit=True,
            )
            requisition_ids.append(create_document(context, body, origin_type="material_plan").id)
    return requisition_ids


def build_requisition_line(proposal: PlanProposal) -> DocumentLineInput:
    return DocumentLineInput(
        item_id=proposal.item_id, qty=proposal.qty, description=describe_demands(proposal)
    )


def describe_demands(proposal: PlanProposal) -> str:
    names = (demand.order.number if demand.order else "stock" for demand in proposal.demands)
    return f"For {summarize_names(list(dict.fromkeys(names)), MAX_LISTED_ORDER_COUNT)}"
