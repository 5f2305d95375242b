"""The returns as sheets of rows, which the app writes to an XLSX file."""

from collections.abc import Sequence

from dhuri.core.context import ReadContext
from dhuri.core.reports import Column
from dhuri.core.tables import Record
from dhuri.gst_returns import gstr3b
from dhuri.gst_returns.amounts import group_rows
from dhuri.gst_returns.gstr1 import build_gstr1
from dhuri.gst_returns.outward import Section
from dhuri.gst_returns.periods import resolve_period
from dhuri.gst_returns.portal_files import build_file_stem
from dhuri.gst_returns.report_columns import (
    AMOUNT_COLUMNS,
    BUYER_COLUMNS,
    CODE,
    DATE,
    HSN_COLUMNS,
    MONEY,
    NUMBER_COLUMNS,
    NUMBER_RANGE_COLUMNS,
    PLACE_OF_SUPPLY_COLUMN,
    RATE_COLUMN,
    TAX_COLUMNS,
    format_state,
)
from dhuri.gst_returns.schemas import ReturnQuery, ReturnSheet, ReturnWorkbook
from dhuri.gst_returns.tax_history import calculate_period_set_off

TYPE_COLUMN = Column("supply_type", "Type", CODE)
LABEL_COLUMN = Column("label", "Details")
DOCUMENT_COLUMNS = (
    *NUMBER_COLUMNS,
    Column("total", "Document value", MONEY),
    PLACE_OF_SUPPLY_COLUMN,
    TYPE_COLUMN,
    RATE_COLUMN,
    *AMOUNT_COLUMNS,
)
SECTION_COLUMNS: dict[Section, Sequence[Column]] = {
    Section.B2B: (*BUYER_COLUMNS, *DOCUMENT_COLUMNS),
    Section.B2CL: DOCUMENT_COLUMNS,
    Section.B2CS: (PLACE_OF_SUPPLY_COLUMN, RATE_COLUMN, *AMOUNT_COLUMNS),
    Section.REGISTERED_NOTES: (*BUYER_COLUMNS, *DOCUMENT_COLUMNS),
    Section.UNREGISTERED_NOTES: DOCUMENT_COLUMNS,
    Section.EXPORTS: (
        *DOCUMENT_COLUMNS,
        Column("port_code", "Port code", CODE),
        Column("shipping_bill_number", "Shipping bill number", CODE),
        Column("shipping_bill_date", "Shipping bill date", DATE),
    ),
    Section.NIL: (
        TYPE_COLUMN,
        Column("nil_rated", "Nil-rated", MONEY),
        Column("exempt", "Exempt", MONEY),
        Column("non_gst", "Non-GST", MONEY),
    ),
}
UNTAXED_PURCHASE_COLUMNS = (
    Column("ty", "Type", CODE),
    Column("inter", "Between states", MONEY),
    Column("intra", "Within the state", MONEY),
)
SET_OFF_COLUMNS = (
    Column("tax", "Tax"),
    Column("liability", "Tax on sales", MONEY),
    Column("reverse_charge", "Reverse charge", MONEY),
    Column("paid_by_igst", "Paid by IGST credit", MONEY),
    Column("paid_by_cgst", "Paid by CGST credit", MONEY),
    Column("paid_by_sgst", "Paid by SGST credit", MONEY),
    Column("cash", "To pay in cash", MONEY),
    Column("opening_credit", "Credit brought forward", MONEY),
    Column("new_credit", "Credit of the period", MONEY),
    Column("closing_credit", "Credit carried forward", MONEY),
)


def build_sheet(name: str, columns: Sequence[Column], rows: Sequence[Record]) -> ReturnSheet:
    sheet_rows = [{column.key: row[column.key] for column in columns} for row in rows]
    if PLACE_OF_SUPPLY_COLUMN in columns:
        for row in sheet_rows:
            row["place_of_supply"] = format_state(row["place_of_supply"])
    return ReturnSheet(name=name, columns=list(map(vars, columns)), rows=sheet_rows)


def build_gstr1_workbook(context: ReadContext, query: ReturnQuery) -> ReturnWorkbook:
    period = resolve_period(context, query)
    gstr1 = build_gstr1(context, period)
    hsn_rows = group_rows(gstr1.hsn_rows, "is_registered")
    sheets = [
        *(
            build_sheet(key, columns, gstr1.sections[key])
            for key, columns in SECTION_COLUMNS.items()
        ),
        build_sheet("hsn(b2b)", HSN_COLUMNS, hsn_rows[True]),
        build_sheet("hsn(b2c)", HSN_COLUMNS, hsn_rows[False]),
        build_sheet("docs", NUMBER_RANGE_COLUMNS, gstr1.number_ranges),
    ]
    return ReturnWorkbook(file_name=build_file_stem("GSTR1", period), sheets=sheets)


def build_gstr3b_workbook(context: ReadContext, query: ReturnQuery) -> ReturnWorkbook:
    period = resolve_period(context, query)
    outward = gstr3b.sum_outward_supplies(context, period)
    inward = gstr3b.sum_inward_supplies(context, period)
    set_off_rows = [
        row.model_dump() | {"tax": row.tax.upper()}
        for row in calculate_period_set_off(context, period)
    ]
    sheets = [
        build_sheet(
            "3.1 Supplies",
            (LABEL_COLUMN, *AMOUNT_COLUMNS),
            gstr3b.build_supply_table(outward, inward),
        ),
        build_sheet(
            "3.2 Inter-state",
            (LABEL_COLUMN, PLACE_OF_SUPPLY_COLUMN, *AMOUNT_COLUMNS[:2]),
            gstr3b.build_inter_state_table(outward),
        ),
        build_sheet("4 Credit", (LABEL_COLUMN, *TAX_COLUMNS), gstr3b.build_credit_table(inward)),
        build_sheet(
            "5 Untaxed purchases",
            UNTAXED_PURCHASE_COLUMNS,
            gstr3b.build_untaxed_purchase_table(context, period),
        ),
        build_sheet("6.1 Payment", SET_OFF_COLUMNS, set_off_rows),
    ]
    return ReturnWorkbook(file_name=build_file_stem("GSTR3B", period), sheets=sheets)
