from collections.abc import Callable
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, case, literal
from sqlmodel import col

from dhuri.core.context import ReadContext, WriteContext
from dhuri.gst_returns.models import GstSetting
from dhuri.gst_returns.schemas import GstSettingSave

DEFAULT_LARGE_INVOICE_LIMITS = {date(2017, 7, 1): 250_000, date(2024, 8, 1): 100_000}
DEFAULT_EWAY_BILL_LIMIT = Decimal(50_000)
DEFAULT_STATE_EWAY_BILL_LIMITS = dict.fromkeys(
    ["03", "07", "08", "10", "20", "27", "33"], "100000.00"
)


def seed_gst_settings(context: WriteContext) -> None:
    context.add_rows(
        GstSetting(
            effective_from=effective_from,
            large_invoice_limit=Decimal(limit),
            eway_bill_limit=DEFAULT_EWAY_BILL_LIMIT,
            state_eway_bill_limits=DEFAULT_STATE_EWAY_BILL_LIMITS,
        )
        for effective_from, limit in DEFAULT_LARGE_INVOICE_LIMITS.items()
    )


def save_gst_setting(context: WriteContext, body: GstSettingSave) -> GstSetting:
    statement = context.select_rows(GstSetting).filter_by(effective_from=body.effective_from)
    if setting := context.session.exec(statement).first():
        return setting.sqlmodel_update(body.model_dump(exclude={"id"}))
    return context.add_row(GstSetting(**body.model_dump()))


def build_setting_column(
    context: ReadContext, get_value: Callable[[GstSetting], object], date_column: ColumnElement[Any]
) -> ColumnElement[Any]:
    """Return `get_value` of the settings in force on `date_column`, as an SQL expression."""
    statement = context.select_rows(GstSetting).order_by(col(GstSetting.effective_from).desc())
    settings = context.session.exec(statement).all()
    if len(set(map(get_value, settings))) == 1:
        return literal(get_value(settings[0]))
    return case(
        *((date_column >= row.effective_from, literal(get_value(row))) for row in settings),
        else_=literal(get_value(settings[-1])),
    )
