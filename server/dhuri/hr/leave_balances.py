"""Leave types and their balances. A leave year is a calendar year."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import NotFoundError
from dhuri.core.money import ZERO, sum_decimals
from dhuri.hr.leave_schemas import (
    LeaveAdjustmentCreate,
    LeaveBalance,
    LeaveBalanceList,
    LeaveBalanceQuery,
    LeaveTypeCreate,
    LeaveTypeUpdate,
)
from dhuri.hr.models import (
    DayPart,
    Employee,
    LeaveAdjustment,
    LeaveRequest,
    LeaveType,
    RequestStatus,
)
from dhuri.hr.permissions import TEAM_LEAVE_PERMISSIONS
from dhuri.hr.scopes import get_employee_or_own, is_own_record, require_other_employee

HALF_DAY = Decimal("0.5")
DAYS_BY_PART = {
    DayPart.FULL: Decimal(1),
    DayPart.FIRST_HALF: HALF_DAY,
    DayPart.SECOND_HALF: HALF_DAY,
}

DEFAULT_LEAVE_TYPES = (
    {"code": "casual", "name": "Casual leave", "days_per_year": 7},
    {"code": "sick", "name": "Sick leave", "days_per_year": 7},
    {"code": "earned", "name": "Earned leave", "days_per_year": 15, "max_carry_forward_days": 30},
    {"code": "unpaid", "name": "Unpaid leave", "is_paid": False},
)


def seed_leave_types(context: WriteContext) -> None:
    for values in DEFAULT_LEAVE_TYPES:
        create_leave_type(context, LeaveTypeCreate.model_validate(values))


def create_leave_type(context: WriteContext, body: LeaveTypeCreate) -> LeaveType:
    values = body.model_dump() | {"code": body.code or str(body.id)}
    return context.add_row(LeaveType(**values, start_year=get_business_date().year))


def update_leave_type(context: WriteContext, type_id: UUID, body: LeaveTypeUpdate) -> LeaveType:
    return context.get_row(LeaveType, type_id).sqlmodel_update(body.get_changes())


def get_leave_type(context: ReadContext, code: str) -> LeaveType:
    leave_type = context.session.exec(context.select_rows(LeaveType).filter_by(code=code)).first()
    if leave_type is None:
        raise NotFoundError("This leave type was not found.", field="type")
    return leave_type


def create_leave_adjustment(context: WriteContext, body: LeaveAdjustmentCreate) -> LeaveAdjustment:
    employee = context.get_row(Employee, body.employee_id, "employee_id")
    require_other_employee(context.caller, employee, "adjust your leave balance")
    code = get_leave_type(context, body.type).code
    return context.add_row(LeaveAdjustment(**body.model_dump() | {"type": code}))


def list_leave_balances(context: ReadContext, query: LeaveBalanceQuery) -> LeaveBalanceList:
    employee = get_employee_or_own(context, query.employee_id)
    if not is_own_record(context.caller, employee):
        context.caller.require_permission(*TEAM_LEAVE_PERMISSIONS)
    statement = context.select_rows(LeaveType).filter_by(archived=False)
    leave_types = context.session.exec(statement.order_by(col(LeaveType.name))).all()
    return LeaveBalanceList(items=load_balances(context, employee, leave_types, query.year))


def load_balances(
    context: ReadContext, employee: Employee, leave_types: Iterable[LeaveType], year: int
) -> list[LeaveBalance]:
    requests = context.session.exec(
        context.select_company_rows(LeaveRequest).filter_by(employee_id=employee.id)
    ).all()
    adjustments = context.session.exec(
        context.select_company_rows(LeaveAdjustment).filter_by(employee_id=employee.id)
    ).all()
    return [
        calculate_balance(
            employee,
            leave_type,
            [request for request in requests if request.type == leave_type.code],
            [adjustment for adjustment in adjustments if adjustment.type == leave_type.code],
            year,
        )
        for leave_type in leave_types
    ]


def calculate_balance(
    employee: Employee,
    leave_type: LeaveType,
    requests: list[LeaveRequest],
    adjustments: list[LeaveAdjustment],
    target_year: int,
) -> LeaveBalance:
    requested_days: dict[tuple[RequestStatus, int], Decimal] = defaultdict(Decimal)
    for request in requests:
        for day in map(date.fromisoformat, request.dates):
            requested_days[request.status, day.year] += DAYS_BY_PART[request.day_part]

    allowed_days = None
    if leave_type.days_per_year is not None:
        carried_days = ZERO
        for year in range(min(leave_type.start_year, target_year), target_year + 1):
            adjusted_days = sum_decimals(row.days for row in adjustments if row.year == year)
            entitled_days = prorate_entitlement(employee, leave_type.days_per_year, year)
            allowed_days = entitled_days + carried_days + adjusted_days
            unused_days = max(allowed_days - requested_days[RequestStatus.APPROVED, year], ZERO)
            carried_days = min(unused_days, leave_type.max_carry_forward_days)
    return LeaveBalance(
        type=leave_type.code,
        allowed_days=allowed_days,
        taken_days=requested_days[RequestStatus.APPROVED, target_year],
        pending_days=requested_days[RequestStatus.PENDING, target_year],
    )


def prorate_entitlement(employee: Employee, days_per_year: Decimal, year: int) -> Decimal:
    """Return the share of `days_per_year` for the days employed in `year`, to a half day."""
    year_start, year_end = date(year, 1, 1), date(year, 12, 31)
    last_day = min(employee.exit_date or year_end, year_end)
    employed_day_count = max((last_day - max(employee.doj, year_start)).days + 1, 0)
    days = days_per_year * employed_day_count / ((year_end - year_start).days + 1)
    return (days / HALF_DAY).quantize(Decimal(1), ROUND_HALF_UP) * HALF_DAY
