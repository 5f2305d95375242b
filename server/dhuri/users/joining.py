"""Redeems access codes. A code alone never opens an identity that exists outside its company."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from dhuri.auth.credentials import lock_identity, reset_password
from dhuri.auth.hashing import is_password_correct
from dhuri.auth.identities import add_identity, build_contact_fields
from dhuri.auth.models import Identity
from dhuri.auth.schemas import Membership, TokenPair
from dhuri.auth.sessions import start_session
from dhuri.core.caller import Caller
from dhuri.core.context import WriteContext
from dhuri.core.database import open_session
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.runtime import Runtime
from dhuri.core.tenancy import User
from dhuri.core.transaction import open_write_context
from dhuri.users.access_codes import (
    build_invalid_code_error,
    get_user_by_code,
    require_single_company,
)
from dhuri.users.schemas import AccessCodeLogin
from dhuri.users.users import revoke_access_code


def sign_in_with_access_code(runtime: Runtime, body: AccessCodeLogin, device_id: str) -> TokenPair:
    with redeem_access_code(runtime, body.code, device_id) as (context, user):
        if body.identifier not in (user.phone, user.email):
            raise build_invalid_code_error()
        if user.auth_subject:
            identity = reset_user_password(context, user, body.password)
        else:
            identity = resolve_invited_identity(context, user, body)
            link_identity(context, user, identity)
        return start_session(
            context.session, runtime.settings, identity.id, device_id, body.device_name
        )


def accept_invitation(
    runtime: Runtime, auth_subject: UUID, code: str, device_id: str
) -> Membership:
    """Join as the signed-in identity, whichever phone or e-mail was invited."""
    with redeem_access_code(runtime, code, device_id) as (context, user):
        if user.auth_subject:
            raise build_invalid_code_error()
        link_identity(context, user, context.session.get_one(Identity, auth_subject))
        return Membership(
            company_id=context.company.id, company_name=context.company.name, user_id=user.id
        )


@contextmanager
def redeem_access_code(
    runtime: Runtime, code: str, device_id: str
) -> Iterator[tuple[WriteContext, User]]:
    """Yield the code's user in a write transaction. The code is used up if the block succeeds."""
    with open_session(runtime.engine) as session:
        user = get_user_by_code(session, runtime.settings, code)
    caller = Caller(user.company_id, user.id, is_owner=False, device_id=device_id)
    with open_write_context(runtime.engine, caller) as context:
        # A concurrent request may have redeemed the code before this one took the company lock.
        user = get_user_by_code(context.session, runtime.settings, code)
        revoke_access_code(user)
        yield context, user


def reset_user_password(context: WriteContext, user: User, password: str) -> Identity:
    identity = context.session.get_one(Identity, user.auth_subject, with_for_update=True)
    require_single_company(context.session, user)
    reset_password(context.session, identity, password)
    # The admin who issued the code could have chosen this password.
    identity.is_verified = False
    return identity


def resolve_invited_identity(context: WriteContext, user: User, body: AccessCodeLogin) -> Identity:
    identity = lock_identity(context.session, body.identifier)
    if identity is None:
        identity = Identity(name=user.name, **build_contact_fields(body.identifier))
        return add_identity(context.session, identity, body.password)
    if not is_password_correct(identity.password_hash, body.password):
        raise InvalidInputError(
            "You already have an account. Enter its password, or sign in and join from My account.",
            field="password",
        )
    return identity


def link_identity(context: WriteContext, user: User, identity: Identity) -> None:
    if context.session.exec(
        context.select_rows(User).where(User.auth_subject == identity.id)
    ).first():
        raise ConflictError(f"You are already a user of {context.company.name}.", field="code")
    user.sqlmodel_update(
        {"auth_subject": identity.id, "phone": identity.phone, "email": identity.email}
    )
