from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.schemas import DeletedRecord
from dhuri.hr.employee_schemas import EmployeeRowQuery, PayRevisionCreate
from dhuri.hr.entities import PAY_REVISIONS
from dhuri.hr.permissions import EMPLOYEE_MANAGE
from dhuri.payroll import arrears
from dhuri.payroll.entities import PAY_ARREARS

router = APIRouter(tags=["Payroll"])

RevisionWriter = Annotated[Writer, allow_write(EMPLOYEE_MANAGE)]
ArrearReader = Annotated[Reader, allow_view(PAY_ARREARS)]


@router.post("/pay-revisions", status_code=201, response_model=PAY_REVISIONS.read_schema)
def create_pay_revision(body: PayRevisionCreate, writer: RevisionWriter) -> Response:
    """A raise dated in or before a finalised month leaves arrears for the next payroll."""
    return writer.run_service(arrears.create_pay_revision, body)


@router.delete("/pay-revisions/{revision_id}", response_model=DeletedRecord)
def delete_pay_revision(revision_id: UUID, writer: RevisionWriter) -> Response:
    return writer.run_service(arrears.delete_pay_revision, revision_id)


@router.get("/pay-arrears", response_model=PAY_ARREARS.page_schema)
def list_pay_arrears(query: Annotated[EmployeeRowQuery, Query()], reader: ArrearReader) -> Response:
    return reader.run_query(list_page, PAY_ARREARS, query, sort_field="month")
