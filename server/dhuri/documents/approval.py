"""Takes a draft through its approval levels."""

from collections.abc import Sequence
from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_current_time
from dhuri.core.errors import PermissionDeniedError
from dhuri.core.tenancy import Role
from dhuri.documents.credit_limits import require_available_credit
from dhuri.documents.events import record_event
from dhuri.documents.loading import LoadedDocument, get_editable_document, load_document
from dhuri.documents.models import Document, DocumentAction, DocumentStatus
from dhuri.documents.posting import post_document, set_issued_fields
from dhuri.documents.schemas import DocumentRejection, DocumentRemark
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS
from dhuri.documents.workflows import list_approver_role_ids
from dhuri.parties.models import Party


def submit_draft(context: WriteContext, loaded: LoadedDocument, party: Party | None) -> None:
    """Submit a draft, and approve it unless its total exceeds a workflow's `approve_above`.

    The draft need not be stored yet. The caller stores it, and posts it if it is approved.
    """
    document = loaded.document
    if party:
        require_available_credit(context, loaded, party)
    role_ids = list_approver_role_ids(context, document)
    DOCUMENT_TRANSITIONS.change_status(document, DocumentStatus.SUBMITTED)
    if role_ids:
        set_approvers(document, role_ids)
    else:
        set_issued_fields(context, loaded)


def approve_document(context: WriteContext, document_id: UUID, body: DocumentRemark) -> Document:
    """Approve the level that is due. The last level issues the document."""
    document = get_document_for_approver(context, document_id)
    record_event(context, document, DocumentAction.APPROVED, body.reason, document.approver_role_id)
    set_approvers(document, [UUID(role_id) for role_id in document.next_approver_role_ids])
    if document.approver_role_id is None:
        loaded = load_document(context, document)
        set_issued_fields(context, loaded)
        post_document(context, loaded, get_current_time())
    return document


def reject_document(context: WriteContext, document_id: UUID, body: DocumentRejection) -> Document:
    document = get_document_for_approver(context, document_id)
    record_event(context, document, DocumentAction.REJECTED, body.reason, document.approver_role_id)
    return restore_draft_status(document)


def withdraw_document(context: WriteContext, document_id: UUID) -> Document:
    document = get_editable_document(context, document_id)
    record_event(context, document, DocumentAction.WITHDRAWN)
    return restore_draft_status(document)


def restore_draft_status(document: Document) -> Document:
    DOCUMENT_TRANSITIONS.change_status(document, DocumentStatus.DRAFT)
    set_approvers(document, [])
    return document


def set_approvers(document: Document, role_ids: Sequence[UUID]) -> None:
    document.approver_role_id = role_ids[0] if role_ids else None
    document.next_approver_role_ids = [str(role_id) for role_id in role_ids[1:]]


def get_document_for_approver(context: ReadContext, document_id: UUID) -> Document:
    """An owner's permissions do not replace the approver role."""
    document = context.get_row(Document, document_id)
    if document.approver_role_id is None:
        raise DOCUMENT_TRANSITIONS.build_error(document.status)
    if document.approver_role_id not in context.caller.role_ids:
        role = context.get_row(Role, document.approver_role_id)
        raise PermissionDeniedError(f"{document.number} is waiting for the role {role.name}.")
    return document
