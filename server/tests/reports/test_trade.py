import pytest

from tests.support.clients import add_user
from tests.support.documents import (
    build_charge,
    build_line,
    build_source_line,
    convert_document,
    run_action,
    submit_document,
)
from tests.support.factories import add_other_branch_user, create_party, create_stocked_item
from tests.support.reports import read_cells
from tests.support.trade_month import TRADE_MONTH


@pytest.mark.parametrize("view", ["by-month", "by-item", "by-party", "register"])
@pytest.mark.parametrize(
    ("side", "period", "expected"),
    [
        ("sales", TRADE_MONTH, "110500.00"),
        ("sales", {"from": "2026-06-06", "to": "2026-06-20"}, "80500.00"),
        ("sales", {"from": "2026-05-20", "to": "2026-06-08"}, "110000.00"),
        ("sales", {"from": "2026-06-11", "to": "2026-06-14"}, "-5000.00"),
        ("purchases", TRADE_MONTH, "90000.00"),
    ],
)
def test_every_view_has_the_same_total(trade_month_owner, view, side, period, expected):
    table = trade_month_owner.get_json(f"/reports/{side}-{view}", **period)

    assert table["totals"]["amount"] == table["headline"]["value"] == expected
    assert sum(float(row["amount"]) for row in table["rows"]) == float(expected)


def test_parties_are_ranked_and_compared_with_the_previous_period(trade_month_owner):
    table = trade_month_owner.get_json(
        "/reports/sales-by-party", **{"from": "2026-06-08", "to": "2026-06-14"}
    )

    assert read_cells(table, "party", "amount", "previous", "change_pct") == [
        ("Deccan Pumps", "80000.00", None, None),
        ("Counter sales", "5500.00", None, None),
        ("Sagar Tractors", "-5000.00", "30000.00", "-116.7"),
    ]
    assert table["headline"]["previous_value"] == "30000.00"


def test_charges_without_an_item_share_one_row(trade_month_owner):
    table = trade_month_owner.get_json("/reports/purchases-by-item", **TRADE_MONTH)

    assert read_cells(table, "item", "qty", "amount") == [
        ("Bearing", "100.000", "50000.00"),
        ("Other charges", None, "40000.00"),
    ]


def test_items_of_one_party_are_net_of_returns(trade_month_owner):
    [sagar] = [
        row for row in trade_month_owner.list_records("/parties") if row["name"] == "Sagar Tractors"
    ]

    table = trade_month_owner.get_json(
        "/reports/sales-by-item", party_id=sagar["id"], **TRADE_MONTH
    )

    assert read_cells(table, "qty", "amount") == [("25.000", "25000.00")]


def test_totals_and_chart_cover_rows_beyond_the_page(trade_month_owner):
    table = trade_month_owner.get_json("/reports/sales-by-party", limit=1, **TRADE_MONTH)

    assert (table["row_count"], table["totals"]["amount"]) == (3, "110500.00")
    assert [point["values"] for point in table["chart"]["points"]] == [["80000.00"], ["30500.00"]]


def test_register_pages_start_with_the_newest_document(owner):
    party = create_party(owner)
    for date, rate in (("2026-06-20", 100), ("2026-06-10", 200), ("2026-06-10", 300)):
        submit_document(owner, "INVOICE", party, [build_charge(rate)], date=date)

    first = owner.get_json("/reports/sales-register", limit=2, **TRADE_MONTH)
    second = owner.get_json("/reports/sales-register", cursor=first["next_cursor"], **TRADE_MONTH)

    amounts = [row["amount"] for row in first["rows"] + second["rows"]]
    assert (amounts, first["row_count"]) == (["100.00", "300.00", "200.00"], 3)


def test_trend_includes_a_month_without_sales(owner):
    party = create_party(owner)
    for date, rate in (("2026-04-30", 100), ("2026-06-01", 300)):
        submit_document(owner, "INVOICE", party, [build_charge(rate)], date=date)

    table = owner.get_json("/reports/sales-by-month", **{"from": "2026-04-01", "to": "2026-06-30"})

    assert read_cells(table, "month", "amount") == [
        ("Apr 2026", "100.00"),
        ("May 2026", "0"),
        ("Jun 2026", "300.00"),
    ]


def test_sales_of_other_branches_are_absent(trade_month_owner):
    viewer = add_other_branch_user(trade_month_owner, "sales")

    assert viewer.get_json("/reports/sales-by-item", **TRADE_MONTH)["rows"] == []


@pytest.mark.parametrize("name", ["item-margin", "purchases-by-item", "purchases-register"])
def test_report_of_costs_needs_the_cost_permission(trade_month_owner, name):
    viewer = add_user(trade_month_owner, permissions=["invoice.view", "purchase_bill.view"])

    assert viewer.get(f"/reports/{name}").status_code == 403


def test_margin_is_net_of_returns_and_cancellations(trade_month_owner):
    table = trade_month_owner.get_json("/reports/item-margin", **TRADE_MONTH)

    assert read_cells(table, "qty", "amount", "cost", "margin", "margin_pct") == [
        ("70.000", "110500.00", "35000.00", "75500.00", "68.3")
    ]


def test_invoices_of_a_challan_share_its_exact_cost(owner):
    item = create_stocked_item(owner, 3, unit_cost="3.333333")
    challan = submit_document(owner, "DELIVERY_CHALLAN", create_party(owner), [build_line(item, 3)])
    lines = [build_source_line(challan, 1)]
    invoices = [convert_document(owner, challan, "INVOICE", lines=lines) for _ in range(3)]
    run_action(owner, invoices[-1], "cancel")
    convert_document(owner, challan, "INVOICE", lines=lines)

    assert owner.get_json("/reports/item-margin", **TRADE_MONTH)["totals"]["cost"] == "10.00"
