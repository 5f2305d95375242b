"""`post_stock_moves` is the only writer of moves, layers, balances and their ledger entries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID

from dhuri.companies.models import LocationType
from dhuri.core.context import WriteContext
from dhuri.core.dates import get_current_time
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.identifiers import generate_id
from dhuri.core.money import sum_decimals
from dhuri.core.tables import Record
from dhuri.inventory.aged_moves import iterate_aged_moves
from dhuri.inventory.models import AgedStockMove, Item, StockMove
from dhuri.inventory.month_totals import add_to_month_totals
from dhuri.inventory.movements import Inflow, Movement, Outflow, StockKey, Transfer
from dhuri.inventory.stock_pools import StockPool, load_pools, save_pools
from dhuri.inventory.valuation import Layer, add_value, calculate_unit_cost, find_transferred_layers
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines

STOCK_ACCOUNTS = {
    LocationType.WAREHOUSE: AccountCode.INVENTORY,
    LocationType.FACTORY: AccountCode.INVENTORY,
    LocationType.SHOP: AccountCode.INVENTORY,
    LocationType.REJECTION: AccountCode.INVENTORY,
    LocationType.WORK_IN_PROGRESS: AccountCode.WORK_IN_PROGRESS,
    LocationType.IN_TRANSIT: AccountCode.STOCK_IN_TRANSIT,
    LocationType.SUBCONTRACTOR: AccountCode.STOCK_AT_SUBCONTRACTORS,
}
"""CUSTOMER_OWNED has no account, because that stock has no value in the company's books."""


def post_stock_moves(
    context: WriteContext, source: PostingSource, movements: Sequence[Movement]
) -> list[Decimal]:
    """Apply `movements` in order, and return the value that each took out of or put into `key`.

    The query count does not depend on the number of movements. The calling service checks that
    the user may post to the locations.
    """
    if not movements:
        return []
    keys = {movement.key for movement in movements}
    keys |= {movement.destination_key for movement in movements if isinstance(movement, Transfer)}
    outflow_keys = {movement.key for movement in movements if not isinstance(movement, Inflow)}

    posting = StockPosting(context, source, load_pools(context, keys, outflow_keys))
    values = [posting.apply_movement(movement) for movement in movements]

    post_ledger_lines(context, source, posting.ledger_lines, is_stock_posting=True)
    save_pools(context, posting.pools.values())
    context.insert_records(StockMove, posting.moves)
    context.insert_records(AgedStockMove, posting.aged_moves)
    add_to_month_totals(context, posting.moves)
    return values


@dataclass
class StockPosting:
    """Collects the moves and ledger lines of one posting while it changes `pools` in memory."""

    context: WriteContext
    source: PostingSource
    pools: dict[StockKey, StockPool]
    moves: list[Record] = field(default_factory=list)
    aged_moves: list[Record] = field(default_factory=list)
    ledger_lines: list[LedgerLine] = field(default_factory=list)

    def apply_movement(self, movement: Movement) -> Decimal:
        if movement.qty <= 0:
            raise ValueError(f"qty must be positive, got {movement.qty}")
        pool = self.pools[movement.key]
        require_stock_item(pool.item, movement.error_field)

        first_move_index = len(self.moves)
        match movement:
            case Inflow():
                parts = self.apply_inflow(pool, movement)
            case Outflow():
                parts = self.apply_outflow(pool, movement)
            case Transfer():
                parts = self.apply_transfer(pool, movement)
        if movement.move_id:
            self.moves[first_move_index]["id"] = movement.move_id
        return sum_values(parts)

    def apply_inflow(self, pool: StockPool, inflow: Inflow) -> list[Layer]:
        part = Layer(
            id=generate_id(),
            qty=inflow.qty,
            value=inflow.value,
            received_at=inflow.entered_at or get_current_time(),
            sequence=self.context.generate_sequence(),
            batch_number=inflow.batch_number,
            expiry_date=inflow.expiry_date,
        )
        pool.add_layers([part])
        self.record_moves(pool, inflow, [part], sign=1)
        self.add_ledger_line(pool, inflow.credit_account, -inflow.value)
        if inflow.sets_latest_cost and inflow.value:
            set_latest_cost(pool.item, calculate_unit_cost(inflow.value, inflow.qty))
        return [part]

    def apply_outflow(self, pool: StockPool, outflow: Outflow) -> list[Layer]:
        parts = take_stock(pool, outflow, self.source.date if outflow.excludes_expired else None)
        self.record_moves(pool, outflow, parts, sign=-1)
        self.add_ledger_line(pool, outflow.debit_account, sum_values(parts))
        if inflow := outflow.reversed_inflow:
            discard_latest_cost(pool, calculate_unit_cost(inflow.value, outflow.qty))
        return parts

    def apply_transfer(self, pool: StockPool, transfer: Transfer) -> list[Layer]:
        destination = self.pools[transfer.destination_key]
        if get_owner_party_id(pool) != get_owner_party_id(destination):
            raise ValueError(f"transfer would change the owner of the stock: {transfer}")
        parts = take_stock(pool, transfer, unexpired_on=None)
        arriving_parts = add_value(parts, transfer.added_value)
        destination.add_layers(arriving_parts)
        self.record_moves(pool, transfer, parts, sign=-1, counterpart=destination)
        self.record_moves(destination, transfer, arriving_parts, sign=1, counterpart=pool)
        self.add_ledger_line(destination, transfer.added_value_account, -transfer.added_value)
        return parts

    def record_moves(
        self,
        pool: StockPool,
        movement: Movement,
        parts: Sequence[Layer],
        sign: int,
        counterpart: StockPool | None = None,
    ) -> None:
        """Record one move per batch in `parts`, and the change to the pool's stock account."""
        entered_at = movement.entered_at or get_current_time()
        if pool.counted_at and entered_at < pool.counted_at:
            pool.needs_recount = True
        if total_value := sum_values(parts):
            self.add_ledger_line(pool, STOCK_ACCOUNTS[pool.location.type], sign * total_value)

        shared_values = pool.build_key_record() | {
            "client_op_id": self.context.client_op_id,
            "counterpart_location_id": counterpart.location.id if counterpart else None,
            "ref_type": self.source.ref_type,
            "ref_id": self.source.ref_id,
            "ref_line_id": movement.ref_line_id,
            "ref_number": self.source.ref_number,
            "narration": self.source.narration,
            "date": self.source.date,
            "at": entered_at,
        }
        self.aged_moves += iterate_aged_moves(shared_values, parts, sign)
        for (batch_number, expiry_date), batch_parts in group_layers_by_batch(parts).items():
            qty = sum_decimals(part.qty for part in batch_parts)
            value = sum_values(batch_parts)
            batch_values = {
                "qty": sign * qty,
                "value": sign * value,
                "unit_cost": calculate_unit_cost(value, qty),
                "batch_number": batch_number,
                "expiry_date": expiry_date,
            }
            self.moves.append(shared_values | batch_values)

    def add_ledger_line(self, pool: StockPool, account: str, amount: Decimal) -> None:
        self.ledger_lines.append(LedgerLine(account, amount, pool.location.branch_id))


def require_stock_item(item: Item, field: str) -> None:
    if item.is_service:
        raise InvalidInputError(f"{item.name} is a service, so it has no stock.", field=field)


def take_stock(pool: StockPool, movement: Movement, unexpired_on: date | None) -> list[Layer]:
    layers = pool.list_open_layers()
    description = pool.item.name
    if movement.batch_number or movement.is_batch_exact:
        layers = [layer for layer in layers if layer.batch_number == movement.batch_number]
    if movement.batch_number:
        description += f" in batch {movement.batch_number}"
    elif movement.is_batch_exact and len(layers) < len(pool.list_open_layers()):
        description += " without a batch"
    if unexpired_on and any(is_expired(layer, unexpired_on) for layer in layers):
        layers = [layer for layer in layers if not is_expired(layer, unexpired_on)]
        description += " that has not expired"

    available_qty = sum_decimals(layer.qty for layer in layers)
    if available_qty < movement.qty:
        raise ConflictError(
            f"Not enough stock. {pool.location.name} has "
            f"{format_quantity(available_qty, pool.item.uom)} of {description}.",
            code="not_enough_stock",
            field=movement.error_field,
        )
    if isinstance(movement, Outflow) and (inflow := movement.reversed_inflow):
        if inflow.entered_at:
            inflow_layers = [layer for layer in layers if layer.received_at == inflow.entered_at]
        else:
            inflow_layers = find_transferred_layers(layers, movement.qty, inflow.value, pool.method)
        if sum_decimals(layer.qty for layer in inflow_layers) >= movement.qty:
            return pool.take_from_layers(inflow_layers, movement.qty, inflow.value)
    return pool.take_from_layers(layers, movement.qty)


def set_latest_cost(item: Item, unit_cost: Decimal) -> None:
    # Assigning an equal value would still make the next flush inspect the row.
    if item.latest_cost != unit_cost or not item.has_default_cost:
        item.latest_cost, item.has_default_cost = unit_cost, True


def discard_latest_cost(pool: StockPool, reversed_unit_cost: Decimal) -> None:
    """Replace a default cost that came from a reversed inflow with the cost of what is left."""
    item = pool.item
    if item.latest_cost == reversed_unit_cost:
        item.latest_cost = calculate_unit_cost(pool.value, pool.qty) if pool.qty else None
        item.has_default_cost = item.default_cost is not None


def is_expired(layer: Layer, business_date: date) -> bool:
    return layer.expiry_date is not None and layer.expiry_date < business_date


def get_owner_party_id(pool: StockPool) -> UUID | None:
    return pool.location.party_id if pool.location.type == LocationType.CUSTOMER_OWNED else None


def group_layers_by_batch(parts: Sequence[Layer]) -> dict[tuple[str, date | None], list[Layer]]:
    parts_by_batch = defaultdict(list)
    for part in parts:
        parts_by_batch[part.batch_number, part.expiry_date].append(part)
    return parts_by_batch


def sum_values(parts: Sequence[Layer]) -> Decimal:
    return sum_decimals(part.value for part in parts)
