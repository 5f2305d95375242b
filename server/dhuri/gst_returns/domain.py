from dhuri.core.runtime import Domain
from dhuri.gst_returns.gstr2b_pairs import check_pair_flags
from dhuri.gst_returns.invariants import check_gst_accounts
from dhuri.gst_returns.reports import REPORTS
from dhuri.gst_returns.router import router
from dhuri.gst_returns.settings import seed_gst_settings

DOMAIN = Domain(
    routers=[router],
    company_seeders=[seed_gst_settings],
    invariant_checks=[check_gst_accounts, check_pair_flags],
    reports=REPORTS,
)
