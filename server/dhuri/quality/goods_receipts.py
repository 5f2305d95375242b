"""Inspects one line of a goods receipt, whose approval has already put it into stock."""

from uuid import UUID

from sqlmodel import col

from dhuri.companies.locations import ensure_virtual_location
from dhuri.companies.models import LocationType
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_business_date
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import sum_decimals
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS, ISSUED_STATUSES
from dhuri.inventory.models import Item
from dhuri.inventory.movements import StockKey, Transfer
from dhuri.inventory.posting import post_stock_moves
from dhuri.ledger.posting import PostingSource
from dhuri.quality.models import QcInspection


def inspect_goods_receipt(
    context: WriteContext, inspection: QcInspection, line_id: UUID | None
) -> None:
    receipt = context.get_row(Document, inspection.ref_id, "ref_id")
    if receipt.kind != DocumentKind.GOODS_RECEIPT or receipt.to_location_id is None:
        raise InvalidInputError("Choose a goods receipt.", field="ref_id")
    DOCUMENT_TRANSITIONS.require_status(receipt, *ISSUED_STATUSES)
    line, item = get_stock_line(context, receipt, line_id)
    inspection.ref_line_id = line.id
    inspection.ref_number = receipt.number
    inspection.branch_id = receipt.branch_id
    inspection.item_id = item.id
    require_uninspected_qty(context, inspection, line, item)
    if inspection.rejected_qty:
        key = StockKey(item.id, receipt.to_location_id)
        move_rejects(context, inspection, key, line.batch_number)


def get_stock_line(
    context: ReadContext, receipt: Document, line_id: UUID | None
) -> tuple[DocumentLine, Item]:
    candidates = [
        (line, line.item_id)
        for line in context.list_children(DocumentLine, receipt.id)
        if line.item_id and not line.is_service and line_id in (None, line.id)
    ]
    if len(candidates) != 1:
        raise InvalidInputError("Choose one item of this goods receipt.", field="ref_line_id")
    line, item_id = candidates[0]
    return line, context.get_row(Item, item_id)


def require_uninspected_qty(
    context: ReadContext, inspection: QcInspection, line: DocumentLine, item: Item
) -> None:
    lot_qty = inspection.accepted_qty + inspection.rejected_qty
    if not lot_qty:
        raise InvalidInputError("Enter an accepted or a rejected quantity.", field="accepted_qty")
    statement = context.select_company_rows(QcInspection).where(
        QcInspection.ref_id == line.document_id,
        QcInspection.ref_line_id == line.id,
        ~col(QcInspection.is_reversed),
    )
    uninspected_qty = line.base_qty - sum_decimals(
        earlier.accepted_qty + earlier.rejected_qty for earlier in context.session.exec(statement)
    )
    if lot_qty > uninspected_qty:
        raise ConflictError(
            "Accepted plus rejected cannot exceed the quantity waiting for QC, which is "
            f"{format_quantity(uninspected_qty, item.uom)}.",
            field="accepted_qty",
        )


def move_rejects(
    context: WriteContext, inspection: QcInspection, key: StockKey, batch_number: str
) -> None:
    """The rejects keep their cost, because the supplier is owed for them until they go back."""
    location = ensure_virtual_location(context, inspection.branch_id, LocationType.REJECTION)
    transfer = Transfer(
        key=key,
        qty=inspection.rejected_qty,
        to_location_id=location.id,
        batch_number=batch_number,
        is_batch_exact=True,
        ref_line_id=inspection.ref_line_id,
        error_field="rejected_qty",
        entered_at=inspection.at,
    )
    date = get_business_date(inspection.at)
    source = PostingSource(
        "qc_inspection", inspection.id, date, inspection.ref_number, "Rejected in QC"
    )
    post_stock_moves(context, source, [transfer])
