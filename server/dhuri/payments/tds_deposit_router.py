from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.ledger.schemas import VoucherReversal
from dhuri.payments import tds_deposits
from dhuri.payments.entities import TDS_DEPOSITS
from dhuri.payments.permissions import TDS_DEPOSIT
from dhuri.payments.schemas import TdsDepositCreate, TdsDuePage

router = APIRouter(tags=["TDS"])

DepositReader = Annotated[Reader, allow_view(TDS_DEPOSITS)]
DepositWriter = Annotated[Writer, allow_write(TDS_DEPOSIT)]


@router.get("/tds-dues", response_model=TdsDuePage)
def list_tds_dues(reader: DepositReader) -> Response:
    """List the tax that is deducted and not deposited, by month, section and branch."""
    return reader.run_query(tds_deposits.list_tds_dues)


@router.get("/tds-deposits", response_model=TDS_DEPOSITS.page_schema)
def list_tds_deposits(query: Annotated[PageQuery, Query()], reader: DepositReader) -> Response:
    return reader.run_query(list_page, TDS_DEPOSITS, query, sort_field="date", is_descending=True)


@router.get("/tds-deposits/{deposit_id}", response_model=TDS_DEPOSITS.read_schema)
def get_tds_deposit(deposit_id: UUID, reader: DepositReader) -> Response:
    return reader.run_query(get_record, TDS_DEPOSITS, deposit_id)


@router.post("/tds-deposits", status_code=201, response_model=TDS_DEPOSITS.read_schema)
def create_tds_deposit(body: TdsDepositCreate, writer: DepositWriter) -> Response:
    return writer.run_service(tds_deposits.create_tds_deposit, body)


@router.post("/tds-deposits/{deposit_id}/reverse", response_model=TDS_DEPOSITS.read_schema)
def reverse_tds_deposit(deposit_id: UUID, body: VoucherReversal, writer: DepositWriter) -> Response:
    return writer.run_service(tds_deposits.reverse_tds_deposit, deposit_id, body)
