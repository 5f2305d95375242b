import pytest

from tests.banking.factories import STATEMENT, get_reconciliation, import_statement, list_txns
from tests.support.clients import add_user
from tests.support.factories import add_other_branch_user, run_concurrently

ROWS_WITHOUT_BALANCE = [row | {"balance": None} for row in STATEMENT]


@pytest.mark.parametrize("rows", [STATEMENT, ROWS_WITHOUT_BALANCE])
def test_overlapping_imports_add_4_4_and_0(owner, rows):
    assert [import_statement(owner, rows[:count]) for count in (4, 8, 8)] == [4, 4, 0]


def test_identical_rows_split_across_two_files_are_both_kept(owner):
    assert [import_statement(owner, STATEMENT[:4]), import_statement(owner, STATEMENT[4:])] == [
        4,
        4,
    ]


@pytest.mark.parametrize(
    "changes", [{"narration": "Other wording"}, {"balance": None}, {"reference": ""}]
)
def test_another_format_of_the_same_statement_adds_nothing(owner, changes):
    import_statement(owner)

    assert import_statement(owner, [row | changes for row in STATEMENT]) == 0


def test_day_that_the_bank_reordered_adds_nothing(owner):
    import_statement(owner)

    assert (
        import_statement(owner, [STATEMENT[2], STATEMENT[3] | {"balance": "1"}, STATEMENT[5]]) == 0
    )


@pytest.mark.parametrize("changes", [{"narration": "ATM FEE"}, {"reference": "900001"}])
def test_different_row_of_the_same_date_and_amount_is_added(owner, changes):
    import_statement(owner, ROWS_WITHOUT_BALANCE[-1:])

    assert import_statement(owner, [ROWS_WITHOUT_BALANCE[-1] | changes]) == 1


def test_concurrent_imports_add_each_row_once(owner):
    assert sorted(run_concurrently(lambda: import_statement(owner), 2)) == [0, 8]


def test_each_account_has_its_own_rows(owner):
    account = owner.post_json("/accounts", {"name": "Cash credit", "group": "bank"})
    import_statement(owner)

    assert import_statement(owner, account=account["code"]) == 8


@pytest.mark.parametrize(
    ("files", "expected_balance"),
    [
        ([STATEMENT[4:5], STATEMENT[:4]], "309829.50"),
        ([STATEMENT[:6], ROWS_WITHOUT_BALANCE[6:]], "98843.91"),
        ([ROWS_WITHOUT_BALANCE], None),
    ],
)
def test_bank_balance_continues_from_the_latest_stated_balance(owner, files, expected_balance):
    for rows in files:
        import_statement(owner, rows)

    assert get_reconciliation(owner)["summary"]["bank_balance"] == expected_balance


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"account": "cash"}, 422),
        ({"account": "unknown"}, 404),
        ({"rows": []}, 422),
        ({"rows": [STATEMENT[0], STATEMENT[1] | {"amount": 0}]}, 422),
    ],
)
def test_invalid_import_stores_nothing(owner, overrides, expected_status):
    response = owner.post("/bank-imports", {"account": "bank", "rows": STATEMENT} | overrides)

    assert (response.status_code, list_txns(owner)) == (expected_status, [])


def test_deleting_an_import_removes_only_its_rows(owner):
    import_statement(owner, STATEMENT[:3])
    import_statement(owner)

    owner.delete_json(f"/bank-imports/{list_txns(owner)[-1]['import_id']}")

    assert len(list_txns(owner)) == 3


def test_statement_is_hidden_from_sales(owner):
    import_statement(owner)
    salesperson = add_user(owner, "sales")

    assert salesperson.get("/bank-txns").status_code == 403
    assert salesperson.get("/bank-reconciliation", account="bank").status_code == 403
    assert not salesperson.get_json("/sync")["changes"].get("bank_txns")


@pytest.fixture
def branch_accountant(owner):
    return add_other_branch_user(owner, "accountant")


def test_statement_is_hidden_without_every_branch(owner, branch_accountant):
    import_statement(owner)

    changes = branch_accountant.get_json("/sync")["changes"]

    assert not changes.get("bank_txns")
    assert not changes.get("bank_imports")
    assert list_txns(branch_accountant) == []
    assert branch_accountant.get("/bank-reconciliation", account="bank").status_code == 403


def test_statement_cannot_be_changed_without_every_branch(owner, branch_accountant):
    import_statement(owner)
    import_id = list_txns(owner)[0]["import_id"]
    body = {"account": "bank", "rows": STATEMENT}

    assert branch_accountant.post("/bank-imports", body).status_code == 403
    assert branch_accountant.delete(f"/bank-imports/{import_id}").status_code == 404


def test_user_assigned_to_the_only_branch_can_reconcile(owner):
    accountant = add_user(owner, "accountant", branch_ids=[owner.branch_id])

    import_statement(accountant)

    assert len(list_txns(accountant)) == get_reconciliation(accountant)["summary"]["row_count"] == 8
