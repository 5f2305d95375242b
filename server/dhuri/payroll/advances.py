"""Advances to employees, and their recovery from pay."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.numbering import SeriesKind
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.hr.models import Employee
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.hr.scopes import require_other_employee
from dhuri.ledger.accounts import get_money_account
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import LedgerLine, post_ledger_lines
from dhuri.ledger.schemas import VoucherReversal
from dhuri.ledger.vouchers import add_voucher, reverse_voucher
from dhuri.payroll.calculation import PayslipCalculation
from dhuri.payroll.entities import IS_ADVANCE_OUTSTANDING
from dhuri.payroll.models import EmployeeAdvance
from dhuri.payroll.posting import build_anonymous_source
from dhuri.payroll.schemas import EmployeeAdvanceCreate

ADVANCE_SERIES = SeriesKind("employee_advance", "ADV")


def create_advance(context: WriteContext, body: EmployeeAdvanceCreate) -> EmployeeAdvance:
    employee = get_recipient(context, body.employee_id)
    if not employee.is_employed_on(body.date):
        raise InvalidInputError(f"{employee.name} is not employed on this date.", field="date")
    instalment = body.instalment or body.amount
    if instalment > body.amount:
        raise InvalidInputError("This is more than the advance.", field="instalment")
    branch = get_branch_or_default(context, body.branch_id or employee.branch_id)
    get_money_account(context, body.account)

    values = body.model_dump() | {"branch_id": branch.id, "instalment": instalment}
    advance = EmployeeAdvance(**values)
    add_voucher(context, advance, ADVANCE_SERIES)
    source = build_anonymous_source(advance, "Advance to an employee")
    lines = [
        LedgerLine(AccountCode.EMPLOYEE_ADVANCES, advance.amount, employee.branch_id),
        LedgerLine(advance.account, -advance.amount, branch.id),
    ]
    post_ledger_lines(context, source, lines)
    return advance


def reverse_advance(
    context: WriteContext, advance_id: UUID, body: VoucherReversal
) -> EmployeeAdvance:
    advance = context.get_row(EmployeeAdvance, advance_id)
    get_recipient(context, advance.employee_id)
    if advance.recovered_amount:
        raise ConflictError("Payroll has recovered some of this advance, so it cannot be reversed.")
    reverse_voucher(context, advance, body)
    return advance


def get_recipient(context: ReadContext, employee_id: UUID) -> Employee:
    """Resolve an employee whose advances the caller may record."""
    context.caller.require_permission(EMPLOYEE_VIEW_PAY)
    employee = context.get_row(Employee, employee_id, "employee_id")
    require_other_employee(context.caller, employee, "record your own advance")
    return employee


def load_outstanding_advances(context: ReadContext, end: date) -> dict[UUID, list[EmployeeAdvance]]:
    """Return the advances dated up to `end` by employee id, oldest first."""
    statement = (
        context.select_company_rows(EmployeeAdvance)
        .where(IS_ADVANCE_OUTSTANDING, EmployeeAdvance.date <= end)
        .order_by(col(EmployeeAdvance.date), col(EmployeeAdvance.id))
    )
    advances = defaultdict(list)
    for advance in context.session.exec(statement):
        advances[advance.employee_id].append(advance)
    return advances


def recover_advances(context: WriteContext, calculations: Sequence[PayslipCalculation]) -> None:
    for calculation in calculations:
        advances = calculation.inputs.advances
        shares = allocate_recovery(advances, calculation.figures["advance_recovery"])
        for advance, share in zip(advances, shares, strict=True):
            advance.recovered_amount += share


def allocate_recovery(advances: Sequence[EmployeeAdvance], amount: Decimal) -> list[Decimal]:
    """Split `amount` over each advance's instalment, and any excess over the oldest balances."""
    shares = []
    for advance in advances:
        shares.append(min(advance.due_amount, amount))
        amount -= shares[-1]
    for index, advance in enumerate(advances):
        excess = min(advance.outstanding_amount - shares[index], amount)
        shares[index] += excess
        amount -= excess
    return shares
