from dhuri.core.runtime import Domain
from dhuri.quality.router import router

DOMAIN = Domain(routers=[router])
