from decimal import Decimal
from random import Random

import pytest

from tests.production.factories import (
    build_action_path,
    build_item_line,
    create_released_order,
    create_shaft_bom,
    create_steel,
    get_order,
    get_stock_by_location_type,
    send_inspection,
    send_inspection_reversal,
)
from tests.support.factories import create_item, move_stock, set_valuation

OPERATIONS = [
    {"process": "Turning", "setup_minutes": 7, "run_minutes": "1.1", "rate": "333.33"},
    {"process": "Deburring", "rate_basis": "piece", "rate": "0.335"},
]


def send_random_step(client, order, steel, random):
    lines = [build_item_line(steel, str(Decimal(random.randint(1, 9000)) / 1000))]
    operation_path = f"operations/{random.choice(order['operations'])['id']}"
    action, body = random.choice(
        [
            ("issue-material", {"lines": lines}),
            ("return-material", {"lines": lines}),
            ("record-output", {"qty": random.randint(1, 5)}),
            ("record-output", {"qty": random.randint(1, 5), "consumption": lines}),
            ("undo-output", None),
            (f"{operation_path}/record-count", {"good_qty": random.randint(-3, 9)}),
        ]
    )
    client.post(build_action_path(order, action), body)
    send_inspection(client, order, random.randint(0, 2), random.randint(0, 1))
    if random.random() < 0.2 and (inspections := client.list_records("/qc-inspections")):
        send_inspection_reversal(client, random.choice(inspections))


def sum_field(lines, field):
    return sum(Decimal(line[field]) for line in lines)


@pytest.mark.parametrize("valuation", ["FIFO", "LIFO", "WAVG"])
def test_every_rupee_of_a_random_order_ends_in_stock_or_is_written_off(owner, valuation):
    set_valuation(owner, valuation)
    random = Random(valuation)
    steel = create_steel(owner, qty=13)
    move_stock(owner, steel, 200, unit_cost="53.37")
    by_products = [build_item_line(create_item(owner), "0.137", rate="19.99")]
    bom = create_shaft_bom(
        owner, steel, output_qty=3, operations=OPERATIONS, by_products=by_products
    )
    order = create_released_order(owner, bom, qty=200)

    for _ in range(25):
        send_random_step(owner, order, steel, random)
    for action in ("undo-output", "complete-short"):
        owner.post(build_action_path(order, action))

    order = get_order(owner, order)
    stock_value = Decimal(order["output_value"]) + sum_field(order["by_products"], "value")
    cost = sum_field(order["materials"] + order["operations"], "cost")
    assert order["status"] == "completed"
    assert cost == stock_value + Decimal(order["written_off_value"])
    assert list(get_stock_by_location_type(owner, steel["id"])) == ["warehouse"]
