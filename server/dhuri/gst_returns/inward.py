"""Selects inward supplies: bills, debit notes (negative), taxed transfers and expenses with GST."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    case,
    func,
    literal,
    or_,
    select,
    union_all,
)

from dhuri.companies.models import Branch
from dhuri.core.context import ReadContext
from dhuri.core.gst_codes import EXPORT_STATE_CODE
from dhuri.core.index_hints import force_index
from dhuri.core.tables import Record
from dhuri.documents.models import DocumentKind
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.documents.tax_totals import IS_TAXED_TRANSFER
from dhuri.gst_returns.amounts import TAX_FIELDS
from dhuri.gst_returns.outward import (
    apply_note_sign,
    build_period_filter,
    documents,
    lines,
    select_from_tax_index,
)
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.inventory.models import GstTreatment
from dhuri.ledger.models import VoucherStatus
from dhuri.parties.models import GstCategory
from dhuri.payments.models import Expense

expenses, branches = Expense.__table__.c, Branch.__table__.c

EXPENSE_DATE_INDEX = "ix_expenses_company_id_date"
INWARD_KINDS = (DocumentKind.PURCHASE_BILL, DocumentKind.DEBIT_NOTE)
IS_ISSUED_PURCHASE = documents.kind.in_(INWARD_KINDS) & documents.status.in_(ISSUED_STATUSES)
SHARED_FIELDS = ("id", "number", "date", "party_id", "place_of_supply", "is_reverse_charge")

Columns = dict[str, ColumnElement[Any]]

PURCHASE_COLUMNS: Columns = {
    **{name: documents[name] for name in SHARED_FIELDS},
    "ref_type": literal("document"),
    "supplier_name": documents.party_name,
    "supplier_gstin": documents.party_gstin,
    # A debit note inherits these from its bill, so they do not identify the supplier's note.
    "bill_number": case(
        (documents.kind == DocumentKind.DEBIT_NOTE, ""), else_=documents.supplier_bill_number
    ),
    "bill_date": case(
        (documents.kind == DocumentKind.DEBIT_NOTE, documents.date),
        else_=func.coalesce(documents.supplier_bill_date, documents.date),
    ),
    "is_import": or_(
        documents.gst_category == GstCategory.OVERSEAS,
        documents.party_state_code == EXPORT_STATE_CODE,
    ),
    "has_input_credit": documents.branch_gstin.is_not(None),
    "taxable": apply_note_sign(documents.subtotal),
    **{name: apply_note_sign(documents[name]) for name in (*TAX_FIELDS, "total")},
}
SUPPLY_FIELDS = tuple(PURCHASE_COLUMNS)
TRANSFER_COLUMNS: Columns = PURCHASE_COLUMNS | {
    "supplier_name": branches.name,
    "supplier_gstin": documents.branch_gstin,
    "bill_number": documents.number,
}
EXPENSE_COLUMNS: Columns = {
    **{name: expenses[name] for name in PURCHASE_COLUMNS if name in expenses},
    "ref_type": literal(Expense.ref_type),
    "bill_number": expenses.supplier_bill_number,
    "bill_date": expenses.supplier_bill_date,
    "is_import": expenses.supplier_state_code == EXPORT_STATE_CODE,
}


def select_inward_supplies(
    context: ReadContext, period: ReturnPeriod, field_names: Collection[str] = SUPPLY_FIELDS
) -> Subquery:
    """MySQL materialises every column of a union, so an aggregate passes only its `field_names`."""
    return union_all(*select_inward_sources(context, period, field_names)).subquery()


def select_inward_sources(
    context: ReadContext, period: ReturnPeriod, field_names: Collection[str]
) -> tuple[Select[Any], Select[Any], Select[Any]]:
    """Return the queries for purchases, received transfers and expenses."""

    def label_columns(columns: Columns) -> list[ColumnElement[Any]]:
        return [columns[name].label(name) for name in field_names]

    purchases = select_from_tax_index(*label_columns(PURCHASE_COLUMNS)).where(
        build_period_filter(context, period), IS_ISSUED_PURCHASE
    )
    transfers = select(*label_columns(TRANSFER_COLUMNS)).where(
        documents.company_id == context.company.id,
        IS_TAXED_TRANSFER,
        documents.date.between(period.start_date, period.end_date),
        documents.party_gstin == period.gstin,
        documents.status.in_(ISSUED_STATUSES),
        context.caller.build_branch_filter(documents.to_branch_id),
        branches.id == documents.branch_id,
    )
    taxed_expenses = select(*label_columns(EXPENSE_COLUMNS)).where(
        expenses.company_id == context.company.id,
        expenses.date.between(period.start_date, period.end_date),
        expenses.branch_gstin == period.gstin,
        expenses.status == VoucherStatus.POSTED,
        context.caller.build_branch_filter(expenses.branch_id),
        expenses.gst_rate > 0,
    )
    taxed_expenses = force_index(taxed_expenses, Expense.__table__, EXPENSE_DATE_INDEX)
    return purchases, transfers, taxed_expenses


def build_taxed_value_column(supplies: Subquery) -> ColumnElement[Any]:
    """Return `taxable` without the document's untaxed lines, as the portal counts it."""
    line_total = (
        select(func.sum(case((lines.gst_rate > 0, lines.taxable), else_=0)))
        .where(lines.document_id == supplies.c.id)
        .scalar_subquery()
    )
    return func.coalesce(line_total * func.sign(supplies.c.taxable), supplies.c.taxable)


def sum_untaxed_purchases(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    """Sum nil-rated, exempt and composition purchases by `is_non_gst` and `is_inter_state`."""
    keys = (
        (lines.gst_treatment == GstTreatment.NON_GST).label("is_non_gst"),
        documents.is_inter_state,
    )
    taxable = func.sum(apply_note_sign(lines.taxable)).label("taxable")
    statement = select_from_tax_index(*keys, taxable).where(
        lines.document_id == documents.id,
        build_period_filter(context, period),
        IS_ISSUED_PURCHASE,
        ~PURCHASE_COLUMNS["is_import"],
        or_(lines.gst_rate == 0, documents.gst_category == GstCategory.COMPOSITION),
    )
    return context.fetch_rows(statement.group_by(*keys))
