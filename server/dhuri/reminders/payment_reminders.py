"""Finds the scheduled payment reminders: one for each party, branch and channel."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import Row, func, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date, get_day_start
from dhuri.core.tables import Record
from dhuri.notifications.consent import get_consented_address
from dhuri.notifications.models import Channel, OutboxMessage
from dhuri.parties.models import Party
from dhuri.reminders.due_totals import list_due_totals
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.schedule import get_schedule_date

MessageKey = tuple[UUID, UUID, Channel]
"""(party_id, branch_id, channel)"""


def plan_payment_messages(context: ReadContext, rule: NotificationRule) -> list[Record]:
    """Return outbox records for the parties whose debts reached a step after their last message."""
    schedule_date = get_schedule_date(rule)
    parties = load_opted_in_parties(context)
    if not parties:
        return []

    debtors = list_due_totals(context, rule, schedule_date, parties.keys())
    max_step_age = max((debtor.step_age for debtor in debtors), default=0)
    last_dates = load_last_message_dates(context, schedule_date - timedelta(days=max_step_age))
    records = []
    for debtor in debtors:
        party = parties[debtor.party_id]
        step_date = schedule_date - timedelta(days=debtor.step_age)
        for channel in rule.channels:
            address = get_consented_address(party, channel)
            last_date = last_dates.get((debtor.party_id, debtor.branch_id, channel), date.min)
            if address and last_date < step_date:
                records.append(
                    {
                        "id": uuid5(debtor.party_id, f"{debtor.branch_id}:{channel}:{step_date}"),
                        "kind": rule.kind,
                        "channel": channel,
                        "party_id": debtor.party_id,
                        "branch_id": debtor.branch_id,
                        "ref_type": "party",
                        "ref_id": debtor.party_id,
                        "recipient_name": party.name,
                        "address": address,
                        "amount": debtor.amount,
                    }
                )
    return records


def load_opted_in_parties(context: ReadContext) -> dict[UUID, Row[Any]]:
    parties = Party.__table__.c
    statement = select(
        *parties["id", "name", "email", "phone", "email_opt_in", "sms_opt_in"]
    ).where(parties.company_id == context.company.id, or_(parties.email_opt_in, parties.sms_opt_in))
    return {party.id: party for party in context.execute_query(statement)}


def load_last_message_dates(context: ReadContext, start_date: date) -> dict[MessageKey, date]:
    """A pending message counts as today's, because its text is written when it is sent."""
    messages = OutboxMessage.__table__.c
    key = (messages.party_id, messages.branch_id, messages.channel)
    statement = (
        select(*key, func.max(messages.finished_at), func.max(messages.finished_at.is_(None)))
        .where(
            messages.company_id == context.company.id,
            messages.ref_type == "party",
            or_(messages.finished_at.is_(None), messages.finished_at >= get_day_start(start_date)),
        )
        .group_by(*key)
    )
    rows = context.session.connection().execute(statement)
    return {
        (party_id, branch_id, channel): get_business_date(None if is_pending else finished_at)
        for party_id, branch_id, channel, finished_at, is_pending in rows
    }
