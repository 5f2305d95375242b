"""The HSN code under which a line is reported, and the totals for each code."""

from collections.abc import Collection, Iterator
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, case, column, func, or_, select, union_all
from sqlmodel import col

from dhuri.core.context import ReadContext
from dhuri.core.tables import Record
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import DocumentKind, DocumentLine
from dhuri.documents.tax_totals import IS_REGISTERED, IS_REPORTED, TAX_AMOUNT_FIELDS
from dhuri.gst_returns.amounts import AMOUNT_FIELDS, build_amount_sums
from dhuri.gst_returns.models import GstSetting
from dhuri.gst_returns.month_totals import build_total_filter, split_whole_months, totals
from dhuri.gst_returns.outward import (
    build_charged_rate_column,
    build_period_filter,
    documents,
    lines,
    select_from_tax_index,
)
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.gst_returns.settings import build_setting_column
from dhuri.inventory.models import Item

SERVICE_HSN_PREFIX = "99"
SERVICE_UNIT_CODE = "NA"

items = Item.__table__.c


def build_digit_count_column(context: ReadContext) -> ColumnElement[Any]:
    return build_setting_column(context, lambda setting: setting.hsn_digit_count, documents.date)


def build_hsn_column(context: ReadContext) -> ColumnElement[Any]:
    """Return the line's code, or a substitute when it is too short.

    An issued line cannot change, so it takes its item's current code. A charge without a code is
    part of the value of the main supply (CGST section 15), and takes that of the largest line.
    """
    siblings = DocumentLine.__table__.alias("siblings").c
    item_hsn = select(items.hsn).where(items.id == lines.item_id)
    main_hsn = (
        select(items.hsn)
        .where(siblings.document_id == lines.document_id, items.id == siblings.item_id)
        .order_by(siblings.taxable.desc(), siblings.position)
        .limit(1)
    )
    return case(
        (func.char_length(lines.hsn) >= build_digit_count_column(context), lines.hsn),
        (lines.item_id.is_not(None), item_hsn.scalar_subquery()),
        (lines.hsn == "", func.coalesce(main_hsn.scalar_subquery(), "")),
        else_=lines.hsn,
    )


def describe_short_hsn(line: Record) -> str:
    return f"{line['name']} needs an HSN code of {line['digit_count']} digits or more."


def find_short_codes(
    context: ReadContext, period: ReturnPeriod, kinds: Collection[DocumentKind]
) -> list[str]:
    """Return the stored codes that can be too short on some date of `period`."""
    digit_count = select(func.max(GstSetting.hsn_digit_count)).where(
        col(GstSetting.company_id) == context.company.id
    )
    statement = select(totals.hsn).where(
        build_total_filter(context, period, kinds),
        func.char_length(totals.hsn) < digit_count.scalar_subquery(),
    )
    return list(context.session.scalars(statement.distinct()))


def select_line_sums(
    context: ReadContext, period: ReturnPeriod, kinds: Collection[DocumentKind]
) -> Select[Any]:
    """Sum the stored amounts, so that signs and units are applied per group and not per line."""
    keys = (
        build_hsn_column(context).label("reported_hsn"),
        IS_REGISTERED.label("is_registered"),
        documents.kind.in_(NOTE_KINDS).label("is_note"),
        *documents["is_stock_return", "is_under_lut"],
        *lines["uom", "gst_rate", "is_service"],
    )
    sums = (func.sum(lines[name]).label(name) for name in TAX_AMOUNT_FIELDS)
    statement = select_from_tax_index(*keys, func.min(lines.name).label("name"), *sums).where(
        lines.document_id == documents.id,
        build_period_filter(context, period),
        documents.kind.in_(kinds),
        IS_REPORTED,
    )
    # ONLY_FULL_GROUP_BY accepts an expression that contains a subquery only by its label.
    return statement.group_by(*(column(key.name) for key in keys))


def iterate_sum_parts(
    context: ReadContext, period: ReturnPeriod, kinds: Collection[DocumentKind]
) -> Iterator[Select[Any]]:
    """Whole months come from the totals, except for the lines whose code may be substituted."""
    months, edges = split_whole_months(period)
    for edge in edges:
        yield select_line_sums(context, edge, kinds)
    if months is None:
        return
    if short_codes := find_short_codes(context, months, kinds):
        yield select_line_sums(context, months, kinds).where(lines.hsn.in_(short_codes))
    yield select(
        totals.hsn.label("reported_hsn"),
        totals.is_registered,
        totals.kind.in_(NOTE_KINDS).label("is_note"),
        *totals["is_stock_return", "is_under_lut", "uom", "gst_rate", "is_service", "name"],
        *totals[TAX_AMOUNT_FIELDS],
    ).where(build_total_filter(context, months, kinds), totals.hsn.not_in(short_codes))


def sum_by_hsn(
    context: ReadContext, period: ReturnPeriod, kinds: Collection[DocumentKind]
) -> list[Record]:
    """Sum the reported lines by `is_registered`, `hsn`, `uom` and `gst_rate`."""
    sums = union_all(*iterate_sum_parts(context, period, kinds)).subquery().c
    is_service = sums.reported_hsn.startswith(SERVICE_HSN_PREFIX)
    has_no_quantity = or_(is_service, sums.is_service, and_(sums.is_note, ~sums.is_stock_return))
    sign = case((sums.is_note, -1), else_=1)
    rows = select(
        sums.is_registered,
        sums.reported_hsn.label("hsn"),
        sums.name,
        case((is_service, SERVICE_UNIT_CODE), else_=sums.uom).label("uom"),
        build_charged_rate_column(sums.is_under_lut, sums.gst_rate).label("gst_rate"),
        case((has_no_quantity, 0), else_=sign * sums.qty).label("qty"),
        *((sign * sums[name]).label(name) for name in AMOUNT_FIELDS),
    ).subquery()
    keys = rows.c["hsn", "uom", "gst_rate", "is_registered"]
    statement = select(
        *keys,
        func.min(rows.c.name).label("name"),
        func.sum(rows.c.qty).label("qty"),
        *build_amount_sums(rows),
    )
    return context.fetch_rows(statement.group_by(*keys).order_by(*keys))
