from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError, PermissionDeniedError
from dhuri.core.permissions import PERMISSIONS, RoleKey
from dhuri.core.schemas import DeletedRecord
from dhuri.core.tenancy import Role, User
from dhuri.core.unique_names import require_unique_name
from dhuri.users.schemas import PermissionPage, PermissionRead, RoleCreate, RoleUpdate


def list_permissions(_: ReadContext) -> PermissionPage:
    return PermissionPage(
        items=[
            PermissionRead(key=permission.key, label=permission.label, section=permission.section)
            for permission in PERMISSIONS.values()
        ]
    )


def create_role(context: WriteContext, body: RoleCreate) -> Role:
    role = Role(id=body.id)
    set_name(context, role, body.name)
    set_permissions(context, role, body.permissions)
    return context.add_row(role)


def update_role(context: WriteContext, role_id: UUID, body: RoleUpdate) -> Role:
    role = context.get_row(Role, role_id)
    if role.key == RoleKey.OWNER:
        raise ConflictError("Owners can always do everything, so this role cannot be changed.")
    if body.name:
        set_name(context, role, body.name)
    if "permissions" in body.model_fields_set:
        set_permissions(context, role, body.permissions)
    return role


def delete_role(context: WriteContext, role_id: UUID) -> DeletedRecord:
    role = context.get_row(Role, role_id)
    if role.key:
        raise ConflictError("A built-in role cannot be deleted.")
    for user in context.session.exec(context.select_rows(User)):
        if str(role.id) in user.role_ids:
            raise ConflictError(
                f"{user.name} has this role. Change their roles first.", code="in_use"
            )
    context.delete_row(role)
    return DeletedRecord(id=role_id)


def set_name(context: ReadContext, role: Role, name: str) -> None:
    require_unique_name(context, Role, role.id, name, code="conflict")
    role.name = name


def set_permissions(context: ReadContext, role: Role, permission_keys: set[str]) -> None:
    if unknown_keys := permission_keys - PERMISSIONS.keys() - set(role.permissions):
        raise InvalidInputError(f"There is no permission {min(unknown_keys)}.", field="permissions")
    changed_keys = permission_keys.symmetric_difference(role.permissions)
    if not (context.caller.is_owner or changed_keys <= context.caller.permission_keys):
        raise PermissionDeniedError(
            "You can change only the permissions that you have yourself.", field="permissions"
        )
    role.permissions = sorted(permission_keys)
