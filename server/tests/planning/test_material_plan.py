from decimal import Decimal

import pytest

from tests.job_work import factories as job_work
from tests.production import factories as production
from tests.production.factories import build_item_line, create_bom
from tests.support.clients import add_user
from tests.support.documents import (
    build_line,
    build_source_line,
    convert_document,
    create_draft,
    create_supplier,
    reload_document,
    run_action,
    submit_document,
)
from tests.support.factories import (
    add_other_branch_user,
    create_branch,
    create_item,
    create_location,
    create_party,
    create_stocked_item,
    move_stock,
)
from tests.support.responses import read_error, read_fields


def submit_order(client, kind, item, qty, **overrides):
    party = create_party(client) if kind == "SO" else create_supplier(client)
    lines = [build_line(item, qty)]
    return submit_document(client, kind, party, lines, date="2030-01-07", **overrides)


def list_proposals(client, **params):
    return client.get_json("/material-plan", **params)["proposals"]


def list_quantities(client, **params):
    return sorted(
        (proposal["item_name"], Decimal(proposal["qty"]))
        for proposal in list_proposals(client, **params)
    )


def apply_plan(client, **body):
    return client.post_json("/material-plan/apply", body or None)


@pytest.fixture
def gearbox_order(owner):
    """An order for 12 gearboxes. Gearbox > shaft assembly > shaft, and each level uses steel."""
    steel = create_stocked_item(owner, 30, name="Steel", uom="KGS", lead_time_days=7)
    shaft = create_stocked_item(owner, 1, name="Shaft", lead_time_days=4)
    assembly = create_stocked_item(owner, 4, name="Shaft assembly", lead_time_days=3)
    gearbox = create_stocked_item(owner, 2, name="Gearbox", lead_time_days=2)
    create_bom(owner, shaft, build_item_line(steel, 10, scrap_pct=10), output_qty=5)
    create_bom(owner, assembly, build_item_line(shaft, 1), build_item_line(steel, "0.5"))
    create_bom(owner, gearbox, build_item_line(assembly, 2), build_item_line(steel, 3))
    submit_order(owner, "PO", steel, 15)
    return submit_order(owner, "SO", gearbox, 12, promised_date="2030-01-31")


def test_three_level_bom_nets_shared_component_once(owner, gearbox_order):
    # Gearbox: 12 − 2 = 10. Assembly: 10 × 2 − 4 = 16. Shaft: 16 − 1 = 15.
    # Steel: 15 × 10 / 5 × 1.1 + 16 × 0.5 + 10 × 3 = 33 + 8 + 30 = 71, less 30 and 15 on order = 26.
    # Those 45 kg cover the shafts and assemblies, so the rest is due when the gearboxes start.
    proposals = list_proposals(owner)

    fields = ("item_name", "action", "qty", "start_date", "due_date")
    assert [read_fields(proposal, *fields) for proposal in proposals] == [
        ("Shaft", "make", "15.000", "2030-01-22", "2030-01-26"),
        ("Steel", "buy", "26.000", "2030-01-22", "2030-01-29"),
        ("Shaft assembly", "make", "16.000", "2030-01-26", "2030-01-29"),
        ("Gearbox", "make", "10.000", "2030-01-29", "2030-01-31"),
    ]
    order_ids = {demand["order"]["ref_id"] for row in proposals for demand in row["demands"]}
    assert order_ids == {gearbox_order["id"]}


def test_one_step_creates_linked_work_orders_and_requisition(owner, gearbox_order):
    result = apply_plan(add_user(owner, "supervisor"))

    orders = [owner.get_json(f"/work-orders/{row_id}") for row_id in result["work_order_ids"]]
    assert [read_fields(order, "item_name", "qty", "due_date") for order in orders] == [
        ("Shaft", "15.000", "2030-01-26"),
        ("Shaft assembly", "16.000", "2030-01-29"),
        ("Gearbox", "10.000", "2030-01-31"),
    ]
    assert {order["sales_order_id"] for order in orders} == {gearbox_order["id"]}
    [requisition] = owner.list_records("/documents", kind="REQUISITION")
    assert read_fields(requisition, "status", "promised_date") == ("approved", "2030-01-29")
    assert read_fields(requisition["lines"][0], "name", "qty") == ("Steel", "26.000")


@pytest.mark.usefixtures("gearbox_order")
def test_second_run_proposes_no_duplicates(owner):
    proposal_ids = [proposal["id"] for proposal in list_proposals(owner)]
    apply_plan(owner, proposal_ids=proposal_ids)

    result = apply_plan(owner, proposal_ids=proposal_ids)

    assert result == {"work_order_ids": [], "requisition_ids": []}
    assert list_proposals(owner) == []


@pytest.mark.usefixtures("gearbox_order")
def test_applying_one_proposal_leaves_the_others_unchanged(owner):
    *others, gearbox = list_proposals(owner)

    apply_plan(owner, proposal_ids=[gearbox["id"]])

    assert list_proposals(owner) == others


def test_purchase_counts_once_from_requisition_to_receipt(owner):
    item = create_item(owner, reorder_level=50)
    document = {"id": apply_plan(owner)["requisition_ids"][0], "date": "2030-01-07"}
    owner.patch_json(f"/items/{item['id']}", {"reorder_level": 60})
    document = reload_document(owner, document)
    supplier = create_supplier(owner)

    for kind in ("PO", "GOODS_RECEIPT"):
        lines = [build_source_line(document, rate=10)]
        document = convert_document(
            owner, document, kind, party_id=supplier["id"], lines=lines, submit=False
        )
        assert list_quantities(owner) == [("Bearing", 10)]
        run_action(owner, document, "submit")
        assert list_quantities(owner) == [("Bearing", 10)]


def test_only_undelivered_part_of_issued_sales_orders_is_demand(owner):
    item = create_stocked_item(owner, 4)
    order = submit_order(owner, "SO", item, 10)
    convert_document(owner, order, "INVOICE", lines=[build_source_line(order, 4)])
    submit_order(owner, "SO", item, 1)
    create_draft(owner, "SO", create_party(owner), [build_line(item, 100)])
    for action in ("cancel", "close"):
        run_action(owner, submit_order(owner, "SO", item, 100), action)

    assert list_quantities(owner) == [("Bearing", 7)]


def test_issued_material_is_not_demanded_again(owner):
    steel = production.create_steel(owner, qty=12)
    order = production.create_released_order(owner, production.create_shaft_bom(owner, steel))
    production.issue_material(owner, order, steel, 12)

    [proposal] = list_proposals(owner)

    assert proposal["qty"] == "10.000"
    assert proposal["demands"][0]["order"]["number"] == order["number"]


def test_by_product_of_open_order_is_supply(owner):
    by_product = create_item(owner, name="Swarf", uom="KGS", reorder_level=8)
    by_products = [build_item_line(by_product, "0.3")]
    bom = production.create_shaft_bom(
        owner, production.create_steel(owner), by_products=by_products
    )
    production.create_order(owner, bom)

    assert list_quantities(owner) == [("Swarf", 5)]


def test_pieces_round_up_and_surplus_serves_next_order(owner):
    pump, rotor = create_item(owner, name="Pump"), create_item(owner, name="Rotor")
    create_bom(owner, rotor, build_item_line(create_stocked_item(owner, 100)))
    create_bom(owner, pump, build_item_line(rotor, 1, scrap_pct=10))
    for qty in (3, 5):
        submit_order(owner, "SO", pump, qty)

    # 3.3 rotors become 4, and the spare 0.7 reduces 5.5 to 4.8.
    assert list_quantities(owner) == [("Pump", 3), ("Pump", 5), ("Rotor", 4), ("Rotor", 5)]


def test_operations_extend_lead_time_and_start_is_never_past(owner):
    item = create_item(owner, lead_time_days=1)
    operations = [
        {"process": "Turning", "setup_minutes": 30, "run_minutes": 48},
        {"process": "Plating", "is_subcontracted": True, "lead_time_days": 3},
    ]
    create_bom(owner, item, build_item_line(create_stocked_item(owner, 10)), operations=operations)
    submit_order(owner, "SO", item, 10, promised_date="2030-01-09")

    [proposal] = list_proposals(owner)

    assert read_fields(proposal, "start_date", "end_date") == ("2030-01-07", "2030-01-12")


def test_late_purchase_order_is_reported_and_not_duplicated(owner):
    item = create_item(owner)
    submit_order(owner, "SO", item, 10, promised_date="2030-01-10")
    purchase = submit_order(owner, "PO", item, 10, promised_date="2030-01-15")

    plan = owner.get_json("/material-plan")

    assert plan["proposals"] == []
    assert [row["supply"]["order"]["ref_id"] for row in plan["late_supplies"]] == [purchase["id"]]


def test_manufactured_item_without_bom_is_shown_but_not_ordered(owner):
    create_item(owner, is_manufactured=True, reorder_level=5)

    assert apply_plan(owner) == {"work_order_ids": [], "requisition_ids": []}
    assert read_fields(list_proposals(owner)[0], "action", "bom_id") == ("make", None)


def test_stock_of_another_branch_covers_reorder_level_but_not_orders(owner):
    depot = create_location(owner, branch_id=create_branch(owner)["id"])
    item = create_item(owner, reorder_level=50)
    move_stock(owner, item, 80, unit_cost=10, location_id=depot["id"])
    submit_order(owner, "SO", item, 10)

    assert list_quantities(owner) == [("Bearing", 10)]


def test_transfer_in_transit_supplies_receiving_branch(owner):
    depot = create_location(owner, branch_id=create_branch(owner)["id"])
    item = create_stocked_item(owner, 6)
    submit_order(owner, "SO", item, 10, branch_id=depot["branch_id"])
    lines = [build_line(item, 6)]
    submit_document(owner, "TRANSFER", None, lines, date="2030-01-07", to_location_id=depot["id"])

    assert list_quantities(owner, branch_id=depot["branch_id"]) == [("Bearing", 4)]
    assert list_quantities(owner) == []


def test_oversized_quantity_is_refused(owner):
    item = create_item(owner, reorder_level=1_000_000)
    create_bom(owner, item, build_item_line(create_item(owner), 1_000_000))

    assert read_error(owner.post("/material-plan/apply")) == (422, "invalid_input", "proposal_ids")


@pytest.mark.usefixtures("gearbox_order")
@pytest.mark.parametrize("missing_key", ["work_order.create", "requisition.create"])
def test_applying_without_a_create_permission_creates_nothing(owner, missing_key):
    [role] = [role for role in owner.list_records("/roles") if role["key"] == "supervisor"]
    planner = add_user(owner, permissions=set(role["permissions"]) - {missing_key})

    assert planner.post("/material-plan/apply").status_code == 403
    assert owner.list_records("/work-orders") == []


def test_plan_needs_its_permission(owner):
    assert add_user(owner, "employee").get("/material-plan").status_code == 403


@pytest.mark.usefixtures("gearbox_order")
def test_plan_of_another_branch_is_hidden(owner):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert supervisor.get("/material-plan", branch_id=owner.branch_id).status_code == 404
    assert list_proposals(supervisor) == []


def test_material_used_above_the_formula_is_ordered_for_the_rest_of_the_order(owner):
    steel = production.create_steel(owner, qty=22)
    order = production.create_released_order(owner, production.create_shaft_bom(owner, steel))

    production.run_order_action(
        owner, order, "record-output", qty=5, consumption=[build_item_line(steel, 15)]
    )

    assert list_quantities(owner) == [("Steel bar", 4)]


def test_material_at_a_job_worker_is_not_bought_again(owner):
    casting = create_stocked_item(owner, 100, name="Casting")
    submit_order(owner, "SO", casting, 120)

    job_work.send_material(owner, job_work.create_outward_card(owner), casting, 100)

    assert list_quantities(owner) == [("Casting", 20)]


def test_material_at_a_job_worker_is_expected_as_it_last_came_back(owner):
    steel = create_stocked_item(owner, 100, name="Steel", uom="KGS", reorder_level=30)
    pin = create_item(owner, name="Pin")
    submit_order(owner, "SO", pin, 60)
    card = job_work.send_material(owner, job_work.create_outward_card(owner), steel, 100)

    job_work.record_return(owner, card, pin, 10, source_item_id=steel["id"], consumed_qty=20)

    assert list_quantities(owner) == [("Pin", 10), ("Steel", 30)]
