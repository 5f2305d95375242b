import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY

CONFIDENTIAL_FIELDS = (
    *("basic", "pf", "esi", "pt_state", "date_of_birth", "uan", "esi_number", "pan"),
    *("bank_name", "bank_account_number", "bank_ifsc"),
)


def renamed_column(name: str) -> Any:
    """A column whose name in records is a Python keyword."""
    return Field(serialization_alias=name, sa_column_kwargs={"name": name})


class Shift(CompanyRow, table=True):
    """A shift whose `end_time` is before its `start_time` ends on the next day."""

    __tablename__ = "shifts"

    name: str = columns.string_column(120)
    start_time: datetime.time
    end_time: datetime.time
    grace_minutes: int
    # A day of fewer worked minutes is a half day.
    full_day_minutes: int
    # Less time than this beyond the shift's length is not overtime.
    min_overtime_minutes: int
    archived: bool = False


class Gender(StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"


class ExitReason(StrEnum):
    RESIGNED = "resigned"
    CONTRACT_ENDED = "contract_ended"
    DISMISSED = "dismissed"
    RETIRED = "retired"
    DIED = "died"


class Employee(CompanyRow, table=True):
    __tablename__ = "employees"
    __table_args__ = (UniqueConstraint("company_id", "code"), UniqueConstraint("user_id"))
    restricted_fields = dict.fromkeys(CONFIDENTIAL_FIELDS, EMPLOYEE_VIEW_PAY)

    branch_id: UUID = columns.reference_column("branches")
    user_id: UUID | None = columns.reference_column("users")
    code: str = columns.string_column(40)
    name: str = columns.string_column(120)
    department: str = columns.string_column(120)
    designation: str = columns.string_column(120)
    phone: str | None = columns.string_column(16, default=None)
    gender: Gender | None = columns.enum_column(Gender)
    doj: datetime.date
    # The last day of employment.
    exit_date: datetime.date | None = None
    exit_reason: ExitReason | None = columns.enum_column(ExitReason)
    # These two apply on the dates that no roster entry covers. Weekdays are ISO: Monday is 1.
    shift_id: UUID = columns.reference_column("shifts")
    weekly_offs: list[int] = columns.json_column(list)
    device_user_id: str | None = columns.string_column(40, default=None)

    # A copy of the basic component of the latest pay revision.
    basic: Decimal = columns.money_column()
    pf: bool = False
    esi: bool = False
    pt_state: str | None = columns.string_column(2, default=None)
    date_of_birth: datetime.date | None = None
    uan: str = columns.string_column(12)
    esi_number: str = columns.string_column(10)
    pan: str | None = columns.string_column(10, default=None)
    bank_name: str = columns.string_column(120)
    bank_account_number: str = columns.string_column(40)
    bank_ifsc: str = columns.string_column(11)
    custom: dict[str, str] = columns.json_column(dict)

    def is_employed_on(self, day: datetime.date) -> bool:
        return self.doj <= day <= (self.exit_date or datetime.date.max)


class EmployeeRow(CompanyRow):
    """A row that is visible to its employee and to the managers of that employee's branch."""

    employee_id: UUID = columns.reference_column("employees")


class PayBasis(StrEnum):
    MONTHLY = "monthly"
    DAILY = "daily"
    PIECE_RATE = "piece_rate"


class OvertimeRule(StrEnum):
    NONE = "none"
    MULTIPLE = "multiple"
    FIXED_RATE = "fixed_rate"


class PayRevision(EmployeeRow, table=True):
    """Pay from `effective_from` until the next revision. The first also covers earlier dates."""

    __tablename__ = "pay_revisions"
    __table_args__ = (UniqueConstraint("employee_id", "effective_from"),)

    effective_from: datetime.date
    pay_basis: PayBasis = columns.enum_column(PayBasis)
    overtime_rule: OvertimeRule = columns.enum_column(OvertimeRule)
    overtime_multiplier: Decimal = columns.quantity_column()
    overtime_hourly_rate: Decimal = columns.money_column()


class PayComponent(ChildRow, table=True):
    """`amount` is per month, day or piece, as `pay_basis` says. The first component is basic."""

    __tablename__ = "pay_components"
    parent_field = "pay_revision_id"

    pay_revision_id: UUID = columns.reference_column("pay_revisions")
    name: str = columns.string_column(120)
    amount: Decimal = columns.money_column()
    is_pf_wage: bool
    is_esi_wage: bool


class RosterEntry(EmployeeRow, table=True):
    """A shift and weekly offs for a period. Where entries overlap, the highest priority applies."""

    __tablename__ = "roster_entries"
    __table_args__ = (Index(None, "company_id", "end_date"), Index(None, "employee_id", "end_date"))

    start_date: datetime.date
    end_date: datetime.date
    shift_id: UUID = columns.reference_column("shifts")
    weekly_offs: list[int] = columns.json_column(list)
    priority: int = columns.big_integer_column()


class AttendanceSource(StrEnum):
    MANUAL = "manual"
    BIOMETRIC = "biometric"
    PHONE = "phone"


class Punch(CompanyRow, table=True):
    """A raw punch. The audit log records the attendance that punches produce."""

    __tablename__ = "punches"
    __table_args__ = (
        UniqueConstraint("branch_id", "device_user_id", "at"),
        Index(None, "employee_id", "at"),
    )
    is_audited = False

    branch_id: UUID = columns.reference_column("branches")
    # None until `device_user_id` is mapped to an employee.
    employee_id: UUID | None = columns.reference_column("employees")
    # Normalised. None for a punch on the phone.
    device_user_id: str | None = columns.string_column(40, default=None)
    at: datetime.datetime = columns.timestamp_column()


class AttendanceStatus(StrEnum):
    PRESENT = "present"
    ABSENT = "absent"
    HALF = "half"
    LEAVE = "leave"


class DayPart(StrEnum):
    FULL = "full"
    FIRST_HALF = "first_half"
    SECOND_HALF = "second_half"


ATTENDANCE_INDEX = "ix_attendance_covering"
ATTENDANCE_EMPLOYEE_INDEX = "ix_attendance_by_employee"
ATTENDANCE_STATUS_INDEX = "ix_attendance_by_status"


class Attendance(EmployeeRow, table=True):
    """One employee's day. `pairing.py` derives the first group of fields from the other two."""

    __tablename__ = "attendance"
    __table_args__ = (
        UniqueConstraint("employee_id", "date"),
        Index(
            ATTENDANCE_INDEX,
            *("company_id", "date", "id", "employee_id", "status", "leave_part"),
            *("late_minutes", "overtime_minutes", "piece_qty"),
        ),
        Index(
            ATTENDANCE_EMPLOYEE_INDEX,
            *("employee_id", "date", "company_id", "status", "in_time", "worked_minutes"),
            *("late_minutes", "overtime_minutes", "manual_overtime_minutes", "piece_qty"),
            *("leave_part", "is_leave_paid"),
        ),
        Index(
            ATTENDANCE_STATUS_INDEX,
            *("company_id", "status", "leave_part", "employee_id", "date"),
            *("late_minutes", "overtime_minutes", "piece_qty", "worked_minutes"),
        ),
    )

    date: datetime.date

    status: AttendanceStatus = columns.enum_column(AttendanceStatus)
    source: AttendanceSource = columns.enum_column(AttendanceSource)
    in_time: datetime.datetime | None = columns.optional_timestamp_column()
    out_time: datetime.datetime | None = columns.optional_timestamp_column()
    worked_minutes: int | None = None
    late_minutes: int = 0
    overtime_minutes: int = 0

    manual_status: AttendanceStatus | None = columns.enum_column(AttendanceStatus)
    manual_in_time: datetime.datetime | None = columns.optional_timestamp_column()
    manual_out_time: datetime.datetime | None = columns.optional_timestamp_column()
    manual_overtime_minutes: int | None = None
    piece_qty: Decimal = columns.quantity_column()
    note: str = columns.string_column(500)

    leave_part: DayPart | None = columns.enum_column(DayPart)
    is_leave_paid: bool = False


class AttendanceLock(CompanyRow, table=True):
    """Attendance, leave and pay of `month`, which is "YYYY-MM", can no longer change."""

    __tablename__ = "attendance_locks"
    __table_args__ = (UniqueConstraint("company_id", "month"),)

    month: str = columns.string_column(7)


class RequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class EmployeeRequest(EmployeeRow):
    status: RequestStatus = columns.enum_column(RequestStatus, RequestStatus.PENDING)
    reason: str = columns.string_column(500)
    decided_by_user_id: UUID | None = columns.uuid_column()
    decision_note: str = columns.string_column(500)


class AttendanceCorrection(EmployeeRequest, table=True):
    __tablename__ = "attendance_corrections"

    date: datetime.date
    in_time: datetime.datetime = columns.timestamp_column()
    out_time: datetime.datetime | None = columns.optional_timestamp_column()


class LeaveType(CompanyRow, table=True):
    __tablename__ = "leave_types"
    __table_args__ = (UniqueConstraint("company_id", "code"),)

    code: str = columns.string_column(40)
    name: str = columns.string_column(120)
    is_paid: bool = True
    # None sets no limit.
    days_per_year: Decimal | None = columns.quantity_column(default=None)
    max_carry_forward_days: Decimal = columns.quantity_column()
    # Nothing is carried forward from earlier years, whose leave was not recorded.
    start_year: int
    archived: bool = False


class LeaveRequest(EmployeeRequest, table=True):
    __tablename__ = "leave_requests"

    # The `code` of a leave type.
    type: str = columns.string_column(40)
    start_date: datetime.date = renamed_column("from")
    end_date: datetime.date = renamed_column("to")
    day_part: DayPart = columns.enum_column(DayPart)
    # The working days of the period, as ISO dates. Only these are leave.
    dates: list[str] = columns.json_column(list)


class LeaveAdjustment(EmployeeRow, table=True):
    """Days added to a balance or removed from it, such as an opening balance."""

    __tablename__ = "leave_adjustments"

    type: str = columns.string_column(40)
    year: int
    days: Decimal = columns.quantity_column()
    reason: str = columns.string_column(500)
