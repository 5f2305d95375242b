"""A salesperson's achievement: issued invoices less credit notes, before GST."""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.index_hints import force_index
from dhuri.crm.permissions import TARGET_MANAGE
from dhuri.documents.models import DOCUMENT_LIST_INDEX, Document
from dhuri.documents.sales_totals import AMOUNT_SIGNS
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.sales_performance.schemas import Achievement, AchievementPage, AchievementQuery

DOCUMENT = Document.__table__.c
SIGNED_SUBTOTAL = DOCUMENT.subtotal * case(
    *((DOCUMENT.kind == kind, sign) for kind, sign in AMOUNT_SIGNS.items())
)


def build_sales_filter(
    context: ReadContext, start_date: date, end_date: date
) -> ColumnElement[bool]:
    """Without TARGET_MANAGE, match only the caller's own sales."""
    caller = context.caller
    return and_(
        DOCUMENT.company_id == caller.company_id,
        DOCUMENT.kind.in_(AMOUNT_SIGNS),
        DOCUMENT.date.between(start_date, end_date),
        DOCUMENT.status.in_(ISSUED_STATUSES),
        ~DOCUMENT.is_opening,
        caller.build_branch_filter(DOCUMENT.branch_id),
        true()
        if caller.has_permission(TARGET_MANAGE)
        else DOCUMENT.salesperson_id == caller.user_id,
    )


def select_sales(sales_filter: ColumnElement[bool], *columns: ColumnElement[Any]) -> Select[Any]:
    return force_index(
        select(*columns).where(sales_filter), Document.__table__, DOCUMENT_LIST_INDEX
    )


def sum_sales_by_user(
    context: ReadContext, sales_filter: ColumnElement[bool]
) -> dict[UUID | None, Decimal]:
    """The key None holds the sales that name no salesperson."""
    statement = select_sales(
        sales_filter, DOCUMENT.salesperson_id, func.sum(SIGNED_SUBTOTAL).label("amount")
    ).group_by(DOCUMENT.salesperson_id)
    return {row["salesperson_id"]: row["amount"] for row in context.fetch_rows(statement)}


def list_achievements(context: ReadContext, query: AchievementQuery) -> AchievementPage:
    sales_filter = build_sales_filter(context, query.date_from, query.date_to)
    amounts = sum_sales_by_user(context, sales_filter)
    return AchievementPage(
        items=[Achievement(user_id=user_id, amount=amount) for user_id, amount in amounts.items()]
    )
