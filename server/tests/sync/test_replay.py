from uuid import uuid4

import pytest

from tests.support.clients import add_user
from tests.support.factories import (
    build_stock_move,
    create_stocked_item,
    get_stock,
    move_stock,
    run_concurrently,
)

CLIENT_OP_ID = str(uuid4())


def send_issue(client, item, qty):
    body = build_stock_move(client, item, -qty)
    return client.send_operation("POST", "/stock-moves", body, CLIENT_OP_ID)


def test_operation_sent_eight_times_at_once_is_applied_once(owner, item):
    responses = run_concurrently(lambda: send_issue(owner, item, 1), request_count=8)

    assert {(response.status_code, response.text) for response in responses} == {
        (201, responses[0].text)
    }
    assert get_stock(owner, item) == (9, 90)


def test_same_id_with_another_body_is_refused(owner, item):
    send_issue(owner, item, 1)

    assert send_issue(owner, item, 2).status_code == 422


def test_stored_result_is_not_returned_to_another_user(owner, item):
    send_issue(owner, item, 1)

    assert send_issue(add_user(owner, "store_keeper"), item, 1).status_code == 422


def test_rejected_operation_succeeds_after_restocking(owner, item):
    first_response = send_issue(owner, item, 15)
    move_stock(owner, item, 5)

    second_response = send_issue(owner, item, 15)

    assert (first_response.status_code, second_response.status_code) == (409, 201)


def test_operation_needs_the_permission_of_its_route(owner, item):
    assert send_issue(add_user(owner, "employee"), item, 1).status_code == 403


@pytest.mark.parametrize("path", ["/ops", "/auth/login", "/companies", "/items/../ops", "/nothing"])
def test_only_company_write_routes_can_be_targets(owner, path):
    response = owner.send_operation("POST", path, {})

    assert list(response.json()["field_errors"]) == ["path"]


def test_two_hundred_concurrent_writers_all_succeed(owner):
    item = create_stocked_item(owner, qty=200)
    body = build_stock_move(owner, item, -1)

    responses = run_concurrently(lambda: owner.send_operation("POST", "/stock-moves", body), 200)

    assert {response.status_code for response in responses} == {201}
