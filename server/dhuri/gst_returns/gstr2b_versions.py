"""A later GSTR-2B can amend or repeat a document. Only its latest version is matched."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.tables import Record
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.gstr2b_open_entries import build_row_filter, portal_rows, select_by_book_id
from dhuri.gst_returns.models import GSTR2B_NUMBER_INDEX


def remove_amended_rows(rows: Sequence[Record]) -> list[Record]:
    """Keep only the latest version of each document."""
    latest_rows = {}
    for row in sorted(rows, key=lambda row: (row["month_start"], row["original_number"])):
        number = row["original_number"] or row["bill_number"]
        bill_date = row["original_date"] or row["bill_date"]
        latest_rows[row["supplier_gstin"], row["kind"], number.upper(), bill_date] = row
    return list(latest_rows.values())


def list_versioned_row_ids(context: ReadContext, gstin: str) -> set[UUID]:
    """Return the rows that amend or repeat another row, with those others."""
    others = GSTR2B_ROWS.table.alias("others")
    number = func.coalesce(func.nullif(portal_rows.original_number, ""), portal_rows.bill_number)
    statement = select_by_book_id(portal_rows.id, others.c.id).where(
        build_row_filter(context, gstin),
        portal_rows.book_id.is_(None),
        *(
            others.c[name] == portal_rows[name]
            for name in ("company_id", "gstin", "supplier_gstin")
        ),
        others.c.bill_number == number,
        others.c.bill_date == func.coalesce(portal_rows.original_date, portal_rows.bill_date),
        others.c.id != portal_rows.id,
    )
    # The table's statistics predate the import, so MySQL could choose a quadratic join order.
    statement = force_index(statement, others, GSTR2B_NUMBER_INDEX).prefix_with("STRAIGHT_JOIN")
    return {
        row_id for row_ids in context.session.connection().execute(statement) for row_id in row_ids
    }
