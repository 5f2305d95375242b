import pytest

from tests.production.factories import create_machine
from tests.support.clients import read_success


def send_breakdown(client, machine_id, started_at):
    body = {"machine_id": machine_id, "description": "Belt snapped", "started_at": started_at}
    return client.post("/breakdowns", body)


def send_repair(client, breakdown, ended_at):
    return client.post(f"/breakdowns/{breakdown['id']}/resolve", {"ended_at": ended_at})


@pytest.fixture
def breakdown(owner):
    return send_breakdown(owner, create_machine(owner)["id"], "2025-01-06T10:00:00+05:30").json()


def test_repair_records_the_downtime(owner, breakdown):
    response = send_repair(owner, breakdown, "2025-01-06T12:30:00+05:30")

    assert response.json()["downtime_minutes"] == 150


def test_repair_before_the_breakdown_is_refused(owner, breakdown):
    assert send_repair(owner, breakdown, "2025-01-06T09:59:00+05:30").status_code == 422


def test_second_repair_is_refused(owner, breakdown):
    read_success(send_repair(owner, breakdown, None))

    assert send_repair(owner, breakdown, None).status_code == 409


def test_machine_has_one_open_breakdown(owner, breakdown):
    response = send_breakdown(owner, breakdown["machine_id"], None)

    assert response.json()["message"] == "CNC lathe is already marked as broken down."


def test_breakdown_cannot_overlap_an_earlier_one(owner, breakdown):
    read_success(send_repair(owner, breakdown, "2025-01-06T12:30:00+05:30"))

    response = send_breakdown(owner, breakdown["machine_id"], "2025-01-06T12:00:00+05:30")

    assert response.json()["field_errors"] == {"started_at": "Choose a time after the last repair."}
