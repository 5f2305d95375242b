"""The one writer of attendance rows. Marking, punches, leave and the roster all call it."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import fields
from datetime import date
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlmodel import col, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import ONE_DAY, get_day_start
from dhuri.core.tables import Record
from dhuri.hr.locks import require_unlocked_period
from dhuri.hr.models import Attendance, AttendanceSource, Employee, Punch
from dhuri.hr.pairing import DayEntry, PunchTime, derive_attendance
from dhuri.hr.schedules import WINDOW_MARGIN, Schedule, load_schedules

ENTRY_FIELDS = [field.name for field in fields(DayEntry)]


class EmployeeDay(NamedTuple):
    employee_id: UUID
    day: date

    def derive_attendance_id(self) -> UUID:
        """The app derives the same id, so that it can show a day that it marks offline."""
        return uuid5(self.employee_id, self.day.isoformat())


def write_attendance(
    context: WriteContext, employees: Collection[Employee], changes: Mapping[EmployeeDay, Record]
) -> None:
    """Apply `changes`, which hold `DayEntry` fields, and derive each of those days again."""
    if not changes:
        return
    days = {key.day for key in changes}
    for month_start in {day.replace(day=1) for day in days}:
        require_unlocked_period(context, month_start, month_start)
    changed_ids = {key.employee_id for key in changes}
    changed_employees = [employee for employee in employees if employee.id in changed_ids]
    schedules = load_schedules(context, changed_employees, min(days), max(days))
    punches_by_day = load_punches(context, schedules, min(days), max(days))
    row_ids = {key: key.derive_attendance_id() for key in changes}
    statement = context.select_company_rows(Attendance).where(
        col(Attendance.id).in_(row_ids.values())
    )
    rows_by_id = {row.id: row for row in context.session.exec(statement)}

    new_records = []
    for key, entry_changes in changes.items():
        row = rows_by_id.get(row_ids[key])
        stored_entry = {name: getattr(row, name) for name in ENTRY_FIELDS} if row else {}
        shift = schedules[key.employee_id].get_shift(key.day)
        entry = DayEntry(**stored_entry | entry_changes)
        values = derive_attendance(key.day, shift, entry, punches_by_day.get(key, []))
        if row and values:
            row.sqlmodel_update(values)
        elif row:
            context.session.delete(row)
        elif values:
            identity = {"id": row_ids[key], "employee_id": key.employee_id, "date": key.day}
            new_records.append(values | identity)
    context.insert_records(Attendance, new_records)


def load_punches(
    context: ReadContext, schedules: Mapping[UUID, Schedule], start: date, end: date
) -> dict[EmployeeDay, list[PunchTime]]:
    """Return the sorted punches of each day from `start` to `end` that has any."""
    statement = select(Punch.employee_id, Punch.at, Punch.device_user_id).where(
        col(Punch.employee_id).in_(schedules),
        col(Punch.at).between(get_day_start(start - ONE_DAY), get_day_start(end + WINDOW_MARGIN)),
    )
    punches_by_day = defaultdict(list)
    for punch in context.fetch_rows(statement.order_by(col(Punch.at))):
        day = schedules[punch["employee_id"]].get_work_date(punch["at"])
        source = AttendanceSource.BIOMETRIC if punch["device_user_id"] else AttendanceSource.PHONE
        if start <= day <= end:
            key = EmployeeDay(punch["employee_id"], day)
            punches_by_day[key].append(PunchTime(punch["at"], source))
    return dict(punches_by_day)


def list_day_rows(
    context: ReadContext, employee_ids: Collection[UUID], day: date
) -> list[Attendance]:
    statement = context.select_company_rows(Attendance).where(
        col(Attendance.employee_id).in_(employee_ids), Attendance.date == day
    )
    return list(context.session.exec(statement))
