from datetime import timedelta

from dhuri.core.dates import get_business_date
from tests.custom_fields.factories import add_field
from tests.support.accounts import get_role_id
from tests.support.clients import add_user
from tests.support.factories import create_item, create_party, move_stock


def get_latest_entry(client, record_id):
    return client.list_records("/audit-logs/descriptions", entity_id=record_id)[0]


def get_changes(entry):
    return {change["label"]: (change["before"], change["after"]) for change in entry["changes"]}


def test_update_is_described_with_labels_and_formatted_values(owner):
    party = create_party(owner)

    owner.patch_json(
        f"/parties/{party['id']}", {"state_code": "27", "credit_limit": 250000, "sms_opt_in": True}
    )

    entry = get_latest_entry(owner, party["id"])
    assert (entry["user_name"], entry["entity_label"], entry["record_name"]) == (
        "Test User",
        "Party",
        "Sagar Tractors",
    )
    assert get_changes(entry) == {
        "State": ("Gujarat", "Maharashtra"),
        "Credit limit": ("", "₹2,50,000.00"),
        "SMS opt in": ("No", "Yes"),
    }


def test_record_without_a_name_takes_that_of_its_item(owner):
    move = move_stock(owner, create_item(owner), 5, unit_cost=10)

    entry = get_latest_entry(owner, move["id"])

    assert (entry["record_name"], get_changes(entry)["Location"]) == ("Bearing", ("", "Main store"))


def test_list_of_ids_is_described_by_names(owner):
    store_keeper = add_user(owner, "store_keeper")

    owner.patch_json(
        f"/users/{store_keeper.user_id}", {"role_ids": [get_role_id(owner, "accountant")]}
    )

    assert get_changes(get_latest_entry(owner, store_keeper.user_id)) == {
        "Roles": ("Store keeper", "Accountant")
    }


def test_role_change_lists_only_the_changed_permissions(owner):
    role = owner.post_json("/roles", {"name": "Gate", "permissions": ["item.view", "item.create"]})

    owner.patch_json(f"/roles/{role['id']}", {"permissions": ["item.view"]})

    assert get_changes(get_latest_entry(owner, role["id"])) == {
        "Add items": ("Allowed", "Not allowed")
    }


def test_each_changed_custom_value_is_listed_under_its_label(owner):
    add_field(owner, key="drawing")
    add_field(owner, key="approved", label="Approved on", type="date")
    add_field(owner, "parties", key="approved", label="Approved vendor")
    item = create_item(owner, custom={"drawing": "D-1"})

    owner.patch_json(f"/items/{item['id']}", {"custom": {"approved": "2027-01-08"}})

    assert get_changes(get_latest_entry(owner, item["id"])) == {"Approved on": ("", "8 Jan 2027")}


def test_deleted_record_keeps_its_name(owner):
    role = owner.post_json("/roles", {"name": "Gate"})

    owner.delete_json(f"/roles/{role['id']}")

    assert get_latest_entry(owner, role["id"])["record_name"] == "Gate"


def test_description_omits_cost_and_names_that_the_caller_may_not_see(owner):
    move = move_stock(owner, create_item(owner), 5, unit_cost=10)
    auditor = add_user(owner, permissions=["audit.view", "stock.view"])

    entry = get_latest_entry(auditor, move["id"])

    assert entry["record_name"] == ""
    assert get_changes(entry).keys().isdisjoint({"Unit cost", "Value", "Item"})


def test_date_filter_includes_both_end_dates(owner):
    party = create_party(owner)
    today = get_business_date()

    def count_entries(dates):
        return len(owner.list_records("/audit-logs/descriptions", entity_id=party["id"], **dates))

    assert count_entries({"from": today, "to": today}) == 1
    assert count_entries({"to": today - timedelta(days=1)}) == 0
    assert count_entries({"from": today + timedelta(days=1)}) == 0


def test_later_request_shows_the_current_name_of_a_record(owner):
    item = create_item(owner)
    get_latest_entry(owner, item["id"])

    owner.patch_json(f"/items/{item['id']}", {"name": "Seal"})

    assert get_latest_entry(owner, item["id"])["record_name"] == "Seal"
