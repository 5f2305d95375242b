from dhuri.core.permissions import ADMINISTRATION

ROLE_MANAGE = ADMINISTRATION.define_permission("role.manage", "Add and edit roles")
