"""Stores the near pairs: open rows and bills that share a serial number, but are not identical.

NUMBER_PASSES run first, and compare only entries with one serial key. A near pair therefore holds
until a bill with its key is added or cancelled, or the branch that sent it is edited, which each
view checks, or until the rows change, when all near pairs are replaced.
"""

from collections.abc import Iterator
from typing import Any
from zlib import crc32

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, delete, false, select, union_all

from dhuri.core.caller import build_system_caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.index_hints import force_index
from dhuri.core.tables import Record
from dhuri.documents.tax_totals import IS_TAXED_TRANSFER
from dhuri.gst_returns.amounts import sum_tax
from dhuri.gst_returns.entities import GSTR2B_NEAR_PAIRS
from dhuri.gst_returns.gstr2b_matching import (
    NUMBER_PASSES,
    build_number_key,
    build_serial_key,
    match_rows,
)
from dhuri.gst_returns.gstr2b_open_entries import (
    KEY_FIELDS,
    build_row_filter,
    create_supplier_filter,
    filter_sources,
    list_bills,
    list_changed_sources,
    list_open_sources,
    list_portal_rows,
    portal_rows,
    select_by_book_id,
)
from dhuri.gst_returns.gstr2b_versions import list_versioned_row_ids, remove_amended_rows
from dhuri.gst_returns.inward import branches
from dhuri.gst_returns.models import GSTR2B_HASH_INDEX, Gstr2bNearPair
from dhuri.gst_returns.outward import documents, select_from_tax_index
from dhuri.gst_returns.periods import ReturnPeriod

COPIED_FIELDS = (
    *("id", "ref_type", "number", "date", "branch_id", "has_input_credit", "supplier_name"),
    *KEY_FIELDS,
)

near_pairs = GSTR2B_NEAR_PAIRS.table.c


def calculate_serial_hash(entry: Record) -> int:
    """A collision only makes a view match the entries of another key again."""
    return crc32(to_json(build_serial_key(entry) or build_number_key(entry)))


def store_near_pairs(context: WriteContext, gstin: str) -> None:
    context.execute_bulk(delete(Gstr2bNearPair).where(build_gstin_filter(context, gstin)), None)
    is_open = build_row_filter(context, gstin) & portal_rows.book_id.is_(None)
    # The pairs serve every user, so they cover the branches that the caller cannot see.
    company_context = ReadContext(
        context.session, build_system_caller(context.company.id), context.company
    )
    sources = list_open_sources(company_context, ReturnPeriod(gstin))
    bills = list_bills(context, filter_sources(sources, create_supplier_filter(context, is_open)))
    has_open_bills = portal_rows.supplier_gstin.in_({bill["supplier_gstin"] for bill in bills})
    rows = remove_amended_rows(list_portal_rows(context, is_open & has_open_bills))
    # A view needs every version of a document to find the latest one, which then competes with
    # the other rows of its serial key.
    versioned_ids = list_versioned_row_ids(context, gstin)
    versioned_hashes = {
        calculate_serial_hash(row)
        for row in rows
        if row["original_number"] or row["id"] in versioned_ids
    }
    records = [
        {name: match.bill[name] for name in COPIED_FIELDS}
        | {
            "gstin": gstin,
            "row_id": match.portal_row["id"],
            "month_start": match.portal_row["month_start"],
            "serial_hash": calculate_serial_hash(match.bill),
            "status": match.status.value,
            "remark": match.remark,
            "portal_tax": sum_tax(match.portal_row),
            "book_tax": sum_tax(match.bill),
        }
        for match in match_rows(rows, bills, NUMBER_PASSES)
        if match.bill and calculate_serial_hash(match.bill) not in versioned_hashes
    ]
    context.insert_records(Gstr2bNearPair, records)


def build_gstin_filter(context: ReadContext, gstin: str | None) -> ColumnElement[bool]:
    return (near_pairs.company_id == context.company.id) & (near_pairs.gstin == gstin)


def build_valid_filter(
    context: ReadContext, gstin: str | None, is_void_row: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match the near pairs that still hold. `is_void_row` matches the rows that have reopened."""
    is_own = build_gstin_filter(context, gstin)
    revision = context.session.scalar(select(near_pairs.revision).where(is_own).limit(1))
    if revision is None:
        return false()
    changed_entries = union_all(
        *select_changed_bills(context, is_own, revision),
        select_pairs_of_changed_senders(context, is_own, revision),
        select_by_book_id(*portal_rows[KEY_FIELDS]).where(is_void_row),
        select(*near_pairs[KEY_FIELDS]).where(
            is_own, ~context.caller.build_branch_filter(near_pairs.branch_id)
        ),
    )
    changed_hashes = set(map(calculate_serial_hash, context.fetch_rows(changed_entries)))
    # Later queries repeat the filter, so it lists only the hashes that are stored.
    statement = select(near_pairs.serial_hash).where(
        is_own, near_pairs.serial_hash.in_(changed_hashes)
    )
    return is_own & near_pairs.serial_hash.not_in(context.session.scalars(statement).all())


def select_changed_bills(
    context: ReadContext, is_own: ColumnElement[bool], revision: int
) -> Iterator[Select[Any]]:
    """Select the open bills that may have been added or cancelled after `revision`."""
    for source in list_changed_sources(context, revision):
        bills = source.columns
        yield source.select_fields(KEY_FIELDS).where(
            bills["supplier_gstin"].in_(select_near_values("supplier_gstin", is_own)),
            bills["is_void"] | bills["id"].not_in(select_near_values("id", is_own)),
        )


def select_pairs_of_changed_senders(
    context: ReadContext, is_own: ColumnElement[bool], revision: int
) -> Select[Any]:
    """The pair of a transfer has a copy of the sending branch's name, which can be edited."""
    changed_ids = select(branches.id).where(
        branches.company_id == context.company.id, branches.revision > revision
    )
    return select_from_tax_index(*near_pairs[KEY_FIELDS]).where(
        documents.company_id == context.company.id,
        IS_TAXED_TRANSFER,
        # With an empty list, the database reads no transfer.
        documents.branch_id.in_(context.session.scalars(changed_ids).all()),
        near_pairs.id == documents.id,
        is_own,
    )


def select_near_values(field_name: str, condition: ColumnElement[bool]) -> Select[Any]:
    """Return a subquery for IN that is hashed once, whatever the tables' statistics."""
    statement = select(near_pairs[field_name]).where(condition)
    statement = force_index(statement, GSTR2B_NEAR_PAIRS.table, GSTR2B_HASH_INDEX)
    return statement.prefix_with("/*+ SUBQUERY(MATERIALIZATION) */")
