from uuid import UUID

import pytest

from dhuri.inventory.models import StockMove
from tests.support.factories import create_item, move_stock


def test_update_stamps_the_row_with_the_next_revision(owner):
    item = create_item(owner)

    updated_item = owner.patch_json(f"/items/{item['id']}", {"name": "Seal"})

    assert updated_item["revision"] == item["revision"] + 1


def test_posted_row_cannot_be_updated(owner):
    move = move_stock(owner, create_item(owner), 5, unit_cost=10)

    with pytest.raises(TypeError, match="immutable"), owner.open_write_context() as context:
        context.get_row(StockMove, UUID(move["id"])).narration = "Edited"
