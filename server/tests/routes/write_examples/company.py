from tests.routes.example import build_example
from tests.routes.records import RECORDS, repeat_request

USER_IDS = {"role_ids": ["{role}"], "branch_ids": ["{branch}"]}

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
    repeat_request("custom_field", label="Finish", type="select", options=["Matt"]),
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
