"""Settles a card's material: by a return or delivery, by a declared loss, or by cancellation."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import format_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import sum_decimals
from dhuri.inventory.models import Item
from dhuri.job_work.card_posting import CardPosting, start_card_posting
from dhuri.job_work.cards import close_card, get_open_card
from dhuri.job_work.models import (
    ChallanKind,
    JobCard,
    JobCardStatus,
    JobChallan,
    JobMaterialLine,
    JobReturnLine,
)
from dhuri.job_work.onward import find_next_posting, record_onward_material
from dhuri.job_work.return_lines import accrue_cost, build_return_line, settle_material
from dhuri.job_work.return_stock import ReturnPosting
from dhuri.job_work.schemas import (
    ChallanEntry,
    JobCardCancellation,
    JobCardCompletion,
    JobReturnEntry,
    JobReturnInput,
)
from dhuri.job_work.statuses import CARD_TRANSITIONS


def record_return(context: WriteContext, job_card_id: UUID, body: JobReturnEntry) -> JobCard:
    """Record one lot. The card completes when that leaves nothing outstanding."""
    card = context.get_row(JobCard, job_card_id)
    posting = start_card_posting(context, card, body)
    material_lines = context.list_children(JobMaterialLine, card.id)
    post_return(posting, material_lines, body)
    if not group_outstanding_lines(material_lines):
        close_card(context, card, JobCardStatus.COMPLETED, posting.date)
    return card


def complete_job_card(context: WriteContext, job_card_id: UUID, body: JobCardCompletion) -> JobCard:
    """Complete a card by declaring its balance lost. A completed card is returned unchanged."""
    card = context.get_row(JobCard, job_card_id)
    if card.status == JobCardStatus.COMPLETED:
        return card
    if card.status == JobCardStatus.OPEN:
        raise ConflictError("No material has moved, so cancel this job card instead.")
    outstanding_lines = group_outstanding_lines(context.list_children(JobMaterialLine, card.id))
    if outstanding_lines and not body.is_balance_lost:
        balances = ", ".join(
            f"{format_quantity(sum_outstanding_qty(lines), lines[0].uom)} of {lines[0].item_name}"
            for lines in outstanding_lines.values()
        )
        message = f"Still outstanding: {balances}. Record its return, or declare it lost."
        raise ConflictError(message, code="material_outstanding")
    return settle_and_close(context, card, body, "loss_qty", JobCardStatus.COMPLETED)


def cancel_job_card(context: WriteContext, job_card_id: UUID, body: JobCardCancellation) -> JobCard:
    """Return the balance to its owner unprocessed. Work already done can still be billed."""
    card = get_open_card(context, job_card_id)
    return settle_and_close(context, card, body, "unprocessed_qty", JobCardStatus.CANCELLED)


def settle_and_close(
    context: WriteContext,
    card: JobCard,
    body: JobCardCancellation,
    qty_field: str,
    status: JobCardStatus,
) -> JobCard:
    """Settle each item's balance as the `qty_field` of a return line."""
    posting = start_card_posting(context, card, body)
    material_lines = context.list_children(JobMaterialLine, card.id)
    entries = [
        JobReturnInput(item_id=item_id).model_copy(update={qty_field: sum_outstanding_qty(lines)})
        for item_id, lines in group_outstanding_lines(material_lines).items()
    ]
    if entries:
        header = body.model_dump(include=set(ChallanEntry.model_fields))
        entry = JobReturnEntry.model_construct(**header, lines=entries)
        post_return(posting, material_lines, entry)
    card.closing_reason = body.reason
    close_card(context, card, status, posting.date)
    return card


def post_return(
    posting: CardPosting, material_lines: Sequence[JobMaterialLine], body: JobReturnEntry
) -> None:
    item_ids = (
        item_id
        for entry in body.lines
        for item_id in (entry.item_id, entry.source_item_id, entry.scrap_item_id)
    )
    items = posting.context.get_rows(Item, filter(None, item_ids), "lines")
    next_posting = find_next_posting(posting, body)
    lines = settle_entries(posting, material_lines, body.lines, items)
    CARD_TRANSITIONS.change_status(posting.card, JobCardStatus.PARTLY_RECEIVED)

    linked_card = next_posting.card if next_posting else None
    challan = posting.add_challan(ChallanKind.RETURN, body, linked_card)
    for line in lines:
        line.challan_id = challan.id
    posting.append_children(lines)
    lots = ReturnPosting(posting, next_posting, challan, lines, items).post_stock()
    if next_posting:
        record_onward_material(next_posting, posting.card, body, lots, material_lines)


def settle_entries(
    posting: CardPosting,
    material_lines: Sequence[JobMaterialLine],
    entries: Sequence[JobReturnInput],
    items: Mapping[UUID, Item],
) -> list[JobReturnLine]:
    # Loaded before the card changes, because the query would autoflush an extra UPDATE.
    challans = posting.context.list_children(JobChallan, posting.card.id)
    outstanding_lines = group_outstanding_lines(material_lines)
    lines, settled_lines = [], []
    for index, entry in enumerate(entries):
        line = build_return_line(entry, items, f"lines.{index}")
        item_lines = outstanding_lines.get(line.source_item_id, [])
        settled_lines += settle_material(posting.card, line, item_lines, f"lines.{index}.qty")
        accrue_cost(posting.card, line)
        lines.append(line)
    settled_ids = {material.challan_id for material in settled_lines}
    require_earlier_challans(
        posting, [challan for challan in challans if challan.id in settled_ids]
    )
    return lines


def require_earlier_challans(posting: CardPosting, challans: Sequence[JobChallan]) -> None:
    for challan in challans:
        if challan.date > posting.date:
            message = f"The date cannot be before {challan.number}, of {format_date(challan.date)}."
            raise InvalidInputError(message, field="date")


def group_outstanding_lines(lines: Sequence[JobMaterialLine]) -> dict[UUID, list[JobMaterialLine]]:
    """Return the lines that are not fully settled, by item id."""
    lines_by_item_id = defaultdict(list)
    for line in lines:
        if line.outstanding_qty:
            lines_by_item_id[line.item_id].append(line)
    return lines_by_item_id


def sum_outstanding_qty(lines: Sequence[JobMaterialLine]) -> Decimal:
    return sum_decimals(line.outstanding_qty for line in lines)
