import pytest

from tests.custom_fields.factories import add_field, change_field
from tests.report_builder.factories import build_filter, fetch_result
from tests.support.factories import create_item
from tests.support.reports import read_cells


def create_items(client, field_id, values):
    for name, value in zip("ABC", [*values, None], strict=True):
        create_item(client, name=name, custom={field_id: value})


@pytest.mark.parametrize(
    ("definition", "values", "condition"),
    [
        ({"type": "text"}, ["Blue", "Red"], ("contains", "rED")),
        ({"type": "number"}, [9, 10], ("greater_than", "9.5")),
        ({"type": "date"}, ["2026-12-31", "2027-01-08"], ("at_least", "2027-01-01")),
        ({"type": "select", "options": ["EN8", "EN19"]}, ["EN8", "EN19"], ("one_of", ["EN19"])),
    ],
)
def test_filter_compares_by_type(owner, definition, values, condition):
    field_id = add_field(owner, **definition)
    create_items(owner, field_id, values)

    table = fetch_result(
        owner, "items", ["name", field_id], filters=[build_filter(field_id, *condition)]
    )

    assert read_cells(table, "name") == [("B",)]


def test_numbers_sort_by_value(owner):
    field_id = add_field(owner, type="number")
    create_items(owner, field_id, [9, 10])

    table = fetch_result(owner, "items", [field_id], sort_by=field_id, is_descending=True)

    assert read_cells(table, field_id) == [("10.0000",), ("9.0000",), (None,)]


def test_rows_group_by_a_retired_field(owner):
    field_id = add_field(owner)
    create_items(owner, field_id, ["D-1", "D-1"])
    change_field(owner, field_id, is_retired=True)

    table = fetch_result(owner, "items", ["name"], group_by=field_id, is_summary=True)

    assert table["columns"][0]["label"] == "Drawing (retired)"
    assert len(table["rows"]) == 2


def test_key_may_equal_that_of_a_built_in_field(owner):
    field_id = add_field(owner, key="name")
    create_item(owner, name="Shaft", custom={"name": "D-1"})

    table = fetch_result(owner, "items", ["name", field_id])

    assert read_cells(table, "name", field_id) == [("Shaft", "D-1")]


def test_filter_on_a_removed_option_keeps_running(owner):
    field_id = add_field(owner, type="select", options=["EN8", "EN19"])
    create_items(owner, field_id, ["EN8", "EN19"])
    change_field(owner, field_id, options=["EN8"])

    filters = [build_filter(field_id, "one_of", ["EN19"])]
    table = fetch_result(owner, "items", ["name"], filters=filters)

    assert read_cells(table, "name") == [("B",)]
