"""Fictional employees, with attendance and leave since the start of last month."""

from datetime import date, timedelta

from dev.server.demo.company import DemoCompany, get_relative_date
from dhuri.core.context import WriteContext
from dhuri.core.dates import ONE_DAY, get_business_date, get_current_time
from dhuri.core.permissions import RoleKey
from dhuri.hr import attendance_schemas
from dhuri.hr.corrections import create_correction
from dhuri.hr.device_punches import import_punches
from dhuri.hr.employee_schemas import EmployeeCreate, RosterAssignment, ShiftCreate
from dhuri.hr.employees import create_employee
from dhuri.hr.leave_requests import approve_leave_request, create_leave_request
from dhuri.hr.leave_schemas import LeaveRequestCreate
from dhuri.hr.marking import mark_attendance
from dhuri.hr.models import Employee
from dhuri.hr.pay import revise_basic
from dhuri.hr.periods import list_dates
from dhuri.hr.schedules import Schedule, calculate_shift_length, get_shift_start, load_schedules
from dhuri.hr.shifts import assign_roster, create_shift

# (name, gender, department, designation, basic, allowances, linked role)
EMPLOYEES = [
    ("Demo Owner", "male", "Office", "Director", 60000, 55000, RoleKey.OWNER),
    ("Demo Accountant", "female", "Office", "Accountant", 20000, 16000, RoleKey.ACCOUNTANT),
    ("Demo Salesperson", "male", "Office", "Sales executive", 18000, 14000, RoleKey.SALES),
    ("Demo Supervisor", "male", "Machine shop", "Supervisor", 19000, 13000, RoleKey.SUPERVISOR),
    ("Demo Store Keeper", "male", "Stores", "Store keeper", 12000, 7000, RoleKey.STORE_KEEPER),
    ("Demo Employee", "male", "Machine shop", "CNC operator", 15000, 5000, RoleKey.EMPLOYEE),
    ("Arjun Solanki", "male", "Machine shop", "CNC operator", 13000, 6000, None),
    ("Bhavna Parmar", "female", "Quality", "Inspector", 14000, 8000, None),
    ("Chetan Rathod", "male", "Machine shop", "VMC operator", 13500, 6000, None),
    ("Farida Shaikh", "female", "Assembly", "Fitter", 11500, 4500, None),
    ("Imran Vora", "male", "Machine shop", "Grinder", 12000, 5000, None),
    ("Kiran Makwana", "male", "Stores", "Helper", 560, 0, None),
]
WORKSHOP_DEPARTMENTS = {"Machine shop", "Assembly", "Stores"}

# (employee name, leave type, day offset, reason, is_approved)
LEAVE_REQUESTS = [
    ("Demo Employee", "sick", -4, "Fever", True),
    ("Bhavna Parmar", "casual", 0, "School admission", True),
    ("Imran Vora", "unpaid", -20, "Harvest at home", True),
    ("Farida Shaikh", "earned", 6, "Sister's wedding", False),
    ("Demo Employee", "casual", 12, "Bank work", False),
]
ABSENCES = [("Arjun Solanki", -18), ("Kiran Makwana", -12), ("Imran Vora", -2)]


def load_hr(demo: DemoCompany) -> None:
    schedules = demo.run_service(add_employees, demo)
    absence_days = demo.run_service(add_leave_and_absences, schedules)
    demo.run_service(add_punches, demo, schedules, absence_days)

    schedule = schedules["Demo Store Keeper"]
    day = find_working_date(schedule, -3)
    in_time = get_shift_start(schedule.get_shift(day), day)
    correction = attendance_schemas.CorrectionCreate(
        date=day,
        in_time=in_time,
        out_time=in_time + timedelta(hours=10),
        reason="Stayed to unload a truck after punching out",
    )
    demo.run_service(create_correction, correction, role=RoleKey.STORE_KEEPER)


def get_history_start() -> date:
    return (get_business_date().replace(day=1) - ONE_DAY).replace(day=1)


def find_working_date(schedule: Schedule, day_offset: int) -> date:
    day = get_relative_date(day_offset)
    while schedule.is_day_off(day):
        day -= ONE_DAY
    return day


def build_employee(demo: DemoCompany, number: int) -> EmployeeCreate:
    name, gender, department, designation, basic, allowances, role = EMPLOYEES[number - 1]
    amounts = {"Basic": basic, "HRA": allowances * 3 // 5, "Other allowance": allowances * 2 // 5}
    has_esi = basic + allowances <= 21000
    return EmployeeCreate(
        code=f"E-{number:03}",
        name=name,
        gender=gender,
        department=department,
        designation=designation,
        doj=get_relative_date(number * 120 - 1900),
        date_of_birth=date(1978 + number * 2, number, 10),
        phone=f"98250003{number:02}",
        user_id=role and demo.callers[role].user_id,
        device_user_id=str(number),
        pay={
            "pay_basis": "monthly" if allowances else "daily",
            "overtime_rule": "multiple" if department in WORKSHOP_DEPARTMENTS else "none",
            "components": [
                {"name": key, "amount": value} for key, value in amounts.items() if value
            ],
        },
        pf=role != RoleKey.OWNER,
        uan=f"1000000000{number:02}",
        esi=has_esi,
        esi_number=f"37000000{number:02}" if has_esi else "",
        pan=f"AAAPZ{number:04}E",
        bank_name="Fictional Bank, Rajkot",
        bank_account_number=f"0000222200{number:02}",
        bank_ifsc="DEMO0000123",
    )


def add_employees(context: WriteContext, demo: DemoCompany) -> dict[str, Schedule]:
    """Return each employee's schedule by name."""
    employees: dict[str, Employee] = {}
    for number, (name, *_) in enumerate(EMPLOYEES, start=1):
        employees[name] = create_employee(context, build_employee(demo, number))
    revise_basic(context, employees["Arjun Solanki"], employees["Arjun Solanki"].basic + 1000)

    night_shift = ShiftCreate(name="Night shift", start_time="22:00", end_time="06:00")
    create_shift(context, night_shift)
    roster = RosterAssignment(
        employee_ids=[employees["Arjun Solanki"].id, employees["Chetan Rathod"].id],
        shift_id=night_shift.id,
        start_date=get_relative_date(-10),
        end_date=get_relative_date(4),
    )
    assign_roster(context, roster)
    period = get_history_start(), get_relative_date(30)
    schedules = load_schedules(context, employees.values(), *period)
    return {name: schedules[employee.id] for name, employee in employees.items()}


def add_leave_and_absences(
    context: WriteContext, schedules: dict[str, Schedule]
) -> set[tuple[str, date]]:
    """Return the employee name and date of each absence or leave day."""
    absence_days = set()
    for name, leave_type, day_offset, reason, is_approved in LEAVE_REQUESTS:
        day = find_working_date(schedules[name], day_offset)
        body = LeaveRequestCreate(
            employee_id=schedules[name].employee.id,
            type=leave_type,
            reason=reason,
            **{"from": day, "to": day},
        )
        create_leave_request(context, body)
        if is_approved:
            approve_leave_request(context, body.id)
        absence_days.add((name, day))
    for name, day_offset in ABSENCES:
        day = find_working_date(schedules[name], day_offset)
        mark = attendance_schemas.AttendanceMark(
            employee_id=schedules[name].employee.id, date=day, status="absent"
        )
        mark_attendance(context, mark)
        absence_days.add((name, day))
    return absence_days


def add_punches(
    context: WriteContext,
    demo: DemoCompany,
    schedules: dict[str, Schedule],
    absence_days: set[tuple[str, date]],
) -> None:
    now = get_current_time()
    punches = [
        {"device_user_id": "31", "at": now - timedelta(days=2, hours=hours)} for hours in (0, 9)
    ]
    for name, schedule in schedules.items():
        for day in list_dates(get_history_start(), get_business_date()):
            if schedule.is_day_off(day) or (name, day) in absence_days:
                continue
            shift = schedule.get_shift(day)
            start = get_shift_start(shift, day)
            extra_minutes = demo.random.choice([2, 4, 7, 9, 12, 16, 75])
            times = (
                start + timedelta(minutes=demo.random.randint(-14, 12)),
                start + calculate_shift_length(shift) + timedelta(minutes=extra_minutes),
            )
            device_user_id = schedule.employee.device_user_id
            punches += [{"device_user_id": device_user_id, "at": at} for at in times if at < now]
    import_punches(context, attendance_schemas.PunchImport(punches=punches))
