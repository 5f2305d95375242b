from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.payroll import rates
from dhuri.payroll.entities import PAYROLL_RATES
from dhuri.payroll.permissions import PAYROLL_RATE_MANAGE
from dhuri.payroll.schemas import PayrollRateCreate, PayrollRateUpdate

router = APIRouter(tags=["Payroll"])

RateReader = Annotated[Reader, allow_view(PAYROLL_RATES)]
RateWriter = Annotated[Writer, allow_write(PAYROLL_RATE_MANAGE)]


@router.get("/payroll-rates", response_model=PAYROLL_RATES.page_schema)
def list_payroll_rates(query: Annotated[PageQuery, Query()], reader: RateReader) -> Response:
    return reader.run_query(list_page, PAYROLL_RATES, query, sort_field="effective_from")


@router.get("/payroll-rates/{rate_id}", response_model=PAYROLL_RATES.read_schema)
def get_payroll_rate(rate_id: UUID, reader: RateReader) -> Response:
    return reader.run_query(get_record, PAYROLL_RATES, rate_id)


@router.post("/payroll-rates", status_code=201, response_model=PAYROLL_RATES.read_schema)
def create_payroll_rate(body: PayrollRateCreate, writer: RateWriter) -> Response:
    return writer.run_service(rates.create_payroll_rate, body)


@router.patch("/payroll-rates/{rate_id}", response_model=PAYROLL_RATES.read_schema)
def update_payroll_rate(rate_id: UUID, body: PayrollRateUpdate, writer: RateWriter) -> Response:
    return writer.run_service(rates.update_payroll_rate, rate_id, body)


@router.delete("/payroll-rates/{rate_id}", response_model=DeletedRecord)
def delete_payroll_rate(rate_id: UUID, writer: RateWriter) -> Response:
    return writer.run_service(rates.delete_payroll_rate, rate_id)
