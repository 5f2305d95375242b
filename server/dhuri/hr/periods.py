"""Inclusive date ranges."""

from datetime import date

from dhuri.core.errors import InvalidInputError

MAX_PERIOD_DAY_COUNT = 366


def list_dates(start: date, end: date) -> list[date]:
    return list(map(date.fromordinal, range(start.toordinal(), end.toordinal() + 1)))


def validate_period(start: date, end: date, end_field: str) -> None:
    if end < start:
        raise InvalidInputError("The last day cannot be before the first.", field=end_field)
    if (end - start).days >= MAX_PERIOD_DAY_COUNT:
        raise InvalidInputError("Choose a period of at most one year.", field=end_field)
