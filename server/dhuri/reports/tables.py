"""Turns a builder's result into a response: one page, without what the caller may not see."""

from collections.abc import Sequence
from dataclasses import replace

from pydantic import BaseModel, Field

from dhuri.core.caller import Caller
from dhuri.core.cursors import decode_cursor, encode_cursor
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.reports import (
    Chart,
    ChartPoint,
    Column,
    Headline,
    PageRange,
    ReportResult,
    require_exportable_row_count,
)
from dhuri.reports.schemas import ReportChart, ReportColumn, ReportHeadline, ReportTable

MAX_DONUT_POINT_COUNT = 6


class OffsetCursor(BaseModel):
    offset: int = Field(ge=0, lt=2**31)


def decode_offset(cursor: str | None) -> int:
    return decode_cursor(OffsetCursor, cursor).offset if cursor else 0


def build_report_table(
    caller: Caller, columns: Sequence[Column], result: ReportResult, params: PageRange
) -> ReportTable:
    visible_columns = [column for column in columns if is_visible(caller, column)]
    hidden_keys = {column.key for column in columns if not is_visible(caller, column)}
    row_keys = [*(column.key for column in visible_columns), "style", "link"]
    totals = {key: total for key, total in result.totals.items() if key not in hidden_keys}

    rows, row_count = result.rows, result.row_count
    if row_count is None:
        row_count = len(rows)
        for column in visible_columns:
            if column.is_summed and column.key not in totals:
                values = (row.get(column.key) or ZERO for row in rows if not row.get("style"))
                totals[column.key] = sum_decimals(values)
        if params.limit is None:
            require_exportable_row_count(row_count)
        rows = rows[params.offset :][: params.limit]

    next_offset = params.offset + len(rows)
    has_more_rows = next_offset < row_count
    return ReportTable(
        columns=[ReportColumn.model_validate(column) for column in visible_columns],
        rows=[{key: row[key] for key in row_keys if key in row} for row in rows],
        totals=totals,
        headline=describe_headline(caller, result.headline),
        chart=describe_chart(caller, result.chart),
        row_count=row_count,
        next_cursor=encode_cursor(OffsetCursor(offset=next_offset)) if has_more_rows else None,
    )


def is_visible(caller: Caller, part: Column | Headline | Chart) -> bool:
    return part.permission is None or caller.has_permission(part.permission)


def describe_headline(caller: Caller, headline: Headline | None) -> ReportHeadline | None:
    if headline is None or not is_visible(caller, headline):
        return None
    return ReportHeadline.model_validate(headline)


def describe_chart(caller: Caller, chart: Chart | None) -> ReportChart | None:
    if chart is None or not is_visible(caller, chart):
        return None
    if chart.kind == "donut" and len(chart.points) > MAX_DONUT_POINT_COUNT:
        chart = replace(chart, points=merge_smallest_points(chart.points))
    return ReportChart.model_validate(chart)


def merge_smallest_points(points: Sequence[ChartPoint]) -> list[ChartPoint]:
    ranked_points = sorted(points, key=lambda point: abs(point.values[0]), reverse=True)
    kept_count = MAX_DONUT_POINT_COUNT - 1
    remainder = sum_decimals(point.values[0] for point in ranked_points[kept_count:])
    return [*ranked_points[:kept_count], ChartPoint("Others", [remainder])]
