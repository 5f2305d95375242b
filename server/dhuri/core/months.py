"""Calendar months and quarters. A `month` parameter is written "YYYY-MM"."""

from calendar import monthrange
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Date, func


def get_month_end(day: date) -> date:
    return day.replace(day=monthrange(day.year, day.month)[1])


def get_month(day: date) -> str:
    return day.isoformat()[:7]


def get_month_range(month: str) -> tuple[date, date]:
    start = date.fromisoformat(f"{month}-01")
    return start, get_month_end(start)


def format_month(month: str) -> str:
    """Format "2026-12" as "December 2026"."""
    start, _ = get_month_range(month)
    return f"{start:%B %Y}"


def get_quarter_start(day: date) -> date:
    return day.replace(month=day.month - (day.month - 1) % 3, day=1)


def get_quarter_end(day: date) -> date:
    start = get_quarter_start(day)
    return get_month_end(start.replace(month=start.month + 2))


def build_month_start(day: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.subdate(day, func.dayofmonth(day) - 1, type_=Date)
