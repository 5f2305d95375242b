"""Stores the pairs of identical rows and bills, so that a view matches only the other entries.

Neither side of a pair can be edited. A pair therefore holds until it is void, which each view
checks, or until another row replaces its row, which each import checks. The row has the bill's id,
and the bill has `has_gstr2b_pair`, so an index gives the unpaired entries of each side.
"""

from collections.abc import Collection, Iterable, Iterator
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, union_all, update

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.index_hints import force_index
from dhuri.documents.models import Document, DocumentStatus
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.gstr2b_near_pairs import store_near_pairs
from dhuri.gst_returns.gstr2b_open_entries import (
    EQUAL_FIELDS,
    KEY_FIELDS,
    build_row_filter,
    filter_sources,
    list_changed_sources,
    list_open_sources,
    portal_rows,
    select_bills,
    select_by_book_id,
)
from dhuri.gst_returns.gstr2b_versions import list_versioned_row_ids
from dhuri.gst_returns.inward import InwardSource, expenses, list_inward_sources
from dhuri.gst_returns.models import BINARY_COLLATION, GSTR2B_NUMBER_INDEX, Gstr2bImport
from dhuri.gst_returns.outward import documents
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.ledger.models import VoucherStatus
from dhuri.payments.models import Expense

# An import pairs the bills entered this long before its month. A view pairs any older one.
MAX_REPORTING_DELAY = timedelta(days=366)
# `Gstr2bRow` has each of these with the prefix `book_`.
BOOK_FIELDS = ("id", "ref_type", "branch_id", "date", "supplier_name")
BILL_TABLES = (Document.__table__, Expense.__table__)


def build_paired_filter(context: ReadContext, bill_id: ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match a `bill_id` that is the `book_id` of a row."""
    # A scalar subquery is always an index lookup. MySQL may turn EXISTS into a full scan.
    row_id = select_by_book_id(portal_rows.id).where(
        portal_rows.book_id == bill_id, portal_rows.company_id == context.company.id
    )
    return row_id.limit(1).scalar_subquery().is_not(None)


def list_void_book_ids(context: ReadContext, gstin: str | None) -> list[UUID]:
    """Return the paired bills whose rows have to be matched again.

    Such a bill is cancelled, is outside the caller's branches, has a duplicate that precedes it, or
    came from a branch that was renamed.
    """
    cancelled_ids = union_all(
        select(documents.id).where(
            documents.company_id == context.company.id, documents.status == DocumentStatus.CANCELLED
        ),
        select(expenses.id).where(
            expenses.company_id == context.company.id, expenses.status == VoucherStatus.REVERSED
        ),
    ).subquery()
    changed_sources = list_changed_sources(context, get_import_revision(context, gstin))
    statement = union_all(
        select(cancelled_ids).where(build_paired_filter(context, cancelled_ids.c.id)),
        select(portal_rows.book_id).where(
            build_row_filter(context, gstin),
            ~context.caller.build_branch_filter(portal_rows.book_branch_id),
        ),
        *select_duplicated_book_ids(context, gstin, changed_sources),
        select_renamed_book_ids(context, gstin),
    )
    return list(context.session.scalars(statement))


def get_import_revision(context: ReadContext, gstin: str | None) -> int:
    statement = select(func.max(Gstr2bImport.revision))
    return (
        context.session.scalar(statement.filter_by(company_id=context.company.id, gstin=gstin)) or 0
    )


def select_duplicated_book_ids(
    context: ReadContext, gstin: str | None, sources: Iterable[InwardSource]
) -> Iterator[Select[Any]]:
    """Select the paired bills that have a duplicate with a lower id among `sources`."""
    last_date = select(func.max(portal_rows.bill_date)).filter_by(company_id=context.company.id)
    for source in sources:
        bills = source.columns
        statement = force_index(select(portal_rows.book_id), GSTR2B_ROWS.table, GSTR2B_NUMBER_INDEX)
        statement = statement.where(
            build_row_filter(context, gstin),
            *(portal_rows[name] == bills[name] for name in KEY_FIELDS),
            portal_rows.book_id > bills["id"],
        )
        book_id = statement.correlate_except(GSTR2B_ROWS.table).limit(1).scalar_subquery()
        yield source.rows.add_columns(book_id).where(
            bills["bill_date"] <= last_date.scalar_subquery(), book_id.is_not(None)
        )


def select_renamed_book_ids(context: ReadContext, gstin: str | None) -> Select[Any]:
    """Select the paired transfers whose row has a former name of the sending branch."""
    _, transfers, _ = list_inward_sources(context, ReturnPeriod(gstin))
    bills = transfers.columns
    statement = select_by_book_id(portal_rows.book_supplier_name).where(
        portal_rows.book_id == bills["id"], portal_rows.company_id == context.company.id
    )
    return transfers.select_fields(["id"]).where(
        statement.limit(1).scalar_subquery() != bills["supplier_name"].collate(BINARY_COLLATION)
    )


def store_pairs(context: WriteContext, stored_import: Gstr2bImport) -> None:
    """Pair each open row of the import's GSTIN with an identical bill, or else a near one."""
    gstin = stored_import.gstin
    versioned_ids = list_versioned_row_ids(context, gstin)
    for is_void in (
        portal_rows.id.in_(versioned_ids),
        portal_rows.book_id.in_(list_void_book_ids(context, gstin)),
    ):
        release_pairs(context, build_row_filter(context, gstin) & is_void)

    period = ReturnPeriod(gstin, stored_import.month_start - MAX_REPORTING_DELAY)
    field_names = (
        *BOOK_FIELDS,
        *EQUAL_FIELDS,
        "taxed_value",
        "place_of_supply",
        "has_input_credit",
    )
    sources = list_open_sources(context, period)
    bills = select_bills(sources, field_names).subquery().c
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
    paired_ids = select_bills(
        filter_sources(sources, lambda bills: build_paired_filter(context, bills["id"])), ["id"]
    )
    set_pair_flags(context, context.session.scalars(paired_ids).all(), has_pair=True)
    # The update pairs a row with any one of its identical bills. `match_rows` breaks the tie.
    open_sources = list_open_sources(context, ReturnPeriod(gstin))
    duplicated_ids = union_all(*select_duplicated_book_ids(context, gstin, open_sources))
    release_pairs(context, portal_rows.book_id.in_(context.session.scalars(duplicated_ids).all()))
    store_near_pairs(context, gstin)


def release_pairs(context: WriteContext, condition: ColumnElement[bool]) -> None:
    """Remove the pairs of the rows that match `condition`. Call it before deleting a row."""
    is_released = condition & portal_rows.book_id.is_not(None)
    bill_ids = context.session.scalars(select(portal_rows.book_id).where(is_released)).all()
    set_pair_flags(context, bill_ids, has_pair=False)
    release = update(GSTR2B_ROWS.table).values({f"book_{name}": None for name in BOOK_FIELDS})
    context.execute_bulk(release.where(is_released), None)


def set_pair_flags(context: WriteContext, bill_ids: Collection[UUID], *, has_pair: bool) -> None:
    for table in BILL_TABLES:
        statement = update(table).where(
            table.c.company_id == context.company.id, table.c.id.in_(bill_ids)
        )
        context.execute_bulk(statement.values(has_gstr2b_pair=has_pair), None)


def check_pair_flags(context: ReadContext) -> Iterator[str]:
    for table in BILL_TABLES:
        statement = select(table.c.id).where(
            table.c.company_id == context.company.id,
            table.c.has_gstr2b_pair != build_paired_filter(context, table.c.id),
        )
        for bill_id in context.session.scalars(statement):
            yield f"{table.name} {bill_id}: has_gstr2b_pair disagrees with gstr2b_rows.book_id"
