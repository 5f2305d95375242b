from dhuri.core.permissions import PermissionSection, RoleKey

SECTION = PermissionSection("Production")
SUPERVISORS = (RoleKey.SUPERVISOR,)
PLANT_ROLES = (RoleKey.SUPERVISOR, RoleKey.STORE_KEEPER)

BOM_VIEW = SECTION.define_permission("bom.view", "See BOMs", SUPERVISORS)
BOM_CREATE = SECTION.define_permission("bom.create", "Add BOMs", SUPERVISORS)
BOM_UPDATE = SECTION.define_permission("bom.update", "Edit and archive BOMs", SUPERVISORS)
WORK_ORDER_VIEW = SECTION.define_permission("work_order.view", "See work orders", PLANT_ROLES)
WORK_ORDER_CREATE = SECTION.define_permission("work_order.create", "Add work orders", SUPERVISORS)
WORK_ORDER_UPDATE = SECTION.define_permission(
    "work_order.update", "Edit and release work orders", SUPERVISORS
)
WORK_ORDER_ISSUE = SECTION.define_permission(
    "work_order.issue", "Issue and return work order material", PLANT_ROLES
)
WORK_ORDER_RECORD_OUTPUT = SECTION.define_permission(
    "work_order.record_output", "Record work order output", SUPERVISORS
)
WORK_ORDER_CLOSE = SECTION.define_permission(
    "work_order.close", "Cancel work orders or complete them short", SUPERVISORS
)
SHOP_FLOOR_OPERATE = SECTION.define_permission(
    "shop_floor.operate", "Start, pause and finish operations", SUPERVISORS
)
