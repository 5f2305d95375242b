import pytest

from dhuri.statements.domain import DOMAIN
from tests.support.clients import add_user
from tests.support.factories import create_branch, create_party
from tests.support.responses import read_fields
from tests.support.vouchers import create_expense, create_journal

YEAR = {"from": "2026-04-01", "to": "2027-03-31"}


def find_row(report, name):
    return next(row for row in report["rows"] if row["name"] == name)


@pytest.fixture
def two_year_journals(owner):
    create_journal(owner, "cash", "other_income", 900, date="2026-03-31")
    create_journal(owner, "cash", "other_income", 100, date="2026-04-01")


@pytest.mark.usefixtures("two_year_journals")
def test_trial_balance_carries_earlier_profit_forward(owner):
    report = owner.get_json("/reports/trial-balance", **YEAR)

    assert find_row(report, "Other income")["credit"] == "100.00"
    assert find_row(report, "Profit of earlier years")["credit"] == "900.00"


@pytest.mark.usefixtures("two_year_journals")
def test_balance_sheet_separates_earlier_profit(owner):
    report = owner.get_json("/reports/balance-sheet", to="2026-04-30")

    assert find_row(report, "Profit of this year")["amount"] == "100.00"
    assert find_row(report, "Profit of earlier years")["amount"] == "900.00"


@pytest.mark.usefixtures("two_year_journals")
def test_income_ledger_starts_each_year_at_zero(owner):
    report = owner.get_json("/reports/account-ledger", account="other_income", **YEAR)

    assert read_fields(report["totals"], "opening", "balance") == ("0.00", "-100.00")


def test_cash_flow_classifies_assets_loans_and_depreciation(owner):
    create_journal(owner, "bank", "loans", 5000)
    create_expense(owner, 3000, account="plant_and_machinery", payment_account="bank")
    create_journal(owner, "depreciation", "plant_and_machinery", 450)

    totals = owner.get_json("/reports/cash-flow", **YEAR)["totals"]

    assert read_fields(totals, "operating", "investing", "financing") == (
        "0.00",
        "-3000.00",
        "5000.00",
    )


def test_statement_covers_only_the_chosen_or_permitted_branch(owner):
    branch_id = create_branch(owner)["id"]
    create_expense(owner, 100)
    create_expense(owner, 30, branch_id=branch_id)
    accountant = add_user(owner, "accountant", branch_ids=[branch_id])

    filtered = owner.get_json("/reports/profit-loss", branch_id=branch_id, **YEAR)
    scoped = accountant.get_json("/reports/profit-loss", **YEAR)

    assert filtered["totals"]["net_profit"] == scoped["totals"]["net_profit"] == "-30.00"


def test_reports_that_reveal_cost_need_the_cost_permission(owner):
    bookkeeper = add_user(owner, permissions=["ledger.view", "party.view_balance"])

    reports = bookkeeper.list_records("/reports")

    assert {report["name"] for report in reports if report["section"] == "Accounts"} == {
        "account-ledger",
        "party-ledger",
        "receivables-ageing",
        "outstanding-invoices",
    }


def test_every_report_runs_on_empty_books(owner):
    party_id = create_party(owner)["id"]

    responses = [
        owner.get(f"/reports/{report.name}", party_id=party_id) for report in DOMAIN.reports
    ]

    assert {response.status_code for response in responses} == {200}


def test_cash_flow_is_compared_with_the_previous_period(owner):
    create_expense(owner, 100, date="2026-05-31")
    create_expense(owner, 300, date="2026-06-01")

    report = owner.get_json("/reports/cash-flow", **{"from": "2026-06-01", "to": "2026-06-30"})

    assert read_fields(report["headline"], "value", "previous_value") == ("-300.00", "-100.00")
