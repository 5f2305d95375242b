from uuid import UUID

from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import resolve_entry_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.pagination import Page, list_page
from dhuri.core.schemas import DeletedRecord
from dhuri.crm.entities import ACTIVITIES, build_lead_filter
from dhuri.crm.models import Activity, ActivityType, Lead
from dhuri.crm.permissions import LEAD_DELETE
from dhuri.crm.schemas import ActivityCreate, ActivityQuery, ActivityUpdate, FollowUpFields
from dhuri.crm.stages import clear_follow_up

FOLLOW_UP_FIELDS = set(FollowUpFields.model_fields)


def list_activities(context: ReadContext, query: ActivityQuery) -> Page:
    conditions = [build_lead_filter(col(Lead.party_id) == query.party_id)] if query.party_id else []
    return list_page(context, ACTIVITIES, query, *conditions, sort_field="at", is_descending=True)


def create_activity(context: WriteContext, body: ActivityCreate) -> Activity:
    lead = context.get_row(Lead, body.lead_id, "lead_id")
    activity = Activity(
        **body.model_dump(exclude={"at", *FOLLOW_UP_FIELDS}),
        at=resolve_entry_time(body.at),
        user_id=context.caller.user_id,
    )
    require_note_text(activity)
    if body.next_follow_up:
        lead.sqlmodel_update(body.model_dump(include=FOLLOW_UP_FIELDS))
    # A follow-up that another device has since set for a different time stays.
    elif body.follow_up_at == lead.next_follow_up:
        clear_follow_up(lead)
    return context.add_row(activity)


def update_activity(context: WriteContext, activity_id: UUID, body: ActivityUpdate) -> Activity:
    activity = get_editable_activity(context, activity_id).sqlmodel_update(body.get_changes())
    require_note_text(activity)
    return activity


def delete_activity(context: WriteContext, activity_id: UUID) -> DeletedRecord:
    context.delete_row(get_editable_activity(context, activity_id))
    return DeletedRecord(id=activity_id)


def get_editable_activity(context: ReadContext, activity_id: UUID) -> Activity:
    activity = context.get_row(Activity, activity_id)
    if activity.stage:
        raise ConflictError("A change of stage stays in the timeline as it is.")
    if activity.user_id != context.caller.user_id:
        context.caller.require_permission(LEAD_DELETE)
    return activity


def require_note_text(activity: Activity) -> None:
    if activity.type == ActivityType.NOTE and not activity.note:
        raise InvalidInputError("Write the note.", field="note")
