from dhuri.core.runtime import Domain
from dhuri.tds.default_rates import seed_tds_rates
from dhuri.tds.router import router

DOMAIN = Domain(routers=[router], company_seeders=[seed_tds_rates])
