from tests.routes.example import build_example
from tests.routes.records import repeat_request

LEAD_IDS = {"branch_id": "{branch}", "owner_user_id": "{owner}", "party_id": "{customer}"}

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
