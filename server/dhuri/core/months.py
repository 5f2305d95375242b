"""The first and last day of a calendar month."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Date, func


def get_month_end(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1) - timedelta(days=1)


def build_month_start(day: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.subdate(day, func.dayofmonth(day) - 1, type_=Date)
