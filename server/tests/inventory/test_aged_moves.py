from importlib import import_module
from uuid import UUID

import pytest
from sqlalchemy import delete, select, update

from dhuri.inventory.models import AgedStockMove
from tests.support.clients import create_company
from tests.support.dates import get_past_time
from tests.support.factories import (
    create_item,
    create_location,
    move_stock,
    set_valuation,
    transfer_stock,
)

AGED_COLUMNS = AgedStockMove.__table__.c["location_id", "date", "received_on", "qty", "value"]


def list_aged_moves(connection, item):
    return sorted(connection.execute(select(*AGED_COLUMNS).filter_by(item_id=UUID(item["id"]))))


def test_only_the_part_older_than_thirty_days_is_recorded(owner):
    item = create_item(owner)
    move_stock(owner, item, 2, unit_cost=10, at=get_past_time(31))
    move_stock(owner, item, 5, unit_cost=20, at=get_past_time(30))

    move_stock(owner, item, -7)

    with owner.engine.connect() as connection:
        assert [(row.qty, row.value) for row in list_aged_moves(connection, item)] == [(-2, -20)]


def test_invariant_finds_an_aged_move_larger_than_its_move(http):
    owner = create_company(http)
    item = create_item(owner)
    move_stock(owner, item, 2, unit_cost=10, at=get_past_time(40))
    move_stock(owner, item, -1)

    with owner.engine.begin() as connection:
        connection.execute(update(AgedStockMove).filter_by(item_id=UUID(item["id"])).values(qty=-2))

    [violation] = owner.find_invariant_violations()
    assert violation.endswith("exceed the moves")


@pytest.mark.parametrize("valuation", ["FIFO", "LIFO", "WAVG"])
def test_backfill_equals_the_posted_rows(owner, valuation):
    migration = import_module("dhuri.migrations.versions.0037_create_aged_stock_moves")
    set_valuation(owner, valuation)
    item, location = create_item(owner), create_location(owner)
    move_stock(owner, item, 10, unit_cost=10, at=get_past_time(150))
    move_stock(owner, item, 10, unit_cost=20, at=get_past_time(100))
    move_stock(owner, item, -4, at=get_past_time(90))
    transfer_stock(owner, item, 12, location, at=get_past_time(50))
    move_stock(owner, item, -8, location_id=location["id"])

    with owner.engine.connect() as connection:
        posted_rows = list_aged_moves(connection, item)
        connection.execute(delete(AgedStockMove).filter_by(item_id=UUID(item["id"])))
        migration.backfill_item(connection, UUID(item["id"]).bytes, valuation)

        assert list_aged_moves(connection, item) == posted_rows != []
