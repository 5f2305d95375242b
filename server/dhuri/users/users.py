from uuid import UUID

from sqlmodel import col

from dhuri.auth.sessions import end_all_sessions
from dhuri.companies.models import Branch
from dhuri.companies.roles import get_default_role
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_current_time
from dhuri.core.errors import ConflictError, InvalidInputError, PermissionDeniedError
from dhuri.core.permissions import RoleKey
from dhuri.core.tables import Record
from dhuri.core.tenancy import Role, User
from dhuri.users.delegation import has_access_of
from dhuri.users.schemas import UserCreate, UserUpdate

CONTACT_FIELDS = ("phone", "email")


def get_manageable_user(context: ReadContext, user_id: UUID) -> User:
    user = context.get_row(User, user_id)
    if not has_access_of(context, user):
        raise PermissionDeniedError(f"{user.name} has access that you do not. Ask an owner.")
    return user


def create_user(context: WriteContext, body: UserCreate) -> User:
    """Add a user who has no access until they redeem an access code."""
    user = context.add_row(User(id=body.id, **resolve_changes(context, body)))
    require_grantable_access(context, user)
    require_unique_contact(context, user)
    return user


def update_user(context: WriteContext, user_id: UUID, body: UserUpdate) -> User:
    user = get_manageable_user(context, user_id)
    changes = resolve_changes(context, body)
    changed_fields = {name for name, value in changes.items() if value != getattr(user, name)}
    user.sqlmodel_update(changes)

    if not changed_fields.isdisjoint(CONTACT_FIELDS):
        if user.auth_subject:
            raise ConflictError(f"{user.name} signs in with this phone or e-mail, so it is fixed.")
        require_unique_contact(context, user)
    # Whoever holds the code was trusted with the user's access as it was when the code was issued.
    if changed_fields - {"name"}:
        revoke_access_code(user)
    require_grantable_access(context, user)
    require_remaining_owner(context)
    return user


def sign_out_user(context: WriteContext, user_id: UUID) -> User:
    user = get_manageable_user(context, user_id)
    if user.auth_subject:
        end_all_sessions(context.session, user.auth_subject)
    user.signed_out_at = get_current_time()
    revoke_access_code(user)
    return user


def revoke_access_code(user: User) -> None:
    user.access_code_hash = None
    user.access_code_expires_at = None


def resolve_changes(context: ReadContext, body: UserUpdate) -> Record:
    changes = body.get_changes(exclude={"id"})
    if body.role_ids:
        changes["role_ids"] = sorted(map(str, context.get_rows(Role, body.role_ids, "role_ids")))
    if body.branch_ids:
        changes["branch_ids"] = sorted(
            map(str, context.get_rows(Branch, body.branch_ids, "branch_ids"))
        )
    return changes


def require_grantable_access(context: ReadContext, user: User) -> None:
    if not has_access_of(context, user):
        raise PermissionDeniedError(
            "You can give only the permissions and branches that you have yourself.",
            field="role_ids",
        )


def require_unique_contact(context: ReadContext, user: User) -> None:
    if not user.phone and not user.email:
        raise InvalidInputError("Enter a phone number or an e-mail address.", field="phone")
    other_users = context.select_rows(User).where(User.id != user.id)
    for name in CONTACT_FIELDS:
        value = getattr(user, name)
        statement = other_users.where(User.__table__.c[name] == value)
        if value and (other_user := context.session.exec(statement).first()):
            raise ConflictError(f"{other_user.name} already uses this.", field=name)


def require_remaining_owner(context: ReadContext) -> None:
    owner_role_id = str(get_default_role(context, RoleKey.OWNER).id)
    statement = context.select_rows(User).where(User.active, col(User.auth_subject).is_not(None))
    if not any(owner_role_id in user.role_ids for user in context.session.exec(statement)):
        raise ConflictError(
            "The company needs an owner. Make someone else an owner first.", code="last_owner"
        )
