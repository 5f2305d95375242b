from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord
from dhuri.ledger.permissions import PAYMENT_CREATE
from dhuri.ledger.schemas import VoucherReversal
from dhuri.payments import payments, set_offs
from dhuri.payments.entities import PAYMENTS, SET_OFFS
from dhuri.payments.permissions import PAYMENT_REVERSE
from dhuri.payments.schemas import (
    AllocationList,
    AllocationRemoval,
    PaymentCreate,
    PaymentQuery,
    SetOffCreate,
)

router = APIRouter(tags=["Payments"])

PaymentReader = Annotated[Reader, allow_view(PAYMENTS)]
PaymentWriter = Annotated[Writer, allow_write(PAYMENT_CREATE)]


@router.get("/payments", response_model=PAYMENTS.page_schema)
def list_payments(query: Annotated[PaymentQuery, Query()], reader: PaymentReader) -> Response:
    return reader.run_query(payments.list_payments, query)


@router.get("/payments/{payment_id}", response_model=PAYMENTS.read_schema)
def get_payment(payment_id: UUID, reader: PaymentReader) -> Response:
    return reader.run_query(get_record, PAYMENTS, payment_id)


@router.post("/payments", status_code=201, response_model=PAYMENTS.read_schema)
def create_payment(body: PaymentCreate, writer: PaymentWriter) -> Response:
    return writer.run_service(payments.create_payment, body)


@router.post("/payments/{payment_id}/allocate", response_model=PAYMENTS.read_schema)
def allocate_payment(payment_id: UUID, body: AllocationList, writer: PaymentWriter) -> Response:
    return writer.run_service(payments.allocate_payment, payment_id, body)


@router.post("/payments/{payment_id}/unallocate", response_model=PAYMENTS.read_schema)
def unallocate_payment(
    payment_id: UUID, body: AllocationRemoval, writer: PaymentWriter
) -> Response:
    return writer.run_service(payments.unallocate_payment, payment_id, body)


@router.post("/payments/{payment_id}/reverse", response_model=PAYMENTS.read_schema)
def reverse_payment(
    payment_id: UUID, body: VoucherReversal, writer: Annotated[Writer, allow_write(PAYMENT_REVERSE)]
) -> Response:
    return writer.run_service(payments.reverse_payment, payment_id, body)


@router.get("/set-offs", response_model=SET_OFFS.page_schema)
def list_set_offs(query: Annotated[PageQuery, Query()], reader: PaymentReader) -> Response:
    return reader.run_query(list_page, SET_OFFS, query, sort_field="date", is_descending=True)


@router.post("/set-offs", status_code=201, response_model=SET_OFFS.page_schema)
def create_set_offs(body: SetOffCreate, writer: PaymentWriter) -> Response:
    return writer.run_service(set_offs.create_set_offs, body)


@router.delete("/set-offs/{set_off_id}", response_model=DeletedRecord)
def delete_set_off(set_off_id: UUID, writer: PaymentWriter) -> Response:
    return writer.run_service(set_offs.delete_set_off, set_off_id)
