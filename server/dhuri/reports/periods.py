"""Splits a period between monthly totals and the detail rows at its two edges."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement

from dhuri.core.dates import ONE_DAY
from dhuri.core.months import get_month_end

MID_MONTH_DAY = 16
SHORT_PERIOD = timedelta(days=185)


@dataclass(frozen=True)
class PeriodPart:
    """The dates from `start` up to but excluding `stop`. A `sign` of -1 subtracts them."""

    start: date
    stop: date
    sign: int = 1
    is_whole_months: bool = False

    def is_short(self, today: date) -> bool:
        """A short part is read by month. A longer one by item, which needs no temporary table."""
        return min(self.stop, today) - self.start <= SHORT_PERIOD

    def build_condition(self, column: ColumnElement[Any]) -> ColumnElement[bool]:
        return (column >= self.start) & (column < self.stop)


def split_period(start_date: date, end_date: date, today: date) -> list[PeriodPart]:
    """Return parts that sum to the inclusive period. An edge has at most 16 past days."""
    stop_date = end_date + ONE_DAY
    first_month, stop_month = round_to_month(start_date, today), round_to_month(stop_date, today)
    if first_month == stop_month:
        return [PeriodPart(start_date, stop_date)]
    edges = [
        PeriodPart(start, stop) if start < stop else PeriodPart(stop, start, sign=-1)
        for start, stop in ((start_date, first_month), (stop_month, stop_date))
        if start != stop
    ]
    return [PeriodPart(first_month, stop_month, is_whole_months=True), *edges]


def round_to_month(day: date, today: date) -> date:
    """Return the nearest first of a month. Future dates have few rows, so they round up."""
    rounds_up = day.day > MID_MONTH_DAY or (day > today and day.day > 1)
    return get_month_end(day) + ONE_DAY if rounds_up else day.replace(day=1)
