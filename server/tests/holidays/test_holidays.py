from datetime import date
from uuid import UUID

from dhuri.holidays.calendar import load_holiday_calendar
from tests.support.clients import add_user, create_company
from tests.support.factories import create_branch

REPUBLIC_DAY = {"name": "Republic Day", "date": "2027-01-26"}


def test_calendar_applies_company_and_branch_holidays(owner):
    depot_id = create_branch(owner)["id"]
    owner.post_json("/holidays", REPUBLIC_DAY)
    owner.post_json("/holidays", {"name": "Fair", "date": "2027-05-01", "branch_id": depot_id})

    with owner.open_write_context() as context:
        calendar = load_holiday_calendar(context, date(2027, 1, 1))

    assert calendar.is_holiday(date(2027, 1, 26), UUID(depot_id))
    assert calendar.is_holiday(date(2027, 5, 1), UUID(depot_id))
    assert not calendar.is_holiday(date(2027, 5, 1), UUID(owner.branch_id))


def test_second_holiday_on_a_date_is_refused(owner):
    owner.post_json("/holidays", REPUBLIC_DAY)

    response = owner.post("/holidays", REPUBLIC_DAY)

    assert response.json()["message"] == "26 Jan 2027 is already a holiday: Republic Day."


def test_holiday_cannot_move_onto_another(owner):
    owner.post_json("/holidays", REPUBLIC_DAY)
    holiday = owner.post_json("/holidays", {"name": "Fair", "date": "2027-05-01"})

    assert owner.patch(f"/holidays/{holiday['id']}", {"date": "2027-01-26"}).status_code == 409


def test_employee_sees_holidays_but_cannot_remove_them(owner):
    holiday = owner.post_json("/holidays", REPUBLIC_DAY)
    employee = add_user(owner, "employee")

    assert employee.delete(f"/holidays/{holiday['id']}").status_code == 403
    assert employee.list_records("/holidays") == [holiday]


def test_user_of_one_branch_cannot_change_company_holidays(owner):
    holiday = owner.post_json("/holidays", REPUBLIC_DAY)
    supervisor = add_user(owner, "supervisor", branch_ids=[owner.branch_id])

    assert supervisor.post("/holidays", {"name": "Fair", "date": "2027-05-01"}).status_code == 403
    assert supervisor.delete(f"/holidays/{holiday['id']}").status_code == 403


def test_branch_of_another_company_is_not_found(owner):
    body = REPUBLIC_DAY | {"branch_id": create_company(owner.http).branch_id}

    assert owner.post("/holidays", body).status_code == 404
