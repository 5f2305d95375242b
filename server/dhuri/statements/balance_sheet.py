from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.reports import (
    AS_OF_FILTER,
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
from dhuri.ledger.models import AccountGroup
from dhuri.statements.books import (
    SECTION,
    STATEMENT_PERMISSIONS,
    Balances,
    Books,
    build_earlier_profit_row,
    build_heading_row,
    build_subtotal_row,
    load_books,
)

ASSET_GROUPS = (
    AccountGroup.FIXED_ASSETS,
    AccountGroup.STOCK_IN_HAND,
    AccountGroup.SUNDRY_DEBTORS,
    AccountGroup.BANK,
    AccountGroup.CASH,
    AccountGroup.TAX_ASSETS,
    AccountGroup.CURRENT_ASSETS,
)
LIABILITY_GROUPS = (
    AccountGroup.LOANS,
    AccountGroup.SUNDRY_CREDITORS,
    AccountGroup.DUTIES_AND_TAXES,
    AccountGroup.CURRENT_LIABILITIES,
)
CAPITAL_GROUPS = (AccountGroup.CAPITAL,)


def build_balance_sheet(context: ReadContext, params: ReportParams) -> ReportResult:
    books = load_books(context, params)
    balances = books.fetch_balances(params.end_date)
    assets = books.sum_groups(balances, ASSET_GROUPS)
    liabilities = -books.sum_groups(balances, LIABILITY_GROUPS)
    equity = books.calculate_profit(balances) - books.sum_groups(balances, CAPITAL_GROUPS)

    asset_rows = books.build_amount_rows(balances, ASSET_GROUPS, sign=1)
    rows = [
        build_heading_row("Assets"),
        *asset_rows,
        build_subtotal_row("Total assets", amount=assets),
        build_heading_row("Liabilities"),
        *books.build_amount_rows(balances, LIABILITY_GROUPS, sign=-1),
        build_heading_row("Capital and profit"),
        *books.build_amount_rows(balances, CAPITAL_GROUPS, sign=-1),
        *build_profit_rows(books, balances),
        build_subtotal_row("Total liabilities and capital", amount=liabilities + equity),
    ]
    points = [
        ChartPoint(row["name"], [row["amount"]], row["link"])
        for row in asset_rows
        if row["amount"] > 0
    ]
    return ReportResult(
        rows,
        {"assets": assets, "liabilities": liabilities, "equity": equity},
        Headline("Net worth", equity),
        Chart("donut", "What the business owns", ["Assets"], points),
    )


def build_profit_rows(books: Books, balances: Balances) -> list[Record]:
    year_end = books.get_previous_year_end(books.params.end_date)
    earlier_profit = books.calculate_profit(books.fetch_balances(year_end))
    current_row = {
        "name": "Profit of this year",
        "amount": books.calculate_profit(balances) - earlier_profit,
        "link": ReportLink(
            "profit-loss", {"from": year_end + ONE_DAY, "to": books.params.end_date}
        ),
    }
    if not earlier_profit:
        return [current_row]
    return [build_earlier_profit_row(books, year_end, amount=earlier_profit), current_row]


BALANCE_SHEET = Report(
    name="balance-sheet",
    title="Balance sheet",
    section=SECTION,
    description="What the business owns and owes",
    icon="bank-outline",
    permissions=STATEMENT_PERMISSIONS,
    filters=[AS_OF_FILTER, BRANCH_FILTER],
    columns=[
        Column("name", "Particulars"),
        Column("group", "Group"),
        Column("amount", "Amount", ColumnType.MONEY),
    ],
    build=build_balance_sheet,
)
