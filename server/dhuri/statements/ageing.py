"""What parties owe and are owed on a date, by age and by bill."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Subquery, case, func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.permissions import Permission
from dhuri.core.reports import (
    AS_OF_FILTER,
    BRANCH_FILTER,
    PARTY_FILTER,
    Chart,
    ChartPoint,
    Column,
    ColumnType,
    Filter,
    Headline,
    RecordLink,
    Report,
    ReportLink,
    ReportParams,
    ReportResult,
    fetch_summarised_page,
)
from dhuri.core.tables import Record
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.permissions import PARTY_BALANCE_VIEW, STOCK_VIEW_COST
from dhuri.parties.entities import PARTIES
from dhuri.payments.dated_amounts import DatedAmountQueries
from dhuri.payments.open_amounts import select_outstanding_rows
from dhuri.statements.books import SECTION

BUCKET_LABELS = {
    "not_due": "Not due",
    "days_1_30": "1–30 days",
    "days_31_60": "31–60 days",
    "days_61_90": "61–90 days",
    "days_over_90": "Over 90 days",
    "unallocated": "Advances and credits",
}
MAX_OVERDUE_DAYS = {"not_due": 0, "days_1_30": 30, "days_31_60": 60, "days_61_90": 90}
AGE_FILTER = Filter("choice", "age", "Overdue by", BUCKET_LABELS)


@dataclass(frozen=True)
class PartySide:
    name: str
    account: AccountCode
    sign: int
    """Turns a debit into the amount that users expect: a payable is positive."""
    headline_label: str
    bill_noun: str
    permissions: tuple[Permission, ...]


RECEIVABLES = PartySide(
    "receivables", AccountCode.RECEIVABLE, 1, "To receive", "invoices", (PARTY_BALANCE_VIEW,)
)
PAYABLES = PartySide(
    "payables", AccountCode.PAYABLE, -1, "To pay", "bills", (PARTY_BALANCE_VIEW, STOCK_VIEW_COST)
)


def select_unsettled_rows(side: PartySide, context: ReadContext, params: ReportParams) -> Subquery:
    """Today reads only the open records. Any other date also undoes later changes."""
    if params.end_date != get_business_date():
        return DatedAmountQueries(context, params, side.account).select_outstanding_rows()
    rows = select_outstanding_rows(context, [side.account])
    return select(rows).where(params.build_branch_filter(context, rows.c.branch_id)).subquery()


def select_aged_rows(side: PartySide, context: ReadContext, params: ReportParams) -> Select[Any]:
    rows, parties = select_unsettled_rows(side, context, params).c, PARTIES.table.c
    amount = side.sign * rows.amount
    bucket = case(
        (amount < 0, "unallocated"),
        *(
            (rows.due_date >= params.end_date - timedelta(days=day_count), key)
            for key, day_count in MAX_OVERDUE_DAYS.items()
        ),
        else_="days_over_90",
    )
    statement = select(
        parties.name,
        *rows["party_id", "number", "due_date", "ref_type", "ref_id"],
        amount.label("amount"),
        bucket.label("bucket"),
    ).where(parties.id == rows.party_id)
    if params.party_id:
        statement = statement.where(rows.party_id == params.party_id)
    if age := params.choices.get(AGE_FILTER.key):
        statement = statement.where(bucket == age)
    return statement


def build_ageing(side: PartySide, context: ReadContext, params: ReportParams) -> ReportResult:
    aged = select_aged_rows(side, context, params).subquery().c
    group_columns = (aged.party_id, aged.name, aged.bucket)
    statement = select(*group_columns, func.sum(aged.amount)).group_by(*group_columns)

    rows: dict[UUID, Record] = {}
    bucket_totals: dict[str, Decimal] = defaultdict(Decimal)
    for party_id, name, bucket, amount in context.session.connection().execute(statement):
        link = ReportLink("party-ledger", {"party_id": party_id})
        row = rows.setdefault(party_id, {"name": name, "total": 0, "link": link})
        row[bucket] = amount
        row["total"] += amount
        bucket_totals[bucket] += amount

    points = [
        ChartPoint(label, [bucket_totals[key]], ReportLink(f"{side.name}-ageing", {"age": key}))
        for key, label in BUCKET_LABELS.items()
        if bucket_totals[key] > 0
    ]
    has_credits = any(total < 0 for total in bucket_totals.values())
    title = "By days overdue, before advances" if has_credits else "By days overdue"
    chart = Chart("donut", title, [side.headline_label], points)
    if AGE_FILTER.key in params.choices:
        points = [
            ChartPoint(row["name"], [abs(row["total"])], row["link"]) for row in rows.values()
        ]
        chart = Chart("donut", "By party", [side.headline_label], points)
    return ReportResult(
        sorted(rows.values(), key=lambda row: (-row["total"], row["name"])),
        headline=Headline(side.headline_label, sum_decimals(bucket_totals.values())),
        chart=chart,
    )


def build_bill_list(side: PartySide, context: ReadContext, params: ReportParams) -> ReportResult:
    aged = select_aged_rows(side, context, params).subquery()
    # Window functions return the page, the count and the total from one pass over the union.
    statement = select(
        aged, func.count().over().label("row_count"), func.sum(aged.c.amount).over().label("total")
    ).order_by(aged.c.due_date, aged.c.ref_id, aged.c.party_id)
    rows, summary = fetch_summarised_page(context, params, statement)
    row_count, total = summary.get("row_count", 0), summary.get("total", ZERO)
    for row in rows:
        row["age"] = BUCKET_LABELS[row["bucket"]]
        row["link"] = RecordLink(row["ref_type"], row["ref_id"])
    headline = Headline(side.headline_label, total)
    return ReportResult(rows, {"amount": total}, headline, row_count=row_count)


def define_ageing_report(side: PartySide) -> Report:
    return Report(
        name=f"{side.name}-ageing",
        title=f"{side.name.capitalize()} ageing",
        section=SECTION,
        description="Each party's balance by days overdue",
        icon="chart-donut",
        permissions=side.permissions,
        filters=[AS_OF_FILTER, AGE_FILTER, BRANCH_FILTER],
        columns=[
            Column("name", "Party"),
            *(
                Column(key, label, ColumnType.MONEY, is_summed=True)
                for key, label in BUCKET_LABELS.items()
            ),
            Column("total", "Total", ColumnType.MONEY, is_summed=True),
        ],
        build=partial(build_ageing, side),
    )


def define_bill_report(side: PartySide) -> Report:
    return Report(
        name=f"outstanding-{side.bill_noun}",
        title=f"Outstanding {side.bill_noun}",
        section=SECTION,
        description=f"Unpaid {side.bill_noun} and advances, by due date",
        icon="file-clock-outline",
        permissions=side.permissions,
        filters=[AS_OF_FILTER, PARTY_FILTER, AGE_FILTER, BRANCH_FILTER],
        columns=[
            Column("name", "Party"),
            Column("number", "Number", ColumnType.CODE),
            Column("due_date", "Due date", ColumnType.DATE),
            Column("age", "Overdue by"),
            Column("amount", "Outstanding", ColumnType.MONEY, is_summed=True),
        ],
        build=partial(build_bill_list, side),
    )


AGEING_REPORTS = [
    define_report(side)
    for define_report in (define_ageing_report, define_bill_report)
    for side in (RECEIVABLES, PAYABLES)
]
