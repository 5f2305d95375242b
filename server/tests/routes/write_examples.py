"""Requests that succeed for each company route that writes. Together they fill every id field."""

from tests.routes.example import build_example
from tests.routes.records import (
    DATE,
    INVOICE_ALLOCATIONS,
    ITEM_LINES,
    PRICED_LINES,
    QC_PARAMETERS,
    RECORDS,
    TESTS_DIRECTORY,
)

IMPORT_FIXTURE_DIRECTORY = TESTS_DIRECTORY / "imports/fixtures"
OPEN_ITEM_ALLOCATIONS = [{"open_item_id": "{open_debit}", "amount": 10}]
ORDER_LINES = [{"source_line_id": "{sales_order.lines.0}", "qty": 1}]
SALES_IDS = {
    "party_id": "{customer}",
    "branch_id": "{branch}",
    "from_location_id": "{store}",
    "salesperson_id": "{user}",
    "lead_id": "{lead}",
}
LEAD_IDS = {"branch_id": "{branch}", "owner_user_id": "{owner}", "party_id": "{customer}"}
EMPLOYEE_IDS = {"branch_id": "{branch}", "shift_id": "{shift}", "user_id": "{user}"}
ORDER_IDS = {"location_id": "{store}", "output_location_id": "{floor}", "machine_id": "{machine}"}
USER_IDS = {"role_ids": ["{role}"], "branch_ids": ["{branch}"]}
BOM_PARTS = {
    "lines": ITEM_LINES,
    "by_products": [{"item_id": "{scrap}", "qty": 1}],
    "operations": [{"process": "Turning", "machine_id": "{machine}"}],
}
NEW_PARTY = {"type": "customer", "name": "New", "state_code": "24", "price_list_id": "{price_list}"}
NEW_ITEM = {"sku": "NEW", "name": "New", "preferred_supplier_id": "{supplier}"}
NEW_EMPLOYEE = {"code": "NEW", "name": "New", "doj": DATE, "basic": 9000, **EMPLOYEE_IDS}
RUNNING_OPERATION_PATH = "/work-orders/{active_order}/operations/{issue.operations.0}"
WAITING_OPERATION_PATH = "/work-orders/{order}/operations/{released_order.operations.0}"


def repeat_request(record_name, **overrides):
    return RECORDS[record_name].override_body(**overrides)


def build_import(name, row, **options):
    return build_example(f"POST /imports/{name}", rows=[{"line": 2, **row}], **options)


COMPANY_EXAMPLES = [
    build_example("PATCH /company", name="Renamed"),
    repeat_request("logo"),
    build_example("DELETE /company/logo"),
    build_example(
        "PUT /number-series", kind="QUOTE", gstin="24AAACT2727Q1Z2", start_year=2026, prefix="Q"
    ),
    build_example("POST /branches", name="Surat", state_code="24"),
    build_example("PATCH /branches/{branch}", name="Renamed"),
    repeat_request("store", name="Yard"),
    build_example("PATCH /locations/{store}", name="Renamed"),
    repeat_request("user", phone="9825000003", **USER_IDS),
    build_example("PATCH /users/{worker}", **USER_IDS),
    build_example("POST /users/{worker}/sign-out"),
    build_example("POST /users/{user}/access-code"),
    repeat_request("role", name="Driver"),
    build_example("PATCH /roles/{role}", name="Renamed"),
    build_example("DELETE /roles/{unused_role}"),
    repeat_request("file"),
    build_example("PATCH /document-files/{file}", name="Renamed"),
    build_example("DELETE /document-files/{machine_file}"),
    repeat_request("custom_field", name="Finish", type="select", options=["Matt"]),
    build_example("PATCH /custom-fields/{custom_field}", label="Renamed"),
    repeat_request("report_def", name="Copy"),
    build_example("POST /report-results", **RECORDS["report_def"].body),
    build_example("PATCH /report-defs/{report_def}", name="Renamed"),
    build_example("DELETE /report-defs/{report_def}"),
    build_example("POST /backups"),
]

REMINDER_EXAMPLES = [
    repeat_request("message"),
    build_example("POST /outbox-messages/{message}/retry"),
    build_example("POST /outbox-messages/{message}/cancel"),
    build_example("POST /notifications/mark-read", ids=["{notification}"]),
    build_example("PATCH /notification-preferences", email_opt_in=True),
    build_example("PATCH /notification-rules/{notification_rule}", role_ids=["{role}"]),
]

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

CRM_EXAMPLES = [
    build_example("POST /leads", name="New", **LEAD_IDS),
    build_example("PATCH /leads/{lead}", **LEAD_IDS),
    build_example("DELETE /leads/{lead}"),
    repeat_request("activity"),
    build_example("PATCH /activities/{activity}", note="Visited"),
    build_example("DELETE /activities/{activity}"),
    repeat_request("target"),
    build_example("DELETE /targets/{target}"),
]

ACCOUNTING_EXAMPLES = [
    repeat_request("account", name="Site cash"),
    build_example("PATCH /accounts/{account}", name="Renamed"),
    build_example("PUT /lock-date", lock_date="2026-04-30"),
    repeat_request("journal"),
    build_example("POST /journals/{journal}/reverse", reason="Mistake"),
    repeat_request("payment"),
    repeat_request("payment", allocations=OPEN_ITEM_ALLOCATIONS),
    build_example("POST /payments/{payment}/allocate", allocations=INVOICE_ALLOCATIONS),
    build_example("POST /payments/{payment}/allocate", allocations=OPEN_ITEM_ALLOCATIONS),
    build_example("POST /payments/{payment}/unallocate", target_id="{invoice}"),
    build_example("POST /payments/{payment}/reverse", reason="Mistake"),
    repeat_request("set_off"),
    repeat_request("set_off", allocations=OPEN_ITEM_ALLOCATIONS),
    build_example("DELETE /set-offs/{set_off}"),
    repeat_request("expense", party_id="{supplier}", gst_rate=18, supplier_bill_number="NEW"),
    build_example("POST /expenses/{expense}/reverse", reason="Mistake"),
    repeat_request("tds_rate", effective_from="2029-04-01"),
    build_example("PATCH /tds-rates/{tds_rate}", rate=4),
    build_example("DELETE /tds-rates/{tds_rate}"),
    repeat_request("tds_deposit", challan_number="00099"),
    build_example("POST /tds-deposits/{tds_deposit}/reverse", reason="Mistake"),
    repeat_request("statement", rows=[{"date": DATE, "amount": 1}]),
    build_example("DELETE /bank-imports/{bank_import}"),
    repeat_request("bank_match", matches=[{"bank_txn_id": "{bank_txn}", "ref_id": "{payment}"}]),
    repeat_request(
        "bank_match", matches=[{"bank_txn_id": "{bank_txn}", "entry_ids": ["{bank_entry}"]}]
    ),
    build_example("POST /bank-txns/{matched_txn}/unmatch"),
    build_example(
        "POST /gst-settings", effective_from=DATE, large_invoice_limit=9000, eway_bill_limit=9000
    ),
    repeat_request("gstr2b_import"),
    build_example("DELETE /gstr2b-imports/{gstr2b_import}"),
]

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

PEOPLE_EXAMPLES = [
    build_example("POST /employees", **NEW_EMPLOYEE),
    build_example("PATCH /employees/{employee}", **EMPLOYEE_IDS),
    build_example("POST /employees/{paid_employee}/map-device", device_user_id="{label}"),
    build_example("POST /employees/{employee}/unmap-device"),
    repeat_request("shift", name="Late night"),
    build_example("PATCH /shifts/{shift}", grace_minutes=5),
    repeat_request("roster_entry"),
    repeat_request("holiday", date="2027-03-02"),
    build_example("PATCH /holidays/{holiday}", branch_id="{branch}"),
    build_example("DELETE /holidays/{holiday}"),
    repeat_request("attendance"),
    build_example("POST /attendance/bulk", employee_ids=["{employee}"], date=DATE, status="half"),
    build_example("POST /punches"),
    repeat_request("punch_import", punches=[{"device_user_id": "7", "at": f"{DATE}T03:30:00Z"}]),
    build_example(
        "POST /punches/unmatched/discard", branch_id="{branch}", device_user_id="{label}"
    ),
    build_example(
        "POST /attendance-corrections", date=DATE, in_time=f"{DATE}T03:30:00Z", reason="Rain"
    ),
    build_example("POST /attendance-corrections/{correction}/approve"),
    build_example("POST /attendance-corrections/{correction}/reject"),
    build_example("POST /attendance-corrections/{correction}/cancel"),
    repeat_request("leave_type", name="Wedding"),
    build_example("PATCH /leave-types/{leave_type}", days_per_year=3),
    repeat_request("leave_adjustment"),
    repeat_request("leave_request", employee_id="{paid_employee}"),
    build_example("POST /leave-requests/{leave_request}/approve"),
    build_example("POST /leave-requests/{leave_request}/reject"),
    build_example("POST /leave-requests/{leave_request}/cancel"),
    repeat_request("goal"),
    build_example("PATCH /goals/{goal}", progress=1),
    build_example("DELETE /goals/{goal}"),
    repeat_request("review", employee_id="{paid_employee}"),
    build_example("PATCH /performance-reviews/{review}", strengths="Careful"),
    build_example("POST /performance-reviews/{review}/share"),
    build_example("DELETE /performance-reviews/{review}"),
]

PAYROLL_EXAMPLES = [
    repeat_request("pay_revision", components=[{"name": "Basic", "amount": 9000}]),
    build_example("DELETE /pay-revisions/{pay_revision}"),
    repeat_request("run", month="2026-12"),
    build_example("POST /payroll-runs/{draft_run}/recalculate"),
    build_example("POST /payroll-runs/{draft_run}/finalise"),
    build_example("DELETE /payroll-runs/{draft_run}"),
    repeat_request("adjusted_payslip", extra_pay=200),
    repeat_request("salary_payment", employee_ids=["{employee}"]),
    build_example("POST /salary-payments/{salary_payment}/reverse", reason="Mistake"),
    repeat_request("advance", amount=100),
    build_example("POST /employee-advances/{advance}/reverse", reason="Mistake"),
    repeat_request("payroll_rate", effective_from="2029-04-01"),
    build_example("PATCH /payroll-rates/{payroll_rate}", effective_from="2029-04-01"),
    build_example("DELETE /payroll-rates/{payroll_rate}"),
]

IMPORT_EXAMPLES = [
    build_example(
        "POST /imports/workbook", (IMPORT_FIXTURE_DIRECTORY / "excel97.xls").read_bytes()
    ),
    build_example(
        "POST /imports/tally-masters", (IMPORT_FIXTURE_DIRECTORY / "tally_masters.xml").read_bytes()
    ),
    build_import(
        "items", NEW_ITEM | {"opening_stock": {"qty": 1, "value": 5}}, location_id="{store}"
    ),
    build_import("opening-stock", {"item": "SCRAP", "qty": 1, "value": 5}, location_id="{store}"),
    build_import("parties", NEW_PARTY | {"opening_balance": 5}, branch_id="{branch}"),
    build_import(
        "opening-documents",
        {"kind": "INVOICE", "party": "Om Steel", "number": "7", "date": "2026-03-01", "amount": 5},
        branch_id="{branch}",
    ),
    build_import("prices", {"item": "BAR", "rate": 5}).override_body(name="Dealers"),
    build_import(
        "boms", {"product": "SCRAP", "output_qty": 1, "components": [{"item": "BAR", "qty": 1}]}
    ),
    build_import("employees", NEW_EMPLOYEE, branch_id="{branch}"),
]

WRITE_EXAMPLES = [
    *COMPANY_EXAMPLES,
    *REMINDER_EXAMPLES,
    *STOCK_EXAMPLES,
    *TRADE_EXAMPLES,
    *CRM_EXAMPLES,
    *ACCOUNTING_EXAMPLES,
    *MAINTENANCE_EXAMPLES,
    *PRODUCTION_EXAMPLES,
    *JOB_WORK_EXAMPLES,
    *PEOPLE_EXAMPLES,
    *PAYROLL_EXAMPLES,
    *IMPORT_EXAMPLES,
]

CREDENTIALS = {"identifier": "9825000002", "code": "123456", "password": "first-password"}

ACCOUNT_EXAMPLES = [
    *(
        build_example(f"POST /auth/{path}", **CREDENTIALS)
        for path in ("login", "join", "memberships", "otp/request", "otp/verify", "password/reset")
    ),
    build_example("POST /auth/contact/code", **CREDENTIALS),
    build_example("POST /auth/contact/change", **CREDENTIALS),
    build_example("POST /auth/password/change", password="second-password"),
    build_example("POST /auth/register", name="Meena", phone="9825000004", **CREDENTIALS),
    build_example("POST /auth/refresh", refresh_token="expired"),
    build_example(
        "POST /companies",
        name="Second",
        state_code="24",
        branch={"name": "Plant"},
        location={"name": "Store"},
    ),
    build_example("POST /ops", client_op_id="{item}", method="POST", path="/items", body=NEW_ITEM),
]
"""Well-formed requests for the routes that name no company. They need not succeed."""
