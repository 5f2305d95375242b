from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from dhuri.core.access import Reader, Writer, allow_read, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.schemas import DeletedRecord
from dhuri.documents.permissions import CREATE_PERMISSIONS
from dhuri.gst_returns import gstr2b_imports, settings
from dhuri.gst_returns.e_invoice import build_e_invoice_file
from dhuri.gst_returns.entities import GST_SETTINGS, GSTR2B_IMPORTS
from dhuri.gst_returns.eway_bill import build_eway_bill_file
from dhuri.gst_returns.gstr1_file import build_gstr1_file
from dhuri.gst_returns.gstr2b_comparison import summarize_reconciliation
from dhuri.gst_returns.gstr2b_file import read_statements
from dhuri.gst_returns.gstr3b import build_gstr3b_file
from dhuri.gst_returns.job_eway_bill import build_job_eway_bill_file
from dhuri.gst_returns.permissions import GST_MANAGE, GST_VIEW
from dhuri.gst_returns.schemas import (
    DocumentPortalFile,
    Gstr2bSummary,
    GstSettingSave,
    GstSummary,
    PortalFile,
    ReturnQuery,
    ReturnWorkbook,
)
from dhuri.gst_returns.summary import build_summary
from dhuri.gst_returns.workbooks import build_gstr1_workbook, build_gstr3b_workbook
from dhuri.job_work.permissions import EWAY_BILL_PERMISSIONS

router = APIRouter(tags=["GST"])

PeriodQuery = Annotated[ReturnQuery, Query()]
ReturnReader = Annotated[Reader, allow_read(GST_VIEW)]
DocumentReader = Annotated[Reader, allow_read(*CREATE_PERMISSIONS)]
ChallanReader = Annotated[Reader, allow_read(*EWAY_BILL_PERMISSIONS)]
GstWriter = Annotated[Writer, allow_write(GST_MANAGE)]


@router.get("/gst/summary", response_model=GstSummary)
def get_gst_summary(query: PeriodQuery, reader: ReturnReader) -> Response:
    return reader.run_report(build_summary, query)


@router.get("/gst/gstr1", response_model=PortalFile)
def get_gstr1_file(query: PeriodQuery, reader: ReturnReader) -> Response:
    return reader.run_report(build_gstr1_file, query)


@router.get("/gst/gstr1-workbook", response_model=ReturnWorkbook)
def get_gstr1_workbook(query: PeriodQuery, reader: ReturnReader) -> Response:
    return reader.run_report(build_gstr1_workbook, query)


@router.get("/gst/gstr3b", response_model=PortalFile)
def get_gstr3b_file(query: PeriodQuery, reader: ReturnReader) -> Response:
    return reader.run_report(build_gstr3b_file, query)


@router.get("/gst/gstr3b-workbook", response_model=ReturnWorkbook)
def get_gstr3b_workbook(query: PeriodQuery, reader: ReturnReader) -> Response:
    return reader.run_report(build_gstr3b_workbook, query)


@router.get("/gst/gstr2b-summary", response_model=Gstr2bSummary)
def get_gstr2b_summary(query: PeriodQuery, reader: ReturnReader) -> Response:
    return reader.run_report(summarize_reconciliation, query)


@router.post("/gstr2b-imports", status_code=201, response_model=GSTR2B_IMPORTS.read_schema)
def import_gstr2b(file: UploadFile, writer: GstWriter) -> Response:
    """Import the portal's JSON, or a ZIP of its parts. The file names its GSTIN and month."""
    statements = read_statements(file.file.read())
    return writer.run_service(gstr2b_imports.import_statements, statements, file.filename or "")


@router.delete("/gstr2b-imports/{import_id}", response_model=DeletedRecord)
def delete_gstr2b_import(import_id: UUID, writer: GstWriter) -> Response:
    return writer.run_service(gstr2b_imports.delete_import, import_id)


@router.get("/gst-settings", response_model=GST_SETTINGS.page_schema)
def list_gst_settings(
    query: Annotated[PageQuery, Query()], reader: Annotated[Reader, allow_view(GST_SETTINGS)]
) -> Response:
    return reader.run_query(list_page, GST_SETTINGS, query)


@router.post("/gst-settings", response_model=GST_SETTINGS.read_schema)
def save_gst_setting(body: GstSettingSave, writer: GstWriter) -> Response:
    """Add the settings from `effective_from`, or replace those that start on that date."""
    return writer.run_service(settings.save_gst_setting, body)


@router.get("/documents/{document_id}/eway-bill", response_model=DocumentPortalFile)
def get_eway_bill_file(document_id: UUID, reader: DocumentReader) -> Response:
    return reader.run_query(build_eway_bill_file, document_id)


@router.get(
    "/job-cards/{job_card_id}/challans/{challan_id}/eway-bill", response_model=DocumentPortalFile
)
def get_job_eway_bill_file(job_card_id: UUID, challan_id: UUID, reader: ChallanReader) -> Response:
    return reader.run_query(build_job_eway_bill_file, job_card_id, challan_id)


@router.get("/documents/{document_id}/e-invoice", response_model=DocumentPortalFile)
def get_e_invoice_file(document_id: UUID, reader: DocumentReader) -> Response:
    return reader.run_query(build_e_invoice_file, document_id)
