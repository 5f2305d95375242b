from decimal import Decimal
from uuid import UUID

from pydantic import Field

from dhuri.core.identifier_types import GstRate, Hsn
from dhuri.core.identifiers import generate_id
from dhuri.core.limits import MAX_LINE_COUNT
from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    CreateModel,
    Money,
    Name,
    Note,
    OptionalCode,
    PositiveMoney,
    PositiveQuantity,
    Quantity,
    Rate,
    Reason,
    RequestModel,
    Timestamp,
)
from dhuri.custom_fields.schemas import CustomValues
from dhuri.documents.schemas import EwayBillNumber, Transport
from dhuri.inventory.schemas import BatchNumber
from dhuri.job_work.models import GoodsType, JobCardStatus, JobDirection

# Manufacturing services on goods that others own.
JOB_WORK_SAC = "9988"


class JobCardUpdate(RequestModel):
    process: Name = OMITTED
    rate_per_unit: Rate = OMITTED
    due_date: BusinessDate | None = None
    hsn: Hsn = OMITTED
    gst_rate: GstRate = OMITTED
    notes: Note = OMITTED
    custom: CustomValues = Field({})


class JobCardCreate(CreateModel):
    """With `work_order_id` and `operation_id`, omitted fields come from that operation."""

    direction: JobDirection = JobDirection.OUTWARD
    subcontractor_id: UUID | None = None
    customer_id: UUID | None = None
    location_id: UUID | None = None
    process: Name | None = None
    rate_per_unit: Rate | None = Field(None, description="Default: the party's process rate.")
    date: BusinessDate | None = None
    due_date: BusinessDate | None = None
    hsn: Hsn = JOB_WORK_SAC
    gst_rate: GstRate = Decimal(18)
    goods_type: GoodsType = GoodsType.INPUTS
    work_order_id: UUID | None = None
    operation_id: UUID | None = None
    notes: Note = ""
    custom: CustomValues = Field({})


class JobCardEntry(RequestModel):
    at: Timestamp | None = Field(None, description="When the user entered it. Default: now.")
    date: BusinessDate | None = Field(None, description="Default: the date of `at`.")
    location_id: UUID | None = Field(None, description="Default: the card's `location_id`.")


class ChallanEntry(JobCardEntry, CreateModel):
    party_challan_number: OptionalCode = ""
    party_challan_date: BusinessDate | None = None
    vehicle_number: OptionalCode = ""
    notes: Note = ""


class JobItemInput(CreateModel):
    item_id: UUID
    qty: PositiveQuantity
    batch_number: BatchNumber = ""


class JobMaterialInput(JobItemInput):
    taxable_value: Money | None = Field(None, description="For the challan. Default: the cost.")


class JobMaterialEntry(ChallanEntry):
    lines: list[JobMaterialInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class JobConsumptionEntry(JobCardEntry):
    lines: list[JobItemInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class JobReturnInput(CreateModel):
    """An item made from several materials takes one line for each, with `qty` on only one."""

    item_id: UUID
    qty: Quantity = Field(ZERO, description="The accepted quantity.")
    rejected_qty: Quantity = ZERO
    source_item_id: UUID | None = Field(None, description="The item sent. Default: `item_id`.")
    consumed_qty: Quantity | None = Field(None, description="Default: `qty` plus `rejected_qty`.")
    unprocessed_qty: Quantity = ZERO
    loss_qty: Quantity = ZERO
    scrap_item_id: UUID | None = None
    scrap_qty: Quantity = ZERO
    batch_number: BatchNumber = ""


class JobReturnEntry(ChallanEntry):
    lines: list[JobReturnInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    next_job_card_id: UUID | None = Field(None, description="Takes the accepted quantity onward.")
    next_challan_id: UUID = Field(default_factory=generate_id)
    next_taxable_value: PositiveMoney | None = Field(
        None, description="For the onward challan. Default: the cost so far."
    )


class JobCardCancellation(ChallanEntry):
    reason: Note = ""


class JobCardCompletion(JobCardCancellation):
    is_balance_lost: bool = Field(False, description="Declares the outstanding material lost.")


class JobChallanReferences(RequestModel):
    transport: Transport | None = None
    eway_bill_number: EwayBillNumber = ""
    eway_bill_date: BusinessDate | None = None


class JobChallanReversal(RequestModel):
    reason: Reason


class JobLineValue(RequestModel):
    line_id: UUID
    taxable_value: Money


class JobValueDeclaration(RequestModel):
    lines: list[JobLineValue] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class JobBillLine(CreateModel):
    job_card_id: UUID
    qty: PositiveQuantity | None = Field(None, description="Default: all that is unbilled.")
    rate: Rate | None = Field(None, description="Default: the card's, as for `gst_rate`.")
    gst_rate: GstRate | None = None


class JobBillCreate(CreateModel):
    """Outward cards make a purchase bill, and inward cards an invoice. `id` is the document's."""

    lines: list[JobBillLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    date: BusinessDate | None = None
    at: Timestamp | None = None
    supplier_bill_number: OptionalCode = ""
    supplier_bill_date: BusinessDate | None = None
    is_higher_rate_accepted: bool = False


class JobCardQuery(PageQuery):
    direction: JobDirection | None = None
    status: JobCardStatus | None = None
    party_id: UUID | None = None
    branch_id: UUID | None = None
    work_order_id: UUID | None = None


class ProcessRateUpdate(RequestModel):
    process: Name = OMITTED
    rate: Rate = OMITTED


class ProcessRateCreate(CreateModel):
    party_id: UUID
    process: Name
    rate: Rate


class ProcessRateQuery(PageQuery):
    party_id: UUID | None = None


class ReturnLimitUpdate(RequestModel):
    month_count: int = Field(ge=1, le=120)


class ReturnLimitCreate(ReturnLimitUpdate, CreateModel):
    goods_type: GoodsType
    effective_from: BusinessDate
