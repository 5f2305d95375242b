from datetime import date, timedelta

import pytest

from dhuri.reminders.jobs import plan_reminders, store_plan
from tests.support.accounts import MessageRecorder
from tests.support.documents import run_action
from tests.support.factories import create_item, create_party, run_concurrently
from tests.support.reminders import (
    DUE_DATE,
    DUE_TIME,
    PARTY_EMAIL,
    PARTY_PHONE,
    build_worker,
    create_debtor,
    freeze_clock,
    list_messages,
    read_mail_body,
    update_rule,
)
from tests.support.responses import read_fields
from tests.support.vouchers import (
    build_allocation,
    create_journal,
    create_payment,
    issue_untaxed_document,
)


def list_planned_amounts(client):
    with freeze_clock(DUE_TIME), client.open_read_context() as context:
        messages = plan_reminders(context).messages
    return sorted(message["amount"] for message in messages if message["kind"] == "payment")


def test_opted_in_party_gets_one_reminder_with_the_open_amount(owner, worker, mail_listener):
    party, invoice = create_debtor(owner, 118000)
    create_payment(owner, party, 18000, build_allocation(invoice, 18000))

    worker.run_jobs_at(DUE_TIME, "2026-07-15 09:01", "2026-07-16 09:00")

    [mail] = mail_listener.messages
    assert mail_listener.recipients == [PARTY_EMAIL]
    assert mail["Subject"] == "Payment reminder from Test Engineering: ₹1,00,000.00"
    assert "INV/26-27/0001: ₹1,00,000.00, due 15 Jul 2026" in read_mail_body(mail)


def test_party_that_has_not_opted_in_gets_none(owner, worker, mail_listener):
    create_debtor(owner, email_opt_in=False)

    worker.run_jobs_at(DUE_TIME)

    assert (mail_listener.messages, list_messages(owner)) == ([], [])


def test_opt_in_is_per_channel(owner, mail_listener):
    create_debtor(owner, email_opt_in=False, sms_opt_in=True)
    gateway = MessageRecorder()

    build_worker(owner, mail_listener, sms_gateway=gateway).run_jobs_at(DUE_TIME)

    assert mail_listener.messages == []
    assert gateway.bodies == {
        PARTY_PHONE: "Dear Sagar Tractors, ₹1,000.00 is unpaid on INV/26-27/0001, "
        "due from 15 Jul 2026. Please ignore if paid. Test Engineering"
    }


@pytest.mark.parametrize("change", ["opt_out", "payment", "cancellation", "disabled_rule"])
def test_change_after_queueing_cancels_the_message(owner, worker, mail_listener, change):
    party, invoice = create_debtor(owner)
    with freeze_clock(DUE_TIME):
        worker.queue_reminders()
    changes = {
        "opt_out": lambda: owner.patch_json(f"/parties/{party['id']}", {"email_opt_in": False}),
        "payment": lambda: create_payment(owner, party, 1000, build_allocation(invoice, 1000)),
        "cancellation": lambda: run_action(owner, invoice, "cancel"),
        "disabled_rule": lambda: update_rule(owner, "payment", is_enabled=False),
    }

    changes[change]()
    worker.run_jobs_at(DUE_TIME)

    assert mail_listener.messages == []
    assert [message["status"] for message in list_messages(owner)] == ["cancelled"]


def test_amount_and_address_are_read_at_the_time_of_sending(owner, worker, mail_listener):
    party, invoice = create_debtor(owner)
    with freeze_clock(DUE_TIME):
        worker.queue_reminders()
    create_payment(owner, party, 400, build_allocation(invoice, 400))
    owner.patch_json(f"/parties/{party['id']}", {"email": "new@example.com"})

    worker.run_jobs_at(DUE_TIME)

    assert mail_listener.recipients == ["new@example.com"]
    assert read_fields(list_messages(owner)[0], "status", "amount") == ("sent", "600.00")


@pytest.mark.parametrize(("paid_amount", "expected_amounts"), [(1000, []), (300, ["700.00"])])
def test_unallocated_payment_counts_as_paid(owner, worker, paid_amount, expected_amounts):
    party, _ = create_debtor(owner)
    create_payment(owner, party, paid_amount)

    worker.run_jobs_at(DUE_TIME)

    assert [message["amount"] for message in list_messages(owner)] == expected_amounts


def test_one_message_lists_the_due_invoices_and_omits_later_ones(owner, worker, mail_listener):
    party, _ = create_debtor(owner)
    issue_untaxed_document(owner, party, 200, due_date="2026-07-01")
    issue_untaxed_document(owner, party, 50, due_date="2026-08-30")

    worker.run_jobs_at(DUE_TIME)

    [mail] = mail_listener.messages
    assert (
        "₹1,200.00 still to be paid:\n\n"
        "INV/26-27/0002: ₹200.00, due 1 Jul 2026\nINV/26-27/0001: ₹1,000.00, due 15 Jul 2026\n\n"
    ) in read_mail_body(mail)


def test_balance_posted_by_a_journal_is_included(owner, worker):
    party = create_party(owner, email=PARTY_EMAIL, email_opt_in=True)
    create_journal(owner, ("receivable", party), "rent", 250)

    worker.run_jobs_at(DUE_TIME)

    assert [message["amount"] for message in list_messages(owner)] == ["250.00"]


def test_invoice_and_journal_balance_share_one_message(owner, worker):
    party, _ = create_debtor(owner)
    create_journal(owner, ("receivable", party), "rent", 250)

    assert list_planned_amounts(owner) == [1250]


def test_credit_reduces_the_planned_amount_of_only_its_party(owner, worker):
    party, _ = create_debtor(owner)
    create_debtor(owner)
    create_payment(owner, party, 300)

    assert list_planned_amounts(owner) == [700, 1000]


def test_invoice_gets_no_reminder_on_its_own_date(owner, worker, mail_listener):
    party = create_party(owner, email=PARTY_EMAIL, email_opt_in=True)
    issue_untaxed_document(owner, party, 500, date=DUE_DATE, due_date=DUE_DATE)

    worker.run_jobs_at("2026-07-15 15:00")
    assert mail_listener.messages == []

    worker.run_jobs_at("2026-07-16 09:00")
    assert len(mail_listener.messages) == 1


def test_reminders_follow_the_offsets_and_then_repeat(owner, worker):
    create_debtor(owner)
    update_rule(owner, "payment", day_offsets=[2, -3], repeat_days=4, send_time="10:30")
    dates = [date(2026, 7, 10) + timedelta(days=offset) for offset in range(16)]

    worker.run_jobs_at(*(f"{day} {clock}" for day in dates for clock in ("10:29", "10:30")))

    assert sorted(message["finished_at"][5:16] for message in list_messages(owner)) == [
        "07-12T05:00",
        "07-17T05:00",
        "07-21T05:00",
        "07-25T05:00",
    ]


@pytest.mark.parametrize("restart_date", ["2026-07-13", "2026-07-25"])
def test_reminders_missed_in_an_outage_go_out_once(owner, worker, mail_listener, restart_date):
    create_debtor(owner)

    worker.run_jobs_at("2026-07-11 12:00", f"{restart_date} 12:00", f"{restart_date} 12:01")

    assert len(mail_listener.messages) == 1


def test_two_workers_send_each_reminder_once(owner, worker, mail_listener):
    addresses = [f"party{index}@example.com" for index in range(6)]
    for address in addresses:
        create_debtor(owner, email=address)

    with freeze_clock(DUE_TIME):
        run_concurrently(worker.run_jobs, 2)

    assert sorted(mail_listener.recipients) == addresses


def test_plan_that_another_worker_has_stored_adds_nothing(owner, worker):
    create_debtor(owner)
    with freeze_clock(DUE_TIME), owner.open_write_context() as context:
        plan = plan_reminders(context)
    worker.run_jobs_at(DUE_TIME)

    with owner.open_write_context() as context:
        store_plan(context, plan)

    assert [message["status"] for message in list_messages(owner)] == ["sent"]


def test_idle_pass_does_not_change_the_revision(owner, worker):
    create_debtor(owner, sms_opt_in=True)
    create_item(owner, reorder_level=5)
    worker.run_jobs_at(DUE_TIME)
    revision = owner.get_revision()

    worker.run_jobs_at("2026-07-15 09:01", "2026-07-15 23:00")

    assert owner.get_revision() == revision


@pytest.mark.parametrize(
    ("name", "expected_subject"),
    [
        ("A\nBcc: other@example.com\n.\nB", "A Bcc: other@example.com . B"),
        ("<b>Shah</b> & Sons", "<b>Shah</b> & Sons"),
        ("{amount} {{7*7}} $message %s", "{amount} {{7*7}} $message %s"),
        ("=?utf-8?q?A=0ABcc:_x@example.com?=", "= ?utf-8?q?A=0ABcc:_x@example.com?="),
    ],
)
def test_party_name_stays_text(owner, worker, mail_listener, name, expected_subject):
    create_debtor(owner, name=name)
    update_rule(owner, "payment", subject_template="{party}", body_template="Dear {party}")

    worker.run_jobs_at(DUE_TIME)

    [mail] = mail_listener.messages
    assert (mail_listener.recipients, mail["Bcc"]) == ([PARTY_EMAIL], None)
    assert (mail["Subject"], mail.get_content_type()) == (expected_subject, "text/plain")
    assert read_mail_body(mail) == f"Dear {name}"
