from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.ledger.permissions import EXPENSE_CREATE
from dhuri.ledger.schemas import PartyPageQuery, VoucherReversal
from dhuri.payments import expenses
from dhuri.payments.entities import EXPENSES
from dhuri.payments.schemas import ExpenseCreate

router = APIRouter(prefix="/expenses", tags=["Expenses"])

ExpenseReader = Annotated[Reader, allow_view(EXPENSES)]
ExpenseWriter = Annotated[Writer, allow_write(EXPENSE_CREATE)]


@router.get("", response_model=EXPENSES.page_schema)
def list_expenses(query: Annotated[PartyPageQuery, Query()], reader: ExpenseReader) -> Response:
    return reader.run_query(list_page, EXPENSES, query, sort_field="date", is_descending=True)


@router.get("/{expense_id}", response_model=EXPENSES.read_schema)
def get_expense(expense_id: UUID, reader: ExpenseReader) -> Response:
    return reader.run_query(get_record, EXPENSES, expense_id)


@router.post("", status_code=201, response_model=EXPENSES.read_schema)
def create_expense(body: ExpenseCreate, writer: ExpenseWriter) -> Response:
    return writer.run_service(expenses.create_expense, body)


@router.post("/{expense_id}/reverse", response_model=EXPENSES.read_schema)
def reverse_expense(expense_id: UUID, body: VoucherReversal, writer: ExpenseWriter) -> Response:
    return writer.run_service(expenses.reverse_expense, expense_id, body)
