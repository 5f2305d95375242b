from collections.abc import Sequence
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import HUNDRED, format_decimal, round_money, round_to_rupee
from dhuri.core.unique_names import require_unique_name
from dhuri.inventory.models import Item
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.pricing.models import PriceList, PriceListLine, TradeSide
from dhuri.pricing.schemas import (
    MAX_PRICE_LINE_COUNT,
    BulkRateChange,
    ItemRatesUpdate,
    PriceListCreate,
    PriceListLineInput,
    PriceListUpdate,
)


def create_price_list(context: WriteContext, body: PriceListCreate) -> PriceList:
    if body.side == TradeSide.PURCHASE:
        context.caller.require_permission(STOCK_VIEW_COST)
    require_unique_name(context, PriceList, body.id, body.name)
    context.add_row(PriceList(**body.model_dump(exclude={"lines"})))
    return set_item_rates(context, body.id, ItemRatesUpdate(lines=body.lines))


def update_price_list(
    context: WriteContext, price_list_id: UUID, body: PriceListUpdate
) -> PriceList:
    price_list = context.get_row(PriceList, price_list_id)
    if body.name:
        require_unique_name(context, PriceList, price_list_id, body.name)
    return price_list.sqlmodel_update(body.get_changes())


def set_item_rates(context: WriteContext, price_list_id: UUID, body: ItemRatesUpdate) -> PriceList:
    price_list = context.get_row(PriceList, price_list_id)
    items = context.get_rows(Item, (line.item_id for line in body.lines), "lines")
    removed_items = context.get_rows(Item, body.removed_item_ids, "removed_item_ids")
    require_distinct_breaks(body.lines)

    stored_lines = context.list_children(PriceListLine, price_list_id)
    stored_lines_by_break = {(line.item_id, line.min_qty): line for line in stored_lines}
    replaced_item_ids = {*items, *removed_items}
    lines = [line for line in stored_lines if line.item_id not in replaced_item_ids]
    for entry in body.lines:
        line = stored_lines_by_break.get((entry.item_id, entry.min_qty)) or PriceListLine()
        lines.append(line.sqlmodel_update(entry.model_dump()))
    validate_line_count(len(lines))
    context.replace_children(PriceListLine, price_list_id, lines)
    return price_list


def change_all_rates(context: WriteContext, price_list_id: UUID, body: BulkRateChange) -> PriceList:
    price_list = context.get_row(PriceList, price_list_id)
    round_amount = round_to_rupee if body.is_rounded_to_rupee else round_money
    for line in context.list_children(PriceListLine, price_list_id):
        rate = round_amount(line.rate * (HUNDRED + body.change_pct) / HUNDRED)
        if line.rate and not rate:
            message = f"The rate of ₹{format_decimal(line.rate)} would round to zero."
            raise InvalidInputError(message, field="change_pct")
        line.rate = rate
    return price_list


def require_distinct_breaks(lines: Sequence[PriceListLineInput]) -> None:
    seen_breaks = set()
    for index, line in enumerate(lines):
        if (line.item_id, line.min_qty) in seen_breaks:
            message = "This item already has a rate from this quantity."
            raise InvalidInputError(message, field=f"lines.{index}.min_qty")
        seen_breaks.add((line.item_id, line.min_qty))


def validate_line_count(line_count: int) -> None:
    if line_count > MAX_PRICE_LINE_COUNT:
        message = f"A price list holds at most {MAX_PRICE_LINE_COUNT:,} rates."
        raise InvalidInputError(message, field="lines")
