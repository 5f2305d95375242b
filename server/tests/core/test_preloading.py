from uuid import UUID, uuid4

import pytest
from sqlalchemy import true, update

from dhuri.core.caller import build_system_caller
from dhuri.core.errors import NotFoundError
from dhuri.core.tenancy import Company
from dhuri.core.transaction import open_write_context
from dhuri.inventory.models import Item
from tests.support.database import record_queries
from tests.support.factories import create_item, create_party


def list_item_names(context):
    return [item.name for item in context.list_rows(Item, true())]


def open_preloaded_context(owner, write_concurrently=lambda: None):
    """Preload the items, and call `write_concurrently` before the lock is taken."""

    def preload_items(context):
        list_item_names(context)
        write_concurrently()

    caller = build_system_caller(UUID(owner.company_id))
    return open_write_context(owner.engine, caller, preload_items)


@pytest.fixture(autouse=True)
def item(owner):
    return create_item(owner, name="Bolt")


def test_rows_are_not_read_again_after_a_write_to_another_table(owner):
    with (
        open_preloaded_context(owner, lambda: create_party(owner)) as context,
        record_queries(owner.engine) as queries,
    ):
        names = list_item_names(context)

    assert (names, queries) == (["Bolt"], [])


def test_row_that_changes_before_the_lock_is_read_again(owner, item):
    def rename_item():
        owner.patch_json(f"/items/{item['id']}", {"name": "Screw"})

    with open_preloaded_context(owner, rename_item) as context:
        assert list_item_names(context) == ["Screw"]


def test_row_that_is_added_before_the_lock_is_found(owner):
    with open_preloaded_context(owner, lambda: create_item(owner, name="Nut")) as context:
        assert list_item_names(context) == ["Bolt", "Nut"]


def test_rows_are_read_again_in_a_new_sync_epoch(owner, item):
    def replace_company_data():
        with owner.engine.begin() as connection:
            connection.execute(update(Item).filter_by(id=UUID(item["id"])).values(name="Screw"))
            company = update(Company).filter_by(id=UUID(owner.company_id))
            connection.execute(company.values(sync_epoch=uuid4()))

    with open_preloaded_context(owner, replace_company_data) as context:
        assert list_item_names(context) == ["Screw"]


def test_revision_follows_a_write_before_the_lock(owner):
    revision = owner.get_revision()

    with open_preloaded_context(owner, lambda: create_party(owner)) as context:
        assert context.revision == revision + 2


def test_query_sees_a_row_that_its_own_transaction_has_added(owner):
    with open_preloaded_context(owner) as context:
        context.insert_records(Item, [{"sku": "NUT", "name": "Nut"}])

        assert list_item_names(context) == ["Bolt", "Nut"]


def test_change_to_a_preloaded_row_is_stored(owner, item):
    with open_preloaded_context(owner) as context:
        context.list_rows(Item, true())[0].name = "Screw"

    assert owner.get_json(f"/items/{item['id']}")["name"] == "Screw"


def test_refusal_by_the_preloader_leaves_the_decision_to_the_service(owner):
    def raise_not_found(_context):
        raise NotFoundError("This item was not found.")

    caller = build_system_caller(UUID(owner.company_id))

    with open_write_context(owner.engine, caller, raise_not_found) as context:
        assert list_item_names(context) == ["Bolt"]
