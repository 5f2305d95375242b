from dhuri.core.runtime import Domain
from dhuri.imports.router import router

DOMAIN = Domain(routers=[router])
