from unittest.mock import Mock

import pytest

from dhuri.notifications.delivery import calculate_retry_delay, lease_next_message
from dhuri.notifications.models import Channel
from tests.support.accounts import record_messages
from tests.support.clients import add_user, read_success
from tests.support.mail import MailListener
from tests.support.reminders import (
    DUE_TIME,
    PARTY_EMAIL,
    build_worker,
    create_debtor,
    freeze_clock,
    list_messages,
)
from tests.support.responses import read_error, read_fields


def list_delivery_states(client):
    return sorted(read_fields(row, "status", "attempt_count") for row in list_messages(client))


def request_message_action(client, action):
    return client.post(f"/outbox-messages/{list_messages(client)[0]['id']}/{action}")


def test_retry_delay_doubles_up_to_an_hour():
    delays = [calculate_retry_delay(count).total_seconds() / 60 for count in (1, 2, 3, 6, 7, 5000)]

    assert delays == [1, 2, 4, 32, 60, 60]


def test_mail_server_that_is_down_loses_nothing(owner):
    create_debtor(owner)
    listener = MailListener()
    worker = build_worker(owner, listener)

    worker.run_jobs_at(DUE_TIME, "2026-07-15 09:00:59", "2026-07-15 09:01", "2026-07-15 09:02")
    assert list_delivery_states(owner) == [("retrying", 2)]

    with listener:
        worker.run_jobs_at("2026-07-23 12:00", "2026-07-23 14:00")
    assert listener.recipients == [PARTY_EMAIL]
    assert list_delivery_states(owner) == [("sent", 3)]


def test_failing_channel_is_tried_once_per_run(owner):
    create_debtor(owner)
    create_debtor(owner, name="Deccan Pumps")

    build_worker(owner, MailListener()).run_jobs_at(DUE_TIME)

    assert list_delivery_states(owner) == [("queued", 0), ("retrying", 1)]


@pytest.mark.parametrize(
    ("code", "text", "expected_status"),
    [(550, "No such user", "failed"), (451, "Try later", "retrying")],
)
def test_refusal_is_logged_with_the_server_reply(owner, code, text, expected_status):
    create_debtor(owner)

    with MailListener() as listener:
        listener.recipient_reply = f"{code} {text}"
        build_worker(owner, listener).run_jobs_at(DUE_TIME)

    [message] = list_messages(owner)
    assert (message["status"], message["status_detail"]) == (
        expected_status,
        f"The mail server replied: {text}",
    )


def test_unexpected_error_is_retried_like_a_delivery_error(owner):
    create_debtor(owner)
    sender = Mock(**{"send_mail.side_effect": ValueError("injected failure")})

    build_worker(owner, mail_sender=sender).run_jobs_at(DUE_TIME)

    assert list_delivery_states(owner) == [("retrying", 1)]


def test_failed_message_can_be_retried(owner):
    create_debtor(owner)
    with MailListener() as listener:
        worker = build_worker(owner, listener)
        listener.recipient_reply = "550 No such user"
        worker.run_jobs()
        listener.recipient_reply = "250 OK"

        read_success(request_message_action(owner, "retry"))
        worker.run_jobs()

    assert list_delivery_states(owner) == [("sent", 2)]


def test_sent_message_cannot_be_retried(owner):
    create_debtor(owner)
    build_worker(owner, mail_sender=Mock()).run_jobs()

    assert read_error(request_message_action(owner, "retry")) == (409, "invalid_status")


def test_message_waits_until_its_channel_is_configured(owner):
    create_debtor(owner)

    build_worker(owner).run_jobs_at(DUE_TIME, "2026-07-22 09:00")
    assert list_delivery_states(owner) == [("not_configured", 0)]

    with MailListener() as listener:
        build_worker(owner, listener).run_jobs_at("2026-07-23 09:00", "2026-07-23 09:01")
    assert listener.recipients == [PARTY_EMAIL]


def test_message_of_a_crashed_worker_is_sent_after_its_lease_expires(owner):
    create_debtor(owner)
    worker = build_worker(owner, mail_sender=Mock())
    with freeze_clock(DUE_TIME):
        worker.queue_reminders()
        lease_next_message(worker.runtime, worker.company_id, set(Channel))

    worker.run_jobs_at("2026-07-15 09:09")
    assert list_delivery_states(owner) == [("queued", 0)]

    worker.run_jobs_at("2026-07-15 09:10")
    assert list_delivery_states(owner) == [("sent", 1)]


def test_cancelled_message_is_neither_sent_nor_queued_again(owner):
    create_debtor(owner)
    worker = build_worker(owner, mail_sender=Mock())
    worker.queue_reminders()

    read_success(request_message_action(owner, "cancel"))
    worker.run_jobs()

    assert list_delivery_states(owner) == [("cancelled", 0)]


def test_leased_message_cannot_be_cancelled(owner):
    create_debtor(owner)
    worker = build_worker(owner)
    worker.queue_reminders()
    lease_next_message(worker.runtime, worker.company_id, set(Channel))

    assert read_error(request_message_action(owner, "cancel")) == (409, "being_sent")


def test_log_needs_the_permission(owner):
    assert add_user(owner, "store_keeper").get("/outbox-messages").status_code == 403


def test_configured_channels_are_reported(owner, http):
    assert owner.get_json("/message-channels") == {"configured": []}
    with record_messages(http):
        assert owner.get_json("/message-channels") == {"configured": ["email", "sms"]}
