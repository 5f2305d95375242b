from dataclasses import replace
from uuid import uuid4

import pytest

from dhuri.core import idempotency
from dhuri.core.limits import MAX_BATCH_OPERATION_COUNT
from dhuri.sync import batches
from tests.support.clients import add_user, create_company
from tests.support.factories import build_stock_move, get_stock, move_stock

NOTHING_APPLIED = {"applied_count": 0, "has_failed": True}


def build_issues(client, item, *quantities):
    return [
        {
            "client_op_id": str(uuid4()),
            "attempt": 1,
            "method": "POST",
            "path": "/stock-moves",
            "body": build_stock_move(client, item, -qty),
        }
        for qty in quantities
    ]


def send_batch(client, operations):
    return client.post_json("/ops/batch", {"operations": operations})


def test_every_operation_is_applied(owner, item):
    result = send_batch(owner, build_issues(owner, item, 1, 2, 3))

    assert result == {"applied_count": 3, "has_failed": False}
    assert get_stock(owner, item) == (4, 40)


def test_repeated_batch_is_applied_once(owner, item):
    operations = build_issues(owner, item, 1, 2)
    send_batch(owner, operations)

    assert send_batch(owner, operations)["applied_count"] == 2
    assert get_stock(owner, item) == (7, 70)


def test_rejection_keeps_earlier_operations_and_skips_later_ones(owner, item):
    result = send_batch(owner, build_issues(owner, item, 1, 15, 2))

    assert result == {"applied_count": 1, "has_failed": True}
    assert get_stock(owner, item) == (9, 90)


def test_late_copy_of_a_batch_does_not_apply_its_rejected_operation(owner, item):
    operations = build_issues(owner, item, 15, 2)
    send_batch(owner, operations)
    move_stock(owner, item, 10)

    assert send_batch(owner, operations) == NOTHING_APPLIED


def test_server_error_reports_the_operations_before_it(owner, item, monkeypatch):
    hashes = iter(["a" * 64])
    monkeypatch.setattr(idempotency, "hash_request", lambda *_: next(hashes))

    result = send_batch(owner, build_issues(owner, item, 1, 2))

    assert result == {"applied_count": 1, "has_failed": True}


def test_batch_ends_without_a_failure_at_the_time_limit(owner, item, monkeypatch):
    monkeypatch.setattr(batches, "TIME_LIMIT_SECONDS", 0)

    result = send_batch(owner, build_issues(owner, item, 1, 2))

    assert result == {"applied_count": 1, "has_failed": False}


def test_operation_needs_the_permission_of_its_route(owner, item):
    assert send_batch(add_user(owner, "employee"), build_issues(owner, item, 1)) == NOTHING_APPLIED


def test_owner_of_another_company_applies_nothing(owner, item):
    foreign_owner = replace(create_company(owner.http), company_id=owner.company_id)

    assert send_batch(foreign_owner, build_issues(owner, item, 1)) == NOTHING_APPLIED


def test_batch_needs_a_valid_token(owner):
    response = replace(owner, access_token="invalid").post("/ops/batch", {"operations": []})

    assert response.status_code == 401


@pytest.mark.parametrize("path", ["/ops/batch", "/auth/logout"])
def test_only_company_write_routes_can_be_targets(owner, item, path):
    [operation] = build_issues(owner, item, 1)

    result = send_batch(owner, [operation | {"path": path, "body": {"operations": []}}])

    assert result == NOTHING_APPLIED


def test_batch_past_the_limit_is_refused(owner, item):
    operations = build_issues(owner, item, 1) * (MAX_BATCH_OPERATION_COUNT + 1)

    assert owner.post("/ops/batch", {"operations": operations}).status_code == 422
