from uuid import UUID

from sqlmodel import func, select

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time
from dhuri.documents.models import Document, DocumentAction, DocumentEvent


def record_event(
    context: WriteContext,
    document: Document,
    action: DocumentAction,
    reason: str = "",
    role_id: UUID | None = None,
) -> None:
    """Append a step to the history that users see on the document."""
    statement = select(func.count()).where(DocumentEvent.document_id == document.id)
    event = {
        "document_id": document.id,
        "position": context.session.exec(statement).one(),
        "action": action,
        "user_id": context.caller.user_id,
        "role_id": role_id,
        "reason": reason,
        "at": get_current_time(),
    }
    context.insert_records(DocumentEvent, [event])
