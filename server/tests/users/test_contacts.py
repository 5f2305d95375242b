import re
from dataclasses import replace

import pytest

from tests.support.accounts import (
    PASSWORD,
    generate_email,
    generate_phone,
    join_company,
    record_messages,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.clients import read_success
from tests.support.responses import read_error, read_fields


def change_contact(member, identifier, **overrides):
    """Return the response, and the messages sent by recipient."""
    body = {"identifier": identifier, "current_password": PASSWORD}
    with record_messages(member.http) as messages:
        member.post_json("/auth/contact/code", body)
        body["code"] = re.search(r"\d{6}", messages[identifier])[0]
        return member.post("/auth/contact/change", body | overrides), messages


def test_new_email_replaces_the_old_one_for_sign_in(owner):
    member, old_email = join_company(owner)
    new_email = generate_email()

    _, messages = change_contact(member, new_email)

    assert sign_in(owner.http, new_email).status_code == 200
    assert sign_in(owner.http, old_email).status_code == 401
    assert new_email in messages[old_email]


def test_added_phone_reaches_the_company_user_beside_the_email(owner):
    member, email = join_company(owner)
    phone = generate_phone()

    change_contact(member, phone)

    [user] = [user for user in owner.list_records("/users") if user["id"] == member.user_id]
    assert read_fields(user, "phone", "email") == (phone, email)


@pytest.mark.parametrize(
    ("field", "value"), [("code", "wrong"), ("code", None), ("current_password", "wrong")]
)
def test_change_needs_the_code_and_the_password(owner, field, value):
    member, _ = join_company(owner)

    response, _ = change_contact(member, generate_email(), **{field: value})

    assert (response.status_code, *response.json()["field_errors"]) == (422, field)


def test_email_of_another_account_is_refused(owner):
    member, _ = join_company(owner)

    response, _ = change_contact(member, owner.get_json("/auth/profile")["email"])

    assert read_error(response) == (409, "conflict", "identifier")


def test_phone_set_without_a_channel_loses_its_sessions_to_the_real_holder(owner):
    email, phone = owner.get_json("/auth/profile")["email"], generate_phone()
    tokens = verify_code(owner.http, email, request_code(owner.http, email)).json()
    verified_owner = replace(owner, access_token=tokens["access_token"])
    verified_owner.post_json("/auth/contact/change", {"identifier": phone})

    read_success(verify_code(owner.http, phone, request_code(owner.http, phone)))

    assert verified_owner.get("/auth/profile").status_code == 401
