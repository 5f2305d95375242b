"""Divides a quantity among lines. No database access."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from dhuri.core.money import ZERO, allocate_amount, round_quantity
from dhuri.core.tables import ChildRow

LineT = TypeVar("LineT", bound=ChildRow)

# A quantity has one more decimal place than an amount.
QUANTITY_SCALE = 10


def allocate_in_order(
    qty: Decimal, capacities: Iterable[tuple[LineT, Decimal]]
) -> list[tuple[LineT, Decimal]]:
    """Fill each (line, capacity) in turn until `qty` is used, and return the non-zero parts."""
    parts = []
    for line, capacity in capacities:
        if part_qty := min(qty, capacity):
            parts.append((line, part_qty))
            qty -= part_qty
    if qty != ZERO:
        raise ValueError(f"qty exceeds the total of capacities by {qty}")
    return parts


def allocate_quantity(qty: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Split `qty` in proportion to `weights`, so that the shares sum to `qty` exactly."""
    shares = allocate_amount(qty * QUANTITY_SCALE, weights)
    return [round_quantity(share / QUANTITY_SCALE) for share in shares]


def serialize_parts(parts: Iterable[tuple[ChildRow, Decimal]]) -> list[dict[str, str]]:
    return [{"line_id": str(line.id), "qty": str(qty)} for line, qty in parts]


def parse_parts(records: Iterable[dict[str, str]]) -> list[tuple[UUID, Decimal]]:
    """Return the (line id, qty) pairs that `serialize_parts` stored."""
    return [(UUID(record["line_id"]), Decimal(record["qty"])) for record in records]
