"""Finds the scheduled payment reminders: one for each party, branch and channel."""

from datetime import date, timedelta
from uuid import UUID, uuid5

from sqlalchemy import func, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date, get_day_start
from dhuri.core.tables import Record
from dhuri.notifications.consent import get_consented_address
from dhuri.notifications.models import Channel, OutboxMessage
from dhuri.parties.models import Party
from dhuri.reminders.debts import select_debts
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.schedule import build_step_age, get_schedule_date

MessageKey = tuple[UUID, UUID, Channel]
"""(party_id, branch_id, channel)"""


def plan_payment_messages(context: ReadContext, rule: NotificationRule) -> list[Record]:
    """Return outbox records for the parties whose debts reached a step after their last message."""
    schedule_date = get_schedule_date(rule)
    parties = Party.__table__.c
    opted_in_ids = select(parties.id).where(
        parties.company_id == context.company.id, or_(parties.email_opt_in, parties.sms_opt_in)
    )
    if context.session.scalar(opted_in_ids.limit(1)) is None:
        return []

    debts = select_debts(context, opted_in_ids).c
    step_age = build_step_age(rule, debts.due_date, schedule_date)
    totals = (
        select(debts.party_id, debts.branch_id)
        .add_columns(func.min(step_age).label("step_age"), func.sum(debts.amount).label("amount"))
        # The receipt for a cash sale is entered after its invoice, so its own day is skipped.
        .where(step_age.is_not(None), debts.date < schedule_date)
        .group_by(debts.party_id, debts.branch_id)
        .subquery()
    )
    contact_columns = parties["name", "email", "phone", "email_opt_in", "sms_opt_in"]
    statement = select(totals, *contact_columns).where(parties.id == totals.c.party_id)
    debtors = context.session.connection().execute(statement).all()

    max_step_age = max((debtor.step_age for debtor in debtors), default=0)
    last_dates = load_last_message_dates(context, schedule_date - timedelta(days=max_step_age))
    records = []
    for debtor in debtors:
        step_date = schedule_date - timedelta(days=debtor.step_age)
        for channel in rule.channels:
            address = get_consented_address(debtor, channel)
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
                        "recipient_name": debtor.name,
                        "address": address,
                        "amount": debtor.amount,
                    }
                )
    return records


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
