import pytest

from dhuri.reports import stock_register
from tests.support.factories import (
    add_other_branch_user,
    create_branch,
    create_item,
    create_location,
    move_stock,
    transfer_stock,
)

JUNE = {"from": "2025-06-01", "to": "2025-06-30"}
REGISTER_KEYS = ("opening_qty", "in_qty", "out_qty", "qty", "opening_value", "value")


@pytest.fixture
def item(owner):
    """10 at ₹10 arrive in May. In June 5 at ₹12 arrive, 12 leave and 1 moves to another store."""
    item = create_item(owner)
    move_stock(owner, item, 10, unit_cost=10, at="2025-05-10T06:00:00Z")
    move_stock(owner, item, 5, unit_cost=12, at="2025-06-10T06:00:00Z")
    move_stock(owner, item, -12, at="2025-06-20T06:00:00Z")
    transfer_stock(owner, item, 1, create_location(owner), at="2025-06-25T06:00:00Z")
    return item


@pytest.fixture(params=["page sums", "all sums"])
def register_strategy(request, monkeypatch):
    """Runs a test with each way in which the register finds its rows."""
    if request.param == "all sums":
        monkeypatch.setattr(stock_register, "MAX_IDLE_ITEM_COUNT", -1)


@pytest.mark.parametrize(
    ("as_of", "expected"),
    [
        ("2025-05-09", []),
        ("2025-05-10", [("10.000", "100.00")]),
        ("2025-06-19", [("15.000", "160.00")]),
        ("2025-07-01", [("3.000", "36.00")]),
    ],
)
def test_valuation_sums_the_moves_up_to_its_date(owner, item, as_of, expected):
    rows = owner.get_json("/reports/stock-valuation", to=as_of)["rows"]

    assert [(row["qty"], row["value"]) for row in rows] == expected


def test_valuation_omits_other_branches(owner, item):
    viewer = add_other_branch_user(owner, "accountant")

    assert viewer.get_json("/reports/stock-valuation")["rows"] == []


def test_valuation_of_most_locations_omits_the_stock_of_the_others(owner, item):
    branch = create_branch(owner)
    move_stock(
        owner,
        item,
        7,
        unit_cost=10,
        location_id=create_location(owner, branch_id=branch["id"])["id"],
    )

    [row] = owner.get_json("/reports/stock-valuation", branch_id=owner.branch_id)["rows"]

    assert row["qty"] == "3.000"


@pytest.mark.usefixtures("register_strategy")
def test_register_does_not_count_internal_transfers(owner, item):
    [row] = owner.get_json("/reports/stock-register", **JUNE)["rows"]

    assert [float(row[key]) for key in REGISTER_KEYS] == [10, 5, 12, 3, 100, 36]


@pytest.mark.usefixtures("register_strategy")
def test_register_of_one_location_counts_transfers_out_of_it(owner, item):
    [row] = owner.get_json("/reports/stock-register", location_id=owner.location_id, **JUNE)["rows"]

    assert [float(row[key]) for key in REGISTER_KEYS] == [10, 5, 13, 2, 100, 24]


def test_item_ledger_carries_its_balance_across_pages(owner, item):
    params = JUNE | {"item_id": item["id"], "limit": 1}

    first = owner.get_json("/reports/item-ledger", **params)
    second = owner.get_json("/reports/item-ledger", cursor=first["next_cursor"], **params)

    assert [row["balance"] for row in first["rows"] + second["rows"]] == ["15.000", "3.000"]
    assert (first["row_count"], first["headline"]["value"]) == (4, "3.000")


@pytest.mark.usefixtures("register_strategy")
def test_register_compares_the_closing_value_with_the_opening_value(owner, item):
    headline = owner.get_json("/reports/stock-register", **JUNE)["headline"]

    assert (headline["value"], headline["previous_value"]) == ("36.00", "100.00")


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected"),
    [
        ("2025-04-01", "2025-04-30", "0.00"),
        ("2025-05-11", "2025-06-30", "100.00"),
        ("2025-06-11", "2025-06-22", "160.00"),
        ("2025-08-01", "2025-08-31", "36.00"),
    ],
)
@pytest.mark.usefixtures("register_strategy")
def test_register_opens_with_the_value_of_the_earlier_moves(
    owner, item, start_date, end_date, expected
):
    report = owner.get_json("/reports/stock-register", **{"from": start_date, "to": end_date})

    assert report["totals"]["opening_value"] == expected


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected"),
    [
        ("2025-06-01", "2025-06-30", [[4, 0, 4, 0, 40, 0]]),
        ("2025-06-03", "2025-08-20", [[4, 0, 4, 0, 40, 0]]),
        ("2025-04-01", "2025-06-03", [[0, 4, 4, 0, 0, 0]]),
        ("2025-06-04", "2025-08-31", []),
    ],
)
@pytest.mark.usefixtures("register_strategy")
def test_register_lists_an_item_without_stock_only_if_it_moved(
    owner, start_date, end_date, expected
):
    item = create_item(owner)
    move_stock(owner, item, 4, unit_cost=10, at="2025-05-10T06:00:00Z")
    move_stock(owner, item, -4, at="2025-06-03T06:00:00Z")

    rows = owner.get_json("/reports/stock-register", **{"from": start_date, "to": end_date})["rows"]

    assert [[float(row[key]) for key in REGISTER_KEYS] for row in rows] == expected


@pytest.mark.usefixtures("register_strategy")
def test_register_pages_moved_and_idle_items_by_name(owner):
    for name, may_qty, june_qty in (("Washer", 3, 0), ("Nut", 2, -2), ("Bolt", 1, 4)):
        item = create_item(owner, sku=name, name=name)
        move_stock(owner, item, may_qty, unit_cost=10, at="2025-05-10T06:00:00Z")
        if june_qty:
            move_stock(owner, item, june_qty, at="2025-06-10T06:00:00Z")
    later_item = create_item(owner, sku="Cam", name="Cam")
    move_stock(owner, later_item, 9, unit_cost=10, at="2025-07-10T06:00:00Z")
    create_item(owner, sku="Axle", name="Axle")

    first = owner.get_json("/reports/stock-register", limit=2, **JUNE)
    second = owner.get_json("/reports/stock-register", cursor=first["next_cursor"], **JUNE)

    assert [(row["item"], row["qty"]) for row in first["rows"] + second["rows"]] == [
        ("Bolt", "5.000"),
        ("Nut", "0.000"),
        ("Washer", "3.000"),
    ]
    assert first["row_count"] == 3
    assert first["totals"] == {"opening_value": "60.00", "value": "80.00"}


def test_items_of_equal_value_are_in_order_of_name_across_pages(owner):
    for name, qty in (("Washer", 1), ("Nut", 1), ("Spring", 2), ("Bolt", 1)):
        move_stock(owner, create_item(owner, sku=name, name=name), qty, unit_cost=10)

    first = owner.get_json("/reports/stock-valuation", limit=2)
    second = owner.get_json("/reports/stock-valuation", limit=2, cursor=first["next_cursor"])

    names = [row["item"] for row in first["rows"] + second["rows"]]
    assert names == ["Spring", "Bolt", "Nut", "Washer"]
