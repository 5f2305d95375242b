import pytest

from tests.support.factories import create_item, create_stocked_item


def test_duplicate_sku_is_reported_at_its_field_whatever_its_case(owner):
    create_item(owner, sku="BO-6204")

    response = owner.post("/items", {"sku": "bo-6204", "name": "Other"})

    assert response.json()["field_errors"] == {"sku": "Bearing already has this SKU."}


def test_upc_a_barcode_duplicates_its_ean_13_spelling(owner):
    create_item(owner, barcode="036000291452")

    response = owner.post("/items", {"sku": "B", "name": "Other", "barcode": "0036000291452"})

    assert response.json()["field_errors"] == {"barcode": "Bearing already has this barcode."}


def test_blank_barcodes_do_not_collide(owner):
    create_item(owner, barcode="")

    assert create_item(owner, barcode=" ")["barcode"] is None


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "x" * 121, "Use at most 120 characters."),
        ("name", "  ", "Fill this in."),
        ("uom", "XYZ", "Choose a unit."),
        ("gst_rate", 17, "Choose one of the GST rates."),
        ("hsn", "84A2", "An HSN code has 4, 6 or 8 digits."),
    ],
)
def test_invalid_value_is_reported_at_its_field(owner, field, value, expected):
    response = owner.post("/items", {"sku": "A", "name": "Bearing", field: value})

    assert response.json()["field_errors"] == {field: expected}


def test_name_keeps_indian_scripts_and_markup(owner):
    assert create_item(owner, name="બેરિંગ <b>'; --")["name"] == "બેરિંગ <b>'; --"


def test_unit_cannot_change_once_the_item_has_had_stock(owner):
    item = create_stocked_item(owner, qty=5)

    assert owner.patch(f"/items/{item['id']}", {"uom": "KGS"}).status_code == 409


def test_update_refuses_null_for_a_required_field(owner):
    item = create_item(owner)

    assert owner.patch(f"/items/{item['id']}", {"name": None}).status_code == 422
