"""Date ranges. A month is written "YYYY-MM"."""

from calendar import monthrange
from datetime import date, timedelta

from dhuri.core.errors import InvalidInputError

ONE_DAY = timedelta(days=1)
MAX_PERIOD_DAY_COUNT = 366


def get_month(day: date) -> str:
    return day.isoformat()[:7]


def get_month_range(month: str) -> tuple[date, date]:
    start = date.fromisoformat(f"{month}-01")
    return start, start.replace(day=monthrange(start.year, start.month)[1])


def list_dates(start: date, end: date) -> list[date]:
    return [start + timedelta(days=offset) for offset in range((end - start).days + 1)]


def validate_period(start: date, end: date, end_field: str) -> None:
    if end < start:
        raise InvalidInputError("The last day cannot be before the first.", field=end_field)
    if (end - start).days >= MAX_PERIOD_DAY_COUNT:
        raise InvalidInputError("Choose a period of at most one year.", field=end_field)


def format_month(month: str) -> str:
    """Format "2026-12" as "December 2026"."""
    start, _ = get_month_range(month)
    return f"{start:%B %Y}"
