"""Whose rows a caller may read and change: their own, and with a permission, their branches'."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, or_
from sqlmodel import col, select

from dhuri.core.caller import Caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.entities import ScopeBuilder
from dhuri.core.errors import ConflictError, PermissionDeniedError
from dhuri.core.permissions import Permission
from dhuri.core.tenancy import User
from dhuri.hr.models import Employee, EmployeeRow


def build_employee_filter(caller: Caller, *team_permissions: Permission) -> ColumnElement[bool]:
    is_caller = col(Employee.user_id) == caller.user_id if caller.user_id else false()
    if not caller.has_permission(*team_permissions):
        return is_caller
    return or_(is_caller, caller.build_branch_filter(col(Employee.branch_id)))


def create_employee_scope(model: type[EmployeeRow], *team_permissions: Permission) -> ScopeBuilder:
    def build_scope(caller: Caller) -> ColumnElement[bool]:
        employee_ids = select(Employee.id).where(
            Employee.company_id == caller.company_id,
            build_employee_filter(caller, *team_permissions),
        )
        return col(model.employee_id).in_(employee_ids.correlate(None))

    return build_scope


def is_own_record(caller: Caller, employee: Employee) -> bool:
    return employee.user_id is not None and employee.user_id == caller.user_id


def get_employee_or_own(context: ReadContext, employee_id: UUID | None = None) -> Employee:
    """Resolve an optional `employee_id`. The default is the employee linked to the caller."""
    if employee_id:
        return context.get_row(Employee, employee_id, "employee_id")
    statement = context.select_rows(Employee).where(
        col(Employee.user_id).is_not(None), Employee.user_id == context.caller.user_id
    )
    employee = context.session.exec(statement).first()
    if employee is None:
        raise ConflictError("Your sign-in is not linked to an employee. Ask HR to link it.")
    return employee


def require_other_employee(caller: Caller, employee: Employee, action: str) -> None:
    """Refuse a manager's decision about themselves. `action` is a user-facing verb phrase."""
    if is_own_record(caller, employee) and not caller.is_owner:
        raise PermissionDeniedError(f"Someone else has to {action}.")


def reset_affected_caches(context: WriteContext, previous: Employee, employee: Employee) -> None:
    """Make each user who gains or loses `employee` rebuild their cache.

    The employee's older rows keep their revisions, so an incremental pull would miss them.
    """
    user_ids = {previous.user_id} ^ {employee.user_id}
    branch_ids = {str(previous.branch_id)} ^ {str(employee.branch_id)}
    if user_ids or branch_ids:
        for user in context.session.exec(context.select_company_rows(User)):
            if user.id in user_ids or len(branch_ids.intersection(user.branch_ids or ())) == 1:
                user.scope_version += 1
