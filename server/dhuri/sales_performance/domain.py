from dhuri.core.runtime import Domain
from dhuri.sales_performance.lead_reports import LEAD_REGISTER, TEAM_PERFORMANCE
from dhuri.sales_performance.router import router
from dhuri.sales_performance.target_reports import SALESPERSON_SALES, TARGET_ACHIEVEMENT

DOMAIN = Domain(
    routers=[router],
    reports=[TARGET_ACHIEVEMENT, SALESPERSON_SALES, TEAM_PERFORMANCE, LEAD_REGISTER],
)
