from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.production import closing, materials, output, permissions, work_orders
from dhuri.production.entities import WORK_ORDERS
from dhuri.production.schemas import (
    MaterialMove,
    OutputEntry,
    WorkOrderClosure,
    WorkOrderCreate,
    WorkOrderQuery,
)

router = APIRouter(prefix="/work-orders", tags=["Work orders"])

OrderReader = Annotated[Reader, allow_view(WORK_ORDERS)]
CreateWriter = Annotated[Writer, allow_write(permissions.WORK_ORDER_CREATE)]
UpdateWriter = Annotated[Writer, allow_write(permissions.WORK_ORDER_UPDATE)]
MaterialWriter = Annotated[Writer, allow_write(permissions.WORK_ORDER_ISSUE)]
OutputWriter = Annotated[Writer, allow_write(permissions.WORK_ORDER_RECORD_OUTPUT)]
ClosureWriter = Annotated[Writer, allow_write(permissions.WORK_ORDER_CLOSE)]
OptionalClosure = Annotated[WorkOrderClosure, Body(default_factory=WorkOrderClosure)]


@router.get("", response_model=WORK_ORDERS.page_schema)
def list_work_orders(query: Annotated[WorkOrderQuery, Query()], reader: OrderReader) -> Response:
    return reader.run_query(list_page, WORK_ORDERS, query, is_descending=True)


@router.get("/{work_order_id}", response_model=WORK_ORDERS.read_schema)
def get_work_order(work_order_id: UUID, reader: OrderReader) -> Response:
    return reader.run_query(get_record, WORK_ORDERS, work_order_id)


@router.post("", status_code=201, response_model=WORK_ORDERS.read_schema)
def create_work_order(body: WorkOrderCreate, writer: CreateWriter) -> Response:
    return writer.run_service(work_orders.create_work_order, body)


@router.post("/{work_order_id}/release", response_model=WORK_ORDERS.read_schema)
def release_work_order(work_order_id: UUID, writer: UpdateWriter) -> Response:
    return writer.run_service(work_orders.release_work_order, work_order_id)


@router.post("/{work_order_id}/issue-material", response_model=WORK_ORDERS.read_schema)
def issue_work_order_material(
    work_order_id: UUID, body: MaterialMove, writer: MaterialWriter
) -> Response:
    return writer.run_service(materials.issue_material, work_order_id, body)


@router.post("/{work_order_id}/return-material", response_model=WORK_ORDERS.read_schema)
def return_work_order_material(
    work_order_id: UUID, body: MaterialMove, writer: MaterialWriter
) -> Response:
    return writer.run_service(materials.return_material, work_order_id, body)


@router.post("/{work_order_id}/record-output", response_model=WORK_ORDERS.read_schema)
def record_output(work_order_id: UUID, body: OutputEntry, writer: OutputWriter) -> Response:
    return writer.run_service(output.record_output, work_order_id, body)


@router.post("/{work_order_id}/undo-output", response_model=WORK_ORDERS.read_schema)
def undo_output(work_order_id: UUID, writer: OutputWriter) -> Response:
    return writer.run_service(output.undo_output, work_order_id)


@router.post("/{work_order_id}/complete-short", response_model=WORK_ORDERS.read_schema)
def complete_work_order_short(
    work_order_id: UUID, body: OptionalClosure, writer: ClosureWriter
) -> Response:
    return writer.run_service(closing.complete_short, work_order_id, body)


@router.post("/{work_order_id}/cancel", response_model=WORK_ORDERS.read_schema)
def cancel_work_order(
    work_order_id: UUID, body: OptionalClosure, writer: ClosureWriter
) -> Response:
    return writer.run_service(closing.cancel_work_order, work_order_id, body)
