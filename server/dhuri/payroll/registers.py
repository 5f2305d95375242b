"""The salary register and the bank transfer sheet."""

from collections import defaultdict
from decimal import Decimal

from dhuri.core.context import ReadContext
from dhuri.core.reports import (
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Filter,
    ReportParams,
    ReportResult,
)
from dhuri.payroll.report_rows import (
    IS_FINALISED,
    NAME_COLUMN,
    build_headline,
    build_money_column,
    define_payroll_report,
    employees,
    fetch_report_rows,
    payslips,
)
from dhuri.payroll.salary_payments import load_paid_employee_ids


def build_salary_register(context: ReadContext, params: ReportParams) -> ReportResult:
    rows = fetch_report_rows(context, params)
    gross_by_department: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        # A former employee's `earnings` has no basic: it holds only arrears, or nothing.
        row["basic"] = Decimal(row["earnings"][0]["amount"] if row["paid_days"] else "0.00")
        row["other_earnings"] = row["gross"] - row["basic"]
        gross_by_department[row["department"] or "No department"] += row["gross"]
    points = [ChartPoint(name, [gross]) for name, gross in gross_by_department.items()]
    return ReportResult(
        rows,
        headline=build_headline("Net pay", rows, "net"),
        chart=Chart("donut", "Gross pay by department", ["Gross"], points),
    )


def build_bank_transfer_sheet(context: ReadContext, params: ReportParams) -> ReportResult:
    has_account = (employees.bank_account_number != "") & (employees.bank_ifsc != "")
    rows = fetch_report_rows(context, params, IS_FINALISED, has_account, payslips.net > 0)
    if params.choices["employees"] == "unpaid":
        paid_ids = load_paid_employee_ids(context, params.choices["month"])
        rows = [row for row in rows if row["employee_id"] not in paid_ids]
    return ReportResult(rows, headline=build_headline("To transfer", rows, "net"))


SALARY_REGISTER = define_payroll_report(
    name="salary-register",
    title="Salary register",
    description="Each employee's earnings, deductions and net pay",
    columns=[
        NAME_COLUMN,
        Column("employee_code", "Code", ColumnType.CODE),
        Column("department", "Department"),
        Column("paid_days", "Paid days", ColumnType.QUANTITY),
        build_money_column("basic", "Basic"),
        build_money_column("other_earnings", "Other earnings"),
        build_money_column("gross", "Gross"),
        build_money_column("pf", "PF"),
        build_money_column("esi", "ESI"),
        build_money_column("pt", "PT"),
        build_money_column("tds", "TDS"),
        build_money_column("advance_recovery", "Advance"),
        build_money_column("net", "Net pay", is_key_figure=True),
    ],
    build=build_salary_register,
    icon="cash-multiple",
)
BANK_TRANSFER_SHEET = define_payroll_report(
    name="bank-transfer-sheet",
    title="Bank transfer sheet",
    description="Accounts and amounts of a finalised payroll, for the bank",
    filters=[
        Filter(
            "choice",
            "employees",
            "Employees",
            {"unpaid": "Not paid yet", "all": "Paid and unpaid"},
            is_required=True,
        )
    ],
    columns=[
        NAME_COLUMN,
        Column("bank_account_number", "Account number", ColumnType.CODE),
        Column("bank_ifsc", "IFSC", ColumnType.CODE),
        Column("bank_name", "Bank"),
        build_money_column("net", "Amount", is_key_figure=True),
    ],
    build=build_bank_transfer_sheet,
    icon="bank-transfer",
)
