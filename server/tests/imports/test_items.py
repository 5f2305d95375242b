import pytest

from tests.imports.factories import build_import, import_rows
from tests.support.clients import add_user, create_company
from tests.support.database import record_queries
from tests.support.factories import create_item, get_account_balances, get_stock

BOLT = {"sku": "00420", "name": "Bolt", "purchase_rate": 450, "opening_stock": {"qty": 12}}
NUT = {"sku": "N-1", "name": "Nut"}


def test_opening_stock_is_credited_to_opening_balances(owner):
    import_rows(owner, "items", BOLT)

    [item] = owner.list_records("/items")
    assert get_stock(owner, item) == (12, 5400)
    assert get_account_balances(owner) == {"inventory": 5400, "opening_balance": -5400}


def test_repeating_an_interrupted_import_adds_only_the_rest(owner):
    import_rows(owner, "items", BOLT)

    assert import_rows(owner, "items", BOLT, NUT) == ["existing", "added"]
    assert get_account_balances(owner)["inventory"] == 5400


@pytest.mark.parametrize("changes", [{"sku": ""}, {"sku": "420"}, {"name": "BOLT"}])
def test_a_respelled_row_matches_the_stored_item(owner, changes):
    import_rows(owner, "items", BOLT)

    assert import_rows(owner, "items", BOLT | changes) == ["existing"]


def test_a_stored_item_without_stock_gains_its_opening_stock(owner):
    item = create_item(owner, sku="00420", name="Bolt", purchase_rate=450)

    assert import_rows(owner, "items", BOLT) == ["updated"]
    assert get_stock(owner, item) == (12, 5400)


def test_generated_codes_continue_across_requests(owner):
    import_rows(owner, "items", {"name": "Washer"})
    import_rows(owner, "items", {"name": "Washer"}, {"name": "Pin"})

    assert [item["sku"] for item in owner.list_records("/items")] == ["AUTO-000001", "AUTO-000002"]


def test_an_invalid_value_is_reported_with_its_line_and_field(owner):
    outcomes = owner.post_json("/imports/items", build_import([BOLT, NUT | {"hsn": "12A"}]))["rows"]

    assert outcomes[0]["status"] == "added"
    assert outcomes[1] == {
        "line": 3,
        "status": "refused",
        "field": "hsn",
        "message": "An HSN code has 4, 6 or 8 digits.",
    }


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"sku": "b-1"}, "Bearing already has the code B-1."),
        ({"barcode": "0036000291452"}, "Bearing already has this barcode."),
        ({"opening_stock": {"qty": 1}}, "Enter the cost of Nut."),
        ({"gst_treatment": "exempt", "gst_rate": 5}, "An item without GST has a rate of 0%."),
    ],
)
def test_a_refused_row_creates_no_item(owner, changes, expected_message):
    create_item(owner, sku="B-1", barcode="036000291452")

    assert import_rows(owner, "items", NUT | changes) == [expected_message]
    assert len(owner.list_records("/items")) == 1


def test_opening_stock_needs_the_permission_to_move_stock(owner):
    user = add_user(owner, permissions=["import.run", "item.create"])

    assert import_rows(user, "items", BOLT, NUT) == [
        "You do not have permission to move stock in, out and across.",
        "added",
    ]


def test_a_location_of_another_company_is_not_found(owner, http):
    body = build_import([BOLT], location_id=create_company(http).location_id)

    assert owner.post("/imports/items", body).status_code == 404


def test_new_items_are_not_read_back_for_their_opening_stock(owner):
    with record_queries(owner.engine) as queries:
        import_rows(owner, "items", BOLT)

    assert not any("items.id IN" in query for query in queries)
    assert owner.list_records("/items")[0]["latest_cost"] == "450.000000"
