from itertools import dropwhile

from dhuri.core.context import ReadContext
from dhuri.core.reports import (
    BRANCH_FILTER,
    PERIOD_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Headline,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.core.tables import Record
from dhuri.ledger.models import EXPENSE_GROUPS, INCOME_GROUPS, AccountGroup
from dhuri.statements.books import (
    SECTION,
    STATEMENT_PERMISSIONS,
    Balances,
    Books,
    build_account_row,
    build_subtotal_row,
    load_books,
)

DIRECT_GROUPS = (AccountGroup.DIRECT_INCOME, AccountGroup.DIRECT_EXPENSES)
INDIRECT_GROUPS = (AccountGroup.INDIRECT_INCOME, AccountGroup.INDIRECT_EXPENSES)


def build_profit_loss(context: ReadContext, params: ReportParams) -> ReportResult:
    """Income is positive and expenses are negative, so that the rows sum to the profit."""
    books = load_books(context, params)
    previous_period = params.build_previous_period()
    current = books.fetch_movements(params.start_date, params.end_date)
    previous = books.fetch_movements(previous_period.start_date, previous_period.end_date)

    gross_profit = -books.sum_groups(current, DIRECT_GROUPS)
    previous_gross_profit = -books.sum_groups(previous, DIRECT_GROUPS)
    net_profit = books.calculate_profit(current)
    previous_net_profit = books.calculate_profit(previous)
    rows = [
        *build_group_rows(books, DIRECT_GROUPS, current, previous),
        build_subtotal_row("Gross profit", amount=gross_profit, previous=previous_gross_profit),
        *build_group_rows(books, INDIRECT_GROUPS, current, previous),
        build_subtotal_row("Net profit", amount=net_profit, previous=previous_net_profit),
    ]
    totals = {
        "income": -books.sum_groups(current, INCOME_GROUPS),
        "expenses": books.sum_groups(current, EXPENSE_GROUPS),
        "gross_profit": gross_profit,
        "net_profit": net_profit,
    }
    headline = Headline("Net profit", net_profit, previous_value=previous_net_profit)
    return ReportResult(rows, totals, headline, build_monthly_chart(books))


def build_group_rows(
    books: Books, groups: tuple[AccountGroup, ...], current: Balances, previous: Balances
) -> list[Record]:
    accounts = sorted(
        books.list_accounts(groups),
        key=lambda account: (groups.index(account.group), -abs(current[account.code])),
    )
    return [
        build_account_row(
            account, amount=-current[account.code], previous=-previous[account.code] or None
        )
        for account in accounts
        if current[account.code] or previous[account.code]
    ]


def build_monthly_chart(books: Books) -> Chart:
    points = [
        ChartPoint(
            f"{month_end:%b}",
            [
                -books.sum_groups(movements, INCOME_GROUPS),
                books.sum_groups(movements, EXPENSE_GROUPS),
            ],
            books.build_month_link("profit-loss", month_end),
        )
        for month_end, movements in books.fetch_monthly_movements().items()
    ]
    points = list(dropwhile(lambda point: not any(point.values), points))
    return Chart("bar", "By month", ["Income", "Expenses"], points)


PROFIT_LOSS = Report(
    name="profit-loss",
    title="Profit and loss",
    section=SECTION,
    description="Income, expenses and profit, against the period before",
    icon="chart-bar",
    permissions=STATEMENT_PERMISSIONS,
    filters=[PERIOD_FILTER, BRANCH_FILTER],
    columns=[
        Column("name", "Particulars"),
        Column("amount", "This period", ColumnType.MONEY, is_key_figure=True),
        Column("previous", "Previous period", ColumnType.MONEY),
    ],
    build=build_profit_loss,
)
