from dhuri.core.runtime import Domain
from dhuri.production import bom_router, shop_floor_router, work_order_router
from dhuri.production.invariants import check_closed_orders, check_order_numbers

DOMAIN = Domain(
    routers=[bom_router.router, work_order_router.router, shop_floor_router.router],
    invariant_checks=[check_closed_orders, check_order_numbers],
)
