"""Checks a sale against the credit that its party has in use, over every branch."""

from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import col, func, select

from dhuri.core.context import ReadContext
from dhuri.core.errors import PermissionDeniedError
from dhuri.core.money import ZERO, format_money, sum_decimals
from dhuri.documents.loading import LoadedDocument
from dhuri.documents.models import Document, DocumentKind, DocumentLine, DocumentStatus
from dhuri.documents.permissions import CREDIT_LIMIT_EXCEED
from dhuri.documents.statuses import ISSUED_STATUSES
from dhuri.inventory.valuation import calculate_share
from dhuri.ledger.models import PartyBalance
from dhuri.parties.models import Party

CREDIT_KINDS = (DocumentKind.SO, DocumentKind.DELIVERY_CHALLAN, DocumentKind.INVOICE)
# An invoice's total is rounded to the rupee, so it may exceed the value of its challans by paise.
MIN_ADDED_CREDIT = Decimal(1)


def require_available_credit(context: ReadContext, loaded: LoadedDocument, party: Party) -> None:
    """An invoice that only bills challans adds no credit, so it passes even above the limit."""
    document = loaded.document
    if party.credit_limit is None or document.kind not in CREDIT_KINDS or document.is_opening:
        return
    if context.caller.has_permission(CREDIT_LIMIT_EXCEED):
        return
    challan_lines = list_unbilled_challan_lines(context, party)
    added_credit = document.total - sum_billed_challan_value(loaded.lines, challan_lines)
    if added_credit < MIN_ADDED_CREDIT:
        return
    if calculate_used_credit(context, party, challan_lines) + added_credit > party.credit_limit:
        raise PermissionDeniedError(
            f"This takes {party.name} above their credit limit of "
            f"{format_money(party.credit_limit)}. Ask someone who may allow that to submit it.",
            code="credit_limit_exceeded",
        )


def calculate_used_credit(
    context: ReadContext, party: Party, challan_lines: Sequence[DocumentLine]
) -> Decimal:
    """Sum the receivable, the unbilled part of `challan_lines`, and what submitted invoices add."""
    receivable = select(func.sum(PartyBalance.receivable)).where(PartyBalance.party_id == party.id)
    submitted_invoices = context.select_company_rows(Document).where(
        Document.party_id == party.id,
        Document.kind == DocumentKind.INVOICE,
        Document.status == DocumentStatus.SUBMITTED,
    )
    invoices = context.session.exec(submitted_invoices).all()
    invoice_lines = context.list_children(DocumentLine, *(invoice.id for invoice in invoices))
    return (
        (context.session.exec(receivable).one() or ZERO)
        + sum_decimals(
            calculate_line_value(line, line.base_qty - line.billed_qty) for line in challan_lines
        )
        + sum_decimals(invoice.total for invoice in invoices)
        - sum_billed_challan_value(invoice_lines, challan_lines)
    )


def list_unbilled_challan_lines(context: ReadContext, party: Party) -> Sequence[DocumentLine]:
    """A draft invoice makes its challan done, so `billed_qty` decides instead of the status."""
    challan_ids = select(Document.id).where(
        Document.party_id == party.id,
        Document.kind == DocumentKind.DELIVERY_CHALLAN,
        col(Document.status).in_([DocumentStatus.SUBMITTED, *ISSUED_STATUSES]),
        ~col(Document.is_closed_short),
    )
    statement = select(DocumentLine).where(
        col(DocumentLine.document_id).in_(challan_ids),
        DocumentLine.billed_qty < DocumentLine.base_qty,
    )
    return context.session.exec(statement).all()


def sum_billed_challan_value(
    invoice_lines: Sequence[DocumentLine], challan_lines: Sequence[DocumentLine]
) -> Decimal:
    """Return the value, at the challans' rates, that `invoice_lines` take from `challan_lines`."""
    challan_lines_by_id = {line.id: line for line in challan_lines}
    return sum_decimals(
        calculate_line_value(challan_lines_by_id[line.source_line_id], line.base_qty)
        for line in invoice_lines
        if line.source_line_id in challan_lines_by_id
    )


def calculate_line_value(line: DocumentLine, base_qty: Decimal) -> Decimal:
    return calculate_share(line.taxable + line.tax, base_qty, line.base_qty)
