from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query, Response

from dhuri.core.access import Reader, Writer, allow_read, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.documents.entities import DOCUMENTS
from dhuri.job_work import (
    billing,
    cards,
    challan_values,
    challans,
    materials,
    permissions,
    returns,
    reversal,
)
from dhuri.job_work.entities import JOB_CARDS
from dhuri.job_work.itc04_export import Itc04Export, Itc04Query, build_itc04_export
from dhuri.job_work.schemas import (
    JobBillCreate,
    JobCardCancellation,
    JobCardCompletion,
    JobCardCreate,
    JobCardQuery,
    JobCardUpdate,
    JobChallanReferences,
    JobChallanReversal,
    JobConsumptionEntry,
    JobMaterialEntry,
    JobReturnEntry,
    JobValueDeclaration,
)

router = APIRouter(tags=["Job work"])

CardReader = Annotated[Reader, allow_view(JOB_CARDS)]
ReturnReader = Annotated[Reader, allow_read(permissions.ITC04_EXPORT)]
CardWriter = Annotated[Writer, allow_write(permissions.JOB_CARD_CREATE)]
MoveWriter = Annotated[Writer, allow_write(permissions.JOB_CARD_MOVE)]
ReferenceWriter = Annotated[Writer, allow_write(*permissions.EWAY_BILL_PERMISSIONS)]
ClosureWriter = Annotated[Writer, allow_write(permissions.JOB_CARD_CLOSE)]
BillWriter = Annotated[Writer, allow_write(*billing.BILLING_PERMISSIONS)]
Completion = Annotated[JobCardCompletion, Body(default_factory=JobCardCompletion)]
Cancellation = Annotated[JobCardCancellation, Body(default_factory=JobCardCancellation)]


@router.get("/job-cards", response_model=JOB_CARDS.page_schema)
def list_job_cards(query: Annotated[JobCardQuery, Query()], reader: CardReader) -> Response:
    return reader.run_query(list_page, JOB_CARDS, query, is_descending=True)


@router.get("/job-cards/{job_card_id}", response_model=JOB_CARDS.read_schema)
def get_job_card(job_card_id: UUID, reader: CardReader) -> Response:
    return reader.run_query(get_record, JOB_CARDS, job_card_id)


@router.post("/job-cards", status_code=201, response_model=JOB_CARDS.read_schema)
def create_job_card(body: JobCardCreate, writer: CardWriter) -> Response:
    return writer.run_service(cards.create_job_card, body)


@router.patch("/job-cards/{job_card_id}", response_model=JOB_CARDS.read_schema)
def update_job_card(job_card_id: UUID, body: JobCardUpdate, writer: CardWriter) -> Response:
    return writer.run_service(cards.update_job_card, job_card_id, body)


@router.post("/job-cards/{job_card_id}/record-material", response_model=JOB_CARDS.read_schema)
def record_job_material(job_card_id: UUID, body: JobMaterialEntry, writer: MoveWriter) -> Response:
    return writer.run_service(materials.record_material, job_card_id, body)


@router.post("/job-cards/{job_card_id}/record-return", response_model=JOB_CARDS.read_schema)
def record_job_return(job_card_id: UUID, body: JobReturnEntry, writer: MoveWriter) -> Response:
    return writer.run_service(returns.record_return, job_card_id, body)


@router.post("/job-cards/{job_card_id}/consume-material", response_model=JOB_CARDS.read_schema)
def consume_job_material(
    job_card_id: UUID, body: JobConsumptionEntry, writer: MoveWriter
) -> Response:
    return writer.run_service(materials.consume_material, job_card_id, body)


@router.post("/job-cards/{job_card_id}/complete", response_model=JOB_CARDS.read_schema)
def complete_job_card(job_card_id: UUID, body: Completion, writer: ClosureWriter) -> Response:
    return writer.run_service(returns.complete_job_card, job_card_id, body)


@router.post("/job-cards/{job_card_id}/cancel", response_model=JOB_CARDS.read_schema)
def cancel_job_card(job_card_id: UUID, body: Cancellation, writer: ClosureWriter) -> Response:
    return writer.run_service(returns.cancel_job_card, job_card_id, body)


@router.post("/job-cards/{job_card_id}/declare-values", response_model=JOB_CARDS.read_schema)
def declare_job_values(
    job_card_id: UUID, body: JobValueDeclaration, writer: MoveWriter
) -> Response:
    return writer.run_service(challan_values.declare_values, job_card_id, body)


@router.patch(
    "/job-cards/{job_card_id}/challans/{challan_id}", response_model=JOB_CARDS.read_schema
)
def update_job_challan(
    job_card_id: UUID, challan_id: UUID, body: JobChallanReferences, writer: ReferenceWriter
) -> Response:
    return writer.run_service(challans.update_challan_references, job_card_id, challan_id, body)


@router.post(
    "/job-cards/{job_card_id}/challans/{challan_id}/reverse", response_model=JOB_CARDS.read_schema
)
def reverse_job_challan(
    job_card_id: UUID, challan_id: UUID, body: JobChallanReversal, writer: ClosureWriter
) -> Response:
    return writer.run_service(reversal.reverse_challan, job_card_id, challan_id, body)


@router.post("/job-work-bills", status_code=201, response_model=DOCUMENTS.read_schema)
def create_job_bill(body: JobBillCreate, writer: BillWriter) -> Response:
    return writer.run_service(billing.create_job_bill, body)


@router.get("/itc-04", response_model=Itc04Export)
def export_itc04(query: Annotated[Itc04Query, Query()], reader: ReturnReader) -> Response:
    return reader.run_report(build_itc04_export, query)
