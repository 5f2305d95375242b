from decimal import Decimal

from tests.support.clients import add_user, create_company
from tests.support.documents import (
    build_document,
    build_line,
    build_source_line,
    convert_document,
    request_action,
    submit_document,
)
from tests.support.factories import create_item, get_stock


def test_a_kind_without_view_permission_is_hidden(owner, customer, item):
    store_keeper = add_user(owner, "store_keeper")
    submit_document(owner, "SO", customer, [build_line(item)])
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])

    assert [document["kind"] for document in store_keeper.list_records("/documents")] == ["SO"]
    assert request_action(store_keeper, invoice, "cancel").status_code == 404


def test_an_action_needs_the_create_permission_of_its_kind(owner, customer, item):
    store_keeper = add_user(owner, "store_keeper")
    order = submit_document(owner, "SO", customer, [build_line(item)])

    assert request_action(store_keeper, order, "cancel").status_code == 403
    assert request_action(store_keeper, order, "convert", kind="INVOICE").status_code == 403
    assert convert_document(store_keeper, order, "DELIVERY_CHALLAN")["status"] == "approved"


def test_an_employee_cannot_list_documents(owner):
    assert add_user(owner, "employee").get("/documents").status_code == 403


def test_another_branch_or_company_can_neither_read_nor_reference_an_order(
    http, owner, customer, item, depot_store
):
    order = submit_document(owner, "SO", customer, [build_line(item)])
    bodies = [
        build_document("INVOICE", customer, [build_source_line(order)]),
        build_document("INVOICE", customer, [build_line(item)], branch_id=owner.branch_id),
        build_document("INVOICE", customer, [build_line(item)], from_location_id=owner.location_id),
    ]

    for foreign_client in (
        add_user(owner, "sales", branch_ids=[depot_store["branch_id"]]),
        create_company(http),
    ):
        assert foreign_client.get(f"/documents/{order['id']}").status_code == 404
        assert {"documents", "last_rates"}.isdisjoint(foreign_client.get_json("/sync")["changes"])
        assert [foreign_client.post("/documents", body).status_code for body in bodies] == [404] * 3


def test_goods_are_received_at_the_ordered_rate_without_revealing_it(owner, supplier):
    item = create_item(owner)
    order = submit_document(owner, "PO", supplier, [build_line(item, 1, "777.25")])
    receiver = add_user(
        owner, permissions=["purchase_order.view", "goods_receipt.create", "audit.view"]
    )

    draft = convert_document(receiver, order, "GOODS_RECEIPT", submit=False)
    responses = [
        request_action(receiver, draft, "submit"),
        *(receiver.get(path) for path in ("/documents", "/sync", "/last-rates", "/audit-logs")),
    ]

    assert get_stock(owner, item) == (1, Decimal("777.25"))
    assert {"subtotal", "cgst", "total"}.isdisjoint(draft)
    assert [(response.status_code, "777.25" in response.text) for response in responses] == [
        (200, False)
    ] * 5


def test_sales_amounts_need_no_cost_permission(owner, customer, item):
    cashier = add_user(owner, permissions=["invoice.create"])

    invoice = submit_document(cashier, "INVOICE", customer, [build_line(item)])

    assert invoice["total"] == "1180.00"


def test_the_create_permission_does_not_cancel_an_issued_invoice(owner, customer, item):
    cashier = add_user(owner, permissions=["invoice.create"])
    invoice = submit_document(cashier, "INVOICE", customer, [build_line(item)])

    assert request_action(cashier, invoice, "cancel").status_code == 403
