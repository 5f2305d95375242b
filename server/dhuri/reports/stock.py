"""Stock valuation, the stock register and the item ledger, for any date."""

from dataclasses import replace

from sqlalchemy import func, or_, select

from dhuri.companies.entities import LOCATIONS
from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.money import sum_decimals
from dhuri.core.reports import (
    AS_OF_FILTER,
    BRANCH_FILTER,
    ITEM_FILTER,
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
    fetch_report_page,
)
from dhuri.inventory.entities import STOCK_MOVES
from dhuri.inventory.permissions import STOCK_VIEW
from dhuri.ledger.permissions import STOCK_VIEW_COST
from dhuri.reports.item_rows import ITEM_COLUMNS, fetch_item_page
from dhuri.reports.pages import build_share_chart
from dhuri.reports.stock_queries import LOCATION_FILTER, StockQueries
from dhuri.reports.stock_register import fetch_register_page

locations, moves = LOCATIONS.table.c, STOCK_MOVES.table.c


def build_value_headline(label: str, result: ReportResult) -> Headline:
    return Headline(label, result.totals["value"], permission=STOCK_VIEW_COST)


def build_stock_valuation(context: ReadContext, params: ReportParams) -> ReportResult:
    stock = StockQueries(context, params).select_closing_stock(params.end_date)
    unit_cost = func.round(stock.c.value / func.nullif(stock.c.qty, 0), 2).label("unit_cost")
    statement = select(stock, unit_cost).where(or_(stock.c.qty != 0, stock.c.value != 0))
    result = fetch_item_page(context, params, statement, ["value"], rank=stock.c.value)
    return replace(
        result,
        headline=build_value_headline("Stock value", result),
        chart=build_share_chart("Value by item", result, params, "item", VALUE_COLUMN),
    )


def build_stock_register(context: ReadContext, params: ReportParams) -> ReportResult:
    result = fetch_register_page(context, params)
    points = [
        ChartPoint(label, [result.totals[key]], ReportLink("stock-valuation", {"to": day}))
        for label, key, day in (
            ("Opening", "opening_value", params.start_date - ONE_DAY),
            ("Closing", "value", params.end_date),
        )
    ]
    chart = Chart("bar", "Stock value", ["Value"], points, permission=STOCK_VIEW_COST)
    headline = build_value_headline("Closing stock", result)
    headline = replace(headline, previous_value=result.totals["opening_value"])
    return replace(result, headline=headline, chart=chart)


def build_item_ledger(context: ReadContext, params: ReportParams) -> ReportResult:
    queries = StockQueries(context, params)
    opening_stock = queries.select_closing_stock(params.start_date - ONE_DAY)
    opening_qty = sum_decimals(row["qty"] for row in context.fetch_rows(select(opening_stock)))

    conditions = queries.build_conditions(moves)
    conditions.append(moves.date.between(params.start_date, params.end_date))
    order = (moves.date, moves.at, moves.id)
    statement = (
        select(moves.date, moves.narration, moves.ref_type, moves.ref_id, moves.ref_number)
        .add_columns(locations.name.label("location"), moves.qty, moves.value)
        .add_columns((func.sum(moves.qty).over(order_by=order) + opening_qty).label("balance"))
        .join_from(STOCK_MOVES.table, LOCATIONS.table)
        .where(*conditions)
        .order_by(*order)
    )
    rows, row_count = fetch_report_page(context, params, statement)
    for row in rows:
        row["narration"] = row["narration"] or ("Stock in" if row["qty"] > 0 else "Stock out")
        row["link"] = RecordLink(row["ref_type"], row["ref_id"])

    sums = (func.coalesce(func.sum(moves[key]), 0).label(key) for key in ("qty", "value"))
    [totals] = context.fetch_rows(select(*sums).where(*conditions))
    headline = Headline("Closing quantity", opening_qty + totals["qty"], ColumnType.QUANTITY)
    return ReportResult(rows, totals, headline, row_count=row_count)


QTY_COLUMN = Column("qty", "Quantity", ColumnType.QUANTITY, is_key_figure=True)
VALUE_COLUMN = Column(
    "value", "Value", ColumnType.MONEY, is_summed=True, permission=STOCK_VIEW_COST
)

STOCK_REPORTS = (
    Report(
        name="stock-valuation",
        title="Stock valuation",
        section="Stock",
        description="Quantity and value of each item on any date",
        icon="warehouse",
        permissions=[STOCK_VIEW, STOCK_VIEW_COST],
        filters=[AS_OF_FILTER, BRANCH_FILTER, LOCATION_FILTER, ITEM_FILTER],
        columns=[
            *ITEM_COLUMNS,
            QTY_COLUMN,
            Column("unit_cost", "Average cost", ColumnType.MONEY),
            replace(VALUE_COLUMN, is_key_figure=True),
        ],
        build=build_stock_valuation,
    ),
    Report(
        name="stock-register",
        title="Stock register",
        section="Stock",
        description="Opening, inward, outward and closing stock",
        icon="swap-vertical",
        permissions=[STOCK_VIEW],
        filters=[PERIOD_FILTER, BRANCH_FILTER, LOCATION_FILTER, ITEM_FILTER],
        columns=[
            *ITEM_COLUMNS,
            Column("opening_qty", "Opening", ColumnType.QUANTITY),
            Column("in_qty", "Inward", ColumnType.QUANTITY),
            Column("out_qty", "Outward", ColumnType.QUANTITY),
            replace(QTY_COLUMN, label="Closing"),
            replace(VALUE_COLUMN, key="opening_value", label="Opening value"),
            replace(VALUE_COLUMN, label="Closing value"),
        ],
        build=build_stock_register,
    ),
    Report(
        name="item-ledger",
        title="Item ledger",
        section="Stock",
        description="Every movement of one item, with its balance",
        icon="book-open-outline",
        permissions=[STOCK_VIEW],
        filters=[
            PERIOD_FILTER,
            replace(ITEM_FILTER, is_required=True),
            BRANCH_FILTER,
            LOCATION_FILTER,
        ],
        columns=[
            Column("date", "Date", ColumnType.DATE),
            Column("narration", "Particulars"),
            Column("ref_number", "Number", ColumnType.CODE),
            Column("location", "Location"),
            QTY_COLUMN,
            VALUE_COLUMN,
            Column("balance", "Balance", ColumnType.QUANTITY),
        ],
        build=build_item_ledger,
    ),
)
