import pytest

from tests.support.clients import add_user
from tests.support.factories import create_item
from tests.support.reminders import build_worker
from tests.support.responses import read_error, read_fields


@pytest.fixture
def notification(owner):
    create_item(owner, reorder_level=5)
    build_worker(owner).queue_reminders()
    return owner.list_records("/notifications")[0]


def test_marking_as_read_syncs(owner, notification):
    cursor = owner.get_json("/sync")["cursor"]

    owner.post_json("/notifications/mark-read", {"ids": [notification["id"]]})

    [change] = owner.get_json("/sync", since=cursor)["changes"]["notifications"]
    assert read_fields(change, "is_read", "subject") == (True, "Low stock: 1 item")


def test_inbox_is_private_even_between_owners(owner, notification):
    other_owner = add_user(owner, "owner")

    response = other_owner.post("/notifications/mark-read", {"ids": [notification["id"]]})

    assert read_error(response) == (404, "not_found", "ids")
    assert other_owner.list_records("/notifications") == []


def test_preference_update_keeps_the_other_channel(owner):
    employee = add_user(owner, "employee")

    employee.patch_json("/notification-preferences", {"sms_opt_in": True})
    preference = employee.patch_json("/notification-preferences", {"email_opt_in": True})

    assert read_fields(preference, "sms_opt_in", "email_opt_in") == (True, True)


def test_preference_is_hidden_from_other_users(owner):
    add_user(owner, "employee").patch_json("/notification-preferences", {"sms_opt_in": True})

    assert owner.list_records("/notification-preferences") == []
