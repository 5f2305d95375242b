from tests.routes.example import build_example
from tests.routes.records import DATE, repeat_request

EMPLOYEE_IDS = {"branch_id": "{branch}", "shift_id": "{shift}", "user_id": "{user}"}
NEW_EMPLOYEE = {"code": "NEW", "name": "New", "doj": DATE, "basic": 9000, **EMPLOYEE_IDS}

PEOPLE_EXAMPLES = [
    build_example("POST /employees", **NEW_EMPLOYEE),
    build_example("PATCH /employees/{employee}", **EMPLOYEE_IDS),
    build_example("POST /employees/{paid_employee}/map-device", device_user_id="{label}"),
    build_example("POST /employees/{employee}/unmap-device"),
    repeat_request("shift", name="Late night"),
    build_example("PATCH /shifts/{shift}", grace_minutes=5),
    repeat_request("roster_entry"),
    repeat_request("holiday", date="2027-03-02"),
    build_example("PATCH /holidays/{holiday}", branch_id="{branch}"),
    build_example("DELETE /holidays/{holiday}"),
    repeat_request("attendance"),
    build_example("POST /attendance/bulk", employee_ids=["{employee}"], date=DATE, status="half"),
    build_example("POST /punches"),
    repeat_request("punch_import", punches=[{"device_user_id": "7", "at": f"{DATE}T03:30:00Z"}]),
    build_example(
        "POST /punches/unmatched/discard", branch_id="{branch}", device_user_id="{label}"
    ),
    build_example(
        "POST /attendance-corrections", date=DATE, in_time=f"{DATE}T03:30:00Z", reason="Rain"
    ),
    build_example("POST /attendance-corrections/{correction}/approve"),
    build_example("POST /attendance-corrections/{correction}/reject"),
    build_example("POST /attendance-corrections/{correction}/cancel"),
    repeat_request("leave_type", name="Wedding"),
    build_example("PATCH /leave-types/{leave_type}", days_per_year=3),
    repeat_request("leave_adjustment"),
    repeat_request("leave_request", employee_id="{paid_employee}"),
    build_example("POST /leave-requests/{leave_request}/approve"),
    build_example("POST /leave-requests/{leave_request}/reject"),
    build_example("POST /leave-requests/{leave_request}/cancel"),
    repeat_request("goal"),
    build_example("PATCH /goals/{goal}", progress=1),
    build_example("DELETE /goals/{goal}"),
    repeat_request("review", employee_id="{paid_employee}"),
    build_example("PATCH /performance-reviews/{review}", strengths="Careful"),
    build_example("POST /performance-reviews/{review}/share"),
    build_example("DELETE /performance-reviews/{review}"),
]

PAYROLL_EXAMPLES = [
    repeat_request("pay_revision", components=[{"name": "Basic", "amount": 9000}]),
    build_example("DELETE /pay-revisions/{pay_revision}"),
    repeat_request("run", month="2026-12"),
    build_example("POST /payroll-runs/{draft_run}/recalculate"),
    build_example("POST /payroll-runs/{draft_run}/finalise"),
    build_example("DELETE /payroll-runs/{draft_run}"),
    repeat_request("adjusted_payslip", extra_pay=200),
    repeat_request("salary_payment", employee_ids=["{employee}"]),
    build_example("POST /salary-payments/{salary_payment}/reverse", reason="Mistake"),
    repeat_request("advance", amount=100),
    build_example("POST /employee-advances/{advance}/reverse", reason="Mistake"),
    repeat_request("payroll_rate", effective_from="2029-04-01"),
    build_example("PATCH /payroll-rates/{payroll_rate}", effective_from="2029-04-01"),
    build_example("DELETE /payroll-rates/{payroll_rate}"),
]
