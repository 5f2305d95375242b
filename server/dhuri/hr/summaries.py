"""Totals a month's attendance for payroll and the attendance register."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, String, cast, func, select
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_MINUTE
from dhuri.core.index_hints import force_index
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.months import get_month_range
from dhuri.hr.leave_balances import DAYS_BY_PART, HALF_DAY
from dhuri.hr.models import (
    ATTENDANCE_EMPLOYEE_INDEX,
    Attendance,
    AttendanceStatus,
    DayPart,
    Employee,
    PayBasis,
)
from dhuri.hr.pay import Pay, find_pay, load_pay_histories
from dhuri.hr.periods import list_dates
from dhuri.hr.schedules import Schedule, calculate_shift_length, load_schedules

WORKED_DAYS_BY_STATUS = {AttendanceStatus.PRESENT: Decimal(1), AttendanceStatus.HALF: HALF_DAY}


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


@dataclass
class PayPeriod:
    """The part of a month under one pay revision."""

    pay: Pay
    day_count: int = 0
    paid_days: Decimal = ZERO
    overtime_minutes: int = 0
    piece_qty: Decimal = ZERO


@dataclass
class MonthSummary:
    """Covers only the days from joining to exit."""

    employee: Employee
    pay_history: Sequence[Pay]
    """Every revision, including those of other months."""
    pay_periods: list[PayPeriod] = field(default_factory=list)
    present_days: Decimal = ZERO
    paid_leave_days: Decimal = ZERO
    absent_days: Decimal = ZERO
    """Absence and unpaid leave."""
    unpaid_days: Decimal = ZERO
    """`absent_days`, and the unmarked days of daily and piece-rate pay."""
    off_day_count: int = 0
    late_count: int = 0
    unmarked_dates: list[date] = field(default_factory=list)
    """Working days with no attendance. They are paid only on a monthly basis."""
    missing_out_dates: list[date] = field(default_factory=list)
    punched_leave_dates: list[date] = field(default_factory=list)
    """Days of full leave that also have a punch. They count as leave."""

    @property
    def paid_days(self) -> Decimal:
        return sum_decimals(period.paid_days for period in self.pay_periods)

    @property
    def overtime_minutes(self) -> int:
        return sum(period.overtime_minutes for period in self.pay_periods)


def summarize_month(
    context: ReadContext, month: str, *employee_filters: ColumnElement[bool]
) -> list[MonthSummary]:
    """Summarise everyone employed in `month`, in order of code, with seven queries.

    It reads the whole company and includes pay: the caller applies scope and permissions.
    """
    start, end = get_month_range(month)
    statement = context.select_company_rows(Employee).where(
        Employee.doj <= end, func.coalesce(Employee.exit_date, end) >= start, *employee_filters
    )
    employees = context.session.exec(statement.order_by(col(Employee.code))).all()
    schedules = load_schedules(context, employees, start, end)
    pay_histories = load_pay_histories(context, schedules)
    rows_by_employee_id = load_attendance(context, schedules, start, end)
    return [
        summarize_employee(
            schedules[employee.id],
            pay_histories[employee.id],
            rows_by_employee_id.get(employee.id, []),
            list_dates(max(start, employee.doj), min(end, employee.exit_date or end)),
        )
        for employee in employees
    ]


def load_attendance(
    context: ReadContext, employee_ids: Collection[UUID], start: date, end: date
) -> dict[UUID, list[AttendanceDay]]:
    """Read one JSON array per employee, because PyMySQL decodes each field of a row in Python."""
    columns = Attendance.__table__.c
    values: dict[str, ColumnElement[Any]] = {
        **dict(columns.items()),
        "has_in_time": columns.in_time.is_not(None),
        # As a JSON number, a decimal would be parsed through a float.
        "piece_qty": cast(columns.piece_qty, String),
    }
    day_json = func.json_array(*(values[name] for name in AttendanceDay._fields))
    statement = (
        select(columns.employee_id, func.group_concat(day_json).label("days"))
        .where(
            columns.company_id == context.company.id,
            columns.employee_id.in_(employee_ids),
            columns.date.between(start, end),
        )
        .group_by(columns.employee_id)
    )
    statement = force_index(statement, Attendance.__table__, ATTENDANCE_EMPLOYEE_INDEX)
    return {
        row["employee_id"]: ATTENDANCE_DAYS_ADAPTER.validate_json(f"[{row['days']}]")
        for row in context.fetch_rows(statement)
    }


def summarize_employee(
    schedule: Schedule,
    pay_history: Sequence[Pay],
    rows: Sequence[AttendanceDay],
    employed_dates: Sequence[date],
) -> MonthSummary:
    summary = MonthSummary(schedule.employee, pay_history)
    rows_by_date = {row.date: row for row in rows}
    for day in employed_dates:
        pay = find_pay(pay_history, day)
        if not summary.pay_periods or summary.pay_periods[-1].pay is not pay:
            summary.pay_periods.append(PayPeriod(pay))
        summary.pay_periods[-1].day_count += 1
        if row := rows_by_date.get(day):
            add_recorded_work(summary, row)
        if schedule.is_day_off(day):
            shift_minutes = calculate_shift_length(schedule.get_shift(day)) // ONE_MINUTE
            add_day_off(summary, row, shift_minutes)
        else:
            add_working_day(summary, row, day)
    return summary


def get_worked_days(row: AttendanceDay | None) -> Decimal:
    return WORKED_DAYS_BY_STATUS.get(row.status, ZERO) if row else ZERO


def add_recorded_work(summary: MonthSummary, row: AttendanceDay) -> None:
    period = summary.pay_periods[-1]
    summary.present_days += get_worked_days(row)
    summary.late_count += row.late_minutes > 0
    if row.status == AttendanceStatus.LEAVE:
        if row.has_in_time:
            summary.punched_leave_dates.append(row.date)
        return
    period.overtime_minutes += row.overtime_minutes
    period.piece_qty += row.piece_qty
    if row.has_in_time and row.worked_minutes is None:
        summary.missing_out_dates.append(row.date)


def add_working_day(summary: MonthSummary, row: AttendanceDay | None, day: date) -> None:
    period = summary.pay_periods[-1]
    if row:
        leave_days = DAYS_BY_PART[row.leave_part] if row.leave_part else ZERO
        paid_leave_days = leave_days if row.is_leave_paid else ZERO
        summary.paid_leave_days += paid_leave_days
        paid_days = get_worked_days(row) + paid_leave_days
        summary.absent_days += 1 - paid_days
    else:
        summary.unmarked_dates.append(day)
        paid_days = Decimal(period.pay.revision.pay_basis == PayBasis.MONTHLY)
    period.paid_days += paid_days
    summary.unpaid_days += 1 - paid_days


def add_day_off(summary: MonthSummary, row: AttendanceDay | None, shift_minutes: int) -> None:
    """Monthly pay already covers a day off, so work on it is overtime. Others earn the day."""
    period = summary.pay_periods[-1]
    worked_days = get_worked_days(row)
    summary.off_day_count += not worked_days
    if period.pay.revision.pay_basis != PayBasis.MONTHLY:
        period.paid_days += worked_days
        return
    period.paid_days += 1
    if row and worked_days and row.manual_overtime_minutes is None:
        marked_minutes = 0 if row.has_in_time else int(shift_minutes * worked_days)
        period.overtime_minutes += (
            marked_minutes if row.worked_minutes is None else min(row.worked_minutes, shift_minutes)
        )
