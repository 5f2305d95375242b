from dhuri.core.runtime import Domain
from dhuri.onboarding.router import router

DOMAIN = Domain(routers=[router])
