"""The checks that goals and reviews share."""

from typing import TypeVar
from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.schemas import RequestModel
from dhuri.hr.models import Employee
from dhuri.hr.periods import validate_period
from dhuri.hr.scopes import require_other_employee
from dhuri.performance.models import PeriodRow

RowT = TypeVar("RowT", bound=PeriodRow)


def require_managed_employee(context: ReadContext, employee_id: UUID) -> None:
    employee = context.get_row(Employee, employee_id, "employee_id")
    require_other_employee(context.caller, employee, "set your goals and review your work")


def get_managed_row(context: ReadContext, model: type[RowT], row_id: UUID) -> RowT:
    row = context.get_row(model, row_id)
    require_managed_employee(context, row.employee_id)
    return row


def add_period_row(context: WriteContext, row: RowT) -> RowT:
    require_managed_employee(context, row.employee_id)
    validate_period(row.start_date, row.end_date, "end_date")
    return context.add_row(row)


def update_period_row(row: RowT, body: RequestModel) -> RowT:
    row.sqlmodel_update(body.get_changes())
    validate_period(row.start_date, row.end_date, "end_date")
    return row
