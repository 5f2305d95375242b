"""The monthly attendance register."""

from datetime import date
from decimal import Decimal

from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.dates import MINUTES_PER_HOUR, ONE_DAY, get_business_date
from dhuri.core.money import round_money, sum_decimals
from dhuri.core.months import get_month
from dhuri.core.reports import (
    BRANCH_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Filter,
    Headline,
    RecordLink,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.core.tables import Record
from dhuri.hr.models import Employee
from dhuri.hr.permissions import EMPLOYEE_VIEW
from dhuri.hr.summaries import MonthSummary, summarize_month

MONTH_OPTION_COUNT = 60
DAY_LABELS = {
    "present_days": "Present",
    "paid_leave_days": "Paid leave",
    "absent_days": "Absent or unpaid",
    "unmarked_days": "Not marked",
}


def list_month_options(_: ReadContext) -> dict[str, str]:
    options: dict[str, str] = {}
    day = get_business_date()
    while len(options) < MONTH_OPTION_COUNT:
        options[get_month(day)] = f"{day:%B %Y}"
        day = day.replace(day=1) - ONE_DAY
    return options


def build_register_row(summary: MonthSummary, today: date) -> Record:
    return {
        "name": summary.employee.name,
        "code": summary.employee.code,
        "department": summary.employee.department,
        "present_days": summary.present_days,
        "paid_leave_days": summary.paid_leave_days,
        "absent_days": summary.absent_days,
        "unmarked_days": Decimal(sum(day <= today for day in summary.unmarked_dates)),
        "off_days": Decimal(summary.off_day_count),
        "late_marks": Decimal(summary.late_count),
        "overtime_hours": round_money(Decimal(summary.overtime_minutes) / MINUTES_PER_HOUR),
        "link": RecordLink("employee", summary.employee.id),
    }


def build_register(context: ReadContext, params: ReportParams) -> ReportResult:
    in_branch = params.build_branch_filter(context, col(Employee.branch_id))
    summaries = summarize_month(context, params.choices["month"], in_branch, is_for_payroll=False)
    today = get_business_date()
    rows = [build_register_row(summary, today) for summary in summaries]
    totals = {key: sum_decimals(row[key] for row in rows) for key in DAY_LABELS}
    points = [ChartPoint(DAY_LABELS[key], [total]) for key, total in totals.items() if total]
    return ReportResult(
        rows,
        headline=Headline("Days present", totals["present_days"], ColumnType.QUANTITY),
        chart=Chart("donut", "Working days", ["Days"], points, ColumnType.QUANTITY),
    )


def build_count_column(key: str, label: str) -> Column:
    return Column(
        key, label, ColumnType.QUANTITY, is_summed=True, is_key_figure=key == "present_days"
    )


ATTENDANCE_REGISTER = Report(
    name="attendance-register",
    title="Attendance register",
    section="HR",
    description="Each employee's days, late marks and overtime in a month",
    permissions=[EMPLOYEE_VIEW],
    filters=[
        Filter("choice", "month", "Month", list_month_options, is_required=True),
        BRANCH_FILTER,
    ],
    columns=[
        Column("name", "Employee"),
        Column("code", "Code", ColumnType.CODE),
        Column("department", "Department"),
        *(build_count_column(key, label) for key, label in DAY_LABELS.items()),
        build_count_column("off_days", "Offs and holidays"),
        build_count_column("late_marks", "Late marks"),
        build_count_column("overtime_hours", "Overtime hours"),
    ],
    build=build_register,
    icon="calendar-check-outline",
)
