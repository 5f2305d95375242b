"""Reads whole months of a return's period from `TaxMonthTotal`."""

from collections.abc import Collection
from dataclasses import replace

from sqlalchemy import ColumnElement, and_

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.months import get_month_end
from dhuri.documents.derived_models import TaxMonthTotal
from dhuri.documents.models import DocumentKind
from dhuri.gst_returns.periods import ReturnPeriod

totals = TaxMonthTotal.__table__.c


def build_total_filter(
    context: ReadContext, period: ReturnPeriod, kinds: Collection[DocumentKind]
) -> ColumnElement[bool]:
    """Match the totals of every month that overlaps `period`."""
    return and_(
        totals.company_id == context.company.id,
        totals.branch_gstin == period.gstin,
        totals.kind.in_(kinds),
        totals.month.between(period.start_date.replace(day=1), period.end_date),
        context.caller.build_branch_filter(totals.branch_id),
    )


def split_whole_months(period: ReturnPeriod) -> tuple[ReturnPeriod | None, list[ReturnPeriod]]:
    """Return the whole months of `period`, if it has any, and the dates before and after them."""
    start_date = get_month_end(period.start_date - ONE_DAY) + ONE_DAY
    end_date = (period.end_date + ONE_DAY).replace(day=1) - ONE_DAY
    if start_date > end_date:
        return None, [period]
    edges = (
        replace(period, end_date=start_date - ONE_DAY),
        replace(period, start_date=end_date + ONE_DAY),
    )
    months = ReturnPeriod(period.gstin, start_date, end_date)
    return months, [edge for edge in edges if edge.start_date <= edge.end_date]
