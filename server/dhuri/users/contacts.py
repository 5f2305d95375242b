"""Changes the phone or e-mail that a person signs in with."""

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from dhuri.auth.credentials import reauthenticate_identity
from dhuri.auth.messages import MessageQueue
from dhuri.auth.one_time_codes import INVALID_CODE_MESSAGE, consume_code
from dhuri.auth.rate_limits import PASSWORD_FAILURES_PER_IDENTIFIER, RateLimiter
from dhuri.auth.schemas import ContactChange, Profile, is_email
from dhuri.core.caller import Caller
from dhuri.core.database import open_session
from dhuri.core.errors import AuthenticationError, ConflictError, InvalidInputError
from dhuri.core.runtime import Runtime
from dhuri.core.tenancy import User
from dhuri.core.tokens import TokenClaims
from dhuri.core.transaction import open_write_context


def require_password(limiter: RateLimiter, claims: TokenClaims, password: str) -> None:
    with (
        limiter.limit_failures(PASSWORD_FAILURES_PER_IDENTIFIER, str(claims.auth_subject)),
        open_session(limiter.runtime.engine) as session,
    ):
        reauthenticate_identity(session, claims, password)


def require_code(limiter: RateLimiter, body: ContactChange) -> None:
    """A wrong code gets 422, because a 401 would tell the device that its session has ended."""
    try:
        consume_code(limiter.runtime, limiter, body.identifier, body.code or "")
    except AuthenticationError as error:
        raise InvalidInputError(INVALID_CODE_MESSAGE, code="invalid_code", field="code") from error


def change_contact(
    session: Session, messages: MessageQueue, claims: TokenClaims, body: ContactChange
) -> None:
    """Replace the phone or the e-mail, whichever `body.identifier` is, and keep the other."""
    identity = reauthenticate_identity(session, claims, body.current_password)
    for recipient in filter(None, (identity.phone, identity.email)):
        messages.enqueue_message(
            recipient,
            "Your Dhuri sign-in has changed",
            f"Your Dhuri account now uses {body.identifier}. If this was not you, tell your admin.",
        )
    identity.sqlmodel_update({"email" if is_email(body.identifier) else "phone": body.identifier})
    if not messages.has_channel(body.identifier):
        identity.is_verified = False
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError("Another account already uses this.", field="identifier") from error


def copy_contact_to_users(runtime: Runtime, profile: Profile, device_id: str) -> None:
    """Update the identity's user in each company, in a transaction of that company."""
    with open_session(runtime.engine) as session:
        users = session.exec(select(User).where(User.auth_subject == profile.auth_subject)).all()
    for user in users:
        caller = Caller(user.company_id, user.id, is_owner=False, device_id=device_id)
        with open_write_context(runtime.engine, caller) as context:
            contact = profile.model_dump(include={"phone", "email"})
            context.session.get_one(User, user.id).sqlmodel_update(contact)
