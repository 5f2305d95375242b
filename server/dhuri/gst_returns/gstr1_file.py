"""GSTR-1 as the JSON that the portal's offline upload takes."""

from collections.abc import Sequence

from dhuri.core.context import ReadContext
from dhuri.core.money import round_money
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import group_rows
from dhuri.gst_returns.gstr1 import build_gstr1
from dhuri.gst_returns.outward import Section
from dhuri.gst_returns.periods import resolve_period
from dhuri.gst_returns.portal_files import (
    INTER_STATE_FIELDS,
    build_file_stem,
    build_portal_file,
    format_amounts,
    format_return_period,
    omit_blank_values,
)
from dhuri.gst_returns.schemas import PortalFile, ReturnQuery

DATE_FORMAT = "%d-%m-%Y"
INTRA_STATE_FIELDS = ("taxable", "cgst", "sgst")
MAX_DESCRIPTION_LENGTH = 30

Rows = Sequence[Record]


def build_gstr1_file(context: ReadContext, query: ReturnQuery) -> PortalFile:
    period = resolve_period(context, query)
    gstr1 = build_gstr1(context, period)

    def group_documents(section: Section, field_name: str) -> list[tuple[str, list[list[Record]]]]:
        groups = group_rows(gstr1.sections[section], field_name)
        return [(key, list(group_rows(rows, "id").values())) for key, rows in groups.items()]

    content = {
        "gstin": period.gstin,
        "fp": format_return_period(period),
        "b2b": [
            {"ctin": gstin, "inv": [format_invoice(rows) | format_terms(rows[0]) for rows in group]}
            for gstin, group in group_documents(Section.B2B, "party_gstin")
        ],
        "b2cl": [
            {"pos": state_code, "inv": list(map(format_invoice, group))}
            for state_code, group in group_documents(Section.B2CL, "place_of_supply")
        ],
        "b2cs": list(map(format_small_sales, gstr1.sections[Section.B2CS])),
        "exp": [
            {"exp_typ": supply_type, "inv": list(map(format_export, group))}
            for supply_type, group in group_documents(Section.EXPORTS, "supply_type")
        ],
        "cdnr": [
            {"ctin": gstin, "nt": [format_note(rows) | format_terms(rows[0]) for rows in group]}
            for gstin, group in group_documents(Section.REGISTERED_NOTES, "party_gstin")
        ],
        "cdnur": [
            format_unregistered_note(rows)
            for rows in group_rows(gstr1.sections[Section.UNREGISTERED_NOTES], "id").values()
        ],
        "nil": omit_blank_values({"inv": list(map(format_nil_row, gstr1.sections[Section.NIL]))}),
        "hsn": omit_blank_values(format_hsn_tables(gstr1.hsn_rows)),
        "doc_issue": omit_blank_values({"doc_det": format_number_ranges(gstr1.number_ranges)}),
    }
    return build_portal_file(build_file_stem("GSTR1", period), omit_blank_values(content))


def format_rate_row(row: Record) -> Record:
    field_names = INTER_STATE_FIELDS if row["is_inter_state"] else INTRA_STATE_FIELDS
    return {"rt": row["gst_rate"], **format_amounts(row, field_names)}


def format_document(rows: Rows, number_key: str, date_key: str) -> Record:
    return {
        number_key: rows[0]["number"],
        date_key: rows[0]["date"].strftime(DATE_FORMAT),
        "val": rows[0]["total"],
        "itms": [
            {"num": index, "itm_det": format_rate_row(row)} for index, row in enumerate(rows, 1)
        ],
    }


def format_invoice(rows: Rows) -> Record:
    return format_document(rows, "inum", "idt")


def format_note(rows: Rows) -> Record:
    return {"ntty": "C", **format_document(rows, "nt_num", "nt_dt")}


def format_terms(row: Record) -> Record:
    return {"pos": row["place_of_supply"], "rchrg": "N", "inv_typ": row["supply_type"]}


def format_export(rows: Rows) -> Record:
    bill_date = rows[0]["shipping_bill_date"]
    export_fields = {
        "sbpcode": rows[0]["port_code"],
        "sbnum": rows[0]["shipping_bill_number"],
        "sbdt": bill_date and bill_date.strftime(DATE_FORMAT),
        "itms": list(map(format_rate_row, rows)),
    }
    return format_invoice(rows) | omit_blank_values(export_fields)


def format_unregistered_note(rows: Rows) -> Record:
    note = {"typ": rows[0]["supply_type"], **format_note(rows)}
    return note if rows[0]["is_export"] else note | {"pos": rows[0]["place_of_supply"]}


def format_small_sales(row: Record) -> Record:
    return {
        "sply_ty": "INTER" if row["is_inter_state"] else "INTRA",
        "typ": "OE",
        "pos": row["place_of_supply"],
        **format_rate_row(row),
    }


def format_nil_row(row: Record) -> Record:
    return {
        "sply_ty": row["supply_type"],
        "nil_amt": row["nil_rated"],
        "expt_amt": row["exempt"],
        "ngsup_amt": row["non_gst"],
    }


def format_hsn_tables(rows: Rows) -> Record:
    groups = group_rows(rows, "is_registered")
    return {"hsn_b2b": format_hsn_rows(groups[True]), "hsn_b2c": format_hsn_rows(groups[False])}


def format_hsn_rows(rows: Rows) -> list[Record]:
    return [
        {
            "num": index,
            "hsn_sc": row["hsn"],
            "desc": row["name"][:MAX_DESCRIPTION_LENGTH],
            "uqc": row["uom"],
            # Like every number in the file, a quantity has two decimal places.
            "qty": round_money(row["qty"]),
            "rt": row["gst_rate"],
            **format_amounts(row),
        }
        for index, row in enumerate(rows, 1)
    ]


def format_number_ranges(number_ranges: Rows) -> list[Record]:
    return [
        {"doc_num": nature, "docs": [format_number_range(*pair) for pair in enumerate(rows, 1)]}
        for nature, rows in group_rows(number_ranges, "nature").items()
    ]


def format_number_range(index: int, row: Record) -> Record:
    return {
        "num": index,
        "from": row["first_number"],
        "to": row["last_number"],
        "totnum": row["total_count"],
        "cancel": row["cancelled_count"],
        "net_issue": row["total_count"] - row["cancelled_count"],
    }
