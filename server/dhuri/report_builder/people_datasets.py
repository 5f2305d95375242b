from dhuri.crm.models import Activity, Lead, Target
from dhuri.hr.models import (
    ATTENDANCE_STATUS_INDEX,
    Attendance,
    AttendanceCorrection,
    Employee,
    LeaveRequest,
    PayComponent,
)
from dhuri.payroll.models import EmployeeAdvance, PayArrear, PayrollRun, Payslip, SalaryPayment
from dhuri.performance.models import Goal, PerformanceReview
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
        covering_index=ATTENDANCE_STATUS_INDEX,
        period_key="date",
    ),
    Dataset(
        AttendanceCorrection,
        "Attendance corrections",
        "date employee reason status",
        "employee_code department decision_note",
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
    Dataset(
        Payslip,
        "Payslips",
        "month employee gross net",
        "employee_code department designation branch status paid_days unpaid_days "
        "overtime_minutes pf esi pt tds advance_recovery employer_pf employer_esi",
        ref_type="payslip",
    ),
    Dataset(
        PayrollRun,
        "Payroll runs",
        "name status gross net",
        "month employee_count pf esi pt tds employer_pf employer_esi paid_amount posted_on",
        ref_type="payroll_run",
    ),
    Dataset(
        PayArrear,
        "Pay arrears",
        "employee month paid_month gross",
        "employee_code department pf employer_pf",
    ),
    Dataset(
        SalaryPayment,
        "Salary payments",
        "date number account amount",
        "status reference",
        ref_type="salary_payment",
    ),
    Dataset(
        EmployeeAdvance,
        "Employee advances",
        "date employee amount recovered_amount",
        "number status employee_code department instalment account branch",
        ref_type="employee_advance",
    ),
    Dataset(Goal, "Goals", "employee title target status", "metric start_date end_date department"),
    Dataset(
        PerformanceReview,
        "Performance reviews",
        "employee start_date end_date status",
        "department strengths improvements",
        ref_type="performance_review",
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
