from dhuri.core.runtime import Domain
from dhuri.job_work import card_router, settings_router
from dhuri.job_work.cost_reports import COST_REPORTS
from dhuri.job_work.invariants import check_billings, check_held_stock, check_job_numbers
from dhuri.job_work.itc04 import ITC04_REPORTS
from dhuri.job_work.material_reports import MATERIAL_REPORTS
from dhuri.job_work.return_limits import seed_return_limits

DOMAIN = Domain(
    routers=[card_router.router, settings_router.router],
    company_seeders=[seed_return_limits],
    invariant_checks=[check_held_stock, check_billings, check_job_numbers],
    reports=[*COST_REPORTS, *MATERIAL_REPORTS, *ITC04_REPORTS],
)
