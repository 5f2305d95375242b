"""Runs a definition as a plain list, as a list in groups, or as one row for each group."""

from bisect import bisect_left
from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal
from itertools import accumulate
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, cast, func, literal, select, true

from dhuri.core.context import ReadContext
from dhuri.core.dates import format_date
from dhuri.core.identifiers import NIL_ID
from dhuri.core.limits import MAX_EXPORT_ROW_COUNT
from dhuri.core.money import format_decimal
from dhuri.core.months import build_month_start, get_month_end
from dhuri.core.reports import (
    Column,
    ColumnType,
    PageRange,
    RecordLink,
    ReportResult,
    RowStyle,
    require_exportable_row_count,
)
from dhuri.core.tables import ChildRow, Record
from dhuri.report_builder.field_types import ReportField
from dhuri.report_builder.models import DateGrouping
from dhuri.report_builder.plans import QueryPlan, build_plan
from dhuri.report_builder.schemas import Operator, ReportDefinition, ReportResultQuery
from dhuri.reports.pages import fetch_totalled_page
from dhuri.reports.schemas import ReportTable
from dhuri.reports.tables import build_report_table, decode_offset

GROUP_KEY = "group_value"
COUNT_COLUMN = Column("record_count", "Count", ColumnType.QUANTITY)


def run_definition(
    context: ReadContext, definition: ReportDefinition, query: ReportResultQuery
) -> ReportTable:
    plan = build_plan(context, definition)
    page = PageRange()
    if not query.all_rows:
        page = PageRange(offset=decode_offset(query.cursor), limit=query.limit)
    if plan.group_field is None:
        return build_list_table(context, plan, page)
    if definition.is_summary:
        return build_summary_table(context, plan, plan.group_field, page)

    statement = select_groups(plan, plan.group_field)
    order = order_groups(plan, plan.group_field, statement.selected_columns[GROUP_KEY])
    # Every group has a row, so the page cannot reach beyond this many groups.
    row_limit = page.offset + (page.limit or MAX_EXPORT_ROW_COUNT)
    groups = context.fetch_rows(statement.order_by(order).limit(row_limit))
    page_filter = (
        build_leading_groups_filter(plan.group_field, groups, row_limit) if page.limit else true()
    )
    table = build_list_table(context, plan, page, page_filter)
    table.rows = list(iterate_grouped_rows(plan, plan.group_field, groups, table.rows, page.offset))
    return table


def build_leading_groups_filter(
    field: ReportField, groups: list[Record], row_count: int
) -> ColumnElement[bool]:
    """Match at least the first `row_count` rows of `groups`, so that fewer rows are sorted."""
    if field.lookup_key is None:
        return true()
    end_indexes = list(accumulate(group[COUNT_COLUMN.key] for group in groups))
    leading_groups = groups[: bisect_left(end_indexes, row_count) + 1]
    values = [group[GROUP_KEY] or "" for group in leading_groups]
    return func.coalesce(field.nullify_blank(), "").in_(values)


def build_list_table(
    context: ReadContext, plan: QueryPlan, page: PageRange, *page_conditions: ColumnElement[bool]
) -> ReportTable:
    """`page_conditions` exclude only rows that come after `page`."""
    row_count, totals = fetch_list_totals(context, plan)
    if page.limit is None:
        require_exportable_row_count(row_count)

    rows = fetch_list_rows(context, replace(plan, source=plan.source.where(*page_conditions)), page)
    choice_fields = [field for field in plan.fields if field.options]
    for row in rows:
        row.update((field.key, field.format_value(row[field.key])) for field in choice_fields)
        if plan.dataset.ref_type:
            row["link"] = RecordLink(plan.dataset.ref_type, row["record_id"])

    result = ReportResult(rows, totals, row_count=row_count)
    return build_report_table(context.caller, list_columns(plan), result, page)


def fetch_list_rows(context: ReadContext, plan: QueryPlan, page: PageRange) -> list[Record]:
    """Page the ids first, so that related names are looked up only for the rows returned."""
    row_id, record_id = plan.dataset.model.__table__.c.id, plan.dataset.entity.table.c.id
    source, order = plan.source, list(iterate_row_order(plan))
    if page.limit and not (plan.group_field or plan.sort_field):
        source = source.where(record_id >= find_id_bound(context, plan, page.offset + page.limit))
    page_ids = (
        source.add_columns(row_id).order_by(*order).offset(page.offset).limit(page.limit).subquery()
    )

    values = (field.expression.label(field.key) for field in plan.fields)
    statement = plan.dataset.select_rows(context.caller).join(page_ids, page_ids.c.id == row_id)
    return context.fetch_rows(
        statement.add_columns(record_id.label("record_id"), *values).order_by(*order)
    )


def find_id_bound(context: ReadContext, plan: QueryPlan, row_count: int) -> UUID:
    """Return a record id that the newest `row_count` rows reach, so that only few are sorted.

    The lowest id of any `row_count` rows is such a bound. These rows are in the order of an index.
    """
    columns = plan.dataset.entity.table.c
    order_column = columns[plan.dataset.period_key if plan.has_period_filter else "id"]
    rows = plan.source.add_columns(columns.id).order_by(order_column.desc()).limit(row_count)
    return context.session.scalar(select(func.min(rows.subquery().c.id))) or NIL_ID


def fetch_list_totals(context: ReadContext, plan: QueryPlan) -> tuple[int, Record]:
    """Counting stops one row past `MAX_EXPORT_ROW_COUNT`, and such a list has no totals."""
    values = (field.expression.label(field.key) for field in plan.summed_fields)
    rows = plan.source.add_columns(literal(1), *values).limit(MAX_EXPORT_ROW_COUNT + 1).subquery()
    sums = (func.sum(rows.c[field.key]).label(field.key) for field in plan.summed_fields)
    [totals] = context.fetch_rows(select(func.count().label("row_count"), *sums).select_from(rows))
    row_count = totals.pop("row_count")
    if row_count > MAX_EXPORT_ROW_COUNT:
        return row_count, {}
    return row_count, {key: total for key, total in totals.items() if total is not None}


def list_columns(plan: QueryPlan) -> list[Column]:
    """A grouped list names its groups in its first text column, and gains one if it has none."""
    columns = [field.describe_column() for field in plan.fields]
    if plan.group_field and all(column.type != ColumnType.TEXT for column in columns):
        return [Column(GROUP_KEY, "Group"), *columns]
    return columns


def iterate_row_order(plan: QueryPlan) -> Iterator[ColumnElement[Any]]:
    if plan.group_field:
        yield order_groups(plan, plan.group_field, build_group_value(plan, plan.group_field))
    if plan.sort_field:
        yield apply_direction(plan, plan.sort_field.expression)
    yield plan.dataset.entity.table.c.id.desc()
    if issubclass(plan.dataset.model, ChildRow):
        yield plan.dataset.model.__table__.c.position


def apply_direction(plan: QueryPlan, expression: ColumnElement[Any]) -> ColumnElement[Any]:
    return expression.desc() if plan.definition.is_descending else expression


def is_monthly(plan: QueryPlan, field: ReportField) -> bool:
    return field.type == ColumnType.DATE and plan.definition.date_grouping == DateGrouping.MONTH


def build_group_value(plan: QueryPlan, field: ReportField) -> ColumnElement[Any]:
    value = (
        build_month_start(field.expression) if is_monthly(plan, field) else field.nullify_blank()
    )
    return value.label(GROUP_KEY)


def order_groups(
    plan: QueryPlan, field: ReportField, value: ColumnElement[Any]
) -> ColumnElement[Any]:
    return apply_direction(plan, value) if plan.sort_field is field else value


def list_aggregates(plan: QueryPlan) -> list[ColumnElement[Any]]:
    sums = (func.sum(field.expression).label(field.key) for field in plan.summed_fields)
    return [func.count().label(COUNT_COLUMN.key), *sums]


def select_groups(plan: QueryPlan, field: ReportField) -> Select[Any]:
    columns = (build_group_value(plan, field), *list_aggregates(plan))
    statement = plan.source.add_columns(*columns)
    if field.lookup_key is None:
        return statement.group_by(GROUP_KEY)
    # Grouping by the key first looks up each value once. Several keys can have one value.
    value, count, *sums = statement.group_by(field.lookup_key).subquery().c
    totals = (func.sum(column).label(column.key) for column in sums)
    return select(value, cast(func.sum(count), Integer).label(count.key), *totals).group_by(value)


def format_group_value(plan: QueryPlan, field: ReportField, value: Any) -> str:
    if value is None:
        return "Not set"
    if field.type == ColumnType.DATE:
        return f"{value:%b %Y}" if is_monthly(plan, field) else format_date(value)
    return format_decimal(value) if isinstance(value, Decimal) else str(field.format_value(value))


def iterate_grouped_rows(
    plan: QueryPlan, field: ReportField, groups: list[Record], rows: list[Record], offset: int
) -> Iterator[Record]:
    """Add the heading and subtotal of each group that starts or ends within the page `rows`."""
    title_key = next(column.key for column in list_columns(plan) if column.type == ColumnType.TEXT)
    end_index = -offset
    for group in groups:
        start_index, end_index = end_index, end_index + group.pop(COUNT_COLUMN.key)
        if end_index <= 0 or start_index >= len(rows):
            continue
        label = format_group_value(plan, field, group.pop(GROUP_KEY))
        if start_index >= 0:
            yield {title_key: label, "style": RowStyle.HEADING}
        yield from rows[max(start_index, 0) : end_index]
        if end_index <= len(rows) and plan.summed_fields:
            yield group | {title_key: f"{label} total", "style": RowStyle.SUBTOTAL}


def build_summary_table(
    context: ReadContext, plan: QueryPlan, field: ReportField, page: PageRange
) -> ReportTable:
    """Groups are ordered by the sum of the sort field when it is a totalled column."""
    groups = select_groups(plan, field).cte()
    order = [apply_direction(plan, groups.c[GROUP_KEY])]
    if plan.sort_field and plan.sort_field in plan.summed_fields:
        order.insert(0, apply_direction(plan, groups.c[plan.sort_field.key]))
    figures = [COUNT_COLUMN, *(summed.describe_column() for summed in plan.summed_fields)]
    total_keys = [column.key for column in figures]

    result = fetch_totalled_page(context, page, groups.select().order_by(*order), total_keys)
    for row in result.rows:
        row["link"] = {"filters": list_group_filters(plan, field, row[GROUP_KEY])}
        row[GROUP_KEY] = format_group_value(plan, field, row[GROUP_KEY])
    title = Column(GROUP_KEY, "Month" if is_monthly(plan, field) else field.label)
    return build_report_table(context.caller, [title, *figures], result, page)


def list_group_filters(plan: QueryPlan, field: ReportField, value: Any) -> list[Record]:
    """Return the filters that select the rows of the group `value`."""
    operands: dict[Operator, Any] = {Operator.EQUALS: str(value)}
    if value is None:
        operands = {Operator.IS_EMPTY: ""}
    elif field.options:
        operands = {Operator.ONE_OF: [value]}
    elif is_monthly(plan, field):
        operands = {Operator.AT_LEAST: value, Operator.AT_MOST: get_month_end(value)}
    return [
        {"field": field.key, "operator": operator, "value": operand}
        for operator, operand in operands.items()
    ]
