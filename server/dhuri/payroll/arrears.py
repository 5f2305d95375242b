"""Pay revisions that reach into finalised months, and the arrears that they leave."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.money import round_money
from dhuri.core.months import format_month, get_month, get_month_range
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tables import Record
from dhuri.hr.employee_schemas import PayRevisionCreate
from dhuri.hr.models import Employee, PayRevision
from dhuri.hr.pay import remove_pay_revision, replace_pay_revision
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.hr.summaries import summarize_month
from dhuri.payroll.calculation import PayslipCalculation, calculate_wage_pf
from dhuri.payroll.contributions import PfContribution
from dhuri.payroll.earnings import calculate_earnings
from dhuri.payroll.entities import IS_ARREAR_UNPAID
from dhuri.payroll.models import ARREAR_FIELDS, PayArrear, Payslip, RunStatus
from dhuri.payroll.rates import load_month_rates


def create_pay_revision(context: WriteContext, body: PayRevisionCreate) -> PayRevision:
    context.caller.require_permission(EMPLOYEE_VIEW_PAY)
    employee = context.get_row(Employee, body.employee_id, "employee_id")
    with record_arrears(context, employee, body.effective_from):
        return replace_pay_revision(context, employee, body)


def delete_pay_revision(context: WriteContext, revision_id: UUID) -> DeletedRecord:
    context.caller.require_permission(EMPLOYEE_VIEW_PAY)
    revision = context.get_row(PayRevision, revision_id)
    employee = context.get_row(Employee, revision.employee_id)
    with record_arrears(context, employee, revision.effective_from):
        remove_pay_revision(context, employee, revision)
    return DeletedRecord(id=revision_id)


@contextmanager
def record_arrears(context: WriteContext, employee: Employee, start: date) -> Iterator[None]:
    """Store how the block's change of pay alters each finalised month from `start`.

    Both sides are calculated now, so that a holiday or rate edited since the run has no effect.
    """
    statement = context.select_company_rows(Payslip).where(
        Payslip.employee_id == employee.id,
        Payslip.status == RunStatus.FINALISED,
        Payslip.month >= get_month(start),
    )
    payslips = context.session.exec(statement.order_by(col(Payslip.month))).all()
    previous_amounts = [calculate_amounts(context, payslip) for payslip in payslips]
    yield
    for payslip, previous in zip(payslips, previous_amounts, strict=True):
        current = calculate_amounts(context, payslip)
        differences = {name: current[name] - previous[name] for name in ARREAR_FIELDS}
        if any(differences.values()):
            add_to_arrear(context, payslip, differences)


def calculate_amounts(context: ReadContext, payslip: Payslip) -> dict[str, Decimal]:
    """Return the ARREAR_FIELDS of the payslip's month under the employee's current pay history."""
    start, end = get_month_range(payslip.month)
    rates = load_month_rates(context, payslip.month)
    summaries = summarize_month(context, payslip.month, col(Employee.id) == payslip.employee_id)
    periods = [period for summary in summaries for period in summary.pay_periods]
    earnings = calculate_earnings(periods, end.day, rates.working_time)
    pf = PfContribution()
    if summaries and payslip.is_pf_member:
        pf = calculate_wage_pf(summaries[0].employee, earnings.pf_wage, rates, start)
    return {"gross": earnings.gross, "esi_wage": round_money(earnings.esi_wage), **vars(pf)}


def add_to_arrear(context: WriteContext, payslip: Payslip, differences: dict[str, Decimal]) -> None:
    """A month has at most one unpaid arrear, which a second revision can raise or lower."""
    key: Record = {"employee_id": payslip.employee_id, "month": payslip.month}
    statement = context.select_company_rows(PayArrear).filter_by(**key).where(IS_ARREAR_UNPAID)
    arrear = context.session.exec(statement).first() or PayArrear(**key)
    amounts = {name: getattr(arrear, name) + differences[name] for name in ARREAR_FIELDS}
    if min(amounts.values()) < 0:
        raise ConflictError(
            f"Payroll for {format_month(payslip.month)} is finalised, so its pay and its PF and "
            "ESI wages cannot be reduced.",
            code="month_locked",
            field="effective_from",
        )
    if any(amounts.values()):
        context.add_row(arrear.sqlmodel_update(amounts))
    else:
        context.delete_row(arrear)


def load_unpaid_arrears(context: ReadContext, month: str) -> dict[UUID, list[PayArrear]]:
    """Return the unpaid arrears of the months before `month` by employee id, oldest first."""
    statement = context.select_company_rows(PayArrear).where(
        IS_ARREAR_UNPAID, PayArrear.month < month
    )
    arrears = defaultdict(list)
    for arrear in context.session.exec(statement.order_by(col(PayArrear.month))):
        arrears[arrear.employee_id].append(arrear)
    return arrears


def mark_arrears_paid(
    context: WriteContext, month: str, calculations: Sequence[PayslipCalculation]
) -> None:
    for calculation in calculations:
        for arrear in calculation.inputs.arrears:
            arrear.paid_month = month
