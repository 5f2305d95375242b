from dhuri.core.runtime import Domain
from dhuri.maintenance.router import router

DOMAIN = Domain(routers=[router])
