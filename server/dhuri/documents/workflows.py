"""Approval levels. A change applies to documents that are submitted after it."""

from uuid import UUID

from sqlalchemy import bindparam, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tenancy import Role
from dhuri.documents.models import Document, Workflow
from dhuri.documents.schemas import WorkflowCreate, WorkflowUpdate

workflows = Workflow.__table__.c

SELECT_APPROVER_ROLES = (
    select(workflows.approver_role_id)
    .where(workflows.company_id == bindparam("company_id"), workflows.doc_kind == bindparam("kind"))
    .where(workflows.approve_above < bindparam("total"))
    .order_by(workflows.approve_above, workflows.id)
)


def list_approver_role_ids(context: ReadContext, document: Document) -> list[UUID]:
    """Return the roles that must approve `document`, in order. Each approves once."""
    if document.is_opening:
        return []
    levels = context.fetch_rows(
        SELECT_APPROVER_ROLES,
        company_id=context.company.id,
        kind=document.kind,
        total=document.total,
    )
    return list(dict.fromkeys(level["approver_role_id"] for level in levels))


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
