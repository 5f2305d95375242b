"""Selects the open entries: the GSTR-2B rows and the bills that are in no identical pair."""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Select,
    String,
    bindparam,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.types import TypeEngine

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index, force_revision_index
from dhuri.core.tables import Record
from dhuri.documents.models import DOCUMENT_PAIR_INDEX, DocumentKind, DocumentStatus
from dhuri.documents.tax_totals import IS_TAXED_TRANSFER
from dhuri.gst_returns.amounts import TAX_FIELDS
from dhuri.gst_returns.entities import GSTR2B_ROWS
from dhuri.gst_returns.gstr2b_matching import AMOUNT_TOLERANCE
from dhuri.gst_returns.inward import (
    EXPENSE_COLUMNS,
    PURCHASE_COLUMNS,
    TRANSFER_COLUMNS,
    Columns,
    FilterBuilder,
    InwardSource,
    expenses,
    list_inward_sources,
)
from dhuri.gst_returns.models import BINARY_COLLATION, GSTR2B_BOOK_INDEX
from dhuri.gst_returns.outward import documents
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.ledger.models import VoucherStatus
from dhuri.payments.models import EXPENSE_PAIR_INDEX

KEY_FIELDS = ("supplier_gstin", "bill_number", "bill_date")
EQUAL_FIELDS = (*KEY_FIELDS, "is_reverse_charge", *TAX_FIELDS)
SHARED_FIELDS = ("id", "supplier_name", "place_of_supply", "has_input_credit", *EQUAL_FIELDS)
ROW_FIELDS = (*SHARED_FIELDS, "taxable", "month_start", "kind", "original_number", "original_date")
BILL_FIELDS = (*SHARED_FIELDS, "ref_type", "number", "date", "branch_id")

portal_rows = GSTR2B_ROWS.table.c


def build_row_filter(context: ReadContext, gstin: str | None) -> ColumnElement[bool]:
    return (portal_rows.company_id == context.company.id) & (portal_rows.gstin == gstin)


def select_by_book_id(*columns: ColumnElement[Any]) -> Select[Any]:
    """Start a query of `portal_rows` that has a condition on `book_id`."""
    return force_index(select(*columns), GSTR2B_ROWS.table, GSTR2B_BOOK_INDEX)


def list_portal_rows(context: ReadContext, condition: ColumnElement[bool]) -> list[Record]:
    statement = select_by_book_id(*portal_rows[ROW_FIELDS]).where(condition)
    return context.fetch_rows(statement.order_by(portal_rows.id))


def build_open_bill_filter(bills: Columns) -> ColumnElement[bool]:
    """A supplier has to report the supplies that have a GSTIN and tax."""
    return ~bills["has_gstr2b_pair"] & bills["supplier_gstin"].is_not(None) & bills["has_tax"]


def list_open_sources(
    context: ReadContext, period: ReturnPeriod, void_ids: Collection[UUID] = ()
) -> list[InwardSource]:
    """Return the reportable supplies that are in no identical pair, or are among `void_ids`."""
    sources = list_inward_sources(context, period, DOCUMENT_PAIR_INDEX, EXPENSE_PAIR_INDEX)
    sources = filter_sources(sources, build_open_bill_filter)
    if void_ids:
        sources += filter_sources(
            list_inward_sources(context, period, "PRIMARY", "PRIMARY"),
            lambda supplies: supplies["id"].in_(void_ids),
        )
    return sources


def list_changed_sources(context: ReadContext, revision: int) -> list[InwardSource]:
    """Return the open bills of any GSTIN and status that changed after `revision`.

    Their columns include `is_void`.
    """
    is_cancelled = documents.status == DocumentStatus.CANCELLED
    sources = []
    for table, columns, is_bill, is_void in (
        (documents, PURCHASE_COLUMNS, documents.kind == DocumentKind.PURCHASE_BILL, is_cancelled),
        (documents, TRANSFER_COLUMNS, IS_TAXED_TRANSFER, is_cancelled),
        (expenses, EXPENSE_COLUMNS, true(), expenses.status == VoucherStatus.REVERSED),
    ):
        rows = force_revision_index(select(), table.id.table).where(
            table.company_id == context.company.id, table.revision > revision, is_bill
        )
        sources.append(InwardSource(rows, columns | {"is_void": is_void}))
    return filter_sources(sources, build_open_bill_filter)


def filter_sources(
    sources: Iterable[InwardSource], build_filter: FilterBuilder
) -> list[InwardSource]:
    """Filter each source, so that their union materialises only the matching rows."""
    return [source.filter_rows(build_filter) for source in sources]


def select_bills(
    sources: Iterable[InwardSource], field_names: Collection[str]
) -> CompoundSelect[Any]:
    return union_all(*(source.select_fields(field_names) for source in sources))


def list_bills(context: ReadContext, sources: Iterable[InwardSource]) -> list[Record]:
    bills = select_bills(sources, (*BILL_FIELDS, "taxed_value")).subquery().c
    statement = select(*bills[BILL_FIELDS], bills.taxed_value.label("taxable"))
    return context.fetch_rows(statement.order_by(bills.id))


def create_supplier_filter(context: ReadContext, is_open: ColumnElement[bool]) -> FilterBuilder:
    """Match the supplies whose supplier has an `is_open` row that their sign can pair with."""
    statement = select_by_book_id(
        build_pan_column(portal_rows.supplier_gstin), portal_rows.taxable <= AMOUNT_TOLERANCE
    )
    rows = context.execute_query(statement.where(is_open).distinct()).all()
    pans = bind_list({pan for pan, _ in rows}, String())
    note_pans = bind_list({pan for pan, can_pair_note in rows if can_pair_note}, String())

    def build_filter(supplies: Columns) -> ColumnElement[bool]:
        pan = build_pan_column(supplies["supplier_gstin"])
        return pan.in_(pans) & (supplies["is_bill"] | pan.in_(note_pans))

    return build_filter


def build_pan_column(gstin: ColumnElement[str]) -> ColumnElement[str]:
    return func.substring(gstin, 3, 10).collate(BINARY_COLLATION)


def bind_list(values: Iterable[object], value_type: TypeEngine[Any]) -> BindParameter[Any]:
    """Each source of a union repeats the list, and a shared parameter is encoded only once."""
    return bindparam(None, list(values), value_type, expanding=True)
