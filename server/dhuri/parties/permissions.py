from dhuri.core.permissions import STAFF_ROLES, PermissionSection, RoleKey

SECTION = PermissionSection("Parties")
EDITOR_ROLES = (RoleKey.SALES, RoleKey.SUPERVISOR, RoleKey.ACCOUNTANT)

PARTY_VIEW = SECTION.define_permission("party.view", "See parties", STAFF_ROLES)
PARTY_CREATE = SECTION.define_permission("party.create", "Add parties", EDITOR_ROLES)
PARTY_UPDATE = SECTION.define_permission("party.update", "Edit and archive parties", EDITOR_ROLES)
