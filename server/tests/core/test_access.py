from dataclasses import replace

from dhuri.core.access import find_access_rule
from dhuri.core.runtime import list_routes
from dhuri.domains import DOMAINS
from tests.job_work.factories import create_outward_card, send_material
from tests.support.clients import add_user, create_company
from tests.support.factories import (
    add_other_branch_user,
    build_stock_move,
    create_item,
    create_stocked_item,
)


def test_every_company_route_declares_an_access_rule():
    undeclared_routes = {
        (method, route.path)
        for route in list_routes(DOMAINS)
        for method in route.methods
        if not find_access_rule(route) and not route.path.startswith("/auth/")
    }

    assert undeclared_routes == {("POST", "/companies"), ("POST", "/ops"), ("POST", "/ops/batch")}


def test_request_without_a_token_is_refused(owner):
    response = owner.http.get("/items", headers={"X-Company-Id": owner.company_id})

    assert response.status_code == 401


def test_company_of_which_the_caller_is_no_user_is_not_found(owner):
    non_member = replace(create_company(owner.http), company_id=owner.company_id)

    assert non_member.get("/items").status_code == 404


def test_record_of_another_company_is_not_found(owner):
    foreign_item = create_item(create_company(owner.http))

    assert owner.get(f"/items/{foreign_item['id']}").status_code == 404


def test_nested_id_of_another_company_is_not_found(owner):
    foreign_item = create_item(create_company(owner.http))

    response = owner.post("/stock-moves", build_stock_move(owner, foreign_item, 1, unit_cost=1))

    assert response.status_code == 404


def test_client_id_cannot_overwrite_a_record_of_another_company(owner):
    other_owner = create_company(owner.http)
    foreign_item = create_item(other_owner)

    response = owner.post("/items", {"id": foreign_item["id"], "sku": "A", "name": "Replaced"})

    assert response.status_code == 409
    assert other_owner.get_json(f"/items/{foreign_item['id']}") == foreign_item


def test_missing_permission_is_refused_before_validation(owner):
    employee = add_user(owner, "employee")

    response = employee.post("/items", {})

    assert response.status_code == 403
    assert response.json()["message"] == "You do not have permission to add items."


def test_location_of_another_branch_cannot_be_posted_to(owner):
    item = create_stocked_item(owner, qty=5)
    store_keeper = add_other_branch_user(owner, "store_keeper")

    response = store_keeper.post("/stock-moves", build_stock_move(owner, item, -1))

    assert response.status_code == 404


def test_list_omits_rows_of_another_branch(owner):
    create_stocked_item(owner, qty=5)
    store_keeper = add_other_branch_user(owner, "store_keeper")

    assert store_keeper.list_records("/stock-balances") == []


def test_only_the_stores_of_another_branch_are_listed(owner):
    send_material(owner, create_outward_card(owner), create_stocked_item(owner, qty=5), 5)
    store_keeper = add_other_branch_user(owner, "store_keeper")

    assert [location["name"] for location in store_keeper.list_records("/locations")] == [
        "Main store"
    ]


def test_write_response_omits_restricted_fields(owner):
    item = create_stocked_item(owner, qty=5)
    store_keeper = add_user(owner, "store_keeper")

    move = store_keeper.post_json("/stock-moves", build_stock_move(owner, item, -1))

    assert move.keys().isdisjoint({"unit_cost", "value"})
