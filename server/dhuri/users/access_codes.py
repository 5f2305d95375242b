"""The code that an admin hands over: an invitation, or a password reset for a user who joined."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, select

from dhuri.auth.hashing import calculate_keyed_hash
from dhuri.auth.messages import MessageQueue
from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.settings import Settings
from dhuri.core.tenancy import User
from dhuri.users.schemas import AccessCode
from dhuri.users.users import get_manageable_user

# No 0, 1, I, L, O or U, which are misread. Ten characters hold 49 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10
INVITATION_LIFETIME = timedelta(days=7)
PASSWORD_RESET_LIFETIME = timedelta(days=1)


def issue_access_code(
    context: WriteContext, settings: Settings, messages: MessageQueue, user_id: UUID
) -> AccessCode:
    """Replace the user's code. Only its hash is stored, so it cannot be shown again."""
    user = get_manageable_user(context, user_id)
    if context.client_op_id:
        raise InvalidInputError("A code is shown only once, so this request cannot be queued.")
    if not user.active:
        raise ConflictError(f"Turn on access for {user.name} first.")
    if user.id == context.caller.user_id:
        raise ConflictError("Change your own password under My account.")
    if user.auth_subject:
        require_single_company(context.session, user)

    access_code = assign_access_code(settings, user)
    if user.auth_subject is None:
        enqueue_invitation(context, messages, user, access_code.code)
    return access_code


def assign_access_code(settings: Settings, user: User) -> AccessCode:
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    lifetime = PASSWORD_RESET_LIFETIME if user.auth_subject else INVITATION_LIFETIME
    access_code = AccessCode(
        code=f"{code[:5]}-{code[5:]}", expires_at=get_current_time() + lifetime
    )
    user.access_code_hash = calculate_keyed_hash(settings, code)
    user.access_code_expires_at = access_code.expires_at
    return access_code


def enqueue_invitation(
    context: WriteContext, messages: MessageQueue, user: User, code: str
) -> None:
    company = context.company
    server_text = f" Server address: {company.api_base_url}" if company.api_base_url else ""
    for identifier in filter(None, (user.phone, user.email)):
        messages.enqueue_message(
            identifier,
            f"Join {company.name} on Dhuri",
            f"{company.name} has invited you to Dhuri. Your invitation code is {code}. "
            f"It is valid for {INVITATION_LIFETIME.days} days.{server_text}",
        )


def require_single_company(session: Session, user: User) -> None:
    """A password opens every company of an identity, so one company's admin cannot reset it."""
    statement = select(User.id).where(
        User.auth_subject == user.auth_subject, User.company_id != user.company_id
    )
    if session.exec(statement).first():
        raise ConflictError(
            f"{user.name} also belongs to another company, so only they can reset their password.",
            code="shared_identity",
        )


def build_invalid_code_error() -> InvalidInputError:
    return InvalidInputError(
        "This code is not correct, has expired, or is for another phone or e-mail.",
        code="invalid_code",
        field="code",
    )


def get_user_by_code(session: Session, settings: Settings, code: str) -> User:
    statement = select(User).where(
        User.access_code_hash == calculate_keyed_hash(settings, code),
        User.__table__.c.access_code_expires_at > get_current_time(),
    )
    user = session.exec(statement).first()
    if user is None:
        raise build_invalid_code_error()
    return user
