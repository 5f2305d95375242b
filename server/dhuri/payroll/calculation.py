"""Turns one employee's month into the figures of a payslip. No database access."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache

from dhuri.core.dates import ONE_DAY, get_year_start
from dhuri.core.money import ZERO, round_money, sum_decimals
from dhuri.core.months import get_month, get_month_range
from dhuri.core.tables import Record
from dhuri.hr.models import Employee
from dhuri.hr.pay import find_pay
from dhuri.hr.summaries import MonthSummary
from dhuri.payroll import contributions
from dhuri.payroll.contributions import EsiContribution, PfContribution, get_half_year_start
from dhuri.payroll.earnings import Earnings, calculate_earnings, calculate_monthly_wage
from dhuri.payroll.income_tax import YearProjection, calculate_monthly_tds
from dhuri.payroll.models import ARREAR_PF_FIELDS, EmployeeAdvance, PayArrear, PayslipAdjustment
from dhuri.payroll.rates import MonthRates

MONTHS_PER_YEAR = 12


@dataclass(frozen=True)
class PayslipInputs:
    start: date
    end: date
    rates: MonthRates
    summary: MonthSummary
    payslips_by_month: Mapping[str, Record]
    """The employee's finalised payslips of the other months of the tax year."""
    advances: Sequence[EmployeeAdvance]
    """Outstanding, and paid out by `end`. Oldest first."""
    arrears: Sequence[PayArrear]
    adjustment: PayslipAdjustment | None

    @property
    def employee(self) -> Employee:
        return self.summary.employee

    @property
    def is_employed(self) -> bool:
        """False for someone who left before the month, and is paid only arrears."""
        return bool(self.summary.pay_periods)

    @property
    def is_last_month(self) -> bool:
        return not self.employee.is_employed_on(self.end + ONE_DAY)

    @property
    def advance_balance(self) -> Decimal:
        return sum_decimals(advance.outstanding_amount for advance in self.advances)


@dataclass(frozen=True)
class PayslipCalculation:
    inputs: PayslipInputs
    figures: Record
    """By Payslip field."""
    is_tds_estimated: bool


def calculate_payslip(inputs: PayslipInputs) -> PayslipCalculation:
    summary, adjustment = inputs.summary, inputs.adjustment
    earnings = calculate_earnings(summary.pay_periods, inputs.end.day, inputs.rates.working_time)
    for arrear in inputs.arrears:
        earnings.add_arrear(arrear)
    if adjustment:
        earnings.add_variable_pay(adjustment.extra_pay_name, adjustment.extra_pay)
    pf, esi = calculate_month_pf(inputs, earnings), calculate_month_esi(inputs, earnings)
    projection = project_year(inputs, earnings)
    manual_tds = adjustment.tds if adjustment else None
    tds = calculate_monthly_tds(projection, inputs.rates.income_tax)
    deductions = {
        "pf": pf.pf,
        "esi": esi.esi,
        "pt": calculate_month_pt(inputs, earnings.gross),
        "tds": tds if manual_tds is None else manual_tds,
        "advance_recovery": calculate_recovery(inputs),
    }
    figures = {
        "month_days": inputs.end.day,
        "paid_days": summary.paid_days,
        "unpaid_days": summary.unpaid_days,
        "overtime_minutes": summary.overtime_minutes,
        "piece_qty": sum_decimals(period.piece_qty for period in summary.pay_periods),
        "earnings": [
            {"name": name, "amount": str(round_money(amount))}
            for name, amount in earnings.amounts_by_name.items()
        ],
        **vars(pf),
        **vars(esi),
        **apply_deductions(earnings.gross, deductions),
    }
    is_tds_estimated = manual_tds is None and tds > 0 and bool(projection.unrecorded_salaries)
    return PayslipCalculation(inputs, figures, is_tds_estimated)


def apply_deductions(gross: Decimal, deductions: Mapping[str, Decimal]) -> dict[str, Decimal]:
    """Take `deductions` in order, each limited to what is left, so that `net` is never negative."""
    amounts = {"gross": gross, "net": gross}
    for name, amount in deductions.items():
        amounts[name] = min(amount, amounts["net"])
        amounts["net"] -= amounts[name]
    return amounts


def calculate_month_pf(inputs: PayslipInputs, earnings: Earnings) -> PfContribution:
    pf = PfContribution()
    if inputs.employee.pf and inputs.is_employed:
        pf = calculate_wage_pf(inputs.employee, earnings.pf_wage, inputs.rates, inputs.start)
    for arrear in inputs.arrears:
        if arrear.pf_wage:
            sums = {name: getattr(pf, name) + getattr(arrear, name) for name in ARREAR_PF_FIELDS}
            pf = PfContribution(is_pf_member=True, **sums)
    return pf


def calculate_wage_pf(
    employee: Employee, wage: Decimal, rates: MonthRates, month_start: date
) -> PfContribution:
    has_pension = not contributions.has_reached_age(employee, rates.pf.pension_end_age, month_start)
    return contributions.calculate_pf(
        wage, rates.pf, rates.daily_pf_ceilings, has_pension=has_pension
    )


def calculate_month_esi(inputs: PayslipInputs, earnings: Earnings) -> EsiContribution:
    if not (inputs.employee.esi and inputs.is_employed and is_esi_covered(inputs, earnings)):
        return EsiContribution()
    return contributions.calculate_esi(earnings.esi_wage, inputs.rates.esi)


def is_esi_covered(inputs: PayslipInputs, earnings: Earnings) -> bool:
    """A full monthly wage within the limit covers the rest of its contribution period."""
    if any(payslip["is_esi_covered"] for payslip in list_half_year_payslips(inputs)):
        return True
    first_day = max(get_half_year_start(inputs.start), inputs.employee.doj)
    later_pays = [
        pay
        for pay in inputs.summary.pay_history
        if first_day < pay.revision.effective_from <= inputs.end
    ]
    wages = (
        calculate_monthly_wage(
            pay,
            (component for component in pay.components if component.is_esi_wage),
            inputs.rates.working_time,
            piece_rate_wage=earnings.regular_esi_wage,
        )
        for pay in (find_pay(inputs.summary.pay_history, first_day), *later_pays)
    )
    return min(wages) <= inputs.rates.esi.wage_limit


def calculate_month_pt(inputs: PayslipInputs, gross: Decimal) -> Decimal:
    """Half-yearly slabs deduct the liability so far, less what earlier months deducted."""
    terms = inputs.rates.pt_by_state.get(inputs.employee.pt_state)
    if terms is None:
        return ZERO
    payslips = list_half_year_payslips(inputs) if terms.is_half_yearly else []
    period_gross = gross + sum_decimals(payslip["gross"] for payslip in payslips)
    liability = contributions.calculate_pt(period_gross, terms, inputs.employee, inputs.start)
    return max(liability - sum_decimals(payslip["pt"] for payslip in payslips), ZERO)


def list_half_year_payslips(inputs: PayslipInputs) -> list[Record]:
    first_month, this_month = get_month(get_half_year_start(inputs.start)), get_month(inputs.start)
    return [
        payslip
        for month, payslip in inputs.payslips_by_month.items()
        if first_month <= month < this_month
    ]


def project_year(inputs: PayslipInputs, earnings: Earnings) -> YearProjection:
    """A month of employment without a payslip counts at the regular pay in force at its end."""
    employee = inputs.employee
    projection = YearProjection(salary=earnings.gross)
    for start, end in list_other_month_ranges(inputs.start):
        first_day, last_day = max(start, employee.doj), min(end, employee.exit_date or end)
        if payslip := inputs.payslips_by_month.get(get_month(start)):
            projection.salary += payslip["gross"]
            projection.deducted_tax += payslip["tds"]
            projection.month_count += 1
        elif first_day <= last_day:
            pay = find_pay(inputs.summary.pay_history, last_day)
            wage = calculate_monthly_wage(
                pay, pay.components, inputs.rates.working_time, earnings.regular_pay
            )
            salary = wage * ((last_day - first_day).days + 1) / end.day
            projection.salary += salary
            projection.month_count += 1
            if start < inputs.start:
                projection.unrecorded_salaries.append(salary)
            else:
                projection.remaining_month_count += 1
    return projection


@cache
def list_other_month_ranges(month_start: date) -> Sequence[tuple[date, date]]:
    """Return the first and last day of each other month in the tax year of `month_start`."""
    ranges = [get_month_range(get_month(get_year_start(month_start)))]
    while len(ranges) < MONTHS_PER_YEAR:
        ranges.append(get_month_range(get_month(ranges[-1][1] + ONE_DAY)))
    return tuple((start, end) for start, end in ranges if start != month_start)


def calculate_recovery(inputs: PayslipInputs) -> Decimal:
    if inputs.adjustment and inputs.adjustment.advance_recovery is not None:
        return min(inputs.adjustment.advance_recovery, inputs.advance_balance)
    if inputs.is_last_month:
        return inputs.advance_balance
    return sum_decimals(advance.due_amount for advance in inputs.advances)
