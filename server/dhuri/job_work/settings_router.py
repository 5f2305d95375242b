from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.job_work import process_rates, return_limits
from dhuri.job_work.entities import PROCESS_RATES, RETURN_LIMITS
from dhuri.job_work.permissions import PROCESS_RATE_MANAGE, RETURN_LIMIT_MANAGE
from dhuri.job_work.schemas import (
    ProcessRateCreate,
    ProcessRateQuery,
    ProcessRateUpdate,
    ReturnLimitCreate,
    ReturnLimitUpdate,
)

router = APIRouter(tags=["Job work"])

RateReader = Annotated[Reader, allow_view(PROCESS_RATES)]
RateWriter = Annotated[Writer, allow_write(PROCESS_RATE_MANAGE)]
LimitReader = Annotated[Reader, allow_view(RETURN_LIMITS)]
LimitWriter = Annotated[Writer, allow_write(RETURN_LIMIT_MANAGE)]


@router.get("/process-rates", response_model=PROCESS_RATES.page_schema)
def list_process_rates(query: Annotated[ProcessRateQuery, Query()], reader: RateReader) -> Response:
    return reader.run_query(list_page, PROCESS_RATES, query, sort_field="process")


@router.get("/process-rates/{rate_id}", response_model=PROCESS_RATES.read_schema)
def get_process_rate(rate_id: UUID, reader: RateReader) -> Response:
    return reader.run_query(get_record, PROCESS_RATES, rate_id)


@router.post("/process-rates", status_code=201, response_model=PROCESS_RATES.read_schema)
def create_process_rate(body: ProcessRateCreate, writer: RateWriter) -> Response:
    return writer.run_service(process_rates.create_process_rate, body)


@router.patch("/process-rates/{rate_id}", response_model=PROCESS_RATES.read_schema)
def update_process_rate(rate_id: UUID, body: ProcessRateUpdate, writer: RateWriter) -> Response:
    return writer.run_service(process_rates.update_process_rate, rate_id, body)


@router.delete("/process-rates/{rate_id}", response_model=DeletedRecord)
def delete_process_rate(rate_id: UUID, writer: RateWriter) -> Response:
    return writer.run_service(process_rates.delete_process_rate, rate_id)


@router.get("/return-limits", response_model=RETURN_LIMITS.page_schema)
def list_return_limits(query: Annotated[PageQuery, Query()], reader: LimitReader) -> Response:
    return reader.run_query(list_page, RETURN_LIMITS, query)


@router.post("/return-limits", status_code=201, response_model=RETURN_LIMITS.read_schema)
def create_return_limit(body: ReturnLimitCreate, writer: LimitWriter) -> Response:
    return writer.run_service(return_limits.create_return_limit, body)


@router.patch("/return-limits/{limit_id}", response_model=RETURN_LIMITS.read_schema)
def update_return_limit(limit_id: UUID, body: ReturnLimitUpdate, writer: LimitWriter) -> Response:
    return writer.run_service(return_limits.update_return_limit, limit_id, body)
