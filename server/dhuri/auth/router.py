from fastapi import APIRouter

from dhuri.auth import identities, sessions
from dhuri.auth.schemas import PasswordLogin, Profile, Registration, TokenPair, TokenRefresh
from dhuri.core.authentication import DeviceId, SignedInClaims
from dhuri.core.database import open_session
from dhuri.core.runtime import CurrentRuntime
from dhuri.core.schemas import DeletedRecord

router = APIRouter(prefix="/auth", tags=["Sign-in"])


@router.post("/register", status_code=201)
def register_identity(
    body: Registration, runtime: CurrentRuntime, device_id: DeviceId = ""
) -> TokenPair:
    with open_session(runtime.engine) as session, session.begin():
        identity = identities.register_identity(session, runtime.settings, body)
        return sessions.start_session(session, runtime.settings, identity.id, device_id)


@router.post("/login")
def sign_in_with_password(
    body: PasswordLogin, runtime: CurrentRuntime, device_id: DeviceId = ""
) -> TokenPair:
    with open_session(runtime.engine) as session, session.begin():
        identity = identities.verify_password_login(session, body)
        return sessions.start_session(session, runtime.settings, identity.id, device_id)


@router.post("/refresh")
def refresh_session(body: TokenRefresh, runtime: CurrentRuntime) -> TokenPair:
    with open_session(runtime.engine) as session, session.begin():
        return sessions.refresh_session(session, runtime.settings, body.refresh_token)


@router.post("/logout")
def end_session(claims: SignedInClaims, runtime: CurrentRuntime) -> DeletedRecord:
    with open_session(runtime.engine) as session, session.begin():
        sessions.end_session(session, claims.session_id)
    return DeletedRecord(id=claims.session_id)


@router.get("/profile")
def get_profile(claims: SignedInClaims, runtime: CurrentRuntime) -> Profile:
    with open_session(runtime.engine) as session:
        return identities.get_profile(session, claims.auth_subject)
