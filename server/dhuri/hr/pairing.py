"""Derives a day's attendance from its punches, manual entry and leave. No database access."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from dhuri.core.dates import ONE_MINUTE
from dhuri.core.money import ZERO
from dhuri.core.tables import Record
from dhuri.hr.models import AttendanceSource, AttendanceStatus, DayPart, Shift
from dhuri.hr.schedules import calculate_shift_length, get_shift_start

DUPLICATE_PUNCH_INTERVAL = timedelta(minutes=5)


class PunchTime(NamedTuple):
    at: datetime
    source: AttendanceSource


@dataclass(frozen=True)
class DayEntry:
    """What people entered for a day. The fields are those of `Attendance`."""

    manual_status: AttendanceStatus | None = None
    manual_in_time: datetime | None = None
    manual_out_time: datetime | None = None
    manual_overtime_minutes: int | None = None
    piece_qty: Decimal = ZERO
    note: str = ""
    leave_part: DayPart | None = None
    is_leave_paid: bool = False


def truncate_to_minute(at: datetime) -> datetime:
    return at.replace(second=0, microsecond=0)


def pair_punches(
    entry: DayEntry, punches: Sequence[PunchTime]
) -> tuple[datetime | None, datetime | None]:
    """Return the in and out times: the manual ones, or the first and last of sorted `punches`."""
    if entry.manual_status == AttendanceStatus.ABSENT or not (entry.manual_in_time or punches):
        return None, None
    in_time = entry.manual_in_time or punches[0].at
    out_time = entry.manual_out_time
    if out_time is None and punches:
        # A device records a second touch of the sensor; on the phone each punch is deliberate.
        is_from_phone = all(punch.source == AttendanceSource.PHONE for punch in punches)
        interval = punches[-1].at - in_time
        if interval > (timedelta(0) if is_from_phone else DUPLICATE_PUNCH_INTERVAL):
            out_time = punches[-1].at
    return truncate_to_minute(in_time), truncate_to_minute(out_time) if out_time else None


def derive_status(entry: DayEntry, shift: Shift, worked_minutes: int | None) -> AttendanceStatus:
    if entry.leave_part == DayPart.FULL:
        return AttendanceStatus.LEAVE
    if entry.leave_part and entry.manual_status != AttendanceStatus.ABSENT:
        return AttendanceStatus.HALF
    is_short_day = worked_minutes is not None and worked_minutes < shift.full_day_minutes
    return entry.manual_status or (
        AttendanceStatus.HALF if is_short_day else AttendanceStatus.PRESENT
    )


def derive_attendance(
    day: date, shift: Shift, entry: DayEntry, punches: Sequence[PunchTime]
) -> Record | None:
    """Return the fields of the day's row, or None if nothing marks the day."""
    is_manual = bool(entry.manual_status or entry.manual_in_time or entry.manual_out_time)
    if not (is_manual or punches or entry.leave_part):
        return None

    in_time, out_time = pair_punches(entry, punches)
    shift_start = get_shift_start(shift, day)
    worked_minutes, late_minutes, overtime_minutes = None, 0, 0
    if in_time and entry.leave_part in (None, DayPart.SECOND_HALF):
        delay_minutes = (in_time - shift_start) // ONE_MINUTE
        late_minutes = delay_minutes if delay_minutes > shift.grace_minutes else 0
    if in_time and out_time:
        worked_minutes = (out_time - in_time) // ONE_MINUTE
        # Arriving early earns nothing, and a late arrival is made up first.
        overtime_start = max(in_time, shift_start) + calculate_shift_length(shift)
        extra_minutes = (out_time - overtime_start) // ONE_MINUTE
        overtime_minutes = extra_minutes if extra_minutes >= shift.min_overtime_minutes else 0
    if entry.manual_overtime_minutes is not None:
        overtime_minutes = entry.manual_overtime_minutes

    return vars(entry) | {
        "status": derive_status(entry, shift, worked_minutes),
        "source": punches[0].source if punches and not is_manual else AttendanceSource.MANUAL,
        "in_time": in_time,
        "out_time": out_time,
        "worked_minutes": worked_minutes,
        "late_minutes": late_minutes,
        "overtime_minutes": overtime_minutes,
    }
