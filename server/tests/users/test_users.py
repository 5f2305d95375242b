import pytest

from tests.support.accounts import build_user, get_role_id, invite_user
from tests.support.clients import add_user, create_company
from tests.support.factories import create_branch
from tests.support.responses import read_error


def test_deactivation_takes_effect_on_the_next_request(owner):
    store_keeper = add_user(owner, "store_keeper")

    owner.patch_json(f"/users/{store_keeper.user_id}", {"active": False})

    assert read_error(store_keeper.get("/items")) == (403, "company_access_denied")


def test_sign_out_ends_the_sessions_of_a_lost_phone(owner):
    store_keeper = add_user(owner, "store_keeper")

    owner.post_json(f"/users/{store_keeper.user_id}/sign-out")

    assert store_keeper.get("/items").status_code == 401


def test_last_owner_cannot_be_deactivated_while_another_is_only_invited(owner):
    invite_user(owner, "owner")

    assert owner.patch(f"/users/{owner.user_id}", {"active": False}).json()["code"] == "last_owner"


def test_last_owner_cannot_give_up_the_role(owner):
    body = {"role_ids": [get_role_id(owner, "sales")]}

    assert owner.patch(f"/users/{owner.user_id}", body).json()["code"] == "last_owner"


def test_owner_can_be_deactivated_by_another_owner(owner):
    second_owner = add_user(owner, "owner")

    assert second_owner.patch_json(f"/users/{owner.user_id}", {"active": False})["active"] is False


@pytest.mark.parametrize("role_key", ["owner", "accountant"])
def test_admin_cannot_grant_a_role_with_permissions_that_they_lack(owner, role_key):
    admin = add_user(owner, permissions=["user.manage"])
    own_change = {"role_ids": [get_role_id(owner, role_key)]}

    assert admin.post("/users", build_user(owner, role_key)).status_code == 403
    assert admin.patch(f"/users/{admin.user_id}", own_change).status_code == 403


def test_admin_of_one_branch_cannot_grant_every_branch(owner):
    admin = add_user(owner, permissions=["user.manage"], branch_ids=[create_branch(owner)["id"]])

    assert admin.patch(f"/users/{admin.user_id}", {"branch_ids": None}).status_code == 403


def test_role_of_another_company_is_not_found(owner):
    assert owner.post("/users", build_user(create_company(owner.http))).status_code == 404


def test_address_is_invited_once(owner):
    user, _ = invite_user(owner)

    response = owner.post("/users", build_user(owner, email=user["email"].upper()))

    assert response.json()["field_errors"] == {"email": "Meena already uses this."}


def test_user_needs_a_phone_or_an_email(owner):
    response = owner.post("/users", build_user(owner, email=""))

    assert response.json()["field_errors"] == {
        "phone": "Enter a phone number or an e-mail address."
    }


def test_managing_users_needs_the_permission(owner):
    assert add_user(owner, "accountant").post("/users", build_user(owner)).status_code == 403
