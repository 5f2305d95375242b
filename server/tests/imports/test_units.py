import pytest

from tests.imports.factories import import_rows
from tests.support.factories import create_item, get_stock

BOXES = {"item": "B-1", "uom": "BOX"}


@pytest.fixture(autouse=True)
def item(owner):
    units = [{"uom": "BOX", "ratio": 12}]
    return create_item(owner, sku="B-1", purchase_rate=10, alternate_units=units)


@pytest.mark.parametrize(("cost", "expected_value"), [({"unit_cost": 100}, 500), ({}, 600)])
def test_opening_stock_in_boxes_is_stored_in_pieces(owner, item, cost, expected_value):
    import_rows(owner, "opening-stock", BOXES | {"qty": 5} | cost)

    assert get_stock(owner, item) == (60, expected_value)


def test_opening_stock_in_boxes_is_not_repeated(owner):
    import_rows(owner, "opening-stock", BOXES | {"qty": 5})

    assert import_rows(owner, "opening-stock", BOXES | {"qty": 5}) == ["existing"]


def test_a_stored_item_gains_stock_in_the_unit_of_the_row(owner, item):
    import_rows(owner, "items", {"name": "Bearing", "uom": "BOX", "opening_stock": {"qty": 5}})

    assert get_stock(owner, item) == (60, 600)


def test_a_rate_per_box_is_stored_per_piece(owner):
    import_rows(owner, "prices", BOXES | {"min_qty": 2, "rate": 600}, name="Dealers")

    [line] = owner.list_records("/price-lists")[0]["lines"]
    assert (line["min_qty"], line["rate"]) == ("24.000", "50.0000")


def test_a_component_in_boxes_is_stored_in_pieces(owner):
    create_item(owner, name="Hub")
    components = [BOXES | {"qty": 2}]

    import_rows(owner, "boms", {"product": "Hub", "output_qty": 1, "components": components})

    assert owner.list_records("/boms")[0]["lines"][0]["qty"] == "24.000"


def test_a_row_without_a_unit_is_refused_for_an_item_with_a_larger_unit(owner):
    assert import_rows(owner, "opening-stock", {"item": "B-1", "qty": 5}) == [
        "Bearing is counted in pcs or box. Say which in a Unit column."
    ]
