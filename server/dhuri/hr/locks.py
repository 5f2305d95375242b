"""The month lock that payroll sets when it finalises a run."""

from datetime import date

from sqlmodel import select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError
from dhuri.core.months import format_month, get_month
from dhuri.hr.models import AttendanceLock


def lock_month(context: WriteContext, month: str) -> None:
    if month not in load_locked_months(context):
        context.add_row(AttendanceLock(month=month))


def load_locked_months(context: ReadContext) -> set[str]:
    statement = select(AttendanceLock.month).where(AttendanceLock.company_id == context.company.id)
    return set(context.session.exec(statement))


def require_unlocked_period(
    context: ReadContext, start: date, end: date, field: str | None = None
) -> None:
    for month in sorted(load_locked_months(context), reverse=True):
        if get_month(start) <= month <= get_month(end):
            raise ConflictError(
                f"Payroll for {format_month(month)} is finalised, so that month cannot change.",
                code="month_locked",
                field=field,
            )
