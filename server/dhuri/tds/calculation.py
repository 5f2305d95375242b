"""Decides how much of a bill bears TDS. No database access."""

import re
from dataclasses import dataclass
from decimal import Decimal

from dhuri.core.money import HUNDRED, ZERO, round_to_rupee
from dhuri.tds.models import TdsRate

PAN_IN_GSTIN_PATTERN = re.compile(r"[0-9]{2}([A-Z]{5}[0-9]{4}[A-Z])")
# The fourth character of a PAN: P for a person, H for a Hindu undivided family.
INDIVIDUAL_HOLDER_TYPES = "PH"


@dataclass(frozen=True)
class PeriodTotals:
    """The sums of a deductee's other deductions under one section, in the threshold's period."""

    base_amount: Decimal
    taxed_amount: Decimal


def find_pan(pan: str | None, gstin: str | None) -> str | None:
    match = PAN_IN_GSTIN_PATTERN.match(gstin or "")
    return pan or (match[1] if match else None)


def is_individual(pan: str | None) -> bool:
    return pan is not None and pan[3] in INDIVIDUAL_HOLDER_TYPES


def calculate_tax(taxed_amount: Decimal, rate: Decimal) -> Decimal:
    return round_to_rupee(taxed_amount * rate / HUNDRED)


def calculate_taxed_amount(rate: TdsRate, base_amount: Decimal, totals: PeriodTotals) -> Decimal:
    """Apply the thresholds of `rate`. An amount equal to a threshold does not exceed it."""
    if rate.bill_threshold is None and rate.period_threshold is None:
        return base_amount
    period_amount = totals.base_amount + base_amount
    if rate.period_threshold is not None and period_amount > rate.period_threshold:
        exempt_amount = rate.period_threshold if rate.is_excess_only else ZERO
        return max(period_amount - exempt_amount - totals.taxed_amount, ZERO)
    if rate.bill_threshold is not None and base_amount > rate.bill_threshold:
        return base_amount
    return ZERO
