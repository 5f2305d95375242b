import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.reports import RecordLink
from dhuri.core.schemas import Code


class RecentLedgerQuery(BaseModel):
    party_id: UUID | None = None
    account: Code | None = Field(None, description="Required without `party_id`.")
    limit: int = Field(5, ge=1, le=100)


class LedgerRow(BaseModel):
    date: datetime.date
    name: str
    narration: str
    number: str
    link: RecordLink
    amount: Decimal = Field(description="Positive for a debit, as is `balance`.")
    balance: Decimal | None = Field(description="Null when it needs `employee.view_pay`.")


class LedgerRowPage(BaseModel):
    items: list[LedgerRow]
    next_cursor: None = None
