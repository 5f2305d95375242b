from typing import Literal
from uuid import UUID

from dhuri.companies.models import LocationType
from dhuri.core.identifier_types import OptionalGstin, Pincode, StateCode
from dhuri.core.schemas import OMITTED, CreateModel, Name, Note, RequestModel, ShortText

StoreLocationType = Literal[LocationType.WAREHOUSE, LocationType.FACTORY, LocationType.SHOP]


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
