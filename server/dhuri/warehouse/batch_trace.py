"""Where a batch came from and went, within the caller's branches."""

from sqlalchemy import ColumnElement, and_, case, exists, func, select

from dhuri.companies.entities import LOCATIONS
from dhuri.core.context import ReadContext
from dhuri.core.limits import MAX_PAGE_SIZE
from dhuri.inventory.entities import STOCK_MOVES
from dhuri.inventory.models import Item
from dhuri.warehouse.schemas import BatchMove, BatchReference, BatchTrace, BatchTraceQuery

MOVES = STOCK_MOVES.table.c
IS_RECEIPT = and_(MOVES.counterpart_location_id.is_(None), MOVES.qty > 0)
IS_ISSUE = and_(MOVES.counterpart_location_id.is_(None), MOVES.qty < 0)
IS_ARRIVAL_WITHIN_BRANCH = and_(
    MOVES.qty > 0,
    exists().where(
        LOCATIONS.table.c.id == MOVES.counterpart_location_id,
        LOCATIONS.table.c.branch_id == MOVES.branch_id,
    ),
)


def trace_batch(context: ReadContext, query: BatchTraceQuery) -> BatchTrace:
    context.get_row(Item, query.item_id, "item_id")
    in_batch = and_(
        STOCK_MOVES.build_view_filter(context.caller),
        MOVES.item_id == query.item_id,
        MOVES.batch_number == query.batch_number,
        # A transfer within a branch is listed once, by its outgoing move.
        ~IS_ARRIVAL_WITHIN_BRANCH,
    )
    totals_statement = select(
        func.coalesce(func.sum(case((IS_RECEIPT, MOVES.qty))), 0).label("received_qty"),
        func.coalesce(func.sum(case((IS_ISSUE, -MOVES.qty))), 0).label("issued_qty"),
        func.count().label("move_count"),
    ).where(in_batch)
    moves_statement = (
        select(*(MOVES[name] for name in BatchMove.model_fields))
        .where(in_batch)
        .order_by(MOVES.at, MOVES.id)
        .limit(MAX_PAGE_SIZE)
    )
    return BatchTrace(
        **context.fetch_rows(totals_statement)[0],
        moves=[BatchMove(**record) for record in context.fetch_rows(moves_statement)],
        input_batches=list_work_order_batches(context, in_batch & IS_RECEIPT, IS_ISSUE),
        output_batches=list_work_order_batches(context, in_batch & IS_ISSUE, IS_RECEIPT),
    )


def list_work_order_batches(
    context: ReadContext, order_filter: ColumnElement[bool], batch_filter: ColumnElement[bool]
) -> list[BatchReference]:
    """List the batches of the `batch_filter` moves of work orders with an `order_filter` move."""
    order_ids = select(MOVES.ref_id).where(order_filter, MOVES.ref_type == "work_order")
    statement = (
        select(MOVES.item_id, MOVES.batch_number)
        .where(
            STOCK_MOVES.build_view_filter(context.caller),
            MOVES.ref_id.in_(order_ids.correlate(None)),
            MOVES.batch_number != "",
            batch_filter,
        )
        .distinct()
        .order_by(MOVES.batch_number)
    )
    return [BatchReference(**record) for record in context.fetch_rows(statement)]
