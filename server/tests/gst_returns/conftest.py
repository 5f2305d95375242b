import pytest

from tests.gst_returns.mixed_month import record_mixed_month
from tests.support.clients import create_company


@pytest.fixture(scope="session")
def trader(http):
    """The owner of a shared company with the mixed month. A test must post nothing to it."""
    client = create_company(http)
    record_mixed_month(client)
    return client
