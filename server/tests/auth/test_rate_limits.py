from collections import Counter
from datetime import UTC, datetime, timedelta

import time_machine
from fastapi.testclient import TestClient

from dhuri.main import create_app
from tests.support.accounts import generate_email, join_company, record_messages, sign_in
from tests.support.factories import run_concurrently


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_concurrent_wrong_passwords_stop_at_ten(http):
    email = generate_email()

    responses = run_concurrently(lambda: sign_in(http, email), 14)

    assert count_statuses(responses) == {401: 10, 429: 4}


def test_limit_holds_on_another_worker_until_its_window_ends(owner, settings):
    _, email = join_company(owner)
    run_concurrently(lambda: sign_in(owner.http, email, "wrong"), 10)

    with TestClient(create_app(settings)) as other_worker:
        error_response = sign_in(other_worker, email)
        with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
            later_response = sign_in(other_worker, email)

    assert error_response.json()["message"] == "Too many attempts. Try again in 15 minutes."
    assert later_response.status_code == 200


def test_successful_sign_ins_are_not_counted(owner):
    _, email = join_company(owner)

    assert count_statuses(sign_in(owner.http, email) for _ in range(11)) == {200: 11}


def test_sixth_code_request_in_an_hour_is_refused(http):
    body = {"identifier": generate_email()}

    with record_messages(http):
        responses = [http.post("/auth/otp/request", json=body) for _ in range(6)]

    assert count_statuses(responses) == {200: 5, 429: 1}
