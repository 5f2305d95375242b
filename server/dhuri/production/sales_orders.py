"""Links work orders to the sales order lines that they supply."""

from collections import defaultdict
from collections.abc import Sequence

from dhuri.core.context import ReadContext
from dhuri.core.errors import InvalidInputError
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.production.models import WorkOrder


def link_sales_orders(context: ReadContext, orders: Sequence[WorkOrder]) -> None:
    """Fill in the number, and the line, which defaults to the first with the order's item."""
    document_ids = filter(None, (order.sales_order_id for order in orders))
    documents = context.get_rows(Document, document_ids, "sales_order_id")
    lines_by_document_id = defaultdict(list)
    for line in context.list_children(DocumentLine, *documents) if documents else ():
        lines_by_document_id[line.document_id].append(line)

    for order in orders:
        if order.sales_order_id:
            document = documents[order.sales_order_id]
            link_sales_order(order, document, lines_by_document_id[document.id])
        elif order.sales_order_line_id:
            raise InvalidInputError("Choose the sales order of this line.", field="sales_order_id")


def link_sales_order(order: WorkOrder, document: Document, lines: Sequence[DocumentLine]) -> None:
    """A sub-assembly's order may name a line of another item, or no line."""
    if document.kind != DocumentKind.SO:
        raise InvalidInputError("Choose a sales order.", field="sales_order_id")
    if order.sales_order_line_id not in (None, *(line.id for line in lines)):
        message = f"This line is not on {document.number}."
        raise InvalidInputError(message, field="sales_order_line_id")
    matching_ids = (line.id for line in lines if line.item_id == order.item_id)
    order.sales_order_line_id = order.sales_order_line_id or next(matching_ids, None)
    order.sales_order_number = document.number
