import pytest

from tests.support.documents import create_supplier
from tests.support.factories import (
    create_branch,
    create_location,
    create_party,
    create_stocked_item,
)


@pytest.fixture
def customer(owner):
    return create_party(owner, credit_days=30)


@pytest.fixture
def supplier(owner):
    return create_supplier(owner)


@pytest.fixture
def item(owner):
    """100 in stock at a cost of 10."""
    return create_stocked_item(owner, qty=100, unit_cost=10)


@pytest.fixture
def depot_store(owner):
    """The store of a second branch, in Maharashtra, with its own GSTIN."""
    return create_location(owner, branch_id=create_branch(owner)["id"], name="Pune godown")
