from dhuri.crm.models import Activity, Lead, Target
from dhuri.hr.models import Attendance, Employee, LeaveRequest, PayComponent
from dhuri.report_builder.fields import Dataset

HR_DATASETS = (
    Dataset(
        Employee,
        "Employees",
        "name code department designation",
        "branch shift phone gender doj exit_date exit_reason basic pf esi date_of_birth uan "
        "esi_number pan",
        ref_type="employee",
    ),
    Dataset(
        Attendance,
        "Attendance",
        "date employee status worked_minutes",
        "employee_code department source late_minutes overtime_minutes piece_qty note",
        period_key="date",
    ),
    Dataset(
        LeaveRequest,
        "Leave requests",
        "employee leave_type from to status",
        "employee_code department day_part reason",
    ),
    Dataset(
        PayComponent,
        "Salary components",
        "employee effective_from name amount",
        "is_pf_wage is_esi_wage",
        "employee employee_code department effective_from pay_basis",
    ),
)

CRM_DATASETS = (
    Dataset(
        Lead,
        "Leads",
        "name stage owner value",
        "party source expected_close contact_name phone email city next_follow_up closed_at "
        "lost_reason branch",
        ref_type="lead",
    ),
    Dataset(Activity, "Lead activities", "at lead type note", "entered_by stage", period_key="at"),
    Dataset(Target, "Sales targets", "period user amount"),
)
