from tests.support.clients import add_user
from tests.support.documents import create_supplier
from tests.support.responses import read_error

INTEREST_RATE = {"section": "194A", "rate": 10, "effective_from": "2026-04-01"}


def test_a_section_has_one_rate_per_date(owner):
    owner.post_json("/tds-rates", INTEREST_RATE)
    later_rate = owner.post_json("/tds-rates", INTEREST_RATE | {"effective_from": "2026-10-01"})

    response = owner.patch(f"/tds-rates/{later_rate['id']}", {"effective_from": "2026-04-01"})

    assert read_error(response) == (409, "duplicate", "effective_from")


def test_the_last_rate_of_a_section_in_use_cannot_be_deleted(owner):
    rate = owner.post_json("/tds-rates", INTEREST_RATE)
    create_supplier(owner, tds_section="194A")

    assert read_error(owner.delete(f"/tds-rates/{rate['id']}")) == (409, "in_use")


def test_sales_staff_have_read_only_access_to_rates(owner):
    salesperson = add_user(owner, "sales")

    assert len(salesperson.list_records("/tds-rates")) == 9
    assert salesperson.post("/tds-rates", INTEREST_RATE).status_code == 403


def test_sales_staff_cannot_list_deductions(owner):
    assert add_user(owner, "sales").get("/tds-deductions").status_code == 403
