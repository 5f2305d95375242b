from collections import Counter

import pytest

from dhuri.core.months import get_month_range
from dhuri.gst_returns.gstr2b_comparison import STATUS_LABELS
from dhuri.gst_returns.gstr2b_matching import match_rows
from dhuri.gst_returns.gstr2b_open_entries import (
    build_row_filter,
    list_bills,
    list_open_sources,
    list_portal_rows,
)
from dhuri.gst_returns.gstr2b_versions import remove_amended_rows
from dhuri.gst_returns.periods import ReturnPeriod
from tests.gst_returns.mixed_month import GUJARAT_GSTIN
from tests.gst_returns.random_purchases import MONTHS, record_random_purchases
from tests.support.clients import create_company, read_success
from tests.support.trade_month import run_report

SEEDS = range(5)


def fetch_summary(client, month):
    return client.get_json("/gst/gstr2b-summary", month=month)


def fetch_views(client):
    """Return each view's result for each month."""
    periods = [dict(zip(("from", "to"), get_month_range(month), strict=True)) for month in MONTHS]
    views = {
        name: [run_report(client, name, **period)["rows"] for period in periods]
        for name in ("gstr2b-comparison", "gst-problems")
    }
    return views | {
        "gstr2b-summary": [fetch_summary(client, month)["totals"] for month in MONTHS],
        "gstr3b": [client.get_json("/gst/gstr3b", month=month) for month in MONTHS],
    }


@pytest.fixture(scope="module", params=SEEDS)
def history(http, request):
    """The views after a random sequence, and after its statements are deleted and imported last."""
    client = create_company(http)
    imports = record_random_purchases(client, request.param)
    interleaved_views = fetch_views(client)
    for month in MONTHS:
        [stored_import] = fetch_summary(client, month)["imports"]
        read_success(client.request("DELETE", f"/gstr2b-imports/{stored_import['id']}"))
    with client.open_read_context() as context:
        bills = list_bills(context, list_open_sources(context, ReturnPeriod(GUJARAT_GSTIN)))
    for run_import in imports:
        run_import()
    with client.open_read_context() as context:
        rows = list_portal_rows(context, build_row_filter(context, GUJARAT_GSTIN))
    return {
        "interleaved_views": interleaved_views,
        "reimported_views": fetch_views(client),
        "matches": match_rows(remove_amended_rows(rows), bills),
    }


@pytest.mark.parametrize("name", ["gstr2b-comparison", "gstr2b-summary", "gst-problems", "gstr3b"])
def test_view_does_not_depend_on_the_order_of_bills_and_imports(history, name):
    assert history["interleaved_views"][name] == history["reimported_views"][name]


def test_each_month_shows_the_pairs_of_one_match_over_all_rows_and_bills(history):
    reports = history["interleaved_views"]["gstr2b-comparison"]

    pairs = Counter(
        (month, row["link"]["id"], row["status"], row["remark"])
        for month, rows in zip(MONTHS, reports, strict=True)
        for row in rows
        if row["book_tax"] and row["portal_tax"]
    )

    assert pairs
    assert pairs == Counter(
        (month, str(match.bill["id"]), STATUS_LABELS[match.status], match.remark)
        for match in history["matches"]
        if match.bill
        for month in {f"{match.bill['date']:%Y-%m}", f"{match.portal_row['month_start']:%Y-%m}"}
    )
