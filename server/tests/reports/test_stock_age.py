import pytest

from tests.support.clients import add_user
from tests.support.database import record_queries
from tests.support.dates import get_past_date, get_past_time
from tests.support.documents import build_line, submit_document
from tests.support.factories import (
    create_item,
    create_location,
    create_party,
    move_stock,
    set_valuation,
    transfer_stock,
)
from tests.support.reports import read_cells


def move_stock_earlier(client, item, qty, age_days, **overrides):
    move_stock(client, item, qty, at=get_past_time(age_days), **overrides)


@pytest.mark.parametrize(
    ("valuation", "expected_values"),
    [("FIFO", [40, 20, 0, 10]), ("WAVG", [23.33, 23.34, 0, 23.33])],
)
def test_aging_buckets_sum_to_the_stock_value(owner, valuation, expected_values):
    set_valuation(owner, valuation)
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


@pytest.mark.parametrize(
    ("valuation", "expected_cells"),
    [
        ("FIFO", ("10.000", "6.000", "260.00", "60.00")),
        ("LIFO", ("6.000", "10.000", "220.00", "100.00")),
        ("WAVG", ("10.000", "6.000", "240.00", "90.00")),
    ],
)
def test_aging_on_a_past_date_restores_consumed_layers(owner, valuation, expected_cells):
    set_valuation(owner, valuation)
    item = create_item(owner)
    move_stock_earlier(owner, item, 10, 141, unit_cost=10)
    move_stock_earlier(owner, item, 10, 80, unit_cost=20)
    move_stock_earlier(owner, item, -4, 50)
    move_stock_earlier(owner, item, -16, 49)

    table = owner.get_json("/reports/inventory-aging", to=get_past_date(50))
    valuation_table = owner.get_json("/reports/stock-valuation", to=get_past_date(50))

    assert read_cells(table, "qty_0", "qty_91", "value", "value_91") == [expected_cells]
    assert table["totals"]["value"] == valuation_table["totals"]["value"]
    assert owner.get_json("/reports/inventory-aging", to=get_past_date(49))["rows"] == []


def test_aging_on_a_past_date_keeps_the_receipt_date_through_a_transfer(owner):
    item, location = create_item(owner), create_location(owner)
    move_stock_earlier(owner, item, 3, 200, unit_cost=10)
    move_stock_earlier(owner, item, 5, 50, unit_cost=20)
    transfer_stock(owner, item, 4, location, at=get_past_time(20))

    table = owner.get_json(
        "/reports/inventory-aging", to=get_past_date(10), location_id=location["id"]
    )

    assert read_cells(table, "qty_0", "qty_31", "qty_91", "value", "value_91") == [
        (None, "1.000", "3.000", "50.00", "30.00")
    ]


def test_aging_equals_the_valuation_when_a_sale_is_dated_before_its_receipt(owner):
    item = create_item(owner)
    move_stock_earlier(owner, item, 1, 120, unit_cost=10)
    move_stock(owner, item, 5, unit_cost=10)
    lines = [build_line(item, 3)]
    submit_document(owner, "INVOICE", create_party(owner), lines, date=get_past_date(20))

    for name in ("inventory-aging", "stock-valuation"):
        table = owner.get_json(f"/reports/{name}", to=get_past_date(10))
        assert read_cells(table, "qty", "value") == [("-2.000", "-20.00")]


def test_aging_on_a_past_date_follows_the_layer_that_a_backdated_sale_consumed(owner):
    item = create_item(owner)
    move_stock_earlier(owner, item, 1, 200, unit_cost=10)
    move_stock_earlier(owner, item, 1, 60, unit_cost=20)
    move_stock(owner, item, -1)
    lines = [build_line(item, 1)]
    submit_document(owner, "INVOICE", create_party(owner), lines, date=get_past_date(20))

    table = owner.get_json("/reports/inventory-aging", to=get_past_date(10))

    assert read_cells(table, "qty_31", "qty_91", "value", "value_91") == [
        (None, "1.000", "10.00", "10.00")
    ]


def test_aging_today_keeps_the_stock_of_a_postdated_sale(owner):
    item = create_item(owner)
    move_stock_earlier(owner, item, 3, 200, unit_cost=10)
    lines = [build_line(item, 1)]
    submit_document(owner, "INVOICE", create_party(owner), lines, date=get_past_date(-1))

    for name in ("inventory-aging", "stock-valuation"):
        table = owner.get_json(f"/reports/{name}")
        assert read_cells(table, "qty", "value") == [("3.000", "30.00")]


@pytest.fixture
def sale_in_2099(owner):
    item = create_item(owner)
    move_stock_earlier(owner, item, 3, 200, unit_cost=10)
    submit_document(owner, "INVOICE", create_party(owner), [build_line(item, 1)], date="2099-01-09")


@pytest.mark.usefixtures("sale_in_2099")
def test_aging_keeps_the_age_of_stock_that_is_sold_decades_later(owner):
    table = owner.get_json("/reports/inventory-aging")

    assert read_cells(table, "qty_91", "value_91") == [("3.000", "30.00")]


@pytest.mark.usefixtures("sale_in_2099")
def test_aging_query_does_not_list_the_dates_of_decades(owner):
    with record_queries(owner.engine) as queries:
        owner.get_json("/reports/inventory-aging")

    assert max(query.count("%") for query in queries) < 1000
