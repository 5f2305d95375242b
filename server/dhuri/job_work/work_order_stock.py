"""The stock of a work order's card. It stays the order's components until the order's QC."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from dhuri.core.errors import InvalidInputError
from dhuri.core.money import ZERO, sum_decimals
from dhuri.job_work.card_posting import CardPosting
from dhuri.job_work.models import JobReturnLine
from dhuri.job_work.schemas import JobItemInput
from dhuri.production.materials import load_held_quantities, require_components, transfer_lines
from dhuri.production.order_posting import OrderPosting, start_posting
from dhuri.production.schemas import MaterialMoveLine
from dhuri.production.statuses import get_active_order, mark_order_started
from dhuri.production.subcontracting import report_subcontracted_work, withdraw_subcontracted_work


def find_order_posting(posting: CardPosting) -> OrderPosting | None:
    if posting.card.work_order_id is None:
        return None
    order = get_active_order(posting.context, posting.card.work_order_id)
    return start_posting(posting.context, order, posting.entered_at)


def issue_missing_components(
    order_posting: OrderPosting, store_id: UUID, entries: Sequence[JobItemInput]
) -> None:
    """Issue from the store whatever part of `entries` the order's work in progress lacks."""
    held_quantities = load_held_quantities(order_posting)
    lines = []
    for entry in entries:
        held_qty = held_quantities.get(entry.item_id, ZERO)
        held_quantities[entry.item_id] = max(held_qty - entry.qty, ZERO)
        lines.append(
            MaterialMoveLine.model_construct(
                item_id=entry.item_id, qty=entry.qty - held_qty, batch_number=entry.batch_number
            )
        )
    require_components(order_posting.context, order_posting.materials, lines, "lines")
    missing_lines = [line for line in lines if line.qty > 0]
    transfer_lines(order_posting, store_id, missing_lines, is_return=False)
    mark_order_started(order_posting.order)


def record_order_loss(order_posting: OrderPosting, line: JobReturnLine, value: Decimal) -> None:
    # The source item of a line with only scrap need not be a component.
    if line.loss_qty:
        order_posting.materials[line.source_item_id].consumed_qty += line.loss_qty
    order_posting.order.written_off_value += value


def report_processed_lines(
    order_posting: OrderPosting, operation_id: UUID, lines: Sequence[JobReturnLine]
) -> None:
    order = order_posting.order
    for index, line in enumerate(lines):
        if line.processed_qty and line.uom != order.uom:
            message = f"Count this work as {order.item_name}, which {order.number} makes."
            raise InvalidInputError(message, field=f"lines.{index}.item_id")
    if any(line.processed_qty for line in lines):
        report_subcontracted_work(order_posting.context, order.id, operation_id, **sum_work(lines))


def withdraw_return_lines(
    order_posting: OrderPosting,
    operation_id: UUID,
    lines: Sequence[JobReturnLine],
    lost_value: Decimal,
) -> None:
    """Undo `report_processed_lines` and `record_order_loss`."""
    context, order = order_posting.context, order_posting.order
    order.written_off_value -= lost_value
    for line in lines:
        if line.loss_qty:
            order_posting.materials[line.source_item_id].consumed_qty -= line.loss_qty
    if any(line.processed_qty for line in lines):
        withdraw_subcontracted_work(context, order.id, operation_id, **sum_work(lines))


def sum_work(lines: Sequence[JobReturnLine]) -> dict[str, Decimal]:
    return {
        "cost": sum_decimals(line.cost for line in lines),
        "good_qty": sum_decimals(line.qty for line in lines),
        "rejected_qty": sum_decimals(line.rejected_qty for line in lines),
    }
