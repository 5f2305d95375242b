"""Builds the lines of a return, and settles material lines with them. No database access."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.inventory.models import Item
from dhuri.inventory.valuation import calculate_share
from dhuri.job_work.allocation import allocate_in_order, serialize_parts
from dhuri.job_work.card_posting import build_item_fields
from dhuri.job_work.models import JobCard, JobMaterialLine, JobReturnLine
from dhuri.job_work.schemas import JobReturnInput


def build_return_line(
    entry: JobReturnInput, items: Mapping[UUID, Item], path: str
) -> JobReturnLine:
    """`path` is that of `entry` in the request, such as `lines.0`."""
    item, source_item = items[entry.item_id], items[entry.source_item_id or entry.item_id]
    line = JobReturnLine(
        **entry.model_dump(exclude={"item_id", "source_item_id", "consumed_qty"}),
        **build_item_fields(item),
        source_item_id=source_item.id,
        source_item_name=source_item.name,
        source_uom=source_item.uom,
        consumed_qty=resolve_consumed_qty(entry, item, source_item, f"{path}.consumed_qty"),
    )
    if line.scrap_qty and line.scrap_item_id in (None, item.id, source_item.id):
        message = "Choose a separate item for the scrap."
        raise InvalidInputError(message, field=f"{path}.scrap_item_id")
    if not (line.settled_qty or line.scrap_qty):
        raise InvalidInputError("Enter a quantity above zero.", field=f"{path}.qty")
    return line


def resolve_consumed_qty(
    entry: JobReturnInput, item: Item, source_item: Item, field: str
) -> Decimal:
    processed_qty = entry.qty + entry.rejected_qty
    if item.id == source_item.id and entry.consumed_qty not in (None, processed_qty):
        message = "The quantity used must equal accepted plus rejected. Enter the rest as loss."
        raise InvalidInputError(message, field=field)
    if entry.consumed_qty:
        return entry.consumed_qty
    if processed_qty and (entry.consumed_qty is not None or item.uom != source_item.uom):
        raise InvalidInputError(f"Enter how much {source_item.name} was used.", field=field)
    return processed_qty


def settle_material(
    card: JobCard, line: JobReturnLine, material_lines: Sequence[JobMaterialLine], field: str
) -> list[JobMaterialLine]:
    """Settle `line` against the oldest of `material_lines`, and return those that it settles."""
    balance = sum_decimals(material.outstanding_qty for material in material_lines)
    if line.settled_qty > balance:
        raise ConflictError(
            f"That is more than is outstanding. The balance of {line.source_item_name} on "
            f"{card.number} is {format_quantity(balance, line.source_uom)}.",
            code="exceeds_outstanding",
            field=field,
        )
    oldest_first = sorted(material_lines, key=lambda material: material.original_challan_date)
    parts = allocate_in_order(
        line.settled_qty, ((material, material.outstanding_qty) for material in oldest_first)
    )
    for material, qty in parts:
        material.settled_qty += qty
        line.taxable_value += calculate_share(material.taxable_value, qty, material.qty)
    line.settlements = serialize_parts(parts)
    return [material for material, _ in parts]


def accrue_cost(card: JobCard, line: JobReturnLine) -> None:
    """Cost `line` as a difference of running totals, so that rounding does not accumulate."""
    card.received_qty += line.processed_qty
    card.rejected_qty += line.rejected_qty
    if line.processed_qty:
        # A reversed return can leave `card.cost` one paisa above the rounded total.
        line.cost = max(round_money(card.received_qty * card.rate_per_unit) - card.cost, ZERO)
    card.cost += line.cost
