import pytest

from tests.support.clients import add_user
from tests.support.documents import build_charge, build_document, create_supplier
from tests.support.factories import get_account_balances
from tests.support.responses import read_error, read_fields
from tests.support.vouchers import (
    build_expense,
    create_expense,
    create_payment,
    issue_untaxed_document,
    list_open_amounts,
    reverse_voucher,
)

SUPPLIER_GSTIN = "24AAAFA5555E1Z5"


@pytest.fixture
def contractor(owner):
    return create_supplier(owner, gstin=SUPPLIER_GSTIN, tds_section="194C", credit_days=10)


def test_gst_is_taken_out_of_an_inclusive_amount(owner):
    create_expense(owner, 590, gst_rate=18, supplier_gstin=SUPPLIER_GSTIN)

    assert get_account_balances(owner) == {
        "rent": 500,
        "input_cgst": 45,
        "input_sgst": 45,
        "cash": -590,
    }


def test_inclusive_amount_is_paid_to_the_paisa(owner):
    expense = create_expense(owner, 100, gst_rate=18, supplier_gstin=SUPPLIER_GSTIN)

    assert read_fields(expense, "taxable", "cgst", "round_off", "total") == (
        "84.75",
        "7.63",
        "-0.01",
        "100.00",
    )


def test_supplier_in_another_state_charges_igst(owner):
    expense = create_expense(
        owner, "62.51", gst_rate=18, is_tax_inclusive=False, supplier_gstin="27AAAFP2222B1Z5"
    )

    assert read_fields(expense, "cgst", "igst", "total") == ("0.00", "11.25", "73.76")


def test_unclaimed_gst_is_part_of_the_cost(owner):
    create_expense(owner, 590, gst_rate=18, has_input_credit=False)

    assert get_account_balances(owner) == {"rent": 590, "cash": -590}


def test_reverse_charge_is_outside_the_total(owner):
    create_expense(owner, 1000, gst_rate=5, is_reverse_charge=True)

    assert get_account_balances(owner) == {
        "rent": 1000,
        "cash": -1000,
        "input_cgst": 25,
        "input_sgst": 25,
        "reverse_charge_cgst": -25,
        "reverse_charge_sgst": -25,
    }


def test_tds_reduces_what_an_unpaid_expense_owes(owner, contractor):
    expense = create_expense(
        owner, 47_200, gst_rate=18, party_id=contractor["id"], payment_account=None
    )

    [open_item] = owner.list_records("/open-items")
    assert read_fields(expense, "total", "tds") == ("47200.00", "800.00")
    assert read_fields(open_item, "open_amount", "due_date") == ("-46400.00", "2026-06-30")


def test_payment_settles_an_unpaid_expense(owner, contractor):
    create_expense(owner, 1000, party_id=contractor["id"], payment_account=None)

    create_payment(owner, contractor, 980, allocate_oldest_first=True)

    assert list_open_amounts(owner) == ["0.00", "0.00"]


def test_reversal_cancels_the_gst_and_the_tds(owner, contractor):
    expense = create_expense(owner, 1180, gst_rate=18, party_id=contractor["id"])

    reverse_voucher(owner, "/expenses", expense)

    assert (get_account_balances(owner), owner.list_records("/tds-dues")) == ({}, [])


def test_repeated_bill_number_is_refused(owner, contractor):
    body = build_expense(100, party_id=contractor["id"], supplier_bill_number="A-1")
    owner.post_json("/expenses", body)

    assert read_error(owner.post("/expenses", body)) == (409, "duplicate", "supplier_bill_number")


def test_bill_already_entered_as_a_purchase_bill_is_refused(owner, contractor):
    issue_untaxed_document(owner, contractor, 100, "PURCHASE_BILL", supplier_bill_number="A-1")

    response = owner.post(
        "/expenses", build_expense(100, party_id=contractor["id"], supplier_bill_number="a-1")
    )

    assert response.json()["message"] == "This bill is already entered as PB/26-27/0001."


@pytest.mark.parametrize(
    ("expense_field", "party_field"), [("party_id", "id"), ("supplier_gstin", "gstin")]
)
def test_purchase_bill_already_entered_as_an_expense_is_refused(owner, expense_field, party_field):
    supplier = create_supplier(owner, gstin="24AAAFO1111A1Z5")
    fields = {expense_field: supplier[party_field], "supplier_bill_number": "A-1"}
    expense = owner.post_json("/expenses", build_expense(100, **fields))
    body = build_document(
        "PURCHASE_BILL",
        supplier,
        [build_charge(100)],
        supplier_bill_number="a-1",
        date=expense["date"],
    )

    assert read_error(owner.post("/documents", body)) == (409, "duplicate", "supplier_bill_number")


def test_expense_without_a_party_matches_a_purchase_bill_by_gstin(owner):
    supplier = create_supplier(owner, gstin="24AAAFO1111A1Z5")
    issue_untaxed_document(owner, supplier, 100, "PURCHASE_BILL", supplier_bill_number="A-1")
    body = build_expense(100, supplier_gstin=supplier["gstin"], supplier_bill_number="A-1")

    assert read_error(owner.post("/expenses", body)) == (409, "duplicate", "supplier_bill_number")


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"gst_rate": 18}, "supplier_gstin"),
        ({"account": "inventory"}, "account"),
        ({"payment_account": "capital"}, "payment_account"),
        ({"payment_account": None}, "party_id"),
        ({"tds_section": "194C"}, "party_id"),
    ],
)
def test_invalid_expense_is_refused_at_its_field(owner, overrides, field):
    assert read_error(owner.post("/expenses", build_expense(100, **overrides))) == (
        422,
        "invalid_input",
        field,
    )


def test_sales_role_neither_sees_nor_records_expenses(owner):
    salesperson = add_user(owner, "sales")

    assert salesperson.get("/expenses").status_code == 403
    assert salesperson.post("/expenses", build_expense(100)).status_code == 403
