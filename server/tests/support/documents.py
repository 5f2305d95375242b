"""Creates documents through the API."""

from tests.support.accounts import get_role_id
from tests.support.factories import create_party

DOCUMENT_DATE = "2026-06-15"
DOCUMENT_MONTH = {"from": "2026-06-01", "to": "2026-06-30"}


def build_line(item, qty=10, rate=100, **overrides):
    return {"item_id": item["id"], "qty": qty, "rate": rate} | overrides


def build_charge(rate, **overrides):
    return {"name": "Machining", "qty": 1, "rate": rate, "gst_rate": 18} | overrides


def build_source_line(source, qty=None, **overrides):
    """Return a line that converts the first line of `source`."""
    return {"source_line_id": source["lines"][0]["id"], "qty": qty} | overrides


def build_document(kind, party, lines, **overrides):
    party_id = party and party["id"]
    return {"kind": kind, "party_id": party_id, "date": DOCUMENT_DATE, "lines": lines} | overrides


def create_supplier(client, **overrides):
    return create_party(client, **{"type": "supplier", "name": "Om Steel"} | overrides)


def create_draft(client, kind, party, lines, **overrides):
    return client.post_json("/documents", build_document(kind, party, lines, **overrides))


def submit_document(client, kind, party, lines, **overrides):
    return create_draft(client, kind, party, lines, submit=True, **overrides)


def request_action(client, document, action, **body):
    return client.post(f"/documents/{document['id']}/{action}", body or None)


def run_action(client, document, action, **body):
    return client.post_json(f"/documents/{document['id']}/{action}", body or None)


def convert_document(client, source, kind, **overrides):
    body = {"kind": kind, "date": source["date"], "submit": True} | overrides
    return run_action(client, source, "convert", **body)


def reload_document(client, document):
    return client.get_json(f"/documents/{document['id']}")


def create_workflow(owner, role_key, approve_above, doc_kind="PO"):
    role_id = get_role_id(owner, role_key)
    body = {"doc_kind": doc_kind, "approve_above": approve_above, "approver_role_id": role_id}
    return owner.post_json("/workflows", body)
