"""Stores the pairs of identical rows and bills, so that a view matches only the other entries.

Neither side of a pair can be edited. A pair therefore holds until its bill is cancelled, which each
view checks, or until another row replaces its row, which each import checks.
"""

from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, union_all, update

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.index_hints import force_index
from dhuri.documents.models import DocumentStatus
from dhuri.gst_returns.amounts import TAX_FIELDS
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.inward import Columns, expenses, select_matching_supplies
from dhuri.gst_returns.models import (
    GSTR2B_BOOK_INDEX,
    GSTR2B_DATE_INDEX,
    GSTR2B_NUMBER_INDEX,
    Gstr2bImport,
)
from dhuri.gst_returns.outward import documents
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.ledger.models import VoucherStatus

# An import pairs the bills entered this long before its month. A view pairs any older one.
MAX_REPORTING_DELAY = timedelta(days=366)
# `Gstr2bRow` has each of these with the prefix `book_`.
BOOK_FIELDS = ("id", "ref_type", "branch_id", "date", "has_input_credit", "supplier_name")
EQUAL_FIELDS = ("supplier_gstin", "bill_number", "bill_date", "is_reverse_charge", *TAX_FIELDS)

portal_rows = GSTR2B_ROWS.table.c


def build_row_filter(context: ReadContext, gstin: str | None) -> ColumnElement[bool]:
    return (portal_rows.company_id == context.company.id) & (portal_rows.gstin == gstin)


def select_by_book_id(*columns: ColumnElement[Any]) -> Select[Any]:
    """Start a query of `portal_rows` that has a condition on `book_id`."""
    return force_index(select(*columns), GSTR2B_ROWS.table, GSTR2B_BOOK_INDEX)


def build_reportable_filter(bills: Columns) -> ColumnElement[bool]:
    """Match the supplies that a supplier has to report: those with a GSTIN and with tax."""
    return bills["supplier_gstin"].is_not(None) & bills["has_tax"]


def build_open_bill_filter(context: ReadContext, bills: Columns) -> ColumnElement[bool]:
    """Match the reportable supplies that are in no stored pair."""
    # A scalar subquery is always an index lookup. MySQL may turn NOT EXISTS into a full scan.
    row_id = select_by_book_id(portal_rows.id).where(
        portal_rows.book_id == bills["id"], portal_rows.company_id == context.company.id
    )
    return row_id.limit(1).scalar_subquery().is_(None) & build_reportable_filter(bills)


def select_paired_ids(context: ReadContext, period: ReturnPeriod) -> Select[Any]:
    """Select the bills of `period` that are in a stored pair, as a subquery that is hashed once."""
    statement = select(portal_rows.book_id).where(
        build_row_filter(context, period.gstin),
        portal_rows.book_date.between(period.start_date, period.end_date),
    )
    statement = statement.prefix_with("/*+ SUBQUERY(MATERIALIZATION) */")
    return force_index(statement, GSTR2B_ROWS.table, GSTR2B_DATE_INDEX)


def list_void_book_ids(context: ReadContext, gstin: str | None) -> list[UUID]:
    """Return the paired bills that are now cancelled, or are outside the caller's branches."""
    cancelled_ids = union_all(
        select(documents.id).where(
            documents.company_id == context.company.id, documents.status == DocumentStatus.CANCELLED
        ),
        select(expenses.id).where(
            expenses.company_id == context.company.id, expenses.status == VoucherStatus.REVERSED
        ),
    ).subquery()
    statement = union_all(
        select_by_book_id(portal_rows.book_id).where(
            build_row_filter(context, gstin), portal_rows.book_id == cancelled_ids.c.id
        ),
        select(portal_rows.book_id).where(
            build_row_filter(context, gstin),
            ~context.caller.build_branch_filter(portal_rows.book_branch_id),
        ),
    )
    return list(context.session.scalars(statement))


def store_pairs(context: WriteContext, stored_import: Gstr2bImport) -> None:
    """Pair each open row of the import's GSTIN with an identical bill."""
    gstin = stored_import.gstin
    versioned_ids = list_versioned_row_ids(context, gstin)
    release = update(GSTR2B_ROWS.table).values({f"book_{name}": None for name in BOOK_FIELDS})
    for is_void in (
        portal_rows.id.in_(versioned_ids),
        portal_rows.book_id.in_(list_void_book_ids(context, gstin)),
    ):
        context.execute_bulk(release.where(build_row_filter(context, gstin), is_void), None)

    period = ReturnPeriod(gstin, stored_import.month_start - MAX_REPORTING_DELAY)
    field_names = (*BOOK_FIELDS, *EQUAL_FIELDS, "taxed_value", "place_of_supply")
    build_filter = partial(build_open_bill_filter, context)
    bills = select_matching_supplies(context, period, field_names, build_filter).subquery().c
    pairing = update(GSTR2B_ROWS.table).where(
        build_row_filter(context, gstin),
        portal_rows.book_id.is_(None),
        portal_rows.original_number == "",
        portal_rows.id.not_in(versioned_ids),
        *(portal_rows[name] == bills[name] for name in EQUAL_FIELDS),
        # The collation of the columns ignores accents and trailing spaces.
        func.hex(portal_rows.bill_number) == func.hex(bills.bill_number),
        portal_rows.taxable == bills.taxed_value,
        portal_rows.place_of_supply.in_(["", bills.place_of_supply]),
        portal_rows.has_input_credit | ~bills.has_input_credit,
    )
    pairing = pairing.prefix_with(f"/*+ INDEX({GSTR2B_ROWS.name} {GSTR2B_NUMBER_INDEX}) */")
    context.execute_bulk(
        pairing.values({f"book_{name}": bills[name] for name in BOOK_FIELDS}), None
    )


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
