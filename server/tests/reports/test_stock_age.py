from datetime import timedelta

import pytest

from dhuri.core.dates import get_current_time
from tests.support.clients import add_user, create_company
from tests.support.factories import create_item, move_stock
from tests.support.reports import read_cells


def move_stock_earlier(client, item, qty, age_days, **overrides):
    at = get_current_time() - timedelta(days=age_days)
    move_stock(client, item, qty, at=at.isoformat(), **overrides)


@pytest.mark.parametrize(
    ("valuation", "expected_values"),
    [("FIFO", [40, 20, 0, 10]), ("WAVG", [23.33, 23.34, 0, 23.33])],
)
def test_aging_buckets_sum_to_the_stock_value(http, valuation, expected_values):
    owner = create_company(http, valuation=valuation)
    item = create_item(owner)
    for age_days, unit_cost in ((91, 10), (31, 20), (30, 40)):
        move_stock_earlier(owner, item, 1, age_days, unit_cost=unit_cost)

    table = owner.get_json("/reports/inventory-aging")

    assert read_cells(table, "qty_0", "qty_31", "qty_61", "qty_91", "value") == [
        ("1.000", "1.000", None, "1.000", "70.00")
    ]
    assert [float(point["values"][0]) for point in table["chart"]["points"]] == expected_values


def test_slow_movers_omit_fast_and_new_items(owner):
    for name, age_days, used_qty in (
        ("Idle", 200, 0),
        ("Slow", 200, 10),
        ("Fast", 200, 60),
        ("New", 5, 0),
    ):
        item = create_item(owner, name=name)
        move_stock_earlier(owner, item, 100, age_days, unit_cost=1)
        if used_qty:
            move_stock_earlier(owner, item, -used_qty, 20)

    table = owner.get_json("/reports/slow-movers")

    assert read_cells(table, "item", "cover_days", "value") == [
        ("Idle", None, "100.00"),
        ("Slow", "810", "90.00"),
    ]


@pytest.mark.parametrize("name", ["inventory-aging", "slow-movers", "stock-register"])
def test_store_keeper_gets_no_values(owner, name):
    move_stock_earlier(owner, create_item(owner), 1, 200, unit_cost="777.77")

    response = add_user(owner, "store_keeper").get(f"/reports/{name}")

    assert response.json()["row_count"] == 1
    assert "777.77" not in response.text
