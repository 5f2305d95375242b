"""Projects cash and bank from the due dates of unsettled invoices, bills and other open items."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from decimal import Decimal
from itertools import groupby
from operator import itemgetter

from sqlalchemy import func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.reports import (
    BRANCH_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Headline,
    Report,
    ReportLink,
    ReportParams,
    ReportResult,
)
from dhuri.core.tables import Record
from dhuri.ledger.models import MONEY_GROUPS
from dhuri.statements.ageing import PAYABLES, RECEIVABLES, PartySide, select_aged_rows
from dhuri.statements.books import SECTION, STATEMENT_PERMISSIONS, build_subtotal_row, load_books

WEEK_COUNT = 8
OVERDUE_INDEX = -1


def build_cash_forecast(context: ReadContext, params: ReportParams) -> ReportResult:
    books = load_books(context, params)
    today = get_business_date()
    balance = books.sum_groups(books.fetch_balances(today), MONEY_GROUPS)
    receipts = sum_by_week(RECEIVABLES, context, params)
    payments = sum_by_week(PAYABLES, context, params)

    rows = [build_subtotal_row("Cash and bank today", balance=balance)]
    points = [ChartPoint("Today", [balance])]
    for week_index in range(OVERDUE_INDEX, WEEK_COUNT + 1):
        change = receipts[week_index] - payments[week_index]
        balance += change
        link = ReportLink("outstanding-bills" if change < 0 else "outstanding-invoices")
        if 0 <= week_index < WEEK_COUNT:
            week_end = today + timedelta(weeks=week_index, days=6)
            points.append(ChartPoint(format_day(week_end), [balance], link))
        if receipts[week_index] or payments[week_index]:
            amounts = {"receipts": receipts[week_index], "payments": payments[week_index]}
            name = describe_week(today, week_index)
            rows.append({"name": name, "balance": balance, "link": link, **amounts})

    return ReportResult(
        rows,
        {"balance": balance},
        Headline(f"Expected in {WEEK_COUNT} weeks", points[-1].values[0]),
        Chart("line", "If everything is paid when due", ["Cash and bank"], points),
    )


def sum_by_week(
    side: PartySide, context: ReadContext, params: ReportParams
) -> defaultdict[int, Decimal]:
    """Week 0 starts today. OVERDUE_INDEX holds the past, and WEEK_COUNT everything later."""
    aged = select_aged_rows(side, context, params).subquery().c
    weeks_ahead = func.floor(func.datediff(aged.due_date, get_business_date()) / 7)
    week_index = func.least(func.greatest(weeks_ahead, OVERDUE_INDEX), WEEK_COUNT).label(
        "week_index"
    )
    statement = (
        select(
            aged.party_id,
            week_index,
            func.sum(func.greatest(aged.amount, 0)).label("due"),
            func.sum(func.greatest(-aged.amount, 0)).label("advance"),
        )
        .group_by(aged.party_id, week_index)
        .order_by(aged.party_id, week_index)
    )
    amounts: defaultdict[int, Decimal] = defaultdict(Decimal)
    for _, party_rows in groupby(context.fetch_rows(statement), itemgetter("party_id")):
        for index, amount in deduct_advances(list(party_rows)):
            amounts[index] += amount
    return amounts


def deduct_advances(party_rows: Sequence[Record]) -> Iterator[tuple[int, Decimal]]:
    """Yield (week index, amount). A party's advances cover its earliest dues."""
    advance = sum_decimals(row["advance"] for row in party_rows)
    for row in party_rows:
        yield int(row["week_index"]), max(row["due"] - advance, ZERO)
        advance = max(advance - row["due"], ZERO)


def describe_week(today: date, week_index: int) -> str:
    if week_index == OVERDUE_INDEX:
        return "Overdue"
    if week_index == WEEK_COUNT:
        return "Later"
    week_start = today + timedelta(weeks=week_index)
    return f"{format_day(week_start)} to {format_day(week_start + timedelta(days=6))}"


def format_day(business_date: date) -> str:
    return f"{business_date.day} {business_date:%b}"


CASH_FORECAST = Report(
    name="cash-forecast",
    title="Cash forecast",
    section=SECTION,
    description="Cash and bank in the coming weeks, from due dates",
    icon="chart-timeline-variant",
    permissions=STATEMENT_PERMISSIONS,
    filters=[BRANCH_FILTER],
    columns=[
        Column("name", "Due"),
        Column("receipts", "To receive", ColumnType.MONEY, is_summed=True),
        Column("payments", "To pay", ColumnType.MONEY, is_summed=True),
        Column("balance", "Expected balance", ColumnType.MONEY),
    ],
    build=build_cash_forecast,
)
