"""Records the receipt dates of old stock that moves, since a consumed layer is deleted."""

from collections.abc import Iterator, Sequence

from sqlalchemy import func, or_, select, union_all

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.tables import Record
from dhuri.inventory.models import AgedStockMove, StockMove
from dhuri.inventory.valuation import Layer

MIN_AGE_DAYS = 31
"""Younger stock was in the first bucket of the inventory aging on every earlier date."""


def iterate_aged_moves(move: Record, parts: Sequence[Layer], sign: int) -> Iterator[Record]:
    for part in parts:
        received_on = get_business_date(part.received_at)
        if (move["date"] - received_on).days >= MIN_AGE_DAYS:
            yield {
                **{name: move[name] for name in ("item_id", "location_id", "branch_id", "date")},
                "received_on": received_on,
                "qty": sign * part.qty,
                "value": sign * part.value,
            }


def check_aged_moves(context: ReadContext) -> Iterator[str]:
    """Check that no more old stock left a location on a date than its moves of that date hold."""
    outflows = (
        select(columns.location_id, columns.date)
        .add_columns(*((sign * func.sum(columns[name])).label(name) for name in ("qty", "value")))
        .where(columns.company_id == context.company.id, columns.qty < 0)
        .group_by(columns.location_id, columns.date)
        for columns, sign in ((AgedStockMove.__table__.c, -1), (StockMove.__table__.c, 1))
    )
    rows = union_all(*outflows).subquery().c
    has_excess = or_(func.sum(rows.qty) > 0, func.sum(rows.value) > 0)
    keys = (rows.location_id, rows.date)
    for row in context.fetch_rows(select(*keys).group_by(*keys).having(has_excess)):
        yield f"location {row['location_id']}: the aged moves of {row['date']} exceed the moves"
