"""What payroll posts: totals and no names, because the cash book needs no EMPLOYEE_VIEW_PAY."""

from collections.abc import Iterator, Sequence
from datetime import date

from dhuri.core.context import WriteContext
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import Voucher
from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines
from dhuri.payroll.calculation import PayslipCalculation
from dhuri.payroll.models import PayrollRun

DEBIT_ACCOUNTS = {
    "gross": AccountCode.SALARIES,
    "employer_pf": AccountCode.EMPLOYER_CONTRIBUTIONS,
    "pf_charges": AccountCode.EMPLOYER_CONTRIBUTIONS,
    "employer_esi": AccountCode.EMPLOYER_CONTRIBUTIONS,
}
CREDIT_ACCOUNTS = {
    "net": AccountCode.SALARY_PAYABLE,
    "pf": AccountCode.PF_PAYABLE,
    "employer_pf": AccountCode.PF_PAYABLE,
    "pf_charges": AccountCode.PF_PAYABLE,
    "esi": AccountCode.ESI_PAYABLE,
    "employer_esi": AccountCode.ESI_PAYABLE,
    "pt": AccountCode.PT_PAYABLE,
    "tds": AccountCode.SALARY_TDS_PAYABLE,
    "advance_recovery": AccountCode.EMPLOYEE_ADVANCES,
}


def build_anonymous_source(voucher: Voucher, narration: str) -> PostingSource:
    """Omits `voucher.narration`, which may name an employee."""
    return PostingSource(voucher.ref_type, voucher.id, voucher.date, voucher.number, narration)


def post_run(
    context: WriteContext,
    run: PayrollRun,
    calculations: Sequence[PayslipCalculation],
    posting_date: date,
) -> None:
    source = PostingSource("payroll_run", run.id, posting_date, narration=f"Payroll for {run.name}")
    post_ledger_lines(context, source, generate_lines(calculations))


def generate_lines(calculations: Sequence[PayslipCalculation]) -> Iterator[LedgerLine]:
    for calculation in calculations:
        branch_id = calculation.inputs.employee.branch_id
        for name, account in DEBIT_ACCOUNTS.items():
            yield LedgerLine(account, calculation.figures[name], branch_id)
        for name, account in CREDIT_ACCOUNTS.items():
            yield LedgerLine(account, -calculation.figures[name], branch_id)
