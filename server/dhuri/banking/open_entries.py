"""Reads the ledger entries of a bank account that no statement row matches."""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from operator import attrgetter
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func, select

from dhuri.banking.models import BankMatch
from dhuri.banking.suggestions import CHEQUE_VALIDITY_DAYS, BookEntry
from dhuri.core.context import ReadContext
from dhuri.core.entities import ENTITIES_BY_MODEL
from dhuri.ledger.entities import JOURNALS, LEDGER_ENTRIES
from dhuri.ledger.models import JournalKind, Voucher
from dhuri.parties.entities import PARTIES
from dhuri.payments.entities import EXPENSES, PAYMENTS

ledger, matches = LEDGER_ENTRIES.table.c, BankMatch.__table__.c
ENTRY_AMOUNT = ledger.debit - ledger.credit


def select_entries(context: ReadContext, account: str, *columns: ColumnElement[Any]) -> Select[Any]:
    return (
        select(*columns)
        .select_from(LEDGER_ENTRIES.table)
        .where(LEDGER_ENTRIES.build_view_filter(context.caller), ledger.account == account)
    )


def list_unmatched_entries(context: ReadContext, account: str, first_date: date) -> list[BookEntry]:
    return fetch_entries(context, select_unmatched_entries(context, account, first_date))


def fetch_entries(context: ReadContext, statement: Select[Any]) -> list[BookEntry]:
    """Return the oldest first. `statement` has all the unmatched entries of a source, or none."""
    rows = context.execute_query(statement).all()
    # Without ORDER BY, the driver decodes rows while the database is still joining later ones.
    entries = sorted((BookEntry(*row) for row in rows), key=attrgetter("date", "id.int"))
    net_amounts: dict[int, Decimal] = defaultdict(Decimal)
    for entry in entries:
        net_amounts[entry.ref_id.int] += entry.amount
    for entry in entries:
        entry.is_cancelled = not net_amounts[entry.ref_id.int]
    return entries


def select_unmatched_entries(context: ReadContext, account: str, first_date: date) -> Select[Any]:
    """Select the entries that could reach the bank on or after `first_date`.

    The columns are in the order of the fields of BookEntry.
    """
    vouchers = [model for model in ENTITIES_BY_MODEL if issubclass(model, Voucher)]
    payments, expenses, parties = PAYMENTS.table.c, EXPENSES.table.c, PARTIES.table.c
    statement = select_entries(
        context,
        account,
        *ledger["id", "date"],
        ENTRY_AMOUNT.label("amount"),
        *ledger["ref_type", "ref_id", "ref_number", "narration"],
        func.coalesce(*(model.__table__.c.reference for model in vouchers), "").label("reference"),
        func.coalesce(parties.name, expenses.supplier_name, "").label("party_name"),
    )
    for model in vouchers:
        # A NULL key costs no index lookup.
        voucher_id = case((ledger.ref_type == model.ref_type, ledger.ref_id))
        statement = statement.outerjoin(model.__table__, model.__table__.c.id == voucher_id)
    return (
        statement.outerjoin(PARTIES.table, parties.id == payments.party_id)
        .outerjoin(BankMatch.__table__, matches.entry_id == ledger.id)
        .where(matches.id.is_(None))
        .where(JOURNALS.table.c.kind.is_distinct_from(JournalKind.OPENING_BALANCE))
        .where(ledger.date >= first_date - timedelta(days=CHEQUE_VALIDITY_DAYS))
    )
