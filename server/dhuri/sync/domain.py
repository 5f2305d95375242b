from dhuri.core.runtime import Domain
from dhuri.sync.router import router

DOMAIN = Domain(routers=[router])
