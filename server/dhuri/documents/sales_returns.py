"""Brings sold goods back with the cost and the batches with which they left.

A return's moves carry the `ref_line_id` of the line that sent the goods out, so the moves of
that line always sum to what the customer still has.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from dhuri.core.context import ReadContext
from dhuri.core.errors import ConflictError
from dhuri.core.money import ZERO, round_money
from dhuri.documents.loading import Sources
from dhuri.documents.models import DocumentLine
from dhuri.documents.stock_lines import MovementFields
from dhuri.inventory.manual_moves import require_batch_number, resolve_unit_cost
from dhuri.inventory.models import Item, StockMove
from dhuri.inventory.movements import Inflow
from dhuri.inventory.valuation import calculate_share
from dhuri.ledger.chart import AccountCode


@dataclass
class SoldBatch:
    ref_line_id: UUID
    batch_number: str
    expiry_date: date | None
    qty: Decimal
    value: Decimal


def iterate_return_inflows(
    context: ReadContext,
    invoice: Sources,
    stock_lines: Sequence[tuple[DocumentLine, MovementFields]],
) -> Iterator[Inflow]:
    items = context.get_rows(Item, (fields["key"].item_id for _, fields in stock_lines))
    batches_by_line_id = load_sold_batches(context, list(invoice.lines.values()))
    for line, fields in stock_lines:
        batch_field = f"lines.{line.position}.batch_number"
        inflow = Inflow(
            **fields,
            value=ZERO,
            credit_account=AccountCode.COST_OF_GOODS_SOLD,
            expiry_date=line.expiry_date,
            sets_latest_cost=False,
        )
        if batches := batches_by_line_id[line.source_line_id]:
            yield from split_inflow_by_batch(inflow, batches, batch_field)
        else:
            # An opening invoice moved no stock, so its goods have no recorded cost.
            item = items[inflow.key.item_id]
            require_batch_number(item, line.batch_number, batch_field)
            unit_cost = resolve_unit_cost(item, None, inflow.error_field)
            yield replace(inflow, value=round_money(inflow.qty * unit_cost))


def split_inflow_by_batch(
    inflow: Inflow, batches: Sequence[SoldBatch], field: str
) -> Iterator[Inflow]:
    """Take the quantity of `inflow` out of `batches`, which it changes."""
    pending_qty = inflow.qty
    for batch in batches:
        qty = min(pending_qty, batch.qty)
        if qty and inflow.batch_number in ("", batch.batch_number):
            value = calculate_share(batch.value, qty, batch.qty)
            yield replace(inflow, **vars(batch) | {"qty": qty, "value": value})
            batch.qty -= qty
            batch.value -= value
            pending_qty -= qty
    if pending_qty:
        message = f"This is more than was sold from batch {inflow.batch_number}."
        raise ConflictError(message, code="exceeds_source", field=field)


def load_sold_batches(
    context: ReadContext, invoice_lines: Sequence[DocumentLine]
) -> dict[UUID | None, list[SoldBatch]]:
    """Return, by invoice line id, what left on that line or on the challan line behind it."""
    moves = StockMove.__table__.c
    batch_columns = (moves.ref_line_id, moves.expiry_date, moves.batch_number)
    line_ids = [line_id for line in invoice_lines for line_id in (line.id, line.source_line_id)]
    statement = (
        select(
            *batch_columns, func.sum(-moves.qty).label("qty"), func.sum(-moves.value).label("value")
        )
        .where(moves.item_id.in_([line.item_id for line in invoice_lines]))
        .where(moves.ref_line_id.in_(line_ids))
        .group_by(*batch_columns)
        .order_by(*batch_columns)
    )
    batches = defaultdict(list)
    for record in context.fetch_rows(statement):
        batches[record["ref_line_id"]].append(SoldBatch(**record))
    return {line.id: batches[line.id] or batches[line.source_line_id] for line in invoice_lines}
