from tests.support.clients import add_user
from tests.support.documents import (
    build_document,
    build_line,
    convert_document,
    reload_document,
    request_action,
    run_action,
    submit_document,
)
from tests.support.factories import create_branch, create_location, get_account_balances, get_stock
from tests.support.responses import read_error, read_fields


def send_transfer(client, item, to_location):
    locations = {"from_location_id": client.location_id, "to_location_id": to_location["id"]}
    return submit_document(client, "TRANSFER", None, [build_line(item, rate=None)], **locations)


def build_receipt(transfer, qty):
    return [{"line_id": transfer["lines"][0]["id"], "qty": qty}]


def test_a_transfer_within_a_branch_arrives_at_once_without_tax(owner, item):
    shop_floor = create_location(owner)

    transfer = send_transfer(owner, item, shop_floor)

    assert read_fields(transfer, "status", "total") == ("done", "100.00")
    assert get_stock(owner, item, shop_floor["id"]) == (10, 100)


def test_a_transfer_between_gstins_posts_tax_and_no_profit(owner, item, depot_store):
    transfer = send_transfer(owner, item, depot_store)

    assert read_fields(transfer, "status", "igst", "party_gstin") == (
        "approved",
        "18.00",
        "27AAACT2727Q1ZW",
    )
    assert get_account_balances(owner, ref_id=transfer["id"]) == {
        "inventory": -100,
        "stock_in_transit": 100,
        "output_igst": -18,
        "input_igst": 18,
    }


def test_only_the_two_ends_see_a_transfer_and_its_stock_in_transit(owner, item, depot_store):
    receiver = add_user(owner, "store_keeper", branch_ids=[depot_store["branch_id"]])
    other_branch_user = add_user(
        owner, "store_keeper", branch_ids=[create_branch(owner, name="Nashik")["id"]]
    )

    transfer = send_transfer(owner, item, depot_store)

    changes = receiver.get_json("/sync")["changes"]
    assert [document["id"] for document in changes["documents"]] == [transfer["id"]]
    assert [read_fields(row, "holder_id", "qty") for row in changes["stock_balances"]] == [
        (transfer["id"], "10.000")
    ]
    assert {"documents", "stock_balances"}.isdisjoint(
        other_branch_user.get_json("/sync")["changes"]
    )


def test_the_sending_branch_cannot_receive(owner, item, depot_store):
    sender = add_user(owner, "store_keeper", branch_ids=[owner.branch_id])
    transfer = send_transfer(sender, item, depot_store)

    assert request_action(sender, transfer, "receive").status_code == 403


def test_the_receiving_branch_receives_in_parts(owner, item, depot_store):
    receiver = add_user(owner, "store_keeper", branch_ids=[depot_store["branch_id"]])
    transfer = send_transfer(owner, item, depot_store)

    first_receipt = run_action(receiver, transfer, "receive", lines=build_receipt(transfer, 6))
    last_receipt = run_action(receiver, transfer, "receive")

    assert (first_receipt["status"], last_receipt["status"]) == ("partially_done", "done")
    assert get_stock(owner, item, depot_store["id"]) == (10, 100)


def test_a_receipt_cannot_exceed_the_stock_in_transit(owner, item, depot_store):
    transfer = send_transfer(owner, item, depot_store)
    lines = build_receipt(transfer, 6)
    run_action(owner, transfer, "receive", lines=lines)

    assert request_action(owner, transfer, "receive", lines=lines).status_code == 409


def test_a_partly_received_transfer_cannot_be_cancelled(owner, item, depot_store):
    transfer = send_transfer(owner, item, depot_store)
    run_action(owner, transfer, "receive", lines=build_receipt(transfer, 6))

    assert request_action(owner, transfer, "cancel").status_code == 409


def test_closing_writes_off_what_never_arrived(owner, item, depot_store):
    transfer = send_transfer(owner, item, depot_store)
    run_action(owner, transfer, "receive", lines=build_receipt(transfer, 9))

    run_action(owner, transfer, "close", reason="One was damaged")

    balances = get_account_balances(owner, ref_id=transfer["id"])
    assert (balances["stock_adjustment"], balances.get("stock_in_transit")) == (10, None)


def test_a_closed_transfer_cannot_be_cancelled(owner, item, depot_store):
    transfer = run_action(owner, send_transfer(owner, item, depot_store), "close")

    assert request_action(owner, transfer, "cancel").json()["code"] == "invalid_status"


def test_cancelling_brings_the_stock_back_from_transit(owner, item, depot_store):
    run_action(owner, send_transfer(owner, item, depot_store), "cancel")

    assert get_account_balances(owner) == {"inventory": 1000, "stock_adjustment": -1000}


def test_a_requisition_becomes_a_transfer_from_another_branch(owner, item, depot_store):
    requisition = submit_document(
        owner, "REQUISITION", None, [build_line(item)], to_location_id=depot_store["id"]
    )

    transfer = convert_document(owner, requisition, "TRANSFER", from_location_id=owner.location_id)

    assert read_fields(transfer, "branch_id", "to_location_id") == (
        owner.branch_id,
        depot_store["id"],
    )
    assert reload_document(owner, requisition)["status"] == "done"


def test_a_transfer_needs_two_different_locations(owner, item):
    body = build_document("TRANSFER", None, [build_line(item)], to_location_id=owner.location_id)

    assert read_error(owner.post("/documents", body)) == (422, "invalid_input", "to_location_id")
