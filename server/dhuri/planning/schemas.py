import datetime
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Literal, NamedTuple
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.schemas import RequestModel, Timestamp


class PlanQuery(RequestModel):
    branch_id: UUID | None = Field(None, description="Default: the caller's oldest branch.")


class PlanSelection(PlanQuery):
    location_id: UUID | None = Field(None, description="Default: the branch's oldest store.")
    proposal_ids: set[UUID] | None = Field(None, description="Default: every proposal.")


@dataclass(frozen=True, slots=True)
class OrderReference:
    ref_type: Literal["document", "work_order", "job_card"]
    ref_id: UUID
    number: str


class StockFlow(NamedTuple):
    """`qty` is positive for a supply and negative for a demand."""

    branch_id: UUID
    item_id: UUID
    qty: Decimal
    due_date: datetime.date | None = None
    order: OrderReference | None = None


@dataclass(slots=True)
class PlanQuantity:
    """A demand or a supply. Without `order`, it is a reorder level or stock on hand."""

    qty: Decimal
    date: datetime.date | None = None
    order: OrderReference | None = None


class ProposalAction(StrEnum):
    MAKE = "make"
    BUY = "buy"


@dataclass(slots=True)
class PlanProposal:
    """`id` is the same in every run. An item to make has no `bom_id` when it lacks a BOM."""

    id: UUID
    action: ProposalAction
    item_id: UUID
    item_name: str
    uom: str
    qty: Decimal
    bom_id: UUID | None
    supplier_id: UUID | None
    start_date: datetime.date
    end_date: datetime.date
    due_date: datetime.date | None
    demands: list[PlanQuantity]


@dataclass(slots=True)
class LateSupply:
    """An open order that covers `demand`, but arrives after its date."""

    item_id: UUID
    item_name: str
    uom: str
    supply: PlanQuantity
    demand: PlanQuantity


@dataclass(slots=True)
class ItemNetting:
    """`demand_qty` includes what proposed work orders consume."""

    demand_qty: Decimal
    reorder_qty: Decimal
    stock_qty: Decimal
    on_order_qty: Decimal


@dataclass(slots=True)
class MaterialPlan:
    proposals: list[PlanProposal]
    late_supplies: list[LateSupply]
    netting_by_item_id: dict[UUID, ItemNetting]


class AppliedPlan(BaseModel):
    work_order_ids: list[UUID]
    requisition_ids: list[UUID]


class SchedulePriority(StrEnum):
    DUE_DATE = "due_date"
    CURRENT_SEQUENCE = "current_sequence"


class ScheduleRun(PlanQuery):
    priority: SchedulePriority = SchedulePriority.DUE_DATE


class ScheduleResult(BaseModel):
    order_count: int
    late_order_count: int


class OperationMove(RequestModel):
    scheduled_start: Timestamp = Field(description="The earliest time at which it may start.")
    machine_id: UUID | None = Field(None, description="Default: its current machine.")
