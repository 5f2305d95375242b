from tests.support.clients import add_user
from tests.support.factories import create_party
from tests.support.leads import FOLLOW_UP_TIME, create_activity, create_lead, reload_lead
from tests.support.responses import read_error, read_fields

LATER_TIME = "2026-06-27T04:30:00Z"


def test_completing_a_follow_up_clears_it(owner):
    lead = create_lead(owner, next_follow_up=FOLLOW_UP_TIME, follow_up_note="Ask for the drawing")

    create_activity(owner, lead, follow_up_at="2026-06-20T10:00:00.000+05:30")

    assert read_fields(reload_lead(owner, lead), "next_follow_up", "follow_up_note") == (None, "")


def test_completing_a_follow_up_can_schedule_the_next(owner):
    lead = create_lead(owner, next_follow_up=FOLLOW_UP_TIME)

    create_activity(
        owner,
        lead,
        follow_up_at=FOLLOW_UP_TIME,
        next_follow_up=LATER_TIME,
        follow_up_type="meeting",
    )

    assert read_fields(reload_lead(owner, lead), "next_follow_up", "follow_up_type") == (
        LATER_TIME,
        "meeting",
    )


def test_completion_keeps_a_follow_up_that_another_device_rescheduled(owner):
    lead = create_lead(owner, next_follow_up=LATER_TIME)

    create_activity(owner, lead, follow_up_at=FOLLOW_UP_TIME)

    assert reload_lead(owner, lead)["next_follow_up"] == LATER_TIME


def test_plain_activity_keeps_the_follow_up(owner):
    lead = create_lead(owner, next_follow_up=FOLLOW_UP_TIME)

    create_activity(owner, lead)

    assert reload_lead(owner, lead)["next_follow_up"] == FOLLOW_UP_TIME


def test_note_needs_text(owner):
    response = owner.post("/activities", {"lead_id": create_lead(owner)["id"]})

    assert read_error(response) == (422, "invalid_input", "note")


def test_party_filter_lists_the_activities_of_its_leads_newest_first(owner):
    party = create_party(owner)
    create_activity(owner, create_lead(owner, party_id=party["id"]), note="Second")
    create_activity(owner, create_lead(owner, party_id=party["id"]), note="First", at=LATER_TIME)
    create_activity(owner, create_lead(owner), note="Unrelated")

    activities = owner.list_records("/activities", party_id=party["id"])

    assert [activity["note"] for activity in activities] == ["Second", "First"]


def test_salesperson_edits_their_own_activity(owner):
    author = add_user(owner, "sales")
    path = f"/activities/{create_activity(author, create_lead(owner))['id']}"

    assert author.patch_json(path, {"note": "Changed"})["note"] == "Changed"
    assert author.delete(path).status_code == 200


def test_salesperson_cannot_edit_the_activity_of_another_user(owner):
    salesperson = add_user(owner, "sales")
    path = f"/activities/{create_activity(owner, create_lead(owner))['id']}"

    assert salesperson.patch(path, {"note": "Changed"}).status_code == 403
    assert salesperson.delete(path).status_code == 403


def test_stage_change_cannot_be_removed_from_the_timeline(owner):
    create_lead(owner, stage="qualified")
    [entry] = owner.list_records("/activities")

    assert owner.delete(f"/activities/{entry['id']}").status_code == 409
