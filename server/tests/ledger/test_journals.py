import pytest

from tests.support.clients import add_user, create_company
from tests.support.factories import add_other_branch_user, create_party, get_account_balances
from tests.support.responses import read_error
from tests.support.vouchers import (
    build_journal,
    create_journal,
    create_payment,
    list_open_amounts,
    request_reversal,
    reverse_voucher,
)


def test_journal_posts_its_lines_under_a_number(owner):
    journal = create_journal(owner, "bank", "loans", "2500.50")

    assert (journal["number"], journal["total"]) == ("JV/26-27/0001", "2500.50")
    assert get_account_balances(owner) == {"bank": 2500.5, "loans": -2500.5}


def test_party_opening_balance_is_an_open_item(owner):
    party = create_party(owner)

    create_journal(owner, ("receivable", party), "opening_balance", 700, kind="opening_balance")

    assert owner.list_records("/party-balances")[0]["receivable"] == "700.00"
    assert list_open_amounts(owner) == ["700.00"]


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (build_journal("inventory", "capital"), (422, "invalid_input", "lines.0.account")),
        (build_journal("receivable", "sales"), (422, "invalid_input", "lines.0.party_id")),
        (build_journal("rent", "CASH"), (404, "not_found", "lines.1.account")),
        (build_journal("cash", "cash"), (422, "invalid_input", "lines")),
        (build_journal("rent", "cash", 0), (422, "invalid_input", "lines.0.debit")),
        (build_journal("rent", "cash", kind="transfer"), (422, "invalid_input", "lines.0.account")),
    ],
)
def test_invalid_journal_is_refused_at_its_field(owner, body, expected):
    assert read_error(owner.post("/journals", body)) == expected


def test_unbalanced_journal_names_the_difference(owner):
    lines = [{"account": "rent", "debit": 100}, {"account": "cash", "credit": "99.50"}]

    response = owner.post("/journals", {"lines": lines})

    assert response.json()["message"] == "Debits and credits differ by ₹0.50."


def test_party_of_another_company_is_not_found(owner, http):
    body = build_journal(("receivable", create_party(create_company(http))), "sales")

    assert owner.post("/journals", body).status_code == 404


def test_reversal_cancels_the_entries_and_the_open_item(owner):
    journal = create_journal(owner, ("receivable", create_party(owner)), "other_income")

    reverse_voucher(owner, "/journals", journal)

    assert (get_account_balances(owner), list_open_amounts(owner)) == ({}, ["0.00"])


def test_journal_cannot_be_reversed_twice(owner):
    journal = create_journal(owner, "rent", "cash")
    reverse_voucher(owner, "/journals", journal)

    assert read_error(request_reversal(owner, "/journals", journal)) == (409, "invalid_status")


def test_reversal_cannot_precede_the_journal(owner):
    journal = create_journal(owner, "rent", "cash")

    response = request_reversal(owner, "/journals", journal, date="2026-06-19")

    assert read_error(response) == (422, "invalid_input", "date")


def test_settled_opening_balance_cannot_be_reversed(owner):
    party = create_party(owner)
    journal = create_journal(owner, ("receivable", party), "opening_balance")
    create_payment(owner, party, 40, allocate_oldest_first=True)

    assert read_error(request_reversal(owner, "/journals", journal)) == (409, "allocated")


def test_journal_needs_its_permission(owner):
    assert (
        add_user(owner, "sales").post("/journals", build_journal("rent", "cash")).status_code == 403
    )


def test_journal_of_another_branch_is_not_found(owner):
    journal = create_journal(owner, "rent", "cash")
    accountant = add_other_branch_user(owner, "accountant")

    assert request_reversal(accountant, "/journals", journal).status_code == 404
