from dhuri.core.runtime import Domain
from dhuri.warehouse.invariants import check_count_numbers
from dhuri.warehouse.router import router

DOMAIN = Domain(routers=[router], invariant_checks=[check_count_numbers])
