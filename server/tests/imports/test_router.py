import pytest

from tests.imports.factories import build_import, import_rows
from tests.support.clients import add_user

PARTY = {"name": "Namuna Motors", "type": "customer", "state_code": "27", "opening_balance": 100}


@pytest.mark.parametrize(
    "name",
    ["items", "opening-stock", "parties", "opening-documents", "prices", "boms", "employees"],
)
def test_an_import_needs_the_permission_of_its_entity(owner, name):
    user = add_user(owner, permissions=["import.run"])

    assert user.post(f"/imports/{name}", {"rows": [], "name": "Dealers"}).status_code == 403


def test_a_preview_saves_nothing(owner):
    assert import_rows(owner, "parties", PARTY, is_preview=True) == ["added"]
    assert owner.list_records("/parties") == owner.list_records("/journals") == []


@pytest.mark.parametrize(("name", "row_count"), [("items", 1001), ("parties", 26)])
def test_too_many_rows_are_refused(owner, name, row_count):
    assert owner.post(f"/imports/{name}", build_import([PARTY] * row_count)).status_code == 422


@pytest.mark.parametrize("row", [None, "text", PARTY])
def test_a_row_without_a_line_number_fails_the_request(owner, row):
    assert owner.post("/imports/parties", {"rows": [row]}).status_code == 422
