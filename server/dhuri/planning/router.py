from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Response

from dhuri.core.access import Reader, Writer, allow_read, allow_write
from dhuri.planning import material_plan, moves, scheduling
from dhuri.planning.permissions import MATERIAL_PLAN_VIEW, SCHEDULE_UPDATE
from dhuri.planning.schemas import (
    AppliedPlan,
    MaterialPlan,
    OperationMove,
    PlanQuery,
    PlanSelection,
    ScheduleResult,
    ScheduleRun,
)
from dhuri.production.entities import WORK_ORDERS
from dhuri.production.shop_floor_router import OPERATION_PATH

router = APIRouter(tags=["Planning"])

ScheduleWriter = Annotated[Writer, allow_write(SCHEDULE_UPDATE)]


@router.get("/material-plan", response_model=MaterialPlan)
def get_material_plan(
    query: Annotated[PlanQuery, Query()], reader: Annotated[Reader, allow_read(MATERIAL_PLAN_VIEW)]
) -> Response:
    return reader.run_report(material_plan.encode_material_plan, query.branch_id)


@router.post("/material-plan/apply", response_model=AppliedPlan)
def apply_material_plan(
    body: Annotated[PlanSelection, Body(default_factory=PlanSelection)],
    writer: Annotated[Writer, allow_write(MATERIAL_PLAN_VIEW)],
) -> Response:
    """Also needs `work_order.create` or `requisition.create`, for the records that it creates."""
    return writer.run_service(material_plan.apply_material_plan, body)


@router.post("/schedule/run", response_model=ScheduleResult)
def run_schedule(
    body: Annotated[ScheduleRun, Body(default_factory=ScheduleRun)], writer: ScheduleWriter
) -> Response:
    return writer.run_service(scheduling.run_schedule, body)


@router.post(f"{OPERATION_PATH}/move", response_model=WORK_ORDERS.read_schema)
def move_operation(
    work_order_id: UUID, operation_id: UUID, body: OperationMove, writer: ScheduleWriter
) -> Response:
    return writer.run_service(moves.move_operation, work_order_id, operation_id, body)
