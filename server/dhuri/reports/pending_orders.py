"""The order lines that are still to be delivered or received."""

from functools import partial
from typing import Any

from sqlalchemy import Select, case, func, select, union

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.gst_codes import UNIT_LABELS
from dhuri.core.money import sum_decimals
from dhuri.core.reports import (
    BRANCH_FILTER,
    ITEM_FILTER,
    OPTIONAL_PERIOD_FILTER,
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
    fetch_report_page,
)
from dhuri.documents.kinds import KIND_RULES
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.permissions import KIND_PERMISSIONS
from dhuri.documents.statuses import ISSUED_STATUSES, OPEN_STATUSES, UNISSUED_STATUSES
from dhuri.ledger.permissions import STOCK_VIEW_COST

documents, lines = Document.__table__.c, DocumentLine.__table__.c

REPORT_NAMES = {DocumentKind.SO: "pending-sales-orders", DocumentKind.PO: "pending-purchase-orders"}
VALUE_PERMISSIONS = {DocumentKind.SO: None, DocumentKind.PO: STOCK_VIEW_COST}
DELIVERY_FILTER = Filter("choice", "delivery", "Delivery", {"late": "Late only"})


def select_pending_lines(
    kind: DocumentKind, context: ReadContext, params: ReportParams
) -> Select[Any]:
    in_company = documents.company_id == context.company.id
    # An order that a draft has fully reserved has status done, but nothing has been delivered.
    candidates = union(
        select(documents.id).where(
            in_company, documents.kind == kind, documents.status.in_(OPEN_STATUSES)
        ),
        select(lines.source_document_id)
        .join_from(Document.__table__, DocumentLine.__table__)
        .where(in_company, documents.status.in_(UNISSUED_STATUSES)),
    ).subquery()
    pending_base_qty = lines.base_qty - lines.delivered_qty
    late_days = func.datediff(get_business_date(), documents.promised_date)
    statement = (
        select(documents.id, documents.number, documents.date, documents.promised_date)
        .add_columns(documents.party_id, documents.party_name.label("party"))
        .add_columns(lines.name.label("item"), lines.uom, lines.qty)
        .add_columns(
            func.round(pending_base_qty / lines.unit_ratio, 3).label("pending_qty"),
            func.round(lines.taxable * pending_base_qty / lines.base_qty, 2).label("value"),
            case((late_days > 0, late_days)).label("late_days"),
        )
        .join_from(candidates, Document.__table__, documents.id == candidates.c.id)
        .join(DocumentLine.__table__, lines.document_id == documents.id)
        .where(documents.kind == kind, documents.status.in_(ISSUED_STATUSES))
        .where(~documents.is_closed_short, pending_base_qty > 0)
        .where(documents.date.between(params.start_date, params.end_date))
        .where(params.build_branch_filter(context, documents.branch_id))
    )
    if params.party_id:
        statement = statement.where(documents.party_id == params.party_id)
    if params.item_id:
        statement = statement.where(lines.item_id == params.item_id)
    return statement.where(late_days > 0) if DELIVERY_FILTER.key in params.choices else statement


def build_pending_orders(
    kind: DocumentKind, context: ReadContext, params: ReportParams
) -> ReportResult:
    statement = select_pending_lines(kind, context, params)
    deadline = func.coalesce(documents.promised_date, documents.date)
    rows, row_count = fetch_report_page(
        context, params, statement.order_by(deadline, documents.id, lines.position)
    )
    for row in rows:
        row["unit"] = UNIT_LABELS.get(row["uom"])
        row["link"] = RecordLink("document", row["id"])

    pending = statement.subquery().c
    party_totals = select(
        pending.party_id,
        func.max(pending.party).label("party"),
        func.sum(pending.value).label("value"),
    ).group_by(pending.party_id)
    points = [
        ChartPoint(
            row["party"],
            [row["value"]],
            ReportLink(REPORT_NAMES[kind], {"party_id": row["party_id"]}),
        )
        for row in context.fetch_rows(party_totals.order_by(func.sum(pending.value).desc()))
    ]
    value, permission = sum_decimals(point.values[0] for point in points), VALUE_PERMISSIONS[kind]
    return ReportResult(
        rows,
        {"value": value},
        Headline("Pending, before GST", value, permission=permission),
        Chart("donut", "Pending by party", ["Value"], points, permission=permission),
        row_count,
    )


def define_pending_report(kind: DocumentKind, section: str, description: str) -> Report:
    return Report(
        name=REPORT_NAMES[kind],
        title=f"Pending {KIND_RULES[kind].label}s",
        section=section,
        description=description,
        icon="clipboard-clock-outline",
        permissions=[KIND_PERMISSIONS[kind].view],
        filters=[OPTIONAL_PERIOD_FILTER, BRANCH_FILTER, PARTY_FILTER, ITEM_FILTER, DELIVERY_FILTER],
        columns=[
            Column("item", "Item"),
            Column("party", "Party"),
            Column("number", "Order", ColumnType.CODE),
            Column("promised_date", "Due", ColumnType.DATE),
            Column("unit", "Unit"),
            Column("qty", "Ordered", ColumnType.QUANTITY),
            Column("pending_qty", "Pending", ColumnType.QUANTITY, is_key_figure=True),
            Column("value", "Value", ColumnType.MONEY, permission=VALUE_PERMISSIONS[kind]),
            Column("late_days", "Days late", ColumnType.QUANTITY),
        ],
        build=partial(build_pending_orders, kind),
    )


PENDING_ORDER_REPORTS = (
    define_pending_report(DocumentKind.SO, "Sales", "What customers are still waiting for"),
    define_pending_report(DocumentKind.PO, "Purchases", "What suppliers have yet to deliver"),
)
