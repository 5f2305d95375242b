"""What the reports that list items have in common."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.gst_codes import UNIT_LABELS
from dhuri.core.reports import Column, ColumnType, PageRange, ReportLink, ReportResult
from dhuri.core.tables import Record
from dhuri.inventory.entities import ITEMS
from dhuri.reports.pages import fetch_totalled_page

items = ITEMS.table.c

ITEM_FIELDS = (items.name.label("item"), items.sku, items.uom)
ITEM_COLUMNS = (
    Column("item", "Item"),
    Column("sku", "SKU", ColumnType.CODE),
    Column("unit", "Unit"),
)


def fetch_item_page(
    context: ReadContext,
    page: PageRange,
    statement: Select[Any],
    total_keys: Sequence[str],
    linked_report: str = "item-ledger",
    rank: ColumnElement[Any] | None = None,
) -> ReportResult:
    """Add `ITEM_COLUMNS` and a drill-down to the rows of `statement`, which selects `item_id`.

    The item's name follows either the order that `statement` has, or `rank`, highest first. `rank`
    must not be NULL.
    """

    def order_rows(rows: Select[Any]) -> Select[Any]:
        if rank is not None:
            rows = rows.where(build_rank_filter(statement, rank, page)).order_by(rank.desc())
        return add_item_names(rows)

    result = fetch_totalled_page(context, page, statement, total_keys, order_rows)
    describe_item_rows(result.rows, linked_report)
    return result


def describe_item_rows(rows: Sequence[Record], linked_report: str) -> None:
    """Add the unit and the drill-down to `rows`, which have `item_id` and `ITEM_FIELDS`."""
    for row in rows:
        if row["item"] is None:
            row["item"] = "Other charges"
        else:
            row["unit"] = UNIT_LABELS[row["uom"]]
            row["link"] = ReportLink(linked_report, {"item_id": row["item_id"]})


def build_rank_filter(
    statement: Select[Any], rank: ColumnElement[Any], page: PageRange
) -> ColumnElement[bool]:
    """Exclude the rows that rank below `page`, so that their names are not looked up."""
    if page.limit is None:
        return true()
    ranks = statement.with_only_columns(rank.label("item_rank")).order_by(rank.desc())
    page_ranks = ranks.limit(page.offset + page.limit).subquery()
    return rank >= select(func.min(page_ranks.c.item_rank)).scalar_subquery()


def add_item_names(statement: Select[Any]) -> Select[Any]:
    return (
        statement.add_columns(*ITEM_FIELDS)
        .outerjoin(ITEMS.table, items.id == statement.selected_columns.item_id)
        .order_by(items.name, items.id)
    )


def build_percentage(part: ColumnElement[Any], whole: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.round(part * 100 / func.nullif(func.abs(whole), 0), 1)
