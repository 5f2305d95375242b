from dhuri.core.permissions import STAFF_ROLES, PermissionSection, RoleKey

SECTION = PermissionSection("Quality")

QC_VIEW = SECTION.define_permission("qc.view", "See QC inspections", STAFF_ROLES)
QC_CREATE = SECTION.define_permission(
    "qc.create", "Inspect output and received goods", [RoleKey.SUPERVISOR]
)
QC_TEMPLATE_MANAGE = SECTION.define_permission(
    "qc_template.manage", "Add and edit QC checklists", [RoleKey.SUPERVISOR]
)
