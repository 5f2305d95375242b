from datetime import timedelta

from dhuri.backups.jobs import create_nightly_backups
from dhuri.backups.router import router
from dhuri.core.runtime import Domain, ScheduledJob

DOMAIN = Domain(
    routers=[router],
    scheduled_jobs=[ScheduledJob("backups", timedelta(minutes=15), create_nightly_backups)],
)
