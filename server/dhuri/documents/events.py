from uuid import UUID

from sqlalchemy import bindparam, func, select

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time
from dhuri.documents.models import Document, DocumentAction, DocumentEvent

COUNT_EVENTS = select(func.count()).where(
    DocumentEvent.__table__.c.document_id == bindparam("document_id")
)


def record_event(
    context: WriteContext,
    document: Document,
    action: DocumentAction,
    reason: str = "",
    role_id: UUID | None = None,
    *,
    is_new: bool = False,
) -> None:
    """Append a step to the history that users see on the document. `is_new` has none yet."""
    position = (
        0 if is_new else context.execute_query(COUNT_EVENTS, document_id=document.id).scalar()
    )
    event = {
        "document_id": document.id,
        "position": position,
        "action": action,
        "user_id": context.caller.user_id,
        "role_id": role_id,
        "reason": reason,
        "at": get_current_time(),
    }
    context.insert_records(DocumentEvent, [event])
