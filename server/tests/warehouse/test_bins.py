from tests.support.clients import add_user, read_success
from tests.support.factories import add_other_branch_user, create_item, create_location


def set_bin(client, item, label, location_id=None):
    body = {"item_id": item["id"], "location_id": location_id or client.location_id, "label": label}
    return client.send_operation("PUT", "/bins", body)


def test_item_has_one_bin_per_location(owner):
    item = create_item(owner)

    read_success(set_bin(owner, item, "A-1"))
    read_success(set_bin(owner, item, " A-2 "))
    read_success(set_bin(owner, item, "F-9", create_location(owner)["id"]))

    assert sorted(record["label"] for record in owner.list_records("/bins")) == ["A-2", "F-9"]


def test_label_above_the_length_limit_is_refused(owner):
    response = set_bin(owner, create_item(owner), "A" * 41)

    assert list(response.json()["field_errors"]) == ["label"]


def test_setting_a_bin_needs_its_permission(owner):
    assert set_bin(add_user(owner, "sales"), create_item(owner), "A-1").status_code == 403


def test_bins_are_limited_to_the_branches_of_the_user(owner):
    item = create_item(owner)
    read_success(set_bin(owner, item, "A-1"))
    other_branch_user = add_other_branch_user(owner, "store_keeper")

    assert set_bin(other_branch_user, item, "B-1").status_code == 404
    assert other_branch_user.list_records("/bins") == []
