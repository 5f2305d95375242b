"""Imports unpaid invoices, bills and notes as opening documents, which carry no tax or stock."""

import re

from sqlmodel import col, or_

from dhuri.companies.branches import get_branch_or_default
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_year_start
from dhuri.core.errors import ConflictError, NotFoundError
from dhuri.documents.drafts import create_document
from dhuri.documents.models import Document, DocumentKind, DocumentStatus
from dhuri.documents.permissions import OPENING_DOCUMENT_CREATE
from dhuri.documents.schemas import DocumentCreate, DocumentLineInput
from dhuri.imports.opening_balances import offset_opening_documents
from dhuri.imports.parties import find_party
from dhuri.imports.rows import import_rows_in_savepoints
from dhuri.imports.schemas import DocumentImport, DocumentImportRow, ImportOutcome, RowStatus
from dhuri.ledger.opening_items import IS_OPENING_BILL, list_journal_items
from dhuri.parties.models import Party
from dhuri.payments.open_amounts import DEBIT_KINDS


def import_documents(context: WriteContext, body: DocumentImport) -> ImportOutcome:
    context.caller.require_permission(OPENING_DOCUMENT_CREATE)
    branch_id = get_branch_or_default(context, body.branch_id).id

    def import_row(row: DocumentImportRow) -> RowStatus:
        party = find_party(context, row.party, row.gstin)
        if party is None:
            raise NotFoundError(f'There is no party "{row.party}". Import or add it first.')
        if stored := find_document(context, party, row):
            if (stored.date, stored.total) != (row.date, row.amount):
                raise ConflictError(
                    f"{row.number} is already entered, with another date or amount."
                )
            return RowStatus.EXISTING
        if has_opening_bill_journal(context, party, row):
            return RowStatus.EXISTING

        document = DocumentCreate(
            **row.model_dump(include={"kind", "number", "date", "due_date"}),
            party_id=party.id,
            branch_id=branch_id,
            lines=[DocumentLineInput(name="Opening balance", qty=1, rate=row.amount)],
            is_opening=True,
            submit=True,
        )
        if document.kind == DocumentKind.PURCHASE_BILL:
            document.supplier_bill_number, document.supplier_bill_date = row.number, row.date
        create_document(context, document)
        offset_opening_documents(context, party.id)
        return RowStatus.ADDED

    return import_rows_in_savepoints(context, body.rows, import_row)


def find_document(context: ReadContext, party: Party, row: DocumentImportRow) -> Document | None:
    """Match within the financial year, because numbers may restart in each."""
    statement = context.select_company_rows(Document).where(
        Document.party_id == party.id,
        Document.kind == DocumentKind(row.kind),
        Document.status != DocumentStatus.CANCELLED,
        or_(col(Document.number) == row.number, col(Document.supplier_bill_number) == row.number),
    )
    year_start = get_year_start(row.date)
    documents = context.session.exec(statement).all()
    return next((entry for entry in documents if get_year_start(entry.date) == year_start), None)


def has_opening_bill_journal(context: ReadContext, party: Party, row: DocumentImportRow) -> bool:
    """A typed number may be shortened: "412" matches "KAP/0412" if the amounts are equal."""
    amount = row.amount if row.kind in DEBIT_KINDS else -row.amount
    for item in list_journal_items(context, party.id, IS_OPENING_BILL):
        reference_parts, row_parts = split_number(item.reference), split_number(row.number)
        if item.amount == amount and set(reference_parts) <= set(row_parts):
            return True
        if reference_parts == row_parts and item.amount * amount > 0:
            raise ConflictError(
                f"{row.number} is already entered as {item.number}, with another amount."
            )
    return False


def split_number(number: str) -> list[str]:
    """Return the runs of letters and of digits, without case and leading zeros."""
    return [part.lstrip("0") for part in re.findall(r"\d+|[^\W\d_]+", number.casefold())]
