import pytest

from dhuri.production.schemas import WorkOrderCreate
from dhuri.production.work_orders import create_work_orders
from tests.production.factories import (
    build_action_path,
    build_item_line,
    build_order,
    create_machine,
    create_order,
    create_released_order,
    create_shaft_bom,
    get_stock_by_location_type,
    issue_material,
    run_order_action,
)
from tests.support.clients import add_user
from tests.support.database import record_queries
from tests.support.documents import submit_document
from tests.support.factories import (
    add_other_branch_user,
    create_branch,
    create_item,
    create_location,
    create_party,
)


def count_creation_queries(client, bom, order_count):
    bodies = [WorkOrderCreate(**build_order(client, bom)) for _ in range(order_count)]
    with record_queries(client.engine) as statements, client.open_write_context() as context:
        create_work_orders(context, bodies)
    return len(statements)


def create_sales_document(client, bom, kind):
    lines = [{"item_id": bom["item_id"], "qty": 10, "rate": 200}]
    return submit_document(client, kind, create_party(client), lines)


def test_order_takes_the_number_and_line_of_its_sales_order(owner, bom):
    sales_order = create_sales_document(owner, bom, "SO")

    order = create_order(owner, bom, sales_order_id=sales_order["id"])

    assert order["sales_order_number"] == sales_order["number"]
    assert order["sales_order_line_id"] == sales_order["lines"][0]["id"]


def test_quotation_is_not_a_sales_order(owner, bom):
    body = build_order(owner, bom, sales_order_id=create_sales_document(owner, bom, "QUOTE")["id"])

    assert list(owner.post("/work-orders", body).json()["field_errors"]) == ["sales_order_id"]


def test_planned_order_has_its_materials_and_operations(owner, steel):
    turning = {"process": "Turning", "setup_minutes": 30, "run_minutes": 3, "rate": 600}

    order = create_order(owner, create_shaft_bom(owner, steel, operations=[turning]))

    [material], [operation] = order["materials"], order["operations"]
    assert (order["status"], order["number"][-5:]) == ("planned", "/0001")
    assert (material["required_qty"], material["planned_cost"]) == ("22.000", "1100.00")
    assert (operation["planned_minutes"], operation["planned_cost"]) == ("60.000", "600.00")


def test_order_with_a_machine_gets_an_operation_when_the_bom_has_none(owner, bom):
    machine = create_machine(owner)

    [operation] = create_order(owner, bom, machine_id=machine["id"])["operations"]

    assert (operation["process"], operation["machine_id"]) == ("Production", machine["id"])


def test_machine_of_another_branch_is_not_copied(owner, steel):
    operation = {"process": "Turning", "machine_id": create_machine(owner)["id"]}
    bom = create_shaft_bom(owner, steel, operations=[operation])
    location = create_location(owner, branch_id=create_branch(owner)["id"])

    order = create_order(owner, bom, location_id=location["id"])

    assert order["operations"][0]["machine_id"] is None


def test_query_count_does_not_grow_with_the_number_of_orders(owner, steel):
    bom = create_shaft_bom(owner, steel, operations=[{"process": "Turning"}])
    create_order(owner, bom)

    assert count_creation_queries(owner, bom, 30) == count_creation_queries(owner, bom, 2)


def test_end_before_start_is_refused(owner, bom):
    body = build_order(owner, bom, planned_start="2027-01-10", planned_end="2027-01-09")

    assert list(owner.post("/work-orders", body).json()["field_errors"]) == ["planned_end"]


def test_archived_bom_takes_no_new_order(owner, bom):
    owner.patch_json(f"/boms/{bom['id']}", {"archived": True})

    assert owner.post("/work-orders", build_order(owner, bom)).status_code == 409


def test_raising_the_quantity_reopens_an_order_that_waits_for_qc(owner, order):
    run_order_action(owner, order, "record-output", qty=10)

    order = owner.patch_json(f"/work-orders/{order['id']}", {"qty": 15})

    assert (order["status"], order["materials"][0]["required_qty"]) == ("in_progress", "33.000")


def test_planned_order_takes_no_output(owner, bom):
    path = build_action_path(create_order(owner, bom), "record-output")

    assert owner.post(path, {"qty": 1}).json()["code"] == "invalid_status"


def test_issue_moves_material_to_work_in_progress(owner, order, steel):
    order = issue_material(owner, order, steel, 12)

    assert order["status"] == "in_progress"
    assert get_stock_by_location_type(owner, steel["id"]) == {
        "warehouse": (88, 4400),
        "work_in_progress": (12, 600),
    }


def test_item_outside_the_bom_is_not_issued(owner, order):
    body = {"lines": [build_item_line(create_item(owner, name="Paint"))]}

    response = owner.post(build_action_path(order, "issue-material"), body)

    assert response.json()["message"] == "Paint is not a component of this work order."


def test_return_reduces_the_issued_quantity_and_cost(owner, order, steel):
    issue_material(owner, order, steel, 12)

    order = run_order_action(owner, order, "return-material", lines=[build_item_line(steel, 2)])

    [material] = order["materials"]
    assert (material["issued_qty"], material["cost"]) == ("10.000", "500.00")


def test_order_cannot_return_the_material_of_another_order(owner, bom, order, steel):
    issue_material(owner, create_released_order(owner, bom), steel, 12)

    body = {"lines": [build_item_line(steel, 1)]}
    response = owner.post(build_action_path(order, "return-material"), body)

    assert response.json()["code"] == "not_enough_stock"


def test_store_keeper_issues_material_without_seeing_cost(owner, order, steel):
    order = issue_material(add_user(owner, "store_keeper"), order, steel, 1)

    assert "output_value" not in order
    assert not {"cost", "planned_cost"} & order["materials"][0].keys()


@pytest.mark.parametrize("action", ["release", "record-output", "complete-short", "cancel"])
def test_store_keeper_cannot_run_the_order(owner, order, action):
    store_keeper = add_user(owner, "store_keeper")

    assert store_keeper.post(build_action_path(order, action), {"qty": 1}).status_code == 403


def test_order_is_hidden_from_another_branch(owner, order):
    other_branch_user = add_other_branch_user(owner, "supervisor")

    assert other_branch_user.list_records("/work-orders") == []
    assert other_branch_user.post(build_action_path(order, "cancel")).status_code == 404
