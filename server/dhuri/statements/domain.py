from dhuri.core.runtime import Domain
from dhuri.statements.balance_sheet import BALANCE_SHEET
from dhuri.statements.cash_flow import CASH_FLOW
from dhuri.statements.day_book import DAY_BOOK
from dhuri.statements.ledgers import ACCOUNT_LEDGER, PARTY_LEDGER
from dhuri.statements.profit_loss import PROFIT_LOSS
from dhuri.statements.trial_balance import TRIAL_BALANCE

DOMAIN = Domain(
    reports=[
        PROFIT_LOSS,
        BALANCE_SHEET,
        CASH_FLOW,
        TRIAL_BALANCE,
        PARTY_LEDGER,
        ACCOUNT_LEDGER,
        DAY_BOOK,
    ]
)
