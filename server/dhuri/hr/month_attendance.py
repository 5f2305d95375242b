"""Reads a month's attendance. The database totals the full working days, which are most rows."""

from collections import Counter, defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    String,
    and_,
    case,
    cast,
    func,
    literal,
    select,
    union_all,
)

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.money import ZERO
from dhuri.core.months import get_month_range
from dhuri.hr.models import ATTENDANCE_EMPLOYEE_INDEX, Attendance, AttendanceStatus, DayPart

# Each distinct list of dates adds a SELECT. The days of a rarer list are read one by one.
MAX_DATE_LIST_COUNT = 16

attendance = Attendance.__table__.c

IS_FULL_DAY = and_(
    attendance.status == AttendanceStatus.PRESENT,
    attendance.leave_part.is_(None),
    attendance.in_time.is_(None) | attendance.worked_minutes.is_not(None),
)


class AttendanceDay(NamedTuple):
    """The fields of `Attendance` that a summary reads."""

    date: date
    status: AttendanceStatus
    has_in_time: bool
    worked_minutes: int | None
    late_minutes: int
    overtime_minutes: int
    manual_overtime_minutes: int | None
    piece_qty: Decimal
    leave_part: DayPart | None
    is_leave_paid: bool


ATTENDANCE_DAYS_ADAPTER = TypeAdapter(list[AttendanceDay])


class FullDayTotals(NamedTuple):
    """Days of presence with no leave and no missing punch."""

    day_mask: int = 0
    """Bit n is set if day n of the month is included."""
    late_count: int = 0
    overtime_minutes: int = 0
    piece_qty: Decimal = ZERO


class MonthAttendance(NamedTuple):
    full_days: FullDayTotals = FullDayTotals()
    other_days: Sequence[AttendanceDay] = ()


def load_attendance(
    context: ReadContext, month: str, summable_dates: Mapping[UUID, tuple[date, ...]]
) -> dict[UUID, MonthAttendance]:
    """`summable_dates` has, by employee id, the dates whose full days may be totalled."""
    if not summable_dates:
        return {}
    common_lists = dict(Counter(summable_dates.values()).most_common(MAX_DATE_LIST_COUNT))
    ids_by_dates = defaultdict(list)
    for employee_id, dates in summable_dates.items():
        ids_by_dates[dates if dates in common_lists else ()].append(employee_id)
    statements = (
        select_attendance(context, month, ids, dates) for dates, ids in ids_by_dates.items()
    )
    return {
        employee_id: MonthAttendance(
            FullDayTotals(day_mask, *totals) if day_mask else FullDayTotals(),
            ATTENDANCE_DAYS_ADAPTER.validate_json(f"[{days_json or ''}]"),
        )
        for employee_id, days_json, day_mask, *totals in context.execute_query(
            union_all(*statements)
        )
    }


def select_attendance(
    context: ReadContext,
    month: str,
    employee_ids: Collection[UUID],
    summable_dates: Collection[date],
) -> Select[Any]:
    """Select the employee's id, the JSON of the other days, and the fields of FullDayTotals."""
    is_summed = attendance.date.in_(summable_dates) & IS_FULL_DAY
    day_bit = literal(1).bitwise_lshift(func.dayofmonth(attendance.date))

    def sum_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
        """Most values are zero, which is cheaper to test than `is_summed`."""
        return func.coalesce(func.sum(case(((column != 0) & is_summed, column))), 0)

    statement = select(
        attendance.employee_id,
        # Without the cast, MariaDB finds no common collation for a union.
        cast(func.group_concat(case((~is_summed, build_day_json()))), String),
        func.bit_or(case((is_summed, day_bit))),
        func.count(case(((attendance.late_minutes > 0) & is_summed, 1))),
        cast(sum_column(attendance.overtime_minutes), Integer),
        sum_column(attendance.piece_qty),
    ).where(
        attendance.company_id == context.company.id,
        attendance.employee_id.in_(employee_ids),
        attendance.date.between(*get_month_range(month)),
    )
    statement = statement.group_by(attendance.employee_id)
    return force_index(statement, Attendance.__table__, ATTENDANCE_EMPLOYEE_INDEX)


def build_day_json() -> ColumnElement[Any]:
    """Encode an AttendanceDay as JSON, because PyMySQL decodes each field of a row in Python."""
    values: dict[str, ColumnElement[Any]] = {
        **dict(attendance.items()),
        "has_in_time": attendance.in_time.is_not(None),
        # As a JSON number, a decimal would be parsed through a float.
        "piece_qty": cast(attendance.piece_qty, String),
    }
    return func.json_array(*(values[name] for name in AttendanceDay._fields))
