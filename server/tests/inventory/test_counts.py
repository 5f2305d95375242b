import pytest

from tests.support.factories import create_item, get_stock, move_stock

MORNING = "2026-12-01T04:00:00Z"
NOON = "2026-12-01T06:30:00Z"
EVENING = "2026-12-01T12:00:00Z"


@pytest.fixture
def item(owner):
    item = create_item(owner)
    move_stock(owner, item, 100, unit_cost=10, at="2026-11-01T04:00:00Z")
    return item


def count_stock(client, item, counted_qty, counted_at):
    body = {"item_id": item["id"], "location_id": client.location_id}
    return client.post_json(
        "/stock-counts", body | {"counted_qty": counted_qty, "counted_at": counted_at}
    )


def test_late_count_keeps_an_issue_entered_after_it(owner, item):
    move_stock(owner, item, -10, at=EVENING)

    count_stock(owner, item, 98, counted_at=NOON)

    assert get_stock(owner, item) == (88, 880)


def test_count_includes_an_issue_entered_before_it(owner, item):
    move_stock(owner, item, -10, at=MORNING)

    count_stock(owner, item, 90, counted_at=NOON)

    assert get_stock(owner, item) == (90, 900)


@pytest.mark.parametrize("count_times", [(NOON, EVENING), (EVENING, NOON), (NOON, NOON)])
def test_two_equal_counts_correct_the_stock_once(owner, item, count_times):
    for counted_at in count_times:
        count_stock(owner, item, 98, counted_at)

    assert get_stock(owner, item) == (98, 980)


def test_surplus_is_valued_at_the_latest_cost(owner, item):
    count_stock(owner, item, 103, counted_at=NOON)

    assert get_stock(owner, item) == (103, 1030)


def test_move_entered_before_a_count_but_received_after_it_asks_for_a_recount(owner, item):
    count_stock(owner, item, 100, counted_at=NOON)

    move_stock(owner, item, -10, at=MORNING)

    [balance] = owner.list_records("/stock-balances", item_id=item["id"])
    assert balance["needs_recount"] is True
