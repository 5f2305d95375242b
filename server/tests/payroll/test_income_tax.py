from decimal import Decimal

import pytest

from dhuri.payroll.default_rates import NEW_REGIME
from dhuri.payroll.income_tax import calculate_annual_tax


@pytest.mark.parametrize(
    ("salary", "expected"),
    [
        (1_275_000, 0),
        (1_300_000, 26_000),
        (1_350_000, 74_100),
        (1_800_000, 150_800),
        (3_000_000, 475_800),
        (5_085_000, 1_133_600),
        (6_075_000, 1_578_720),
    ],
)
def test_annual_tax_includes_rebate_marginal_relief_surcharge_and_cess(salary, expected):
    assert calculate_annual_tax(Decimal(salary), NEW_REGIME) == expected
