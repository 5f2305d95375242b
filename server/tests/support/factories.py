"""Creates common records through the API. A domain's own factories live beside its tests."""

from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from uuid import uuid4

from tests.support.clients import add_user


def create_branch(client, **overrides):
    body = {"name": "Pune depot", "state_code": "27", "gstin": "27AAACT2727Q1ZW"}
    return client.post_json("/branches", body | overrides)


def add_other_branch_user(owner, role_key):
    """Add a second branch, and return the client of a user who has only that branch."""
    branch_id = create_branch(owner)["id"]
    return add_user(owner, role_key, branch_ids=[branch_id])


def create_location(client, **overrides):
    body = {"branch_id": client.branch_id, "name": "Shop floor", "type": "factory"}
    return client.post_json("/locations", body | overrides)


def create_party(client, **overrides):
    body = {"type": "customer", "name": "Sagar Tractors", "state_code": "24"}
    return client.post_json("/parties", body | overrides)


def create_item(client, **overrides):
    body = {"sku": uuid4().hex[:12], "name": "Bearing", "uom": "NOS", "hsn": "8482", "gst_rate": 18}
    return client.post_json("/items", body | overrides)


def build_stock_move(client, item, qty, **overrides):
    return {"item_id": item["id"], "location_id": client.location_id, "qty": qty} | overrides


def move_stock(client, item, qty, **overrides):
    return client.post_json("/stock-moves", build_stock_move(client, item, qty, **overrides))


def build_stock_transfer(client, item, qty, destination, **overrides):
    locations = {"from_location_id": client.location_id, "to_location_id": destination["id"]}
    return {"item_id": item["id"], "qty": qty} | locations | overrides


def transfer_stock(client, item, qty, destination, **overrides):
    body = build_stock_transfer(client, item, qty, destination, **overrides)
    return client.post_json("/stock-transfers", body)


def create_stocked_item(client, qty, unit_cost=10, **overrides):
    item = create_item(client, **overrides)
    move_stock(client, item, qty, unit_cost=unit_cost)
    return item


def get_stock(client, item, location_id=None):
    """Return (qty, value) of `item` at `location_id`, by default the company's first store."""
    balances = client.list_records(
        "/stock-balances", item_id=item["id"], location_id=location_id or client.location_id
    )
    qty = sum(Decimal(balance["qty"]) for balance in balances)
    return qty, sum(Decimal(balance["value"]) for balance in balances)


def get_account_balances(client, **filters):
    """Return debit minus credit by account code, without the accounts that net to zero."""
    balances = defaultdict(Decimal)
    for entry in client.list_records("/ledger-entries", limit=1000, **filters):
        balances[entry["account"]] += Decimal(entry["debit"]) - Decimal(entry["credit"])
    return {account: amount for account, amount in balances.items() if amount}


def run_concurrently(send_request, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return [future.result() for future in futures]


def set_valuation(client, valuation):
    client.patch_json("/company", {"valuation": valuation})
