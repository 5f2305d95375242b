import datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from dhuri.core.identifier_types import GstRate, Hsn, Month, OptionalGstin, require_pattern
from dhuri.core.limits import MAX_LINE_COUNT
from dhuri.core.money import ZERO
from dhuri.core.schemas import (
    BusinessDate,
    Code,
    CreateModel,
    Money,
    OptionalCode,
    PositiveMoney,
    RequestModel,
    ShortText,
)
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.schemas import PartyPageQuery, VoucherCreate
from dhuri.payments.models import PaymentDirection

RequiredText = Annotated[str, Field(min_length=1)]
BsrCode = Annotated[RequiredText, require_pattern(r"[0-9]{7}", "A BSR code has 7 digits.")]
ChallanNumber = Annotated[
    RequiredText, require_pattern(r"[0-9]{1,5}", "A challan number has up to 5 digits.")
]


class AllocationCreate(CreateModel):
    document_id: UUID | None = None
    open_item_id: UUID | None = Field(
        None, description="An unpaid expense, an advance or a party's journal line."
    )
    amount: PositiveMoney

    @model_validator(mode="after")
    def require_one_target(self) -> Self:
        if (self.document_id is None) == (self.open_item_id is None):
            raise ValueError("Choose one invoice, bill or entry.")
        return self


class AllocationList(RequestModel):
    allocations: list[AllocationCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class AllocationRemoval(RequestModel):
    target_id: UUID = Field(description="The allocation's `document_id` or `open_item_id`.")


class SetOffCreate(AllocationList):
    source_id: UUID = Field(description="The document or open item to allocate.")


class PaymentCreate(VoucherCreate):
    party_id: UUID
    direction: PaymentDirection
    amount: PositiveMoney
    tds: Money = Field(
        ZERO, description="Tax that a customer withheld, or tax on a supplier's advance."
    )
    discount: Money = ZERO
    mode: Code = "bank_transfer"
    account: Code | None = Field(None, description="Default: `cash` for that mode, else `bank`.")
    allocations: list[AllocationCreate] = Field([], max_length=MAX_LINE_COUNT)
    allocate_oldest_first: bool = Field(
        False, description="Allocates what `allocations` leaves. The rest is an advance."
    )


class PaymentQuery(PartyPageQuery):
    direction: PaymentDirection | None = None
    document_id: UUID | None = None


class ExpenseCreate(VoucherCreate):
    account: Code = AccountCode.OTHER_EXPENSES.value
    amount: PositiveMoney
    is_tax_inclusive: bool = True
    payment_account: Code | None = Field(
        AccountCode.CASH.value, description="Null leaves the expense owed to `party_id`."
    )
    party_id: UUID | None = Field(None, description="Supplies the supplier's name and GSTIN.")
    supplier_name: ShortText = ""
    supplier_gstin: OptionalGstin = None
    supplier_bill_number: OptionalCode = ""
    supplier_bill_date: BusinessDate | None = None
    hsn: Hsn = ""
    gst_rate: GstRate = ZERO
    is_reverse_charge: bool = False
    has_input_credit: bool = True
    deducts_tds: bool = True
    tds_section: Code | None = Field(None, description="Default: the party's.")


class TdsDepositCreate(VoucherCreate):
    month: Month
    section: Code
    amount: PositiveMoney
    interest: Money = Field(ZERO, description="Interest and late fees on the same challan.")
    payment_account: Code = AccountCode.BANK.value
    bsr_code: BsrCode
    challan_number: ChallanNumber


class TdsDue(BaseModel):
    month: str
    section: str
    branch_id: UUID
    due_date: datetime.date
    amount: Decimal


class TdsDuePage(BaseModel):
    items: list[TdsDue]
    next_cursor: None = None
