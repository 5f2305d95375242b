import pytest

from tests.support.clients import add_user, read_success
from tests.support.database import record_queries
from tests.support.factories import (
    add_other_branch_user,
    create_item,
    create_stocked_item,
    get_stock,
    move_stock,
)

LAST_MONTH = "2026-11-01T04:00:00Z"
MORNING = "2026-12-01T04:00:00Z"
NOON = "2026-12-01T06:30:00Z"
EVENING = "2026-12-01T12:00:00Z"


def create_backdated_stock(client):
    item = create_item(client)
    move_stock(client, item, 100, unit_cost=10, at=LAST_MONTH)
    return item


@pytest.fixture
def batch_item(owner):
    item = create_item(owner, is_batch_tracked=True, purchase_rate=10)
    move_stock(owner, item, 10, at=LAST_MONTH, batch_number="A", expiry_date="2030-01-01")
    move_stock(owner, item, 20, at=LAST_MONTH, batch_number="B", expiry_date="2031-01-01")
    return item


def build_count_line(item, counted_qty, **overrides):
    return {"item_id": item["id"], "counted_qty": counted_qty} | overrides


def request_count(client, *lines):
    return client.post("/location-counts", {"location_id": client.location_id, "lines": lines})


def post_count(client, *lines):
    return read_success(request_count(client, *lines))


def get_batch_quantities(client, item):
    quantities = {}
    for layer in client.list_records("/stock-layers", item_id=item["id"]):
        key = layer["batch_number"], layer["expiry_date"]
        quantities[key] = quantities.get(key, 0) + float(layer["qty_remaining"])
    return quantities


def test_count_posts_each_difference_and_sums_them(owner):
    items = [create_backdated_stock(owner) for _ in range(3)]

    count = post_count(owner, *map(build_count_line, items, [0, 103, 100]))

    assert [get_stock(owner, item) for item in items] == [(0, 0), (103, 1030), (100, 1000)]
    assert (count["line_count"], count["variance_count"]) == (3, 2)
    assert (count["shortage_value"], count["surplus_value"]) == ("1000.00", "30.00")


def test_item_without_a_line_is_unchanged(owner):
    counted_item, uncounted_item = create_backdated_stock(owner), create_backdated_stock(owner)

    post_count(owner, build_count_line(counted_item, 5))

    assert get_stock(owner, uncounted_item) == (100, 1000)


def test_each_line_is_compared_at_its_own_time(owner):
    early_item, late_item = create_backdated_stock(owner), create_backdated_stock(owner)
    move_stock(owner, early_item, -10, at=NOON)
    move_stock(owner, late_item, -10, at=NOON)

    post_count(
        owner,
        build_count_line(early_item, 98, counted_at=MORNING),
        build_count_line(late_item, 90, counted_at=EVENING),
    )

    assert [get_stock(owner, item)[0] for item in (early_item, late_item)] == [88, 90]


def test_count_takes_the_next_number_of_its_series(owner):
    count = post_count(owner, build_count_line(create_item(owner), 0))

    assert count["number"] == "CNT/26-27/0001"


def test_issue_above_the_counted_quantity_empties_the_stock_and_flags_a_recount(owner):
    item = create_backdated_stock(owner)
    move_stock(owner, item, -60, at=NOON)

    post_count(owner, build_count_line(item, 50, counted_at=MORNING))

    [balance] = owner.list_records("/stock-balances")
    assert (balance["qty"], balance["needs_recount"]) == ("0.000", True)


def test_batches_are_corrected_separately_and_keep_their_expiry(owner, batch_item):
    post_count(
        owner,
        build_count_line(batch_item, 12, batch_number="a"),
        build_count_line(batch_item, 15, batch_number="B"),
        build_count_line(batch_item, 3, batch_number="C", expiry_date="2032-01-01"),
    )

    assert get_batch_quantities(owner, batch_item) == {
        ("A", "2030-01-01"): 12,
        ("B", "2031-01-01"): 15,
        ("C", "2032-01-01"): 3,
    }


def test_shortage_of_stock_without_a_batch_leaves_the_batches(owner):
    item = create_backdated_stock(owner)
    owner.patch_json(f"/items/{item['id']}", {"is_batch_tracked": True})
    move_stock(owner, item, 10, batch_number="A", expiry_date="2030-01-01")

    post_count(owner, build_count_line(item, 95, batch_number=""))

    assert get_batch_quantities(owner, item) == {("", None): 95, ("A", "2030-01-01"): 10}


def test_later_count_supersedes_only_its_own_batch(owner, batch_item):
    line = build_count_line(batch_item, 9, batch_number="A", counted_at=EVENING)
    owner.post_json("/stock-counts", line | {"location_id": owner.location_id})

    count = post_count(
        owner,
        build_count_line(batch_item, 5, batch_number="A", counted_at=NOON),
        build_count_line(batch_item, 18, batch_number="B", counted_at=NOON),
    )

    lines = owner.list_records("/stock-counts", location_count_id=count["id"])
    [balance] = owner.list_records("/stock-balances")
    assert [line["batch_number"] for line in lines if line["is_superseded"]] == ["A"]
    assert (balance["qty"], balance["needs_recount"]) == ("27.000", False)


def test_surplus_of_a_batch_item_needs_its_batch(owner, batch_item):
    response = request_count(owner, build_count_line(batch_item, 31))

    assert list(response.json()["field_errors"]) == ["lines.0.batch_number"]


@pytest.mark.parametrize("batch_numbers", [("A", "A"), (None, "A"), ("A", None), (None, None)])
def test_overlapping_lines_are_refused(owner, batch_item, batch_numbers):
    lines = [build_count_line(batch_item, 1, batch_number=number) for number in batch_numbers]

    response = request_count(owner, *lines)

    assert response.json()["field_errors"] == {"lines.1.item_id": "Bearing is counted twice."}


@pytest.mark.parametrize(
    ("item_fields", "counted_qty", "expected_field"),
    [({}, 1, "unit_cost"), ({"is_service": True}, 0, "item_id"), ({}, -1, "counted_qty")],
)
def test_invalid_line_posts_nothing(owner, item_fields, counted_qty, expected_field):
    item = create_backdated_stock(owner)
    invalid_line = build_count_line(create_item(owner, **item_fields), counted_qty)

    response = request_count(owner, build_count_line(item, 1), invalid_line)

    assert list(response.json()["field_errors"]) == [f"lines.1.{expected_field}"]
    assert get_stock(owner, item) == (100, 1000)


def test_query_count_does_not_grow_with_lines(owner):
    def count_queries(pair_count):
        lines = []
        for index in range(1, pair_count + 1):
            lines.append(build_count_line(create_stocked_item(owner, 10), 0))
            lines.append(build_count_line(create_item(owner), 3, unit_cost=index))
        with record_queries(owner.engine) as statements:
            post_count(owner, *lines)
        return len(statements)

    count_queries(1)

    assert count_queries(12) == count_queries(2)


def test_store_keeper_sees_no_value(owner):
    store_keeper = add_user(owner, "store_keeper")

    count = post_count(store_keeper, build_count_line(create_backdated_stock(owner), 98))

    [line] = store_keeper.list_records("/stock-counts")
    assert [name for name in count | line if name.endswith("value")] == []


def test_count_needs_its_permission(owner):
    response = request_count(add_user(owner, "sales"), build_count_line(create_item(owner), 0))

    assert response.status_code == 403


def test_count_is_limited_to_the_branches_of_the_user(owner):
    line = build_count_line(create_backdated_stock(owner), 98)
    count = post_count(owner, line)
    other_branch_user = add_other_branch_user(owner, "store_keeper")

    assert request_count(other_branch_user, line).status_code == 404
    assert other_branch_user.get(f"/location-counts/{count['id']}").status_code == 404
