from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.custom_fields import definitions
from dhuri.custom_fields.entities import CUSTOM_FIELDS
from dhuri.custom_fields.permissions import CUSTOM_FIELD_MANAGE
from dhuri.custom_fields.schemas import CustomFieldCreate, CustomFieldQuery, CustomFieldUpdate

router = APIRouter(prefix="/custom-fields", tags=["Custom fields"])

FieldReader = Annotated[Reader, allow_view(CUSTOM_FIELDS)]
FieldWriter = Annotated[Writer, allow_write(CUSTOM_FIELD_MANAGE)]


@router.get("", response_model=CUSTOM_FIELDS.page_schema)
def list_custom_fields(
    query: Annotated[CustomFieldQuery, Query()], reader: FieldReader
) -> Response:
    return reader.run_query(list_page, CUSTOM_FIELDS, query)


@router.get("/{custom_field_id}", response_model=CUSTOM_FIELDS.read_schema)
def get_custom_field(custom_field_id: UUID, reader: FieldReader) -> Response:
    return reader.run_query(get_record, CUSTOM_FIELDS, custom_field_id)


@router.post("", status_code=201, response_model=CUSTOM_FIELDS.read_schema)
def create_custom_field(body: CustomFieldCreate, writer: FieldWriter) -> Response:
    return writer.run_service(definitions.create_custom_field, body)


@router.patch("/{custom_field_id}", response_model=CUSTOM_FIELDS.read_schema)
def update_custom_field(
    custom_field_id: UUID, body: CustomFieldUpdate, writer: FieldWriter
) -> Response:
    return writer.run_service(definitions.update_custom_field, custom_field_id, body)
