"""Attendance and shop-floor totals. Shop-floor entries reach an employee through their user."""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, literal, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.core.money import calculate_percentage
from dhuri.core.tables import Record
from dhuri.hr.leave_balances import DAYS_BY_PART
from dhuri.hr.models import (
    ATTENDANCE_INDEX,
    ATTENDANCE_STATUS_INDEX,
    Attendance,
    AttendanceStatus,
    Employee,
)
from dhuri.hr.periods import validate_period
from dhuri.hr.scopes import is_own_record
from dhuri.hr.summaries import WORKED_DAYS_BY_STATUS
from dhuri.performance.permissions import PERFORMANCE_MANAGE
from dhuri.performance.schemas import FiguresQuery, PerformanceFigures
from dhuri.production.models import OperationCount, OperationTimeLog

SHORT_PERIOD = timedelta(days=100)

employees, attendance = Employee.__table__, Attendance.__table__
counts, time_logs = OperationCount.__table__, OperationTimeLog.__table__

WORKED_DAYS = case(
    *((attendance.c.status == status, days) for status, days in WORKED_DAYS_BY_STATUS.items()),
    else_=0,
)
LEAVE_DAYS = case(
    *((attendance.c.leave_part == part, days) for part, days in DAYS_BY_PART.items()), else_=0
)
ATTENDANCE_SUMS = select(
    attendance.c.employee_id,
    func.count(case((attendance.c.late_minutes > 0, 1))).label("late_count"),
    func.sum(attendance.c.overtime_minutes).label("overtime_minutes"),
    func.sum(attendance.c.piece_qty).label("piece_qty"),
).group_by(attendance.c.employee_id)
IS_PRESENT = attendance.c.status == AttendanceStatus.PRESENT
# Most rows are such days. ATTENDANCE_STATUS_INDEX has them in order of employee.
IS_FULL_DAY = IS_PRESENT & attendance.c.leave_part.is_(None)
# The complement, as ranges of that index.
IS_OTHER_DAY = or_(
    attendance.c.status.in_(sorted(set(AttendanceStatus) - {AttendanceStatus.PRESENT})),
    IS_PRESENT & attendance.c.leave_part.is_not(None),
)
FULL_DAY_SUMS = ATTENDANCE_SUMS.add_columns(
    (func.count() * Decimal("1.0")).label("present_days"),
    literal(Decimal("0.0")).label("absent_days"),
).where(IS_FULL_DAY)
OTHER_DAY_SUMS = ATTENDANCE_SUMS.add_columns(
    func.sum(WORKED_DAYS).label("present_days"),
    func.sum(func.greatest(1 - WORKED_DAYS - LEAVE_DAYS, 0)).label("absent_days"),
).where(IS_OTHER_DAY)
COUNT_SUMS = select(
    counts.c.user_id,
    func.sum(counts.c.good_qty).label("good_qty"),
    func.sum(counts.c.rejected_qty).label("rejected_qty"),
).group_by(counts.c.user_id)
TIME_LOG_SUMS = select(
    time_logs.c.user_id, func.sum(time_logs.c.minutes).label("machine_minutes")
).group_by(time_logs.c.user_id)

# (a table's key column, the equal column of employees, its sums by field of PerformanceFigures)
SOURCES = (
    (attendance.c.employee_id, employees.c.id, FULL_DAY_SUMS),
    (attendance.c.employee_id, employees.c.id, OTHER_DAY_SUMS),
    (counts.c.user_id, employees.c.user_id, COUNT_SUMS),
    (time_logs.c.user_id, employees.c.user_id, TIME_LOG_SUMS),
)


def get_employee_figures(context: ReadContext, query: FiguresQuery) -> PerformanceFigures:
    employee = context.get_row(Employee, query.employee_id, "employee_id")
    if not is_own_record(context.caller, employee):
        context.caller.require_permission(PERFORMANCE_MANAGE)
    validate_period(query.start_date, query.end_date, "end_date")
    figures = load_figures(context, query.start_date, query.end_date, employees.c.id == employee.id)
    return figures.get(employee.id, PerformanceFigures())


def load_figures(
    context: ReadContext, start: date, end: date, employee_filter: ColumnElement[bool]
) -> dict[UUID, PerformanceFigures]:
    """Return figures by employee id. An employee with no entry in the period is absent."""
    totals: dict[UUID, Record] = defaultdict(lambda: defaultdict(int))
    index_name = ATTENDANCE_INDEX if end - start <= SHORT_PERIOD else ATTENDANCE_STATUS_INDEX
    for key, employee_key, sums in SOURCES:
        employee_rows = select(employee_key, employees.c.id).where(
            employees.c.company_id == context.company.id, employee_key.is_not(None), employee_filter
        )
        employee_ids = dict(context.session.connection().execute(employee_rows).tuples().all())
        columns = key.table.c
        statement = sums.where(
            columns.company_id == context.company.id, columns.date.between(start, end)
        )
        # For a team, testing each row against a list of keys costs more than summing every row.
        if len(employee_ids) > 1:
            statement = force_index(statement, attendance, index_name)
        else:
            statement = statement.where(key.in_(employee_ids))
        for row in context.fetch_rows(statement):
            if employee_id := employee_ids.get(row.pop(key.name)):
                for name, value in row.items():
                    totals[employee_id][name] += value
    return {employee_id: build_figures(values) for employee_id, values in totals.items()}


def build_figures(totals: Record) -> PerformanceFigures:
    figures = PerformanceFigures(**totals)
    figures.attendance_pct = calculate_share_pct(figures.present_days, figures.absent_days)
    figures.rejection_pct = calculate_share_pct(figures.rejected_qty, figures.good_qty)
    return figures


def calculate_share_pct(part: Decimal, remainder: Decimal) -> Decimal | None:
    """Return None with no total, or when corrections to an earlier period make a value negative."""
    if min(part, remainder) < 0:
        return None
    return calculate_percentage(part, part + remainder)
