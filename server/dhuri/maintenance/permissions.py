from dhuri.core.permissions import STAFF_ROLES, PermissionSection, RoleKey

SECTION = PermissionSection("Machines and maintenance")

MACHINE_VIEW = SECTION.define_permission("machine.view", "See machines", STAFF_ROLES)
MACHINE_CREATE = SECTION.define_permission("machine.create", "Add machines", [RoleKey.SUPERVISOR])
MACHINE_UPDATE = SECTION.define_permission(
    "machine.update", "Edit and archive machines", [RoleKey.SUPERVISOR]
)
MAINTENANCE_PLAN = SECTION.define_permission(
    "maintenance.plan", "Add and edit maintenance tasks", [RoleKey.SUPERVISOR]
)
MAINTENANCE_RECORD = SECTION.define_permission(
    "maintenance.record", "Record maintenance and breakdowns", [RoleKey.SUPERVISOR]
)
