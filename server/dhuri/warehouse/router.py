from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Writer, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.inventory.permissions import STOCK_COUNT
from dhuri.inventory.schemas import StockQuery
from dhuri.inventory.stock_router import StockReader, StockWriter
from dhuri.warehouse import batch_trace, bins, location_counts
from dhuri.warehouse.entities import BINS, LOCATION_COUNTS
from dhuri.warehouse.schemas import (
    BatchTrace,
    BatchTraceQuery,
    BinUpdate,
    LocationCountCreate,
    LocationCountQuery,
)

router = APIRouter(tags=["Warehouse"])


@router.get("/location-counts", response_model=LOCATION_COUNTS.page_schema)
def list_location_counts(
    query: Annotated[LocationCountQuery, Query()], reader: StockReader
) -> Response:
    return reader.run_query(
        list_page, LOCATION_COUNTS, query, sort_field="counted_at", is_descending=True
    )


@router.get("/location-counts/{count_id}", response_model=LOCATION_COUNTS.read_schema)
def get_location_count(count_id: UUID, reader: StockReader) -> Response:
    return reader.run_query(get_record, LOCATION_COUNTS, count_id)


@router.post("/location-counts", status_code=201, response_model=LOCATION_COUNTS.read_schema)
def create_location_count(
    body: LocationCountCreate, writer: Annotated[Writer, allow_write(STOCK_COUNT)]
) -> Response:
    return writer.run_service(location_counts.create_location_count, body)


@router.get("/bins", response_model=BINS.page_schema)
def list_bins(query: Annotated[StockQuery, Query()], reader: StockReader) -> Response:
    return reader.run_query(list_page, BINS, query)


@router.put("/bins", response_model=BINS.read_schema)
def set_bin(body: BinUpdate, writer: StockWriter) -> Response:
    return writer.run_service(bins.set_bin, body)


@router.get("/batch-trace", response_model=BatchTrace)
def trace_batch(query: Annotated[BatchTraceQuery, Query()], reader: StockReader) -> Response:
    return reader.run_query(batch_trace.trace_batch, query)
