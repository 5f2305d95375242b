import pytest

from tests.hr.factories import build_pay_revision, mark_day
from tests.payroll.factories import (
    create_finalised_run,
    create_paid_employee,
    create_run,
    get_figures,
    get_payslip,
    send_run_action,
)
from tests.support.clients import add_user, read_success
from tests.support.responses import read_error, read_fields


@pytest.fixture
def employee(owner):
    """Paid ₹15,000 with PF and ESI for October, and ₹14,500 for November with one day absent."""
    employee = create_paid_employee(owner, 15000, pf=True, esi=True, uan="100000000001")
    mark_day(owner, employee, "2026-11-03", status="absent")
    for month in ("2026-10", "2026-11"):
        create_finalised_run(owner, month)
    return employee


def send_revision(client, employee, basic, effective_from="2026-10-01"):
    return client.post("/pay-revisions", build_pay_revision(employee, effective_from, basic))


def list_arrears(client):
    return [read_fields(row, "month", "gross") for row in client.list_records("/pay-arrears")]


def test_backdated_raise_is_paid_for_the_paid_days_of_each_month(owner, employee):
    read_success(send_revision(owner, employee, 18000))

    assert get_payslip(owner, create_run(owner))["earnings"] == [
        {"name": "Basic", "amount": "18000.00"},
        {"name": "Arrears for October 2026", "amount": "3000.00"},
        {"name": "Arrears for November 2026", "amount": "2900.00"},
    ]


def test_arrears_bear_pf_and_esi(owner, employee):
    read_success(send_revision(owner, employee, 18000))

    figures = get_figures(owner, create_finalised_run(owner), "gross", "pf", "esi", "net")
    assert figures == (23900, 2868, 180, 20652)


def test_pf_on_arrears_stops_at_the_ceiling_of_their_month(owner):
    employee = create_paid_employee(owner, 14000, pf=True)
    create_finalised_run(owner, "2026-08")

    read_success(send_revision(owner, employee, 20000, "2026-08-01"))

    [arrear] = owner.list_records("/pay-arrears")
    assert read_fields(arrear, "gross", "pf_wage", "pf") == ("6000.00", "1000.00", "120.00")


def test_arrears_are_paid_once(owner, employee):
    read_success(send_revision(owner, employee, 18000))
    create_finalised_run(owner)

    assert get_figures(owner, create_run(owner, "2027-01"), "gross") == (18000,)


def test_finalised_payslips_are_unchanged(owner, employee):
    payslips = owner.list_records("/payslips")

    read_success(send_revision(owner, employee, 18000))

    assert owner.list_records("/payslips") == payslips


def test_draft_becomes_stale_when_arrears_arise(owner, employee):
    read_success(send_revision(owner, employee, 18000, "2026-12-01"))
    run = create_run(owner)

    read_success(send_revision(owner, employee, 18000))

    assert send_run_action(owner, run, "finalise").json()["code"] == "stale_payroll"


def test_corrected_revision_lowers_unpaid_arrears(owner, employee):
    read_success(send_revision(owner, employee, 81000))

    read_success(send_revision(owner, employee, 18000))

    assert list_arrears(owner) == [("2026-10", "3000.00"), ("2026-11", "2900.00")]


def test_removed_revision_removes_unpaid_arrears(owner, employee):
    revision = send_revision(owner, employee, 18000).json()

    owner.delete_json(f"/pay-revisions/{revision['id']}")

    assert list_arrears(owner) == []


def test_revision_whose_arrears_are_paid_is_not_removed(owner, employee):
    revision = send_revision(owner, employee, 18000).json()
    create_finalised_run(owner)

    assert owner.delete(f"/pay-revisions/{revision['id']}").json()["code"] == "month_locked"


def test_backdated_cut_is_refused(owner, employee):
    response = send_revision(owner, employee, 14000)

    assert read_error(response) == (409, "month_locked", "effective_from")


def test_former_employee_is_paid_only_arrears(owner, employee):
    owner.patch_json(f"/employees/{employee['id']}", {"exit_date": "2026-11-30"})
    read_success(send_revision(owner, employee, 18000))

    assert get_figures(owner, create_finalised_run(owner), "gross", "pf", "esi") == (5900, 708, 0)


def test_salary_register_shows_no_basic_for_a_former_employee(owner, employee):
    owner.patch_json(f"/employees/{employee['id']}", {"exit_date": "2026-11-30"})
    read_success(send_revision(owner, employee, 18000))
    create_run(owner)

    [row] = owner.get_json("/reports/salary-register", month="2026-12")["rows"]

    assert read_fields(row, "basic", "other_earnings") == ("0.00", "5900.00")


def test_ecr_leaves_arrears_to_their_own_sheet(owner, employee):
    read_success(send_revision(owner, employee, 18000))
    run = create_finalised_run(owner)

    ecr_fields = owner.get_json(f"/payroll-runs/{run['id']}/pf-ecr")["content"].split("#~#")
    rows = owner.get_json("/reports/pf-arrears", month="2026-12")["rows"]

    assert ecr_fields[2:7] == ["18000", "18000", "18000", "18000", "2160"]
    assert [read_fields(row, "wage_month", "pf_wage", "pf") for row in rows] == [
        ("October 2026", "3000.00", "360.00"),
        ("November 2026", "2900.00", "348.00"),
    ]


def test_arrears_are_hidden_without_the_pay_permission(owner, employee):
    read_success(send_revision(owner, employee, 18000))

    assert list_arrears(add_user(owner, "supervisor")) == []
