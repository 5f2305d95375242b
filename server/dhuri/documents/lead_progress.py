"""Reports approved quotations, and approved or cancelled sales orders, to their leads."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.crm import progress
from dhuri.documents.loading import LoadedDocument
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.statuses import ISSUED_STATUSES


def advance_leads(context: WriteContext, loaded: LoadedDocument, issued_at: datetime) -> None:
    """An order that joins several quotations wins the lead of each."""
    document = loaded.document
    source_ids = {line.source_document_id for line in loaded.lines}
    sources = [source for source in loaded.sources.documents.values() if source.id in source_ids]
    lead_ids = {linked.lead_id for linked in (document, *sources) if linked.lead_id}
    if not lead_ids:
        return
    issued = progress.IssuedDocument(
        document.id, document.number, lead_ids, document.party_id, document.subtotal, issued_at
    )
    if document.kind == DocumentKind.QUOTE:
        progress.record_quotation(context, issued)
    elif document.kind == DocumentKind.SO:
        progress.record_order(context, issued)


def reopen_leads(context: WriteContext, document: Document) -> None:
    """Call when the issued `document` is cancelled."""
    if document.kind == DocumentKind.SO:
        for lead in progress.list_won_leads(context, document.id):
            remaining_ids = list_issued_order_ids(context, lead.id) - {document.id}
            remaining_id = min(remaining_ids, default=None)
            progress.record_cancelled_order(context, lead, document.number, remaining_id)


def list_issued_order_ids(context: ReadContext, lead_id: UUID) -> set[UUID]:
    """Return the orders that name the lead, or that have a line of one of its quotations."""
    session = context.session
    document_ids = session.exec(select(Document.id).where(Document.lead_id == lead_id)).all()
    is_converted = col(DocumentLine.source_document_id).in_(document_ids)
    target_ids = session.exec(select(DocumentLine.document_id).where(is_converted)).all()
    statement = select(Document.id).where(
        col(Document.id).in_({*document_ids, *target_ids}),
        Document.kind == DocumentKind.SO,
        col(Document.status).in_(ISSUED_STATUSES),
    )
    return set(session.exec(statement))
