from dhuri.core.permissions import STAFF_ROLES, PermissionSection

REPORT_BUILD = PermissionSection("Reports").define_permission(
    "report.build", "Build and run custom reports", STAFF_ROLES
)
