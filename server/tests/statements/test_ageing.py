from datetime import timedelta

from dhuri.core.dates import get_business_date
from tests.support.clients import add_user
from tests.support.factories import create_branch, create_party
from tests.support.vouchers import create_payment, issue_untaxed_document


def issue_due_invoice(client, party, total, day_offset):
    due_date = get_business_date() + timedelta(days=day_offset)
    dates = {"date": str(due_date - timedelta(days=70)), "due_date": str(due_date)}
    return issue_untaxed_document(client, party, total, **dates)


def test_buckets_count_days_past_the_due_date(owner):
    party = create_party(owner)
    for total, overdue_days in ((1, 0), (2, 1), (4, 30), (8, 31), (16, 90), (32, 91)):
        issue_due_invoice(owner, party, total, -overdue_days)
    create_payment(owner, party, 3)

    totals = owner.get_json("/reports/receivables-ageing")["totals"]

    assert totals == {
        "not_due": "1.00",
        "days_1_30": "6.00",
        "days_31_60": "8.00",
        "days_61_90": "16.00",
        "days_over_90": "32.00",
        "unallocated": "-3.00",
        "total": "60.00",
    }


def test_donut_leads_to_its_parties_and_their_ledgers(owner):
    late_party = create_party(owner, name="Deccan Pumps")
    issue_due_invoice(owner, create_party(owner), 100, day_offset=5)
    issue_due_invoice(owner, late_party, 70, day_offset=-40)
    link = owner.get_json("/reports/receivables-ageing")["chart"]["points"][1]["link"]

    [row] = owner.get_json(f"/reports/{link['report']}", **link["filters"])["rows"]

    assert row["link"] == {"report": "party-ledger", "filters": {"party_id": late_party["id"]}}


def test_outstanding_invoices_of_another_branch_are_hidden(owner):
    issue_due_invoice(owner, create_party(owner), 100, day_offset=0)
    accountant = add_user(owner, "accountant", branch_ids=[create_branch(owner)["id"]])

    assert owner.get_json("/reports/outstanding-invoices")["row_count"] == 1
    assert accountant.get_json("/reports/outstanding-invoices")["row_count"] == 0


def test_forecast_sets_an_advance_against_the_earliest_dues(owner):
    party = create_party(owner)
    for total, day_offset in ((100, -1), (200, 6), (400, 7), (800, 56)):
        issue_due_invoice(owner, party, total, day_offset)
    create_payment(owner, party, 150)

    report = owner.get_json("/reports/cash-forecast")

    assert [row["balance"] for row in report["rows"]] == ["150.00", "300.00", "700.00", "1500.00"]
    assert report["headline"]["value"] == "700.00"
