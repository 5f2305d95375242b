from uuid import UUID

from sqlalchemy import bindparam, func, select

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time
from dhuri.documents.models import Document, DocumentAction, DocumentEvent

SELECT_NEXT_POSITION = select(func.count().label("position")).where(
    DocumentEvent.__table__.c.document_id == bindparam("document_id")
)


def record_event(
    context: WriteContext,
    document: Document,
    action: DocumentAction,
    reason: str = "",
    role_id: UUID | None = None,
) -> None:
    """Append a step to the history that users see on the document."""
    [next_position] = context.fetch_rows(SELECT_NEXT_POSITION, document_id=document.id)
    event = next_position | {
        "document_id": document.id,
        "action": action,
        "user_id": context.caller.user_id,
        "role_id": role_id,
        "reason": reason,
        "at": get_current_time(),
    }
    context.insert_records(DocumentEvent, [event])
