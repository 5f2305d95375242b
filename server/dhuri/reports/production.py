"""Output and rejection, from QC inspections."""

from dataclasses import replace
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_business_date, get_day_start
from dhuri.core.index_hints import force_index
from dhuri.core.reports import (
    BRANCH_FILTER,
    ITEM_FILTER,
    PERIOD_FILTER,
    Column,
    ColumnType,
    Filter,
    Headline,
    RecordLink,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.quality.models import InspectionRefType, QcInspection
from dhuri.quality.permissions import QC_VIEW
from dhuri.reports.item_rows import ITEM_COLUMNS, build_percentage, fetch_item_page
from dhuri.reports.pages import build_share_chart

inspections = QcInspection.__table__.c

STAGES: dict[str, str] = {
    InspectionRefType.WORK_ORDER: "Own production",
    InspectionRefType.DOCUMENT: "Goods received",
    InspectionRefType.JOB_CARD: "Job work",
}
STAGE_FILTER = Filter("choice", "stage", "Stage", STAGES, is_required=True)
STAGE_INDEX = "ix_qc_inspections_company_id_ref_type_at"
QTY_KEYS = ("accepted_qty", "rejected_qty")
ACCEPTED_COLUMN = Column("accepted_qty", "Accepted", ColumnType.QUANTITY, is_key_figure=True)
REJECTED_COLUMN = Column("rejected_qty", "Rejected", ColumnType.QUANTITY)
RATE_COLUMN = Column("rejection_pct", "Rejection", ColumnType.PERCENT)


def select_inspections(
    context: ReadContext, params: ReportParams, *columns: ColumnElement[Any]
) -> Select[Any]:
    statement = select(*columns).where(
        inspections.company_id == context.company.id,
        ~inspections.is_reversed,
        inspections.at >= get_day_start(params.start_date),
        inspections.at < get_day_start(params.end_date + ONE_DAY),
        inspections.ref_type == params.choices.get(STAGE_FILTER.key, InspectionRefType.WORK_ORDER),
        params.build_branch_filter(context, inspections.branch_id),
    )
    if params.item_id:
        return statement.where(inspections.item_id == params.item_id)
    return force_index(statement, QcInspection.__table__, STAGE_INDEX)


def list_figures() -> list[ColumnElement[Any]]:
    accepted, rejected = (func.sum(inspections[key]) for key in QTY_KEYS)
    figures = (accepted, rejected, build_percentage(rejected, accepted + rejected))
    keys = (*QTY_KEYS, RATE_COLUMN.key)
    return [func.coalesce(figure, 0).label(key) for key, figure in zip(keys, figures, strict=True)]


def build_headline(
    context: ReadContext, params: ReportParams, label: str, column: Column
) -> Headline:
    current, previous = (
        context.fetch_rows(select_inspections(context, period, *list_figures()))[0]
        for period in (params, params.build_previous_period())
    )
    return Headline(label, current[column.key], column.type, previous[column.key])


def fetch_item_figures(
    context: ReadContext, params: ReportParams, ranked_column: Column
) -> ReportResult:
    columns = (inspections.item_id, func.count().label("lot_count"), *list_figures())
    sums = select_inspections(context, params, *columns).group_by(inspections.item_id).cte()
    statement = select(sums).order_by(sums.c[ranked_column.key].desc())
    result = fetch_item_page(context, params, statement, QTY_KEYS, "inspection-register")
    chart = build_share_chart(
        f"{ranked_column.label} by item", result, params, "item", ranked_column
    )
    return replace(result, chart=chart)


def build_output(context: ReadContext, params: ReportParams) -> ReportResult:
    headline = build_headline(context, params, "Units made", ACCEPTED_COLUMN)
    return replace(fetch_item_figures(context, params, ACCEPTED_COLUMN), headline=headline)


def build_rejection(context: ReadContext, params: ReportParams) -> ReportResult:
    headline = build_headline(context, params, "Rejection rate", RATE_COLUMN)
    return replace(fetch_item_figures(context, params, REJECTED_COLUMN), headline=headline)


def build_inspection_register(context: ReadContext, params: ReportParams) -> ReportResult:
    names = ("item_id", "id", "at", "ref_number", "notes", *QTY_KEYS)
    statement = select_inspections(context, params, *inspections[names]).order_by(
        inspections.at.desc(), inspections.id
    )
    result = fetch_item_page(context, params, statement, QTY_KEYS)
    for row in result.rows:
        row["date"] = get_business_date(row["at"])
        row["link"] = RecordLink("qc_inspection", row["id"])
    return result


FILTERS = (PERIOD_FILTER, BRANCH_FILTER, ITEM_FILTER)
FIGURE_COLUMNS = (
    *ITEM_COLUMNS,
    Column("lot_count", "Lots", ColumnType.QUANTITY),
    ACCEPTED_COLUMN,
    REJECTED_COLUMN,
)

PRODUCTION_REPORTS = (
    Report(
        name="production-output",
        title="Production output",
        section="Production",
        description="What work orders made and QC accepted",
        icon="factory",
        permissions=[QC_VIEW],
        filters=FILTERS,
        columns=[*FIGURE_COLUMNS, RATE_COLUMN],
        build=build_output,
    ),
    Report(
        name="rejection",
        title="Rejection",
        section="Production",
        description="Rejection rates in production, receipts and job work",
        icon="close-octagon-outline",
        permissions=[QC_VIEW],
        filters=[*FILTERS, STAGE_FILTER],
        columns=[*FIGURE_COLUMNS, replace(RATE_COLUMN, is_key_figure=True)],
        build=build_rejection,
    ),
    Report(
        name="inspection-register",
        title="Inspection register",
        section="Production",
        description="Every inspected lot",
        icon="clipboard-check-outline",
        permissions=[QC_VIEW],
        filters=[*FILTERS, STAGE_FILTER],
        columns=[
            Column("date", "Date", ColumnType.DATE),
            Column("ref_number", "Number", ColumnType.CODE),
            *ITEM_COLUMNS,
            Column("notes", "Notes"),
            ACCEPTED_COLUMN,
            REJECTED_COLUMN,
        ],
        build=build_inspection_register,
    ),
)
