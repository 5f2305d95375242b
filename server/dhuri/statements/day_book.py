from dataclasses import replace

from sqlalchemy import case, func, select

from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.reports import (
    AS_OF_FILTER,
    BRANCH_FILTER,
    Column,
    ColumnType,
    Filter,
    Headline,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.ledger.balances import build_amount_filters
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.entities import LEDGER_ENTRIES
from dhuri.ledger.models import MONEY_GROUPS, LedgerEntry
from dhuri.parties.entities import PARTIES
from dhuri.statements.books import SECTION, STATEMENT_PERMISSIONS, load_books
from dhuri.statements.ledger_rows import POSTING_COLUMNS, describe_posting
from dhuri.statements.ledgers import POSTING_REPORT_COLUMNS

entries, parties = LEDGER_ENTRIES.table.c, PARTIES.table.c

SPAN_OPTIONS = {"day": "One day", "month": "Month up to that day"}


def build_day_book(context: ReadContext, params: ReportParams) -> ReportResult:
    """One row for each posting. Stock postings are in the stock ledger instead."""
    books = load_books(context, params)
    end_date = params.end_date
    start_date = end_date.replace(day=1) if params.choices["span"] == "month" else end_date
    money_codes = [account.code for account in books.list_accounts(MONEY_GROUPS)]
    listed_codes = {account.code for account in books.accounts} - {AccountCode.INTER_BRANCH}
    money_debit = case((entries.account.in_(money_codes), entries.debit - entries.credit), else_=0)
    has_one_party = func.min(entries.party_id) == func.max(entries.party_id)
    statement = (
        select(
            *POSTING_COLUMNS,
            case((has_one_party, func.min(parties.name))).label("party_name"),
            func.sum(entries.debit).label("amount"),
            func.sum(money_debit).label("cash_change"),
        )
        .outerjoin_from(LEDGER_ENTRIES.table, PARTIES.table)
        .where(*build_amount_filters(context, LedgerEntry, params.branch_id, start_date, end_date))
        # Naming the accounts lets the date range use the (company_id, account, date) index.
        .where(entries.account.in_(listed_codes))
        .where(~entries.is_stock_posting)
        .group_by(entries.posting_id, *POSTING_COLUMNS)
        .order_by(entries.date, entries.posting_id)
    )
    postings = context.fetch_rows(statement)
    rows = [
        {
            **describe_posting(posting),
            "money_in": max(posting["cash_change"], ZERO) or None,
            "money_out": max(-posting["cash_change"], ZERO) or None,
            "amount": posting["amount"],
        }
        for posting in postings
    ]
    cash_change = sum_decimals(posting["cash_change"] for posting in postings)
    return ReportResult(rows, headline=Headline("Money in less money out", cash_change))


DAY_BOOK = Report(
    name="day-book",
    title="Day book",
    section=SECTION,
    description="Every invoice, bill, payment and journal of a day",
    icon="calendar-text-outline",
    permissions=STATEMENT_PERMISSIONS,
    filters=[
        replace(AS_OF_FILTER, label="Day"),
        Filter("choice", "span", "Show", SPAN_OPTIONS, is_required=True),
        BRANCH_FILTER,
    ],
    columns=[
        *POSTING_REPORT_COLUMNS,
        Column("money_in", "Money in", ColumnType.MONEY, is_summed=True),
        Column("money_out", "Money out", ColumnType.MONEY, is_summed=True),
        Column("amount", "Amount", ColumnType.MONEY, is_summed=True),
    ],
    build=build_day_book,
)
