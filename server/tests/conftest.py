"""Tests share one database and are isolated by company, so none needs a clean-up."""

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dhuri.core.settings import Settings
from dhuri.main import create_app
from tests.support.clients import create_company
from tests.support.database import create_temporary_database
from tests.support.trade_month import record_trade_month

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.register_profile(
    "long", hypothesis_settings.get_profile("seeded"), derandomize=False, max_examples=2000
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret="test-secret-of-at-least-32-characters",
            data_directory=tmp_path_factory.mktemp("data"),
            run_scheduled_jobs=False,
        )


@pytest.fixture(scope="session")
def http(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def owner(http):
    """The owner of a new company. The test fails if it leaves an invariant broken."""
    client = create_company(http)
    yield client
    assert client.find_invariant_violations() == []


@pytest.fixture(scope="session")
def trade_month_owner(http):
    """The owner of a shared company with one month of trade. A test must post nothing to it."""
    client = create_company(http)
    record_trade_month(client)
    return client
