"""Cancels a document by reversal, or closes what is left of it."""

from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.money import ZERO
from dhuri.documents.approval import set_approvers
from dhuri.documents.events import record_event
from dhuri.documents.kinds import BILL_KINDS, KIND_RULES, NON_POSTING_KINDS
from dhuri.documents.last_rates import delete_last_rates
from dhuri.documents.lead_progress import reopen_leads
from dhuri.documents.links import record_fulfilment, release_sources, update_source_statuses
from dhuri.documents.loading import (
    LoadedDocument,
    build_posting_source,
    get_editable_document,
    list_later_documents,
    load_document,
)
from dhuri.documents.models import Document, DocumentAction, DocumentKind, DocumentStatus
from dhuri.documents.origins import release_origin
from dhuri.documents.permissions import DOCUMENT_CANCEL, KIND_PERMISSIONS
from dhuri.documents.sales_totals import add_to_sales_total
from dhuri.documents.schemas import DocumentRemark
from dhuri.documents.settlement import settle_document
from dhuri.documents.statuses import (
    DOCUMENT_TRANSITIONS,
    ISSUED_STATUSES,
    OPEN_STATUSES,
    UNISSUED_STATUSES,
)
from dhuri.documents.stock import reverse_document_stock
from dhuri.documents.tax_totals import remove_from_tax_totals
from dhuri.documents.trade_totals import reverse_trade
from dhuri.documents.transfers import return_transit_stock, write_off_transit_stock
from dhuri.ledger.posting import find_lock_date, reverse_ledger_lines
from dhuri.tds.debit_notes import restore_bill_tds
from dhuri.tds.deductions import reverse_tds

CLOSABLE_KINDS = NON_POSTING_KINDS | {DocumentKind.DELIVERY_CHALLAN, DocumentKind.TRANSFER}


def cancel_document(context: WriteContext, document_id: UUID, body: DocumentRemark) -> Document:
    """The document keeps its number, and its quantities return to its sources."""
    document = get_editable_document(context, document_id)
    loaded = load_document(context, document)
    if document.status in ISSUED_STATUSES:
        context.caller.require_permission(DOCUMENT_CANCEL)
        require_reversible_document(context, document)
        reverse_document(context, loaded)
    DOCUMENT_TRANSITIONS.change_status(document, DocumentStatus.CANCELLED)
    set_approvers(document, [])

    release_sources(loaded)
    release_origin(context, document)
    for source in loaded.sources.documents.values():
        source.is_closed_short = False
    update_source_statuses(loaded.sources)
    record_event(context, document, DocumentAction.CANCELLED, body.reason)
    return document


def close_document(context: WriteContext, document_id: UUID, body: DocumentRemark) -> Document:
    """Mark a document done with quantity still pending. Either end may close a transfer."""
    document = context.get_row(Document, document_id)
    context.caller.require_permission(KIND_PERMISSIONS[document.kind].create)
    if document.kind not in CLOSABLE_KINDS:
        raise ConflictError(
            f"{KIND_RULES[document.kind].label.capitalize()}s cannot be closed short."
        )
    DOCUMENT_TRANSITIONS.require_status(document, *OPEN_STATUSES)
    for later in list_later_documents(context, document):
        if later.status in UNISSUED_STATUSES:
            raise ConflictError(
                f"Finish or cancel {later.number} first.", code="has_later_documents"
            )

    if document.kind == DocumentKind.TRANSFER:
        write_off_transit_stock(context, document)
    document.is_closed_short = True
    DOCUMENT_TRANSITIONS.change_status(document, DocumentStatus.DONE)
    record_event(context, document, DocumentAction.CLOSED, body.reason)
    return document


def require_reversible_document(context: ReadContext, document: Document) -> None:
    is_settled = document.settled_amount > document.applied_amount
    if document.kind in BILL_KINDS and (is_settled or find_lock_date(context, document.date)):
        cause = "has a payment or a note against it" if is_settled else "is in a locked period"
        (note_kind,) = KIND_RULES[document.kind].target_kinds
        raise ConflictError(
            f"{document.number} {cause}. Reverse it with a {KIND_RULES[note_kind].label}.",
            code="needs_note",
        )
    if is_settled:
        raise ConflictError(f"Reverse the payment that uses {document.number} first.")
    for later in list_later_documents(context, document):
        if later.status != DocumentStatus.CANCELLED:
            raise ConflictError(f"Cancel {later.number} first.", code="has_later_documents")


def reverse_document(context: WriteContext, loaded: LoadedDocument) -> None:
    """Undo `post_document` on the document's own date, so that its period nets to zero."""
    document = loaded.document
    source = build_posting_source(document, "cancelled")
    if document.kind == DocumentKind.TRANSFER:
        return_transit_stock(context, loaded, source)
    elif not document.is_opening:
        record_fulfilment(context, loaded, sign=-1)
        reverse_document_stock(context, document, source)
        reverse_trade(context, document)
        reverse_tds(context, document.id)
        if document.kind == DocumentKind.DEBIT_NOTE and document.source_doc_id:
            restore_bill_tds(context, document.id, document.source_doc_id)
        add_to_sales_total(context, document, sign=-1)
        delete_last_rates(context, document)
        reopen_leads(context, document)
    if document.kind not in NON_POSTING_KINDS:
        reverse_ledger_lines(context, source)
        remove_from_tax_totals(context, loaded)
    if document.applied_amount and document.source_doc_id:
        settle_document(loaded.sources.documents[document.source_doc_id], -document.applied_amount)
        document.applied_amount = document.settled_amount = ZERO
