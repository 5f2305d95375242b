"""An employee's request to set the times of a day on which a punch was missed."""

from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.errors import ConflictError
from dhuri.hr.attendance_schemas import CorrectionCreate
from dhuri.hr.decisions import REQUEST_TRANSITIONS, record_decision
from dhuri.hr.locks import require_unlocked_period
from dhuri.hr.marking import validate_attendance_date, validate_times, write_manual_entry
from dhuri.hr.models import AttendanceCorrection, Employee, RequestStatus
from dhuri.hr.scopes import get_employee_or_own, require_other_employee


def create_correction(context: WriteContext, body: CorrectionCreate) -> AttendanceCorrection:
    employee = get_employee_or_own(context)
    validate_attendance_date(employee, body.date)
    validate_times(body.date, body.in_time, body.out_time)
    require_unlocked_period(context, body.date, body.date)
    statement = context.select_rows(AttendanceCorrection).filter_by(
        employee_id=employee.id, date=body.date, status=RequestStatus.PENDING
    )
    if context.session.exec(statement).first():
        raise ConflictError("A correction for this day is already waiting.", code="duplicate")
    return context.add_row(AttendanceCorrection(**body.model_dump(), employee_id=employee.id))


def approve_correction(context: WriteContext, correction_id: UUID) -> AttendanceCorrection:
    correction = context.get_row(AttendanceCorrection, correction_id)
    employee = context.get_row(Employee, correction.employee_id)
    require_other_employee(context.caller, employee, "approve your correction")
    record_decision(context, correction, RequestStatus.APPROVED)
    entry = {
        "manual_status": None,
        "manual_in_time": correction.in_time,
        "manual_out_time": correction.out_time,
        "note": correction.reason,
    }
    write_manual_entry(context, employee, correction.date, entry)
    return correction


def close_correction(
    context: WriteContext, correction_id: UUID, status: RequestStatus, note: str = ""
) -> AttendanceCorrection:
    """Reject or cancel a pending correction."""
    correction = context.get_row(AttendanceCorrection, correction_id)
    REQUEST_TRANSITIONS.require_status(correction, RequestStatus.PENDING)
    record_decision(context, correction, status, note)
    return correction
