"""What a month's attendance earns. No database access."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from decimal import Decimal

from dhuri.core.dates import MINUTES_PER_HOUR
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.months import format_month
from dhuri.hr.models import OvertimeRule, PayBasis, PayComponent
from dhuri.hr.pay import Pay
from dhuri.hr.summaries import PayPeriod
from dhuri.payroll.models import PayArrear
from dhuri.payroll.rate_terms import WorkingTimeTerms


@dataclass
class Earnings:
    """Unrounded amounts, so that a component split by a pay revision is rounded once."""

    amounts_by_name: dict[str, Decimal] = field(default_factory=lambda: defaultdict(Decimal))
    pf_wage: Decimal = ZERO
    regular_pay: Decimal = ZERO
    regular_esi_wage: Decimal = ZERO
    variable_pay: Decimal = ZERO
    """Overtime and extra pay. They bear ESI but no PF, and do not decide ESI coverage."""
    arrear_esi_wage: Decimal = ZERO

    def add_component(self, component: PayComponent, amount: Decimal) -> None:
        self.amounts_by_name[component.name] += amount
        self.regular_pay += amount
        if component.is_pf_wage:
            self.pf_wage += amount
        if component.is_esi_wage:
            self.regular_esi_wage += amount

    def add_variable_pay(self, name: str, amount: Decimal) -> None:
        if amount:
            self.amounts_by_name[name] += amount
            self.variable_pay += amount

    def add_arrear(self, arrear: PayArrear) -> None:
        if arrear.gross:
            self.amounts_by_name[f"Arrears for {format_month(arrear.month)}"] += arrear.gross
        self.arrear_esi_wage += arrear.esi_wage

    @property
    def esi_wage(self) -> Decimal:
        return self.regular_esi_wage + self.variable_pay + self.arrear_esi_wage

    @property
    def gross(self) -> Decimal:
        return sum_decimals(map(round_money, self.amounts_by_name.values()))


def calculate_earnings(
    periods: Sequence[PayPeriod], month_days: int, working_time: WorkingTimeTerms
) -> Earnings:
    earnings = Earnings()
    for period in periods:
        for component in period.pay.components:
            earnings.add_component(component, prorate_amount(component.amount, period, month_days))
    for period in periods:
        hourly_rate = calculate_overtime_rate(period.pay, working_time)
        earnings.add_variable_pay(
            "Overtime", hourly_rate * period.overtime_minutes / MINUTES_PER_HOUR
        )
    return earnings


def prorate_amount(amount: Decimal, period: PayPeriod, month_days: int) -> Decimal:
    match period.pay.revision.pay_basis:
        case PayBasis.MONTHLY:
            return amount * period.paid_days / month_days
        case PayBasis.DAILY:
            return amount * period.paid_days
        case PayBasis.PIECE_RATE:
            return amount * period.piece_qty


def calculate_overtime_rate(pay: Pay, working_time: WorkingTimeTerms) -> Decimal:
    """The ordinary hourly rate is a full month of every component over a month's working hours."""
    match pay.revision.overtime_rule:
        case OvertimeRule.NONE:
            return ZERO
        case OvertimeRule.FIXED_RATE:
            return pay.revision.overtime_hourly_rate
        case OvertimeRule.MULTIPLE:
            wage = calculate_monthly_wage(pay, pay.components, working_time, piece_rate_wage=ZERO)
            hour_count = working_time.days_per_month * working_time.hours_per_day
            return wage * pay.revision.overtime_multiplier / hour_count


def calculate_monthly_wage(
    pay: Pay,
    components: Iterable[PayComponent],
    working_time: WorkingTimeTerms,
    piece_rate_wage: Decimal,
) -> Decimal:
    """Return what `components` earn in a full month. A piece rate defines no such amount."""
    amount = sum_decimals(component.amount for component in components)
    match pay.revision.pay_basis:
        case PayBasis.MONTHLY:
            return amount
        case PayBasis.DAILY:
            return amount * working_time.days_per_month
        case PayBasis.PIECE_RATE:
            return piece_rate_wage
