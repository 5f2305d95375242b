from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.pricing import price_lists
from dhuri.pricing.entities import PRICE_LISTS
from dhuri.pricing.permissions import PRICE_LIST_MANAGE
from dhuri.pricing.schemas import BulkRateChange, ItemRatesUpdate, PriceListCreate, PriceListUpdate

router = APIRouter(prefix="/price-lists", tags=["Price lists"])

PriceListReader = Annotated[Reader, allow_view(PRICE_LISTS)]
PriceListWriter = Annotated[Writer, allow_write(PRICE_LIST_MANAGE)]


@router.get("", response_model=PRICE_LISTS.page_schema)
def list_price_lists(query: Annotated[PageQuery, Query()], reader: PriceListReader) -> Response:
    return reader.run_query(list_page, PRICE_LISTS, query, sort_field="name")


@router.get("/{price_list_id}", response_model=PRICE_LISTS.read_schema)
def get_price_list(price_list_id: UUID, reader: PriceListReader) -> Response:
    return reader.run_query(get_record, PRICE_LISTS, price_list_id)


@router.post("", status_code=201, response_model=PRICE_LISTS.read_schema)
def create_price_list(body: PriceListCreate, writer: PriceListWriter) -> Response:
    return writer.run_service(price_lists.create_price_list, body)


@router.patch("/{price_list_id}", response_model=PRICE_LISTS.read_schema)
def update_price_list(
    price_list_id: UUID, body: PriceListUpdate, writer: PriceListWriter
) -> Response:
    return writer.run_service(price_lists.update_price_list, price_list_id, body)


@router.post("/{price_list_id}/set-rates", response_model=PRICE_LISTS.read_schema)
def set_price_list_rates(
    price_list_id: UUID, body: ItemRatesUpdate, writer: PriceListWriter
) -> Response:
    return writer.run_service(price_lists.set_item_rates, price_list_id, body)


@router.post("/{price_list_id}/change-rates", response_model=PRICE_LISTS.read_schema)
def change_price_list_rates(
    price_list_id: UUID, body: BulkRateChange, writer: PriceListWriter
) -> Response:
    return writer.run_service(price_lists.change_all_rates, price_list_id, body)
