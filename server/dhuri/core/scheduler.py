"""Runs the domains' scheduled jobs in background threads of each worker."""

import logging
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from hashlib import sha256
from uuid import UUID

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine, func
from sqlmodel import select

from dhuri.core.database import open_session
from dhuri.core.dates import BUSINESS_TIMEZONE, get_current_time
from dhuri.core.runtime import Runtime, ScheduledJob
from dhuri.core.tenancy import Company

logger = logging.getLogger(__name__)

CompanyFunction = Callable[[Runtime, UUID], object]


def start_scheduler(runtime: Runtime) -> BackgroundScheduler:
    """Start each job now, and repeat it at its interval, if `run_scheduled_jobs` is set."""
    scheduler = BackgroundScheduler(timezone=BUSINESS_TIMEZONE)
    jobs = [job for domain in runtime.domains for job in domain.scheduled_jobs]
    for job in jobs if runtime.settings.run_scheduled_jobs else ():
        scheduler.add_job(
            run_job,
            "interval",
            args=(runtime, job),
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            # The default of 1 second would skip a run that a busy machine starts late.
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler


def stop_scheduler(runtime: Runtime, scheduler: BackgroundScheduler) -> None:
    """Signal the running jobs to stop, and wait for them."""
    runtime.shutdown_event.set()
    scheduler.shutdown()


def run_job(runtime: Runtime, job: ScheduledJob) -> None:
    """Run `job`, unless another worker is running it."""
    with acquire_named_lock(runtime.engine, job.name) as is_acquired:
        if is_acquired:
            job.run(runtime)


@contextmanager
def acquire_named_lock(engine: Engine, name: str) -> Iterator[bool]:
    """Yield whether the lock was free. MySQL releases it if the holder's process dies."""
    # Lock names are global to the MySQL server, and at most 64 characters long.
    lock_name = sha256(f"{engine.url.database}.{name}".encode()).hexdigest()
    with engine.connect() as connection:
        try:
            yield connection.scalar(select(func.get_lock(lock_name, 0))) == 1
        finally:
            connection.execute(select(func.release_lock(lock_name)))


def run_for_each_company(runtime: Runtime, function: CompanyFunction) -> None:
    with open_session(runtime.engine) as session:
        company_ids = session.exec(select(Company.id)).all()
    run_for_companies(runtime, company_ids, function)


def run_for_companies(
    runtime: Runtime, company_ids: Iterable[UUID], function: CompanyFunction
) -> None:
    """Call `function` with each id. An exception is logged, and skips only that company."""
    for company_id in company_ids:
        if runtime.shutdown_event.is_set():
            return
        try:
            function(runtime, company_id)
        except Exception:
            logger.exception("%r failed for company_id %s", function, company_id)
