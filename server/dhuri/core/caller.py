"""Who is acting, and what they may do."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, true
from sqlmodel import Session, select

from dhuri.core.errors import PermissionDeniedError
from dhuri.core.permissions import Permission, RoleKey
from dhuri.core.tenancy import Role, User

RoleGrant = tuple[UUID, str | None, Sequence[str]]
"""A role's (id, key, permissions)."""


class Membership(Protocol):
    """The columns of a `User` that decide their access."""

    id: UUID
    company_id: UUID
    role_ids: list[str]
    branch_ids: list[str] | None
    scope_version: int


@dataclass(frozen=True)
class Caller:
    company_id: UUID
    user_id: UUID | None
    is_owner: bool
    role_ids: frozenset[UUID] = frozenset()
    permission_keys: frozenset[str] = frozenset()
    branch_ids: frozenset[UUID] | None = None
    """None grants every branch."""
    device_id: str = ""
    scope_version: int = 0

    def has_permission(self, *alternatives: Permission) -> bool:
        """Return whether the caller holds at least one of `alternatives`."""
        return self.is_owner or any(option.key in self.permission_keys for option in alternatives)

    def require_permission(self, *alternatives: Permission) -> None:
        if not self.has_permission(*alternatives):
            label = alternatives[0].label
            raise PermissionDeniedError(
                f"You do not have permission to {label[0].lower()}{label[1:]}."
            )

    def has_branch(self, branch_id: UUID) -> bool:
        return self.branch_ids is None or branch_id in self.branch_ids

    def build_branch_filter(self, branch_column: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return true() if self.branch_ids is None else branch_column.in_(self.branch_ids)


def build_system_caller(company_id: UUID) -> Caller:
    """Return the caller for scheduled jobs and maintenance commands."""
    return Caller(company_id, user_id=None, is_owner=True)


def list_role_grants(session: Session, company_id: UUID) -> Sequence[RoleGrant]:
    statement = select(Role.id, Role.key, Role.permissions).where(Role.company_id == company_id)
    return session.exec(statement).all()


def build_user_caller(session: Session, user: User, device_id: str = "") -> Caller:
    return build_caller(user, list_role_grants(session, user.company_id), device_id)


def build_caller(
    user: Membership, company_roles: Sequence[RoleGrant], device_id: str = ""
) -> Caller:
    roles = [role for role in company_roles if str(role[0]) in user.role_ids]
    is_owner = any(role_key == RoleKey.OWNER for _, role_key, _ in roles)
    has_all_branches = is_owner or user.branch_ids is None
    return Caller(
        company_id=user.company_id,
        user_id=user.id,
        is_owner=is_owner,
        role_ids=frozenset(role_id for role_id, _, _ in roles),
        permission_keys=frozenset(key for _, _, keys in roles for key in keys),
        branch_ids=None if has_all_branches else frozenset(map(UUID, user.branch_ids or ())),
        device_id=device_id,
        scope_version=user.scope_version,
    )
