from itertools import pairwise

import pytest

from tests.production.factories import (
    build_bom,
    build_item_line,
    create_bom,
    create_machine,
    create_order,
    create_shaft_bom,
    get_order,
)
from tests.support.clients import add_user, create_company
from tests.support.factories import create_item


def test_cycle_is_refused_and_named(owner):
    hub, flange, blank = (create_item(owner, name=name) for name in ("Hub", "Flange", "Blank"))
    create_bom(owner, hub, build_item_line(flange))
    create_bom(owner, flange, build_item_line(blank))

    response = owner.post("/boms", build_bom(blank, build_item_line(hub)))

    assert response.json()["field_errors"] == {
        "lines.0.item_id": "An item cannot be made from itself: Blank → Hub → Flange → Blank."
    }
    assert len(owner.list_records("/boms")) == 2


def test_restoring_a_bom_cannot_close_a_cycle(owner):
    hub, flange = create_item(owner), create_item(owner)
    path = f"/boms/{create_bom(owner, hub, build_item_line(flange))['id']}"
    owner.patch_json(path, {"archived": True})
    create_bom(owner, flange, build_item_line(hub))

    assert owner.patch(path, {"archived": False}).json()["code"] == "bom_cycle"


def test_joining_two_chains_beyond_20_levels_is_refused(owner):
    pairs = list(pairwise([create_item(owner) for _ in range(22)]))
    assembly, component = pairs.pop(10)
    for parent, child in pairs:
        create_bom(owner, parent, build_item_line(child))

    response = owner.post("/boms", build_bom(assembly, build_item_line(component)))

    assert response.json()["message"] == "A BOM can be at most 20 levels deep."


def test_repeated_component_is_reported_at_its_line(owner, steel):
    body = build_bom(create_item(owner), build_item_line(steel), build_item_line(steel))

    assert list(owner.post("/boms", body).json()["field_errors"]) == ["lines.1.item_id"]


def test_service_cannot_be_a_component(owner):
    body = build_bom(create_item(owner), build_item_line(create_item(owner, is_service=True)))

    assert list(owner.post("/boms", body).json()["field_errors"]) == ["lines.0.item_id"]


@pytest.mark.parametrize("changes", [{"output_qty": 0}, {"lines": []}, {"lines": None}])
def test_invalid_field_is_reported(owner, bom, changes):
    response = owner.patch(f"/boms/{bom['id']}", changes)

    assert list(response.json()["field_errors"]) == list(changes)


def test_item_of_another_company_is_not_found(http, owner):
    body = build_bom(create_item(owner), build_item_line(create_item(create_company(http))))

    assert owner.post("/boms", body).status_code == 404


def test_where_used_lists_the_boms_with_the_component(owner, bom, steel):
    create_bom(owner, create_item(owner), build_item_line(create_item(owner)))

    using_boms = owner.list_records("/boms", component_id=steel["id"])

    assert [using_bom["id"] for using_bom in using_boms] == [bom["id"]]


def test_item_has_one_default_bom(owner, steel):
    item = create_item(owner)
    create_bom(owner, item, build_item_line(steel), name="Forged", is_default=True)

    create_bom(owner, item, build_item_line(steel), name="Turned", is_default=True)

    defaults = {bom["name"]: bom["is_default"] for bom in owner.list_records("/boms")}
    assert defaults == {"Forged": False, "Turned": True}


def test_hourly_rate_defaults_to_the_machine_rate(owner, steel):
    operation = {"process": "Turning", "machine_id": create_machine(owner, hourly_rate=450)["id"]}

    bom = create_shaft_bom(owner, steel, operations=[operation])

    assert bom["operations"][0]["rate"] == "450.0000"


def test_editor_without_cost_permission_neither_sees_nor_erases_rates(owner, steel):
    bom = create_shaft_bom(owner, steel, operations=[{"process": "Turning", "rate": 600}])
    editor = add_user(owner, permissions=["bom.view", "bom.update"])
    path = f"/boms/{bom['id']}"
    [operation] = editor.get_json(path)["operations"]

    editor.patch_json(path, {"operations": [operation | {"process": "Facing"}]})

    assert "rate" not in operation
    assert owner.get_json(path)["operations"][0]["rate"] == "600.0000"


def test_edit_changes_planned_orders_and_not_released_ones(owner, bom, order, steel):
    planned_order = create_order(owner, bom)

    owner.patch_json(f"/boms/{bom['id']}", {"lines": [build_item_line(steel, 3)]})

    assert get_order(owner, planned_order)["materials"][0]["required_qty"] == "30.000"
    assert get_order(owner, order)["materials"][0]["required_qty"] == "22.000"
