from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal

import sqlalchemy
from sqlmodel import col, func, select

from dhuri.core.context import ReadContext
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.journals import JOURNAL_SERIES
from dhuri.ledger.models import AccountDayTotal, Journal, LedgerEntry, PartyBalance
from dhuri.ledger.vouchers import check_voucher_series

DAY_TOTAL_KEY = ("account", "branch_id", "date")
NET_DEBIT = func.sum(LedgerEntry.debit - LedgerEntry.credit)


def check_postings_balance(context: ReadContext) -> Iterator[str]:
    statement = (
        select(LedgerEntry.posting_id, NET_DEBIT)
        .where(LedgerEntry.company_id == context.company.id)
        .group_by(col(LedgerEntry.posting_id))
        .having(NET_DEBIT != 0)
    )
    for posting_id, difference in context.session.exec(statement):
        yield f"posting {posting_id}: debit minus credit is {difference}"


def check_day_totals(context: ReadContext) -> Iterator[str]:
    amounts = (
        sqlalchemy.select(
            *columns[DAY_TOTAL_KEY], ((columns.debit - columns.credit) * sign).label("amount")
        ).where(columns.company_id == context.company.id)
        for columns, sign in ((LedgerEntry.__table__.c, 1), (AccountDayTotal.__table__.c, -1))
    )
    rows = sqlalchemy.union_all(*amounts).subquery().c
    difference = func.sum(rows.amount).label("difference")
    statement = sqlalchemy.select(*rows[DAY_TOTAL_KEY], difference).group_by(*rows[DAY_TOTAL_KEY])
    for row in context.fetch_rows(statement.having(difference != 0)):
        yield (
            f"account {row['account']} of branch {row['branch_id']} on {row['date']}: "
            f"entries minus day totals is {row['difference']}"
        )


def check_party_balances(context: ReadContext) -> Iterator[str]:
    debit_balances = {
        AccountCode.RECEIVABLE: func.sum(PartyBalance.receivable),
        AccountCode.PAYABLE: func.sum(-PartyBalance.payable),
    }
    for account, debit_balance in debit_balances.items():
        entry_statement = (
            select(LedgerEntry.party_id, NET_DEBIT)
            .where(LedgerEntry.company_id == context.company.id, LedgerEntry.account == account)
            .group_by(col(LedgerEntry.party_id))
        )
        balance_statement = (
            select(PartyBalance.party_id, debit_balance)
            .where(PartyBalance.company_id == context.company.id)
            .group_by(col(PartyBalance.party_id))
        )
        differences = defaultdict(Decimal, context.session.exec(entry_statement).all())
        for party_id, amount in context.session.exec(balance_statement):
            differences[party_id] -= amount
        for differing_party_id, difference in differences.items():
            if difference:
                yield f"party {differing_party_id}: {account} entries minus balance is {difference}"


def check_journal_numbers(context: ReadContext) -> Iterator[str]:
    for kind, series in JOURNAL_SERIES.items():
        yield from check_voucher_series(context, Journal, series, col(Journal.kind) == kind)
