from dhuri.core.runtime import Domain
from dhuri.statements.ageing import AGEING_REPORTS
from dhuri.statements.balance_sheet import BALANCE_SHEET
from dhuri.statements.cash_flow import CASH_FLOW
from dhuri.statements.cash_forecast import CASH_FORECAST
from dhuri.statements.day_book import DAY_BOOK
from dhuri.statements.ledgers import ACCOUNT_LEDGER, PARTY_LEDGER
from dhuri.statements.profit_loss import PROFIT_LOSS
from dhuri.statements.router import router
from dhuri.statements.tds_reports import TDS_QUARTERLY, TDS_REGISTER
from dhuri.statements.trial_balance import TRIAL_BALANCE

DOMAIN = Domain(
    routers=[router],
    reports=[
        PROFIT_LOSS,
        BALANCE_SHEET,
        CASH_FLOW,
        CASH_FORECAST,
        TRIAL_BALANCE,
        *AGEING_REPORTS,
        PARTY_LEDGER,
        ACCOUNT_LEDGER,
        DAY_BOOK,
        TDS_REGISTER,
        TDS_QUARTERLY,
    ],
)
