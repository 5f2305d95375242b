"""Keeps the monthly totals from which stock reports read long periods."""

from collections.abc import Iterator, Sequence

from sqlalchemy import func, or_, select, union_all

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.identifiers import NIL_ID
from dhuri.core.money import ZERO
from dhuri.core.tables import Record
from dhuri.inventory.models import StockBalance, StockMonthTotal
from dhuri.inventory.snapshots import add_to_snapshots


def add_to_month_totals(context: WriteContext, moves: Sequence[Record]) -> None:
    changes = [
        {name: move[name] for name in ("item_id", "location_id", "branch_id", "value")}
        | {
            "month": move["date"].replace(day=1),
            "counterpart_location_id": move["counterpart_location_id"] or NIL_ID,
            "in_qty": max(move["qty"], ZERO),
            "out_qty": max(-move["qty"], ZERO),
        }
        for move in moves
    ]
    context.increment_records(StockMonthTotal, changes, ["in_qty", "out_qty", "value"])
    add_to_snapshots(context, changes)


def check_month_totals(context: ReadContext) -> Iterator[str]:
    balances, totals = StockBalance.__table__.c, StockMonthTotal.__table__.c
    stored = select(balances.item_id, balances.qty, balances.value)
    moved = select(totals.item_id, totals.out_qty - totals.in_qty, -totals.value)
    rows = union_all(
        stored.where(balances.company_id == context.company.id),
        moved.where(totals.company_id == context.company.id),
    ).subquery()
    has_difference = or_(func.sum(rows.c.qty) != 0, func.sum(rows.c.value) != 0)
    for row in context.fetch_rows(
        select(rows.c.item_id).group_by(rows.c.item_id).having(has_difference)
    ):
        yield f"item {row['item_id']}: the monthly totals do not sum to the balances"
