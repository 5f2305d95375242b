"""Shifts and the roster."""

from collections.abc import Collection
from datetime import date, time
from uuid import UUID, uuid5

from sqlmodel import col, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import ONE_DAY, ONE_MINUTE, get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.hr.attendance_rows import EmployeeDay, load_punches, write_attendance
from dhuri.hr.employee_schemas import RosterAssignment, ShiftCreate, ShiftUpdate
from dhuri.hr.locks import require_unlocked_period
from dhuri.hr.models import Attendance, Employee, RosterEntry, Shift
from dhuri.hr.periods import validate_period
from dhuri.hr.schedules import calculate_shift_length, load_schedules


def seed_general_shift(context: WriteContext) -> None:
    create_shift(context, ShiftCreate(name="General shift", start_time=time(9), end_time=time(18)))


def create_shift(context: WriteContext, body: ShiftCreate) -> Shift:
    shift = Shift(**body.model_dump())
    if "full_day_minutes" not in body.model_fields_set:
        shift.full_day_minutes = calculate_shift_length(shift) // ONE_MINUTE * 2 // 3
    validate_shift(shift)
    return context.add_row(shift)


def update_shift(context: WriteContext, shift_id: UUID, body: ShiftUpdate) -> Shift:
    shift = context.get_row(Shift, shift_id).sqlmodel_update(body.get_changes())
    validate_shift(shift)
    return shift


def validate_shift(shift: Shift) -> None:
    if shift.start_time == shift.end_time:
        raise InvalidInputError("A shift cannot end when it starts.", field="end_time")
    if shift.full_day_minutes * ONE_MINUTE > calculate_shift_length(shift):
        raise InvalidInputError("This is longer than the shift.", field="full_day_minutes")


def get_shift_or_default(context: ReadContext, shift_id: UUID | None) -> Shift:
    """Resolve an optional `shift_id`. The default is the oldest shift that is not archived."""
    if shift_id:
        return context.get_row(Shift, shift_id, "shift_id")
    statement = context.select_rows(Shift).filter_by(archived=False).order_by(col(Shift.id))
    shift = context.session.exec(statement).first()
    if shift is None:
        raise ConflictError("Add a shift first.", field="shift_id")
    return shift


def assign_roster(context: WriteContext, body: RosterAssignment) -> list[RosterEntry]:
    validate_period(body.start_date, body.end_date, "end_date")
    require_unlocked_period(context, body.start_date, body.end_date, "start_date")
    context.get_row(Shift, body.shift_id, "shift_id")
    employees = context.get_rows(Employee, body.employee_ids, "employee_ids").values()
    entries = [
        RosterEntry(
            **body.model_dump(include={"shift_id", "start_date", "end_date"}),
            id=uuid5(body.id, str(employee.id)),
            employee_id=employee.id,
            weekly_offs=employee.weekly_offs if body.weekly_offs is None else body.weekly_offs,
            priority=context.generate_sequence(),
        )
        for employee in employees
    ]

    # A new shift can also move a punch to or from the day on either side of the period.
    period = (body.start_date - ONE_DAY, body.end_date + ONE_DAY)
    old_punches = load_punches(context, load_schedules(context, employees, *period), *period)
    context.add_rows(entries)
    new_punches = load_punches(context, load_schedules(context, employees, *period), *period)
    affected_days = [
        *list_marked_days(context, employees, body.start_date, body.end_date),
        *(key for key in old_punches | new_punches if old_punches.get(key) != new_punches.get(key)),
    ]
    write_attendance(context, employees, {key: {} for key in affected_days})
    return entries


def list_marked_days(
    context: ReadContext, employees: Collection[Employee], start: date, end: date
) -> list[EmployeeDay]:
    statement = select(col(Attendance.employee_id), col(Attendance.date)).where(
        col(Attendance.employee_id).in_([employee.id for employee in employees]),
        col(Attendance.date).between(start, end),
    )
    return [EmployeeDay(*row) for row in context.session.exec(statement)]


def preserve_past_schedule(context: WriteContext, previous: Employee) -> None:
    """Keep the usual shift and weekly offs of `previous` for the days that have passed."""
    today = get_business_date()
    marked_days = list_marked_days(context, [previous], previous.doj, today)
    if marked_days:
        entry = RosterEntry(
            employee_id=previous.id,
            start_date=previous.doj,
            end_date=max(today - ONE_DAY, *(key.day for key in marked_days)),
            shift_id=previous.shift_id,
            weekly_offs=previous.weekly_offs,
            # Negative, so that every existing entry still takes precedence.
            priority=-context.generate_sequence(),
        )
        context.add_row(entry)
