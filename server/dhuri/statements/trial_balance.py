from decimal import Decimal

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.money import ZERO, round_money, sum_decimals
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
from dhuri.ledger.models import AccountGroup
from dhuri.statements.books import (
    PROFIT_GROUPS,
    SECTION,
    STATEMENT_PERMISSIONS,
    build_account_row,
    build_earlier_profit_row,
    load_books,
)


def build_trial_balance(context: ReadContext, params: ReportParams) -> ReportResult:
    books = load_books(context, params)
    year_end = books.get_previous_year_end(params.start_date)
    earlier_years = books.fetch_balances(year_end)
    before_period = books.fetch_balances(params.start_date - ONE_DAY)
    movements = books.fetch_movements(params.start_date, params.end_date)

    rows = []
    for account in books.list_accounts(list(AccountGroup)):
        opening = before_period[account.code]
        if account.group in PROFIT_GROUPS:
            opening -= earlier_years[account.code]
        if opening or movements[account.code]:
            rows.append(
                build_account_row(account, **build_amounts(opening, movements[account.code]))
            )
    if earlier_profit := books.calculate_profit(earlier_years):
        rows.append(
            build_earlier_profit_row(books, year_end, **build_amounts(-earlier_profit, ZERO))
        )

    totals = {
        side: round_money(sum_decimals(row.get(side, ZERO) for row in rows))
        for side in ("debit", "credit")
    }
    points = [
        ChartPoint(row["name"], [row["debit"]], row["link"]) for row in rows if "debit" in row
    ]
    return ReportResult(
        rows,
        totals,
        Headline("Total of each side", totals["debit"]),
        Chart("donut", "Debit balances", ["Debit"], points),
    )


def build_amounts(opening: Decimal, movement: Decimal) -> Record:
    """The closing balance goes in `debit` or in `credit`. Zero amounts are left out."""
    closing = opening + movement
    amounts = {"opening": opening, "debit" if closing > 0 else "credit": abs(closing)}
    return {key: amount for key, amount in amounts.items() if amount} | {"closing": closing}


TRIAL_BALANCE = Report(
    name="trial-balance",
    title="Trial balance",
    section=SECTION,
    description="Every account's closing balance",
    icon="scale-balance",
    permissions=STATEMENT_PERMISSIONS,
    filters=[PERIOD_FILTER, BRANCH_FILTER],
    columns=[
        Column("name", "Account"),
        Column("group", "Group"),
        Column("opening", "Opening", ColumnType.BALANCE),
        Column("debit", "Debit", ColumnType.MONEY, is_key_figure=True),
        Column("credit", "Credit", ColumnType.MONEY, is_key_figure=True),
    ],
    build=build_trial_balance,
)
