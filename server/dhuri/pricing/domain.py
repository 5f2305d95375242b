from dhuri.core.runtime import Domain
from dhuri.pricing.router import router

DOMAIN = Domain(routers=[router])
