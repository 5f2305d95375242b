"""A count posts its difference from the stock at the time of counting, not of syncing."""

from datetime import datetime
from decimal import Decimal

from sqlmodel import col, func, select

from dhuri.companies.locations import get_location
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date, resolve_entry_time
from dhuri.core.money import ZERO, round_money
from dhuri.inventory.manual_moves import resolve_unit_cost
from dhuri.inventory.models import StockBalance, StockCount, StockMove
from dhuri.inventory.movements import Inflow, Movement, Outflow, StockKey
from dhuri.inventory.posting import post_stock_moves
from dhuri.inventory.schemas import StockCountCreate
from dhuri.inventory.stock_pools import StockPool, load_pools
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import PostingSource


def create_stock_count(context: WriteContext, body: StockCountCreate) -> StockCount:
    location = get_location(context, body.location_id)
    key = StockKey(body.item_id, location.id)
    pool = load_pools(context, [key])[key]
    count = StockCount(
        id=body.id,
        item_id=body.item_id,
        location_id=location.id,
        branch_id=location.branch_id,
        counted_qty=body.counted_qty,
        counted_at=resolve_entry_time(body.counted_at),
    )

    # A later count has already corrected the stock, so an earlier one is only recorded.
    if pool.counted_at is None or pool.counted_at <= count.counted_at:
        count.difference_qty = count.counted_qty - calculate_qty_at(context, pool, count.counted_at)
        if count.difference_qty:
            source = PostingSource("stock_count", count.id, get_business_date(count.counted_at))
            post_stock_moves(context, source, [build_correction(pool, count, body.unit_cost)])
        mark_counted(context, pool, count.counted_at)
    return context.add_row(count)


def calculate_qty_at(context: ReadContext, pool: StockPool, timestamp: datetime) -> Decimal:
    statement = select(func.sum(StockMove.qty)).where(
        StockMove.item_id == pool.key.item_id,
        StockMove.location_id == pool.key.location_id,
        col(StockMove.holder_id).is_(None),
        StockMove.at > timestamp,
    )
    return pool.qty - (context.session.exec(statement).one() or ZERO)


def build_correction(pool: StockPool, count: StockCount, unit_cost: Decimal | None) -> Movement:
    qty, account = abs(count.difference_qty), AccountCode.STOCK_ADJUSTMENT
    if count.difference_qty < 0:
        return Outflow(key=pool.key, qty=qty, debit_account=account, entered_at=count.counted_at)
    value = round_money(qty * resolve_unit_cost(pool.item, unit_cost))
    return Inflow(
        key=pool.key, qty=qty, value=value, credit_account=account, entered_at=count.counted_at
    )


def mark_counted(context: WriteContext, pool: StockPool, counted_at: datetime) -> None:
    values = {"id": pool.key.balance_id, "counted_at": counted_at, "needs_recount": False}
    context.upsert_records(StockBalance, [pool.build_key_record() | values])
