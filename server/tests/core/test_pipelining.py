from contextlib import suppress
from uuid import UUID

import pytest
from sqlalchemy import text, update
from sqlalchemy.exc import DBAPIError

from dhuri.core.database_errors import is_transient_database_error
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.pipelining import PIPELINED
from dhuri.imports.rows import open_savepoint
from dhuri.inventory.models import Item
from tests.support.factories import create_item


def insert_item(context, sku):
    context.insert_records(Item, [{"sku": sku}])


def insert_duplicate(context, item):
    context.insert_records(Item, [{"id": UUID(item["id"]), "sku": "DUPLICATE"}])


def insert_refused_item(context):
    with suppress(InvalidInputError), open_savepoint(context):
        insert_item(context, "REFUSED")
        raise InvalidInputError("Refused.")


def list_skus(client):
    return [item["sku"] for item in client.list_records("/items")]


@pytest.fixture
def item(owner):
    return create_item(owner, sku="STORED")


def test_statement_returns_before_the_database_has_run_it(owner):
    lock = {"name": owner.company_id}
    with owner.engine.connect() as holder, owner.engine.connect() as waiter:
        holder.execute(text("DO GET_LOCK(:name, 0)"), lock)

        waiter.execute(text("SET @is_held = GET_LOCK(:name, 5)"), lock, execution_options=PIPELINED)
        holder.execute(text("DO RELEASE_LOCK(:name)"), lock)

        assert waiter.scalar(text("SELECT @is_held AND RELEASE_LOCK(:name)"), lock) == 1


def test_next_query_sees_the_statement(owner):
    with owner.open_write_context() as context:
        insert_item(context, "NUT")

        assert context.session.exec(context.select_rows(Item)).one().sku == "NUT"


def test_error_of_the_last_statement_rolls_back_the_transaction(owner, item):
    def insert_items(context):
        insert_item(context, "NUT")
        insert_duplicate(context, item)

    with pytest.raises(ConflictError), owner.open_write_context() as context:
        insert_items(context)

    assert list_skus(owner) == ["STORED"]


def test_unread_error_prevents_a_commit(owner, item):
    def rename_item_and_fail(connection):
        connection.execute(update(Item).filter_by(id=UUID(item["id"])).values(sku="RENAMED"))
        connection.execute(text("DELETE FROM missing_table"), execution_options=PIPELINED)

    with pytest.raises(DBAPIError), owner.engine.begin() as connection:
        rename_item_and_fail(connection)

    assert list_skus(owner) == ["STORED"]


def test_unread_error_does_not_prevent_a_rollback(owner, item):
    def insert_items_and_raise(context):
        insert_item(context, "NUT")
        insert_duplicate(context, item)
        raise InvalidInputError("Refused.")

    with pytest.raises(InvalidInputError), owner.open_write_context() as context:
        insert_items_and_raise(context)
    create_item(owner, sku="WASHER")

    assert list_skus(owner) == ["STORED", "WASHER"]


def test_rollback_to_a_savepoint_does_not_hide_an_earlier_error(owner, item):
    def insert_items(context):
        insert_duplicate(context, item)
        insert_refused_item(context)

    with pytest.raises(ConflictError), owner.open_write_context() as context:
        insert_items(context)


def test_rollback_to_a_savepoint_does_not_hide_an_error_inside_it(owner, item):
    def insert_refused_duplicate(context):
        with suppress(InvalidInputError), open_savepoint(context):
            insert_duplicate(context, item)
            raise InvalidInputError("Refused.")

    with pytest.raises(ConflictError), owner.open_write_context() as context:
        insert_refused_duplicate(context)


def test_rollback_to_a_savepoint_undoes_an_unread_statement(owner):
    with owner.open_write_context() as context:
        insert_item(context, "BOLT")
        insert_refused_item(context)

    assert list_skus(owner) == ["BOLT"]


def test_connection_lost_during_a_statement_is_a_transient_error(owner):
    with pytest.raises(DBAPIError) as error_info, owner.open_write_context() as context:
        context.execute_bulk(text("KILL CONNECTION_ID()"), None)

    assert is_transient_database_error(error_info.value)
