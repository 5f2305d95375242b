from dhuri.core.runtime import Domain
from dhuri.holidays.router import router

DOMAIN = Domain(routers=[router])
