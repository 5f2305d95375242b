from dhuri.attachments.router import router
from dhuri.core.runtime import Domain

DOMAIN = Domain(routers=[router])
