from uuid import UUID

from pydantic import Field

from dhuri.core.identifier_types import Month, OptionalEmail, OptionalPhone
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    CreateModel,
    LongText,
    Money,
    Name,
    Note,
    PositiveMoney,
    RequestModel,
    ShortText,
    Timestamp,
)
from dhuri.crm.models import ActivityType, LeadSource, LeadStage
from dhuri.custom_fields.schemas import CustomValues
from dhuri.parties.schemas import PartyContact


class FollowUpFields(RequestModel):
    next_follow_up: Timestamp | None = None
    follow_up_type: ActivityType = ActivityType.CALL
    follow_up_note: ShortText = ""


class LeadUpdate(FollowUpFields):
    name: Name = OMITTED
    stage: LeadStage = OMITTED
    lost_reason: Note = Field("", description="Required with the stage `lost`.")
    branch_id: UUID = OMITTED
    owner_user_id: UUID = OMITTED
    party_id: UUID | None = None
    source: LeadSource = LeadSource.OTHER
    value: Money = OMITTED
    expected_close: BusinessDate | None = None
    requirement: Note = ""
    contact_name: ShortText = ""
    phone: OptionalPhone = None
    email: OptionalEmail = None
    city: ShortText = ""
    contacts: list[PartyContact] = Field([], max_length=50)
    at: Timestamp | None = Field(None, description="The device time of the change.")
    allow_duplicate: bool = Field(
        False, description="Saves even if an open lead has the same `phone` or `email`."
    )
    custom: CustomValues = Field({})


class LeadCreate(LeadUpdate, CreateModel):
    name: Name


class LeadQuery(PageQuery):
    stage: LeadStage | None = None
    owner_user_id: UUID | None = None
    party_id: UUID | None = None
    branch_id: UUID | None = None


class ActivityUpdate(RequestModel):
    type: ActivityType = ActivityType.NOTE
    note: LongText = ""


class ActivityCreate(ActivityUpdate, FollowUpFields, CreateModel):
    """With `next_follow_up`, it also schedules the lead's next follow-up."""

    lead_id: UUID
    at: Timestamp | None = None
    follow_up_at: Timestamp | None = Field(
        None, description="The lead's `next_follow_up` that this activity completes."
    )


class ActivityQuery(PageQuery):
    lead_id: UUID | None = None
    party_id: UUID | None = None
    user_id: UUID | None = None


class TargetSet(RequestModel):
    user_id: UUID
    period: Month
    amount: PositiveMoney
    month_count: int = Field(
        1, ge=1, le=12, description="Sets `amount` for each of this many months from `period`."
    )


class TargetQuery(PageQuery):
    user_id: UUID | None = None
    period: Month | None = None
