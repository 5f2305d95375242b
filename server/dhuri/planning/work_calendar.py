"""The time in which a machine can work. No database access.

The app has the same calendar for offline moves. Both test suites read work_calendar.json.
"""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from math import ceil

from dhuri.core.dates import BUSINESS_TIMEZONE, ONE_MINUTE
from dhuri.core.errors import ConflictError
from dhuri.holidays.calendar import HolidayCalendar
from dhuri.maintenance.models import Machine, MaintenanceTask

HORIZON_DAYS = 730


@dataclass
class WorkCalendar:
    """Converts between timestamps and offsets, which count working minutes from its start."""

    machine_name: str
    window_starts: list[datetime] = field(default_factory=list)
    # Window N covers the offsets from window_offsets[N] to window_offsets[N + 1].
    window_offsets: list[int] = field(default_factory=lambda: [0])

    def get_offset(self, timestamp: datetime) -> int:
        """Return the offset of the first working minute at or after `timestamp`."""
        index = bisect_right(self.window_starts, timestamp) - 1
        if index < 0:
            return 0
        elapsed_minutes = ceil((timestamp - self.window_starts[index]) / ONE_MINUTE)
        return min(self.window_offsets[index] + elapsed_minutes, self.window_offsets[index + 1])

    def get_interval(self, start_offset: int, minutes: int) -> tuple[datetime, datetime]:
        end_offset = start_offset + minutes
        if end_offset > self.window_offsets[-1]:
            raise ConflictError(
                f"The work for {self.machine_name} does not fit in the next two years. "
                "Check its hours, its maintenance and the operation times.",
                code="horizon_exceeded",
            )
        return (
            self.get_timestamp(bisect_right(self.window_offsets, start_offset) - 1, start_offset),
            self.get_timestamp(bisect_left(self.window_offsets, end_offset) - 1, end_offset),
        )

    def get_timestamp(self, index: int, offset: int) -> datetime:
        return self.window_starts[index] + (offset - self.window_offsets[index]) * ONE_MINUTE


def build_work_calendar(
    machine: Machine, tasks: Iterable[MaintenanceTask], holidays: HolidayCalendar, today: date
) -> WorkCalendar:
    """Maintenance takes the first working minutes from each due date. Overdue means today."""
    maintenance_minutes = Counter[int]()
    for task in tasks:
        first_day_index = max((task.next_due - today).days, 0)
        for day_index in range(first_day_index, HORIZON_DAYS, task.interval_days):
            maintenance_minutes[day_index] += task.duration_minutes

    calendar = WorkCalendar(machine.name)
    daily_minutes = int(machine.working_hours * 60)
    backlog_minutes = 0
    # Yesterday's shift may run past midnight.
    for day_index in range(-1, HORIZON_DAYS):
        day = today + timedelta(days=day_index)
        backlog_minutes += maintenance_minutes[day_index]
        is_working_weekday = day.isoweekday() in machine.working_weekdays
        if not is_working_weekday or holidays.is_holiday(day, machine.branch_id):
            continue
        reserved_minutes = min(backlog_minutes, daily_minutes)
        backlog_minutes -= reserved_minutes
        if free_minutes := daily_minutes - reserved_minutes:
            shift_start = datetime.combine(day, machine.start_time, BUSINESS_TIMEZONE)
            calendar.window_starts.append(
                shift_start.astimezone(UTC) + reserved_minutes * ONE_MINUTE
            )
            calendar.window_offsets.append(calendar.window_offsets[-1] + free_minutes)
    return calendar
