from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    generate_email,
    generate_phone,
    get_profile,
    join_company,
    request_code,
    sign_in,
    verify_code,
)
from tests.support.clients import read_success


def test_phone_signs_in_as_people_type_it(owner):
    _, phone = join_company(owner, phone=generate_phone())

    assert sign_in(owner.http, f"{phone[3:8]} {phone[8:]}").status_code == 200


def test_wrong_password_and_unknown_account_get_the_same_response(owner):
    _, email = join_company(owner)

    wrong_password = sign_in(owner.http, email, "wrong")
    unknown_account = sign_in(owner.http, generate_email())

    assert (wrong_password.status_code, unknown_account.status_code) == (401, 401)
    assert wrong_password.json() == unknown_account.json()


def test_reset_replaces_the_password_and_ends_every_session(owner):
    member, email = join_company(owner)
    body = {"identifier": email, "code": request_code(owner.http, email), "password": NEW_PASSWORD}

    read_success(owner.http.post("/auth/password/reset", json=body))

    assert member.get("/items").status_code == 401
    assert sign_in(owner.http, email).status_code == 401
    assert sign_in(owner.http, email, NEW_PASSWORD).status_code == 200


def test_change_keeps_only_the_current_session(owner):
    member, email = join_company(owner)
    other_tokens = sign_in(owner.http, email).json()

    member.post_json(
        "/auth/password/change", {"current_password": PASSWORD, "password": NEW_PASSWORD}
    )

    assert member.get("/items").status_code == 200
    assert get_profile(owner.http, other_tokens).status_code == 401


def test_change_needs_the_current_password(owner):
    member, _ = join_company(owner)

    response = member.post("/auth/password/change", {"password": NEW_PASSWORD})

    assert response.json()["field_errors"] == {
        "current_password": "This is not your current password."
    }


def test_first_code_sign_in_revokes_whoever_registered_the_address(owner):
    unverified_user, email = join_company(owner)

    tokens = verify_code(owner.http, email, request_code(owner.http, email)).json()

    assert unverified_user.get("/items").status_code == 401
    assert sign_in(owner.http, email).status_code == 401
    assert get_profile(owner.http, tokens).json()["has_password"] is False


def test_later_code_sign_in_keeps_the_password(owner):
    _, email = join_company(owner)
    body = {"identifier": email, "code": request_code(owner.http, email), "password": NEW_PASSWORD}
    read_success(owner.http.post("/auth/password/reset", json=body))

    read_success(verify_code(owner.http, email, request_code(owner.http, email)))

    assert sign_in(owner.http, email, NEW_PASSWORD).status_code == 200
