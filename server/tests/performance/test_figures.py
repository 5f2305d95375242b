from tests.hr.factories import add_linked_user, create_employee, grant_leave, mark_day
from tests.production.factories import (
    create_released_order,
    create_shaft_bom,
    create_steel,
    run_order_action,
)


def request_figures(client, employee):
    period = {"start_date": "2026-10-01", "end_date": "2026-10-31"}
    return client.get("/performance-figures", employee_id=employee["id"], **period)


def test_attendance_counts_absence_but_not_approved_leave(owner):
    employee = create_employee(owner)
    for day, status in enumerate(("present", "present", "half", "absent"), start=5):
        mark_day(owner, employee, f"2026-10-0{day}", status)
    grant_leave(owner, employee, "2026-10-09", type="unpaid")

    assert request_figures(owner, employee).json()["attendance_pct"] == "62.50"


def test_output_and_rejection_come_from_the_linked_users_counts(owner):
    operator, employee = add_linked_user(owner, "supervisor")
    bom = create_shaft_bom(owner, create_steel(owner), operations=[{"process": "Turning"}])
    order = create_released_order(owner, bom)
    path = f"operations/{order['operations'][0]['id']}"
    run_order_action(operator, order, f"{path}/start", at="2026-10-01T04:00:00Z")
    run_order_action(
        operator, order, f"{path}/finish", at="2026-10-01T05:00:00Z", good_qty=9, rejected_qty=1
    )

    figures = request_figures(owner, employee).json()

    assert [figures[name] for name in ("good_qty", "rejection_pct", "machine_minutes")] == [
        "9.000",
        "10.00",
        "60.000",
    ]
    assert request_figures(owner, create_employee(owner)).json()["rejection_pct"] is None


def test_employee_reads_only_their_own_figures(owner):
    worker, employee = add_linked_user(owner)

    assert request_figures(worker, employee).status_code == 200
    assert request_figures(worker, create_employee(owner)).status_code == 404
