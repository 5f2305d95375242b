"""A GSTIN's tax by month, and the set-off that follows from all its earlier periods."""

from collections.abc import Collection
from dataclasses import replace
from datetime import date
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    case,
    extract,
    func,
    literal,
    select,
    true,
    union_all,
)

from dhuri.companies.models import Branch
from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import DocumentKind
from dhuri.gst_returns.amounts import TAX_FIELDS, Amounts
from dhuri.gst_returns.inward import INWARD_KINDS, list_inward_sources
from dhuri.gst_returns.month_totals import build_total_filter, totals
from dhuri.gst_returns.outward import OUTWARD_KINDS
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.gst_returns.schemas import SetOffRow
from dhuri.gst_returns.set_off import TaxPosition, calculate_set_off
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import Journal, JournalKind, JournalLine, VoucherStatus

HISTORY_FIELDS = ("date", "is_reverse_charge", "has_input_credit", *TAX_FIELDS)

MonthlyTax = dict[date, Amounts]
"""By the first day of the month, or of the quarter."""


def sum_tax_by_month(
    context: ReadContext, rows: Subquery, *conditions: ColumnElement[bool], month_count: int = 1
) -> MonthlyTax:
    """`rows` has `date` and TAX_FIELDS. A `month_count` of 3 sums by quarter."""
    month = extract("month", rows.c.date)
    keys = (
        extract("year", rows.c.date).label("year"),
        (month - (month - 1) % literal(month_count)).label("month"),
    )
    sums = [func.sum(rows.c[tax]).label(tax) for tax in TAX_FIELDS]
    statement = select(*keys, *sums).where(*conditions).group_by(*keys)
    return {
        date(row.pop("year"), row.pop("month"), 1): row for row in context.fetch_rows(statement)
    }


def select_monthly_tax(
    context: ReadContext, period: ReturnPeriod, kinds: Collection[DocumentKind]
) -> Select[Any]:
    """Select HISTORY_FIELDS from the stored totals. `period` consists of whole months."""
    sign = case((totals.kind.in_(NOTE_KINDS), -1), else_=1)
    return select(
        totals.month.label("date"),
        totals.is_reverse_charge,
        true().label("has_input_credit"),
        *((sign * totals[tax]).label(tax) for tax in TAX_FIELDS),
    ).where(build_total_filter(context, period, kinds))


def select_opening_credit(context: ReadContext, period: ReturnPeriod) -> Subquery:
    journals, lines, branches = Journal.__table__.c, JournalLine.__table__.c, Branch.__table__.c
    amounts = [
        case(
            (lines.account == AccountCode(f"input_{tax}"), lines.debit - lines.credit), else_=0
        ).label(tax)
        for tax in TAX_FIELDS
    ]
    statement = select(journals.date, *amounts).where(
        journals.company_id == context.company.id,
        journals.kind == JournalKind.OPENING_BALANCE,
        journals.status == VoucherStatus.POSTED,
        journals.date <= period.end_date,
        lines.journal_id == journals.id,
        branches.id == journals.branch_id,
        branches.gstin == period.gstin,
    )
    return statement.subquery()


def calculate_period_set_off(context: ReadContext, period: ReturnPeriod) -> list[SetOffRow]:
    """Set off every period in turn, so that each opens with what the previous one left."""
    history = replace(period, start_date=date.min)
    month_count = period.end_date.month - period.start_date.month + 1
    _, *other_sources = list_inward_sources(context, history)
    inward = union_all(
        select_monthly_tax(context, history, INWARD_KINDS),
        *(source.select_fields(HISTORY_FIELDS) for source in other_sources),
    ).subquery()
    series = [
        sum_tax_by_month(context, rows, *conditions, month_count=month_count)
        for rows, conditions in (
            (select_monthly_tax(context, history, OUTWARD_KINDS).subquery(), []),
            (inward, [inward.c.is_reverse_charge]),
            (inward, [inward.c.has_input_credit]),
            (select_opening_credit(context, history), []),
        )
    ]
    zero_amounts = dict.fromkeys(TAX_FIELDS, ZERO)
    credit = reduction = reverse_charge_reduction = zero_amounts
    for start_date in sorted({period.start_date}.union(*series)):
        output_tax, reverse_charge, new_credit, opening_balance = (
            totals.get(start_date, zero_amounts) for totals in series
        )
        net_charge = {
            tax: reverse_charge[tax] - reverse_charge_reduction[tax] for tax in TAX_FIELDS
        }
        position = TaxPosition(
            output_tax=output_tax,
            reverse_charge={tax: max(net_charge[tax], ZERO) for tax in TAX_FIELDS},
            new_credit=new_credit,
            opening_credit={tax: credit[tax] + opening_balance[tax] for tax in TAX_FIELDS},
            carried_reduction=reduction,
        )
        rows = calculate_set_off(position)
        credit = {row.tax: row.closing_credit for row in rows}
        reduction = {row.tax: row.carried_reduction for row in rows}
        reverse_charge_reduction = {tax: max(-net_charge[tax], ZERO) for tax in TAX_FIELDS}
    return rows
