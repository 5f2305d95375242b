from dhuri.hr.permissions import MANAGER_ROLES, SECTION

PERFORMANCE_MANAGE = SECTION.define_permission(
    "performance.manage", "Set goals and review performance", MANAGER_ROLES
)
