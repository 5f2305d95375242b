"""Totals the debts that have reached a step of the payment rule, by party and branch."""

from collections.abc import Set
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, Subquery, case, func, select, union_all

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.documents.models import DOCUMENT_STATUS_INDEX, Document
from dhuri.ledger.chart import AccountCode
from dhuri.payments.open_amounts import select_outstanding_sources
from dhuri.reminders.debts import select_debts
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.schedule import build_step_age


def list_due_totals(
    context: ReadContext, rule: NotificationRule, schedule_date: date, party_ids: Set[UUID]
) -> list[Row[Any]]:
    """Return rows of `party_id`, `branch_id`, the lowest `step_age` and the due `amount`.

    `select_debts` sorts every debt to apply credits, so it reads only the parties that have one.
    """
    totals = context.execute_query(select_gross_totals(context, rule, schedule_date)).all()
    debtor_ids = party_ids & {total.party_id for total in totals if total.amount}
    credited_ids = debtor_ids & {total.party_id for total in totals if total.has_credit}
    totals = [total for total in totals if total.party_id not in credited_ids]
    if credited_ids:
        debts = select_debts(context, credited_ids)
        totals += context.execute_query(select_totals(debts, rule, schedule_date))
    return [total for total in totals if total.amount and total.party_id in debtor_ids]


def select_gross_totals(
    context: ReadContext, rule: NotificationRule, schedule_date: date
) -> Select[Any]:
    """Total the debts before credits. Each source is grouped first, to keep the union small."""
    documents, open_items = select_outstanding_sources(context, [AccountCode.RECEIVABLE])
    sources = (force_index(documents, Document.__table__, DOCUMENT_STATUS_INDEX), open_items)
    statements = (select_totals(source.subquery(), rule, schedule_date) for source in sources)
    totals = union_all(*statements).subquery().c
    return select(
        *totals["party_id", "branch_id"],
        func.min(totals.step_age).label("step_age"),
        func.sum(totals.amount).label("amount"),
        func.max(totals.has_credit).label("has_credit"),
    ).group_by(totals.party_id, totals.branch_id)


def select_totals(amounts: Subquery, rule: NotificationRule, schedule_date: date) -> Select[Any]:
    rows = amounts.c
    step_age = build_step_age(rule, rows.due_date, schedule_date)
    has_step = rows.due_date <= schedule_date - timedelta(days=min(rule.day_offsets))
    # The receipt for a cash sale is entered after its invoice, so its own day is skipped.
    is_due = has_step & (rows.date < schedule_date) & (rows.amount > 0)
    return select(
        *rows["party_id", "branch_id"],
        func.min(case((is_due, step_age))).label("step_age"),
        func.sum(case((is_due, rows.amount))).label("amount"),
        func.max(rows.amount < 0).label("has_credit"),
    ).group_by(rows.party_id, rows.branch_id)
