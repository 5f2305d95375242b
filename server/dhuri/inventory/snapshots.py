"""Keeps cumulative stock totals for each past quarter, from which reports reach a nearby date."""

from collections.abc import Iterator, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Column, Select, func, insert, literal, or_, select, union_all

from dhuri.core.caller import build_system_caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.months import get_quarter_end
from dhuri.core.runtime import Runtime
from dhuri.core.scheduler import run_for_each_company
from dhuri.core.tables import Record
from dhuri.core.transaction import open_read_context, open_write_context
from dhuri.inventory.models import StockMonthTotal, StockSnapshot

KEY_FIELDS = ("item_id", "location_id", "counterpart_location_id")
AMOUNT_FIELDS = ("in_qty", "out_qty", "value")

snapshots, totals = StockSnapshot.__table__.c, StockMonthTotal.__table__.c


def list_distinct_dates(context: ReadContext, column: Column[date]) -> list[date]:
    # With both columns of the index prefix, MySQL skips from each date to the next.
    company_id = column.table.c.company_id
    statement = select(company_id, column).distinct().where(company_id == context.company.id)
    return [day for _, day in context.execute_query(statement)]


def list_snapshot_dates(context: ReadContext) -> list[date]:
    return list_distinct_dates(context, snapshots.date)


def list_missing_dates(context: ReadContext) -> list[date]:
    """Return the last day of each past quarter that has moves but no snapshot."""
    dates = {get_quarter_end(month) for month in list_distinct_dates(context, totals.month)}
    dates.difference_update(list_snapshot_dates(context))
    return sorted(day for day in dates if day < get_business_date())


def select_cumulative_totals(context: ReadContext, quarter_end: date) -> Select[Any]:
    sums = (func.sum(totals[name]).label(name) for name in AMOUNT_FIELDS)
    return (
        select(*totals[KEY_FIELDS], *sums)
        .where(totals.company_id == context.company.id, totals.month < quarter_end)
        .group_by(*totals[KEY_FIELDS])
    )


def create_all_snapshots(runtime: Runtime) -> None:
    run_for_each_company(runtime, create_missing_snapshots)


def create_missing_snapshots(runtime: Runtime, company_id: UUID) -> None:
    """Each quarter has its own transaction, so that postings wait for one at most."""
    caller = build_system_caller(company_id)
    with open_read_context(runtime.engine, caller) as context:
        missing_dates = list_missing_dates(context)
    for quarter_end in missing_dates:
        with open_write_context(runtime.engine, caller) as context:
            insert_snapshot(context, quarter_end)


def insert_snapshot(context: WriteContext, quarter_end: date) -> None:
    company = context.company
    rows = select_cumulative_totals(context, quarter_end).add_columns(
        func.unhex(func.replace(func.uuid(), "-", "")).label("id"),
        literal(company.id, snapshots.company_id.type).label("company_id"),
        literal(context.revision).label("revision"),
        literal(quarter_end).label("date"),
    )
    context.execute_bulk(
        insert(StockSnapshot).from_select(rows.selected_columns.keys(), rows), None
    )
    company.latest_snapshot_date = max(company.latest_snapshot_date or date.min, quarter_end)


def add_to_snapshots(context: WriteContext, month_changes: Sequence[Record]) -> None:
    """Add each change of a `StockMonthTotal` to the snapshots that include its month."""
    latest_date = context.company.latest_snapshot_date or date.min
    if all(change["month"] > latest_date for change in month_changes):
        return
    changes = [
        {name: change[name] for name in KEY_FIELDS + AMOUNT_FIELDS} | {"date": snapshot_date}
        for snapshot_date in list_snapshot_dates(context)
        for change in month_changes
        if change["month"] < snapshot_date
    ]
    context.increment_records(StockSnapshot, changes, AMOUNT_FIELDS)


def check_snapshots(context: ReadContext) -> Iterator[str]:
    for snapshot_date in list_snapshot_dates(context):
        stored = select(
            *snapshots[KEY_FIELDS], *(-snapshots[name] for name in AMOUNT_FIELDS)
        ).where(snapshots.company_id == context.company.id, snapshots.date == snapshot_date)
        rows = union_all(select_cumulative_totals(context, snapshot_date), stored).subquery().c
        has_difference = or_(*(func.sum(rows[name]) != 0 for name in AMOUNT_FIELDS))
        statement = select(rows.item_id).group_by(*rows[KEY_FIELDS]).having(has_difference)
        for item_id in context.session.scalars(statement):
            yield f"item {item_id}: the snapshot of {snapshot_date} differs from the monthly totals"
