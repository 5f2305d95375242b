from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.hr import corrections, marking
from dhuri.hr.attendance_schemas import (
    AttendanceBulkMark,
    AttendanceMark,
    AttendanceQuery,
    CorrectionCreate,
    EmployeeRequestDecision,
    EmployeeRequestQuery,
    PunchCreate,
)
from dhuri.hr.entities import ATTENDANCE, ATTENDANCE_CORRECTIONS, ATTENDANCE_LOCKS
from dhuri.hr.models import RequestStatus
from dhuri.hr.permissions import ATTENDANCE_MARK, ATTENDANCE_PUNCH

router = APIRouter(tags=["Attendance"])

AttendanceReader = Annotated[Reader, allow_view(ATTENDANCE)]
MarkWriter = Annotated[Writer, allow_write(ATTENDANCE_MARK)]
PunchWriter = Annotated[Writer, allow_write(ATTENDANCE_PUNCH)]
CorrectionRead = ATTENDANCE_CORRECTIONS.read_schema


@router.get("/attendance", response_model=ATTENDANCE.page_schema)
def list_attendance(
    query: Annotated[AttendanceQuery, Query()], reader: AttendanceReader
) -> Response:
    in_period = ATTENDANCE.table.c.date.between(query.start_date, query.end_date)
    return reader.run_query(list_page, ATTENDANCE, query, in_period, sort_field="date")


@router.get("/attendance/{attendance_id}", response_model=ATTENDANCE.read_schema)
def get_attendance(attendance_id: UUID, reader: AttendanceReader) -> Response:
    return reader.run_query(get_record, ATTENDANCE, attendance_id)


@router.post("/attendance", response_model=ATTENDANCE.page_schema)
def mark_attendance(body: AttendanceMark, writer: MarkWriter) -> Response:
    return writer.run_service(marking.mark_attendance, body)


@router.post("/attendance/bulk", response_model=ATTENDANCE.page_schema)
def mark_unmarked_employees(body: AttendanceBulkMark, writer: MarkWriter) -> Response:
    return writer.run_service(marking.mark_unmarked_employees, body)


@router.post("/punches", status_code=201, response_model=ATTENDANCE.read_schema)
def record_punch(body: PunchCreate, writer: PunchWriter) -> Response:
    return writer.run_service(marking.record_punch, body)


@router.get("/attendance-locks", response_model=ATTENDANCE_LOCKS.page_schema)
def list_attendance_locks(
    query: Annotated[PageQuery, Query()], reader: Annotated[Reader, allow_view(ATTENDANCE_LOCKS)]
) -> Response:
    return reader.run_query(list_page, ATTENDANCE_LOCKS, query)


@router.get("/attendance-corrections", response_model=ATTENDANCE_CORRECTIONS.page_schema)
def list_attendance_corrections(
    query: Annotated[EmployeeRequestQuery, Query()],
    reader: Annotated[Reader, allow_view(ATTENDANCE_CORRECTIONS)],
) -> Response:
    return reader.run_query(list_page, ATTENDANCE_CORRECTIONS, query, is_descending=True)


@router.post("/attendance-corrections", status_code=201, response_model=CorrectionRead)
def create_attendance_correction(body: CorrectionCreate, writer: PunchWriter) -> Response:
    return writer.run_service(corrections.create_correction, body)


@router.post("/attendance-corrections/{request_id}/approve", response_model=CorrectionRead)
def approve_attendance_correction(request_id: UUID, writer: MarkWriter) -> Response:
    return writer.run_service(corrections.approve_correction, request_id)


@router.post("/attendance-corrections/{request_id}/reject", response_model=CorrectionRead)
def reject_attendance_correction(
    request_id: UUID, body: EmployeeRequestDecision, writer: MarkWriter
) -> Response:
    return writer.run_service(
        corrections.close_correction, request_id, RequestStatus.REJECTED, body.reason
    )


@router.post("/attendance-corrections/{request_id}/cancel", response_model=CorrectionRead)
def cancel_attendance_correction(request_id: UUID, writer: PunchWriter) -> Response:
    return writer.run_service(corrections.close_correction, request_id, RequestStatus.CANCELLED)
