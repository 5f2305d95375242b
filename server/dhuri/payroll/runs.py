"""The life of a payroll run: draft, adjust, recalculate and finalise."""

from uuid import UUID

from dhuri.companies.scopes import require_all_branches
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date, get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import format_money
from dhuri.core.months import format_month, get_month_range
from dhuri.core.schemas import DeletedRecord
from dhuri.core.transitions import TransitionTable
from dhuri.hr.locks import lock_month
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.payroll.advances import recover_advances
from dhuri.payroll.arrears import mark_arrears_paid
from dhuri.payroll.models import PayrollRun, Payslip, PayslipAdjustment, RunStatus
from dhuri.payroll.payslips import (
    calculate_payslips,
    is_run_stale,
    list_adjustments,
    store_payslips,
)
from dhuri.payroll.posting import post_run
from dhuri.payroll.schemas import PayrollRunCreate, PayslipAdjustmentUpdate, RunFinalisation

RUN_TRANSITIONS = TransitionTable("payroll run", {RunStatus.DRAFT: [RunStatus.FINALISED]})


def get_draft_run(context: ReadContext, run_id: UUID) -> PayrollRun:
    run = context.get_row(PayrollRun, run_id)
    RUN_TRANSITIONS.require_status(run, RunStatus.DRAFT)
    return run


def create_run(context: WriteContext, body: PayrollRunCreate) -> PayrollRun:
    context.caller.require_permission(EMPLOYEE_VIEW_PAY)
    require_all_branches(context, "Payroll")
    run = PayrollRun(id=body.id, month=body.month, name=format_month(body.month))
    statement = context.select_company_rows(PayrollRun).where(PayrollRun.month == run.month)
    if context.session.exec(statement).first():
        raise ConflictError(f"{run.name} already has a payroll.", code="duplicate", field="month")
    context.add_row(run)
    store_payslips(context, run, calculate_payslips(context, run))
    require_employees(run)
    return run


def require_employees(run: PayrollRun) -> None:
    if not run.employee_count:
        raise ConflictError(f"Nobody was employed in {run.name}.", field="month")


def recalculate_run(context: WriteContext, run_id: UUID) -> PayrollRun:
    run = get_draft_run(context, run_id)
    store_payslips(context, run, calculate_payslips(context, run))
    return run


def delete_run(context: WriteContext, run_id: UUID) -> DeletedRecord:
    run = get_draft_run(context, run_id)
    for adjustment in list_adjustments(context, run):
        context.delete_row(adjustment)
    store_payslips(context, run, [])
    context.session.flush()
    context.delete_row(run)
    return DeletedRecord(id=run_id)


def adjust_payslip(
    context: WriteContext, payslip_id: UUID, body: PayslipAdjustmentUpdate
) -> Payslip:
    """Replace the payslip's manual inputs, and recalculate its run."""
    payslip = context.get_row(Payslip, payslip_id)
    run = get_draft_run(context, payslip.run_id)
    adjustment = context.session.get(PayslipAdjustment, payslip.id) or PayslipAdjustment(
        id=payslip.id, run_id=run.id, employee_id=payslip.employee_id
    )
    context.add_row(adjustment.sqlmodel_update(body.model_dump()))
    calculations = calculate_payslips(context, run)
    result = next(
        (
            calculation
            for calculation in calculations
            if calculation.inputs.adjustment is adjustment
        ),
        None,
    )
    if result is None:
        raise build_stale_error()
    for name in ("tds", "advance_recovery"):
        if getattr(body, name) not in (None, result.figures[name]):
            limit = format_money(result.figures[name])
            raise ConflictError(f"At most {limit} can be deducted.", field=name)
    store_payslips(context, run, calculations)
    return payslip


def finalise_run(context: WriteContext, run_id: UUID, body: RunFinalisation) -> PayrollRun:
    """Post and lock the draft, provided that a fresh calculation gives the same figures."""
    run = get_draft_run(context, run_id)
    require_employees(run)
    start, end = get_month_range(run.month)
    today = get_business_date()
    if start > today:
        raise ConflictError(f"{run.name} has not begun, so it cannot be finalised.")
    posting_date = body.date or min(end, today)
    if posting_date < start:
        raise InvalidInputError(f"Choose {format_date(start)} or later.", field="date")
    calculations = calculate_payslips(context, run)
    if body.revision not in (None, run.revision) or is_run_stale(context, run, calculations):
        raise build_stale_error()

    RUN_TRANSITIONS.change_status(run, RunStatus.FINALISED)
    run.posted_on = posting_date
    store_payslips(context, run, calculations)
    post_run(context, run, calculations, posting_date)
    recover_advances(context, calculations)
    mark_arrears_paid(context, run.month, calculations)
    lock_month(context, run.month)
    return run


def build_stale_error() -> ConflictError:
    return ConflictError(
        "The figures have changed since you saw them. Recalculate, and check them again.",
        code="stale_payroll",
    )
