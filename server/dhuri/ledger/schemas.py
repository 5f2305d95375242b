from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.dates import get_business_date
from dhuri.core.identifier_types import Ifsc
from dhuri.core.limits import MAX_LINE_COUNT
from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    Code,
    CreateModel,
    Money,
    Name,
    Note,
    OptionalCode,
    Reason,
    RequestModel,
    ShortText,
)
from dhuri.ledger.models import AccountGroup, JournalKind


class AccountUpdate(RequestModel):
    name: Name = OMITTED
    bank_account_number: OptionalCode = ""
    bank_ifsc: Ifsc = ""
    archived: bool = False


class AccountCreate(AccountUpdate, CreateModel):
    name: Name
    group: AccountGroup


class AccountBalances(BaseModel):
    balances: dict[str, Decimal] = Field(description="Debit minus credit, by account code.")
    withheld_accounts: list[str] = Field(
        description="The cash and bank accounts whose balance needs `employee.view_pay`."
    )


class LockDate(RequestModel):
    lock_date: BusinessDate | None = Field(description="Null unlocks every period.")


class VoucherCreate(CreateModel):
    date: BusinessDate = Field(default_factory=lambda: get_business_date())
    branch_id: UUID | None = None
    reference: ShortText = ""
    narration: Note = ""


class VoucherReversal(RequestModel):
    reason: Reason
    date: BusinessDate | None = Field(None, description="Default: today.")


class JournalLineCreate(CreateModel):
    account: Code
    party_id: UUID | None = Field(None, description="Only on `receivable` and `payable`.")
    debit: Money = ZERO
    credit: Money = ZERO
    due_date: BusinessDate | None = None


class JournalCreate(VoucherCreate):
    kind: JournalKind = JournalKind.GENERAL
    lines: list[JournalLineCreate] = Field(min_length=2, max_length=MAX_LINE_COUNT)


class JournalQuery(PageQuery):
    kind: JournalKind | None = None


class LedgerEntryQuery(PageQuery):
    account: Code | None = None
    party_id: UUID | None = None
    ref_id: UUID | None = None


class PartyPageQuery(PageQuery):
    party_id: UUID | None = None
