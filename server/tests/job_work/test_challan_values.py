from tests.job_work.factories import create_inward_card, process_lot, request_card_action
from tests.support.clients import add_user


def declare_value(client, card, line):
    lines = [{"line_id": line["id"], "taxable_value": 40000}]
    return request_card_action(client, card, "declare-values", lines=lines)


def test_missing_value_of_a_delivery_is_declared(owner, cloth):
    card = process_lot(owner, create_inward_card(owner), cloth, 1000)

    response = declare_value(add_user(owner, "store_keeper"), card, card["in_lines"][0])

    assert response.json()["in_lines"][0]["taxable_value"] == "40000.00"


def test_existing_value_is_not_replaced(owner, card):
    assert declare_value(owner, card, card["out_lines"][0]).status_code == 409


def test_value_of_own_material_needs_the_cost_permission(owner, card):
    store_keeper = add_user(owner, "store_keeper")

    assert declare_value(store_keeper, card, card["out_lines"][0]).status_code == 403
