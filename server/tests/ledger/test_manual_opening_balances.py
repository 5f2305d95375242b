import pytest

from tests.imports.factories import import_rows
from tests.support.clients import read_success
from tests.support.documents import run_action
from tests.support.factories import create_party, get_account_balances

INVOICE = {
    "kind": "INVOICE",
    "party": "Namuna",
    "number": "88",
    "date": "2026-06-10",
    "amount": 10000,
}


@pytest.fixture
def party(owner):
    return create_party(owner, name="Namuna")


def import_document(client, kind="INVOICE"):
    assert import_rows(client, "opening-documents", INVOICE | {"kind": kind}) == ["added"]


def send_opening_balance(client, party, **overrides):
    lines = [
        {"account": "receivable", "party_id": party["id"], "debit": 10000},
        {"account": "opening_balance", "credit": 10000},
    ]
    return client.post("/journals", {"kind": "opening_balance", "lines": lines} | overrides)


@pytest.mark.parametrize(
    ("kind", "expected_balance"), [("INVOICE", -10000), ("PURCHASE_BILL", 10000)]
)
def test_balance_after_opening_documents_is_refused(owner, party, kind, expected_balance):
    import_document(owner, kind)

    response = send_opening_balance(owner, party)

    assert response.status_code == 409
    assert get_account_balances(owner)["opening_balance"] == expected_balance


def test_balance_after_a_cancelled_opening_document_is_posted(owner, party):
    import_document(owner)
    run_action(owner, owner.list_records("/documents")[0], "cancel")

    assert send_opening_balance(owner, party).status_code == 201


@pytest.mark.usefixtures("party")
def test_balance_of_another_party_is_posted(owner):
    import_document(owner)

    assert send_opening_balance(owner, create_party(owner, name="Udaharan")).status_code == 201


def test_old_bills_can_be_entered_one_by_one(owner, party):
    read_success(send_opening_balance(owner, party, reference="86"))
    read_success(send_opening_balance(owner, party, reference="87"))

    assert get_account_balances(owner)["receivable"] == 20000


def test_opening_document_after_a_balance_is_refused(owner, party):
    read_success(send_opening_balance(owner, party))
    line = {"name": "Old invoice", "qty": 1, "rate": 10000}
    body = {"kind": "INVOICE", "party_id": party["id"], "is_opening": True, "number": "OLD-1"}

    response = owner.post("/documents", body | {"lines": [line], "submit": True})

    assert response.json()["code"] == "has_opening_balance"


def test_imported_invoice_adds_to_a_typed_old_bill(owner, party):
    read_success(send_opening_balance(owner, party, reference="87"))

    import_document(owner)

    assert get_account_balances(owner)["receivable"] == 20000


@pytest.mark.parametrize("number", ["88", "KAP/0088"])
def test_import_skips_an_old_bill_that_was_typed(owner, party, number):
    read_success(send_opening_balance(owner, party, reference="88"))

    assert import_rows(owner, "opening-documents", INVOICE | {"number": number}) == ["existing"]


def test_import_refuses_another_amount_for_a_typed_old_bill(owner, party):
    read_success(send_opening_balance(owner, party, reference="88", date="2026-04-01"))

    outcomes = import_rows(owner, "opening-documents", INVOICE | {"amount": 9000})

    assert outcomes == ["88 is already entered as OB/26-27/0001, with another amount."]


def test_imported_total_includes_typed_and_imported_bills(owner, party):
    read_success(send_opening_balance(owner, party, reference="87"))
    row = {"name": "Namuna", "type": "customer", "state_code": "24", "opening_balance": 25000}

    import_rows(owner, "parties", row)
    import_document(owner)

    assert get_account_balances(owner)["receivable"] == 25000


@pytest.mark.parametrize(("reference", "expected_status"), [("87", 201), ("88", 409)])
def test_old_bill_can_follow_an_import_that_lacks_it(owner, party, reference, expected_status):
    import_document(owner)

    assert send_opening_balance(owner, party, reference=reference).status_code == expected_status
