"""Reverses a wrongly entered challan. It keeps its number, and its lines are deleted."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import ConflictError
from dhuri.core.money import sum_decimals
from dhuri.job_work.allocation import parse_parts
from dhuri.job_work.card_posting import CardPosting, start_card_posting
from dhuri.job_work.cards import close_card
from dhuri.job_work.challans import get_active_challan
from dhuri.job_work.models import (
    ChallanKind,
    JobCard,
    JobCardStatus,
    JobChallan,
    JobMaterialLine,
    JobReturnLine,
)
from dhuri.job_work.reversal_stock import reverse_return_costs, reverse_stock_moves
from dhuri.job_work.schemas import JobCardEntry, JobChallanReversal
from dhuri.job_work.work_order_stock import find_order_posting, withdraw_return_lines
from dhuri.ledger.posting import require_reversible_date
from dhuri.production.subcontracting import attach_job_card

LineT = TypeVar("LineT", JobMaterialLine, JobReturnLine)


def reverse_challan(
    context: WriteContext, job_card_id: UUID, challan_id: UUID, body: JobChallanReversal
) -> JobCard:
    card = context.get_row(JobCard, job_card_id)
    challan = get_reversible_challan(context, card, challan_id)
    # Statements and ITC-04 omit the challan from its own period, so the books must too.
    posting = start_card_posting(context, card, JobCardEntry.model_construct(date=challan.date))
    if challan.linked_card_id:
        next_card = context.get_row(JobCard, challan.linked_card_id)
        onward_challan = get_onward_challan(context, card, next_card, challan)
        remove_material_lines(context, next_card, onward_challan)
        mark_reversed(context, next_card, onward_challan, body.reason)
    if challan.kind == ChallanKind.MATERIAL:
        reverse_stock_moves(posting, challan, remove_material_lines(context, card, challan))
    else:
        reverse_return(posting, challan)
    mark_reversed(context, card, challan, body.reason)
    return card


def get_reversible_challan(context: WriteContext, card: JobCard, challan_id: UUID) -> JobChallan:
    challan = get_active_challan(context, card, challan_id)
    if challan.kind == ChallanKind.MATERIAL and challan.linked_card_id:
        raise ConflictError("Reverse this on the job card that the material came from.")
    require_reversible_date(context, challan.date, challan.number)
    return challan


def get_onward_challan(
    context: WriteContext, card: JobCard, next_card: JobCard, challan: JobChallan
) -> JobChallan:
    """Each onward move appends one challan to both cards, so they pair up in order."""
    return_ids = [
        row.id
        for row in context.list_children(JobChallan, card.id)
        if row.kind == ChallanKind.RETURN and row.linked_card_id == next_card.id
    ]
    onward_challans = [
        row
        for row in context.list_children(JobChallan, next_card.id)
        if row.kind == ChallanKind.MATERIAL and row.linked_card_id == card.id
    ]
    return onward_challans[return_ids.index(challan.id)]


def remove_lines(context: WriteContext, model: type[LineT], challan: JobChallan) -> list[LineT]:
    """Delete the lines of `challan`, and return them."""
    lines = context.list_children(model, challan.job_card_id)
    removed_lines = [line for line in lines if line.challan_id == challan.id]
    kept_lines = [line for line in lines if line.challan_id != challan.id]
    context.replace_children(model, challan.job_card_id, kept_lines)
    return removed_lines


def remove_material_lines(
    context: WriteContext, card: JobCard, challan: JobChallan
) -> list[JobMaterialLine]:
    lines = remove_lines(context, JobMaterialLine, challan)
    if any(line.settled_qty for line in lines):
        message = f"A later challan on {card.number} settles {challan.number}. Reverse that first."
        raise ConflictError(message, code="already_settled")
    return lines


def reverse_return(posting: CardPosting, challan: JobChallan) -> None:
    context, card = posting.context, posting.card
    lines = remove_lines(context, JobReturnLine, challan)
    if any(line.billed_qty for line in lines):
        document_label = "bill" if card.is_outward else "invoice"
        message = f"{challan.number} is billed. Cancel the {document_label} first."
        raise ConflictError(message, code="already_billed")
    order_posting = find_order_posting(posting)
    release_settlements(context.list_children(JobMaterialLine, card.id), lines)
    cost = sum_decimals(line.cost for line in lines)
    card.cost -= cost
    card.received_qty -= sum_decimals(line.processed_qty for line in lines)
    card.rejected_qty -= sum_decimals(line.rejected_qty for line in lines)

    added_value = reverse_stock_moves(posting, challan, lines)
    if card.is_outward:
        lost_value = reverse_return_costs(posting, challan, cost, added_value)
        card.written_off_value -= lost_value
        if order_posting and card.operation_id:
            withdraw_return_lines(order_posting, card.operation_id, lines, lost_value)


def release_settlements(
    material_lines: Sequence[JobMaterialLine], return_lines: Sequence[JobReturnLine]
) -> None:
    materials_by_id = {material.id: material for material in material_lines}
    for line in return_lines:
        for material_id, qty in parse_parts(line.settlements):
            materials_by_id[material_id].settled_qty -= qty


def mark_reversed(context: WriteContext, card: JobCard, challan: JobChallan, reason: str) -> None:
    """Flag `challan`, and derive the status of `card` from its remaining lines."""
    challan.is_reversed, challan.reversal_reason = True, reason
    material_lines = context.list_children(JobMaterialLine, card.id)
    if not material_lines:
        set_open_status(context, card, JobCardStatus.OPEN)
    elif not any(line.settled_qty for line in material_lines):
        set_open_status(context, card, JobCardStatus.MATERIAL_SENT)
    elif any(line.outstanding_qty for line in material_lines):
        set_open_status(context, card, JobCardStatus.PARTLY_RECEIVED)
    elif not card.closed_on:
        close_card(context, card, JobCardStatus.COMPLETED, get_business_date())


def set_open_status(context: WriteContext, card: JobCard, status: JobCardStatus) -> None:
    """Bypasses CARD_TRANSITIONS, because only a reversal may move a card backwards."""
    if card.closed_on and card.work_order_id and card.operation_id:
        attach_job_card(context, card.work_order_id, card.operation_id)
    card.status, card.closed_on, card.closing_reason = status, None, ""
