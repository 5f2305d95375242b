"""Six-digit codes that prove control of a phone number or an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects import mysql
from sqlmodel import Session

from dhuri.auth.expiry import delete_expired_rows
from dhuri.auth.hashing import calculate_keyed_hash
from dhuri.auth.identities import find_identity
from dhuri.auth.messages import MessageQueue
from dhuri.auth.models import OneTimeCode
from dhuri.auth.rate_limits import CODE_FAILURES_PER_IDENTIFIER, RateLimiter
from dhuri.auth.schemas import CodeReceipt
from dhuri.core.database import open_session
from dhuri.core.dates import get_current_time
from dhuri.core.errors import AuthenticationError
from dhuri.core.runtime import Runtime
from dhuri.core.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
INVALID_CODE_MESSAGE = "This code is not correct, or has expired."


def issue_code(
    runtime: Runtime, messages: MessageQueue, identifier: str, is_new_contact: bool = False
) -> CodeReceipt:
    """Replace the code of `identifier`. It is stored even when there is nobody to send it to."""
    code = f"{secrets.randbelow(10**6):06}"
    values = {
        "identifier_hash": calculate_keyed_hash(runtime.settings, identifier),
        "code_hash": calculate_keyed_hash(runtime.settings, f"{identifier}:{code}"),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    with open_session(runtime.engine) as session, session.begin():
        session.exec(mysql.insert(OneTimeCode).values(values).on_duplicate_key_update(values))
        delete_expired_rows(session, OneTimeCode)
        if is_new_contact or find_identity(session, identifier) or runtime.settings.allow_signup:
            messages.enqueue_message(
                identifier,
                "Your Dhuri code",
                f"{code} is your Dhuri code. It is valid for {CODE_LIFETIME_MINUTES} minutes. "
                "Do not share it with anyone.",
            )
    return CodeReceipt(expires_in_seconds=CODE_LIFETIME_MINUTES * 60)


def consume_code(runtime: Runtime, limiter: RateLimiter, identifier: str, code: str) -> None:
    """Use the code up, or raise AuthenticationError after committing the failed attempt."""
    with limiter.limit_failures(CODE_FAILURES_PER_IDENTIFIER, identifier):
        with open_session(runtime.engine) as session, session.begin():
            is_accepted = record_attempt(session, runtime.settings, identifier, code)
        if not is_accepted:
            raise AuthenticationError(INVALID_CODE_MESSAGE, code="invalid_code", field="code")


def record_attempt(session: Session, settings: Settings, identifier: str, code: str) -> bool:
    """Return whether `code` is the current code of `identifier`."""
    identifier_hash = calculate_keyed_hash(settings, identifier)
    stored_code = session.get(OneTimeCode, identifier_hash, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return False
    code_hash = calculate_keyed_hash(settings, f"{identifier}:{code}")
    is_correct = hmac.compare_digest(stored_code.code_hash, code_hash)
    stored_code.attempt_count += 1
    if is_correct or stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        session.delete(stored_code)
    return is_correct
