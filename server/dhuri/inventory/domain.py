from datetime import timedelta

from dhuri.core.runtime import Domain, ScheduledJob
from dhuri.inventory import item_router, stock_router
from dhuri.inventory.aged_moves import check_aged_moves
from dhuri.inventory.invariants import check_stock_accounts, check_stock_balances
from dhuri.inventory.month_totals import check_month_totals
from dhuri.inventory.snapshots import check_snapshots, create_all_snapshots

DOMAIN = Domain(
    routers=[item_router.router, stock_router.router],
    invariant_checks=[
        check_stock_balances,
        check_stock_accounts,
        check_month_totals,
        check_aged_moves,
        check_snapshots,
    ],
    scheduled_jobs=[ScheduledJob("stock_snapshots", timedelta(hours=1), create_all_snapshots)],
)
