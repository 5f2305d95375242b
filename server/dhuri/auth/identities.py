"""Finds, adds and describes identities."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select

from dhuri.auth.hashing import hash_password
from dhuri.auth.models import Identity
from dhuri.auth.schemas import Membership, Profile, is_email
from dhuri.core.caller import build_user_caller
from dhuri.core.errors import ConflictError
from dhuri.core.settings import Settings
from dhuri.core.tables import Record
from dhuri.core.tenancy import Company, User


def build_contact_fields(identifier: str) -> Record:
    """Return `email` and `phone` of an identity that has only `identifier`."""
    if is_email(identifier):
        return {"email": identifier, "phone": None}
    return {"email": None, "phone": identifier}


def find_identity(session: Session, identifier: str) -> Identity | None:
    column = Identity.email if is_email(identifier) else Identity.phone
    identity = session.exec(select(Identity).where(column == identifier)).first()
    # The collation ignores accents, but an accented address is another person's mailbox.
    return identity if identity and identifier in (identity.email, identity.phone) else None


def add_identity(session: Session, identity: Identity, password: str) -> Identity:
    identity.password_hash = hash_password(password)
    session.add(identity)
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError(
            "This phone or e-mail already has an account. Sign in instead."
        ) from error
    return identity


def can_create_company(session: Session, settings: Settings, identity: Identity) -> bool:
    if settings.allow_signup or identity.is_self_registered:
        return True
    users = session.exec(select(User).where(User.auth_subject == identity.id, User.active)).all()
    return any(build_user_caller(session, user).is_owner for user in users)


def get_profile(session: Session, settings: Settings, auth_subject: UUID) -> Profile:
    identity = session.get_one(Identity, auth_subject)
    statement = (
        select(Company.id, Company.name, User.id)
        .join(User, col(User.company_id) == Company.id)
        .where(User.auth_subject == auth_subject, User.active)
        .order_by(Company.name)
    )
    return Profile(
        auth_subject=identity.id,
        name=identity.name,
        email=identity.email,
        phone=identity.phone,
        has_password=bool(identity.password_hash),
        can_create_company=can_create_company(session, settings, identity),
        memberships=[
            Membership(company_id=company_id, company_name=company_name, user_id=user_id)
            for company_id, company_name, user_id in session.exec(statement)
        ],
    )
