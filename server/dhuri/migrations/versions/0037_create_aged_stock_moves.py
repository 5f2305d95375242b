"""Create aged_stock_moves, and fill it by replaying the moves in FIFO or LIFO order."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0037"
down_revision = "0036"

MIN_AGE_DAYS = 31
BUSINESS_UTC_OFFSET = timedelta(hours=5, minutes=30)
COPIED_NAMES = ("company_id", "revision", "item_id", "location_id", "branch_id", "date")
AGED_MOVES = sa.table(
    "aged_stock_moves", *map(sa.column, (*COPIED_NAMES, "id", "received_on", "qty", "value"))
)
ITEMS = sa.text("""
SELECT items.id, companies.valuation FROM items JOIN companies ON companies.id = items.company_id
""")
# Among moves of one revision and time, receipts go first, then transfers, then issues.
ITEM_MOVES = sa.text(f"""
SELECT {", ".join(COPIED_NAMES)}, holder_id, counterpart_location_id, ref_id,
    batch_number, expiry_date, qty, value, at
FROM stock_moves WHERE item_id = :item_id
ORDER BY revision, at, IF(counterpart_location_id IS NULL, IF(qty > 0, 0, 3), IF(qty > 0, 2, 1)), id
""")


@dataclass
class Layer:
    qty: Decimal
    unit_cost: Decimal
    received_at: datetime
    ref_id: bytes


def upgrade() -> None:
    op.create_table(
        "aged_stock_moves",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("location_id", sa.BINARY(16), nullable=False),
        sa.Column("branch_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("received_on", sa.Date(), nullable=False),
        sa.Column("qty", sa.Numeric(18, 3), nullable=False),
        sa.Column("value", sa.Numeric(18, 2), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.Index(op.f("ix_aged_stock_moves_company_id_revision"), "company_id", "revision"),
        sa.Index(
            "ix_aged_stock_moves_covering",
            *("company_id", "date", "received_on", "item_id", "location_id", "qty", "value"),
        ),
    )
    connection = op.get_bind()
    for item_id, valuation in connection.execute(ITEMS).all():
        backfill_item(connection, item_id, valuation)


def backfill_item(connection: sa.Connection, item_id: bytes, valuation: str) -> None:
    moves = connection.execute(ITEM_MOVES, {"item_id": item_id})
    records = [
        record
        for move, parts in replay_moves(moves, is_lifo=valuation == "LIFO")
        for record in iterate_records(move, parts, is_averaged=valuation == "WAVG")
    ]
    if records:
        connection.execute(AGED_MOVES.insert(), records)


def replay_moves(
    moves: Iterable[sa.Row[Any]], is_lifo: bool
) -> Iterator[tuple[sa.Row[Any], list[Layer]]]:
    """Yield each move with the parts of the layers that it took or added."""
    pools: dict[tuple[Any, ...], list[Layer]] = defaultdict(list)
    # Holds layers between the two moves of a transfer, by source and destination location.
    transfers: dict[tuple[Any, ...], list[Layer]] = defaultdict(list)
    for move in moves:
        batch, counterpart_id = (move.batch_number, move.expiry_date), move.counterpart_location_id
        layers = pools[move.location_id, move.holder_id, batch]
        if move.qty < 0:
            parts = take_layers(layers, -move.qty, is_lifo, move.ref_id)
            if counterpart_id:
                transfers[move.location_id, counterpart_id, batch] += map(replace, parts)
        else:
            parts = take_layers(transfers[counterpart_id, move.location_id, batch], move.qty)
            parts = build_inflow_layers(move, parts)
            layers += map(replace, parts)
            if counterpart_id:
                # A transferred layer keeps its position in the FIFO or LIFO order.
                layers.sort(key=lambda layer: layer.received_at)
        yield move, parts


def take_layers(
    layers: list[Layer], qty: Decimal, is_lifo: bool = False, ref_id: bytes | None = None
) -> list[Layer]:
    """The layers that `ref_id` created go first, because such an outflow is a reversal."""
    parts = []
    for layer in sorted(layers[:: -1 if is_lifo else 1], key=lambda layer: layer.ref_id != ref_id):
        if not qty:
            break
        parts.append(replace(layer, qty=min(layer.qty, qty)))
        layer.qty -= parts[-1].qty
        qty -= parts[-1].qty
    layers[:] = [layer for layer in layers if layer.qty]
    return parts


def build_inflow_layers(move: sa.Row[Any], parts: list[Layer]) -> list[Layer]:
    """Transferred `parts` keep their receipt time. The rest of `move.qty` is a new layer."""
    if new_qty := move.qty - sum(part.qty for part in parts):
        parts = [*parts, Layer(new_qty, move.value / move.qty, move.at, move.ref_id)]
    added_cost = (move.value - sum(part.qty * part.unit_cost for part in parts)) / move.qty
    return [
        Layer(part.qty, part.unit_cost + added_cost, part.received_at, move.ref_id)
        for part in parts
    ]


def iterate_records(
    move: sa.Row[Any], parts: list[Layer], is_averaged: bool
) -> Iterator[dict[str, Any]]:
    """Share the move's stored value between `parts`, and yield those that are old enough."""
    weights = [part.qty * (1 if is_averaged else max(part.unit_cost, Decimal())) for part in parts]
    remaining_value, remaining_weight = move.value, sum(weights, Decimal())
    for part, weight in zip(parts, weights, strict=True):
        share = remaining_value * weight / remaining_weight if weight else Decimal()
        value = share.quantize(Decimal("0.01"), ROUND_HALF_UP)
        remaining_value, remaining_weight = remaining_value - value, remaining_weight - weight
        received_on = (part.received_at + BUSINESS_UTC_OFFSET).date()
        if (move.date - received_on).days >= MIN_AGE_DAYS:
            yield {name: getattr(move, name) for name in COPIED_NAMES} | {
                "id": uuid4().bytes,
                "received_on": received_on,
                "qty": part.qty.copy_sign(move.qty),
                "value": value,
            }
