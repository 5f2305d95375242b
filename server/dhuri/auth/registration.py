"""Registration without an invitation: the first on a server, or any with ALLOW_SIGNUP."""

from sqlmodel import select

from dhuri.auth.identities import add_identity, build_contact_fields
from dhuri.auth.models import Identity
from dhuri.auth.one_time_codes import consume_code
from dhuri.auth.rate_limits import RateLimiter
from dhuri.auth.schemas import Registration, SignInOptions
from dhuri.core.database import open_session
from dhuri.core.errors import ConflictError, InvalidInputError, PermissionDeniedError
from dhuri.core.runtime import Runtime

INVITATION_REQUIRED_MESSAGE = "This server is already set up. Ask its admin for an invitation."


def get_sign_in_options(runtime: Runtime) -> SignInOptions:
    with open_session(runtime.engine) as session:
        if session.exec(select(Identity.id).limit(1)).first() is None:
            return SignInOptions(registration="first")
    return SignInOptions(registration="code" if runtime.settings.allow_signup else "invitation")


def register_identity(runtime: Runtime, limiter: RateLimiter, body: Registration) -> Identity:
    match get_sign_in_options(runtime).registration:
        case "first":
            return register_first_identity(runtime, body)
        case "code":
            return register_verified_identity(runtime, limiter, body)
        case "invitation":
            raise PermissionDeniedError(INVITATION_REQUIRED_MESSAGE)


def register_first_identity(runtime: Runtime, body: Registration) -> Identity:
    identity = Identity(
        name=body.name, email=body.email, phone=body.phone, is_self_registered=True, is_first=True
    )
    try:
        with open_session(runtime.engine) as session, session.begin():
            return add_identity(session, identity, body.password)
    except ConflictError as error:
        raise PermissionDeniedError(INVITATION_REQUIRED_MESSAGE) from error


def register_verified_identity(
    runtime: Runtime, limiter: RateLimiter, body: Registration
) -> Identity:
    """Store only the identifier that the code proves."""
    identifier = body.email or body.phone
    if not (identifier and body.code):
        raise InvalidInputError("Enter the code that was sent to you.", field="code")
    consume_code(runtime, limiter, identifier, body.code)
    identity = Identity(
        name=body.name,
        **build_contact_fields(identifier),
        is_self_registered=True,
        is_verified=True,
    )
    with open_session(runtime.engine) as session, session.begin():
        return add_identity(session, identity, body.password)
