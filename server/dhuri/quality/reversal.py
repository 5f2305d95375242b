"""Reverses a wrongly entered inspection, so that its lot can be inspected again."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import ConflictError
from dhuri.documents.models import Document
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS, ISSUED_STATUSES
from dhuri.inventory.models import StockMove
from dhuri.inventory.posting import post_stock_moves
from dhuri.inventory.reversal import build_opposite_movement
from dhuri.ledger.posting import PostingSource, require_reversible_date
from dhuri.production.models import WorkOrder
from dhuri.production.receipt_reversal import ReceivedLot, reverse_receipt
from dhuri.quality.models import InspectionRefType, QcInspection
from dhuri.quality.schemas import QcInspectionReversal


def reverse_inspection(
    context: WriteContext, inspection_id: UUID, body: QcInspectionReversal
) -> QcInspection:
    inspection = context.get_row(QcInspection, inspection_id)
    if inspection.is_reversed:
        raise ConflictError("This inspection is already reversed.", code="invalid_status")
    require_reversible_date(context, get_business_date(inspection.at), "This inspection")
    if inspection.ref_type == InspectionRefType.WORK_ORDER:
        reverse_work_order_lot(context, inspection)
    elif inspection.ref_type == InspectionRefType.DOCUMENT:
        restore_rejects(context, inspection)
    inspection.is_reversed, inspection.reversal_reason = True, body.reason
    return inspection


def reverse_work_order_lot(context: WriteContext, inspection: QcInspection) -> None:
    order = context.get_row(WorkOrder, inspection.ref_id)
    # The moves were written with the inspection, which nothing has changed since.
    moves = list_moves(
        context,
        col(StockMove.ref_id) == order.id,
        col(StockMove.revision) == inspection.revision,
        col(StockMove.at) == inspection.at,
        col(StockMove.counterpart_location_id).is_(None),
    )
    operation_costs = {
        UUID(operation_id): Decimal(cost)
        for operation_id, cost in inspection.operation_costs.items()
    }
    lot = ReceivedLot(inspection.accepted_qty, inspection.rejected_qty, operation_costs, moves)
    reverse_receipt(context, order, lot, build_source(inspection, "work_order", order.id))


def restore_rejects(context: WriteContext, inspection: QcInspection) -> None:
    receipt = context.get_row(Document, inspection.ref_id)
    DOCUMENT_TRANSITIONS.require_status(receipt, *ISSUED_STATUSES)
    moves = list_moves(context, col(StockMove.ref_id) == inspection.id)
    source = build_source(inspection, "qc_inspection", inspection.id)
    post_stock_moves(context, source, [build_opposite_movement(move) for move in moves])


def list_moves(context: ReadContext, *conditions: ColumnElement[bool]) -> Sequence[StockMove]:
    statement = context.select_company_rows(StockMove).where(*conditions)
    return context.session.exec(statement.order_by(col(StockMove.id))).all()


def build_source(inspection: QcInspection, ref_type: str, ref_id: UUID) -> PostingSource:
    """Reports omit the inspection from its own period, so the reversal posts on its date."""
    date = get_business_date(inspection.at)
    return PostingSource(ref_type, ref_id, date, inspection.ref_number, "QC inspection reversed")
