from collections.abc import Iterator

from sqlmodel import func, select

from dhuri.core.context import ReadContext
from dhuri.ledger.vouchers import check_voucher_series
from dhuri.payroll.advances import ADVANCE_SERIES
from dhuri.payroll.models import EmployeeAdvance, Payslip, RunStatus, SalaryPayment
from dhuri.payroll.salary_payments import SALARY_PAYMENT_SERIES


def check_payroll_series(context: ReadContext) -> Iterator[str]:
    yield from check_voucher_series(context, EmployeeAdvance, ADVANCE_SERIES)
    yield from check_voucher_series(context, SalaryPayment, SALARY_PAYMENT_SERIES)


def check_advance_recoveries(context: ReadContext) -> Iterator[str]:
    deductions = select(func.coalesce(func.sum(Payslip.advance_recovery), 0)).where(
        Payslip.company_id == context.company.id, Payslip.status == RunStatus.FINALISED
    )
    recoveries = select(func.coalesce(func.sum(EmployeeAdvance.recovered_amount), 0)).where(
        EmployeeAdvance.company_id == context.company.id
    )
    deducted, recovered = context.session.scalar(deductions), context.session.scalar(recoveries)
    if deducted != recovered:
        yield f"advance_recovery sums to {deducted}, but recovered_amount sums to {recovered}"
