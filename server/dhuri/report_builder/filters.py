"""The operators of each type of field, and the SQL condition of a filter."""

import operator
from collections.abc import Callable
from datetime import date
from decimal import Decimal
from typing import Annotated, Any

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import ColumnElement

from dhuri.core.dates import ONE_DAY, get_year_start
from dhuri.core.errors import InvalidInputError
from dhuri.core.months import get_month_end
from dhuri.core.reports import ColumnType, Options
from dhuri.core.schemas import BusinessDate, Reason
from dhuri.report_builder.field_types import NUMBER_TYPES, ReportField
from dhuri.report_builder.schemas import FieldFilter, Operator

DateRanges = dict[str, tuple[date, date]]

PERIOD_OPTIONS = {
    "today": "Today",
    "last_7_days": "Last 7 days",
    "last_30_days": "Last 30 days",
    "next_30_days": "Next 30 days",
    "this_month": "This month",
    "last_month": "Last month",
    "this_year": "This financial year",
    "last_year": "Last financial year",
    "before_today": "Before today",
}
COMPARISONS: dict[Operator, Callable[[Any, Any], ColumnElement[bool]]] = {
    Operator.CONTAINS: lambda expression, text: expression.contains(text, autoescape=True),
    Operator.EQUALS: operator.eq,
    Operator.NOT_EQUALS: lambda expression, value: expression.is_distinct_from(value),
    Operator.GREATER_THAN: operator.gt,
    Operator.LESS_THAN: operator.lt,
    Operator.AT_LEAST: operator.ge,
    Operator.AT_MOST: operator.le,
}
RANGE_OPERATORS = (Operator.AT_LEAST, Operator.AT_MOST, Operator.EQUALS)

DATE_ADAPTER: TypeAdapter[Any] = TypeAdapter(BusinessDate)
NUMBER_ADAPTER: TypeAdapter[Any] = TypeAdapter(Annotated[Decimal, Field(max_digits=24)])
TEXT_ADAPTER: TypeAdapter[Any] = TypeAdapter(Reason)
ADAPTERS_BY_TYPE = {ColumnType.DATE: DATE_ADAPTER} | dict.fromkeys(NUMBER_TYPES, NUMBER_ADAPTER)


def build_date_ranges(today: date, year_start_month: int) -> DateRanges:
    """Return the first and last date of each key of `PERIOD_OPTIONS`."""
    month_start, year_start = today.replace(day=1), get_year_start(today, year_start_month)
    return {
        "today": (today, today),
        "last_7_days": (today - 6 * ONE_DAY, today),
        "last_30_days": (today - 29 * ONE_DAY, today),
        "next_30_days": (today, today + 29 * ONE_DAY),
        "this_month": (month_start, get_month_end(today)),
        "last_month": ((month_start - ONE_DAY).replace(day=1), month_start - ONE_DAY),
        "this_year": (year_start, year_start.replace(year=year_start.year + 1) - ONE_DAY),
        "last_year": (year_start.replace(year=year_start.year - 1), year_start - ONE_DAY),
        "before_today": (date.min, today - ONE_DAY),
    }


def list_operators(field: ReportField) -> list[Operator]:
    """The first operator is the one that the app offers by default."""
    if field.options:
        operators = [Operator.ONE_OF]
    elif field.type == ColumnType.DATE:
        operators = [Operator.IN_PERIOD, *RANGE_OPERATORS]
    elif field.type in NUMBER_TYPES:
        operators = [
            Operator.GREATER_THAN,
            Operator.LESS_THAN,
            *RANGE_OPERATORS,
            Operator.NOT_EQUALS,
        ]
    else:
        operators = [Operator.CONTAINS, Operator.EQUALS, Operator.NOT_EQUALS]
    return [*operators, Operator.IS_EMPTY, Operator.IS_NOT_EMPTY]


def list_filter_options(field: ReportField) -> Options:
    return PERIOD_OPTIONS if field.type == ColumnType.DATE else field.options


def build_condition(
    field: ReportField, field_filter: FieldFilter, date_ranges: DateRanges, path: str
) -> ColumnElement[bool]:
    """`path` locates the filter in the request, for errors."""
    if field_filter.operator not in list_operators(field):
        message = f"{field.label} cannot be compared in this way."
        raise InvalidInputError(message, field=f"{path}.operator")
    value, expression = field_filter.value, field.expression
    value_error = InvalidInputError(f"Check the filter on {field.label}.", field=f"{path}.value")

    match field_filter.operator:
        case Operator.IS_EMPTY:
            return field.nullify_blank().is_(None)
        case Operator.IS_NOT_EMPTY:
            return field.nullify_blank().is_not(None)
        case Operator.ONE_OF:
            is_known = field.allows_unlisted_options or set(value) <= field.options.keys()
            if isinstance(value, str) or not value or not is_known:
                raise value_error
            return expression.in_(value)
        case Operator.IN_PERIOD:
            if isinstance(value, list) or value not in date_ranges:
                raise value_error
            return expression.between(*date_ranges[value])
    try:
        operand = ADAPTERS_BY_TYPE.get(field.type, TEXT_ADAPTER).validate_python(value)
    except ValidationError as error:
        raise value_error from error
    return COMPARISONS[field_filter.operator](expression, operand)
