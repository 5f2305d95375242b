from dhuri.core.permissions import ADMINISTRATION, RoleKey

HOLIDAY_MANAGE = ADMINISTRATION.define_permission(
    "holiday.manage", "Add and remove holidays", [RoleKey.SUPERVISOR, RoleKey.ACCOUNTANT]
)
