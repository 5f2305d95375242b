from decimal import Decimal

from tests.hr.factories import build_pay, create_employee
from tests.support.clients import read_success


def create_paid_employee(client, basic, allowances=0, terms=None, **overrides):
    pay = build_pay(basic, allowances, **(terms or {}))
    return create_employee(client, basic=basic, pay=pay, **overrides)


def create_run(client, month="2026-12"):
    return client.post_json("/payroll-runs", {"month": month})


def send_run_action(client, run, action, body=None):
    return client.post(f"/payroll-runs/{run['id']}/{action}", body)


def create_finalised_run(client, month="2026-12"):
    return read_success(send_run_action(client, create_run(client, month), "finalise"))


def get_payslip(client, run):
    [payslip] = client.list_records("/payslips", run_id=run["id"])
    return payslip


def get_figures(client, run, *field_names):
    payslip = get_payslip(client, run)
    return tuple(Decimal(payslip[name]) for name in field_names)


def send_adjustment(client, run, **body):
    return client.post(f"/payslips/{get_payslip(client, run)['id']}/adjust", body)


def build_advance(employee, amount, **overrides):
    return {"employee_id": employee["id"], "amount": amount, "date": "2026-10-05"} | overrides


def create_advance(client, employee, amount, **overrides):
    return client.post_json("/employee-advances", build_advance(employee, amount, **overrides))
