from dhuri.core.runtime import Domain
from dhuri.notifications.router import router

DOMAIN = Domain(routers=[router])
