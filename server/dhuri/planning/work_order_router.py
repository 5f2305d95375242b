"""The edit of a work order. It is in this layer because `planned_start` moves the schedule."""

from uuid import UUID

from fastapi import APIRouter, Response

from dhuri.planning import moves
from dhuri.production.entities import WORK_ORDERS
from dhuri.production.schemas import WorkOrderUpdate
from dhuri.production.work_order_router import UpdateWriter

router = APIRouter(prefix="/work-orders", tags=["Work orders"])


@router.patch("/{work_order_id}", response_model=WORK_ORDERS.read_schema)
def update_work_order(work_order_id: UUID, body: WorkOrderUpdate, writer: UpdateWriter) -> Response:
    return writer.run_service(moves.update_and_move_order, work_order_id, body)
