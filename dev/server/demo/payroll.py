"""Fictional advances, a paid payroll, and last month's payroll as a draft with arrears."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from dev.server.demo.company import DemoCompany
from dev.server.demo.hr import get_history_start
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.months import get_month
from dhuri.core.permissions import RoleKey
from dhuri.hr.employee_schemas import PayRevisionCreate
from dhuri.hr.models import Employee
from dhuri.hr.pay import load_pay_histories
from dhuri.payroll.advances import create_advance
from dhuri.payroll.arrears import create_pay_revision
from dhuri.payroll.runs import create_run, finalise_run
from dhuri.payroll.salary_payments import create_salary_payment
from dhuri.payroll.schemas import (
    EmployeeAdvanceCreate,
    PayrollRunCreate,
    RunFinalisation,
    SalaryPaymentCreate,
)

# (employee name, days from the start of last month, amount, instalment, note)
ADVANCES = [
    ("Demo Employee", -20, 6000, 1500, "School fees"),
    ("Chetan Rathod", 11, 2000, 2000, "Bike repair"),
]
RAISE_FACTOR = Decimal("1.05")


def load_payroll(demo: DemoCompany) -> None:
    last_month_start = get_history_start()
    employee_ids = demo.run_service(fetch_employee_ids)
    for name, day_offset, amount, instalment, note in ADVANCES:
        advance = EmployeeAdvanceCreate(
            employee_id=employee_ids[name],
            date=last_month_start + timedelta(days=day_offset),
            amount=amount,
            instalment=instalment,
            narration=note,
        )
        demo.run_service(create_advance, advance, role=RoleKey.ACCOUNTANT)

    paid_run = PayrollRunCreate(month=get_month(last_month_start - ONE_DAY))
    payment = SalaryPaymentCreate(run_id=paid_run.id, date=last_month_start + timedelta(days=4))
    demo.run_service(create_run, paid_run, role=RoleKey.ACCOUNTANT)
    demo.run_service(finalise_run, paid_run.id, RunFinalisation())
    demo.run_service(create_salary_payment, payment, role=RoleKey.ACCOUNTANT)
    raise_date = (last_month_start - ONE_DAY).replace(day=1)
    demo.run_service(raise_pay, employee_ids["Chetan Rathod"], raise_date, role=RoleKey.ACCOUNTANT)
    draft_run = PayrollRunCreate(month=get_month(last_month_start))
    demo.run_service(create_run, draft_run, role=RoleKey.ACCOUNTANT)


def raise_pay(context: WriteContext, employee_id: UUID, effective_from: date) -> None:
    pay = load_pay_histories(context, [employee_id])[employee_id][-1]
    components = [
        component.model_dump(exclude={"id"}) | {"amount": round(component.amount * RAISE_FACTOR)}
        for component in pay.components
    ]
    changes = {"effective_from": effective_from, "components": components}
    values = pay.revision.model_dump(exclude={"id"}) | changes
    create_pay_revision(context, PayRevisionCreate.model_validate(values))


def fetch_employee_ids(context: ReadContext) -> dict[str, UUID]:
    employees = context.session.exec(context.select_rows(Employee))
    return {employee.name: employee.id for employee in employees}
