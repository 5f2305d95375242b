from uuid import uuid4

from tests.support.documents import (
    build_charge,
    build_document,
    build_line,
    create_draft,
    run_action,
    submit_document,
)
from tests.support.factories import create_stocked_item, get_stock, run_concurrently
from tests.support.responses import read_error


def test_an_abandoned_draft_leaves_no_gap(owner, customer, item):
    abandoned = create_draft(owner, "INVOICE", customer, [build_line(item)])
    draft = create_draft(owner, "INVOICE", customer, [build_line(item)])

    invoice = run_action(owner, draft, "submit")

    assert (abandoned["number"], invoice["number"]) == ("DRAFT/26-27/0001", "INV/26-27/0001")


def test_each_gstin_and_year_has_its_own_series(owner, customer, depot_store):
    variants = [{}, {"branch_id": depot_store["branch_id"]}, {"date": "2027-04-01"}, {}]

    invoices = [
        submit_document(owner, "INVOICE", customer, [build_charge(1)], **fields)
        for fields in variants
    ]

    assert [invoice["number"] for invoice in invoices] == [
        "INV/26-27/0001",
        "INV2/26-27/0001",
        "INV/27-28/0001",
        "INV/26-27/0002",
    ]


def test_an_order_sent_three_times_is_numbered_once(owner, customer, item):
    operation = (
        "POST",
        "/documents",
        build_document("SO", customer, [build_line(item)]),
        str(uuid4()),
    )

    numbers = {owner.send_operation(*operation).json()["number"] for _ in range(3)}

    assert numbers == {"SO/26-27/0001"}
    assert len(owner.list_records("/documents")) == 1


def test_a_numbered_draft_cannot_move_to_another_gstin(owner, customer, item, depot_store):
    order = create_draft(owner, "SO", customer, [build_line(item)])

    response = owner.patch(f"/documents/{order['id']}", {"branch_id": depot_store["branch_id"]})

    assert read_error(response) == (409, "conflict", "branch_id")


def test_200_concurrent_invoices_get_consecutive_numbers(owner, customer):
    item = create_stocked_item(owner, qty=200)

    invoices = run_concurrently(
        lambda: submit_document(owner, "INVOICE", customer, [build_line(item, qty=1)]), 200
    )

    numbers = sorted(invoice["number"] for invoice in invoices)
    assert numbers == [f"INV/26-27/{sequence:04}" for sequence in range(1, 201)]
    assert get_stock(owner, item) == (0, 0)
