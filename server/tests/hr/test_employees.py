import pytest

from tests.hr.factories import build_pay_revision, create_employee
from tests.support.factories import create_branch


def test_documented_fields_create_an_employee_with_monthly_basic_pay(owner):
    employee = create_employee(owner, pf=True, esi=False, pt_state="27", gender="female")

    [revision] = owner.list_records("/pay-revisions", employee_id=employee["id"])

    [basic] = revision["components"]
    assert (revision["effective_from"], revision["pay_basis"]) == ("2025-04-01", "monthly")
    assert (basic["amount"], basic["is_pf_wage"], basic["is_esi_wage"]) == ("15000.00", True, True)
    assert (employee["branch_id"], employee["pt_state"]) == (owner.branch_id, "27")


def test_allowance_is_an_esi_wage_but_not_a_pf_wage_by_default(owner):
    components = [{"name": "Basic", "amount": 12400}, {"name": "Allowances", "amount": 18600}]

    employee = create_employee(owner, pay={"components": components})

    allowance = owner.list_records("/pay-revisions")[0]["components"][1]
    assert (allowance["is_pf_wage"], allowance["is_esi_wage"]) == (False, True)
    assert employee["basic"] == "12400.00"


def test_changing_basic_revises_pay_from_the_current_month(owner, employee):
    owner.patch_json(f"/employees/{employee['id']}", {"basic": 17000})

    revisions = owner.list_records("/pay-revisions")

    assert [(row["effective_from"], row["components"][0]["amount"]) for row in revisions] == [
        ("2025-04-01", "15000.00"),
        ("2027-01-01", "17000.00"),
    ]


def test_revision_replaces_one_of_the_same_date(owner, employee):
    owner.post_json("/pay-revisions", build_pay_revision(employee, "2025-04-01", 16000))

    [revision] = owner.list_records("/pay-revisions")

    assert revision["components"][0]["amount"] == "16000.00"


def test_deleting_a_revision_restores_the_previous_basic(owner, employee):
    revision = owner.post_json("/pay-revisions", build_pay_revision(employee, "2026-04-01", 16000))

    owner.delete_json(f"/pay-revisions/{revision['id']}")

    assert owner.get_json(f"/employees/{employee['id']}")["basic"] == "15000.00"


def test_first_revision_cannot_be_deleted(owner, employee):
    [revision] = owner.list_records("/pay-revisions")

    assert owner.delete(f"/pay-revisions/{revision['id']}").status_code == 409


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("uan", "1234"),
        ("esi_number", "12345678901"),
        ("pan", "ABCDE"),
        ("bank_ifsc", "HDFC1"),
        ("basic", -1),
        ("pt_state", "Gujarat"),
        ("exit_date", "2025-03-31"),
        ("date_of_birth", "2025-04-02"),
    ],
)
def test_invalid_field_is_named_in_the_error(owner, employee, field, value):
    response = owner.patch(f"/employees/{employee['id']}", {field: value})

    assert (response.status_code, list(response.json()["field_errors"])) == (422, [field])


def test_duplicate_code_is_refused(owner, employee):
    body = {"code": employee["code"], "name": "Other", "doj": "2026-01-01"}

    assert owner.post("/employees", body).json()["message"] == "Ravi Patel already has this code."


def test_device_id_that_differs_only_in_leading_zeros_is_a_duplicate(owner, employee):
    other = create_employee(owner)

    response = owner.patch(f"/employees/{other['id']}", {"device_user_id": "0007"})

    assert response.json()["message"] == "Ravi Patel already has this device ID."


def test_device_id_can_repeat_in_another_branch(owner, employee):
    other = create_employee(owner, device_user_id="7", branch_id=create_branch(owner)["id"])

    assert (other["device_user_id"], other["pt_state"]) == ("7", "27")
