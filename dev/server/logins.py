"""Test logins. They skip the verification code and the invitation that real users need."""

import json
from pathlib import Path
from uuid import UUID

from dhuri.auth.identities import add_identity
from dhuri.auth.models import Identity
from dhuri.companies.roles import get_default_role
from dhuri.core.caller import build_system_caller
from dhuri.core.database import open_session
from dhuri.core.permissions import RoleKey
from dhuri.core.runtime import Runtime
from dhuri.core.tenancy import User
from dhuri.core.transaction import open_write_context

LOGINS = json.loads((Path(__file__).parents[1] / "logins.json").read_text())


def create_login(runtime: Runtime, name: str, email: str, phone: str | None = None) -> Identity:
    identity = Identity(
        name=name, email=email, phone=phone, is_verified=True, is_self_registered=True
    )
    with open_session(runtime.engine) as session, session.begin():
        return add_identity(session, identity, LOGINS["password"])


def add_company_user(runtime: Runtime, company_id: UUID, identity: Identity, role: RoleKey) -> User:
    with open_write_context(runtime.engine, build_system_caller(company_id)) as context:
        user = User(
            auth_subject=identity.id,
            name=identity.name,
            email=identity.email,
            phone=identity.phone,
            role_ids=[str(get_default_role(context, role).id)],
        )
        return context.add_row(user)
