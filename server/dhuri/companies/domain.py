from dhuri.companies.roles import seed_roles
from dhuri.companies.router import router
from dhuri.core.runtime import Domain

DOMAIN = Domain(routers=[router], company_seeders=[seed_roles])
