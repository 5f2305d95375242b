from datetime import timedelta
from importlib import import_module
from uuid import UUID

import pytest
from sqlalchemy import text, update

from dhuri.core.dates import get_business_date
from dhuri.payments.models import PaymentAllocation
from tests.support.clients import add_user
from tests.support.documents import build_source_line, convert_document, create_supplier
from tests.support.factories import add_other_branch_user, create_branch, create_party
from tests.support.reports import read_cells
from tests.support.vouchers import (
    build_allocation,
    create_expense,
    create_payment,
    issue_untaxed_document,
    reverse_voucher,
)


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


def test_donut_links_to_its_parties_and_their_ledgers(owner):
    late_party = create_party(owner, name="Deccan Pumps")
    issue_due_invoice(owner, create_party(owner), 100, day_offset=5)
    issue_due_invoice(owner, late_party, 70, day_offset=-40)
    link = owner.get_json("/reports/receivables-ageing")["chart"]["points"][1]["link"]

    [row] = owner.get_json(f"/reports/{link['report']}", **link["filters"])["rows"]

    assert row["link"] == {"report": "party-ledger", "filters": {"party_id": late_party["id"]}}


def test_outstanding_invoices_of_another_branch_are_hidden(owner):
    issue_due_invoice(owner, create_party(owner), 100, day_offset=0)
    accountant = add_other_branch_user(owner, "accountant")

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


@pytest.mark.parametrize(("week_count", "expected_balance"), [(2, "100.00"), (13, "300.00")])
def test_forecast_ends_at_the_chosen_horizon(owner, week_count, expected_balance):
    party = create_party(owner)
    for total, day_offset in ((100, 13), (200, 60)):
        issue_due_invoice(owner, party, total, day_offset)

    report = owner.get_json("/reports/cash-forecast", weeks=week_count, to="2026-01-01")

    assert report["headline"]["label"] == f"Expected in {week_count} weeks"
    assert report["headline"]["value"] == expected_balance
    assert report["totals"]["balance"] == "300.00"


def get_nonzero_totals(client, name, **filters):
    totals = client.get_json(f"/reports/{name}", **filters)["totals"]
    return {key: float(total) for key, total in totals.items() if float(total)}


def get_ledger_balance(client, account, **filters):
    return get_nonzero_totals(client, "account-ledger", account=account, **filters).get(
        "balance", 0
    )


def issue_june_document(client, party, total, kind="INVOICE"):
    return issue_untaxed_document(
        client, party, total, kind, date="2026-06-01", due_date="2026-06-15"
    )


def test_receivables_on_a_past_date_ignore_later_settlements(owner):
    party = create_party(owner)
    invoice = issue_june_document(owner, party, 1000)
    create_payment(owner, party, 100, build_allocation(invoice, 100), date="2026-05-20")
    note_lines = [build_source_line(invoice, 1, rate=200)]
    convert_document(owner, invoice, "CREDIT_NOTE", date="2026-06-30", lines=note_lines)
    create_payment(owner, party, 700, build_allocation(invoice, 700), date="2026-08-01")

    for as_of_date, expected_totals in {
        "2026-05-19": {},
        "2026-05-31": {"unallocated": -100, "total": -100},
        "2026-06-15": {"not_due": 900, "total": 900},
        "2026-06-30": {"days_1_30": 700, "total": 700},
        "2026-07-31": {"days_31_60": 700, "total": 700},
        "2026-08-01": {},
    }.items():
        assert get_nonzero_totals(owner, "receivables-ageing", to=as_of_date) == expected_totals
        balance = get_ledger_balance(owner, "receivable", to=as_of_date)
        assert balance == expected_totals.get("total", 0)


def test_payables_on_a_past_date_list_bills_and_expenses(owner):
    supplier = create_supplier(owner)
    bill = issue_june_document(owner, supplier, 1000, "PURCHASE_BILL")
    expense = create_expense(owner, 300, party_id=supplier["id"], payment_account=None)
    expense_allocation = {"open_item_id": expense["id"], "amount": 50}
    create_payment(owner, supplier, 450, build_allocation(bill, 400), expense_allocation)
    create_payment(owner, supplier, 850, date="2026-07-01", allocate_oldest_first=True)

    table = owner.get_json("/reports/outstanding-bills", to="2026-06-30")

    assert read_cells(table, "number", "amount", "link") == [
        (bill["number"], "600.00", {"ref_type": "document", "id": bill["id"]}),
        (expense["number"], "250.00", {"ref_type": "expense", "id": expense["id"]}),
    ]
    assert get_nonzero_totals(owner, "payables-ageing", to="2026-06-30")["total"] == 850
    assert get_ledger_balance(owner, "payable", to="2026-06-30") == -850


def test_reversed_payment_is_a_credit_until_its_reversal_date(owner):
    party = create_party(owner)
    invoice = issue_june_document(owner, party, 1000)
    payment = create_payment(owner, party, 400, build_allocation(invoice, 400))
    reverse_voucher(owner, "/payments", payment, date="2026-06-25")

    assert [
        get_nonzero_totals(owner, "receivables-ageing", to=as_of_date)
        for as_of_date in ("2026-06-24", "2026-06-25")
    ] == [
        {"days_1_30": 1000, "unallocated": -400, "total": 600},
        {"days_1_30": 1000, "total": 1000},
    ]


def test_journal_lines_on_a_past_date_keep_their_due_dates_and_set_offs(owner):
    party = create_party(owner)
    party_line = {"account": "receivable", "party_id": party["id"]}
    lines = [
        party_line | {"debit": 100, "due_date": "2026-05-01"},
        party_line | {"debit": 200, "due_date": "2026-07-01"},
        {"account": "capital", "credit": 300},
    ]
    journal = owner.post_json("/journals", {"date": "2026-05-01", "lines": lines})
    note_lines = [party_line | {"credit": 30}, {"account": "capital", "debit": 30}]
    credit = owner.post_json("/journals", {"date": "2026-06-01", "lines": note_lines})
    allocation = {"open_item_id": journal["lines"][1]["id"], "amount": 30}
    owner.post_json(
        "/set-offs", {"source_id": credit["lines"][0]["id"], "allocations": [allocation]}
    )

    totals = get_nonzero_totals(owner, "receivables-ageing", to="2026-06-30")

    assert totals == {"not_due": 170, "days_31_60": 100, "total": 270}


def test_past_ageing_of_a_branch_follows_a_payment_from_another_branch(owner):
    party, branch = create_party(owner), create_branch(owner)
    invoice = issue_june_document(owner, party, 1000)
    create_payment(owner, party, 500, build_allocation(invoice, 400), branch_id=branch["id"])
    accountant = add_user(owner, "accountant", branch_ids=[branch["id"]])
    filters = {"to": "2026-06-30", "branch_id": owner.branch_id}

    main_totals = get_nonzero_totals(owner, "receivables-ageing", **filters)
    depot_totals = get_nonzero_totals(accountant, "receivables-ageing", to="2026-06-30")

    assert main_totals == {"days_1_30": 600, "total": 600}
    assert get_ledger_balance(owner, "receivable", **filters) == 600
    assert depot_totals == {"unallocated": -100, "total": -100}


def test_reversed_journal_keeps_its_due_dates_until_its_reversal(owner):
    debit = {"account": "receivable", "party_id": create_party(owner)["id"]}
    lines = [
        debit | {"debit": 100, "due_date": "2026-06-20"},
        debit | {"debit": 200, "due_date": "2026-07-20"},
        {"account": "sales", "credit": 300},
    ]
    journal = owner.post_json("/journals", {"date": "2026-06-20", "lines": lines})
    reverse_voucher(owner, "/journals", journal, date="2026-07-01")

    totals = get_nonzero_totals(owner, "receivables-ageing", to="2026-06-30")

    assert totals == {"not_due": 200, "days_1_30": 100, "total": 300}
    assert get_nonzero_totals(owner, "receivables-ageing", to="2026-07-01") == {}


def test_backfill_restores_the_dates_of_an_allocation(owner):
    migration = import_module("dhuri.migrations.versions.0035_add_allocation_dates")
    party = create_party(owner)
    invoice = issue_june_document(owner, party, 100)
    payment = create_payment(owner, party, 100, build_allocation(invoice, 100), date="2026-08-01")
    statement = update(PaymentAllocation).filter_by(payment_id=UUID(payment["id"]))

    with owner.engine.begin() as connection:
        connection.execute(statement.values(payment_date="2000-01-01", target_date="2000-01-01"))
        connection.execute(text(migration.BACKFILL))

    assert get_nonzero_totals(owner, "receivables-ageing", to="2026-06-15")["not_due"] == 100


def test_chart_title_says_that_advances_are_left_out(owner):
    create_payment(owner, create_party(owner), 150)

    report = owner.get_json("/reports/receivables-ageing")

    assert report["chart"]["title"] == "By days overdue, before advances"
