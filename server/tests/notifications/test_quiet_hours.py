from unittest.mock import Mock

import pytest

from dhuri.core.messaging import DeliveryError
from tests.support.reminders import build_worker, create_debtor, freeze_clock


@pytest.fixture
def gateway():
    return Mock()


@pytest.fixture
def worker(owner, gateway):
    return build_worker(owner, sms_gateway=gateway)


@pytest.fixture(autouse=True)
def party(owner):
    return create_debtor(owner, email_opt_in=False, sms_opt_in=True)[0]


def test_sms_missed_in_an_outage_waits_for_the_morning(worker, gateway):
    worker.run_jobs_at("2026-07-15 21:00", "2026-07-16 02:00", "2026-07-16 08:59")
    assert gateway.send_sms.call_count == 0

    worker.run_jobs_at("2026-07-16 09:00", "2026-07-16 09:01")
    assert gateway.send_sms.call_count == 1


def test_failed_sms_is_not_retried_at_night(worker, gateway):
    gateway.send_sms.side_effect = DeliveryError("timeout")

    worker.run_jobs_at("2026-07-15 20:59", "2026-07-15 21:01")

    assert gateway.send_sms.call_count == 1


@pytest.mark.parametrize(("delivery_time", "expected_count"), [("22:01", 1), ("23:30", 0)])
def test_requested_sms_is_sent_at_night_only_without_delay(
    owner, party, worker, delivery_time, expected_count
):
    with freeze_clock("2026-07-15 22:00"):
        owner.post_json("/payment-reminders", {"party_id": party["id"]})

    worker.run_jobs_at(f"2026-07-15 {delivery_time}")

    assert worker.runtime.sms_gateway.send_sms.call_count == expected_count
