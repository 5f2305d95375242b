from functools import partial

from sqlalchemy import ColumnElement, or_
from sqlmodel import col, select

from dhuri.companies.models import Location
from dhuri.core.caller import Caller
from dhuri.core.entities import Entity, History, cache_by_access, register_entity
from dhuri.inventory.models import (
    AgedStockMove,
    Item,
    StockBalance,
    StockCount,
    StockLayer,
    StockMonthTotal,
    StockMove,
    StockRow,
    StockSnapshot,
)
from dhuri.inventory.permissions import ITEM_VIEW, STOCK_VIEW


def build_stock_scope(model: type[StockRow], caller: Caller) -> ColumnElement[bool]:
    """Match the stock of the caller's branches, and the stock in transit to them."""
    in_own_branch = caller.build_branch_filter(col(model.branch_id))
    if caller.branch_ids is None:
        return in_own_branch
    inbound_ids = select(Location.id).where(caller.build_branch_filter(col(Location.to_branch_id)))
    return in_own_branch | col(model.location_id).in_(inbound_ids)


ITEMS = register_entity(Entity(Item, "item", [ITEM_VIEW]))
# Each finished work order and job card leaves empty balances behind.
IS_CURRENT_BALANCE = or_(
    col(StockBalance.holder_id).is_(None), col(StockBalance.qty) != 0, col(StockBalance.value) != 0
)
STOCK_BALANCES = register_entity(
    Entity(
        StockBalance,
        "stock balance",
        [STOCK_VIEW],
        cache_by_access(partial(build_stock_scope, StockBalance)),
        history=History(IS_CURRENT_BALANCE),
    )
)
STOCK_LAYERS = register_entity(
    Entity(
        StockLayer,
        "stock layer",
        [STOCK_VIEW],
        cache_by_access(partial(build_stock_scope, StockLayer)),
    )
)
STOCK_MOVES = register_entity(Entity(StockMove, "stock movement", [STOCK_VIEW], history=History()))
STOCK_MONTH_TOTALS = register_entity(
    Entity(StockMonthTotal, "stock total", [STOCK_VIEW], is_synced=False)
)
STOCK_SNAPSHOTS = register_entity(
    Entity(StockSnapshot, "stock snapshot", [STOCK_VIEW], is_synced=False)
)
AGED_STOCK_MOVES = register_entity(
    Entity(AgedStockMove, "aged movement", [STOCK_VIEW], is_synced=False)
)
STOCK_COUNTS = register_entity(Entity(StockCount, "stock count", [STOCK_VIEW], history=History()))
