"""Account totals for the statements, read from AccountDayTotal."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_year_start
from dhuri.core.index_hints import force_index
from dhuri.core.money import round_money, sum_decimals
from dhuri.core.months import get_month_end
from dhuri.core.reports import ReportLink, ReportParams, RowStyle
from dhuri.core.tables import Record
from dhuri.hr.permissions import EMPLOYEE_VIEW_PAY
from dhuri.ledger.accounts import load_accounts_by_code
from dhuri.ledger.balances import build_amount_filters, sum_account_balances
from dhuri.ledger.models import (
    DAY_TOTAL_INDEX,
    EXPENSE_GROUPS,
    INCOME_GROUPS,
    Account,
    AccountDayTotal,
    AccountGroup,
)
from dhuri.ledger.permissions import LEDGER_VIEW, STOCK_VIEW_COST

Balances = Mapping[str, Decimal]
"""Debit minus credit by account code. A missing code gives zero."""

SECTION = "Accounts"
PROFIT_GROUPS = (*INCOME_GROUPS, *EXPENSE_GROUPS)

# A statement balances, so a hidden stock or payroll line could be derived from the other lines.
STATEMENT_PERMISSIONS = (LEDGER_VIEW, STOCK_VIEW_COST, EMPLOYEE_VIEW_PAY)


@dataclass(frozen=True)
class Books:
    """The accounts of the branches that a report covers."""

    context: ReadContext
    params: ReportParams
    accounts: list[Account]

    def list_accounts(self, groups: Collection[AccountGroup]) -> list[Account]:
        """Return the accounts in the order of `groups`, and by name within each."""
        return [account for group in groups for account in self.accounts if account.group == group]

    def sum_groups(self, balances: Balances, groups: Collection[AccountGroup]) -> Decimal:
        accounts = self.list_accounts(groups)
        return round_money(sum_decimals(balances[account.code] for account in accounts))

    def calculate_profit(self, balances: Balances) -> Decimal:
        return -self.sum_groups(balances, PROFIT_GROUPS)

    def get_previous_year_end(self, business_date: date) -> date:
        return get_year_start(business_date, self.context.company.fy_start.month) - ONE_DAY

    def build_filters(self, start_date: date | None, end_date: date) -> list[ColumnElement[bool]]:
        branch_id = self.params.branch_id
        return build_amount_filters(self.context, AccountDayTotal, branch_id, start_date, end_date)

    def fetch_movements(self, start_date: date | None, end_date: date) -> Balances:
        conditions = self.build_filters(start_date, end_date)
        return sum_account_balances(self.context, AccountDayTotal, *conditions)

    def fetch_balances(self, end_date: date) -> Balances:
        return self.fetch_movements(None, end_date)

    def fetch_monthly_movements(self) -> Mapping[date, Balances]:
        """Return the movements by month end, from the first month that has any to the last."""
        month_end = func.last_day(AccountDayTotal.date)
        net_debit = func.sum(AccountDayTotal.debit - AccountDayTotal.credit)
        statement = (
            select(month_end, AccountDayTotal.account, net_debit)
            .where(*self.build_filters(self.params.start_date, self.params.end_date))
            .group_by(month_end, col(AccountDayTotal.account))
            .order_by(month_end)
        )
        movements: dict[date, dict[str, Decimal]] = defaultdict(lambda: defaultdict(Decimal))
        range_scan = force_index(statement, AccountDayTotal.__table__, DAY_TOTAL_INDEX)
        for end_date, account, amount in self.context.execute_query(range_scan):
            movements[end_date][account] = amount
        month_ends = list(movements)[:1]
        while month_ends and month_ends[-1] < max(movements):
            month_ends.append(get_month_end(month_ends[-1] + ONE_DAY))
        return {end_date: movements[end_date] for end_date in month_ends}

    def build_amount_rows(
        self, balances: Balances, groups: Collection[AccountGroup], sign: int
    ) -> list[Record]:
        """Return a row for each non-zero balance. A `sign` of -1 shows credits as positive."""
        return [
            build_account_row(account, amount=sign * balances[account.code])
            for account in self.list_accounts(groups)
            if balances[account.code]
        ]

    def build_month_link(self, report: str, month_end: date) -> ReportLink:
        start_date = max(month_end.replace(day=1), self.params.start_date)
        return ReportLink(report, {"from": start_date, "to": min(month_end, self.params.end_date)})


def load_books(context: ReadContext, params: ReportParams) -> Books:
    accounts = load_accounts_by_code(context).values()
    return Books(context, params, sorted(accounts, key=lambda account: account.name.casefold()))


def format_group(group: AccountGroup) -> str:
    return group.replace("_", " ").capitalize()


def build_account_row(account: Account, **values: object) -> Record:
    link = ReportLink("account-ledger", {"account": account.code})
    group = format_group(account.group)
    return {
        "name": account.name,
        "group": "" if group == account.name else group,
        "link": link,
        **values,
    }


def build_heading_row(name: str) -> Record:
    return {"name": name, "style": RowStyle.HEADING}


def build_subtotal_row(name: str, **values: Decimal) -> Record:
    return {"name": name, "style": RowStyle.SUBTOTAL, **values}


def build_earlier_profit_row(books: Books, year_end: date, **values: object) -> Record:
    """The row links to the profit and loss from the first posting to `year_end`."""
    statement = select(func.min(AccountDayTotal.date)).where(*books.build_filters(None, year_end))
    period = {"from": books.context.session.exec(statement).one(), "to": year_end}
    return {"name": "Profit of earlier years", "link": ReportLink("profit-loss", period), **values}
