from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.permissions import PERMISSIONS, RoleKey
from dhuri.core.tenancy import Role

DEFAULT_ROLE_NAMES = {
    RoleKey.OWNER: "Owner/Admin",
    RoleKey.STORE_KEEPER: "Store keeper",
    RoleKey.SALES: "Purchase/Sales staff",
    RoleKey.SUPERVISOR: "Production supervisor",
    RoleKey.ACCOUNTANT: "Accountant",
    RoleKey.EMPLOYEE: "Employee",
}


def seed_roles(context: WriteContext) -> None:
    context.add_rows(
        Role(name=name, key=role_key, permissions=list_default_permission_keys(role_key))
        for role_key, name in DEFAULT_ROLE_NAMES.items()
    )


def list_default_permission_keys(role_key: RoleKey) -> list[str]:
    return sorted(
        permission.key
        for permission in PERMISSIONS.values()
        if role_key == RoleKey.OWNER or role_key in permission.default_roles
    )


def get_default_role(context: ReadContext, role_key: RoleKey) -> Role:
    return context.session.exec(context.select_rows(Role).where(Role.key == role_key)).one()
