import pytest

from tests.production.factories import create_machine
from tests.support.clients import add_user, read_success
from tests.support.factories import add_other_branch_user


@pytest.fixture
def task(owner):
    body = {"title": "Change the oil", "interval_days": 30, "last_done": "2025-01-01"}
    return owner.post_json("/maintenance-tasks", body | {"machine_id": create_machine(owner)["id"]})


def send_completion(client, task, **body):
    return client.post(f"/maintenance-tasks/{task['id']}/complete", body)


def test_first_due_date_is_one_interval_after_last_done(task):
    assert task["next_due"] == "2025-01-31"


def test_completion_restarts_the_interval(owner, task):
    completed_task = send_completion(owner, task, date="2025-02-03").json()

    assert (completed_task["last_done"], completed_task["next_due"]) == ("2025-02-03", "2025-03-05")


def test_completion_is_logged_with_its_due_date_and_notes(owner, task):
    read_success(send_completion(owner, task, notes="5 litres"))

    [log] = owner.list_records("/maintenance-logs", machine_id=task["machine_id"])

    assert (log["due_date"], log["notes"]) == ("2025-01-31", "5 litres")


def test_earlier_completion_that_arrives_late_keeps_the_due_date(owner, task):
    read_success(send_completion(owner, task, date="2025-02-03"))

    assert send_completion(owner, task, date="2025-01-20").json()["next_due"] == "2025-03-05"


def test_future_completion_is_refused(owner, task):
    assert send_completion(owner, task, date="2099-01-01").status_code == 422


def test_store_keeper_cannot_complete_a_task(owner, task):
    assert send_completion(add_user(owner, "store_keeper"), task).status_code == 403


def test_task_of_another_branch_is_not_found(owner, task):
    supervisor = add_other_branch_user(owner, "supervisor")

    assert send_completion(supervisor, task).status_code == 404
