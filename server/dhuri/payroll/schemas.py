import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from dhuri.core.identifier_types import BlankAsNone, Month, StateCode
from dhuri.core.money import ZERO
from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    Code,
    CreateModel,
    Money,
    Name,
    PositiveMoney,
    RequestModel,
)
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.schemas import VoucherCreate
from dhuri.payroll.rate_terms import RateTerms


class PayrollRateCreate(CreateModel):
    state_code: Annotated[StateCode | None, BlankAsNone] = Field(None, description="Only for PT.")
    effective_from: BusinessDate
    terms: RateTerms


class PayrollRateUpdate(RequestModel):
    effective_from: BusinessDate = OMITTED
    terms: RateTerms = OMITTED


class PayrollRunCreate(CreateModel):
    month: Month


class RunFinalisation(RequestModel):
    revision: int | None = Field(None, description="Refuses a run that has another `revision`.")
    date: BusinessDate | None = Field(
        None, description="Of the posting. Default: the month's last day, or today if earlier."
    )


class PayslipAdjustmentUpdate(RequestModel):
    extra_pay: Money = ZERO
    extra_pay_name: Name = "Extra pay"
    tds: Money | None = Field(None, description="Overrides the calculated amount.")
    advance_recovery: Money | None = Field(None, description="Overrides the instalments.")


class EmployeeAdvanceCreate(VoucherCreate):
    employee_id: UUID
    amount: PositiveMoney
    instalment: PositiveMoney | None = Field(None, description="Default: the whole amount.")
    account: Code = AccountCode.CASH


class SalaryPaymentCreate(VoucherCreate):
    run_id: UUID
    account: Code = AccountCode.BANK
    employee_ids: Annotated[set[UUID], Field(min_length=1)] | None = Field(
        None, description="Default: everyone who is not paid yet."
    )


class PayrollQuery(PageQuery):
    run_id: UUID | None = None


class PayslipQuery(PayrollQuery):
    employee_id: UUID | None = None


class EmployeeAdvanceQuery(PageQuery):
    employee_id: UUID | None = None


class ExceptionKind(StrEnum):
    """In order of importance."""

    PENDING_LEAVE = "pending_leave"
    PENDING_CORRECTION = "pending_correction"
    UNMARKED_DAYS = "unmarked_days"
    MISSING_OUT_PUNCH = "missing_out_punch"
    PUNCH_ON_LEAVE = "punch_on_leave"
    NO_PAY = "no_pay"
    ONLY_DAYS_OFF = "only_days_off"
    HIGH_DEDUCTIONS = "high_deductions"
    ADVANCE_AT_EXIT = "advance_at_exit"
    ESTIMATED_TDS = "estimated_tds"
    MISSING_PT_SLABS = "missing_pt_slabs"
    MISSING_PAN = "missing_pan"
    MISSING_UAN = "missing_uan"
    MISSING_ESI_NUMBER = "missing_esi_number"
    MISSING_BANK_ACCOUNT = "missing_bank_account"


class PayrollException(BaseModel):
    kind: ExceptionKind
    employee_id: UUID
    employee_name: str
    dates: list[datetime.date]


class RunReview(BaseModel):
    revision: int = Field(description="Of the run that was reviewed.")
    is_stale: bool = Field(description="Whether recalculating would change a payslip's figures.")
    exceptions: list[PayrollException]


class EcrFile(BaseModel):
    file_name: str
    content: str
