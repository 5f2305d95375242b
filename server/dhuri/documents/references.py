from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.documents.loading import get_editable_document
from dhuri.documents.models import Document
from dhuri.documents.schemas import DocumentReferencesUpdate
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS, ISSUED_STATUSES


def update_references(
    context: WriteContext, document_id: UUID, body: DocumentReferencesUpdate
) -> Document:
    """Store transport, e-way bill and e-invoice details, which change no amount."""
    document = get_editable_document(context, document_id)
    DOCUMENT_TRANSITIONS.require_status(document, *ISSUED_STATUSES)
    return document.sqlmodel_update(body.get_changes())
