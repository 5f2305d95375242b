from datetime import date
from decimal import Decimal

import pytest

from dhuri.hr import month_attendance
from tests.hr.factories import (
    build_pay,
    build_pay_revision,
    create_employee,
    grant_leave,
    import_punches,
    mark_day,
    summarize_december,
)
from tests.support.clients import add_user
from tests.support.database import record_queries
from tests.support.factories import create_branch


@pytest.mark.parametrize(
    ("employment", "expected_days"),
    [
        ({}, [31]),
        ({"doj": "2026-12-17"}, [15]),
        ({"exit_date": "2026-12-10"}, [10]),
        ({"exit_date": "2026-11-30"}, []),
        ({"doj": "2027-01-01"}, []),
    ],
)
def test_monthly_staff_are_paid_from_joining_to_exit(owner, employment, expected_days):
    create_employee(owner, **employment)

    assert [summary.paid_days for summary in summarize_december(owner)] == expected_days


def test_absence_half_days_and_unpaid_leave_reduce_paid_days(owner, employee):
    mark_day(owner, employee, "2026-12-01", "absent")
    mark_day(owner, employee, "2026-12-02", "half")
    grant_leave(owner, employee, "2026-12-03", type="unpaid")
    grant_leave(owner, employee, "2026-12-04")

    [summary] = summarize_december(owner)

    assert (summary.paid_days, summary.unpaid_days) == (Decimal("28.5"), Decimal("2.5"))
    assert len(summary.unmarked_dates) == 23


@pytest.mark.parametrize(
    ("leave_type", "status", "expected_days"),
    [("casual", None, "0"), ("unpaid", "present", "0.5"), ("casual", "absent", "0.5")],
)
def test_half_day_leave_covers_half_of_the_day(owner, employee, leave_type, status, expected_days):
    grant_leave(owner, employee, "2026-12-01", type=leave_type, day_part="first_half")
    mark_day(owner, employee, "2026-12-01", status)

    assert summarize_december(owner)[0].unpaid_days == Decimal(expected_days)


def test_missing_out_punch_and_punch_on_leave_are_flagged(owner, employee):
    grant_leave(owner, employee, "2026-12-02")
    import_punches(owner, "7", "2026-12-01 09:00", "2026-12-02 09:00")

    [summary] = summarize_december(owner)

    assert summary.missing_out_dates == [date(2026, 12, 1)]
    assert summary.punched_leave_dates == [date(2026, 12, 2)]


def test_daily_rate_pays_only_days_worked_and_paid_leave(owner):
    employee = create_employee(owner, pay=build_pay(600, pay_basis="daily"))
    mark_day(owner, employee, "2026-12-05")
    mark_day(owner, employee, "2026-12-06")
    grant_leave(owner, employee, "2026-12-07")

    [summary] = summarize_december(owner)

    assert (summary.paid_days, summary.overtime_minutes) == (3, 0)


def test_monthly_staff_earn_overtime_for_work_on_a_weekly_off(owner, employee):
    import_punches(owner, "7", "2026-12-06 09:00", "2026-12-06 19:00")

    [summary] = summarize_december(owner)

    assert (summary.paid_days, summary.overtime_minutes) == (31, 600)


def test_pieces_are_summed(owner):
    employee = create_employee(owner, pay=build_pay("2.50", pay_basis="piece_rate"))
    mark_day(owner, employee, "2026-12-01", piece_qty=240)
    mark_day(owner, employee, "2026-12-02", piece_qty=260)

    assert summarize_december(owner)[0].pay_periods[0].piece_qty == 500


def test_revision_within_the_month_splits_it_into_pay_periods(owner, employee):
    owner.post_json("/pay-revisions", build_pay_revision(employee, "2026-12-11", 18000))

    periods = summarize_december(owner)[0].pay_periods

    assert [(period.pay.components[0].amount, period.paid_days) for period in periods] == [
        (15000, 10),
        (18000, 21),
    ]


def test_full_days_on_each_side_of_a_revision_go_to_their_own_pay_period(owner, employee):
    owner.post_json("/pay-revisions", build_pay_revision(employee, "2026-12-16", 20000))
    mark_day(owner, employee, "2026-12-01", "present", overtime_minutes=30)
    mark_day(owner, employee, "2026-12-16", "present", overtime_minutes=45)

    [summary] = summarize_december(owner)

    assert [period.overtime_minutes for period in summary.pay_periods] == [30, 45]


@pytest.mark.parametrize("max_date_list_count", [0, 1, 2])
def test_totalled_days_count_as_separately_read_days_do(owner, monkeypatch, max_date_list_count):
    monkeypatch.setattr(month_attendance, "MAX_DATE_LIST_COUNT", max_date_list_count)
    for code, weekly_off in (("1", 2), ("2", 7)):
        create_employee(owner, code=code, device_user_id=code, weekly_offs=[weekly_off])
        import_punches(owner, code, "2026-12-01 10:00", "2026-12-01 21:00")

    figures = [
        (summary.present_days, summary.paid_days, summary.late_count, summary.overtime_minutes)
        for summary in summarize_december(owner)
    ]

    assert figures == [(1, 31, 1, 660), (1, 31, 1, 120)]


def test_query_count_does_not_grow_with_employees(owner, employee):
    with record_queries(owner.engine) as single_statements:
        summarize_december(owner)
    for _ in range(3):
        mark_day(owner, create_employee(owner), "2026-12-01")

    with record_queries(owner.engine) as statements:
        summarize_december(owner)

    assert len(statements) == len(single_statements)


def test_register_totals_the_month_for_the_callers_branches(owner, employee):
    create_employee(owner, branch_id=create_branch(owner)["id"])
    import_punches(owner, "7", "2026-12-01 09:30", "2026-12-01 20:00")
    mark_day(owner, employee, "2026-12-02", "absent")
    supervisor = add_user(owner, "supervisor", branch_ids=[owner.branch_id])

    [row] = supervisor.get_json("/reports/attendance-register", month="2026-12")["rows"]

    keys = ("present_days", "absent_days", "unmarked_days", "late_marks", "overtime_hours")
    assert [Decimal(row[key]) for key in keys] == [1, 1, 25, 1, Decimal("1.5")]


def test_register_applies_the_weekly_offs_of_each_employee(owner):
    for weekly_offs in ([7], [2]):
        mark_day(owner, create_employee(owner, weekly_offs=weekly_offs), "2026-12-01")

    rows = owner.get_json("/reports/attendance-register", month="2026-12")["rows"]

    assert sorted(Decimal(row["overtime_hours"]) > 0 for row in rows) == [False, True]
