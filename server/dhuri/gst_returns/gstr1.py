"""The contents of GSTR-1, from which both the portal's file and the workbook are written."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import select

from dhuri.core.context import ReadContext
from dhuri.core.tables import Record
from dhuri.documents.models import DocumentKind
from dhuri.documents.tax_totals import IS_EXPORT
from dhuri.gst_returns.amounts import AMOUNT_FIELDS, build_amount_sums, group_rows, sum_amounts
from dhuri.gst_returns.hsn import sum_by_hsn
from dhuri.gst_returns.issued_documents import list_number_ranges
from dhuri.gst_returns.outward import (
    HEADER_FIELDS,
    OUTWARD_KINDS,
    Section,
    build_outward_filter,
    documents,
    select_from_tax_index,
    select_outward_lines,
)
from dhuri.gst_returns.periods import ReturnPeriod
from dhuri.inventory.models import GstTreatment
from dhuri.parties.models import GstCategory

NOTE_SECTIONS = (Section.REGISTERED_NOTES, Section.UNREGISTERED_NOTES)
UNTAXED_TREATMENTS = (GstTreatment.NIL_RATED, GstTreatment.EXEMPT, GstTreatment.NON_GST)


@dataclass(frozen=True)
class Gstr1:
    sections: Mapping[str, Sequence[Record]]
    """One row for each document and rate, except in B2CS and NIL, which hold totals."""
    hsn_rows: Sequence[Record]
    number_ranges: Sequence[Record]


def build_gstr1(context: ReadContext, period: ReturnPeriod) -> Gstr1:
    sections = group_rows(list_rate_rows(context, period), "section")
    for section in NOTE_SECTIONS:
        for row in sections[section]:
            row.update({name: abs(row[name]) for name in AMOUNT_FIELDS})
    sections[Section.B2CS] = sum_small_sales(sections[Section.B2CS])
    sections[Section.NIL] = sum_untaxed_sales(sections[Section.NIL])
    hsn_rows = sum_by_hsn(context, period, OUTWARD_KINDS)
    return Gstr1(sections, hsn_rows, list_number_ranges(context, period))


def list_rate_rows(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    rows = select_outward_lines(context, period)
    keys = rows.c["id", "section", "treatment", "gst_rate"]
    sums = select(*keys, *build_amount_sums(rows)).group_by(*keys).order_by(rows.c.gst_rate)
    sums_by_id = group_rows(context.fetch_rows(sums), "id")
    headers = context.fetch_rows(
        select_from_tax_index(
            *documents[*HEADER_FIELDS, "total", "shipping_bill"], IS_EXPORT.label("is_export")
        )
        .where(build_outward_filter(context, period))
        .order_by(documents.date, documents.number)
    )
    for header in headers:
        header.update(flatten_shipping_bill(header), supply_type=get_supply_type(header))
    return [header | amounts for header in headers for amounts in sums_by_id[header["id"]]]


def get_supply_type(header: Record) -> str:
    if header["is_export"]:
        if header["kind"] == DocumentKind.CREDIT_NOTE:
            return "EXPWOP" if header["is_under_lut"] else "EXPWP"
        return "WOPAY" if header["is_under_lut"] else "WPAY"
    if header["gst_category"] == GstCategory.SEZ:
        return "SEWOP" if header["is_under_lut"] else "SEWP"
    return "R" if header["party_gstin"] else "B2CL"


def flatten_shipping_bill(header: Record) -> Record:
    bill = header["shipping_bill"] or {}
    return {
        "port_code": bill.get("port_code"),
        "shipping_bill_number": bill.get("number"),
        "shipping_bill_date": bill.get("date") and date.fromisoformat(bill["date"]),
    }


def sum_small_sales(rows: Sequence[Record]) -> list[Record]:
    key_fields = ("place_of_supply", "gst_rate", "is_inter_state")
    return [
        dict(zip(key_fields, key, strict=True)) | sum_amounts(group)
        for key, group in sorted(group_rows(rows, *key_fields).items())
    ]


def sum_untaxed_sales(rows: Sequence[Record]) -> list[Record]:
    for row in rows:
        territory = "INTR" if row["is_inter_state"] else "INTRA"
        row["supply_type"] = territory + ("B2B" if row["party_gstin"] else "B2C")
    totals = []
    for supply_type, group in sorted(group_rows(rows, "supply_type").items()):
        by_treatment = group_rows(group, "treatment")
        values = {
            key.value: sum_amounts(by_treatment[key])["taxable"] for key in UNTAXED_TREATMENTS
        }
        totals.append({"supply_type": supply_type, **values})
    return totals
