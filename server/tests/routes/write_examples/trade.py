from tests.routes.example import build_example
from tests.routes.records import PRICED_LINES, repeat_request

ORDER_LINES = [{"source_line_id": "{sales_order.lines.0}", "qty": 1}]
SALES_IDS = {
    "party_id": "{customer}",
    "branch_id": "{branch}",
    "from_location_id": "{store}",
    "salesperson_id": "{user}",
    "lead_id": "{lead}",
}
NEW_PARTY = {"type": "customer", "name": "New", "state_code": "24", "price_list_id": "{price_list}"}

TRADE_EXAMPLES = [
    build_example("POST /parties", **NEW_PARTY, contacts=[{"name": "Asha"}]),
    build_example("PATCH /parties/{customer}", price_list_id="{price_list}"),
    repeat_request("price_list", name="Retail"),
    build_example("PATCH /price-lists/{price_list}", name="Renamed"),
    build_example(
        "POST /price-lists/{price_list}/set-rates", lines=PRICED_LINES, removed_item_ids=["{scrap}"]
    ),
    build_example("POST /price-lists/{price_list}/change-rates", change_pct=5),
    repeat_request("invoice", **SALES_IDS),
    repeat_request("invoice", lines=ORDER_LINES),
    repeat_request("bill", supplier_bill_number="NEW", to_location_id="{store}"),
    repeat_request("transfer"),
    build_example("PATCH /documents/{draft}", **SALES_IDS, lines=PRICED_LINES, submit=True),
    build_example("PATCH /documents/{draft}", lines=ORDER_LINES),
    build_example("PATCH /documents/{draft_receipt}", to_location_id="{floor}"),
    build_example(
        "POST /documents/{sales_order}/convert",
        **SALES_IDS,
        kind="INVOICE",
        lines=[ORDER_LINES[0] | {"item_id": "{item}"}],
        submit=True,
    ),
    build_example(
        "POST /documents/{invoice}/convert",
        kind="CREDIT_NOTE",
        is_stock_return=True,
        to_location_id="{floor}",
        submit=True,
    ),
    build_example("POST /documents/{draft}/submit"),
    build_example("POST /documents/{submitted_order}/approve"),
    build_example("POST /documents/{submitted_order}/reject", reason="Too dear"),
    build_example("POST /documents/{submitted_order}/withdraw"),
    build_example("POST /documents/{transfer}/cancel"),
    build_example("POST /documents/{sales_order}/close"),
    build_example(
        "POST /documents/{transfer}/receive", lines=[{"line_id": "{transfer.lines.0}", "qty": 1}]
    ),
    build_example("PATCH /documents/{invoice}/references", transport={"distance_km": 5}),
    repeat_request("workflow", doc_kind="SO"),
    build_example("PATCH /workflows/{workflow}", approver_role_id="{role}"),
    build_example("DELETE /workflows/{workflow}"),
]
