import pytest

from tests.production.factories import create_machine
from tests.support.clients import add_user
from tests.support.factories import add_other_branch_user, create_branch, create_location


def test_machine_defaults_to_one_shift_on_six_days(owner):
    machine = create_machine(owner)

    assert machine["branch_id"] == owner.branch_id
    assert (machine["start_time"], machine["working_hours"]) == ("09:00:00", "8.000")
    assert machine["working_weekdays"] == [1, 2, 3, 4, 5, 6]


def test_hourly_rate_is_hidden_without_the_cost_permission(owner):
    create_machine(owner, hourly_rate=450)

    [machine] = add_user(owner, "store_keeper").get_json("/sync")["changes"]["machines"]

    assert "hourly_rate" not in machine


def test_machine_of_another_branch_is_not_found(owner):
    supervisor = add_other_branch_user(owner, "supervisor")

    response = supervisor.patch(f"/machines/{create_machine(owner)['id']}", {"name": "Press"})

    assert response.status_code == 404


def test_machine_cannot_move_to_another_branch(owner):
    body = {"location_id": create_location(owner, branch_id=create_branch(owner)["id"])["id"]}

    assert owner.patch(f"/machines/{create_machine(owner)['id']}", body).status_code == 409


@pytest.mark.parametrize(
    "changes",
    [
        {"working_hours": 0},
        {"working_hours": 25},
        {"working_weekdays": []},
        {"working_weekdays": [0]},
        {"start_time": "09:00+05:30"},
        {"location_id": None},
    ],
)
def test_invalid_field_is_refused(owner, changes):
    assert owner.patch(f"/machines/{create_machine(owner)['id']}", changes).status_code == 422
