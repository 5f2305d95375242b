"""Request dependencies that identify the signed-in person and their company membership."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import Session, select

from dhuri.core.caller import Caller, load_caller
from dhuri.core.database import open_session
from dhuri.core.errors import AuthenticationError
from dhuri.core.runtime import CurrentRuntime
from dhuri.core.tenancy import DeviceSession
from dhuri.core.tokens import SESSION_ENDED_MESSAGE, TokenClaims, TokenType, decode_token

DEVICE_SESSION = select(DeviceSession.id).where(DeviceSession.id == bindparam("id"))

DeviceId = Annotated[str, Header(alias="X-Device-Id", max_length=100)]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def read_token_claims(runtime: CurrentRuntime, credentials: Credentials) -> TokenClaims:
    if credentials is None:
        raise AuthenticationError("Sign in to continue.")
    return decode_token(runtime.settings, TokenType.ACCESS, credentials.credentials)


DecodedClaims = Annotated[TokenClaims, Depends(read_token_claims)]


def require_device_session(session: Session, claims: TokenClaims) -> None:
    if session.exec(DEVICE_SESSION, params={"id": claims.session_id}).first() is None:
        raise AuthenticationError(SESSION_ENDED_MESSAGE)


def authenticate_identity(runtime: CurrentRuntime, claims: DecodedClaims) -> TokenClaims:
    with open_session(runtime.engine) as session:
        require_device_session(session, claims)
    return claims


def authenticate_caller(
    runtime: CurrentRuntime,
    claims: DecodedClaims,
    company_id: Annotated[UUID, Header(alias="X-Company-Id")],
    device_id: DeviceId = "",
) -> Caller:
    with open_session(runtime.engine) as session:
        require_device_session(session, claims)
        return load_caller(session, company_id, claims.auth_subject, device_id)


SignedInClaims = Annotated[TokenClaims, Depends(authenticate_identity)]
"""For the few routes that need a person but no company."""

CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]
