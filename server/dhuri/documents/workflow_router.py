from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.documents import workflows
from dhuri.documents.entities import WORKFLOWS
from dhuri.documents.permissions import WORKFLOW_MANAGE
from dhuri.documents.schemas import WorkflowCreate, WorkflowUpdate

router = APIRouter(prefix="/workflows", tags=["Workflows"])

WorkflowReader = Annotated[Reader, allow_view(WORKFLOWS)]
WorkflowWriter = Annotated[Writer, allow_write(WORKFLOW_MANAGE)]


@router.get("", response_model=WORKFLOWS.page_schema)
def list_workflows(query: Annotated[PageQuery, Query()], reader: WorkflowReader) -> Response:
    return reader.run_query(list_page, WORKFLOWS, query, sort_field="approve_above")


@router.get("/{workflow_id}", response_model=WORKFLOWS.read_schema)
def get_workflow(workflow_id: UUID, reader: WorkflowReader) -> Response:
    return reader.run_query(get_record, WORKFLOWS, workflow_id)


@router.post("", status_code=201, response_model=WORKFLOWS.read_schema)
def create_workflow(body: WorkflowCreate, writer: WorkflowWriter) -> Response:
    return writer.run_service(workflows.create_workflow, body)


@router.patch("/{workflow_id}", response_model=WORKFLOWS.read_schema)
def update_workflow(workflow_id: UUID, body: WorkflowUpdate, writer: WorkflowWriter) -> Response:
    return writer.run_service(workflows.update_workflow, workflow_id, body)


@router.delete("/{workflow_id}", response_model=DeletedRecord)
def delete_workflow(workflow_id: UUID, writer: WorkflowWriter) -> Response:
    return writer.run_service(workflows.delete_workflow, workflow_id)
