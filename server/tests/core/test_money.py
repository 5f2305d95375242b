from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dhuri.core.money import allocate_amount, format_money, round_money, round_to_rupee


def test_money_rounds_half_up():
    assert round_money(Decimal("5.625")) == Decimal("5.63")


def test_fifty_paise_round_up_to_the_rupee():
    assert round_to_rupee(Decimal("88.50")) == 89


@pytest.mark.parametrize(
    ("amount", "expected"),
    [("0", "₹0.00"), ("999.5", "₹999.50"), ("123456", "₹1,23,456.00"), ("-1000", "−₹1,000.00")],
)
def test_money_is_formatted_with_indian_grouping(amount, expected):
    assert format_money(Decimal(amount)) == expected


@given(
    amount=st.decimals(0, 10**9, places=2),
    weights=st.lists(st.decimals("0.001", 10**6, places=3), min_size=1, max_size=10),
)
def test_allocated_shares_sum_to_the_amount(amount, weights):
    assert sum(allocate_amount(amount, weights)) == amount
