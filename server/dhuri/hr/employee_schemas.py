from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dhuri.core.identifier_types import (
    BlankAsNone,
    Ifsc,
    OptionalPan,
    OptionalPhone,
    StateCode,
    require_pattern,
)
from dhuri.core.limits import MAX_PAGE_SIZE
from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    ClockTime,
    Code,
    CreateModel,
    Money,
    Name,
    RequestModel,
    ShortText,
)
from dhuri.custom_fields.schemas import CustomValues
from dhuri.hr.models import ExitReason, Gender, OvertimeRule, PayBasis

SUNDAY = 7

MinuteCount = Annotated[int, Field(ge=0, le=24 * 60)]
Weekdays = Annotated[list[Annotated[int, Field(ge=1, le=7)]], Field(max_length=7)]
EmployeeIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_PAGE_SIZE)]
Uan = Annotated[str, require_pattern(r"[0-9]{12}", "A UAN has 12 digits.")]
EsiNumber = Annotated[str, require_pattern(r"[0-9]{10}", "An ESI number has 10 digits.")]
AccountNumber = Annotated[
    str, require_pattern(r"[0-9A-Z]{6,20}", "An account number has 6 to 20 digits.")
]


class PayComponentInput(CreateModel):
    name: Name
    amount: Money
    is_pf_wage: bool | None = Field(None, description="By default, true only for basic.")
    is_esi_wage: bool = True


class PayTerms(CreateModel):
    components: list[PayComponentInput] = Field(
        min_length=1, max_length=30, description="The first is basic."
    )
    pay_basis: PayBasis = PayBasis.MONTHLY
    overtime_rule: OvertimeRule = OvertimeRule.NONE
    overtime_multiplier: Decimal = Field(Decimal(2), ge=1, le=10, decimal_places=3)
    overtime_hourly_rate: Money = ZERO


class PayRevisionCreate(PayTerms):
    employee_id: UUID
    effective_from: BusinessDate


class EmployeeUpdate(RequestModel):
    code: Code = OMITTED
    name: Name = OMITTED
    doj: BusinessDate = OMITTED
    branch_id: UUID = OMITTED
    shift_id: UUID = OMITTED
    weekly_offs: Weekdays = Field([SUNDAY])
    user_id: UUID | None = None
    device_user_id: Annotated[Code | None, BlankAsNone] = None
    department: ShortText = ""
    designation: ShortText = ""
    phone: OptionalPhone = None
    gender: Gender | None = None
    exit_date: BusinessDate | None = None
    exit_reason: ExitReason | None = None
    basic: Money = Field(ZERO, description="A change revises pay from the start of this month.")
    pf: bool = False
    esi: bool = False
    pt_state: Annotated[StateCode | None, BlankAsNone] = None
    date_of_birth: BusinessDate | None = None
    uan: Uan = ""
    esi_number: EsiNumber = ""
    pan: OptionalPan = None
    bank_name: ShortText = ""
    bank_account_number: AccountNumber = ""
    bank_ifsc: Ifsc = ""
    custom: CustomValues = Field({})


class EmployeeCreate(EmployeeUpdate, CreateModel):
    code: Code
    name: Name
    doj: BusinessDate
    pay: PayTerms | None = Field(None, description="The default is `basic` alone, paid monthly.")


class EmployeeQuery(PageQuery):
    branch_id: UUID | None = None
    code: Code | None = None


class EmployeeRowQuery(PageQuery):
    employee_id: UUID | None = None


class ShiftUpdate(RequestModel):
    name: Name = OMITTED
    start_time: ClockTime = OMITTED
    end_time: ClockTime = OMITTED
    grace_minutes: MinuteCount = 10
    full_day_minutes: MinuteCount = Field(OMITTED, description="By default, 2/3 of the shift.")
    min_overtime_minutes: MinuteCount = 30
    archived: bool = False


class ShiftCreate(ShiftUpdate, CreateModel):
    name: Name
    start_time: ClockTime
    end_time: ClockTime


class RosterAssignment(CreateModel):
    employee_ids: EmployeeIds
    shift_id: UUID
    start_date: BusinessDate
    end_date: BusinessDate
    weekly_offs: Weekdays | None = Field(None, description="By default, each employee's own.")
