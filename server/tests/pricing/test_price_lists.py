import pytest

from tests.support.clients import add_user
from tests.support.documents import build_line, create_draft
from tests.support.factories import create_item, create_party
from tests.support.responses import read_error


@pytest.fixture
def item(owner):
    return create_item(
        owner, sale_rate=120, purchase_rate=60, alternate_units=[{"uom": "BOX", "ratio": 50}]
    )


@pytest.fixture
def price_list(owner, item):
    lines = [
        {"item_id": item["id"], "min_qty": 10, "rate": 100},
        {"item_id": item["id"], "min_qty": 100, "rate": "92.5"},
    ]
    return owner.post_json("/price-lists", {"name": "Dealers", "lines": lines})


def list_rates(price_list):
    return [line["rate"] for line in price_list["lines"]]


@pytest.mark.parametrize(
    ("kind", "qty", "uom", "expected"),
    [
        ("SO", 9, "NOS", "120.0000"),
        ("SO", 99, "NOS", "100.0000"),
        ("SO", 100, "NOS", "92.5000"),
        ("SO", 2, "BOX", "4625.0000"),
        ("PO", 100, "NOS", "60.0000"),
    ],
)
def test_a_rate_comes_from_the_party_list_and_then_the_item(
    owner, item, price_list, kind, qty, uom, expected
):
    party = create_party(owner, price_list_id=price_list["id"])

    draft = create_draft(owner, kind, party, [build_line(item, qty, rate=None, uom=uom)])

    assert list_rates(draft) == [expected]


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        ({"change_pct": 5}, ["105.0000", "97.1300"]),
        ({"change_pct": -10, "is_rounded_to_rupee": True}, ["90.0000", "83.0000"]),
    ],
)
def test_a_bulk_change_applies_to_every_break(owner, price_list, change, expected):
    assert (
        list_rates(owner.post_json(f"/price-lists/{price_list['id']}/change-rates", change))
        == expected
    )


def set_rates(client, price_list, **body):
    return client.post_json(f"/price-lists/{price_list['id']}/set-rates", body)


def test_setting_rates_replaces_only_the_named_items(owner, item, price_list):
    set_rates(owner, price_list, lines=[{"item_id": create_item(owner)["id"], "rate": 7}])
    lines = [{"item_id": item["id"], "min_qty": 10, "rate": 99}]

    assert list_rates(set_rates(owner, price_list, lines=lines)) == ["7.0000", "99.0000"]


def test_removing_an_item_keeps_the_rates_of_the_others(owner, item, price_list):
    set_rates(owner, price_list, lines=[{"item_id": create_item(owner)["id"], "rate": 7}])

    assert list_rates(set_rates(owner, price_list, removed_item_ids=[item["id"]])) == ["7.0000"]


def test_a_repeated_break_is_refused(owner, item):
    lines = [{"item_id": item["id"], "rate": rate} for rate in (1, 2)]

    response = owner.post("/price-lists", {"name": "Retail", "lines": lines})

    assert read_error(response) == (422, "invalid_input", "lines.1.min_qty")


def test_a_store_keeper_reads_sales_lists_only(owner, price_list):
    owner.post_json("/price-lists", {"name": "Steel contract", "side": "purchase"})
    store_keeper = add_user(owner, "store_keeper")

    assert [row["name"] for row in store_keeper.list_records("/price-lists")] == ["Dealers"]


def test_a_store_keeper_cannot_change_a_list(owner, price_list):
    path = f"/price-lists/{price_list['id']}"

    assert add_user(owner, "store_keeper").patch(path, {"archived": True}).status_code == 403
