from tests.job_work.factories import (
    build_lines,
    create_inward_card,
    create_outward_card,
    get_card,
    process_lot,
    request_card_action,
    run_card_action,
)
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


def test_store_keeper_sees_an_entered_value_but_not_a_cost(owner, card, casting):
    store_keeper = add_user(owner, "store_keeper")
    lines = build_lines(casting, 10, taxable_value=600)

    sent_card = run_card_action(store_keeper, card, "record-material", lines=lines)

    assert [line["declared_value"] for line in sent_card["out_lines"]] == [None, "600.00"]
    assert not any("taxable_value" in line for line in sent_card["out_lines"])


def test_onward_challan_takes_an_entered_value(owner, card, casting):
    next_card = create_outward_card(owner)
    onward_fields = {"next_job_card_id": next_card["id"], "next_taxable_value": 700}

    run_card_action(owner, card, "record-return", lines=build_lines(casting, 10), **onward_fields)

    [line] = get_card(owner, next_card)["out_lines"]
    assert (line["taxable_value"], line["declared_value"]) == ("700.00", "700.00")
