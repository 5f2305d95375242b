import pytest

from tests.hr.factories import create_employee, mark_day
from tests.payroll.factories import (
    create_finalised_run,
    create_paid_employee,
    create_run,
    send_run_action,
)
from tests.support.clients import read_success
from tests.support.reports import read_cells


def list_report_values(client, name, *keys):
    return read_cells(client.get_json(f"/reports/{name}", month="2026-12"), *keys)


def test_ecr_has_eleven_fields_a_member(owner):
    employee = create_paid_employee(
        owner, 31000, name="Ravi #~#\nPatel", pf=True, uan="100000000001"
    )
    mark_day(owner, employee, "2026-12-01", "absent")
    create_employee(owner)

    ecr = owner.get_json(f"/payroll-runs/{create_finalised_run(owner)['id']}/pf-ecr")

    assert (
        ecr["content"].replace("#~#", "|")
        == "100000000001|RAVI PATEL|30000|25000|25000|25000|3000|2083|917|1|0"
    )


def test_ecr_needs_a_uan_which_can_be_added_after_finalising(owner):
    employee = create_employee(owner, pf=True)
    path = f"/payroll-runs/{create_finalised_run(owner)['id']}/pf-ecr"
    assert owner.get(path).json()["message"] == "Add the UAN of Ravi Patel first."

    owner.patch_json(f"/employees/{employee['id']}", {"uan": "100000000001"})

    assert owner.get_json(path)["content"].startswith("100000000001#~#")


def test_esi_sheet_rounds_days_up_and_explains_zero_days(owner):
    employee = create_paid_employee(owner, 15500, code="A", name="R. Patel", esi=True)
    mark_day(owner, employee, "2026-12-01", "half")
    former_employee = create_paid_employee(
        owner, 500, terms={"pay_basis": "daily"}, code="B", esi=True
    )
    owner.patch_json(f"/employees/{former_employee['id']}", {"exit_date": "2026-12-02"})
    create_finalised_run(owner)

    keys = ("employee_name", "paid_days", "esi_wage", "reason_code", "last_working_day")
    assert list_report_values(owner, "esi-sheet", *keys) == [
        ("R Patel", "31", "15250.00", "0", ""),
        ("Ravi Patel", "0", "0.00", "2", "02/12/2026"),
    ]


def test_pt_summary_groups_by_state_and_slab(owner):
    for basic in (9000, 15000, 20000):
        create_paid_employee(owner, basic, pt_state="27")
    create_finalised_run(owner)

    assert list_report_values(owner, "pt-summary", "state", "employee_count", "pt") == [
        ("Maharashtra", "1", "175.00"),
        ("Maharashtra", "2", "400.00"),
    ]


@pytest.fixture
def bank_sheet_run(owner):
    """A draft run of two employees, of whom one has a bank account."""
    create_employee(owner, bank_account_number="000123456", bank_ifsc="DEMO0000123")
    create_employee(owner)
    return create_run(owner)


def list_bank_transfers(client):
    return list_report_values(client, "bank-transfer-sheet", "bank_account_number", "net")


def test_bank_sheet_omits_a_draft(owner, bank_sheet_run):
    assert list_bank_transfers(owner) == []


def test_bank_sheet_lists_only_employees_with_an_account(owner, bank_sheet_run):
    read_success(send_run_action(owner, bank_sheet_run, "finalise"))

    assert list_bank_transfers(owner) == [("000123456", "14800.00")]


def test_bank_sheet_omits_paid_employees(owner, bank_sheet_run):
    read_success(send_run_action(owner, bank_sheet_run, "finalise"))

    owner.post_json("/salary-payments", {"run_id": bank_sheet_run["id"]})

    assert list_bank_transfers(owner) == []


@pytest.mark.parametrize(
    ("name", "key", "expected"),
    [
        ("salary-register", "net", "134233.00"),
        ("pf-statement", "employer_epf", "917.00"),
        ("salary-tds", "tds", "12567.00"),
    ],
)
def test_report_totals_the_payslips(owner, name, key, expected):
    create_paid_employee(owner, 150000, pf=True)
    create_finalised_run(owner)

    assert owner.get_json(f"/reports/{name}")["totals"][key] == expected
