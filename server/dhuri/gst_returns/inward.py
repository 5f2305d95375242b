"""Selects inward supplies: bills, debit notes (negative), taxed transfers and expenses with GST."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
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
    true,
    union_all,
)

from dhuri.companies.models import Branch
from dhuri.core.context import ReadContext
from dhuri.core.gst_codes import EXPORT_STATE_CODE
from dhuri.core.index_hints import force_index
from dhuri.core.tables import Record
from dhuri.documents.models import DOCUMENT_TAX_INDEX, Document, DocumentKind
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
from dhuri.payments.models import EXPENSE_TAX_INDEX, Expense

expenses, branches = Expense.__table__.c, Branch.__table__.c

INWARD_KINDS = (DocumentKind.PURCHASE_BILL, DocumentKind.DEBIT_NOTE)
IS_ISSUED_PURCHASE = documents.kind.in_(INWARD_KINDS) & documents.status.in_(ISSUED_STATUSES)
SHARED_FIELDS = (
    *("id", "number", "date", "branch_id"),
    *("party_id", "place_of_supply", "is_reverse_charge", "has_gstr2b_pair"),
)

Columns = dict[str, ColumnElement[Any]]
FilterBuilder = Callable[[Columns], ColumnElement[bool]]
"""Returns a condition on one source, given its columns by field name."""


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
    "is_bill": documents.kind == DocumentKind.PURCHASE_BILL,
    "has_input_credit": documents.branch_gstin.is_not(None),
    "has_tax": (documents.igst != 0) | (documents.cgst != 0),
    "taxable": apply_note_sign(documents.subtotal),
    # The value without the document's untaxed lines, as the portal counts it.
    "taxed_value": apply_note_sign(func.coalesce(documents.taxed_value, 0)),
    **{name: apply_note_sign(documents[name]) for name in (*TAX_FIELDS, "total")},
}
SUPPLY_FIELDS = tuple(PURCHASE_COLUMNS)
TRANSFER_COLUMNS: Columns = PURCHASE_COLUMNS | {
    "branch_id": documents.to_branch_id,
    "supplier_name": branches.name,
    "supplier_gstin": documents.branch_gstin,
    "bill_number": documents.number,
    "is_bill": true(),
}
EXPENSE_COLUMNS: Columns = {
    **{name: expenses[name] for name in PURCHASE_COLUMNS if name in expenses},
    "ref_type": literal(Expense.ref_type),
    "bill_number": expenses.supplier_bill_number,
    "bill_date": expenses.supplier_bill_date,
    "has_tax": (expenses.igst != 0) | (expenses.cgst != 0),
    "is_bill": true(),
    "taxed_value": expenses.taxable,
    "is_import": expenses.supplier_state_code == EXPORT_STATE_CODE,
}


@dataclass(frozen=True)
class InwardSource:
    rows: Select[Any]
    """Has the conditions, and no columns."""
    columns: Columns

    def select_fields(self, field_names: Collection[str]) -> Select[Any]:
        return self.rows.add_columns(*(self.columns[name].label(name) for name in field_names))

    def filter_rows(self, build_filter: FilterBuilder) -> "InwardSource":
        return InwardSource(self.rows.where(build_filter(self.columns)), self.columns)


def select_inward_supplies(
    context: ReadContext, period: ReturnPeriod, field_names: Collection[str] = SUPPLY_FIELDS
) -> Subquery:
    """MySQL materialises every column of a union, so an aggregate passes only its `field_names`."""
    sources = list_inward_sources(context, period)
    return union_all(*(source.select_fields(field_names) for source in sources)).subquery()


def list_inward_sources(
    context: ReadContext,
    period: ReturnPeriod,
    purchase_index_name: str = DOCUMENT_TAX_INDEX,
    expense_index_name: str = EXPENSE_TAX_INDEX,
) -> list[InwardSource]:
    """Return the purchases, the received transfers and the expenses."""
    purchases = force_index(select(), Document.__table__, purchase_index_name).where(
        build_period_filter(context, period), IS_ISSUED_PURCHASE
    )
    senders = Document.__table__.join(Branch.__table__, branches.id == documents.branch_id)
    transfers = select_from_tax_index().where(
        documents.company_id == context.company.id,
        IS_TAXED_TRANSFER,
        documents.date.between(period.start_date, period.end_date),
        documents.party_gstin == period.gstin,
        documents.status.in_(ISSUED_STATUSES),
        context.caller.build_branch_filter(documents.to_branch_id),
    )
    taxed_expenses = force_index(select(), Expense.__table__, expense_index_name).where(
        expenses.company_id == context.company.id,
        expenses.date.between(period.start_date, period.end_date),
        expenses.branch_gstin == period.gstin,
        expenses.status == VoucherStatus.POSTED,
        context.caller.build_branch_filter(expenses.branch_id),
        expenses.gst_rate > 0,
    )
    return [
        InwardSource(purchases, PURCHASE_COLUMNS),
        InwardSource(transfers.select_from(senders), TRANSFER_COLUMNS),
        InwardSource(taxed_expenses, EXPENSE_COLUMNS),
    ]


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
