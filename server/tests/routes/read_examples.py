"""A request that succeeds for each company route that reads."""

from dhuri.core.access import find_access_rule
from dhuri.domains import DOMAINS
from tests.routes.example import ROUTES, build_example
from tests.routes.openapi import is_id_schema, list_query_parameters
from tests.routes.records import PERIOD

# Its response never ends, so only its refusals can be read.
EVENT_STREAM = build_example("GET /events")

RECORD_PATHS = [
    "/accounts/{account}",
    "/activities/{activity}",
    "/attendance/{attendance}",
    "/backups/{backup.name}",
    "/backups/{backup.name}/content",
    "/bank-txns/{bank_txn}",
    "/boms/{bom}",
    "/breakdowns/{breakdown}",
    "/custom-fields/{custom_field}",
    "/document-files/{file}",
    "/document-files/{file}/content",
    "/documents/{invoice}",
    "/documents/{invoice}/e-invoice",
    "/documents/{invoice}/eway-bill",
    "/documents/{goods_receipt}",
    "/employee-advances/{advance}",
    "/employees/{employee}",
    "/expenses/{expense}",
    "/goals/{goal}",
    "/holidays/{holiday}",
    "/items/{item}",
    "/job-cards/{card}",
    "/job-cards/{card}/challans/{sent.challans.0}/eway-bill",
    "/journals/{journal}",
    "/leads/{lead}",
    "/leave-requests/{leave_request}",
    "/location-counts/{location_count}",
    "/machines/{machine}",
    "/maintenance-tasks/{task}",
    "/notification-rules/{notification_rule}",
    "/notifications/{notification}",
    "/outbox-messages/{message}",
    "/parties/{customer}",
    "/payments/{payment}",
    "/payroll-rates/{payroll_rate}",
    "/payroll-runs/{run}",
    "/payroll-runs/{run}/pf-ecr",
    "/payroll-runs/{draft_run}/review",
    "/payslip-adjustments/{payslip_adjustment}",
    "/payslips/{payslip}",
    "/performance-reviews/{review}",
    "/price-lists/{price_list}",
    "/process-rates/{process_rate}",
    "/qc-inspections/{inspection}",
    "/qc-templates/{qc_template}",
    "/report-defs/{report_def}",
    "/report-defs/{report_def}/result",
    "/roles/{role}",
    "/salary-payments/{salary_payment}",
    "/shifts/{shift}",
    "/targets/{target}",
    "/tds-deposits/{tds_deposit}",
    "/tds-rates/{tds_rate}",
    "/users/{user}",
    "/work-orders/{active_order}",
    "/workflows/{workflow}",
]

QUERY_VALUES = {
    **PERIOD,
    "account": "bank",
    "batch_number": "H-1",
    "branch_id": "{branch}",
    "component_id": "{item}",
    "date_from": PERIOD["start_date"],
    "date_to": PERIOD["end_date"],
    "document_id": "{invoice}",
    "employee_id": "{employee}",
    "entity_id": "{invoice}",
    "gstin": "{branch.gstin}",
    "item_id": "{item}",
    "lead_id": "{lead}",
    "location_count_id": "{location_count}",
    "location_id": "{store}",
    "machine_id": "{machine}",
    "month": "2026-12",
    "origin_id": "{card}",
    "owner_user_id": "{owner}",
    "party_id": "{customer}",
    "period": "year",
    "ref_id": "{invoice}",
    "run_id": "{run}",
    "sales_order_id": "{sales_order}",
    "source_document_id": "{sales_order}",
    "start_year": "2026",
    "txn_id": "{bank_txn}",
    "user_id": "{owner}",
    "work_order_id": "{active_order}",
}
"""For every required query parameter, and every one that takes an id."""

EXTRA_QUERIES = {
    "GET /batch-trace": {"item_id": "{batch_item}"},
    "GET /recent-ledger-rows": {"party_id": "{customer}"},
}


def build_query_example(request_line, *names):
    query = {name: QUERY_VALUES[name] for name in names} | EXTRA_QUERIES.get(request_line, {})
    return build_example(request_line, **query)


def build_list_example(route_name, *filter_names):
    parameters = list_query_parameters(route_name)
    required_names = [parameter["name"] for parameter in parameters if parameter["required"]]
    return build_query_example(route_name, *required_names, *filter_names)


def build_report_example(report, has_every_filter):
    names = [
        entry.key
        for entry in report.filters
        if "{" in QUERY_VALUES.get(entry.key, "") and (has_every_filter or entry.is_required)
    ]
    return build_query_example(f"GET /reports/{report.name}", *names)


REPORTS = [report for domain in DOMAINS for report in domain.reports]
LIST_ROUTE_NAMES = [
    name
    for name, route in ROUTES.items()
    if name.startswith("GET") and not route.param_convertors and find_access_rule(route)
    if name != EVENT_STREAM.route_name
]

VIEW_EXAMPLES = [
    *(build_example(f"GET {path}") for path in RECORD_PATHS),
    *map(build_list_example, LIST_ROUTE_NAMES),
    *(build_report_example(report, has_every_filter=False) for report in REPORTS),
    *(
        build_example(f"GET {path}", account=account)
        for path in ("/recent-ledger-rows", "/reports/account-ledger", "/ledger-entries")
        for account in ("bank", "cash")
    ),
]

READ_EXAMPLES = [
    *(
        build_list_example(name, parameter["name"])
        for name in LIST_ROUTE_NAMES
        for parameter in list_query_parameters(name)
        if is_id_schema(parameter["schema"]) or parameter["name"] == "gstin"
    ),
    *(build_report_example(report, has_every_filter=True) for report in REPORTS),
    *VIEW_EXAMPLES,
]


def list_dataset_examples(client):
    """Return custom reports that together have every field that `client` is offered."""
    return [
        build_example(
            "POST /report-results",
            entity=dataset["name"],
            columns=[field["key"] for field in dataset["fields"][offset : offset + 20]],
        )
        for dataset in client.get("/report-datasets").json().get("items", [])
        for offset in range(0, len(dataset["fields"]), 20)
    ]


def read_every_view(client, records):
    """Return the response text of each list, record and report for `client`, by request."""
    return {
        example.text: example.resolve_records(records).send_directly(client).text
        for example in (*VIEW_EXAMPLES, *list_dataset_examples(client))
    }
