from dhuri.core.permissions import STAFF_ROLES, PermissionSection, RoleKey

SECTION = PermissionSection("Price lists")

PRICE_LIST_VIEW = SECTION.define_permission("price_list.view", "See price lists", STAFF_ROLES)
PRICE_LIST_MANAGE = SECTION.define_permission(
    "price_list.manage", "Add and change price lists", [RoleKey.SALES]
)
