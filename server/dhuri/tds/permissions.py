from dhuri.core.permissions import PermissionSection, RoleKey

SECTION = PermissionSection("Accounts")

TDS_VIEW = SECTION.define_permission("tds.view", "See TDS deductions", [RoleKey.ACCOUNTANT])
TDS_MANAGE = SECTION.define_permission("tds.manage", "Change TDS rates", [RoleKey.ACCOUNTANT])
