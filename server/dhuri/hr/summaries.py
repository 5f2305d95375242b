"""Totals a month's attendance for payroll and the attendance register."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cache

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import load_only
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_MINUTE
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.months import get_month_range
from dhuri.hr.leave_balances import DAYS_BY_PART, HALF_DAY
from dhuri.hr.models import AttendanceStatus, Employee, PayBasis
from dhuri.hr.month_attendance import AttendanceDay, FullDayTotals, MonthAttendance, load_attendance
from dhuri.hr.pay import Pay, find_pay, load_pay_histories
from dhuri.hr.periods import list_dates
from dhuri.hr.schedules import Schedule, calculate_shift_length, load_schedules

EMPLOYEE_FIELDS = (
    *("code", "name", "department", "doj", "exit_date"),
    *("branch_id", "shift_id", "weekly_offs"),
)
WORKED_DAYS_BY_STATUS = {AttendanceStatus.PRESENT: Decimal(1), AttendanceStatus.HALF: HALF_DAY}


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
    context: ReadContext,
    month: str,
    *employee_filters: ColumnElement[bool],
    is_for_payroll: bool = True,
) -> list[MonthSummary]:
    """Summarise everyone employed in `month`, in order of code, with seven queries.

    It reads the whole company and includes pay: the caller applies scope and permissions.
    Without `is_for_payroll`, it loads only EMPLOYEE_FIELDS, and no pay components.
    """
    start, end = get_month_range(month)
    statement = context.select_company_rows(Employee).where(
        Employee.doj <= end, func.coalesce(Employee.exit_date, end) >= start, *employee_filters
    )
    if not is_for_payroll:
        attributes = (getattr(Employee, name) for name in EMPLOYEE_FIELDS)
        statement = statement.options(load_only(*attributes, raiseload=True))
    employees = context.session.exec(statement.order_by(col(Employee.code))).all()
    schedules = load_schedules(context, employees, start, end)
    pay_histories = load_pay_histories(context, schedules, includes_components=is_for_payroll)
    list_shared_dates = cache(list_dates)
    employed_dates = {
        employee.id: list_shared_dates(
            max(start, employee.doj), min(end, employee.exit_date or end)
        )
        for employee in employees
    }
    summable_dates = {
        employee_id: list_summable_dates(schedules[employee_id], pay_histories[employee_id], dates)
        for employee_id, dates in employed_dates.items()
    }
    attendance = load_attendance(context, month, summable_dates)
    return [
        summarize_employee(
            schedules[employee_id],
            pay_histories[employee_id],
            attendance.get(employee_id, MonthAttendance()),
            dates,
        )
        for employee_id, dates in employed_dates.items()
    ]


def list_summable_dates(
    schedule: Schedule, pay_history: Sequence[Pay], employed_dates: Sequence[date]
) -> tuple[date, ...]:
    """Return the working days, unless a pay revision splits them between two pay periods."""
    if any(pay.revision.effective_from in employed_dates[1:] for pay in pay_history[1:]):
        return ()
    return schedule.list_working_days(employed_dates[0], employed_dates[-1])


def summarize_employee(
    schedule: Schedule,
    pay_history: Sequence[Pay],
    attendance: MonthAttendance,
    employed_dates: Sequence[date],
) -> MonthSummary:
    summary = MonthSummary(schedule.employee, pay_history)
    if day_mask := attendance.full_days.day_mask:
        add_full_days(summary, find_pay(pay_history, employed_dates[0]), attendance.full_days)
    rows_by_date = {row.date: row for row in attendance.other_days}
    other_dates = [day for day in employed_dates if not day_mask & (1 << day.day)]
    for day in other_dates:
        pay = find_pay(pay_history, day)
        if not summary.pay_periods or summary.pay_periods[-1].pay is not pay:
            summary.pay_periods.append(PayPeriod(pay))
        summary.pay_periods[-1].day_count += 1
        if row := rows_by_date.get(day):
            add_recorded_work(summary, row)
        if schedule.is_day_off(day):
            add_day_off(summary, row, schedule)
        else:
            add_working_day(summary, row, day)
    return summary


def get_worked_days(row: AttendanceDay | None) -> Decimal:
    return WORKED_DAYS_BY_STATUS.get(row.status, ZERO) if row else ZERO


def add_full_days(summary: MonthSummary, pay: Pay, totals: FullDayTotals) -> None:
    day_count = totals.day_mask.bit_count()
    summary.present_days += day_count
    summary.late_count += totals.late_count
    summary.pay_periods.append(
        PayPeriod(pay, day_count, Decimal(day_count), totals.overtime_minutes, totals.piece_qty)
    )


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


def add_day_off(summary: MonthSummary, row: AttendanceDay | None, schedule: Schedule) -> None:
    """Monthly pay already covers a day off, so work on it is overtime. Others earn the day."""
    period = summary.pay_periods[-1]
    worked_days = get_worked_days(row)
    summary.off_day_count += not worked_days
    if period.pay.revision.pay_basis != PayBasis.MONTHLY:
        period.paid_days += worked_days
        return
    period.paid_days += 1
    if row and worked_days and row.manual_overtime_minutes is None:
        shift_minutes = calculate_shift_length(schedule.get_shift(row.date)) // ONE_MINUTE
        marked_minutes = 0 if row.has_in_time else int(shift_minutes * worked_days)
        period.overtime_minutes += (
            marked_minutes if row.worked_minutes is None else min(row.worked_minutes, shift_minutes)
        )
