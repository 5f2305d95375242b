from dataclasses import replace
from datetime import UTC, datetime, timedelta

import time_machine

from tests.support.accounts import (
    NEW_PASSWORD,
    generate_email,
    get_profile,
    get_role_id,
    invite_user,
    issue_access_code,
    join_company,
    record_messages,
    redeem_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.clients import add_user, create_company, read_success, register_company


def test_invited_person_joins_with_the_invited_role(owner):
    store_keeper, _ = join_company(owner, "store_keeper")

    assert store_keeper.get("/items").status_code == 200
    assert store_keeper.get("/audit-logs").status_code == 403


def test_code_is_accepted_in_lower_case_without_its_hyphen(owner):
    user, code = invite_user(owner)

    assert redeem_code(owner.http, user["email"], code.replace("-", " ").lower()).status_code == 200


def test_invitation_is_also_sent_when_a_channel_exists(owner):
    with record_messages(owner.http) as bodies:
        user, code = invite_user(owner)

    assert code in bodies[user["email"]]


def test_code_is_valid_once(owner):
    user, code = invite_user(owner)
    read_success(redeem_code(owner.http, user["email"], code))

    assert redeem_code(owner.http, user["email"], code).json()["code"] == "invalid_code"


def test_invitation_expires_after_seven_days(owner):
    user, code = invite_user(owner)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=7, minutes=1)):
        assert redeem_code(owner.http, user["email"], code).json()["code"] == "invalid_code"


def test_change_of_roles_voids_the_code(owner):
    user, code = invite_user(owner)

    owner.patch_json(f"/users/{user['id']}", {"role_ids": [get_role_id(owner, "owner")]})

    assert redeem_code(owner.http, user["email"], code).json()["code"] == "invalid_code"


def test_code_does_not_register_another_address(owner):
    _, code = invite_user(owner)

    assert redeem_code(owner.http, generate_email(), code).json()["code"] == "invalid_code"


def test_invitation_cannot_set_the_password_of_an_existing_identity(owner):
    _, email = join_company(owner)
    _, code = invite_user(create_company(owner.http), email=email)

    response = redeem_code(owner.http, email, code, NEW_PASSWORD)

    assert list(response.json()["field_errors"]) == ["password"]
    assert sign_in(owner.http, email, NEW_PASSWORD).status_code == 401


def test_existing_identity_joins_with_its_own_password(owner):
    _, email = join_company(owner)
    _, code = invite_user(register_company(owner.http, name="Second Works"), email=email)

    tokens = redeem_code(owner.http, email, code).json()

    memberships = get_profile(owner.http, tokens).json()["memberships"]
    assert [entry["company_name"] for entry in memberships] == ["Second Works", "Test Engineering"]


def test_signed_in_identity_accepts_an_invitation(owner):
    member, _ = join_company(owner)
    other_owner = create_company(owner.http)
    _, code = invite_user(other_owner)

    member.post_json("/auth/memberships", {"code": code})

    assert replace(member, company_id=other_owner.company_id).get("/items").status_code == 200


def test_reset_code_replaces_the_password_and_ends_sessions(owner):
    member, email = join_company(owner)

    read_success(
        redeem_code(owner.http, email, issue_access_code(owner, member.user_id), NEW_PASSWORD)
    )

    assert member.get("/items").status_code == 401
    assert sign_in(owner.http, email, NEW_PASSWORD).status_code == 200


def test_password_of_an_identity_in_another_company_cannot_be_reset(owner):
    member, email = join_company(owner)
    join_company(create_company(owner.http), email=email)

    assert owner.post(f"/users/{member.user_id}/access-code").json()["code"] == "shared_identity"


def test_reset_code_is_refused_after_the_person_joins_another_company(owner):
    member, email = join_company(owner)
    code = issue_access_code(owner, member.user_id)
    join_company(create_company(owner.http), email=email)

    assert redeem_code(owner.http, email, code, NEW_PASSWORD).json()["code"] == "shared_identity"


def test_password_set_with_a_reset_code_ends_at_the_next_code_sign_in(owner):
    member, email = join_company(owner)
    read_success(verify_code(owner.http, email, request_code(owner.http, email)))
    read_success(
        redeem_code(owner.http, email, issue_access_code(owner, member.user_id), NEW_PASSWORD)
    )

    read_success(verify_code(owner.http, email, request_code(owner.http, email)))

    assert sign_in(owner.http, email, NEW_PASSWORD).status_code == 401


def test_admin_cannot_reset_the_password_of_an_owner(owner):
    admin = add_user(owner, permissions=["user.manage"])

    assert admin.post(f"/users/{owner.user_id}/access-code").status_code == 403


def test_code_hash_is_neither_synced_nor_audited(owner):
    invite_user(owner)

    assert "access_code_hash" not in owner.get("/sync").text + owner.get("/audit-logs").text
