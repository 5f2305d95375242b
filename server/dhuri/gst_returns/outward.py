"""Selects and classifies outward supplies. A credit note's amounts are negative."""

from enum import StrEnum
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    String,
    Subquery,
    and_,
    case,
    func,
    or_,
    select,
    type_coerce,
)

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import DOCUMENT_TAX_INDEX, Document, DocumentKind, DocumentLine
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.documents.tax_totals import IS_EXPORT, IS_TAXED_TRANSFER
from dhuri.gst_returns.amounts import AMOUNT_FIELDS, TAX_FIELDS
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.gst_returns.settings import build_setting_column
from dhuri.inventory.models import GstTreatment
from dhuri.parties.models import GstCategory

documents, lines = Document.__table__.c, DocumentLine.__table__.c


class Section(StrEnum):
    """The keys of the portal's GSTR-1 file."""

    B2B = "b2b"
    B2CL = "b2cl"
    B2CS = "b2cs"
    EXPORTS = "exp"
    REGISTERED_NOTES = "cdnr"
    UNREGISTERED_NOTES = "cdnur"
    NIL = "nil"


SECTION_LABELS: dict[str, str] = {
    Section.B2B: "Registered buyers and SEZ",
    Section.B2CL: "Large unregistered sales",
    Section.B2CS: "Other unregistered sales",
    Section.EXPORTS: "Exports",
    Section.REGISTERED_NOTES: "Credit notes, registered",
    Section.UNREGISTERED_NOTES: "Credit notes, unregistered",
    Section.NIL: "Nil-rated, exempt and non-GST",
}

OUTWARD_KINDS = (DocumentKind.INVOICE, DocumentKind.CREDIT_NOTE, DocumentKind.TRANSFER)
IS_CREDIT_NOTE = documents.kind == DocumentKind.CREDIT_NOTE
HEADER_FIELDS = (
    "id",
    "kind",
    "number",
    "date",
    "party_id",
    "party_name",
    "party_gstin",
    "gst_category",
    "place_of_supply",
    "is_inter_state",
    "is_under_lut",
)


def apply_note_sign(column: ColumnElement[Any]) -> ColumnElement[Any]:
    is_note = documents.kind.in_(NOTE_KINDS)
    return case((is_note, -column), else_=column)


def build_charged_rate_column(
    is_under_lut: ColumnElement[bool], gst_rate: ColumnElement[Any]
) -> ColumnElement[Any]:
    """A line keeps its item's rate under a letter of undertaking, although no tax is charged."""
    return case((is_under_lut, 0 * gst_rate), else_=gst_rate)


def select_from_tax_index(*columns: ColumnElement[Any]) -> Select[Any]:
    """Start a query of `documents` that has conditions on `company_id`, `kind` and `date`."""
    return force_index(select(*columns), Document.__table__, DOCUMENT_TAX_INDEX)


def build_period_filter(context: ReadContext, period: ReturnPeriod) -> ColumnElement[bool]:
    """Match the documents of any kind and status that the GSTIN entered in the period."""
    return and_(
        documents.company_id == context.company.id,
        documents.date.between(period.start_date, period.end_date),
        documents.branch_gstin == period.gstin,
        context.caller.build_branch_filter(documents.branch_id),
        ~documents.is_opening,
    )


def build_outward_filter(context: ReadContext, period: ReturnPeriod) -> ColumnElement[bool]:
    return and_(
        build_period_filter(context, period),
        documents.kind.in_(OUTWARD_KINDS),
        or_(documents.kind != DocumentKind.TRANSFER, IS_TAXED_TRANSFER),
        documents.status.in_(ISSUED_STATUSES),
    )


def build_section_column(context: ReadContext) -> ColumnElement[str]:
    """Return the section of a document's taxable lines. A note follows its invoice."""
    invoices = Document.__table__.alias("invoices").c
    exceeds_limit, invoice_exceeds_limit = (
        row.total
        > build_setting_column(context, lambda setting: setting.large_invoice_limit, row.date)
        for row in (documents, invoices)
    )
    has_large_invoice = (
        select(invoices.id)
        .where(invoices.id == documents.source_doc_id, invoice_exceeds_limit)
        .exists()
    )
    is_registered = or_(
        documents.party_gstin.is_not(None), documents.gst_category == GstCategory.SEZ
    )
    is_large_note = and_(documents.is_inter_state, or_(exceeds_limit, has_large_invoice))
    note_section = case(
        (IS_EXPORT, Section.UNREGISTERED_NOTES.value),
        (is_registered, Section.REGISTERED_NOTES.value),
        (is_large_note, Section.UNREGISTERED_NOTES.value),
        else_=Section.B2CS.value,
    )
    return case(
        (IS_CREDIT_NOTE, note_section),
        (IS_EXPORT, Section.EXPORTS.value),
        (is_registered, Section.B2B.value),
        (and_(documents.is_inter_state, exceeds_limit), Section.B2CL.value),
        else_=Section.B2CS.value,
    )


def select_outward_documents(context: ReadContext, period: ReturnPeriod) -> Subquery:
    statement = select_from_tax_index(
        *documents[HEADER_FIELDS],
        apply_note_sign(documents.subtotal).label("taxable"),
        *(apply_note_sign(documents[name]).label(name) for name in (*TAX_FIELDS, "total")),
    )
    return statement.where(build_outward_filter(context, period)).subquery()


def select_section_documents(context: ReadContext, period: ReturnPeriod, section: str) -> Subquery:
    """Select the documents that have lines in `section`, with the amounts of those lines."""
    is_nil = section == Section.NIL
    taxable: ColumnElement[Any] = documents.untaxed_value
    if not is_nil:
        taxable = case((IS_EXPORT, documents.subtotal), else_=documents.taxed_value)
    # Every tax amount is on a taxable line.
    taxes = {name: 0 * documents[name] if is_nil else documents[name] for name in TAX_FIELDS}
    amounts: dict[str, ColumnElement[Any]] = {"taxable": taxable, **taxes}
    statement = select_from_tax_index(
        *documents[HEADER_FIELDS],
        *(apply_note_sign(amount).label(name) for name, amount in amounts.items()),
    ).where(
        build_outward_filter(context, period),
        taxable.is_not(None),
        ~IS_EXPORT if is_nil else build_section_column(context) == section,
    )
    return statement.subquery()


def select_outward_lines(context: ReadContext, period: ReturnPeriod) -> Subquery:
    """Select a document's line total for each rate, with HEADER_FIELDS and its own `section`."""
    # Summing first runs the costly classification once for each rate, and not for each line.
    keys = lines["document_id", "gst_rate", "gst_treatment"]
    sums = (
        select_from_tax_index(*keys, *(func.sum(lines[name]).label(name) for name in AMOUNT_FIELDS))
        .where(lines.document_id == documents.id, build_outward_filter(context, period))
        .group_by(*keys)
        .subquery()
    ).c
    is_taxable = or_(sums.gst_rate > 0, IS_EXPORT)
    treatment = case(
        (is_taxable, GstTreatment.TAXABLE.value),
        (sums.gst_treatment == GstTreatment.TAXABLE, GstTreatment.NIL_RATED.value),
        else_=type_coerce(sums.gst_treatment, String),
    )
    statement = select(
        *documents[HEADER_FIELDS],
        case((is_taxable, build_section_column(context)), else_=Section.NIL.value).label("section"),
        treatment.label("treatment"),
        or_(IS_EXPORT, documents.gst_category == GstCategory.SEZ).label("is_zero_rated"),
        build_charged_rate_column(documents.is_under_lut, sums.gst_rate).label("gst_rate"),
        *(apply_note_sign(sums[name]).label(name) for name in AMOUNT_FIELDS),
    )
    return statement.where(sums.document_id == documents.id).subquery()
