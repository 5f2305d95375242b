from dhuri.companies.branches import get_branch_or_default
from dhuri.core.context import WriteContext
from dhuri.hr.employees import create_employee
from dhuri.hr.models import Employee
from dhuri.hr.permissions import EMPLOYEE_MANAGE
from dhuri.imports.rows import import_rows_in_savepoints
from dhuri.imports.schemas import EmployeeImport, EmployeeImportRow, ImportOutcome, RowStatus


def import_employees(context: WriteContext, body: EmployeeImport) -> ImportOutcome:
    context.caller.require_permission(EMPLOYEE_MANAGE)
    branch_id = get_branch_or_default(context, body.branch_id).id

    def import_row(row: EmployeeImportRow) -> RowStatus:
        statement = context.select_rows(Employee).where(
            Employee.code == row.code, Employee.name == row.name
        )
        if context.session.exec(statement).first():
            return RowStatus.EXISTING
        row.branch_id = row.branch_id or branch_id
        create_employee(context, row)
        return RowStatus.ADDED

    return import_rows_in_savepoints(context, body.rows, import_row)
