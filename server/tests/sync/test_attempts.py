"""Copies of one operation that reach the server out of order."""

from uuid import uuid4

import pytest

from tests.support.accounts import get_role_id
from tests.support.clients import add_user
from tests.support.factories import build_stock_move, get_stock, move_stock

CLIENT_OP_ID = str(uuid4())


def send_issue(client, item, qty, attempt):
    request = {
        "method": "POST",
        "path": "/stock-moves",
        "body": build_stock_move(client, item, -qty),
    }
    return client.post("/ops", {"client_op_id": CLIENT_OP_ID, "attempt": attempt, **request})


@pytest.mark.parametrize("late_attempt", [1, 2])
def test_late_copy_of_a_rejected_operation_is_not_applied(owner, item, late_attempt):
    send_issue(owner, item, 15, attempt=2)
    move_stock(owner, item, 5)

    response = send_issue(owner, item, 15, late_attempt)

    assert response.json()["code"] == "attempt_superseded"
    assert get_stock(owner, item)[0] == 15


def test_next_attempt_applies_an_edited_body(owner, item):
    send_issue(owner, item, 15, attempt=1)

    send_issue(owner, item, 4, attempt=2)

    assert get_stock(owner, item) == (6, 60)


def test_pull_does_not_list_a_rejected_operation(owner, item):
    send_issue(owner, item, 15, attempt=1)

    assert owner.get_json("/sync")["applied_op_ids"] == []


def test_applied_operation_is_not_rejected_after_its_permission_is_lost(owner, item):
    store_keeper = add_user(owner, "store_keeper")
    send_issue(store_keeper, item, 1, attempt=1)
    owner.patch_json(
        f"/users/{store_keeper.user_id}", {"role_ids": [get_role_id(owner, "employee")]}
    )

    assert send_issue(store_keeper, item, 1, attempt=2).status_code == 201
