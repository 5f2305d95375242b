"""Stock in, stock out and transfers that a user enters without a document."""

from dataclasses import replace
from decimal import Decimal

from dhuri.companies.locations import get_location
from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date, resolve_entry_time
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import round_money
from dhuri.core.records import fetch_written_records
from dhuri.core.tables import Record
from dhuri.inventory.entities import STOCK_MOVES
from dhuri.inventory.models import Item
from dhuri.inventory.movements import Inflow, Movement, Outflow, StockKey, Transfer
from dhuri.inventory.posting import post_stock_moves
from dhuri.inventory.schemas import StockEntry, StockMoveCreate, StockTransferCreate
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import PostingSource


def create_stock_move(context: WriteContext, body: StockMoveCreate) -> Record:
    """Return the move. An outflow that spans batches returns the first; all share `ref_id`."""
    item = context.get_row(Item, body.item_id, "item_id")
    key = StockKey(item.id, get_location(context, body.location_id).id)
    account = AccountCode.OPENING_BALANCE if body.is_opening_stock else AccountCode.STOCK_ADJUSTMENT
    movement: Movement
    if body.qty < 0:
        movement = Outflow(key=key, qty=-body.qty, debit_account=account)
    else:
        require_batch_number(item, body.batch_number)
        value = round_money(body.qty * resolve_unit_cost(item, body.unit_cost))
        movement = Inflow(
            key=key, qty=body.qty, value=value, credit_account=account, expiry_date=body.expiry_date
        )
    return post_entry(context, "stock_move", body, movement)


def create_stock_transfer(context: WriteContext, body: StockTransferCreate) -> Record:
    """Move stock within one branch, and return the outgoing move."""
    origin = get_location(context, body.from_location_id, "from_location_id")
    destination = get_location(context, body.to_location_id, "to_location_id")
    if destination.id == origin.id:
        raise InvalidInputError("Choose a different location.", field="to_location_id")
    if destination.branch_id != origin.branch_id:
        raise InvalidInputError(
            "Stock goes to another branch on a transfer, which you create under Orders.",
            field="to_location_id",
        )
    key = StockKey(body.item_id, origin.id)
    transfer = Transfer(key=key, qty=body.qty, to_location_id=destination.id)
    return post_entry(context, "stock_transfer", body, transfer)


def post_entry(
    context: WriteContext, ref_type: str, entry: StockEntry, movement: Movement
) -> Record:
    entered_at = resolve_entry_time(entry.at)
    source = PostingSource(
        ref_type, entry.id, get_business_date(entered_at), narration=entry.narration
    )
    entered_movement = replace(
        movement, batch_number=entry.batch_number, entered_at=entered_at, move_id=entry.id
    )
    post_stock_moves(context, source, [entered_movement])
    return fetch_written_records(context, STOCK_MOVES, [entry.id])[0]


def resolve_unit_cost(item: Item, unit_cost: Decimal | None, field: str = "unit_cost") -> Decimal:
    """Return `unit_cost`, else the item's latest cost, else its purchase rate."""
    for candidate in (unit_cost, item.latest_cost, item.purchase_rate):
        if candidate is not None:
            return candidate
    raise InvalidInputError(f"Enter the cost of {item.name}.", field=field)


def require_batch_number(item: Item, batch_number: str, field: str = "batch_number") -> None:
    if item.is_batch_tracked and not batch_number:
        raise InvalidInputError(f"Enter the batch number of {item.name}.", field=field)
