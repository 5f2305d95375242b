from datetime import date
from decimal import Decimal

from dhuri.core.money import round_money
from dhuri.core.months import get_month_range


def prorate_target(
    amount: Decimal, month: str, start_date: date, end_date: date, today: date
) -> Decimal:
    """Return the share, by days, of a month's target that falls within a period.

    A period that ends `today` is still running, so it counts the rest of its last month too.
    """
    month_start, month_end = get_month_range(month)
    is_running = month_start <= end_date == today
    last_date = month_end if is_running else min(month_end, end_date)
    day_count = max((last_date - max(month_start, start_date)).days + 1, 0)
    return round_money(amount * day_count / month_end.day)
