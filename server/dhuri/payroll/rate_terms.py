"""The values that each kind of payroll rate holds. Rates are percentages."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated, Literal, TypeVar

from pydantic import AfterValidator, Field

from dhuri.core.schemas import Money, Percent, RequestModel

MAX_SLAB_COUNT = 20

Age = Annotated[int, Field(ge=1, le=120)]


class Slab(RequestModel):
    above: Money = Field(description="The slab applies to income greater than this.")


class AmountSlab(Slab):
    amount: Money
    special_month_amount: Money | None = None


class RateSlab(Slab):
    rate: Percent


SlabT = TypeVar("SlabT", bound=Slab)


def sort_slabs(slabs: list[SlabT]) -> list[SlabT]:
    if len({slab.above for slab in slabs}) < len(slabs):
        raise ValueError("Two slabs start at the same amount.")
    return sorted(slabs, key=lambda slab: slab.above)


def find_slab(slabs: Sequence[SlabT], income: Decimal) -> SlabT | None:
    return next((slab for slab in reversed(slabs) if income > slab.above), None)


Slabs = Annotated[list[SlabT], Field(max_length=MAX_SLAB_COUNT), AfterValidator(sort_slabs)]


class PfTerms(RequestModel):
    kind: Literal["pf"] = "pf"
    wage_ceiling: Money
    employee_rate: Percent
    employer_rate: Percent
    pension_rate: Percent = Field(description="The part of `employer_rate` that goes to EPS.")
    pension_end_age: Age
    edli_rate: Percent
    administration_rate: Percent


class EsiTerms(RequestModel):
    kind: Literal["esi"] = "esi"
    wage_limit: Money
    employee_rate: Percent
    employer_rate: Percent


class PtTerms(RequestModel):
    kind: Literal["pt"] = "pt"
    slabs: Slabs[AmountSlab]
    is_half_yearly: bool = False
    special_month: Annotated[int, Field(ge=1, le=12)] | None = None
    women_exempt_up_to: Money | None = None
    exempt_age: Age | None = None


class IncomeTaxTerms(RequestModel):
    kind: Literal["income_tax"] = "income_tax"
    slabs: Slabs[RateSlab]
    standard_deduction: Money
    rebate_income_limit: Money
    max_rebate: Money
    surcharge_slabs: Slabs[RateSlab]
    cess_rate: Percent


class WorkingTimeTerms(RequestModel):
    """Converts between monthly, daily and hourly pay."""

    kind: Literal["working_time"] = "working_time"
    days_per_month: Annotated[int, Field(ge=1, le=31)]
    hours_per_day: Annotated[Decimal, Field(ge=1, le=24, decimal_places=3)]


RateTerms = Annotated[
    PfTerms | EsiTerms | PtTerms | IncomeTaxTerms | WorkingTimeTerms, Field(discriminator="kind")
]
