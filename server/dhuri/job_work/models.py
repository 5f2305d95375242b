"""The principal owns the material and the job worker processes it. The company can be either."""

import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint

from dhuri.core import columns
from dhuri.core.tables import ChildRow, CompanyRow
from dhuri.ledger.permissions import STOCK_VIEW_COST


class JobDirection(StrEnum):
    OUTWARD = "outward"
    """The company's material at a subcontractor."""
    INWARD = "inward"
    """A customer's material at the company."""


class JobCardStatus(StrEnum):
    OPEN = "open"
    MATERIAL_SENT = "material_sent"
    PARTLY_RECEIVED = "partly_received"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class GoodsType(StrEnum):
    INPUTS = "inputs"
    CAPITAL_GOODS = "capital_goods"
    TOOLS = "tools"


class JobCard(CompanyRow, table=True):
    __tablename__ = "job_cards"
    __table_args__ = (
        Index(None, "company_id", "id"),
        Index(None, "company_id", "status"),
        Index(None, "company_id", "date"),
    )
    restricted_fields = dict.fromkeys(["material_cost", "written_off_value"], STOCK_VIEW_COST)

    number: str = columns.string_column(16)
    direction: JobDirection = columns.enum_column(JobDirection)
    status: JobCardStatus = columns.enum_column(JobCardStatus, JobCardStatus.OPEN)
    date: datetime.date
    due_date: datetime.date | None = None
    branch_id: UUID = columns.reference_column("branches")
    location_id: UUID = columns.reference_column("locations")
    # Equals `subcontractor_id` on an outward card and `customer_id` on an inward one.
    party_id: UUID = columns.reference_column("parties")
    party_name: str = columns.string_column(120)
    subcontractor_id: UUID | None = columns.reference_column("parties")
    customer_id: UUID | None = columns.reference_column("parties")
    process: str = columns.string_column(120)
    rate_per_unit: Decimal = columns.rate_column()
    # Of the service, not of the goods.
    hsn: str = columns.string_column(8)
    gst_rate: Decimal = columns.percent_column()
    goods_type: GoodsType = columns.enum_column(GoodsType, GoodsType.INPUTS)
    work_order_id: UUID | None = columns.reference_column("work_orders")
    work_order_number: str = columns.string_column(16)
    operation_id: UUID | None = columns.reference_column("work_order_operations")
    notes: str = columns.string_column(500)

    # Processed units, which include `rejected_qty`.
    received_qty: Decimal = columns.quantity_column()
    rejected_qty: Decimal = columns.quantity_column()
    # `received_qty` at `rate_per_unit`. On an inward card it is the charge to the customer.
    cost: Decimal = columns.money_column()
    # The parts of `received_qty` and `cost` on documents that are not cancelled.
    billed_qty: Decimal = columns.quantity_column()
    billed_cost: Decimal = columns.money_column()
    # The company's own materials that an inward card consumed.
    material_cost: Decimal = columns.money_column()
    written_off_value: Decimal = columns.money_column()
    closed_on: datetime.date | None = None
    closing_reason: str = columns.string_column(500)
    custom: dict[str, str] = columns.json_column(dict)

    @property
    def is_outward(self) -> bool:
        return self.direction == JobDirection.OUTWARD

    @property
    def unbilled_qty(self) -> Decimal:
        return self.received_qty - self.billed_qty


class JobCardChild(ChildRow):
    parent_field = "job_card_id"

    job_card_id: UUID = columns.reference_column("job_cards")


class ChallanKind(StrEnum):
    MATERIAL = "material"
    """From the principal to the job worker. Its lines are in `out_lines`."""
    RETURN = "return"
    """From the job worker. Its lines are in `in_lines`."""


class JobChallan(JobCardChild, table=True):
    __tablename__ = "job_challans"
    __table_args__ = (Index(None, "company_id", "date"),)

    kind: ChallanKind = columns.enum_column(ChallanKind)
    # True when the company issues it under CGST rule 55, and False when it records a receipt.
    is_issued: bool = False
    number: str = columns.string_column(16)
    date: datetime.date
    at: datetime.datetime = columns.timestamp_column()
    branch_gstin: str | None = columns.string_column(15, default=None)
    party_gstin: str | None = columns.string_column(15, default=None)
    party_state_code: str = columns.string_column(2)
    party_challan_number: str = columns.string_column(40)
    party_challan_date: datetime.date | None = None
    vehicle_number: str = columns.string_column(40)
    # A `Transport` without its `vehicle_number`.
    transport: dict[str, Any] | None = columns.json_column(lambda: None)
    eway_bill_number: str = columns.string_column(14)
    eway_bill_date: datetime.date | None = None
    notes: str = columns.string_column(500)
    # On both challans of a move between two subcontractors: the card at the other end.
    linked_card_id: UUID | None = columns.uuid_column()
    linked_party_id: UUID | None = columns.uuid_column()
    # A reversed challan keeps its number, and has no lines.
    is_reversed: bool = False
    reversal_reason: str = columns.string_column(500)


class JobCardItemLine(JobCardChild):
    item_id: UUID = columns.reference_column("items")
    item_name: str = columns.string_column(120)
    hsn: str = columns.string_column(8)
    uom: str = columns.string_column(3)
    qty: Decimal = columns.quantity_column()
    batch_number: str = columns.string_column(40)


class JobMaterialLine(JobCardItemLine, table=True):
    __tablename__ = "job_material_lines"
    unaudited_fields = frozenset({"settled_qty"})

    challan_id: UUID = columns.reference_column("job_challans")
    taxable_value: Decimal = columns.money_column()
    # Equals `taxable_value` when a user entered it. It is then not a cost, so it is not restricted.
    declared_value: Decimal | None = columns.money_column(default=None)
    gst_rate: Decimal = columns.percent_column()
    settled_qty: Decimal = columns.quantity_column()
    # The principal's first challan. Material keeps it, and `return_by`, when it is sent onward.
    original_challan_number: str = columns.string_column(40)
    original_challan_date: datetime.date
    return_by: datetime.date | None = None

    @property
    def outstanding_qty(self) -> Decimal:
        return self.qty - self.settled_qty


class JobReturnLine(JobCardItemLine, table=True):
    """`qty` is accepted. Consumed, unprocessed and lost quantities are in `source_uom`."""

    __tablename__ = "job_return_lines"
    unaudited_fields = frozenset({"billed_qty", "settlements"})

    challan_id: UUID = columns.reference_column("job_challans")
    rejected_qty: Decimal = columns.quantity_column()
    source_item_id: UUID = columns.reference_column("items")
    source_item_name: str = columns.string_column(120)
    source_uom: str = columns.string_column(3)
    consumed_qty: Decimal = columns.quantity_column()
    unprocessed_qty: Decimal = columns.quantity_column()
    loss_qty: Decimal = columns.quantity_column()
    # Scrap comes out of the consumed material, so it settles nothing.
    scrap_item_id: UUID | None = columns.reference_column("items")
    scrap_qty: Decimal = columns.quantity_column()
    # Each is {line_id, qty}: the part of one material line that this line settles.
    settlements: list[dict[str, str]] = columns.json_column(list)
    # The challan value of the settled material.
    taxable_value: Decimal = columns.money_column()
    cost: Decimal = columns.money_column()
    billed_qty: Decimal = columns.quantity_column()

    @property
    def processed_qty(self) -> Decimal:
        return self.qty + self.rejected_qty

    @property
    def settled_qty(self) -> Decimal:
        return self.consumed_qty + self.unprocessed_qty + self.loss_qty


class JobConsumption(JobCardItemLine, table=True):
    """The company's own material, used on an inward card."""

    __tablename__ = "job_consumptions"
    restricted_fields = dict.fromkeys(["value"], STOCK_VIEW_COST)

    value: Decimal = columns.money_column()
    date: datetime.date
    at: datetime.datetime = columns.timestamp_column()


class JobBilling(JobCardChild, table=True):
    """The card's line on a purchase bill or an invoice. `id` is that of the document line."""

    __tablename__ = "job_billings"
    unaudited_fields = frozenset({"allocations"})

    document_id: UUID = columns.reference_column("documents")
    qty: Decimal = columns.quantity_column()
    # The part of the card's `cost` that the line covers, whatever rate the document has.
    cost: Decimal = columns.money_column()
    # Each is {line_id, qty}: the billed part of one return line.
    allocations: list[dict[str, str]] = columns.json_column(list)
    is_cancelled: bool = False
    at: datetime.datetime = columns.timestamp_column()


class ProcessRate(CompanyRow, table=True):
    """The agreed rate of one process with one party, and the default of a new card."""

    __tablename__ = "process_rates"
    __table_args__ = (UniqueConstraint("party_id", "process"),)
    restricted_fields = dict.fromkeys(["rate"], STOCK_VIEW_COST)

    party_id: UUID = columns.reference_column("parties")
    process: str = columns.string_column(120)
    rate: Decimal = columns.rate_column()


class ReturnLimit(CompanyRow, table=True):
    """Goods that stay longer with a job worker count as supplied (CGST section 143)."""

    __tablename__ = "return_limits"
    __table_args__ = (UniqueConstraint("company_id", "goods_type", "effective_from"),)

    goods_type: GoodsType = columns.enum_column(GoodsType)
    month_count: int
    effective_from: datetime.date
