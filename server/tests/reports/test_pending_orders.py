from datetime import timedelta

import pytest

from dhuri.core.dates import get_business_date
from tests.support.clients import add_user
from tests.support.documents import (
    build_line,
    build_source_line,
    convert_document,
    create_supplier,
    run_action,
    submit_document,
)
from tests.support.factories import create_party, create_stocked_item
from tests.support.reports import read_cells


@pytest.fixture
def order(owner):
    """10 are ordered at ₹100, and 4 are delivered."""
    lines = [build_line(create_stocked_item(owner, 10))]
    order = submit_document(owner, "SO", create_party(owner), lines, promised_date="2026-06-20")
    convert_document(owner, order, "DELIVERY_CHALLAN", lines=[build_source_line(order, 4)])
    return order


def test_lists_the_undelivered_part(owner, order):
    table = owner.get_json("/reports/pending-sales-orders", delivery="late")

    assert read_cells(table, "qty", "pending_qty", "value") == [("10.000", "6.000", "600.00")]


def test_quantity_on_a_draft_is_still_pending(owner, order):
    convert_document(owner, order, "INVOICE", submit=False)

    assert owner.get_json("/reports/pending-sales-orders")["totals"] == {"value": "600.00"}


def test_order_that_is_closed_short_is_not_pending(owner, order):
    run_action(owner, order, "close")

    assert owner.get_json("/reports/pending-sales-orders")["rows"] == []


def test_purchase_orders_have_no_value_without_the_cost_permission(owner):
    submit_document(
        owner, "PO", create_supplier(owner), [build_line(create_stocked_item(owner, 1))]
    )

    table = add_user(owner, "store_keeper").get_json("/reports/pending-purchase-orders")

    assert read_cells(table, "pending_qty", "value") == [("10.000", None)]
    assert (table["totals"], table["headline"], table["chart"]) == ({}, None, None)


def test_period_filters_by_order_date_and_defaults_to_every_date(owner):
    party, item = create_party(owner), create_stocked_item(owner, 1)
    future_date = str(get_business_date() + timedelta(days=1))
    for qty, order_date in ((1, "2026-03-31"), (2, "2026-06-30"), (4, future_date)):
        submit_document(owner, "SO", party, [build_line(item, qty)], date=order_date)

    assert [
        owner.get_json("/reports/pending-sales-orders", **period)["totals"]["value"]
        for period in ({}, {"from": "2026-04-01", "to": "2026-06-30"}, {"to": "2026-06-29"})
    ] == ["700.00", "200.00", "100.00"]
