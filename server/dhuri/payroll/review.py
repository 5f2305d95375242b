"""What to check before finalising a draft. It reads current data, not the stored payslips."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.months import get_month_range
from dhuri.hr.models import AttendanceCorrection, LeaveRequest, RequestStatus
from dhuri.payroll.calculation import PayslipCalculation
from dhuri.payroll.payslips import calculate_payslips, is_run_stale
from dhuri.payroll.runs import get_draft_run
from dhuri.payroll.schemas import ExceptionKind, PayrollException, RunReview

PT_STATE_CODES = frozenset(
    {
        *("03", "10", "11", "13", "14", "15", "16", "17", "18", "19"),
        *("20", "23", "24", "27", "29", "32", "33", "34", "36", "37"),
    }
)
"""The states and territories that levy professional tax."""


def review_run(context: ReadContext, run_id: UUID) -> RunReview:
    run = get_draft_run(context, run_id)
    calculations = calculate_payslips(context, run)
    leave_dates = load_pending_leave_dates(context, run.month)
    correction_dates = load_pending_correction_dates(context, run.month)
    exceptions = []
    for calculation in calculations:
        summary, employee = calculation.inputs.summary, calculation.inputs.employee
        dates_by_kind = {
            ExceptionKind.PENDING_LEAVE: leave_dates[employee.id],
            ExceptionKind.PENDING_CORRECTION: correction_dates[employee.id],
            ExceptionKind.UNMARKED_DAYS: summary.unmarked_dates,
            ExceptionKind.MISSING_OUT_PUNCH: summary.missing_out_dates,
            ExceptionKind.PUNCH_ON_LEAVE: summary.punched_leave_dates,
        }
        dated_kinds = [kind for kind, dates in dates_by_kind.items() if dates]
        exceptions += [
            PayrollException(
                kind=kind,
                employee_id=employee.id,
                employee_name=employee.name,
                dates=sorted(set(dates_by_kind.get(kind, []))),
            )
            for kind in (*dated_kinds, *find_pay_exceptions(calculation))
        ]
    kinds = list(ExceptionKind)
    return RunReview(
        revision=run.revision,
        is_stale=is_run_stale(context, run, calculations),
        exceptions=sorted(exceptions, key=lambda exception: kinds.index(exception.kind)),
    )


def find_pay_exceptions(calculation: PayslipCalculation) -> Iterator[ExceptionKind]:
    inputs, figures = calculation.inputs, calculation.figures
    summary, employee = inputs.summary, inputs.employee
    has_paid_work = summary.present_days or summary.paid_leave_days or summary.unmarked_dates
    has_advance_left = inputs.advance_balance > figures["advance_recovery"]
    has_pt_slabs = employee.pt_state in inputs.rates.pt_by_state
    has_bank_account = employee.bank_account_number and employee.bank_ifsc
    conditions = {
        ExceptionKind.NO_PAY: not figures["gross"],
        ExceptionKind.ONLY_DAYS_OFF: summary.paid_days and not has_paid_work,
        ExceptionKind.HIGH_DEDUCTIONS: figures["net"] < figures["gross"] / 2,
        ExceptionKind.ADVANCE_AT_EXIT: inputs.is_last_month and has_advance_left,
        ExceptionKind.ESTIMATED_TDS: calculation.is_tds_estimated,
        ExceptionKind.MISSING_PT_SLABS: employee.pt_state in PT_STATE_CODES and not has_pt_slabs,
        ExceptionKind.MISSING_PAN: figures["tds"] and not employee.pan,
        ExceptionKind.MISSING_UAN: employee.pf and not employee.uan,
        ExceptionKind.MISSING_ESI_NUMBER: figures["is_esi_covered"] and not employee.esi_number,
        ExceptionKind.MISSING_BANK_ACCOUNT: figures["net"] and not has_bank_account,
    }
    return (kind for kind, applies in conditions.items() if applies)


def load_pending_leave_dates(context: ReadContext, month: str) -> dict[UUID, list[date]]:
    statement = context.select_company_rows(LeaveRequest).where(
        LeaveRequest.status == RequestStatus.PENDING
    )
    dates: dict[UUID, list[date]] = defaultdict(list)
    for request in context.session.exec(statement):
        dates[request.employee_id] += [
            date.fromisoformat(day) for day in request.dates if day.startswith(month)
        ]
    return dates


def load_pending_correction_dates(context: ReadContext, month: str) -> dict[UUID, list[date]]:
    statement = context.select_company_rows(AttendanceCorrection).where(
        AttendanceCorrection.status == RequestStatus.PENDING,
        col(AttendanceCorrection.date).between(*get_month_range(month)),
    )
    dates = defaultdict(list)
    for correction in context.session.exec(statement):
        dates[correction.employee_id].append(correction.date)
    return dates
