from importlib import import_module
from uuid import UUID

import pytest

from dhuri.core.dates import get_business_date
from tests.production.factories import (
    build_item_line,
    create_released_order,
    create_shaft_bom,
    get_order,
    get_stock_by_location_type,
    inspect_output,
    issue_material,
    run_order_action,
    send_inspection,
    send_inspection_reversal,
)
from tests.report_builder.factories import fetch_result
from tests.support.clients import add_user, read_success
from tests.support.factories import create_item, get_account_balances, get_stock, move_stock
from tests.support.responses import read_error
from tests.support.vouchers import lock_books

OPERATIONS = [
    {"process": "Turning", "rate_basis": "piece", "rate": 7},
    {"process": "Deburring", "rate_basis": "piece", "rate": 3},
]


@pytest.fixture
def order(owner, steel):
    """10 shafts wait for QC. They take ₹1,100 of steel and ₹100 of work, and leave ₹20 of scrap."""
    by_products = [build_item_line(create_item(owner, name="Turnings"), "0.2", rate=10)]
    bom = create_shaft_bom(owner, steel, operations=OPERATIONS, by_products=by_products)
    released_order = create_released_order(owner, bom)
    issue_material(owner, released_order, steel, 12)
    return run_order_action(owner, released_order, "record-output", qty=10)


@pytest.fixture
def inspection(owner, order):
    return read_success(send_inspection(owner, order, 10))


@pytest.mark.parametrize(("accepted_qty", "rejected_qty"), [(8, 2), (0, 10), (3, 1)])
def test_reversal_restores_the_order_and_the_books(owner, order, accepted_qty, rejected_qty):
    balances = get_account_balances(owner)
    inspection = read_success(send_inspection(owner, order, accepted_qty, rejected_qty))

    read_success(send_inspection_reversal(owner, inspection))

    assert get_order(owner, order) | {"revision": 0} == order | {"revision": 0}
    assert get_account_balances(owner) == balances


def test_reversed_lot_is_inspected_again(owner, order, steel, inspection):
    read_success(send_inspection_reversal(owner, inspection))

    assert inspect_output(owner, order, 8, 2)["status"] == "completed"
    stock = get_stock_by_location_type(owner, order["item_id"])
    assert stock == {"warehouse": (8, 1180), "rejection": (2, 0)}
    assert get_stock(owner, steel) == (78, 3900)


def test_reversal_leaves_a_later_lot_in_stock(owner, order):
    first_inspection = read_success(send_inspection(owner, order, 3, 1))
    inspect_output(owner, order, 6)

    read_success(send_inspection_reversal(owner, first_inspection))

    assert get_stock_by_location_type(owner, order["item_id"]) == {"warehouse": (6, 708)}


def test_surplus_that_completion_returned_stays_in_the_store(owner, order, steel):
    issue_material(owner, order, steel, 18)
    inspection = read_success(send_inspection(owner, order, 10))

    read_success(send_inspection_reversal(owner, inspection))

    stock = get_stock_by_location_type(owner, steel["id"])
    assert stock == {"warehouse": (78, 3900), "work_in_progress": (22, 1100)}


def test_lot_that_has_left_the_store_is_not_reversed(owner, order, inspection):
    move_stock(owner, {"id": order["item_id"]}, -1)

    assert send_inspection_reversal(owner, inspection).json()["code"] == "not_enough_stock"


def test_inspection_is_reversed_once(owner, inspection):
    read_success(send_inspection_reversal(owner, inspection))

    assert read_error(send_inspection_reversal(owner, inspection)) == (409, "invalid_status")


def test_inspection_in_locked_books_is_not_reversed(owner, inspection):
    lock_books(owner, str(get_business_date()))

    assert read_error(send_inspection_reversal(owner, inspection)) == (409, "period_locked")


def test_reversal_needs_the_permission_to_inspect(owner, inspection):
    assert send_inspection_reversal(add_user(owner, "store_keeper"), inspection).status_code == 403


def test_reversed_inspection_is_in_no_report(owner, inspection):
    read_success(send_inspection_reversal(owner, inspection))

    assert owner.get_json("/reports/production-output")["rows"] == []
    assert fetch_result(owner, "qc_inspections", ["accepted_qty"])["rows"] == []


def test_migration_recovers_the_operation_costs_of_an_earlier_inspection(owner, order):
    migration = import_module("dhuri.migrations.versions.0029_add_inspection_reversal")
    inspection = read_success(send_inspection(owner, order, 4))

    with owner.engine.begin() as connection:
        connection.exec_driver_sql(
            "UPDATE qc_inspections SET operation_costs = '{}' WHERE id = %s",
            (UUID(inspection["id"]).bytes,),
        )
        migration.backfill_operation_costs(connection)

    turning, deburring = order["operations"]
    costs = owner.get_json(f"/qc-inspections/{inspection['id']}")["operation_costs"]
    assert costs == {turning["id"]: "28.00", deburring["id"]: "12.00"}
