from typing import Annotated

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_read, allow_write
from dhuri.core.pagination import list_page
from dhuri.inventory import counts, manual_moves
from dhuri.inventory.entities import STOCK_BALANCES, STOCK_COUNTS, STOCK_LAYERS, STOCK_MOVES
from dhuri.inventory.permissions import STOCK_COUNT, STOCK_MOVE, STOCK_VIEW
from dhuri.inventory.schemas import (
    StockCountCreate,
    StockCountQuery,
    StockMoveCreate,
    StockMoveQuery,
    StockQuery,
    StockTransferCreate,
)

router = APIRouter(tags=["Stock"])

StockReader = Annotated[Reader, allow_read(STOCK_VIEW)]
StockWriter = Annotated[Writer, allow_write(STOCK_MOVE)]


@router.get("/stock-balances", response_model=STOCK_BALANCES.page_schema)
def list_stock_balances(query: Annotated[StockQuery, Query()], reader: StockReader) -> Response:
    return reader.run_query(list_page, STOCK_BALANCES, query)


@router.get("/stock-layers", response_model=STOCK_LAYERS.page_schema)
def list_stock_layers(query: Annotated[StockQuery, Query()], reader: StockReader) -> Response:
    return reader.run_query(list_page, STOCK_LAYERS, query, sort_field="sequence")


@router.get("/stock-moves", response_model=STOCK_MOVES.page_schema)
def list_stock_moves(query: Annotated[StockMoveQuery, Query()], reader: StockReader) -> Response:
    return reader.run_query(list_page, STOCK_MOVES, query, sort_field="at", is_descending=True)


@router.post("/stock-moves", status_code=201, response_model=STOCK_MOVES.read_schema)
def create_stock_move(body: StockMoveCreate, writer: StockWriter) -> Response:
    return writer.run_service(manual_moves.create_stock_move, body)


@router.post("/stock-transfers", status_code=201, response_model=STOCK_MOVES.read_schema)
def create_stock_transfer(body: StockTransferCreate, writer: StockWriter) -> Response:
    return writer.run_service(manual_moves.create_stock_transfer, body)


@router.get("/stock-counts", response_model=STOCK_COUNTS.page_schema)
def list_stock_counts(query: Annotated[StockCountQuery, Query()], reader: StockReader) -> Response:
    return reader.run_query(
        list_page, STOCK_COUNTS, query, sort_field="counted_at", is_descending=True
    )


@router.post("/stock-counts", status_code=201, response_model=STOCK_COUNTS.read_schema)
def create_stock_count(
    body: StockCountCreate, writer: Annotated[Writer, allow_write(STOCK_COUNT)]
) -> Response:
    return writer.run_service(counts.create_stock_count, body)
