from dhuri.core.runtime import Domain
from dhuri.reports.downtime import DOWNTIME
from dhuri.reports.margin import ITEM_MARGIN
from dhuri.reports.pending_orders import PENDING_ORDER_REPORTS
from dhuri.reports.production import PRODUCTION_REPORTS
from dhuri.reports.router import router
from dhuri.reports.stock import STOCK_REPORTS
from dhuri.reports.stock_age import STOCK_AGE_REPORTS
from dhuri.reports.trade import TRADE_REPORTS

DOMAIN = Domain(
    routers=[router],
    reports=[
        *TRADE_REPORTS,
        ITEM_MARGIN,
        *PENDING_ORDER_REPORTS,
        *STOCK_REPORTS,
        *STOCK_AGE_REPORTS,
        *PRODUCTION_REPORTS,
        DOWNTIME,
    ],
)
