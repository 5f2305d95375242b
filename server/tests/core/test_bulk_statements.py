from uuid import UUID

import pytest

from dhuri.core import bulk_statements
from dhuri.core.errors import InvalidInputError
from dhuri.inventory.models import Item
from tests.support.database import record_queries
from tests.support.factories import create_item

SQL_SYNTAX_NAMES = [
    '1/2\' "pipe"',
    "back\\",
    "100% %s",
    "'),('x",
    "'; DO '",
    "{0} {}",
    "a\0b",
    "नट\n🔩",
]


def insert_items(context, names):
    records = [{"sku": str(index), "name": name} for index, name in enumerate(names)]
    context.insert_records(Item, records)


def list_item_names(client):
    return [item["name"] for item in client.list_records("/items")]


def test_insert_stores_text_with_sql_syntax_unchanged(owner):
    with owner.open_write_context() as context:
        insert_items(context, SQL_SYNTAX_NAMES)

    assert list_item_names(owner) == SQL_SYNTAX_NAMES


def test_update_stores_text_with_sql_syntax_unchanged(owner):
    records = [{"id": UUID(create_item(owner)["id"]), "name": name} for name in SQL_SYNTAX_NAMES]

    with owner.engine.begin() as connection:
        bulk_statements.execute_update(connection, Item, records)

    assert set(list_item_names(owner)) == set(SQL_SYNTAX_NAMES)


def test_insert_stores_runs_of_one_value_and_of_nulls(owner):
    rates = [None, 5, 5, None, 5, 6]
    records = [{"sku": str(index), "sale_rate": rate} for index, rate in enumerate(rates)]

    with owner.open_write_context() as context:
        context.insert_records(Item, records)

    stored_rates = [item["sale_rate"] for item in owner.list_records("/items")]
    assert stored_rates == [rate and f"{rate}.0000" for rate in rates]


def test_long_insert_is_split_into_several_statements(owner, monkeypatch):
    monkeypatch.setattr(bulk_statements, "MAX_VALUES_LENGTH", 1)

    with record_queries(owner.engine) as queries, owner.open_write_context() as context:
        insert_items(context, ["Nut", "Bolt", "Seal"])

    assert sum(query.startswith("INSERT INTO `items`") for query in queries) == 3
    assert list_item_names(owner) == ["Nut", "Bolt", "Seal"]


def test_error_of_an_insert_does_not_show_its_values(owner):
    with pytest.raises(InvalidInputError) as error_info, owner.open_write_context() as context:
        insert_items(context, ["Confidential" * 20])

    database_message = str(error_info.value.__cause__)
    assert "Data too long" in database_message
    assert "Confidential" not in database_message
