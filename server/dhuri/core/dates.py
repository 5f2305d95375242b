"""Timestamps are UTC. Business dates are calendar dates in Asia/Kolkata."""

from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

BUSINESS_TIMEZONE = ZoneInfo("Asia/Kolkata")
STATUTORY_YEAR_START_MONTH = 4
MINUTES_PER_HOUR = 60
ONE_MINUTE = timedelta(minutes=1)
ONE_DAY = timedelta(days=1)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_business_date(timestamp: datetime | None = None) -> date:
    """Return the business date of `timestamp`, or today's."""
    return (timestamp or get_current_time()).astimezone(BUSINESS_TIMEZONE).date()


def get_day_start(business_date: date) -> datetime:
    return datetime.combine(business_date, time.min, BUSINESS_TIMEZONE).astimezone(UTC)


def resolve_entry_time(entered_at: datetime | None) -> datetime:
    """Return a device's `entered_at`, capped at the server time, which is also the default."""
    now = get_current_time()
    return min(entered_at or now, now)


@lru_cache(maxsize=1024)
def get_year_start(business_date: date, start_month: int = STATUTORY_YEAR_START_MONTH) -> date:
    """Return the first day of the financial year that contains `business_date`."""
    year = business_date.year if business_date.month >= start_month else business_date.year - 1
    return date(year, start_month, 1)


def get_year_range(business_date: date) -> tuple[date, date]:
    """Return the first and last day of the statutory year that contains `business_date`."""
    year_start = get_year_start(business_date)
    return year_start, year_start.replace(year=year_start.year + 1) - ONE_DAY


def format_date(business_date: date) -> str:
    return f"{business_date.day} {business_date:%b %Y}"
