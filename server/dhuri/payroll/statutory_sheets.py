"""The ESI sheet, the professional tax summary and the salary TDS statement."""

import re
from collections import defaultdict
from decimal import Decimal
from math import ceil
from string import digits, punctuation

from dhuri.core.context import ReadContext
from dhuri.core.gst_codes import STATE_NAMES
from dhuri.core.money import sum_decimals
from dhuri.core.months import get_month
from dhuri.core.reports import Column, ColumnType, ReportParams, ReportResult
from dhuri.core.tables import Record
from dhuri.hr.models import ExitReason
from dhuri.payroll.report_rows import (
    IS_FINALISED,
    NAME_COLUMN,
    build_headline,
    build_money_column,
    define_payroll_report,
    fetch_report_rows,
    payslips,
)

# The ESI portal's reason codes for a month with no paid day.
NO_REASON_CODE, ON_LEAVE_CODE, LEFT_SERVICE_CODE = "0", "1", "2"
CODES_BY_EXIT_REASON = {ExitReason.RETIRED: "3", ExitReason.DIED: "5"}

NON_LETTER_PATTERN = re.compile(rf"[{re.escape(punctuation)}{digits}\s]+")


def build_esi_row(row: Record) -> Record:
    """The portal takes whole days, and a reason and last day only when there are none."""
    reason_code, last_working_day = NO_REASON_CODE, ""
    if not row["paid_days"]:
        reason_code = ON_LEAVE_CODE
        if row["exit_date"] and get_month(row["exit_date"]) <= row["month"]:
            reason_code = CODES_BY_EXIT_REASON.get(row["exit_reason"], LEFT_SERVICE_CODE)
            last_working_day = f"{row['exit_date']:%d/%m/%Y}"
    return row | {
        "employee_name": NON_LETTER_PATTERN.sub(" ", row["employee_name"]).strip(),
        "paid_days": Decimal(ceil(row["paid_days"])),
        "reason_code": reason_code,
        "last_working_day": last_working_day,
    }


def build_esi_sheet(context: ReadContext, params: ReportParams) -> ReportResult:
    rows = fetch_report_rows(context, params, IS_FINALISED, payslips.is_esi_covered)
    return ReportResult(
        [build_esi_row(row) for row in rows],
        headline=build_headline("ESI to deposit", rows, "esi", "employer_esi"),
    )


def build_pt_summary(context: ReadContext, params: ReportParams) -> ReportResult:
    gross_amounts_by_slab = defaultdict(list)
    for row in fetch_report_rows(context, params, IS_FINALISED, payslips.pt_state.is_not(None)):
        gross_amounts_by_slab[STATE_NAMES[row["pt_state"]], row["pt"]].append(row["gross"])
    rows = [
        {
            "state": state,
            "rate": rate,
            "employee_count": Decimal(len(gross_amounts)),
            "gross": sum_decimals(gross_amounts),
            "pt": rate * len(gross_amounts),
        }
        for (state, rate), gross_amounts in sorted(gross_amounts_by_slab.items())
    ]
    return ReportResult(rows, headline=build_headline("PT to deposit", rows, "pt"))


def build_salary_tds(context: ReadContext, params: ReportParams) -> ReportResult:
    rows = fetch_report_rows(context, params, IS_FINALISED, payslips.tds > 0)
    return ReportResult(rows, headline=build_headline("TDS to deposit", rows, "tds"))


ESI_SHEET = define_payroll_report(
    name="esi-sheet",
    title="ESI sheet",
    description="A finalised payroll in the columns of the ESI portal",
    # No column is summed, because the portal would read a total row as an employee.
    columns=[
        Column("esi_number", "IP number", ColumnType.CODE),
        Column("employee_name", "IP name"),
        Column("paid_days", "Paid days", ColumnType.QUANTITY),
        Column("esi_wage", "Monthly wages", ColumnType.MONEY, is_key_figure=True),
        Column("reason_code", "Reason for zero days", ColumnType.CODE),
        Column("last_working_day", "Last working day", ColumnType.CODE),
    ],
    build=build_esi_sheet,
    icon="hospital-box-outline",
)
PT_SUMMARY = define_payroll_report(
    name="pt-summary",
    title="PT summary",
    description="Professional tax of a finalised payroll, by state and slab",
    columns=[
        Column("state", "State"),
        Column("rate", "Tax each", ColumnType.MONEY),
        Column("employee_count", "Employees", ColumnType.QUANTITY, is_summed=True),
        build_money_column("gross", "Gross"),
        build_money_column("pt", "Tax", is_key_figure=True),
    ],
    build=build_pt_summary,
    icon="map-marker-outline",
)
SALARY_TDS = define_payroll_report(
    name="salary-tds",
    title="Salary TDS",
    description="Income tax deducted in a finalised payroll",
    columns=[
        NAME_COLUMN,
        Column("pan", "PAN", ColumnType.CODE),
        build_money_column("gross", "Gross"),
        build_money_column("tds", "TDS", is_key_figure=True),
    ],
    build=build_salary_tds,
    icon="percent-outline",
)
