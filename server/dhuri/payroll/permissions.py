"""Reading pay needs EMPLOYEE_VIEW_PAY, and so does every action here except changing rates."""

from dhuri.core.permissions import PermissionSection
from dhuri.hr.permissions import OFFICE_ROLES

SECTION = PermissionSection("Payroll")

PAYROLL_PREPARE = SECTION.define_permission("payroll.prepare", "Prepare payroll", OFFICE_ROLES)
PAYROLL_FINALISE = SECTION.define_permission("payroll.finalise", "Finalise payroll", OFFICE_ROLES)
PAYROLL_PAY = SECTION.define_permission("payroll.pay", "Pay salaries and advances", OFFICE_ROLES)
PAYROLL_RATE_MANAGE = SECTION.define_permission(
    "payroll_rate.manage", "Set PF, ESI, PT and income tax rates", OFFICE_ROLES
)
