from dhuri.core.permissions import PermissionSection, RoleKey

SECTION = PermissionSection("CRM")
SALES_ROLES = (RoleKey.SALES,)

LEAD_VIEW = SECTION.define_permission("lead.view", "See leads", SALES_ROLES)
LEAD_CREATE = SECTION.define_permission("lead.create", "Add leads", SALES_ROLES)
LEAD_UPDATE = SECTION.define_permission("lead.update", "Edit and follow up leads", SALES_ROLES)
LEAD_DELETE = SECTION.define_permission("lead.delete", "Remove leads and others' activities")
TARGET_VIEW = SECTION.define_permission("target.view", "See own sales target", SALES_ROLES)
TARGET_MANAGE = SECTION.define_permission("target.manage", "See and set everyone's sales targets")
