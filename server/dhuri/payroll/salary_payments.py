"""Payments of a finalised run. Each is one cash or bank entry, as on a bank statement."""

from uuid import UUID

from sqlmodel import col, select

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.numbering import SeriesKind
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date
from dhuri.core.errors import ConflictError, InvalidInputError, NotFoundError
from dhuri.core.money import sum_decimals
from dhuri.core.months import get_month_range
from dhuri.core.tables import Record
from dhuri.ledger.accounts import get_money_account
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import VoucherStatus
from dhuri.ledger.posting import LedgerLine, post_ledger_lines
from dhuri.ledger.schemas import VoucherReversal
from dhuri.ledger.vouchers import add_voucher, reverse_voucher
from dhuri.payroll.models import PayrollRun, RunStatus, SalaryPayment
from dhuri.payroll.payslips import fetch_payslips
from dhuri.payroll.posting import build_anonymous_source
from dhuri.payroll.runs import RUN_TRANSITIONS
from dhuri.payroll.schemas import SalaryPaymentCreate

SALARY_PAYMENT_SERIES = SeriesKind("salary_payment", "SAL")


def create_salary_payment(context: WriteContext, body: SalaryPaymentCreate) -> SalaryPayment:
    run = context.get_row(PayrollRun, body.run_id, "run_id")
    RUN_TRANSITIONS.require_status(run, RunStatus.FINALISED)
    month_start, _ = get_month_range(run.month)
    if body.date < month_start:
        raise InvalidInputError(f"Choose {format_date(month_start)} or later.", field="date")
    branch = get_branch_or_default(context, body.branch_id)
    get_money_account(context, body.account)
    payslips = select_payable_payslips(context, run, body.employee_ids)

    payment = SalaryPayment(
        **body.model_dump(exclude={"branch_id", "employee_ids"}),
        branch_id=branch.id,
        employee_ids=sorted(map(str, payslips)),
        amount=sum_decimals(payslip["net"] for payslip in payslips.values()),
    )
    add_voucher(context, payment, SALARY_PAYMENT_SERIES)
    lines = [
        LedgerLine(AccountCode.SALARY_PAYABLE, payslip["net"], payslip["branch_id"])
        for payslip in payslips.values()
    ]
    lines.append(LedgerLine(payment.account, -payment.amount, branch.id))
    source = build_anonymous_source(payment, f"Salaries for {run.name}")
    post_ledger_lines(context, source, lines)
    run.paid_amount += payment.amount
    return payment


def select_payable_payslips(
    context: ReadContext, run: PayrollRun, employee_ids: set[UUID] | None
) -> dict[UUID, Record]:
    payslips = fetch_payslips(context, run, "employee_name", "branch_id", "net")
    paid_ids = load_paid_employee_ids(context, run.month)
    for employee_id in employee_ids or ():
        if employee_id not in payslips:
            raise NotFoundError("This employee is not in this payroll.", field="employee_ids")
        if employee_id in paid_ids:
            name = payslips[employee_id]["employee_name"]
            raise ConflictError(f"{name} is already paid for {run.name}.", code="already_paid")
    payable_payslips = {
        employee_id: payslips[employee_id]
        for employee_id in employee_ids or payslips.keys() - paid_ids
        if payslips[employee_id]["net"]
    }
    if not payable_payslips:
        raise ConflictError("There is nothing left to pay.", code="already_paid")
    return payable_payslips


def load_paid_employee_ids(context: ReadContext, month: str) -> set[UUID]:
    statement = (
        select(SalaryPayment)
        .join(PayrollRun, col(PayrollRun.id) == SalaryPayment.run_id)
        .where(PayrollRun.company_id == context.company.id, PayrollRun.month == month)
        .where(SalaryPayment.status == VoucherStatus.POSTED)
    )
    payments = context.session.exec(statement)
    return {UUID(employee_id) for payment in payments for employee_id in payment.employee_ids}


def reverse_salary_payment(
    context: WriteContext, payment_id: UUID, body: VoucherReversal
) -> SalaryPayment:
    payment = context.get_row(SalaryPayment, payment_id)
    reverse_voucher(context, payment, body)
    context.get_row(PayrollRun, payment.run_id).paid_amount -= payment.amount
    return payment
