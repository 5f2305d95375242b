"""Reads what is at subcontractors: the supply still to come back, and when it went out."""

from collections.abc import Collection, Iterator
from datetime import date
from uuid import UUID

from sqlalchemy import and_, func, select

from dhuri.core.context import ReadContext
from dhuri.core.money import round_quantity
from dhuri.core.tables import Record
from dhuri.job_work.models import (
    ChallanKind,
    JobCard,
    JobChallan,
    JobDirection,
    JobMaterialLine,
    JobReturnLine,
)
from dhuri.job_work.statuses import OPEN_STATUSES
from dhuri.planning.schemas import OrderReference, StockFlow

cards, material_lines = JobCard.__table__.c, JobMaterialLine.__table__.c
return_lines = JobReturnLine.__table__.c

# The material on a work order's card is counted as that order's output.
IS_STANDALONE_CARD = and_(cards.direction == JobDirection.OUTWARD, cards.work_order_id.is_(None))


def load_job_card_flows(context: ReadContext) -> Iterator[StockFlow]:
    """Material is expected as it last came back from the same process, or else unchanged."""
    balances = load_outstanding_balances(context)
    last_returns = load_last_returns(context, {balance["item_id"] for balance in balances})
    for balance in balances:
        item_id, qty = balance["item_id"], balance["qty"]
        if line := last_returns.get((item_id, balance["process"].casefold())):
            item_id = line["item_id"]
            qty = round_quantity(qty * (line["qty"] + line["rejected_qty"]) / line["consumed_qty"])
        if qty:
            card = OrderReference("job_card", balance["id"], balance["number"])
            yield StockFlow(balance["branch_id"], item_id, qty, balance["due_date"], card)


def load_outstanding_balances(context: ReadContext) -> list[Record]:
    keys = (*cards["id", "number", "branch_id", "due_date", "process"], material_lines.item_id)
    statement = (
        select(*keys, func.sum(material_lines.qty - material_lines.settled_qty).label("qty"))
        .join_from(JobCard, JobMaterialLine)
        .where(
            cards.company_id == context.company.id,
            context.caller.build_branch_filter(cards.branch_id),
            cards.status.in_(OPEN_STATUSES),
            IS_STANDALONE_CARD,
        )
        .group_by(*keys)
    )
    return context.fetch_rows(statement)


def load_last_returns(
    context: ReadContext, item_ids: Collection[UUID]
) -> dict[tuple[UUID, str], Record]:
    """Return the newest processed return line, by the id of the item sent and the process."""
    newest_lines = (
        select(func.max(return_lines.id).label("id"), cards.process)
        .join_from(JobReturnLine, JobCard)
        .where(
            return_lines.source_item_id.in_(item_ids),
            return_lines.consumed_qty > 0,
            IS_STANDALONE_CARD,
        )
        .group_by(return_lines.source_item_id, cards.process)
        .subquery()
    )
    statement = select(
        *return_lines["source_item_id", "item_id", "qty", "rejected_qty", "consumed_qty"],
        newest_lines.c.process,
    ).where(return_lines.id == newest_lines.c.id)
    rows = context.fetch_rows(statement)
    return {(row["source_item_id"], row["process"].casefold()): row for row in rows}


def load_dispatch_dates(context: ReadContext) -> dict[UUID, date]:
    """Return the date of the latest dispatch on the open cards of each operation, by its id."""
    challans = JobChallan.__table__.c
    statement = (
        select(cards.operation_id, func.max(challans.date).label("date"))
        .join_from(JobCard, JobChallan)
        .where(
            cards.company_id == context.company.id,
            cards.status.in_(OPEN_STATUSES),
            cards.operation_id.is_not(None),
            challans.kind == ChallanKind.MATERIAL,
            ~challans.is_reversed,
        )
        .group_by(cards.operation_id)
    )
    return {row["operation_id"]: row["date"] for row in context.fetch_rows(statement)}
