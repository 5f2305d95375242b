"""The HSN code under which a line is reported, and the totals for each code."""

from typing import Any

from sqlalchemy import ColumnElement, and_, case, func, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.tables import Record
from dhuri.documents.kinds import NOTE_KINDS
from dhuri.documents.models import DocumentLine
from dhuri.gst_returns.amounts import AMOUNT_FIELDS, build_amount_sums
from dhuri.gst_returns.outward import CHARGED_GST_RATE, IS_EXPORT, apply_note_sign, documents, lines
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


def sum_by_hsn(context: ReadContext, document_filter: ColumnElement[bool]) -> list[Record]:
    """Sum the lines of the matching documents by `is_registered`, `hsn`, `uom` and `gst_rate`."""
    has_no_quantity = or_(
        lines.is_service, and_(documents.kind.in_(NOTE_KINDS), ~documents.is_stock_return)
    )
    rows = (
        select(
            and_(documents.party_gstin.is_not(None), ~IS_EXPORT).label("is_registered"),
            build_hsn_column(context).label("hsn"),
            lines.name,
            lines.uom.label("line_uom"),
            CHARGED_GST_RATE.label("gst_rate"),
            case((~has_no_quantity, apply_note_sign(lines.qty)), else_=0).label("qty"),
            *(apply_note_sign(lines[name]).label(name) for name in AMOUNT_FIELDS),
        )
        .where(lines.document_id == documents.id, document_filter)
        .subquery()
    )
    is_service = rows.c.hsn.startswith(SERVICE_HSN_PREFIX)
    uom = case((is_service, SERVICE_UNIT_CODE), else_=rows.c.line_uom).label("uom")
    keys = (rows.c.hsn, uom, rows.c.gst_rate, rows.c.is_registered)
    statement = select(
        *keys,
        func.min(rows.c.name).label("name"),
        func.sum(case((~is_service, rows.c.qty), else_=0)).label("qty"),
        *build_amount_sums(rows),
    )
    return context.fetch_rows(statement.group_by(*keys).order_by(*keys))
