"""The tables of form ITC-04, which the principal files for each GSTIN.

A move between two subcontractors is in no table. The final return reports it, in table 5B, against
the principal's original challan.
"""

from functools import partial

from sqlalchemy import ColumnElement, and_

from dhuri.companies.models import Branch
from dhuri.core.context import ReadContext
from dhuri.core.money import ZERO
from dhuri.core.reports import (
    PERIOD_FILTER,
    Column,
    ColumnType,
    Filter,
    Options,
    Report,
    ReportParams,
    ReportResult,
)
from dhuri.core.tables import Record
from dhuri.job_work.allocation import allocate_quantity, parse_parts
from dhuri.job_work.models import GoodsType
from dhuri.job_work.permissions import JOB_CARD_VIEW
from dhuri.job_work.report_queries import (
    CARDS,
    CHALLANS,
    IS_OUTWARD,
    MATERIAL_LINES,
    RETURN_LINES,
    SECTION,
    build_card_link,
    select_challan_lines,
    select_period_lines,
)
from dhuri.ledger.permissions import STOCK_VIEW_COST

CHALLAN_COLUMNS = (
    *CHALLANS.c["number", "date", "branch_gstin", "party_gstin", "party_state_code"],
    *CHALLANS.c["party_challan_number", "party_challan_date", "linked_card_id"],
    *CARDS.c["party_name", "process", "goods_type"],
)
RETURN_LINE_COLUMNS = (
    *RETURN_LINES.c["job_card_id", "item_name", "uom", "source_item_name", "source_uom"],
    *RETURN_LINES.c["qty", "rejected_qty", "unprocessed_qty", "loss_qty", "settlements"],
)


def list_gstin_options(context: ReadContext) -> Options:
    branches = context.session.exec(context.select_rows(Branch).order_by(Branch.__table__.c.id))
    options = {
        branch.gstin: branch.gstin
        for branch in branches
        if branch.gstin and context.caller.has_branch(branch.id)
    }
    return options or {"": "Not registered"}


def build_return_filter(params: ReportParams) -> ColumnElement[bool]:
    gstin = params.choices.get("gstin")
    return and_(IS_OUTWARD, CHALLANS.c.branch_gstin == gstin)


def load_sent_rows(context: ReadContext, params: ReportParams) -> list[Record]:
    """Return the rows of table 4."""
    statement = (
        select_period_lines(context, params, MATERIAL_LINES, MATERIAL_LINES, *CHALLAN_COLUMNS)
        .where(build_return_filter(params), CHALLANS.c.linked_card_id.is_(None))
        .order_by(CHALLANS.c.date, CHALLANS.c.number, MATERIAL_LINES.c.position)
    )
    rows = context.fetch_rows(statement)
    for row in rows:
        is_inter_state = row["party_state_code"] != (row["branch_gstin"] or "")[:2]
        row["igst_rate"] = row["gst_rate"] if is_inter_state else ZERO
        row["cgst_rate"] = row["sgst_rate"] = ZERO if is_inter_state else row["gst_rate"] / 2
        row["goods"] = "Inputs" if row["goods_type"] == GoodsType.INPUTS else "Capital goods"
    return rows


def load_returned_rows(context: ReadContext, params: ReportParams) -> dict[str, list[Record]]:
    """Return the rows of tables 5A and 5B, by table name. Each names one original challan."""
    lines = context.fetch_rows(
        select_period_lines(context, params, RETURN_LINES, *RETURN_LINE_COLUMNS, *CHALLAN_COLUMNS)
        .where(build_return_filter(params))
        .order_by(CHALLANS.c.date, CHALLANS.c.number, RETURN_LINES.c.position)
    )
    material_statement = select_challan_lines(
        context,
        params,
        MATERIAL_LINES,
        *MATERIAL_LINES.c["id", "original_challan_number", "original_challan_date"],
        CHALLANS.c.linked_card_id,
    ).where(CARDS.c.id.in_({line["job_card_id"] for line in lines}))
    materials = {material["id"]: material for material in context.fetch_rows(material_statement)}

    tables: dict[str, list[Record]] = {"5A": [], "5B": []}
    for line in lines:
        parts = parse_parts(line["settlements"])
        weights = [qty for _, qty in parts]
        for goods in list_returned_goods(line):
            quantities = allocate_quantity(goods["qty"], weights)
            losses = allocate_quantity(goods["loss_qty"], weights)
            for (material_id, _), qty, loss_qty in zip(parts, quantities, losses, strict=True):
                material = materials[material_id]
                if qty or loss_qty:
                    rows = tables["5B" if material["linked_card_id"] else "5A"]
                    rows.append(goods | material | {"qty": qty, "loss_qty": loss_qty})
    return tables


def list_returned_goods(line: Record) -> list[Record]:
    """Split a return line into what came back processed, with the loss, and unprocessed."""
    line = line | {
        "party_challan_number": line["party_challan_number"] or line["number"],
        "party_challan_date": line["party_challan_date"] or line["date"],
    }
    accepted_qty = ZERO if line["linked_card_id"] else line["qty"]
    unprocessed_goods = {
        "item_name": line["source_item_name"],
        "uom": line["source_uom"],
        "qty": line["unprocessed_qty"],
        "loss_qty": ZERO,
        "process": "Returned unprocessed",
    }
    parts = [line | {"qty": accepted_qty + line["rejected_qty"]}, line | unprocessed_goods]
    return [goods for goods in parts if goods["qty"] or goods["loss_qty"]]


def build_table(table_name: str, context: ReadContext, params: ReportParams) -> ReportResult:
    if table_name == "4":
        rows = load_sent_rows(context, params)
    else:
        rows = load_returned_rows(context, params)[table_name]
    return ReportResult([row | {"link": build_card_link(row)} for row in rows])


PARTY_COLUMNS = [
    Column("party_name", "Job worker"),
    Column("party_gstin", "GSTIN", ColumnType.CODE),
    Column("party_state_code", "State", ColumnType.CODE),
]
GOODS_COLUMNS = [
    Column("item_name", "Goods"),
    Column("uom", "UQC", ColumnType.CODE),
    Column("qty", "Quantity", ColumnType.QUANTITY, is_key_figure=True),
]
SENT_COLUMNS = [
    *PARTY_COLUMNS,
    Column("number", "Challan", ColumnType.CODE),
    Column("date", "Date", ColumnType.DATE),
    Column("goods", "Type", ColumnType.CODE),
    *GOODS_COLUMNS,
    Column(
        "taxable_value",
        "Taxable value",
        ColumnType.MONEY,
        is_summed=True,
        permission=STOCK_VIEW_COST,
    ),
    Column("igst_rate", "IGST", ColumnType.PERCENT),
    Column("cgst_rate", "CGST", ColumnType.PERCENT),
    Column("sgst_rate", "SGST", ColumnType.PERCENT),
]
RETURNED_COLUMNS = [
    *PARTY_COLUMNS,
    Column("original_challan_number", "Original challan", ColumnType.CODE),
    Column("original_challan_date", "Original date", ColumnType.DATE),
    Column("party_challan_number", "Return challan", ColumnType.CODE),
    Column("party_challan_date", "Return date", ColumnType.DATE),
    Column("process", "Nature of work"),
    *GOODS_COLUMNS,
    Column("loss_qty", "Loss", ColumnType.QUANTITY),
    Column("source_uom", "Loss UQC", ColumnType.CODE),
]

ITC04_REPORTS = [
    Report(
        name=f"itc-04-table-{table_name.lower()}",
        title=f"ITC-04 table {table_name}",
        section=SECTION,
        description=description,
        permissions=[JOB_CARD_VIEW, STOCK_VIEW_COST],
        filters=[
            PERIOD_FILTER,
            Filter("choice", "gstin", "GSTIN", list_gstin_options, is_required=True),
        ],
        columns=columns,
        build=partial(build_table, table_name),
        icon="file-table-outline",
    )
    for table_name, description, columns in (
        ("4", "Goods sent to job workers", SENT_COLUMNS),
        ("5A", "Goods back from the same job worker", RETURNED_COLUMNS),
        ("5B", "Goods back from another job worker", RETURNED_COLUMNS),
    )
]
