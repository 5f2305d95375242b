from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index

from dhuri.core import columns
from dhuri.core.tables import CompanyRow


class PartyType(StrEnum):
    CUSTOMER = "customer"
    SUPPLIER = "supplier"
    SUBCONTRACTOR = "subcontractor"


class GstCategory(StrEnum):
    REGULAR = "regular"
    COMPOSITION = "composition"
    UNREGISTERED = "unregistered"
    SEZ = "sez"
    OVERSEAS = "overseas"


class TdsMode(StrEnum):
    EVERY_BILL = "every_bill"
    ABOVE_THRESHOLD = "above_threshold"


class Party(CompanyRow, table=True):
    """`type` is the party's main role: a customer can also be bought from."""

    __tablename__ = "parties"
    __table_args__ = (Index(None, "company_id", "id"), Index(None, "company_id", "name"))

    type: PartyType = columns.enum_column(PartyType)
    name: str = columns.string_column(120)
    gstin: str | None = columns.string_column(15, default=None)
    # Decides whether a supplier charges GST. GST returns classify a buyer by `gstin` instead.
    gst_category: GstCategory = columns.enum_column(GstCategory, GstCategory.REGULAR)
    state_code: str = columns.string_column(2)
    pan: str | None = columns.string_column(10, default=None)
    phone: str | None = columns.string_column(16, default=None)
    email: str | None = columns.string_column(254, default=None)
    address: str = columns.string_column(500)
    city: str = columns.string_column(120)
    pincode: str = columns.string_column(6)
    shipping_addresses: list[dict[str, Any]] = columns.json_column(list)
    contacts: list[dict[str, Any]] = columns.json_column(list)
    credit_days: int = 0
    credit_limit: Decimal | None = columns.money_column(default=None)
    price_list_id: UUID | None = columns.uuid_column()
    tds_section: str | None = columns.string_column(40, default=None)
    tds_mode: TdsMode = columns.enum_column(TdsMode, TdsMode.EVERY_BILL)
    email_opt_in: bool = False
    sms_opt_in: bool = False
    archived: bool = False
    custom: dict[str, str] = columns.json_column(dict)
