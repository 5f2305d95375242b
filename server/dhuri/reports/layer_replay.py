"""Rebuilds one item's stock layers from its moves, since a consumed layer is deleted."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.tenancy import ValuationMethod

BatchKey = tuple[str, date | None]
"""The batch number and the expiry date."""
PoolKey = tuple[UUID, UUID | None]
"""The location id and the holder id."""


@dataclass
class ReplayedLayer:
    qty: Decimal
    unit_cost: Decimal
    received_at: datetime
    ref_id: UUID


@dataclass
class ReplayedPool:
    """`qty` and `value` are the sums of the moves. The layers only apportion them by age."""

    method: ValuationMethod
    qty: Decimal = ZERO
    value: Decimal = ZERO
    layers: dict[BatchKey, list[ReplayedLayer]] = field(default_factory=lambda: defaultdict(list))
    deficits: dict[BatchKey, Decimal] = field(default_factory=lambda: defaultdict(Decimal))
    """The quantity of backdated outflows whose receipt is not among the replayed moves."""

    def add_layers(self, batch: BatchKey, layers: Iterable[ReplayedLayer]) -> None:
        self.layers[batch].extend(layers)
        if deficit := self.deficits.pop(batch, None):
            self.take_layers(batch, deficit)

    def take_layers(
        self, batch: BatchKey, qty: Decimal, ref_id: UUID | None = None
    ) -> list[ReplayedLayer]:
        """The layers that `ref_id` created go first, because such an outflow is a reversal."""
        direction = -1 if self.method == ValuationMethod.LIFO else 1
        layers, parts = self.layers[batch], []
        for layer in sorted(layers[::direction], key=lambda layer: layer.ref_id != ref_id):
            part = replace(layer, qty=min(layer.qty, qty))
            parts.append(part)
            layer.qty -= part.qty
            qty -= part.qty
            if not qty:
                break
        self.layers[batch] = [layer for layer in layers if layer.qty]
        self.deficits[batch] += qty
        return parts

    def sum_received_before(self, cutoff: datetime) -> tuple[Decimal, Decimal]:
        """Return the quantity and value of the layers that are older than `cutoff`."""
        layers = [layer for batch_layers in self.layers.values() for layer in batch_layers]
        old_layers = [layer for layer in layers if layer.received_at < cutoff]
        old_qty = sum_decimals(layer.qty for layer in old_layers)
        if not (old_weight := self.sum_weights(old_layers)):
            return old_qty, ZERO
        return old_qty, round_money(self.value * old_weight / self.sum_weights(layers))

    def sum_weights(self, layers: Iterable[ReplayedLayer]) -> Decimal:
        is_averaged = self.method == ValuationMethod.WAVG
        return sum_decimals(layer.qty * (1 if is_averaged else layer.unit_cost) for layer in layers)


def replay_moves(moves: Iterable[Row[Any]], method: ValuationMethod) -> dict[PoolKey, ReplayedPool]:
    """`moves` are in posting order, with a transfer's outflow before its inflow."""
    pools: dict[PoolKey, ReplayedPool] = defaultdict(lambda: ReplayedPool(method))
    # Holds layers between the two moves of a transfer, by source and destination location.
    transfers: dict[tuple[UUID, UUID], ReplayedPool] = defaultdict(lambda: ReplayedPool(method))
    for move in moves:
        pool, batch = pools[move.location_id, move.holder_id], (move.batch_number, move.expiry_date)
        pool.qty += move.qty
        pool.value += move.value
        if move.qty < 0:
            parts = pool.take_layers(batch, -move.qty, move.ref_id)
            if move.counterpart_location_id:
                transfers[move.location_id, move.counterpart_location_id].add_layers(batch, parts)
        elif move.counterpart_location_id:
            transfer = transfers[move.counterpart_location_id, move.location_id]
            pool.add_layers(batch, build_inflow_layers(move, transfer.take_layers(batch, move.qty)))
            # A transferred layer keeps its position in the FIFO or LIFO order.
            pool.layers[batch].sort(key=lambda layer: layer.received_at)
        else:
            pool.add_layers(batch, build_inflow_layers(move, []))
    return pools


def build_inflow_layers(move: Row[Any], parts: list[ReplayedLayer]) -> list[ReplayedLayer]:
    """Transferred `parts` keep their receipt time. The rest of `move.qty` is a new layer."""
    if new_qty := move.qty - sum_decimals(part.qty for part in parts):
        parts = [*parts, ReplayedLayer(new_qty, move.value / move.qty, move.at, move.ref_id)]
    added_cost = (move.value - sum_decimals(part.qty * part.unit_cost for part in parts)) / move.qty
    return [
        ReplayedLayer(part.qty, part.unit_cost + added_cost, part.received_at, move.ref_id)
        for part in parts
    ]
