from datetime import date

import pytest

from dhuri.report_builder.filters import PERIOD_OPTIONS, build_date_ranges
from tests.report_builder.factories import build_filter, fetch_result, request_result
from tests.support.clients import add_user, create_company
from tests.support.documents import build_charge, create_draft
from tests.support.factories import (
    create_item,
    create_location,
    create_party,
    create_stocked_item,
    move_stock,
)
from tests.support.reports import read_cells
from tests.support.responses import read_error

INVOICES = [
    build_filter("kind", "one_of", ["INVOICE"]),
    build_filter("status", "one_of", ["approved", "partially_done", "done"]),
]
GROUPED_STOCK = [
    ("Main store", None, "heading"),
    ("Bolt 100%", "4.000", None),
    ("Nut", "6.000", None),
    ("Main store total", "10.000", "subtotal"),
    ("Shop floor", None, "heading"),
    ("Bolt 100%", "1.000", None),
    ("Shop floor total", "1.000", "subtotal"),
]


@pytest.fixture(scope="module")
def stocked_owner(http):
    client = create_company(http)
    create_stocked_item(client, 6, name="Nut", sku="N-1", barcode="890")
    bolt = create_stocked_item(client, 4, name="Bolt 100%", sku="00420")
    move_stock(client, bolt, 1, unit_cost=10, location_id=create_location(client)["id"])
    return client


def test_lists_related_names_with_totals(stocked_owner):
    columns = ["sku", "location", "unit", "qty"]

    table = fetch_result(
        stocked_owner, "stock_balances", columns, sort_by="qty", is_descending=True
    )

    assert read_cells(table, *columns) == [
        ("N-1", "Main store", "pcs", "6.000"),
        ("00420", "Main store", "pcs", "4.000"),
        ("00420", "Shop floor", "pcs", "1.000"),
    ]
    assert table["totals"] == {"qty": "11.000"}


@pytest.mark.parametrize("limit", [1, 2, 100])
def test_pages_hold_each_heading_and_subtotal_once(stocked_owner, limit):
    cells, cursor = [], ""
    while cursor is not None:
        params = {"limit": limit, "cursor": cursor}
        page = fetch_result(
            stocked_owner,
            "stock_balances",
            ["item", "qty"],
            params,
            group_by="location",
            sort_by="item",
        )
        cells += read_cells(page, "item", "qty", "style")
        cursor = page["next_cursor"]

    assert cells == GROUPED_STOCK


def test_list_past_the_row_limit_has_no_partial_totals(stocked_owner, monkeypatch):
    monkeypatch.setattr("dhuri.report_builder.results.MAX_EXPORT_ROW_COUNT", 1)

    table = fetch_result(stocked_owner, "stock_balances", ["qty"], {"limit": 1})

    assert (table["row_count"], table["totals"]) == (2, {})


def test_lines_keep_their_order_across_pages(owner):
    lines = [build_charge(1, name=name) for name in "ABCD"]
    create_draft(owner, "QUOTE", create_party(owner), lines)

    first_page = fetch_result(owner, "document_lines", ["name"], {"limit": 2})
    params = {"limit": 2, "cursor": first_page["next_cursor"]}
    rows = first_page["rows"] + fetch_result(owner, "document_lines", ["name"], params)["rows"]

    assert [row["name"] for row in rows] == ["A", "B", "C", "D"]


def test_export_ignores_the_page_limit(stocked_owner):
    table = fetch_result(stocked_owner, "stock_balances", ["item"], {"limit": 1, "all_rows": True})

    assert len(table["rows"]) == 3


@pytest.mark.parametrize(
    ("field_filter", "expected"),
    [
        (build_filter("name", "contains", "%"), ["Bolt 100%"]),
        (build_filter("name", "contains", "' OR 1=1 --"), []),
        (build_filter("name", "equals", "nut"), ["Nut"]),
        (build_filter("barcode", "not_equals", "890"), ["Bolt 100%"]),
        (build_filter("barcode", "is_empty"), ["Bolt 100%"]),
        (build_filter("barcode", "is_not_empty"), ["Nut"]),
        (build_filter("gst_rate", "at_least", 18), ["Bolt 100%", "Nut"]),
        (build_filter("gst_rate", "greater_than", "18"), []),
        (build_filter("archived", "one_of", ["no"]), ["Bolt 100%", "Nut"]),
    ],
)
def test_filter_selects_rows(stocked_owner, field_filter, expected):
    table = fetch_result(stocked_owner, "items", ["name"], filters=[field_filter], sort_by="name")

    assert [row["name"] for row in table["rows"]] == expected


def test_summary_groups_dates_by_month(trade_month_owner):
    table = fetch_result(
        trade_month_owner,
        "documents",
        ["number", "subtotal"],
        filters=INVOICES,
        group_by="date",
        is_summary=True,
    )

    assert read_cells(table, "group_value", "record_count", "subtotal") == [
        ("Jun 2026", 3, "115500.00")
    ]


def test_summary_sorts_groups_by_their_total(trade_month_owner):
    layout = {"group_by": "party", "is_summary": True, "sort_by": "taxable", "is_descending": True}

    table = fetch_result(
        trade_month_owner, "document_lines", ["taxable"], filters=INVOICES, **layout
    )

    assert read_cells(table, "group_value", "taxable") == [
        ("Deccan Pumps", "80000.00"),
        ("Sagar Tractors", "30000.00"),
        ("Counter sales", "5500.00"),
    ]


@pytest.mark.parametrize("group_by", ["date", "kind", "party", "party_gstin", "is_opening"])
def test_summary_row_links_to_its_own_rows(trade_month_owner, group_by):
    groups = fetch_result(
        trade_month_owner, "documents", ["total"], group_by=group_by, is_summary=True
    )

    tables = [
        fetch_result(trade_month_owner, "documents", ["total"], **row["link"])
        for row in groups["rows"]
    ]

    actual = [(table["row_count"], table["totals"]["total"]) for table in tables]
    assert actual == read_cells(groups, "record_count", "total")


def test_timestamp_is_reported_as_its_business_date(owner):
    move_stock(owner, create_item(owner), 1, unit_cost=1, at="2026-05-31T19:00:00Z")

    table = fetch_result(owner, "stock_layers", ["received_at"])

    assert read_cells(table, "received_at") == [("2026-06-01",)]


def test_relative_periods_follow_the_financial_year():
    date_ranges = build_date_ranges(date(2027, 1, 8), year_start_month=4)

    assert date_ranges.keys() == PERIOD_OPTIONS.keys()
    assert date_ranges["last_month"] == (date(2026, 12, 1), date(2026, 12, 31))
    assert date_ranges["last_year"] == (date(2025, 4, 1), date(2026, 3, 31))


@pytest.mark.parametrize("role_key", [None, "accountant"])
def test_every_listed_field_can_be_shown_and_grouped(trade_month_owner, role_key):
    client = (
        add_user(trade_month_owner, role_key, branch_ids=[trade_month_owner.branch_id])
        if role_key
        else trade_month_owner
    )
    for dataset in client.list_records("/report-datasets"):
        keys = [field["key"] for field in dataset["fields"]]
        for columns in (keys[:20], keys[-20:]):
            table = fetch_result(
                client, dataset["name"], columns, group_by=keys[0], sort_by=keys[1]
            )

            assert [column["key"] for column in table["columns"]][-len(columns) :] == columns


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"entity": "identities"}, "entity"),
        ({"columns": ["name", "company_id"]}, "columns"),
        ({"columns": []}, "columns"),
        ({"group_by": "id"}, "group_by"),
        ({"group_by": "reorder_level"}, "group_by"),
        ({"sort_by": "name; DROP TABLE items"}, "sort_by"),
        ({"filters": [build_filter("revision", "equals", "1")]}, "filters.0.field"),
        ({"filters": [build_filter("name", "at_least", "1")]}, "filters.0.operator"),
        ({"filters": [build_filter("sale_rate", "at_least", "NaN")]}, "filters.0.value"),
        ({"filters": [build_filter("sale_rate", "at_least", "1e999")]}, "filters.0.value"),
        ({"filters": [build_filter("name", "equals", ["a"])]}, "filters.0.value"),
        ({"filters": [build_filter("uom", "one_of", ["XYZ"])]}, "filters.0.value"),
    ],
)
def test_invalid_definition_is_refused_at_its_field(stocked_owner, overrides, expected_field):
    response = request_result(stocked_owner, **{"entity": "items", "columns": ["name"]} | overrides)

    assert read_error(response) == (422, "invalid_input", expected_field)
