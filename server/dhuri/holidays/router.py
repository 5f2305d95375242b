from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.holidays import holidays
from dhuri.holidays.entities import HOLIDAYS
from dhuri.holidays.permissions import HOLIDAY_MANAGE
from dhuri.holidays.schemas import HolidayCreate, HolidayUpdate

router = APIRouter(prefix="/holidays", tags=["Holidays"])

HolidayReader = Annotated[Reader, allow_view(HOLIDAYS)]
HolidayWriter = Annotated[Writer, allow_write(HOLIDAY_MANAGE)]


@router.get("", response_model=HOLIDAYS.page_schema)
def list_holidays(query: Annotated[PageQuery, Query()], reader: HolidayReader) -> Response:
    return reader.run_query(list_page, HOLIDAYS, query, sort_field="date")


@router.get("/{holiday_id}", response_model=HOLIDAYS.read_schema)
def get_holiday(holiday_id: UUID, reader: HolidayReader) -> Response:
    return reader.run_query(get_record, HOLIDAYS, holiday_id)


@router.post("", status_code=201, response_model=HOLIDAYS.read_schema)
def create_holiday(body: HolidayCreate, writer: HolidayWriter) -> Response:
    return writer.run_service(holidays.create_holiday, body)


@router.patch("/{holiday_id}", response_model=HOLIDAYS.read_schema)
def update_holiday(holiday_id: UUID, body: HolidayUpdate, writer: HolidayWriter) -> Response:
    return writer.run_service(holidays.update_holiday, holiday_id, body)


@router.delete("/{holiday_id}", response_model=DeletedRecord)
def delete_holiday(holiday_id: UUID, writer: HolidayWriter) -> Response:
    return writer.run_service(holidays.delete_holiday, holiday_id)
