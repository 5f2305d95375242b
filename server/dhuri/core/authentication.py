"""Request dependencies that identify the signed-in person and their company membership."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, and_, bindparam, select
from sqlmodel import Session, col

from dhuri.core.caller import Caller, build_caller
from dhuri.core.database import open_session
from dhuri.core.errors import AuthenticationError, NotFoundError, PermissionDeniedError
from dhuri.core.request_headers import BEARER_SCHEME, CompanyHeaders, DeclaredToken, parse_headers
from dhuri.core.runtime import CurrentRuntime, get_runtime
from dhuri.core.tenancy import DeviceSession, Role, User
from dhuri.core.tokens import SESSION_ENDED_MESSAGE, TokenClaims, TokenType, decode_token

# Every company request runs this, so it is built once. It has one row per role of the company.
MEMBERSHIP_QUERY = (
    select(
        *User.__table__.c["id", "company_id", "active", "role_ids", "branch_ids", "scope_version"],
        col(Role.id).label("role_id"),
        col(Role.key).label("role_key"),
        col(Role.permissions),
    )
    .select_from(DeviceSession)
    .outerjoin(
        User,
        and_(
            col(User.auth_subject) == DeviceSession.auth_subject,
            col(User.company_id) == bindparam("company_id"),
        ),
    )
    .outerjoin(Role, col(Role.company_id) == User.company_id)
    .where(col(DeviceSession.id) == bindparam("session_id"))
)


async def read_token_claims(request: Request) -> TokenClaims:
    credentials = await BEARER_SCHEME(request)
    if credentials is None:
        raise AuthenticationError("Sign in to continue.")
    runtime = await get_runtime(request)
    return decode_token(runtime.settings, TokenType.ACCESS, credentials.credentials)


DecodedClaims = Annotated[TokenClaims, Depends(read_token_claims)]


def require_device_session(session: Session, claims: TokenClaims) -> None:
    if session.get(DeviceSession, claims.session_id) is None:
        raise AuthenticationError(SESSION_ENDED_MESSAGE)


def authenticate_identity(
    runtime: CurrentRuntime, claims: DecodedClaims, _: DeclaredToken
) -> TokenClaims:
    with open_session(runtime.engine) as session:
        require_device_session(session, claims)
    return claims


async def authenticate_caller(request: Request) -> Caller:
    claims = await read_token_claims(request)
    headers = parse_headers(CompanyHeaders, request)
    runtime = await get_runtime(request)
    return await run_in_threadpool(load_caller, runtime.engine, claims, headers)


def load_caller(engine: Engine, claims: TokenClaims, headers: CompanyHeaders) -> Caller:
    parameters = {"session_id": claims.session_id, "company_id": headers.company_id}
    with engine.connect() as connection:
        rows = connection.execute(MEMBERSHIP_QUERY, parameters).all()
    if not rows:
        raise AuthenticationError(SESSION_ENDED_MESSAGE)
    membership = rows[0]
    if membership.id is None:
        raise NotFoundError("This company was not found.", code="company_access_denied")
    if not membership.active:
        raise PermissionDeniedError(
            "Your access to this company has been turned off.", code="company_access_denied"
        )
    role_grants = [(row.role_id, row.role_key, row.permissions) for row in rows]
    return build_caller(membership, role_grants, headers.device_id)


SignedInClaims = Annotated[TokenClaims, Depends(authenticate_identity)]
"""For the few routes that need a person but no company."""

CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]
