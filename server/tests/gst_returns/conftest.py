import pytest

from tests.gst_returns.mixed_month import record_mixed_month
from tests.support.clients import create_company


@pytest.fixture(scope="module")
def trader(http):
    client = create_company(http)
    record_mixed_month(client)
    return client
