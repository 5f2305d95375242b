"""Attendance that people enter: a manager's marks, and an employee's punch on the phone."""

from datetime import date, datetime, timedelta

from dhuri.core.context import WriteContext
from dhuri.core.dates import (
    ONE_DAY,
    format_date,
    get_business_date,
    get_current_time,
    resolve_entry_time,
)
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.tables import Record
from dhuri.hr.attendance_rows import EmployeeDay, list_day_rows, write_attendance
from dhuri.hr.attendance_schemas import AttendanceBulkMark, AttendanceMark, PunchCreate
from dhuri.hr.locks import require_unlocked_period
from dhuri.hr.models import Attendance, AttendanceStatus, Employee, Punch
from dhuri.hr.schedules import load_schedules
from dhuri.hr.scopes import get_employee_or_own, require_other_employee

MAX_PUNCH_AGE = timedelta(days=7)


def mark_attendance(context: WriteContext, body: AttendanceMark) -> list[Attendance]:
    """Return the day's row, or no row if `body` clears a day that has no punch or leave."""
    employee = context.get_row(Employee, body.employee_id, "employee_id")
    require_other_employee(context.caller, employee, "mark your attendance")
    validate_attendance_date(employee, body.date)
    validate_times(body.date, body.in_time, body.out_time)
    has_output = bool(body.overtime_minutes or body.piece_qty)
    entry = {
        "manual_status": AttendanceStatus(body.status) if body.status else None,
        "manual_in_time": body.in_time,
        "manual_out_time": body.out_time,
        "manual_overtime_minutes": body.overtime_minutes,
        "piece_qty": body.piece_qty,
        "note": body.note,
    }
    rows = write_manual_entry(context, employee, body.date, entry)
    if has_output and all(row.status == AttendanceStatus.ABSENT for row in rows):
        raise InvalidInputError("Overtime and pieces need a day that was worked.", field="status")
    return rows


def write_manual_entry(
    context: WriteContext, employee: Employee, day: date, entry: Record
) -> list[Attendance]:
    write_attendance(context, [employee], {EmployeeDay(employee.id, day): entry})
    rows = list_day_rows(context, [employee.id], day)
    if any(row.status == AttendanceStatus.LEAVE for row in rows):
        raise ConflictError(
            f"{employee.name} is on leave on {format_date(day)}. Cancel the leave first."
        )
    return rows


def mark_unmarked_employees(context: WriteContext, body: AttendanceBulkMark) -> list[Attendance]:
    """Skip days that have a row, so that a queued request cannot overwrite a newer entry."""
    employees_by_id = context.get_rows(Employee, body.employee_ids, "employee_ids")
    require_unlocked_period(context, body.date, body.date)
    for employee in employees_by_id.values():
        require_other_employee(context.caller, employee, "mark your attendance")
        validate_attendance_date(employee, body.date)
    marked_ids = {row.employee_id for row in list_day_rows(context, employees_by_id, body.date)}
    changes = {
        EmployeeDay(employee_id, body.date): {"manual_status": AttendanceStatus(body.status)}
        for employee_id in employees_by_id.keys() - marked_ids
    }
    write_attendance(context, employees_by_id.values(), changes)
    return list_day_rows(context, employees_by_id, body.date)


def record_punch(context: WriteContext, body: PunchCreate) -> Attendance:
    employee = get_employee_or_own(context)
    at = resolve_entry_time(body.at)
    if get_current_time() - at > MAX_PUNCH_AGE:
        raise ConflictError(
            f"This punch is over {MAX_PUNCH_AGE.days} days old. Ask for a correction instead."
        )
    calendar_date = get_business_date(at)
    schedule = load_schedules(context, [employee], calendar_date, calendar_date)[employee.id]
    key = EmployeeDay(employee.id, schedule.get_work_date(at))
    require_employment(employee, key.day)
    context.add_row(Punch(branch_id=employee.branch_id, employee_id=employee.id, at=at))
    write_attendance(context, [employee], {key: {}})
    return context.get_row(Attendance, key.derive_attendance_id())


def require_employment(employee: Employee, day: date, field: str | None = None) -> None:
    if not employee.is_employed_on(day):
        raise ConflictError(f"{employee.name} is not employed on {format_date(day)}.", field=field)


def validate_attendance_date(employee: Employee, day: date) -> None:
    if day > get_business_date():
        raise InvalidInputError("Attendance cannot be marked for a future day.", field="date")
    require_employment(employee, day, "date")


def validate_times(day: date, in_time: datetime | None, out_time: datetime | None) -> None:
    if in_time is None:
        if out_time:
            raise InvalidInputError("Enter the in time too.", field="in_time")
        return
    if abs(get_business_date(in_time) - day) > ONE_DAY:
        raise InvalidInputError(f"This time is not on {format_date(day)}.", field="in_time")
    if out_time and not in_time < out_time <= in_time + ONE_DAY:
        raise InvalidInputError(
            "The out time must be within 24 hours after the in time.", field="out_time"
        )
