from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.hr import device_punches, employees
from dhuri.hr.attendance_schemas import (
    DeviceMapping,
    DeviceUser,
    PunchImport,
    PunchImportResult,
    UnmatchedDeviceUserList,
)
from dhuri.hr.employee_schemas import EmployeeUpdate
from dhuri.hr.entities import EMPLOYEES, PUNCHES
from dhuri.hr.permissions import ATTENDANCE_IMPORT

router = APIRouter(tags=["Biometric devices"])

ImportReader = Annotated[Reader, allow_view(PUNCHES)]
ImportWriter = Annotated[Writer, allow_write(ATTENDANCE_IMPORT)]


@router.post("/punches/import", response_model=PunchImportResult)
def import_punches(body: PunchImport, writer: ImportWriter) -> Response:
    return writer.run_service(device_punches.import_punches, body)


@router.get("/punches/unmatched", response_model=UnmatchedDeviceUserList)
def list_unmatched_device_users(reader: ImportReader) -> Response:
    return reader.run_query(device_punches.list_unmatched_device_users)


@router.post("/punches/unmatched/discard", response_model=UnmatchedDeviceUserList)
def discard_unmatched_punches(body: DeviceUser, writer: ImportWriter) -> Response:
    return writer.run_service(device_punches.discard_unmatched_punches, body)


@router.post("/employees/{employee_id}/map-device", response_model=EMPLOYEES.read_schema)
def map_device_user(employee_id: UUID, body: DeviceMapping, writer: ImportWriter) -> Response:
    update = EmployeeUpdate(device_user_id=body.device_user_id)
    return writer.run_service(employees.update_employee, employee_id, update)


@router.post("/employees/{employee_id}/unmap-device", response_model=EMPLOYEES.read_schema)
def unmap_device_user(employee_id: UUID, writer: ImportWriter) -> Response:
    return writer.run_service(employees.unmap_device_user, employee_id)
