"""Moves a work order's components between a store and work in progress, and consumes them."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select

from dhuri.companies.locations import derive_virtual_location_id, get_store
from dhuri.companies.models import Location, LocationType
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import ZERO, sum_decimals
from dhuri.inventory.models import Item, StockBalance
from dhuri.inventory.movements import Outflow, StockKey, Transfer
from dhuri.inventory.posting import post_stock_moves
from dhuri.production.models import WorkOrder, WorkOrderMaterial
from dhuri.production.order_posting import OrderPosting, start_posting
from dhuri.production.schemas import ConsumptionLine, MaterialMove, MaterialMoveLine
from dhuri.production.statuses import get_active_order, mark_order_started

balances = StockBalance.__table__.c

SELECT_HELD_QUANTITIES = select(balances.item_id, balances.qty).where(
    balances.holder_id == bindparam("holder_id"),
    balances.location_id == bindparam("location_id"),
    balances.qty > 0,
)


def issue_material(context: WriteContext, work_order_id: UUID, body: MaterialMove) -> WorkOrder:
    order = move_material(context, work_order_id, body, is_return=False)
    mark_order_started(order)
    return order


def return_material(context: WriteContext, work_order_id: UUID, body: MaterialMove) -> WorkOrder:
    return move_material(context, work_order_id, body, is_return=True)


def move_material(
    context: WriteContext, work_order_id: UUID, body: MaterialMove, *, is_return: bool
) -> WorkOrder:
    order = get_active_order(context, work_order_id)
    if body.location_id:
        get_order_store(context, body.location_id, order.branch_id)
    posting = start_posting(context, order, body.at)
    require_components(context, posting.materials, body.lines, "lines")
    store_id = body.location_id or order.location_id
    transfer_lines(posting, store_id, body.lines, is_return=is_return)
    return order


def return_surplus(posting: OrderPosting) -> None:
    lines = [
        MaterialMoveLine.model_construct(item_id=item_id, qty=qty)
        for item_id, qty in load_held_quantities(posting).items()
    ]
    if lines:
        transfer_lines(posting, posting.order.location_id, lines, is_return=True)


def transfer_lines(
    posting: OrderPosting, store_id: UUID, lines: Sequence[MaterialMoveLine], *, is_return: bool
) -> None:
    transfers = []
    for index, line in enumerate(lines):
        store_key = StockKey(line.item_id, store_id)
        held_key = posting.build_held_key(line.item_id)
        origin, destination = (held_key, store_key) if is_return else (store_key, held_key)
        transfer = Transfer(
            key=origin,
            to_location_id=destination.location_id,
            to_holder_id=destination.holder_id,
            qty=line.qty,
            batch_number=line.batch_number,
            error_field=f"lines.{index}.qty",
            entered_at=posting.entered_at,
        )
        transfers.append(transfer)

    sign, narration = (-1, "Returned from production") if is_return else (1, "Issued to production")
    values = post_stock_moves(posting.context, posting.build_source(narration), transfers)
    for line, value in zip(lines, values, strict=True):
        material = posting.materials[line.item_id]
        material.issued_qty += sign * line.qty
        material.cost += sign * value


def consume_materials(
    posting: OrderPosting, quantities: Mapping[UUID, Decimal], debit_account: str, narration: str
) -> Decimal:
    """Take `quantities` from what was issued and then from the store, and return their value."""
    held_quantities = load_held_quantities(posting)
    parts = []
    for item_id, qty in quantities.items():
        held_qty = held_quantities.get(item_id, ZERO)
        if held_qty:
            parts.append((posting.build_held_key(item_id), min(qty, held_qty)))
        parts.append((StockKey(item_id, posting.order.location_id), qty - held_qty))
    outflows = [
        Outflow(key=key, qty=qty, debit_account=debit_account, entered_at=posting.entered_at)
        for key, qty in parts
        if qty > 0
    ]

    values = post_stock_moves(posting.context, posting.build_source(narration), outflows)
    for outflow, value in zip(outflows, values, strict=True):
        material = posting.materials[outflow.key.item_id]
        material.consumed_qty += outflow.qty
        if outflow.key.holder_id is None:
            material.issued_qty += outflow.qty
            material.cost += value
    return sum_decimals(values)


def load_held_quantities(posting: OrderPosting) -> dict[UUID, Decimal]:
    """Return the order's work in progress, by item id."""
    order = posting.order
    location_id = derive_virtual_location_id(order.branch_id, LocationType.WORK_IN_PROGRESS)
    rows = posting.context.execute_query(
        SELECT_HELD_QUANTITIES, holder_id=order.id, location_id=location_id
    )
    return {row.item_id: row.qty for row in rows}


def require_components(
    context: ReadContext,
    materials: Mapping[UUID, WorkOrderMaterial],
    lines: Sequence[MaterialMoveLine | ConsumptionLine],
    field: str,
) -> None:
    for index, line in enumerate(lines):
        if line.item_id not in materials:
            item_field = f"{field}.{index}.item_id"
            item = context.get_row(Item, line.item_id, item_field)
            message = f"{item.name} is not a component of this work order."
            raise InvalidInputError(message, field=item_field)


def sum_by_item(lines: Sequence[ConsumptionLine]) -> dict[UUID, Decimal]:
    quantities: dict[UUID, Decimal] = {}
    for line in lines:
        quantities[line.item_id] = quantities.get(line.item_id, ZERO) + line.qty
    return quantities


def get_order_store(
    context: ReadContext, location_id: UUID, branch_id: UUID | None, field: str = "location_id"
) -> Location:
    """Return a store, which must be in the work order's `branch_id` unless that is None."""
    store = get_store(context, location_id, field)
    if branch_id and store.branch_id != branch_id:
        raise InvalidInputError("Choose a location in the work order's branch.", field=field)
    return store
