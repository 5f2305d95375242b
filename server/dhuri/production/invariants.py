from collections.abc import Iterator

from sqlmodel import col, select

from dhuri.companies.numbering import check_series
from dhuri.core.context import ReadContext
from dhuri.inventory.models import StockBalance
from dhuri.production.models import WorkOrder
from dhuri.production.statuses import OPEN_STATUSES
from dhuri.production.work_orders import WORK_ORDER_SERIES


def check_closed_orders(context: ReadContext) -> Iterator[str]:
    statement = (
        select(WorkOrder.number, StockBalance.item_id, col(StockBalance.qty))
        .join_from(WorkOrder, StockBalance, col(StockBalance.holder_id) == WorkOrder.id)
        .where(
            WorkOrder.company_id == context.company.id,
            col(WorkOrder.status).not_in(OPEN_STATUSES),
            StockBalance.qty != 0,
        )
    )
    for number, item_id, qty in context.session.exec(statement):
        yield f"work order {number} is closed, but holds qty {qty} of item {item_id}"


def check_order_numbers(context: ReadContext) -> Iterator[str]:
    statement = select(WorkOrder.number).where(WorkOrder.company_id == context.company.id)
    numbers = [(None, number) for number in context.session.exec(statement)]
    return check_series(context, WORK_ORDER_SERIES, numbers)
