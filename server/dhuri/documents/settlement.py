"""The only writer of `Document.settled_amount`."""

from decimal import Decimal

from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import format_money
from dhuri.documents.kinds import SETTLED_KINDS
from dhuri.documents.models import Document
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS, ISSUED_STATUSES, update_progress


def settle_document(document: Document, amount: Decimal, field: str | None = None) -> None:
    """Settle `amount` of an invoice, bill or note. A negative `amount` releases a settlement.

    `field` is the request field that an error is reported on.
    """
    if document.kind not in SETTLED_KINDS:
        raise InvalidInputError("Choose an invoice, a bill or a note.", field=field)
    DOCUMENT_TRANSITIONS.require_status(document, *ISSUED_STATUSES)
    if amount > document.outstanding_amount:
        raise ConflictError(
            f"{document.number} has only {format_money(document.outstanding_amount)} outstanding.",
            code="exceeds_outstanding",
            field=field,
        )
    if -amount > document.settled_amount:
        raise ValueError(f"amount {amount} exceeds settled_amount {document.settled_amount}")
    document.settled_amount += amount
    update_progress(document, document.settled_amount, document.outstanding_amount)
