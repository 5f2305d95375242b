from fastapi import APIRouter

from dhuri.auth.rate_limits import (
    CODE_FAILURES_PER_IDENTIFIER,
    PASSWORD_FAILURES_PER_IDENTIFIER,
    CurrentRateLimiter,
)
from dhuri.auth.schemas import Membership, TokenPair
from dhuri.core.authentication import SignedInClaims
from dhuri.core.request_headers import DeviceId
from dhuri.core.runtime import CurrentRuntime
from dhuri.users import joining
from dhuri.users.schemas import AccessCodeLogin, InvitationAcceptance

router = APIRouter(prefix="/auth", tags=["Sign-in"])


@router.post("/join")
def sign_in_with_access_code(
    body: AccessCodeLogin,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    device_id: DeviceId = "",
) -> TokenPair:
    """Redeem an admin's invitation or password reset code."""
    with limiter.limit_failures(PASSWORD_FAILURES_PER_IDENTIFIER, body.identifier):
        return joining.sign_in_with_access_code(runtime, body, device_id)


@router.post("/memberships", status_code=201)
def accept_invitation(
    body: InvitationAcceptance,
    claims: SignedInClaims,
    runtime: CurrentRuntime,
    limiter: CurrentRateLimiter,
    device_id: DeviceId = "",
) -> Membership:
    with limiter.limit_failures(CODE_FAILURES_PER_IDENTIFIER, str(claims.auth_subject)):
        return joining.accept_invitation(runtime, claims.auth_subject, body.code, device_id)
