"""A count posts its difference from the stock at the time of counting, not of syncing."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Executable, func, select

from dhuri.companies.locations import get_location
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date, resolve_entry_time
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.tables import Record
from dhuri.inventory.manual_moves import require_batch_number, resolve_unit_cost
from dhuri.inventory.models import StockBalance, StockCount, StockMove
from dhuri.inventory.movements import Inflow, Movement, Outflow, StockKey
from dhuri.inventory.posting import post_stock_moves, require_stock_item
from dhuri.inventory.schemas import CountLine, StockCountCreate
from dhuri.inventory.stock_pools import StockPool, load_pools
from dhuri.inventory.valuation import Layer
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import PostingSource


@dataclass
class Variance:
    """One counted line, compared with the stock at its `counted_at`."""

    line: CountLine
    pool: StockPool
    counted_at: datetime
    field_prefix: str
    is_superseded: bool = False
    needs_recount: bool = False
    qty: Decimal = ZERO
    value: Decimal = ZERO

    def includes_batch(self, batch_number: str | None) -> bool:
        return batch_number is None or self.line.batch_number in (None, batch_number)

    def list_layers(self) -> list[Layer]:
        layers = self.pool.layers.values()
        return [layer for layer in layers if self.includes_batch(layer.batch_number)]


def create_stock_count(context: WriteContext, body: StockCountCreate) -> StockCount:
    location = get_location(context, body.location_id)
    [variance] = calculate_variances(context, location.id, {"": body})
    source = PostingSource("stock_count", body.id, get_business_date(variance.counted_at))
    post_variances(context, source, [variance])
    return context.get_row(StockCount, body.id)


def calculate_variances(
    context: ReadContext, location_id: UUID, lines_by_field_prefix: dict[str, CountLine]
) -> list[Variance]:
    """The query count does not depend on the number of lines."""
    keys = {StockKey(line.item_id, location_id) for line in lines_by_field_prefix.values()}
    pools = {key.item_id: pool for key, pool in load_pools(context, keys, keys).items()}
    variances = [
        Variance(line, pools[line.item_id], resolve_entry_time(line.counted_at), field_prefix)
        for field_prefix, line in lines_by_field_prefix.items()
    ]
    validate_lines(variances)

    start_time = min(variance.counted_at for variance in variances)
    moves = fetch_records_by_item(context, select_moves_after(location_id, list(pools), start_time))
    counts = fetch_records_by_item(context, select_latest_counts(location_id, list(pools)))
    for variance in variances:
        item_id = variance.line.item_id
        # A later count has already corrected the stock, so an earlier one is only recorded.
        variance.is_superseded = bool(filter_later_records(variance, counts[item_id]))
        if not variance.is_superseded:
            later_moves = filter_later_records(variance, moves[item_id])
            end_qty = variance.line.counted_qty + sum_decimals(move["qty"] for move in later_moves)
            # A negative `end_qty` means that more has left since than the count found.
            variance.needs_recount = end_qty < 0
            stock_qty = sum_decimals(layer.qty for layer in variance.list_layers())
            variance.qty = max(end_qty, ZERO) - stock_qty
    return variances


def validate_lines(variances: Sequence[Variance]) -> None:
    batch_numbers_by_item_id: dict[UUID, list[str | None]] = defaultdict(list)
    for variance in variances:
        item, field = variance.pool.item, f"{variance.field_prefix}item_id"
        require_stock_item(item, field)
        batch_numbers = batch_numbers_by_item_id[item.id]
        if any(map(variance.includes_batch, batch_numbers)):
            raise InvalidInputError(f"{item.name} is counted twice.", field=field)
        batch_numbers.append(variance.line.batch_number)


def filter_later_records(variance: Variance, records: Sequence[Record]) -> list[Record]:
    return [
        record
        for record in records
        if record["at"] > variance.counted_at and variance.includes_batch(record["batch_number"])
    ]


def select_moves_after(location_id: UUID, item_ids: list[UUID], timestamp: datetime) -> Executable:
    moves = StockMove.__table__.c
    return select(moves.item_id, moves.batch_number, moves.at, moves.qty).where(
        moves.item_id.in_(item_ids),
        moves.location_id == location_id,
        moves.holder_id.is_(None),
        moves.at > timestamp,
    )


def select_latest_counts(location_id: UUID, item_ids: list[UUID]) -> Executable:
    counts = StockCount.__table__.c
    return (
        select(counts.item_id, counts.batch_number, func.max(counts.counted_at).label("at"))
        .where(counts.item_id.in_(item_ids), counts.location_id == location_id)
        .group_by(counts.item_id, counts.batch_number)
    )


def fetch_records_by_item(context: ReadContext, statement: Executable) -> dict[UUID, list[Record]]:
    records_by_item_id = defaultdict(list)
    for record in context.fetch_rows(statement):
        records_by_item_id[record["item_id"]].append(record)
    return records_by_item_id


def post_variances(
    context: WriteContext,
    source: PostingSource,
    variances: Sequence[Variance],
    location_count_id: UUID | None = None,
) -> None:
    """Correct the stock, set `value` on each of `variances`, and record them as counts."""
    differences = [variance for variance in variances if variance.qty]
    values = post_stock_moves(context, source, list(map(build_correction, differences)))
    for variance, value in zip(differences, values, strict=True):
        variance.value = value if variance.qty > 0 else -value
    mark_balances_counted(context, variances)
    records = [build_count_record(variance, location_count_id) for variance in variances]
    context.insert_records(StockCount, records)


def build_correction(variance: Variance) -> Movement:
    line, pool, prefix = variance.line, variance.pool, variance.field_prefix
    qty, account = abs(variance.qty), AccountCode.STOCK_ADJUSTMENT
    movement: Movement
    if variance.qty < 0:
        movement = Outflow(key=pool.key, qty=qty, debit_account=account)
    else:
        if line.batch_number is None:
            require_batch_number(pool.item, "", f"{prefix}batch_number")
        unit_cost = resolve_unit_cost(pool.item, line.unit_cost, f"{prefix}unit_cost")
        batch_layers = variance.list_layers() if line.batch_number else []
        movement = Inflow(
            key=pool.key,
            qty=qty,
            value=round_money(qty * unit_cost),
            credit_account=account,
            expiry_date=batch_layers[0].expiry_date if batch_layers else line.expiry_date,
        )
    return replace(
        movement,
        batch_number=line.batch_number or "",
        is_batch_exact=line.batch_number is not None,
        entered_at=variance.counted_at,
        ref_line_id=line.id,
    )


def mark_balances_counted(context: WriteContext, variances: Sequence[Variance]) -> None:
    recount_keys = {variance.pool.key for variance in variances if variance.needs_recount}
    records = {}
    for variance in sorted(variances, key=lambda variance: variance.counted_at):
        pool = variance.pool
        counted_at = max(variance.counted_at, pool.counted_at or variance.counted_at)
        keeps_flag = pool.needs_recount and variance.counted_at < counted_at
        records[pool.key] = pool.build_key_record() | {
            "id": pool.key.balance_id,
            "counted_at": counted_at,
            "needs_recount": keeps_flag or pool.key in recount_keys,
        }
    context.upsert_records(StockBalance, list(records.values()))


def build_count_record(variance: Variance, location_count_id: UUID | None) -> Record:
    return variance.line.model_dump(include={"id", "item_id", "batch_number", "counted_qty"}) | {
        "location_id": variance.pool.location.id,
        "branch_id": variance.pool.location.branch_id,
        "location_count_id": location_count_id,
        "counted_at": variance.counted_at,
        "difference_qty": variance.qty,
        "difference_value": variance.value,
        "is_superseded": variance.is_superseded,
    }
