"""Checks and changes the ways in which an identity signs in."""

import secrets

from sqlmodel import Session

from dhuri.auth.hashing import hash_password, is_password_correct
from dhuri.auth.identities import build_contact_fields, find_identity
from dhuri.auth.models import Identity
from dhuri.auth.schemas import PasswordChange, PasswordLogin
from dhuri.auth.sessions import end_all_sessions
from dhuri.core.authentication import require_device_session
from dhuri.core.errors import AuthenticationError, InvalidInputError, NotFoundError
from dhuri.core.tokens import TokenClaims


def lock_identity(session: Session, identifier: str) -> Identity | None:
    """The lock stops a sign-in with an old password from outliving a concurrent reset."""
    if identity := find_identity(session, identifier):
        session.refresh(identity, with_for_update=True)
    return identity


def verify_password_login(session: Session, body: PasswordLogin) -> Identity:
    identity = lock_identity(session, body.identifier)
    is_correct = is_password_correct(identity.password_hash if identity else "", body.password)
    if identity is None or not is_correct:
        raise AuthenticationError(
            "The phone, e-mail or password is not correct.", code="invalid_credentials"
        )
    return identity


def confirm_identifier(session: Session, identifier: str) -> Identity:
    """Return the identity whose `identifier` a one-time code has just proved.

    Someone else may have created an unverified identity, so the first proof revokes every other
    credential. Otherwise that person would enter each company that the real holder joins.
    """
    identity = lock_identity(session, identifier)
    if identity is None:
        raise NotFoundError("This phone or e-mail has no account yet.", code="no_account")
    if not identity.is_verified:
        identity.sqlmodel_update(build_contact_fields(identifier))
        identity.password_hash = ""
        identity.is_verified = True
        end_all_sessions(session, identity.id)
    return identity


def reset_password(session: Session, identity: Identity, password: str) -> None:
    identity.password_hash = hash_password(password)
    end_all_sessions(session, identity.id)


def reauthenticate_identity(session: Session, claims: TokenClaims, password: str) -> Identity:
    """Lock the signed-in identity, and check its password if it has one."""
    identity = session.get_one(Identity, claims.auth_subject, with_for_update=True)
    # A reset may have ended this session while the request waited for the lock.
    require_device_session(session, claims)
    if identity.password_hash and not is_password_correct(identity.password_hash, password):
        raise InvalidInputError("This is not your current password.", field="current_password")
    return identity


def change_password(session: Session, claims: TokenClaims, body: PasswordChange) -> None:
    """Set the password, and sign out every other device."""
    identity = reauthenticate_identity(session, claims, body.current_password)
    identity.password_hash = hash_password(body.password)
    end_all_sessions(session, identity.id, kept_session_id=claims.session_id)


def assign_random_password(session: Session, identity: Identity) -> str:
    """Reset the password to 64 random bits, for the server's operator to hand over."""
    password = "-".join(secrets.token_hex(2) for _ in range(4))
    reset_password(session, identity, password)
    identity.is_verified = False
    return password
