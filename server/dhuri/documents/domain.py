from dhuri.core.runtime import Domain
from dhuri.documents.router import router

DOMAIN = Domain(routers=[router])
