import pytest

from tests.job_work.factories import (
    bill_cards,
    build_lines,
    create_inward_card,
    create_outward_card,
    get_card,
    record_return,
    request_return,
    run_card_action,
    send_material,
)
from tests.production.factories import build_item_line, create_bom
from tests.support.factories import create_item, create_party, get_account_balances, get_stock
from tests.support.responses import read_error, read_fields


def get_held_balance(client, card):
    balances = client.list_records("/stock-balances")
    return next(balance for balance in balances if balance["holder_id"] == card["id"])


def test_each_lot_has_its_own_challan_and_time_limit(owner, casting):
    card = create_outward_card(owner)
    send_material(owner, card, casting, 60, date="2026-06-01")

    card = send_material(owner, card, casting, 40, date="2026-06-05")

    assert card["status"] == "material_sent"
    assert [challan["number"] for challan in card["challans"]] == ["JW/26-27/0001", "JW/26-27/0002"]
    assert [read_fields(line, "taxable_value", "return_by") for line in card["out_lines"]] == [
        ("3000.00", "2027-06-01"),
        ("2000.00", "2027-06-05"),
    ]


@pytest.mark.parametrize(
    ("goods_type", "return_by"),
    [("inputs", "2025-02-28"), ("capital_goods", "2027-02-28"), ("tools", None)],
)
def test_time_limit_follows_the_type_of_goods(owner, casting, goods_type, return_by):
    card = create_outward_card(owner, goods_type=goods_type)

    card = send_material(owner, card, casting, 1, date="2024-02-29")

    assert card["out_lines"][0]["return_by"] == return_by


def test_new_time_limit_applies_from_its_effective_date(owner, casting):
    limit = {"goods_type": "inputs", "month_count": 24, "effective_from": "2026-06-02"}
    owner.post_json("/return-limits", limit)
    card = send_material(owner, create_outward_card(owner), casting, 1, date="2026-06-01")

    card = send_material(owner, card, casting, 1, date="2026-06-02")

    assert [line["return_by"] for line in card["out_lines"]] == ["2027-06-01", "2028-06-02"]


def test_delivery_with_a_loss_completes_the_card(owner, cloth):
    card = send_material(owner, create_inward_card(owner), cloth, 1000)

    assert record_return(owner, card, cloth, 960, loss_qty=40)["status"] == "completed"


def test_invoice_charges_only_the_delivered_quantity(owner, cloth):
    card = send_material(owner, create_inward_card(owner), cloth, 1000)
    record_return(owner, card, cloth, 960, loss_qty=40)

    invoice = bill_cards(owner, card)

    assert read_fields(invoice, "kind", "subtotal", "total") == ("INVOICE", "11520.00", "12096.00")
    assert get_account_balances(owner)["job_work_income"] == -11520


def test_billed_delivery_changes_neither_own_stock_nor_another_card(owner, cloth):
    first_card = send_material(owner, create_inward_card(owner), cloth, 1000)
    second_card = send_material(owner, create_inward_card(owner), cloth, 500)

    bill_cards(owner, record_return(owner, first_card, cloth, 960, loss_qty=40))

    assert get_stock(owner, cloth) == (200, 8000)
    assert read_fields(get_held_balance(owner, second_card), "qty", "value") == ("500.000", "0.00")
    assert get_card(owner, second_card) == second_card


def test_material_of_one_customer_cannot_be_delivered_to_another(owner, cloth):
    send_material(owner, create_inward_card(owner), cloth, 1000)
    card = send_material(owner, create_inward_card(owner), cloth, 500)

    response = request_return(owner, card, cloth, 501)

    assert read_error(response) == (409, "exceeds_outstanding", "lines.0.qty")


def test_invoice_cannot_draw_on_customer_stock(owner, cloth):
    card = send_material(owner, create_inward_card(owner), cloth, 1000)
    body = {"kind": "INVOICE", "party_id": card["party_id"], "submit": True}

    response = owner.post("/documents", body | {"lines": build_lines(cloth, 201, rate=60)})

    assert response.json()["code"] == "not_enough_stock"


def test_own_material_is_expensed_to_an_inward_card(owner, cloth):
    card = create_inward_card(owner)

    card = run_card_action(owner, card, "consume-material", lines=build_lines(cloth, 5))

    assert card["material_cost"] == "200.00"
    assert get_account_balances(owner)["cost_of_goods_sold"] == 200


@pytest.mark.parametrize("create_card", [create_inward_card, create_outward_card])
def test_no_other_route_accepts_the_location_of_a_card(owner, cloth, create_card):
    card = send_material(owner, create_card(owner), cloth, 100)
    held_id, store_id = get_held_balance(owner, card)["location_id"], owner.location_id
    line = {"item_id": cloth["id"], "qty": 1}
    document = {"party_id": create_party(owner)["id"], "lines": [line | {"rate": 60}]}
    bom = create_bom(owner, create_item(owner), build_item_line(cloth))
    outbound = {"from_location_id": held_id, "to_location_id": store_id}
    inbound = {"from_location_id": store_id, "to_location_id": held_id}
    entry = {"location_id": held_id, "lines": [line]}
    requests = [
        ("/stock-moves", line | {"location_id": held_id, "qty": -1}),
        ("/stock-moves", line | {"location_id": held_id}),
        ("/stock-counts", {"item_id": cloth["id"], "location_id": held_id, "counted_qty": 0}),
        ("/location-counts", entry | {"lines": [line | {"counted_qty": 0}]}),
        ("/stock-transfers", line | outbound),
        ("/stock-transfers", line | inbound),
        *(
            ("/documents", document | outbound | {"kind": kind})
            for kind in ("INVOICE", "DELIVERY_CHALLAN", "DEBIT_NOTE", "TRANSFER")
        ),
        *(
            ("/documents", document | inbound | {"kind": kind})
            for kind in ("GOODS_RECEIPT", "PURCHASE_BILL", "CREDIT_NOTE", "TRANSFER")
        ),
        ("/work-orders", {"bom_id": bom["id"], "qty": 1, "location_id": held_id}),
        (f"/job-cards/{create_outward_card(owner)['id']}/record-material", entry),
        (f"/job-cards/{create_inward_card(owner)['id']}/consume-material", entry),
    ]

    messages = {owner.post(path, body).json().get("message") for path, body in requests}

    assert messages == {"Choose a warehouse, factory or shop."}
