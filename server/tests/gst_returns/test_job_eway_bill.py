import json

import pytest

from tests.gst_returns.mixed_month import GUJARAT_GSTIN, VALID_GSTIN
from tests.job_work.factories import (
    build_lines,
    create_inward_card,
    create_job_worker,
    create_outward_card,
    get_card,
    run_card_action,
    send_material,
)
from tests.support.clients import add_user, read_success
from tests.support.factories import create_item, create_stocked_item
from tests.support.responses import read_fields

PUNE = {"address": "Gala 7", "city": "Pune", "pincode": "411026", "state_code": "27"}
MORBI = {"address": "Shed 2", "city": "Morbi", "pincode": "363641"}
VEHICLE = {"vehicle_number": "gj-03 ab 1234"}


@pytest.fixture
def casting(owner):
    address = {"address": "Plot 14", "city": "Rajkot", "pincode": "360002"}
    owner.patch_json(f"/branches/{owner.branch_id}", address)
    return create_stocked_item(owner, 1000, unit_cost=50, name="Casting", hsn="7325")


@pytest.fixture
def party(owner):
    return create_job_worker(owner, gstin=VALID_GSTIN, **PUNE)


@pytest.fixture
def card(owner, party, casting):
    return send_material(owner, create_outward_card(owner, party), casting, 100, **VEHICLE)


def build_challan_path(card):
    return f"/job-cards/{card['id']}/challans/{card['challans'][-1]['id']}"


def request_file(client, card):
    return client.get(f"{build_challan_path(card)}/eway-bill")


def read_bill(client, card):
    [bill] = json.loads(read_success(request_file(client, card))["file"]["content"])["billLists"]
    return bill


def test_dispatch_is_outward_job_work_with_no_tax(owner, card):
    bill = read_bill(owner, card)

    assert read_fields(bill, "supplyType", "subSupplyType", "docType") == ("O", 4, "CHL")
    assert read_fields(bill, "fromGstin", "toGstin") == (GUJARAT_GSTIN, VALID_GSTIN)
    assert read_fields(bill, "totalValue", "igstValue", "totInvValue") == (5000, 0, 5000)
    assert read_fields(bill, "vehicleNo", "mainHsnCode") == ("GJ03AB1234", "7325")


def test_return_is_inward_on_the_challan_of_the_job_worker(owner, card, casting):
    flange = create_item(owner, name="Flange")
    lines = build_lines(flange, 80, source_item_id=casting["id"], unprocessed_qty=20)
    header = VEHICLE | {"party_challan_number": "G-17"}

    bill = read_bill(owner, run_card_action(owner, card, "record-return", lines=lines, **header))

    fields = ("supplyType", "subSupplyType", "docNo", "fromGstin")
    assert read_fields(bill, *fields) == ("I", 6, "G-17", VALID_GSTIN)
    assert [
        read_fields(item, "productName", "quantity", "taxableAmount") for item in bill["itemList"]
    ] == [("Flange", 80, 4000), ("Casting", 20, 1000)]


def test_onward_move_is_dispatched_from_the_first_job_worker(owner, card, casting):
    next_card = create_outward_card(owner, create_job_worker(owner, name="Aji Plating", **MORBI))
    header = VEHICLE | {"next_job_card_id": next_card["id"]}
    run_card_action(owner, card, "record-return", lines=build_lines(casting, 100), **header)

    bill = read_bill(owner, get_card(owner, next_card))

    fields = ("transType", "fromGstin", "fromPincode", "toGstin", "toPincode")
    assert read_fields(bill, *fields) == (3, GUJARAT_GSTIN, 411026, "URP", 363641)


def test_delivery_to_a_customer_has_their_declared_value(owner, party, casting):
    card = create_inward_card(owner, party)
    lines = build_lines(casting, 100, taxable_value=9000)
    run_card_action(owner, card, "record-material", lines=lines)
    card = run_card_action(owner, card, "record-return", lines=build_lines(casting, 40), **VEHICLE)

    bill = read_bill(add_user(owner, "store_keeper"), card)

    assert read_fields(bill, "supplyType", "subSupplyType", "totalValue") == ("O", 8, 3600)


def test_receipt_from_a_customer_has_no_file(owner, party, casting):
    card = send_material(owner, create_inward_card(owner, party), casting, 100)

    assert request_file(owner, card).status_code == 422


def test_missing_vehicle_and_address_are_listed(owner, casting):
    card = send_material(owner, create_outward_card(owner), casting, 100)

    problems = request_file(owner, card).json()["problems"]

    assert [problem["link"]["ref_type"] for problem in problems] == ["challan_references", "party"]


def test_transport_is_changed_after_the_challan_is_issued(owner, card):
    transport = {"vehicle_number": "MH12XY9876", "distance_km": 840}

    owner.patch_json(build_challan_path(card), {"transport": transport})

    assert read_fields(read_bill(owner, card), "vehicleNo", "transDistance") == ("MH12XY9876", 840)


def test_saving_the_number_keeps_the_vehicle(owner, card):
    card = owner.patch_json(build_challan_path(card), {"eway_bill_number": "123456789012"})

    fields = read_fields(card["challans"][0], "eway_bill_number", "vehicle_number")
    assert fields == ("123456789012", "gj-03 ab 1234")


@pytest.mark.parametrize(("taxable_value", "expected_status"), [(None, 403), (600, 200)])
def test_store_keeper_gets_the_file_unless_its_value_is_the_cost(
    owner, card, casting, taxable_value, expected_status
):
    lines = build_lines(casting, 10, taxable_value=taxable_value)
    card = run_card_action(owner, card, "record-material", lines=lines, **VEHICLE)

    assert request_file(add_user(owner, "store_keeper"), card).status_code == expected_status
