from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.limits import MAX_PAGE_SIZE
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import OMITTED, RequestModel
from dhuri.notifications.models import Channel, MessageStatus, ReminderKind


class OutboxMessageQuery(PageQuery):
    status: MessageStatus | None = None
    channel: Channel | None = None
    party_id: UUID | None = None


class NotificationQuery(PageQuery):
    kind: ReminderKind | None = None
    is_read: bool | None = None


class NotificationIds(RequestModel):
    ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_SIZE)


class NotificationPreferenceUpdate(RequestModel):
    email_opt_in: bool = OMITTED
    sms_opt_in: bool = OMITTED


class MessageChannels(BaseModel):
    configured: list[Channel]
