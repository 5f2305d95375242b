from decimal import Decimal
from uuid import UUID

from pydantic import Field

from dhuri.core.limits import MAX_LINE_COUNT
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
    Percent,
    PositiveQuantity,
    Quantity,
    Rate,
    Reason,
    RequestModel,
    ShortText,
    SignedQuantity,
    Timestamp,
)
from dhuri.core.tables import Record
from dhuri.custom_fields.schemas import CustomValues
from dhuri.inventory.schemas import BatchNumber
from dhuri.production.models import RateBasis, WorkOrderStatus


class BomLineInput(CreateModel):
    item_id: UUID
    qty: PositiveQuantity
    scrap_pct: Percent = ZERO


class RatedBomInput(CreateModel):
    rate: Rate | None = Field(
        None, description="Default: the stored rate of this `id`, else the machine's, else 0."
    )

    def build_record(self, default_rate: Decimal) -> Record:
        """A caller who may not see cost sends no `rate`, which must not erase the stored one."""
        return self.model_dump() | {"rate": default_rate if self.rate is None else self.rate}


class BomByProductInput(RatedBomInput):
    item_id: UUID
    qty: PositiveQuantity


class BomOperationInput(RatedBomInput):
    process: Name
    machine_id: UUID | None = None
    setup_minutes: Quantity = ZERO
    run_minutes: Quantity = Field(ZERO, description="For one unit of output.")
    rate_basis: RateBasis = RateBasis.HOURLY
    is_subcontracted: bool = Field(False, description="Implied by `subcontractor_id`.")
    subcontractor_id: UUID | None = None
    lead_time_days: DayCount = 0


class BomUpdate(RequestModel):
    name: ShortText = ""
    output_qty: PositiveQuantity = Decimal(1)
    lines: list[BomLineInput] = Field(OMITTED, min_length=1, max_length=MAX_LINE_COUNT)
    by_products: list[BomByProductInput] = Field([], max_length=MAX_LINE_COUNT)
    operations: list[BomOperationInput] = Field([], max_length=MAX_LINE_COUNT)
    is_default: bool = False
    notes: Note = ""
    archived: bool = False


class BomCreate(BomUpdate, CreateModel):
    item_id: UUID
    lines: list[BomLineInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class BomQuery(PageQuery):
    item_id: UUID | None = None
    component_id: UUID | None = Field(None, description="Lists the BOMs that use this item.")
    archived: bool | None = None


class WorkOrderUpdate(RequestModel):
    qty: PositiveQuantity = OMITTED
    location_id: UUID = OMITTED
    output_location_id: UUID | None = None
    machine_id: UUID | None = None
    planned_start: BusinessDate = OMITTED
    planned_end: BusinessDate = OMITTED
    due_date: BusinessDate | None = None
    batch_number: BatchNumber = Field("", description="Default for a batch item: the number.")
    expiry_date: BusinessDate | None = None
    notes: Note = ""
    custom: CustomValues = Field({})


class WorkOrderCreate(WorkOrderUpdate, CreateModel):
    """The default location is the oldest store, and the planned dates default to today."""

    bom_id: UUID
    qty: PositiveQuantity
    sales_order_id: UUID | None = None
    sales_order_line_id: UUID | None = None


class WorkOrderQuery(PageQuery):
    number: Code | None = None
    status: WorkOrderStatus | None = None
    item_id: UUID | None = None
    sales_order_id: UUID | None = None


class ProductionEntry(RequestModel):
    at: Timestamp | None = Field(None, description="When the user entered it. Default: now.")


class MaterialMoveLine(RequestModel):
    item_id: UUID
    qty: PositiveQuantity
    batch_number: BatchNumber = ""


class MaterialMove(ProductionEntry):
    lines: list[MaterialMoveLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    location_id: UUID | None = Field(None, description="Default: the order's `location_id`.")


class ConsumptionLine(RequestModel):
    item_id: UUID
    qty: Quantity


class OutputEntry(ProductionEntry):
    qty: PositiveQuantity
    consumption: list[ConsumptionLine] = Field(
        [],
        max_length=MAX_LINE_COUNT,
        description="What this lot actually used. Other components follow the BOM.",
    )


class WorkOrderClosure(ProductionEntry):
    reason: Note = ""
    losses: list[ConsumptionLine] = Field(
        [], max_length=MAX_LINE_COUNT, description="Spoiled material, which is written off."
    )


class OperationPause(ProductionEntry):
    reason: Reason


class OperationCountEntry(ProductionEntry):
    """The quantities are added to the operation's totals."""

    good_qty: SignedQuantity = ZERO
    rejected_qty: SignedQuantity = ZERO


class ShopFloorQuery(PageQuery):
    work_order_id: UUID | None = None
    machine_id: UUID | None = None
    user_id: UUID | None = None
