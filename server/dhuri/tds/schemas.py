from decimal import Decimal
from uuid import UUID

from dhuri.core.pagination import PageQuery
from dhuri.core.schemas import (
    OMITTED,
    BusinessDate,
    Code,
    CreateModel,
    Money,
    OptionalCode,
    Percent,
    RequestModel,
    ShortText,
)
from dhuri.tds.models import ThresholdPeriod


class TdsRateUpdate(RequestModel):
    effective_from: BusinessDate = OMITTED
    rate: Percent = OMITTED
    no_pan_rate: Percent = Decimal(20)
    description: ShortText = ""
    current_section: OptionalCode = ""
    payment_code: OptionalCode = ""
    bill_threshold: Money | None = None
    period_threshold: Money | None = None
    threshold_period: ThresholdPeriod = ThresholdPeriod.YEAR
    is_excess_only: bool = False


class TdsRateCreate(TdsRateUpdate, CreateModel):
    section: Code
    is_for_individuals: bool = False
    effective_from: BusinessDate
    rate: Percent


class TdsDeductionQuery(PageQuery):
    party_id: UUID | None = None
    ref_id: UUID | None = None
