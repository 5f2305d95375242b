from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.inventory import items
from dhuri.inventory.entities import ITEMS
from dhuri.inventory.permissions import ITEM_CREATE, ITEM_UPDATE
from dhuri.inventory.schemas import ItemCreate, ItemQuery, ItemUpdate

router = APIRouter(prefix="/items", tags=["Items"])

ItemReader = Annotated[Reader, allow_view(ITEMS)]


@router.get("", response_model=ITEMS.page_schema)
def list_items(query: Annotated[ItemQuery, Query()], reader: ItemReader) -> Response:
    return reader.run_query(list_page, ITEMS, query, sort_field="sku")


@router.get("/{item_id}", response_model=ITEMS.read_schema)
def get_item(item_id: UUID, reader: ItemReader) -> Response:
    return reader.run_query(get_record, ITEMS, item_id)


@router.post("", status_code=201, response_model=ITEMS.read_schema)
def create_item(body: ItemCreate, writer: Annotated[Writer, allow_write(ITEM_CREATE)]) -> Response:
    return writer.run_service(items.create_item, body)


@router.patch("/{item_id}", response_model=ITEMS.read_schema)
def update_item(
    item_id: UUID, body: ItemUpdate, writer: Annotated[Writer, allow_write(ITEM_UPDATE)]
) -> Response:
    return writer.run_service(items.update_item, item_id, body)
