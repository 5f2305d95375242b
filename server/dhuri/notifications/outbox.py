"""What a user can do with an unsent message."""

from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time
from dhuri.core.errors import ConflictError
from dhuri.notifications.models import MessageStatus, OutboxMessage
from dhuri.notifications.statuses import set_message_status


def retry_message(context: WriteContext, message_id: UUID) -> OutboxMessage:
    message = lock_unleased_message(context, message_id)
    set_message_status(message, MessageStatus.QUEUED)
    message.next_attempt_at = get_current_time()
    return message


def cancel_message(context: WriteContext, message_id: UUID) -> OutboxMessage:
    message = lock_unleased_message(context, message_id)
    set_message_status(message, MessageStatus.CANCELLED, "It was cancelled in the delivery log.")
    return message


def lock_unleased_message(context: WriteContext, message_id: UUID) -> OutboxMessage:
    message = context.get_row(OutboxMessage, message_id)
    # A worker leases without the company lock, so only the row lock excludes it.
    context.session.refresh(message, with_for_update=True)
    if message.lease_expires_at and message.lease_expires_at > get_current_time():
        raise ConflictError("This message is being sent right now.", code="being_sent")
    return message
