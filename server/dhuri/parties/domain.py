from dhuri.core.runtime import Domain
from dhuri.parties.router import router

DOMAIN = Domain(routers=[router])
