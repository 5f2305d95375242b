from datetime import date
from uuid import UUID

from sqlmodel import col

from dhuri.companies.branches import get_branch, get_branch_or_default
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.tenancy import User
from dhuri.custom_fields.values import CustomFieldSet
from dhuri.hr.device_punches import (
    normalize_device_user_id,
    reassign_punches,
)
from dhuri.hr.employee_schemas import EmployeeCreate, EmployeeUpdate, PayComponentInput, PayTerms
from dhuri.hr.locks import require_unlocked_period
from dhuri.hr.models import CONFIDENTIAL_FIELDS, Employee, Shift
from dhuri.hr.pay import add_pay_revision, load_pay_history, revise_basic
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.hr.scopes import require_other_employee, reset_affected_caches
from dhuri.hr.shifts import get_shift_or_default, preserve_past_schedule

# The linked user receives the employee's payslips, so linking one discloses pay.
FIELDS_NEEDING_PAY_ACCESS = frozenset({*CONFIDENTIAL_FIELDS, "pay", "user_id"})


def create_employee(context: WriteContext, body: EmployeeCreate) -> Employee:
    require_field_access(context, body)
    branch = get_branch_or_default(context, body.branch_id)
    employee = Employee(**body.model_dump(exclude={"pay"}))
    employee.branch_id = branch.id
    employee.custom = CustomFieldSet(context, Employee).build_values(body.custom)
    employee.shift_id = get_shift_or_default(context, body.shift_id).id
    if "pt_state" not in body.model_fields_set:
        employee.pt_state = branch.state_code
    validate_employee(context, employee)
    context.add_row(employee)

    terms = body.pay or PayTerms(components=[PayComponentInput(name="Basic", amount=body.basic)])
    add_pay_revision(context, employee, terms, employee.doj)
    reassign_punches(context, employee, old_id=None, new_id=employee.id)
    return employee


def update_employee(context: WriteContext, employee_id: UUID, body: EmployeeUpdate) -> Employee:
    require_field_access(context, body)
    employee = context.get_row(Employee, employee_id)
    changes = body.get_changes(exclude={"basic"})
    changes["custom"] = CustomFieldSet(context, Employee).merge_values(employee.custom, body.custom)
    # Detached copies: a query would flush an invalid change to the row itself.
    previous = Employee(**employee.model_dump())
    updated = Employee(**employee.model_dump() | changes)
    for branch_id in {previous.branch_id, updated.branch_id}:
        get_branch(context, branch_id)
    if updated.user_id != previous.user_id:
        # Unlinked, a manager could approve their own leave.
        require_other_employee(context.caller, previous, "unlink your sign-in")
    context.get_row(Shift, updated.shift_id, "shift_id")
    validate_employee(context, updated)
    require_unlocked_employment_change(context, previous, updated)

    employee.sqlmodel_update(changes)
    if (previous.shift_id, previous.weekly_offs) != (employee.shift_id, employee.weekly_offs):
        preserve_past_schedule(context, previous)
    if employee.doj < previous.doj:
        first_revision = load_pay_history(context, employee)[0].revision
        first_revision.effective_from = min(first_revision.effective_from, employee.doj)
    if "basic" in body.model_fields_set and body.basic != employee.basic:
        revise_basic(context, employee, body.basic)
    reset_affected_caches(context, previous, employee)
    reassign_punches(context, employee, old_id=None, new_id=employee.id)
    return employee


def unmap_device_user(context: WriteContext, employee_id: UUID) -> Employee:
    """Undo a wrong mapping: the id's punches leave the employee and are unmatched again."""
    employee = context.get_row(Employee, employee_id)
    reassign_punches(context, employee, old_id=employee.id, new_id=None)
    return update_employee(context, employee_id, EmployeeUpdate(device_user_id=None))


def require_field_access(context: ReadContext, body: EmployeeUpdate) -> None:
    if body.model_fields_set & FIELDS_NEEDING_PAY_ACCESS:
        context.caller.require_permission(EMPLOYEE_VIEW_PAY)


def require_unlocked_employment_change(
    context: ReadContext, previous: Employee, updated: Employee
) -> None:
    """Refuse a joining or exit date that adds or removes days of a locked month."""
    if previous.doj != updated.doj:
        earlier, later = sorted([previous.doj, updated.doj])
        require_unlocked_period(context, earlier, later - ONE_DAY, "doj")
    if previous.exit_date != updated.exit_date:
        earlier, later = sorted([previous.exit_date or date.max, updated.exit_date or date.max])
        require_unlocked_period(context, earlier + ONE_DAY, later, "exit_date")


def validate_employee(context: ReadContext, employee: Employee) -> None:
    if employee.exit_date and employee.exit_date < employee.doj:
        raise InvalidInputError("The last day cannot be before joining.", field="exit_date")
    if employee.date_of_birth and employee.date_of_birth >= employee.doj:
        raise InvalidInputError("The date of birth must be before joining.", field="date_of_birth")
    require_unique_field(context, employee, "code", "already has this code")
    if employee.user_id:
        context.get_row(User, employee.user_id, "user_id")
        require_unique_field(context, employee, "user_id", "is already linked to this user")
    if employee.device_user_id:
        require_unused_device_user_id(context, employee, employee.device_user_id)


def require_unique_field(
    context: ReadContext, employee: Employee, field: str, conflict_text: str
) -> None:
    statement = context.select_company_rows(Employee).where(
        Employee.id != employee.id, Employee.__table__.c[field] == getattr(employee, field)
    )
    if other := context.session.exec(statement).first():
        name = other.name if context.caller.has_branch(other.branch_id) else "Another employee"
        raise ConflictError(f"{name} {conflict_text}.", code="duplicate", field=field)


def require_unused_device_user_id(
    context: ReadContext, employee: Employee, device_user_id: str
) -> None:
    """Each branch has its own device, and an id can be reused after its employee has left."""
    normalized_id = normalize_device_user_id(device_user_id)
    statement = context.select_company_rows(Employee).where(
        Employee.branch_id == employee.branch_id,
        col(Employee.device_user_id).iendswith(normalized_id, autoescape=True),
    )
    for other in context.session.exec(statement):
        has_same_id = normalize_device_user_id(other.device_user_id or "") == normalized_id
        is_concurrent = other.is_employed_on(employee.doj) or employee.is_employed_on(other.doj)
        if other.id != employee.id and has_same_id and is_concurrent:
            raise ConflictError(
                f"{other.name} already has this device ID.",
                code="duplicate",
                field="device_user_id",
            )
