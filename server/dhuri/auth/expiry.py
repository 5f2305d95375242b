"""Keeps the tables that anonymous requests write to from growing."""

from sqlmodel import Session, select

from dhuri.auth.models import OneTimeCode, RateLimitCounter
from dhuri.core.dates import get_current_time

DELETION_BATCH_SIZE = 10


def delete_expired_rows(session: Session, model: type[OneTimeCode | RateLimitCounter]) -> None:
    """Delete a few rows with each insert. SKIP LOCKED keeps requests from waiting on each other."""
    statement = select(model).where(model.expires_at < get_current_time())
    for row in session.exec(statement.limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)):
        session.delete(row)
