"""What a party still has to pay, after the credits that nobody has allocated yet."""

import datetime
from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, Subquery, func, select

from dhuri.core.context import ReadContext
from dhuri.ledger.chart import AccountCode
from dhuri.payments.open_amounts import select_outstanding_rows


@dataclass(frozen=True)
class Debt:
    """The unpaid part of an invoice, or of a debit that a voucher posted."""

    party_id: UUID
    branch_id: UUID
    ref_id: UUID
    number: str
    date: datetime.date
    due_date: datetime.date
    amount: Decimal


def select_debts(
    context: ReadContext, party_ids: Collection[UUID] | Select[tuple[UUID]]
) -> Subquery:
    """Select Debt rows. A party's advances and open credit notes cover its earliest debts."""
    rows = select_outstanding_rows(context, [AccountCode.RECEIVABLE]).c
    # Credits are negative and sort first, so the balance turns positive at the first unpaid debt.
    balance = func.sum(rows.amount).over(
        partition_by=rows.party_id,
        order_by=(rows.amount > 0, rows.due_date, rows.ref_id),
        rows=(None, 0),
    )
    balances = (
        select(
            *rows["party_id", "branch_id", "ref_id", "number", "date", "due_date"],
            func.least(rows.amount, balance).label("amount"),
        )
        .where(rows.party_id.in_(party_ids))
        .subquery()
    )
    return select(balances).where(balances.c.amount > 0).subquery()


def list_party_debts(context: ReadContext, party_id: UUID) -> list[Debt]:
    """Return the party's debts to every branch, the earliest due first."""
    debts = select_debts(context, [party_id])
    statement = select(debts).order_by(debts.c.due_date, debts.c.ref_id)
    return [Debt(**row) for row in context.fetch_rows(statement)]
