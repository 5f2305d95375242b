"""The GST registers, the GSTR-2B comparison and the pre-filing list, as reports."""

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
from dhuri.gst_returns.amounts import AMOUNT_FIELDS, build_amount_sums, sum_amounts, sum_tax
from dhuri.gst_returns.gstr2b_reconciliation import STATUS_LABELS, reconcile_period
from dhuri.gst_returns.hsn import sum_by_hsn
from dhuri.gst_returns.inward import IS_ISSUED_PURCHASE, select_inward_supplies
from dhuri.gst_returns.issued_documents import list_number_ranges
from dhuri.gst_returns.outward import (
    HEADER_FIELDS,
    SECTION_LABELS,
    build_outward_filter,
    build_period_filter,
    select_outward_documents,
    select_outward_lines,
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


def fetch_register(
    context: ReadContext, params: ReportParams, entries: Subquery, amounts: Subquery | None = None
) -> ReportResult:
    """`amounts` is a cheaper source of the totals: `party_id` and AMOUNT_FIELDS of `entries`."""

    def build_party_filter(source: Subquery) -> ColumnElement[bool]:
        return source.c.party_id == params.party_id if params.party_id else true()

    amounts = entries if amounts is None else amounts
    summary = select(func.count().label("row_count"), *build_amount_sums(amounts))
    [totals] = context.fetch_rows(summary.where(build_party_filter(amounts)))
    row_count = totals.pop("row_count")
    if params.limit is None:
        require_exportable_row_count(row_count)

    statement = select(entries).where(build_party_filter(entries))
    statement = statement.order_by(*entries.c["date", "number", "id"])
    rows = context.fetch_rows(statement.offset(params.offset).limit(params.limit))
    for row in rows:
        row["link"] = RecordLink(row.get("ref_type", "document"), row["id"])
        row["place_of_supply"] = format_state(row["place_of_supply"])
    return ReportResult(rows, totals, Headline("GST", sum_tax(totals)), row_count=row_count)


def build_sales_register(context: ReadContext, params: ReportParams) -> ReportResult:
    """With a `section`, each document shows only the lines that belong to it."""
    if section := params.choices.get("section"):
        lines = select_outward_lines(context, get_period(params))
        keys = lines.c[HEADER_FIELDS]
        statement = select(*keys, *build_amount_sums(lines)).where(lines.c.section == section)
        return fetch_register(context, params, statement.group_by(*keys).subquery())
    return fetch_register(context, params, select_outward_documents(context, get_period(params)))


def build_purchase_register(context: ReadContext, params: ReportParams) -> ReportResult:
    period = get_period(params)
    amounts = select_inward_supplies(context, period, ("party_id", *AMOUNT_FIELDS))
    result = fetch_register(context, params, select_inward_supplies(context, period), amounts)
    for row in result.rows:
        remarks = {
            "Reverse charge": row["is_reverse_charge"],
            "No credit": not row["has_input_credit"],
        }
        row["remark"] = ", ".join(remark for remark, applies in remarks.items() if applies)
    return result


def build_hsn_register(context: ReadContext, params: ReportParams) -> ReportResult:
    period = get_period(params)
    if params.choices["side"] == "sales":
        rows = sum_by_hsn(context, build_outward_filter(context, period))
    else:
        rows = sum_by_hsn(context, build_period_filter(context, period) & IS_ISSUED_PURCHASE)
    for row in rows:
        row.update(hsn=row["hsn"] or "No HSN", trade="B2B" if row["is_registered"] else "B2C")
    return ReportResult(rows, headline=Headline("Taxable value", sum_amounts(rows)["taxable"]))


def build_issued_documents(context: ReadContext, params: ReportParams) -> ReportResult:
    return ReportResult(list_number_ranges(context, get_period(params)))


def build_problem_list(context: ReadContext, params: ReportParams) -> ReportResult:
    return fetch_problem_page(context, get_period(params), params)


def build_gstr2b_comparison(context: ReadContext, params: ReportParams) -> ReportResult:
    matches = reconcile_period(context, get_period(params))
    matches.sort(key=lambda match: (match.entry["supplier_name"], match.entry["bill_date"]))
    rows = [
        {
            **match.entry,
            "status": label,
            "remark": match.remark,
            "book_tax": match.bill and sum_tax(match.bill),
            "portal_tax": match.portal_row and sum_tax(match.portal_row),
            "link": match.bill and RecordLink(match.bill["ref_type"], match.bill["id"]),
        }
        for status, label in STATUS_LABELS.items()
        if params.choices.get("status") in (None, status)
        for match in matches
        if match.status == status
    ]
    return ReportResult(rows)


FILTERS = (PERIOD_FILTER, Filter("choice", "gstin", "GSTIN", list_registrations, is_required=True))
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
        filters=[*FILTERS, Filter("choice", "status", "Result", STATUS_LABELS)],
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
        filters=FILTERS,
        columns=[
            Column("message", "Problem"),
            Column("severity", "Action"),
            *NUMBER_COLUMNS,
            Column("party_name", "Party"),
        ],
        build=build_problem_list,
    ),
]
