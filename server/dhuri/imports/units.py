"""Converts a row's quantities from the unit that the file names to the item's stock unit."""

from decimal import Decimal

from pydantic import TypeAdapter

from dhuri.core.errors import InvalidInputError
from dhuri.core.gst_codes import UNIT_LABELS
from dhuri.core.money import round_quantity, round_rate
from dhuri.core.schemas import Quantity, Rate
from dhuri.inventory.models import Item

QUANTITY_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(Quantity)
RATE_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(Rate)


def resolve_unit_ratio(item: Item, uom: str | None) -> Decimal:
    """Return the stock units in one `uom`. Codes with one label, such as NOS and PCS, are equal."""
    ratios = {UNIT_LABELS[item.uom]: Decimal(1)}
    for unit in item.alternate_units:
        ratios.setdefault(UNIT_LABELS[unit["uom"]], Decimal(unit["ratio"]))
    description = f"{item.name} is counted in {' or '.join(ratios)}"
    # The item import may have turned the main unit of the user's files into an alternate one.
    if uom is None and max(ratios.values()) > 1:
        raise InvalidInputError(f"{description}. Say which in a Unit column.")
    label = UNIT_LABELS[uom or item.uom]
    if label not in ratios:
        raise InvalidInputError(f"{description}, not {label}.")
    return ratios[label]


def convert_quantity(item: Item, qty: Decimal, uom: str | None) -> Decimal:
    base_qty = round_quantity(qty * resolve_unit_ratio(item, uom))
    if qty and not base_qty:
        raise InvalidInputError(f"The quantity is too small to count in {UNIT_LABELS[item.uom]}.")
    return QUANTITY_ADAPTER.validate_python(base_qty)


def convert_rate(item: Item, rate: Decimal, uom: str | None) -> Decimal:
    return RATE_ADAPTER.validate_python(round_rate(rate / resolve_unit_ratio(item, uom)))
