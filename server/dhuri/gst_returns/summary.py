from collections.abc import Sequence

from dhuri.core.context import ReadContext
from dhuri.core.money import sum_decimals
from dhuri.core.tables import Record
from dhuri.gst_returns import gstr3b
from dhuri.gst_returns.amounts import group_rows, sum_amounts
from dhuri.gst_returns.outward import SECTION_LABELS, Section
from dhuri.gst_returns.periods import list_registrations, resolve_period
from dhuri.gst_returns.schemas import GstSummary, ReturnQuery, ReturnRow
from dhuri.gst_returns.tax_history import calculate_period_set_off


def build_summary(context: ReadContext, query: ReturnQuery) -> GstSummary:
    period = resolve_period(context, query)
    outward = gstr3b.sum_outward_supplies(context, period)
    inward = gstr3b.sum_inward_supplies(context, period)
    set_off_rows = calculate_period_set_off(context, period)
    return GstSummary(
        gstin=period.gstin,
        registrations=list_registrations(context),
        start_date=period.start_date,
        end_date=period.end_date,
        gstr1_rows=sum_sections(outward),
        supply_rows=gstr3b.build_supply_table(outward, inward),
        credit_rows=gstr3b.build_credit_table(inward),
        set_off_rows=set_off_rows,
        cash_payable=sum_decimals(row.cash for row in set_off_rows),
    )


def sum_sections(outward: Sequence[Record]) -> list[ReturnRow]:
    groups = group_rows(outward, "section")
    section_rows = []
    for section, label in SECTION_LABELS.items():
        if rows := groups[section]:
            section_row = ReturnRow(key=section, label=label, **sum_amounts(rows))
            # One document can be in several rows of NIL, one for each treatment.
            if section != Section.NIL:
                section_row.document_count = sum(row["document_count"] for row in rows)
            section_rows.append(section_row)
    return section_rows
