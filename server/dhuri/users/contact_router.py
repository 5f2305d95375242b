from fastapi import APIRouter

from dhuri.auth.identities import get_profile
from dhuri.auth.messages import CurrentMessageQueue
from dhuri.auth.one_time_codes import issue_code
from dhuri.auth.rate_limits import PASSWORD_FAILURES_PER_IDENTIFIER, CurrentRateLimiter
from dhuri.auth.schemas import ContactChange, ContactCodeReceipt, Profile
from dhuri.core.authentication import SignedInClaims
from dhuri.core.database import open_session
from dhuri.core.request_headers import DeviceId
from dhuri.core.runtime import CurrentRuntime
from dhuri.users import contacts

router = APIRouter(prefix="/auth/contact", tags=["Sign-in"])


@router.post("/code")
def request_contact_code(
    body: ContactChange,
    claims: SignedInClaims,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    messages: CurrentMessageQueue,
) -> ContactCodeReceipt:
    """Send a one-time code to the caller's new phone or e-mail."""
    contacts.require_password(limiter, claims, body.current_password)
    has_channel = messages.has_channel(body.identifier)
    if has_channel:
        limiter.count_message(str(claims.auth_subject))
        limiter.count_message(body.identifier)
        issue_code(runtime, messages, body.identifier, is_new_contact=True)
    return ContactCodeReceipt(is_sent=has_channel)


@router.post("/change")
def change_contact(
    body: ContactChange,
    claims: SignedInClaims,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    messages: CurrentMessageQueue,
    device_id: DeviceId = "",
) -> Profile:
    if messages.has_channel(body.identifier):
        contacts.require_code(limiter, body)
    with (
        limiter.limit_failures(PASSWORD_FAILURES_PER_IDENTIFIER, str(claims.auth_subject)),
        open_session(runtime.engine) as session,
        session.begin(),
    ):
        contacts.change_contact(session, messages, claims, body)
        profile = get_profile(session, runtime.settings, claims.auth_subject)
    contacts.copy_contact_to_users(runtime, profile, device_id)
    return profile
