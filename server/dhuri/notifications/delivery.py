"""Sends the outbox. Any number of workers can run it at once.

A worker leases a message, sends it with no lock held, and then stores the result. If the worker
dies in between, the lease expires and the message is sent again.
"""

import logging
from collections.abc import Callable, Collection
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, true
from sqlmodel import col, select

from dhuri.core.caller import build_system_caller
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.database import open_session
from dhuri.core.dates import BUSINESS_TIMEZONE, get_current_time
from dhuri.core.messaging import DeliveryError, MessageRejectedError
from dhuri.core.runtime import Runtime
from dhuri.core.transaction import open_read_context, open_write_context
from dhuri.notifications.models import Channel, MessageStatus, OutboxMessage
from dhuri.notifications.statuses import set_message_status

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=10)
MAX_RETRY_DELAY_MINUTES = 60
PARTY_SMS_HOURS = range(9, 21)
MANUAL_REQUEST_MAX_AGE = timedelta(minutes=10)
ATTEMPTED_STATUSES = (MessageStatus.SENT, MessageStatus.RETRYING, MessageStatus.FAILED)


@dataclass(frozen=True)
class MessageContent:
    address: str
    subject: str
    body: str
    amount: Decimal | None = None


class ObsoleteMessageError(Exception):
    """The message must no longer be sent. The argument is the user-facing reason."""


Composer = Callable[[ReadContext, OutboxMessage], MessageContent]
"""Builds a message from current data, or raises ObsoleteMessageError."""


@dataclass(frozen=True)
class DeliveryResult:
    status: MessageStatus
    detail: str = ""
    content: MessageContent | None = None


def list_configured_channels(runtime: Runtime) -> list[Channel]:
    senders = {Channel.EMAIL: runtime.mail_sender, Channel.SMS: runtime.sms_gateway}
    return [channel for channel, sender in senders.items() if sender]


def build_due_filter(runtime: Runtime) -> ColumnElement[bool]:
    messages, now = OutboxMessage.__table__.c, get_current_time()
    is_scheduled = and_(
        messages.status.in_([MessageStatus.QUEUED, MessageStatus.RETRYING]),
        messages.next_attempt_at <= now,
    )
    is_newly_configured = and_(
        messages.status == MessageStatus.NOT_CONFIGURED,
        messages.channel.in_(list_configured_channels(runtime)),
    )
    is_unleased = or_(messages.lease_expires_at.is_(None), messages.lease_expires_at <= now)
    return and_(or_(is_scheduled, is_newly_configured), is_unleased, build_quiet_hours_filter(now))


def build_quiet_hours_filter(now: datetime) -> ColumnElement[bool]:
    """Outside PARTY_SMS_HOURS, exclude an SMS to a party unless a user has just requested it."""
    if now.astimezone(BUSINESS_TIMEZONE).hour in PARTY_SMS_HOURS:
        return true()
    messages = OutboxMessage.__table__.c
    is_recent_request = and_(
        messages.requested_by_id.is_not(None),
        messages.status == MessageStatus.QUEUED,
        messages.next_attempt_at > now - MANUAL_REQUEST_MAX_AGE,
    )
    return or_(messages.channel != Channel.SMS, messages.party_id.is_(None), is_recent_request)


def list_due_company_ids(runtime: Runtime) -> list[UUID]:
    statement = select(OutboxMessage.company_id).where(build_due_filter(runtime)).distinct()
    with open_session(runtime.engine) as session:
        return list(session.exec(statement))


def deliver_due_messages(runtime: Runtime, company_id: UUID, compose_message: Composer) -> None:
    caller = build_system_caller(company_id)
    channels = set(Channel)
    while not runtime.shutdown_event.is_set() and (
        message := lease_next_message(runtime, company_id, channels)
    ):
        result = attempt_delivery(runtime, message, compose_message)
        with open_write_context(runtime.engine, caller) as context:
            store_result(context, message.id, result)
        if result.status == MessageStatus.RETRYING:
            # Each further message on the channel would probably wait for the same timeout.
            channels.discard(message.channel)


def lease_next_message(
    runtime: Runtime, company_id: UUID, channels: Collection[Channel]
) -> OutboxMessage | None:
    statement = select(OutboxMessage).where(
        OutboxMessage.company_id == company_id,
        col(OutboxMessage.channel).in_(channels),
        build_due_filter(runtime),
    )
    with open_session(runtime.engine) as session, session.begin():
        message = session.exec(statement.limit(1).with_for_update(skip_locked=True)).first()
        if message:
            message.lease_expires_at = get_current_time() + LEASE_DURATION
        return message


def attempt_delivery(
    runtime: Runtime, message: OutboxMessage, compose_message: Composer
) -> DeliveryResult:
    try:
        with open_read_context(runtime.engine, build_system_caller(message.company_id)) as context:
            content = compose_message(context, message)
        return send_content(runtime, message.channel, content)
    except ObsoleteMessageError as error:
        return DeliveryResult(MessageStatus.CANCELLED, str(error))
    except Exception as error:
        logger.exception("delivery of outbox message %s failed", message.id)
        return DeliveryResult(MessageStatus.RETRYING, f"Server error: {type(error).__name__}")


def send_content(runtime: Runtime, channel: Channel, content: MessageContent) -> DeliveryResult:
    try:
        if channel == Channel.EMAIL and runtime.mail_sender:
            runtime.mail_sender.send_mail(content.address, content.subject, content.body)
        elif channel == Channel.SMS and runtime.sms_gateway:
            runtime.sms_gateway.send_sms(content.address, content.body)
        else:
            return DeliveryResult(MessageStatus.NOT_CONFIGURED, content=content)
    except MessageRejectedError as error:
        return DeliveryResult(MessageStatus.FAILED, str(error), content)
    except DeliveryError as error:
        return DeliveryResult(MessageStatus.RETRYING, str(error), content)
    return DeliveryResult(MessageStatus.SENT, content=content)


def store_result(context: WriteContext, message_id: UUID, result: DeliveryResult) -> None:
    message = context.get_row(OutboxMessage, message_id)
    set_message_status(message, result.status, result.detail)
    message.lease_expires_at = None
    if result.content:
        message.sqlmodel_update(asdict(result.content))
    if result.status in ATTEMPTED_STATUSES:
        message.attempt_count += 1
    if result.status == MessageStatus.RETRYING:
        message.next_attempt_at = get_current_time() + calculate_retry_delay(message.attempt_count)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(minutes=min(2 ** (attempt_count - 1), MAX_RETRY_DELAY_MINUTES))
