from dhuri.core.runtime import Domain
from dhuri.reports.router import router
from dhuri.reports.stock import STOCK_REPORTS

DOMAIN = Domain(routers=[router], reports=STOCK_REPORTS)
