from decimal import Decimal

from dhuri.core.transitions import TransitionTable
from dhuri.documents.models import Document
from dhuri.documents.models import DocumentStatus as Status

OPEN_STATUSES = (Status.APPROVED, Status.PARTIALLY_DONE)
ISSUED_STATUSES = (*OPEN_STATUSES, Status.DONE)
UNISSUED_STATUSES = (Status.DRAFT, Status.SUBMITTED)

# Progress also moves backward, when a later document or a payment is cancelled.
DOCUMENT_TRANSITIONS = TransitionTable[Status](
    "document",
    {
        Status.DRAFT: (Status.SUBMITTED, Status.CANCELLED),
        Status.SUBMITTED: (Status.APPROVED, Status.DRAFT, Status.CANCELLED),
        **dict.fromkeys(ISSUED_STATUSES, (*ISSUED_STATUSES, Status.CANCELLED)),
    },
)


def update_progress(document: Document, completed: Decimal, remaining: Decimal) -> None:
    """Set the status of an issued document from its converted, received or settled part."""
    if not remaining or document.is_closed_short:
        status = Status.DONE
    else:
        status = Status.PARTIALLY_DONE if completed else Status.APPROVED
    DOCUMENT_TRANSITIONS.change_status(document, status)
