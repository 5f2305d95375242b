"""Stock reports for any date. They work back from today's balances, so recent dates are cheap."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, case, func, or_, select, union_all

from dhuri.companies.entities import LOCATIONS
from dhuri.core.context import ReadContext
from dhuri.core.gst_codes import UNIT_LABELS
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
    Filter,
    Headline,
    Options,
    RecordLink,
    Report,
    ReportLink,
    ReportParams,
    ReportResult,
    fetch_report_page,
)
from dhuri.core.tables import Record
from dhuri.inventory.entities import ITEMS, STOCK_BALANCES, STOCK_MOVES
from dhuri.inventory.permissions import STOCK_VIEW
from dhuri.inventory.posting import STOCK_ACCOUNTS
from dhuri.ledger.permissions import STOCK_VIEW_COST

items, locations = ITEMS.table.c, LOCATIONS.table.c
balances, moves = STOCK_BALANCES.table.c, STOCK_MOVES.table.c


def select_own_locations(context: ReadContext) -> Select[Any]:
    """Select the caller's locations that hold the company's stock, as opposed to customers'."""
    return select(locations.id, locations.name).where(
        locations.company_id == context.company.id,
        locations.type.in_(STOCK_ACCOUNTS),
        context.caller.build_branch_filter(locations.branch_id),
    )


def list_location_options(context: ReadContext) -> Options:
    rows = context.fetch_rows(select_own_locations(context).order_by(locations.name))
    return {str(row["id"]): row["name"] for row in rows}


def list_location_ids(context: ReadContext, params: ReportParams) -> list[UUID]:
    statement = select_own_locations(context).where(
        params.build_branch_filter(context, locations.branch_id)
    )
    if location_id := params.choices.get("location_id"):
        statement = statement.where(locations.id == UUID(location_id))
    return [row["id"] for row in context.fetch_rows(statement)]


def build_stock_conditions(
    context: ReadContext, params: ReportParams, location_ids: Sequence[UUID], columns: Any
) -> list[ColumnElement[bool]]:
    conditions = [columns.company_id == context.company.id, columns.location_id.in_(location_ids)]
    return [*conditions, columns.item_id == params.item_id] if params.item_id else conditions


def select_closing_stock(
    context: ReadContext, params: ReportParams, location_ids: Sequence[UUID]
) -> Subquery:
    """Select `item_id`, `qty` and `value` at the end of `params.end_date`."""
    current_stock = select(balances.item_id, balances.qty, balances.value).where(
        *build_stock_conditions(context, params, location_ids, balances)
    )
    later_moves = (
        select(moves.item_id, -func.sum(moves.qty), -func.sum(moves.value))
        .where(*build_stock_conditions(context, params, location_ids, moves))
        .where(moves.date > params.end_date)
        .group_by(moves.item_id)
    )
    parts = union_all(current_stock, later_moves).subquery().c
    sums = (func.sum(parts.qty).label("qty"), func.sum(parts.value).label("value"))
    return select(parts.item_id, *sums).group_by(parts.item_id).subquery()


def fetch_item_rows(context: ReadContext, statement: Select[Any]) -> list[Record]:
    """Run `statement`, which joins `items`, and add each item's name, unit and drill-down."""
    item_columns = (items.id, items.name.label("item"), items.sku, items.uom)
    rows = context.fetch_rows(statement.add_columns(*item_columns).order_by(items.name, items.id))
    for row in rows:
        row["unit"] = UNIT_LABELS[row["uom"]]
        row["link"] = ReportLink("item-ledger", {"item_id": row["id"]})
    return rows


def build_value_headline(label: str, rows: Sequence[Record]) -> Headline:
    return Headline(label, sum_decimals(row["value"] for row in rows), permission=STOCK_VIEW_COST)


def build_stock_valuation(context: ReadContext, params: ReportParams) -> ReportResult:
    stock = select_closing_stock(context, params, list_location_ids(context, params))
    unit_cost = func.round(stock.c.value / func.nullif(stock.c.qty, 0), 2).label("unit_cost")
    statement = (
        select(stock.c.qty, stock.c.value, unit_cost)
        .join_from(stock, ITEMS.table, items.id == stock.c.item_id)
        .where(or_(stock.c.qty != 0, stock.c.value != 0))
    )
    rows = fetch_item_rows(context, statement)
    points = [ChartPoint(row["item"], [row["value"]], row["link"]) for row in rows]
    return ReportResult(
        rows,
        headline=build_value_headline("Stock value", rows),
        chart=Chart("donut", "Value by item", ["Value"], points, permission=STOCK_VIEW_COST),
    )


def build_stock_register(context: ReadContext, params: ReportParams) -> ReportResult:
    location_ids = list_location_ids(context, params)
    stock = select_closing_stock(context, params, location_ids)
    # A transfer between two of the chosen locations is neither inward nor outward.
    external_qty = case((moves.counterpart_location_id.in_(location_ids), 0), else_=moves.qty)
    period = (
        select(
            moves.item_id,
            func.sum(func.greatest(external_qty, 0)).label("in_qty"),
            func.sum(func.greatest(-external_qty, 0)).label("out_qty"),
            func.sum(moves.value).label("value"),
        )
        .where(*build_stock_conditions(context, params, location_ids, moves))
        .where(moves.date.between(params.start_date, params.end_date))
        .group_by(moves.item_id)
        .subquery()
    )
    in_qty, out_qty = func.coalesce(period.c.in_qty, 0), func.coalesce(period.c.out_qty, 0)
    statement = (
        select(
            (stock.c.qty - in_qty + out_qty).label("opening_qty"),
            in_qty.label("in_qty"),
            out_qty.label("out_qty"),
            stock.c.qty,
            (stock.c.value - func.coalesce(period.c.value, 0)).label("opening_value"),
            stock.c.value,
        )
        .join_from(stock, ITEMS.table, items.id == stock.c.item_id)
        .outerjoin(period, period.c.item_id == items.id)
        .where(or_(stock.c.qty != 0, stock.c.value != 0, period.c.item_id.is_not(None)))
    )
    rows = fetch_item_rows(context, statement)
    return ReportResult(rows, headline=build_value_headline("Closing stock", rows))


def build_item_ledger(context: ReadContext, params: ReportParams) -> ReportResult:
    location_ids = list_location_ids(context, params)
    opening_params = replace(params, end_date=params.start_date - timedelta(days=1))
    opening_stock = select_closing_stock(context, opening_params, location_ids)
    opening_qty = sum_decimals(row["qty"] for row in context.fetch_rows(select(opening_stock)))

    conditions = build_stock_conditions(context, params, location_ids, moves)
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


LOCATION_FILTER = Filter("choice", "location_id", "Location", list_location_options)
ITEM_COLUMNS = (
    Column("item", "Item"),
    Column("sku", "SKU", ColumnType.CODE),
    Column("unit", "Unit"),
)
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
