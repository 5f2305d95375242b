import pytest

from tests.custom_fields.factories import add_field
from tests.imports.factories import import_rows

ROWS = {
    "items": {"sku": "N-1", "name": "Nut"},
    "parties": {"type": "customer", "name": "Deccan Pumps", "state_code": "27"},
    "employees": {"code": "E-1", "name": "Test Operator", "doj": "2026-04-01"},
}


@pytest.mark.parametrize("entity", ROWS)
def test_imported_custom_values_are_validated_and_stored(owner, entity):
    field_id = add_field(owner, entity, "Rating", type="number", is_required=True)
    row = ROWS[entity]

    outcomes = import_rows(owner, entity, row, row | {"custom": {field_id: "4.50"}})

    assert outcomes == ["Fill in Rating.", "added"]
    assert owner.list_records(f"/{entity}")[0]["custom"] == {field_id: "4.5"}
