from datetime import datetime

from dhuri.core.dates import BUSINESS_TIMEZONE
from tests.production.factories import build_item_line, create_bom, create_order, get_order
from tests.support.factories import create_item


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=BUSINESS_TIMEZONE)


def build_operation(machine, run_minutes):
    return {"process": "Machining", "machine_id": machine["id"], "run_minutes": run_minutes}


def create_routed_order(client, *operations, item=None, component=None, **overrides):
    """Create an order for 10 units, so that an operation takes 10 times its `run_minutes`."""
    line = build_item_line(component or create_item(client))
    bom = create_bom(client, item or create_item(client), line, operations=list(operations))
    return create_order(client, bom, **overrides)


def build_operation_path(order, index, action):
    return f"/work-orders/{order['id']}/operations/{order['operations'][index]['id']}/{action}"


def format_time(timestamp):
    return f"{datetime.fromisoformat(timestamp).astimezone(BUSINESS_TIMEZONE):%d %H:%M}"


def get_intervals(client, order):
    """Return each operation's start and end as "day hour:minute" in business time."""
    return [
        (format_time(operation["scheduled_start"]), format_time(operation["scheduled_end"]))
        for operation in get_order(client, order)["operations"]
    ]


def send_move(client, order, index, start, **fields):
    body = {"scheduled_start": parse_time(start).isoformat()} | fields
    return client.post(build_operation_path(order, index, "move"), body)
