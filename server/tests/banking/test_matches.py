from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

import pytest

from dhuri.ledger.posting import LedgerLine, PostingSource, post_ledger_lines
from tests.banking.factories import get_reconciliation, import_statement, list_txns
from tests.support.clients import read_success
from tests.support.database import record_queries
from tests.support.factories import add_other_branch_user, create_party, run_concurrently
from tests.support.vouchers import create_journal


@pytest.fixture
def txns(owner):
    import_statement(owner)
    return list_txns(owner)


def create_customer_payment(client, amount, **overrides):
    body = {"direction": "in", "amount": amount, "date": "2025-12-01"}
    party = create_party(client, name="Namuna Motors Pvt. Ltd.")
    return client.post_json("/payments", body | {"party_id": party["id"]} | overrides)


def list_entry_ids(client, account="bank"):
    return [entry["id"] for entry in client.list_records("/ledger-entries", account=account)]


def send_match(client, txn, **match):
    return client.post("/bank-matches", {"matches": [{"bank_txn_id": txn["id"], **match}]})


def test_accepted_suggestion_links_the_row_and_the_payment(owner, txns):
    payment = create_customer_payment(
        owner, 118000, reference="ZZZZN26335000101", date="2025-11-28"
    )

    owner.post_json("/bank-matches", {"matches": get_reconciliation(owner)["suggestions"]})

    assert list_txns(owner)[0]["matched_payment_id"] == payment["id"]
    assert owner.get_json(f"/payments/{payment['id']}")["bank_txn_id"] == txns[0]["id"]
    assert get_reconciliation(owner)["entries"] == []


def test_one_row_matches_several_payments(owner, txns):
    payments = [create_customer_payment(owner, amount) for amount in (100000, 18000)]

    read_success(send_match(owner, txns[0], entry_ids=list_entry_ids(owner)))

    matched_ids = {match["ref_id"] for match in list_txns(owner)[0]["matches"]}
    assert matched_ids == {payment["id"] for payment in payments}


def test_expense_is_matched_by_its_id(owner, txns):
    body = {"amount": "17.70", "gst_rate": 18, "payment_account": "bank", "date": "2025-12-31"}
    expense = owner.post_json(
        "/expenses", body | {"supplier_gstin": "27AAACT2727Q1ZW", "supplier_bill_number": "B1"}
    )

    read_success(send_match(owner, txns[7], ref_id=expense["id"]))

    assert owner.get_json(f"/expenses/{expense['id']}")["bank_txn_id"] == txns[7]["id"]


def test_unmatch_clears_the_link_of_the_row_and_the_payment(owner, txns):
    payment = create_customer_payment(owner, 118000)
    read_success(send_match(owner, txns[0], ref_id=payment["id"]))

    txn = owner.post_json(f"/bank-txns/{txns[0]['id']}/unmatch")

    assert (txn["is_matched"], txn["matched_payment_id"], txn["matches"]) == (False, None, [])
    assert owner.get_json(f"/payments/{payment['id']}")["bank_txn_id"] is None
    assert [suggestion["basis"] for suggestion in get_reconciliation(owner)["suggestions"]] == [
        "party"
    ]


def test_entries_must_add_up_to_the_row(owner, txns):
    response = send_match(owner, txns[0], ref_id=create_customer_payment(owner, 100000)["id"])

    assert response.json()["message"] == (
        "The bank shows ₹1,18,000.00, but the chosen entries in this account come to ₹1,00,000.00."
    )


def test_repeated_entry_counts_once(owner, txns):
    create_customer_payment(owner, 59000)

    assert send_match(owner, txns[0], entry_ids=list_entry_ids(owner) * 2).status_code == 422


def test_entry_of_another_account_is_refused(owner, txns):
    create_customer_payment(owner, 118000, mode="cash")

    assert send_match(owner, txns[0], entry_ids=list_entry_ids(owner, "cash")).status_code == 422


def test_two_devices_cannot_match_one_entry_to_two_rows(owner, txns):
    journal = create_journal(owner, "cash", "bank", 10000, date="2025-12-09")
    identical_txns = txns[3:5]

    responses = run_concurrently(
        lambda: send_match(owner, identical_txns.pop(), ref_id=journal["id"]), 2
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_request_that_uses_an_entry_twice_matches_nothing(owner, txns):
    journal = create_journal(owner, "cash", "bank", 10000, date="2025-12-09")
    matches = [{"bank_txn_id": txn["id"], "ref_id": journal["id"]} for txn in txns[3:5]]

    assert owner.post("/bank-matches", {"matches": matches}).status_code == 409
    assert not any(txn["is_matched"] for txn in list_txns(owner))


def test_bounced_cheque_matches_its_deposit_and_its_return(owner):
    deposit = {"date": "2025-12-01", "amount": 500, "reference": "000900"}
    import_statement(owner, [deposit, deposit | {"date": "2025-12-03", "amount": -500}])
    payment = create_customer_payment(owner, 500, reference="900")
    owner.post_json(
        f"/payments/{payment['id']}/reverse", {"reason": "Bounced", "date": "2025-12-03"}
    )

    result = owner.post_json("/bank-matches", {"matches": get_reconciliation(owner)["suggestions"]})

    assert result == {"matched_count": 2}


def test_user_without_every_branch_cannot_match(owner, txns):
    create_customer_payment(owner, 118000)
    accountant = add_other_branch_user(owner, "accountant")

    assert send_match(accountant, txns[0], entry_ids=list_entry_ids(owner)).status_code == 404


def test_import_with_a_matched_row_cannot_be_deleted(owner, txns):
    read_success(send_match(owner, txns[0], ref_id=create_customer_payment(owner, 118000)["id"]))

    assert owner.delete(f"/bank-imports/{txns[0]['import_id']}").status_code == 409


def test_summary_explains_the_gap_between_books_and_bank(owner, txns):
    create_journal(
        owner, "bank", "opening_balance", 250000, kind="opening_balance", date="2025-12-01"
    )
    read_success(send_match(owner, txns[0], ref_id=create_customer_payment(owner, 118000)["id"]))
    read_success(
        send_match(
            owner, txns[6], ref_id=create_customer_payment(owner, 23600, date="2026-01-02")["id"]
        )
    )
    create_customer_payment(owner, 5000, direction="out", date="2025-12-30")

    assert get_reconciliation(owner)["summary"] == {
        "first_date": "2025-12-01",
        "last_date": "2025-12-31",
        "row_count": 8,
        "book_balance": "363000.00",
        "not_in_bank": "-5000.00",
        "not_in_books": "-269156.09",
        "unexplained": "0.00",
        "bank_balance": "98843.91",
    }


def test_match_is_synced_and_audited_on_the_payment(owner, txns):
    payment = create_customer_payment(owner, 118000)
    cursor = owner.get_json("/sync")["cursor"]

    read_success(send_match(owner, txns[0], ref_id=payment["id"]))

    assert owner.get_json("/sync", since=cursor)["changes"].keys() >= {"payments", "bank_txns"}
    audit_logs = owner.list_records("/audit-logs", entity_id=payment["id"])
    assert {"bank_txn_id": txns[0]["id"]} in [audit_log["after"] for audit_log in audit_logs]


def test_query_count_does_not_grow_with_the_matches(owner, txns):
    matches = [
        {"bank_txn_id": txn["id"], "ref_id": create_customer_payment(owner, txn["amount"])["id"]}
        for txn in (txns[0], txns[2], txns[6])
    ]

    with record_queries(owner.engine) as single_match_queries:
        owner.post_json("/bank-matches", {"matches": matches[:1]})
    with record_queries(owner.engine) as double_match_queries:
        owner.post_json("/bank-matches", {"matches": matches[1:]})

    assert len(double_match_queries) == len(single_match_queries)
    assert list_txns(owner)[6]["matched_payment_id"] == matches[2]["ref_id"]


def test_posting_of_any_other_record_is_suggested_and_matched(owner, txns):
    amount, branch_id = Decimal("45250.50"), UUID(owner.branch_id)
    with owner.open_write_context() as context:
        source = PostingSource("payroll_run", uuid4(), date(2025, 12, 3))
        lines = [
            LedgerLine("other_expenses", amount, branch_id),
            LedgerLine("bank", -amount, branch_id),
        ]
        post_ledger_lines(context, source, lines)

    owner.post_json("/bank-matches", {"matches": get_reconciliation(owner)["suggestions"]})

    assert [match["ref_type"] for match in list_txns(owner)[1]["matches"]] == ["payroll_run"]
