from dhuri.core.runtime import Domain
from dhuri.ledger.chart import seed_accounts
from dhuri.ledger.invariants import (
    check_day_totals,
    check_journal_numbers,
    check_party_balances,
    check_postings_balance,
)
from dhuri.ledger.router import router

DOMAIN = Domain(
    routers=[router],
    company_seeders=[seed_accounts],
    invariant_checks=[
        check_postings_balance,
        check_day_totals,
        check_party_balances,
        check_journal_numbers,
    ],
)
