import pytest

from tests.hr.factories import add_linked_user, create_employee

PERIOD = {"start_date": "2026-10-01", "end_date": "2026-12-31"}


def build_review(employee, **overrides):
    return (
        {"employee_id": employee["id"], "ratings": {"quality": 5, "output": 4}} | PERIOD | overrides
    )


def build_goal(employee, **overrides):
    return (
        {"employee_id": employee["id"], "title": "Train helpers", "target": 3} | PERIOD | overrides
    )


def test_employee_sees_only_their_own_shared_review(owner):
    worker, employee = add_linked_user(owner)
    records = (employee, employee, create_employee(owner))
    reviews = [owner.post_json("/performance-reviews", build_review(record)) for record in records]

    for review in reviews[1:]:
        owner.post_json(f"/performance-reviews/{review['id']}/share")

    assert [review["id"] for review in worker.list_records("/performance-reviews")] == [
        reviews[1]["id"]
    ]


@pytest.fixture
def shared_review(owner):
    review = owner.post_json("/performance-reviews", build_review(create_employee(owner)))
    return owner.post_json(f"/performance-reviews/{review['id']}/share")


def test_shared_review_cannot_be_changed(owner, shared_review):
    path = f"/performance-reviews/{shared_review['id']}"

    assert owner.patch(path, {"strengths": "None"}).status_code == 409
    assert owner.delete(path).status_code == 409


def test_report_shows_the_average_rating_of_a_shared_review(owner, shared_review):
    period = {"from": "2026-10-01", "to": "2026-12-31"}

    assert owner.get_json("/reports/employee-performance", **period)["rows"][0]["rating"] == "4.50"


@pytest.mark.parametrize(
    ("path", "build_body"), [("/performance-reviews", build_review), ("/goals", build_goal)]
)
def test_supervisor_manages_others_but_not_themselves(owner, path, build_body):
    supervisor, own_record = add_linked_user(owner, "supervisor")

    assert supervisor.post(path, build_body(create_employee(owner))).status_code == 201
    assert supervisor.post(path, build_body(own_record)).status_code == 403


@pytest.mark.parametrize(
    "overrides", [{"ratings": {}}, {"ratings": {"quality": 6}}, {"end_date": "2026-09-30"}]
)
def test_invalid_review_is_refused(owner, overrides):
    body = build_review(create_employee(owner), **overrides)

    assert owner.post("/performance-reviews", body).status_code == 422


def test_percentage_goal_cannot_exceed_100(owner):
    goal = owner.post_json("/goals", build_goal(create_employee(owner), target=120))

    assert owner.patch(f"/goals/{goal['id']}", {"metric": "attendance_pct"}).status_code == 422
