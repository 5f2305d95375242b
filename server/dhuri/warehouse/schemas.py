import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import Code, CreateModel, OptionalCode, RequestModel
from dhuri.inventory.schemas import CountLine

MAX_COUNT_LINE_COUNT = 5000


class LocationCountCreate(CreateModel):
    location_id: UUID
    lines: list[CountLine] = Field(
        min_length=1,
        max_length=MAX_COUNT_LINE_COUNT,
        description="Stock without a line is unchanged. A `counted_qty` of 0 writes it off.",
    )


class LocationCountQuery(PageQuery):
    location_id: UUID | None = None
    branch_id: UUID | None = None


class BinUpdate(RequestModel):
    item_id: UUID
    location_id: UUID
    label: OptionalCode = Field(description="Empty removes the bin.")


class BatchTraceQuery(RequestModel):
    item_id: UUID
    batch_number: Code


class BatchReference(BaseModel):
    item_id: UUID
    batch_number: str


class BatchMove(BaseModel):
    id: UUID
    location_id: UUID
    counterpart_location_id: UUID | None
    qty: Decimal
    date: datetime.date
    ref_type: str
    ref_id: UUID
    ref_number: str
    narration: str


class BatchTrace(BaseModel):
    received_qty: Decimal
    issued_qty: Decimal
    move_count: int
    moves: list[BatchMove] = Field(description="Oldest first, and at most 1,000.")
    input_batches: list[BatchReference] = Field(description="Consumed to make this batch.")
    output_batches: list[BatchReference] = Field(description="Made from this batch.")
