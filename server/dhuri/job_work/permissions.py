from dhuri.core.permissions import STAFF_ROLES, PermissionSection, RoleKey

SECTION = PermissionSection("Job work")
SUPERVISORS = (RoleKey.SUPERVISOR,)

JOB_CARD_VIEW = SECTION.define_permission("job_card.view", "See job cards", STAFF_ROLES)
JOB_CARD_CREATE = SECTION.define_permission(
    "job_card.create", "Add and edit job cards", SUPERVISORS
)
JOB_CARD_MOVE = SECTION.define_permission(
    "job_card.move", "Send and receive job work material", (*SUPERVISORS, RoleKey.STORE_KEEPER)
)
JOB_CARD_CLOSE = SECTION.define_permission(
    "job_card.close", "Close job cards and reverse challans", SUPERVISORS
)
PROCESS_RATE_MANAGE = SECTION.define_permission(
    "process_rate.manage", "Set job work rates", (*SUPERVISORS, RoleKey.ACCOUNTANT)
)
RETURN_LIMIT_MANAGE = SECTION.define_permission(
    "return_limit.manage", "Set job work time limits", (RoleKey.ACCOUNTANT,)
)
ITC04_EXPORT = SECTION.define_permission("itc04.export", "Export ITC-04", (RoleKey.ACCOUNTANT,))

EWAY_BILL_PERMISSIONS = (JOB_CARD_MOVE, ITC04_EXPORT)
"""A challan's e-way bill is made by whoever moves the goods, or by whoever files the return."""
