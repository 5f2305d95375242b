"""Loads balances with their layers, changes them in memory, and saves them in bulk."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select

from dhuri.companies.models import Location
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.identifiers import generate_id
from dhuri.core.money import ZERO
from dhuri.core.tables import Record
from dhuri.core.tenancy import ValuationMethod
from dhuri.inventory.models import Item, StockBalance, StockLayer
from dhuri.inventory.movements import StockKey
from dhuri.inventory.valuation import Layer, calculate_share, calculate_unit_cost, consume_layers

balance_columns, layer_columns = StockBalance.__table__.c, StockLayer.__table__.c

SELECT_BALANCES = select(
    *balance_columns["id", "qty", "value", "counted_at", "needs_recount"]
).where(balance_columns.id.in_(bindparam("ids")))
SELECT_LAYERS = select(
    *layer_columns["id", "balance_id", "received_at", "sequence", "batch_number", "expiry_date"],
    layer_columns.qty_remaining.label("qty"),
    layer_columns.value_remaining.label("value"),
).where(layer_columns.balance_id.in_(bindparam("ids")))


@dataclass
class StockPool:
    key: StockKey
    item: Item
    location: Location
    method: ValuationMethod
    qty: Decimal = ZERO
    value: Decimal = ZERO
    counted_at: datetime | None = None
    needs_recount: bool = False
    layers: dict[UUID, Layer] = field(default_factory=dict)
    changed_layer_ids: set[UUID] = field(default_factory=set)

    def list_open_layers(self) -> list[Layer]:
        return [layer for layer in self.layers.values() if layer.qty]

    def add_layers(self, parts: Iterable[Layer]) -> None:
        for part in parts:
            layer_value = ZERO if self.method == ValuationMethod.WAVG else part.value
            self.set_layer(replace(part, id=generate_id(), value=layer_value))
            self.qty += part.qty
            self.value += part.value

    def take_from_layers(
        self, layers: Sequence[Layer], qty: Decimal, original_value: Decimal | None = None
    ) -> list[Layer]:
        """Under WAVG, `original_value` replaces the average if the rest keeps some value."""
        average_cost = calculate_share(self.value, qty, self.qty)
        if original_value is not None and qty < self.qty and original_value < self.value:
            average_cost = original_value
        consumption = consume_layers(layers, qty, self.method, average_cost)
        for remainder in consumption.remainders:
            self.set_layer(remainder)
        self.qty -= qty
        self.value -= consumption.cost
        return consumption.consumed_parts

    def set_layer(self, layer: Layer) -> None:
        self.layers[layer.id] = layer
        self.changed_layer_ids.add(layer.id)

    def build_key_record(self) -> Record:
        return {
            "item_id": self.key.item_id,
            "location_id": self.key.location_id,
            "holder_id": self.key.holder_id,
            "branch_id": self.location.branch_id,
        }


def load_pools(
    context: ReadContext, keys: Collection[StockKey], outflow_keys: Collection[StockKey] = ()
) -> dict[StockKey, StockPool]:
    """Load the pools of `keys` in a fixed number of queries. Only `outflow_keys` get layers."""
    items = context.get_rows(Item, (key.item_id for key in keys), "item_id")
    locations = context.get_rows(Location, (key.location_id for key in keys), "location_id")
    records = context.fetch_rows(SELECT_BALANCES, ids=[key.balance_id for key in keys])
    balances = {record.pop("id"): record for record in records}
    pools = {
        key.balance_id: StockPool(
            key,
            items[key.item_id],
            locations[key.location_id],
            context.company.valuation,
            **balances.get(key.balance_id, {}),
        )
        for key in keys
    }
    if outflow_ids := [key.balance_id for key in outflow_keys]:
        for record in context.fetch_rows(SELECT_LAYERS, ids=outflow_ids):
            pool = pools[record.pop("balance_id")]
            pool.layers[record["id"]] = Layer(**record)
    return {pool.key: pool for pool in pools.values()}


def save_pools(context: WriteContext, pools: Collection[StockPool]) -> None:
    changed_layers = [
        (pool, pool.layers[layer_id]) for pool in pools for layer_id in pool.changed_layer_ids
    ]
    open_layers = [build_layer_record(pool, layer) for pool, layer in changed_layers if layer.qty]
    empty_layers = [
        pool.build_key_record() | {"id": layer.id}
        for pool, layer in changed_layers
        if not layer.qty
    ]
    context.upsert_records(StockBalance, [build_balance_record(pool) for pool in pools])
    context.upsert_records(StockLayer, open_layers)
    context.delete_records(StockLayer, empty_layers)


def build_balance_record(pool: StockPool) -> Record:
    return pool.build_key_record() | {
        "id": pool.key.balance_id,
        "qty": pool.qty,
        "value": pool.value,
        "counted_at": pool.counted_at,
        "needs_recount": pool.needs_recount,
    }


def build_layer_record(pool: StockPool, layer: Layer) -> Record:
    return pool.build_key_record() | {
        "id": layer.id,
        "balance_id": pool.key.balance_id,
        "qty_remaining": layer.qty,
        "value_remaining": layer.value,
        "unit_cost": calculate_unit_cost(layer.value, layer.qty),
        "received_at": layer.received_at,
        "sequence": layer.sequence,
        "batch_number": layer.batch_number,
        "expiry_date": layer.expiry_date,
    }
