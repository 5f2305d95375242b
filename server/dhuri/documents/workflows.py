"""Approval levels. A change applies to documents that are submitted after it."""

from uuid import UUID

from sqlmodel import col, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tenancy import Role
from dhuri.documents.models import Document, Workflow
from dhuri.documents.schemas import WorkflowCreate, WorkflowUpdate


def list_approver_role_ids(context: ReadContext, document: Document) -> list[UUID]:
    """Return the roles that must approve `document`, in order. Each approves once."""
    if document.is_opening:
        return []
    statement = (
        select(Workflow.approver_role_id)
        .where(Workflow.company_id == context.company.id, Workflow.doc_kind == document.kind)
        .where(Workflow.approve_above < document.total)
        .order_by(col(Workflow.approve_above), col(Workflow.id))
    )
    return list(dict.fromkeys(context.session.exec(statement)))


def create_workflow(context: WriteContext, body: WorkflowCreate) -> Workflow:
    context.get_row(Role, body.approver_role_id, "approver_role_id")
    return context.add_row(Workflow(**body.model_dump()))


def update_workflow(context: WriteContext, workflow_id: UUID, body: WorkflowUpdate) -> Workflow:
    if body.approver_role_id:
        context.get_row(Role, body.approver_role_id, "approver_role_id")
    return context.get_row(Workflow, workflow_id).sqlmodel_update(body.get_changes())


def delete_workflow(context: WriteContext, workflow_id: UUID) -> DeletedRecord:
    context.delete_row(context.get_row(Workflow, workflow_id))
    return DeletedRecord(id=workflow_id)
