import pytest

from dhuri.sync import history
from tests.support.clients import add_user
from tests.support.documents import build_line, run_action, submit_document
from tests.support.factories import create_branch, create_item, create_party
from tests.support.sync_pages import pull_pages


@pytest.fixture
def cursor_before_seven_items(owner):
    cursor = owner.get_json("/sync")["cursor"]
    for _ in range(7):
        create_item(owner)
    return cursor


def create_holiday(client, day, branch_id=None):
    body = {"name": "Fair", "date": f"2027-05-{day:02}", "branch_id": branch_id}
    return client.post_json("/holidays", body)


def list_wrong_predictions(pages):
    cursors = [page["cursor"] for page in pages]
    return [
        predicted_cursor
        for index, page in enumerate(pages)
        for offset, predicted_cursor in enumerate(page["predicted_cursors"], start=1)
        if predicted_cursor != cursors[index + offset]
    ]


def test_page_predicts_the_cursor_of_each_full_page_of_its_table(owner, cursor_before_seven_items):
    pages = pull_pages(owner, since=cursor_before_seven_items, limit=2, lookahead=10)

    assert pages[0]["predicted_cursors"] == [pages[1]["cursor"], pages[2]["cursor"]]


def test_lookahead_limits_the_predicted_cursors(owner, cursor_before_seven_items):
    pages = pull_pages(owner, since=cursor_before_seven_items, limit=2, lookahead=1)

    assert [len(page["predicted_cursors"]) for page in pages] == [1, 1, 0, 0]


def test_predictions_follow_the_history_limit(owner, monkeypatch):
    monkeypatch.setattr(history, "CLOSED_RECORD_LIMIT", 1)
    party = create_party(owner)
    quotes = [
        submit_document(owner, "QUOTE", party, [build_line(create_item(owner))]) for _ in range(4)
    ]
    for quote in quotes[1:]:
        run_action(owner, quote, "cancel")

    assert list_wrong_predictions(pull_pages(owner, limit=1, lookahead=3)) == []


def test_predictions_count_no_row_of_another_branch(owner):
    other_branch_id = create_branch(owner)["id"]
    user = add_user(owner, "employee", branch_ids=[other_branch_id])
    for day, branch_id in enumerate([other_branch_id, owner.branch_id, other_branch_id], start=1):
        create_holiday(owner, day, branch_id)

    assert list_wrong_predictions(pull_pages(user, limit=1, lookahead=3)) == []


def test_page_that_ends_in_deletions_predicts_nothing(owner):
    holidays = [create_holiday(owner, day) for day in (1, 2)]
    cursor = owner.get_json("/sync")["cursor"]
    for holiday in holidays:
        owner.delete_json(f"/holidays/{holiday['id']}")

    page = owner.get_json("/sync", since=cursor, limit=1, lookahead=3)

    assert page["deletions"] == {"holidays": [holidays[0]["id"]]}
    assert page["predicted_cursors"] == []
