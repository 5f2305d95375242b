import pytest

from tests.support.clients import add_user
from tests.support.documents import DOCUMENT_MONTH
from tests.support.factories import add_other_branch_user
from tests.support.leads import FOLLOW_UP_TIME, create_activity, create_lead
from tests.support.responses import read_fields

JUNE_START = "2026-06-01T00:00:00+05:30"
JULY_START = "2026-07-01T00:00:00+05:30"


@pytest.fixture
def salesperson(owner):
    client = add_user(owner, "sales")
    open_lead = create_lead(client, value=700, source="website", next_follow_up=FOLLOW_UP_TIME)
    create_lead(client, value=400, stage="won", at=JUNE_START)
    create_lead(client, value=9000, stage="won", at=JULY_START)
    for _ in range(3):
        create_lead(client, value=10, stage="lost", lost_reason="Price", at=JUNE_START)
    create_activity(client, open_lead, at=JUNE_START)
    create_activity(client, open_lead, at=JULY_START)
    return client


def test_team_performance_counts_what_closed_or_was_logged_in_the_period(owner, salesperson):
    report = owner.get_json("/reports/team-performance", **DOCUMENT_MONTH)

    expected = {
        "won_count": "1",
        "lost_count": "3",
        "open_count": "1",
        "activity_count": "1",
        "overdue_count": "1",
        "won_value": "400.00",
        "pipeline_value": "700.00",
        "win_rate": "25.00",
    }
    [row] = report["rows"]
    assert {key: row[key] for key in expected} == report["totals"] == expected


def test_win_rate_is_absent_until_a_lead_closes(owner):
    create_lead(owner)

    [row] = owner.get_json("/reports/team-performance")["rows"]

    assert "win_rate" not in row


def test_row_links_to_the_salespersons_leads_by_source(owner, salesperson):
    create_lead(owner)
    link = owner.get_json("/reports/team-performance", **DOCUMENT_MONTH)["rows"][0]["link"]

    report = owner.get_json(f"/reports/{link['report']}", **DOCUMENT_MONTH, **link["filters"])

    assert [row["stage"] for row in report["rows"]] == ["New", "Won", "Lost", "Lost", "Lost"]
    points = [read_fields(point, "label", "values") for point in report["chart"]["points"]]
    assert points == [("Website", ["700.00"]), ("Other", ["430.00"])]


def test_lead_register_filters_by_stage(owner, salesperson):
    report = owner.get_json("/reports/lead-register", **DOCUMENT_MONTH, stage="lost")

    assert [row["lost_reason"] for row in report["rows"]] == ["Price", "Price", "Price"]


@pytest.mark.parametrize("name", ["team-performance", "lead-register"])
def test_report_omits_leads_of_another_branch(owner, salesperson, name):
    assert (
        add_other_branch_user(owner, "sales").get_json(f"/reports/{name}", **DOCUMENT_MONTH)["rows"]
        == []
    )


@pytest.mark.parametrize("name", ["team-performance", "lead-register"])
def test_report_needs_its_permission(owner, name):
    assert add_user(owner, "store_keeper").get(f"/reports/{name}").status_code == 403
