from dhuri.core.runtime import Domain
from dhuri.warehouse.router import router

DOMAIN = Domain(routers=[router])
