from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.hr import leave_balances, leave_requests
from dhuri.hr.attendance_schemas import EmployeeRequestDecision, EmployeeRequestQuery
from dhuri.hr.employee_schemas import EmployeeRowQuery
from dhuri.hr.entities import LEAVE_ADJUSTMENTS, LEAVE_REQUESTS, LEAVE_TYPES
from dhuri.hr.leave_schemas import (
    LeaveAdjustmentCreate,
    LeaveBalanceList,
    LeaveBalanceQuery,
    LeaveRequestCreate,
    LeaveTypeCreate,
    LeaveTypeUpdate,
)
from dhuri.hr.permissions import LEAVE_APPROVE, LEAVE_MANAGE, LEAVE_REQUEST

router = APIRouter(tags=["Leave"])

LeaveReader = Annotated[Reader, allow_view(LEAVE_REQUESTS)]
ApplicantWriter = Annotated[Writer, allow_write(LEAVE_REQUEST, LEAVE_APPROVE)]
ApproverWriter = Annotated[Writer, allow_write(LEAVE_APPROVE)]
PolicyWriter = Annotated[Writer, allow_write(LEAVE_MANAGE)]


@router.get("/leave-types", response_model=LEAVE_TYPES.page_schema)
def list_leave_types(
    query: Annotated[PageQuery, Query()], reader: Annotated[Reader, allow_view(LEAVE_TYPES)]
) -> Response:
    return reader.run_query(list_page, LEAVE_TYPES, query, sort_field="name")


@router.post("/leave-types", status_code=201, response_model=LEAVE_TYPES.read_schema)
def create_leave_type(body: LeaveTypeCreate, writer: PolicyWriter) -> Response:
    return writer.run_service(leave_balances.create_leave_type, body)


@router.patch("/leave-types/{type_id}", response_model=LEAVE_TYPES.read_schema)
def update_leave_type(type_id: UUID, body: LeaveTypeUpdate, writer: PolicyWriter) -> Response:
    return writer.run_service(leave_balances.update_leave_type, type_id, body)


@router.get("/leave-balances", response_model=LeaveBalanceList)
def list_leave_balances(
    query: Annotated[LeaveBalanceQuery, Query()], reader: LeaveReader
) -> Response:
    return reader.run_query(leave_balances.list_leave_balances, query)


@router.get("/leave-adjustments", response_model=LEAVE_ADJUSTMENTS.page_schema)
def list_leave_adjustments(
    query: Annotated[EmployeeRowQuery, Query()],
    reader: Annotated[Reader, allow_view(LEAVE_ADJUSTMENTS)],
) -> Response:
    return reader.run_query(list_page, LEAVE_ADJUSTMENTS, query)


@router.post("/leave-adjustments", status_code=201, response_model=LEAVE_ADJUSTMENTS.read_schema)
def create_leave_adjustment(body: LeaveAdjustmentCreate, writer: PolicyWriter) -> Response:
    return writer.run_service(leave_balances.create_leave_adjustment, body)


@router.get("/leave-requests", response_model=LEAVE_REQUESTS.page_schema)
def list_leave_requests(
    query: Annotated[EmployeeRequestQuery, Query()], reader: LeaveReader
) -> Response:
    return reader.run_query(list_page, LEAVE_REQUESTS, query, is_descending=True)


@router.get("/leave-requests/{request_id}", response_model=LEAVE_REQUESTS.read_schema)
def get_leave_request(request_id: UUID, reader: LeaveReader) -> Response:
    return reader.run_query(get_record, LEAVE_REQUESTS, request_id)


@router.post("/leave-requests", status_code=201, response_model=LEAVE_REQUESTS.read_schema)
def create_leave_request(body: LeaveRequestCreate, writer: ApplicantWriter) -> Response:
    return writer.run_service(leave_requests.create_leave_request, body)


@router.post("/leave-requests/{request_id}/approve", response_model=LEAVE_REQUESTS.read_schema)
def approve_leave_request(request_id: UUID, writer: ApproverWriter) -> Response:
    return writer.run_service(leave_requests.approve_leave_request, request_id)


@router.post("/leave-requests/{request_id}/reject", response_model=LEAVE_REQUESTS.read_schema)
def reject_leave_request(
    request_id: UUID, body: EmployeeRequestDecision, writer: ApproverWriter
) -> Response:
    return writer.run_service(leave_requests.reject_leave_request, request_id, body.reason)


@router.post("/leave-requests/{request_id}/cancel", response_model=LEAVE_REQUESTS.read_schema)
def cancel_leave_request(request_id: UUID, writer: ApplicantWriter) -> Response:
    return writer.run_service(leave_requests.cancel_leave_request, request_id)
