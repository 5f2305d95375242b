"""Well-formed requests for the routes that name no company. They need not succeed."""

from tests.routes.example import build_example
from tests.routes.write_examples.stock import NEW_ITEM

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
    build_example(
        "POST /ops/batch",
        operations=[
            {"client_op_id": "{item}", "method": "POST", "path": "/items", "body": NEW_ITEM}
        ],
    ),
]
