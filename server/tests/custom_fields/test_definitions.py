import pytest

from tests.custom_fields.factories import add_field, change_field
from tests.support.clients import add_user
from tests.support.documents import read_error, read_fields

DRAWING = {"entity": "items", "name": "Drawing"}


def test_staff_read_fields_but_cannot_add_them(owner):
    field_id = add_field(owner)
    keeper = add_user(owner, "store_keeper")

    assert [field["id"] for field in keeper.list_records("/custom-fields")] == [field_id]
    assert keeper.post("/custom-fields", DRAWING).status_code == 403


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"entity": "payments"}, "entity"),
        ({"type": "select"}, "options"),
        ({"type": "select", "options": ["EN8", "en8"]}, "options"),
        ({"options": ["EN8"]}, "options"),
        ({"document_kinds": ["INVOICE"]}, "document_kinds"),
        ({"entity": "documents", "document_kinds": ["MEMO"]}, "document_kinds"),
    ],
)
def test_invalid_definition_is_refused(owner, overrides, expected_field):
    response = owner.post("/custom-fields", DRAWING | overrides)

    assert read_error(response) == (422, "invalid_input", expected_field)


def test_name_is_unique_among_the_active_fields_of_an_entity(owner):
    retired_id = add_field(owner, is_retired=True)
    add_field(owner, name="DRAWING")
    add_field(owner, "parties")

    response = owner.patch(f"/custom-fields/{retired_id}", {"is_retired": False})

    assert read_error(response) == (409, "duplicate", "name")


def test_entity_and_type_do_not_change(owner):
    field = change_field(owner, add_field(owner), entity="parties", type="number", name="Part")

    assert read_fields(field, "entity", "type", "name") == ("items", "text", "Part")


def test_field_count_is_limited(owner):
    for index in range(50):
        add_field(owner, name=f"Field {index}")

    assert read_error(owner.post("/custom-fields", DRAWING)) == (409, "conflict")
