import pytest

from tests.custom_fields.factories import add_field, change_field
from tests.support.clients import add_user
from tests.support.responses import read_error, read_fields

DRAWING = {"entity": "items", "label": "Drawing"}


def test_staff_read_fields_but_cannot_add_them(owner):
    field_id = add_field(owner)
    store_keeper = add_user(owner, "store_keeper")

    assert [field["id"] for field in store_keeper.list_records("/custom-fields")] == [field_id]
    assert store_keeper.post("/custom-fields", DRAWING).status_code == 403


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"entity": "payments"}, "entity"),
        ({"key": "drawing.number"}, "key"),
        ({"key": "constructor"}, "key"),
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


def test_label_is_unique_among_the_active_fields_of_an_entity(owner):
    retired_id = add_field(owner, is_retired=True)
    add_field(owner, label="DRAWING")
    add_field(owner, "parties")

    response = owner.patch(f"/custom-fields/{retired_id}", {"is_retired": False})

    assert read_error(response) == (409, "duplicate", "label")


def test_entity_and_type_do_not_change(owner):
    field = change_field(owner, add_field(owner), entity="parties", type="number", label="Part")

    assert read_fields(field, "entity", "type", "label") == ("items", "text", "Part")


def test_field_count_is_limited(owner):
    for index in range(50):
        add_field(owner, label=f"Field {index}")

    assert read_error(owner.post("/custom-fields", DRAWING)) == (409, "conflict")


def test_key_is_unique_among_all_fields_of_an_entity(owner):
    add_field(owner, label="Old drawing", key="drawing", is_retired=True)
    add_field(owner, "parties", key="drawing")

    response = owner.post("/custom-fields", DRAWING | {"key": "drawing"})

    assert read_error(response) == (409, "duplicate", "key")


def test_key_does_not_change(owner):
    field = change_field(owner, add_field(owner, key="drawing"), key="part")

    assert field["key"] == "drawing"


def test_client_of_the_first_release_writes_and_reads_the_label_as_name(owner):
    created = owner.post_json("/custom-fields", {"entity": "items", "name": "Drawing"})

    renamed = change_field(owner, created["id"], name="Part")

    assert read_fields(created, "key", "label", "name") == (created["id"], "Drawing", "Drawing")
    assert read_fields(renamed, "label", "name") == ("Part", "Part")
