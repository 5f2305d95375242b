"""The ages of the stock on a date other than today."""

import json
from collections import defaultdict
from collections.abc import Iterator, Mapping
from datetime import datetime
from decimal import Decimal
from itertools import groupby

from sqlalchemy import CTE, case, column, select, text

from dhuri.core.context import ReadContext
from dhuri.core.reports import ReportParams
from dhuri.core.tables import Record
from dhuri.reports.layer_replay import replay_moves
from dhuri.reports.stock_queries import StockQueries, moves


def select_replayed_ages(
    context: ReadContext, params: ReportParams, cutoffs: Mapping[int, datetime]
) -> CTE:
    """Select the columns of `select_current_ages`, as on `params.end_date`."""
    column_types = {
        f"{name}_from_{age}": moves[name].type for age in (0, *cutoffs) for name in ("qty", "value")
    }
    definitions = (f"{key} {sql_type} PATH '$.{key}'" for key, sql_type in column_types.items())
    statement = text(
        f"SELECT UNHEX(item_hex) AS item_id, {', '.join(column_types)} "
        "FROM JSON_TABLE(:item_ages, '$[*]' COLUMNS "
        f"(item_hex CHAR(32) PATH '$.item_hex', {', '.join(definitions)})) AS item_ages"
    )
    item_ages = json.dumps(list(iterate_item_ages(context, params, cutoffs)), default=str)
    amount_columns = (column(key, sql_type) for key, sql_type in column_types.items())
    return (
        statement.bindparams(item_ages=item_ages)
        .columns(column("item_id", moves.item_id.type), *amount_columns)
        .cte()
    )


def iterate_item_ages(
    context: ReadContext, params: ReportParams, cutoffs: Mapping[int, datetime]
) -> Iterator[Record]:
    """Every location is replayed, because transferred stock keeps its receipt time."""
    queries = StockQueries(context, params)
    stock = queries.select_closing_stock(params.end_date).c
    stocked_item_ids = select(stock.item_id).where((stock.qty != 0) | (stock.value != 0))
    is_transfer, is_inflow = moves.counterpart_location_id.is_not(None), moves.qty > 0
    # Moves of one revision have no stored order: receipts go first, then transfers, then issues.
    phase = case((is_transfer & is_inflow, 2), (is_transfer, 1), (is_inflow, 0), else_=3)
    statement = (
        select(*moves["item_id", "location_id", "holder_id", "counterpart_location_id", "ref_id"])
        .add_columns(*moves["batch_number", "expiry_date", "qty", "value", "at"])
        .where(moves.company_id == context.company.id, moves.date <= params.end_date)
        .where(moves.item_id.in_(stocked_item_ids))
        .order_by(moves.item_id, moves.revision, phase, moves.id)
        .execution_options(yield_per=5000)
    )
    rows = context.session.connection().execute(statement)
    for item_id, item_moves in groupby(rows, key=lambda move: move.item_id):
        amounts: dict[str, Decimal] = defaultdict(Decimal)
        for (location_id, _), pool in replay_moves(item_moves, context.company.valuation).items():
            if location_id not in queries.location_ids:
                continue
            sums = {age: pool.sum_received_before(cutoff) for age, cutoff in cutoffs.items()}
            for age, (qty, value) in {0: (pool.qty, pool.value), **sums}.items():
                amounts[f"qty_from_{age}"] += qty
                amounts[f"value_from_{age}"] += value
        yield {"item_hex": item_id.hex, **amounts}
