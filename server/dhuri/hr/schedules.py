"""Which shift an employee works on a date, and which date a punch belongs to."""

from collections import defaultdict
from collections.abc import Collection, Hashable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import filterfalse
from typing import Any
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.dates import BUSINESS_TIMEZONE, ONE_DAY, get_business_date
from dhuri.holidays.calendar import HolidayCalendar, load_holiday_calendar
from dhuri.hr.models import Employee, RosterEntry, Shift
from dhuri.hr.periods import list_dates

MIN_OUT_PUNCH_WINDOW = timedelta(hours=2)

WINDOW_MARGIN = timedelta(days=2)
"""A date's punch window lies within this margin of the date, and depends on no date outside it."""


def calculate_shift_length(shift: Shift) -> timedelta:
    start = datetime.combine(date.min, shift.start_time)
    return (datetime.combine(date.min, shift.end_time) - start) % ONE_DAY


def get_shift_start(shift: Shift, day: date) -> datetime:
    return datetime.combine(day, shift.start_time, BUSINESS_TIMEZONE)


@dataclass(frozen=True)
class Schedule:
    employee: Employee
    roster_entries: Sequence[RosterEntry]
    """In descending priority."""
    shifts_by_id: Mapping[UUID, Shift]
    holidays: HolidayCalendar
    window_end_cache: dict[date, datetime]
    """Employees who have one shift and no roster entry share it."""
    working_day_cache: dict[tuple[date, date], tuple[date, ...]]
    """Employees who have one branch, the same weekly offs and no roster entry share it."""

    def get_assignment(self, day: date) -> RosterEntry | Employee:
        for entry in self.roster_entries:
            if entry.start_date <= day <= entry.end_date:
                return entry
        return self.employee

    def get_shift(self, day: date) -> Shift:
        return self.shifts_by_id[self.get_assignment(day).shift_id]

    def is_day_off(self, day: date) -> bool:
        is_weekly_off = day.isoweekday() in self.get_assignment(day).weekly_offs
        return is_weekly_off or self.holidays.is_holiday(day, self.employee.branch_id)

    def list_working_days(self, start: date, end: date) -> tuple[date, ...]:
        if (start, end) not in self.working_day_cache:
            working_days = filterfalse(self.is_day_off, list_dates(start, end))
            self.working_day_cache[start, end] = tuple(working_days)
        return self.working_day_cache[start, end]

    def get_window_end(self, day: date) -> datetime:
        """Return when punches stop counting for `day`: midway to the next day's shift."""
        if day not in self.window_end_cache:
            shift, next_day = self.get_shift(day), day + ONE_DAY
            shift_end = get_shift_start(shift, day) + calculate_shift_length(shift)
            gap = get_shift_start(self.get_shift(next_day), next_day) - shift_end
            self.window_end_cache[day] = shift_end + max(gap / 2, MIN_OUT_PUNCH_WINDOW)
        return self.window_end_cache[day]

    def get_work_date(self, at: datetime) -> date:
        day = get_business_date(at) - ONE_DAY
        while at >= self.get_window_end(day):
            day += ONE_DAY
        return day


def load_schedules(
    context: ReadContext, employees: Collection[Employee], start: date, end: date
) -> dict[UUID, Schedule]:
    """Load the schedule of each of `employees` from `start` to `end`, with three queries."""
    shifts_by_id = {shift.id: shift for shift in context.session.exec(context.select_rows(Shift))}
    holidays = load_holiday_calendar(context, start, end)
    statement = context.select_company_rows(RosterEntry).where(
        col(RosterEntry.employee_id).in_([employee.id for employee in employees]),
        RosterEntry.start_date <= end + WINDOW_MARGIN,
        RosterEntry.end_date >= start - WINDOW_MARGIN,
    )
    entries_by_employee_id = defaultdict(list)
    for entry in context.session.exec(statement.order_by(col(RosterEntry.priority).desc())):
        entries_by_employee_id[entry.employee_id].append(entry)
    caches: dict[Hashable, dict[Any, Any]] = defaultdict(dict)
    schedules = {}
    for employee in employees:
        entries = entries_by_employee_id[employee.id]
        schedules[employee.id] = Schedule(
            employee,
            entries,
            shifts_by_id,
            holidays,
            window_end_cache={} if entries else caches[employee.shift_id],
            working_day_cache={} if entries else caches[employee.branch_id, *employee.weekly_offs],
        )
    return schedules
