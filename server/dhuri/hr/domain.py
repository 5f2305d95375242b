from dhuri.core.runtime import Domain
from dhuri.hr import attendance_router, device_router, employee_router, leave_router
from dhuri.hr.leave_balances import seed_leave_types
from dhuri.hr.register import ATTENDANCE_REGISTER
from dhuri.hr.shifts import seed_general_shift

DOMAIN = Domain(
    routers=[
        employee_router.router,
        attendance_router.router,
        device_router.router,
        leave_router.router,
    ],
    company_seeders=[seed_general_shift, seed_leave_types],
    reports=[ATTENDANCE_REGISTER],
)
