from decimal import Decimal

import pytest

from dhuri.pricing.rates import scale_rate


@pytest.mark.parametrize(
    ("base_rate", "unit_ratio", "expected_rate"),
    [
        ("49.1667", "12", "590"),
        ("6.9444", "144", "1000"),
        ("8.2917", "12", "99.5"),
        ("0.1234", "12", "1.4808"),
        ("0.1234", "1", "0.1234"),
        ("0.01", "1001", "10.01"),
    ],
)
def test_a_scaled_rate_has_no_rounding_error(base_rate, unit_ratio, expected_rate):
    assert scale_rate(Decimal(base_rate), Decimal(unit_ratio)) == Decimal(expected_rate)
