"""What outward work costs, how well each subcontractor does it, and what inward work earns."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.gst_codes import UNIT_LABELS
from dhuri.core.money import calculate_percentage, round_money, sum_decimals
from dhuri.core.reports import (
    BRANCH_FILTER,
    ITEM_FILTER,
    PARTY_FILTER,
    PERIOD_FILTER,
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
)
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.job_work.models import JobBilling, JobCardStatus
from dhuri.job_work.permissions import JOB_CARD_VIEW
from dhuri.job_work.report_queries import (
    CARDS,
    IS_OUTWARD,
    RETURN_LINES,
    SECTION,
    build_card_filter,
    build_card_link,
    select_period_lines,
)
from dhuri.ledger.permissions import STOCK_VIEW_COST

GROUP_LABELS = {"process": "Process", "item_name": "Item", "party_name": "Job worker"}


def build_process_costs(context: ReadContext, params: ReportParams) -> ReportResult:
    lines = RETURN_LINES.c
    group_key = params.choices["group_by"]
    statement = (
        select_period_lines(
            context,
            params,
            RETURN_LINES,
            CARDS.c.process,
            CARDS.c.party_id,
            lines.uom,
            func.max(CARDS.c.party_name).label("party_name"),
            func.max(lines.item_name).label("item_name"),
            func.sum(lines.qty).label("accepted_qty"),
            func.sum(lines.rejected_qty).label("rejected_qty"),
            func.sum(lines.cost).label("cost"),
        )
        .where(IS_OUTWARD, lines.qty + lines.rejected_qty > 0)
        .group_by(CARDS.c.process, CARDS.c.party_id, lines.item_id, lines.uom)
        .order_by(group_key, *GROUP_LABELS)
    )
    rows = context.fetch_rows(statement)
    costs_by_group: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        costs_by_group[row[group_key]] += row["cost"]
        accepted_qty = row["accepted_qty"]
        row["unit_cost"] = round_money(row["cost"] / accepted_qty) if accepted_qty else None
        row["uom"] = UNIT_LABELS[row["uom"]]
        row["link"] = ReportLink("job-work-statement", {"party_id": row["party_id"]})
    points = [ChartPoint(label, [cost]) for label, cost in costs_by_group.items()]
    return ReportResult(
        rows,
        headline=Headline("Job work cost", sum_decimals(costs_by_group.values())),
        chart=Chart("donut", f"By {GROUP_LABELS[group_key].lower()}", ["Cost"], points),
    )


def build_performance(context: ReadContext, params: ReportParams) -> ReportResult:
    """Rate the cards that were opened in the period. An open card counts once it is overdue."""
    cards, lines = CARDS.c, RETURN_LINES.c
    is_completed = cards.status == JobCardStatus.COMPLETED
    is_overdue = cards.closed_on.is_(None) & (cards.due_date < get_business_date())
    conditions = (
        build_card_filter(context, params),
        IS_OUTWARD,
        cards.date.between(params.start_date, params.end_date),
    )
    card_statement = select(
        cards.party_id,
        func.max(cards.party_name).label("party_name"),
        func.count().label("card_count"),
        func.count(case((is_completed & (cards.closed_on <= cards.due_date), 1))).label("on_time"),
        func.count(case((is_completed | is_overdue, cards.due_date))).label("due_count"),
        func.sum(cards.received_qty).label("received_qty"),
        func.sum(cards.rejected_qty).label("rejected_qty"),
    )
    # Cards differ in unit, so each card's loss rate is found first, and the rates are averaged.
    used_qty = func.nullif(func.sum(lines.loss_qty + lines.consumed_qty), 0)
    loss_statement = (
        select(cards.party_id, (func.sum(lines.loss_qty) / used_qty).label("loss_ratio"))
        .join_from(RETURN_LINES, CARDS)
        .where(*conditions, lines.loss_qty + lines.consumed_qty > 0)
        .group_by(cards.party_id, cards.id, lines.source_uom)
    )
    loss_ratios = defaultdict(list)
    for row in context.fetch_rows(loss_statement):
        loss_ratios[row["party_id"]].append(row["loss_ratio"])

    statement = card_statement.where(*conditions).group_by(cards.party_id).order_by("party_name")
    rows = context.fetch_rows(statement)
    for row in rows:
        ratios = loss_ratios[row["party_id"]]
        row["card_count"] = Decimal(row["card_count"])
        row["on_time_pct"] = calculate_percentage(row["on_time"], row["due_count"])
        row["rejection_pct"] = calculate_percentage(row["rejected_qty"], row["received_qty"])
        row["loss_pct"] = calculate_percentage(sum_decimals(ratios), len(ratios))
        row["link"] = RecordLink("party", row["party_id"])
    return ReportResult(rows)


def build_job_margins(context: ReadContext, params: ReportParams) -> ReportResult:
    statement = (
        select(CARDS, CARDS.c.id.label("job_card_id"))
        .where(build_card_filter(context, params), ~IS_OUTWARD)
        .where(CARDS.c.date.between(params.start_date, params.end_date))
        .order_by(CARDS.c.date, CARDS.c.number)
    )
    rows = context.fetch_rows(statement)
    adjustments = load_income_adjustments(context, [row["id"] for row in rows])
    for row in rows:
        row["income"] = row["cost"] + adjustments[row["id"]]
        row["margin"] = row["income"] - row["material_cost"]
        row["margin_pct"] = calculate_percentage(row["margin"], row["income"])
        row["link"] = build_card_link(row)
    margin = sum_decimals(row["margin"] for row in rows)
    return ReportResult(rows, headline=Headline("Margin on job work", margin))


def load_income_adjustments(context: ReadContext, card_ids: list[UUID]) -> dict[UUID, Decimal]:
    """Return, by card id, what invoices and credit notes add to the charge at the agreed rate."""
    billings, lines, documents = JobBilling.__table__, DocumentLine.__table__, Document.__table__
    adjustments: dict[UUID, Decimal] = defaultdict(Decimal)
    for kind, billing_id, amount in (
        (DocumentKind.INVOICE, lines.c.id, lines.c.taxable - billings.c.cost),
        (DocumentKind.CREDIT_NOTE, lines.c.source_line_id, -lines.c.taxable),
    ):
        is_note = kind == DocumentKind.CREDIT_NOTE
        invoice_id = lines.c.source_document_id if is_note else lines.c.document_id
        statement = (
            select(billings.c.job_card_id, amount.label("amount"))
            .join_from(billings, lines, invoice_id == billings.c.document_id)
            .join(documents, documents.c.id == lines.c.document_id)
            .where(billings.c.job_card_id.in_(card_ids), billing_id == billings.c.id)
            .where(documents.c.kind == kind, documents.c.status.in_(ISSUED_STATUSES))
        )
        for row in context.fetch_rows(statement):
            adjustments[row["job_card_id"]] += row["amount"]
    return adjustments


COST_REPORTS = [
    Report(
        name="process-costs",
        title="Process-wise cost",
        section=SECTION,
        description="Job work charges by item, process and job worker",
        permissions=[JOB_CARD_VIEW, STOCK_VIEW_COST],
        filters=[
            PERIOD_FILTER,
            Filter("choice", "group_by", "Group by", GROUP_LABELS, is_required=True),
            BRANCH_FILTER,
            PARTY_FILTER,
            ITEM_FILTER,
        ],
        columns=[
            *(Column(key, label) for key, label in GROUP_LABELS.items()),
            Column("uom", "Unit", ColumnType.CODE),
            Column("accepted_qty", "Accepted", ColumnType.QUANTITY),
            Column("rejected_qty", "Rejected", ColumnType.QUANTITY),
            Column("unit_cost", "Per accepted unit", ColumnType.MONEY),
            Column("cost", "Cost", ColumnType.MONEY, is_summed=True, is_key_figure=True),
        ],
        build=build_process_costs,
        icon="chart-donut",
    ),
    Report(
        name="job-worker-performance",
        title="Job worker performance",
        section=SECTION,
        description="On-time, rejection and loss rates",
        permissions=[JOB_CARD_VIEW],
        filters=[PERIOD_FILTER, BRANCH_FILTER, PARTY_FILTER],
        columns=[
            Column("party_name", "Job worker"),
            Column("card_count", "Job cards", ColumnType.QUANTITY, is_summed=True),
            Column("rejection_pct", "Rejected", ColumnType.PERCENT),
            Column("loss_pct", "Lost", ColumnType.PERCENT),
            Column("on_time_pct", "On time", ColumnType.PERCENT, is_key_figure=True),
        ],
        build=build_performance,
        icon="speedometer",
    ),
    Report(
        name="job-margins",
        title="Margin per job",
        section=SECTION,
        description="Charges to customers, less your own materials",
        permissions=[JOB_CARD_VIEW, STOCK_VIEW_COST],
        filters=[PERIOD_FILTER, BRANCH_FILTER, PARTY_FILTER],
        columns=[
            Column("party_name", "Customer"),
            Column("process", "Process"),
            Column("number", "Job card", ColumnType.CODE),
            Column("income", "Charges", ColumnType.MONEY, is_summed=True),
            Column("material_cost", "Own materials", ColumnType.MONEY, is_summed=True),
            Column("margin_pct", "Margin %", ColumnType.PERCENT),
            Column("margin", "Margin", ColumnType.MONEY, is_summed=True, is_key_figure=True),
        ],
        build=build_job_margins,
        icon="trending-up",
    ),
]
