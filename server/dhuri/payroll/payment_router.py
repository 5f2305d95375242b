from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_view, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.ledger.schemas import VoucherReversal
from dhuri.payroll import advances, salary_payments
from dhuri.payroll.entities import EMPLOYEE_ADVANCES, SALARY_PAYMENTS
from dhuri.payroll.permissions import PAYROLL_PAY
from dhuri.payroll.schemas import (
    EmployeeAdvanceCreate,
    EmployeeAdvanceQuery,
    PayrollQuery,
    SalaryPaymentCreate,
)

router = APIRouter(tags=["Payroll"])

PaymentReader = Annotated[Reader, allow_view(SALARY_PAYMENTS)]
AdvanceReader = Annotated[Reader, allow_view(EMPLOYEE_ADVANCES)]
PayWriter = Annotated[Writer, allow_write(PAYROLL_PAY)]


@router.get("/salary-payments", response_model=SALARY_PAYMENTS.page_schema)
def list_salary_payments(
    query: Annotated[PayrollQuery, Query()], reader: PaymentReader
) -> Response:
    return reader.run_query(
        list_page, SALARY_PAYMENTS, query, sort_field="date", is_descending=True
    )


@router.get("/salary-payments/{payment_id}", response_model=SALARY_PAYMENTS.read_schema)
def get_salary_payment(payment_id: UUID, reader: PaymentReader) -> Response:
    return reader.run_query(get_record, SALARY_PAYMENTS, payment_id)


@router.post("/salary-payments", status_code=201, response_model=SALARY_PAYMENTS.read_schema)
def create_salary_payment(body: SalaryPaymentCreate, writer: PayWriter) -> Response:
    return writer.run_service(salary_payments.create_salary_payment, body)


@router.post("/salary-payments/{payment_id}/reverse", response_model=SALARY_PAYMENTS.read_schema)
def reverse_salary_payment(payment_id: UUID, body: VoucherReversal, writer: PayWriter) -> Response:
    return writer.run_service(salary_payments.reverse_salary_payment, payment_id, body)


@router.get("/employee-advances", response_model=EMPLOYEE_ADVANCES.page_schema)
def list_employee_advances(
    query: Annotated[EmployeeAdvanceQuery, Query()], reader: AdvanceReader
) -> Response:
    return reader.run_query(
        list_page, EMPLOYEE_ADVANCES, query, sort_field="date", is_descending=True
    )


@router.get("/employee-advances/{advance_id}", response_model=EMPLOYEE_ADVANCES.read_schema)
def get_employee_advance(advance_id: UUID, reader: AdvanceReader) -> Response:
    return reader.run_query(get_record, EMPLOYEE_ADVANCES, advance_id)


@router.post("/employee-advances", status_code=201, response_model=EMPLOYEE_ADVANCES.read_schema)
def create_employee_advance(body: EmployeeAdvanceCreate, writer: PayWriter) -> Response:
    return writer.run_service(advances.create_advance, body)


@router.post(
    "/employee-advances/{advance_id}/reverse", response_model=EMPLOYEE_ADVANCES.read_schema
)
def reverse_employee_advance(
    advance_id: UUID, body: VoucherReversal, writer: PayWriter
) -> Response:
    return writer.run_service(advances.reverse_advance, advance_id, body)
