import pytest

from tests.hr.factories import (
    add_linked_user,
    build_mark,
    build_timestamp,
    create_employee,
    mark_day,
    request_leave,
)
from tests.payroll.factories import (
    create_advance,
    create_finalised_run,
    create_run,
    get_figures,
    get_payslip,
    send_adjustment,
    send_run_action,
)
from tests.support.clients import read_success
from tests.support.database import record_queries
from tests.support.factories import get_account_balances
from tests.support.vouchers import lock_books


@pytest.fixture
def employee(owner):
    return create_employee(owner, pf=True, esi=True)


def test_finalising_posts_totals_with_employer_shares(owner, employee):
    run = create_finalised_run(owner)

    assert (run["status"], get_payslip(owner, run)["pf"]) == ("finalised", "1800.00")
    assert get_account_balances(owner) == {
        "salaries": 15000,
        "employer_contributions": 2438,
        "pf_payable": -3750,
        "esi_payable": -601,
        "pt_payable": -200,
        "salary_payable": -12887,
    }


def test_finalised_run_and_its_month_refuse_every_change(owner, employee):
    run = create_finalised_run(owner)

    responses = [
        send_run_action(owner, run, "recalculate"),
        send_run_action(owner, run, "finalise"),
        send_adjustment(owner, run, tds=1),
        owner.delete(f"/payroll-runs/{run['id']}"),
        owner.post("/attendance", build_mark(employee, "2026-12-01", "absent")),
        owner.post("/payroll-runs", {"month": "2026-12"}),
    ]

    assert [response.status_code for response in responses] == [409] * 6


@pytest.mark.parametrize(
    "change_input",
    [
        lambda owner, employee: mark_day(owner, employee, "2026-12-01", "absent"),
        lambda owner, employee: owner.patch_json(f"/employees/{employee['id']}", {"pf": False}),
        lambda owner, employee: create_advance(owner, employee, 500),
        lambda owner, _: create_employee(owner),
    ],
)
def test_stale_draft_is_finalised_only_after_recalculation(owner, employee, change_input):
    run = create_run(owner)
    change_input(owner, employee)

    assert owner.get_json(f"/payroll-runs/{run['id']}/review")["is_stale"]
    assert send_run_action(owner, run, "finalise").json()["code"] == "stale_payroll"
    read_success(send_run_action(owner, run, "recalculate"))
    assert send_run_action(owner, run, "finalise").status_code == 200


def test_draft_changed_after_the_reviewed_revision_is_not_finalised(owner, employee):
    run = create_run(owner)
    read_success(send_adjustment(owner, run, extra_pay=5000))

    response = send_run_action(owner, run, "finalise", {"revision": run["revision"]})

    assert response.json()["code"] == "stale_payroll"


def test_review_lists_requests_made_after_the_calculation(owner):
    worker, employee = add_linked_user(owner, pf=True, esi=True)
    run = create_run(owner)
    request_leave(worker, employee, "2026-12-31", "2027-01-01")
    correction = {"date": "2026-12-02", "in_time": build_timestamp("2026-12-02 09:00")}
    worker.post_json("/attendance-corrections", correction | {"reason": "Device off"})

    review = owner.get_json(f"/payroll-runs/{run['id']}/review")

    dates_by_kind = {entry["kind"]: entry["dates"] for entry in review["exceptions"]}
    assert len(dates_by_kind.pop("unmarked_days")) == 27
    assert dates_by_kind == {
        "pending_leave": ["2026-12-31"],
        "pending_correction": ["2026-12-02"],
        "missing_uan": [],
        "missing_esi_number": [],
        "missing_bank_account": [],
    }


def test_adjustment_survives_recalculation(owner, employee):
    run = create_run(owner)
    read_success(send_adjustment(owner, run, extra_pay=1000, extra_pay_name="Incentive", tds=300))

    read_success(send_run_action(owner, run, "recalculate"))

    assert get_figures(owner, run, "gross", "esi", "tds", "net") == (16000, 120, 300, 13580)


def test_deduction_above_the_pay_is_refused(owner, employee):
    response = send_adjustment(owner, create_run(owner), tds=20000)

    assert response.json()["field_errors"] == {"tds": "At most ₹12,887.00 can be deducted."}


def test_recalculation_drops_an_employee_who_left_earlier(owner, employee):
    former_employee = create_employee(owner)
    run = create_run(owner)
    owner.patch_json(f"/employees/{former_employee['id']}", {"exit_date": "2026-11-30"})

    read_success(send_run_action(owner, run, "recalculate"))

    assert get_payslip(owner, run)["employee_id"] == employee["id"]


def test_deleted_draft_frees_its_month(owner, employee):
    run = create_run(owner)
    read_success(send_adjustment(owner, run, tds=1))

    owner.delete_json(f"/payroll-runs/{run['id']}")

    assert owner.list_records("/payslips") == []
    assert create_run(owner)["tds"] == "0.00"


def test_future_month_is_not_finalised(owner, employee):
    assert send_run_action(owner, create_run(owner, "2027-02"), "finalise").status_code == 409


def test_locked_books_need_a_later_posting_date(owner, employee):
    run = create_run(owner)
    lock_books(owner, "2026-12-31")

    assert send_run_action(owner, run, "finalise").json()["code"] == "period_locked"
    assert send_run_action(owner, run, "finalise", {"date": "2027-01-02"}).status_code == 200


@pytest.mark.parametrize("month", ["", "2026-13", "December", "2026-12-01"])
def test_invalid_month_is_refused(owner, month):
    assert owner.post("/payroll-runs", {"month": month}).status_code == 422


def test_query_count_does_not_grow_with_employees(owner, employee):
    with record_queries(owner.engine) as single_employee_queries:
        create_finalised_run(owner, "2026-11")
    for _ in range(4):
        create_employee(owner, doj="2026-12-01")

    with record_queries(owner.engine) as five_employee_queries:
        create_finalised_run(owner)

    assert len(five_employee_queries) == len(single_employee_queries)
