from collections import Counter
from datetime import date, timedelta

from hypothesis import given, strategies

from dhuri.reports.periods import PeriodPart, partition_period, split_period

DATES = strategies.dates(date(2026, 1, 1), date(2026, 6, 30))


@given(DATES, strategies.integers(0, 120), DATES)
def test_parts_count_each_date_of_the_period_once(start_date, day_count, today):
    end_date = start_date + timedelta(days=day_count)

    counts = Counter()
    for part in split_period(start_date, end_date, today):
        assert not part.is_whole_months or part.start.day == part.stop.day == 1
        counts.update(
            dict.fromkeys(range(part.start.toordinal(), part.stop.toordinal()), part.sign)
        )

    assert counts == Counter(range(start_date.toordinal(), end_date.toordinal() + 1))


@given(DATES, strategies.integers(0, 120))
def test_partition_has_each_date_in_exactly_one_part(start_date, day_count):
    end_date = start_date + timedelta(days=day_count)

    parts = partition_period(start_date, end_date)

    ordinals = (
        day for part in parts for day in range(part.start.toordinal(), part.stop.toordinal())
    )
    assert sorted(ordinals) == list(range(start_date.toordinal(), end_date.toordinal() + 1))


def test_period_up_to_today_reads_no_past_detail_rows():
    today = date(2027, 1, 8)

    assert split_period(date(2026, 4, 1), today, today) == [
        PeriodPart(date(2026, 4, 1), date(2027, 2, 1), is_whole_months=True),
        PeriodPart(date(2027, 1, 9), date(2027, 2, 1), sign=-1),
    ]
