"""Open leads count as they stand now. Won and lost leads count on the day that they closed."""

from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, case, func, or_, select

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_business_date, get_day_start
from dhuri.core.index_hints import force_index
from dhuri.core.money import ZERO, calculate_percentage, sum_decimals
from dhuri.core.reports import (
    BRANCH_FILTER,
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
    fetch_report_page,
)
from dhuri.core.tables import Record
from dhuri.crm.models import Activity, Lead, LeadSource, LeadStage
from dhuri.crm.permissions import LEAD_VIEW
from dhuri.sales_performance.salespeople import (
    CHART_USER_COUNT,
    SALESPERSON_FILTER,
    get_chosen_user_id,
    load_user_names,
)

LEAD = Lead.__table__.c
ACTIVITY = Activity.__table__.c
IS_OPEN = LEAD.closed_at.is_(None)

STAGE_LABELS = {stage.value: stage.capitalize() for stage in LeadStage}
SOURCE_LABELS = {source.value: source.replace("_", " ").capitalize() for source in LeadSource}

SUMMED_COLUMNS = [
    Column("won_count", "Won", ColumnType.QUANTITY),
    Column("lost_count", "Lost", ColumnType.QUANTITY),
    Column("open_count", "Open", ColumnType.QUANTITY),
    Column("activity_count", "Activities", ColumnType.QUANTITY),
    Column("overdue_count", "Overdue follow-ups", ColumnType.QUANTITY),
    Column("won_value", "Won value", ColumnType.MONEY),
    Column("pipeline_value", "Pipeline", ColumnType.MONEY, is_key_figure=True),
]


def build_period_filter(
    params: ReportParams, column: ColumnElement[datetime]
) -> ColumnElement[bool]:
    return and_(
        column >= get_day_start(params.start_date),
        column < get_day_start(params.end_date + ONE_DAY),
    )


def build_lead_filter(context: ReadContext, params: ReportParams) -> ColumnElement[bool]:
    return and_(
        LEAD.company_id == context.company.id,
        params.build_branch_filter(context, LEAD.branch_id),
        or_(IS_OPEN, build_period_filter(params, LEAD.closed_at)),
    )


def select_lead_figures(context: ReadContext, params: ReportParams) -> Select[Any]:
    is_won = LEAD.stage == LeadStage.WON
    is_overdue = LEAD.next_follow_up < get_day_start(get_business_date())
    figures: dict[str, ColumnElement[Any]] = {
        "user_id": LEAD.owner_user_id,
        "won_count": func.count(case((is_won, 1))),
        "lost_count": func.count(case((LEAD.stage == LeadStage.LOST, 1))),
        "open_count": func.count(case((IS_OPEN, 1))),
        "overdue_count": func.count(case((is_overdue, 1))),
        "won_value": func.sum(case((is_won, LEAD.value), else_=0)),
        "pipeline_value": func.sum(case((IS_OPEN, LEAD.value), else_=0)),
    }
    return (
        select(*(figure.label(name) for name, figure in figures.items()))
        .where(build_lead_filter(context, params))
        .group_by(LEAD.owner_user_id)
    )


def select_activity_counts(context: ReadContext, params: ReportParams) -> Select[Any]:
    """An activity counts for the user who logged it. Stage changes do not count."""
    statement = (
        select(ACTIVITY.user_id, func.count().label("activity_count"))
        .join_from(Activity.__table__, Lead.__table__)
        .where(
            ACTIVITY.company_id == context.company.id,
            ACTIVITY.stage.is_(None),
            build_period_filter(params, ACTIVITY.at),
            params.build_branch_filter(context, LEAD.branch_id),
        )
        .group_by(ACTIVITY.user_id)
    )
    return force_index(statement, Activity.__table__, "ix_activities_company_id_at")


def describe_win_rate(figures: Mapping[str, Decimal]) -> dict[str, Decimal]:
    win_rate = calculate_percentage(
        figures["won_count"], figures["won_count"] + figures["lost_count"]
    )
    return {} if win_rate is None else {"win_rate": win_rate}


def build_team_performance(context: ReadContext, params: ReportParams) -> ReportResult:
    zero_figures: Record = {column.key: ZERO for column in SUMMED_COLUMNS}
    figures_by_user_id: dict[object, Record] = {}
    for statement in (
        select_lead_figures(context, params),
        select_activity_counts(context, params),
    ):
        for record in context.fetch_rows(statement):
            figures = figures_by_user_id.setdefault(record.pop("user_id"), dict(zero_figures))
            figures.update({key: Decimal(value) for key, value in record.items()})

    rows: list[Record] = [
        {
            "salesperson": name,
            **figures_by_user_id[user_id],
            **describe_win_rate(figures_by_user_id[user_id]),
            "link": ReportLink(LEAD_REGISTER.name, {SALESPERSON_FILTER.key: user_id}),
        }
        for user_id, name in load_user_names(context).items()
        if user_id in figures_by_user_id
    ]
    rows.sort(key=lambda row: (row["won_value"], row["pipeline_value"]), reverse=True)
    totals = {key: sum_decimals(row[key] for row in rows) for key in zero_figures}
    points = [
        ChartPoint(row["salesperson"], [row["won_value"], row["pipeline_value"]], row["link"])
        for row in rows[:CHART_USER_COUNT]
    ]
    return ReportResult(
        rows,
        totals | describe_win_rate(totals),
        Headline("Leads won", totals["won_value"]),
        Chart("bar", "Most won", ["Won", "Pipeline"], points),
    )


def build_lead_register(context: ReadContext, params: ReportParams) -> ReportResult:
    conditions = [build_lead_filter(context, params)]
    conditions += [
        LEAD[key] == params.choices[key] for key in ("stage", "source") if key in params.choices
    ]
    if user_id := get_chosen_user_id(params):
        conditions.append(LEAD.owner_user_id == user_id)

    statement = select(Lead.__table__).where(*conditions).order_by(LEAD.value.desc(), LEAD.id)
    leads, row_count = fetch_report_page(context, params, statement)
    names = load_user_names(context)
    for lead in leads:
        lead.update(
            stage=STAGE_LABELS[lead["stage"]],
            source=SOURCE_LABELS[lead["source"]],
            owner=names[lead["owner_user_id"]],
            link=RecordLink("lead", lead["id"]),
        )

    source_value = func.sum(LEAD.value).label("source_value")
    sources = (
        select(LEAD.source, source_value)
        .where(*conditions)
        .group_by(LEAD.source)
        .order_by(source_value.desc())
    )
    points = [
        ChartPoint(
            SOURCE_LABELS[row["source"]],
            [row["source_value"]],
            ReportLink(LEAD_REGISTER.name, {"source": row["source"]}),
        )
        for row in context.fetch_rows(sources)
    ]
    total = sum_decimals(point.values[0] for point in points)
    chart = Chart("donut", "By source", ["Value"], points)
    return ReportResult(leads, {"value": total}, Headline("Value", total), chart, row_count)


TEAM_PERFORMANCE = Report(
    name="team-performance",
    title="Team performance",
    section="CRM",
    description="Win rate, pipeline and activity of each salesperson",
    permissions=[LEAD_VIEW],
    filters=[PERIOD_FILTER, BRANCH_FILTER],
    columns=[
        Column("salesperson", "Salesperson"),
        *SUMMED_COLUMNS,
        Column("win_rate", "Win rate", ColumnType.PERCENT, is_key_figure=True),
    ],
    build=build_team_performance,
    icon="podium",
)
LEAD_REGISTER: Report = Report(
    name="lead-register",
    title="Lead register",
    section="CRM",
    description="Open leads, and those won or lost in the period",
    permissions=[LEAD_VIEW],
    filters=[
        PERIOD_FILTER,
        BRANCH_FILTER,
        SALESPERSON_FILTER,
        Filter("choice", "stage", "Stage", STAGE_LABELS),
        Filter("choice", "source", "Source", SOURCE_LABELS),
    ],
    columns=[
        Column("name", "Lead"),
        Column("stage", "Stage"),
        Column("source", "Source"),
        Column("owner", "Owner"),
        Column("lost_reason", "Why lost"),
        Column("value", "Value", ColumnType.MONEY),
    ],
    build=build_lead_register,
    icon="account-search-outline",
)
