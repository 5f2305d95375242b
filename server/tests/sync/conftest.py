import pytest

from tests.support.factories import create_stocked_item


@pytest.fixture
def item(owner):
    return create_stocked_item(owner, qty=10)
