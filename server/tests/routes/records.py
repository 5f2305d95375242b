"""The requests that create one record of every kind, by the name that examples use for it."""

from pathlib import Path

from tests.routes.example import build_example
from tests.support.images import encode_image

TESTS_DIRECTORY = Path(__file__).parents[1]
DATE = "2026-12-15"
PERIOD = {"start_date": "2026-12-01", "end_date": "2026-12-31"}
ITEM_LINES = [{"item_id": "{item}", "qty": 2}]
PRICED_LINES = [{"item_id": "{item}", "qty": 10, "rate": 10000}]
ADDRESS = {"address": "Plot 4, GIDC", "city": "Rajkot", "pincode": "360001"}
TRANSPORT = {"vehicle_number": "GJ03AB1234", "distance_km": 20}
QC_PARAMETERS = [{"name": "Bore", "min_value": 1, "max_value": 2, "measured_value": 1}]

# No other figure has these digits, so a response that has them reveals a cost or a person's pay.
UNIT_COST = "73.19"
BASIC_PAY = "41357.00"
ADVANCE_AMOUNT = "8642.00"


def build_document(kind, party_id=None, **overrides):
    header = {"kind": kind, "party_id": party_id, "branch_id": "{branch}", "date": DATE}
    is_purchase = party_id == "{supplier}"
    header["to_location_id" if is_purchase else "from_location_id"] = "{store}"
    example = build_example("POST /documents", **header, lines=PRICED_LINES, submit=True)
    return example.override_body(**overrides)


def build_voucher(path, **fields):
    return build_example(f"POST {path}", branch_id="{branch}", date=DATE, **fields)


def build_employee(code, **overrides):
    return build_example(
        "POST /employees",
        code=f"{{label}}-{code}",
        name=f"{{label}} {code}",
        doj="2025-04-01",
        branch_id="{branch}",
        basic=15000,
    ).override_body(**overrides)


def build_card(**fields):
    example = build_example("POST /job-cards", location_id="{store}", date=DATE, **fields)
    return example.override_body(process="Plating", rate_per_unit=3)


def build_journal(debit, credit):
    lines = [
        {"account": "receivable", "party_id": "{customer}", "debit": debit, "credit": credit},
        {"account": "rent", "debit": credit, "credit": debit},
    ]
    return build_voucher("/journals", lines=lines)


def build_statement(amount):
    row = {"date": DATE, "amount": amount, "narration": "NEFT", "reference": "{label}"}
    return build_example(
        "POST /bank-imports", account="bank", file_name=f"{amount}.csv", rows=[row]
    )


def build_lookup(path, **fields):
    """As a record's request, a list stands for its first row that has `fields`."""
    return build_example(f"GET {path}", **fields)


WORK_ORDER = build_example("POST /work-orders", bom_id="{bom}", qty=10, location_id="{store}")
RECEIPT = build_voucher("/payments", party_id="{customer}", direction="in", amount=500, mode="upi")
INVOICE_ALLOCATIONS = [{"document_id": "{invoice}", "amount": 10}]

COMPANY_RECORDS = {
    "logo": build_example("PUT /company/logo", encode_image("RGB", (8, 8), "PNG")),
    "role": build_example("POST /roles", name="Gate keeper", permissions=["item.view"]),
    "unused_role": build_example("POST /roles", name="Trainee"),
    "user": build_example("POST /users", name="Meena", phone="9825000002", role_ids=["{role}"]),
    "customer": build_example(
        "POST /parties",
        type="customer",
        name="Sagar Tractors",
        state_code="24",
        gstin="24AAAFS3333C1Z5",
        email="accounts@example.com",
        email_opt_in=True,
        **ADDRESS,
    ),
    "supplier": build_example(
        "POST /parties",
        type="subcontractor",
        name="Om Steel",
        state_code="24",
        gstin="24AAAFO1111A1Z5",
        tds_section="194C",
        **ADDRESS,
    ),
    "item": build_example("POST /items", sku="BAR", name="Bar", hsn="721420", gst_rate=18),
    "product": build_example("POST /items", sku="SHAFT", name="Shaft", reorder_level=500),
    "scrap": build_example("POST /items", sku="SCRAP", name="Turnings"),
    "batch_item": build_example("POST /items", sku="OIL", name="Oil", is_batch_tracked=True),
    "account": build_example("POST /accounts", name="Petty cash", group="cash"),
    "price_list": build_example("POST /price-lists", name="Dealers", lines=PRICED_LINES),
    "bom": build_example(
        "POST /boms",
        item_id="{product}",
        lines=ITEM_LINES,
        operations=[
            {"process": "Turning", "run_minutes": 5},
            {"process": "Plating", "subcontractor_id": "{supplier}", "rate": 3},
        ],
    ),
    "workflow": build_example(
        "POST /workflows", doc_kind="PO", approve_above=1, approver_role_id="{manager_role}"
    ),
    "shift": build_example("POST /shifts", name="Night", start_time="22:00", end_time="06:00"),
    "leave_type": build_example("POST /leave-types", name="Study", days_per_year=2),
    "tds_rate": build_example(
        "POST /tds-rates", section="194C", rate=3, effective_from="2028-04-01"
    ),
    "payroll_rate": build_example(
        "POST /payroll-rates",
        effective_from="2028-04-01",
        terms={"kind": "working_time", "days_per_month": 26, "hours_per_day": 8},
    ),
    "process_rate": build_example(
        "POST /process-rates", party_id="{supplier}", process="Hardening", rate=4
    ),
    "return_limit": build_example(
        "POST /return-limits", goods_type="inputs", month_count=6, effective_from="2028-04-01"
    ),
    "qc_template": build_example("POST /qc-templates", item_id="{scrap}", params=QC_PARAMETERS),
    "target": build_example("POST /targets", user_id="{user}", period="2026-12", amount=1000),
    "custom_field": build_example("POST /custom-fields", label="Grade", entity="items"),
    "report_def": build_example(
        "POST /report-defs",
        name="Stock",
        entity="stock_balances",
        columns=["item", "qty"],
        filters=[{"field": "qty", "operator": "at_least", "value": "1"}],
        is_shared=True,
    ),
    "notification_rule": build_lookup("/notification-rules", kind="low_stock"),
    "gstr2b_import": build_example(
        "POST /gstr2b-imports", (TESTS_DIRECTORY / "fixtures/gstr2b.json").read_bytes()
    ),
}

STAFF_RECORDS = {
    "store": build_example("POST /locations", name="Store", branch_id="{branch}"),
    "floor": build_example("POST /locations", name="Floor", type="factory", branch_id="{branch}"),
    "employee": build_employee("fitter", basic=BASIC_PAY, user_id="{worker}", device_user_id="7"),
    "paid_employee": build_employee("turner", basic=BASIC_PAY, pt_state="07"),
}
"""Each branch has its own."""

PAYROLL_RECORDS = {
    "owner_employee": build_employee("owner", user_id="{owner}", pf=True, uan="100200300400"),
    "run": build_example("POST /payroll-runs", month="2026-10"),
    "finalised_run": build_example("POST /payroll-runs/{run}/finalise"),
    "draft_run": build_example("POST /payroll-runs", month="2026-11"),
}

BRANCH_RECORDS = {
    "stock_move": build_example(
        "POST /stock-moves", item_id="{item}", location_id="{store}", qty=900, unit_cost=UNIT_COST
    ),
    "batch_move": build_example(
        "POST /stock-moves",
        item_id="{batch_item}",
        location_id="{store}",
        qty=5,
        unit_cost=UNIT_COST,
        batch_number="H-1",
        expiry_date="2027-01-20",
    ),
    "location_count": build_example(
        "POST /location-counts",
        location_id="{store}",
        lines=[{"item_id": "{item}", "counted_qty": 899}],
    ),
    "bin": build_example("PUT /bins", item_id="{item}", location_id="{store}", label="{label}"),
    "lead": build_example(
        "POST /leads", name="{label} lead", branch_id="{branch}", owner_user_id="{owner}", value=9
    ),
    "activity": build_example("POST /activities", lead_id="{lead}", note="{label} call"),
    "draft": build_document("INVOICE", "{customer}", submit=False),
    "draft_receipt": build_document("GOODS_RECEIPT", "{supplier}", submit=False),
    "sales_order": build_document("SO", "{customer}"),
    "invoice": build_document("INVOICE", "{customer}", transport=TRANSPORT),
    "submitted_order": build_document("PO", "{supplier}"),
    "goods_receipt": build_document(
        "GOODS_RECEIPT", "{supplier}", lines=[{"item_id": "{item}", "qty": 1, "rate": UNIT_COST}]
    ),
    "bill": build_document("PURCHASE_BILL", "{supplier}", supplier_bill_number="{label}"),
    "transfer": build_document("TRANSFER", to_location_id="{depot}"),
    "journal": build_journal(debit=100, credit=0),
    "credit_journal": build_journal(debit=0, credit=100),
    "open_debit": build_lookup("/open-items", ref_id="{journal}"),
    "open_credit": build_lookup("/open-items", ref_id="{credit_journal}"),
    "set_off": build_example(
        "POST /set-offs", source_id="{open_credit}", allocations=INVOICE_ALLOCATIONS
    ),
    "payment": RECEIPT.override_body(allocations=INVOICE_ALLOCATIONS),
    "matched_payment": RECEIPT.override_body(amount=600),
    "expense": build_voucher("/expenses", account="rent", amount=118),
    "tds_deposit": build_voucher(
        "/tds-deposits",
        month="2026-12",
        section="194C",
        amount=100,
        bsr_code="0510308",
        challan_number="000{branch.state_code}",
    ),
    "statement": build_statement(500),
    "matched_statement": build_statement(600),
    "bank_import": build_lookup("/bank-imports", file_name="500.csv"),
    "bank_txn": build_lookup("/bank-txns", reference="{label}", amount="500.00"),
    "matched_txn": build_lookup("/bank-txns", reference="{label}", amount="600.00"),
    "bank_entry": build_lookup("/ledger-entries", ref_id="{payment}", account="bank"),
    "bank_match": build_example(
        "POST /bank-matches",
        matches=[{"bank_txn_id": "{matched_txn}", "ref_id": "{matched_payment}"}],
    ),
    "message": build_example(
        "POST /payment-reminders", party_id="{customer}", document_id="{invoice}"
    ),
    "file": build_example("POST /document-files", b"%PDF", ref_type="document", ref_id="{invoice}"),
    "machine": build_example("POST /machines", name="{label} lathe", location_id="{floor}"),
    "broken_machine": build_example("POST /machines", name="{label} mill", location_id="{floor}"),
    "machine_file": build_example(
        "POST /document-files", b"%PDF", ref_type="machine", ref_id="{machine}"
    ),
    "task": build_example(
        "POST /maintenance-tasks", machine_id="{machine}", title="Oiling", interval_days=30
    ),
    "task_completion": build_example("POST /maintenance-tasks/{task}/complete", date=DATE),
    "breakdown": build_example(
        "POST /breakdowns",
        machine_id="{broken_machine}",
        description="Belt",
        started_at=f"{DATE}T05:00:00Z",
    ),
    "planned_order": WORK_ORDER,
    "order": WORK_ORDER,
    "released_order": build_example("POST /work-orders/{order}/release"),
    "active_order": WORK_ORDER,
    "active_order_release": build_example("POST /work-orders/{active_order}/release"),
    "issue": build_example("POST /work-orders/{active_order}/issue-material", lines=ITEM_LINES),
    "start": build_example(
        "POST /work-orders/{active_order}/operations/{issue.operations.0}/start"
    ),
    "output": build_example("POST /work-orders/{active_order}/record-output", qty=2),
    "inspection": build_example(
        "POST /qc-inspections", ref_type="document", ref_id="{goods_receipt}", accepted_qty="0.5"
    ),
    "empty_card": build_card(subcontractor_id="{supplier}"),
    "card": build_card(subcontractor_id="{supplier}"),
    "sent": build_example(
        "POST /job-cards/{card}/record-material",
        lines=PRICED_LINES,
        date=DATE,
        vehicle_number="GJ03AB1234",
    ),
    "transport": build_example(
        "PATCH /job-cards/{card}/challans/{sent.challans.0}", transport=TRANSPORT
    ),
    "returned": build_example("POST /job-cards/{card}/record-return", lines=ITEM_LINES, date=DATE),
    "inward_card": build_card(direction="inward", customer_id="{customer}"),
    "received": build_example("POST /job-cards/{inward_card}/record-material", lines=ITEM_LINES),
    "holiday": build_example(
        "POST /holidays", date="2027-03-01", name="{label} fair", branch_id="{branch}"
    ),
    "attendance": build_example(
        "POST /attendance", employee_id="{employee}", date=DATE, status="present"
    ),
    "roster_entry": build_example(
        "POST /roster-entries",
        employee_ids=["{employee}"],
        shift_id="{shift}",
        start_date="2027-02-01",
        end_date="2027-02-07",
    ),
    "punch_import": build_example(
        "POST /punches/import",
        branch_id="{branch}",
        punches=[{"device_user_id": "{label}", "at": f"{DATE}T03:30:00Z"}],
    ),
    "leave_adjustment": build_example(
        "POST /leave-adjustments", employee_id="{employee}", type="casual", days=1, reason="Bonus"
    ),
    "leave_request": build_example(
        "POST /leave-requests",
        employee_id="{employee}",
        type="casual",
        **{"from": "2026-12-21", "to": "2026-12-21"},
    ),
    "pay_revision": build_example(
        "POST /pay-revisions",
        employee_id="{employee}",
        effective_from="2027-02-01",
        components=[{"name": "Basic", "amount": BASIC_PAY}],
    ),
    "payslip": build_lookup("/payslips", run_id="{draft_run}", employee_id="{employee}"),
    "adjusted_payslip": build_example("POST /payslips/{payslip}/adjust", extra_pay=100),
    "payslip_adjustment": build_lookup("/payslip-adjustments", employee_id="{employee}"),
    "salary_payment": build_voucher(
        "/salary-payments", run_id="{run}", employee_ids=["{paid_employee}"]
    ),
    "advance": build_voucher("/employee-advances", employee_id="{employee}", amount=ADVANCE_AMOUNT),
    "goal": build_example("POST /goals", employee_id="{employee}", title="5S", target=5, **PERIOD),
    "review": build_example(
        "POST /performance-reviews", employee_id="{employee}", ratings={"safety": 4}, **PERIOD
    ),
}
"""Each branch has its own."""

RECORDS = COMPANY_RECORDS | STAFF_RECORDS | PAYROLL_RECORDS | BRANCH_RECORDS


def repeat_request(record_name, **overrides):
    return RECORDS[record_name].override_body(**overrides)
