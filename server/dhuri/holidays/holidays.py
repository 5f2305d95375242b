from uuid import UUID

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import format_date
from dhuri.core.errors import ConflictError, NotFoundError, PermissionDeniedError
from dhuri.core.schemas import DeletedRecord
from dhuri.holidays.models import Holiday
from dhuri.holidays.schemas import HolidayCreate, HolidayUpdate


def create_holiday(context: WriteContext, body: HolidayCreate) -> Holiday:
    require_branch_access(context, body.branch_id)
    holiday = Holiday(**body.model_dump())
    require_unused_date(context, holiday)
    return context.add_row(holiday)


def update_holiday(context: WriteContext, holiday_id: UUID, body: HolidayUpdate) -> Holiday:
    holiday = get_editable_holiday(context, holiday_id)
    changes = body.get_changes()
    require_branch_access(context, changes.get("branch_id", holiday.branch_id))
    require_unused_date(context, holiday.sqlmodel_update(changes))
    return holiday


def delete_holiday(context: WriteContext, holiday_id: UUID) -> DeletedRecord:
    context.delete_row(get_editable_holiday(context, holiday_id))
    return DeletedRecord(id=holiday_id)


def get_editable_holiday(context: ReadContext, holiday_id: UUID) -> Holiday:
    holiday = context.get_row(Holiday, holiday_id)
    require_branch_access(context, holiday.branch_id)
    return holiday


def require_branch_access(context: ReadContext, branch_id: UUID | None) -> None:
    """A `branch_id` of None closes every branch, so it needs access to every branch."""
    if branch_id is None and context.caller.branch_ids is not None:
        raise PermissionDeniedError(
            "You can set holidays only for your own branches.", field="branch_id"
        )
    if branch_id and not context.caller.has_branch(branch_id):
        raise NotFoundError("This branch was not found.", field="branch_id")
    context.require_reference("branches", branch_id, "branch_id")


def require_unused_date(context: ReadContext, holiday: Holiday) -> None:
    statement = context.select_rows(Holiday).where(
        Holiday.id != holiday.id,
        Holiday.date == holiday.date,
        Holiday.branch_id == holiday.branch_id,
    )
    if other_holiday := context.session.exec(statement).first():
        message = f"{format_date(holiday.date)} is already a holiday: {other_holiday.name}."
        raise ConflictError(message, code="duplicate", field="date")
