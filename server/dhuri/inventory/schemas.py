from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from dhuri.core.identifier_types import BlankAsNone, GstRate, Hsn, UnitCode
from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    Code,
    CreateModel,
    DayCount,
    Name,
    Note,
    PositiveQuantity,
    Quantity,
    Rate,
    RequestModel,
    SignedQuantity,
    Timestamp,
    UnitCost,
)
from dhuri.custom_fields.schemas import CustomValues
from dhuri.inventory.models import GstTreatment


def require_nonzero_quantity(qty: Decimal) -> Decimal:
    if not qty:
        raise ValueError("Enter a quantity above zero.")
    return qty


Barcode = Annotated[Annotated[str, Field(max_length=64)] | None, BlankAsNone]
BatchNumber = Annotated[str, StringConstraints(max_length=40, to_upper=True)]


class AlternateUnit(RequestModel):
    uom: UnitCode
    ratio: PositiveQuantity


class ItemUpdate(RequestModel):
    sku: Code = OMITTED
    name: Name = OMITTED
    barcode: Barcode = None
    uom: UnitCode = "NOS"
    alternate_units: list[AlternateUnit] = Field([], max_length=10)
    hsn: Hsn = ""
    gst_rate: GstRate = ZERO
    gst_treatment: GstTreatment = GstTreatment.TAXABLE
    sale_rate: Rate | None = None
    purchase_rate: Rate | None = None
    reorder_level: Quantity = ZERO
    lead_time_days: DayCount = 0
    preferred_supplier_id: UUID | None = None
    is_manufactured: bool = False
    is_service: bool = False
    is_batch_tracked: bool = False
    archived: bool = False
    custom: CustomValues = Field({})


class ItemCreate(ItemUpdate, CreateModel):
    sku: Code
    name: Name


class ItemQuery(PageQuery):
    sku: Code | None = None
    barcode: Barcode = None
    archived: bool | None = None


class StockQuery(PageQuery):
    item_id: UUID | None = None
    location_id: UUID | None = None


class StockMoveQuery(StockQuery):
    ref_id: UUID | None = None


class StockCountQuery(StockQuery):
    location_count_id: UUID | None = None


class StockEntry(CreateModel):
    item_id: UUID
    batch_number: BatchNumber = ""
    narration: Note = ""
    at: Timestamp | None = Field(None, description="When the user entered it. Default: now.")


class StockMoveCreate(StockEntry):
    location_id: UUID
    qty: Annotated[SignedQuantity, AfterValidator(require_nonzero_quantity)]
    unit_cost: UnitCost | None = Field(
        None, description="For stock in. Default: the item's latest cost, then its purchase rate."
    )
    expiry_date: BusinessDate | None = None
    is_opening_stock: bool = Field(False, description="Keeps the value out of profit and loss.")


class StockTransferCreate(StockEntry):
    from_location_id: UUID
    to_location_id: UUID
    qty: PositiveQuantity


class CountLine(CreateModel):
    item_id: UUID
    batch_number: BatchNumber | None = Field(None, description="Default: every batch together.")
    expiry_date: BusinessDate | None = Field(None, description="For a batch that is not in stock.")
    counted_qty: Quantity
    counted_at: Timestamp | None = None
    unit_cost: UnitCost | None = Field(None, description="For a surplus, as on stock in.")


class StockCountCreate(CountLine):
    location_id: UUID
