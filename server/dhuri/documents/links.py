"""Keeps the quantities of source lines in step with the documents converted from them."""

from collections.abc import Iterator

from dhuri.core.context import ReadContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.gst_codes import format_quantity
from dhuri.core.money import ZERO, round_quantity, sum_decimals
from dhuri.documents.kinds import BILL_KINDS, DELIVERY_KINDS, KIND_RULES, NOTE_KINDS, ORDER_KINDS
from dhuri.documents.loading import LoadedDocument, Sources, load_sources
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.purchase_costs import calculate_line_cost
from dhuri.documents.statuses import ISSUED_STATUSES, update_progress
from dhuri.inventory.valuation import calculate_share


def is_rate_difference(document: Document) -> bool:
    return document.kind in NOTE_KINDS and not document.is_stock_return


def iterate_links(loaded: LoadedDocument) -> Iterator[tuple[DocumentLine, DocumentLine, Document]]:
    """Yield (line, source line, source document) for each converted line."""
    for line in loaded.lines:
        if source_line := loaded.sources.find_line(line.source_line_id):
            yield line, source_line, loaded.sources.documents[source_line.document_id]


def require_convertible_source(source: Document, kind: DocumentKind) -> None:
    if kind not in KIND_RULES[source.kind].target_kinds:
        source_label, label = KIND_RULES[source.kind].label, KIND_RULES[kind].label
        raise InvalidInputError(
            f"{source_label.capitalize()}s do not become {label}s.", field="kind"
        )
    if source.status not in ISSUED_STATUSES:
        raise ConflictError(f"{source.number} is not approved.", code="invalid_status")
    if source.is_closed_short:
        raise ConflictError(f"{source.number} has been closed.", code="invalid_status")


def require_matching_source(document: Document, source: Document) -> None:
    if source.party_id and source.party_id != document.party_id:
        raise InvalidInputError(f"{source.number} is for {source.party_name}.", field="party_id")
    if source.branch_id != (document.to_branch_id or document.branch_id):
        field = "to_location_id" if document.to_branch_id else "branch_id"
        raise InvalidInputError(f"{source.number} belongs to another branch.", field=field)
    if document.kind in NOTE_KINDS and source.id != document.source_doc_id:
        message = f"Make a separate note for {source.number}."
        raise InvalidInputError(message, field="lines")
    if document.kind in NOTE_KINDS and document.date < source.date:
        raise InvalidInputError(f"A note cannot be dated before {source.number}.", field="date")


def reserve_sources(loaded: LoadedDocument) -> None:
    """Take the lines' quantities from their sources. A rate difference takes value instead."""
    for line, source_line, source in iterate_links(loaded):
        require_matching_source(loaded.document, source)
        if is_rate_difference(loaded.document):
            source_line.adjusted_taxable += line.taxable
            if source_line.adjusted_taxable > source_line.taxable:
                raise ConflictError(
                    f"The notes would exceed the value of {line.name} on {source.number}.",
                    code="exceeds_source",
                    field=f"lines.{line.position}.rate",
                )
            continue
        if line.base_qty > source_line.base_qty - source_line.converted_qty:
            raise build_excess_error(source, source_line, f"lines.{line.position}.qty")
        source_line.converted_qty += line.base_qty


def release_sources(loaded: LoadedDocument) -> None:
    for line, source_line, _ in iterate_links(loaded):
        if is_rate_difference(loaded.document):
            source_line.adjusted_taxable -= line.taxable
        else:
            source_line.converted_qty -= line.base_qty


def build_excess_error(source: Document, line: DocumentLine, field: str) -> ConflictError:
    remaining_qty = round_quantity((line.base_qty - line.converted_qty) / line.unit_ratio)
    return ConflictError(
        f"{source.number} has {format_quantity(remaining_qty, line.uom)} of {line.name} left.",
        code="exceeds_source",
        field=field,
    )


def update_source_statuses(sources: Sources) -> None:
    for source in sources.documents.values():
        if source.kind not in BILL_KINDS:
            lines = [line for line in sources.lines.values() if line.document_id == source.id]
            converted_qty = sum_decimals(line.converted_qty for line in lines)
            total_qty = sum_decimals(line.base_qty for line in lines)
            update_progress(source, converted_qty, total_qty - converted_qty)


def record_fulfilment(context: ReadContext, loaded: LoadedDocument, sign: int) -> None:
    """Add an approved document to its sources' delivered and billed quantities, or remove it."""
    is_bill = loaded.document.kind in BILL_KINDS
    billed_deliveries = []
    for line, source_line, source in iterate_links(loaded):
        if source.kind in ORDER_KINDS:
            source_line.delivered_qty += sign * line.base_qty
        if source.kind == DocumentKind.GOODS_RECEIPT and not line.is_service:
            clear_receipt_value(line, source, source_line, sign)
        if is_bill:
            source_line.billed_qty += sign * line.base_qty
        if source.kind in DELIVERY_KINDS and source_line.source_line_id:
            billed_deliveries.append((source_line.source_line_id, line.base_qty))

    orders = load_sources(context, (line_id for line_id, _ in billed_deliveries))
    for order_line_id, qty in billed_deliveries:
        orders.lines[order_line_id].billed_qty += sign * qty


def clear_receipt_value(
    line: DocumentLine, receipt: Document, receipt_line: DocumentLine, sign: int
) -> None:
    """The last bill clears the remainder, so "received, not billed" ends at exactly zero."""
    cleared_value = receipt_line.cleared_value or ZERO
    if line.cleared_value is None:
        line.cleared_value = calculate_share(
            calculate_line_cost(receipt, receipt_line) - cleared_value,
            line.base_qty,
            receipt_line.base_qty - receipt_line.billed_qty,
        )
    receipt_line.cleared_value = cleared_value + sign * line.cleared_value
