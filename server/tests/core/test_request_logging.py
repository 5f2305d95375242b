import logging
import re

import pytest
from fastapi.testclient import TestClient

from dhuri.core.request_logging import RequestIdFilter
from dhuri.main import create_api


@pytest.fixture
def read_log(caplog, monkeypatch):
    """Return a function that lists (request_id, message without the duration)."""
    caplog.set_level(logging.INFO, "dhuri.requests")
    monkeypatch.setattr(caplog.handler, "filters", [RequestIdFilter()])
    return lambda: [
        (record.request_id, re.sub(r" \d+ ms$", "", record.getMessage()))
        for record in caplog.records
        if record.name == "dhuri.requests"
    ]


def test_log_line_has_the_id_of_the_response_and_no_query(http, read_log):
    response = http.get("/health?search=Meena")

    assert read_log() == [(response.headers["X-Request-Id"], "GET /health 200")]


@pytest.mark.parametrize(("sent_id", "is_kept"), [("proxy-12345", True), ("two words", False)])
def test_only_a_well_formed_request_id_is_kept(http, sent_id, is_kept):
    response = http.get("/health", headers={"X-Request-Id": sent_id})

    assert (response.headers["X-Request-Id"] == sent_id) is is_kept


def test_replayed_operation_shares_the_id_of_its_request(owner, read_log):
    request_id = owner.send_operation("POST", "/items", {}).headers["X-Request-Id"]

    assert read_log() == [(request_id, "POST /items 422"), (request_id, "POST /ops 422")]


def test_unexpected_error_has_a_request_id(read_log):
    app_without_runtime = create_api()

    response = TestClient(app_without_runtime, raise_server_exceptions=False).get("/health")

    assert read_log() == [(response.headers["X-Request-Id"], "GET /health 500")]
