"""Limits on attempts, counted in the database so that they hold across workers.

A counter never depends on whether an account exists, so a refusal reveals nothing.
"""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case
from sqlalchemy.dialects import mysql
from sqlmodel import col, update

from dhuri.auth.expiry import delete_expired_rows
from dhuri.auth.hashing import calculate_keyed_hash
from dhuri.auth.models import RateLimitCounter
from dhuri.core.database import open_session
from dhuri.core.dates import get_current_time
from dhuri.core.errors import RateLimitError
from dhuri.core.runtime import CurrentRuntime, Runtime


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


PASSWORD_FAILURES_PER_IDENTIFIER = RateLimit("password", 10, timedelta(minutes=15))
CODE_FAILURES_PER_IDENTIFIER = RateLimit("code", 25, timedelta(days=1))
MESSAGES_PER_RECIPIENT = RateLimit("recipient", 5, timedelta(hours=1))
# Every phone in a factory shares one public address.
FAILURES_PER_ADDRESS = RateLimit("address-failure", 200, timedelta(minutes=15))
MESSAGES_PER_ADDRESS = RateLimit("address-message", 200, timedelta(hours=1))


@dataclass(frozen=True)
class RateLimiter:
    """Each method commits on its own connection, so call it outside any open session."""

    runtime: Runtime
    client_address: str

    @contextmanager
    def limit_failures(self, limit: RateLimit, subject: str) -> Iterator[None]:
        """Count the block as an attempt unless it succeeds.

        Counting comes first, so that concurrent attempts cannot exceed the limit.
        """
        key_hashes = [
            self.count_attempt(FAILURES_PER_ADDRESS, self.client_address),
            self.count_attempt(limit, subject),
        ]
        yield
        for key_hash in key_hashes:
            self.refund_attempt(key_hash)

    def count_message(self, recipient: str) -> None:
        self.count_attempt(MESSAGES_PER_ADDRESS, self.client_address)
        self.count_attempt(MESSAGES_PER_RECIPIENT, recipient)

    def count_attempt(self, limit: RateLimit, subject: str) -> str:
        """Return the counter's key, or raise RateLimitError if the attempt exceeds `limit`."""
        now = get_current_time()
        key_hash = calculate_keyed_hash(self.runtime.settings, f"{limit.name}:{subject}")
        attempt_count, expires_at = (
            col(RateLimitCounter.attempt_count),
            col(RateLimitCounter.expires_at),
        )
        # MySQL assigns in order, and both conditions need the old `expires_at`, so it comes last.
        assignments = [
            ("attempt_count", case((expires_at > now, attempt_count + 1), else_=1)),
            ("expires_at", case((expires_at > now, expires_at), else_=now + limit.window)),
        ]
        statement = mysql.insert(RateLimitCounter).values(
            key_hash=key_hash, attempt_count=1, expires_at=now + limit.window
        )
        with open_session(self.runtime.engine) as session, session.begin():
            session.exec(statement.on_duplicate_key_update(assignments))
            counter = session.get_one(RateLimitCounter, key_hash)
            # The error rolls the increment back, so a refused attempt is not counted.
            if counter.attempt_count > limit.max_attempt_count:
                delay = describe_delay(counter.expires_at - now)
                raise RateLimitError(f"Too many attempts. Try again in {delay}.")
            delete_expired_rows(session, RateLimitCounter)
        return key_hash

    def refund_attempt(self, key_hash: str) -> None:
        attempt_count = col(RateLimitCounter.attempt_count)
        statement = update(RateLimitCounter).where(
            col(RateLimitCounter.key_hash) == key_hash, attempt_count > 0
        )
        with self.runtime.engine.begin() as connection:
            connection.execute(statement.values(attempt_count=attempt_count - 1))


def describe_delay(delay: timedelta) -> str:
    minute_count = math.ceil(delay / timedelta(minutes=1))
    if minute_count > 60:
        return f"{math.ceil(minute_count / 60)} hours"
    return "a minute" if minute_count == 1 else f"{minute_count} minutes"


async def get_rate_limiter(request: Request, runtime: CurrentRuntime) -> RateLimiter:
    return RateLimiter(runtime, request.client.host if request.client else "")


CurrentRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
