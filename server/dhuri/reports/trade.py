"""Sales and purchases by month, item and party, before GST and net of notes."""

from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from functools import partial
from typing import Any

from sqlalchemy import CTE, ColumnElement, Select, case, func, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_business_date
from dhuri.core.index_hints import force_index
from dhuri.core.money import ZERO, calculate_percentage, sum_decimals
from dhuri.core.months import get_month_end
from dhuri.core.permissions import Permission
from dhuri.core.reports import (
    BRANCH_FILTER,
    ITEM_FILTER,
    PARTY_FILTER,
    PERIOD_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Headline,
    RecordLink,
    Report,
    ReportLink,
    ReportParams,
    ReportResult,
    require_exportable_row_count,
)
from dhuri.core.tables import Record
from dhuri.documents.entities import DOCUMENTS
from dhuri.documents.models import DOCUMENT_TAX_INDEX, DocumentKind
from dhuri.documents.permissions import KIND_PERMISSIONS
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.parties.entities import PARTIES
from dhuri.pricing.models import TradeSide
from dhuri.reports.item_rows import ITEM_COLUMNS, build_percentage, fetch_item_page
from dhuri.reports.pages import build_share_chart, fetch_totalled_page
from dhuri.reports.trade_queries import TradeQueries, entries

documents, parties = DOCUMENTS.table.c, PARTIES.table.c

AMOUNT_COLUMN = Column("amount", "Amount", ColumnType.MONEY, is_summed=True, is_key_figure=True)
PREVIOUS_COLUMN = Column("previous", "Previous period", ColumnType.MONEY)
CHANGE_COLUMN = Column("change_pct", "Change", ColumnType.PERCENT)
COMPARED_KEYS = ("amount", "previous")


@dataclass(frozen=True)
class Side:
    value: TradeSide
    name: str
    party_noun: str
    bill_kind: DocumentKind
    note_kind: DocumentKind
    extra_permissions: tuple[Permission, ...] = ()

    def build_headline(self, amount: Decimal, previous: Decimal) -> Headline:
        return Headline(f"{self.name.capitalize()} before GST", amount, previous_value=previous)


SALES = Side(TradeSide.SALES, "sales", "customer", DocumentKind.INVOICE, DocumentKind.CREDIT_NOTE)
PURCHASES = Side(
    TradeSide.PURCHASE,
    "purchases",
    "supplier",
    DocumentKind.PURCHASE_BILL,
    DocumentKind.DEBIT_NOTE,
    (STOCK_VIEW_COST,),
)


def fetch_monthly_amounts(
    side: Side, context: ReadContext, params: ReportParams
) -> tuple[dict[date, Decimal], Headline]:
    """Return the amounts by first day of the month, and the headline of their total."""
    queries = TradeQueries(context, side.value)
    months = queries.select_sums(params, "month", ["amount"])
    rows = context.fetch_rows(select(months).where(months.c.amount != 0))
    amounts = {row["month"]: row["amount"] for row in rows}
    previous_amount = queries.fetch_previous_totals(params)["amount"]
    return amounts, side.build_headline(sum_decimals(amounts.values()), previous_amount)


def build_monthly_trend(side: Side, context: ReadContext, params: ReportParams) -> ReportResult:
    """The rows run from the first month with an amount, and include later months without one."""
    amounts, headline = fetch_monthly_amounts(side, context, params)
    last_date = min(params.end_date, max([get_business_date(), *amounts]))
    rows: list[Record] = []
    month, previous = min(amounts, default=date.max), ZERO
    while month <= last_date:
        amount, month_end = amounts.get(month, ZERO), get_month_end(month)
        period = {"from": max(month, params.start_date), "to": min(month_end, params.end_date)}
        change = calculate_percentage(amount - previous, abs(previous))
        link = ReportLink(f"{side.name}-register", period)
        rows.append(
            {"month": f"{month:%b %Y}", "amount": amount, "change_pct": change, "link": link}
        )
        month, previous = month_end + ONE_DAY, amount
    points = [ChartPoint(row["month"].split()[0], [row["amount"]], row["link"]) for row in rows]
    chart = Chart("bar", "By month", [side.name.capitalize()], points)
    return ReportResult(rows, headline=headline, chart=chart)


def select_ranked_rows(sums: CTE) -> Select[Any]:
    key, qty, amount, previous = sums.c
    return (
        select(key, func.nullif(qty, 0).label("qty"), amount)
        .add_columns(func.nullif(previous, 0).label("previous"))
        .add_columns(build_percentage(amount - previous, previous).label("change_pct"))
        .where(or_(qty != 0, amount != 0, previous != 0))
    )


def build_item_trend(side: Side, context: ReadContext, params: ReportParams) -> ReportResult:
    sums = TradeQueries(context, side.value).select_comparison(params, "item")
    result = fetch_item_page(
        context,
        params,
        select_ranked_rows(sums),
        COMPARED_KEYS,
        f"{side.name}-by-month",
        rank=sums.c.amount,
    )
    chart = build_share_chart("Top items", result, params, "item", AMOUNT_COLUMN)
    return replace(result, headline=side.build_headline(**result.totals), chart=chart)


def build_party_trend(side: Side, context: ReadContext, params: ReportParams) -> ReportResult:
    sums = TradeQueries(context, side.value).select_comparison(params, "party")
    statement = (
        select_ranked_rows(sums)
        .add_columns(parties.name.label("party"), parties.city)
        .outerjoin(PARTIES.table, parties.id == sums.c.party_id)
        .order_by(sums.c.amount.desc(), parties.name, parties.id)
    )
    result = fetch_totalled_page(context, params, statement, COMPARED_KEYS)
    for row in result.rows:
        row["link"] = ReportLink(f"{side.name}-by-month", {"party_id": row["party_id"]})
    chart = build_share_chart(f"Top {side.party_noun}s", result, params, "party", AMOUNT_COLUMN)
    return replace(result, headline=side.build_headline(**result.totals), chart=chart)


def build_register(side: Side, context: ReadContext, params: ReportParams) -> ReportResult:
    """With an item filter, a document's amount is that item's part."""
    conditions = [
        documents.company_id == context.company.id,
        documents.kind.in_([side.bill_kind, side.note_kind]),
        documents.date.between(params.start_date, params.end_date),
        documents.status.in_(ISSUED_STATUSES),
        ~documents.is_opening,
        params.build_branch_filter(context, documents.branch_id),
    ]
    sign = case((documents.kind == side.note_kind, -1), else_=1)
    amount: ColumnElement[Any] = sign * documents.subtotal
    if params.party_id:
        conditions.append(documents.party_id == params.party_id)
    if params.item_id:
        is_item = entries.item_id == params.item_id
        conditions.append(documents.id.in_(select(entries.document_id).where(is_item)))
        item_amount = select(func.sum(entries.amount)).where(entries.document_id == documents.id)
        amount = item_amount.where(is_item).scalar_subquery()
    # The index covers this query, so only the documents of the page are read whole.
    order = (documents.date.desc(), documents.id.desc())
    document_ids = select(documents.id).where(*conditions)
    if not (params.party_id or params.item_id):
        document_ids = force_index(document_ids, DOCUMENTS.table, DOCUMENT_TAX_INDEX)
    row_count = context.execute_query(document_ids.with_only_columns(func.count())).scalar_one()
    if params.limit is None:
        require_exportable_row_count(row_count)
    page_ids = document_ids.order_by(*order).offset(params.offset).limit(params.limit).subquery()
    rows = context.fetch_rows(
        select(documents.id, documents.date, documents.number)
        .add_columns(documents.party_name.label("party"), amount.label("amount"))
        .where(documents.id == page_ids.c.id)
        .order_by(*order)
    )
    for row in rows:
        row["link"] = RecordLink("document", row["id"])
    _, headline = fetch_monthly_amounts(side, context, params)
    return ReportResult(rows, {"amount": headline.value}, headline, row_count=row_count)


def define_trade_reports(
    side: Side, register_title: str, register_description: str
) -> list[Report]:
    title = side.name.capitalize()
    define_report = partial(
        Report,
        section=title,
        permissions=[KIND_PERMISSIONS[side.bill_kind].view, *side.extra_permissions],
        filters=[PERIOD_FILTER, BRANCH_FILTER, PARTY_FILTER, ITEM_FILTER],
    )
    party_column = Column("party", side.party_noun.capitalize())
    comparison_columns = [AMOUNT_COLUMN, PREVIOUS_COLUMN, CHANGE_COLUMN]
    return [
        define_report(
            name=f"{side.name}-by-month",
            title=f"{title} by month",
            description="The monthly trend, against the period before",
            icon="chart-bar",
            columns=[Column("month", "Month"), AMOUNT_COLUMN, CHANGE_COLUMN],
            build=partial(build_monthly_trend, side),
        ),
        define_report(
            name=f"{side.name}-by-item",
            title=f"{title} by item",
            description="Quantity, value and trend of each item",
            icon="package-variant-closed",
            columns=[
                *ITEM_COLUMNS,
                Column("qty", "Quantity", ColumnType.QUANTITY),
                *comparison_columns,
            ],
            build=partial(build_item_trend, side),
        ),
        define_report(
            name=f"{side.name}-by-party",
            title=f"{title} by {side.party_noun}",
            description="Value and trend of each party",
            icon="account-group-outline",
            columns=[party_column, Column("city", "City"), *comparison_columns],
            build=partial(build_party_trend, side),
        ),
        define_report(
            name=f"{side.name}-register",
            title=register_title,
            description=register_description,
            icon="receipt-text-outline",
            columns=[
                Column("date", "Date", ColumnType.DATE),
                Column("number", "Number", ColumnType.CODE),
                party_column,
                AMOUNT_COLUMN,
            ],
            build=partial(build_register, side),
        ),
    ]


TRADE_REPORTS = (
    *define_trade_reports(SALES, "Sales register", "Every invoice and credit note"),
    *define_trade_reports(PURCHASES, "Purchase register", "Every bill and debit note"),
)
