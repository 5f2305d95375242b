"""Tests share one database and are isolated by company, so none needs a clean-up."""

import pytest
import time_machine
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dhuri.core.settings import Settings
from dhuri.main import create_app
from tests.support.clients import create_company, load_template
from tests.support.database import create_temporary_database
from tests.support.invariants import InvariantChecker
from tests.support.trade_month import record_trade_month

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.register_profile(
    "long", hypothesis_settings.get_profile("seeded"), derandomize=False, max_examples=2000
)
hypothesis_settings.load_profile("seeded")

# 11:30 in India, so no run crosses midnight.
START_TIME = "2027-01-09T06:00:00+00:00"
# Earlier than the clock of any directory, so that a company's first rows have its lowest ids.
TEMPLATE_TIME = "2027-01-08T00:00:00+00:00"
SLOWEST_DIRECTORIES = ("routes", "backups", "invariants")


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    """Keep each directory on one xdist worker, so that its shared fixtures are built once."""
    for item in items:
        item.add_marker(pytest.mark.xdist_group(item.path.parent.name))
    items.sort(key=lambda item: item.path.parent.name not in SLOWEST_DIRECTORIES)


@pytest.fixture(scope="session", autouse=True)
def start_clock():
    """Every run has the same business date."""
    with time_machine.travel(START_TIME):
        yield


@pytest.fixture
def system_clock():
    """The real time, for a test that involves another process, OpenSSL or the database's clock."""
    with time_machine.travel(time_machine.escape_hatch.time.time()):
        yield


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
    app = create_app(settings)
    # The suite cycles through more statements than SQLAlchemy's default cache holds.
    app.state.runtime.engine.update_execution_options(compiled_cache={})
    with TestClient(app) as client:
        with time_machine.travel(TEMPLATE_TIME):
            load_template(client)
        yield client


@pytest.fixture(scope="session")
def invariant_checker(http):
    return InvariantChecker(create_company(http))


@pytest.fixture
def owner(http, invariant_checker):
    """The owner of a new company. The test fails if it leaves an invariant broken."""
    client = create_company(http)
    yield client
    assert invariant_checker.find_violations(client) == []


@pytest.fixture(scope="module")
def trade_month_owner(http):
    """The owner of a shared company with one month of trade. A test must post nothing to it."""
    client = create_company(http)
    record_trade_month(client)
    return client
