import pytest

from tests.support.clients import add_user, read_success
from tests.support.documents import (
    build_charge,
    build_document,
    build_line,
    convert_document,
    create_draft,
    reload_document,
    run_action,
    submit_document,
)
from tests.support.factories import create_item, create_party
from tests.support.responses import read_error, read_fields


def test_invoice_takes_its_defaults_from_the_party_and_the_item(owner, customer):
    item = create_item(owner, sale_rate=100)

    draft = create_draft(owner, "INVOICE", customer, [{"item_id": item["id"], "qty": 10}])

    assert read_fields(draft, "cgst", "sgst", "total") == ("90.00", "90.00", "1180.00")
    assert read_fields(draft, "status", "due_date") == ("draft", "2026-07-15")
    assert draft["from_location_id"] == owner.location_id
    assert draft["salesperson_id"] == owner.user_id


def test_changing_the_party_resets_the_place_of_supply_and_due_date(owner, customer, item):
    draft = create_draft(owner, "INVOICE", customer, [build_line(item)])
    other_party = create_party(owner, state_code="27")

    edited = owner.patch_json(f"/documents/{draft['id']}", {"party_id": other_party["id"]})

    assert read_fields(edited, "place_of_supply", "igst", "due_date") == (
        "27",
        "180.00",
        "2026-06-15",
    )


def test_the_last_edit_of_a_draft_wins(owner, customer, item):
    draft = create_draft(owner, "SO", customer, [build_line(item)])

    for client, qty in [(owner, 2), (add_user(owner, "sales"), 3)]:
        client.patch_json(f"/documents/{draft['id']}", {"lines": [build_line(item, qty)]})

    assert [line["qty"] for line in reload_document(owner, draft)["lines"]] == ["3.000"]


def test_an_edit_to_a_submitted_document_is_rejected(owner, customer, item):
    order = submit_document(owner, "SO", customer, [build_line(item)])

    response = owner.send_operation("PATCH", f"/documents/{order['id']}", {"notes": "Urgent"})

    assert response.status_code == 409
    assert (
        response.json()["message"]
        == "SO/26-27/0001 has already been submitted, so it cannot be changed."
    )


def test_an_issued_document_keeps_the_names_that_it_was_submitted_with(owner, customer, item):
    draft = create_draft(owner, "INVOICE", customer, [build_line(item)])
    owner.patch_json(f"/parties/{customer['id']}", {"name": "At submission"})
    run_action(owner, draft, "submit")

    owner.patch_json(f"/parties/{customer['id']}", {"name": "Renamed"})
    owner.patch_json(f"/items/{item['id']}", {"name": "Renamed"})

    invoice = reload_document(owner, draft)
    assert (invoice["party_name"], invoice["lines"][0]["name"]) == ("At submission", "Bearing")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("qty", 0),
        ("qty", None),
        ("qty", "NaN"),
        ("qty", "1e30"),
        ("qty", "1.0001"),
        ("rate", -1),
        ("rate", None),
        ("discount_pct", 101),
        ("gst_rate", 17),
        ("uom", "BOX"),
        ("item_id", None),
        pytest.param("description", "x" * 501, id="long description"),
    ],
)
def test_an_invalid_line_gets_a_message_at_its_field(owner, customer, item, field, value):
    lines = [build_line(item), build_line(item) | {field: value}]

    response = owner.post("/documents", build_document("INVOICE", customer, lines))

    assert read_error(response) == (422, "invalid_input", f"lines.1.{field}")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("party_id", None),
        ("due_date", "2026-06-14"),
        ("place_of_supply", "99"),
        ("is_reverse_charge", True),
        ("lines", []),
    ],
)
def test_an_invalid_header_gets_a_message_at_its_field(owner, customer, field, value):
    body = build_document("INVOICE", customer, [build_charge(100)]) | {field: value}

    assert read_error(owner.post("/documents", body)) == (422, "invalid_input", field)


def test_an_amount_beyond_the_column_is_refused(owner, customer):
    lines = [build_charge("9999999999", qty="999999999")]

    response = owner.post("/documents", build_document("INVOICE", customer, lines, submit=True))

    assert read_error(response) == (422, "invalid_input")


def request_bill(client, supplier, number, **overrides):
    body = build_document("PURCHASE_BILL", supplier, [build_charge(100)], **overrides)
    return client.post("/documents", body | {"supplier_bill_number": number})


def test_a_supplier_bill_number_is_refused_twice_in_one_year(owner, supplier):
    read_success(request_bill(owner, supplier, "A-1"))

    response = request_bill(owner, supplier, " a-1")

    assert read_error(response) == (409, "duplicate", "supplier_bill_number")


def test_a_supplier_bill_number_can_repeat_in_another_year(owner, supplier):
    read_success(request_bill(owner, supplier, "A-1"))

    assert request_bill(owner, supplier, "A-1", supplier_bill_date="2026-03-31").status_code == 201


def test_an_issued_invoice_takes_its_e_way_bill_and_irn(owner, customer, item):
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    body = {
        "eway_bill_number": "123456789012",
        "irn": "AB" * 32,
        "transport": {"vehicle_number": "GJ03AB1234"},
    }

    updated = owner.patch_json(f"/documents/{invoice['id']}/references", body)

    assert read_fields(updated, "eway_bill_number", "irn") == ("123456789012", "ab" * 32)
    assert updated["transport"]["vehicle_number"] == "GJ03AB1234"


def test_the_list_filters_by_overdue_date_text_and_source(owner, customer, item):
    order = submit_document(owner, "SO", customer, [build_line(item)], date="2026-05-01")
    convert_document(owner, order, "INVOICE")
    submit_document(owner, "INVOICE", customer, [build_line(item)], due_date="2099-01-01")

    def list_numbers(**filters):
        return [document["number"] for document in owner.list_records("/documents", **filters)]

    assert list_numbers(is_overdue=True) == ["INV/26-27/0001"]
    assert list_numbers(source_document_id=order["id"]) == ["INV/26-27/0001"]
    assert list_numbers(kind="INVOICE", date_from="2026-06-01") == ["INV/26-27/0002"]
    assert list_numbers(search="so/26") == ["SO/26-27/0001"]
    assert list_numbers(search="%") == []
