from collections import Counter

import pytest

from tests.support.factories import (
    build_stock_move,
    build_stock_transfer,
    create_branch,
    create_item,
    create_location,
    create_stocked_item,
    get_account_balances,
    get_stock,
    move_stock,
    run_concurrently,
    set_valuation,
    transfer_stock,
)


@pytest.mark.parametrize(
    ("valuation", "expected_value"), [("FIFO", "-200.00"), ("LIFO", "-250.00"), ("WAVG", "-225.00")]
)
def test_issue_is_costed_by_the_company_valuation_method(owner, valuation, expected_value):
    set_valuation(owner, valuation)
    item = create_stocked_item(owner, qty=10, unit_cost=10)
    move_stock(owner, item, 10, unit_cost=20)

    move = move_stock(owner, item, -15)

    assert move["value"] == expected_value


def test_last_unit_out_takes_the_remaining_value(owner):
    item = create_stocked_item(owner, qty=3, unit_cost="33.333333")

    values = [move_stock(owner, item, -1)["value"] for _ in range(3)]

    assert values == ["-33.33", "-33.34", "-33.33"]


def test_stock_in_posts_to_the_ledger(owner):
    create_stocked_item(owner, qty=5, unit_cost=10)

    assert get_account_balances(owner) == {"inventory": 50, "stock_adjustment": -50}


def test_opening_stock_stays_out_of_profit_and_loss(owner):
    move_stock(owner, create_item(owner), 5, unit_cost=10, is_opening_stock=True)

    assert get_account_balances(owner) == {"inventory": 50, "opening_balance": -50}


def test_issue_beyond_the_stock_is_refused_with_the_available_quantity(owner):
    item = create_stocked_item(owner, qty=2)

    response = owner.post("/stock-moves", build_stock_move(owner, item, -5))

    assert response.status_code == 409
    assert response.json()["message"] == "Not enough stock. Main store has 2 pcs of Bearing."


def test_concurrent_issues_cannot_exceed_the_stock(owner):
    item = create_stocked_item(owner, qty=10)
    body = build_stock_move(owner, item, -1)

    responses = run_concurrently(lambda: owner.post("/stock-moves", body), request_count=20)

    assert Counter(response.status_code for response in responses) == {201: 10, 409: 10}


def test_stock_in_without_a_cost_takes_the_latest_cost(owner):
    item = create_stocked_item(owner, qty=1, unit_cost=12, purchase_rate=9)

    assert move_stock(owner, item, 2)["value"] == "24.00"


def test_first_stock_in_without_a_cost_takes_the_purchase_rate(owner):
    assert move_stock(owner, create_item(owner, purchase_rate=9), 2)["value"] == "18.00"


def test_stock_in_with_no_known_cost_asks_for_one(owner):
    response = owner.post("/stock-moves", build_stock_move(owner, create_item(owner), 2))

    assert response.json()["field_errors"] == {"unit_cost": "Enter the cost of Bearing."}


@pytest.mark.parametrize("qty", [0, "NaN", "Infinity", "1e30", "0.0001", "ten"])
def test_invalid_quantity_is_reported_at_its_field(owner, qty):
    body = build_stock_move(owner, create_item(owner), qty, unit_cost=1)

    assert list(owner.post("/stock-moves", body).json()["field_errors"]) == ["qty"]


def test_value_beyond_the_column_range_is_refused_and_posts_nothing(owner):
    item = create_item(owner)
    body = build_stock_move(owner, item, "999999999", unit_cost="9999999999")

    response = owner.post("/stock-moves", body)

    assert response.status_code == 422
    assert get_stock(owner, item) == (0, 0)


def test_stock_move_of_a_service_is_refused(owner):
    body = build_stock_move(owner, create_item(owner, is_service=True), 1, unit_cost=1)

    assert owner.post("/stock-moves", body).status_code == 422


def test_transfer_carries_cost_and_receipt_date(owner):
    item, destination = create_item(owner), create_location(owner)
    move_stock(owner, item, 5, unit_cost=10, at="2026-10-01T04:30:00Z")

    transfer_stock(owner, item, 3, destination)

    [layer] = owner.list_records("/stock-layers", location_id=destination["id"])
    assert (layer["value_remaining"], layer["received_at"]) == ("30.00", "2026-10-01T04:30:00Z")


def test_transfer_to_another_branch_needs_a_document(owner):
    item = create_stocked_item(owner, qty=5)
    destination = create_location(owner, branch_id=create_branch(owner)["id"])

    response = owner.post("/stock-transfers", build_stock_transfer(owner, item, 3, destination))

    assert list(response.json()["field_errors"]) == ["to_location_id"]
