from datetime import UTC, datetime, timedelta

import time_machine

from tests.support.accounts import (
    generate_email,
    generate_phone,
    join_company,
    override_settings,
    record_messages,
    request_code,
    verify_code,
)
from tests.support.factories import run_concurrently


def test_code_signs_in_once(owner):
    _, email = join_company(owner)
    code = request_code(owner.http, email)

    responses = run_concurrently(lambda: verify_code(owner.http, email, code), 4)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_expires_after_ten_minutes(owner):
    _, email = join_company(owner)
    code = request_code(owner.http, email)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=10, seconds=1)):
        assert verify_code(owner.http, email, code).status_code == 401


def test_code_is_void_after_five_wrong_attempts(owner):
    _, email = join_company(owner)
    code = request_code(owner.http, email)

    run_concurrently(lambda: verify_code(owner.http, email, "wrong"), 5)

    assert verify_code(owner.http, email, code).status_code == 401


def test_unknown_address_gets_the_same_response_and_no_message(owner):
    _, email = join_company(owner)

    with record_messages(owner.http) as bodies:
        response_bodies = [
            owner.http.post("/auth/otp/request", json={"identifier": identifier}).json()
            for identifier in (email, generate_email())
        ]

    assert response_bodies == [{"expires_in_seconds": 600}, {"expires_in_seconds": 600}]
    assert list(bodies) == [email]


def test_accented_variant_of_an_address_is_another_person(owner):
    _, email = join_company(owner)
    variant = email.replace("example", "exämple")
    with override_settings(owner.http, allow_signup=True):
        code = request_code(owner.http, variant)

    assert verify_code(owner.http, variant, code).json()["code"] == "no_account"


def test_code_request_by_phone_is_refused_without_an_sms_gateway(http):
    response = http.post("/auth/otp/request", json={"identifier": generate_phone()})

    assert (
        response.json()["message"]
        == "This server does not send SMS. Ask your company's admin for a code."
    )
