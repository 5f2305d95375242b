import pytest

from tests.support.clients import add_user, create_company, read_success
from tests.support.factories import create_branch, create_location
from tests.support.reminders import create_debtor, list_messages, read_mail_body, update_rule
from tests.support.responses import read_error
from tests.support.vouchers import create_payment, issue_untaxed_document


def request_reminder(client, party, **fields):
    return client.post("/payment-reminders", {"party_id": party["id"]} | fields)


def test_reminder_for_an_invoice_names_only_that_invoice(owner, worker, mail_listener):
    party, _ = create_debtor(owner)
    invoice = issue_untaxed_document(owner, party, 200)

    read_success(request_reminder(owner, party, document_id=invoice["id"]))
    worker.deliver_messages()

    body = read_mail_body(mail_listener.messages[0])
    assert "INV/26-27/0002: ₹200.00" in body
    assert "INV/26-27/0001" not in body


def test_reminder_for_a_party_covers_invoices_that_are_not_due(owner, worker):
    party, _ = create_debtor(owner)
    issue_untaxed_document(owner, party, 200, due_date="2099-01-01")

    read_success(request_reminder(owner, party))
    worker.deliver_messages()

    assert [(row["status"], row["amount"]) for row in list_messages(owner)] == [("sent", "1200.00")]


def test_reminder_is_sent_while_the_rule_is_disabled(owner, worker):
    party, _ = create_debtor(owner)
    update_rule(owner, "payment", is_enabled=False)

    read_success(request_reminder(owner, party))
    worker.deliver_messages()

    assert [message["status"] for message in list_messages(owner)] == ["sent"]


def test_repeated_request_and_the_schedule_share_one_message(owner, worker, mail_listener):
    party, _ = create_debtor(owner)

    read_success(request_reminder(owner, party))
    read_success(request_reminder(owner, party))
    worker.run_jobs()
    worker.run_jobs()

    assert len(mail_listener.messages) == 1


@pytest.mark.parametrize(
    ("party_fields", "channels"),
    [({"email_opt_in": False}, []), ({"email": None}, []), ({}, ["email", "sms"])],
)
def test_channel_without_consent_or_address_is_refused(owner, party_fields, channels):
    party, _ = create_debtor(owner, **party_fields)

    response = request_reminder(owner, party, channels=channels)

    assert read_error(response) == (409, "not_opted_in", "channels")


def test_party_that_has_paid_is_refused(owner):
    party, _ = create_debtor(owner)
    create_payment(owner, party, 1000)

    assert read_error(request_reminder(owner, party)) == (409, "nothing_outstanding")


def test_invoice_of_another_party_is_refused(owner):
    party, _ = create_debtor(owner)
    _, other_invoice = create_debtor(owner, name="Deccan Pumps")

    response = request_reminder(owner, party, document_id=other_invoice["id"])

    assert read_error(response) == (422, "invalid_input", "document_id")


def test_reminder_needs_its_permission(owner):
    party, _ = create_debtor(owner)

    assert request_reminder(add_user(owner, "store_keeper"), party).status_code == 403


def test_party_of_another_company_is_not_found(owner, http):
    party, _ = create_debtor(owner)

    assert request_reminder(create_company(http), party).status_code == 404


def test_branch_user_sends_and_sees_only_the_debts_of_their_branch(owner):
    party, _ = create_debtor(owner)
    branch = create_branch(owner)
    create_location(owner, branch_id=branch["id"])
    issue_untaxed_document(owner, party, 200, branch_id=branch["id"])
    branch_user = add_user(owner, "sales", branch_ids=[branch["id"]])

    queued_messages = read_success(request_reminder(branch_user, party))["items"]
    read_success(request_reminder(owner, party))

    assert [message["amount"] for message in queued_messages] == ["200.00"]
    assert [message["amount"] for message in list_messages(branch_user)] == ["200.00"]
    assert len(list_messages(owner)) == 2
