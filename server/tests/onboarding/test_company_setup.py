import pytest

from tests.support.accounts import join_company
from tests.support.clients import register_company


def test_new_company_has_the_six_default_roles(http):
    assert {role["name"] for role in register_company(http).list_records("/roles")} == {
        "Owner/Admin",
        "Store keeper",
        "Purchase/Sales staff",
        "Production supervisor",
        "Accountant",
        "Employee",
    }


def test_first_branch_takes_the_company_gstin_and_state(http):
    [branch] = register_company(http).list_records("/branches")

    assert (branch["gstin"], branch["state_code"]) == ("24AAACT2727Q1Z2", "24")


def test_gstin_of_another_state_is_refused(owner):
    response = owner.post(
        "/companies", {"name": "A", "gstin": "27AAACT2727Q1ZW", "state_code": "24"}
    )

    assert response.json()["field_errors"] == {
        "gstin": "This GSTIN is registered in Maharashtra, not Gujarat."
    }


@pytest.mark.parametrize(("role_key", "expected_status"), [("owner", 201), ("accountant", 403)])
def test_invited_person_may_add_a_company_only_as_an_owner(owner, role_key, expected_status):
    member, _ = join_company(owner, role_key)

    response = member.post("/companies", {"name": "Second Works", "state_code": "24"})

    assert response.status_code == expected_status
