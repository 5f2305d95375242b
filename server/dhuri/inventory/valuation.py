"""Costs an outflow from stock layers. No database access."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from dhuri.core.money import ZERO, allocate_amount, round_money, round_unit_cost, sum_decimals
from dhuri.core.tenancy import ValuationMethod


@dataclass(frozen=True)
class Layer:
    """A quantity from one receipt, with its value."""

    id: UUID
    qty: Decimal
    value: Decimal
    received_at: datetime
    sequence: int
    batch_number: str = ""
    expiry_date: date | None = None


@dataclass(frozen=True)
class Consumption:
    consumed_parts: list[Layer]
    """The quantity and value taken from each affected layer."""
    remainders: list[Layer]
    """What is left of the same layers, with quantity zero when used up."""

    @property
    def cost(self) -> Decimal:
        return sum_decimals(part.value for part in self.consumed_parts)


def consume_layers(
    layers: Sequence[Layer], qty: Decimal, method: ValuationMethod, average_cost: Decimal = ZERO
) -> Consumption:
    """Take `qty` from `layers`. Under WAVG, layers hold no value and `qty` costs `average_cost`."""
    consumed_parts, remainders = [], []
    pending_qty = qty
    for layer in sort_layers_for_outflow(layers, method):
        if not pending_qty:
            break
        part_qty = min(layer.qty, pending_qty)
        part_value = calculate_share(layer.value, part_qty, layer.qty)
        consumed_parts.append(replace(layer, qty=part_qty, value=part_value))
        remainders.append(replace(layer, qty=layer.qty - part_qty, value=layer.value - part_value))
        pending_qty -= part_qty
    if pending_qty:
        raise ValueError(f"qty {qty} exceeds the layers' total by {pending_qty}")

    if method == ValuationMethod.WAVG:
        consumed_parts = add_value(consumed_parts, average_cost)
    return Consumption(consumed_parts, remainders)


def sort_layers_for_outflow(layers: Sequence[Layer], method: ValuationMethod) -> list[Layer]:
    """Earliest expiry first, then by arrival: newest first under LIFO, otherwise oldest first."""
    direction = -1 if method == ValuationMethod.LIFO else 1
    return sorted(
        layers, key=lambda layer: (layer.expiry_date or date.max, direction * layer.sequence)
    )


def find_transferred_layers(
    layers: Sequence[Layer], qty: Decimal, value: Decimal, method: ValuationMethod
) -> list[Layer]:
    """Return the newest consecutively created layers that total `qty` and `value`, or none."""
    newest_first = sorted(layers, key=lambda layer: layer.id, reverse=True)
    start_index, total_qty, total_value = 0, ZERO, ZERO
    for end_index, layer in enumerate(newest_first, 1):
        total_qty += layer.qty
        total_value += layer.value
        while total_qty > qty:
            total_qty -= newest_first[start_index].qty
            total_value -= newest_first[start_index].value
            start_index += 1
        if total_qty == qty and (method == ValuationMethod.WAVG or total_value == value):
            return newest_first[start_index:end_index]
    return []


def add_value(layers: Sequence[Layer], amount: Decimal) -> list[Layer]:
    """Spread `amount` over `layers` in proportion to their quantities."""
    shares = allocate_amount(amount, [layer.qty for layer in layers])
    return [
        replace(layer, value=layer.value + share)
        for layer, share in zip(layers, shares, strict=True)
    ]


def calculate_share(total_value: Decimal, qty: Decimal, total_qty: Decimal) -> Decimal:
    """Return the value of `qty` out of `total_qty`. The last unit takes the exact remainder."""
    return total_value if qty == total_qty else round_money(total_value * qty / total_qty)


def calculate_unit_cost(value: Decimal, qty: Decimal) -> Decimal:
    return round_unit_cost(value / qty)
