from uuid import UUID

import pytest

from dhuri.core import bulk_statements
from dhuri.inventory.models import Item, StockMove
from tests.support.database import record_queries
from tests.support.factories import create_item, move_stock


def test_update_stamps_the_row_with_the_next_revision(owner):
    item = create_item(owner)

    updated_item = owner.patch_json(f"/items/{item['id']}", {"name": "Seal"})

    assert updated_item["revision"] == item["revision"] + 1


def test_posted_row_cannot_be_updated(owner):
    move = move_stock(owner, create_item(owner), 5, unit_cost=10)

    with pytest.raises(TypeError, match="immutable"), owner.open_write_context() as context:
        context.get_row(StockMove, UUID(move["id"])).narration = "Edited"


def rename_items(owner, names):
    """Rename one new item for each of `names` in one flush. Return the items and the queries."""
    items = [create_item(owner) for _ in names]
    with record_queries(owner.engine) as queries, owner.open_write_context() as context:
        rows = context.get_rows(Item, [UUID(item["id"]) for item in items])
        for item, name in zip(items, names, strict=True):
            rows[UUID(item["id"])].name = name
    return items, queries


def test_rows_with_the_same_changed_fields_share_one_update(owner):
    _, queries = rename_items(owner, ["Nut", "Bolt", "Seal"])

    updates = [query for query in queries if query.replace("`", "").startswith("UPDATE items")]
    assert len(updates) == 1


def test_bulk_update_writes_and_stamps_each_row_of_every_batch(owner, monkeypatch):
    monkeypatch.setattr(bulk_statements, "MAX_CASE_ROW_COUNT", 2)
    names = ["Nut 5%s", "Bolt 1/2' \\", "सील"]

    items, _ = rename_items(owner, names)

    stored_items = [owner.get_json(f"/items/{item['id']}") for item in items]
    assert [item["name"] for item in stored_items] == names
    assert {item["revision"] for item in stored_items} == {items[-1]["revision"] + 1}


def test_bulk_update_audits_each_row(owner):
    items, _ = rename_items(owner, ["Nut", "Bolt"])

    entries = [owner.list_records("/audit-logs", entity_id=item["id"])[0] for item in items]
    assert [(entry["before"], entry["after"]) for entry in entries] == [
        ({"name": "Bearing"}, {"name": "Nut"}),
        ({"name": "Bearing"}, {"name": "Bolt"}),
    ]


def test_constructor_gives_each_row_its_own_defaults():
    first_item, second_item = Item(name="Nut"), Item()

    assert (first_item.name, second_item.name) == ("Nut", "")
    assert first_item.id != second_item.id
    assert first_item.custom is not second_item.custom
