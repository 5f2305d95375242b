"""Calculates and stores the payslips of a run, with a constant number of queries."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID, uuid5

from sqlalchemy import select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_current_time, get_year_start
from dhuri.core.money import round_money, sum_decimals
from dhuri.core.months import get_month, get_month_range
from dhuri.core.tables import Record
from dhuri.hr.models import Employee
from dhuri.hr.pay import load_pay_histories
from dhuri.hr.summaries import MonthSummary, summarize_month
from dhuri.payroll.advances import load_outstanding_advances
from dhuri.payroll.arrears import load_unpaid_arrears
from dhuri.payroll.calculation import PayslipCalculation, PayslipInputs, calculate_payslip
from dhuri.payroll.models import AMOUNT_FIELDS, PayrollRun, Payslip, PayslipAdjustment, RunStatus
from dhuri.payroll.rates import load_month_rates

COPIED_EMPLOYEE_FIELDS = (
    *("branch_id", "department", "designation", "doj"),
    *("uan", "esi_number", "pan", "pt_state"),
)
YEAR_TO_DATE_FIELDS = ("employee_id", "month", "gross", "pt", "tds", "is_esi_covered")

payslips = Payslip.__table__.c


def calculate_payslips(context: ReadContext, run: PayrollRun) -> list[PayslipCalculation]:
    start, end = get_month_range(run.month)
    rates = load_month_rates(context, run.month)
    summaries = {summary.employee.id: summary for summary in summarize_month(context, run.month)}
    arrears = load_unpaid_arrears(context, run.month)
    summaries |= summarize_former_employees(context, arrears.keys() - summaries.keys())
    year_payslips = load_year_payslips(context, start)
    advances = load_outstanding_advances(context, end)
    adjustments = {row.employee_id: row for row in list_adjustments(context, run)}
    return [
        calculate_payslip(
            PayslipInputs(
                start=start,
                end=end,
                rates=rates,
                summary=summary,
                payslips_by_month=year_payslips[employee_id],
                advances=advances[employee_id],
                arrears=arrears[employee_id],
                adjustment=adjustments.get(employee_id),
            )
        )
        for employee_id, summary in summaries.items()
    ]


def summarize_former_employees(
    context: ReadContext, employee_ids: Collection[UUID]
) -> dict[UUID, MonthSummary]:
    """Return summaries with no days, so that arrears also reach those who have left."""
    if not employee_ids:
        return {}
    histories = load_pay_histories(context, employee_ids)
    employees = context.get_rows(Employee, employee_ids).values()
    return {employee.id: MonthSummary(employee, histories[employee.id]) for employee in employees}


def load_year_payslips(context: ReadContext, month_start: date) -> dict[UUID, dict[str, Record]]:
    """Return the finalised payslips of the tax year's other months, by employee id and month."""
    year_start = get_year_start(month_start)
    statement = select(*(payslips[name] for name in YEAR_TO_DATE_FIELDS)).where(
        payslips.company_id == context.company.id,
        payslips.status == RunStatus.FINALISED,
        payslips.month >= get_month(year_start),
        payslips.month < get_month(year_start.replace(year=year_start.year + 1)),
        payslips.month != get_month(month_start),
    )
    rows_by_employee_id: dict[UUID, dict[str, Record]] = defaultdict(dict)
    for row in context.fetch_rows(statement):
        rows_by_employee_id[row["employee_id"]][row["month"]] = row
    return rows_by_employee_id


def list_adjustments(context: ReadContext, run: PayrollRun) -> Sequence[PayslipAdjustment]:
    statement = context.select_company_rows(PayslipAdjustment)
    return context.session.exec(statement.where(PayslipAdjustment.run_id == run.id)).all()


def fetch_payslips(context: ReadContext, run: PayrollRun, *field_names: str) -> dict[UUID, Record]:
    """Return `field_names` of the run's stored payslips, by employee id."""
    statement = select(payslips.employee_id, *(payslips[name] for name in field_names))
    rows = context.fetch_rows(statement.where(payslips.run_id == run.id))
    return {row.pop("employee_id"): row for row in rows}


def is_run_stale(
    context: ReadContext, run: PayrollRun, calculations: Sequence[PayslipCalculation]
) -> bool:
    """Return whether the stored payslips differ from `calculations` in employees or figures."""
    figures = {result.inputs.employee.id: result.figures for result in calculations}
    field_names = list(calculations[0].figures) if calculations else []
    return fetch_payslips(context, run, *field_names) != figures


def store_payslips(
    context: WriteContext, run: PayrollRun, calculations: Sequence[PayslipCalculation]
) -> None:
    """Make `calculations` the run's payslips, and update its totals."""
    records = [build_payslip_record(run, calculation) for calculation in calculations]
    obsolete_records = fetch_payslips(context, run, "id", "branch_id")
    for record in records:
        obsolete_records.pop(record["employee_id"], None)
    context.delete_records(Payslip, list(obsolete_records.values()))
    context.upsert_records(Payslip, records)
    for name in AMOUNT_FIELDS:
        setattr(run, name, round_money(sum_decimals(record[name] for record in records)))
    run.employee_count = len(records)
    run.calculated_at = get_current_time()


def build_payslip_record(run: PayrollRun, calculation: PayslipCalculation) -> Record:
    employee = calculation.inputs.employee
    return {
        "id": uuid5(run.id, str(employee.id)),
        "run_id": run.id,
        "month": run.month,
        "status": run.status,
        "employee_id": employee.id,
        "employee_code": employee.code,
        "employee_name": employee.name,
        "bank_account_suffix": employee.bank_account_number[-4:],
        **{name: getattr(employee, name) for name in COPIED_EMPLOYEE_FIELDS},
        **calculation.figures,
    }
