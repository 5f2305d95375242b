from datetime import date
from decimal import Decimal

import pytest

from dhuri.sales_performance.calculations import prorate_target

TODAY = date(2026, 6, 10)


@pytest.mark.parametrize(
    ("month", "start_date", "end_date", "expected"),
    [
        ("2026-04", date(2026, 4, 1), TODAY, "3000.00"),
        ("2026-06", date(2026, 4, 1), TODAY, "3000.00"),
        ("2026-04", date(2026, 4, 16), date(2026, 5, 15), "1500.00"),
        ("2026-06", date(2026, 6, 1), date(2026, 6, 7), "700.00"),
    ],
)
def test_target_is_prorated_by_days_except_in_the_running_month(
    month, start_date, end_date, expected
):
    assert prorate_target(Decimal(3000), month, start_date, end_date, TODAY) == Decimal(expected)
