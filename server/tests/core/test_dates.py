from datetime import UTC, date, datetime

from dhuri.core.dates import get_business_date, get_year_start


def test_one_in_the_morning_of_1_april_belongs_to_the_new_financial_year():
    timestamp = datetime(2027, 3, 31, 19, 30, tzinfo=UTC)

    assert get_year_start(get_business_date(timestamp)) == date(2027, 4, 1)


def test_march_belongs_to_the_year_that_started_the_april_before():
    assert get_year_start(date(2027, 3, 31)) == date(2026, 4, 1)
