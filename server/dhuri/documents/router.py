from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.documents import (
    approval,
    cancellation,
    conversion,
    drafts,
    queries,
    references,
    transfers,
)
from dhuri.documents.entities import DOCUMENTS, LAST_RATES, SALES_DAY_TOTALS
from dhuri.documents.models import DocumentKind
from dhuri.documents.opening_documents import create_requested_document
from dhuri.documents.permissions import CREATE_PERMISSIONS, KIND_PERMISSIONS, VIEW_PERMISSIONS
from dhuri.documents.preloading import preload_master_data
from dhuri.documents.schemas import (
    DocumentConvert,
    DocumentCreate,
    DocumentQuery,
    DocumentReferencesUpdate,
    DocumentRejection,
    DocumentRemark,
    DocumentSubmit,
    DocumentUpdate,
    LastRateQuery,
    TransferReceipt,
)

router = APIRouter(tags=["Documents"])

DocumentReader = Annotated[Reader, allow_view(DOCUMENTS)]
# Each service then requires the permission of the document's own kind, or the approver role.
DocumentWriter = Annotated[Writer, allow_write(*CREATE_PERMISSIONS)]
ApprovalWriter = Annotated[Writer, allow_write(*VIEW_PERMISSIONS)]
TransferWriter = Annotated[Writer, allow_write(KIND_PERMISSIONS[DocumentKind.TRANSFER].create)]


@router.get("/documents", response_model=DOCUMENTS.page_schema)
def list_documents(query: Annotated[DocumentQuery, Query()], reader: DocumentReader) -> Response:
    return reader.run_query(queries.list_documents, query)


@router.get("/documents/{document_id}", response_model=DOCUMENTS.read_schema)
def get_document(document_id: UUID, reader: DocumentReader) -> Response:
    return reader.run_query(get_record, DOCUMENTS, document_id)


@router.post("/documents", status_code=201, response_model=DOCUMENTS.read_schema)
def create_document(body: DocumentCreate, writer: DocumentWriter) -> Response:
    preloader = partial(preload_master_data, body=body)
    return writer.with_preloader(preloader).run_service(create_requested_document, body)


@router.patch("/documents/{document_id}", response_model=DOCUMENTS.read_schema)
def update_document(document_id: UUID, body: DocumentUpdate, writer: DocumentWriter) -> Response:
    return writer.run_service(drafts.update_document, document_id, body)


@router.post(
    "/documents/{document_id}/convert", status_code=201, response_model=DOCUMENTS.read_schema
)
def convert_document(document_id: UUID, body: DocumentConvert, writer: DocumentWriter) -> Response:
    return writer.run_service(conversion.convert_document, document_id, body)


@router.post("/documents/{document_id}/submit", response_model=DOCUMENTS.read_schema)
def submit_document(
    document_id: UUID, writer: DocumentWriter, body: DocumentSubmit | None = None
) -> Response:
    return writer.run_service(drafts.submit_document, document_id, body or DocumentSubmit())


@router.post("/documents/{document_id}/approve", response_model=DOCUMENTS.read_schema)
def approve_document(
    document_id: UUID, writer: ApprovalWriter, body: DocumentRemark | None = None
) -> Response:
    return writer.run_service(approval.approve_document, document_id, body or DocumentRemark())


@router.post("/documents/{document_id}/reject", response_model=DOCUMENTS.read_schema)
def reject_document(document_id: UUID, body: DocumentRejection, writer: ApprovalWriter) -> Response:
    return writer.run_service(approval.reject_document, document_id, body)


@router.post("/documents/{document_id}/withdraw", response_model=DOCUMENTS.read_schema)
def withdraw_document(document_id: UUID, writer: DocumentWriter) -> Response:
    return writer.run_service(approval.withdraw_document, document_id)


@router.post("/documents/{document_id}/cancel", response_model=DOCUMENTS.read_schema)
def cancel_document(
    document_id: UUID, writer: DocumentWriter, body: DocumentRemark | None = None
) -> Response:
    return writer.run_service(cancellation.cancel_document, document_id, body or DocumentRemark())


@router.post("/documents/{document_id}/close", response_model=DOCUMENTS.read_schema)
def close_document(
    document_id: UUID, writer: DocumentWriter, body: DocumentRemark | None = None
) -> Response:
    return writer.run_service(cancellation.close_document, document_id, body or DocumentRemark())


@router.post("/documents/{document_id}/receive", response_model=DOCUMENTS.read_schema)
def receive_transfer(
    document_id: UUID, writer: TransferWriter, body: TransferReceipt | None = None
) -> Response:
    return writer.run_service(transfers.receive_transfer, document_id, body or TransferReceipt())


@router.patch("/documents/{document_id}/references", response_model=DOCUMENTS.read_schema)
def update_document_references(
    document_id: UUID, body: DocumentReferencesUpdate, writer: DocumentWriter
) -> Response:
    return writer.run_service(references.update_references, document_id, body)


@router.get("/last-rates", response_model=LAST_RATES.page_schema)
def list_last_rates(
    query: Annotated[LastRateQuery, Query()], reader: Annotated[Reader, allow_view(LAST_RATES)]
) -> Response:
    return reader.run_query(list_page, LAST_RATES, query, sort_field="date", is_descending=True)


@router.get("/sales-day-totals", response_model=SALES_DAY_TOTALS.page_schema)
def list_sales_day_totals(
    query: Annotated[PageQuery, Query()], reader: Annotated[Reader, allow_view(SALES_DAY_TOTALS)]
) -> Response:
    return reader.run_query(
        list_page, SALES_DAY_TOTALS, query, sort_field="date", is_descending=True
    )
