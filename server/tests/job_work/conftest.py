import pytest

from tests.job_work.factories import create_outward_card, send_material
from tests.support.factories import create_stocked_item


@pytest.fixture
def casting(owner):
    return create_stocked_item(owner, 1000, unit_cost=50, name="Casting")


@pytest.fixture
def cloth(owner):
    return create_stocked_item(owner, 200, unit_cost=40, name="Grey cloth", uom="MTR")


@pytest.fixture
def card(owner, casting):
    """An outward card at ₹3, with 100 castings worth ₹50 each sent."""
    return send_material(owner, create_outward_card(owner), casting, 100)
