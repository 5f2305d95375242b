"""PF, ESI and professional tax. No database access."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from math import ceil

from dhuri.core.dates import get_year_start
from dhuri.core.money import HUNDRED, ZERO, round_money, round_to_rupee, sum_decimals
from dhuri.hr.models import Employee, Gender
from dhuri.payroll.rate_terms import EsiTerms, PfTerms, PtTerms, find_slab

SECOND_HALF_START_MONTH = 10


@dataclass(frozen=True)
class PfContribution:
    is_pf_member: bool = False
    pf_wage: Decimal = ZERO
    pension_wage: Decimal = ZERO
    pf: Decimal = ZERO
    employer_pf: Decimal = ZERO
    employer_pension: Decimal = ZERO
    pf_charges: Decimal = ZERO


@dataclass(frozen=True)
class EsiContribution:
    is_esi_covered: bool = False
    esi_wage: Decimal = ZERO
    esi: Decimal = ZERO
    employer_esi: Decimal = ZERO


def get_half_year_start(day: date) -> date:
    """Return the latest 1 April or 1 October that is not after `day`."""
    return max(get_year_start(day), get_year_start(day, SECOND_HALF_START_MONTH))


def has_reached_age(employee: Employee, age: int | None, day: date) -> bool:
    birth = employee.date_of_birth
    if birth is None or age is None:
        return False
    return (birth.year + age, birth.month, birth.day) <= (day.year, day.month, day.day)


def calculate_pf(
    paid_wage: Decimal, terms: PfTerms, daily_ceilings: Sequence[Decimal], *, has_pension: bool
) -> PfContribution:
    """The wage is rounded first, because the ECR states it in rupees beside its shares."""
    capped_wages = (min(paid_wage, ceiling) for ceiling in daily_ceilings)
    wage = round_to_rupee(sum_decimals(capped_wages) / len(daily_ceilings))

    def calculate_share(rate: Decimal) -> Decimal:
        return round_to_rupee(wage * rate / HUNDRED)

    pension_rate = min(terms.pension_rate, terms.employer_rate) if has_pension else ZERO
    return PfContribution(
        is_pf_member=True,
        pf_wage=wage,
        pension_wage=wage if has_pension else ZERO,
        pf=calculate_share(terms.employee_rate),
        employer_pf=calculate_share(terms.employer_rate),
        employer_pension=calculate_share(pension_rate),
        pf_charges=calculate_share(terms.edli_rate) + calculate_share(terms.administration_rate),
    )


def calculate_esi(paid_wage: Decimal, terms: EsiTerms) -> EsiContribution:
    wage = round_money(paid_wage)
    return EsiContribution(
        is_esi_covered=True,
        esi_wage=wage,
        esi=Decimal(ceil(wage * terms.employee_rate / HUNDRED)),
        employer_esi=Decimal(ceil(wage * terms.employer_rate / HUNDRED)),
    )


def calculate_pt(gross: Decimal, terms: PtTerms, employee: Employee, month_start: date) -> Decimal:
    """`gross` and the result are for the month, or for the half-year if the slabs are."""
    slab = find_slab(terms.slabs, gross)
    if slab is None or has_reached_age(employee, terms.exempt_age, month_start):
        return ZERO
    if employee.gender == Gender.FEMALE and gross <= (terms.women_exempt_up_to or ZERO):
        return ZERO
    if month_start.month == terms.special_month and slab.special_month_amount is not None:
        return slab.special_month_amount
    return slab.amount
