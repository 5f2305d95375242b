import math
from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy.exc import OperationalError

from dhuri.core.database_errors import is_transient_database_error
from dhuri.main import create_app
from tests.support.database_proxy import start_database_proxy
from tests.support.factories import build_stock_move, create_stocked_item, get_stock


@pytest.fixture
def proxy(settings):
    with start_database_proxy(settings.database_url.get_secret_value()) as database_proxy:
        yield database_proxy


@pytest.fixture
def proxied_owner(owner, proxy, settings):
    app = create_app(settings.model_copy(update={"database_url": SecretStr(proxy.database_url)}))
    yield replace(owner, http=TestClient(app, raise_server_exceptions=False))
    app.state.runtime.engine.dispose()


def test_write_is_applied_once_whichever_database_reply_is_lost(owner, proxied_owner, proxy):
    item = create_stocked_item(owner, qty=100)
    body = build_stock_move(owner, item, -1)
    outage_statuses = []

    while 201 not in outage_statuses:
        operation = {
            "client_op_id": str(uuid4()),
            "method": "POST",
            "path": "/stock-moves",
            "body": body,
        }
        proxy.reply_count_until_outage = len(outage_statuses)
        outage_statuses.append(proxied_owner.post("/ops", operation | {"attempt": 1}).status_code)
        proxy.reply_count_until_outage = math.inf
        assert proxied_owner.post("/ops", operation | {"attempt": 2}).status_code == 201

    assert set(outage_statuses[:-1]) == {503}
    assert get_stock(owner, item)[0] == 100 - len(outage_statuses)


def test_pull_recovers_after_an_outage(proxied_owner, proxy):
    statuses = []

    for reply_count in (math.inf, 0, math.inf):
        proxy.reply_count_until_outage = reply_count
        statuses.append(proxied_owner.get("/sync").status_code)

    assert statuses == [200, 503, 200]


def test_statement_that_always_fails_is_not_an_outage(http):
    with (
        http.app.state.runtime.engine.connect() as connection,
        pytest.raises(OperationalError) as failure,
    ):
        connection.exec_driver_sql("SELECT (SELECT 1 UNION SELECT 2)")

    assert not is_transient_database_error(failure.value)
