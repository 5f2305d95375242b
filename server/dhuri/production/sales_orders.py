"""Links work orders to the sales order lines that they supply."""

from collections.abc import Sequence

from dhuri.core.context import ReadContext
from dhuri.production.models import WorkOrder


def link_sales_orders(context: ReadContext, orders: Sequence[WorkOrder]) -> None:
    for sales_order_id in {order.sales_order_id for order in orders}:
        context.require_reference("documents", sales_order_id, "sales_order_id")
