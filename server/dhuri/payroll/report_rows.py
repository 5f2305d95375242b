"""What the payroll reports share: the month filter, the payslip query and the columns."""

from collections.abc import Callable, Sequence

from sqlalchemy import ColumnElement, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.money import sum_decimals
from dhuri.core.months import get_month
from dhuri.core.reports import (
    BRANCH_FILTER,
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
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.payroll.entities import PAYSLIPS
from dhuri.payroll.models import PayrollRun, RunStatus

payslips, employees, runs = PAYSLIPS.table.c, Employee.__table__.c, PayrollRun.__table__.c

CURRENT_EMPLOYEE_FIELDS = (
    *("uan", "esi_number", "pan", "bank_name", "bank_account_number", "bank_ifsc"),
    *("exit_date", "exit_reason"),
)
"""Read from the employee, so that a number added after finalising reaches the sheets."""

IS_FINALISED = payslips.status == RunStatus.FINALISED
NAME_COLUMN = Column("employee_name", "Employee")


def list_run_months(context: ReadContext) -> dict[str, str]:
    """The latest finalised month comes first, which makes it the default."""
    statement = select(runs.month, runs.name, runs.status).where(
        runs.company_id == context.company.id
    )
    rows = context.fetch_rows(statement.order_by(runs.status == RunStatus.DRAFT, runs.month.desc()))
    today = get_business_date()
    return {
        row["month"]: row["name"] + (" (draft)" if row["status"] == RunStatus.DRAFT else "")
        for row in rows
    } or {get_month(today): f"{today:%B %Y}"}


def fetch_month_rows(
    context: ReadContext, month: str, *conditions: ColumnElement[bool]
) -> list[Record]:
    """Return the month's payslips that the caller may see, in order of employee code."""
    statement = (
        select(
            *(column for column in payslips if column.name not in CURRENT_EMPLOYEE_FIELDS),
            *(employees[name] for name in CURRENT_EMPLOYEE_FIELDS),
        )
        .join_from(PAYSLIPS.table, Employee.__table__, employees.id == payslips.employee_id)
        .where(PAYSLIPS.build_view_filter(context.caller), payslips.month == month, *conditions)
        .order_by(payslips.employee_code)
    )
    return [
        row | {"link": RecordLink("payslip", row["id"])} for row in context.fetch_rows(statement)
    ]


def fetch_report_rows(
    context: ReadContext, params: ReportParams, *conditions: ColumnElement[bool]
) -> list[Record]:
    in_branch = params.build_branch_filter(context, payslips.branch_id)
    return fetch_month_rows(context, params.choices["month"], in_branch, *conditions)


def build_headline(label: str, rows: Sequence[Record], *keys: str) -> Headline:
    return Headline(label, sum_decimals(row[key] for row in rows for key in keys))


def build_money_column(key: str, label: str, *, is_key_figure: bool = False) -> Column:
    return Column(key, label, ColumnType.MONEY, is_summed=True, is_key_figure=is_key_figure)


def define_payroll_report(
    *,
    name: str,
    title: str,
    description: str,
    columns: Sequence[Column],
    build: Callable[[ReadContext, ReportParams], ReportResult],
    icon: str,
    filters: Sequence[Filter] = (),
) -> Report:
    month_filter = Filter("choice", "month", "Month", list_run_months, is_required=True)
    all_filters = [month_filter, BRANCH_FILTER, *filters]
    permissions = [EMPLOYEE_VIEW_PAY]
    return Report(name, title, "HR", description, permissions, all_filters, columns, build, icon)
