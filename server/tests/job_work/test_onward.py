from decimal import Decimal

import pytest

from tests.job_work.factories import (
    bill_cards,
    build_lines,
    create_inward_card,
    create_outward_card,
    record_return,
    request_card_action,
    send_material,
    send_onward,
)
from tests.production.factories import get_stock_by_location_type
from tests.support.factories import create_stocked_item, get_account_balances
from tests.support.responses import read_error, read_fields

EXPECTED_STOCK = {
    "warehouse": (600, 600 * Decimal("233.10")),
    "subcontractor": (400, 400 * Decimal("209.10")),
}


@pytest.fixture
def plated_castings(owner):
    """1,000 castings went for machining, and 600 came back through plating."""
    item = create_stocked_item(owner, 1000, unit_cost="209.10")
    machining = send_material(owner, create_outward_card(owner, rate_per_unit=18), item, 1000)
    plating = create_outward_card(owner, process="Plating", rate_per_unit=6)
    send_onward(owner, machining, plating, item, 600)
    record_return(owner, plating, item, 600)
    return item, machining, plating


def test_onward_material_carries_its_cost_so_far(owner, plated_castings):
    item, _, _ = plated_castings

    assert get_stock_by_location_type(owner, item["id"]) == EXPECTED_STOCK


def test_bills_change_neither_stock_value_nor_profit(owner, plated_castings):
    item, machining, plating = plated_castings
    net_profit = owner.get_json("/reports/profit-loss")["totals"]["net_profit"]

    totals = [bill_cards(owner, card)["total"] for card in (machining, plating)]

    assert totals == ["12744.00", "4248.00"]
    assert get_stock_by_location_type(owner, item["id"]) == EXPECTED_STOCK
    assert owner.get_json("/reports/profit-loss")["totals"]["net_profit"] == net_profit
    assert "job_work_not_billed" not in get_account_balances(owner)


def test_time_limit_runs_from_the_first_dispatch(owner, casting):
    card = send_material(owner, create_outward_card(owner), casting, 30, date="2026-06-01")
    send_material(owner, card, casting, 70, date="2026-07-01")

    next_card = send_onward(owner, card, create_outward_card(owner), casting, 50)

    fields = ("qty", "taxable_value", "original_challan_number", "return_by")
    assert [read_fields(line, *fields) for line in next_card["out_lines"]] == [
        ("30.000", "1590.00", "JW/26-27/0001", "2027-06-01"),
        ("20.000", "1060.00", "JW/26-27/0002", "2027-07-01"),
    ]


def test_material_cannot_move_between_owners_or_to_its_own_card(owner, card, casting):
    inward_card = send_material(owner, create_inward_card(owner), casting, 10)

    for origin, target in [(card, inward_card), (inward_card, card), (card, card)]:
        body = {"lines": build_lines(casting, 1), "next_job_card_id": target["id"]}
        response = request_card_action(owner, origin, "record-return", **body)

        assert read_error(response) == (422, "invalid_input", "next_job_card_id")
