from dataclasses import replace
from typing import Any

from sqlalchemy import Select, func, literal, select, text

from dhuri.core.context import ReadContext
from dhuri.core.dates import ONE_DAY, get_current_time, get_day_start
from dhuri.core.money import sum_decimals
from dhuri.core.reports import (
    BRANCH_FILTER,
    PERIOD_FILTER,
    Column,
    ColumnType,
    Headline,
    RecordLink,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.maintenance.models import Breakdown, Machine
from dhuri.maintenance.permissions import MACHINE_VIEW
from dhuri.reports.pages import build_share_chart, fetch_totalled_page

SECONDS_PER_HOUR = 3600
HOURS_COLUMN = Column("hours", "Hours down", ColumnType.QUANTITY, is_key_figure=True)

breakdowns, machines = Breakdown.__table__.c, Machine.__table__.c


def select_downtime(context: ReadContext, params: ReportParams) -> Select[Any]:
    """Count the elapsed hours that fall within the period. An open breakdown runs until now."""
    stop_time = min(get_day_start(params.end_date + ONE_DAY), get_current_time())
    start, stop = (
        literal(time, breakdowns.started_at.type)
        for time in (get_day_start(params.start_date), stop_time)
    )
    ended_at = func.least(func.coalesce(breakdowns.ended_at, stop), stop)
    seconds = func.timestampdiff(
        text("SECOND"), func.greatest(breakdowns.started_at, start), ended_at
    )
    sums = (
        select(machines.id, machines.name.label("machine"), func.count().label("breakdown_count"))
        .add_columns(func.round(func.sum(seconds) / SECONDS_PER_HOUR, 2).label("hours"))
        .add_columns(func.round(func.max(seconds) / SECONDS_PER_HOUR, 2).label("longest_hours"))
        .join_from(Breakdown.__table__, Machine.__table__)
        .where(breakdowns.company_id == context.company.id, seconds > 0)
        .where(params.build_branch_filter(context, breakdowns.branch_id))
        .group_by(machines.id, machines.name)
        .cte()
    )
    return select(sums).order_by(sums.c.hours.desc(), sums.c.id)


def build_downtime(context: ReadContext, params: ReportParams) -> ReportResult:
    statement = select_downtime(context, params)
    result = fetch_totalled_page(context, params, statement, ["breakdown_count", "hours"])
    previous_rows = context.fetch_rows(select_downtime(context, params.build_previous_period()))
    previous_hours = {row["id"]: row["hours"] for row in previous_rows}
    for row in result.rows:
        row["previous"] = previous_hours.get(row["id"])
        row["link"] = RecordLink("machine", row["id"])
    previous_total = sum_decimals(previous_hours.values())
    return replace(
        result,
        headline=Headline("Hours down", result.totals["hours"], HOURS_COLUMN.type, previous_total),
        chart=build_share_chart("Hours by machine", result, params, "machine", HOURS_COLUMN),
    )


DOWNTIME = Report(
    name="downtime",
    title="Machine downtime",
    section="Production",
    description="Hours lost to breakdowns on each machine",
    icon="wrench-clock-outline",
    permissions=[MACHINE_VIEW],
    filters=[PERIOD_FILTER, BRANCH_FILTER],
    columns=[
        Column("machine", "Machine"),
        Column("breakdown_count", "Breakdowns", ColumnType.QUANTITY),
        Column("longest_hours", "Longest", ColumnType.QUANTITY),
        HOURS_COLUMN,
        Column("previous", "Previous period", ColumnType.QUANTITY),
    ],
    build=build_downtime,
)
