"""Imports opening stock. Its value is credited to opening balances, not to profit and loss."""

import datetime
from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.locations import get_default_location, get_location
from dhuri.companies.models import STORE_LOCATION_TYPES, Location
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, NotFoundError
from dhuri.core.identifiers import generate_id
from dhuri.core.money import round_money
from dhuri.imports.matching import ItemLookup, build_match_key
from dhuri.imports.rows import collect_outcomes
from dhuri.imports.schemas import (
    ImportOutcome,
    OpeningStock,
    RowStatus,
    StockImport,
    StockImportRow,
)
from dhuri.imports.units import convert_quantity
from dhuri.inventory.manual_moves import require_batch_number, resolve_unit_cost
from dhuri.inventory.models import Item, StockMove
from dhuri.inventory.movements import Inflow, StockKey
from dhuri.inventory.permissions import STOCK_MOVE
from dhuri.inventory.posting import post_stock_moves, require_stock_item
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import PostingSource, require_open_period


def import_stock(context: WriteContext, body: StockImport) -> ImportOutcome:
    context.caller.require_permission(STOCK_MOVE)
    require_open_period(context, body.date)
    default_store = resolve_store(context, body.location_id)
    stores_by_name = load_stores_by_name(context) | {"": [default_store]}
    lookup = ItemLookup(context, {row.item for row in body.rows if isinstance(row, StockImportRow)})
    moved_quantities = load_moved_quantities(
        context, [item.id for item in lookup.items_by_sku.values()]
    )
    inflows = []

    def import_row(row: StockImportRow) -> RowStatus:
        item = lookup.get_item(row.item)
        qty = convert_quantity(item, row.qty, row.uom)
        store = choose_store(stores_by_name, row.location, default_store.branch_id)
        quantities = moved_quantities[item.id, store.id, row.batch_number]
        if qty in quantities:
            return RowStatus.EXISTING
        # Stock that came in without a batch may be the same goods that the file lists by batch.
        if quantities or moved_quantities[item.id, store.id, ""]:
            raise ConflictError(
                f"{item.name} already has stock entries at {store.name}. Correct it with a count."
            )
        inflows.append(build_inflow(item, store.id, row, row.uom))
        quantities.add(qty)
        return RowStatus.ADDED

    outcome = collect_outcomes(body.rows, import_row)
    if not body.is_preview:
        post_opening_stock(context, body.date, inflows)
    return outcome


def resolve_store(context: ReadContext, location_id: UUID | None) -> Location:
    if location_id:
        return get_location(context, location_id)
    return get_default_location(context, get_branch_or_default(context, None).id)


def load_stores_by_name(context: ReadContext) -> dict[str, list[Location]]:
    statement = context.select_rows(Location).where(
        context.caller.build_branch_filter(col(Location.branch_id)),
        col(Location.type).in_(STORE_LOCATION_TYPES),
    )
    stores_by_name = defaultdict(list)
    for store in context.session.exec(statement):
        stores_by_name[build_match_key(store.name)].append(store)
    return stores_by_name


def choose_store(stores_by_name: dict[str, list[Location]], name: str, branch_id: UUID) -> Location:
    """Of several stores with `name`, take that of `branch_id`."""
    stores = stores_by_name.get(build_match_key(name), [])
    stores = [store for store in stores if store.branch_id == branch_id] or stores
    if not stores:
        raise NotFoundError(f'There is no location "{name}". Add it first.')
    if len(stores) > 1:
        raise ConflictError(f'Several branches have a "{name}". Choose one under Stock is at.')
    return stores[0]


def load_moved_quantities(
    context: ReadContext, item_ids: Sequence[UUID]
) -> dict[tuple[UUID, UUID, str], set[Decimal]]:
    """Return the quantities of stored moves by item id, location id and batch number."""
    statement = select(
        StockMove.item_id, StockMove.location_id, StockMove.batch_number, col(StockMove.qty)
    ).where(col(StockMove.item_id).in_(item_ids))
    quantities = defaultdict(set)
    for item_id, location_id, batch_number, qty in context.session.exec(statement.distinct()):
        quantities[item_id, location_id, batch_number].add(qty)
    return quantities


def build_inflow(item: Item, location_id: UUID, stock: OpeningStock, uom: str | None) -> Inflow:
    require_stock_item(item, "qty")
    require_batch_number(item, stock.batch_number)
    qty = convert_quantity(item, stock.qty, uom)
    value = stock.value
    if value is None:
        # `stock.unit_cost` is per `uom`, and the item's default cost is per stock unit.
        costed_qty = qty if stock.unit_cost is None else stock.qty
        value = round_money(costed_qty * resolve_unit_cost(item, stock.unit_cost))
    return Inflow(
        key=StockKey(item.id, location_id),
        qty=qty,
        value=value,
        credit_account=AccountCode.OPENING_BALANCE,
        batch_number=stock.batch_number,
        expiry_date=stock.expiry_date,
    )


def post_opening_stock(
    context: WriteContext, opening_date: datetime.date, inflows: Sequence[Inflow]
) -> None:
    source = PostingSource("stock_move", generate_id(), opening_date, narration="Opening stock")
    post_stock_moves(context, source, inflows)
