import pytest

from tests.hr.factories import (
    build_pay_revision,
    create_night_shift,
    grant_leave,
    import_punches,
    mark_day,
)
from tests.payroll.factories import (
    create_finalised_run,
    create_paid_employee,
    create_run,
    get_figures,
    get_payslip,
    send_adjustment,
    send_run_action,
)
from tests.support.clients import read_success


def test_joiner_is_paid_for_the_days_from_joining(owner):
    create_paid_employee(owner, 12400, 18600, doj="2026-12-17", pf=True, esi=True)

    fields = ("paid_days", "month_days", "gross", "pf", "pt", "esi", "net")
    assert get_figures(owner, create_run(owner), *fields) == (15, 31, 15000, 720, 200, 0, 14080)


@pytest.mark.parametrize(
    ("month", "expected"), [("2026-08", 1800), ("2026-09", 2080), ("2026-10", 2400)]
)
def test_pf_follows_the_ceiling_in_force(owner, month, expected):
    create_paid_employee(owner, 20000, pf=True)

    assert get_figures(owner, create_run(owner, month), "pf") == (expected,)


@pytest.mark.parametrize(("birth_date", "pension"), [("1990-01-01", 2083), ("1968-11-30", 0)])
def test_employer_pf_has_a_pension_share_until_age_58(owner, birth_date, pension):
    create_paid_employee(owner, 30000, pf=True, date_of_birth=birth_date)

    fields = ("pf", "employer_pf", "employer_pension", "pf_charges")
    assert get_figures(owner, create_run(owner), *fields) == (3000, 3000, pension, 250)


@pytest.mark.parametrize(
    ("basic", "expected"), [(15001, (113, 488)), (21000, (158, 683)), (21001, (0, 0))]
)
def test_esi_rounds_up_and_applies_up_to_the_limit(owner, basic, expected):
    create_paid_employee(owner, basic, esi=True)

    assert get_figures(owner, create_run(owner), "esi", "employer_esi") == expected


@pytest.mark.parametrize(("month", "expected"), [("2026-09", 180), ("2026-10", 0)])
def test_esi_coverage_lasts_to_the_end_of_the_contribution_period(owner, month, expected):
    employee = create_paid_employee(owner, 20000, esi=True)
    owner.post_json("/pay-revisions", build_pay_revision(employee, "2026-07-01", 24000))

    assert get_figures(owner, create_run(owner, month), "esi") == (expected,)


@pytest.mark.parametrize(
    ("month", "basic", "employee_fields", "expected"),
    [
        ("2026-12", 11999, {"pt_state": "24"}, 0),
        ("2026-12", 12000, {"pt_state": "24"}, 200),
        ("2026-12", 20000, {"pt_state": "24", "date_of_birth": "1960-01-01"}, 0),
        ("2026-12", 10000, {"pt_state": "27"}, 175),
        ("2026-02", 20000, {"pt_state": "27"}, 300),
        ("2026-12", 25000, {"pt_state": "27", "gender": "female"}, 0),
        ("2026-09", 25000, {"pt_state": "19"}, 130),
        ("2026-10", 25000, {"pt_state": "19"}, 100),
        ("2026-12", 25000, {"pt_state": "07"}, 0),
    ],
)
def test_pt_follows_the_state_slabs(owner, month, basic, employee_fields, expected):
    create_paid_employee(owner, basic, **employee_fields)

    assert get_figures(owner, create_run(owner, month), "pt") == (expected,)


def test_half_yearly_pt_deducts_the_increase_in_liability(owner):
    create_paid_employee(owner, 20000, pt_state="33")

    runs = [create_finalised_run(owner, month) for month in ("2026-10", "2026-11", "2026-12")]

    assert [run["pt"] for run in runs] == ["0.00", "425.00", "505.00"]


def test_absence_and_unpaid_leave_reduce_pay_but_paid_leave_does_not(owner):
    employee = create_paid_employee(owner, 31000)
    mark_day(owner, employee, "2026-12-01", "absent")
    grant_leave(owner, employee, "2026-12-02", type="unpaid")
    grant_leave(owner, employee, "2026-12-03")

    assert get_figures(owner, create_run(owner), "paid_days", "gross") == (29, 29000)


def test_revision_within_the_month_splits_the_pay(owner):
    employee = create_paid_employee(owner, 31000)
    owner.post_json("/pay-revisions", build_pay_revision(employee, "2026-12-22", 62000))

    payslip = get_payslip(owner, create_run(owner))

    assert payslip["earnings"] == [{"name": "Basic", "amount": "41000.00"}]


def test_overtime_pays_twice_the_hourly_rate_and_bears_esi_but_no_pf(owner):
    terms = {"overtime_rule": "multiple"}
    employee = create_paid_employee(
        owner, 15000, 5800, terms, pf=True, esi=True, device_user_id="7"
    )
    import_punches(owner, employee["device_user_id"], "2026-12-01 09:00", "2026-12-01 20:00")

    assert get_figures(owner, create_run(owner), "gross", "pf", "esi") == (21200, 1800, 159)


def test_night_shift_of_31_december_is_paid_in_december(owner):
    shift_id = create_night_shift(owner)["id"]
    create_paid_employee(
        owner, 600, terms={"pay_basis": "daily"}, shift_id=shift_id, device_user_id="7"
    )
    import_punches(owner, "7", "2026-12-31 21:55", "2027-01-01 06:05")

    runs = [create_run(owner, month) for month in ("2026-12", "2027-01")]

    assert [run["gross"] for run in runs] == ["600.00", "0.00"]


def test_piece_rate_pays_for_the_quantity(owner):
    employee = create_paid_employee(owner, "2.50", terms={"pay_basis": "piece_rate"})
    mark_day(owner, employee, "2026-12-01", piece_qty=300)
    mark_day(owner, employee, "2026-12-02", piece_qty=180)

    assert get_figures(owner, create_run(owner), "piece_qty", "gross") == (480, 1200)


@pytest.mark.parametrize("month", ["2026-04", "2026-12"])
def test_tds_is_a_twelfth_of_the_annual_tax_in_any_first_month(owner, month):
    create_paid_employee(owner, 150000)

    assert get_figures(owner, create_run(owner, month), "tds") == (12567,)


def test_tds_override_is_made_up_in_later_months(owner):
    create_paid_employee(owner, 150000)
    april = create_run(owner, "2026-04")
    read_success(send_adjustment(owner, april, tds=0))
    read_success(send_run_action(owner, april, "finalise"))

    assert get_figures(owner, april, "tds") == (0,)
    assert get_figures(owner, create_run(owner, "2026-05"), "tds") == (13709,)
