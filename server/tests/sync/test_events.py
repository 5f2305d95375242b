import asyncio
import json
import socket
from collections import Counter
from dataclasses import replace
from threading import Thread
from uuid import uuid4

import httpx
import pytest
import uvicorn

from dhuri.main import create_app
from dhuri.sync import pull
from dhuri.sync.events import MAX_POSTPONEMENT_SECONDS, Subscription, announce_revisions, get_poller
from tests.support.clients import add_user, create_company
from tests.support.factories import create_item


@pytest.fixture(scope="module")
def events_url(settings):
    """A second worker on a real socket. TestClient cannot read a response that never ends."""
    server = uvicorn.Server(uvicorn.Config(create_app(settings), log_level="warning"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}/events"
        server.should_exit = True
        thread.join()


def read_event_data(response):
    return (json.loads(line[5:]) for line in response.iter_lines() if line.startswith("data:"))


def test_stream_announces_a_write_made_through_another_worker(owner, events_url):
    with httpx.stream("GET", events_url, headers=owner.headers, timeout=30) as response:
        events = read_event_data(response)
        next(events)

        item = create_item(owner)

        assert next(events) == {"revision": item["revision"]}


def test_stream_ends_when_its_user_is_deactivated(owner, events_url):
    store_keeper = add_user(owner, "store_keeper")
    with httpx.stream("GET", events_url, headers=store_keeper.headers, timeout=30) as response:
        owner.patch_json(f"/users/{store_keeper.user_id}", {"active": False})

        assert "event: end" in list(response.iter_lines())


def test_stream_of_another_company_is_not_found(owner):
    non_member = replace(create_company(owner.http), company_id=owner.company_id)

    assert non_member.get("/events").status_code == 404


def build_subscriptions(count, revision=6):
    company_id, session_id = uuid4(), uuid4()
    return [Subscription(company_id, session_id, asyncio.Event(), revision) for _ in range(count)]


def announce_revision(subscriptions, revision, active_pull_counts=None):
    first = subscriptions[0]
    revisions = {first.session_id: {first.company_id: revision}}
    announce_revisions(subscriptions, revisions, Counter(active_pull_counts))


def test_one_poll_announces_a_revision_to_two_devices():
    subscriptions = build_subscriptions(5)

    announce_revision(subscriptions, 7)

    assert [subscription.revision for subscription in subscriptions] == [7, 7, 6, 6, 6]


def test_next_poll_starts_with_the_devices_that_were_skipped():
    subscriptions = build_subscriptions(5)
    announce_revision(subscriptions, 7)

    announce_revision(subscriptions, 8)

    assert [subscription.revision for subscription in subscriptions] == [7, 7, 8, 8, 6]


def test_every_new_stream_gets_its_first_event_from_one_poll():
    subscriptions = build_subscriptions(5, revision=0)

    announce_revision(subscriptions, 7)

    assert [subscription.revision for subscription in subscriptions] == [7, 7, 7, 7, 7]


@pytest.mark.parametrize(
    ("active_pull_count", "expected_revisions"), [(1, [7, 6, 6]), (2, [6, 6, 6]), (9, [6, 6, 6])]
)
def test_each_active_pull_replaces_one_announcement(active_pull_count, expected_revisions):
    subscriptions = build_subscriptions(3, revision=0)
    announce_revision(subscriptions, 6)

    announce_revision(subscriptions, 7, {subscriptions[0].company_id: active_pull_count})

    assert [subscription.revision for subscription in subscriptions] == expected_revisions


def test_active_pulls_do_not_postpone_an_overdue_announcement():
    subscriptions = build_subscriptions(3, revision=0)
    announce_revision(subscriptions, 6)
    subscriptions[1].announced_at -= MAX_POSTPONEMENT_SECONDS

    announce_revision(subscriptions, 7, {subscriptions[0].company_id: 9})

    assert [subscription.revision for subscription in subscriptions] == [6, 7, 6]


def test_active_pulls_do_not_postpone_the_announcements_of_another_company():
    subscriptions = build_subscriptions(3, revision=0)
    announce_revision(subscriptions, 6)

    announce_revision(subscriptions, 7, {uuid4(): 9})

    assert [subscription.revision for subscription in subscriptions] == [7, 7, 6]


def test_active_pulls_do_not_postpone_a_first_event():
    subscriptions = build_subscriptions(3, revision=0)

    announce_revision(subscriptions, 7, {subscriptions[0].company_id: 9})

    assert [subscription.revision for subscription in subscriptions] == [7, 7, 7]


def test_pull_is_active_while_it_runs(owner, monkeypatch):
    poller = get_poller(owner.engine)
    monkeypatch.setattr(pull, "pull_changes", lambda *_: dict(poller.active_pull_counts))

    assert owner.get_json("/sync")[owner.company_id] == 1


def test_refused_pull_does_not_stay_active(owner):
    assert owner.get("/sync", since="invalid").status_code == 422

    assert get_poller(owner.engine).active_pull_counts.total() == 0
