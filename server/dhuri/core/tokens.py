"""Signed access and refresh tokens."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from dhuri.core.dates import get_current_time
from dhuri.core.errors import AuthenticationError
from dhuri.core.settings import Settings

ALGORITHM = "HS256"
SESSION_ENDED_MESSAGE = "Your session has ended. Sign in again."


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: timedelta(days=90)}


@dataclass(frozen=True)
class TokenClaims:
    auth_subject: UUID
    session_id: UUID
    predecessor_hash: str | None = None
    """The hash of the refresh token that was exchanged for this one."""


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, token_type: TokenType, claims: TokenClaims) -> str:
    payload = {
        "sub": str(claims.auth_subject),
        "sid": str(claims.session_id),
        "aud": token_type.value,
        "exp": get_current_time() + TOKEN_LIFETIMES[token_type],
        "jti": secrets.token_urlsafe(16),
    }
    if claims.predecessor_hash:
        payload["pre"] = claims.predecessor_hash
    return jwt.encode(payload, load_signing_key(settings.jwt_secret), ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> TokenClaims:
    claims, expiry_timestamp = verify_token(settings.jwt_secret, token_type, token)
    if expiry_timestamp <= get_current_time().timestamp():
        raise AuthenticationError(SESSION_ENDED_MESSAGE)
    return claims


@lru_cache(maxsize=512)
def verify_token(secret: SecretStr, token_type: TokenType, token: str) -> tuple[TokenClaims, int]:
    """A device sends one token with every request, so its signature is verified once."""
    try:
        payload = jwt.decode(
            token, load_signing_key(secret), [ALGORITHM], audience=token_type.value
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError(SESSION_ENDED_MESSAGE) from error
    claims = TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload.get("pre"))
    return claims, payload["exp"]
