"""Puts material on a job card: sent to a subcontractor, received from a customer, or consumed."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.tables import Record
from dhuri.inventory.models import Item
from dhuri.inventory.movements import Inflow, Movement, Outflow, StockKey, Transfer
from dhuri.inventory.posting import post_stock_moves
from dhuri.job_work.card_posting import (
    CardPosting,
    build_item_fields,
    choose_batch_number,
    start_card_posting,
)
from dhuri.job_work.cards import get_open_card
from dhuri.job_work.models import (
    ChallanKind,
    JobCard,
    JobCardStatus,
    JobChallan,
    JobConsumption,
    JobMaterialLine,
)
from dhuri.job_work.return_limits import find_return_deadline
from dhuri.job_work.schemas import JobConsumptionEntry, JobItemInput, JobMaterialEntry
from dhuri.job_work.statuses import CARD_TRANSITIONS, OPEN_STATUSES
from dhuri.job_work.work_order_stock import find_order_posting, issue_missing_components
from dhuri.ledger.chart import AccountCode

COPIED_LINE_FIELDS = {"id", "qty", "batch_number"}


def record_material(context: WriteContext, job_card_id: UUID, body: JobMaterialEntry) -> JobCard:
    card = get_open_card(context, job_card_id)
    posting = start_card_posting(context, card, body)
    items = context.get_rows(Item, (line.item_id for line in body.lines), "lines")
    challan = posting.add_challan(ChallanKind.MATERIAL, body)

    original_number, original_date = challan.number, challan.date
    if card.is_outward:
        narration = f"Sent to {card.party_name}"
        movements = build_dispatches(posting, body.lines)
    else:
        narration = f"Received from {card.party_name}"
        movements = build_receipts(posting, challan, items, body.lines)
        original_number = body.party_challan_number or original_number
        original_date = body.party_challan_date or original_date
    if original_date > challan.date:
        message = "Their challan cannot be dated after the material arrived."
        raise InvalidInputError(message, field="party_challan_date")
    values = post_stock_moves(context, posting.build_source(challan.number, narration), movements)

    return_by = find_return_deadline(context, card.goods_type, original_date)
    lines = [
        JobMaterialLine(
            **entry.model_dump(include=COPIED_LINE_FIELDS),
            **build_item_fields(items[entry.item_id]),
            challan_id=challan.id,
            taxable_value=value if entry.taxable_value is None else entry.taxable_value,
            declared_value=entry.taxable_value,
            gst_rate=items[entry.item_id].gst_rate,
            original_challan_number=original_number,
            original_challan_date=original_date,
            return_by=return_by,
        )
        for entry, value in zip(body.lines, values, strict=True)
    ]
    add_material_lines(posting, lines)
    return card


def add_material_lines(posting: CardPosting, lines: Sequence[JobMaterialLine]) -> None:
    if posting.card.status == JobCardStatus.OPEN:
        CARD_TRANSITIONS.change_status(posting.card, JobCardStatus.MATERIAL_SENT)
    # Reports select cards by `date`, so a backdated challan takes its card into that period.
    posting.card.date = min(posting.card.date, posting.date)
    posting.append_children(lines)


def build_dispatches(posting: CardPosting, lines: Sequence[JobItemInput]) -> list[Movement]:
    """A work order's card takes the order's work in progress. Any other takes from the store."""
    order_posting = find_order_posting(posting)
    if order_posting:
        issue_missing_components(order_posting, posting.store_id, lines)
    return [
        Transfer(
            **build_movement_fields(posting, index, line),
            key=order_posting.build_held_key(line.item_id)
            if order_posting
            else StockKey(line.item_id, posting.store_id),
            to_location_id=posting.holding_location_id,
            to_holder_id=posting.card.id,
            batch_number=line.batch_number,
        )
        for index, line in enumerate(lines)
    ]


def build_receipts(
    posting: CardPosting,
    challan: JobChallan,
    items: Mapping[UUID, Item],
    lines: Sequence[JobItemInput],
) -> list[Movement]:
    return [
        Inflow(
            **build_movement_fields(posting, index, line),
            key=posting.build_held_key(line.item_id),
            value=ZERO,
            credit_account=AccountCode.STOCK_ADJUSTMENT,
            batch_number=choose_batch_number(items[line.item_id], line.batch_number, challan),
        )
        for index, line in enumerate(lines)
    ]


def consume_material(
    context: WriteContext, job_card_id: UUID, body: JobConsumptionEntry
) -> JobCard:
    """Expense the company's own material to an inward card, also after its last delivery."""
    card = context.get_row(JobCard, job_card_id)
    CARD_TRANSITIONS.require_status(card, *OPEN_STATUSES, JobCardStatus.COMPLETED)
    if card.is_outward:
        raise ConflictError("Send your material to the job worker on a challan instead.")
    posting = start_card_posting(context, card, body)
    items = context.get_rows(Item, (line.item_id for line in body.lines), "lines")
    outflows = [
        Outflow(
            **build_movement_fields(posting, index, line),
            key=StockKey(line.item_id, posting.store_id),
            debit_account=AccountCode.COST_OF_GOODS_SOLD,
            batch_number=line.batch_number,
        )
        for index, line in enumerate(body.lines)
    ]
    source = posting.build_source(card.number, f"Used on job work for {card.party_name}")
    values = post_stock_moves(context, source, outflows)

    card.material_cost += sum_decimals(values)
    consumptions = [
        JobConsumption(
            **entry.model_dump(include=COPIED_LINE_FIELDS),
            **build_item_fields(items[entry.item_id]),
            value=value,
            date=posting.date,
            at=posting.entered_at,
        )
        for entry, value in zip(body.lines, values, strict=True)
    ]
    posting.append_children(consumptions)
    return card


def build_movement_fields(posting: CardPosting, index: int, line: JobItemInput) -> Record:
    return {
        "qty": line.qty,
        "ref_line_id": line.id,
        "error_field": f"lines.{index}.qty",
        "entered_at": posting.entered_at,
    }
