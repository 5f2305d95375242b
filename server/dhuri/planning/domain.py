from dhuri.core.runtime import Domain
from dhuri.planning.router import router

DOMAIN = Domain(routers=[router])
