from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from dhuri.core.dates import get_business_date
from dhuri.core.money import ZERO
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    Code,
    CreateModel,
    Name,
    Note,
    Reason,
    RequestModel,
)
from dhuri.hr.models import DayPart


def validate_half_days(days: Decimal) -> Decimal:
    if days * 2 % 1:
        raise ValueError("Enter whole or half days.")
    return days


SignedLeaveDays = Annotated[Decimal, Field(ge=-366, le=366), AfterValidator(validate_half_days)]
LeaveDays = Annotated[Decimal, Field(ge=0, le=366), AfterValidator(validate_half_days)]
LeaveYear = Annotated[
    int, Field(ge=1900, le=2100, default_factory=lambda: get_business_date().year)
]


class LeaveTypeUpdate(RequestModel):
    name: Name = OMITTED
    is_paid: bool = True
    days_per_year: LeaveDays | None = None
    max_carry_forward_days: LeaveDays = ZERO
    archived: bool = False


class LeaveTypeCreate(LeaveTypeUpdate, CreateModel):
    name: Name
    code: Code | None = Field(None, description="The default is `id`.")


class LeaveRequestCreate(CreateModel):
    employee_id: UUID | None = Field(None, description="The default is the caller's own.")
    type: Code = Field(description="The `code` of a leave type.")
    start_date: BusinessDate = Field(alias="from")
    end_date: BusinessDate = Field(alias="to")
    day_part: DayPart = DayPart.FULL
    reason: Note = ""


class LeaveAdjustmentCreate(CreateModel):
    employee_id: UUID
    type: Code
    year: LeaveYear
    days: SignedLeaveDays
    reason: Reason


class LeaveBalanceQuery(BaseModel):
    employee_id: UUID | None = None
    year: LeaveYear


class LeaveBalance(BaseModel):
    type: str
    allowed_days: Decimal | None = Field(description="Null for a type without a limit.")
    taken_days: Decimal
    pending_days: Decimal


class LeaveBalanceList(BaseModel):
    items: list[LeaveBalance]
