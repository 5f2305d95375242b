from tests.imports.factories import import_rows
from tests.support.clients import add_user

ROW = {"code": "E-1", "name": "Asha", "doj": "2024-04-01", "basic": 15000}


def test_an_employee_is_matched_by_code_and_name(owner):
    statuses = import_rows(owner, "employees", ROW, ROW, ROW | {"name": "Ravi"})

    assert statuses == ["added", "existing", "Asha already has this code."]
    assert [employee["basic"] for employee in owner.list_records("/employees")] == ["15000.00"]


def test_pay_needs_the_permission_to_see_it(owner):
    user = add_user(owner, permissions=["import.run", "employee.manage"])

    [message] = import_rows(user, "employees", ROW)

    assert message.startswith("You do not have permission")
