import pytest

from tests.support.clients import add_user
from tests.support.documents import (
    build_document,
    build_line,
    build_source_line,
    convert_document,
    create_draft,
    create_workflow,
    request_action,
    run_action,
    submit_document,
)
from tests.support.factories import create_party
from tests.support.responses import read_error

LIMIT_ERROR = (403, "credit_limit_exceeded")


@pytest.fixture
def customer(owner):
    """The limit is the value of 10 of `item`."""
    return create_party(owner, credit_limit=1180)


@pytest.fixture
def salesperson(owner):
    return add_user(owner, "sales")


def request_order(client, customer, item, qty):
    body = build_document("SO", customer, [build_line(item, qty)], submit=True)
    return client.post("/documents", body)


def test_exceeding_a_credit_limit_needs_the_permission(owner, salesperson, customer, item):
    submit_document(salesperson, "INVOICE", customer, [build_line(item)])
    draft = create_draft(salesperson, "INVOICE", customer, [build_line(item, 1, 1)])

    assert read_error(request_action(salesperson, draft, "submit")) == LIMIT_ERROR
    assert run_action(add_user(owner, "accountant"), draft, "submit")["status"] == "approved"


@pytest.mark.parametrize("invoice_status", [None, "draft", "submitted", "approved"])
def test_a_challan_uses_credit_exactly_once(owner, salesperson, customer, item, invoice_status):
    challan = submit_document(owner, "DELIVERY_CHALLAN", customer, [build_line(item, 6)])
    if invoice_status == "submitted":
        create_workflow(owner, "accountant", 0, "INVOICE")
    if invoice_status:
        convert_document(owner, challan, "INVOICE", submit=invoice_status != "draft")

    assert read_error(request_order(salesperson, customer, item, 5)) == LIMIT_ERROR
    assert request_order(salesperson, customer, item, 4).json()["status"] == "approved"


def test_a_challan_closed_short_uses_no_credit(owner, salesperson, customer, item):
    challan = submit_document(owner, "DELIVERY_CHALLAN", customer, [build_line(item)])
    run_action(owner, challan, "close")

    assert request_order(salesperson, customer, item, 10).json()["status"] == "approved"


def test_a_challan_above_the_limit_is_billed_only_at_its_rate(owner, salesperson, customer, item):
    challan = submit_document(owner, "DELIVERY_CHALLAN", customer, [build_line(item, 21, 75)])
    lines = [build_source_line(challan, rate=76)]

    response = request_action(
        salesperson, challan, "convert", kind="INVOICE", lines=lines, submit=True
    )

    assert read_error(response) == LIMIT_ERROR
    assert convert_document(salesperson, challan, "INVOICE")["total"] == "1859.00"
