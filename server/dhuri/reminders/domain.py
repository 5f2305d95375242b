from datetime import timedelta

from dhuri.core.runtime import Domain, ScheduledJob
from dhuri.reminders.default_rules import seed_rules
from dhuri.reminders.jobs import deliver_all_messages, queue_all_reminders
from dhuri.reminders.router import router

DOMAIN = Domain(
    routers=[router],
    company_seeders=[seed_rules],
    scheduled_jobs=[
        ScheduledJob("reminders", timedelta(minutes=1), queue_all_reminders),
        ScheduledJob("outbox", timedelta(seconds=10), deliver_all_messages),
    ],
)
