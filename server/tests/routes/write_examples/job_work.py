from tests.routes.example import build_example
from tests.routes.records import ITEM_LINES, repeat_request

JOB_WORK_EXAMPLES = [
    repeat_request("card"),
    repeat_request("inward_card"),
    build_example(
        "POST /job-cards", work_order_id="{order}", operation_id="{released_order.operations.1}"
    ),
    build_example("PATCH /job-cards/{empty_card}", rate_per_unit=4),
    repeat_request("transport"),
    repeat_request("sent", location_id="{store}"),
    repeat_request("returned", next_job_card_id="{empty_card}"),
    repeat_request(
        "returned",
        location_id="{store}",
        lines=[
            {
                "item_id": "{product}",
                "qty": 1,
                "source_item_id": "{item}",
                "consumed_qty": 2,
                "scrap_item_id": "{scrap}",
                "scrap_qty": 1,
            }
        ],
    ),
    build_example(
        "POST /job-cards/{inward_card}/consume-material", lines=ITEM_LINES, location_id="{store}"
    ),
    build_example("POST /job-cards/{card}/complete", location_id="{store}", is_balance_lost=True),
    build_example("POST /job-cards/{inward_card}/cancel", location_id="{store}"),
    build_example(
        "POST /job-cards/{inward_card}/declare-values",
        lines=[{"line_id": "{received.out_lines.0}", "taxable_value": 50}],
    ),
    build_example("POST /job-cards/{card}/challans/{returned.challans.1}/reverse", reason="Typo"),
    build_example("POST /job-work-bills", lines=[{"job_card_id": "{card}"}]),
    repeat_request("process_rate", process="Grinding"),
    build_example("PATCH /process-rates/{process_rate}", rate=5),
    build_example("DELETE /process-rates/{process_rate}"),
    repeat_request("return_limit", effective_from="2029-04-01"),
    build_example("PATCH /return-limits/{return_limit}", month_count=9),
]
