from decimal import Decimal
from itertools import permutations

import pytest

from tests.imports.factories import import_rows
from tests.support.documents import run_action
from tests.support.factories import create_party, get_account_balances
from tests.support.vouchers import list_open_amounts, lock_books

PARTY = {"name": "Namuna", "type": "customer", "state_code": "27", "opening_balance": 8000}
INVOICE = {
    "kind": "INVOICE",
    "party": "namuna",
    "number": "88",
    "date": "2026-06-10",
    "amount": 10000,
}
ADVANCE = INVOICE | {"kind": "CREDIT_NOTE", "number": "ADV-3", "amount": 2000}
STEPS = [("parties", PARTY), ("opening-documents", INVOICE), ("opening-documents", ADVANCE)]


def list_unsettled_amounts(client):
    return [amount for amount in map(Decimal, list_open_amounts(client)) if amount]


@pytest.mark.parametrize("steps", list(permutations(STEPS)))
def test_a_balance_and_its_documents_count_once_in_any_order(owner, steps):
    create_party(owner, name="Namuna")

    for name, row in steps * 2:
        import_rows(owner, name, row)

    assert get_account_balances(owner) == {"receivable": 8000, "opening_balance": -8000}
    assert len(owner.list_records("/documents")) == 2
    assert list_unsettled_amounts(owner) == []


def test_the_part_of_a_balance_without_bills_stays_open(owner):
    import_rows(owner, "parties", PARTY | {"type": "supplier", "opening_balance": "-12500.50"})

    import_rows(owner, "opening-documents", INVOICE | {"kind": "PURCHASE_BILL"})

    assert get_account_balances(owner)["payable"] == Decimal("-12500.50")
    assert list_unsettled_amounts(owner) == [Decimal("-2500.50")]
    assert owner.list_records("/documents")[0]["supplier_bill_number"] == "88"


def test_replacing_a_cancelled_invoice_keeps_the_balance(owner):
    import_rows(owner, "parties", PARTY)
    import_rows(owner, "opening-documents", INVOICE)
    run_action(owner, owner.list_records("/documents")[0], "cancel")

    import_rows(owner, "opening-documents", INVOICE | {"amount": 1000})

    assert get_account_balances(owner)["receivable"] == 8000
    assert list_unsettled_amounts(owner) == [7000]


def test_an_opening_invoice_posts_no_sales_or_tax(owner):
    create_party(owner, name="Namuna")

    import_rows(owner, "opening-documents", INVOICE)

    assert get_account_balances(owner) == {"receivable": 10000, "opening_balance": -10000}
    assert owner.list_records("/sales-day-totals") == []


def test_a_changed_opening_balance_is_refused(owner):
    import_rows(owner, "parties", PARTY)
    import_rows(owner, "opening-documents", INVOICE)

    assert import_rows(owner, "parties", PARTY | {"opening_balance": 1}) == [
        "Namuna already has a different opening balance. Reverse that entry first."
    ]


def test_a_changed_document_amount_is_refused(owner):
    import_rows(owner, "parties", PARTY)
    import_rows(owner, "opening-documents", INVOICE)

    assert import_rows(owner, "opening-documents", INVOICE | {"amount": 1}) == [
        "88 is already entered, with another date or amount."
    ]


def test_a_refused_balance_leaves_no_party_and_no_audit_entry(owner):
    lock_books(owner, "2026-06-30")
    rows = [PARTY, PARTY | {"name": "Udaharan", "opening_balance": 0}]

    statuses = import_rows(owner, "parties", *rows, date="2026-06-01")

    assert statuses == ["The books are locked up to 30 Jun 2026. Use a later date.", "added"]
    assert [party["name"] for party in owner.list_records("/parties")] == ["Udaharan"]
    assert [entry["entity"] for entry in owner.list_records("/audit-logs")].count("parties") == 1


def test_parties_of_one_name_are_told_apart_by_gstin(owner):
    rows = [
        PARTY | {"gstin": "27ZZZCN0001Z1ZC"},
        PARTY | {"gstin": "24ZZZFU0002Z1Z4", "state_code": "24"},
    ]
    import_rows(owner, "parties", *rows)

    statuses = import_rows(
        owner, "opening-documents", INVOICE, INVOICE | {"gstin": "24ZZZFU0002Z1Z4"}
    )

    assert statuses == [
        'Several parties are named "namuna". Give the GSTIN, or rename one.',
        "added",
    ]
