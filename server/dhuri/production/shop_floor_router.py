from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.production import shop_floor
from dhuri.production.entities import OPERATION_COUNTS, OPERATION_TIME_LOGS, WORK_ORDERS
from dhuri.production.permissions import SHOP_FLOOR_OPERATE
from dhuri.production.schemas import (
    OperationCountEntry,
    OperationPause,
    ProductionEntry,
    ShopFloorQuery,
)

router = APIRouter(tags=["Shop floor"])

OPERATION_PATH = "/work-orders/{work_order_id}/operations/{operation_id}"

OperationWriter = Annotated[Writer, allow_write(SHOP_FLOOR_OPERATE)]
EntryQuery = Annotated[ShopFloorQuery, Query()]


@router.post(f"{OPERATION_PATH}/start", response_model=WORK_ORDERS.read_schema)
def start_operation(
    work_order_id: UUID,
    operation_id: UUID,
    body: Annotated[ProductionEntry, Body(default_factory=ProductionEntry)],
    writer: OperationWriter,
) -> Response:
    return writer.run_service(shop_floor.start_operation, work_order_id, operation_id, body)


@router.post(f"{OPERATION_PATH}/pause", response_model=WORK_ORDERS.read_schema)
def pause_operation(
    work_order_id: UUID, operation_id: UUID, body: OperationPause, writer: OperationWriter
) -> Response:
    return writer.run_service(shop_floor.pause_operation, work_order_id, operation_id, body)


@router.post(f"{OPERATION_PATH}/record-count", response_model=WORK_ORDERS.read_schema)
def record_operation_count(
    work_order_id: UUID, operation_id: UUID, body: OperationCountEntry, writer: OperationWriter
) -> Response:
    return writer.run_service(shop_floor.record_count, work_order_id, operation_id, body)


@router.post(f"{OPERATION_PATH}/finish", response_model=WORK_ORDERS.read_schema)
def finish_operation(
    work_order_id: UUID,
    operation_id: UUID,
    body: Annotated[OperationCountEntry, Body(default_factory=OperationCountEntry)],
    writer: OperationWriter,
) -> Response:
    return writer.run_service(shop_floor.finish_operation, work_order_id, operation_id, body)


@router.get("/operation-time-logs", response_model=OPERATION_TIME_LOGS.page_schema)
def list_operation_time_logs(
    query: EntryQuery, reader: Annotated[Reader, allow_view(OPERATION_TIME_LOGS)]
) -> Response:
    return reader.run_query(
        list_page, OPERATION_TIME_LOGS, query, sort_field="started_at", is_descending=True
    )


@router.get("/operation-counts", response_model=OPERATION_COUNTS.page_schema)
def list_operation_counts(
    query: EntryQuery, reader: Annotated[Reader, allow_view(OPERATION_COUNTS)]
) -> Response:
    return reader.run_query(list_page, OPERATION_COUNTS, query, sort_field="at", is_descending=True)
