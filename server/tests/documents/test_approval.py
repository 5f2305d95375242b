import pytest

from tests.support.clients import add_user
from tests.support.documents import (
    build_charge,
    build_line,
    create_workflow,
    request_action,
    run_action,
    submit_document,
)
from tests.support.factories import get_stock
from tests.support.responses import read_error, read_fields


def submit_order(client, supplier, total):
    return submit_document(client, "PO", supplier, [build_charge(total, gst_rate=0)])


def test_a_total_equal_to_the_threshold_needs_no_approval(owner, supplier):
    create_workflow(owner, "accountant", 50_000)

    assert submit_order(owner, supplier, 50_000)["status"] == "approved"


def test_a_larger_order_waits_for_the_approver_role(owner, supplier):
    create_workflow(owner, "accountant", 50_000)

    order = submit_order(owner, supplier, 60_000)

    assert order["status"] == "submitted"
    assert request_action(owner, order, "approve").status_code == 403
    assert run_action(add_user(owner, "accountant"), order, "approve")["status"] == "approved"


def test_an_invoice_has_no_effect_or_number_until_it_is_approved(owner, customer, item):
    create_workflow(owner, "owner", 0, "INVOICE")

    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    assert (invoice["number"], get_stock(owner, item)) == ("DRAFT/26-27/0001", (100, 1000))

    invoice = run_action(owner, invoice, "approve")
    assert (invoice["number"], get_stock(owner, item)) == ("INV/26-27/0001", (90, 900))


def test_levels_approve_from_the_lowest_amount_and_leave_a_history(owner, supplier):
    second_level = create_workflow(owner, "owner", 200_000)
    first_level = create_workflow(owner, "accountant", 50_000)
    accountant = add_user(owner, "accountant")
    order = submit_order(owner, supplier, 250_000)

    assert request_action(owner, order, "approve").status_code == 403
    assert run_action(accountant, order, "approve")["status"] == "submitted"
    order = run_action(owner, order, "approve")

    assert order["status"] == "approved"
    assert [read_fields(event, "action", "user_id", "role_id") for event in order["events"]] == [
        ("submitted", owner.user_id, None),
        ("approved", accountant.user_id, first_level["approver_role_id"]),
        ("approved", owner.user_id, second_level["approver_role_id"]),
    ]


@pytest.fixture
def submitted_order(owner, supplier):
    create_workflow(owner, "owner", 0)
    return submit_order(owner, supplier, 100)


def test_a_submitted_order_cannot_be_converted(owner, submitted_order):
    response = request_action(owner, submitted_order, "convert", kind="PURCHASE_BILL")

    assert response.status_code == 409


def test_rejection_needs_a_reason(owner, submitted_order):
    response = request_action(owner, submitted_order, "reject", reason=" ")

    assert read_error(response) == (422, "invalid_input", "reason")


def test_rejection_returns_the_draft_with_its_reason(owner, submitted_order):
    rejected = run_action(owner, submitted_order, "reject", reason="Ask for a discount")

    assert (rejected["status"], rejected["events"][-1]["reason"]) == ("draft", "Ask for a discount")


def test_a_withdrawn_order_follows_the_levels_in_force_at_its_next_submission(owner, supplier):
    removed_level = create_workflow(owner, "accountant", 0)
    raised_level = create_workflow(owner, "owner", 50)
    order = submit_order(owner, supplier, 100)
    owner.delete_json(f"/workflows/{removed_level['id']}")
    owner.patch_json(f"/workflows/{raised_level['id']}", {"approve_above": 100})

    run_action(owner, order, "withdraw")

    assert run_action(owner, order, "submit")["status"] == "approved"


def test_an_approver_sees_another_kind_only_while_it_waits(owner, customer, item):
    create_workflow(owner, "supervisor", 0, "INVOICE")
    supervisor = add_user(owner, "supervisor")
    invoice = submit_document(owner, "INVOICE", customer, [build_line(item)])
    page = supervisor.get_json("/sync")

    run_action(supervisor, page["changes"]["documents"][0], "approve")

    assert supervisor.get_json("/sync", since=page["cursor"])["deletions"] == {
        "documents": [invoice["id"]]
    }
