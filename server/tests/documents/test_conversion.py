from collections import defaultdict
from decimal import Decimal
from uuid import uuid4

from tests.support.clients import add_user
from tests.support.documents import (
    build_document,
    build_line,
    build_source_line,
    convert_document,
    reload_document,
    request_action,
    run_action,
    submit_document,
)
from tests.support.factories import create_item, get_account_balances, get_stock, run_concurrently
from tests.support.responses import read_error, read_fields


def assert_consistent_stock(owner, item, expected):
    assert get_stock(owner, item) == expected
    assert owner.find_invariant_violations() == []


def test_the_sales_chain_moves_stock_once(owner, customer, item):
    quotation = submit_document(owner, "QUOTE", customer, [build_line(item)])
    order = convert_document(owner, quotation, "SO")
    assert_consistent_stock(owner, item, (100, 1000))

    first_challan = convert_document(
        owner, order, "DELIVERY_CHALLAN", lines=[build_source_line(order, 4)]
    )
    assert reload_document(owner, order)["status"] == "partially_done"
    assert_consistent_stock(owner, item, (96, 960))

    second_challan = convert_document(owner, order, "DELIVERY_CHALLAN")
    assert_consistent_stock(owner, item, (90, 900))

    lines = [build_source_line(first_challan), build_source_line(second_challan)]
    invoice = submit_document(owner, "INVOICE", customer, lines)
    assert_consistent_stock(owner, item, (90, 900))

    convert_document(
        owner, invoice, "CREDIT_NOTE", lines=[build_source_line(invoice, 3)], is_stock_return=True
    )
    assert_consistent_stock(owner, item, (93, 930))
    chain = [quotation, order, first_challan, second_challan, invoice]
    assert [reload_document(owner, document)["status"] for document in chain] == [
        *["done"] * 4,
        "partially_done",
    ]
    [order_line] = reload_document(owner, order)["lines"]
    assert read_fields(order_line, "delivered_qty", "billed_qty") == ("10.000", "10.000")
    assert read_fields(
        get_account_balances(owner), "receivable", "sales", "cost_of_goods_sold"
    ) == (826, -700, 70)


def test_the_sales_chain_replays_from_client_ids_alone(owner, customer, item):
    line_ids = defaultdict(lambda: str(uuid4()))

    def link_line(name, source_name, qty):
        return {"id": line_ids[name], "source_line_id": line_ids[source_name], "qty": qty}

    steps = [
        ("QUOTE", [build_line(item, id=line_ids["quotation"])]),
        ("SO", [link_line("order", "quotation", 10)]),
        ("DELIVERY_CHALLAN", [link_line("challan 1", "order", 4)]),
        ("DELIVERY_CHALLAN", [link_line("challan 2", "order", 6)]),
        (
            "INVOICE",
            [link_line("invoice 1", "challan 1", 4), link_line("invoice 2", "challan 2", 6)],
        ),
        ("CREDIT_NOTE", [link_line("return", "invoice 2", 3)]),
    ]
    for kind, lines in steps:
        body = build_document(
            kind, customer, lines, id=str(uuid4()), submit=True, is_stock_return=True
        )
        assert owner.send_operation("POST", "/documents", body).status_code == 201

    assert get_stock(owner, item) == (93, 930)
    assert get_account_balances(owner)["receivable"] == 826


def test_the_purchase_chain_posts_rate_gaps_as_price_difference(owner, supplier):
    item = create_item(owner, purchase_rate=100)
    requisition = submit_document(owner, "REQUISITION", None, [build_line(item, rate=None)])
    order = convert_document(owner, requisition, "PO", party_id=supplier["id"])
    assert_consistent_stock(owner, item, (0, 0))

    receipt = convert_document(owner, order, "GOODS_RECEIPT")
    assert get_account_balances(owner) == {"inventory": 1000, "received_not_billed": -1000}
    assert_consistent_stock(owner, item, (10, 1000))

    bill = convert_document(
        owner, receipt, "PURCHASE_BILL", lines=[build_source_line(receipt, rate=110)]
    )
    assert_consistent_stock(owner, item, (10, 1000))

    convert_document(
        owner, bill, "DEBIT_NOTE", lines=[build_source_line(bill, 5)], is_stock_return=True
    )
    assert_consistent_stock(owner, item, (5, 500))
    assert get_account_balances(owner) == {
        "inventory": 500,
        "price_difference": 50,
        "input_cgst": Decimal("49.50"),
        "input_sgst": Decimal("49.50"),
        "payable": -649,
    }


def test_part_bills_clear_a_receipt_to_the_paisa(owner, supplier):
    receipt = submit_document(
        owner, "GOODS_RECEIPT", supplier, [build_line(create_item(owner), 3, "33.3333")]
    )

    for _ in range(3):
        convert_document(owner, receipt, "PURCHASE_BILL", lines=[build_source_line(receipt, 1)])

    assert "received_not_billed" not in get_account_balances(owner)


def test_two_devices_cannot_convert_more_than_was_ordered(owner, customer, item):
    order = submit_document(owner, "SO", customer, [build_line(item)])
    lines = [build_source_line(order, 6)]

    responses = run_concurrently(
        lambda: request_action(owner, order, "convert", kind="INVOICE", lines=lines), 2
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert accepted.status_code == 201
    assert read_error(refused) == (409, "exceeds_source", "lines.0.qty")
    assert refused.json()["message"] == "SO/26-27/0001 has 4 pcs of Bearing left."


def test_editing_a_draft_changes_what_it_takes_from_the_order(owner, customer, item):
    order = submit_document(owner, "SO", customer, [build_line(item)])
    draft = convert_document(owner, order, "INVOICE", submit=False)

    owner.patch_json(
        f"/documents/{draft['id']}", {"lines": [{"id": draft["lines"][0]["id"], "qty": 7}]}
    )

    order = reload_document(owner, order)
    assert (order["status"], order["lines"][0]["converted_qty"]) == ("partially_done", "7.000")


def test_the_rest_of_an_opened_box_converts_in_pieces(owner, supplier):
    item = create_item(owner, alternate_units=[{"uom": "BOX", "ratio": 9}])
    order = submit_document(owner, "PO", supplier, [build_line(item, 1, 900, uom="BOX")])
    convert_document(owner, order, "GOODS_RECEIPT", lines=[build_source_line(order, 2, uom="NOS")])

    [line] = convert_document(owner, order, "GOODS_RECEIPT")["lines"]

    assert read_fields(line, "qty", "uom", "rate") == ("7.000", "NOS", "100.0000")


def test_conversion_carries_the_header(owner, customer, item):
    fields = {
        "order_reference": "PO-77",
        "terms": "Ex works",
        "place_of_supply": "27",
        "is_tax_inclusive": True,
    }
    salesperson = add_user(owner, "sales")
    quotation = submit_document(
        salesperson, "QUOTE", customer, [build_line(item, rate=100)], **fields
    )

    order = convert_document(owner, quotation, "SO")

    assert {name: order[name] for name in fields} == fields
    assert read_fields(order, "salesperson_id", "source_doc_id", "total") == (
        salesperson.user_id,
        quotation["id"],
        "1000.00",
    )


def test_conversion_carries_the_lead(owner, customer, item):
    lead_id = owner.post_json("/leads", {"name": "Sagar Tractors"})["id"]
    quotation = submit_document(owner, "QUOTE", customer, [build_line(item)], lead_id=lead_id)

    invoice = convert_document(owner, convert_document(owner, quotation, "SO"), "INVOICE")

    assert invoice["lead_id"] == lead_id


def test_an_order_from_a_requisition_needs_a_supplier_before_submission(owner, item):
    requisition = submit_document(owner, "REQUISITION", None, [build_line(item)])
    draft = run_action(owner, requisition, "convert", kind="PO")

    assert read_error(request_action(owner, draft, "submit")) == (422, "invalid_input", "party_id")


def test_a_conversion_needs_a_matching_kind_party_and_branch(
    owner, customer, supplier, item, depot_store
):
    order = submit_document(owner, "SO", customer, [build_line(item)])
    mismatches = {
        "kind": "PURCHASE_BILL",
        "party_id": supplier["id"],
        "branch_id": depot_store["branch_id"],
    }

    for field, value in mismatches.items():
        response = request_action(owner, order, "convert", **{"kind": "INVOICE", field: value})

        assert read_error(response) == (422, "invalid_input", field)
