import pytest

from tests.imports.factories import import_rows
from tests.support.factories import create_item, create_location, create_stocked_item, get_stock

ROW = {"item": "B-1", "qty": 5, "unit_cost": 10}


def test_stock_goes_to_the_named_location_once(owner):
    item, location = create_item(owner, sku="B-1"), create_location(owner)
    rows = [ROW, {"item": "bearing", "location": "shop floor", "qty": 3, "value": 100}]

    assert import_rows(owner, "opening-stock", *rows) == ["added", "added"]
    assert import_rows(owner, "opening-stock", *rows) == ["existing", "existing"]
    assert get_stock(owner, item) == (5, 50)
    assert get_stock(owner, item, location["id"]) == (3, 100)


def test_batches_of_one_item_can_arrive_in_separate_requests(owner):
    item = create_item(owner, sku="B-1", is_batch_tracked=True)

    import_rows(owner, "opening-stock", ROW | {"batch_number": "a"})
    import_rows(owner, "opening-stock", ROW | {"batch_number": "b"})

    assert get_stock(owner, item) == (10, 100)


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({}, "Bearing already has stock entries at Main store. Correct it with a count."),
        ({"item": "X"}, 'There is no item "X". Import or add it first.'),
        ({"uom": "KGS"}, "Bearing is counted in pcs, not kg."),
        ({"location": "Yard"}, 'This branch has no location "Yard". Add it first.'),
    ],
)
def test_a_refused_row_names_its_cause(owner, changes, expected_message):
    create_stocked_item(owner, 2, sku="B-1")

    assert import_rows(owner, "opening-stock", ROW | changes) == [expected_message]
