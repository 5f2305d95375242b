"""Device sessions and their rotating refresh tokens."""

import hashlib
from dataclasses import replace
from uuid import UUID

from sqlmodel import Session, col, delete, select

from dhuri.auth.schemas import SignedInDevice, SignedInDeviceList, TokenPair
from dhuri.core.dates import get_current_time
from dhuri.core.errors import AuthenticationError, NotFoundError
from dhuri.core.settings import Settings
from dhuri.core.tenancy import DeviceSession
from dhuri.core.tokens import (
    SESSION_ENDED_MESSAGE,
    TOKEN_LIFETIMES,
    TokenClaims,
    TokenType,
    decode_token,
    encode_token,
)


def start_session(
    session: Session, settings: Settings, auth_subject: UUID, device_id: str, device_name: str = ""
) -> TokenPair:
    device_session = DeviceSession(
        auth_subject=auth_subject, device_id=device_id, device_name=device_name
    )
    session.add(device_session)
    return issue_tokens(settings, device_session)


def is_token_valid(device_session: DeviceSession, claims: TokenClaims, token_hash: str) -> bool:
    last_used_hash = device_session.previous_refresh_token_hash
    is_successor = claims.predecessor_hash is not None and claims.predecessor_hash == last_used_hash
    return is_successor or token_hash in (device_session.refresh_token_hash, last_used_hash)


def refresh_session(session: Session, settings: Settings, refresh_token: str) -> TokenPair:
    """Rotate the refresh token.

    The presented token and all of its successors stay valid until one successor is used, so
    neither a lost response nor a duplicated request signs the device out.
    """
    claims = decode_token(settings, TokenType.REFRESH, refresh_token)
    device_session = session.get(DeviceSession, claims.session_id, with_for_update=True)
    token_hash = hash_token(refresh_token)
    if device_session is None or not is_token_valid(device_session, claims, token_hash):
        raise AuthenticationError(SESSION_ENDED_MESSAGE)
    device_session.previous_refresh_token_hash = token_hash
    return issue_tokens(settings, device_session)


def list_sessions(session: Session, claims: TokenClaims) -> SignedInDeviceList:
    """List the identity's sessions whose refresh token has not expired, latest first."""
    statement = select(DeviceSession).where(
        DeviceSession.auth_subject == claims.auth_subject,
        DeviceSession.refreshed_at > get_current_time() - TOKEN_LIFETIMES[TokenType.REFRESH],
    )
    return SignedInDeviceList(
        items=[
            SignedInDevice(
                id=row.id,
                device_name=row.device_name,
                last_active_at=row.refreshed_at,
                is_current=row.id == claims.session_id,
            )
            for row in session.exec(statement.order_by(col(DeviceSession.refreshed_at).desc()))
        ]
    )


def end_session(session: Session, auth_subject: UUID, session_id: UUID) -> None:
    statement = delete(DeviceSession).filter_by(id=session_id, auth_subject=auth_subject)
    if not session.exec(statement).rowcount:
        raise NotFoundError("This device is not signed in.")


def end_all_sessions(
    session: Session, auth_subject: UUID, kept_session_id: UUID | None = None
) -> None:
    session.exec(
        delete(DeviceSession).where(
            col(DeviceSession.auth_subject) == auth_subject,
            col(DeviceSession.id).is_distinct_from(kept_session_id),
        )
    )


def issue_tokens(settings: Settings, device_session: DeviceSession) -> TokenPair:
    claims = TokenClaims(device_session.auth_subject, device_session.id)
    refresh_claims = replace(claims, predecessor_hash=device_session.previous_refresh_token_hash)
    refresh_token = encode_token(settings, TokenType.REFRESH, refresh_claims)
    device_session.refresh_token_hash = hash_token(refresh_token)
    device_session.refreshed_at = get_current_time()
    access_token = encode_token(settings, TokenType.ACCESS, claims)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
