from uuid import UUID

from pydantic import Field

from dhuri.core.identifier_types import (
    OptionalEmail,
    OptionalGstin,
    OptionalPan,
    OptionalPhone,
    Pincode,
    StateCode,
)
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    Code,
    CreateModel,
    DayCount,
    Money,
    Name,
    Note,
    RequestModel,
    ShortText,
)
from dhuri.custom_fields.schemas import CustomValues
from dhuri.parties.models import GstCategory, PartyType, TdsMode


class PartyContact(RequestModel):
    name: Name
    designation: ShortText = ""
    phone: OptionalPhone = None
    email: OptionalEmail = None


class ShippingAddress(RequestModel):
    label: Name
    address: Note
    city: ShortText = ""
    pincode: Pincode = ""
    state_code: StateCode


class PartyUpdate(RequestModel):
    type: PartyType = OMITTED
    name: Name = OMITTED
    state_code: StateCode = OMITTED
    gstin: OptionalGstin = None
    gst_category: GstCategory = GstCategory.REGULAR
    pan: OptionalPan = None
    phone: OptionalPhone = None
    email: OptionalEmail = None
    address: Note = ""
    city: ShortText = ""
    pincode: Pincode = ""
    shipping_addresses: list[ShippingAddress] = Field([], max_length=50)
    contacts: list[PartyContact] = Field([], max_length=50)
    credit_days: DayCount = 0
    credit_limit: Money | None = None
    price_list_id: UUID | None = None
    tds_section: Code | None = None
    tds_mode: TdsMode = TdsMode.EVERY_BILL
    email_opt_in: bool = False
    sms_opt_in: bool = False
    archived: bool = False
    custom: CustomValues = Field({})


class PartyCreate(PartyUpdate, CreateModel):
    type: PartyType
    name: Name
    state_code: StateCode


class PartyQuery(PageQuery):
    type: PartyType | None = None
    archived: bool | None = None
