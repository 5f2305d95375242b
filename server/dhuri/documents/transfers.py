"""Moves a transfer's stock: at once within a branch, and through transit between branches."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from dhuri.core.context import WriteContext
from dhuri.core.dates import get_business_date, resolve_entry_time
from dhuri.core.errors import ConflictError, InvalidInputError, NotFoundError, PermissionDeniedError
from dhuri.core.money import ZERO, sum_decimals
from dhuri.documents.events import record_event
from dhuri.documents.loading import LoadedDocument, build_posting_source
from dhuri.documents.models import Document, DocumentAction, DocumentLine
from dhuri.documents.schemas import TransferReceipt
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS, OPEN_STATUSES, update_progress
from dhuri.documents.stock_lines import iterate_stock_lines
from dhuri.documents.transit_stock import ensure_transit_location, iterate_transit_batches
from dhuri.inventory.movements import Outflow, Transfer
from dhuri.inventory.posting import post_stock_moves
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import PostingSource


def dispatch_transfer(context: WriteContext, loaded: LoadedDocument, entered_at: datetime) -> None:
    document = loaded.document
    from_location_id, to_location_id = get_location_ids(document)
    holder_id = None
    if document.to_branch_id != document.branch_id:
        to_location_id, holder_id = ensure_transit_location(context, document).id, document.id
    movements = [
        Transfer(**fields, to_location_id=to_location_id, to_holder_id=holder_id)
        for _, fields in iterate_stock_lines(loaded.lines, from_location_id, entered_at)
    ]
    post_stock_moves(context, build_posting_source(document), movements)
    for line in loaded.lines:
        if holder_id is None or line.is_service:
            line.delivered_qty = line.base_qty
    update_receipt_progress(document, loaded.lines)


def receive_transfer(context: WriteContext, document_id: UUID, body: TransferReceipt) -> Document:
    document = context.get_row(Document, document_id)
    if document.to_branch_id is None:
        raise InvalidInputError("Only a transfer can be received this way.")
    if not context.caller.has_branch(document.to_branch_id):
        raise PermissionDeniedError(f"Only {document.party_name} can receive this transfer.")
    DOCUMENT_TRANSITIONS.require_status(document, *OPEN_STATUSES)

    lines = context.list_children(DocumentLine, document_id)
    quantities = resolve_received_quantities(lines, body)
    entered_at = resolve_entry_time(body.at)
    _, to_location_id = get_location_ids(document)
    movements = []
    for fields in iterate_transit_batches(context, document, lines, quantities):
        fields["entered_at"] = entered_at
        movements.append(Transfer(**fields, is_batch_exact=True, to_location_id=to_location_id))
    post_stock_moves(
        context, build_transit_posting_source(document, "received", entered_at), movements
    )
    for line in lines:
        line.delivered_qty += quantities.get(line.id, ZERO)
    update_receipt_progress(document, lines)
    record_event(context, document, DocumentAction.RECEIVED)
    return document


def write_off_transit_stock(context: WriteContext, document: Document) -> None:
    lines = context.list_children(DocumentLine, document.id)
    movements = [
        Outflow(**fields, is_batch_exact=True, debit_account=AccountCode.STOCK_ADJUSTMENT)
        for fields in iterate_transit_batches(context, document, lines)
    ]
    post_stock_moves(context, build_transit_posting_source(document, "shortage on"), movements)


def return_transit_stock(
    context: WriteContext, loaded: LoadedDocument, source: PostingSource
) -> None:
    if any(line.delivered_qty and not line.is_service for line in loaded.lines):
        message = "This stock has arrived. Send it back on a new transfer."
        raise ConflictError(message, code="invalid_status")
    if loaded.document.is_closed_short:
        message = "This transfer was closed and its stock written off, so it cannot be cancelled."
        raise ConflictError(message, code="invalid_status")
    from_location_id, _ = get_location_ids(loaded.document)
    movements = [
        Transfer(**fields, is_batch_exact=True, to_location_id=from_location_id)
        for fields in iterate_transit_batches(context, loaded.document, loaded.lines)
    ]
    post_stock_moves(context, source, movements)


def resolve_received_quantities(
    lines: Sequence[DocumentLine], body: TransferReceipt
) -> dict[UUID, Decimal]:
    if body.lines is None:
        return {line.id: line.base_qty - line.delivered_qty for line in lines}
    lines_by_id = {line.id: line for line in lines}
    quantities: dict[UUID, Decimal] = {}
    for index, entry in enumerate(body.lines):
        line = lines_by_id.get(entry.line_id)
        if line is None:
            raise NotFoundError("This line was not found.", field=f"lines.{index}.line_id")
        quantities[line.id] = quantities.get(line.id, ZERO) + entry.qty
        if quantities[line.id] > line.base_qty - line.delivered_qty:
            message = f"This is more of {line.name} than is in transit."
            raise ConflictError(message, code="exceeds_source", field=f"lines.{index}.qty")
    return quantities


def get_location_ids(document: Document) -> tuple[UUID, UUID]:
    if document.from_location_id is None or document.to_location_id is None:
        raise ValueError(f"transfer {document.id} needs from_location_id and to_location_id")
    return document.from_location_id, document.to_location_id


def build_transit_posting_source(
    document: Document, qualifier: str, entered_at: datetime | None = None
) -> PostingSource:
    business_date = max(document.date, get_business_date(entered_at))
    return replace(build_posting_source(document, qualifier), date=business_date)


def update_receipt_progress(document: Document, lines: Sequence[DocumentLine]) -> None:
    stock_lines = [line for line in lines if not line.is_service]
    received_qty = sum_decimals(line.delivered_qty for line in stock_lines)
    total_qty = sum_decimals(line.base_qty for line in stock_lines)
    update_progress(document, received_qty, total_qty - received_qty)
