from dataclasses import replace

from sqlalchemy import func, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.reports import (
    BRANCH_FILTER,
    PARTY_FILTER,
    PERIOD_FILTER,
    Column,
    ColumnType,
    Headline,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.documents.models import DocumentKind
from dhuri.documents.permissions import KIND_PERMISSIONS
from dhuri.documents.trade_totals import TRADE_AMOUNT_FIELDS
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.pricing.models import TradeSide
from dhuri.reports.item_rows import ITEM_COLUMNS, build_percentage, fetch_item_page
from dhuri.reports.pages import build_share_chart
from dhuri.reports.trade_queries import TradeQueries

MARGIN_COLUMN = Column("margin", "Margin", ColumnType.MONEY, is_key_figure=True)


def build_item_margin(context: ReadContext, params: ReportParams) -> ReportResult:
    queries = TradeQueries(context, TradeSide.SALES)
    sums = queries.select_sums(params, "item", TRADE_AMOUNT_FIELDS).c
    margin = sums.amount - sums.cost
    statement = (
        select(sums.item_id, func.nullif(sums.qty, 0).label("qty"), sums.amount, sums.cost)
        .add_columns(
            margin.label("margin"), build_percentage(margin, sums.amount).label("margin_pct")
        )
        .where(or_(sums.amount != 0, sums.cost != 0))
    )
    result = fetch_item_page(
        context, params, statement, ["amount", "cost", "margin"], "sales-register", rank=margin
    )
    previous = queries.fetch_previous_totals(params)
    previous_margin = previous["amount"] - previous["cost"]
    return replace(
        result,
        headline=Headline("Margin", result.totals["margin"], previous_value=previous_margin),
        chart=build_share_chart("Margin by item", result, params, "item", MARGIN_COLUMN),
    )


ITEM_MARGIN = Report(
    name="item-margin",
    title="Item margin",
    section="Sales",
    description="What each item earns over its cost",
    icon="percent-outline",
    permissions=[KIND_PERMISSIONS[DocumentKind.INVOICE].view, STOCK_VIEW_COST],
    filters=[PERIOD_FILTER, BRANCH_FILTER, PARTY_FILTER],
    columns=[
        *ITEM_COLUMNS,
        Column("qty", "Quantity", ColumnType.QUANTITY),
        Column("amount", "Sales", ColumnType.MONEY),
        Column("cost", "Cost", ColumnType.MONEY),
        MARGIN_COLUMN,
        Column("margin_pct", "On sales", ColumnType.PERCENT),
    ],
    build=build_item_margin,
)
