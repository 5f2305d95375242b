import pytest

from tests.production.factories import create_steel


@pytest.fixture
def steel(owner):
    """100 kg at ₹50."""
    return create_steel(owner)
