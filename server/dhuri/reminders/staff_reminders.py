"""Turns staff reminders into inbox entries, and into copies by e-mail and SMS."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from uuid import UUID, uuid5

from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.tables import Record
from dhuri.core.tenancy import User
from dhuri.notifications.consent import get_consented_address
from dhuri.notifications.delivery import MessageContent, ObsoleteMessageError
from dhuri.notifications.models import Channel, Notification, OutboxMessage
from dhuri.reminders.models import NotificationRule
from dhuri.reminders.recipients import Recipient, list_recipients
from dhuri.reminders.rules import get_rule, require_enabled_channel
from dhuri.reminders.schedule import get_schedule_date
from dhuri.reminders.staff_sources import STAFF_SOURCES, RuleScan, StaffReminder
from dhuri.reminders.templates import render_message


@dataclass(frozen=True)
class DueNotification:
    id: UUID
    rule: NotificationRule
    reminder: StaffReminder
    recipient: Recipient
    company_name: str

    def build_record(self, channel: Channel | None = None) -> Record:
        variables = {"company": self.company_name, **self.reminder.variables}
        subject, body = render_message(self.rule, variables, channel)
        return {
            "id": self.id,
            "kind": self.rule.kind,
            "user_id": self.recipient.caller.user_id,
            "branch_id": self.reminder.branch_id,
            "ref_type": self.reminder.ref_type,
            "ref_id": self.reminder.ref_id,
            "subject": subject,
            "body": body,
        }

    def build_outbox_records(self) -> Iterator[Record]:
        for channel in self.rule.channels:
            if address := get_consented_address(self.recipient, channel):
                yield self.build_record(channel) | {
                    "id": uuid5(self.id, channel),
                    "notification_id": self.id,
                    "channel": channel,
                    "recipient_name": self.recipient.name,
                    "address": address,
                }


def find_due_notifications(
    context: ReadContext, rules: Iterable[NotificationRule]
) -> Iterator[DueNotification]:
    """Yield everything that is due under `rules`, whether or not it is in an inbox already."""
    company, recipients = context.company, list_recipients(context)
    for rule in rules:
        scan = RuleScan(context, rule, get_schedule_date(rule), recipients)
        for reminder in STAFF_SOURCES[rule.kind](scan):
            key = f"{rule.kind}:{reminder.ref_id}:{reminder.deduplication_key}"
            for recipient in reminder.recipients:
                notification_id = uuid5(company.id, f"{key}:{recipient.caller.user_id}")
                yield DueNotification(notification_id, rule, reminder, recipient, company.name)


def compose_staff_message(context: ReadContext, message: OutboxMessage) -> MessageContent:
    require_enabled_channel(get_rule(context, message.kind), message.channel)
    recipients = list_recipients(context, col(User.id) == message.user_id)
    address = get_consented_address(recipients[0], message.channel) if recipients else None
    if address is None:
        raise ObsoleteMessageError("The user no longer takes reminders this way.")
    if context.session.get_one(Notification, message.notification_id).is_read:
        raise ObsoleteMessageError("It had already been read or dealt with.")
    return MessageContent(address, message.subject, message.body)
