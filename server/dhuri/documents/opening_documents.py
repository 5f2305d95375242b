"""Keeps an opening document from repeating an amount that an opening balance already holds."""

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.documents.drafts import create_document
from dhuri.documents.models import Document
from dhuri.documents.schemas import DocumentCreate
from dhuri.ledger.models import Journal, JournalKind, OpenItem, VoucherStatus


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
    statement = (
        context.select_company_rows(OpenItem)
        .join(Journal, col(Journal.id) == OpenItem.ref_id)
        .where(
            OpenItem.party_id == body.party_id,
            Journal.kind == JournalKind.OPENING_BALANCE,
            Journal.status == VoucherStatus.POSTED,
        )
    )
    return context.session.exec(statement.limit(1)).first() is not None
