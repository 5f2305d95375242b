from datetime import timedelta

from dhuri.core.dates import get_business_date, get_current_time


def get_past_time(age_days):
    return (get_current_time() - timedelta(days=age_days)).isoformat()


def get_past_date(age_days):
    return str(get_business_date() - timedelta(days=age_days))
