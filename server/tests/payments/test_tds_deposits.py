import pytest

from tests.support.clients import read_success
from tests.support.documents import create_supplier
from tests.support.factories import add_other_branch_user, get_account_balances
from tests.support.responses import read_error, read_fields
from tests.support.vouchers import create_expense, reverse_voucher


@pytest.fixture(autouse=True)
def deduct_800_in_june(owner):
    contractor = create_supplier(owner, pan="AAAFA5555E", tds_section="194C")
    create_expense(owner, 40_000, party_id=contractor["id"])


def request_deposit(client, amount, **overrides):
    body = {"month": "2026-06", "section": "194C", "date": "2026-07-06", "amount": amount}
    return client.post(
        "/tds-deposits", body | {"bsr_code": "0510308", "challan_number": "42"} | overrides
    )


def list_dues(client):
    return [read_fields(due, "due_date", "amount") for due in client.list_records("/tds-dues")]


def test_deposit_reduces_what_is_due(owner):
    read_success(request_deposit(owner, 500))

    assert list_dues(owner) == [("2026-07-07", "300.00")]


def test_tax_of_march_is_due_on_30_april(owner):
    [contractor] = owner.list_records("/parties")

    create_expense(owner, 1000, party_id=contractor["id"], date="2027-03-10")

    assert list_dues(owner)[-1] == ("2027-04-30", "20.00")


def test_interest_is_an_expense(owner):
    deposit = request_deposit(owner, 800, interest=12).json()

    assert get_account_balances(owner, ref_id=deposit["id"]) == {
        "tds_payable": 800,
        "other_expenses": 12,
        "bank": -812,
    }


def test_deposit_cannot_exceed_what_is_due(owner):
    assert read_error(request_deposit(owner, 801)) == (409, "exceeds_outstanding", "amount")


def test_reversed_deposit_is_due_again(owner):
    reverse_voucher(owner, "/tds-deposits", request_deposit(owner, 800).json())

    assert list_dues(owner) == [("2026-07-07", "800.00")]


@pytest.mark.parametrize(
    "overrides", [{"bsr_code": "12"}, {"challan_number": ""}, {"month": "2026-13"}]
)
def test_invalid_challan_is_refused_at_its_field(owner, overrides):
    assert (
        request_deposit(owner, 800, **overrides).json()["field_errors"].keys() == overrides.keys()
    )


def test_quarterly_statement_splits_a_deduction_between_challans(owner):
    read_success(request_deposit(owner, 500))
    read_success(request_deposit(owner, 200, challan_number="43", date="2026-07-07"))

    rows = owner.get_json("/reports/tds-quarterly", quarter="2026-04-01")["rows"]

    assert [(row["taxed"], row["tds"], row.get("challan_number")) for row in rows] == [
        ("25000.00", "500.00", "42"),
        ("10000.00", "200.00", "43"),
        ("5000.00", "100.00", None),
    ]


def test_dues_of_another_branch_are_hidden(owner):
    accountant = add_other_branch_user(owner, "accountant")

    assert list_dues(accountant) == []
