import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from dhuri.companies.models import LocationType
from dhuri.core.identifier_types import (
    Ifsc,
    OptionalEmail,
    OptionalGstin,
    OptionalPhone,
    Pincode,
    StateCode,
    require_pattern,
)
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    Code,
    CreateModel,
    Name,
    Note,
    OptionalCode,
    RequestModel,
    ShortText,
)
from dhuri.core.tenancy import ValuationMethod


def validate_upi_id(upi_id: str) -> str:
    if upi_id and not re.fullmatch(r"[\w.-]+@[A-Za-z][A-Za-z0-9.]*", upi_id, re.ASCII):
        raise ValueError("A UPI ID looks like name@bank.")
    return upi_id


UpiId = Annotated[ShortText, AfterValidator(validate_upi_id)]
StartYear = Annotated[int, Field(ge=2000, le=2099)]
# The e-invoice portal refuses a number that starts with 0.
SeriesPrefix = Annotated[
    Code,
    require_pattern(r"[A-Z][A-Z0-9-]{0,5}", "Use up to 6 letters or digits, with a letter first."),
]
StoreLocationType = Literal[LocationType.WAREHOUSE, LocationType.FACTORY, LocationType.SHOP]


class CompanyUpdate(RequestModel):
    name: Name = OMITTED
    gstin: OptionalGstin = None
    state_code: StateCode = OMITTED
    fy_start: BusinessDate = OMITTED
    valuation: ValuationMethod = OMITTED
    address: Note = ""
    city: ShortText = ""
    pincode: Pincode = ""
    phone: OptionalPhone = None
    email: OptionalEmail = None
    bank_name: ShortText = ""
    bank_account_number: OptionalCode = ""
    bank_ifsc: Ifsc = ""
    upi_id: UpiId = ""


class SeriesQuery(RequestModel):
    start_year: StartYear | None = Field(None, description="Default: the current financial year.")


class SeriesUpdate(RequestModel):
    kind: Code
    gstin: OptionalGstin = None
    start_year: StartYear
    prefix: SeriesPrefix
    starting_number: int = Field(1, ge=1, le=999_999)


class SeriesRead(BaseModel):
    kind: str
    label: str
    gstin: str | None
    start_year: int
    prefix: str
    starting_number: int
    next_number: int


class SeriesPage(BaseModel):
    items: list[SeriesRead]
    next_cursor: None = None


class BranchUpdate(RequestModel):
    name: Name = OMITTED
    gstin: OptionalGstin = None
    state_code: StateCode = OMITTED
    address: Note = ""
    city: ShortText = ""
    pincode: Pincode = ""


class BranchCreate(BranchUpdate, CreateModel):
    """`state_code` defaults to the company's, and so does `gstin` within the company's state."""

    name: Name


class LocationUpdate(RequestModel):
    name: Name = OMITTED
    type: StoreLocationType = LocationType.WAREHOUSE


class FirstLocationCreate(LocationUpdate, CreateModel):
    name: Name


class LocationCreate(FirstLocationCreate):
    branch_id: UUID
