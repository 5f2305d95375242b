"""Where job work material is, and how it moved."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from sqlalchemy import literal

from dhuri.core.context import ReadContext
from dhuri.core.dates import get_business_date
from dhuri.core.gst_codes import UNIT_LABELS
from dhuri.core.money import ZERO, sum_decimals
from dhuri.core.reports import (
    BRANCH_FILTER,
    ITEM_FILTER,
    PARTY_FILTER,
    PERIOD_FILTER,
    Column,
    ColumnType,
    Filter,
    Report,
    ReportParams,
    ReportResult,
    RowStyle,
)
from dhuri.core.tables import Record
from dhuri.inventory.valuation import calculate_share
from dhuri.job_work.models import JobDirection
from dhuri.job_work.permissions import JOB_CARD_VIEW
from dhuri.job_work.report_queries import (
    CARDS,
    CHALLANS,
    MATERIAL_LINES,
    RETURN_LINES,
    SECTION,
    build_card_link,
    select_challan_lines,
)
from dhuri.job_work.statuses import OPEN_STATUSES
from dhuri.ledger.permissions import STOCK_VIEW_COST

DIRECTION_LABELS: dict[str, str] = {
    JobDirection.OUTWARD: "At job workers",
    JobDirection.INWARD: "Held for customers",
}
STATEMENT_HEADINGS = {
    JobDirection.OUTWARD: "sent for job work",
    JobDirection.INWARD: "received for job work",
}
MOVEMENT_KEYS = ("material_qty", "returned_qty", "loss_qty")


def build_pending_material(context: ReadContext, params: ReportParams) -> ReportResult:
    lines = MATERIAL_LINES.c
    statement = (
        select_challan_lines(
            context, params, MATERIAL_LINES, MATERIAL_LINES, CARDS.c.party_name, CHALLANS.c.number
        )
        .where(CARDS.c.status.in_(OPEN_STATUSES), CARDS.c.direction == params.choices["direction"])
        .where(lines.qty > lines.settled_qty)
        .order_by(lines.original_challan_date, CHALLANS.c.number, lines.position)
    )
    rows, today = context.fetch_rows(statement), get_business_date()
    for row in rows:
        row["balance_qty"] = row["qty"] - row["settled_qty"]
        row["value"] = calculate_share(row["taxable_value"], row["balance_qty"], row["qty"])
        row["age_days"] = Decimal((today - row["original_challan_date"]).days)
        row["uom"] = UNIT_LABELS[row["uom"]]
        row["link"] = build_card_link(row)
    return ReportResult(rows)


def build_material_statement(context: ReadContext, params: ReportParams) -> ReportResult:
    movements_by_item = defaultdict(list)
    for movement in load_movements(context, params):
        movements_by_item[movement["direction"], movement["item_id"]].append(movement)
    item_movements = sorted(movements_by_item.values(), key=lambda rows: rows[0]["item_name"])
    return ReportResult(
        [row for movements in item_movements for row in build_item_statement(movements, params)]
    )


def load_movements(context: ReadContext, params: ReportParams) -> list[Record]:
    """Return every line up to the period's end, oldest first, in terms of the item sent."""
    materials, returns = MATERIAL_LINES.c, RETURN_LINES.c
    material_statement = select_challan_lines(
        context,
        params,
        MATERIAL_LINES,
        materials.item_id,
        materials.item_name,
        materials.uom,
        materials.qty.label("material_qty"),
        materials.qty.label("change_qty"),
        literal(0).label("sort_index"),
    )
    returned_qty = returns.consumed_qty + returns.unprocessed_qty
    return_statement = select_challan_lines(
        context,
        params,
        RETURN_LINES,
        returns.source_item_id.label("item_id"),
        returns.source_item_name.label("item_name"),
        returns.source_uom.label("uom"),
        returned_qty.label("returned_qty"),
        returns.loss_qty,
        (-returned_qty - returns.loss_qty).label("change_qty"),
        literal(1).label("sort_index"),
    )
    challan_columns = CHALLANS.c["job_card_id", "number", "party_challan_number", "date"]
    movements = [
        movement
        for statement in (material_statement, return_statement)
        for movement in context.fetch_rows(
            statement.add_columns(*challan_columns, CARDS.c.direction, CARDS.c.process).where(
                CHALLANS.c.date <= params.end_date
            )
        )
    ]
    return sorted(movements, key=lambda row: (row["date"], row["sort_index"], row["number"]))


def build_item_statement(movements: Sequence[Record], params: ReportParams) -> list[Record]:
    period_rows = [row for row in movements if row["date"] >= params.start_date]
    balance = sum_decimals(
        row["change_qty"] for row in movements if row["date"] < params.start_date
    )
    if not (balance or period_rows):
        return []
    item = movements[-1]
    heading = (
        f"{item['item_name']} ({UNIT_LABELS[item['uom']]}), {STATEMENT_HEADINGS[item['direction']]}"
    )
    rows: list[Record] = [{"process": heading, "style": RowStyle.HEADING}]
    if balance:
        rows.append({"process": "Opening balance", "balance_qty": balance})
    for row in period_rows:
        balance += row["change_qty"]
        rows.append(row | {"balance_qty": balance, "link": build_card_link(row)})
    totals = {key: sum_decimals(row.get(key, ZERO) for row in period_rows) for key in MOVEMENT_KEYS}
    closing_row = {"process": "Closing balance", "balance_qty": balance, "style": RowStyle.SUBTOTAL}
    return [*rows, closing_row | totals]


MATERIAL_REPORTS = [
    Report(
        name="job-work-pending",
        title="Pending job work material",
        section=SECTION,
        description="Open challans with their age and time limit",
        permissions=[JOB_CARD_VIEW],
        filters=[
            Filter("choice", "direction", "Material", DIRECTION_LABELS, is_required=True),
            BRANCH_FILTER,
            PARTY_FILTER,
            ITEM_FILTER,
        ],
        columns=[
            Column("item_name", "Item"),
            Column("party_name", "Party"),
            Column("number", "Challan", ColumnType.CODE),
            Column("return_by", "Return by", ColumnType.DATE),
            Column("uom", "Unit", ColumnType.CODE),
            Column("age_days", "Days", ColumnType.QUANTITY),
            Column("value", "Value", ColumnType.MONEY, is_summed=True, permission=STOCK_VIEW_COST),
            Column("balance_qty", "Balance", ColumnType.QUANTITY, is_key_figure=True),
        ],
        build=build_pending_material,
        icon="timer-sand",
    ),
    Report(
        name="job-work-statement",
        title="Material statement",
        section=SECTION,
        description="One party's challans and balance, item by item",
        permissions=[JOB_CARD_VIEW],
        filters=[PERIOD_FILTER, replace(PARTY_FILTER, is_required=True), BRANCH_FILTER],
        columns=[
            Column("process", "Particulars"),
            Column("date", "Date", ColumnType.DATE),
            Column("number", "Challan", ColumnType.CODE),
            Column("party_challan_number", "Party's challan", ColumnType.CODE),
            Column("material_qty", "Given", ColumnType.QUANTITY),
            Column("returned_qty", "Returned", ColumnType.QUANTITY),
            Column("loss_qty", "Lost", ColumnType.QUANTITY),
            Column("balance_qty", "Balance", ColumnType.QUANTITY, is_key_figure=True),
        ],
        build=build_material_statement,
        icon="swap-horizontal",
    ),
]
