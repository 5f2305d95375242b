from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, field_serializer

from dhuri.core.identifier_types import OptionalGstin, StateCode
from dhuri.core.reports import ColumnType, RecordLink
from dhuri.core.schemas import BusinessDate, CreateModel, Money, RequestModel


class ReturnQuery(RequestModel):
    gstin: OptionalGstin = Field(None, description="Default: that of the caller's oldest branch.")
    month: str = Field(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")
    is_quarterly: bool = Field(False, description="Covers the quarter that contains `month`.")


class GstSettingSave(CreateModel):
    effective_from: BusinessDate
    large_invoice_limit: Money
    eway_bill_limit: Money
    state_eway_bill_limits: dict[StateCode, Money] = Field(default_factory=dict)
    hsn_digit_count: Literal[4, 6, 8] = 4
    is_e_invoice_required: bool = False

    @field_serializer("state_eway_bill_limits")
    def serialize_limits(self, limits: dict[str, Decimal]) -> dict[str, str]:
        return {state_code: str(limit) for state_code, limit in limits.items()}


class ReturnRow(BaseModel):
    key: str
    label: str
    taxable: Decimal
    igst: Decimal
    cgst: Decimal
    sgst: Decimal
    document_count: int | None = None


class SetOffRow(BaseModel):
    """How one tax is paid, and what becomes of its credit."""

    tax: str
    liability: Decimal
    reverse_charge: Decimal
    paid_by_igst: Decimal
    paid_by_cgst: Decimal
    paid_by_sgst: Decimal
    cash: Decimal = Field(description="Includes `reverse_charge`.")
    opening_credit: Decimal
    new_credit: Decimal
    used_credit: Decimal = Field(description="Negative when reversed credit is paid back.")
    closing_credit: Decimal
    carried_reduction: Decimal = Field(
        description="Tax on credit notes beyond that on sales. It lowers the next `liability`."
    )


class GstSummary(BaseModel):
    gstin: str
    registrations: dict[str, str] = Field(description="A label for each GSTIN of the caller.")
    start_date: date
    end_date: date
    gstr1_rows: list[ReturnRow]
    supply_rows: list[ReturnRow] = Field(description="GSTR-3B table 3.1.")
    credit_rows: list[ReturnRow] = Field(description="GSTR-3B table 4.")
    set_off_rows: list[SetOffRow]
    cash_payable: Decimal


class PortalFile(BaseModel):
    file_name: str
    content: str = Field(description="JSON text in ASCII.")


class DocumentProblem(BaseModel):
    message: str
    link: RecordLink | None = Field(
        None,
        description="`ref_type` is `party`, `item`, `branch`, `document_references` or "
        "`challan_references`.",
    )


class DocumentPortalFile(BaseModel):
    file: PortalFile | None = Field(description="Null while there are `problems`.")
    problems: list[DocumentProblem]


class ReturnSheetColumn(BaseModel):
    key: str
    label: str
    type: ColumnType


class ReturnSheet(BaseModel):
    name: str
    columns: list[ReturnSheetColumn]
    rows: list[dict[str, Any]]


class ReturnWorkbook(BaseModel):
    file_name: str = Field(description="Without an extension.")
    sheets: list[ReturnSheet]


class Gstr2bStatus(StrEnum):
    MISMATCHED = "mismatched"
    ONLY_IN_BOOKS = "only_in_books"
    ONLY_IN_GSTR2B = "only_in_gstr2b"
    SUGGESTED = "suggested"
    MATCHED = "matched"


class Gstr2bStatusTotal(BaseModel):
    status: Gstr2bStatus
    label: str
    document_count: int
    tax: Decimal


class Gstr2bImportSummary(BaseModel):
    id: UUID
    month_start: date
    generated_on: date
    row_count: int
    skipped_sections: list[str]


class Gstr2bSummary(BaseModel):
    imports: list[Gstr2bImportSummary]
    totals: list[Gstr2bStatusTotal]
