from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.hr import employees, shifts
from dhuri.hr.employee_schemas import (
    EmployeeCreate,
    EmployeeQuery,
    EmployeeRowQuery,
    EmployeeUpdate,
    RosterAssignment,
    ShiftCreate,
    ShiftUpdate,
)
from dhuri.hr.entities import EMPLOYEES, PAY_REVISIONS, ROSTER_ENTRIES, SHIFTS
from dhuri.hr.permissions import EMPLOYEE_MANAGE, SHIFT_MANAGE

router = APIRouter(tags=["Employees"])

EmployeeReader = Annotated[Reader, allow_view(EMPLOYEES)]
EmployeeWriter = Annotated[Writer, allow_write(EMPLOYEE_MANAGE)]
ShiftReader = Annotated[Reader, allow_view(SHIFTS)]
ShiftWriter = Annotated[Writer, allow_write(SHIFT_MANAGE)]


@router.get("/employees", response_model=EMPLOYEES.page_schema)
def list_employees(query: Annotated[EmployeeQuery, Query()], reader: EmployeeReader) -> Response:
    return reader.run_query(list_page, EMPLOYEES, query)


@router.get("/employees/{employee_id}", response_model=EMPLOYEES.read_schema)
def get_employee(employee_id: UUID, reader: EmployeeReader) -> Response:
    return reader.run_query(get_record, EMPLOYEES, employee_id)


@router.post("/employees", status_code=201, response_model=EMPLOYEES.read_schema)
def create_employee(body: EmployeeCreate, writer: EmployeeWriter) -> Response:
    return writer.run_service(employees.create_employee, body)


@router.patch("/employees/{employee_id}", response_model=EMPLOYEES.read_schema)
def update_employee(employee_id: UUID, body: EmployeeUpdate, writer: EmployeeWriter) -> Response:
    return writer.run_service(employees.update_employee, employee_id, body)


@router.get("/pay-revisions", response_model=PAY_REVISIONS.page_schema)
def list_pay_revisions(
    query: Annotated[EmployeeRowQuery, Query()],
    reader: Annotated[Reader, allow_view(PAY_REVISIONS)],
) -> Response:
    return reader.run_query(list_page, PAY_REVISIONS, query, sort_field="effective_from")


@router.get("/shifts", response_model=SHIFTS.page_schema)
def list_shifts(query: Annotated[PageQuery, Query()], reader: ShiftReader) -> Response:
    return reader.run_query(list_page, SHIFTS, query)


@router.get("/shifts/{shift_id}", response_model=SHIFTS.read_schema)
def get_shift(shift_id: UUID, reader: ShiftReader) -> Response:
    return reader.run_query(get_record, SHIFTS, shift_id)


@router.post("/shifts", status_code=201, response_model=SHIFTS.read_schema)
def create_shift(body: ShiftCreate, writer: ShiftWriter) -> Response:
    return writer.run_service(shifts.create_shift, body)


@router.patch("/shifts/{shift_id}", response_model=SHIFTS.read_schema)
def update_shift(shift_id: UUID, body: ShiftUpdate, writer: ShiftWriter) -> Response:
    return writer.run_service(shifts.update_shift, shift_id, body)


@router.get("/roster-entries", response_model=ROSTER_ENTRIES.page_schema)
def list_roster_entries(
    query: Annotated[EmployeeRowQuery, Query()],
    reader: Annotated[Reader, allow_view(ROSTER_ENTRIES)],
) -> Response:
    return reader.run_query(
        list_page, ROSTER_ENTRIES, query, sort_field="end_date", is_descending=True
    )


@router.post("/roster-entries", status_code=201, response_model=ROSTER_ENTRIES.page_schema)
def assign_roster(body: RosterAssignment, writer: ShiftWriter) -> Response:
    return writer.run_service(shifts.assign_roster, body)
