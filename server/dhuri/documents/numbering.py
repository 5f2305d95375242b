from dhuri.companies.numbering import SeriesKind, allocate_number
from dhuri.core.context import WriteContext
from dhuri.documents.kinds import KIND_RULES
from dhuri.documents.models import Document, DocumentKind
from dhuri.documents.self_invoices import allocate_self_invoice_number

SERIES_BY_KIND = {
    kind: SeriesKind(kind.value, rules.default_prefix, rules.label.capitalize(), is_per_gstin=True)
    for kind, rules in KIND_RULES.items()
}
DRAFT_SERIES = SeriesKind("draft_document", "DRAFT")


def assign_series_number(context: WriteContext, document: Document) -> None:
    if not document.has_series_number:
        series = SERIES_BY_KIND[document.kind]
        document.number = allocate_number(context, series, document.branch_gstin, document.date)
        document.has_series_number = True
        if document.kind == DocumentKind.PURCHASE_BILL and document.is_reverse_charge:
            document.self_invoice_number = allocate_self_invoice_number(
                context, document.branch_gstin, document.party_gstin, document.date
            )


def assign_draft_number(context: WriteContext, document: Document) -> None:
    """Number a draft outside its own series, so that abandoning it leaves no gap there."""
    if not document.number:
        document.number = allocate_number(context, DRAFT_SERIES, None, document.date)
