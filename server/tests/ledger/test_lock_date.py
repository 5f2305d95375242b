from tests.support.clients import add_user
from tests.support.factories import create_branch
from tests.support.responses import read_error
from tests.support.vouchers import build_journal, lock_books, request_lock_date


def test_entry_on_the_lock_date_is_refused(owner):
    lock_books(owner, "2026-06-20")

    response = owner.post("/journals", build_journal("rent", "cash", date="2026-06-20"))

    assert read_error(response) == (409, "period_locked", "date")


def test_clearing_the_lock_date_reopens_the_period(owner):
    lock_books(owner, "2026-06-30")

    lock_books(owner, None)

    assert owner.post("/journals", build_journal("rent", "cash")).status_code == 201


def test_future_lock_date_is_refused(owner):
    assert read_error(request_lock_date(owner, "2099-01-01")) == (422, "invalid_input", "lock_date")


def test_accountant_of_one_branch_cannot_lock_the_company(owner):
    create_branch(owner)
    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])

    assert request_lock_date(accountant, "2026-06-30").status_code == 403


def test_accountant_of_the_only_branch_can_lock_the_company(owner):
    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])

    assert request_lock_date(accountant, "2026-06-30").status_code == 200
