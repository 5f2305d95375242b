from datetime import date
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date, get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import format_decimal
from dhuri.core.tables import Record
from dhuri.hr.attendance_rows import EmployeeDay, write_attendance
from dhuri.hr.decisions import record_decision
from dhuri.hr.leave_balances import get_leave_type, load_balances
from dhuri.hr.leave_schemas import LeaveRequestCreate
from dhuri.hr.locks import require_unlocked_period
from dhuri.hr.marking import require_employment
from dhuri.hr.models import DayPart, Employee, LeaveRequest, LeaveType, RequestStatus
from dhuri.hr.periods import list_dates, validate_period
from dhuri.hr.permissions import LEAVE_APPROVE
from dhuri.hr.schedules import load_schedules
from dhuri.hr.scopes import get_employee_or_own, is_own_record, require_other_employee


def create_leave_request(context: WriteContext, body: LeaveRequestCreate) -> LeaveRequest:
    employee = get_employee_or_own(context, body.employee_id)
    require_own_or_approver(context, employee)
    leave_type = get_leave_type(context, body.type)
    if leave_type.archived:
        raise ConflictError(f"{leave_type.name} is no longer in use.", field="type")
    validate_period(body.start_date, body.end_date, "to")
    if body.day_part != DayPart.FULL and body.start_date != body.end_date:
        raise InvalidInputError("Half-day leave is for one date.", field="day_part")

    values = body.model_dump() | {"employee_id": employee.id, "type": leave_type.code}
    request = LeaveRequest(**values)
    require_no_overlap(context, request)
    request.dates = list_working_dates(context, employee, request)
    context.add_row(request)
    require_balance(context, employee, leave_type, request)
    return request


def approve_leave_request(context: WriteContext, request_id: UUID) -> LeaveRequest:
    request = context.get_row(LeaveRequest, request_id)
    employee = context.get_row(Employee, request.employee_id)
    require_other_employee(context.caller, employee, "approve your leave")
    record_decision(context, request, RequestStatus.APPROVED)
    # The roster, holidays or balance may have changed since the request was made.
    request.dates = list_working_dates(context, employee, request)
    leave_type = get_leave_type(context, request.type)
    require_balance(context, employee, leave_type, request)
    entry = {"leave_part": request.day_part, "is_leave_paid": leave_type.is_paid}
    write_leave_days(context, employee, request, entry)
    return request


def reject_leave_request(context: WriteContext, request_id: UUID, reason: str) -> LeaveRequest:
    request = context.get_row(LeaveRequest, request_id)
    record_decision(context, request, RequestStatus.REJECTED, reason)
    return request


def cancel_leave_request(context: WriteContext, request_id: UUID) -> LeaveRequest:
    request = context.get_row(LeaveRequest, request_id)
    employee = context.get_row(Employee, request.employee_id)
    require_own_or_approver(context, employee)
    if request.status == RequestStatus.APPROVED:
        if request.start_date <= get_business_date():
            require_other_employee(context.caller, employee, "cancel leave that has started")
        write_leave_days(context, employee, request, {"leave_part": None, "is_leave_paid": False})
    record_decision(context, request, RequestStatus.CANCELLED)
    return request


def write_leave_days(
    context: WriteContext, employee: Employee, request: LeaveRequest, entry: Record
) -> None:
    changes = {EmployeeDay(employee.id, date.fromisoformat(day)): entry for day in request.dates}
    write_attendance(context, [employee], changes)


def require_own_or_approver(context: ReadContext, employee: Employee) -> None:
    if not is_own_record(context.caller, employee):
        context.caller.require_permission(LEAVE_APPROVE)


def list_working_dates(
    context: ReadContext, employee: Employee, request: LeaveRequest
) -> list[str]:
    """Return the request's `dates`, after checking that its period can take leave."""
    start, end = request.start_date, request.end_date
    require_employment(employee, start, "from")
    require_employment(employee, end, "to")
    require_unlocked_period(context, start, end, "from")
    schedule = load_schedules(context, [employee], start, end)[employee.id]
    dates = [day.isoformat() for day in list_dates(start, end) if not schedule.is_day_off(day)]
    if not dates:
        raise InvalidInputError("These days are already weekly offs or holidays.", field="from")
    return dates


def require_no_overlap(context: ReadContext, request: LeaveRequest) -> None:
    statement = context.select_company_rows(LeaveRequest).where(
        LeaveRequest.employee_id == request.employee_id,
        col(LeaveRequest.status).in_([RequestStatus.PENDING, RequestStatus.APPROVED]),
        LeaveRequest.start_date <= request.end_date,
        LeaveRequest.end_date >= request.start_date,
    )
    if other := context.session.exec(statement).first():
        first_shared_date = max(other.start_date, request.start_date)
        raise ConflictError(
            f"There is already a leave request for {format_date(first_shared_date)}.",
            code="leave_overlap",
            field="from",
        )


def require_balance(
    context: ReadContext, employee: Employee, leave_type: LeaveType, request: LeaveRequest
) -> None:
    """Check the balances that already count `request`. Pending requests hold back only new ones."""
    for year in {date.fromisoformat(day).year for day in request.dates}:
        [balance] = load_balances(context, employee, [leave_type], year)
        used_days = balance.taken_days
        if request.status == RequestStatus.PENDING:
            used_days += balance.pending_days
        if balance.allowed_days is not None and used_days > balance.allowed_days:
            shortfall = used_days - balance.allowed_days
            raise ConflictError(
                f"{leave_type.name} for {year} is short by {format_decimal(shortfall)} "
                f"{'days' if shortfall > 1 else 'day'}.",
                code="insufficient_leave",
                field="type",
            )
