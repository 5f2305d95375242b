"""The cash flow statement, by the indirect method."""

from collections import defaultdict
from dataclasses import replace
from decimal import Decimal

from sqlmodel import col, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY
from dhuri.core.money import round_money, sum_decimals
from dhuri.core.reports import (
    BRANCH_FILTER,
    PERIOD_FILTER,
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
from dhuri.ledger.balances import build_amount_filters, sum_account_balances
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import MONEY_GROUPS, AccountGroup, Journal, JournalKind, LedgerEntry
from dhuri.statements.books import (
    SECTION,
    STATEMENT_PERMISSIONS,
    Balances,
    Books,
    build_heading_row,
    build_subtotal_row,
    load_books,
)

OPERATING_GROUPS = (
    AccountGroup.SUNDRY_DEBTORS,
    AccountGroup.STOCK_IN_HAND,
    AccountGroup.SUNDRY_CREDITORS,
    AccountGroup.TAX_ASSETS,
    AccountGroup.DUTIES_AND_TAXES,
    AccountGroup.CURRENT_ASSETS,
    AccountGroup.CURRENT_LIABILITIES,
)
INVESTING_GROUPS = (AccountGroup.FIXED_ASSETS,)
FINANCING_GROUPS = (AccountGroup.LOANS, AccountGroup.CAPITAL)


def build_cash_flow(context: ReadContext, params: ReportParams) -> ReportResult:
    books = load_books(context, params)
    flows = fetch_flows(books)
    closing = books.sum_groups(books.fetch_balances(params.end_date), MONEY_GROUPS)
    net_change = books.sum_groups(flows, MONEY_GROUPS)
    totals = {"opening": closing - net_change, "net_change": net_change, "closing": closing}

    rows = [build_subtotal_row("Opening cash and bank", amount=totals["opening"])]
    for activity, activity_rows in build_activity_rows(books, flows).items():
        totals[activity] = round_money(sum_decimals(row["amount"] for row in activity_rows))
        if nonzero_rows := [row for row in activity_rows if row["amount"]]:
            rows.append(build_heading_row(f"{activity.capitalize()} activities"))
            rows.extend(nonzero_rows)
            rows.append(build_subtotal_row(f"Net cash from {activity}", amount=totals[activity]))
    rows.append(build_subtotal_row("Closing cash and bank", amount=closing))
    previous_flows = fetch_flows(replace(books, params=params.build_previous_period()))
    previous_change = books.sum_groups(previous_flows, MONEY_GROUPS)
    headline = Headline("Net cash flow", net_change, previous_value=previous_change)
    return ReportResult(rows, totals, headline, build_chart(books))


def fetch_flows(books: Books) -> Balances:
    """Return the period's movements without opening balances, which are not flows."""
    context, params = books.context, books.params
    flows = defaultdict(Decimal, books.fetch_movements(params.start_date, params.end_date))
    in_period = build_amount_filters(
        context, LedgerEntry, params.branch_id, params.start_date, params.end_date
    )
    opening_ref_ids = (
        select(LedgerEntry.ref_id)
        .where(*in_period, LedgerEntry.account == AccountCode.OPENING_BALANCE)
        .union(
            select(Journal.id).where(
                Journal.company_id == context.company.id,
                Journal.kind == JournalKind.OPENING_BALANCE,
            )
        )
        .subquery()
    )
    is_opening = col(LedgerEntry.ref_id) == opening_ref_ids.c.ref_id
    for code, amount in sum_account_balances(context, LedgerEntry, *in_period, is_opening).items():
        flows[code] -= amount
    return flows


def build_activity_rows(books: Books, flows: Balances) -> dict[str, list[Record]]:
    profit_row = {
        "name": "Net profit",
        "amount": books.calculate_profit(flows),
        "link": ReportLink("profit-loss"),
    }
    # Depreciation lowers both the profit and the fixed assets, and moves no cash.
    depreciation = flows[AccountCode.DEPRECIATION]
    link = ReportLink("account-ledger", {"account": AccountCode.DEPRECIATION})
    return {
        "operating": [
            profit_row,
            {"name": "Add depreciation", "amount": depreciation, "link": link},
            *books.build_amount_rows(flows, OPERATING_GROUPS, sign=-1),
        ],
        "investing": [
            *books.build_amount_rows(flows, INVESTING_GROUPS, sign=-1),
            {"name": "Less depreciation", "amount": -depreciation, "link": link},
        ],
        "financing": books.build_amount_rows(flows, FINANCING_GROUPS, sign=-1),
    }


def build_chart(books: Books) -> Chart:
    balance = books.sum_groups(
        books.fetch_balances(books.params.start_date - ONE_DAY), MONEY_GROUPS
    )
    points = []
    for month_end, movements in books.fetch_monthly_movements().items():
        balance += books.sum_groups(movements, MONEY_GROUPS)
        link = books.build_month_link("cash-flow", month_end)
        points.append(ChartPoint(f"{month_end:%b}", [balance], link))
    return Chart("line", "Cash and bank at month end", ["Cash and bank"], points)


CASH_FLOW = Report(
    name="cash-flow",
    title="Cash flow",
    section=SECTION,
    description="Where cash came from and where it went",
    icon="swap-vertical",
    permissions=STATEMENT_PERMISSIONS,
    filters=[PERIOD_FILTER, BRANCH_FILTER],
    columns=[Column("name", "Particulars"), Column("amount", "Amount", ColumnType.MONEY)],
    build=build_cash_flow,
)
