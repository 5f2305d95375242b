"""The tables of form ITC-04, which the principal files for each GSTIN.

A move between two subcontractors is in no table. The final return reports it, in table 5B, against
the principal's original challan.
"""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from functools import partial
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Table, and_, case, func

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
    fetch_report_page,
    require_exportable_row_count,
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
    force_challan_dates,
    select_challan_lines,
    select_period_lines,
)
from dhuri.ledger.permissions import STOCK_VIEW_COST

CHALLAN_COLUMNS = (
    *CHALLANS.c["number", "date", "branch_gstin", "party_gstin", "party_state_code"],
    *CHALLANS.c["party_challan_number", "party_challan_date", "linked_card_id"],
    *CARDS.c["party_name", "process", "goods_type"],
)
RETURNED_GOODS_COLUMNS = RETURN_LINES.c[
    "id", "job_card_id", "item_name", "uom", "source_item_name", "source_uom"
]


class ReturnedPart(NamedTuple):
    """The share of a return line's processed or unprocessed goods that one material line sent."""

    line_id: UUID
    material_id: UUID
    is_processed: bool
    qty: Decimal
    loss_qty: Decimal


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


def select_sent_lines(context: ReadContext, params: ReportParams) -> Select[Any]:
    return (
        select_period_lines(context, params, MATERIAL_LINES, MATERIAL_LINES, *CHALLAN_COLUMNS)
        .where(build_return_filter(params), CHALLANS.c.linked_card_id.is_(None))
        .order_by(CHALLANS.c.date, CHALLANS.c.number, MATERIAL_LINES.c.position)
    )


def load_sent_rows(context: ReadContext, params: ReportParams) -> list[Record]:
    """Return the rows of table 4."""
    return describe_sent_lines(context.fetch_rows(select_sent_lines(context, params)))


def describe_sent_lines(rows: list[Record]) -> list[Record]:
    for row in rows:
        is_inter_state = row["party_state_code"] != (row["branch_gstin"] or "")[:2]
        row["igst_rate"] = row["gst_rate"] if is_inter_state else ZERO
        row["cgst_rate"] = row["sgst_rate"] = ZERO if is_inter_state else row["gst_rate"] / 2
        row["goods"] = "Inputs" if row["goods_type"] == GoodsType.INPUTS else "Capital goods"
    return rows


def load_returned_rows(context: ReadContext, params: ReportParams) -> dict[str, list[Record]]:
    """Return the rows of tables 5A and 5B, by table name. Each names one original challan."""
    return {
        table_name: describe_returned_parts(context, params, parts)
        for table_name, parts in list_returned_parts(context, params).items()
    }


def list_returned_parts(
    context: ReadContext, params: ReportParams
) -> dict[str, list[ReturnedPart]]:
    """Read only the quantities, because a page describes few of the parts."""
    accepted_qty = case((CHALLANS.c.linked_card_id.is_(None), RETURN_LINES.c.qty), else_=0)
    columns = (
        *RETURN_LINES.c["id", "unprocessed_qty", "loss_qty", "settlements"],
        (accepted_qty + RETURN_LINES.c.rejected_qty).label("processed_qty"),
    )
    lines = (
        select_period_lines(context, params, RETURN_LINES, *columns)
        .where(build_return_filter(params))
        .order_by(CHALLANS.c.date, CHALLANS.c.number, RETURN_LINES.c.position)
    )
    materials = select_challan_lines(context, params, MATERIAL_LINES, MATERIAL_LINES.c.id)
    moved_materials = force_challan_dates(materials.where(CHALLANS.c.linked_card_id.is_not(None)))
    moved_ids = set(context.session.scalars(moved_materials))

    tables: dict[str, list[ReturnedPart]] = {"5A": [], "5B": []}
    for line in context.fetch_rows(lines):
        for part in split_return_line(line):
            tables["5B" if part.material_id in moved_ids else "5A"].append(part)
    return tables


def split_return_line(line: Record) -> Iterator[ReturnedPart]:
    """Yield what came back processed, with the loss, and then what came back unprocessed."""
    settlements = parse_parts(line["settlements"])
    weights = [qty for _, qty in settlements]
    for is_processed, quantities in (
        (True, (line["processed_qty"], line["loss_qty"])),
        (False, (line["unprocessed_qty"], ZERO)),
    ):
        if not any(quantities):
            continue
        shares = (allocate_quantity(quantity, weights) for quantity in quantities)
        for (material_id, _), qty, loss_qty in zip(settlements, *shares, strict=True):
            if qty or loss_qty:
                yield ReturnedPart(line["id"], material_id, is_processed, qty, loss_qty)


def describe_returned_parts(
    context: ReadContext, params: ReportParams, parts: Sequence[ReturnedPart]
) -> list[Record]:
    def load_lines(table: Table, line_ids: set[UUID], *columns: Any) -> dict[UUID, Record]:
        statement = select_challan_lines(context, params, table, *columns)
        rows = context.fetch_rows(statement.where(table.c.id.in_(line_ids)))
        return {row["id"]: row for row in rows}

    lines = load_lines(
        RETURN_LINES, {part.line_id for part in parts}, *RETURNED_GOODS_COLUMNS, *CHALLAN_COLUMNS
    )
    materials = load_lines(
        MATERIAL_LINES,
        {part.material_id for part in parts},
        *MATERIAL_LINES.c["id", "original_challan_number", "original_challan_date"],
    )
    return [
        describe_returned_part(part, lines[part.line_id]) | materials[part.material_id]
        for part in parts
    ]


def describe_returned_part(part: ReturnedPart, line: Record) -> Record:
    row = line | {
        "party_challan_number": line["party_challan_number"] or line["number"],
        "party_challan_date": line["party_challan_date"] or line["date"],
        "qty": part.qty,
        "loss_qty": part.loss_qty,
    }
    unprocessed_goods = {
        "item_name": line["source_item_name"],
        "uom": line["source_uom"],
        "process": "Returned unprocessed",
    }
    return row if part.is_processed else row | unprocessed_goods


def build_table(table_name: str, context: ReadContext, params: ReportParams) -> ReportResult:
    totals = {}
    if table_name == "4":
        statement = select_sent_lines(context, params)
        lines, row_count = fetch_report_page(context, params, statement)
        rows = describe_sent_lines(lines)
        total = statement.with_only_columns(func.sum(MATERIAL_LINES.c.taxable_value)).order_by(None)
        totals["taxable_value"] = context.session.scalar(total) or ZERO
    else:
        parts = list_returned_parts(context, params)[table_name]
        row_count = len(parts)
        if params.limit is None:
            require_exportable_row_count(row_count)
        rows = describe_returned_parts(context, params, parts[params.offset :][: params.limit])
    rows = [row | {"link": build_card_link(row)} for row in rows]
    return ReportResult(rows, totals, row_count=row_count)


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
