import json

import pytest

from tests.gst_returns.mixed_month import GUJARAT_GSTIN, PUNE_GSTIN, VALID_GSTIN
from tests.support.clients import add_user, create_company, register_company
from tests.support.documents import (
    build_charge,
    build_line,
    convert_document,
    create_draft,
    submit_document,
)
from tests.support.factories import (
    create_branch,
    create_location,
    create_party,
    create_stocked_item,
)
from tests.support.responses import read_fields

RAJKOT = {"address": "Plot 14", "city": "Rajkot", "pincode": "360002"}
PUNE = {"address": 'Gala "7"\nMIDC', "city": "Pune", "pincode": "411026", "state_code": "27"}
TRANSPORT = {"vehicle_number": "gj-03 ab 1234", "distance_km": 840}


@pytest.fixture
def item(owner):
    owner.patch_json(f"/branches/{owner.branch_id}", RAJKOT)
    return create_stocked_item(owner, 100)


def issue_invoice(client, item, party_fields=PUNE | {"gstin": VALID_GSTIN}, **overrides):
    lines = [build_line(item, 3, "111.11", discount_pct=10)]
    party = create_party(client, **party_fields)
    return submit_document(client, "INVOICE", party, lines, **{"transport": TRANSPORT} | overrides)


def issue_transfer(client, item, **branch_fields):
    location = create_location(client, branch_id=create_branch(client, **branch_fields)["id"])
    return submit_document(
        client,
        "TRANSFER",
        None,
        [build_line(item)],
        to_location_id=location["id"],
        transport=TRANSPORT,
    )


def read_file(client, document, name):
    return json.loads(client.get_json(f"/documents/{document['id']}/{name}")["file"]["content"])


def read_eway_bill(client, document):
    [bill] = read_file(client, document, "eway-bill")["billLists"]
    return bill


def test_eway_bill_of_an_invoice_has_the_portal_fields(owner, item):
    content = read_file(owner, issue_invoice(owner, item), "eway-bill")

    [bill] = content["billLists"]
    expected = {
        "userGstin": GUJARAT_GSTIN,
        "supplyType": "O",
        "subSupplyType": 1,
        "docType": "INV",
        "docNo": "INV/26-27/0001",
        "docDate": "15/06/2026",
        "transType": 1,
        "fromPincode": 360002,
        "actualFromStateCode": 24,
        "toGstin": VALID_GSTIN,
        "toAddr1": "Gala 7 MIDC",
        "toStateCode": 27,
        "totalValue": 300,
        "igstValue": 54,
        "OthValue": 0,
        "totInvValue": 354,
        "transDistance": 840,
        "vehicleNo": "GJ03AB1234",
        "mainHsnCode": "8482",
    }
    assert content["version"] == "1.0.0621"
    assert {key: bill[key] for key in expected} == expected
    assert read_fields(bill["itemList"][0], "quantity", "igstRate", "cgstRate") == (3, 18, 0)


def test_eway_bill_goes_to_the_shipping_address(owner, item):
    site = {"address": "Site 2", "city": "Hubli", "pincode": "580020", "state_code": "29"}

    bill = read_eway_bill(owner, issue_invoice(owner, item, shipping_address=site))

    assert read_fields(bill, "transType", "toStateCode", "actualToStateCode") == (2, 27, 29)


def test_eway_bill_of_a_sales_return_is_inward(owner, item):
    note = convert_document(
        owner, issue_invoice(owner, item), "CREDIT_NOTE", is_stock_return=True, transport=TRANSPORT
    )

    bill = read_eway_bill(owner, note)

    assert read_fields(bill, "supplyType", "subSupplyType", "fromGstin") == ("I", 7, VALID_GSTIN)


@pytest.mark.parametrize(
    ("branch_fields", "expected"),
    [
        (PUNE | {"gstin": PUNE_GSTIN}, (1, "INV", 1180)),
        (RAJKOT | {"gstin": GUJARAT_GSTIN, "state_code": "24"}, (5, "CHL", 1000)),
    ],
)
def test_transfer_is_a_supply_only_between_gstins(owner, item, branch_fields, expected):
    transfer = issue_transfer(owner, item, **branch_fields)

    bill = read_eway_bill(owner, transfer)

    assert read_fields(bill, "subSupplyType", "docType", "totInvValue") == expected


@pytest.fixture
def incomplete_invoice(owner, item):
    """It has no transport details, and its party has no address."""
    return issue_invoice(owner, item, {"state_code": "27"}, transport=None)


def test_missing_details_are_listed_instead_of_a_file(owner, incomplete_invoice):
    result = owner.get_json(f"/documents/{incomplete_invoice['id']}/eway-bill")

    ref_types = [problem["link"]["ref_type"] for problem in result["problems"]]
    assert (result["file"], ref_types) == (None, ["document_references", "party"])


def test_missing_details_can_be_added_after_issue(owner, incomplete_invoice):
    owner.patch_json(f"/parties/{incomplete_invoice['party_id']}", PUNE)
    owner.patch_json(f"/documents/{incomplete_invoice['id']}/references", {"transport": TRANSPORT})

    assert read_eway_bill(owner, incomplete_invoice)["toGstin"] == "URP"


def test_e_invoice_of_an_invoice_has_the_portal_fields(owner, item):
    assert read_file(owner, issue_invoice(owner, item), "e-invoice") == [
        {
            "Version": "1.1",
            "TranDtls": {"TaxSch": "GST", "SupTyp": "B2B", "RegRev": "N"},
            "DocDtls": {"Typ": "INV", "No": "INV/26-27/0001", "Dt": "15/06/2026"},
            "SellerDtls": {
                "Gstin": GUJARAT_GSTIN,
                "LglNm": "Test Engineering",
                "Addr1": "Plot 14",
                "Loc": "Rajkot",
                "Pin": 360002,
                "Stcd": "24",
            },
            "BuyerDtls": {
                "Gstin": VALID_GSTIN,
                "LglNm": "Sagar Tractors",
                "Addr1": "Gala 7 MIDC",
                "Loc": "Pune",
                "Pin": 411026,
                "Stcd": "27",
                "Pos": "27",
            },
            "ItemList": [
                {
                    "SlNo": "1",
                    "PrdDesc": "Bearing",
                    "IsServc": "N",
                    "HsnCd": "8482",
                    "Qty": 3,
                    "Unit": "NOS",
                    "UnitPrice": 100,
                    "TotAmt": 300,
                    "AssAmt": 300,
                    "GstRt": 18,
                    "IgstAmt": 54,
                    "CgstAmt": 0,
                    "SgstAmt": 0,
                    "TotItemVal": 354,
                }
            ],
            "ValDtls": {
                "AssVal": 300,
                "CgstVal": 0,
                "SgstVal": 0,
                "IgstVal": 54,
                "RndOffAmt": 0,
                "TotInvVal": 354,
            },
        }
    ]


def test_e_invoice_of_a_credit_note_names_its_invoice(owner, item):
    note = convert_document(owner, issue_invoice(owner, item), "CREDIT_NOTE")

    [content] = read_file(owner, note, "e-invoice")

    assert content["DocDtls"]["Typ"] == "CRN"
    assert content["RefDtls"]["PrecDocDtls"] == [{"InvNo": "INV/26-27/0001", "InvDt": "15/06/2026"}]


def test_e_invoice_of_an_export_has_the_fixed_buyer_codes(owner, item):
    buyer = {"state_code": "96", "gst_category": "overseas", "address": "Dock 4", "city": "Dubai"}

    [content] = read_file(owner, issue_invoice(owner, item, buyer, is_under_lut=True), "e-invoice")

    assert content["TranDtls"]["SupTyp"] == "EXPWOP"
    assert read_fields(content["BuyerDtls"], "Gstin", "Pin", "Pos") == ("URP", 999999, "96")


@pytest.mark.parametrize(("date", "expected"), [("2026-12-31", "SEZWP"), ("2027-01-01", "SEZWPA")])
def test_sez_supply_type_follows_the_date(owner, item, date, expected):
    buyer = PUNE | {"gstin": VALID_GSTIN, "gst_category": "sez"}

    [content] = read_file(owner, issue_invoice(owner, item, buyer, date=date), "e-invoice")

    assert content["TranDtls"]["SupTyp"] == expected


@pytest.mark.parametrize("name", ["eway-bill", "e-invoice"])
def test_service_for_an_unregistered_buyer_has_neither_file(owner, name):
    invoice = submit_document(owner, "INVOICE", create_party(owner), [build_charge(100)])

    assert owner.get(f"/documents/{invoice['id']}/{name}").status_code == 422


def test_eway_bill_of_a_draft_is_refused(owner, item):
    draft = create_draft(owner, "INVOICE", create_party(owner), [build_line(item)])

    assert owner.get(f"/documents/{draft['id']}/eway-bill").status_code == 409


@pytest.fixture
def transfer_file_path(owner, item):
    return f"/documents/{issue_transfer(owner, item, **PUNE)['id']}/eway-bill"


def test_transfer_file_needs_the_cost_permission(owner, transfer_file_path):
    assert add_user(owner, "store_keeper").get(transfer_file_path).status_code == 403


def test_transfer_file_of_another_company_is_not_found(http, transfer_file_path):
    assert create_company(http).get(transfer_file_path).status_code == 404


def test_branch_without_an_address_takes_that_of_the_company(http):
    client = register_company(http, **RAJKOT)

    invoice = issue_invoice(client, create_stocked_item(client, 100))

    assert read_eway_bill(client, invoice)["fromPincode"] == 360002


def test_receiving_branch_without_an_address_takes_the_companys(owner, item):
    owner.patch_json("/company", RAJKOT)
    transfer = issue_transfer(owner, item, state_code="24", gstin=GUJARAT_GSTIN)

    bill = read_eway_bill(owner, transfer)

    assert bill["toPincode"] == 360002


@pytest.mark.parametrize(("party_fields", "expected_distance"), [(RAJKOT, 1), (PUNE, 0)])
def test_blank_distance_is_left_to_the_portal_only_between_two_pin_codes(
    owner, item, party_fields, expected_distance
):
    invoice = issue_invoice(owner, item, party_fields, transport={"vehicle_number": "GJ03AB1234"})

    bill = read_eway_bill(owner, invoice)

    assert bill["transDistance"] == expected_distance
