from dhuri.banking.invariants import check_bank_matches
from dhuri.banking.router import router
from dhuri.core.runtime import Domain

DOMAIN = Domain(routers=[router], invariant_checks=[check_bank_matches])
