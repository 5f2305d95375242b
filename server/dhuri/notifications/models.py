from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class ReminderKind(StrEnum):
    PAYMENT = "payment"
    FOLLOW_UP = "follow_up"
    MAINTENANCE = "maintenance"
    APPROVAL = "approval"
    LOW_STOCK = "low_stock"
    JOB_CARD = "job_card"
    JOB_TIME_LIMIT = "job_time_limit"


class Channel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class MessageStatus(StrEnum):
    QUEUED = "queued"
    RETRYING = "retrying"
    NOT_CONFIGURED = "not_configured"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class ReminderRow(CompanyRow):
    """The `id` of a scheduled row derives from its occasion, which makes it the unique key."""

    is_audited = False

    kind: ReminderKind = columns.enum_column(ReminderKind)
    branch_id: UUID | None = columns.uuid_column()
    ref_type: str = columns.string_column(40)
    ref_id: UUID | None = columns.uuid_column()
    subject: str = columns.text_column()
    body: str = columns.text_column()
    created_at: datetime = columns.timestamp_column()


class OutboxMessage(ReminderRow, table=True):
    """One e-mail or SMS to a party or a user. Each attempt refreshes its address and text."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(None, "status", "channel", "next_attempt_at"),
        Index(None, "company_id", "created_at"),
        Index(None, "company_id", "finished_at"),
        Index(None, "party_id", "created_at"),
    )
    private_fields = frozenset({"lease_expires_at"})

    channel: Channel = columns.enum_column(Channel)
    party_id: UUID | None = columns.uuid_column()
    user_id: UUID | None = columns.uuid_column()
    # On a message to a user: the inbox entry that it copies.
    notification_id: UUID | None = columns.uuid_column()
    # None on a scheduled message.
    requested_by_id: UUID | None = columns.uuid_column()
    recipient_name: str = columns.string_column(120)
    address: str = columns.string_column(254)
    amount: Decimal | None = columns.money_column(default=None)

    status: MessageStatus = columns.enum_column(MessageStatus, MessageStatus.QUEUED)
    # The last delivery error, or the reason for a cancellation.
    status_detail: str = columns.string_column(500)
    attempt_count: int = 0
    next_attempt_at: datetime = columns.timestamp_column()
    lease_expires_at: datetime | None = columns.optional_timestamp_column()
    # None while `status` is one of PENDING_STATUSES.
    finished_at: datetime | None = columns.optional_timestamp_column()


class Notification(ReminderRow, table=True):
    """An entry in one user's inbox."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"), Index(None, "company_id", "is_read"))

    user_id: UUID = columns.uuid_column()
    is_read: bool = False


class NotificationPreference(CompanyRow, table=True):
    """A user's own consent to copies of their inbox. `id` derives from `user_id`."""

    __tablename__ = "notification_preferences"
    __table_args__ = (Index(None, "user_id"),)

    user_id: UUID = columns.uuid_column()
    email_opt_in: bool = False
    sms_opt_in: bool = False
