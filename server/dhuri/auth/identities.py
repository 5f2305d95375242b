"""Registration, password checks and the signed-in person's profile."""

from uuid import UUID

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError
from sqlmodel import Session, col, select

from dhuri.auth.models import Identity
from dhuri.auth.schemas import Membership, PasswordLogin, Profile, Registration
from dhuri.core.errors import AuthenticationError, ConflictError, PermissionDeniedError
from dhuri.core.settings import Settings
from dhuri.core.tenancy import Company, User

# OWASP's Argon2id profile. The library's default takes 64 MB per concurrent sign-in.
PASSWORD_HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def find_identity(session: Session, identifier: str) -> Identity | None:
    column = Identity.email if "@" in identifier else Identity.phone
    return session.exec(select(Identity).where(column == identifier)).first()


def register_identity(session: Session, settings: Settings, body: Registration) -> Identity:
    is_first_identity = session.exec(select(Identity.id).limit(1)).first() is None
    if not is_first_identity and not settings.allow_signup:
        raise PermissionDeniedError("Ask your company's admin for an invitation.")
    return create_identity(session, body)


def create_identity(session: Session, body: Registration) -> Identity:
    if any(find_identity(session, value) for value in (body.email, body.phone) if value):
        raise ConflictError("This phone or e-mail already has an account. Sign in instead.")
    password_hash = PASSWORD_HASHER.hash(body.password)
    identity = Identity(
        name=body.name, email=body.email, phone=body.phone, password_hash=password_hash
    )
    session.add(identity)
    return identity


def verify_password_login(session: Session, body: PasswordLogin) -> Identity:
    identity = find_identity(session, body.identifier)
    if identity is None:
        # Hashing takes as long as verifying, so timing does not reveal that no account exists.
        PASSWORD_HASHER.hash(body.password)
    if identity is None or not is_password_correct(identity, body.password):
        raise AuthenticationError(
            "The phone, e-mail or password is not correct.", code="invalid_credentials"
        )
    return identity


def is_password_correct(identity: Identity, password: str) -> bool:
    try:
        return PASSWORD_HASHER.verify(identity.password_hash, password)
    except VerificationError:
        return False


def get_profile(session: Session, auth_subject: UUID) -> Profile:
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
        memberships=[
            Membership(company_id=company_id, company_name=company_name, user_id=user_id)
            for company_id, company_name, user_id in session.exec(statement)
        ],
    )
