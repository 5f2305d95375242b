from typing import Annotated

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, allow_member_read
from dhuri.reports import catalogue
from dhuri.reports.schemas import ReportQuery, ReportSummaryPage, ReportTable

router = APIRouter(tags=["Reports"])

MemberReader = Annotated[Reader, allow_member_read()]


@router.get("/reports", response_model=ReportSummaryPage)
def list_reports(reader: MemberReader) -> Response:
    """List the reports that the caller may run, with their filters."""
    return reader.run_query(catalogue.list_reports, reader.runtime.domains)


@router.get("/reports/{name}", response_model=ReportTable)
def run_report(name: str, query: Annotated[ReportQuery, Query()], reader: MemberReader) -> Response:
    """Run a report under its own permissions. A report for one date takes it as `to`."""
    return reader.run_report(catalogue.run_report, reader.runtime.domains, name, query)
