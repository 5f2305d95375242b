from uuid import UUID

from fastapi import APIRouter

from dhuri.auth import credentials, identities, one_time_codes, registration, sessions
from dhuri.auth.messages import CurrentMessageQueue
from dhuri.auth.rate_limits import PASSWORD_FAILURES_PER_IDENTIFIER, CurrentRateLimiter
from dhuri.auth.schemas import (
    CodeLogin,
    CodeReceipt,
    CodeRequest,
    PasswordChange,
    PasswordLogin,
    PasswordReset,
    Profile,
    Registration,
    SignedInDeviceList,
    SignInOptions,
    TokenPair,
    TokenRefresh,
)
from dhuri.core.authentication import SignedInClaims
from dhuri.core.database import open_session
from dhuri.core.request_headers import DeviceId
from dhuri.core.runtime import CurrentRuntime
from dhuri.core.schemas import DeletedRecord

router = APIRouter(prefix="/auth", tags=["Sign-in"])


@router.get("/options")
def get_sign_in_options(runtime: CurrentRuntime) -> SignInOptions:
    return registration.get_sign_in_options(runtime)


@router.post("/register", status_code=201)
def register_identity(
    body: Registration,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    device_id: DeviceId = "",
) -> TokenPair:
    identity = registration.register_identity(runtime, limiter, body)
    with open_session(runtime.engine) as session, session.begin():
        return sessions.start_session(
            session, runtime.settings, identity.id, device_id, body.device_name
        )


@router.post("/login")
def sign_in_with_password(
    body: PasswordLogin,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    device_id: DeviceId = "",
) -> TokenPair:
    with (
        limiter.limit_failures(PASSWORD_FAILURES_PER_IDENTIFIER, body.identifier),
        open_session(runtime.engine) as session,
        session.begin(),
    ):
        identity = credentials.verify_password_login(session, body)
        return sessions.start_session(
            session, runtime.settings, identity.id, device_id, body.device_name
        )


@router.post("/otp/request")
def request_one_time_code(
    body: CodeRequest,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    messages: CurrentMessageQueue,
) -> CodeReceipt:
    """Send a code for sign-in, registration or a password reset."""
    limiter.count_message(body.identifier)
    messages.require_channel(body.identifier)
    return one_time_codes.issue_code(runtime, messages, body.identifier)


@router.post("/otp/verify")
def sign_in_with_code(
    body: CodeLogin, runtime: CurrentRuntime, limiter: CurrentRateLimiter, device_id: DeviceId = ""
) -> TokenPair:
    one_time_codes.consume_code(runtime, limiter, body.identifier, body.code)
    with open_session(runtime.engine) as session, session.begin():
        identity = credentials.confirm_identifier(session, body.identifier)
        return sessions.start_session(
            session, runtime.settings, identity.id, device_id, body.device_name
        )


@router.post("/password/reset")
def reset_password(
    body: PasswordReset,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    device_id: DeviceId = "",
) -> TokenPair:
    one_time_codes.consume_code(runtime, limiter, body.identifier, body.code)
    with open_session(runtime.engine) as session, session.begin():
        identity = credentials.confirm_identifier(session, body.identifier)
        credentials.reset_password(session, identity, body.password)
        return sessions.start_session(
            session, runtime.settings, identity.id, device_id, body.device_name
        )


@router.post("/password/change")
def change_password(
    body: PasswordChange,
    claims: SignedInClaims,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
) -> Profile:
    with (
        limiter.limit_failures(PASSWORD_FAILURES_PER_IDENTIFIER, str(claims.auth_subject)),
        open_session(runtime.engine) as session,
        session.begin(),
    ):
        credentials.change_password(session, claims, body)
        return identities.get_profile(session, runtime.settings, claims.auth_subject)


@router.post("/refresh")
def refresh_session(body: TokenRefresh, runtime: CurrentRuntime) -> TokenPair:
    with open_session(runtime.engine) as session, session.begin():
        return sessions.refresh_session(session, runtime.settings, body.refresh_token)


@router.post("/logout")
def end_session(claims: SignedInClaims, runtime: CurrentRuntime) -> DeletedRecord:
    with open_session(runtime.engine) as session, session.begin():
        sessions.end_session(session, claims.auth_subject, claims.session_id)
    return DeletedRecord(id=claims.session_id)


@router.get("/sessions")
def list_sessions(claims: SignedInClaims, runtime: CurrentRuntime) -> SignedInDeviceList:
    with open_session(runtime.engine) as session:
        return sessions.list_sessions(session, claims)


@router.delete("/sessions/{session_id}")
def delete_session(
    session_id: UUID, claims: SignedInClaims, runtime: CurrentRuntime
) -> DeletedRecord:
    """Sign out one of the caller's own devices."""
    with open_session(runtime.engine) as session, session.begin():
        sessions.end_session(session, claims.auth_subject, session_id)
    return DeletedRecord(id=session_id)


@router.get("/profile")
def get_profile(claims: SignedInClaims, runtime: CurrentRuntime) -> Profile:
    with open_session(runtime.engine) as session:
        return identities.get_profile(session, runtime.settings, claims.auth_subject)
