from dhuri.companies import settings_router
from dhuri.companies.roles import seed_roles
from dhuri.companies.router import router
from dhuri.core.runtime import Domain

DOMAIN = Domain(routers=[settings_router.router, router], company_seeders=[seed_roles])
