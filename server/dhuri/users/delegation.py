"""An admin can grant, and take control of, only as much access as they hold themselves."""

from dhuri.core.caller import Caller, build_user_caller
from dhuri.core.context import ReadContext
from dhuri.core.tenancy import User


def has_access_of(context: ReadContext, user: User) -> bool:
    """Return whether the caller holds every permission and branch that `user` holds."""
    caller, other = context.caller, build_user_caller(context.session, user)
    return caller.is_owner or (
        not other.is_owner
        and other.permission_keys <= caller.permission_keys
        and has_branches_of(caller, other)
    )


def has_branches_of(caller: Caller, other: Caller) -> bool:
    if caller.branch_ids is None:
        return True
    return other.branch_ids is not None and other.branch_ids <= caller.branch_ids
