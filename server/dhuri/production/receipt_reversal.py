"""Undoes `receive_output`, so that the lot waits for QC again."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.inventory.models import StockMove
from dhuri.inventory.posting import post_stock_moves
from dhuri.inventory.reversal import DIFFERENCE_ACCOUNT, build_opposite_movement
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines
from dhuri.production.models import (
    WorkOrder,
    WorkOrderByProduct,
    WorkOrderOperation,
    WorkOrderStatus,
)
from dhuri.production.order_posting import load_materials
from dhuri.production.statuses import ORDER_TRANSITIONS


@dataclass(frozen=True)
class ReceivedLot:
    accepted_qty: Decimal
    rejected_qty: Decimal
    operation_costs: Mapping[UUID, Decimal]
    """The result of `receive_output`."""
    moves: Sequence[StockMove]
    """The lot's consumption and output. Surplus that its completion returned stays in the store."""


def reverse_receipt(
    context: WriteContext, order: WorkOrder, lot: ReceivedLot, source: PostingSource
) -> None:
    if order.status == WorkOrderStatus.COMPLETED:
        ORDER_TRANSITIONS.change_status(order, WorkOrderStatus.QC)
        order.closed_at = None
    order.produced_qty -= lot.accepted_qty
    order.rejected_qty -= lot.rejected_qty

    post_stock_moves(context, source, [build_opposite_movement(move) for move in lot.moves])
    restore_materials(context, order, [move for move in lot.moves if move.qty < 0])
    withdraw_output(context, order, [move for move in lot.moves if move.qty > 0])
    release_process_cost(context, order, lot, source)


def restore_materials(
    context: WriteContext, order: WorkOrder, outflows: Sequence[StockMove]
) -> None:
    materials = load_materials(context, order)
    for move in outflows:
        material, qty = materials[move.item_id], abs(move.qty)
        material.consumed_qty -= qty
        material.pending_qty += qty
        if move.holder_id is None:
            material.issued_qty -= qty
            material.cost -= abs(move.value)


def withdraw_output(context: WriteContext, order: WorkOrder, inflows: Sequence[StockMove]) -> None:
    lines = context.list_children(WorkOrderByProduct, order.id)
    by_products = {line.item_id: line for line in lines}
    for move in inflows:
        if move.item_id == order.item_id:
            order.output_value -= move.value
        else:
            by_products[move.item_id].received_qty -= move.qty
            by_products[move.item_id].value -= move.value


def release_process_cost(
    context: WriteContext, order: WorkOrder, lot: ReceivedLot, source: PostingSource
) -> None:
    """Hand the lot's process cost back to its operations, and undo any write-off."""
    for operation in context.list_children(WorkOrderOperation, order.id):
        operation.absorbed_cost -= lot.operation_costs.get(operation.id, ZERO)
    process_cost = sum_decimals(lot.operation_costs.values())
    added_value = sum_decimals(move.value for move in lot.moves)
    lost_value = process_cost - added_value
    order.written_off_value -= lost_value
    lines = [
        LedgerLine(AccountCode.PROCESS_COST_ABSORBED, process_cost, order.branch_id),
        LedgerLine(DIFFERENCE_ACCOUNT, -added_value, order.branch_id),
        LedgerLine(AccountCode.PRODUCTION_LOSS, -lost_value, order.branch_id),
    ]
    post_ledger_lines(context, source, lines, is_stock_posting=True)
