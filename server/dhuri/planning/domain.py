from dhuri.core.runtime import Domain
from dhuri.planning import router, work_order_router

DOMAIN = Domain(routers=[router.router, work_order_router.router])
