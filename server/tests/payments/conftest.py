import pytest

from tests.support.factories import create_party
from tests.support.vouchers import issue_untaxed_document


@pytest.fixture
def customer(owner):
    return create_party(owner)


@pytest.fixture
def invoice(owner, customer):
    return issue_untaxed_document(owner, customer, 1000)
