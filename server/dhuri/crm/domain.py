from dhuri.core.runtime import Domain
from dhuri.crm.router import router

DOMAIN = Domain(routers=[router])
