from uuid import UUID

import pytest
from sqlalchemy import select, update

from dhuri.inventory.models import StockSnapshot
from dhuri.inventory.snapshots import check_snapshots, create_missing_snapshots
from tests.support.database import record_queries
from tests.support.factories import create_item, create_location, move_stock, transfer_stock


def create_snapshots(client):
    create_missing_snapshots(client.runtime, UUID(client.company_id))


def list_snapshots(client, item):
    columns = StockSnapshot.__table__.c
    statement = select(columns.date, columns.in_qty - columns.out_qty, columns.value).filter_by(
        item_id=UUID(item["id"])
    )
    with client.open_read_context() as context:
        rows = context.execute_query(statement)
        return sorted((str(day), qty, value) for day, qty, value in rows)


@pytest.fixture
def item(owner):
    """10 at ₹10 arrive in May 2025, 4 leave in November, and 1 leaves today."""
    item = create_item(owner)
    move_stock(owner, item, 10, unit_cost=10, at="2025-05-10T06:00:00Z")
    move_stock(owner, item, -4, at="2025-11-20T06:00:00Z")
    move_stock(owner, item, -1)
    return item


def test_each_past_quarter_with_moves_gets_a_snapshot(owner, item):
    create_snapshots(owner)

    assert list_snapshots(owner, item) == [("2025-06-30", 10, 100), ("2025-12-31", 6, 60)]


def test_second_run_writes_nothing(owner, item):
    create_snapshots(owner)
    revision = owner.get_revision()

    create_snapshots(owner)

    assert owner.get_revision() == revision


@pytest.mark.parametrize(
    ("move_date", "expected_quantities"),
    [
        ("2025-06-30", [8, 4]),
        ("2025-07-01", [10, 4]),
        ("2025-12-31", [10, 4]),
        ("2026-01-01", [10, 6]),
    ],
)
def test_backdated_move_changes_the_snapshots_from_its_date(
    owner, item, move_date, expected_quantities
):
    create_snapshots(owner)

    move_stock(owner, item, -2, at=f"{move_date}T06:00:00Z")

    assert [qty for _, qty, _ in list_snapshots(owner, item)] == expected_quantities


def test_backdated_move_adds_a_new_item_to_the_snapshots(owner, item):
    create_snapshots(owner)
    new_item = create_item(owner)

    move_stock(owner, new_item, 3, unit_cost=5, at="2025-08-01T06:00:00Z")

    assert list_snapshots(owner, new_item) == [("2025-12-31", 3, 15)]


def test_later_snapshots_stay_current_after_an_earlier_one_is_added(owner, item):
    create_snapshots(owner)
    move_stock(owner, item, -1, at="2025-08-01T06:00:00Z")
    create_snapshots(owner)

    move_stock(owner, item, -1, at="2025-12-01T06:00:00Z")

    assert [qty for _, qty, _ in list_snapshots(owner, item)] == [10, 9, 4]


@pytest.mark.parametrize("name", ["stock-valuation", "stock-register", "inventory-aging"])
@pytest.mark.parametrize("end_date", ["2025-06-20", "2025-06-30", "2025-09-05", "2025-11-10"])
def test_report_from_a_snapshot_equals_the_report_from_the_moves(owner, item, name, end_date):
    sold_out_item = create_item(owner)
    move_stock(owner, sold_out_item, 2, unit_cost=7, at="2025-06-05T06:00:00Z")
    move_stock(owner, sold_out_item, -2, at="2025-06-25T06:00:00Z")
    transfer_stock(owner, item, 1, create_location(owner), at="2025-06-28T06:00:00Z")
    period = {"from": "2025-06-01", "to": end_date}
    expected = owner.get_json(f"/reports/{name}", **period)
    create_snapshots(owner)

    with record_queries(owner.engine) as queries:
        report = owner.get_json(f"/reports/{name}", **period)

    assert any("sum(stock_snapshots.value)" in query for query in queries)
    assert (report["rows"], report["totals"]) == (expected["rows"], expected["totals"])


def test_slow_movers_count_only_the_usage_of_their_window(owner, item):
    move_stock(owner, item, -1, at="2026-01-05T06:00:00Z")
    move_stock(owner, item, -2, at="2026-05-05T06:00:00Z")
    transfer_stock(owner, item, 1, create_location(owner), at="2026-11-05T06:00:00Z")
    create_snapshots(owner)

    with record_queries(owner.engine) as queries:
        [row] = owner.get_json("/reports/slow-movers", days=365)["rows"]

    assert any("sum(stock_snapshots.out_qty)" in query for query in queries)
    assert (row["qty"], row["out_qty"]) == ("2.000", "3.000")


def test_invariant_check_reports_a_wrong_snapshot(owner, item):
    create_snapshots(owner)
    statement = (
        update(StockSnapshot).filter_by(item_id=UUID(item["id"]), out_qty=0).values(in_qty=9)
    )

    with owner.open_write_context() as context, context.session.begin_nested() as savepoint:
        context.execute_bulk(statement, None)
        violations = list(check_snapshots(context))
        savepoint.rollback()

    assert violations == [
        f"item {item['id']}: the snapshot of 2025-06-30 differs from the monthly totals"
    ]
