from sqlmodel import col, func, select

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.imports.matching import ItemLookup
from dhuri.imports.rows import collect_outcomes
from dhuri.imports.schemas import ImportOutcome, PriceImport, PriceImportRow, RowStatus
from dhuri.imports.units import convert_quantity, convert_rate
from dhuri.pricing.models import PriceList, PriceListLine
from dhuri.pricing.permissions import PRICE_LIST_MANAGE
from dhuri.pricing.price_lists import create_price_list, validate_line_count
from dhuri.pricing.schemas import PriceListCreate


def import_prices(context: WriteContext, body: PriceImport) -> ImportOutcome:
    """Add or change one rate per row. The list keeps the rates that the rows do not name."""
    context.caller.require_permission(PRICE_LIST_MANAGE)
    price_list = ensure_price_list(context, body)
    lookup = ItemLookup(context, {row.item for row in body.rows if isinstance(row, PriceImportRow)})
    is_in_list = col(PriceListLine.price_list_id) == price_list.id
    stored_count = context.session.exec(select(func.count()).where(is_in_list)).one()
    statement = context.select_company_rows(PriceListLine).where(
        is_in_list,
        col(PriceListLine.item_id).in_([item.id for item in lookup.items_by_sku.values()]),
    )
    lines_by_break = {
        (line.item_id, line.min_qty): line for line in context.session.exec(statement)
    }
    new_lines: list[PriceListLine] = []

    def import_row(row: PriceImportRow) -> RowStatus:
        item = lookup.get_item(row.item)
        min_qty = convert_quantity(item, row.min_qty, row.uom)
        rate = convert_rate(item, row.rate, row.uom)
        if line := lines_by_break.get((item.id, min_qty)):
            status = RowStatus.EXISTING if line.rate == rate else RowStatus.UPDATED
            line.rate = rate
            return status
        position = stored_count + len(new_lines)
        validate_line_count(position + 1)
        line = PriceListLine(
            price_list_id=price_list.id,
            position=position,
            item_id=item.id,
            min_qty=min_qty,
            rate=rate,
        )
        lines_by_break[item.id, min_qty] = line
        new_lines.append(line)
        return RowStatus.ADDED

    outcome = collect_outcomes(body.rows, import_row)
    context.add_rows(new_lines)
    return outcome


def ensure_price_list(context: WriteContext, body: PriceImport) -> PriceList:
    statement = context.select_rows(PriceList).where(PriceList.name == body.name)
    price_list = context.session.exec(statement).first()
    if price_list and price_list.side != body.side:
        message = f"{price_list.name} is a {price_list.side} price list. Choose another name."
        raise ConflictError(message, field="name")
    return price_list or create_price_list(context, PriceListCreate(name=body.name, side=body.side))
