from dhuri.core.runtime import Domain
from dhuri.report_builder.router import router

DOMAIN = Domain(routers=[router])
