from fastapi.testclient import TestClient

from dhuri.companies.numbering import SERIES_KINDS, allocate_number
from dhuri.core.dates import get_business_date
from dhuri.main import create_app
from tests.support.accounts import override_settings
from tests.support.clients import add_user, create_company, register_company
from tests.support.factories import create_branch, create_stocked_item


def test_bank_details_are_normalised(owner):
    company = owner.patch_json("/company", {"bank_ifsc": "hdfc0001234", "upi_id": " works@okbank "})

    assert (company["bank_ifsc"], company["upi_id"]) == ("HDFC0001234", "works@okbank")


def test_malformed_upi_id_is_refused(owner):
    assert owner.patch("/company", {"upi_id": "works&am=1"}).json()["field_errors"] == {
        "upi_id": "A UPI ID looks like name@bank."
    }


def test_valuation_can_change_before_the_first_stock_move(owner):
    assert owner.patch_json("/company", {"valuation": "WAVG"})["valuation"] == "WAVG"


def test_valuation_is_fixed_after_the_first_stock_move(owner):
    create_stocked_item(owner, qty=1)

    assert owner.patch("/company", {"valuation": "WAVG"}).status_code == 409


def test_financial_year_is_fixed_after_the_first_number(http):
    owner = create_company(http)
    with owner.open_write_context() as context:
        allocate_number(context, SERIES_KINDS["journal"], None, get_business_date())

    assert owner.patch("/company", {"fy_start": "2026-01-01"}).status_code == 409


def test_only_branches_under_the_company_gstin_follow_its_change(owner):
    create_branch(owner)

    owner.patch_json("/company", {"gstin": "24AAACT2727Q2Z1"})

    assert {branch["gstin"] for branch in owner.list_records("/branches")} == {
        "24AAACT2727Q2Z1",
        "27AAACT2727Q1ZW",
    }


def test_changing_the_company_needs_the_permission(owner):
    assert add_user(owner, "sales").patch("/company", {"name": "Mine"}).status_code == 403


def test_deployment_fields_follow_the_settings_of_the_latest_start(http, settings):
    with override_settings(http, deployment="cloud", api_base_url="https://erp.example.com"):
        owner = register_company(http)
    before = owner.get_json("/company")

    with TestClient(create_app(settings)):
        after = owner.get_json("/company")

    assert (before["deployment"], before["api_base_url"]) == ("cloud", "https://erp.example.com")
    assert (after["deployment"], after["api_base_url"]) == ("onprem", "")


def test_clearing_the_gstin_of_a_branch_in_the_company_state_restores_the_company_gstin(owner):
    branch = owner.patch_json(f"/branches/{owner.branch_id}", {"gstin": None})

    assert branch["gstin"] == "24AAACT2727Q1Z2"
