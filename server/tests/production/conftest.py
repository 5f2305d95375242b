import pytest

from tests.production.factories import create_released_order, create_shaft_bom, create_steel


@pytest.fixture
def steel(owner):
    """100 kg at ₹50."""
    return create_steel(owner)


@pytest.fixture
def bom(owner, steel):
    return create_shaft_bom(owner, steel)


@pytest.fixture
def order(owner, bom):
    """A released order for 10 shafts, which needs 22 kg."""
    return create_released_order(owner, bom)
