"""The GST registers, the GSTR-2B comparison and the pre-filing list, as reports."""

from collections.abc import Callable
from dataclasses import replace
from functools import partial

from sqlalchemy import ColumnElement, Subquery, func, select, true

from dhuri.core.context import ReadContext
from dhuri.core.reports import (
    PARTY_FILTER,
    PERIOD_FILTER,
    Column,
    Filter,
    Headline,
    RecordLink,
    Report,
    ReportParams,
    ReportResult,
    require_exportable_row_count,
)
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import AMOUNT_FIELDS, build_amount_sums, sum_amounts, sum_tax
from dhuri.gst_returns.gstr2b_comparison import STATUS_LABELS, fetch_comparison_page
from dhuri.gst_returns.hsn import sum_by_hsn
from dhuri.gst_returns.inward import INWARD_KINDS, select_inward_supplies
from dhuri.gst_returns.issued_documents import list_number_ranges
from dhuri.gst_returns.outward import (
    OUTWARD_KINDS,
    SECTION_LABELS,
    select_outward_documents,
    select_section_documents,
)
from dhuri.gst_returns.periods import ReturnPeriod, list_registrations
from dhuri.gst_returns.permissions import RETURN_PERMISSIONS
from dhuri.gst_returns.problems import fetch_problem_page
from dhuri.gst_returns.report_columns import (
    AMOUNT_COLUMNS,
    BUYER_COLUMNS,
    CODE,
    HSN_COLUMNS,
    MONEY,
    NUMBER_COLUMNS,
    NUMBER_RANGE_COLUMNS,
    PLACE_OF_SUPPLY_COLUMN,
    SUPPLIER_BILL_COLUMNS,
    format_state,
)


def get_period(params: ReportParams) -> ReturnPeriod:
    return ReturnPeriod(params.choices["gstin"], params.start_date, params.end_date)


EntrySource = Callable[[ReturnPeriod], Subquery]


def fetch_register(
    context: ReadContext,
    params: ReportParams,
    select_entries: EntrySource,
    select_amounts: EntrySource | None = None,
) -> ReportResult:
    """`select_amounts` is a cheaper source of `date`, `party_id` and AMOUNT_FIELDS."""

    def build_party_filter(source: Subquery) -> ColumnElement[bool]:
        return source.c.party_id == params.party_id if params.party_id else true()

    amounts = (select_amounts or select_entries)(get_period(params))
    summary = select(amounts.c.date, func.count().label("row_count"), *build_amount_sums(amounts))
    days = context.fetch_rows(
        summary.where(build_party_filter(amounts)).group_by(amounts.c.date).order_by(amounts.c.date)
    )
    totals = sum_amounts(days)
    row_dates = [day["date"] for day in days for _ in range(day["row_count"])]
    if params.limit is None:
        require_exportable_row_count(len(row_dates))

    rows: list[Record] = []
    # Only the dates on the page are read in full and sorted.
    if page_dates := row_dates[params.offset :][: params.limit]:
        entries = select_entries(
            ReturnPeriod(params.choices["gstin"], page_dates[0], page_dates[-1])
        )
        statement = select(entries).where(build_party_filter(entries))
        statement = statement.order_by(*entries.c["date", "number", "id"]).limit(params.limit)
        rows = context.fetch_rows(statement.offset(params.offset - row_dates.index(page_dates[0])))
    for row in rows:
        row["link"] = RecordLink(row.get("ref_type", "document"), row["id"])
        row["place_of_supply"] = format_state(row["place_of_supply"])
    return ReportResult(rows, totals, Headline("GST", sum_tax(totals)), row_count=len(row_dates))


def build_sales_register(context: ReadContext, params: ReportParams) -> ReportResult:
    """With a `section`, each document shows only the lines that belong to it."""
    if section := params.choices.get("section"):
        select_entries = partial(select_section_documents, context, section=section)
        return fetch_register(context, params, select_entries)
    return fetch_register(context, params, partial(select_outward_documents, context))


def build_purchase_register(context: ReadContext, params: ReportParams) -> ReportResult:
    select_entries = partial(select_inward_supplies, context)
    select_amounts = partial(select_entries, field_names=("date", "party_id", *AMOUNT_FIELDS))
    result = fetch_register(context, params, select_entries, select_amounts)
    for row in result.rows:
        remarks = {
            "Reverse charge": row["is_reverse_charge"],
            "No credit": not row["has_input_credit"],
        }
        row["remark"] = ", ".join(remark for remark, applies in remarks.items() if applies)
    return result


def build_hsn_register(context: ReadContext, params: ReportParams) -> ReportResult:
    kinds = OUTWARD_KINDS if params.choices["side"] == "sales" else INWARD_KINDS
    rows = sum_by_hsn(context, get_period(params), kinds)
    for row in rows:
        row.update(hsn=row["hsn"] or "No HSN", trade="B2B" if row["is_registered"] else "B2C")
    return ReportResult(rows, headline=Headline("Taxable value", sum_amounts(rows)["taxable"]))


def build_issued_documents(context: ReadContext, params: ReportParams) -> ReportResult:
    return ReportResult(list_number_ranges(context, get_period(params)))


def build_problem_list(context: ReadContext, params: ReportParams) -> ReportResult:
    return fetch_problem_page(context, get_period(params), params)


def build_gstr2b_comparison(context: ReadContext, params: ReportParams) -> ReportResult:
    return fetch_comparison_page(context, get_period(params), params.choices.get("status"), params)


GSTIN_FILTER = Filter("choice", "gstin", "GSTIN", list_registrations, is_required=True)
FILTERS = (PERIOD_FILTER, GSTIN_FILTER)
RETURN_FILTERS = (replace(PERIOD_FILTER, opens_on_last_month=True), GSTIN_FILTER)
SIDE_LABELS = {"sales": "Sales", "purchases": "Purchases"}

define_report = partial(Report, section="GST", permissions=RETURN_PERMISSIONS)

REPORTS = [
    define_report(
        name="gst-sales-register",
        title="GST sales register",
        description="Invoices, credit notes and taxed transfers",
        icon="book-arrow-up-outline",
        filters=[
            *FILTERS,
            Filter("choice", "section", "GSTR-1 table", SECTION_LABELS),
            PARTY_FILTER,
        ],
        columns=[*NUMBER_COLUMNS, *BUYER_COLUMNS, PLACE_OF_SUPPLY_COLUMN, *AMOUNT_COLUMNS],
        build=build_sales_register,
    ),
    define_report(
        name="gst-purchase-register",
        title="GST purchase register",
        description="Bills, debit notes and expenses with GST",
        icon="book-arrow-down-outline",
        filters=[*FILTERS, PARTY_FILTER],
        columns=[
            *NUMBER_COLUMNS,
            *SUPPLIER_BILL_COLUMNS,
            Column("remark", "Remark"),
            *AMOUNT_COLUMNS,
        ],
        build=build_purchase_register,
    ),
    define_report(
        name="gst-hsn-register",
        title="HSN register",
        description="Quantity, value and tax by HSN code and rate",
        icon="format-list-numbered",
        filters=[*FILTERS, Filter("choice", "side", "Trade", SIDE_LABELS, is_required=True)],
        columns=[Column("trade", "Type", CODE), *HSN_COLUMNS],
        build=build_hsn_register,
    ),
    define_report(
        name="gst-documents-issued",
        title="Documents issued",
        description="Number ranges of invoices, notes and challans",
        icon="counter",
        filters=FILTERS,
        columns=NUMBER_RANGE_COLUMNS,
        build=build_issued_documents,
    ),
    define_report(
        name="gstr2b-comparison",
        title="GSTR-2B match",
        description="Each bill beside what its supplier reported",
        icon="compare-horizontal",
        filters=[*RETURN_FILTERS, Filter("choice", "status", "Result", STATUS_LABELS)],
        columns=[
            *SUPPLIER_BILL_COLUMNS,
            Column("status", "Result"),
            Column("remark", "Remark"),
            Column("portal_tax", "GST in GSTR-2B", MONEY, is_summed=True, is_key_figure=True),
            Column("book_tax", "GST in books", MONEY, is_summed=True, is_key_figure=True),
        ],
        build=build_gstr2b_comparison,
    ),
    define_report(
        name="gst-problems",
        title="Checks before filing",
        description="What to correct before the returns go in",
        icon="clipboard-alert-outline",
        filters=RETURN_FILTERS,
        columns=[
            Column("message", "Problem"),
            Column("severity", "Action"),
            *NUMBER_COLUMNS,
            Column("party_name", "Party"),
        ],
        build=build_problem_list,
    ),
]
