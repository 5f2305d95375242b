from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.records import get_record
from dhuri.production import boms
from dhuri.production.entities import BOMS
from dhuri.production.permissions import BOM_CREATE, BOM_UPDATE
from dhuri.production.schemas import BomCreate, BomQuery, BomUpdate

router = APIRouter(prefix="/boms", tags=["BOMs"])

BomReader = Annotated[Reader, allow_view(BOMS)]


@router.get("", response_model=BOMS.page_schema)
def list_boms(query: Annotated[BomQuery, Query()], reader: BomReader) -> Response:
    return reader.run_query(boms.list_boms, query)


@router.get("/{bom_id}", response_model=BOMS.read_schema)
def get_bom(bom_id: UUID, reader: BomReader) -> Response:
    return reader.run_query(get_record, BOMS, bom_id)


@router.post("", status_code=201, response_model=BOMS.read_schema)
def create_bom(body: BomCreate, writer: Annotated[Writer, allow_write(BOM_CREATE)]) -> Response:
    return writer.run_service(boms.create_bom, body)


@router.patch("/{bom_id}", response_model=BOMS.read_schema)
def update_bom(
    bom_id: UUID, body: BomUpdate, writer: Annotated[Writer, allow_write(BOM_UPDATE)]
) -> Response:
    return writer.run_service(boms.update_bom, bom_id, body)
