"""Gives a restored company's users their identities back. A backup holds no credentials."""

from sqlmodel import Session, select

from dhuri.auth.credentials import assign_random_password
from dhuri.auth.identities import build_contact_fields, find_identity
from dhuri.auth.models import Identity
from dhuri.core.caller import build_caller, list_role_grants
from dhuri.core.context import WriteContext
from dhuri.core.settings import Settings
from dhuri.core.tenancy import User
from dhuri.users.access_codes import assign_access_code
from dhuri.users.users import revoke_access_code


def recover_sign_ins(context: WriteContext, settings: Settings) -> list[str]:
    """Return a sign-in instruction for each active owner."""
    session = context.session
    is_new_server = session.exec(select(Identity.id).limit(1)).first() is None
    role_grants = list_role_grants(session, context.company.id)
    instructions = []
    for user in session.exec(context.select_company_rows(User)).all():
        revoke_access_code(user)
        identity = recreate_identity(session, user, is_new_server)
        if user.active and build_caller(user, role_grants).is_owner:
            credential = issue_owner_credential(session, settings, user, identity)
            instructions.append(f"{user.name} ({user.email or user.phone}): {credential}")
    return instructions


def recreate_identity(session: Session, user: User, is_new_server: bool) -> Identity | None:
    """Insert the user's missing identity under its old id, which keys the queue on their phone.

    If another identity has the phone or e-mail, the user is unlinked and needs an invitation.
    """
    if user.auth_subject is None or session.get(Identity, user.auth_subject) is not None:
        return None
    identifiers = list(filter(None, (user.email, user.phone)))
    if not identifiers or any(find_identity(session, identifier) for identifier in identifiers):
        user.auth_subject = None
        return None
    # As in registration, only a new server trusts that two identifiers belong to one person.
    both_fields = {"email": user.email, "phone": user.phone}
    contact_fields = both_fields if is_new_server else build_contact_fields(identifiers[0])
    identity = Identity(id=user.auth_subject, name=user.name, **contact_fields)
    session.add(identity)
    return identity


def issue_owner_credential(
    session: Session, settings: Settings, user: User, new_identity: Identity | None
) -> str:
    if new_identity:
        return f"sign in with password {assign_random_password(session, new_identity)}"
    if user.auth_subject:
        return "sign in with the existing account"
    return f"join with invitation code {assign_access_code(settings, user).code}"
