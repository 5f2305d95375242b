"""Issues a document: `set_issued_fields` approves it, and then `post_document` gives it effect.

A new document is inserted between the two, so that its row is written once.
"""

from datetime import datetime

from dhuri.core.context import WriteContext
from dhuri.core.money import ZERO
from dhuri.documents.kinds import NON_POSTING_KINDS, NOTE_KINDS, SETTLED_KINDS
from dhuri.documents.last_rates import record_last_rates
from dhuri.documents.lead_progress import advance_leads
from dhuri.documents.ledger_lines import build_ledger_lines
from dhuri.documents.links import record_fulfilment
from dhuri.documents.loading import LoadedDocument, build_posting_source
from dhuri.documents.models import Document, DocumentKind, DocumentStatus
from dhuri.documents.numbering import assign_series_number
from dhuri.documents.sales_totals import add_to_sales_total
from dhuri.documents.settlement import settle_document
from dhuri.documents.statuses import DOCUMENT_TRANSITIONS
from dhuri.documents.stock import post_document_stock
from dhuri.documents.tax_totals import add_to_tax_totals
from dhuri.documents.tax_values import set_tax_values
from dhuri.documents.trade_totals import record_trade
from dhuri.documents.transfers import dispatch_transfer
from dhuri.ledger.posting import post_ledger_lines
from dhuri.parties.models import Party
from dhuri.tds.debit_notes import reduce_bill_tds
from dhuri.tds.deductions import deduct_tds


def set_issued_fields(context: WriteContext, loaded: LoadedDocument) -> None:
    document = loaded.document
    if not document.is_opening:
        assign_series_number(context, document)
    DOCUMENT_TRANSITIONS.change_status(document, DocumentStatus.APPROVED)
    set_tax_values(loaded)


def post_document(context: WriteContext, loaded: LoadedDocument, entered_at: datetime) -> None:
    document = loaded.document
    if document.kind == DocumentKind.TRANSFER:
        dispatch_transfer(context, loaded, entered_at)
    elif not document.is_opening:
        record_fulfilment(context, loaded, sign=1)
        record_last_rates(context, document, loaded.lines)
        stock_values = post_document_stock(context, loaded, entered_at)
        record_trade(context, loaded, stock_values)
        record_tds(context, document)
        add_to_sales_total(context, document, sign=1)
        advance_leads(context, loaded, entered_at)
    if document.kind not in NON_POSTING_KINDS:
        ledger_lines = build_ledger_lines(document, loaded.lines)
        post_ledger_lines(context, build_posting_source(document), ledger_lines)
        add_to_tax_totals(context, document)
    if document.kind in SETTLED_KINDS:
        start_settlement(loaded)


def record_tds(context: WriteContext, document: Document) -> None:
    source = build_posting_source(document)
    if document.kind == DocumentKind.PURCHASE_BILL and document.party_id:
        party = context.get_row(Party, document.party_id)
        document.tds = deduct_tds(context, source, party, document.branch_id, document.subtotal)
    if document.kind == DocumentKind.DEBIT_NOTE and document.source_doc_id:
        document.tds = reduce_bill_tds(context, source, document.source_doc_id, document.subtotal)


def start_settlement(loaded: LoadedDocument) -> None:
    """Set a note against what is outstanding on its source. A total of zero is done at once."""
    document = loaded.document
    amount = ZERO
    if document.kind in NOTE_KINDS and document.source_doc_id:
        source = loaded.sources.documents[document.source_doc_id]
        amount = document.applied_amount = min(
            document.outstanding_amount, source.outstanding_amount
        )
        settle_document(source, amount)
    settle_document(document, amount)
