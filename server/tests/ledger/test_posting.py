from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from dhuri.core.errors import ConflictError
from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines, reverse_ledger_lines
from tests.support.clients import add_user
from tests.support.factories import create_branch, create_stocked_item, get_account_balances
from tests.support.vouchers import lock_books

SOURCE = PostingSource("test", uuid4(), date(2027, 1, 8))


def post_rent(owner, cash_amount=-100, rent_branch_id=None):
    lines = [
        LedgerLine("rent", Decimal(100), UUID(rent_branch_id or owner.branch_id)),
        LedgerLine("cash", Decimal(cash_amount), UUID(owner.branch_id)),
    ]
    with owner.open_write_context() as context:
        post_ledger_lines(context, SOURCE, lines)


def test_unbalanced_posting_is_a_programming_error(owner):
    with pytest.raises(ValueError, match="must sum to 0"):
        post_rent(owner, cash_amount=-99)


def test_posting_across_branches_balances_each_branch(owner):
    post_rent(owner, rent_branch_id=create_branch(owner)["id"])

    entries = owner.list_records("/ledger-entries", account="inter_branch")

    assert {(entry["branch_id"] == owner.branch_id, entry["debit"]) for entry in entries} == {
        (True, "100.00"),
        (False, "0.00"),
    }


def test_reversal_returns_every_account_to_zero(owner):
    post_rent(owner)

    with owner.open_write_context() as context:
        reverse_ledger_lines(context, SOURCE)

    assert get_account_balances(owner) == {}


def test_posting_on_the_lock_date_is_refused(owner):
    lock_books(owner, str(SOURCE.date))

    with pytest.raises(ConflictError, match="locked up to 8 Jan 2027"):
        post_rent(owner)


def test_stock_postings_are_hidden_without_the_cost_permission(owner):
    create_stocked_item(owner, qty=5)
    bookkeeper = add_user(owner, permissions=["ledger.view"])

    assert bookkeeper.list_records("/ledger-entries") == []
