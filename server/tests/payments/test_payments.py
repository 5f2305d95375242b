import pytest

from tests.support.clients import add_user
from tests.support.documents import build_charge, create_draft, create_supplier
from tests.support.factories import (
    add_other_branch_user,
    create_branch,
    create_party,
    get_account_balances,
    run_concurrently,
)
from tests.support.responses import read_error, read_fields
from tests.support.vouchers import (
    build_allocation,
    build_payment,
    create_payment,
    get_settlement,
    issue_untaxed_document,
    list_open_amounts,
    lock_books,
    request_reversal,
)


def test_receipt_settles_an_invoice(owner, customer, invoice):
    payment = create_payment(owner, customer, 1000, build_allocation(invoice, 1000))

    assert payment["number"] == "RC/26-27/0001"
    assert get_settlement(owner, invoice) == ("done", "1000.00")
    assert get_account_balances(owner) == {"bank": 1000, "sales": -1000}


def test_cash_mode_defaults_to_the_cash_account(owner, customer):
    assert create_payment(owner, customer, 10, mode="Cash")["account"] == "cash"


def test_oldest_first_follows_the_document_date(owner, customer, invoice):
    older_invoice = issue_untaxed_document(owner, customer, 300, date="2026-05-01")

    create_payment(owner, customer, 500, allocate_oldest_first=True)

    assert get_settlement(owner, older_invoice) == ("done", "300.00")
    assert get_settlement(owner, invoice) == ("partially_done", "200.00")


def test_oldest_first_keeps_the_excess_as_an_advance(owner, customer, invoice):
    create_payment(owner, customer, 1250, allocate_oldest_first=True)

    assert list_open_amounts(owner) == ["-250.00"]


def test_tds_and_discount_settle_with_the_money(owner, customer, invoice):
    create_payment(owner, customer, 975, build_allocation(invoice, 1000), tds=20, discount=5)

    assert get_account_balances(owner) == {
        "bank": 975,
        "tds_receivable": 20,
        "discount_allowed": 5,
        "sales": -1000,
    }


def test_supplier_payment_posts_the_discount_as_income(owner):
    supplier = create_supplier(owner)
    bill = issue_untaxed_document(owner, supplier, 500, "PURCHASE_BILL", supplier_bill_number="7")

    create_payment(owner, supplier, 490, build_allocation(bill, 500), discount=10)

    assert get_account_balances(owner) == {
        "bank": -490,
        "discount_received": -10,
        "purchased_services": 500,
    }


def test_allocation_cannot_exceed_the_payment(owner, customer, invoice):
    response = owner.post("/payments", build_payment(customer, 400, build_allocation(invoice, 401)))

    assert read_error(response) == (409, "exceeds_unallocated", "allocations")


def test_repeated_allocations_cannot_exceed_the_open_amount(owner, customer, invoice):
    allocations = [build_allocation(invoice, 600)] * 2

    response = owner.post("/payments", build_payment(customer, 2000, *allocations))

    assert read_error(response) == (409, "exceeds_outstanding", "allocations.1.amount")


def test_concurrent_payments_settle_an_invoice_once(owner, customer, invoice):
    body = build_payment(customer, 600, build_allocation(invoice, 600))

    responses = run_concurrently(lambda: owner.send_operation("POST", "/payments", body), 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_concurrent_allocations_use_an_advance_once(owner, customer, invoice):
    path = f"/payments/{create_payment(owner, customer, 300)['id']}/allocate"
    body = {"allocations": [build_allocation(invoice, 200)]}

    responses = run_concurrently(lambda: owner.send_operation("POST", path, body), 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert get_settlement(owner, invoice) == ("partially_done", "200.00")


def test_invoice_of_another_party_is_refused(owner, invoice):
    body = build_payment(create_party(owner, name="Deccan"), 10, build_allocation(invoice, 10))

    assert read_error(owner.post("/payments", body)) == (
        422,
        "invalid_input",
        "allocations.0.amount",
    )


def test_money_out_cannot_settle_an_invoice(owner, customer, invoice):
    body = build_payment(customer, 10, build_allocation(invoice, 10), direction="out")

    assert read_error(owner.post("/payments", body)) == (
        422,
        "invalid_input",
        "allocations.0.amount",
    )


def test_draft_cannot_be_settled(owner, customer):
    draft = create_draft(owner, "INVOICE", customer, [build_charge(100)])

    response = owner.post("/payments", build_payment(customer, 10, build_allocation(draft, 10)))

    assert read_error(response) == (409, "invalid_status")


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"amount": 0}, "amount"),
        ({"amount": "NaN"}, "amount"),
        ({"amount": "1.005"}, "amount"),
        ({"account": "sales"}, "account"),
        ({"direction": "out", "tds": 1}, "tds"),
        ({"allocations": [{"amount": 1}]}, "allocations.0"),
    ],
)
def test_invalid_payment_is_refused_at_its_field(owner, customer, overrides, field):
    response = owner.post("/payments", build_payment(customer, 10) | overrides)

    assert (response.status_code, *response.json()["field_errors"]) == (422, field)


def test_refund_settles_an_advance(owner, customer):
    advance = create_payment(owner, customer, 300)

    create_payment(
        owner, customer, 300, {"open_item_id": advance["id"], "amount": 300}, direction="out"
    )

    assert (get_account_balances(owner), list_open_amounts(owner)) == ({}, ["0.00", "0.00"])


def test_removed_allocation_becomes_an_advance(owner, customer, invoice):
    payment = create_payment(owner, customer, 400, build_allocation(invoice, 400))

    changed = owner.post_json(f"/payments/{payment['id']}/unallocate", {"target_id": invoice["id"]})

    assert (changed["allocations"], list_open_amounts(owner)) == ([], ["-400.00"])
    assert get_settlement(owner, invoice) == ("approved", "0.00")


def test_cheque_that_bounces_after_the_lock_date_reopens_the_invoice(owner, customer, invoice):
    payment = create_payment(owner, customer, 1100, tds=20, allocate_oldest_first=True)
    lock_books(owner, "2026-06-30")

    reversal = request_reversal(owner, "/payments", payment, date="2026-07-02").json()

    assert read_fields(reversal, "status", "reversed_on") == ("reversed", "2026-07-02")
    assert get_settlement(owner, invoice) == ("approved", "0.00")
    assert get_account_balances(owner) == {"receivable": 1000, "sales": -1000}


def test_receipt_at_another_branch_clears_the_invoicing_branch(owner, customer, invoice):
    create_payment(
        owner, customer, 1000, allocate_oldest_first=True, branch_id=create_branch(owner)["id"]
    )

    assert [row["receivable"] for row in owner.list_records("/party-balances")] == ["0.00", "0.00"]


def test_payments_are_listed_by_document(owner, customer, invoice):
    create_payment(owner, customer, 10)
    create_payment(owner, customer, 20, build_allocation(invoice, 20))

    payments = owner.list_records("/payments", document_id=invoice["id"])

    assert [payment["amount"] for payment in payments] == ["20.00"]


def test_first_pull_keeps_an_advance_beyond_the_history_limit(
    owner, customer, invoice, monkeypatch
):
    monkeypatch.setattr("dhuri.sync.history.CLOSED_RECORD_LIMIT", 0)
    create_payment(owner, customer, 10)
    create_payment(owner, customer, 20, build_allocation(invoice, 20))

    payments = owner.get_json("/sync")["changes"]["payments"]

    assert [payment["amount"] for payment in payments] == ["10.00"]


def test_sales_role_cannot_record_a_payment(owner, customer):
    salesperson = add_user(owner, "sales")
    body = build_payment(customer, 10)

    assert salesperson.post("/payments", body).status_code == 403
    assert salesperson.send_operation("POST", "/payments", body).status_code == 403


def test_invoice_of_another_branch_is_not_found(owner, customer, invoice):
    accountant = add_other_branch_user(owner, "accountant")

    response = accountant.post(
        "/payments", build_payment(customer, 10, build_allocation(invoice, 10))
    )

    assert response.status_code == 404
