from dhuri.core.permissions import STAFF_ROLES, PermissionSection, RoleKey

SECTION = PermissionSection("Stock")
EDITOR_ROLES = (RoleKey.STORE_KEEPER, RoleKey.SALES, RoleKey.SUPERVISOR)
STORE_ROLES = (RoleKey.STORE_KEEPER, RoleKey.SUPERVISOR)

ITEM_VIEW = SECTION.define_permission("item.view", "See items", STAFF_ROLES)
ITEM_CREATE = SECTION.define_permission("item.create", "Add items", EDITOR_ROLES)
ITEM_UPDATE = SECTION.define_permission("item.update", "Edit and archive items", EDITOR_ROLES)
STOCK_VIEW = SECTION.define_permission("stock.view", "See stock and movements", STAFF_ROLES)
STOCK_MOVE = SECTION.define_permission("stock.move", "Move stock in, out and across", STORE_ROLES)
STOCK_COUNT = SECTION.define_permission("stock.count", "Count stock", STORE_ROLES)
