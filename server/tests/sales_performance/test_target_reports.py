import pytest

from tests.support.clients import add_user
from tests.support.documents import (
    DOCUMENT_MONTH,
    build_charge,
    build_source_line,
    convert_document,
    create_draft,
    run_action,
    submit_document,
)
from tests.support.factories import create_branch, create_location, create_party
from tests.support.leads import set_target
from tests.support.responses import read_fields


@pytest.fixture
def salesperson(owner):
    """Has a June target of 10,000, an invoice of 10,000 and a credit note of 2,000."""
    client = add_user(owner, "sales")
    set_target(owner, client.user_id, "2026-06", 10000, month_count=2)
    invoice = submit_document(client, "INVOICE", create_party(owner), [build_charge(10000)])
    convert_document(
        owner, invoice, "CREDIT_NOTE", lines=[build_source_line(invoice, 1, rate=2000)]
    )
    return client


def submit_invoice(client, amount, **overrides):
    return submit_document(
        client, "INVOICE", create_party(client), [build_charge(amount)], **overrides
    )


def test_achievement_is_invoices_less_credit_notes_before_gst(owner, salesperson):
    report = owner.get_json("/reports/target-achievement", **DOCUMENT_MONTH)

    [row] = report["rows"]
    assert read_fields(row, "target", "achieved", "shortfall", "achieved_pct") == (
        "10000.00",
        "8000.00",
        "2000.00",
        "80.00",
    )
    assert report["chart"]["points"][0]["values"] == ["8000.00", "10000.00"]


def test_draft_cancelled_opening_and_later_invoices_do_not_count(owner):
    submit_invoice(owner, 1)
    create_draft(owner, "INVOICE", create_party(owner), [build_charge(10)])
    run_action(owner, submit_invoice(owner, 100), "cancel")
    submit_invoice(owner, 1000, is_opening=True, number="OLD/1")
    submit_invoice(owner, 10000, date="2026-07-01")

    assert owner.get_json("/reports/target-achievement", **DOCUMENT_MONTH)["totals"] == {
        "achieved": "1.00"
    }


def test_sales_without_a_salesperson_have_their_own_row(owner):
    submit_invoice(owner, 700, salesperson_id=None)

    [row] = owner.get_json("/reports/target-achievement", **DOCUMENT_MONTH)["rows"]

    assert row == {"salesperson": "No salesperson", "achieved": "700.00"}


def test_row_links_to_the_documents_behind_it(owner, salesperson):
    submit_invoice(owner, 500)
    link = owner.get_json("/reports/target-achievement", **DOCUMENT_MONTH)["rows"][0]["link"]

    report = owner.get_json(f"/reports/{link['report']}", **DOCUMENT_MONTH, **link["filters"])

    assert [row["amount"] for row in report["rows"]] == ["-2000.00", "10000.00"]
    assert report["totals"] == {"amount": "8000.00"}
    assert report["chart"]["points"][0]["values"] == ["8000.00", "10000.00"]


def test_salesperson_sees_no_one_elses_target_or_achievement(owner, salesperson):
    set_target(owner, owner.user_id, "2026-06", 999)
    submit_invoice(owner, 500)

    summary = salesperson.get_json("/reports/target-achievement", **DOCUMENT_MONTH)
    detail = salesperson.get_json(
        "/reports/salesperson-sales", **DOCUMENT_MONTH, user_id=owner.user_id
    )
    achievements = salesperson.list_records(
        "/sales-achievements", date_from=DOCUMENT_MONTH["from"], date_to=DOCUMENT_MONTH["to"]
    )

    assert read_fields(summary["totals"], "target", "achieved") == ("10000.00", "8000.00")
    assert (detail["rows"], detail["chart"]["points"]) == ([], [])
    assert achievements == [{"user_id": salesperson.user_id, "amount": "8000.00"}]


def test_achievement_covers_only_the_callers_branches(owner):
    submit_invoice(owner, 500)
    manager = add_user(
        owner, permissions=["target.view", "target.manage"], branch_ids=[create_branch(owner)["id"]]
    )

    assert manager.get_json("/reports/target-achievement", **DOCUMENT_MONTH)["rows"] == []


def test_branch_filter_omits_the_company_wide_target(owner, salesperson):
    branch = create_branch(owner)
    create_location(owner, branch_id=branch["id"])
    submit_invoice(owner, 500, branch_id=branch["id"], salesperson_id=salesperson.user_id)

    summary = owner.get_json(
        "/reports/target-achievement", **DOCUMENT_MONTH, branch_id=branch["id"]
    )
    detail = owner.get_json("/reports/salesperson-sales", **DOCUMENT_MONTH, branch_id=branch["id"])

    assert (summary["totals"], detail["totals"]) == ({"achieved": "500.00"}, {"amount": "500.00"})
    for report in (summary, detail):
        assert report["chart"]["points"][0]["values"] == ["500.00"]
        assert "targets show under All branches" in report["headline"]["label"]


def test_filter_on_the_only_branch_keeps_the_target(owner, salesperson):
    report = owner.get_json(
        "/reports/target-achievement", **DOCUMENT_MONTH, branch_id=owner.branch_id
    )

    assert read_fields(report["totals"], "target", "achieved") == ("10000.00", "8000.00")
    assert report["headline"]["label"] == "Sales before GST"


def test_headline_tells_a_branch_user_that_targets_cover_every_branch(owner, salesperson):
    create_branch(owner)
    manager = add_user(
        owner, permissions=["target.view", "target.manage"], branch_ids=[owner.branch_id]
    )

    report = manager.get_json("/reports/target-achievement", **DOCUMENT_MONTH)

    assert report["totals"]["target"] == "10000.00"
    assert report["headline"]["label"] == "Sales before GST in your branches (targets cover all)"


def test_achievement_is_compared_with_the_previous_period(owner):
    submit_invoice(owner, 100, date="2026-05-31")
    submit_invoice(owner, 300)

    headline = owner.get_json("/reports/target-achievement", **DOCUMENT_MONTH)["headline"]

    assert read_fields(headline, "value", "previous_value") == ("300.00", "100.00")
