import pytest

from tests.imports.factories import import_rows
from tests.support.clients import add_user
from tests.support.database import record_queries
from tests.support.factories import (
    create_branch,
    create_item,
    create_location,
    create_stocked_item,
    get_stock,
)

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
        ({"location": "Yard"}, 'There is no location "Yard". Add it first.'),
    ],
)
def test_a_refused_row_names_its_cause(owner, changes, expected_message):
    create_stocked_item(owner, 2, sku="B-1")

    assert import_rows(owner, "opening-stock", ROW | changes) == [expected_message]


def test_row_can_name_a_location_of_another_branch(owner):
    item = create_item(owner, sku="B-1")
    godown = create_location(owner, branch_id=create_branch(owner)["id"], name="Godown")

    import_rows(owner, "opening-stock", ROW | {"location": "Godown"})

    assert get_stock(owner, item, godown["id"]) == (5, 50)


def test_location_outside_the_callers_branches_is_not_found(owner):
    create_item(owner, sku="B-1")
    create_location(owner, branch_id=create_branch(owner)["id"], name="Godown")
    permissions = ["import.run", "stock.move", "item.view"]
    clerk = add_user(owner, permissions=permissions, branch_ids=[owner.branch_id])

    outcomes = import_rows(clerk, "opening-stock", ROW | {"location": "Godown"})

    assert outcomes == ['There is no location "Godown". Add it first.']


def test_items_named_by_code_are_found_with_one_query(owner):
    create_item(owner, sku="B-1")

    with record_queries(owner.engine) as queries:
        import_rows(owner, "opening-stock", ROW)

    assert sum("FROM items" in query for query in queries) == 1
