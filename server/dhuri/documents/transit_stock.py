"""Assigns a transfer's stock in transit to its lines, which share one pool for each item."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from decimal import Decimal
from uuid import UUID, uuid5

from dhuri.companies.models import Location, LocationType
from dhuri.core.context import WriteContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.documents.models import Document, DocumentLine
from dhuri.documents.stock_lines import MovementFields, iterate_stock_lines
from dhuri.inventory.stock_pools import StockPool, load_pools
from dhuri.inventory.valuation import Layer, consume_layers


def ensure_transit_location(context: WriteContext, document: Document) -> Location:
    """Each pair of branches has its own location, so that only the two ends see its stock."""
    location_id = uuid5(document.branch_id, f"{LocationType.IN_TRANSIT}:{document.to_branch_id}")
    return context.session.get(Location, location_id) or context.add_row(
        Location(
            id=location_id,
            type=LocationType.IN_TRANSIT,
            name=f"In transit to {document.party_name}",
            branch_id=document.branch_id,
            to_branch_id=document.to_branch_id,
        )
    )


def iterate_transit_batches(
    context: WriteContext,
    document: Document,
    lines: Sequence[DocumentLine],
    quantities: Mapping[UUID, Decimal] | None = None,
) -> Iterator[MovementFields]:
    """Yield the fields of one movement per line and batch. Each needs `is_batch_exact=True`.

    `quantities` is by line id. The default is all the stock in transit.
    """
    location = ensure_transit_location(context, document)
    stock_lines = list(iterate_stock_lines(lines, location.id, holder_id=document.id))
    keys = {fields["key"] for _, fields in stock_lines}
    pools = load_pools(context, keys, keys)
    for line, fields in stock_lines:
        pool = pools[fields["key"]]
        parts = reserve_line_stock(pool, line)
        if quantities is not None:
            parts = consume_layers(parts, quantities.get(line.id, ZERO), pool.method).consumed_parts
        for batch_number, qty in sum_batch_quantities(parts).items():
            yield fields | {"batch_number": batch_number, "qty": qty}


def reserve_line_stock(pool: StockPool, line: DocumentLine) -> list[Layer]:
    """Remove the undelivered quantity of `line` from `pool`: its own batch first, then any."""
    pending_qty = line.base_qty - line.delivered_qty
    batch_layers = [
        layer
        for layer in pool.list_open_layers()
        if line.batch_number and layer.batch_number == line.batch_number
    ]
    batch_qty = min(pending_qty, sum_decimals(layer.qty for layer in batch_layers))
    batch_parts = pool.take_from_layers(batch_layers, batch_qty)
    return batch_parts + pool.take_from_layers(pool.list_open_layers(), pending_qty - batch_qty)


def sum_batch_quantities(parts: Sequence[Layer]) -> dict[str, Decimal]:
    quantities: dict[str, Decimal] = defaultdict(Decimal)
    for part in parts:
        quantities[part.batch_number] += part.qty
    return quantities
