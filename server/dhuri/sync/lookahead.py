"""Predicts the cursors of the next pages, so that a device can request them in parallel."""

from sqlalchemy import func, select

from dhuri.core.context import ReadContext
from dhuri.core.cursors import encode_cursor
from dhuri.core.entities import ENTITIES
from dhuri.sync.cursor import SyncCursor
from dhuri.sync.page_queries import apply_page_range, build_page_range, filter_pending_rows
from dhuri.sync.schemas import SyncQuery
from dhuri.sync.tombstones import TOMBSTONES


def predict_cursors(context: ReadContext, cursor: SyncCursor, query: SyncQuery) -> list[str]:
    """Return the cursor of each page after `cursor` that ends in the same entity's table."""
    if cursor.table_name == TOMBSTONES.name:
        return []

    entity = ENTITIES[cursor.table_name]
    statement = apply_page_range(select(entity.table.c.revision, entity.table.c.id), entity.table)
    rows = filter_pending_rows(context, entity, statement, cursor, cursor.history_bounds).subquery()
    row_number = func.row_number().over(order_by=(rows.c.revision, rows.c.id))
    numbered_rows = select(rows, row_number.label("number")).subquery().c
    last_rows = context.execute_query(
        select(numbered_rows.revision, numbered_rows.id)
        .where(numbered_rows.number % query.limit == 0)
        .order_by(numbered_rows.number),
        **build_page_range(context, cursor, query.limit * query.lookahead),
    )
    return [encode_cursor(cursor.model_copy(update={"last_row": tuple(row)})) for row in last_rows]
