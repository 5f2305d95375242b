from uuid import uuid4

from sqlalchemy import inspect

from dhuri.core.entities import ENTITIES
from dhuri.core.index_hints import find_index_name
from tests.support.documents import build_line, create_draft
from tests.support.factories import create_item, create_party


def test_text_that_json_escapes_is_returned_unchanged(owner):
    name = 'Bolt 1/2" \\ बोल्ट 🔩'

    assert create_item(owner, name=name)["name"] == name


def test_document_of_500_lines_returns_all_of_them_in_order(owner):
    item = create_item(owner)
    lines = [build_line(item, qty=qty) for qty in range(1, 501)]

    draft = create_draft(owner, "QUOTE", create_party(owner), lines)

    assert [float(line["qty"]) for line in draft["lines"]] == list(range(1, 501))


def test_lines_keep_their_order_when_their_ids_descend(owner):
    item = create_item(owner)
    line_ids = sorted((str(uuid4()) for _ in range(3)), reverse=True)
    lines = [build_line(item, id=line_id) for line_id in line_ids]

    draft = create_draft(owner, "QUOTE", create_party(owner), lines)

    assert [line["id"] for line in draft["lines"]] == line_ids


def test_longest_escaped_text_of_a_line_is_returned_whole(owner):
    description = '🔩"' * 250
    line = build_line(create_item(owner), description=description)

    draft = create_draft(owner, "QUOTE", create_party(owner), [line])

    assert draft["lines"][0]["description"] == description


def test_forced_index_of_each_child_table_starts_with_its_parent_field(http):
    inspector = inspect(http.app.state.runtime.engine)
    models = [model for entity in ENTITIES.values() for model in entity.children.values()]

    for model in models:
        table = model.__table__
        indexes = {index["name"]: index for index in inspector.get_indexes(table.name)}
        index = indexes[find_index_name(table.c[model.parent_field])]
        assert index["column_names"][0] == model.parent_field
