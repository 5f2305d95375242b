from uuid import uuid5

from dhuri.core.context import WriteContext
from dhuri.documents.derived_models import SalesDayTotal
from dhuri.documents.models import Document, DocumentKind

AMOUNT_SIGNS = {DocumentKind.INVOICE: 1, DocumentKind.CREDIT_NOTE: -1}


def add_to_sales_total(context: WriteContext, document: Document, sign: int) -> None:
    """`sign` is 1 when `document` is issued, and -1 when it is cancelled."""
    if document.kind not in AMOUNT_SIGNS:
        return
    amount_sign = sign * AMOUNT_SIGNS[document.kind]
    change = {
        # The app derives the same id to show pending invoices over the stored total.
        "id": uuid5(document.branch_id, document.date.isoformat()),
        "branch_id": document.branch_id,
        "date": document.date,
        "subtotal": amount_sign * document.subtotal,
        "total": amount_sign * document.total,
        "invoice_count": sign if document.kind == DocumentKind.INVOICE else 0,
    }
    context.increment_records(SalesDayTotal, [change], ["subtotal", "total", "invoice_count"])
