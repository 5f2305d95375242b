"""Projects cash and bank from the due dates of unsettled invoices, bills and other open items."""

from collections import defaultdict
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.reports import (
    BRANCH_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Filter,
    Headline,
    Report,
    ReportLink,
    ReportParams,
    ReportResult,
)
from dhuri.ledger.models import MONEY_GROUPS
from dhuri.statements.ageing import PAYABLES, RECEIVABLES, PartySide, select_aged_rows
from dhuri.statements.books import SECTION, STATEMENT_PERMISSIONS, build_subtotal_row, load_books

HORIZON_FILTER = Filter(
    "choice",
    "weeks",
    "Period",
    {str(week_count): f"Next {week_count} weeks" for week_count in (8, 2, 4, 13, 26)},
    is_required=True,
)
OVERDUE_INDEX = -1


def build_cash_forecast(context: ReadContext, params: ReportParams) -> ReportResult:
    today, week_count = get_business_date(), int(params.choices[HORIZON_FILTER.key])
    params = replace(params, end_date=today)
    books = load_books(context, params)
    balance = books.sum_groups(books.fetch_balances(today), MONEY_GROUPS)
    receipts = sum_by_week(RECEIVABLES, context, params, week_count)
    payments = sum_by_week(PAYABLES, context, params, week_count)

    rows = [build_subtotal_row("Cash and bank today", balance=balance)]
    points = [ChartPoint("Today", [balance])]
    for week_index in range(OVERDUE_INDEX, week_count + 1):
        change = receipts[week_index] - payments[week_index]
        balance += change
        link = ReportLink("outstanding-bills" if change < 0 else "outstanding-invoices")
        if 0 <= week_index < week_count:
            week_end = today + timedelta(weeks=week_index, days=6)
            points.append(ChartPoint(format_day(week_end), [balance], link))
        if receipts[week_index] or payments[week_index]:
            amounts = {"receipts": receipts[week_index], "payments": payments[week_index]}
            name = describe_week(today, week_index, week_count)
            rows.append({"name": name, "balance": balance, "link": link, **amounts})

    return ReportResult(
        rows,
        {"balance": balance},
        Headline(f"Expected in {week_count} weeks", points[-1].values[0]),
        Chart("line", "If everything is paid when due", ["Cash and bank"], points),
    )


def sum_by_week(
    side: PartySide, context: ReadContext, params: ReportParams, week_count: int
) -> defaultdict[int, Decimal]:
    """Week 0 starts today. OVERDUE_INDEX holds the past, and `week_count` everything later."""
    aged = select_aged_rows(side, context, params).subquery().c
    weeks_ahead = func.floor(func.datediff(aged.due_date, get_business_date()) / 7)
    week_index = func.least(func.greatest(weeks_ahead, OVERDUE_INDEX), week_count).label(
        "week_index"
    )
    party_weeks = (
        select(
            aged.party_id,
            week_index,
            func.sum(func.greatest(aged.amount, 0)).label("due"),
            func.sum(func.greatest(-aged.amount, 0)).label("advance"),
        )
        .group_by(aged.party_id, week_index)
        .subquery()
    ).c
    # A party's advances cover its earliest dues.
    running_due = func.sum(party_weeks.due).over(
        partition_by=party_weeks.party_id, order_by=party_weeks.week_index
    )
    advance = func.sum(party_weeks.advance).over(partition_by=party_weeks.party_id)
    net_due = func.greatest(func.least(party_weeks.due, running_due - advance), 0)
    net = select(party_weeks.week_index, net_due.label("amount")).subquery().c
    statement = select(net.week_index, func.sum(net.amount)).group_by(net.week_index)
    weekly_amounts = context.session.connection().execute(statement)
    return defaultdict(Decimal, {int(index): amount for index, amount in weekly_amounts})


def describe_week(today: date, week_index: int, week_count: int) -> str:
    if week_index == OVERDUE_INDEX:
        return "Overdue"
    if week_index == week_count:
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
    filters=[HORIZON_FILTER, BRANCH_FILTER],
    columns=[
        Column("name", "Due"),
        Column("receipts", "To receive", ColumnType.MONEY, is_summed=True),
        Column("payments", "To pay", ColumnType.MONEY, is_summed=True),
        Column("balance", "Expected balance", ColumnType.MONEY),
    ],
    build=build_cash_forecast,
)
