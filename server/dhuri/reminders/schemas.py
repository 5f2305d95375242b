from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dhuri.core.schemas import (
    OMITTED,
    ClockTime,
    CreateModel,
    DayCount,
    LongText,
    Name,
    Note,
    RequestModel,
)
from dhuri.notifications.models import Channel

MAX_DAY_OFFSET = 365
MAX_OFFSET_COUNT = 12

SortedUnique = AfterValidator(lambda values: sorted(set(values)))
DayOffset = Annotated[int, Field(ge=-MAX_DAY_OFFSET, le=MAX_DAY_OFFSET)]
DayOffsets = Annotated[
    list[DayOffset], Field(min_length=1, max_length=MAX_OFFSET_COUNT), SortedUnique
]
Channels = Annotated[list[Channel], Field(max_length=len(Channel)), SortedUnique]


class NotificationRuleUpdate(RequestModel):
    is_enabled: bool = OMITTED
    day_offsets: DayOffsets = OMITTED
    repeat_days: DayCount = OMITTED
    send_time: ClockTime = OMITTED
    role_ids: Annotated[list[UUID], Field(max_length=100), SortedUnique] = OMITTED
    channels: Channels = OMITTED
    subject_template: Name = OMITTED
    body_template: Annotated[LongText, Field(min_length=1)] = OMITTED
    sms_template: Annotated[Note, Field(min_length=1)] = OMITTED


class PaymentReminderCreate(CreateModel):
    party_id: UUID
    document_id: UUID | None = Field(None, description="Default: all that the party owes.")
    channels: Channels = Field([], description="Default: each channel that the party opted in to.")
