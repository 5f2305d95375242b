"""Approval levels. A change applies to documents that are submitted after it."""

from operator import attrgetter
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tenancy import Role
from dhuri.documents.models import Document, DocumentKind, Workflow
from dhuri.documents.schemas import WorkflowCreate, WorkflowUpdate

HAS_KIND = col(Workflow.doc_kind) == bindparam("kind")


def list_workflows(context: ReadContext, kind: DocumentKind) -> list[Workflow]:
    """Return the levels of `kind` by ascending `approve_above`, and then by id."""
    workflows = context.list_company_rows(Workflow, HAS_KIND, kind=kind)
    return sorted(workflows, key=attrgetter("approve_above"))


def list_approver_role_ids(context: ReadContext, document: Document) -> list[UUID]:
    """Return the roles that must approve `document`, in order. Each approves once."""
    if document.is_opening:
        return []
    role_ids = (
        workflow.approver_role_id
        for workflow in list_workflows(context, document.kind)
        if document.total > workflow.approve_above
    )
    return list(dict.fromkeys(role_ids))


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
