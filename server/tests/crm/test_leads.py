import pytest

from tests.support.clients import add_user, create_company, read_success
from tests.support.documents import build_charge, create_draft
from tests.support.factories import add_other_branch_user, create_branch, create_party
from tests.support.leads import (
    FOLLOW_UP_TIME,
    create_activity,
    create_lead,
    reload_lead,
    request_lead_update,
    update_lead,
)
from tests.support.responses import read_error, read_fields


def test_lead_needs_only_name_stage_and_value(owner):
    lead = owner.post_json("/leads", {"name": "Chambal", "stage": "qualified", "value": 1500})

    assert read_fields(lead, "stage", "value", "owner_user_id", "branch_id") == (
        "qualified",
        "1500.00",
        owner.user_id,
        owner.branch_id,
    )


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("value", -1),
        ("stage", "hot"),
        ("phone", "12345"),
        ("owner_user_id", None),
        ("next_follow_up", "2026-06-20T10:00:00"),
    ],
)
def test_invalid_field_is_refused(owner, field, value):
    response = owner.post("/leads", {"name": "Chambal", field: value})

    assert read_error(response) == (422, "invalid_input", field)


def test_lost_needs_a_reason(owner):
    lead = create_lead(owner)

    response = request_lead_update(owner, lead, stage="lost", lost_reason="  ")

    assert read_error(response) == (422, "invalid_input", "lost_reason")
    assert reload_lead(owner, lead)["stage"] == "new"


def test_lead_cannot_be_created_as_lost_without_a_reason(owner):
    assert owner.post("/leads", {"name": "Chambal", "stage": "lost"}).status_code == 422
    assert owner.list_records("/leads") == []


def test_closing_records_the_device_time_and_clears_the_follow_up(owner):
    lead = create_lead(owner, next_follow_up=FOLLOW_UP_TIME)

    lost = update_lead(owner, lead, stage="lost", lost_reason="Price", at="2026-06-15T05:00:00Z")

    assert read_fields(lost, "closed_at", "next_follow_up") == ("2026-06-15T05:00:00Z", None)


def test_closing_adds_an_activity_with_the_reason(owner):
    lead = create_lead(owner)

    update_lead(owner, lead, stage="lost", lost_reason="Price")

    [entry] = owner.list_records("/activities", lead_id=lead["id"])
    assert read_fields(entry, "stage", "note", "user_id") == ("lost", "Price", owner.user_id)


def test_reopening_clears_the_reason_and_the_closing_time(owner):
    lead = create_lead(owner, stage="lost", lost_reason="Price")

    reopened = update_lead(owner, lead, stage="qualified")

    assert read_fields(reopened, "lost_reason", "closed_at") == ("", None)


def test_replayed_move_reaches_a_second_device_once(owner):
    lead = create_lead(owner)
    salesperson = add_user(owner, "sales")
    cursor = owner.get_json("/sync")["cursor"]
    operation = ("PATCH", f"/leads/{lead['id']}", {"stage": "qualified"}, lead["id"])

    read_success(salesperson.send_operation(*operation))
    read_success(salesperson.send_operation(*operation))

    changes = owner.get_json("/sync", since=cursor)["changes"]
    assert [record["stage"] for record in changes["leads"]] == ["qualified"]
    assert len(changes["activities"]) == 1


@pytest.mark.parametrize(
    ("field", "value"), [("phone", "+91 98250-12345"), ("email", "Buyer@Chambal.example")]
)
def test_contact_of_an_open_lead_is_refused_unless_allowed(owner, field, value):
    create_lead(owner, phone="9825012345", email="buyer@chambal.example")
    body = {"name": "Other", field: value}

    assert read_error(owner.post("/leads", body)) == (409, "duplicate", field)
    assert owner.post("/leads", body | {"allow_duplicate": True}).status_code == 201


def test_contact_of_a_closed_lead_can_be_reused(owner):
    create_lead(owner, phone="9825012345", stage="won")

    assert create_lead(owner, phone="9825012345")["stage"] == "new"


def test_only_a_changed_contact_is_checked_for_duplicates(owner):
    first = create_lead(owner, phone="9825012345")
    second = create_lead(owner)

    assert request_lead_update(owner, first, phone="9825012345").status_code == 200
    assert request_lead_update(owner, second, phone="9825012345").status_code == 409


def test_owner_must_be_able_to_see_the_lead(owner):
    lead = create_lead(owner)
    depot_salesperson = add_other_branch_user(owner, "sales")

    for user in (add_user(owner, "store_keeper"), depot_salesperson):
        response = request_lead_update(owner, lead, owner_user_id=user.user_id)
        assert read_error(response) == (422, "invalid_input", "owner_user_id")


def test_ids_of_another_company_are_not_found(owner):
    other = create_company(owner.http)
    foreign_ids = {
        "party_id": create_party(other)["id"],
        "owner_user_id": other.user_id,
        "branch_id": other.branch_id,
    }
    lead = create_lead(owner)

    for field, foreign_id in foreign_ids.items():
        assert owner.post("/leads", {"name": "Chambal", field: foreign_id}).status_code == 404
        assert request_lead_update(owner, lead, **{field: foreign_id}).status_code == 404


def test_store_keeper_has_no_access_to_leads(owner):
    create_activity(owner, create_lead(owner))
    store_keeper = add_user(owner, "store_keeper")

    assert store_keeper.post("/leads", {"name": "Chambal"}).status_code == 403
    assert store_keeper.get("/activities").status_code == 403
    assert {"leads", "activities"}.isdisjoint(store_keeper.get_json("/sync")["changes"])


def test_lead_moved_to_another_branch_leaves_the_cache_with_its_activities(owner):
    lead = create_lead(owner)
    activity = create_activity(owner, lead)
    depot = create_branch(owner)
    salesperson = add_user(owner, "sales", branch_ids=[owner.branch_id])
    cursor = salesperson.get_json("/sync")["cursor"]

    update_lead(owner, lead, branch_id=depot["id"])

    deletions = salesperson.get_json("/sync", since=cursor)["deletions"]
    assert deletions == {"leads": [lead["id"]], "activities": [activity["id"]]}
    assert salesperson.list_records("/activities") == []
    assert request_lead_update(salesperson, lead, stage="won").status_code == 404


@pytest.mark.usefixtures("system_clock")
def test_cache_keeps_open_recently_closed_and_followed_up_leads(owner, monkeypatch):
    monkeypatch.setattr("dhuri.sync.history.CLOSED_RECORD_LIMIT", 0)
    old_win = {"stage": "won", "at": "2025-01-01T00:00:00Z"}
    create_lead(owner, name="Open")
    create_lead(owner, name="Recent", stage="won")
    create_lead(owner, name="Old", **old_win)
    update_lead(owner, create_lead(owner, name="Due", **old_win), next_follow_up=FOLLOW_UP_TIME)

    leads = owner.get_json("/sync")["changes"]["leads"]

    assert {lead["name"] for lead in leads} == {"Open", "Recent", "Due"}


def test_deleting_a_lead_needs_its_permission(owner):
    assert add_user(owner, "sales").delete(f"/leads/{create_lead(owner)['id']}").status_code == 403


def test_deleting_a_lead_removes_its_activities(owner):
    lead = create_lead(owner)
    create_activity(owner, lead)

    owner.delete_json(f"/leads/{lead['id']}")

    assert owner.list_records("/activities") == []


def test_lead_with_a_document_cannot_be_deleted(owner):
    lead = create_lead(owner)
    create_draft(owner, "QUOTE", create_party(owner), [build_charge(100)], lead_id=lead["id"])

    assert read_error(owner.delete(f"/leads/{lead['id']}")) == (409, "in_use")
