import pytest

from tests.job_work.factories import (
    bill_cards,
    build_bill,
    create_inward_card,
    create_job_worker,
    create_outward_card,
    get_card,
    process_lot,
    record_return,
    send_material,
)
from tests.support.clients import add_user
from tests.support.documents import run_action
from tests.support.factories import get_account_balances
from tests.support.responses import read_error, read_fields


def test_one_bill_covers_several_cards_with_gst_and_tds(owner, casting):
    party = create_job_worker(owner, gstin="24AABCG1111A1Z5", tds_section="194C")
    cards = [
        process_lot(owner, create_outward_card(owner, party, rate_per_unit=rate), casting, 100)
        for rate in (100, 300)
    ]

    bill = bill_cards(owner, *cards)

    assert read_fields(bill, "kind", "status") == ("PURCHASE_BILL", "approved")
    assert read_fields(bill, "subtotal", "cgst", "tds") == ("40000.00", "3600.00", "800.00")


def test_invoice_names_each_delivery(owner, cloth):
    card = send_material(owner, create_inward_card(owner), cloth, 1000)
    record_return(owner, card, cloth, 300)
    deliveries = record_return(owner, card, cloth, 200)["challans"][1:]

    [line] = bill_cards(owner, card)["lines"]

    assert read_fields(line, "qty", "uom", "hsn", "is_service") == ("500.000", "MTR", "9988", True)
    assert line["description"].endswith(", ".join(challan["number"] for challan in deliveries))


def test_quantity_above_the_unbilled_work_is_refused(owner, card, casting):
    record_return(owner, card, casting, 60)
    bill_cards(owner, card, qty=20)

    response = owner.post("/job-work-bills", build_bill(card, qty=41))

    assert read_error(response) == (409, "exceeds_source", "lines.0.qty")
    assert "40 pcs" in response.json()["message"]


def test_card_cannot_be_billed_twice_on_one_bill(owner, card, casting):
    record_return(owner, card, casting, 60)

    response = owner.post("/job-work-bills", build_bill(card, card))

    assert read_error(response) == (409, "exceeds_source", "lines.1.qty")


def test_higher_rate_needs_acceptance(owner, card, casting):
    record_return(owner, card, casting, 100)

    response = owner.post("/job-work-bills", build_bill(card, rate="3.5"))

    assert read_error(response) == (409, "exceeds_agreed_rate", "lines.0.rate")


def test_accepted_higher_rate_posts_a_price_difference(owner, card, casting):
    record_return(owner, card, casting, 100)
    body = build_bill(card, rate="3.5") | {"is_higher_rate_accepted": True}

    owner.post_json("/job-work-bills", body)

    assert get_account_balances(owner)["price_difference"] == 50


def test_cards_of_two_parties_cannot_share_a_bill(owner, casting):
    cards = [process_lot(owner, create_outward_card(owner), casting, 10) for _ in range(2)]

    response = owner.post("/job-work-bills", build_bill(*cards))

    assert read_error(response) == (422, "invalid_input", "lines")


@pytest.mark.parametrize("create_card", [create_inward_card, create_outward_card])
def test_cancelled_document_makes_every_card_billable_again(owner, casting, create_card):
    party = create_job_worker(owner)
    cards = [process_lot(owner, create_card(owner, party), casting, 100) for _ in range(2)]
    document = bill_cards(owner, *cards)
    balances = get_account_balances(owner)

    run_action(owner, document, "cancel")

    assert [get_card(owner, card)["billed_qty"] for card in cards] == ["0.000", "0.000"]
    assert bill_cards(owner, *cards)["total"] == document["total"]
    assert get_account_balances(owner) == balances


def test_bill_needs_the_permission_of_its_document_kind(owner, card, casting):
    record_return(owner, card, casting, 100)
    user = add_user(owner, permissions=["job_card.view", "invoice.create"])

    assert user.post("/job-work-bills", build_bill(card)).status_code == 403
