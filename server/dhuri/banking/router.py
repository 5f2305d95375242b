from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.banking import entry_pages, matches, reconciliation, statement_imports
from dhuri.banking.entities import BANK_IMPORTS, BANK_TXNS
from dhuri.banking.permissions import BANK_RECONCILE
from dhuri.banking.schemas import (
    BankAccountQuery,
    BankImportCreate,
    BankImportResult,
    BankTxnQuery,
    BookEntryPage,
    BookEntryQuery,
    MatchList,
    MatchResult,
    Reconciliation,
    ReconciliationQuery,
)
from dhuri.core.access import Reader, Writer, allow_read, allow_write
from dhuri.core.pagination import list_page
from dhuri.core.records import get_record
from dhuri.core.schemas import DeletedRecord

router = APIRouter(tags=["Bank reconciliation"])

BankReader = Annotated[Reader, allow_read(BANK_RECONCILE)]
BankWriter = Annotated[Writer, allow_write(BANK_RECONCILE)]


@router.get("/bank-imports", response_model=BANK_IMPORTS.page_schema)
def list_bank_imports(query: Annotated[BankAccountQuery, Query()], reader: BankReader) -> Response:
    return reader.run_query(list_page, BANK_IMPORTS, query, is_descending=True)


@router.post("/bank-imports", response_model=BankImportResult)
def import_bank_statement(body: BankImportCreate, writer: BankWriter) -> Response:
    """Add the rows that the account does not have yet, so statements may overlap."""
    return writer.run_service(statement_imports.import_statement, body)


@router.delete("/bank-imports/{import_id}", response_model=DeletedRecord)
def delete_bank_import(import_id: UUID, writer: BankWriter) -> Response:
    return writer.run_service(statement_imports.delete_import, import_id)


@router.get("/bank-txns", response_model=BANK_TXNS.page_schema)
def list_bank_txns(query: Annotated[BankTxnQuery, Query()], reader: BankReader) -> Response:
    return reader.run_query(list_page, BANK_TXNS, query, sort_field="date", is_descending=True)


@router.get("/bank-txns/{txn_id}", response_model=BANK_TXNS.read_schema)
def get_bank_txn(txn_id: UUID, reader: BankReader) -> Response:
    return reader.run_query(get_record, BANK_TXNS, txn_id)


@router.post("/bank-matches", response_model=MatchResult)
def create_bank_matches(body: MatchList, writer: BankWriter) -> Response:
    """Match each row to ledger entries that add up to its amount. All succeed, or none."""
    return writer.run_service(matches.create_matches, body)


@router.post("/bank-txns/{txn_id}/unmatch", response_model=BANK_TXNS.read_schema)
def unmatch_bank_txn(txn_id: UUID, writer: BankWriter) -> Response:
    return writer.run_service(matches.unmatch_txn, txn_id)


@router.get("/bank-reconciliation", response_model=Reconciliation)
def get_bank_reconciliation(
    query: Annotated[ReconciliationQuery, Query()], reader: BankReader
) -> Response:
    """Return book against bank balance, the unmatched ledger entries and suggested matches."""
    return reader.run_query(reconciliation.build_reconciliation, query)


@router.get("/bank-reconciliation/entries", response_model=BookEntryPage)
def list_unmatched_entries(
    query: Annotated[BookEntryQuery, Query()], reader: BankReader
) -> Response:
    """Page the unmatched ledger entries. Without `txn_id`, the oldest come first."""
    return reader.run_query(entry_pages.list_entry_page, query)
