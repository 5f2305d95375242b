import datetime
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.money import ZERO
from dhuri.core.schemas import (
    BusinessDate,
    Code,
    CreateModel,
    Note,
    Quantity,
    Reason,
    RequestModel,
    Timestamp,
)
from dhuri.hr.employee_schemas import EmployeeIds, EmployeeRowQuery, MinuteCount
from dhuri.hr.models import RequestStatus

MAX_PUNCH_BATCH_SIZE = 5000

ManualStatus = Literal["present", "absent", "half"]
"""Leave is marked by approving a leave request."""


class AttendanceMark(RequestModel):
    """Replaces the day's manual entry. A field left out follows the punches."""

    employee_id: UUID
    date: BusinessDate
    status: ManualStatus | None = None
    in_time: Timestamp | None = None
    out_time: Timestamp | None = None
    overtime_minutes: MinuteCount | None = None
    piece_qty: Quantity = ZERO
    note: Note = ""


class AttendanceBulkMark(RequestModel):
    """Marks those of `employee_ids` who have no attendance on `date`."""

    employee_ids: EmployeeIds
    date: BusinessDate
    status: ManualStatus


class AttendanceQuery(EmployeeRowQuery):
    start_date: BusinessDate = datetime.date(1900, 1, 1)
    end_date: BusinessDate = datetime.date(2100, 1, 1)


class PunchCreate(RequestModel):
    at: Timestamp | None = None


class CorrectionCreate(CreateModel):
    date: BusinessDate
    in_time: Timestamp
    out_time: Timestamp | None = None
    reason: Reason


class EmployeeRequestDecision(RequestModel):
    reason: Note = ""


class EmployeeRequestQuery(EmployeeRowQuery):
    status: RequestStatus | None = None


class DevicePunch(RequestModel):
    device_user_id: Code
    at: Timestamp


class PunchImport(RequestModel):
    branch_id: UUID | None = None
    punches: list[DevicePunch] = Field(min_length=1, max_length=MAX_PUNCH_BATCH_SIZE)


class PunchImportResult(BaseModel):
    applied_count: int
    duplicate_count: int
    unmatched_count: int
    locked_count: int


class DeviceUser(RequestModel):
    branch_id: UUID
    device_user_id: Code


class DeviceMapping(RequestModel):
    device_user_id: Code


class UnmatchedDeviceUser(BaseModel):
    branch_id: UUID
    device_user_id: str
    punch_count: int
    first_at: datetime.datetime
    last_at: datetime.datetime


class UnmatchedDeviceUserList(BaseModel):
    items: list[UnmatchedDeviceUser]
