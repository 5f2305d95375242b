"""Compares one bank account's statement rows with its ledger."""

from collections import Counter, defaultdict
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from dhuri.banking.entities import BANK_TXNS
from dhuri.banking.models import BankMatch
from dhuri.banking.schemas import Reconciliation, ReconciliationSummary
from dhuri.banking.scopes import get_statement_account
from dhuri.banking.suggestions import CHEQUE_VALIDITY_DAYS, BankRow, BookEntry, suggest_matches
from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES
from dhuri.core.money import ZERO, sum_decimals
from dhuri.ledger.entities import JOURNALS, LEDGER_ENTRIES
from dhuri.ledger.models import JournalKind, Voucher
from dhuri.ledger.permissions import LEDGER_VIEW
from dhuri.parties.entities import PARTIES
from dhuri.payments.entities import EXPENSES, PAYMENTS

txns, ledger, matches = BANK_TXNS.table.c, LEDGER_ENTRIES.table.c, BankMatch.__table__.c
ENTRY_AMOUNT = ledger.debit - ledger.credit


def build_reconciliation(context: ReadContext, account: str) -> Reconciliation:
    # Without both, the book balance would be summed from only a part of the entries.
    context.caller.require_permission(LEDGER_VIEW)
    get_statement_account(context, account)
    range_statement = select_txns(
        context, account, func.min(txns.date), func.max(txns.date), func.count()
    )
    first_date, last_date, row_count = context.session.connection().execute(range_statement).one()
    if not row_count:
        return Reconciliation(summary=None, entries=[], suggestions=[], checked_txn_ids=[])

    rows = list_unmatched_rows(context, account)
    entries = list_unmatched_entries(context, account, first_date)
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

    summary = ReconciliationSummary(
        first_date=first_date,
        last_date=last_date,
        row_count=row_count,
        book_balance=book_balance,
        not_in_bank=not_in_bank,
        not_in_books=not_in_books,
        unexplained=None if bank_balance is None else bank_balance - expected_balance,
        bank_balance=bank_balance,
    )
    return Reconciliation(
        summary=summary,
        entries=entries,
        suggestions=suggest_matches(rows, entries),
        checked_txn_ids=[row.id for row in rows],
    )


def select_txns(context: ReadContext, account: str, *columns: ColumnElement[Any]) -> Select[Any]:
    return select(*columns).where(txns.company_id == context.company.id, txns.account == account)


def select_entries(context: ReadContext, account: str, *columns: ColumnElement[Any]) -> Select[Any]:
    return (
        select(*columns)
        .select_from(LEDGER_ENTRIES.table)
        .where(LEDGER_ENTRIES.build_view_filter(context.caller), ledger.account == account)
    )


def fetch_sum(context: ReadContext, statement: Select[Any]) -> Decimal:
    return context.session.connection().scalar(statement) or ZERO


def list_unmatched_rows(context: ReadContext, account: str) -> list[BankRow]:
    columns = (txns.id, txns.date, txns.amount, txns.narration, txns.reference)
    statement = select_txns(context, account, *columns).where(~txns.is_matched)
    return [BankRow(**row) for row in context.fetch_rows(statement.order_by(txns.sequence))]


def list_unmatched_entries(context: ReadContext, account: str, first_date: date) -> list[BookEntry]:
    """List the entries that could reach the bank on or after `first_date`."""
    vouchers = [entity.table for entity in ENTITIES.values() if issubclass(entity.model, Voucher)]
    payments, expenses, parties = PAYMENTS.table.c, EXPENSES.table.c, PARTIES.table.c
    statement = select_entries(
        context,
        account,
        *(ledger[name] for name in ("id", "date", "ref_type", "ref_id", "ref_number", "narration")),
        ENTRY_AMOUNT.label("amount"),
        func.coalesce(*(table.c.reference for table in vouchers), "").label("reference"),
        func.coalesce(parties.name, expenses.supplier_name, "").label("party_name"),
    )
    for table in vouchers:
        statement = statement.outerjoin(table, table.c.id == ledger.ref_id)
    records = context.fetch_rows(
        statement.outerjoin(PARTIES.table, parties.id == payments.party_id)
        .outerjoin(BankMatch.__table__, matches.entry_id == ledger.id)
        .where(matches.id.is_(None))
        .where(JOURNALS.table.c.kind.is_distinct_from(JournalKind.OPENING_BALANCE))
        .where(ledger.date >= first_date - timedelta(days=CHEQUE_VALIDITY_DAYS))
        .order_by(ledger.date, ledger.id)
    )

    net_amounts: dict[UUID, Decimal] = defaultdict(Decimal)
    for record in records:
        net_amounts[record["ref_id"]] += record["amount"]
    return [
        BookEntry(**record, is_cancelled=not net_amounts[record["ref_id"]]) for record in records
    ]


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
