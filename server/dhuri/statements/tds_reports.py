"""The TDS register, and each quarter's deductions with their challans."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import Select, func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import STATUTORY_YEAR_START_MONTH, get_business_date, get_year_start
from dhuri.core.index_hints import force_index
from dhuri.core.money import allocate_amount, sum_decimals
from dhuri.core.months import get_month, get_quarter_end, get_quarter_start
from dhuri.core.reports import (
    BRANCH_FILTER,
    PARTY_FILTER,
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
)
from dhuri.core.tables import Record
from dhuri.parties.entities import PARTIES
from dhuri.payments.tds_deposits import DepositKey, list_posted_deposits
from dhuri.tds.entities import TDS_DEDUCTIONS, TDS_RATES
from dhuri.tds.models import TdsDeposit
from dhuri.tds.permissions import TDS_VIEW

deductions, parties = TDS_DEDUCTIONS.table.c, PARTIES.table.c


def format_quarter(quarter_start: date) -> str:
    """Return a label such as "Q3 2026-27"."""
    year = get_year_start(quarter_start).year
    quarter = (quarter_start.month - STATUTORY_YEAR_START_MONTH) % 12 // 3 + 1
    return f"Q{quarter} {year}-{(year + 1) % 100:02}"


def list_quarter_options(context: ReadContext) -> Options:
    """Return this quarter and every quarter with a deduction, newest first."""
    statement = select(deductions.date).where(TDS_DEDUCTIONS.build_scope_filter(context.caller))
    dates = [get_business_date(), *context.session.scalars(statement.distinct())]
    starts = sorted(set(map(get_quarter_start, dates)), reverse=True)
    return {start.isoformat(): format_quarter(start) for start in starts}


def list_section_options(context: ReadContext) -> Options:
    rates = TDS_RATES.table.c
    statement = select(rates.section).where(rates.company_id == context.company.id)
    return {section: section for section in sorted(context.session.scalars(statement))}


def select_deductions(context: ReadContext, params: ReportParams) -> Select[Any]:
    """Select one row for each bill or expense that bears tax after its reversals."""
    names = ("date", "ref_id", "ref_type", "ref_number", "party_id", "branch_id", "pan")
    rate_names = ("section", "current_section", "payment_code", "rate")
    columns = (parties.name, *deductions[names], *deductions[rate_names])
    amount = func.sum(deductions.amount)
    statement = (
        select(*columns, func.sum(deductions.taxed_amount).label("taxed"), amount.label("tds"))
        .join_from(TDS_DEDUCTIONS.table, PARTIES.table)
        .where(
            deductions.company_id == context.company.id,
            deductions.date.between(params.start_date, params.end_date),
            params.build_branch_filter(context, deductions.branch_id),
        )
        .group_by(*columns)
        .having(amount != 0)
        .order_by(deductions.date, deductions.ref_id)
    )
    if section := params.choices.get("section"):
        statement = statement.where(deductions.section == section)
    return force_index(statement, TDS_DEDUCTIONS.table, "ix_tds_deductions_company_id_date")


def filter_party_rows(rows: Sequence[Record], params: ReportParams) -> list[Record]:
    return [row for row in rows if params.party_id in (None, row["party_id"])]


def build_result(rows: Sequence[Record], report: str) -> ReportResult:
    section_totals: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        section_totals[row["section"]] += row["tds"]
    points = [
        ChartPoint(section, [amount], ReportLink(report, {"section": section}))
        for section, amount in section_totals.items()
    ]
    return ReportResult(
        rows,
        headline=Headline("TDS deducted", sum_decimals(section_totals.values())),
        chart=Chart("donut", "By section", ["TDS"], points),
    )


def build_tds_register(context: ReadContext, params: ReportParams) -> ReportResult:
    groups: dict[tuple[Any, ...], list[Record]] = defaultdict(list)
    statement = select_deductions(context, params)
    if params.party_id:
        statement = statement.where(deductions.party_id == params.party_id)
    columns = statement.selected_columns
    shown_columns = columns["date", "party_id", "name", "pan", "section", "taxed", "tds"]
    for row in context.fetch_rows(statement.with_only_columns(*shown_columns)):
        groups[get_quarter_start(row["date"]), row["section"], row["name"], row["party_id"]].append(
            row
        )
    rows = [
        {
            **group[-1],
            "quarter": format_quarter(quarter_start),
            "taxed": sum_decimals(row["taxed"] for row in group),
            "tds": sum_decimals(row["tds"] for row in group),
            "link": ReportLink(
                "tds-quarterly",
                {"quarter": quarter_start, "section": section, "party_id": party_id},
            ),
        }
        for (quarter_start, section, _, party_id), group in sorted(groups.items())
    ]
    return build_result(rows, "tds-register")


def build_quarterly_statement(context: ReadContext, params: ReportParams) -> ReportResult:
    quarter_start = date.fromisoformat(params.choices["quarter"])
    quarter = replace(params, start_date=quarter_start, end_date=get_quarter_end(quarter_start))
    deduction_rows = context.fetch_rows(select_deductions(context, quarter))
    # Challans cover every party's deductions, so the party filter applies after the assignment.
    rows = list(assign_challans(deduction_rows, list_posted_deposits(context)))
    return build_result(filter_party_rows(rows, params), "tds-quarterly")


def assign_challans(rows: Sequence[Record], deposits: Sequence[TdsDeposit]) -> Iterator[Record]:
    """Use each month's deposits in order. A deduction that spans two challans becomes two rows."""
    deposits_by_key: dict[DepositKey, list[TdsDeposit]] = defaultdict(list)
    for deposit in deposits:
        deposits_by_key[deposit.month, deposit.section, deposit.branch_id].append(deposit)
    unused_amounts = {deposit.id: deposit.amount for deposit in deposits}

    for row in rows:
        parts: list[Record] = []
        uncovered_amount = row["tds"]
        for deposit in deposits_by_key[get_month(row["date"]), row["section"], row["branch_id"]]:
            if amount := min(uncovered_amount, unused_amounts[deposit.id]):
                unused_amounts[deposit.id] -= amount
                uncovered_amount -= amount
                challan = deposit.model_dump(include={"bsr_code", "challan_number"})
                parts.append(
                    {"tds": amount, "deposited": amount, "deposit_date": deposit.date, **challan}
                )
        if uncovered_amount:
            parts.append({"tds": uncovered_amount})

        taxed_amounts = allocate_amount(row["taxed"], [part["tds"] for part in parts])
        link = RecordLink(row["ref_type"], row["ref_id"])
        for part, taxed_amount in zip(parts, taxed_amounts, strict=True):
            yield {**row, **part, "taxed": taxed_amount, "link": link}


SECTION_FILTER = Filter("choice", "section", "Section", list_section_options)
DEDUCTEE_COLUMNS = (
    Column("name", "Party"),
    Column("pan", "PAN", ColumnType.CODE),
    Column("section", "Section", ColumnType.CODE),
)
TAXED_COLUMN = Column("taxed", "Amount taxed", ColumnType.MONEY, is_summed=True)
TDS_COLUMN = Column("tds", "TDS", ColumnType.MONEY, is_summed=True, is_key_figure=True)

TDS_REGISTER = Report(
    name="tds-register",
    title="TDS register",
    section="TDS",
    description="Tax deducted by quarter, section and party",
    icon="book-open-outline",
    permissions=[TDS_VIEW],
    filters=[PERIOD_FILTER, SECTION_FILTER, PARTY_FILTER, BRANCH_FILTER],
    columns=[*DEDUCTEE_COLUMNS, Column("quarter", "Quarter"), TAXED_COLUMN, TDS_COLUMN],
    build=build_tds_register,
)
TDS_QUARTERLY = Report(
    name="tds-quarterly",
    title="Quarterly TDS",
    section="TDS",
    description="Each deduction with its challan, to export for the return",
    icon="file-export-outline",
    permissions=[TDS_VIEW],
    filters=[
        Filter("choice", "quarter", "Quarter", list_quarter_options, is_required=True),
        SECTION_FILTER,
        PARTY_FILTER,
        BRANCH_FILTER,
    ],
    columns=[
        *DEDUCTEE_COLUMNS,
        Column("date", "Deducted on", ColumnType.DATE),
        Column("ref_number", "Number", ColumnType.CODE),
        Column("current_section", "Section of the 2025 Act", ColumnType.CODE),
        Column("payment_code", "Payment code", ColumnType.CODE),
        TAXED_COLUMN,
        Column("rate", "Rate", ColumnType.PERCENT),
        TDS_COLUMN,
        Column("deposited", "Deposited", ColumnType.MONEY, is_summed=True),
        Column("bsr_code", "BSR code", ColumnType.CODE),
        Column("challan_number", "Challan number", ColumnType.CODE),
        Column("deposit_date", "Deposited on", ColumnType.DATE),
    ],
    build=build_quarterly_statement,
)
