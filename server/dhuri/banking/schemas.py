import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from dhuri.banking.suggestions import BookEntry, Suggestion
from dhuri.core.limits import MAX_IMPORT_ROW_COUNT, MAX_LINE_COUNT
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    BusinessDate,
    Code,
    CreateModel,
    LongText,
    Note,
    OptionalCode,
    RequestModel,
    ShortText,
    SignedMoney,
)


def require_nonzero_amount(amount: Decimal) -> Decimal:
    if not amount:
        raise ValueError("Enter the amount that came in or went out.")
    return amount


class StatementRow(RequestModel):
    date: BusinessDate
    amount: Annotated[SignedMoney, AfterValidator(require_nonzero_amount)]
    narration: Note = ""
    reference: OptionalCode = ""
    balance: SignedMoney | None = None


class ColumnMapping(RequestModel):
    header: LongText
    columns: dict[Code, Annotated[int, Field(ge=0, le=20_000)]] = Field(max_length=50)


class BankImportCreate(CreateModel):
    account: Code
    file_name: ShortText = ""
    column_mapping: ColumnMapping | None = None
    rows: list[StatementRow] = Field(
        min_length=1,
        max_length=MAX_IMPORT_ROW_COUNT,
        description="Oldest first. Split a long statement between dates, never within one.",
    )


class BankImportResult(BaseModel):
    added_count: int
    duplicate_count: int


class MatchCreate(RequestModel):
    bank_txn_id: UUID
    entry_ids: list[UUID] = Field([], max_length=MAX_LINE_COUNT, description="Ledger entries.")
    ref_id: UUID | None = Field(
        None, description="A payment, expense or other record, in place of its ledger entries."
    )


class MatchList(RequestModel):
    matches: list[MatchCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class MatchResult(BaseModel):
    matched_count: int


class BankAccountQuery(PageQuery):
    account: Code | None = None


class BankTxnQuery(BankAccountQuery):
    is_matched: bool | None = None


class ReconciliationQuery(BaseModel):
    account: Code
    entry_limit: int | None = Field(
        None, ge=0, description="With more unmatched entries, only the suggested ones are returned."
    )


class BookEntryQuery(PageQuery):
    account: Code
    txn_id: UUID | None = Field(None, description="List this row's likeliest matches first.")
    is_outstanding: bool = Field(
        False, description="Omit cancelled and suggested entries, and those before any statement."
    )
    search: ShortText = Field("", description="Words of the party, narration, numbers or amount.")


class BookEntryPage(BaseModel):
    items: list[BookEntry]
    next_cursor: str | None


class ReconciliationSummary(BaseModel):
    """On `last_date`: book_balance - not_in_bank + not_in_books + unexplained = bank_balance."""

    first_date: datetime.date
    last_date: datetime.date
    row_count: int
    book_balance: Decimal
    not_in_bank: Decimal
    not_in_books: Decimal
    unexplained: Decimal | None
    bank_balance: Decimal | None = Field(description="Null if no statement has a balance column.")


class Reconciliation(BaseModel):
    summary: ReconciliationSummary | None = Field(description="Null before the first import.")
    entries: list[BookEntry] = Field(description="The unmatched ledger entries, oldest first.")
    suggestions: list[Suggestion]
    checked_txn_ids: list[UUID] = Field(description="The rows that `suggestions` was sought for.")
    omitted_entry_count: int = Field(0, description="The entries that `entry_limit` left out.")
    omitted_amounts: list[Decimal] = Field(
        [], description="The amounts that both an unmatched row and an omitted entry have."
    )
