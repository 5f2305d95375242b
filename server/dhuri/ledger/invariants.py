from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal

from sqlmodel import col, func, select

from dhuri.core.context import ReadContext
from dhuri.ledger.balances import sum_account_balances
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.journals import JOURNAL_SERIES
from dhuri.ledger.models import AccountDayTotal, Journal, LedgerEntry, PartyBalance
from dhuri.ledger.vouchers import check_voucher_series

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
    expected = sum_account_balances(context, LedgerEntry)
    actual = sum_account_balances(context, AccountDayTotal)
    for account in expected.keys() | actual.keys():
        if expected[account] != actual[account]:
            yield f"account {account}: entries {expected[account]}, day totals {actual[account]}"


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
