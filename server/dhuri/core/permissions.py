"""The permission catalogue. Each domain defines its permissions in its own `permissions.py`."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum


class RoleKey(StrEnum):
    """The roles that a new company starts with."""

    OWNER = "owner"
    STORE_KEEPER = "store_keeper"
    SALES = "sales"
    SUPERVISOR = "supervisor"
    ACCOUNTANT = "accountant"
    EMPLOYEE = "employee"


STAFF_ROLES = (RoleKey.STORE_KEEPER, RoleKey.SALES, RoleKey.SUPERVISOR, RoleKey.ACCOUNTANT)


@dataclass(frozen=True)
class Permission:
    key: str
    label: str
    section: str
    default_roles: frozenset[RoleKey]


PERMISSIONS: dict[str, Permission] = {}


@dataclass(frozen=True)
class PermissionSection:
    """A heading of the permission matrix."""

    label: str

    def define_permission(
        self, key: str, label: str, default_roles: Iterable[RoleKey] = ()
    ) -> Permission:
        """Add a permission to `PERMISSIONS`. `label` is a user-facing verb phrase.

        Owners hold every permission, so `default_roles` lists only the other roles.
        """
        if key in PERMISSIONS:
            raise ValueError(f"permission key {key!r} is already defined")
        PERMISSIONS[key] = Permission(key, label, self.label, frozenset(default_roles))
        return PERMISSIONS[key]


ADMINISTRATION = PermissionSection("Administration")

# Defined here because the `users` table, whose contact fields it restricts, is part of core.
USER_MANAGE = ADMINISTRATION.define_permission("user.manage", "Invite and manage users")
