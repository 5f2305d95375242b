from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import (
    Reader,
    Writer,
    allow_member_read,
    allow_member_write,
    allow_view,
    allow_write,
)
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.notifications import inbox, outbox
from dhuri.notifications.delivery import list_configured_channels
from dhuri.notifications.entities import NOTIFICATION_PREFERENCES, NOTIFICATIONS, OUTBOX_MESSAGES
from dhuri.notifications.permissions import REMINDER_SEND
from dhuri.notifications.schemas import (
    MessageChannels,
    NotificationIds,
    NotificationPreferenceUpdate,
    NotificationQuery,
    OutboxMessageQuery,
)

router = APIRouter(tags=["Notifications"])

MessageReader = Annotated[Reader, allow_view(OUTBOX_MESSAGES)]
MessageWriter = Annotated[Writer, allow_write(REMINDER_SEND)]
MemberReader = Annotated[Reader, allow_member_read()]
MemberWriter = Annotated[Writer, allow_member_write()]


@router.get("/message-channels")
def get_message_channels(reader: MemberReader) -> MessageChannels:
    return MessageChannels(configured=list_configured_channels(reader.runtime))


@router.get("/outbox-messages", response_model=OUTBOX_MESSAGES.page_schema)
def list_outbox_messages(
    query: Annotated[OutboxMessageQuery, Query()], reader: MessageReader
) -> Response:
    return reader.run_query(
        list_page, OUTBOX_MESSAGES, query, sort_field="created_at", is_descending=True
    )


@router.get("/outbox-messages/{message_id}", response_model=OUTBOX_MESSAGES.read_schema)
def get_outbox_message(message_id: UUID, reader: MessageReader) -> Response:
    return reader.run_query(get_record, OUTBOX_MESSAGES, message_id)


@router.post("/outbox-messages/{message_id}/retry", response_model=OUTBOX_MESSAGES.read_schema)
def retry_outbox_message(message_id: UUID, writer: MessageWriter) -> Response:
    return writer.run_service(outbox.retry_message, message_id)


@router.post("/outbox-messages/{message_id}/cancel", response_model=OUTBOX_MESSAGES.read_schema)
def cancel_outbox_message(message_id: UUID, writer: MessageWriter) -> Response:
    return writer.run_service(outbox.cancel_message, message_id)


@router.get("/notifications", response_model=NOTIFICATIONS.page_schema)
def list_notifications(
    query: Annotated[NotificationQuery, Query()], reader: MemberReader
) -> Response:
    return reader.run_query(
        list_page, NOTIFICATIONS, query, sort_field="created_at", is_descending=True
    )


@router.get("/notifications/{notification_id}", response_model=NOTIFICATIONS.read_schema)
def get_notification(notification_id: UUID, reader: MemberReader) -> Response:
    return reader.run_query(get_record, NOTIFICATIONS, notification_id)


@router.post("/notifications/mark-read", response_model=NOTIFICATIONS.page_schema)
def mark_notifications_read(body: NotificationIds, writer: MemberWriter) -> Response:
    return writer.run_service(inbox.mark_notifications_read, body.ids)


@router.get("/notification-preferences", response_model=NOTIFICATION_PREFERENCES.page_schema)
def list_notification_preferences(
    query: Annotated[PageQuery, Query()], reader: MemberReader
) -> Response:
    """List the caller's own preference. A user without one has opted in to nothing."""
    return reader.run_query(list_page, NOTIFICATION_PREFERENCES, query)


@router.patch("/notification-preferences", response_model=NOTIFICATION_PREFERENCES.read_schema)
def update_notification_preference(
    body: NotificationPreferenceUpdate, writer: MemberWriter
) -> Response:
    return writer.run_service(inbox.update_preference, body)
