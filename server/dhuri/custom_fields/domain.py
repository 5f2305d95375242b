from dhuri.core.runtime import Domain
from dhuri.custom_fields.router import router

DOMAIN = Domain(routers=[router])
