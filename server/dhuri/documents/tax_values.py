"""Stores on an issued document the sums of its lines that the GST reports read."""

from collections.abc import Iterator, Sequence
from decimal import Decimal

from sqlalchemy import case, func, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.money import sum_decimals
from dhuri.documents.loading import LoadedDocument
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.documents.tax_totals import TAXED_KINDS, documents, lines


def set_tax_values(loaded: LoadedDocument) -> None:
    document = loaded.document
    if document.kind not in TAXED_KINDS:
        return
    taxed_lines = [line for line in loaded.lines if line.gst_rate]
    document.taxed_value = sum_or_none([line.taxable for line in taxed_lines])
    document.untaxed_value = sum_or_none(
        [line.taxable for line in loaded.lines if not line.gst_rate]
    )
    if not all(line.is_service for line in loaded.lines):
        unshipped_values = [
            line.taxable + line.tax
            for line in taxed_lines
            if loaded.sources.find_kind(line.source_line_id) != DocumentKind.DELIVERY_CHALLAN
        ]
        value = sum_or_none(unshipped_values)
        document.consignment_value = value and min(value, document.total)


def sum_or_none(values: Sequence[Decimal]) -> Decimal | None:
    return sum_decimals(values) if values else None


def check_tax_values(context: ReadContext) -> Iterator[str]:
    sources = Document.__table__.alias("sources").c
    is_from_challan = (
        select(sources.id)
        .where(
            sources.id == lines.source_document_id, sources.kind == DocumentKind.DELIVERY_CHALLAN
        )
        .exists()
    )
    is_taxed = lines.gst_rate > 0
    unshipped_value = func.sum(case((is_taxed & ~is_from_challan, lines.taxable + lines.tax)))
    consignment_value = func.least(unshipped_value, func.min(documents.total))
    line_sums = {
        "taxed_value": func.sum(case((is_taxed, lines.taxable))),
        "untaxed_value": func.sum(case((~is_taxed, lines.taxable))),
        "consignment_value": case((func.min(lines.is_service) == 0, consignment_value)),
    }
    differences = (
        func.min(documents[name]).is_distinct_from(line_sum) for name, line_sum in line_sums.items()
    )
    statement = select(documents.id).where(
        documents.company_id == context.company.id,
        documents.kind.in_(TAXED_KINDS),
        documents.status.in_(ISSUED_STATUSES),
        lines.document_id == documents.id,
    )
    for row in context.fetch_rows(statement.group_by(documents.id).having(or_(*differences))):
        yield f"document {row['id']}: one of {', '.join(line_sums)} differs from its lines"
