from tests.routes.example import build_example
from tests.routes.records import ITEM_LINES, QC_PARAMETERS, RECORDS, repeat_request

ORDER_IDS = {"location_id": "{store}", "output_location_id": "{floor}", "machine_id": "{machine}"}
BOM_PARTS = {
    "lines": ITEM_LINES,
    "by_products": [{"item_id": "{scrap}", "qty": 1}],
    "operations": [{"process": "Turning", "machine_id": "{machine}"}],
}
RUNNING_OPERATION_PATH = "/work-orders/{active_order}/operations/{issue.operations.0}"
WAITING_OPERATION_PATH = "/work-orders/{order}/operations/{released_order.operations.0}"

MAINTENANCE_EXAMPLES = [
    repeat_request("machine", name="Grinder"),
    build_example("PATCH /machines/{machine}", location_id="{store}"),
    repeat_request("task"),
    build_example("PATCH /maintenance-tasks/{task}", interval_days=7),
    repeat_request("task_completion", date="2027-01-05"),
    repeat_request("breakdown", machine_id="{machine}"),
    build_example("POST /breakdowns/{breakdown}/resolve"),
]

PRODUCTION_EXAMPLES = [
    repeat_request("bom", name="In house", **BOM_PARTS),
    build_example("PATCH /boms/{bom}", **BOM_PARTS),
    build_example("PATCH /boms/{bom}", operations=RECORDS["bom"].body["operations"][::-1]),
    repeat_request("bom", name="Plated first", operations=RECORDS["bom"].body["operations"][::-1]),
    repeat_request(
        "order",
        **ORDER_IDS,
        sales_order_id="{sales_order}",
        sales_order_line_id="{sales_order.lines.0}",
    ),
    build_example("PATCH /work-orders/{planned_order}", **ORDER_IDS),
    build_example("POST /work-orders/{planned_order}/release"),
    repeat_request("issue", location_id="{store}"),
    build_example(
        "POST /work-orders/{active_order}/return-material", lines=ITEM_LINES, location_id="{store}"
    ),
    repeat_request("output", consumption=ITEM_LINES),
    build_example("POST /work-orders/{active_order}/undo-output"),
    build_example("POST /work-orders/{active_order}/complete-short", losses=ITEM_LINES),
    build_example("POST /work-orders/{active_order}/cancel", losses=ITEM_LINES),
    build_example(f"POST {WAITING_OPERATION_PATH}/start"),
    build_example(
        f"POST {WAITING_OPERATION_PATH}/move",
        scheduled_start="2027-01-12T05:00:00Z",
        machine_id="{machine}",
    ),
    build_example(f"POST {RUNNING_OPERATION_PATH}/pause", reason="Lunch"),
    build_example(f"POST {RUNNING_OPERATION_PATH}/record-count", good_qty=1),
    build_example(f"POST {RUNNING_OPERATION_PATH}/finish", good_qty=1),
    build_example("POST /material-plan/apply", branch_id="{branch}", location_id="{store}"),
    build_example("POST /schedule/run", branch_id="{branch}"),
    repeat_request("inspection", ref_line_id="{goods_receipt.lines.0}", params=QC_PARAMETERS),
    repeat_request("inspection", ref_type="work_order", ref_id="{active_order}", accepted_qty=1),
    repeat_request(
        "inspection", ref_type="job_card", ref_id="{card}", item_id="{item}", params=QC_PARAMETERS
    ),
    build_example("POST /qc-inspections/{inspection}/reverse", reason="Typo"),
    repeat_request("qc_template", item_id="{item}"),
    build_example("PATCH /qc-templates/{qc_template}", params=QC_PARAMETERS),
    build_example("DELETE /qc-templates/{qc_template}"),
]
