import pytest

from dhuri.banking.entry_pages import EntryCursor
from dhuri.core.identifiers import NIL_ID
from tests.banking.factories import import_statement, list_txns
from tests.support.clients import add_user
from tests.support.factories import create_party


def create_payment(client, amount, day, party_name="Sagar Tractors"):
    body = {
        "party_id": create_party(
            client, name=party_name, type="customer" if amount > 0 else "supplier"
        )["id"],
        "direction": "in" if amount > 0 else "out",
        "amount": abs(amount),
        "account": "bank",
        "date": f"2025-12-{day:02}",
    }
    return client.post_json("/payments", body)


def get_page(client, **params):
    return client.get_json("/bank-reconciliation/entries", account="bank", **params)


def list_amounts(entries):
    return [entry["amount"] for entry in entries]


@pytest.fixture
def txn(owner):
    import_statement(owner, [{"date": "2025-12-15", "amount": 100}])
    return list_txns(owner)[0]


@pytest.mark.usefixtures("txn")
def test_reconciliation_within_entry_limit_lists_every_entry(owner):
    create_payment(owner, 100, day=14)
    create_payment(owner, 7, day=15)

    result = owner.get_json("/bank-reconciliation", account="bank", entry_limit=2)

    assert list_amounts(result["entries"]) == ["100.00", "7.00"]
    assert result["omitted_entry_count"] == 0


@pytest.mark.usefixtures("txn")
def test_reconciliation_over_entry_limit_lists_only_suggested_entries(owner):
    create_payment(owner, 100, day=14)
    create_payment(owner, 7, day=15)

    result = owner.get_json("/bank-reconciliation", account="bank", entry_limit=1)

    assert list_amounts(result["entries"]) == ["100.00"]
    assert (result["omitted_entry_count"], result["summary"]["not_in_bank"]) == (1, "7.00")


@pytest.mark.usefixtures("txn")
def test_reconciliation_names_the_row_amounts_that_omitted_entries_have(owner):
    create_payment(owner, 100, day=1)
    create_payment(owner, 7, day=1)

    result = owner.get_json("/bank-reconciliation", account="bank", entry_limit=0)

    assert result["omitted_amounts"] == ["100.00"]


def test_account_without_a_statement_has_no_entries(owner):
    create_payment(owner, 100, day=1)

    assert get_page(owner) == {"items": [], "next_cursor": None}


def test_pages_order_by_amount_then_direction_then_date(owner, txn):
    for amount, day in [(-5, 15), (6, 2), (7, 16), (100, 1)]:
        create_payment(owner, amount, day)

    first_page = get_page(owner, txn_id=txn["id"], limit=2)
    second_page = get_page(owner, txn_id=txn["id"], limit=2, cursor=first_page["next_cursor"])

    entries = first_page["items"] + second_page["items"]
    assert list_amounts(entries) == ["100.00", "7.00", "6.00", "-5.00"]
    assert second_page["next_cursor"] is None


@pytest.mark.usefixtures("txn")
def test_pages_without_a_row_start_with_the_oldest_entry(owner):
    for amount, day in [(5, 3), (6, 2), (7, 2)]:
        create_payment(owner, amount, day)

    first_page = get_page(owner, limit=1)
    second_page = get_page(owner, cursor=first_page["next_cursor"])

    assert list_amounts(first_page["items"] + second_page["items"]) == ["6.00", "7.00", "5.00"]


def test_cursor_rounds_a_zero_with_a_long_exponent():
    cursor = EntryCursor(amount="0E-999999", date="2025-12-15", id=NIL_ID)

    assert str(cursor.amount) == "0.00"


def test_row_of_money_out_lists_payments_before_receipts(owner):
    import_statement(owner, [{"date": "2025-12-15", "amount": -100}])
    for amount, day in [(100, 15), (-7, 14), (-100, 1)]:
        create_payment(owner, amount, day)

    entries = get_page(owner, txn_id=list_txns(owner)[0]["id"])["items"]

    assert list_amounts(entries) == ["-100.00", "-7.00", "100.00"]


@pytest.mark.usefixtures("txn")
def test_entry_is_cancelled_when_its_reversal_is_on_another_page(owner):
    payment = create_payment(owner, 8, day=1)
    create_payment(owner, 9, day=2)
    owner.post_json(f"/payments/{payment['id']}/reverse", {"reason": "Bounced"})

    [entry] = get_page(owner, limit=1)["items"]

    assert (entry["amount"], entry["is_cancelled"]) == ("8.00", True)


@pytest.mark.usefixtures("txn")
@pytest.mark.parametrize(
    ("search", "expected"),
    [("%", ["1.00"]), ("_", []), ("CAFÉ", ["1.00"]), ("cafe", []), ("सागर", ["2.00"])],
)
def test_search_matches_characters_literally(owner, search, expected):
    create_payment(owner, 1, day=1, party_name="100% Café")
    create_payment(owner, 2, day=1, party_name="सागर ट्रैक्टर")

    assert list_amounts(get_page(owner, search=search)["items"]) == expected


@pytest.mark.usefixtures("txn")
def test_search_needs_every_word(owner):
    create_payment(owner, 750, day=1, party_name="Deccan Pumps")
    create_payment(owner, 640, day=1, party_name="Deccan Spares")
    create_payment(owner, 750, day=1, party_name="Malwa Spares")

    entries = get_page(owner, search="750.00 DECCAN")["items"]

    assert [entry["party_name"] for entry in entries] == ["Deccan Pumps"]


@pytest.mark.usefixtures("txn")
def test_outstanding_entries_exclude_earlier_suggested_and_cancelled_ones(owner):
    create_payment(owner, 6, day=14)
    create_payment(owner, 100, day=15)
    create_payment(owner, 7, day=15)
    cancelled_payment = create_payment(owner, 8, day=15)
    owner.post_json(f"/payments/{cancelled_payment['id']}/reverse", {"reason": "Bounced"})

    assert list_amounts(get_page(owner, is_outstanding=True)["items"]) == ["7.00"]


def test_entries_need_the_ledger_permission(owner):
    clerk = add_user(owner, permissions=["bank.reconcile"])

    assert clerk.get("/bank-reconciliation/entries", account="bank").status_code == 403
