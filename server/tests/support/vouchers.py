"""Creates journals, payments and expenses through the API."""

from tests.support.clients import read_success
from tests.support.documents import build_charge, submit_document

VOUCHER_DATE = "2026-06-20"


def build_journal(debit_account, credit_account, amount=100, **overrides):
    """An account is a code, or `(code, party)`."""

    def build_line(account, side):
        code, party = (account, None) if isinstance(account, str) else account
        return {"account": code, "party_id": party and party["id"], side: amount}

    lines = [build_line(debit_account, "debit"), build_line(credit_account, "credit")]
    return {"date": VOUCHER_DATE, "lines": lines} | overrides


def create_journal(client, debit_account, credit_account, amount=100, **overrides):
    return client.post_json(
        "/journals", build_journal(debit_account, credit_account, amount, **overrides)
    )


def build_allocation(document, amount):
    return {"document_id": document["id"], "amount": amount}


def build_payment(party, amount, *allocations, **overrides):
    direction = "in" if party["type"] == "customer" else "out"
    body = {"party_id": party["id"], "direction": direction, "amount": amount, "mode": "upi"}
    return body | {"date": VOUCHER_DATE, "allocations": allocations} | overrides


def create_payment(client, party, amount, *allocations, **overrides):
    return client.post_json("/payments", build_payment(party, amount, *allocations, **overrides))


def build_expense(amount, **overrides):
    return {"account": "rent", "amount": amount, "date": VOUCHER_DATE} | overrides


def create_expense(client, amount, **overrides):
    return client.post_json("/expenses", build_expense(amount, **overrides))


def issue_untaxed_document(client, party, total, kind="INVOICE", **overrides):
    return submit_document(client, kind, party, [build_charge(total, gst_rate=0)], **overrides)


def request_reversal(client, collection_path, voucher, **overrides):
    return client.post(
        f"{collection_path}/{voucher['id']}/reverse", {"reason": "Mistake"} | overrides
    )


def reverse_voucher(client, collection_path, voucher, **overrides):
    return read_success(request_reversal(client, collection_path, voucher, **overrides))


def get_settlement(client, document):
    stored_document = client.get_json(f"/documents/{document['id']}")
    return stored_document["status"], stored_document["settled_amount"]


def list_open_amounts(client):
    return [item["open_amount"] for item in client.list_records("/open-items")]


def request_lock_date(client, lock_date):
    return client.request("PUT", "/lock-date", {"lock_date": lock_date})


def lock_books(client, lock_date):
    read_success(request_lock_date(client, lock_date))
