from decimal import Decimal

from tests.support.clients import read_success
from tests.support.factories import create_item, create_stocked_item


def build_item_line(item, qty=1, **overrides):
    return {"item_id": item["id"], "qty": qty} | overrides


def build_bom(item, *lines, **overrides):
    return {"item_id": item["id"], "output_qty": 1, "lines": list(lines)} | overrides


def create_bom(client, item, *lines, **overrides):
    return client.post_json("/boms", build_bom(item, *lines, **overrides))


def create_steel(client, qty=100):
    return create_stocked_item(client, qty, unit_cost=50, name="Steel bar", uom="KGS")


def create_shaft_bom(client, steel, **overrides):
    """One shaft takes 2 kg of `steel`, with 10% scrap."""
    shaft = create_item(client, name="Shaft")
    return create_bom(client, shaft, build_item_line(steel, 2, scrap_pct=10), **overrides)


def build_order(client, bom, **overrides):
    return {"bom_id": bom["id"], "qty": 10, "location_id": client.location_id} | overrides


def create_order(client, bom, **overrides):
    return client.post_json("/work-orders", build_order(client, bom, **overrides))


def build_action_path(order, action):
    return f"/work-orders/{order['id']}/{action}"


def run_order_action(client, order, action, **body):
    return client.post_json(build_action_path(order, action), body or None)


def create_released_order(client, bom, **overrides):
    return run_order_action(client, create_order(client, bom, **overrides), "release")


def issue_material(client, order, item, qty):
    return run_order_action(client, order, "issue-material", lines=[build_item_line(item, qty)])


def get_order(client, order):
    return client.get_json(f"/work-orders/{order['id']}")


def send_inspection(client, order, accepted_qty, rejected_qty=0):
    quantities = {"accepted_qty": accepted_qty, "rejected_qty": rejected_qty}
    return client.post(
        "/qc-inspections", {"ref_type": "work_order", "ref_id": order["id"]} | quantities
    )


def send_inspection_reversal(client, inspection):
    return client.post(f"/qc-inspections/{inspection['id']}/reverse", {"reason": "Wrong quantity"})


def inspect_output(client, order, accepted_qty, rejected_qty=0):
    read_success(send_inspection(client, order, accepted_qty, rejected_qty))
    return get_order(client, order)


def produce_lot(client, order, accepted_qty, rejected_qty=0):
    run_order_action(client, order, "record-output", qty=accepted_qty + rejected_qty)
    return inspect_output(client, order, accepted_qty, rejected_qty)


def get_stock_by_location_type(client, item_id):
    """Return (qty, value) by location type, without the locations that hold nothing."""
    types = {location["id"]: location["type"] for location in client.list_records("/locations")}
    return {
        types[balance["location_id"]]: (Decimal(balance["qty"]), Decimal(balance["value"]))
        for balance in client.list_records("/stock-balances", item_id=item_id)
        if Decimal(balance["qty"])
    }


def create_machine(client, **overrides):
    body = {"name": "CNC lathe", "location_id": client.location_id}
    return client.post_json("/machines", body | overrides)
