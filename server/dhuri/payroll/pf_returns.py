"""The PF statement and its two parts: the electronic challan-cum-return (ECR) and the arrears."""

import re
from collections.abc import Sequence
from decimal import Decimal
from math import floor
from uuid import UUID

from sqlmodel import col, func

from dhuri.core.context import ReadContext
from dhuri.core.errors import ConflictError
from dhuri.core.money import round_to_rupee
from dhuri.core.months import format_month, get_month_range
from dhuri.core.name_lists import summarize_names
from dhuri.core.reports import Column, ColumnType, ReportParams, ReportResult
from dhuri.core.tables import Record
from dhuri.payroll.models import ARREAR_PF_FIELDS, PayArrear, PayrollRun, RunStatus
from dhuri.payroll.report_rows import (
    IS_FINALISED,
    NAME_COLUMN,
    build_headline,
    build_money_column,
    define_payroll_report,
    employees,
    fetch_month_rows,
    fetch_report_rows,
    payslips,
)
from dhuri.payroll.runs import RUN_TRANSITIONS
from dhuri.payroll.schemas import EcrFile

ECR_SEPARATOR = "#~#"
MAX_NAMES_IN_ERROR = 5
DEPOSITED_FIELDS = ("pf", "employer_pf", "pf_charges")


def calculate_employer_epf(row: Record) -> Decimal:
    return Decimal(row["employer_pf"] - row["employer_pension"])


def build_pf_statement(context: ReadContext, params: ReportParams) -> ReportResult:
    rows = fetch_report_rows(context, params, IS_FINALISED, payslips.is_pf_member)
    return ReportResult(
        [row | {"employer_epf": calculate_employer_epf(row)} for row in rows],
        headline=build_headline("PF to deposit", rows, *DEPOSITED_FIELDS),
    )


def pair_paid_arrears(
    context: ReadContext, month: str, rows: Sequence[Record]
) -> list[tuple[Record, PayArrear]]:
    """Return each arrear that a payslip in `rows` paid, with that payslip's row."""
    rows_by_employee_id = {row["employee_id"]: row for row in rows}
    statement = context.select_company_rows(PayArrear).where(
        PayArrear.paid_month == month, col(PayArrear.employee_id).in_(rows_by_employee_id)
    )
    arrears = context.session.exec(statement.order_by(col(PayArrear.month), col(PayArrear.id)))
    return [(rows_by_employee_id[arrear.employee_id], arrear) for arrear in arrears]


def build_pf_arrears(context: ReadContext, params: ReportParams) -> ReportResult:
    payslip_rows = fetch_report_rows(context, params, IS_FINALISED)
    rows = []
    for payslip_row, arrear in pair_paid_arrears(context, params.choices["month"], payslip_rows):
        if arrear.pf_wage:
            row = payslip_row | arrear.model_dump(include=set(ARREAR_PF_FIELDS))
            row["wage_month"] = format_month(arrear.month)
            rows.append(row | {"employer_epf": calculate_employer_epf(row)})
    return ReportResult(rows, headline=build_headline("PF on arrears", rows, *DEPOSITED_FIELDS))


def fetch_ecr_rows(context: ReadContext, month: str) -> list[Record]:
    """Return the members' figures without arrears, which the portal takes as a separate return."""
    start, _ = get_month_range(month)
    is_employed = func.coalesce(employees.exit_date, start) >= start
    rows = fetch_month_rows(context, month, payslips.is_pf_member, is_employed)
    for row, arrear in pair_paid_arrears(context, month, rows):
        for name in ("gross", *ARREAR_PF_FIELDS):
            row[name] -= getattr(arrear, name)
    return rows


def build_ecr_file(context: ReadContext, run_id: UUID) -> EcrFile:
    run = context.get_row(PayrollRun, run_id)
    RUN_TRANSITIONS.require_status(run, RunStatus.FINALISED)
    rows = fetch_ecr_rows(context, run.month)
    if not rows:
        raise ConflictError(f"Nobody has PF in {run.name}.")
    if names := [row["employee_name"] for row in rows if not row["uan"]]:
        raise ConflictError(
            f"Add the UAN of {summarize_names(names, MAX_NAMES_IN_ERROR)} first.",
            code="missing_uan",
        )
    return EcrFile(
        file_name=f"ECR{run.month.replace('-', '')}.txt",
        content="\n".join(map(format_ecr_line, rows)),
    )


def format_ecr_line(row: Record) -> str:
    name = re.sub(r"[#~\s]+", " ", row["employee_name"]).strip().upper()
    edli_wage, non_contributory_days, refund = row["pf_wage"], floor(row["unpaid_days"]), 0
    numbers = (
        *(round_to_rupee(row["gross"]), row["pf_wage"], row["pension_wage"], edli_wage),
        *(row["pf"], row["employer_pension"], calculate_employer_epf(row)),
        *(non_contributory_days, refund),
    )
    return ECR_SEPARATOR.join([row["uan"], name, *(str(int(number)) for number in numbers)])


MEMBER_COLUMNS = [NAME_COLUMN, Column("uan", "UAN", ColumnType.CODE)]
SHARE_COLUMNS = [
    build_money_column("pf_wage", "PF wage"),
    build_money_column("pf", "Employee share", is_key_figure=True),
    build_money_column("employer_pension", "Pension"),
    build_money_column("employer_epf", "Employer EPF"),
    build_money_column("pf_charges", "EDLI and admin"),
]
PF_STATEMENT = define_payroll_report(
    name="pf-statement",
    title="PF statement",
    description="Wages and shares of each PF member in a finalised payroll",
    columns=[*MEMBER_COLUMNS, *SHARE_COLUMNS],
    build=build_pf_statement,
    icon="piggy-bank-outline",
)
PF_ARREARS = define_payroll_report(
    name="pf-arrears",
    title="PF arrears",
    description="PF on the arrears in a finalised payroll, by wage month",
    columns=[*MEMBER_COLUMNS, Column("wage_month", "Wage month"), *SHARE_COLUMNS],
    build=build_pf_arrears,
    icon="history",
)
