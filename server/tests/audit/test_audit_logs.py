from tests.support.clients import add_user
from tests.support.factories import create_branch, create_item, create_party, move_stock


def test_update_records_the_changed_fields_before_and_after(owner):
    item = create_item(owner)

    owner.patch_json(f"/items/{item['id']}", {"name": "Seal", "hsn": "8482"})

    entry = owner.list_records("/audit-logs", entity_id=item["id"])[0]
    assert (entry["action"], entry["before"], entry["after"]) == (
        "update",
        {"name": "Bearing"},
        {"name": "Seal"},
    )


def test_entry_names_the_user_and_the_device(owner):
    headers = owner.headers | {"X-Device-Id": "phone-1"}

    item = owner.http.post("/items", json={"sku": "A", "name": "Bolt"}, headers=headers).json()

    [entry] = owner.list_records("/audit-logs", entity_id=item["id"])
    assert (entry["user_id"], entry["device_id"]) == (owner.user_id, "phone-1")


def test_bulk_inserted_row_is_audited(owner):
    move = move_stock(owner, create_item(owner), 5, unit_cost=10)

    [entry] = owner.list_records("/audit-logs", entity_id=move["id"])

    assert (entry["action"], entry["after"]["qty"]) == ("create", "5.000")


def test_entry_omits_cost_without_the_cost_permission(owner):
    move = move_stock(owner, create_item(owner), 5, unit_cost=10)
    auditor = add_user(owner, permissions=["audit.view", "stock.view"])

    [entry] = auditor.list_records("/audit-logs", entity_id=move["id"])

    assert entry["after"].keys().isdisjoint({"unit_cost", "value"})


def test_entries_of_an_entity_that_the_caller_cannot_view_are_hidden(owner):
    party = create_party(owner)
    auditor = add_user(owner, permissions=["audit.view"])

    assert auditor.list_records("/audit-logs", entity_id=party["id"]) == []


def test_entries_of_another_branch_are_hidden(owner):
    move = move_stock(owner, create_item(owner), 5, unit_cost=10)
    branch_ids = [create_branch(owner)["id"]]
    auditor = add_user(owner, permissions=["audit.view", "stock.view"], branch_ids=branch_ids)

    assert auditor.list_records("/audit-logs", entity_id=move["id"]) == []


def test_entries_from_a_date_are_paged_newest_first(owner):
    first_item, second_item = create_item(owner), create_item(owner)
    params = {"from": "2020-01-01", "limit": 1}

    first_page = owner.get_json("/audit-logs", **params)
    second_page = owner.get_json("/audit-logs", **params, cursor=first_page["next_cursor"])

    entries = first_page["items"] + second_page["items"]
    assert [entry["entity_id"] for entry in entries] == [second_item["id"], first_item["id"]]
