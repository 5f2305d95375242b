"""Deductions on bills, expenses and advances. The calling service posts the ledger lines."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, extract, func, select

from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_year_range
from dhuri.core.errors import InvalidInputError
from dhuri.core.money import HUNDRED, ZERO, format_money, round_to_rupee
from dhuri.ledger.posting import PostingSource
from dhuri.parties.models import Party, TdsMode
from dhuri.tds.calculation import PeriodTotals, calculate_tax, calculate_taxed_amount, find_pan
from dhuri.tds.models import TdsDeduction, TdsRate, ThresholdPeriod
from dhuri.tds.rates import get_rate_in_force

AMOUNT_FIELDS = {"base_amount", "taxed_amount", "prepaid_amount", "amount"}


def estimate_tds(
    context: ReadContext, party: Party, base_amount: Decimal, business_date: date
) -> Decimal:
    """Return what `deduct_tds` would deduct now, without recording it."""
    deduction = build_deduction(context, party, base_amount, business_date, party.tds_section)
    return deduction.amount if deduction else ZERO


def deduct_tds(
    context: WriteContext,
    source: PostingSource,
    party: Party,
    branch_id: UUID,
    base_amount: Decimal,
    section: str | None = None,
) -> Decimal:
    """Record `base_amount` under `section`, by default the party's, and return the tax on it."""
    section = section or party.tds_section
    deduction = build_deduction(context, party, base_amount, source.date, section)
    if deduction is None:
        return ZERO
    deduction.sqlmodel_update(build_source_values(source) | {"branch_id": branch_id})
    return context.add_row(deduction).amount


def record_advance_tds(
    context: WriteContext,
    source: PostingSource,
    party: Party,
    branch_id: UUID,
    advance_amount: Decimal,
    tax: Decimal,
) -> None:
    """Record `tax` deducted from an advance, so that later bills do not bear it again."""
    if party.tds_section is None:
        raise InvalidInputError(f"Choose a TDS section for {party.name} first.", field="tds")
    deduction, _ = start_deduction(context, party, party.tds_section, source.date)
    max_tax = calculate_tax(advance_amount, deduction.rate)
    if tax > max_tax:
        raise InvalidInputError(
            f"TDS on an advance of {format_money(advance_amount)} is at most "
            f"{format_money(max_tax)}. Bills bear their own.",
            field="tds",
        )
    deduction.amount = tax
    deduction.taxed_amount = deduction.prepaid_amount = (
        advance_amount if tax == max_tax else round_to_rupee(tax * HUNDRED / deduction.rate)
    )
    deduction.sqlmodel_update(build_source_values(source) | {"branch_id": branch_id})
    context.add_row(deduction)


def reverse_tds(context: WriteContext, ref_id: UUID) -> None:
    """Cancel the deductions of the record `ref_id`."""
    reverse_deductions(context, list_deductions(context, ref_id))


def reverse_deductions(context: WriteContext, deductions: Iterable[TdsDeduction]) -> None:
    context.add_rows(
        TdsDeduction(
            **deduction.model_dump(exclude={"id", *AMOUNT_FIELDS}),
            **{name: -getattr(deduction, name) for name in AMOUNT_FIELDS},
        )
        for deduction in deductions
    )


def build_source_values(source: PostingSource) -> dict[str, object]:
    return {
        "ref_type": source.ref_type,
        "ref_id": source.ref_id,
        "ref_number": source.ref_number,
        "date": source.date,
    }


def list_deductions(context: ReadContext, ref_id: UUID) -> list[TdsDeduction]:
    statement = context.select_company_rows(TdsDeduction).where(TdsDeduction.ref_id == ref_id)
    return list(context.session.exec(statement))


def build_deduction(
    context: ReadContext,
    party: Party,
    base_amount: Decimal,
    business_date: date,
    section: str | None,
) -> TdsDeduction | None:
    if section is None:
        return None
    deduction, rate = start_deduction(context, party, section, business_date)
    liable_amount = deduction.base_amount = base_amount
    if party.tds_mode == TdsMode.ABOVE_THRESHOLD:
        totals = sum_period_deductions(context, deduction, rate.threshold_period)
        liable_amount = calculate_taxed_amount(rate, base_amount, totals)
    # A bill below the thresholds uses up its advance too.
    covered_amount = min(max(liable_amount, base_amount), sum_prepaid_amount(context, deduction))
    deduction.prepaid_amount = -covered_amount
    deduction.taxed_amount = max(liable_amount - covered_amount, ZERO)
    deduction.amount = calculate_tax(deduction.taxed_amount, deduction.rate)
    if deduction.amount > base_amount:
        # A small bill cannot bear all the tax on earlier ones. The next bill bears the rest.
        deduction.amount = round_to_rupee(base_amount // 1)
        deduction.taxed_amount = round_to_rupee(deduction.amount * HUNDRED / deduction.rate)
    return deduction


def start_deduction(
    context: ReadContext, party: Party, section: str, business_date: date
) -> tuple[TdsDeduction, TdsRate]:
    """Return a deduction with no amounts, and the rate in force for it."""
    pan = find_pan(party.pan, party.gstin)
    rate = get_rate_in_force(context, section, pan, business_date)
    deduction = TdsDeduction(
        party_id=party.id,
        pan=pan,
        section=rate.section,
        current_section=rate.current_section,
        payment_code=rate.payment_code,
        date=business_date,
        rate=rate.rate if pan else rate.no_pan_rate,
    )
    return deduction, rate


def build_deductee_filter(context: ReadContext, deduction: TdsDeduction) -> ColumnElement[bool]:
    """Match the section in every branch, for every party that shares the deductee's PAN."""
    is_same_deductee = col(TdsDeduction.party_id) == deduction.party_id
    if deduction.pan:
        is_same_deductee |= col(TdsDeduction.pan) == deduction.pan
    return (
        (col(TdsDeduction.company_id) == context.company.id)
        & is_same_deductee
        & (col(TdsDeduction.section) == deduction.section)
    )


def sum_prepaid_amount(context: ReadContext, deduction: TdsDeduction) -> Decimal:
    """Sum over all years, because a bill can follow its advance in the next one."""
    statement = select(func.sum(TdsDeduction.prepaid_amount)).where(
        build_deductee_filter(context, deduction)
    )
    return context.session.exec(statement).one() or ZERO


def sum_period_deductions(
    context: ReadContext, deduction: TdsDeduction, period: ThresholdPeriod
) -> PeriodTotals:
    statement = select(
        func.sum(TdsDeduction.base_amount),
        func.sum(col(TdsDeduction.taxed_amount) - TdsDeduction.prepaid_amount),
    ).where(
        build_deductee_filter(context, deduction),
        col(TdsDeduction.date).between(*get_year_range(deduction.date)),
    )
    if period == ThresholdPeriod.MONTH:
        statement = statement.where(
            extract("month", col(TdsDeduction.date)) == deduction.date.month
        )
    base_amount, taxed_amount = context.session.exec(statement).one()
    return PeriodTotals(base_amount or ZERO, taxed_amount or ZERO)
