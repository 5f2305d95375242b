"""Keeps an opening document from repeating an amount that an opening balance already holds."""

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.documents.drafts import create_document
from dhuri.documents.models import Document
from dhuri.documents.schemas import DocumentCreate
from dhuri.ledger.models import Journal
from dhuri.ledger.opening_items import IS_OPENING_BALANCE, list_journal_items


def create_requested_document(context: WriteContext, body: DocumentCreate) -> Document:
    """An import calls `create_document` directly, because it offsets the opening balance."""
    if body.is_opening and has_opening_balance(context, body):
        raise ConflictError(
            "This party already has an opening balance. Import its unpaid invoices and bills "
            "under Moving in, so that they count once.",
            code="has_opening_balance",
            field="party_id",
        )
    return create_document(context, body)


def has_opening_balance(context: ReadContext, body: DocumentCreate) -> bool:
    """Return whether the party has an opening total, or an old bill with the same number."""
    condition = IS_OPENING_BALANCE & col(Journal.reference).in_(["", body.number])
    return bool(body.party_id and list_journal_items(context, body.party_id, condition))
