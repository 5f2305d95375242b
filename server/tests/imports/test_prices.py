from tests.imports.factories import import_rows
from tests.support.factories import create_item


def test_a_later_import_changes_its_rates_and_keeps_the_others(owner):
    create_item(owner, sku="B-1")
    rows = [
        {"item": "B-1", "min_qty": qty, "rate": rate} for qty, rate in [(0, 10), (50, 9), (99, 8)]
    ]
    import_rows(owner, "prices", *rows, name="Dealers")

    statuses = import_rows(owner, "prices", rows[0] | {"rate": 11}, rows[1], name="dealers")

    [price_list] = owner.list_records("/price-lists")
    assert statuses == ["updated", "existing"]
    assert [line["rate"] for line in price_list["lines"]] == ["11.0000", "9.0000", "8.0000"]


def test_purchase_rates_do_not_overwrite_a_sales_list(owner):
    owner.post_json("/price-lists", {"name": "Dealers"})

    response = owner.post("/imports/prices", {"rows": [], "name": "Dealers", "side": "purchase"})

    assert response.status_code == 409
