from datetime import date
from uuid import uuid4

import pytest

from dhuri.core.reports import ReportParams
from dhuri.domains import DOMAINS
from tests.support.clients import add_user
from tests.support.factories import add_other_branch_user, create_stocked_item, move_stock


def test_report_names_are_unique():
    names = [report.name for domain in DOMAINS for report in domain.reports]

    assert len(names) == len(set(names))


def test_every_report_runs_on_an_empty_company(owner):
    names = [
        report["name"]
        for report in owner.list_records("/reports")
        if not any(spec["is_required"] and not spec["options"] for spec in report["filters"])
    ]

    statuses = {name: owner.get(f"/reports/{name}").status_code for name in names}

    assert statuses == dict.fromkeys(names, 200)


def test_list_omits_a_report_unless_the_caller_holds_all_its_permissions(owner):
    viewer = add_user(owner, permissions=["stock.view"])

    names = {report["name"] for report in viewer.list_records("/reports")}

    assert names & {"stock-register", "stock-valuation"} == {"stock-register"}


def test_report_is_refused_without_one_of_its_permissions(owner):
    viewer = add_user(owner, permissions=["stock.view"])

    assert viewer.get("/reports/stock-valuation").status_code == 403


def test_restricted_column_is_absent_from_columns_rows_totals_and_headline(owner):
    create_stocked_item(owner, 5, unit_cost=987)

    response = add_user(owner, "store_keeper").get("/reports/stock-register")

    assert response.json()["rows"][0]["qty"] == "5.000"
    assert "value" not in response.text.lower()


def test_unknown_report_is_not_found(owner):
    assert owner.get("/reports/unknown").status_code == 404


@pytest.mark.parametrize(
    "params",
    [
        {"from": "2026-05-02", "to": "2026-05-01"},
        {"to": "yesterday"},
        {"location_id": "unknown"},
        {"cursor": "invalid"},
        {"limit": 1001},
    ],
)
def test_invalid_filter_is_refused(owner, params):
    assert owner.get("/reports/stock-register", **params).status_code == 422


def test_required_filter_must_be_given(owner):
    assert list(owner.get("/reports/item-ledger").json()["field_errors"]) == ["item_id"]


def test_unknown_item_is_not_found(owner):
    assert owner.get("/reports/item-ledger", item_id=str(uuid4())).status_code == 404


def test_branch_outside_the_callers_scope_is_not_found(owner):
    viewer = add_other_branch_user(owner, "accountant")

    assert viewer.get("/reports/stock-register", branch_id=owner.branch_id).status_code == 404


def test_each_page_carries_the_totals_of_all_rows(owner):
    for name in "ABC":
        create_stocked_item(owner, 1, name=name)

    first = owner.get_json("/reports/stock-valuation", limit=2)
    second = owner.get_json("/reports/stock-valuation", limit=2, cursor=first["next_cursor"])

    assert [row["item"] for row in first["rows"] + second["rows"]] == ["A", "B", "C"]
    assert first["totals"] == second["totals"] == {"value": "30.00"}
    assert second["next_cursor"] is None


def test_page_past_the_last_row_carries_the_totals(owner):
    items = [create_stocked_item(owner, 1, name=name) for name in "ABC"]
    cursor = owner.get_json("/reports/stock-valuation", limit=2)["next_cursor"]
    move_stock(owner, items[-1], -1)

    page = owner.get_json("/reports/stock-valuation", limit=2, cursor=cursor)

    assert (page["rows"], page["totals"], page["next_cursor"]) == ([], {"value": "20.00"}, None)


def test_all_rows_ignores_the_page_size(owner):
    for name in "AB":
        create_stocked_item(owner, 1, name=name)

    assert len(owner.get_json("/reports/stock-valuation", limit=1, all_rows=True)["rows"]) == 2


def test_all_rows_is_refused_above_the_export_limit(owner, monkeypatch):
    monkeypatch.setattr("dhuri.core.reports.MAX_EXPORT_ROW_COUNT", 1)
    for name in "AB":
        create_stocked_item(owner, 1, name=name)

    assert owner.get("/reports/stock-valuation", all_rows=True).json()["code"] == "too_many_rows"


def test_donut_merges_its_smallest_points(owner):
    for qty in range(1, 8):
        create_stocked_item(owner, qty, name=f"Item {qty}")

    points = owner.get_json("/reports/stock-valuation")["chart"]["points"]

    assert [(point["label"], *point["values"]) for point in points[-2:]] == [
        ("Item 3", "30.00"),
        ("Others", "30.00"),
    ]


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        (("2026-03-01", "2026-03-31"), ("2026-02-01", "2026-02-28")),
        (("2026-02-01", "2026-02-28"), ("2026-01-01", "2026-01-31")),
        (("2027-04-01", "2028-03-31"), ("2026-04-01", "2027-03-31")),
        (("2026-03-11", "2026-03-20"), ("2026-03-01", "2026-03-10")),
    ],
)
def test_previous_period_has_the_same_number_of_months_or_days(period, expected):
    previous = ReportParams(*map(date.fromisoformat, period)).build_previous_period()

    assert (str(previous.start_date), str(previous.end_date)) == expected
