import pytest

from tests.job_work.factories import (
    bill_cards,
    create_inward_card,
    create_outward_card,
    get_card,
    record_return,
    request_challan_reversal,
    reverse_challan,
    send_material,
    send_onward,
)
from tests.support.clients import add_user
from tests.support.factories import (
    create_item,
    create_stocked_item,
    get_account_balances,
    get_stock,
    move_stock,
)
from tests.support.responses import read_fields
from tests.support.vouchers import lock_books


def test_reversed_dispatch_returns_the_stock(owner, card, casting):
    card = reverse_challan(owner, card)

    assert read_fields(card, "status", "out_lines") == ("open", [])
    assert get_stock(owner, casting) == (1000, 50000)


def test_reversed_challan_keeps_its_number(owner, card):
    [challan] = reverse_challan(owner, card)["challans"]

    assert challan["number"] == card["challans"][0]["number"]
    assert read_fields(challan, "is_reversed", "reversal_reason") == (True, "Wrong quantity")


@pytest.mark.parametrize("valuation", ["FIFO", "LIFO", "WAVG"])
@pytest.mark.parametrize(("qty", "is_changed"), [(80, False), (80, True), (0, False)])
def test_reversed_return_restores_stock_and_accounts(owner, valuation, qty, is_changed):
    owner.patch_json("/company", {"valuation": valuation})
    casting = create_stocked_item(owner, 70, unit_cost=50)
    move_stock(owner, casting, 70, unit_cost=65)
    card = send_material(owner, create_outward_card(owner), casting, 100)
    item = create_item(owner, name="Flange") if is_changed else casting
    expected_books = get_stock(owner, casting), get_account_balances(owner)
    quantities = {"rejected_qty": 5, "unprocessed_qty": 10, "loss_qty": 5}
    card = record_return(owner, card, item, qty, source_item_id=casting["id"], **quantities)

    reverse_challan(owner, card)

    assert (get_stock(owner, casting), get_account_balances(owner)) == expected_books


def test_reversed_return_reopens_a_completed_card(owner, card, casting):
    card = reverse_challan(owner, record_return(owner, card, casting, 100))

    assert read_fields(card, "status", "closed_on", "cost") == ("material_sent", None, "0.00")


def test_earlier_return_is_reversed_and_entered_again(owner, card, casting):
    record_return(owner, card, casting, 60)
    reverse_challan(owner, record_return(owner, card, casting, 30), challan_index=1)

    card = record_return(owner, card, casting, 70)

    assert read_fields(card, "status", "cost") == ("completed", "300.00")
    assert get_stock(owner, casting) == (1000, 50300)


def test_reversing_the_only_outstanding_dispatch_completes_the_card(owner, card, casting):
    send_material(owner, card, casting, 100)
    card = record_return(owner, card, casting, 100)

    assert reverse_challan(owner, card, challan_index=1)["status"] == "completed"


def test_reversed_onward_move_empties_the_next_card(owner, card, casting):
    expected_balances = get_account_balances(owner)
    next_card = send_onward(owner, card, create_outward_card(owner), casting, 60)

    reverse_challan(owner, get_card(owner, card))

    assert read_fields(get_card(owner, next_card), "status", "out_lines") == ("open", [])
    assert get_account_balances(owner) == expected_balances


def test_onward_move_is_not_reversed_from_the_next_card(owner, card, casting):
    next_card = send_onward(owner, card, create_outward_card(owner), casting, 60)

    assert request_challan_reversal(owner, next_card).status_code == 409


def test_reversed_delivery_can_be_delivered_again(owner, cloth):
    card = send_material(owner, create_inward_card(owner), cloth, 1000)
    reverse_challan(owner, record_return(owner, card, cloth, 960, loss_qty=40))

    assert record_return(owner, card, cloth, 1000)["cost"] == "12000.00"
    assert get_stock(owner, cloth) == (200, 8000)


def test_settled_dispatch_is_not_reversed(owner, card, casting):
    card = record_return(owner, card, casting, 1)

    assert (
        request_challan_reversal(owner, card, challan_index=0).json()["code"] == "already_settled"
    )
    assert get_card(owner, card) == card


def test_billed_return_is_not_reversed(owner, card, casting):
    card = record_return(owner, card, casting, 100)
    bill_cards(owner, card)

    assert request_challan_reversal(owner, card).json()["code"] == "already_billed"


def test_return_whose_stock_has_left_is_not_reversed(owner, card, casting):
    card = record_return(owner, card, casting, 100)
    move_stock(owner, casting, -950)

    assert request_challan_reversal(owner, card).json()["code"] == "not_enough_stock"


def test_challan_is_not_reversed_twice(owner, card):
    reverse_challan(owner, card)

    assert request_challan_reversal(owner, card).json()["code"] == "invalid_status"


def test_store_keeper_cannot_reverse(owner, card):
    assert request_challan_reversal(add_user(owner, "store_keeper"), card).status_code == 403


def test_challan_in_the_locked_books_is_not_reversed(owner, casting):
    card = send_material(owner, create_outward_card(owner), casting, 100, date="2026-06-15")
    lock_books(owner, "2026-06-30")

    assert request_challan_reversal(owner, card).json()["code"] == "period_locked"
