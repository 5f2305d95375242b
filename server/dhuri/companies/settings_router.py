from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from dhuri.companies import logos, profile, series_settings
from dhuri.companies.entities import COMPANIES, COMPANY_LOGOS, NUMBER_SERIES
from dhuri.companies.permissions import COMPANY_UPDATE
from dhuri.companies.schemas import CompanyUpdate, SeriesPage, SeriesQuery, SeriesRead, SeriesUpdate
from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord

router = APIRouter(tags=["Company"])

CompanyWriter = Annotated[Writer, allow_write(COMPANY_UPDATE)]


@router.get("/company", response_model=COMPANIES.read_schema)
def get_company(reader: Annotated[Reader, allow_view(COMPANIES)]) -> Response:
    return reader.run_query(get_record, COMPANIES, reader.caller.company_id)


@router.patch("/company", response_model=COMPANIES.read_schema)
def update_company(body: CompanyUpdate, writer: CompanyWriter) -> Response:
    """Branches under the company's GSTIN and state follow a change of either."""
    return writer.run_service(profile.update_company, body)


@router.get("/company/logo", response_model=COMPANY_LOGOS.read_schema)
def get_logo(reader: Annotated[Reader, allow_view(COMPANY_LOGOS)]) -> Response:
    return reader.run_query(get_record, COMPANY_LOGOS, reader.caller.company_id)


@router.put("/company/logo", response_model=COMPANY_LOGOS.read_schema)
def set_logo(file: UploadFile, writer: CompanyWriter) -> Response:
    return writer.run_service(logos.set_logo, file.filename or "", logos.encode_logo(file.file))


@router.delete("/company/logo", response_model=DeletedRecord)
def delete_logo(writer: CompanyWriter) -> Response:
    return writer.run_service(logos.delete_logo)


@router.get("/number-series", response_model=SeriesPage)
def list_number_series(
    query: Annotated[SeriesQuery, Query()], reader: Annotated[Reader, allow_view(NUMBER_SERIES)]
) -> Response:
    return reader.run_query(series_settings.list_series, query)


@router.put("/number-series", response_model=SeriesRead)
def update_number_series(body: SeriesUpdate, writer: CompanyWriter) -> Response:
    return writer.run_service(series_settings.update_series, body)
