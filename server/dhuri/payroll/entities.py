from sqlalchemy import ColumnElement, and_, false, or_, true
from sqlmodel import col

from dhuri.companies.scopes import build_all_branches_scope
from dhuri.core.caller import Caller
from dhuri.core.entities import EVERY_MEMBER, Entity, History, register_entity
from dhuri.hr.entities import register_employee_entity
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.hr.scopes import create_employee_scope
from dhuri.ledger.models import VoucherStatus
from dhuri.payroll.models import (
    EmployeeAdvance,
    PayArrear,
    PayrollRate,
    PayrollRun,
    Payslip,
    PayslipAdjustment,
    RunStatus,
    SalaryPayment,
)
from dhuri.payroll.permissions import PAYROLL_RATE_MANAGE

IS_ADVANCE_OUTSTANDING = and_(
    col(EmployeeAdvance.status) == VoucherStatus.POSTED,
    col(EmployeeAdvance.recovered_amount) < EmployeeAdvance.amount,
)
IS_ARREAR_UNPAID = col(PayArrear.paid_month).is_(None)


def build_run_scope(caller: Caller) -> ColumnElement[bool]:
    """A run totals the pay of every branch, so the caller must have every branch."""
    if not caller.has_permission(EMPLOYEE_VIEW_PAY):
        return false()
    return build_all_branches_scope(caller)


def build_payslip_scope(caller: Caller) -> ColumnElement[bool]:
    """Employees see their own payslip only once it is finalised."""
    sees_drafts = true() if caller.has_permission(EMPLOYEE_VIEW_PAY) else false()
    return and_(
        create_employee_scope(Payslip, EMPLOYEE_VIEW_PAY)(caller),
        or_(sees_drafts, col(Payslip.status) == RunStatus.FINALISED),
    )


PAYROLL_RATES = register_entity(
    Entity(PayrollRate, "payroll rate", [EMPLOYEE_VIEW_PAY, PAYROLL_RATE_MANAGE])
)
PAYROLL_RUNS = register_entity(
    Entity(PayrollRun, "payroll run", [EMPLOYEE_VIEW_PAY], scope=build_run_scope)
)
PAYSLIPS = register_entity(
    Entity(
        Payslip,
        "payslip",
        EVERY_MEMBER,
        scope=build_payslip_scope,
        history=History(col(Payslip.status) == RunStatus.DRAFT),
    )
)
PAYSLIP_ADJUSTMENTS = register_entity(
    Entity(
        PayslipAdjustment,
        "payslip adjustment",
        [EMPLOYEE_VIEW_PAY],
        scope=build_run_scope,
        history=History(),
    )
)
SALARY_PAYMENTS = register_entity(
    Entity(
        SalaryPayment,
        "salary payment",
        [EMPLOYEE_VIEW_PAY],
        scope=build_run_scope,
        history=History(),
    )
)
EMPLOYEE_ADVANCES = register_employee_entity(
    EmployeeAdvance, "advance", History(IS_ADVANCE_OUTSTANDING), EMPLOYEE_VIEW_PAY
)
PAY_ARREARS = register_employee_entity(
    PayArrear, "pay arrear", History(IS_ARREAR_UNPAID), EMPLOYEE_VIEW_PAY
)
