"""The GSTIN and dates that a return covers."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import select

from dhuri.companies.models import Branch, NumberSeries
from dhuri.core.context import ReadContext
from dhuri.core.errors import NotFoundError
from dhuri.core.gst_codes import STATE_NAMES
from dhuri.core.months import get_month_range, get_quarter_end, get_quarter_start
from dhuri.gst_returns.entities import build_gstin_scope
from dhuri.gst_returns.permissions import RETURN_PERMISSIONS
from dhuri.gst_returns.schemas import ReturnQuery


@dataclass(frozen=True)
class ReturnPeriod:
    gstin: str | None
    """None selects the entries of branches without a GSTIN, which are in no return."""
    start_date: date = date.min
    end_date: date = date.max

    @property
    def state_code(self) -> str:
        return (self.gstin or "")[:2]


def list_registrations(context: ReadContext) -> dict[str, str]:
    """Return a label for each GSTIN of the caller. Number series remember the former ones."""
    gstins: list[str | None] = []
    for table in (Branch.__table__, NumberSeries.__table__):
        statement = select(table.c.gstin).where(
            table.c.company_id == context.company.id, build_gstin_scope(table, context.caller)
        )
        gstins += context.session.scalars(statement.order_by(table.c.id))
    return {gstin: f"{gstin}, {STATE_NAMES[gstin[:2]]}" for gstin in gstins if gstin}


def resolve_period(context: ReadContext, query: ReturnQuery) -> ReturnPeriod:
    for permission in RETURN_PERMISSIONS:
        context.caller.require_permission(permission)
    registrations = list_registrations(context)
    gstin = query.gstin or next(iter(registrations), None)
    if gstin not in registrations:
        raise NotFoundError(
            "A return needs a branch with a GSTIN, and access to every branch that shares it.",
            field="gstin",
        )
    start_date, end_date = get_month_range(query.month)
    if query.is_quarterly:
        return ReturnPeriod(gstin, get_quarter_start(start_date), get_quarter_end(end_date))
    return ReturnPeriod(gstin, start_date, end_date)
