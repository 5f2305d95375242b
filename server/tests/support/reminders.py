"""Runs one company's reminder jobs at a chosen time."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

import time_machine

from dhuri.core.dates import BUSINESS_TIMEZONE
from dhuri.core.messaging import build_mail_sender
from dhuri.core.runtime import Runtime
from dhuri.reminders.jobs import deliver_company_messages, queue_company_reminders
from tests.support.factories import create_party
from tests.support.vouchers import issue_untaxed_document

PARTY_EMAIL = "accounts@example.com"
PARTY_PHONE = "+919825000001"
DUE_DATE = "2026-07-15"
DUE_TIME = f"{DUE_DATE} 09:00"


@dataclass(frozen=True)
class Worker:
    runtime: Runtime
    company_id: UUID

    def queue_reminders(self):
        queue_company_reminders(self.runtime, self.company_id)

    def deliver_messages(self):
        deliver_company_messages(self.runtime, self.company_id)

    def run_jobs(self):
        self.queue_reminders()
        self.deliver_messages()

    def run_jobs_at(self, *business_times):
        for business_time in business_times:
            with freeze_clock(business_time):
                self.run_jobs()


def freeze_clock(business_time):
    timestamp = datetime.fromisoformat(business_time).replace(tzinfo=BUSINESS_TIMEZONE).timestamp()
    return time_machine.travel(timestamp, tick=False)


def build_worker(client, mail_listener=None, **runtime_fields):
    runtime = client.http.app.state.runtime
    if mail_listener:
        settings = runtime.settings.model_copy(update=mail_listener.build_settings_fields())
        runtime_fields["mail_sender"] = build_mail_sender(settings)
    return Worker(replace(runtime, **runtime_fields), UUID(client.company_id))


def create_debtor(client, total=1000, **overrides):
    """Return a party that has opted in to e-mail, and its invoice due on DUE_DATE."""
    fields = {"email": PARTY_EMAIL, "phone": PARTY_PHONE, "email_opt_in": True}
    party = create_party(client, **fields | overrides)
    return party, issue_untaxed_document(client, party, total, due_date=DUE_DATE)


def get_rule_path(client, kind):
    rule = next(rule for rule in client.list_records("/notification-rules") if rule["kind"] == kind)
    return f"/notification-rules/{rule['id']}"


def update_rule(client, kind, **fields):
    return client.patch_json(get_rule_path(client, kind), fields)


def list_messages(client):
    return client.list_records("/outbox-messages")


def read_mail_body(message):
    return message.get_content().replace("\r\n", "\n").strip()
