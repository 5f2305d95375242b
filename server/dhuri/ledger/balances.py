from collections import defaultdict
from decimal import Decimal

from sqlmodel import func, select

from dhuri.core.context import ReadContext
from dhuri.ledger.models import AccountDayTotal, LedgerEntry


def sum_account_balances(
    context: ReadContext, model: type[LedgerEntry | AccountDayTotal] = AccountDayTotal
) -> defaultdict[str, Decimal]:
    """Return debit minus credit for each account, over the whole company and all dates."""
    statement = (
        select(model.account, func.sum(model.debit - model.credit))
        .where(model.company_id == context.company.id)
        .group_by(model.account)
    )
    return defaultdict(Decimal, context.session.exec(statement).all())
