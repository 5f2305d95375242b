from tests.routes.example import build_example
from tests.routes.records import repeat_request

NEW_ITEM = {"sku": "NEW", "name": "New", "preferred_supplier_id": "{supplier}"}

STOCK_EXAMPLES = [
    build_example("POST /items", **NEW_ITEM, alternate_units=[{"uom": "BOX", "ratio": 9}]),
    build_example("PATCH /items/{item}", preferred_supplier_id="{supplier}"),
    repeat_request("stock_move", unit_cost=50),
    repeat_request("stock_move", qty=-1, unit_cost=None),
    build_example(
        "POST /stock-transfers",
        item_id="{item}",
        from_location_id="{store}",
        to_location_id="{floor}",
        qty=1,
    ),
    build_example("POST /stock-counts", item_id="{item}", location_id="{store}", counted_qty=5),
    repeat_request("location_count"),
    repeat_request("bin", label="A-1"),
]
