from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.tds import rates
from dhuri.tds.entities import TDS_DEDUCTIONS, TDS_RATES
from dhuri.tds.permissions import TDS_MANAGE
from dhuri.tds.schemas import TdsDeductionQuery, TdsRateCreate, TdsRateUpdate

router = APIRouter(tags=["TDS"])

RateReader = Annotated[Reader, allow_view(TDS_RATES)]
RateWriter = Annotated[Writer, allow_write(TDS_MANAGE)]


@router.get("/tds-rates", response_model=TDS_RATES.page_schema)
def list_tds_rates(query: Annotated[PageQuery, Query()], reader: RateReader) -> Response:
    return reader.run_query(list_page, TDS_RATES, query, sort_field="section")


@router.get("/tds-rates/{rate_id}", response_model=TDS_RATES.read_schema)
def get_tds_rate(rate_id: UUID, reader: RateReader) -> Response:
    return reader.run_query(get_record, TDS_RATES, rate_id)


@router.post("/tds-rates", status_code=201, response_model=TDS_RATES.read_schema)
def create_tds_rate(body: TdsRateCreate, writer: RateWriter) -> Response:
    return writer.run_service(rates.create_tds_rate, body)


@router.patch("/tds-rates/{rate_id}", response_model=TDS_RATES.read_schema)
def update_tds_rate(rate_id: UUID, body: TdsRateUpdate, writer: RateWriter) -> Response:
    return writer.run_service(rates.update_tds_rate, rate_id, body)


@router.delete("/tds-rates/{rate_id}", response_model=DeletedRecord)
def delete_tds_rate(rate_id: UUID, writer: RateWriter) -> Response:
    return writer.run_service(rates.delete_tds_rate, rate_id)


@router.get("/tds-deductions", response_model=TDS_DEDUCTIONS.page_schema)
def list_tds_deductions(
    query: Annotated[TdsDeductionQuery, Query()],
    reader: Annotated[Reader, allow_view(TDS_DEDUCTIONS)],
) -> Response:
    return reader.run_query(list_page, TDS_DEDUCTIONS, query, sort_field="date")
