"""Announces a company's new revisions. Each worker polls the database, so no broker is needed."""

import asyncio
import json
import logging
import time
from collections import Counter, defaultdict
from collections.abc import AsyncIterator, Collection, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from functools import cache
from math import inf
from operator import attrgetter
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, bindparam
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import col, select
from sse_starlette import ServerSentEvent

from dhuri.core.authentication import CurrentCaller
from dhuri.core.runtime import CurrentRuntime
from dhuri.core.tenancy import Company, DeviceSession, User

POLL_INTERVAL_SECONDS = 0.15
# Each announcement causes a pull, so one write must not reach hundreds of devices at once.
MAX_ANNOUNCEMENTS_PER_POLL = 2
# Pulls in progress, such as first syncs, postpone an announcement for no longer than this.
MAX_POSTPONEMENT_SECONDS = 20
HEARTBEAT_INTERVAL_SECONDS = 20
MAX_STREAM_SECONDS = 15 * 60

SessionRevisions = dict[UUID, dict[UUID, int]]
"""By device session, the revision of each company that it may still read."""

SELECT_REVISIONS = (
    select(DeviceSession.id, Company.id, Company.latest_revision)
    .join(User, col(User.auth_subject) == DeviceSession.auth_subject)
    .join(Company, col(Company.id) == User.company_id)
    .where(col(DeviceSession.id).in_(bindparam("session_ids")), User.active)
)

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscription:
    company_id: UUID
    session_id: UUID
    changed: asyncio.Event
    revision: int | None = 0
    """None once the user is deactivated or the device session has ended."""
    announced_at: float = -inf


def announce_revisions(
    subscriptions: Collection[Subscription],
    revisions: SessionRevisions,
    active_pull_counts: Counter[UUID],
) -> None:
    """Update the outdated subscriptions that have gone longest without an announcement.

    Each active pull replaces one announcement to its company, so a busy server causes fewer pulls.
    """
    now = time.monotonic()
    announcement_count = 0
    for subscription in sorted(subscriptions, key=attrgetter("announced_at")):
        revision = revisions[subscription.session_id].get(subscription.company_id)
        # The app times out a stream whose first event is late.
        is_first_or_last = subscription.revision == 0 or revision is None
        is_overdue = now - subscription.announced_at >= MAX_POSTPONEMENT_SECONDS
        pull_count = 0 if is_overdue else active_pull_counts[subscription.company_id]
        has_capacity = announcement_count + pull_count < MAX_ANNOUNCEMENTS_PER_POLL
        if revision != subscription.revision and (has_capacity or is_first_or_last):
            subscription.revision = revision
            subscription.announced_at = now
            subscription.changed.set()
            announcement_count += 1


class RevisionPoller:
    """Serves all of a worker's streams with one query per interval, and none when idle."""

    def __init__(self, engine: Engine) -> None:
        self.engine = engine
        self.subscriptions: set[Subscription] = set()
        self.task: asyncio.Task[None] | None = None
        self.active_pull_counts: Counter[UUID] = Counter()

    @contextmanager
    def open_subscription(self, company_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(company_id, session_id, asyncio.Event())
        self.subscriptions.add(subscription)
        if self.task is None or self.task.done():
            self.task = asyncio.create_task(self.poll_revisions())
        try:
            yield subscription
        finally:
            self.subscriptions.discard(subscription)

    async def poll_revisions(self) -> None:
        while subscriptions := list(self.subscriptions):
            try:
                await self.update_subscriptions(subscriptions)
            except SQLAlchemyError as error:
                logger.warning("revision poll failed: %s", error)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def update_subscriptions(self, subscriptions: Collection[Subscription]) -> None:
        session_ids = {subscription.session_id for subscription in subscriptions}
        revisions = await run_in_threadpool(self.fetch_revisions, session_ids)
        announce_revisions(subscriptions, revisions, self.active_pull_counts)

    def fetch_revisions(self, session_ids: Collection[UUID]) -> SessionRevisions:
        revisions: SessionRevisions = defaultdict(dict)
        with self.engine.connect() as connection:
            rows = connection.execute(SELECT_REVISIONS, {"session_ids": list(session_ids)})
            for session_id, company_id, revision in rows.all():
                revisions[session_id][company_id] = revision
        return revisions


@cache
def get_poller(engine: Engine) -> RevisionPoller:
    return RevisionPoller(engine)


async def count_active_pull(runtime: CurrentRuntime, caller: CurrentCaller) -> AsyncIterator[None]:
    pull_counts = get_poller(runtime.engine).active_pull_counts
    pull_counts[caller.company_id] += 1
    try:
        yield
    finally:
        pull_counts[caller.company_id] -= 1


async def stream_revisions(
    engine: Engine, company_id: UUID, session_id: UUID
) -> AsyncIterator[ServerSentEvent]:
    """Send the current revision on every change, and again as a heartbeat.

    The stream ends with an `end` event, because react-native-sse reports no normal end of stream.
    """
    deadline = time.monotonic() + MAX_STREAM_SECONDS
    with get_poller(engine).open_subscription(company_id, session_id) as subscription:
        while time.monotonic() < deadline:
            with suppress(TimeoutError):
                await asyncio.wait_for(subscription.changed.wait(), HEARTBEAT_INTERVAL_SECONDS)
            subscription.changed.clear()
            if subscription.revision is None:
                break
            yield ServerSentEvent(json.dumps({"revision": subscription.revision}))
    yield ServerSentEvent("{}", event="end")
