import pytest

from tests.support.clients import add_user
from tests.support.leads import set_target
from tests.support.responses import read_error, read_fields


def test_target_repeats_across_months_and_replaces_a_stored_one(owner):
    set_target(owner, owner.user_id, "2026-12", 500)

    set_target(owner, owner.user_id, "2026-11", 900, month_count=3)

    targets = [read_fields(target, "period", "amount") for target in owner.list_records("/targets")]
    assert targets == [("2026-11", "900.00"), ("2026-12", "900.00"), ("2027-01", "900.00")]


@pytest.mark.parametrize(
    ("field", "value"), [("period", "2026-13"), ("period", ""), ("amount", 0), ("month_count", 13)]
)
def test_invalid_target_is_refused(owner, field, value):
    body = {"user_id": owner.user_id, "period": "2026-06", "amount": 100, field: value}

    assert read_error(owner.post("/targets", body)) == (422, "invalid_input", field)


def test_salesperson_reads_only_their_own_target(owner):
    salesperson = add_user(owner, "sales")
    set_target(owner, owner.user_id, "2026-06", 100)
    target = set_target(owner, salesperson.user_id, "2026-06", 200)

    assert salesperson.get_json("/sync")["changes"]["targets"] == [target]


def test_salesperson_cannot_change_their_target(owner):
    salesperson = add_user(owner, "sales")
    target = set_target(owner, salesperson.user_id, "2026-06", 200)

    assert salesperson.post("/targets", target).status_code == 403
    assert salesperson.delete(f"/targets/{target['id']}").status_code == 403


def test_target_set_again_after_its_removal_reaches_a_device(owner):
    target = set_target(owner, owner.user_id, "2026-06", 100)
    cursor = owner.get_json("/sync")["cursor"]

    assert owner.delete(f"/targets/{target['id']}").status_code == 200
    set_target(owner, owner.user_id, "2026-06", 300)

    page = owner.get_json("/sync", since=cursor)
    assert [record["amount"] for record in page["changes"]["targets"]] == ["300.00"]
    assert not page["deletions"].get("targets")
