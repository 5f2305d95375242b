"""Income tax on salary under the new regime. No database access."""

from dataclasses import dataclass, field
from decimal import Decimal

from dhuri.core.money import HUNDRED, ZERO, round_to_rupee, sum_decimals
from dhuri.payroll.rate_terms import IncomeTaxTerms, find_slab

INCOME_ROUNDING_STEP = 10


@dataclass
class YearProjection:
    """One employee's April to March, as seen from the month being paid."""

    salary: Decimal
    deducted_tax: Decimal = ZERO
    unrecorded_salaries: list[Decimal] = field(default_factory=list)
    """The part of `salary` for each earlier month that has no finalised payslip."""
    month_count: int = 1
    """Months of employment. This and `remaining_month_count` include the month being paid."""
    remaining_month_count: int = 1


def calculate_monthly_tds(projection: YearProjection, terms: IncomeTaxTerms) -> Decimal:
    """Spread the year's unpaid tax evenly over the remaining months."""
    paid_tax = projection.deducted_tax + estimate_unrecorded_tax(projection, terms)
    unpaid_tax = max(calculate_annual_tax(projection.salary, terms) - paid_tax, ZERO)
    return round_to_rupee(unpaid_tax / projection.remaining_month_count)


def estimate_unrecorded_tax(projection: YearProjection, terms: IncomeTaxTerms) -> Decimal:
    """Assume that the unrecorded months bore their share of a year's tax at their average pay."""
    salaries = projection.unrecorded_salaries
    if not salaries:
        return ZERO
    annual_salary = sum_decimals(salaries) * projection.month_count / len(salaries)
    return calculate_annual_tax(annual_salary, terms) * len(salaries) / projection.month_count


def calculate_annual_tax(salary: Decimal, terms: IncomeTaxTerms) -> Decimal:
    income = max(salary - terms.standard_deduction, ZERO)
    rounded_income = round_to_rupee(income / INCOME_ROUNDING_STEP) * INCOME_ROUNDING_STEP
    tax = calculate_tax_with_surcharge(rounded_income, terms)
    return round_to_rupee(tax * (1 + terms.cess_rate / HUNDRED))


def calculate_tax_with_surcharge(income: Decimal, terms: IncomeTaxTerms) -> Decimal:
    """Marginal relief: crossing a threshold never costs more than the income above it."""
    tax = calculate_tax_after_rebate(income, terms)
    slab = find_slab(terms.surcharge_slabs, income)
    if slab is None:
        return tax
    threshold_tax = calculate_tax_with_surcharge(slab.above, terms)
    return min(tax * (1 + slab.rate / HUNDRED), threshold_tax + income - slab.above)


def calculate_tax_after_rebate(income: Decimal, terms: IncomeTaxTerms) -> Decimal:
    tax, untaxed_income = ZERO, income
    for slab in reversed(terms.slabs):
        if untaxed_income > slab.above:
            tax += (untaxed_income - slab.above) * slab.rate / HUNDRED
            untaxed_income = slab.above
    if income <= terms.rebate_income_limit:
        return max(tax - terms.max_rebate, ZERO)
    return min(tax, income - terms.rebate_income_limit)
