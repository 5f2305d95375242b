"""Turns a document's lines of goods into the arguments of stock movements."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from dhuri.documents.models import DocumentLine
from dhuri.inventory.movements import StockKey


class MovementFields(TypedDict):
    key: StockKey
    qty: Decimal
    batch_number: str
    ref_line_id: UUID
    error_field: str
    entered_at: datetime | None


def iterate_stock_lines(
    lines: Sequence[DocumentLine],
    location_id: UUID | None,
    entered_at: datetime | None = None,
    holder_id: UUID | None = None,
) -> Iterator[tuple[DocumentLine, MovementFields]]:
    """Lines that name a batch come first, so that a line that takes any batch leaves theirs."""
    if location_id is None:
        raise ValueError("location_id is None on a document that moves stock")
    for line in sorted(lines, key=lambda line: not line.batch_number):
        if line.item_id and not line.is_service:
            fields = MovementFields(
                key=StockKey(line.item_id, location_id, holder_id),
                qty=line.base_qty,
                batch_number=line.batch_number,
                ref_line_id=line.id,
                error_field=f"lines.{line.position}.qty",
                entered_at=entered_at,
            )
            yield line, fields
