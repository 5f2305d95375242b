from dhuri.core.permissions import STAFF_ROLES, PermissionSection, RoleKey

SECTION = PermissionSection("HR")
OFFICE_ROLES = (RoleKey.ACCOUNTANT,)
MANAGER_ROLES = (RoleKey.SUPERVISOR, RoleKey.ACCOUNTANT)
ALL_ROLES = (*STAFF_ROLES, RoleKey.EMPLOYEE)

EMPLOYEE_VIEW = SECTION.define_permission(
    "employee.view", "See employees and their attendance", MANAGER_ROLES
)
EMPLOYEE_MANAGE = SECTION.define_permission(
    "employee.manage", "Add and edit employees", OFFICE_ROLES
)
EMPLOYEE_VIEW_PAY = SECTION.define_permission(
    "employee.view_pay", "See pay, bank and statutory details", OFFICE_ROLES
)
SHIFT_MANAGE = SECTION.define_permission("shift.manage", "Set shifts and the roster", MANAGER_ROLES)
ATTENDANCE_MARK = SECTION.define_permission(
    "attendance.mark", "Mark attendance and approve corrections", MANAGER_ROLES
)
ATTENDANCE_IMPORT = SECTION.define_permission(
    "attendance.import", "Import biometric punches", MANAGER_ROLES
)
ATTENDANCE_PUNCH = SECTION.define_permission("attendance.punch", "Punch in and out", ALL_ROLES)
LEAVE_REQUEST = SECTION.define_permission("leave.request", "Apply for leave", ALL_ROLES)
LEAVE_APPROVE = SECTION.define_permission("leave.approve", "Approve leave", MANAGER_ROLES)
LEAVE_MANAGE = SECTION.define_permission(
    "leave.manage", "Set leave types and balances", OFFICE_ROLES
)

TEAM_PERMISSIONS = (
    EMPLOYEE_VIEW,
    EMPLOYEE_MANAGE,
    EMPLOYEE_VIEW_PAY,
    SHIFT_MANAGE,
    ATTENDANCE_MARK,
    ATTENDANCE_IMPORT,
    LEAVE_APPROVE,
    LEAVE_MANAGE,
)
"""Each of these acts on other employees, so each shows their names, shifts and attendance."""

TEAM_LEAVE_PERMISSIONS = (LEAVE_APPROVE, LEAVE_MANAGE)
