from dhuri.core.runtime import Domain
from dhuri.payroll import payment_router, rate_router, revision_router, run_router
from dhuri.payroll.default_rates import seed_payroll_rates
from dhuri.payroll.invariants import check_advance_recoveries, check_payroll_series
from dhuri.payroll.pf_returns import PF_ARREARS, PF_STATEMENT
from dhuri.payroll.registers import BANK_TRANSFER_SHEET, SALARY_REGISTER
from dhuri.payroll.statutory_sheets import ESI_SHEET, PT_SUMMARY, SALARY_TDS

DOMAIN = Domain(
    routers=[run_router.router, payment_router.router, rate_router.router, revision_router.router],
    company_seeders=[seed_payroll_rates],
    invariant_checks=[check_payroll_series, check_advance_recoveries],
    reports=[
        SALARY_REGISTER,
        BANK_TRANSFER_SHEET,
        PF_STATEMENT,
        PF_ARREARS,
        ESI_SHEET,
        PT_SUMMARY,
        SALARY_TDS,
    ],
)
