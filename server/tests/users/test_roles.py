from tests.support.accounts import get_role_id, invite_user
from tests.support.clients import add_user
from tests.support.factories import create_item


def test_removed_permission_resets_the_cache_without_the_data(owner):
    create_item(owner)
    store_keeper = add_user(owner, "store_keeper")
    cursor = store_keeper.get_json("/sync")["cursor"]

    owner.patch_json(f"/roles/{get_role_id(owner, 'store_keeper')}", {"permissions": []})

    page = store_keeper.get_json("/sync", since=cursor)
    assert (page["is_reset"], "items" in page["changes"]) == (True, False)


def test_catalogue_describes_each_permission(owner):
    assert {"key": "item.create", "label": "Add items", "section": "Stock"} in owner.list_records(
        "/permissions"
    )


def test_admin_cannot_add_a_permission_that_they_lack(owner):
    admin = add_user(owner, permissions=["role.manage", "item.view"])

    allowed = admin.post("/roles", {"name": "Viewer", "permissions": ["item.view"]})
    refused = admin.post("/roles", {"name": "Auditor", "permissions": ["audit.view"]})

    assert (allowed.status_code, refused.status_code) == (201, 403)


def test_unknown_permission_is_refused(owner):
    assert owner.post("/roles", {"name": "Pilot", "permissions": ["plane.fly"]}).status_code == 422


def test_duplicate_name_is_refused(owner):
    assert owner.post("/roles", {"name": "accountant"}).json()["field_errors"] == {
        "name": "Another role has this name."
    }


def test_owner_role_cannot_be_changed(owner):
    assert (
        owner.patch(f"/roles/{get_role_id(owner, 'owner')}", {"permissions": []}).status_code == 409
    )


def test_role_in_use_cannot_be_deleted(owner):
    role = owner.post_json("/roles", {"name": "Gate"})
    invite_user(owner, role_ids=[role["id"]])

    assert (
        owner.delete(f"/roles/{role['id']}").json()["message"]
        == "Meena has this role. Change their roles first."
    )


def test_unused_role_is_deleted(owner):
    role = owner.post_json("/roles", {"name": "Gate"})

    owner.delete_json(f"/roles/{role['id']}")

    assert owner.get(f"/roles/{role['id']}").status_code == 404
