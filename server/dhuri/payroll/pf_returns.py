"""The PF statement, and the electronic challan-cum-return (ECR) with the same figures."""

import re
from decimal import Decimal
from math import floor
from uuid import UUID

from dhuri.core.context import ReadContext
from dhuri.core.errors import ConflictError
from dhuri.core.money import round_to_rupee
from dhuri.core.reports import Column, ColumnType, ReportParams, ReportResult
from dhuri.core.tables import Record
from dhuri.payroll.models import PayrollRun, RunStatus
from dhuri.payroll.report_rows import (
    IS_FINALISED,
    NAME_COLUMN,
    build_headline,
    build_money_column,
    define_payroll_report,
    fetch_month_rows,
    fetch_report_rows,
    payslips,
)
from dhuri.payroll.runs import RUN_TRANSITIONS
from dhuri.payroll.schemas import EcrFile

ECR_SEPARATOR = "#~#"
MAX_NAMES_IN_ERROR = 5


def calculate_employer_epf(row: Record) -> Decimal:
    return Decimal(row["employer_pf"] - row["employer_pension"])


def build_pf_statement(context: ReadContext, params: ReportParams) -> ReportResult:
    rows = fetch_report_rows(context, params, IS_FINALISED, payslips.is_pf_member)
    return ReportResult(
        [row | {"employer_epf": calculate_employer_epf(row)} for row in rows],
        headline=build_headline("PF to deposit", rows, "pf", "employer_pf", "pf_charges"),
    )


def build_ecr_file(context: ReadContext, run_id: UUID) -> EcrFile:
    run = context.get_row(PayrollRun, run_id)
    RUN_TRANSITIONS.require_status(run, RunStatus.FINALISED)
    rows = fetch_month_rows(context, run.month, payslips.is_pf_member)
    if not rows:
        raise ConflictError(f"Nobody has PF in {run.name}.")
    if names := [row["employee_name"] for row in rows if not row["uan"]]:
        other_count = len(names) - MAX_NAMES_IN_ERROR
        suffix = f" and {other_count} more" if other_count > 0 else ""
        raise ConflictError(
            f"Add the UAN of {', '.join(names[:MAX_NAMES_IN_ERROR])}{suffix} first.",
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


PF_STATEMENT = define_payroll_report(
    name="pf-statement",
    title="PF statement",
    description="Wages and shares of each PF member in a finalised payroll",
    columns=[
        NAME_COLUMN,
        Column("uan", "UAN", ColumnType.CODE),
        build_money_column("pf_wage", "PF wage"),
        build_money_column("pf", "Employee share", is_key_figure=True),
        build_money_column("employer_pension", "Pension"),
        build_money_column("employer_epf", "Employer EPF"),
        build_money_column("pf_charges", "EDLI and admin"),
    ],
    build=build_pf_statement,
    icon="piggy-bank-outline",
)
