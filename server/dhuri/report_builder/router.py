from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_read, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.report_builder import definitions, plans, results
from dhuri.report_builder.entities import REPORT_DEFS
from dhuri.report_builder.permissions import REPORT_BUILD
from dhuri.report_builder.schemas import (
    DatasetSummaryPage,
    ReportDefCreate,
    ReportDefinition,
    ReportDefUpdate,
    ReportResultQuery,
)
from dhuri.reports.schemas import ReportTable

router = APIRouter(tags=["Report builder"])

BuilderReader = Annotated[Reader, allow_read(REPORT_BUILD)]
BuilderWriter = Annotated[Writer, allow_write(REPORT_BUILD)]
ResultQuery = Annotated[ReportResultQuery, Query()]


@router.get("/report-datasets", response_model=DatasetSummaryPage)
def list_report_datasets(reader: BuilderReader) -> Response:
    """List the entities and fields that the caller may report on."""
    return reader.run_query(plans.list_datasets)


@router.post("/report-results", response_model=ReportTable)
def run_report_definition(
    body: ReportDefinition, query: ResultQuery, reader: BuilderReader
) -> Response:
    """Run a definition without saving it."""
    return reader.run_report(results.run_definition, body, query)


@router.get("/report-defs", response_model=REPORT_DEFS.page_schema)
def list_report_defs(query: Annotated[PageQuery, Query()], reader: BuilderReader) -> Response:
    return reader.run_query(list_page, REPORT_DEFS, query, sort_field="name")


@router.get("/report-defs/{report_def_id}", response_model=REPORT_DEFS.read_schema)
def get_report_def(report_def_id: UUID, reader: BuilderReader) -> Response:
    return reader.run_query(get_record, REPORT_DEFS, report_def_id)


@router.get("/report-defs/{report_def_id}/result", response_model=ReportTable)
def run_report_def(report_def_id: UUID, query: ResultQuery, reader: BuilderReader) -> Response:
    """Run a saved definition under the caller's own permissions and branches."""
    return reader.run_report(definitions.run_report_def, report_def_id, query)


@router.post("/report-defs", status_code=201, response_model=REPORT_DEFS.read_schema)
def create_report_def(body: ReportDefCreate, writer: BuilderWriter) -> Response:
    return writer.run_service(definitions.create_report_def, body)


@router.patch("/report-defs/{report_def_id}", response_model=REPORT_DEFS.read_schema)
def update_report_def(
    report_def_id: UUID, body: ReportDefUpdate, writer: BuilderWriter
) -> Response:
    return writer.run_service(definitions.update_report_def, report_def_id, body)


@router.delete("/report-defs/{report_def_id}", response_model=DeletedRecord)
def delete_report_def(report_def_id: UUID, writer: BuilderWriter) -> Response:
    return writer.run_service(definitions.delete_report_def, report_def_id)
