"""Compares one bank account's statement rows with its ledger."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, func, select

from dhuri.banking.entities import BANK_TXNS
from dhuri.banking.models import BankMatch
from dhuri.banking.open_entries import ENTRY_AMOUNT, list_unmatched_entries, select_entries
from dhuri.banking.schemas import Reconciliation, ReconciliationQuery, ReconciliationSummary
from dhuri.banking.scopes import get_statement_account
from dhuri.banking.suggestions import (
    BankRow,
    BookEntry,
    collect_entry_ids,
    suggest_matches,
)
from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.ledger.entities import LEDGER_ENTRIES
from dhuri.ledger.permissions import LEDGER_VIEW

txns, ledger = BANK_TXNS.table.c, LEDGER_ENTRIES.table.c


class StatementRange(NamedTuple):
    first_date: date
    last_date: date
    row_count: int


def build_reconciliation(context: ReadContext, query: ReconciliationQuery) -> Reconciliation:
    statement_range = find_statement_range(context, query.account)
    if statement_range is None:
        return Reconciliation(summary=None, entries=[], suggestions=[], checked_txn_ids=[])

    rows = list_unmatched_rows(context, query.account)
    entries = list_unmatched_entries(context, query.account, statement_range.first_date)
    reconciliation = Reconciliation(
        summary=build_summary(context, query.account, statement_range, rows, entries),
        entries=entries,
        suggestions=suggest_matches(rows, entries),
        checked_txn_ids=[row.id for row in rows],
    )
    if query.entry_limit is not None and len(entries) > query.entry_limit:
        omit_unsuggested_entries(reconciliation, rows)
    return reconciliation


def find_statement_range(context: ReadContext, account: str) -> StatementRange | None:
    """Check that the caller may reconcile `account`. Return None before its first import."""
    # Without both, the book balance would be summed from only a part of the entries.
    context.caller.require_permission(LEDGER_VIEW)
    get_statement_account(context, account)
    columns = (func.min(txns.date), func.max(txns.date), func.count())
    row = context.execute_query(select_txns(context, account, *columns)).one()
    statement_range = StatementRange(*row)
    return statement_range if statement_range.row_count else None


def omit_unsuggested_entries(reconciliation: Reconciliation, rows: Sequence[BankRow]) -> None:
    entries, suggested_ids = reconciliation.entries, collect_entry_ids(reconciliation.suggestions)
    omitted_amounts = [entry.amount for entry in entries if entry.id not in suggested_ids]
    reconciliation.entries = [entry for entry in entries if entry.id in suggested_ids]
    reconciliation.omitted_entry_count = len(omitted_amounts)
    reconciliation.omitted_amounts = sorted(
        {row.amount for row in rows}.intersection(omitted_amounts)
    )


def build_summary(
    context: ReadContext,
    account: str,
    statement_range: StatementRange,
    rows: Sequence[BankRow],
    entries: Sequence[BookEntry],
) -> ReconciliationSummary:
    first_date, last_date, row_count = statement_range
    entry_total = select_entries(context, account, func.sum(ENTRY_AMOUNT))
    book_balance = fetch_sum(context, entry_total.where(ledger.date <= last_date))
    # The bank shows these by `last_date`, and the books only later.
    late_entry_total = entry_total.join(BankMatch.__table__).where(ledger.date > last_date)
    not_in_books = sum_decimals(row.amount for row in rows) + fetch_sum(context, late_entry_total)
    not_in_bank = sum_decimals(
        entry.amount for entry in entries if first_date <= entry.date <= last_date
    )
    bank_balance = find_bank_balance(context, account)
    expected_balance = book_balance - not_in_bank + not_in_books

    return ReconciliationSummary(
        first_date=first_date,
        last_date=last_date,
        row_count=row_count,
        book_balance=book_balance,
        not_in_bank=not_in_bank,
        not_in_books=not_in_books,
        unexplained=None if bank_balance is None else bank_balance - expected_balance,
        bank_balance=bank_balance,
    )


def select_txns(context: ReadContext, account: str, *columns: ColumnElement[Any]) -> Select[Any]:
    return select(*columns).where(txns.company_id == context.company.id, txns.account == account)


def fetch_sum(context: ReadContext, statement: Select[Any]) -> Decimal:
    return context.session.connection().scalar(statement) or ZERO


def list_unmatched_rows(context: ReadContext, account: str) -> list[BankRow]:
    columns = (txns.id, txns.date, txns.amount, txns.narration, txns.reference)
    statement = select_txns(context, account, *columns).where(~txns.is_matched)
    return [BankRow(*row) for row in context.execute_query(statement.order_by(txns.sequence)).all()]


def find_bank_balance(context: ReadContext, account: str) -> Decimal | None:
    """Return the last printed balance, plus the amounts of any rows after it."""
    last_balance_date = select_txns(context, account, func.max(txns.date)).where(
        txns.balance.is_not(None)
    )
    statement = select_txns(context, account, txns.amount, txns.balance).where(
        txns.date >= last_balance_date.correlate(None).scalar_subquery()
    )
    rows = context.fetch_rows(statement.order_by(txns.date, txns.sequence))
    # Parts of a day can be imported out of order. No row starts from the closing balance.
    if all(row["balance"] is not None for row in rows):
        closing_balances = Counter(row["balance"] for row in rows)
        closing_balances -= Counter(row["balance"] - row["amount"] for row in rows)
        rows = [row for row in rows if row["balance"] in closing_balances] or rows

    balance: Decimal | None = None
    for row in rows:
        if row["balance"] is not None:
            balance = row["balance"]
        elif balance is not None:
            balance += row["amount"]
    return balance
