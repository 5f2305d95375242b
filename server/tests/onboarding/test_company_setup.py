def test_new_company_has_the_six_default_roles(owner):
    assert {role["name"] for role in owner.list_records("/roles")} == {
        "Owner/Admin",
        "Store keeper",
        "Purchase/Sales staff",
        "Production supervisor",
        "Accountant",
        "Employee",
    }


def test_first_branch_takes_the_company_gstin_and_state(owner):
    [branch] = owner.list_records("/branches")

    assert (branch["gstin"], branch["state_code"]) == ("24AAACT2727Q1Z2", "24")


def test_gstin_of_another_state_is_refused(owner):
    response = owner.post(
        "/companies", {"name": "A", "gstin": "27AAACT2727Q1ZW", "state_code": "24"}
    )

    assert response.json()["field_errors"] == {
        "gstin": "This GSTIN is registered in Maharashtra, not Gujarat."
    }
