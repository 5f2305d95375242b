"""Answers whether a date is a holiday, for scheduling, attendance and payroll."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.holidays.models import Holiday


@dataclass(frozen=True)
class HolidayCalendar:
    entries: frozenset[tuple[date, UUID | None]] = frozenset()
    """Each is a holiday's date and branch_id."""

    @cached_property
    def dates(self) -> frozenset[date]:
        return frozenset(day for day, _ in self.entries)

    def is_holiday(self, day: date, branch_id: UUID | None) -> bool:
        return day in self.dates and (
            (day, None) in self.entries or (day, branch_id) in self.entries
        )


def load_holiday_calendar(
    context: ReadContext, start: date, end: date = date.max
) -> HolidayCalendar:
    """Load every branch's holidays from `start` to `end` inclusive, with one query."""
    statement = context.select_company_rows(Holiday).where(col(Holiday.date).between(start, end))
    holidays = context.session.exec(statement)
    return HolidayCalendar(frozenset((holiday.date, holiday.branch_id) for holiday in holidays))
