from decimal import Decimal
from uuid import uuid4

import pytest

from dhuri.documents.drafts import create_generated_document
from dhuri.documents.origins import DocumentOrigin, LineAccount
from dhuri.documents.schemas import DocumentCreate
from tests.support.database import record_queries
from tests.support.documents import (
    build_charge,
    build_document,
    build_line,
    build_source_line,
    convert_document,
    create_draft,
    create_supplier,
    reload_document,
    request_action,
    run_action,
    submit_document,
)
from tests.support.factories import (
    create_item,
    create_party,
    create_stocked_item,
    get_account_balances,
    get_stock,
)
from tests.support.responses import read_error, read_fields
from tests.support.vouchers import lock_books


def test_an_invoice_posts_receivable_sales_tax_and_stock(owner, customer, item):
    submit_document(owner, "INVOICE", customer, [build_line(item, qty=1, rate=75)])

    assert get_account_balances(owner) == {
        "receivable": 89,
        "sales": -75,
        "output_cgst": Decimal("-6.75"),
        "output_sgst": Decimal("-6.75"),
        "round_off": Decimal("-0.50"),
        "cost_of_goods_sold": 10,
        "inventory": 990,
        "stock_adjustment": -1000,
    }


def test_a_bill_from_another_state_posts_stock_and_input_igst(owner):
    supplier = create_supplier(owner, state_code="27")

    submit_document(
        owner, "PURCHASE_BILL", supplier, [build_line(create_item(owner)), build_charge(100)]
    )

    assert get_account_balances(owner) == {
        "inventory": 1000,
        "purchased_services": 100,
        "input_igst": 198,
        "payable": -1298,
    }


def test_reverse_charge_is_our_liability_and_credit(owner):
    supplier = create_supplier(owner, gst_category="unregistered")

    submit_document(owner, "PURCHASE_BILL", supplier, [build_charge(1000)], is_reverse_charge=True)

    assert get_account_balances(owner) == {
        "purchased_services": 1000,
        "payable": -1000,
        "input_cgst": 90,
        "input_sgst": 90,
        "reverse_charge_cgst": -90,
        "reverse_charge_sgst": -90,
    }


@pytest.mark.parametrize(
    ("gst_category", "is_under_lut", "expected"),
    [
        ("sez", False, ("24", "180.00")),
        ("sez", True, ("24", "0.00")),
        ("overseas", False, ("96", "180.00")),
    ],
)
def test_a_zero_rated_sale_has_igst_or_no_tax(owner, gst_category, is_under_lut, expected):
    customer = create_party(owner, gst_category=gst_category)

    invoice = submit_document(
        owner, "INVOICE", customer, [build_charge(1000)], is_under_lut=is_under_lut
    )

    assert read_fields(invoice, "place_of_supply", "igst") == expected


@pytest.fixture
def exempt_item(owner):
    return create_item(owner, gst_rate=0, gst_treatment="exempt")


def test_a_line_takes_the_treatment_of_an_exempt_item(owner, customer, exempt_item):
    draft = create_draft(owner, "INVOICE", customer, [build_line(exempt_item)])

    assert read_fields(draft["lines"][0], "gst_treatment", "tax") == ("exempt", "0.00")


def test_a_gst_rate_on_an_exempt_item_is_refused(owner, customer, exempt_item):
    body = build_document("INVOICE", customer, [build_line(exempt_item, gst_rate=5)])

    assert read_error(owner.post("/documents", body)) == (422, "invalid_input", "lines.0.gst_rate")


def test_a_box_of_9_sold_by_the_piece_ends_at_no_value(owner, customer, supplier):
    item = create_item(owner, alternate_units=[{"uom": "BOX", "ratio": 9}])
    submit_document(owner, "PURCHASE_BILL", supplier, [build_line(item, 1, 1000, uom="BOX")])

    for _ in range(9):
        submit_document(owner, "INVOICE", customer, [build_line(item, 1, 150)])

    assert get_stock(owner, item) == (0, 0)
    assert get_account_balances(owner)["cost_of_goods_sold"] == 1000


def test_one_short_line_posts_nothing(owner, customer, item):
    seal = create_stocked_item(owner, qty=2, name="Oil seal")
    draft = create_draft(owner, "INVOICE", customer, [build_line(item), build_line(seal, qty=5)])

    response = request_action(owner, draft, "submit")

    assert read_error(response) == (409, "not_enough_stock", "lines.1.qty")
    assert response.json()["message"] == "Not enough stock. Main store has 2 pcs of Oil seal."
    assert reload_document(owner, draft) == draft
    assert get_account_balances(owner) == {"inventory": 1020, "stock_adjustment": -1020}


def test_a_batch_item_is_not_received_without_its_batch(owner, supplier):
    lines = [build_line(create_item(owner, is_batch_tracked=True))]

    response = owner.post(
        "/documents", build_document("GOODS_RECEIPT", supplier, lines, submit=True)
    )

    assert read_error(response) == (422, "invalid_input", "lines.0.batch_number")


def test_expired_stock_is_not_sold(owner, customer, supplier):
    item = create_item(owner, is_batch_tracked=True)
    submit_document(
        owner,
        "GOODS_RECEIPT",
        supplier,
        [build_line(item, batch_number="A", expiry_date="2026-06-14")],
    )

    response = owner.post(
        "/documents", build_document("INVOICE", customer, [build_line(item)], submit=True)
    )

    assert read_error(response) == (409, "not_enough_stock", "lines.0.qty")


def test_a_posting_in_a_locked_period_is_refused(owner, customer):
    lock_books(owner, "2026-06-15")

    response = owner.post(
        "/documents", build_document("INVOICE", customer, [build_charge(1)], submit=True)
    )

    assert read_error(response) == (409, "period_locked", "date")


def test_an_opening_invoice_posts_only_the_balance(owner, customer, item):
    lines = [build_line(item, 1, "1234.56")]

    invoice = submit_document(owner, "INVOICE", customer, lines, is_opening=True, number="T/481")

    assert invoice["number"] == "T/481"
    assert get_account_balances(owner, ref_id=invoice["id"]) == {
        "receivable": Decimal("1234.56"),
        "opening_balance": Decimal("-1234.56"),
    }
    assert owner.list_records("/sales-day-totals") == []


def test_the_day_total_nets_credit_notes_and_cancellations(owner, customer, item):
    invoices = [submit_document(owner, "INVOICE", customer, [build_line(item)]) for _ in range(3)]

    run_action(owner, invoices[0], "cancel")
    convert_document(owner, invoices[1], "CREDIT_NOTE", lines=[build_source_line(invoices[1], 5)])

    [day_total] = owner.get_json("/sync")["changes"]["sales_day_totals"]
    assert read_fields(day_total, "subtotal", "total", "invoice_count") == ("1500.00", "1770.00", 2)


def test_the_last_rate_excludes_tax(owner, customer, item):
    submit_document(owner, "INVOICE", customer, [build_line(item, rate=118)], is_tax_inclusive=True)

    assert [row["rate"] for row in owner.list_records("/last-rates")] == ["100.0000"]


def test_the_last_rate_ignores_a_backdated_invoice(owner, customer, item):
    submit_document(owner, "INVOICE", customer, [build_line(item, rate=100)])

    submit_document(owner, "INVOICE", customer, [build_line(item, rate=90)], date="2026-06-01")

    assert [row["rate"] for row in owner.list_records("/last-rates")] == ["100.0000"]


@pytest.fixture
def generated_bill(owner, supplier):
    """A draft for ₹300 of accrued job work."""
    lines = [build_charge(300, gst_rate=0)]
    body = DocumentCreate(**build_document("PURCHASE_BILL", supplier, lines))
    line_account = LineAccount("job_work_not_billed", accrued_value=Decimal(300))
    with owner.open_write_context() as context:
        origin = DocumentOrigin("job_card", uuid4(), {body.lines[0].id: line_account})
        create_generated_document(context, body, origin)
    return owner.get_json(f"/documents/{body.id}")


def test_the_quantity_of_a_generated_bill_cannot_change(owner, generated_bill):
    lines = [{"id": generated_bill["lines"][0]["id"], "qty": 2}]

    response = owner.patch(f"/documents/{generated_bill['id']}", {"lines": lines})

    assert read_error(response) == (409, "conflict", "lines")


def test_a_generated_bill_clears_its_accrual_after_an_edit_of_the_rate(owner, generated_bill):
    lines = [{"id": generated_bill["lines"][0]["id"], "rate": 320}]

    owner.patch_json(f"/documents/{generated_bill['id']}", {"lines": lines, "submit": True})

    assert get_account_balances(owner) == {
        "job_work_not_billed": 300,
        "price_difference": 20,
        "payable": -320,
    }


@pytest.mark.parametrize(
    "kinds",
    [
        ["INVOICE"],
        ["SO", "DELIVERY_CHALLAN", "INVOICE", "CREDIT_NOTE"],
        ["PO", "GOODS_RECEIPT", "PURCHASE_BILL", "DEBIT_NOTE"],
    ],
)
def test_the_query_count_does_not_grow_with_the_lines(owner, customer, kinds):
    items = [create_stocked_item(owner, qty=100) for _ in range(10)]

    def count_queries(line_count):
        with record_queries(owner.engine) as statements:
            lines = [build_line(item) for item in items[:line_count]]
            document = submit_document(owner, kinds[0], customer, lines)
            for kind in kinds[1:]:
                document = convert_document(owner, document, kind, is_stock_return=True)
        return len(statements)

    count_queries(10)  # The first chain also creates number series and sets latest costs.
    assert count_queries(10) == count_queries(2)


def test_a_new_invoice_reads_no_master_data_under_the_company_lock(owner, customer):
    lines = [build_line(create_stocked_item(owner, qty=100)) for _ in range(3)]

    with record_queries(owner.engine) as statements:
        submit_document(owner, "INVOICE", customer, lines)

    _, locked_sql = " ".join(statements).split("FOR UPDATE")
    table_names = ["branches", "locations", "parties", "items", "custom_fields", "workflows"]
    assert [name for name in table_names if f"FROM {name}" in locked_sql] == []
