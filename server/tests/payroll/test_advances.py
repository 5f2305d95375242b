from tests.hr.factories import add_linked_user, create_employee
from tests.payroll.factories import (
    build_advance,
    create_advance,
    create_finalised_run,
    create_run,
    get_figures,
    send_adjustment,
    send_run_action,
)
from tests.support.clients import read_success
from tests.support.factories import get_account_balances
from tests.support.vouchers import request_reversal, reverse_voucher


def test_advance_is_recovered_in_instalments(owner):
    create_advance(owner, create_employee(owner), 5000, instalment=2000)

    months = ("2026-09", "2026-10", "2026-11", "2026-12")
    recoveries = [create_finalised_run(owner, month)["advance_recovery"] for month in months]

    assert recoveries == ["0.00", "2000.00", "2000.00", "1000.00"]
    assert "employee_advances" not in get_account_balances(owner)


def test_recovery_never_makes_net_pay_negative(owner):
    create_advance(owner, create_employee(owner), 40000)

    assert get_figures(owner, create_run(owner), "advance_recovery", "net") == (14800, 0)


def test_last_month_recovers_the_whole_balance(owner):
    employee = create_employee(owner)
    create_advance(owner, employee, 5000, instalment=500)
    owner.patch_json(f"/employees/{employee['id']}", {"exit_date": "2026-12-31"})

    assert get_figures(owner, create_run(owner), "advance_recovery") == (5000,)


def test_manual_recovery_covers_instalments_and_then_the_oldest_advance(owner):
    employee = create_employee(owner)
    create_advance(owner, employee, 5000, instalment=500)
    create_advance(owner, employee, 3000, instalment=300, date="2026-11-05")
    run = create_run(owner)
    read_success(send_adjustment(owner, run, advance_recovery=2000))

    read_success(send_run_action(owner, run, "finalise"))

    advances = owner.list_records("/employee-advances")
    assert [advance["recovered_amount"] for advance in advances] == ["300.00", "1700.00"]


def test_reversed_advance_is_not_recovered(owner):
    reverse_voucher(owner, "/employee-advances", create_advance(owner, create_employee(owner), 500))

    assert create_run(owner)["advance_recovery"] == "0.00"
    assert get_account_balances(owner) == {}


def test_recovered_advance_cannot_be_reversed(owner):
    advance = create_advance(owner, create_employee(owner), 500)
    create_finalised_run(owner)

    assert request_reversal(owner, "/employee-advances", advance).status_code == 409


def test_accountant_cannot_record_their_own_advance(owner):
    accountant, employee = add_linked_user(owner, "accountant")

    assert accountant.post("/employee-advances", build_advance(employee, 500)).status_code == 403
