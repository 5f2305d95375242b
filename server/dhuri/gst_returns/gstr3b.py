"""The tables of GSTR-3B, and its JSON for the portal."""

from collections.abc import Sequence

from sqlalchemy import case, func, select

from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO
from dhuri.core.tables import Record
from dhuri.gst_returns.amounts import TAX_FIELDS, build_amount_sums, group_rows, sum_amounts
from dhuri.gst_returns.inward import (
    select_inward_supplies,
    sum_untaxed_purchases,
)
from dhuri.gst_returns.outward import Section, select_outward_lines
from dhuri.gst_returns.periods import ReturnPeriod, resolve_period
from dhuri.gst_returns.portal_files import (
    INTER_STATE_FIELDS,
    build_file_stem,
    build_portal_file,
    format_amounts,
    format_return_period,
)
from dhuri.gst_returns.schemas import PortalFile, ReturnQuery
from dhuri.inventory.models import GstTreatment
from dhuri.parties.models import GstCategory

SUPPLY_LABELS = {
    "osup_det": "(a) Taxable sales",
    "osup_zero": "(b) Exports and SEZ",
    "osup_nil_exmp": "(c) Nil-rated and exempt",
    "isup_rev": "(d) Reverse charge purchases",
    "osup_nongst": "(e) Non-GST sales",
}
CREDIT_LABELS = {
    "IMPS": "A2 Import of services",
    "ISRC": "A3 Reverse charge",
    "OTH": "A5 All other credit",
    "RUL": "B1 Not claimed",
    "net": "C Net credit",
}
BUYER_LABELS = {"unreg_details": "Unregistered", "comp_details": "Composition"}
ZERO_TAX = format_amounts(sum_amounts([]), TAX_FIELDS)


def sum_outward_supplies(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    rows = select_outward_lines(context, period)
    keys = rows.c[
        "section", "treatment", "is_zero_rated", "gst_category", "is_inter_state", "place_of_supply"
    ]
    document_count = func.count(rows.c.id.distinct()).label("document_count")
    return context.fetch_rows(
        select(*keys, document_count, *build_amount_sums(rows)).group_by(*keys)
    )


def sum_inward_supplies(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    """`taxable` is that of reverse charge supplies only. The return asks for no other."""
    rows = select_inward_supplies(context, period)
    keys = rows.c["is_reverse_charge", "is_import", "has_input_credit"]
    taxable = case((rows.c.is_reverse_charge, rows.c.taxed_value), else_=0)
    statement = select(
        *keys,
        func.sum(taxable).label("taxable"),
        *(func.sum(rows.c[tax]).label(tax) for tax in TAX_FIELDS),
    ).where(rows.c.has_input_credit | rows.c.is_reverse_charge | rows.c.supplier_gstin.is_not(None))
    return context.fetch_rows(statement.group_by(*keys))


def get_supply_key(row: Record) -> str:
    if row["treatment"] == GstTreatment.NON_GST:
        return "osup_nongst"
    if row["treatment"] != GstTreatment.TAXABLE:
        return "osup_nil_exmp"
    return "osup_zero" if row["is_zero_rated"] else "osup_det"


def get_credit_key(row: Record) -> str:
    if not row["is_reverse_charge"]:
        return "OTH"
    return "IMPS" if row["is_import"] else "ISRC"


def sum_table(labels: dict[str, str], rows: Sequence[Record]) -> list[Record]:
    groups = group_rows(rows, "key")
    return [{"key": key, "label": labels[key], **sum_amounts(groups[key])} for key in labels]


def build_supply_table(outward: Sequence[Record], inward: Sequence[Record]) -> list[Record]:
    rows = [row | {"key": get_supply_key(row)} for row in outward]
    rows += [row | {"key": "isup_rev"} for row in inward if row["is_reverse_charge"]]
    return sum_table(SUPPLY_LABELS, rows)


def build_credit_table(inward: Sequence[Record]) -> list[Record]:
    """Tax that is not claimed is reported as available in part A, and reversed in part B."""
    rows = [row | {"key": get_credit_key(row)} for row in inward]
    rows += [row | {"key": "net" if row["has_input_credit"] else "RUL"} for row in inward]
    return sum_table(CREDIT_LABELS, [row | {"taxable": ZERO} for row in rows])


def build_inter_state_table(outward: Sequence[Record]) -> list[Record]:
    rows = []
    for row in outward:
        if not row["is_inter_state"] or get_supply_key(row) != "osup_det":
            continue
        if row["section"] not in (Section.B2B, Section.REGISTERED_NOTES):
            rows.append(row | {"key": "unreg_details"})
        elif row["gst_category"] == GstCategory.COMPOSITION:
            rows.append(row | {"key": "comp_details"})
    return [
        {
            "key": key,
            "label": BUYER_LABELS[key],
            "place_of_supply": state_code,
            **sum_amounts(group),
        }
        for (key, state_code), group in sorted(group_rows(rows, "key", "place_of_supply").items())
    ]


def build_untaxed_purchase_table(context: ReadContext, period: ReturnPeriod) -> list[Record]:
    values = {
        (row["is_non_gst"], row["is_inter_state"]): row["taxable"]
        for row in sum_untaxed_purchases(context, period)
    }
    return [
        {
            "ty": "NONGST" if is_non_gst else "GST",
            "inter": values.get((is_non_gst, True), ZERO),
            "intra": values.get((is_non_gst, False), ZERO),
        }
        for is_non_gst in (False, True)
    ]


def build_gstr3b_file(context: ReadContext, query: ReturnQuery) -> PortalFile:
    period = resolve_period(context, query)
    outward, inward = sum_outward_supplies(context, period), sum_inward_supplies(context, period)
    supplies = {row["key"]: row for row in build_supply_table(outward, inward)}
    credit_rows = group_rows(build_credit_table(inward), "key")
    inter_state_rows = group_rows(build_inter_state_table(outward), "key")

    def format_credit(key: str) -> Record:
        return format_amounts(sum_amounts(credit_rows[key]), TAX_FIELDS)

    content = {
        "gstin": period.gstin,
        "ret_period": format_return_period(period),
        "sup_details": {
            "osup_det": format_amounts(supplies["osup_det"]),
            "osup_zero": format_amounts(supplies["osup_zero"], INTER_STATE_FIELDS),
            "osup_nil_exmp": {"txval": supplies["osup_nil_exmp"]["taxable"]},
            "isup_rev": format_amounts(supplies["isup_rev"]),
            "osup_nongst": {"txval": supplies["osup_nongst"]["taxable"]},
        },
        "inter_sup": {
            key: [
                {"pos": row["place_of_supply"], "txval": row["taxable"], "iamt": row["igst"]}
                for row in inter_state_rows[key]
            ]
            for key in (*BUYER_LABELS, "uin_details")
        },
        "itc_elg": {
            "itc_avl": [
                {"ty": key, **format_credit(key)} for key in ("IMPG", "IMPS", "ISRC", "ISD", "OTH")
            ],
            "itc_rev": [{"ty": "RUL", **format_credit("RUL")}, {"ty": "OTH", **ZERO_TAX}],
            "itc_net": format_credit("net"),
            "itc_inelg": [{"ty": key, **ZERO_TAX} for key in ("RUL", "OTH")],
        },
        "inward_sup": {"isup_details": build_untaxed_purchase_table(context, period)},
    }
    return build_portal_file(build_file_stem("GSTR3B", period), content)
