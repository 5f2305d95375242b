"""What the reports that list items have in common."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, func

from dhuri.core.context import ReadContext
from dhuri.core.gst_codes import UNIT_LABELS
from dhuri.core.reports import Column, ColumnType, PageRange, ReportLink, ReportResult
from dhuri.inventory.entities import ITEMS
from dhuri.reports.pages import fetch_totalled_page

items = ITEMS.table.c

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
) -> ReportResult:
    """Add `ITEM_COLUMNS` and a drill-down to the rows of `statement`, which selects `item_id`.

    The item's name follows any order that `statement` has.
    """
    named_rows = (
        statement.add_columns(items.name.label("item"), items.sku, items.uom)
        .outerjoin(ITEMS.table, items.id == statement.selected_columns.item_id)
        .order_by(items.name, items.id)
    )
    result = fetch_totalled_page(context, page, named_rows, total_keys)
    for row in result.rows:
        if row["item"] is None:
            row["item"] = "Other charges"
        else:
            row["unit"] = UNIT_LABELS[row["uom"]]
            row["link"] = ReportLink(linked_report, {"item_id": row["item_id"]})
    return result


def build_percentage(part: ColumnElement[Any], whole: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.round(part * 100 / func.nullif(func.abs(whole), 0), 1)
