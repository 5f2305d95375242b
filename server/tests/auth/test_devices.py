from dataclasses import replace

import pytest

from tests.support.accounts import PASSWORD, join_company
from tests.support.responses import read_fields


@pytest.fixture
def devices(owner):
    """Two clients of one person. The second signed in later, from a named phone."""
    tablet, email = join_company(owner)
    body = {"identifier": email, "password": PASSWORD, "device_name": "Redmi Note 14"}
    return tablet, replace(
        tablet, access_token=tablet.post_json("/auth/login", body)["access_token"]
    )


def test_list_holds_only_the_callers_devices(devices):
    sessions = devices[0].list_records("/auth/sessions")

    assert [read_fields(session, "device_name", "is_current") for session in sessions] == [
        ("Redmi Note 14", False),
        ("", True),
    ]


def test_signing_out_a_device_keeps_the_other(devices):
    tablet, phone = devices

    tablet.delete_json(f"/auth/sessions/{tablet.list_records('/auth/sessions')[0]['id']}")

    assert (tablet.get("/items").status_code, phone.get("/items").status_code) == (200, 401)


def test_session_of_another_person_is_not_found(owner, devices):
    [session] = owner.list_records("/auth/sessions")

    assert devices[0].delete(f"/auth/sessions/{session['id']}").status_code == 404
