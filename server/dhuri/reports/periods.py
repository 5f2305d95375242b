"""Splits a period between monthly totals and the detail rows at its two edges."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement

from dhuri.core.dates import ONE_DAY
from dhuri.core.months import get_month_end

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
    """Return parts that sum to the inclusive period, with the fewest rows to read."""
    stop_date = end_date + ONE_DAY
    # The scan of a long period passes over every month, so one more month costs it little.
    is_short = PeriodPart(start_date, stop_date).is_short(today)
    max_subtracted = timedelta(days=7 if is_short else 15)
    first_month = round_up_to_month(start_date - max_subtracted)
    stop_month = (stop_date + max_subtracted).replace(day=1)
    if stop_date > today:
        # Future dates have few rows to subtract.
        stop_month = round_up_to_month(stop_date)
    return build_parts(start_date, stop_date, first_month, stop_month)


def split_difference(base_date: date, target_date: date, today: date) -> list[PeriodPart]:
    """Return the parts that turn a sum up to `base_date` into a sum up to `target_date`."""
    if base_date == target_date:
        return []
    if base_date < target_date:
        return split_period(base_date + ONE_DAY, target_date, today)
    parts = split_period(target_date + ONE_DAY, base_date, today)
    return [replace(part, sign=-part.sign) for part in parts]


def partition_period(start_date: date, end_date: date) -> list[PeriodPart]:
    """Return parts of the inclusive period, of which none is subtracted."""
    stop_date = end_date + ONE_DAY
    return build_parts(
        start_date, stop_date, round_up_to_month(start_date), stop_date.replace(day=1)
    )


def build_parts(
    start_date: date, stop_date: date, first_month: date, stop_month: date
) -> list[PeriodPart]:
    if first_month >= stop_month:
        return [PeriodPart(start_date, stop_date)]
    edges = [
        PeriodPart(start, stop) if start < stop else PeriodPart(stop, start, sign=-1)
        for start, stop in ((start_date, first_month), (stop_month, stop_date))
        if start != stop
    ]
    return [PeriodPart(first_month, stop_month, is_whole_months=True), *edges]


def round_up_to_month(day: date) -> date:
    return get_month_end(day - ONE_DAY) + ONE_DAY
