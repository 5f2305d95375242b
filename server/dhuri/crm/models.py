from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class LeadStage(StrEnum):
    NEW = "new"
    QUALIFIED = "qualified"
    PROPOSAL = "proposal"
    WON = "won"
    LOST = "lost"


OPEN_STAGES = (LeadStage.NEW, LeadStage.QUALIFIED, LeadStage.PROPOSAL)


class LeadSource(StrEnum):
    REFERRAL = "referral"
    EXISTING_CUSTOMER = "existing_customer"
    PHONE_ENQUIRY = "phone_enquiry"
    WEBSITE = "website"
    MARKETPLACE = "marketplace"
    EXHIBITION = "exhibition"
    FIELD_VISIT = "field_visit"
    OTHER = "other"


class ActivityType(StrEnum):
    CALL = "call"
    WHATSAPP = "whatsapp"
    EMAIL = "email"
    MEETING = "meeting"
    NOTE = "note"


class Lead(CompanyRow, table=True):
    __tablename__ = "leads"
    __table_args__ = (
        Index(None, "company_id", "id"),
        Index(None, "company_id", "next_follow_up"),
        Index(None, "company_id", "phone"),
        Index(None, "company_id", "email"),
        Index(None, "order_id"),
    )

    branch_id: UUID = columns.reference_column("branches")
    name: str = columns.string_column(120)
    party_id: UUID | None = columns.reference_column("parties")
    owner_user_id: UUID = columns.reference_column("users")
    stage: LeadStage = columns.enum_column(LeadStage, LeadStage.NEW)
    source: LeadSource = columns.enum_column(LeadSource, LeadSource.OTHER)
    # Before GST.
    value: Decimal = columns.money_column()
    expected_close: date | None = None
    requirement: str = columns.string_column(500)

    contact_name: str = columns.string_column(120)
    phone: str | None = columns.string_column(16, default=None)
    email: str | None = columns.string_column(254, default=None)
    city: str = columns.string_column(120)
    contacts: list[dict[str, Any]] = columns.json_column(list)

    next_follow_up: datetime | None = columns.optional_timestamp_column()
    follow_up_type: ActivityType = columns.enum_column(ActivityType, ActivityType.CALL)
    follow_up_note: str = columns.string_column(120)

    created_at: datetime = columns.timestamp_column()
    # None while `stage` is one of OPEN_STAGES.
    closed_at: datetime | None = columns.optional_timestamp_column()
    lost_reason: str = columns.string_column(500)
    # The approved sales order that won the lead.
    order_id: UUID | None = columns.uuid_column()
    custom: dict[str, str] = columns.json_column(dict)


class Activity(CompanyRow, table=True):
    __tablename__ = "activities"
    __table_args__ = (Index(None, "company_id", "at"),)

    lead_id: UUID = columns.reference_column("leads")
    user_id: UUID | None = columns.reference_column("users")
    type: ActivityType = columns.enum_column(ActivityType, ActivityType.NOTE)
    note: str = columns.text_column()
    at: datetime = columns.timestamp_column()
    # The due time of the follow-up that the activity completed.
    follow_up_at: datetime | None = columns.optional_timestamp_column()
    # Set only on the entry that the server writes when the lead moves to this stage.
    stage: LeadStage | None = columns.enum_column(LeadStage)


class Target(CompanyRow, table=True):
    """A salesperson's target for the month `period`, before GST. `id` derives from both."""

    __tablename__ = "targets"

    user_id: UUID = columns.reference_column("users")
    period: str = columns.string_column(7)
    amount: Decimal = columns.money_column()
